import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { colors, corners, shadows, space } from '@/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  children?: ReactNode;
  title?: string;
  /** Beside the title. */
  right?: ReactNode;
  /** Adds a "View all" link beside the title. */
  onViewAll?: () => void;
  compact?: boolean;
  /** For rows that bring their own spacing and dividers. */
  rows?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, title, right, onViewAll, compact, rows, style }: Props): ReactElement {
  return (
    <View style={[cardSurface, compact ? styles.compact : styles.standard, rows && styles.rows, style]}>
      {title !== undefined && (
        <View style={[styles.heading, rows && styles.headingOverRows]}>
          <Text role="heading" aria-level={2} variant="strong" style={styles.title}>
            {title}
          </Text>
          {right ? <View style={styles.end}>{right}</View> : null}
          {onViewAll && (
            <Touchable aria-label={`View all: ${title}`} onPress={onViewAll} style={styles.end}>
              <Text variant="label" tone="accent">
                View all
              </Text>
            </Touchable>
          )}
        </View>
      )}
      {rows ? <DividedRows>{children}</DividedRows> : children}
    </View>
  );
}

/** Rows draw a divider above themselves; this hides the first one. */
export function DividedRows({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.clip}>
      <View style={styles.lift}>{children}</View>
    </View>
  );
}

export const { cardSurface, rowDivider } = StyleSheet.create({
  cardSurface: { backgroundColor: colors.card, borderRadius: corners.card, boxShadow: shadows.card },
  rowDivider: { borderTopWidth: 1, borderTopColor: colors.divider },
});

const styles = StyleSheet.create({
  standard: { padding: space.lg, gap: space.md },
  compact: { paddingVertical: space.md, paddingHorizontal: space.lg, gap: space.sm },
  rows: { paddingVertical: space.xs, gap: 0 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  headingOverRows: { paddingTop: space.md, paddingBottom: space.sm },
  title: { flex: 1 },
  // A thumb-sized control must not push the title down.
  end: { marginVertical: -space.md, maxWidth: '55%' },
  clip: { overflow: 'hidden' },
  lift: { marginTop: -1 },
});
