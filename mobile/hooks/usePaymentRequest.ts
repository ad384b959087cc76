import { useState } from 'react';
import { type CheckoutQuote, type PaymentRequest, paymentRequestRoutes } from '@lending/core';
import { toast } from '@/components/base/toast';
import { type Failure, isInDoubt, isRefusal } from '@/services/failure';
import { PAYMENT_POLL_MS } from './usePaymentStatus';
import { useRead } from './useRead';
import { useAttemptId, useSend } from './useSend';

export interface Requesting {
  /** Undefined for a customer, and until it is known. */
  usesApp: boolean | undefined;
  request: PaymentRequest | null;
  /** It was paid while this screen waited for it, so the figures on the screen are spent. */
  justPaid: boolean;
  busy: boolean;
  failure: Failure | undefined;
  ask: (quote: CheckoutQuote) => Promise<void>;
}

/** Sends a request to the customer's app, and follows it while it waits. `requote` is called if the balance has moved. */
export function usePaymentRequest(accountId: string, staff: boolean, requote: () => void): Requesting {
  const params = { id: accountId };
  const [awaitedId, setAwaitedId] = useState<string>();
  const [waiting, setWaiting] = useState(false);
  const { data } = useRead(
    paymentRequestRoutes.latest,
    { params },
    { skip: !staff, pollMs: waiting ? PAYMENT_POLL_MS : undefined },
  );
  const request = data?.request ?? null;
  if (waiting !== (request?.status === 'waiting')) setWaiting(!waiting);
  if (request?.status === 'waiting' && awaitedId !== request.id) setAwaitedId(request.id);

  const { send, busy, failure } = useSend(paymentRequestRoutes.ask);
  const [id, renewId] = useAttemptId();
  async function ask(quote: CheckoutQuote): Promise<void> {
    const amount = quote.amount - quote.roundedOver;
    const outcome = await send({
      params,
      body: { id, amount, seen: { balance: quote.balanceAfter + amount } },
    });
    if (!outcome.ok && isRefusal(outcome.failure, 'changed')) requote();
    if (outcome.ok || !isInDoubt(outcome.failure)) renewId();
    if (outcome.ok) toast.success('Request sent');
  }
  const justPaid = request?.status === 'paid' && request.id === awaitedId;
  return { usesApp: data?.usesApp, request, justPaid, busy, failure, ask };
}
