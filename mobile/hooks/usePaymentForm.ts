import { useEffect, useRef, useState } from 'react';
import { type Day, type Payoff, paymentRoutes, repaymentRefusal, totalOfPots } from '@lending/core';
import { toast } from '@/components/base/toast';
import { type Payable, type Taken, takePayment } from '@/store/offline/takePayment';
import { store, useStoreState } from '@/store/store';
import type { Outcome } from '@/services/failure';
import { withPotParts } from '@/utils/potParts';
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

interface Taking {
  deliver: (body: BodyOf<typeof paymentRoutes.record>) => Promise<Outcome<Taken>>;
  onSaved: (taken: Taken) => void;
}

/** The options that send a form's payment or queue it, and then show its receipt. */
export function useTakingPayment(payable: Payable, id: string): Taking {
  const go = useGo();
  const today = useToday();
  const open = useRef(false);
  useEffect(() => {
    open.current = true;
    return () => void (open.current = false);
  }, []);
  return {
    deliver: (body) =>
      takePayment(
        payable,
        { ...paymentRoutes.record.body.parse(body), paidOn: body.paidOn ?? today },
        () => open.current,
      ),
    onSaved: (taken) => {
      if (taken === 'storedBefore')
        toast.error('Your first try was saved, without your later changes. A manager can correct it.');
      if (!store.getState().session.me)
        toast.success('The payment is saved on this phone. Sign in to send it.');
      else go.replace('Receipt', { id });
    },
  };
}

/** `id` must stay the same across retries, so that a payment whose reply was lost is stored once. */
export function usePaymentForm(account: ShownAccount, id: string, payingOff = false): PaymentForm {
  const today = useToday();
  const { currency } = useMoney();
  const [day, setDay] = useState<Day>();
  const payoff = usePayoff(account, day ?? today);
  const [suggested, keepSuggested] = useSuggestedAmount(
    (payingOff && account.payoff?.amount) || account.recoverable || account.toCollect,
  );
  const isOwed = (checkId: string): boolean => account.unpaidFees.some((fee) => fee.id === checkId);
  const form = useRouteForm(paymentRoutes.record, {
    params: { id: account.id },
    defaults: { channel: 'cash', amount: suggested, reference: '', paidOn: today, feeCheckIds: [] },
    // An empty amount is none, for someone who pays only a fee.
    extra: ({ amount, pots, feeCheckIds }) => ({
      id,
      ...withPotParts({ amount, pots }),
      payOff: payoff?.early && amount === payoff.amount ? true : undefined,
      feeCheckIds: feeCheckIds?.filter(isOwed),
    }),
    check: ({ amount, pots, paidOn }) =>
      paidOn
        ? repaymentRefusal(account, { amount: amount - totalOfPots(pots), paidOn }, { today, currency })
            ?.details.fields
        : { paidOn: 'Enter the day it was paid' },
    ...useTakingPayment(account, id),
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
