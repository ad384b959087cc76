import type { ReactElement } from 'react';
import { authRoutes } from '@lending/core';
import { Page } from '@/components/base';
import { SaveButton, TextField } from '@/components/form';
import { useRouteForm } from '@/hooks/useRouteForm';
import type { ScreenProps } from '@/navigation/screen';
import { startSession } from '@/store/session';

export function CodeScreen({ route }: ScreenProps<'Code'>): ReactElement {
  const form = useRouteForm(authRoutes.verifyCode, {
    defaults: { code: '' },
    extra: { challengeId: route.params.challengeId },
    askBeforeLeaving: false,
    onSaved: ({ token }) => startSession(token),
  });
  return (
    <Page title="Enter the code">
      <TextField
        control={form.control}
        name="code"
        label="Security code"
        hint="We sent 6 digits to your phone by SMS."
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={form.submit}
      />
      <SaveButton form={form} label="Continue" />
    </Page>
  );
}
