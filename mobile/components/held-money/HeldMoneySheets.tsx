import type { ReactElement } from 'react';
import { type HeldMoney, heldMoneyRoutes } from '@lending/core';
import { Sheet, Text, toast } from '@/components/base';
import { ChoiceField, ReasonSheet, SaveButton } from '@/components/form';
import { useRouteForm } from '@/hooks/useRouteForm';
import { useMoney } from '@/hooks/useSession';

interface Props {
  held: HeldMoney;
  onClose: () => void;
}

export function RefundSheet({ held: { id, amount, clientName }, onClose }: Props): ReactElement {
  const { money } = useMoney();
  return (
    <ReasonSheet
      route={heldMoneyRoutes.refund}
      options={{ params: { id }, seen: { amount } }}
      name="reference"
      label="Reference of the transfer or voucher"
      title={`Refund ${money(amount)}`}
      message={`Give ${clientName} the money first. This only records it, and sends them an SMS.`}
      action="Record the refund"
      done="Refund recorded"
      onClose={onClose}
    />
  );
}

export function RecoverSheet({ held: { id, owedByClient, clientName }, onClose }: Props): ReactElement {
  const { money } = useMoney();
  return (
    <ReasonSheet
      route={heldMoneyRoutes.recover}
      options={{ params: { id } }}
      name="reference"
      label="Reference of the transfer or voucher"
      title="Paid back"
      message={`Record that ${clientName} has returned ${money(owedByClient)}. They will get an SMS.`}
      action="Record it"
      done="Recorded"
      onClose={onClose}
    />
  );
}

export function ApplySheet({ held: { id, amount, openAccounts }, onClose }: Props): ReactElement {
  const { money } = useMoney();
  const form = useRouteForm(heldMoneyRoutes.apply, {
    params: { id },
    defaults: { accountId: openAccounts.length === 1 ? openAccounts[0]?.id : undefined },
    seen: { amount },
    askBeforeLeaving: false,
    onSaved: () => {
      toast.success('Applied to the account');
      onClose();
    },
  });
  const options = openAccounts.map((account) => ({
    value: account.id,
    label: `${account.accountNo}, balance ${money(account.balance)}`,
  }));
  return (
    <Sheet title={`Apply ${money(amount)}`} busy={form.busy} onClose={onClose}>
      <Text tone="neutral">It repays the account, up to its balance. Anything left over stays held.</Text>
      <ChoiceField control={form.control} name="accountId" label="Account" options={options} />
      <SaveButton form={form} label="Apply it" needsConnection />
    </Sheet>
  );
}
