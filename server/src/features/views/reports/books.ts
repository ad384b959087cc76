import {
  type BalanceSheet,
  balanceSheetOf,
  type Book,
  BOOKS,
  EARNING_BOOKS,
  type Earnings,
  earningsOf,
  type IncomeAndCosts,
  incomeAndCostsOf,
  type Nets,
  PROFIT_BOOKS,
  type ReportRange,
  type TrialBalance,
  trialBalanceOf,
} from '@lending/core';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { Caller } from '../../../caller';
import type { Context } from '../../../context';
import { accountInPortfolio, inBranches, type Scope } from '../../../db/scope';
import type { Db, Tables } from '../../../db/tables';
import type { DayRange } from '../collections/queries';
import { askedFor, importAfter } from './asked';
import { namesOf } from './names';

export function selectPostings(
  db: Db,
  scope: Scope,
  books: readonly Book[],
  { from, to }: DayRange,
): SelectQueryBuilder<Tables, 'postings', object> {
  const postings = db
    .selectFrom('postings')
    .where('postings.orgId', '=', scope.orgId)
    .where('postings.book', 'in', books)
    .where('postings.day', '>=', from)
    .where('postings.day', '<=', to)
    .where(inBranches(scope, 'postings.branchId'));
  if (!scope.portfolio) return postings;
  return postings.where(sql<boolean>`exists (
    select 1 from journal where number = "entryNumber" and ${accountInPortfolio(scope, 'accountNumber')})`);
}

const NET = sql<number>`sum(amount)`.as('net');

function netsOf(rows: readonly { book: Book; net: number }[]): Nets {
  const nets = new Map<Book, number>();
  for (const { book, net } of rows) nets.set(book, (nets.get(book) ?? 0) + net);
  return nets;
}

/** One statement, so that an entry is counted whole or not at all. */
export async function readNets(db: Db, scope: Scope, books: readonly Book[], range: DayRange): Promise<Nets> {
  return netsOf(
    await selectPostings(db, scope, books, range).select(['book', NET]).groupBy('book').execute(),
  );
}

async function readBooksOn(
  context: Context,
  caller: Caller,
  query: ReportRange,
): Promise<Pick<TrialBalance, 'to' | 'importedOn'> & { nets: Nets }> {
  const { reader } = context.store;
  const { scope, range } = await askedFor(context, caller, query);
  const [nets, importedOn] = await Promise.all([
    readNets(reader, scope, BOOKS, range),
    importAfter(reader, scope, range.to),
  ]);
  return { to: range.to, importedOn, nets };
}

export async function readTrialBalance(
  context: Context,
  caller: Caller,
  query: ReportRange,
): Promise<TrialBalance> {
  const { nets, ...heading } = await readBooksOn(context, caller, query);
  return { ...heading, items: trialBalanceOf(nets, caller.organization.savingsOn) };
}

export async function readBalanceSheet(
  context: Context,
  caller: Caller,
  query: ReportRange,
): Promise<BalanceSheet> {
  const { nets, ...heading } = await readBooksOn(context, caller, query);
  return { ...heading, ...balanceSheetOf(nets, caller.organization.savingsOn) };
}

export async function readIncomeAndCosts(
  context: Context,
  caller: Caller,
  query: ReportRange,
): Promise<IncomeAndCosts> {
  const { reader } = context.store;
  const { scope, range } = await askedFor(context, caller, query);
  const [nets, importedOn] = await Promise.all([
    readNets(reader, scope, PROFIT_BOOKS, range),
    importAfter(reader, scope, range.from),
  ]);
  return {
    from: query.from ?? null,
    to: range.to,
    importedOn,
    ...incomeAndCostsOf(nets, caller.organization.savingsOn),
  };
}

export async function readEarnings(context: Context, caller: Caller, query: ReportRange): Promise<Earnings> {
  const { db, reader } = context.store;
  const { scope, range } = await askedFor(context, caller, query);
  // By day first, which is the index's order, so that only the days' totals are sorted.
  const days = selectPostings(reader, scope, EARNING_BOOKS, range)
    .select(['book', 'day', 'branchId', sql<number>`sum(amount)`.as('amount')])
    .groupBy(['book', 'day', 'branchId']);
  const [rows, importedOn, branches] = await Promise.all([
    reader
      .selectFrom(days.as('days'))
      .select(['book', 'branchId', sql<string>`substr(day, 1, 7)`.as('month'), NET])
      .groupBy(['month', 'book', 'branchId'])
      .orderBy('month')
      .execute(),
    importAfter(reader, scope, range.from),
    namesOf(db, scope, 'branch'),
  ]);
  return {
    from: query.from ?? null,
    to: range.to,
    importedOn,
    ...earningsOf(netsOf(rows)),
    months: [...new Set(rows.map(({ month }) => month))].map((month) => ({
      month,
      ...earningsOf(netsOf(rows.filter((row) => row.month === month))),
    })),
    branches: [...branches].map(([id, name]) => ({
      id,
      name,
      ...earningsOf(netsOf(rows.filter(({ branchId }) => branchId === id))),
    })),
  };
}
