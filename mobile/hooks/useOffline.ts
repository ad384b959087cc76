import { useEffect, useMemo, useState } from 'react';
import { type Day, hasRole, MANAGERS, type Payment, paymentRoutes, sum } from '@lending/core';
import { isOutOfReach } from '@/services/failure';
import type { QueuedCash } from '@/services/storedQueue';
import { isWaiting, selectOwnCash } from '@/store/offline/selectors';
import { syncSoon } from '@/store/offline/sync';
import { useStoreState } from '@/store/store';
import type { PhonePayments } from '@/utils/unsynced';
import { useToday } from './useClock';
import { type Reading, useRead } from './useRead';
import { useMe, useOnline } from './useSession';

/** How long a screen waits for the server on a weak signal before it draws from the copy. */
const PATIENCE_MS = 2_000;

export function useOwnCash(): QueuedCash[] {
  return useStoreState(selectOwnCash);
}

/** The repayments made on `day`, or on any day, that wait on this phone. The server's totals lack them. */
export function useUnsyncedAmount(day?: Day): number {
  const waiting = useOwnCash().filter((item) => isWaiting(item) && (!day || item.paidOn === day));
  return sum(waiting.map(({ amount }) => amount));
}

/** A queued payment that the signed-in person may see: their own, or for a manager any of the organization's. */
export function useQueuedCash(id: string): QueuedCash | undefined {
  const me = useMe();
  const item = useStoreState((state) => state.queue.items.find((queued) => queued.id === id));
  const supervises = hasRole(me.role, MANAGERS) && item?.orgId === me.organization.id;
  return supervises || item?.takenBy === me.id ? item : undefined;
}

/** The reply to a payment made on this phone stands in until the payment has been read. */
export function useStoredPayment(id: string): Reading<Payment> {
  const read = useRead(paymentRoutes.get, { params: { id } });
  const sent = useStoreState((state) => state.sent.payments.find(({ payment }) => payment.id === id));
  if (read.data || !sent || (read.failure && isOutOfReach(read.failure))) return read;
  return { ...read, data: sent.payment, fetchedAt: sent.sentAt };
}

export function usePhonePayments(): PhonePayments {
  const queued = useOwnCash();
  const sent = useStoreState((state) => state.sent.payments);
  const today = useToday();
  return useMemo(() => ({ queued, sent, today }), [queued, sent, today]);
}

/** True where the server cannot be waited for, so the copy stands in for a read of accounts. */
export function useNeedsCopy({ data, failure, fetching, fetchedAt }: Reading<unknown>): boolean {
  const online = useOnline();
  const waiting = fetching && data === undefined;
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    if (!waiting) return undefined;
    const timer = setTimeout(() => setSlow(true), PATIENCE_MS);
    return () => {
      clearTimeout(timer);
      setSlow(false);
    };
  }, [waiting]);
  // An account that has been seen must still be there when the signal goes.
  useEffect(syncSoon, [fetchedAt]);
  return !online || (waiting && slow) || (failure !== undefined && !isOutOfReach(failure));
}
