import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useStoreState } from '@/store/store';
import { space } from '@/theme';
import { Badge } from './Badge';
import { cardSurface } from './Card';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** A control at the end of the header. */
  right?: ReactNode;
  /** The usual one: a blue plus. */
  add?: { label: string; onPress: () => void } | false;
}

export function PageHeader({ title, subtitle, right, add }: HeaderProps): ReactElement {
  const navigation = useNavigation();
  const { key } = useRoute();
  const state = navigation.getState();
  const pushed = state?.type === 'stack' && state.routes[0]?.key !== key;
  const demo = useStoreState(({ session }) => session.demo);
  const readOnly = useStoreState(({ session }) => session.me?.readOnly);
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  return (
    <View style={[cardSurface, styles.header]}>
      {pushed && (
        <View style={styles.back}>
          <IconButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />
        </View>
      )}
      <View style={styles.words}>
        <Text
          role="heading"
          variant="title"
          numberOfLines={2}
          maxFontSizeMultiplier={1.2}
          style={title.length > (right || add ? LONG_BESIDE_CONTROL : LONG_TITLE) && styles.long}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {demo && <Badge fixed label="Demo" tone="warning" />}
      {readOnly && <Badge fixed label="Read only" />}
      {right}
      {add && !readOnly && <IconButton icon="add-circle" size={30} {...add} />}
    </View>
  );
}

const LONG_TITLE = 17;
const LONG_BESIDE_CONTROL = 12;

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: 56,
    paddingVertical: 6,
    paddingLeft: space.lg,
    paddingRight: space.md,
  },
  back: { marginLeft: -space.md, marginRight: -space.xs },
  words: { flex: 1 },
  long: { fontSize: 20 },
});
