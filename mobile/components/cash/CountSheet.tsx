import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { cashCountRoutes, type CashInHand, expectedCash } from '@lending/core';
import { DividedRows, Notice, Sheet, StatementRow, toast } from '@/components/base';
import { AmountField, ChoiceField, SaveButton, TextField } from '@/components/form';
import { useRouteForm } from '@/hooks/useRouteForm';
import { useAttemptId } from '@/hooks/useSend';
import { useMe, useMoney } from '@/hooks/useSession';
import { differenceBadge } from './difference';

interface Props {
  cash: CashInHand;
  /** Reads the recorded cash again, after a payment has come in during the count. */
  onOutdated: () => unknown;
  onClose: () => void;
}

export function CountSheet({ cash, onOutdated, onClose }: Props): ReactElement {
  const me = useMe();
  const { money, amount } = useMoney();
  const [id] = useAttemptId();
  const form = useRouteForm(cashCountRoutes.count, {
    defaults: { note: '', enteredAgainIds: [] },
    extra: { id, staffId: cash.staffId, recorded: cash.recorded },
    onFailure: ({ kind }) => void (kind === 'refusal' && onOutdated()),
    onSaved: () => {
      toast.success('Count saved');
      onClose();
    },
  });
  const { control } = form;
  const [counted, enteredAgainIds] = useWatch({ control, name: ['counted', 'enteredAgainIds'] });
  const expected = expectedCash(cash, enteredAgainIds);
  const difference = Number.isFinite(counted) ? differenceBadge(counted - expected, money) : null;
  return (
    <Sheet title={`Count for ${cash.staffName}`} unsaved={form.unsaved} busy={form.busy} onClose={onClose}>
      {cash.staffId === me.id && <Notice message="This is your own cash, and the count will say so." />}
      {cash.reversedSinceCount.length > 0 && (
        <ChoiceField
          multiple
          control={control}
          name="enteredAgainIds"
          label="Reversed after being counted"
          hint="Tap any that were entered again. That cash has already been handed over."
          options={cash.reversedSinceCount.map((payment) => ({
            value: payment.id,
            label: `${payment.receiptNo}: ${amount(payment.amount)}`,
          }))}
        />
      )}
      <DividedRows>
        <StatementRow
          total
          label="Expected"
          note={expected < 0 ? 'An earlier count expected too much' : undefined}
          value={money(expected)}
        />
      </DividedRows>
      <AmountField control={control} name="counted" label="Cash counted" />
      {difference && <Notice tone={difference.tone} message={difference.label} />}
      <TextField control={control} name="note" label="Note (optional)" />
      <SaveButton form={form} label="Save count" needsConnection />
    </Sheet>
  );
}
