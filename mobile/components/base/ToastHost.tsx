import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { colors, corners, shadows, space, tones } from '@/theme';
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

/** Taps pass through, so a toast never blocks the control under it. */
export function ToastHost(): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View style={styles.layer}>
      <Toast config={config} topOffset={top + space.xl} swipeable={false} />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  bubble: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: '88%',
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
    borderRadius: corners.card,
    boxShadow: shadows.card,
    pointerEvents: 'none',
  },
  words: { flexShrink: 1, color: colors.onFill },
});
