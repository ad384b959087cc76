import { type Collection, type Day, type Page, type PageQuery, receiptNoOf } from '@lending/core';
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
  branchId: string;
  amount: number;
}

/** What counts as collected: repayments and reversals, on their own days, in the branch that took the money. */
function selectCollected(
  db: Db,
  scope: Scope,
  { from, to }: DayRange,
): SelectQueryBuilder<Tables, 'ledger', object> {
  return db
    .selectFrom('ledger')
    .where('ledger.orgId', '=', scope.orgId)
    .where('ledger.day', '>=', from)
    .where('ledger.day', '<=', to)
    .where(inBranches(scope, 'ledger.branchId'))
    .where('ledger.kind', '!=', 'opening');
}

export function collectedByDay(db: Db, scope: Scope, range: DayRange): Promise<DailyTotal[]> {
  return selectCollected(db, scope, range)
    .select(['day', 'branchId', sql<number>`sum(amount)`.as('amount')])
    .groupBy(['day', 'branchId'])
    .execute();
}

/** Newest first. */
export async function listCollections(
  db: Db,
  scope: Scope,
  range: DayRange,
  page: PageQuery,
): Promise<Page<Collection>> {
  // The page is cut from the ledger's index before anything is joined to it.
  const numbers = selectCollected(db, scope, range).select(['ledger.day', 'ledger.number']);
  const { items, nextCursor } = await readPage(
    numbers,
    page,
    { 'ledger.day': 'text', 'ledger.number': 'int' },
    'desc',
  );
  if (items.length === 0) return { items: [], nextCursor };
  const rows = await db
    .selectFrom('ledger')
    .innerJoin('payments', 'payments.id', 'ledger.paymentId')
    .innerJoin('clients', 'clients.id', 'payments.clientId')
    .select([
      'ledger.number',
      'ledger.kind',
      'ledger.amount',
      'ledger.day',
      'ledger.paymentId',
      'payments.channel',
    ])
    .select(['payments.number as paymentNumber', 'clients.fullName', 'clients.branchId'])
    .where(
      'ledger.number',
      'in',
      items.map(({ number }) => number),
    )
    .orderBy('ledger.day', 'desc')
    .orderBy('ledger.number', 'desc')
    .$narrowType<{ kind: Collection['kind'] }>()
    .execute();
  return mapPage(
    { items: rows, nextCursor },
    ({ paymentNumber, fullName, branchId, paymentId, ...entry }) => {
      const visible = scope.branchIds?.includes(branchId) ?? true;
      return {
        ...entry,
        receiptNo: receiptNoOf(paymentNumber),
        paymentId: visible ? paymentId : null,
        clientName: visible ? fullName : null,
      };
    },
  );
}
