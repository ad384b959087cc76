import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, type Tone } from '@/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Figure {
  label: string;
  value: string;
  note?: string;
  tone?: Tone;
  onPress?: () => void;
}

/** Two or three figures side by side in a card. Ones that do not fit move to the next line whole. */
export function SummaryStrip({ figures }: { figures: Figure[] }): ReactElement {
  const narrow = figures.length > 2;
  return (
    <View style={styles.strip}>
      {figures.map(({ label, value, note, tone, onPress }) => {
        const content = (
          <>
            <View style={styles.label}>
              <Text variant="caption" center style={styles.shrink}>
                {label}
              </Text>
              {onPress && <Icon name="chevron-forward" size={14} />}
            </View>
            <Text variant="figure" tone={tone} center style={narrow && styles.narrow}>
              {value}
            </Text>
            {note !== undefined && (
              <Text variant="hint" center>
                {note}
              </Text>
            )}
          </>
        );
        const style = [styles.figure, { minWidth: narrow ? '30%' : '47%' } as const];
        return onPress ? (
          <Touchable key={label} onPress={() => onPress()} style={style}>
            {content}
          </Touchable>
        ) : (
          <View key={label} style={style}>
            {content}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, rowGap: space.lg },
  figure: {
    flexGrow: 1,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.xs,
  },
  label: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  shrink: { flexShrink: 1 },
  narrow: { fontSize: 18 },
});
