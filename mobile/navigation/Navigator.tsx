import { type ReactElement, useMemo } from 'react';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { Role } from '@lending/core';
import { ConfirmProvider, OverlayHost } from '@/components/base';
import { PasswordSheet } from '@/components/session/PasswordSheet';
import { navigationTheme } from '@/theme/libraries';
import { layoutFor } from './layout';
import { OpenScreensContext, type ScreenTable, TABS } from './screen';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator();

interface Props {
  table: ScreenTable;
  role: Role | undefined;
  onMove?: () => void;
}

export function Navigator({ table, role, onMove }: Props): ReactElement {
  const { tabs, stack, open, linking } = useMemo(() => layoutFor(table, role), [table, role]);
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
            <Stack.Navigator initialRouteName={role ? TABS : 'SignIn'} screenOptions={{ headerShown: false }}>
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
