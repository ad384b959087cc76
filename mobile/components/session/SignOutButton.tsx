import type { ReactElement } from 'react';
import { Button } from '@/components/base';
import { useConfirm } from '@/hooks/useConfirm';
import { endSession } from '@/store/session';

export function SignOutButton(): ReactElement {
  const confirm = useConfirm();
  async function signOut(): Promise<void> {
    const message = 'To sign in again you need a connection, your password and an SMS code.';
    if (await confirm({ title: 'Sign out?', message, action: 'Yes, sign out' })) await endSession();
  }
  return <Button kind="outlined" tone="bad" icon="log-out-outline" label="Sign out" onPress={signOut} />;
}
