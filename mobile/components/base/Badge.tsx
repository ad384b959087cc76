import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { corners, space, type Tone, tones } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** A `fixed` one keeps its size under large text, where it would crowd out something more important. */
export function Badge({
  label,
  tone = 'neutral',
  icon,
  fixed,
}: BadgeProps & { fixed?: boolean }): ReactElement {
  return (
    <View style={styles.line}>
      <View style={[styles.badge, { backgroundColor: tones[tone].tint }]}>
        {icon && <Icon name={icon} size={14} tone={tone} />}
        <Text variant="hint" tone={tone} allowFontScaling={!fixed} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: corners.dialog,
  },
  label: { flexShrink: 1 },
});
