import { type ReactElement, type ReactNode, useEffect } from 'react';
import { BackHandler, Keyboard, Platform, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Stack } from '@/components/base';
import { colors, sizes, space } from '@/theme';

/** Fills the window, in front of the screens or in place of them. */
export function Cover({ children }: { children: ReactNode }): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  useEffect(() => {
    if (Platform.OS === 'web') return undefined;
    Keyboard.dismiss();
    // Back must not move the screens underneath.
    const back = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => back.remove();
  }, []);
  return (
    <ScrollView
      style={styles.cover}
      contentContainerStyle={styles.centre}
      keyboardShouldPersistTaps="handled"
    >
      <Stack style={[styles.column, { paddingTop: top, paddingBottom: bottom }]}>{children}</Stack>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', inset: 0, backgroundColor: colors.page },
  column: { width: '100%', maxWidth: sizes.column, alignSelf: 'center' },
  centre: { flexGrow: 1, justifyContent: 'center', padding: space.lg },
});
