import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, type Tone } from '@/theme';
import { Disc } from './Disc';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  tone?: Tone;
  size?: number;
  disabled?: boolean;
  /** On a pale disc, where it must stand out from the words beside it. */
  disc?: boolean;
}

export function IconButton({ icon, label, onPress, tone, size = 24, disabled, disc }: Props): ReactElement {
  return (
    <Touchable aria-label={label} disabled={disabled} onPress={() => onPress()} style={styles.button}>
      {disc ? (
        <Disc icon={icon} tone={tone} size={36} />
      ) : (
        <Icon name={icon} size={size} tone={tone} color={disabled ? colors.border : undefined} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center' } });
