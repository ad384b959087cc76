import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useOnline } from '@/hooks/useSession';
import { colors, corners, space, type Tone, tones } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ButtonProps {
  label: string;
  onPress: () => unknown;
  kind?: 'filled' | 'outlined' | 'text';
  tone?: Tone;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** Disabled while offline, and says why. */
  needsConnection?: boolean;
  small?: boolean;
  /** Shares a `Row` equally with its neighbours. */
  grow?: boolean;
  /** Where the label alone does not say what it acts on. */
  accessibleName?: string;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, onPress, kind = 'filled', tone = 'accent', icon, busy, small, grow } = props;
  const online = useOnline();
  const cutOff = !online && props.needsConnection;
  const { fontScale } = useWindowDimensions();
  const disabled = Boolean(props.disabled || cutOff);
  const color = disabled ? colors.textThird : tones[tone].ink;
  const ink = kind === 'filled' && !disabled ? colors.onFill : color;
  const surface = {
    filled: {
      backgroundColor: disabled ? tones.neutral.tint : color,
      borderColor: disabled ? colors.border : color,
    },
    outlined: { backgroundColor: colors.card, borderColor: disabled ? colors.border : color },
    text: { borderWidth: 0 },
  }[kind];
  return (
    <View style={[styles.frame, grow && [styles.grow, { flexBasis: 130 * fontScale }]]}>
      <Touchable
        aria-label={props.accessibleName ?? label}
        aria-busy={busy}
        disabled={disabled || busy}
        onPress={() => onPress()}
        style={[styles.button, !small && styles.large, grow && online && styles.level, surface]}
      >
        {busy ? (
          <ActivityIndicator aria-hidden color={ink} />
        ) : (
          icon && <Icon name={icon} size={18} color={ink} />
        )}
        <Text variant={small ? 'label' : 'strong'} center style={[styles.label, { color: ink }]}>
          {label}
        </Text>
      </Touchable>
      {cutOff && (
        <Text variant="hint" center>
          Needs a connection
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: space.xs, maxWidth: '100%' },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: corners.card,
    borderWidth: 1,
  },
  grow: { flexGrow: 1, alignSelf: 'stretch' },
  // As tall as a neighbour whose label wraps. Offline, a neighbour's extra height may be its note.
  level: { flexGrow: 1 },
  large: { minHeight: 48 },
  label: { flexShrink: 1 },
});
