import { type ReactElement, type ReactNode, useState, useCallback } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Dialog } from 'react-native-paper';
import { type Confirm, ConfirmContext, type Question } from '@/hooks/useConfirm';
import { colors, corners, space } from '@/theme';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { Row, Stack } from './Stack';
import { Text } from './Text';

export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
  const [asked, setAsked] = useState<Question & { resolve: (yes: boolean) => void }>();
  const confirm: Confirm = useCallback(
    (question) => new Promise((resolve) => setAsked({ ...question, resolve })),
    [],
  );

  function answer(yes: boolean): void {
    setAsked(undefined);
    asked?.resolve(yes);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {asked && (
        <Overlay label={asked.title} onClose={() => answer(false)}>
          <Dialog visible onDismiss={() => answer(false)} style={styles.dialog}>
            <Stack gap="lg" style={styles.content}>
              <ScrollView contentContainerStyle={styles.words}>
                <Text role="heading" variant="figure" center>
                  {asked.title}
                </Text>
                {asked.message !== undefined && (
                  <Text tone="neutral" center>
                    {asked.message}
                  </Text>
                )}
              </ScrollView>
              <Row>
                <Button
                  grow
                  kind="outlined"
                  tone="neutral"
                  label={asked.cancel ?? 'Cancel'}
                  onPress={() => answer(false)}
                />
                <Button
                  grow
                  tone={asked.danger ? 'bad' : 'accent'}
                  label={asked.action}
                  onPress={() => answer(true)}
                />
              </Row>
            </Stack>
          </Dialog>
        </Overlay>
      )}
    </ConfirmContext>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: '88%',
    maxWidth: 400,
    maxHeight: '90%',
    alignSelf: 'center',
    borderRadius: corners.dialog,
    backgroundColor: colors.card,
  },
  words: { gap: space.lg },
  content: { flexShrink: 1, marginTop: 0, padding: space.xl },
});
