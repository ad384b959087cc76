import { Platform, type TextStyle } from 'react-native';

export const colors = {
  accent: '#0066D6',
  /** For icons and chart lines only: too light for text. */
  accentBright: '#007AFF',
  text: '#1A1A2E',
  textSecond: '#4A4A5E',
  textThird: '#686878',
  onFill: '#FFFFFF',
  page: '#EAEAEA',
  motif: '#E1E3E8',
  card: '#FFFFFF',
  inset: '#F5F5F5',
  border: '#D0D0D6',
  outline: '#8A8A9E',
  divider: '#E8E8EB',
  darkDisc: '#373740',
  scrim: 'rgba(0, 0, 0, 0.4)',
} as const;

/** What a colour means: its ink passes 4.5:1 on white, on the page and on its own tint. */
export const tones = {
  accent: { ink: colors.accent, tint: '#E9F3FF' },
  good: { ink: '#207936', tint: '#E7F8EB' },
  warning: { ink: '#9B5A00', tint: '#FFF2E0' },
  bad: { ink: '#C82E26', tint: '#FFE7E6' },
  neutral: { ink: colors.textSecond, tint: '#F1F1F3' },
} as const;
export type Tone = keyof typeof tones;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;
export const corners = { field: 6, card: 10, dialog: 14, round: 999 } as const;
export const sizes = { touch: 44, column: 640, wide: 1000, sideMenu: 220 } as const;
export const shadows = {
  card: '0 2px 4px rgba(0, 0, 0, 0.1)',
  footer: '0 -2px 8px rgba(0, 0, 0, 0.1)',
} as const;

/** A phone uses its own font unasked. In a browser each library would pick another. */
export const fontFamily = Platform.select({
  web: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
});

export const typography = {
  amount: { fontFamily, fontSize: 32, fontWeight: '700', color: colors.text },
  title: { fontFamily, fontSize: 24, fontWeight: '700', color: colors.text },
  figure: { fontFamily, fontSize: 20, fontWeight: '700', color: colors.text },
  strong: { fontFamily, fontSize: 16, fontWeight: '600', color: colors.text },
  body: { fontFamily, fontSize: 16, fontWeight: '400', color: colors.text },
  label: { fontFamily, fontSize: 14, fontWeight: '500', color: colors.textSecond },
  caption: { fontFamily, fontSize: 14, fontWeight: '400', color: colors.textSecond },
  meta: { fontFamily, fontSize: 14, fontWeight: '400', color: colors.textThird },
  hint: { fontFamily, fontSize: 12, fontWeight: '500', color: colors.textSecond },
} as const satisfies Record<string, TextStyle>;
