import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { space } from '@/theme';

interface Props {
  children: ReactNode;
  gap?: keyof typeof space;
  style?: StyleProp<ViewStyle>;
}

export function Stack({ children, gap = 'md', style }: Props): ReactElement {
  return <View style={[{ gap: space[gap] }, style]}>{children}</View>;
}

/** Side by side, wrapping when there is no room. `spread` pushes the ends apart. */
export function Row({ children, gap = 'sm', spread, style }: Props & { spread?: boolean }): ReactElement {
  return <View style={[styles.row, { gap: space[gap] }, spread && styles.spread, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
});
