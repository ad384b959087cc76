import type { ReactElement } from 'react';
import Ionicons from '@expo/vector-icons/Ionicons';
import { colors, type Tone, tones } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: string;
  tone?: Tone;
}

/** Always decoration: the words or the control's label carry the meaning. */
export function Icon({
  name,
  size = 20,
  tone,
  color = tone ? tones[tone].ink : colors.accentBright,
}: Props): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={color} />;
}
