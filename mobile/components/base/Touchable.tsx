import type { ReactElement } from 'react';
import {
  type GestureResponderEvent,
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { sizes } from '@/theme';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A control with a thumb-sized target that fades while it is pressed. */
export function Touchable({ style, ...rest }: Props): ReactElement {
  return (
    <Pressable
      role="button"
      {...rest}
      {...spaceKey(rest)}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

/** In a browser only real buttons answer the space bar, which is how radios, checkboxes and switches are worked. */
function spaceKey({ role = 'button', disabled, onPress }: Props): object {
  if (Platform.OS !== 'web' || role === 'button' || disabled) return {};
  return {
    onKeyDown: (event: GestureResponderEvent & { key: string }): void => {
      if (event.key !== ' ') return;
      event.preventDefault();
      onPress?.(event);
    },
  };
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touch, minWidth: sizes.touch, justifyContent: 'center' },
  pressed: { opacity: 0.7 },
});
