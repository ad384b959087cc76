import type { ReactElement } from 'react';
import { authRoutes, serverRoutes } from '@lending/core';
import { DemoPeople } from '@/components/access/DemoPeople';
import { LockedOut } from '@/components/access/LockedOut';
import { Welcome } from '@/components/access/Welcome';
import { Button, Notice, Page, Text } from '@/components/base';
import { PasswordField, SaveButton } from '@/components/form';
import { useGo } from '@/hooks/useGo';
import { useLockout } from '@/hooks/useLockout';
import { useRead } from '@/hooks/useRead';
import { useRouteForm } from '@/hooks/useRouteForm';
import { BUILT_IN_ADDRESS, forgetLender, setServerAddress } from '@/store/session';
import { useStoreState } from '@/store/store';
import { challengeParams, IdentifierField } from './firstStep';
import { ServerAddressPage } from './ServerAddressPage';

function SignInPage({ address }: { address: string }): ReactElement {
  const go = useGo();
  const expired = useStoreState((state) => state.session.expired);
  const about = useRead(serverRoutes.about, {}).data;
  const lender = useStoreState((state) => state.session.lastLender);
  const lockout = useLockout();
  const form = useRouteForm(authRoutes.signIn, {
    defaults: { identifier: '', password: '' },
    askBeforeLeaving: false,
    extra: { organizationId: lender?.id },
    onFailure(failure): boolean {
      const locked = lockout.catchLock(failure);
      if (locked) form.setValue('password', '');
      return locked;
    },
    onSaved(challenge) {
      // This screen stays under the next, where anyone who picks up the phone could go back and show it.
      form.setValue('password', '');
      go.open('Code', challengeParams(challenge));
    },
  });

  function signInAs({ identifier, password }: { identifier: string; password: string }): void {
    form.setValue('identifier', identifier);
    form.setValue('password', password);
    void form.submit();
  }

  if (lockout.untilMs) {
    return (
      <Page title="Sign in">
        <LockedOut untilMs={lockout.untilMs} onDone={lockout.dismiss} />
      </Page>
    );
  }
  return (
    <Page title="Sign in">
      <Welcome />
      {expired && <Notice message="Your session has ended. Sign in again." />}
      {about?.needsSetup && (
        <Notice
          tone="accent"
          title="This server is not set up yet"
          message="Open the set-up link that it printed when it started."
        />
      )}
      <IdentifierField control={form.control} name="identifier" onSubmit={() => form.setFocus('password')} />
      <PasswordField
        control={form.control}
        name="password"
        label="Password"
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
      <SaveButton form={form} label="Sign in" />
      <Button kind="text" label="First time or forgot password" onPress={() => go.open('Activate')} />
      {about?.severalLenders && lender && (
        <>
          <Text variant="meta" center>
            Signing in to {lender.name}
          </Text>
          <Button small kind="text" label="Use another lender" onPress={forgetLender} />
        </>
      )}
      {about?.demo && <DemoPeople demo={about.demo} onPick={signInAs} />}
      {BUILT_IN_ADDRESS === null && (
        <>
          <Text variant="meta" center>
            {address}
          </Text>
          <Button small kind="text" label="Change server" onPress={() => setServerAddress(null)} />
        </>
      )}
    </Page>
  );
}

export function SignInScreen(): ReactElement {
  const address = useStoreState((state) => state.session.serverAddress);
  return address === null ? <ServerAddressPage /> : <SignInPage address={address} />;
}
