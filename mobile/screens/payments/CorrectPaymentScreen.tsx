import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { type Payment, paymentRoutes } from '@lending/core';
import { AccountField } from '@/components/accounts/AccountField';
import { Button, Loaded, Notice, Page, toast } from '@/components/base';
import { AmountField, ChoiceField, DateField, SaveButton, TextField } from '@/components/form';
import { CHANNEL_OPTIONS } from '@/components/payments/paymentLook';
import { useAccountSearch } from '@/hooks/useAccountSearch';
import { useToday } from '@/hooks/useClock';
import { useGo } from '@/hooks/useGo';
import { useRead } from '@/hooks/useRead';
import { useRouteForm } from '@/hooks/useRouteForm';
import { useAttemptId } from '@/hooks/useSend';
import { useMoney } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/screen';

const TITLE = 'Correct payment';

export function CorrectPaymentScreen({ route: { params } }: ScreenProps<'CorrectPayment'>): ReactElement {
  const read = useRead(paymentRoutes.get, { params });
  if (read.data) return <CorrectionPage wrong={read.data} />;
  return (
    <Page title={TITLE} reads={[read]}>
      <Loaded read={read}>{() => null}</Loaded>
    </Page>
  );
}

function CorrectionPage({ wrong }: { wrong: Payment }): ReactElement {
  const go = useGo();
  const today = useToday();
  const { money } = useMoney();
  const [id] = useAttemptId();
  const [moving, setMoving] = useState(false);
  const { amount, channel, reference, paidOn, feesIncluded } = wrong;
  const form = useRouteForm(paymentRoutes.correct, {
    params: { id: wrong.id },
    defaults: { amount, channel, reference, paidOn, reason: '' },
    extra: (values) => ({ id, accountId: moving ? values.accountId : undefined }),
    check: (values) => ({
      accountId: moving && !values.accountId ? 'Choose the account that was meant' : undefined,
      amount: Number.isFinite(values.amount) ? undefined : 'Enter an amount',
      paidOn: values.paidOn ? undefined : 'Enter the day it was paid',
    }),
    onSaved: () => {
      toast.success('Payment corrected');
      go.replace('Receipt', { id });
    },
  });
  const { control } = form;
  const paying = useWatch({ control, name: 'amount' });
  const found = useAccountSearch(wrong, Math.max(paying || 1, 1), !moving);
  return (
    <Page
      title={TITLE}
      subtitle={`${wrong.receiptNo} • ${wrong.clientName}`}
      footer={<SaveButton form={form} label="Save correction" needsConnection />}
    >
      <Notice
        tone="accent"
        message={`A new receipt takes the place of this one for ${money(wrong.total)}, still in the name of ${wrong.recordedByName}. The customer gets an SMS.`}
      />
      <AmountField
        control={control}
        name="amount"
        label="Amount"
        selectTextOnFocus
        hint={
          feesIncluded > 0
            ? `${money(feesIncluded)} in check fees is added, unless it goes to another client`
            : undefined
        }
      />
      <TextField control={control} name="reason" label="What was wrong" />
      <ChoiceField
        control={control}
        name="channel"
        label="Paid by"
        look="segments"
        options={CHANNEL_OPTIONS}
      />
      <TextField
        control={control}
        name="reference"
        label="Reference"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <DateField control={control} name="paidOn" label="Date paid" max={today} />
      {moving && <AccountField control={control} name="accountId" label="Right account" found={found} />}
      <Button
        kind="outlined"
        label={
          moving
            ? `Keep it ${wrong.accountNo ? `on ${wrong.accountNo}` : 'where it is'}`
            : `It was for ${wrong.accountNo ? 'another account' : 'a loan'}`
        }
        onPress={() => setMoving(!moving)}
      />
    </Page>
  );
}
