import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { authRoutes, type LoginChoice, NATIONAL_ID_END_LENGTH } from '@lending/core';
import { KeepSignedInRow } from '@/components/access/KeepSignedInRow';
import { LockedOut } from '@/components/access/LockedOut';
import { ResendCode, SecurityCodeField } from '@/components/access/SecurityCode';
import { Page } from '@/components/base';
import { ChoiceField, SaveButton, TextField } from '@/components/form';
import { useGo } from '@/hooks/useGo';
import { useKeepSignedIn } from '@/hooks/useKeepSignedIn';
import { useLockout } from '@/hooks/useLockout';
import { useRouteForm } from '@/hooks/useRouteForm';
import type { ScreenProps } from '@/navigation/screen';
import { ROLE_LABELS } from '@/utils/roles';

export function CodeScreen({ route: { params } }: ScreenProps<'Code'>): ReactElement {
  const { challengeId, who } = params;
  const go = useGo();
  const keep = useKeepSignedIn(who === 'staff');
  const lockout = useLockout();
  const [logins, setLogins] = useState<LoginChoice[]>([]);
  const form = useRouteForm(authRoutes.verifyCode, {
    defaults: { code: '', nationalIdEnd: '' },
    extra: { challengeId, keepSignedIn: keep.on },
    askBeforeLeaving: false,
    check: ({ loginId }) => ({ loginId: logins.length > 0 && !loginId ? 'Choose your name' : undefined }),
    onFailure(failure) {
      if (failure.kind !== 'refusal' || failure.code !== 'choose_login') return lockout.catchLock(failure);
      setLogins(failure.logins as LoginChoice[]);
      return true;
    },
    onSaved: keep.start,
  });
  const loginId = useWatch({ control: form.control, name: 'loginId' });

  if (lockout.untilMs) {
    return (
      <Page title="Enter the code">
        <LockedOut untilMs={lockout.untilMs} onDone={go.back} />
      </Page>
    );
  }
  return (
    <Page title="Enter the code">
      <SecurityCodeField control={form.control} name="code" challenge={params} onSubmit={form.submit} />
      {logins.length > 0 && (
        <ChoiceField
          control={form.control}
          name="loginId"
          label="Who is signing in?"
          hint="More than one login has this phone and password."
          options={logins.map(({ id, name, role, organizationName }) => ({
            value: id,
            label: `${name} • ${ROLE_LABELS[role]}, ${organizationName}`,
          }))}
        />
      )}
      {logins.find(({ id }) => id === loginId)?.role === 'customer' && (
        <TextField
          control={form.control}
          name="nationalIdEnd"
          label={`Last ${NATIONAL_ID_END_LENGTH} characters of your national ID`}
          autoCapitalize="characters"
          autoCorrect={false}
          onSubmitEditing={form.submit}
        />
      )}
      <KeepSignedInRow keep={keep} />
      <SaveButton form={form} label="Continue" />
      {!params.by && <ResendCode challengeId={challengeId} />}
    </Page>
  );
}
