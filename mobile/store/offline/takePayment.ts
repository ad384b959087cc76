import noop from 'lodash/noop';
import sumBy from 'lodash/sumBy';
import { type Payment, type Pot, type RecordPaymentBody, totalOfPots } from '@lending/core';
import { type Failure, isWorthRetrying, type Outcome } from '@/services/failure';
import { type QueuedCash, removeQueued } from '@/services/storedQueue';
import type { ShownAccount } from '@/utils/unsynced';
import { serverNow } from '../clock';
import { networkSlice } from '../networkSlice';
import { store } from '../store';
import { beingSaved, keepCash, postPayment } from './queue';
import { isWaiting, selectOwnCash } from './selectors';
import { queueSlice } from './slices';

type Body = RecordPaymentBody & { paidOn: string };

/** An account, or with `pot` a member: `id` is then the client's, and the others are the pot's. */
export type Payable = Pick<ShownAccount, 'id' | 'accountNo' | 'clientName' | 'balance' | 'unpaidFees'> & {
  pot?: Pot;
};

/** `storedBefore` where an earlier try, whose reply was lost, stored it with another date, reference or fees. */
export type Taken = 'stored' | 'storedBefore' | 'queued';

const failed = (message: string): { ok: false; failure: Failure } => ({
  ok: false,
  failure: { kind: 'network', message },
});

const NOT_STORED =
  'This payment is NOT saved: the phone has no room. Free some space or find a connection, then save it again.';
const CASH_ONLY = 'Bank and mobile money payments need a connection. Only cash can be saved offline.';
const CHANGED_IN_DOUBT =
  'Your first try may have been saved with another amount or channel. Find a connection and save again to check.';

/** The channel and amount of each payment whose reply never came and which is not in the queue. */
const inDoubt = new Map<string, string>();

/** While this holds, a balance from the server may or may not include a payment that the phone still counts. */
export function hasUnconfirmedCash(): boolean {
  return beingSaved.size > 0 || selectOwnCash(store.getState()).some(isWaiting);
}

export function nextPosition(): number {
  return (store.getState().queue.items.at(-1)?.position ?? 0) + 1;
}

/** Null where nobody is signed in. */
export function asQueued(
  account: Payable,
  { id, amount: whole, pots, paidOn, reference, feeCheckIds, payOff }: Body,
): QueuedCash | null {
  const { session } = store.getState();
  const { me, serverAddress } = session;
  if (!me || serverAddress === null) return null;
  const { pot, balance } = account;
  const amount = whole - totalOfPots(pots);
  const left = payOff ? 0 : Math.max(0, balance - amount);
  return {
    version: pots ? 2 : 1,
    pot,
    pots,
    id,
    position: nextPosition(),
    serverAddress,
    orgId: me.organization.id,
    takenBy: me.id,
    takenByName: me.name,
    takenAt: serverNow(session).toISOString(),
    accountId: account.id,
    accountNo: account.accountNo,
    clientName: account.clientName,
    amount,
    fees: account.unpaidFees
      .filter((fee) => feeCheckIds?.includes(fee.id))
      .map((fee) => ({ id: fee.id, fee: fee.fee })),
    paidOn,
    reference,
    payOff,
    balanceAfter: pot ? balance + (pots?.[pot] ?? 0) : left,
    refusal: null,
  };
}

function isStoredAsTyped(stored: Payment, { paidOn, reference, fees }: QueuedCash): boolean {
  return (
    stored.paidOn === paidOn &&
    stored.reference === (reference ?? '') &&
    stored.feesIncluded === sumBy(fees, 'fee')
  );
}

async function sendOrQueue(account: Payable, body: Body, isFormOpen: () => boolean): Promise<Outcome<Taken>> {
  const state = store.getState();
  const item = asQueued(account, body);
  if (!item) return failed('You were signed out. Sign in and try again.');
  const { id, channel, amount } = body;
  const attempt = JSON.stringify([channel, amount, body.pots]);
  const cash = channel === 'cash';
  // The server would refuse a changed payment for ever, and nothing can be taken out of the queue.
  const canQueue = cash && (inDoubt.get(id) ?? attempt) === attempt;
  const behindOthers =
    cash && selectOwnCash(state).some((other) => isWaiting(other) && other.accountId === account.id);
  let keptAhead = false;

  if (state.network.online && !behindOthers) {
    keptAhead = canQueue && (await keepCash({ ...item, writtenAhead: true }));
    const outcome = await postPayment(item, body);
    // Refused cash is dropped only where the officer is there to be told.
    if (outcome.ok || (!isWorthRetrying(outcome.failure) && (isFormOpen() || !canQueue))) {
      if (canQueue && !outcome.ok) await removeQueued(id).catch(noop);
      const retried = inDoubt.delete(id);
      store.dispatch(networkSlice.actions.readsOutdated());
      if (!outcome.ok) return outcome;
      return {
        ok: true,
        reply: retried && !isStoredAsTyped(outcome.reply, item) ? 'storedBefore' : 'stored',
      };
    }
    if (!inDoubt.has(id)) inDoubt.set(id, attempt);
    if (!cash) return outcome;
  }
  if (!canQueue) return failed(cash ? CHANGED_IN_DOUBT : CASH_ONLY);
  if (!(await keepCash(item)) && !keptAhead) {
    // iOS holds a failed write in memory, and would store it with the next.
    await removeQueued(id).catch(noop);
    return failed(NOT_STORED);
  }
  store.dispatch(queueSlice.actions.stored(item));
  inDoubt.delete(id);
  return { ok: true, reply: 'queued' };
}

/**
 * Records a payment on the server. Cash is written to the device first, and goes into the queue
 * under the same id if it gets no definite answer.
 */
export async function takePayment(
  account: Payable,
  body: Body,
  isFormOpen: () => boolean,
): ReturnType<typeof sendOrQueue> {
  beingSaved.add(body.id);
  try {
    return await sendOrQueue(account, body, isFormOpen);
  } finally {
    beingSaved.delete(body.id);
  }
}
