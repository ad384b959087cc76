import type { ReactElement } from 'react';
import { Button } from '@/components/base';
import { useConfirm } from '@/hooks/useConfirm';
import { isWaiting, selectOwnCash } from '@/store/offline/selectors';
import { endSession } from '@/store/session';
import { store } from '@/store/store';
import { countOf } from '@/utils/plural';

export function SignOutButton(): ReactElement {
  const confirm = useConfirm();
  async function signOut(): Promise<void> {
    const waiting = selectOwnCash(store.getState()).filter(isWaiting).length;
    const unsynced = `You have ${countOf(waiting, 'cash payment')} not synced. The cash stays on this phone, and is sent only when you or a manager sign in here. `;
    const message = `${waiting > 0 ? unsynced : ''}To sign in again you need a connection, your password and an SMS code.`;
    if (await confirm({ title: 'Sign out?', message, action: 'Yes, sign out' })) await endSession();
  }
  return <Button kind="outlined" tone="bad" icon="log-out-outline" label="Sign out" onPress={signOut} />;
}
