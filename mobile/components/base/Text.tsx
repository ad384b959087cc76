import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { TextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';
import { type Tone, tones, typography } from '@/theme';

interface Props extends TextProps {
  children: ReactNode;
  variant?: keyof typeof typography;
  tone?: Tone;
  center?: boolean;
}

export function Text({ variant = 'body', tone, center, style, ...rest }: Props): ReactElement {
  return (
    <PaperText
      {...rest}
      style={[typography[variant], tone && { color: tones[tone].ink }, center && styles.center, style]}
    />
  );
}

const styles = StyleSheet.create({ center: { textAlign: 'center' } });
