import { useEffect, useRef } from 'react';
import { type Account, paymentRoutes, repaymentRefusal } from '@lending/core';
import { toast } from '@/components/base/toast';
import { takePayment } from '@/store/offline/takePayment';
import { store } from '@/store/store';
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
  const open = useRef(false);
  useEffect(() => {
    open.current = true;
    return () => void (open.current = false);
  }, []);
  const isOwed = (checkId: string): boolean => account.unpaidFees.some((fee) => fee.id === checkId);
  return useRouteForm(paymentRoutes.record, {
    params: { id: account.id },
    defaults: { channel: 'cash', amount: account.toCollect, reference: '', paidOn: today, feeCheckIds: [] },
    extra: ({ feeCheckIds }) => ({ id, feeCheckIds: feeCheckIds?.filter(isOwed) }),
    check: ({ amount, paidOn }) =>
      paidOn
        ? repaymentRefusal(account, { amount, paidOn }, { today, currency })?.details.fields
        : { paidOn: 'Enter the day it was paid' },
    deliver: (body) =>
      takePayment(
        account,
        { ...paymentRoutes.record.body.parse(body), paidOn: body.paidOn ?? today },
        () => open.current,
      ),
    onSaved: () => {
      if (!store.getState().session.me)
        toast.success('The payment is saved on this phone. Sign in to send it.');
      else go.replace('Receipt', { id });
    },
  });
}
