import type { ReactElement } from 'react';
import { cashCountRoutes } from '@lending/core';
import { Sheet, toast } from '@/components/base';
import { AmountField, ChoiceField, SaveButton, TextField } from '@/components/form';
import { useRouteForm } from '@/hooks/useRouteForm';
import { useAttemptId } from '@/hooks/useSend';
import { useMoney } from '@/hooks/useSession';
import { StaffField } from './StaffField';

const KINDS = [
  { value: 'float', label: 'Give' },
  { value: 'float_back', label: 'Take back' },
];

export function FloatSheet({ staffId, onClose }: { staffId?: string; onClose: () => void }): ReactElement {
  const { money } = useMoney();
  const [id] = useAttemptId();
  const form = useRouteForm(cashCountRoutes.float, {
    defaults: { kind: 'float', staffId, note: '' },
    extra: { id },
    onSaved: ({ staffName, expected }) => {
      toast.success(`${staffName} should now hold ${money(expected)}`);
      onClose();
    },
  });
  const { control } = form;
  return (
    <Sheet title="Cash to lend" unsaved={form.unsaved} busy={form.busy} onClose={onClose}>
      <ChoiceField control={control} name="kind" label="What happened" look="segments" options={KINDS} />
      {!staffId && <StaffField control={control} name="staffId" label="Who" />}
      <AmountField
        control={control}
        name="amount"
        label="Amount"
        hint="Their next count expects what is not lent"
      />
      <TextField control={control} name="note" label="Note (optional)" />
      <SaveButton form={form} label="Save" needsConnection />
    </Sheet>
  );
}
