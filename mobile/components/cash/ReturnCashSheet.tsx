import type { ReactElement } from 'react';
import { type RefusedCash, refusedCashRoutes } from '@lending/core';
import { Sheet, Text, toast } from '@/components/base';
import { ChoiceField, SaveButton, TextField } from '@/components/form';
import { useRouteForm } from '@/hooks/useRouteForm';
import { useMoney } from '@/hooks/useSession';

export function ReturnCashSheet({ cash, onClose }: { cash: RefusedCash; onClose: () => void }): ReactElement {
  const { money } = useMoney();
  const form = useRouteForm(refusedCashRoutes.return, {
    params: { id: cash.id },
    defaults: { note: '', paidFrom: cash.counted ? 'office' : 'taker' },
    onSaved: () => {
      toast.success('Return recorded');
      onClose();
    },
  });
  const purses = [
    { value: 'taker', label: `${cash.recordedByName}'s cash` },
    { value: 'office', label: "The office's cash" },
  ];
  return (
    <Sheet title="Cash returned" unsaved={form.unsaved} busy={form.busy} onClose={onClose}>
      <Text tone="neutral">
        {cash.accountId
          ? `${cash.clientName} will get an SMS saying that ${money(cash.amount)} was given back.`
          : `Record that ${money(cash.amount)} was given back to ${cash.clientName}.`}
      </Text>
      <ChoiceField control={form.control} name="paidFrom" label="It came out of" options={purses} />
      <TextField control={form.control} name="note" label="Who gave it back, and when" multiline />
      <SaveButton form={form} label="Record the return" needsConnection />
    </Sheet>
  );
}
