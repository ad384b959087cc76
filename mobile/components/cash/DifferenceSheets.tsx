import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { type CashCount, cashCountRoutes, type CashInHand } from '@lending/core';
import { Notice, Sheet, Text, toast } from '@/components/base';
import { AmountField, SaveButton, TextField } from '@/components/form';
import { useRouteForm } from '@/hooks/useRouteForm';
import { useAttemptId } from '@/hooks/useSend';
import { useMoney } from '@/hooks/useSession';
import { differenceBadge } from './difference';

interface RecountProps {
  count: CashCount;
  suggested?: number;
  onClose: () => void;
}

export function RecountSheet({ count, suggested, onClose }: RecountProps): ReactElement {
  const { money } = useMoney();
  const [id] = useAttemptId();
  const form = useRouteForm(cashCountRoutes.recount, {
    params: { id: count.id },
    defaults: { counted: suggested, reason: '' },
    extra: { id },
    seen: { counted: count.counted },
    onSaved: () => {
      toast.success('Count corrected');
      onClose();
    },
  });
  const { control } = form;
  const counted = useWatch({ control, name: 'counted' });
  const difference = Number.isFinite(counted)
    ? differenceBadge(counted - count.expected, money, count.expected)
    : null;
  return (
    <Sheet title="Recount" unsaved={form.unsaved} busy={form.busy} onClose={onClose}>
      <Text tone="neutral">
        {`This replaces the ${money(count.counted)} that was entered. For cash handed in later, make a new count.`}
      </Text>
      <AmountField
        control={control}
        name="counted"
        label="Cash counted"
        hint={`${money(count.expected)} was expected`}
      />
      {difference && <Notice tone={difference.tone} message={difference.label} />}
      <TextField control={control} name="reason" label="Reason" />
      <SaveButton form={form} label="Save recount" needsConnection />
    </Sheet>
  );
}

export function WriteOffSheet({ cash, onClose }: { cash: CashInHand; onClose: () => void }): ReactElement {
  const { money } = useMoney();
  const [id] = useAttemptId();
  const { staffId, staffName, carried } = cash;
  const form = useRouteForm(cashCountRoutes.writeOff, {
    params: { id: staffId },
    defaults: { amount: Math.abs(carried), reason: '' },
    extra: { id },
    seen: { carried },
    onSaved: () => {
      toast.success('Written off');
      onClose();
    },
  });
  return (
    <Sheet title="Write off" unsaved={form.unsaved} busy={form.busy} onClose={onClose}>
      <Text tone="neutral">
        {carried < 0
          ? `${staffName} handed in or lent ${money(-carried)} more than is recorded. If a payment or cash given to lend is missing, record it instead. What you write off is kept as a gain.`
          : `${staffName} is ${money(carried)} short. What you write off is no longer expected, and goes in the books as a cost.`}
      </Text>
      <AmountField control={form.control} name="amount" label="Amount" />
      <TextField control={form.control} name="reason" label="Reason" />
      <SaveButton form={form} label="Write it off" tone="bad" needsConnection />
    </Sheet>
  );
}
