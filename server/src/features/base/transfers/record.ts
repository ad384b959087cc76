import { type Day, dayIn, formatMoney, HOUR_MS, Refusal } from '@lending/core';
import type { Change } from '../../../change';
import { shiftedBy } from '../../../clock';
import type { Db, Row } from '../../../db/tables';
import { newSecret } from '../../../ids';
import type { Movement, Tracking, TransferReport, TransferStatus } from '../../../providers/gateway';
import { mayMove, nextCheckOf } from './states';

export type TransferNews = Exclude<TransferStatus, { state: 'pending' }>;

/** What a gateway's word means for one kind of record. */
export interface TransferHandler {
  /** Called once for each allowed move, in the transaction that saves it. `transfer` is as it was before. */
  apply(change: Change, transfer: Row<'transfers'>, news: TransferNews): Promise<void>;
}

export type TransferHandlers = Record<Movement['direction'], TransferHandler>;

type NewTransfer = Movement & {
  /** The id of the payment or the disbursement. */
  id: string;
  /** What leaves or reaches the customer: the total of a collection, the net of a payout. */
  amount: number;
  charge: number;
  /** After this it is only asked about, never sent. A payout has limits of its own in `clearToSend`. */
  sendBy?: string;
};

/** The request that saved a transfer makes the first call. The job steps in only if that never happens. */
const HEAD_START_MS = 4000;

/** Call it in the transaction that saves the record, and `sendTransfer` once that has committed. */
export async function saveTransfer(change: Change, { party, ...transfer }: NewTransfer): Promise<void> {
  const { tx, now } = change;
  const taken = await tx
    .selectFrom('transfers')
    .select('id')
    .where('id', '=', transfer.id)
    .executeTakeFirst();
  if (taken) throw new Refusal('id_reused', 'This id was already used for something else');
  await tx
    .insertInto('transfers')
    .values({
      ...transfer,
      orgId: change.organization.id,
      party: JSON.stringify(party),
      callbackSecret: newSecret(),
      state: 'pending',
      stateSince: now,
      nextCheckAt: shiftedBy(now, HEAD_START_MS),
      createdAt: now,
    })
    .execute();
  // An organization's sweeps begin with its first transfer.
  await tx
    .insertInto('reversalSweeps')
    .values({ orgId: change.organization.id, sweptUntil: now, nextSweepAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Take this lock before the account's. */
export function lockTransfer(tx: Db, id: string): Promise<Row<'transfers'>> {
  return tx.selectFrom('transfers').selectAll().where('id', '=', id).forUpdate().executeTakeFirstOrThrow();
}

export async function editTransfer(tx: Db, id: string, edits: Partial<Row<'transfers'>>): Promise<void> {
  await tx.updateTable('transfers').set(edits).where('id', '=', id).execute();
}

export function trackingOf({ tracking }: Row<'transfers'>): Tracking | null {
  return tracking ? (JSON.parse(tracking) as Tracking) : null;
}

/** Two enquiries may overlap, and the slower one must not unlearn that the gateway has the transfer. */
function mergeTracking(stored: Tracking | null, learned: Tracking): Tracking {
  return {
    ...stored,
    ...learned,
    accepted: learned.accepted || stored?.accepted === true,
    pollsUsed: Math.max(learned.pollsUsed, stored?.pollsUsed ?? 0),
  };
}

/** The provider's day for money that moved, kept between the day we asked for it and today. */
export function dayMoved({ organization, today }: Change, transfer: Row<'transfers'>, movedAt?: string): Day {
  if (!movedAt) return today;
  const dayOf = (instant: string): Day => dayIn(new Date(instant), organization.timezone);
  const stated = /(Z|[+-]\d\d:\d\d)$/.test(movedAt) ? dayOf(movedAt) : movedAt.slice(0, 10);
  const asked = dayOf(transfer.createdAt);
  const day = stated < asked ? asked : stated;
  return day < today ? day : today;
}

function problemAfter(
  { organization }: Change,
  transfer: Row<'transfers'>,
  news: TransferNews,
): string | null {
  if (news.state === 'mismatch') return news.detail;
  if (news.state !== 'completed') return null;
  // Settling does not undo a partial reversal that a manager has yet to see.
  if (transfer.state === 'verifying' && transfer.reversals !== null) return transfer.problem;
  if (news.fee === undefined || news.fee === transfer.charge) return null;
  const [theirs, ours] = [news.fee, transfer.charge].map((fee) => formatMoney(fee, organization.currency));
  return `The provider reports a fee of ${theirs}, but the customer was shown a charge of ${ours}.`;
}

/** Makes the move and tells the record's handler, if the move is allowed. `transfer` must be locked. */
export async function moveTransfer(
  change: Change,
  handler: TransferHandler,
  transfer: Row<'transfers'>,
  news: TransferNews,
): Promise<boolean> {
  if (!mayMove(transfer, news.state)) return false;
  await editTransfer(change.tx, transfer.id, {
    state: news.state,
    stateSince: change.now,
    nextCheckAt: nextCheckOf(news.state, change.now, change.now),
    reference: transfer.reference ?? ('reference' in news ? news.reference : null),
    detail: news.state === 'failed' ? news.code : null,
    problem: problemAfter(change, transfer, news),
    movedAmount: news.state === 'mismatch' ? news.amount : null,
  });
  await handler.apply(change, transfer, news);
  return true;
}

const SILENT_AFTER_MS = 48 * HOUR_MS;
const DOUBTS = {
  silent: 'The provider has given no final answer for over 48 hours.',
  stranded: 'The provider shows no record of this payout, and sending it now would not be safe.',
};

/**
 * Without a manager's word its loan could be neither started, paid again nor cancelled. It is put to them once, and
 * from then on only asked about, so that it cannot go out behind their back. `transfer` must be locked.
 */
export async function raisePayout(
  tx: Db,
  { id, direction, state, stateSince, raisedAt, problem }: Row<'transfers'>,
  doubt: keyof typeof DOUBTS,
  now: string,
): Promise<void> {
  const open = direction === 'payout' && (state === 'pending' || state === 'verifying');
  if (!open || problem !== null || (raisedAt !== null && raisedAt >= stateSince)) return;
  const question = `${DOUBTS[doubt]} Ask them whether the money arrived, and record their answer.`;
  await editTransfer(tx, id, { problem: question, raisedAt: now, sendBy: now });
}

export async function applyReport(
  change: Change,
  handler: TransferHandler,
  id: string,
  report: TransferReport,
): Promise<void> {
  const transfer = await lockTransfer(change.tx, id);
  const moved = report.state !== 'pending' && (await moveTransfer(change, handler, transfer, report));
  await editTransfer(change.tx, id, {
    tracking: JSON.stringify(mergeTracking(trackingOf(transfer), report.tracking)),
    ...(!moved && { nextCheckAt: nextCheckOf(transfer.state, transfer.stateSince, change.now) }),
    ...(report.state === 'pending' && transfer.state === 'pending' && { detail: report.detail }),
    ...(report.state === 'pending' && report.evidence === 'turned_away' && { sentAt: null }),
  });
  const silent = !moved && Date.parse(change.now) - Date.parse(transfer.stateSince) > SILENT_AFTER_MS;
  if (silent) await raisePayout(change.tx, transfer, 'silent', change.now);
}
