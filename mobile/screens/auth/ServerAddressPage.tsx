import { type ReactElement, useState } from 'react';
import { serverRoutes } from '@lending/core';
import { Button, Page } from '@/components/base';
import { InputBox } from '@/components/form';
import { exchange } from '@/services/http';
import { setServerAddress } from '@/store/session';
import { readServerAddress } from '@/utils/serverAddress';

async function isLendingServer(address: string): Promise<boolean> {
  const outcome = await exchange({ method: 'GET', path: address + serverRoutes.about.path });
  return outcome.ok && serverRoutes.about.reply.safeParse(outcome.reply).success;
}

/** Shown on a phone whose app was built with no server's address. */
export function ServerAddressPage(): ReactElement {
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();
  const [busy, setBusy] = useState(false);

  async function connect(): Promise<void> {
    const address = readServerAddress(typed, { allowHttp: __DEV__ });
    if (!address.ok) return setError(address.message);
    setBusy(true);
    const reached = await isLendingServer(address.value);
    setBusy(false);
    if (reached) setServerAddress(address.value);
    else setError('No lender answered at this address. Check the spelling and your signal.');
  }

  return (
    <Page title="Find your lender">
      <InputBox
        label="Server address"
        hint="Your lender gives you this. You enter it only once."
        placeholder="loans.example.com"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        value={typed}
        error={error}
        onChangeText={setTyped}
        onSubmitEditing={connect}
      />
      <Button label="Connect" busy={busy} onPress={connect} />
    </Page>
  );
}
