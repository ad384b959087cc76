import type { ReactElement } from 'react';
import { authRoutes } from '@lending/core';
import { NewPasswordField } from '@/components/access/NewPasswordField';
import { Notice, Page, toast } from '@/components/base';
import { PasswordField, SaveButton } from '@/components/form';
import { useGo } from '@/hooks/useGo';
import { useRouteForm } from '@/hooks/useRouteForm';

export function ChangePasswordScreen(): ReactElement {
  const go = useGo();
  const form = useRouteForm(authRoutes.changePassword, {
    defaults: { currentPassword: '', newPassword: '' },
    askBeforeLeaving: false,
    onSaved() {
      toast.success('Password changed');
      go.back();
    },
  });
  return (
    <Page title="Change password" footer={<SaveButton form={form} label="Save password" needsConnection />}>
      <PasswordField
        control={form.control}
        name="currentPassword"
        label="Current password"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <NewPasswordField control={form.control} name="newPassword" onSubmit={form.submit} />
      <Notice
        tone="accent"
        message="You stay signed in here. Your other phones and computers are signed out."
      />
    </Page>
  );
}
