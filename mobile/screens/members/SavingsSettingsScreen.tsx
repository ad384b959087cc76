import { Fragment, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { organizationRoutes, type Pot, potNameOf, POTS } from '@lending/core';
import { Page, toast } from '@/components/base';
import { SaveButton, SwitchField, SwitchRow, TextField } from '@/components/form';
import { useGo } from '@/hooks/useGo';
import { useRouteForm } from '@/hooks/useRouteForm';
import { useMe } from '@/hooks/useSession';

const USES: Record<Pot, { label: string; hint: string }> = {
  shares: {
    label: 'shares',
    hint: "A member's stake. It goes to another member, or is paid out on leaving.",
  },
  deposits: { label: 'deposits', hint: 'Regular savings that back loans.' },
  savings: {
    label: 'ordinary savings',
    hint: 'Paid out on request. Dividends go here, even when it is off.',
  },
};

export function SavingsSettingsScreen(): ReactElement {
  const go = useGo();
  const { organization } = useMe();
  const { savingsOn, sharesName, depositsName, savingsName } = organization;
  const form = useRouteForm(organizationRoutes.edit, {
    defaults: { savingsOn, sharesName, depositsName, savingsName },
    editing: { route: organizationRoutes.edit, record: organization },
    onSaved: () => {
      toast.success('Savings settings saved');
      go.back();
    },
  });
  const { control } = form;
  const values = useWatch({ control });
  return (
    <Page title="Savings" footer={<SaveButton form={form} label="Save settings" needsConnection />}>
      <SwitchField
        control={control}
        name="savingsOn"
        label="Keep members' savings"
        hint="For a cooperative or a savings group. Staff can then make a client a member."
      />
      {values.savingsOn &&
        POTS.map((pot) => {
          const name = `${pot}Name` as const;
          const used = values[name] !== null;
          return (
            <Fragment key={pot}>
              <SwitchRow
                label={`Use ${USES[pot].label}`}
                hint={USES[pot].hint}
                value={used}
                onChange={(on) =>
                  form.setValue(name, on ? potNameOf(organization, pot) : null, { shouldDirty: true })
                }
              />
              {used && <TextField control={control} name={name} label={`Your name for ${USES[pot].label}`} />}
            </Fragment>
          );
        })}
    </Page>
  );
}
