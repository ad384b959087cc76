import { type ReactElement, useEffect } from 'react';
import { AppState } from 'react-native';
import { Button, Card, EmptyState } from '@/components/base';
import { endSession, resumeSession } from '@/store/session';
import { Cover } from './Cover';

/** The token may well be there, so nothing is wiped until the person says so. */
export function KeychainShut(): ReactElement {
  useEffect(() => {
    const foreground = AppState.addEventListener('change', (state) => {
      if (state === 'active') void resumeSession();
    });
    return () => foreground.remove();
  }, []);
  return (
    <Cover>
      <Card>
        <EmptyState
          icon="key"
          title="The phone did not open your sign-in"
          message="Nothing is lost. Try again, or restart the phone. If you sign out, you need a connection to sign in."
        />
        <Button icon="refresh" label="Try again" onPress={resumeSession} />
        <Button kind="text" label="Sign out" onPress={() => endSession()} />
      </Card>
    </Cover>
  );
}
