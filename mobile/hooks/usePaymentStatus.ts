import { useEffect, useState } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { isBeingChecked, MINUTE_MS, type Payment, paymentRoutes, type RouteReply } from '@lending/core';
import { useClock } from './useClock';
import { useGo } from './useGo';
import { type Reading, useRead } from './useRead';

export type FollowedPayment = RouteReply<typeof paymentRoutes.get>;

export const PAYMENT_POLL_MS = 3000;
const SLOW_AFTER_MS = 2 * MINUTE_MS;

/** The payments whose status screen has been open since the app started. */
const shownIds = new Set<string>();
const STARTED_MS = Date.now();

/** Brings back the status screen that a restart closed. Once the customer has left it, it stays closed. */
export function useResumedPayment(inProgress: Payment[] = [], fetchedAtMs = 0): void {
  const go = useGo();
  const focused = useIsFocused();
  // A Home saved before the restart may list a payment that has since ended.
  const id = fetchedAtMs >= STARTED_MS && inProgress.find((payment) => !isBeingChecked(payment))?.id;
  useEffect(() => {
    if (id && focused && !shownIds.has(id)) go.open('PaymentStatus', { id });
  }, [id, focused, go]);
}

/** Follows a payment until nothing more can happen to it. Even a failed one may yet succeed. */
export function usePaymentStatus(id: string): { read: Reading<FollowedPayment>; slow: boolean } {
  const { now } = useClock();
  useEffect(() => void shownIds.add(id), [id]);
  const [ended, setEnded] = useState(false);
  const read = useRead(paymentRoutes.get, { params: { id } }, { pollMs: ended ? 0 : PAYMENT_POLL_MS });
  const hasEnded = read.data?.status === 'received' || Boolean(read.data?.reversedAt);
  if (hasEnded !== ended) setEnded(hasEnded);

  // Counted from the server's record, so that restarting the app does not start the wait again.
  const createdAt = read.data?.createdAt;
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    if (!createdAt) return;
    const timer = setTimeout(
      () => setSlow(true),
      Math.max(0, Date.parse(createdAt) + SLOW_AFTER_MS - now().getTime()),
    );
    return () => clearTimeout(timer);
  }, [createdAt, now]);
  return { read, slow };
}
