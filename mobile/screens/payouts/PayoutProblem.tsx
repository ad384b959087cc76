import { type ReactElement, useState } from 'react';
import { type Payout, payoutRoutes } from '@lending/core';
import { Notice, Sheet, Text, toast } from '@/components/base';
import { ChoiceField, SaveButton, TextField } from '@/components/form';
import { useRouteForm } from '@/hooks/useRouteForm';

const OUTCOMES = [
  { value: 'sent', label: 'It arrived' },
  { value: 'failed', label: 'It did not arrive' },
];

function SettleSheet({ payout, onClose }: { payout: Payout; onClose: () => void }): ReactElement {
  const form = useRouteForm(payoutRoutes.settle, {
    params: { id: payout.id },
    defaults: { note: '' },
    seen: { problem: payout.problem },
    onSaved: () => {
      toast.success('Settled');
      onClose();
    },
  });
  return (
    <Sheet title="Settle this payout" unsaved={form.unsaved} busy={form.busy} onClose={onClose}>
      <Text tone="neutral">Compare it with your statement from the provider first.</Text>
      {payout.needsOutcome && (
        <ChoiceField
          control={form.control}
          name="outcome"
          label="Did the customer get the money?"
          hint={`If it arrived, make up any difference first: ${payout.pots ? 'the whole amount leaves the pot' : 'the whole loan starts today'}.`}
          look="segments"
          options={OUTCOMES}
        />
      )}
      <TextField
        control={form.control}
        name="note"
        label="What did you find, and what did you do?"
        multiline
      />
      <SaveButton form={form} label="Mark as settled" needsConnection />
    </Sheet>
  );
}

export function PayoutProblem({ payout }: { payout: Payout }): ReactElement {
  const [settling, setSettling] = useState(false);
  return (
    <>
      <Notice
        title="Check this payout"
        message={payout.problem}
        action={{ label: 'Settle', onPress: () => setSettling(true) }}
      />
      {settling && <SettleSheet payout={payout} onClose={() => setSettling(false)} />}
    </>
  );
}
