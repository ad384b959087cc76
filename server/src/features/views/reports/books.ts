import {
  type Book,
  BOOKS,
  EARNING_BOOKS,
  type Earnings,
  earningsOf,
  type ReportRange,
  type TrialBalance,
  trialBalanceOf,
} from '@lending/core';
import { sql } from 'kysely';
import type { Caller } from '../../../caller';
import { todayOf } from '../../../change';
import type { Context } from '../../../context';
import { inBranches, type Scope } from '../../../db/scope';
import type { Db } from '../../../db/tables';
import { narrowToBranch } from '../../people/branches/queries';
import type { DayRange } from '../collections/queries';
import { daysAskedFor } from './range';

/** Each book's debits less its credits. One statement, so that an entry is counted whole or not at all. */
async function readNets(
  db: Db,
  scope: Scope,
  books: readonly Book[],
  { from, to }: DayRange,
): Promise<Map<Book, number>> {
  const rows = await db
    .selectFrom('postings')
    .select(['book', sql<number>`sum(amount)`.as('net')])
    .where('orgId', '=', scope.orgId)
    .where('book', 'in', books)
    .where('day', '>=', from)
    .where('day', '<=', to)
    .where(inBranches(scope, 'branchId'))
    .groupBy('book')
    .execute();
  return new Map(rows.map(({ book, net }) => [book, net]));
}

export async function readTrialBalance(
  context: Context,
  caller: Caller,
  query: Pick<ReportRange, 'to'>,
): Promise<TrialBalance> {
  const range = daysAskedFor(query, todayOf(context, caller));
  return {
    to: range.to,
    items: trialBalanceOf(await readNets(context.store.reader, caller.scope, BOOKS, range)),
  };
}

export async function readEarnings(context: Context, caller: Caller, query: ReportRange): Promise<Earnings> {
  const { db, reader } = context.store;
  const scope = await narrowToBranch(db, caller.scope, query.branchId);
  const range = daysAskedFor(query, todayOf(context, caller));
  const nets = await readNets(reader, scope, EARNING_BOOKS, range);
  return { from: query.from ?? null, to: range.to, ...earningsOf(nets) };
}
