import type { ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet } from 'react-native';
import {
  CommonActions,
  getFocusedRouteNameFromRoute,
  type NavigationAction,
  type NavigationState,
} from '@react-navigation/native';
import { Icon, Text } from '@/components/base';
import type { Destination } from '@/hooks/useGo';
import { useMe } from '@/hooks/useSession';
import { type MenuEntry, MORE_SECTIONS } from '@/screens/menu/entries';
import { useOffered } from '@/screens/menu/useOffered';
import { colors, corners, sizes, space, tones } from '@/theme';
import type { Layout } from './layout';
import { TABS } from './screen';

interface Props extends Pick<Layout, 'tabs'> {
  /** The stack's. */
  state: NavigationState;
  dispatch: (action: NavigationAction) => void;
}

function Link({
  title,
  icon,
  current,
  onPress,
}: Pick<MenuEntry, 'title' | 'icon'> & { current: boolean; onPress: () => void }): ReactElement {
  return (
    <Pressable
      role="link"
      aria-label={title}
      {...(current && { 'aria-current': 'page' })}
      onPress={onPress}
      style={({ pressed }) => [styles.link, (current || pressed) && styles.current]}
    >
      <Icon name={icon} size={18} color={current ? colors.accent : colors.textSecond} />
      <Text variant="label" tone={current ? 'accent' : undefined} numberOfLines={1}>
        {title}
      </Text>
    </Pressable>
  );
}

interface SectionProps {
  heading: string;
  entries: MenuEntry[];
  current: string | undefined;
  onOpen: (...to: Destination) => void;
}

function Section({ heading, entries, current, onOpen }: SectionProps): ReactElement | null {
  const offered = useOffered(entries);
  if (offered.length === 0) return null;
  return (
    <>
      <Text variant="hint" style={styles.heading}>
        {heading}
      </Text>
      {offered.map(({ title, icon, to }) => (
        <Link
          key={title}
          title={title}
          icon={icon}
          current={to[0] === current}
          onPress={() => onOpen(...to)}
        />
      ))}
    </>
  );
}

/** Takes the tab bar's place in a wide window, with what More holds laid out under the tabs. */
export function SideMenu({ tabs, state, dispatch }: Props): ReactElement {
  const { organization, role } = useMe();
  const sections = role === 'customer' ? [] : MORE_SECTIONS;
  const [base, above] = state.routes;
  const inSection = sections.some(({ entries }) => entries.some(({ to }) => to[0] === above?.name));
  const current = inSection ? above?.name : ((base && getFocusedRouteNameFromRoute(base)) ?? tabs[0]?.name);
  // In place of whatever is open, so that Back leads to the tabs.
  const open = (...[name, params]: Destination): void =>
    dispatch({ type: 'RESET', payload: { index: 1, routes: [base, { name, params }] } });
  return (
    <ScrollView role="navigation" aria-label="Main" style={styles.menu} contentContainerStyle={styles.links}>
      <Text variant="strong" numberOfLines={2} style={styles.name}>
        {organization.name}
      </Text>
      {tabs.map(({ name, label, icon }) => (
        <Link
          key={name}
          title={label}
          icon={icon}
          current={name === current}
          onPress={() => dispatch(CommonActions.navigate(TABS, { screen: name }, { pop: true }))}
        />
      ))}
      {sections.map((section) => (
        <Section key={section.heading} {...section} current={current} onOpen={open} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  menu: { flexGrow: 0, width: sizes.sideMenu, backgroundColor: colors.card },
  links: { padding: space.sm },
  name: { padding: space.md, paddingTop: space.lg },
  heading: { paddingHorizontal: space.md, paddingTop: space.md, paddingBottom: space.xs },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 32,
    paddingHorizontal: space.md,
    borderRadius: corners.field,
  },
  current: { backgroundColor: tones.accent.tint },
});
