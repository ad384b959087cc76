import type { ReactElement } from 'react';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ToastHost } from '@/components/base';
import { LockAtStart } from '@/components/session/AppLock';
import { Root } from '@/navigation/Root';
import type { ScreenTable } from '@/navigation/screen';
import { screenTable } from '@/navigation/table';
import { store } from '@/store/store';
import { paperTheme } from '@/theme/libraries';

export function App({ table = screenTable }: { table?: ScreenTable }): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <Provider store={store}>
            <PaperProvider theme={paperTheme}>
              <StatusBar style="dark" />
              <LockAtStart>
                <Root table={table} />
              </LockAtStart>
            </PaperProvider>
            <ToastHost />
          </Provider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
