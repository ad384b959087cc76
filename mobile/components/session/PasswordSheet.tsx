import type { ReactElement } from 'react';
import { authRoutes } from '@lending/core';
import { Sheet, Text } from '@/components/base';
import { PasswordField, SaveButton } from '@/components/form';
import { useUnguardedForm } from '@/hooks/useRouteForm';
import { ask } from '@/store/send';
import { closePasswordPrompt } from '@/store/session';
import { useStoreState } from '@/store/store';

function PasswordForm(): ReactElement {
  const form = useUnguardedForm(authRoutes.confirmPassword, {
    defaults: { password: '' },
    deliver: (body) => ask(authRoutes.confirmPassword, { body }),
    onSaved: () => closePasswordPrompt(true),
  });
  return (
    <Sheet title="Enter your password" onClose={() => closePasswordPrompt(false)}>
      <Text tone="neutral">This step needs your password, to be sure that it is you.</Text>
      <PasswordField control={form.control} name="password" label="Password" onSubmitEditing={form.submit} />
      <SaveButton form={form} label="Continue" />
    </Sheet>
  );
}

/** Opens by itself when the server asks for the password. The waiting request then goes again. */
export function PasswordSheet(): ReactElement | null {
  return useStoreState((state) => state.session.passwordAsked) ? <PasswordForm /> : null;
}
