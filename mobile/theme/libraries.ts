import { DefaultTheme, type Theme } from '@react-navigation/native';
// Of the light theme's two names, this is the one that Paper's Babel plugin imports without the whole library.
import { DefaultTheme as PaperDefault } from 'react-native-paper';
import { colors, tones } from './index';

export const paperTheme: typeof PaperDefault = {
  ...PaperDefault,
  colors: {
    ...PaperDefault.colors,
    primary: colors.accent,
    error: tones.bad.ink,
    background: colors.page,
    surface: colors.card,
    onSurface: colors.text,
    backdrop: colors.scrim,
  },
};

export const navigationTheme: Theme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.accent,
    background: colors.page,
    card: colors.card,
    text: colors.text,
    border: colors.border,
  },
};
