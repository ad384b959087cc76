import type { ReactElement } from 'react';
import uniqBy from 'lodash/uniqBy';
import { useWatch } from 'react-hook-form';
import { CHECK_LABELS, formatDay, payableOn } from '@lending/core';
import { FilterPills } from '@/components/base';
import { AmountField, ChoiceField } from '@/components/form';
import { isDueNow } from '@/components/accounts/standing';
import { PotPartsFields } from '@/components/members/PotPartsFields';
import { useToday } from '@/hooks/useClock';
import { useCopiedMember } from '@/hooks/useMember';
import type { PaymentForm } from '@/hooks/usePaymentForm';
import { useMoney, useOnline } from '@/hooks/useSession';
import type { ShownAccount } from '@/utils/unsynced';
import { HowPaidFields } from './HowPaidFields';
import { SettlementCard } from './SettlementCard';

export function PaymentFields({ account, form }: { account: ShownAccount; form: PaymentForm }): ReactElement {
  const { control } = form;
  const today = useToday();
  const member = useCopiedMember(account.clientId);
  const online = useOnline();
  const { amount } = useMoney();
  const [paying, paidOn, feeCheckIds = []] = useWatch({
    control,
    name: ['amount', 'paidOn', 'feeCheckIds'],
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
      {member && <PotPartsFields control={control} />}
      <HowPaidFields control={control} earliest={account.bookedOn ?? undefined} />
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
