import {
  type Collection,
  type CountsAs,
  type Day,
  kindsCountedAs,
  type Page,
  type PageQuery,
  receiptNoOf,
} from '@lending/core';
import { type SelectQueryBuilder, sql } from 'kysely';
import { mapPage, readPage } from '../../../db/paging';
import { inBranches, type Scope } from '../../../db/scope';
import type { Db, Tables } from '../../../db/tables';

export interface DayRange {
  from: Day;
  to: Day;
}

export interface DailyTotal {
  day: Day;
  branchId: string | null;
  amount: number;
}

/** The entries that add to one total, on their own days, in the branch where they happened. */
function selectCounted(
  db: Db,
  scope: Scope,
  { from, to }: DayRange,
  total: CountsAs,
): SelectQueryBuilder<Tables, 'journal', object> {
  return db
    .selectFrom('journal')
    .where('journal.orgId', '=', scope.orgId)
    .where('journal.day', '>=', from)
    .where('journal.day', '<=', to)
    .where(inBranches(scope, 'journal.branchId'))
    .where('journal.kind', 'in', kindsCountedAs(total))
    .where('journal.amount', '!=', 0);
}

function totalByDay(counted: SelectQueryBuilder<Tables, 'journal', object>): Promise<DailyTotal[]> {
  return counted
    .select(['day', 'branchId', sql<number>`sum(amount)`.as('amount')])
    .groupBy(['day', 'branchId'])
    .execute();
}

export function collectedByDay(db: Db, scope: Scope, range: DayRange): Promise<DailyTotal[]> {
  return totalByDay(selectCounted(db, scope, range, 'collected'));
}

export function disbursedByDay(db: Db, scope: Scope, range: DayRange): Promise<DailyTotal[]> {
  return totalByDay(selectCounted(db, scope, range, 'disbursed'));
}

/** Newest first. */
export async function listCollections(
  db: Db,
  scope: Scope,
  range: DayRange,
  page: PageQuery,
): Promise<Page<Collection>> {
  // The page is cut from the journal's index before anything is joined to it.
  const numbers = selectCounted(db, scope, range, 'collected').select(['journal.day', 'journal.number']);
  const { items, nextCursor } = await readPage(
    numbers,
    page,
    { 'journal.day': 'text', 'journal.number': 'int' },
    'desc',
  );
  if (items.length === 0) return { items: [], nextCursor };
  const rows = await db
    .selectFrom('journal')
    .innerJoin('payments', 'payments.id', 'journal.paymentId')
    .innerJoin('clients', 'clients.id', 'payments.clientId')
    .select(['journal.number', 'journal.amount', 'journal.day', 'journal.paymentId', 'payments.channel'])
    .select(['payments.number as paymentNumber', 'clients.fullName', 'clients.branchId'])
    .where(
      'journal.number',
      'in',
      items.map(({ number }) => number),
    )
    .orderBy('journal.day', 'desc')
    .orderBy('journal.number', 'desc')
    .execute();
  return mapPage(
    { items: rows, nextCursor },
    ({ paymentNumber, fullName, branchId, paymentId, ...entry }) => {
      const visible = scope.branchIds?.includes(branchId) ?? true;
      return {
        ...entry,
        kind: entry.amount < 0 ? 'reversal' : 'payment',
        receiptNo: receiptNoOf(paymentNumber),
        paymentId: visible ? paymentId : null,
        clientName: visible ? fullName : null,
      };
    },
  );
}
