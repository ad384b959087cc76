import {
  type AccountFilter,
  type AccountsQuery,
  type AccountSummary,
  type AccountTotals,
  arrearsRangeOf,
  type Day,
  dueRangeOf,
  listedFigureOf,
  type Page,
  type PageQuery,
} from '@lending/core';
import { type Expression, type SelectQueryBuilder, sql, type SqlBool } from 'kysely';
import { type PageKey, readPage } from '../../../db/paging';
import { inScope, type Scope } from '../../../db/scope';
import type { Db, Tables } from '../../../db/tables';
import { IS_OPEN } from '../loans/balance';
import { selectAccounts, summarizeAccounts } from './queries';

type Selection = Pick<AccountsQuery, 'filter' | 'clientId' | 'owingAtLeast'> & {
  matching?: Expression<SqlBool>;
};
type Matches = SelectQueryBuilder<Tables, 'accounts' | 'instalments', object>;

/** One row for each unpaid instalment in the range, so an account may have several. */
function selectDue(db: Db, { from, to }: { from: Day; to: Day }): Matches {
  // A cross join makes SQLite start from the dates.
  return db
    .selectFrom('instalments')
    .crossJoin('accounts')
    .whereRef('accounts.number', '=', 'instalments.accountNumber')
    .where('instalments.dueDate', '>=', from)
    .where('instalments.dueDate', '<=', to)
    .whereRef('instalments.amountPaid', '<', 'instalments.amountDue');
}

/** The one definition of each list, from which both its pages and its totals are read. */
function selectMatches(
  db: Db,
  scope: Scope,
  { filter, matching, clientId, owingAtLeast }: Selection,
  today: Day,
): Matches {
  const due = dueRangeOf(filter, today);
  const arrears = arrearsRangeOf(filter, today);
  let query = (due ? selectDue(db, due) : (db.selectFrom('accounts') as Matches)).where(
    inScope(scope, 'accounts'),
  );
  if (arrears) query = query.where('accounts.oldestUnpaidDue', '<=', arrears.to);
  if (arrears?.from) query = query.where('accounts.oldestUnpaidDue', '>=', arrears.from);
  if (filter === 'open') query = query.where(IS_OPEN);
  if (filter === 'closed') query = query.where('accounts.status', '=', filter);
  // As a literal, so that the partial index on this same condition is used.
  if (filter === 'defaulted') query = query.where('accounts.status', '=', sql.lit(filter));
  if (clientId) query = query.where('accounts.clientId', '=', clientId);
  if (owingAtLeast) {
    query = query.where('accounts.balance', '>=', owingAtLeast).where('accounts.bookedOn', 'is not', null);
  }
  return matching ? query.where(matching) : query;
}

/** Leaves each account in a due list its first row. */
function firstDueFrom(day: Day): Expression<SqlBool> {
  return sql`not exists (
    select 1 from instalments as earlier
    where earlier."accountNumber" = accounts.number and earlier.seq >= accounts."oldestUnpaidSeq"
      and earlier.seq < instalments.seq and earlier."dueDate" >= ${day} and earlier."amountPaid" < earlier."amountDue")`;
}

function overdueAmount(today: Day): Expression<number> {
  return sql`(
    select sum("amountDue" - "amountPaid") from instalments
    where "accountNumber" = accounts.number and seq >= accounts."oldestUnpaidSeq" and "dueDate" < ${today})`;
}

function listedFigure(filter: AccountFilter, today: Day): Expression<number> {
  if (dueRangeOf(filter, today)) return sql`"amountDue" - "amountPaid"`;
  return listedFigureOf(filter) === 'overdueAmount' ? overdueAmount(today) : sql`balance`;
}

/** How many accounts a list holds and what its rows add up to. Home's cards are these same figures. */
export function accountTotals(
  db: Db,
  scope: Scope,
  selection: Selection & { filter: Exclude<AccountFilter, 'open' | 'closed'> },
  today: Day,
): Promise<AccountTotals> {
  return selectMatches(db, scope, selection, today)
    .select(({ fn }) => [
      (dueRangeOf(selection.filter, today)
        ? fn.count<number>('accounts.number').distinct()
        : fn.countAll<number>()
      ).as('count'),
      sql<number>`coalesce(sum(${listedFigure(selection.filter, today)}), 0)`.as('amount'),
    ])
    .executeTakeFirstOrThrow();
}

/** Due lists run from the soonest, arrears from the longest overdue, and the rest from the newest account. */
function orderOf(filter: AccountFilter | undefined, today: Day): [PageKey, 'asc' | 'desc'] {
  if (dueRangeOf(filter, today))
    return [{ 'instalments.dueDate': 'text', 'instalments.accountNumber': 'int' }, 'asc'];
  if (arrearsRangeOf(filter, today))
    return [{ 'accounts.oldestUnpaidDue': 'text', 'accounts.number': 'int' }, 'asc'];
  return [{ 'accounts.number': 'int' }, 'desc'];
}

export async function listAccounts(
  db: Db,
  scope: Scope,
  query: Selection & PageQuery,
  today: Day,
): Promise<Page<AccountSummary>> {
  const [key, direction] = orderOf(query.filter, today);
  const due = dueRangeOf(query.filter, today);
  const matches = selectMatches(db, scope, query, today);
  const keys = (due ? matches.where(firstDueFrom(due.from)) : matches)
    .select('accounts.number as found')
    .select(Object.keys(key).map((column) => db.dynamic.ref(column)));
  const page = await readPage(keys, query, key, direction);
  const numbers = page.items.map(({ found }) => found);
  if (numbers.length === 0) return { items: [], nextCursor: null };
  const rows = await selectAccounts(db, scope).where('accounts.number', 'in', numbers).execute();
  rows.sort((a, b) => numbers.indexOf(a.number) - numbers.indexOf(b.number));
  return { items: await summarizeAccounts(db, scope, rows, today), nextCursor: page.nextCursor };
}
