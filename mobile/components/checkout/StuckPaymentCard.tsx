import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { type StuckPayment, stuckPaymentRoutes } from '@lending/core';
import {
  Button,
  Card,
  DividedRows,
  MoneyRow,
  Notice,
  Sheet,
  StatementRow,
  Text,
  toast,
} from '@/components/base';
import { AmountField, ChoiceField, SaveButton, TextField } from '@/components/form';
import { useCardSheet } from '@/hooks/useCardSheet';
import { useClock } from '@/hooks/useClock';
import { useGo } from '@/hooks/useGo';
import { useRouteForm } from '@/hooks/useRouteForm';
import { useMoney } from '@/hooks/useSession';

interface Wording {
  title: string;
  advice: string;
  received: string;
  /** Left out where only the provider can undo the payment. */
  notReceived?: string;
}

const WORDING: Record<StuckPayment['trouble'], Wording> = {
  unanswered: {
    title: 'No answer for over an hour',
    advice:
      'Ask the provider whether the wallet was charged. If its gateway reports the money later, it still counts once.',
    received: 'Money arrived',
    notReceived: 'Never paid',
  },
  unverified: {
    title: 'Being verified for over 48 hours',
    advice: 'It already counts toward the balance. Ask the provider to settle or reverse it.',
    received: 'It has settled',
  },
  mismatched: {
    title: 'Not what was asked for',
    advice: "It does not count yet. Find it on the provider's statement, and record what you see.",
    received: 'Money arrived',
    notReceived: 'Nothing arrived',
  },
  partly_reversed: {
    title: 'Partly reversed',
    advice: 'All of it still counts. If you reverse it, record the part that you kept as a new payment.',
    received: 'Let it stand',
    notReceived: 'Reverse all of it',
  },
  other_fee: {
    title: 'The provider took another fee',
    advice:
      'The payment counts in full. Make up any difference to the customer, and have the charges in the gateway settings corrected.',
    received: 'I have dealt with it',
  },
};

export function StuckPaymentCard({ payment }: { payment: StuckPayment }): ReactElement {
  const go = useGo();
  const { amount } = useMoney();
  const { formatInstant } = useClock();
  const [resolving, setResolving] = useCardSheet<true>();
  const { title, advice } = WORDING[payment.trouble];
  return (
    <Card compact>
      <DividedRows>
        <MoneyRow
          icon="phone-portrait"
          title={payment.clientName}
          amount={amount(payment.total)}
          meta={`${payment.accountNo ?? payment.receiptNo} • ${formatInstant(payment.createdAt)}`}
          onPress={() =>
            payment.accountId
              ? go.open('Account', { id: payment.accountId })
              : go.open('Client', { id: payment.clientId })
          }
        />
        <StatementRow dense copyable label="Reference" value={payment.providerReference ?? payment.id} />
      </DividedRows>
      <Notice title={title} message={payment.detail ?? advice} />
      <Button small label="Record the provider's answer" needsConnection onPress={() => setResolving(true)} />
      {resolving && <ResolveSheet payment={payment} onClose={() => setResolving()} />}
    </Card>
  );
}

function ResolveSheet({ payment, onClose }: { payment: StuckPayment; onClose: () => void }): ReactElement {
  const { id, trouble, movedAmount, providerReference } = payment;
  const { title, advice, received, notReceived } = WORDING[trouble];
  const form = useRouteForm(stuckPaymentRoutes.resolve, {
    params: { id },
    defaults: { total: movedAmount ?? undefined, reason: '' },
    seen: { trouble },
    onSaved: () => {
      toast.success('Recorded');
      onClose();
    },
  });
  const arrived = useWatch({ control: form.control, name: 'outcome' }) === 'received';
  const options = [
    { value: 'received', label: received },
    ...(notReceived ? [{ value: 'not_received', label: notReceived }] : []),
  ];
  return (
    <Sheet title={title} unsaved={form.unsaved} busy={form.busy} onClose={onClose}>
      <Text tone="neutral">{advice}</Text>
      <ChoiceField control={form.control} name="outcome" label="What happened" options={options} />
      {arrived && trouble === 'mismatched' && (
        <AmountField control={form.control} name="total" label="Amount that left the wallet" />
      )}
      {arrived && !providerReference && (
        <TextField control={form.control} name="reference" label="Provider's reference" />
      )}
      <TextField control={form.control} name="reason" label="How you checked" multiline />
      <SaveButton form={form} label="Record it" needsConnection />
    </Sheet>
  );
}
