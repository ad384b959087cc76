import type { Account, RecordPaymentBody } from '@lending/core';
import type { Failure, Outcome } from '@/services/failure';
import { networkSlice } from '../networkSlice';
import { store } from '../store';
import { enqueue, isWorthRetrying, postPayment } from './queue';
import { isWaiting, selectOwnCash } from './selectors';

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
let onTheirWay = 0;

/** While this holds, a balance from the server may or may not include a payment that the phone still counts. */
export function hasUnconfirmedCash(): boolean {
  return onTheirWay > 0 || selectOwnCash(store.getState()).some(isWaiting);
}

async function sendOrQueue(
  account: Account,
  body: RecordPaymentBody & { paidOn: string },
): Promise<Outcome<'stored' | 'queued'>> {
  const state = store.getState();
  const { me, serverAddress, clockSkewMs } = state.session;
  if (!me || serverAddress === null) return failed('You were signed out. Sign in and try again.');
  const { id, channel, amount, paidOn } = body;
  const attempt = `${channel} ${amount}`;
  const cash = channel === 'cash';
  const behindOthers =
    cash && selectOwnCash(state).some((item) => isWaiting(item) && item.accountId === account.id);

  if (state.network.online && !behindOthers) {
    const outcome = await postPayment(account.id, body);
    if (outcome.ok || !isWorthRetrying(outcome.failure)) {
      inDoubt.delete(id);
      store.dispatch(networkSlice.actions.readsOutdated());
      return outcome.ok ? { ok: true, reply: 'stored' } : outcome;
    }
    if (!inDoubt.has(id)) inDoubt.set(id, attempt);
    if (!cash) return outcome;
  }
  if (!cash) return failed(CASH_ONLY);
  // The server would refuse the changed payment for ever, and nothing can be taken out of the queue.
  if ((inDoubt.get(id) ?? attempt) !== attempt) return failed(CHANGED_IN_DOUBT);

  const queued = await enqueue({
    id,
    serverAddress,
    orgId: me.organization.id,
    takenBy: me.id,
    takenByName: me.name,
    takenAt: new Date(Date.now() + clockSkewMs).toISOString(),
    accountId: account.id,
    accountNo: account.accountNo,
    clientName: account.clientName,
    amount,
    fees: account.unpaidFees
      .filter((fee) => body.feeCheckIds?.includes(fee.id))
      .map((fee) => ({ id: fee.id, fee: fee.fee })),
    paidOn,
    balanceAfter: account.balance - amount,
  });
  if (!queued) return failed(NOT_STORED);
  inDoubt.delete(id);
  return { ok: true, reply: 'queued' };
}

/** Records a payment on the server. Cash that gets no definite answer goes into the queue under the same id. */
export async function takePayment(
  ...payment: Parameters<typeof sendOrQueue>
): ReturnType<typeof sendOrQueue> {
  onTheirWay += 1;
  try {
    return await sendOrQueue(...payment);
  } finally {
    onTheirWay -= 1;
  }
}
