import type { ReactElement } from 'react';
import { formatPhone, organizationRoutes, RATE_RANGE } from '@lending/core';
import { Card, DividedRows, Page, StatementRow, toast } from '@/components/base';
import { PhoneField, RateField, SaveButton, SwitchField, TextField } from '@/components/form';
import { useGo } from '@/hooks/useGo';
import { useRouteForm } from '@/hooks/useRouteForm';
import { useMe } from '@/hooks/useSession';

export function OrganizationScreen(): ReactElement {
  const go = useGo();
  const { organization } = useMe();
  const form = useRouteForm(organizationRoutes.edit, {
    defaults: {
      name: organization.name,
      phone: formatPhone(organization.phone ?? ''),
      bankName: organization.bankName ?? '',
      bankAccountNumber: organization.bankAccountNumber ?? '',
      bankAccountName: organization.bankAccountName ?? '',
      maxMonthlyRatePct: organization.maxMonthlyRatePct,
      managersNeedAuthenticator: organization.managersNeedAuthenticator,
    },
    editing: { route: organizationRoutes.edit, record: organization },
    check: ({ maxMonthlyRatePct }) =>
      maxMonthlyRatePct == null ? { maxMonthlyRatePct: RATE_RANGE } : undefined,
    onSaved: () => {
      toast.success('Organization saved');
      go.back();
    },
  });
  const { control } = form;
  return (
    <Page title="Organization" footer={<SaveButton form={form} label="Save organization" needsConnection />}>
      <TextField control={control} name="name" label="Name" hint="Every SMS starts with it." />
      <PhoneField control={control} name="phone" label="Phone" hint="For customers who need help paying." />
      <TextField
        control={control}
        name="bankName"
        label="Bank"
        hint="Customers see these details when they pay by transfer."
      />
      <TextField control={control} name="bankAccountNumber" label="Account number" autoCorrect={false} />
      <TextField control={control} name="bankAccountName" label="Account name" />
      <RateField
        control={control}
        name="maxMonthlyRatePct"
        label="Highest rate per month"
        hint="No new loan may cost more. Your law may set a limit."
      />
      <SwitchField
        control={control}
        name="managersNeedAuthenticator"
        label="Managers need an authenticator app"
        hint="Then someone who takes over a manager's number cannot sign in."
      />
      <Card rows>
        <DividedRows>
          <StatementRow label="Country" value={organization.country} />
          <StatementRow label="Currency" value={organization.currency} />
          <StatementRow label="Time zone" value={organization.timezone} />
        </DividedRows>
      </Card>
    </Page>
  );
}
