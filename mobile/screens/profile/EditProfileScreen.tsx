import type { ReactElement } from 'react';
import { meRoutes } from '@lending/core';
import { Notice, Page, toast } from '@/components/base';
import { SaveButton, TextField } from '@/components/form';
import { useGo } from '@/hooks/useGo';
import { useRouteForm } from '@/hooks/useRouteForm';
import { useMe } from '@/hooks/useSession';

export function EditProfileScreen(): ReactElement {
  const go = useGo();
  const me = useMe();
  const { email, address = '', employer = '', organization } = me;
  const form = useRouteForm(meRoutes.edit, {
    defaults: { email: email ?? '', address, employer },
    editing: { route: meRoutes.edit, record: me },
    onSaved: () => {
      toast.success('Details saved');
      go.backTo('Profile');
    },
  });
  return (
    <Page title="Contact details" footer={<SaveButton form={form} label="Save details" needsConnection />}>
      <TextField
        control={form.control}
        name="email"
        label="E-mail"
        hint="Optional. You can sign in with it."
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
      />
      <TextField control={form.control} name="address" label="Address" autoComplete="street-address" />
      <TextField control={form.control} name="employer" label="Employer or business" />
      <Notice
        tone="neutral"
        message={`To correct your name, date of birth or national ID, ask ${organization.name}.`}
      />
    </Page>
  );
}
