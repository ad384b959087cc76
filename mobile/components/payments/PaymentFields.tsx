import type { ReactElement } from 'react';
import uniqBy from 'lodash/uniqBy';
import { useWatch } from 'react-hook-form';
import { CHECK_LABELS, formatDay, isBackDated, payableOn } from '@lending/core';
import { FilterPills } from '@/components/base';
import { AmountField, ChoiceField, DateField, TextField } from '@/components/form';
import { isDueNow } from '@/components/accounts/standing';
import { useToday } from '@/hooks/useClock';
import type { PaymentForm } from '@/hooks/usePaymentForm';
import { useMoney, useOnline } from '@/hooks/useSession';
import type { ShownAccount } from '@/utils/unsynced';
import { CHANNEL_OPTIONS } from './paymentLook';
import { SettlementCard } from './SettlementCard';

const REFERENCE_HINTS = {
  cash: 'Optional. The number in your receipt book',
  bank: 'From the bank slip',
  mobile_money: 'The transaction ID in the message',
};

export function PaymentFields({ account, form }: { account: ShownAccount; form: PaymentForm }): ReactElement {
  const { control } = form;
  const today = useToday();
  const online = useOnline();
  const { amount } = useMoney();
  const [channel, paying, paidOn, feeCheckIds = []] = useWatch({
    control,
    name: ['channel', 'amount', 'paidOn', 'feeCheckIds'],
  });
  const usualAmounts = [
    form.payoff
      ? { value: form.payoff.amount, label: 'Pay off' }
      : { value: payableOn(account), label: 'Whole balance' },
    {
      value: account.toCollect,
      label: isDueNow(account) ? 'Due now' : 'Next instalment',
    },
    // Someone who is behind on a daily or weekly loan often brings the usual amount.
    { value: account.frequency === 'monthly' ? 0 : account.nextDueAmount, label: 'One instalment' },
  ];
  const fees = account.unpaidFees.map(({ id, kind, day, fee }) => ({
    value: id,
    label: `${CHECK_LABELS[kind]}, ${formatDay(day)}: ${amount(fee)}`,
  }));
  return (
    <>
      <AmountField
        control={control}
        name="amount"
        label="Amount"
        selectTextOnFocus
        below={
          <FilterPills
            label="Usual amounts"
            options={uniqBy(
              usualAmounts.filter(({ value }) => value > 0),
              'value',
            ).reverse()}
            value={paying}
            onChange={(value) => form.setValue('amount', value, { shouldDirty: true, shouldValidate: true })}
          />
        }
      />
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
        hint={REFERENCE_HINTS[channel]}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <DateField
        control={control}
        name="paidOn"
        label="Date paid"
        min={account.bookedOn ?? undefined}
        max={today}
        hint={paidOn && isBackDated(paidOn, today) ? 'This will be marked as back-dated' : undefined}
      />
      {(online || feeCheckIds.length > 0) && fees.length > 0 && (
        <ChoiceField
          multiple
          control={control}
          name="feeCheckIds"
          label="Also collect check fees"
          hint="Tap each fee that is being paid. For fees alone, empty the amount"
          options={fees}
        />
      )}
      <SettlementCard account={account} paying={paying} paidOn={paidOn || today} payoff={form.payoff} />
    </>
  );
}
