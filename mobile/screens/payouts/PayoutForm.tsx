import type { ReactElement } from 'react';
import { CHANNEL_LABELS } from '@lending/core';
import { LoadingState, Notice } from '@/components/base';
import {
  AmountField,
  ChoiceField,
  Choices,
  DateField,
  FieldCard,
  SaveButton,
  TextField,
} from '@/components/form';
import { StaffField } from '@/components/cash/StaffField';
import { WAY_HINTS, WAYS } from '@/components/payouts/ways';
import { PayoutFigures } from '@/components/payouts/PayoutFigures';
import { RepaymentTerms } from '@/components/payouts/RepaymentTerms';
import { useToday } from '@/hooks/useClock';
import { usePayoutForm } from '@/hooks/usePayoutForm';
import { useMoney } from '@/hooks/useSession';
import { DisbursePage, type DisburseProps } from './DisbursePage';

const CHANNELS = (['mobile_money', 'bank', 'cash'] as const).map((value) => ({
  value,
  label: CHANNEL_LABELS[value],
}));

export function PayoutForm({ loan, read }: DisburseProps): ReactElement {
  const { money } = useMoney();
  const { form, channel, way, setWay, quote, figures, chargeChanged, startsOn } = usePayoutForm(loan);
  const today = useToday();
  const outside = way === 'outside';
  const cash = way === 'cash';
  const byHand = outside || cash;
  const labels = {
    cash: figures ? `Pay out ${money(figures.net)}` : 'Pay out',
    staff: figures ? `Send ${money(figures.net)}` : 'Send',
    customer: 'Ask the customer to confirm',
    outside: 'Record transfer',
  };
  const footer = (
    <SaveButton form={form} label={labels[way]} needsConnection disabled={!outside && !figures} />
  );

  return (
    <DisbursePage loan={loan} read={read} footer={footer}>
      {loan.stage === 'failed' && (
        <Notice
          tone="bad"
          title="The money was not sent"
          message={`${loan.payouts[0]?.failureReason}. Try again, or cancel this payout.`}
        />
      )}
      {!loan.gatewayConnected && !cash && (
        <Notice
          tone="neutral"
          title="Payouts are not connected"
          message="Send the money yourself, then record the transfer here."
        />
      )}
      <ChoiceField
        control={form.control}
        name="channel"
        label="Pay by"
        look="segments"
        options={CHANNELS}
        disabled={form.busy}
      />
      {loan.gatewayConnected && !cash && (
        <FieldCard label="When" hint={WAY_HINTS[way]}>
          <Choices label="When" options={WAYS} chosen={[way]} disabled={form.busy} onPress={setWay} />
        </FieldCard>
      )}
      {way === 'customer' && !loan.clientHasLogin && (
        <Notice message="This client cannot sign in yet. Give them a setup code, or send the money now." />
      )}
      {outside && (
        <>
          <TextField
            control={form.control}
            name="reference"
            label="Reference"
            hint="From the slip or message"
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <AmountField control={form.control} name="charge" label="Charge taken from the loan" />
        </>
      )}
      {figures && (
        <PayoutFigures
          figures={figures}
          to={{ ...loan, channel }}
          netLabel="Customer receives"
          changed={chargeChanged}
        />
      )}
      {!byHand && quote.failure && (
        <Notice message={quote.failure.message} action={{ label: 'Try again', onPress: quote.refresh }} />
      )}
      {!byHand && !figures && !quote.failure && <LoadingState message="Finding the charge…" />}
      {cash && (
        <StaffField
          control={form.control}
          name="handedOverBy"
          label="Handed over by"
          hint="It comes off their cash count"
        />
      )}
      {byHand && loan.refinanced === 0 && (
        <DateField
          control={form.control}
          name="disbursedOn"
          label="Paid out on"
          min={loan.appliedOn}
          max={today}
        />
      )}
      <RepaymentTerms title="What they will repay" terms={loan} disbursedOn={byHand ? startsOn : null} />
    </DisbursePage>
  );
}
