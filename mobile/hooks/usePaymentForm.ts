import { useEffect, useRef, useState } from 'react';
import { type Day, type Payoff, paymentRoutes, repaymentRefusal } from '@lending/core';
import { toast } from '@/components/base/toast';
import { takePayment } from '@/store/offline/takePayment';
import { store, useStoreState } from '@/store/store';
import type { ShownAccount } from '@/utils/unsynced';
import { useToday } from './useClock';
import { useGo } from './useGo';
import { usePayoff } from './usePayoff';
import { type BodyOf, type RouteForm, useRouteForm } from './useRouteForm';
import { useMoney } from './useSession';

export type PaymentForm = RouteForm<BodyOf<typeof paymentRoutes.record>> & {
  /** For the day in the form. Paying this very amount ends the loan. */
  payoff: Payoff | undefined;
};

/**
 * Follows the account until it is kept or the screen reads a second time. By then it may be cash
 * that the officer has counted, which a newer balance must not change.
 */
function useSuggestedAmount(toCollect: number): [amount: number, keep: (amount: number) => void] {
  const revision = useStoreState((state) => state.network.revision);
  const [firstRevision] = useState(revision);
  const [kept, keep] = useState<number>();
  if (kept === undefined && revision !== firstRevision) keep(toCollect);
  return [kept ?? toCollect, keep];
}

/** `id` must stay the same across retries, so that a payment whose reply was lost is stored once. */
export function usePaymentForm(account: ShownAccount, id: string, payingOff = false): PaymentForm {
  const go = useGo();
  const today = useToday();
  const { currency } = useMoney();
  const [day, setDay] = useState<Day>();
  const payoff = usePayoff(account, day ?? today);
  const [suggested, keepSuggested] = useSuggestedAmount(
    (payingOff && account.payoff?.amount) || account.recoverable || account.toCollect,
  );
  const open = useRef(false);
  useEffect(() => {
    open.current = true;
    return () => void (open.current = false);
  }, []);
  const isOwed = (checkId: string): boolean => account.unpaidFees.some((fee) => fee.id === checkId);
  const form = useRouteForm(paymentRoutes.record, {
    params: { id: account.id },
    defaults: { channel: 'cash', amount: suggested, reference: '', paidOn: today, feeCheckIds: [] },
    // An empty amount is none, for someone who pays only a fee.
    extra: ({ amount, feeCheckIds }) => ({
      id,
      amount: amount ?? 0,
      payOff: payoff?.early && amount === payoff.amount ? true : undefined,
      feeCheckIds: feeCheckIds?.filter(isOwed),
    }),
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
  // Typing the very amount that was suggested does not make its field dirty.
  const { watch } = form;
  useEffect(
    () => watch((_values, { type }) => type === 'change' && keepSuggested(suggested)).unsubscribe,
    [watch, keepSuggested, suggested],
  );
  useEffect(() => watch(({ paidOn }) => setDay(paidOn || undefined)).unsubscribe, [watch]);
  return { ...form, payoff };
}
