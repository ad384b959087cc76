import type { ReactElement } from 'react';
import type { Tone } from '@/theme';
import { Text } from './Text';

/** The most characters that fit a small phone's card at the larger size. */
const FITS = 15;

/** The one amount that a screen is about. */
export function MainAmount({ value, tone }: { value: string; tone?: Tone }): ReactElement {
  return (
    <Text variant={value.length > FITS ? 'title' : 'amount'} tone={tone} maxFontSizeMultiplier={1.2}>
      {value}
    </Text>
  );
}
