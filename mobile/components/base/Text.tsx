import type { ReactElement, ReactNode } from 'react';
import { Text as PlainText, StyleSheet, type TextProps } from 'react-native';
import mapValues from 'lodash/mapValues';
import { type Tone, tones, typography } from '@/theme';

interface Props extends TextProps {
  children: ReactNode;
  variant?: keyof typeof typography;
  tone?: Tone;
  center?: boolean;
}

export function Text({ variant = 'body', tone, center, style, ...rest }: Props): ReactElement {
  return (
    <PlainText
      {...rest}
      style={[variants[variant], tone && inks[tone], center ? styles.center : styles.left, style]}
    />
  );
}

// In a browser a style sheet becomes classes, which cost a long list far less than a style on each element.
const variants = StyleSheet.create(typography);
const inks = StyleSheet.create(mapValues(tones, ({ ink }) => ({ color: ink })));
const styles = StyleSheet.create({ left: { textAlign: 'left' }, center: { textAlign: 'center' } });
