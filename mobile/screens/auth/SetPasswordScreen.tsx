import type { ReactElement } from 'react';
import { authRoutes } from '@lending/core';
import { KeepSignedInRow } from '@/components/access/KeepSignedInRow';
import { LockedOut } from '@/components/access/LockedOut';
import { MaybeSaved } from '@/components/access/MaybeSaved';
import { NewPasswordField } from '@/components/access/NewPasswordField';
import { ResendCode, SecurityCodeField } from '@/components/access/SecurityCode';
import { Page } from '@/components/base';
import { SaveButton } from '@/components/form';
import { useGo } from '@/hooks/useGo';
import { useKeepSignedIn } from '@/hooks/useKeepSignedIn';
import { useLockout } from '@/hooks/useLockout';
import { useRouteForm } from '@/hooks/useRouteForm';
import type { ScreenProps } from '@/navigation/screen';

export function SetPasswordScreen({ route: { params } }: ScreenProps<'SetPassword'>): ReactElement {
  const { challengeId, who } = params;
  const go = useGo();
  const keep = useKeepSignedIn(who === 'staff');
  const lockout = useLockout();
  const form = useRouteForm(authRoutes.setPassword, {
    defaults: { code: '', password: '' },
    extra: { challengeId, keepSignedIn: keep.on },
    askBeforeLeaving: false,
    onFailure: lockout.catchLock,
    onSaved: keep.start,
  });
  return (
    <Page title="Choose a password">
      {lockout.untilMs ? (
        <LockedOut untilMs={lockout.untilMs} onDone={go.back} />
      ) : (
        <>
          <SecurityCodeField
            control={form.control}
            name="code"
            challenge={params}
            onSubmit={() => form.setFocus('password')}
          />
          <NewPasswordField control={form.control} name="password" onSubmit={form.submit} />
          <KeepSignedInRow keep={keep} />
          <MaybeSaved failure={form.failure} onSignIn={() => go.backTo('SignIn')} />
          <SaveButton form={form} label="Save and sign in" />
          {!params.by && <ResendCode challengeId={challengeId} />}
        </>
      )}
    </Page>
  );
}
