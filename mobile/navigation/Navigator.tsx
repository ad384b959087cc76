import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import omit from 'lodash/omit';
import type { Role } from '@lending/core';
import { ConfirmProvider, OverlayHost } from '@/components/base';
import { PasswordSheet } from '@/components/session/PasswordSheet';
import { useWide } from '@/hooks/useWide';
import { navigationTheme } from '@/theme/libraries';
import { layoutFor } from './layout';
import { OpenScreensContext, type ScreenTable, TABS } from './screen';
import { SideMenu } from './SideMenu';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator();

interface Props {
  table: ScreenTable;
  role: Role | undefined;
  readOnly?: boolean;
  onMove?: () => void;
}

export function Navigator({ table, role, readOnly, onMove }: Props): ReactElement {
  const { tabs, stack, open, linking } = useMemo(
    () => layoutFor(readOnly ? omit(table, 'Add') : table, role),
    [table, role, readOnly],
  );
  const wide = useWide();
  return (
    <OpenScreensContext value={open}>
      <NavigationContainer
        theme={navigationTheme}
        linking={linking}
        documentTitle={{ formatter: (options) => [options?.title, 'Lending'].filter(Boolean).join(' – ') }}
        onStateChange={onMove}
      >
        <OverlayHost>
          <ConfirmProvider>
            <Stack.Navigator
              initialRouteName={role ? TABS : 'SignIn'}
              screenOptions={{ headerShown: false }}
              layout={({ state, navigation, children }) => (
                <View style={styles.beside}>
                  {role && wide && <SideMenu tabs={tabs} state={state} dispatch={navigation.dispatch} />}
                  {children}
                </View>
              )}
            >
              {role && <Stack.Screen name={TABS}>{() => <Tabs tabs={tabs} />}</Stack.Screen>}
              {stack.map(({ name, component }) => (
                <Stack.Screen key={name} name={name} component={component} />
              ))}
            </Stack.Navigator>
            <PasswordSheet />
          </ConfirmProvider>
        </OverlayHost>
      </NavigationContainer>
    </OpenScreensContext>
  );
}

const styles = StyleSheet.create({ beside: { flex: 1, flexDirection: 'row' } });
