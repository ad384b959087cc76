import type { ReactElement } from 'react';
import { authRoutes } from '@lending/core';
import { Notice, Page } from '@/components/base';
import { PasswordField, SaveButton, TextField } from '@/components/form';
import { useGo } from '@/hooks/useGo';
import { useRouteForm } from '@/hooks/useRouteForm';
import { useStoreState } from '@/store/store';

export function SignInScreen(): ReactElement {
  const go = useGo();
  const expired = useStoreState((state) => state.session.expired);
  const form = useRouteForm(authRoutes.signIn, {
    defaults: { identifier: '', password: '' },
    askBeforeLeaving: false,
    onSaved: ({ challengeId }) => go.open('Code', { challengeId }),
  });
  return (
    <Page title="Sign in">
      {expired && <Notice message="Your session has ended. Sign in again." />}
      <TextField
        control={form.control}
        name="identifier"
        label="Phone number or e-mail"
        autoCapitalize="none"
        autoComplete="username"
      />
      <PasswordField control={form.control} name="password" label="Password" onSubmitEditing={form.submit} />
      <SaveButton form={form} label="Sign in" />
    </Page>
  );
}
