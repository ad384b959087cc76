import { type ReactElement, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, corners, sizes, space } from '@/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<V> {
  value: V;
  label: string;
}

interface Props<V> {
  /** What is being filtered, for screen readers. */
  label: string;
  options: readonly Option<V>[];
  value: V;
  onChange: (value: V) => void;
}

export function FilterPills<V>({ label, options, value, onChange }: Props<V>): ReactElement {
  // A mouse cannot slide the row, so in a wide window it wraps.
  const wide = useWindowDimensions().width > sizes.column;
  const scroller = useRef<ScrollView>(null);
  const [starts, setStarts] = useState<Record<string, number>>({});
  const chosenStart = starts[String(value)];
  useEffect(() => {
    if (chosenStart !== undefined) scroller.current?.scrollTo({ x: Math.max(0, chosenStart - LEAD_IN) });
  }, [chosenStart]);

  return (
    <ScrollView
      ref={scroller}
      horizontal={!wide}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      <View role="radiogroup" aria-label={label} style={[styles.pills, wide && styles.wrapped]}>
        {options.map((option) => {
          const chosen = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-checked={chosen}
              onPress={() => onChange(option.value)}
              style={styles.target}
              onLayout={({ nativeEvent: { layout } }) =>
                setStarts((known) => ({ ...known, [String(option.value)]: layout.x }))
              }
            >
              <View style={[styles.pill, chosen && styles.chosen]}>
                <Text variant="label" style={chosen && styles.chosenLabel}>
                  {option.label}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

/** How much stays in view before the chosen pill. */
const LEAD_IN = 120;

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg, marginVertical: -space.xs },
  wrapped: { flexWrap: 'wrap' },
  pills: { flexDirection: 'row', columnGap: space.sm, paddingHorizontal: space.lg },
  target: { borderRadius: corners.round },
  pill: {
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderRadius: corners.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accent },
  chosenLabel: { color: colors.onFill },
});
