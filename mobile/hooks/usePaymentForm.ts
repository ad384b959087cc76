import { useEffect, useRef } from 'react';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { type Account, paymentRoutes, repaymentRefusal } from '@lending/core';
import { toast } from '@/components/base/toast';
import { takePayment } from '@/store/offline/takePayment';
import { store } from '@/store/store';
import { useToday } from './useClock';
import { useGo } from './useGo';
import { useLeaveGuard } from './useLeaveGuard';
import { type BodyOf, type RouteForm, useUnguardedForm } from './useRouteForm';
import { useMoney } from './useSession';

export type PaymentForm = RouteForm<BodyOf<typeof paymentRoutes.record>>;

/** `id` must stay the same across retries, so that a payment whose reply was lost is stored once. */
export function usePaymentForm(account: Account, id: string): PaymentForm {
  const go = useGo();
  const navigation = useNavigation();
  const today = useToday();
  const { currency } = useMoney();
  const open = useRef(false);
  useEffect(() => {
    open.current = true;
    return () => void (open.current = false);
  }, []);
  const isOwed = (checkId: string): boolean => account.unpaidFees.some((fee) => fee.id === checkId);
  const form = useUnguardedForm(paymentRoutes.record, {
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
      // A reply can come after a fresh read has shown the payment as saved, and the officer has moved on.
      else if (navigation.isFocused()) go.replace('Receipt', { id });
    },
  });
  useLeaveGuard(form.unsaved && !form.busy, form.justSaved);
  // A payment on its way cannot be called back and shows on no other screen, so it would be entered again.
  usePreventRemove(form.busy, ({ data }) => {
    if (form.justSaved()) navigation.dispatch(data.action);
    else toast.error('Wait a moment. This payment is being saved.');
  });
  return form;
}
