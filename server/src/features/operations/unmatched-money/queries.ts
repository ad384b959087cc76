import {
  found,
  keyOf,
  type Page,
  type PageQuery,
  type RouteReply,
  type UnmatchedMoney,
  type unmatchedMoneyRoutes,
} from '@lending/core';
import { type SelectQueryBuilder, sql } from 'kysely';
import { mapPage, readPage } from '../../../db/paging';
import type { Scope } from '../../../db/scope';
import type { Db, Tables } from '../../../db/tables';
import { presentPayment, selectPayments, type Viewer } from '../../books/payments/queries';
import { readUnmatchedWith, type Unmatched } from '../../books/unmatched/records';
import { textToRemember } from '../payers/known';

const MOST_PAYMENTS_FOUND = 200;

export function presentUnmatched(row: Unmatched): UnmatchedMoney {
  return { ...row, payer: `${row.payerName} ${row.payer}`.trim(), textToRemember: textToRemember(row) };
}

export async function getUnmatched(db: Db, { orgId }: Scope, id: string): Promise<Unmatched> {
  const ours = db.selectFrom('unmatchedMoney').selectAll().where('orgId', '=', orgId);
  return found(await ours.where('id', '=', id).executeTakeFirst(), 'Unmatched money');
}

function selectWaiting(db: Db, { orgId }: Scope): SelectQueryBuilder<Tables, 'unmatchedMoney', object> {
  return db.selectFrom('unmatchedMoney').where('orgId', '=', orgId).where('outcome', 'is', null);
}

export async function countUnmatched(db: Db, scope: Scope): Promise<number> {
  const counted = selectWaiting(db, scope).select(({ fn }) => fn.countAll<number>().as('count'));
  return (await counted.executeTakeFirstOrThrow()).count;
}

export async function listUnmatched(
  db: Db,
  scope: Scope,
  { search, ...page }: PageQuery & { search?: string },
): Promise<Page<UnmatchedMoney>> {
  let waiting = selectWaiting(db, scope).selectAll();
  const text = sql<string>`upper("referenceKey" || ' ' || reference || ' ' || "accountText" || ' ' || description || ' ' || payer || ' ' || "payerName")`;
  for (const word of search?.split(/[^\p{L}\p{N}]+/u).filter(Boolean) ?? [])
    waiting = waiting.where(text, 'like', `%${word.toUpperCase()}%`);
  return mapPage(await readPage(waiting, page, { 'unmatchedMoney.number': 'int' }, 'asc'), presentUnmatched);
}

/** Unmatched money is in no branch, so any staff member who has its whole reference learns its amount and day. */
export async function findReference(
  db: Db,
  viewer: Viewer,
  search = '',
): Promise<RouteReply<typeof unmatchedMoneyRoutes.findReference>> {
  const referenceKey = keyOf(search);
  const { orgId } = viewer.scope;
  const payments = await selectPayments(db, viewer.scope)
    .where('payments.referenceKey', '=', referenceKey)
    .where('payments.orgId', '=', orgId)
    .limit(MOST_PAYMENTS_FOUND)
    .execute();
  const unmatched = await readUnmatchedWith(db, { orgId, referenceKey });
  return {
    payments: payments.sort((a, b) => a.number - b.number).map((row) => presentPayment(viewer, row)),
    unmatched: unmatched.filter(({ outcome }) => outcome !== 'assigned' || payments.length === 0),
  };
}
