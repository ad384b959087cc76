import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { corners, space, type Tone, tones } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ICONS: Record<Tone, IconName> = {
  accent: 'information-circle',
  neutral: 'information-circle',
  good: 'checkmark-circle',
  warning: 'warning',
  bad: 'alert-circle',
};

interface Props {
  /** With no message nothing is drawn, so `failure?.message` can be passed as it is. */
  message: string | null | undefined;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  /** It does not scroll away, so under large text it must leave room for the page. */
  pinned?: boolean;
  action?: { label: string; onPress: () => unknown };
}

export function Notice({
  message,
  title,
  tone = 'warning',
  icon = ICONS[tone],
  pinned,
  action,
}: Props): ReactElement | null {
  useAnnouncement(tone === 'bad' ? message : undefined);
  if (!message) return null;
  const maxFontSizeMultiplier = pinned ? 1.2 : undefined;
  return (
    <View
      role={tone === 'bad' ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor: tones[tone].tint }]}
    >
      <Icon name={icon} size={18} tone={tone} />
      <View style={styles.words}>
        {title !== undefined && (
          <Text
            variant="label"
            tone={tone}
            maxFontSizeMultiplier={maxFontSizeMultiplier}
            style={styles.title}
          >
            {title}
          </Text>
        )}
        <Text variant="caption" maxFontSizeMultiplier={maxFontSizeMultiplier}>
          {message}
        </Text>
      </View>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="label" tone="accent" center>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    borderRadius: corners.field,
  },
  words: { flex: 1, gap: 2 },
  title: { fontWeight: '700' },
  action: { marginVertical: -space.md, maxWidth: '40%' },
});
