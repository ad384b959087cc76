import noop from 'lodash/noop';
import sumBy from 'lodash/sumBy';
import {
  hasRole,
  MANAGERS,
  memberRoutes,
  type Payment,
  paymentRoutes,
  paymentSchema,
  type RecordPaymentBody,
  totalOfPots,
} from '@lending/core';
import { type Failure, isWorthRetrying, type Outcome } from '@/services/failure';
import { callOf, UNREACHABLE } from '@/services/http';
import { cacheStorage } from '@/services/storage';
import { removeStoredCopy } from '@/services/storedCopy';
import { type QueuedCash, readStoredQueue, removeQueued, storeQueued } from '@/services/storedQueue';
import { takingTurns } from '@/utils/turns';
import { perform } from '../calls';
import { networkSlice } from '../networkSlice';
import { store } from '../store';
import { loadNotes, sendNotes } from './notes';
import { isOwnCash, isWaiting } from './selectors';
import { copySlice, queueSlice, sentSlice } from './slices';

const queue = queueSlice.actions;

/** The ids of payments that a form on this device is saving now. */
export const beingSaved = new Set<string>();

/**
 * Cash written ahead belongs to the form that is saving it, which may be in another tab.
 * What is found when `starting` has lost its form, and joins the queue.
 */
export async function loadQueue({ starting }: { starting: boolean }): Promise<void> {
  const saving = new Set(beingSaved);
  const stored = await readStoredQueue().catch(() => null);
  const { session, queue: known } = store.getState();
  const isQueued = ({ id, writtenAhead }: QueuedCash): boolean =>
    !writtenAhead || (starting && !saving.has(id)) || known.items.some((item) => item.id === id);
  const { items, unreadable } = stored ?? { items: known.items, unreadable: 1 };
  store.dispatch(queue.loaded({ items: items.filter(isQueued), unreadable, ownerId: session.me?.id }));
  await loadNotes();
}

/** What can be fetched again gives way to cash: first the saved lists, then the copy. */
const WAYS_TO_MAKE_ROOM = [
  () => cacheStorage.removeItem('persist:reads'),
  () => removeStoredCopy().then(() => void store.dispatch(copySlice.actions.written(false))),
];

/** True once the cash is safe on the device. It shows nowhere until it is put in the queue's state. */
export async function keepCash(item: QueuedCash): Promise<boolean> {
  let stored = await storeQueued(item);
  for (const makeRoom of WAYS_TO_MAKE_ROOM) {
    if (stored) break;
    await makeRoom().catch(noop);
    stored = await storeQueued(item);
  }
  return stored;
}

const receiptSchema = paymentSchema.pick({ id: true, accountId: true, amount: true, receiptNo: true });

/** Succeeds only on the server's own record of this payment, whatever else may answer 200. */
export async function postPayment(
  { accountId: id, pot }: Pick<QueuedCash, 'accountId' | 'pot'>,
  body: RecordPaymentBody,
): Promise<Outcome<Payment>> {
  const call = pot
    ? callOf(memberRoutes.pay, { params: { id, pot }, body })
    : callOf(paymentRoutes.record, { params: { id }, body });
  const outcome = await perform(store, call);
  if (!outcome.ok) return outcome;
  const receipt = receiptSchema.safeParse(outcome.reply).data;
  if (receipt?.id !== body.id || receipt.accountId !== (pot ? null : id) || receipt.amount !== body.amount) {
    return { ok: false, failure: UNREACHABLE };
  }
  const payment = outcome.reply as Payment;
  // If the removal fails, the payment is sent once more after a restart, which changes nothing.
  await removeQueued(body.id).catch(noop);
  const signedIn = store.getState().session.me !== null;
  store.dispatch(
    signedIn ? sentSlice.actions.confirmed({ payment, sentAt: Date.now() }) : queue.resolved(body.id),
  );
  return { ok: true, reply: payment };
}

/** Returns the failure that pauses the queue, if there is one. */
async function sendItem(item: QueuedCash): Promise<Failure | null> {
  const { id, amount, pots, paidOn, reference, takenBy, fees, clientName, accountNo } = item;
  const feeCheckIds = fees.map((fee) => fee.id);
  const outcome = await postPayment(item, {
    id,
    channel: 'cash',
    reference,
    amount: amount + totalOfPots(pots),
    pots,
    paidOn,
    feeCheckIds,
    takenBy,
    payOff: item.payOff,
    recordedOffline: true,
    shown: { clientName, accountNo, fees: sumBy(fees, 'fee') },
  });
  if (outcome.ok) return null;
  const { failure } = outcome;
  if (failure.kind !== 'refusal' || isWorthRetrying(failure)) return failure;

  const kept = failure.code === 'refused_cash';
  if (kept && failure.resolved === true) {
    await removeQueued(id).catch(noop);
    store.dispatch(queue.resolved(id));
    if (typeof failure.outcome === 'string' && isOwnCash(item, store.getState().session)) {
      store.dispatch(sentSlice.actions.resolved({ item, outcome: failure.outcome }));
    }
  } else if (item.refusal?.message !== failure.message) {
    const refused = { ...item, refusal: { message: failure.message, kept } };
    await storeQueued(refused);
    store.dispatch(queue.stored(refused));
  }
  return null;
}

/** Waiting cash in the order taken, and then refused cash, to learn whether a manager has dealt with it. */
function nextToSend(tried: Set<string>, handInIds: readonly string[]): QueuedCash | undefined {
  const {
    session,
    queue: { items },
  } = store.getState();
  const { me } = session;
  if (!me || session.status !== 'signedIn') return undefined;
  const handingIn = (item: QueuedCash): boolean =>
    hasRole(me.role, MANAGERS) &&
    item.orgId === me.organization.id &&
    (handInIds.includes(item.id) ||
      (item.refusal?.kept === true && item.serverAddress === session.serverAddress));
  const due = items.filter((item) => !tried.has(item.id) && (isOwnCash(item, session) || handingIn(item)));
  return due.find(isWaiting) ?? due[0];
}

async function sendInOrder(handInIds: readonly string[]): Promise<Failure | null> {
  const tried = new Set<string>();
  const before = store.getState().queue.items;
  let pause: Failure | null = null;
  let item = nextToSend(tried, handInIds);
  if (!item) return null;
  store.dispatch(queue.sendingStarted());
  try {
    while (item && !pause) {
      tried.add(item.id);
      // A promise must arrive before the cash that keeps it, but a note that fails never holds up cash.
      await sendNotes(item.takenAt);
      pause = await sendItem(item);
      item = nextToSend(tried, handInIds);
    }
  } finally {
    store.dispatch(queue.sendingEnded(pause?.message ?? null));
  }
  if (store.getState().queue.items !== before) store.dispatch(networkSlice.actions.readsOutdated());
  return pause;
}

const inTurn = takingTurns();

/**
 * Sends the signed-in person's cash and notes, and for a manager also the payments named in `handInIds`.
 * Runs never overlap. Returns the failure that paused the queue, if any.
 */
export function sendQueue(handInIds: readonly string[] = []): Promise<Failure | null> {
  return inTurn(async () => (await sendInOrder(handInIds)) ?? sendNotes());
}
