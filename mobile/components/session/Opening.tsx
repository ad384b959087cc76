import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, ErrorState, LoadingState } from '@/components/base';
import type { Failure } from '@/services/failure';
import { endSession } from '@/store/session';
import { colors } from '@/theme';

/** Between getting a session and learning whose it is. */
export function Opening({
  failure,
  onRetry,
}: {
  failure: Failure | undefined;
  onRetry: () => void;
}): ReactElement {
  return (
    <View style={styles.page}>
      {failure ? <ErrorState failure={failure} onRetry={onRetry} /> : <LoadingState />}
      {failure && <Button kind="text" label="Sign out" onPress={endSession} />}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center', backgroundColor: colors.page },
});
