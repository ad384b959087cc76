import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { colors, corners, shadows, sizes, space, tones } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

function bubble(icon: IconName, backgroundColor: string): ToastConfig[string] {
  return function Bubble({ text1, isVisible }: ToastConfigParams<unknown>): ReactNode {
    return (
      isVisible && (
        <View role="status" style={[styles.bubble, { backgroundColor }]}>
          <Icon name={icon} color={colors.onFill} />
          <Text variant="label" style={styles.words}>
            {text1}
          </Text>
        </View>
      )
    );
  };
}

const config: ToastConfig = {
  success: bubble('checkmark-circle', colors.darkDisc),
  error: bubble('alert-circle', tones.bad.ink),
};

/** A toast covers the header from end to end, so that no half of a title shows beside it. Taps pass through. */
export function ToastHost(): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View style={styles.layer}>
      <View style={styles.column}>
        <Toast config={config} topOffset={top + space.lg} swipeable={false} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, alignItems: 'center', pointerEvents: 'none' },
  column: { flex: 1, width: '100%', maxWidth: sizes.column, pointerEvents: 'none' },
  bubble: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    alignSelf: 'stretch',
    minHeight: 60,
    marginHorizontal: space.lg,
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
    borderRadius: corners.card,
    boxShadow: shadows.card,
    pointerEvents: 'none',
  },
  words: { flexShrink: 1, color: colors.onFill },
});
