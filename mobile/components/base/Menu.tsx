import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, space } from '@/theme';
import { cardSurface } from './Card';
import { Disc } from './Disc';
import { Icon, type IconName } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface MenuItem {
  title: string;
  description?: string;
  icon: IconName;
  onPress: () => unknown;
}

export function Menu({ items }: { items: MenuItem[] }): ReactElement {
  return (
    <Stack>
      {items.map(({ title, description, icon, onPress }) => (
        <Touchable
          key={title}
          aria-label={title}
          accessibilityHint={description}
          onPress={() => onPress()}
          style={[cardSurface, styles.item]}
        >
          <Disc icon={icon} size={48} />
          <Stack gap="xs" style={styles.words}>
            <Text variant="strong">{title}</Text>
            {description !== undefined && <Text variant="caption">{description}</Text>}
          </Stack>
          <Icon name="chevron-forward" color={colors.textThird} />
        </Touchable>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.lg },
  words: { flex: 1 },
});
