import { useEffect, useState } from 'react';
import {
  changedParts,
  type CheckoutQuote,
  checkoutRoutes,
  type QuoteBody,
  type QuotePart,
} from '@lending/core';
import { type Failure, isInDoubt, isRefusal } from '@/services/failure';
import { newId } from '@/services/ids';
import { ask } from '@/store/send';
import { useSend } from './useSend';
import { useOnline } from './useSession';

/** An account, or a member's pot. */
export type CheckoutTarget = Pick<QuoteBody, 'accountId' | 'clientId' | 'pot'>;

/** Left out, they are what is due and the registered number. */
export interface CheckoutChoice {
  amount?: number;
  payOff?: boolean;
  phone?: string | null;
}

interface State {
  choice: CheckoutChoice;
  /** One id for each quote, so that confirming it twice is one payment. */
  offer?: { quote: CheckoutQuote; paymentId: string; changed: QuotePart[] };
  quoteFailure?: Failure;
  confirmFailure?: Failure;
}

export interface Checkout extends Omit<State, 'offer'> {
  target: CheckoutTarget;
  quote: CheckoutQuote | undefined;
  /** What differs from the quote that the customer last tried to confirm. */
  changed: QuotePart[];
  /** Nobody knows whether the prompt was sent, so the only safe step is to confirm the same payment again. */
  inDoubt: boolean;
  confirming: boolean;
  /** Asks for a quote, unless one for this choice is given. */
  choose: (choice: CheckoutChoice, quote?: CheckoutQuote) => void;
  confirm: () => Promise<void>;
}

function offerOf(quote: CheckoutQuote, before?: CheckoutQuote): State['offer'] {
  return { quote, paymentId: newId(), changed: before ? changedParts(before, quote) : [] };
}

export function useCheckout(
  { accountId, clientId, pot }: CheckoutTarget,
  firstChoice: CheckoutChoice,
  onPrompt: (paymentId: string) => void,
): Checkout {
  const online = useOnline();
  const confirming = useSend(checkoutRoutes.confirm);
  const [{ choice, offer, quoteFailure, confirmFailure }, setState] = useState<State>({
    choice: firstChoice,
  });

  const needsQuote = !offer;
  useEffect(() => {
    if (!needsQuote) return;
    let wanted = true;
    void ask(checkoutRoutes.quote, { body: { ...choice, accountId, clientId, pot } }).then((outcome) => {
      if (!wanted) return;
      setState(
        outcome.ok ? { choice, offer: offerOf(outcome.reply) } : { choice, quoteFailure: outcome.failure },
      );
    });
    return () => void (wanted = false);
    // `online` is here so that the connection's return asks again.
  }, [accountId, clientId, pot, choice, needsQuote, online]);

  async function confirm(): Promise<void> {
    if (!offer) return;
    const { quote, paymentId } = offer;
    const outcome = await confirming.send({
      body: { id: paymentId, quoteId: quote.quoteId, total: quote.total },
    });
    if (outcome.ok) return onPrompt(paymentId);
    const { failure } = outcome;
    const details = failure as { paymentId?: string; quote?: CheckoutQuote };
    if (isRefusal(failure, 'prompt_open') && details.paymentId) return onPrompt(details.paymentId);
    setState({
      choice,
      offer: details.quote ? offerOf(details.quote, quote) : offer,
      confirmFailure: failure,
    });
  }

  return {
    target: { accountId, clientId, pot },
    choice,
    quote: offer?.quote,
    changed: offer?.changed ?? [],
    quoteFailure,
    confirmFailure,
    inDoubt: isInDoubt(confirmFailure),
    confirming: confirming.busy,
    choose: (next, quote) => setState({ choice: { ...next }, offer: quote && offerOf(quote) }),
    confirm,
  };
}
