import type { ReactElement } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { selectionAsync } from 'expo-haptics';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/base';
import { useReturnToDraft } from '@/hooks/usePhotoDraft';
import { useRequiredAuthenticator } from '@/hooks/useRequiredAuthenticator';
import { useWide } from '@/hooks/useWide';
import { colors, fontFamily, sizes, space } from '@/theme';
import type { Layout } from './layout';

const Bar = createBottomTabNavigator();
const BAR_HEIGHT = 60;

/** A browser keeps the other tabs in the page, where the Tab key would still reach them. */
function InertBehind({ children }: { children: ReactElement }): ReactElement {
  const behind = !useIsFocused() && Platform.OS === 'web';
  return (
    <View style={styles.tab} {...(behind && { inert: true })}>
      {children}
    </View>
  );
}

export function Tabs({ tabs }: Pick<Layout, 'tabs'>): ReactElement {
  // In a wide window the tabs stay under the page's column.
  const paddingHorizontal = Math.max(0, (useWindowDimensions().width - sizes.column) / 2);
  const { bottom } = useSafeAreaInsets();
  const wide = useWide();
  useReturnToDraft();
  useRequiredAuthenticator();
  return (
    <Bar.Navigator
      screenLayout={({ children }) => <InertBehind>{children}</InertBehind>}
      tabBar={wide ? () => null : undefined}
      screenListeners={{ tabPress: () => Platform.OS === 'ios' && void selectionAsync() }}
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textSecond,
        tabBarLabelPosition: 'below-icon',
        // Five labels cannot grow in one bar without being cut short. iOS enlarges one on a long press.
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: styles.label,
        tabBarStyle: { height: BAR_HEIGHT + bottom, paddingTop: space.xs, paddingHorizontal },
      }}
    >
      {tabs.map(({ name, component, label, icon }) => (
        <Bar.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: label,
            tabBarAccessibilityLabel: label,
            tabBarIcon: ({ color }) => <Icon name={icon} color={color} size={26} />,
          }}
        />
      ))}
    </Bar.Navigator>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1 },
  label: { fontFamily, fontSize: 11, lineHeight: 14, fontWeight: '500' },
});
