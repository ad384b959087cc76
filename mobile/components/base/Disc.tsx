import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, corners, type Tone, tones } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface DiscProps {
  icon?: IconName;
  /** Shown as initials where there is no icon. */
  name?: string;
  tone?: Tone | 'dark';
  size?: number;
}

function initialsOf(name: string): string {
  return name
    .trim()
    .split(/\s+/, 2)
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
}

export function Disc({ icon, name = '', tone = 'accent', size = 44 }: DiscProps): ReactElement {
  const { ink, tint } = tone === 'dark' ? { ink: colors.onFill, tint: colors.darkDisc } : tones[tone];
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor: tint }]}>
      {icon ? (
        <Icon name={icon} size={Math.round(size * 0.54)} color={tone === 'accent' ? undefined : ink} />
      ) : (
        <Text variant="strong" allowFontScaling={false} style={{ color: ink, fontSize: size * 0.36 }}>
          {initialsOf(name)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: corners.round },
});
