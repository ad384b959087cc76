import { useEffect, useState } from 'react';
import { MINUTE_MS, type Payment, paymentRoutes } from '@lending/core';
import { useClock } from './useClock';
import { type Reading, useRead } from './useRead';

export const PAYMENT_POLL_MS = 3000;
const SLOW_AFTER_MS = 2 * MINUTE_MS;

/** Follows a payment until nothing more can happen to it. Even a failed one may yet succeed. */
export function usePaymentStatus(id: string): { read: Reading<Payment>; slow: boolean } {
  const { now } = useClock();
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
