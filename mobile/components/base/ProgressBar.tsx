import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, type Tone, tones } from '@/theme';
import { Row, Stack } from './Stack';
import { Text } from './Text';

interface Props {
  /** From 0 to 1. */
  share: number;
  /** For screen readers. */
  label: string;
  tone?: Tone;
  startCaption?: string;
  endCaption?: string;
}

export function ProgressBar({
  share,
  label,
  tone = 'accent',
  startCaption,
  endCaption,
}: Props): ReactElement {
  // Rounded down, so that a bar is full only when nothing is left.
  const pct = Math.floor(Math.min(1, Math.max(0, share || 0)) * 100);
  return (
    <Stack gap="sm">
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={pct}
        style={styles.track}
      >
        <View style={[styles.fill, { width: `${pct}%`, backgroundColor: tones[tone].ink }]} />
      </View>
      {(startCaption ?? endCaption) !== undefined && (
        <Row spread>
          <Text variant="caption">{startCaption}</Text>
          <Text variant="caption">{endCaption}</Text>
        </Row>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: 4, overflow: 'hidden', backgroundColor: colors.divider },
  fill: { height: '100%', borderRadius: 4 },
});
