import {
  MAX_SHARE_OUT_MEMBERS,
  type PotAmounts,
  potAmountsOf,
  Refusal,
  type ShareOut,
  sum,
  totalOfPots,
} from '@lending/core';
import type { Caller } from '../../../caller';
import type { Change } from '../../../change';
import type { Db } from '../../../db/tables';
import { newId } from '../../../ids';
import { requireAsSeen } from '../../../seen';
import { lockMember } from '../../books/savings/members';
import { readPots } from '../../books/savings/pots';
import { payWithdrawalInCash } from '../payouts/pot-approval';
import { saveWithdrawal, unpriced } from '../payouts/pot-requests';
import { lockReturns, readLines, readReturn, type StoredReturn } from './queries';

type Item = ShareOut['items'][number] & {
  parts?: PotAmounts;
  payoutId: string | null;
  createdBy: string | null;
};

async function readPool(db: Db, { scope }: Caller, id: string): Promise<StoredReturn> {
  const stored = await readReturn(db, scope.orgId, id);
  if (stored.basis !== 'pool' || stored.status !== 'posted')
    throw new Refusal('conflict', 'A share-out follows a pool that has been posted');
  if (stored.memberCount > MAX_SHARE_OUT_MEMBERS) {
    throw new Refusal(
      'conflict',
      `A share-out is for at most ${MAX_SHARE_OUT_MEMBERS} members. Here each asks for their own withdrawal.`,
    );
  }
  return stored;
}

/** Shares stay, since they come out only when a member leaves. */
async function partsFor(db: Db, { pot }: StoredReturn, clientId: string, net: number): Promise<PotAmounts> {
  const { savings, deposits } = await readPots(db, clientId);
  return potAmountsOf({
    savings: pot === 'savings' ? savings.free : Math.min(net, savings.free),
    deposits: pot === 'deposits' ? deposits.free : 0,
  });
}

async function readItems(db: Db, stored: StoredReturn): Promise<Item[]> {
  const rows = await db
    .selectFrom('returnLines')
    .innerJoin('clients', 'clients.id', 'returnLines.clientId')
    .leftJoin('payouts', (join) =>
      join.onRef('payouts.id', '=', 'payoutId').on('payouts.status', '!=', 'failed'),
    )
    .select(['returnLines.clientId', 'fullName as clientName', 'returnLines.gross', 'tax', 'payoutId'])
    .select(['payouts.status', 'payouts.gross as asked', 'payouts.createdBy'])
    .where('returnNumber', '=', stored.number)
    .orderBy('searchName')
    .orderBy('clients.number')
    .execute();
  const items: Item[] = [];
  for (const { gross, tax, status, asked, ...row } of rows) {
    if (asked !== null) {
      items.push({ ...row, amount: asked, state: status === 'sent' ? 'paid' : 'waiting' });
      continue;
    }
    const parts = await partsFor(db, stored, row.clientId, gross - tax);
    if (totalOfPots(parts) > 0) items.push({ ...row, amount: totalOfPots(parts), state: 'free', parts });
  }
  return items;
}

function summarize(caller: Caller, items: Item[]): ShareOut {
  const inState = (state: Item['state']): Item[] => items.filter((item) => item.state === state);
  return {
    toAsk: sum(inState('free').map(({ amount }) => amount)),
    toPay: sum(inState('waiting').map(({ amount }) => amount)),
    askedByMe: inState('waiting').some(({ createdBy }) => createdBy === caller.id),
    items,
  };
}

export async function getShareOut(db: Db, caller: Caller, id: string): Promise<ShareOut> {
  return summarize(caller, await readItems(db, await readPool(db, caller, id)));
}

async function lockItems({ tx }: Change, caller: Caller, id: string): Promise<[StoredReturn, Item[]]> {
  await lockReturns(tx, caller.scope.orgId);
  const stored = await readPool(tx, caller, id);
  for (const { clientId } of await readLines(tx, stored.number)) await lockMember(tx, caller.scope, clientId);
  return [stored, await readItems(tx, stored)];
}

/** Each is an ordinary withdrawal, so one can be declined by itself, and the member paid another way. */
export async function askShareOut(
  change: Change,
  caller: Caller,
  id: string,
  seen?: { toAsk?: number },
): Promise<ShareOut> {
  const { tx } = change;
  const [{ number: returnNumber }, items] = await lockItems(change, caller, id);
  const shown = summarize(caller, items);
  if (shown.toAsk === 0) throw new Refusal('conflict', 'There is nothing more to ask for');
  requireAsSeen(shown, seen);
  for (const { clientId, amount, parts } of items) {
    if (!parts) continue;
    const request = { id: newId(), channel: 'cash' } as const;
    await saveWithdrawal(
      change,
      await lockMember(tx, caller.scope, clientId),
      request,
      unpriced(amount),
      parts,
    );
    await tx
      .updateTable('returnLines')
      .set({ payoutId: request.id })
      .where((eb) => eb.and({ returnNumber, clientId }))
      .execute();
  }
  return getShareOut(tx, caller, id);
}

export async function payShareOut(
  change: Change,
  caller: Caller,
  id: string,
  { handedOverBy, seen }: { handedOverBy?: string; seen?: { toPay?: number } },
): Promise<ShareOut> {
  const [, items] = await lockItems(change, caller, id);
  const shown = summarize(caller, items);
  if (shown.toPay === 0) throw new Refusal('conflict', 'No withdrawal of this share-out is waiting');
  if (shown.askedByMe)
    throw new Refusal('forbidden', 'You asked for these withdrawals, so another manager must pay them');
  requireAsSeen(shown, seen);
  for (const { state, payoutId, amount } of items) {
    if (state === 'waiting' && payoutId)
      await payWithdrawalInCash(change, caller, payoutId, { net: amount, handedOverBy });
  }
  return getShareOut(change.tx, caller, id);
}
