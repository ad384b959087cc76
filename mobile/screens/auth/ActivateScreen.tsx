import type { ReactElement } from 'react';
import { authRoutes } from '@lending/core';
import { LockedOut } from '@/components/access/LockedOut';
import { Notice, Page } from '@/components/base';
import { SaveButton, TextField } from '@/components/form';
import { useGo } from '@/hooks/useGo';
import { useLockout } from '@/hooks/useLockout';
import { useRouteForm } from '@/hooks/useRouteForm';
import { challengeParams, IdentifierField } from './firstStep';

export function ActivateScreen(): ReactElement {
  const go = useGo();
  const lockout = useLockout();
  const form = useRouteForm(authRoutes.activate, {
    defaults: { identifier: '', setupCode: '' },
    askBeforeLeaving: false,
    onFailure: lockout.catchLock,
    onSaved: (challenge) => go.open('SetPassword', challengeParams(challenge)),
  });
  return (
    <Page title="Use a setup code">
      {lockout.untilMs ? (
        <LockedOut untilMs={lockout.untilMs} onDone={lockout.dismiss} />
      ) : (
        <>
          <Notice
            tone="accent"
            message="To choose a password you need a setup code. Customers get one from their loan officer, and staff from a manager or administrator. If you are the only administrator, ask the person who runs the server."
          />
          <IdentifierField
            control={form.control}
            name="identifier"
            onSubmit={() => form.setFocus('setupCode')}
          />
          <TextField
            control={form.control}
            name="setupCode"
            label="Setup code"
            hint="8 digits. It works once, for 3 days."
            inputMode="numeric"
            autoComplete="off"
            onSubmitEditing={form.submit}
          />
          <SaveButton form={form} label="Continue" />
        </>
      )}
    </Page>
  );
}
