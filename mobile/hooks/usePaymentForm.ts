import { type Account, paymentRoutes, repaymentRefusal } from '@lending/core';
import { useToday } from './useClock';
import { useGo } from './useGo';
import { type BodyOf, type RouteForm, useRouteForm } from './useRouteForm';
import { useMoney } from './useSession';

export type PaymentForm = RouteForm<BodyOf<typeof paymentRoutes.record>>;

/** `id` must stay the same across retries, so that a payment whose reply was lost is stored once. */
export function usePaymentForm(account: Account, id: string): PaymentForm {
  const go = useGo();
  const today = useToday();
  const { currency } = useMoney();
  const isOwed = (checkId: string): boolean => account.unpaidFees.some((fee) => fee.id === checkId);
  return useRouteForm(paymentRoutes.record, {
    params: { id: account.id },
    defaults: { channel: 'cash', amount: account.toCollect, reference: '', paidOn: today, feeCheckIds: [] },
    extra: ({ channel, reference, feeCheckIds }) => ({
      id,
      reference: channel === 'cash' ? undefined : reference,
      feeCheckIds: feeCheckIds?.filter(isOwed),
    }),
    check: ({ amount, paidOn }) =>
      paidOn
        ? repaymentRefusal(account, { amount, paidOn }, { today, currency })?.details.fields
        : { paidOn: 'Enter the day it was paid' },
    onSaved: () => go.replace('Receipt', { id }),
  });
}
