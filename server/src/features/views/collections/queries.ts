import {
  type CollectedShare,
  type Collection,
  NO_RECORDER,
  type CountsAs,
  type Day,
  kindsCountedAs,
  type Page,
  type PageQuery,
  receiptNoOf,
} from '@lending/core';
import { type SelectQueryBuilder, sql } from 'kysely';
import { mapPage, readPage } from '../../../db/paging';
import { accountInPortfolio, inBranches, type Scope } from '../../../db/scope';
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
export function selectCounted(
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
    .where(accountInPortfolio(scope, 'journal.accountNumber'))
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

export type ShareFilter = Partial<Pick<CollectedShare, 'recordedBy' | 'channel'>>;

const RECORDER = sql<string>`coalesce(payments."recordedBy", ${sql.lit(NO_RECORDER)})`;

export function collectedShares(db: Db, scope: Scope, range: DayRange): Promise<CollectedShare[]> {
  return selectCounted(db, scope, range, 'collected')
    .leftJoin('payments', 'payments.id', 'journal.paymentId')
    .leftJoin('staff', 'staff.id', 'payments.recordedBy')
    .select([RECORDER.as('recordedBy'), 'staff.name as recordedByName', 'payments.channel'])
    .select(sql<number>`sum(journal.amount)`.as('amount'))
    .groupBy(['payments.recordedBy', 'staff.name', 'payments.channel'])
    .execute();
}

/** Newest first. */
export async function listCollections(
  db: Db,
  scope: Scope,
  range: DayRange,
  { recordedBy, channel, ...page }: PageQuery & ShareFilter,
): Promise<Page<Collection>> {
  // The page is cut from the journal's index before anything is joined to it.
  let numbers = selectCounted(db, scope, range, 'collected').select(['journal.day', 'journal.number']);
  if (recordedBy || channel) {
    numbers = numbers.where(({ exists, selectFrom, eb }) => {
      let payment = selectFrom('payments')
        .select('payments.id')
        .whereRef('payments.id', '=', 'journal.paymentId');
      if (recordedBy) payment = payment.where(RECORDER, '=', recordedBy);
      if (channel) return exists(payment.where('payments.channel', '=', channel));
      return recordedBy === NO_RECORDER
        ? eb('journal.paymentId', 'is', null).or(exists(payment))
        : exists(payment);
    });
  }
  const { items, nextCursor } = await readPage(
    numbers,
    page,
    { 'journal.day': 'text', 'journal.number': 'int' },
    'desc',
  );
  if (items.length === 0) return { items: [], nextCursor };
  const rows = await db
    .selectFrom('journal')
    .leftJoin('payments', 'payments.id', 'journal.paymentId')
    .innerJoin('clients', 'clients.id', 'journal.clientId')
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
        receiptNo: paymentNumber === null ? null : receiptNoOf(paymentNumber),
        paymentId: visible ? paymentId : null,
        clientName: visible ? fullName : null,
      };
    },
  );
}
