import { type CashCount, type CashInHand, type Page, type PageQuery, receiptNoOf } from '@lending/core';
import { type SelectQueryBuilder, sql } from 'kysely';
import { mapPage, readPage } from '../../../db/paging';
import type { Db, Row, Tables } from '../../../db/tables';

/** One staff member's cash, or with a null `staffId` everyone's. */
export interface Holder {
  orgId: string;
  staffId: string | null;
}

export const CASH_TAKEN = sql<number>`amount + "feesIncluded"`;

// Written as literals, so that the partial indexes on these same conditions are used.
export const UNCOUNTED_PAYMENT = sql<boolean>`channel = 'cash' and "cashCountId" is null`;
export const NEWLY_REVERSED = sql<boolean>`channel = 'cash' and "reversedAt" is not null and "reversalCountId" is null`;
export const UNCOUNTED_REFUSAL = sql<boolean>`resolution is null and "cashCountId" is null`;

export function heldBy({ orgId, staffId }: Holder): ReturnType<typeof sql<boolean>> {
  return staffId ? sql`"orgId" = ${orgId} and "recordedBy" = ${staffId}` : sql`"orgId" = ${orgId}`;
}

/** Everyone with cash to hand over, whether or not they still work here. */
export async function listCashInHand(db: Db, holder: Holder): Promise<CashInHand[]> {
  const count = db.fn.countAll<number>().as('count');
  const [staff, payments, refusals, reversals] = await Promise.all([
    db.selectFrom('staff').select(['id', 'name']).where('orgId', '=', holder.orgId).orderBy('name').execute(),
    db
      .selectFrom('payments')
      .select(['recordedBy', count, db.fn.sum<number>(CASH_TAKEN).as('amount')])
      .where(heldBy(holder))
      .where(UNCOUNTED_PAYMENT)
      .where('reversedAt', 'is', null)
      .groupBy('recordedBy')
      .execute(),
    db
      .selectFrom('refusedCash')
      .select(({ fn }) => ['recordedBy', count, fn.sum<number>(CASH_TAKEN).as('amount')])
      .where(heldBy(holder))
      .where(UNCOUNTED_REFUSAL)
      .groupBy('recordedBy')
      .execute(),
    db
      .selectFrom('payments')
      .select(['id', 'number', 'recordedBy', CASH_TAKEN.as('amount')])
      .where(heldBy(holder))
      .where(NEWLY_REVERSED)
      .where('cashCountId', 'is not', null)
      .execute(),
  ]);
  const everyone = staff.map(({ id: staffId, name }): CashInHand => {
    const theirs = ({ recordedBy }: { recordedBy: string | null }): boolean => recordedBy === staffId;
    const paid = payments.find(theirs) ?? { count: 0, amount: 0 };
    const refused = refusals.find(theirs) ?? { count: 0, amount: 0 };
    return {
      staffId,
      staffName: name,
      recorded: paid.amount + refused.amount,
      paymentCount: paid.count + refused.count,
      refused: refused.amount,
      reversedSinceCount: reversals
        .filter(theirs)
        .map(({ id, number, amount }) => ({ id, receiptNo: receiptNoOf(number), amount })),
    };
  });
  return everyone.filter(({ paymentCount }) => paymentCount > 0);
}

type CountRow = Row<'cashCounts'> & Pick<CashCount, 'staffName' | 'countedByName'>;

function selectCounts(
  db: Db,
  { orgId, staffId }: Holder,
): SelectQueryBuilder<Tables, 'cashCounts', CountRow> {
  const counts = db
    .selectFrom('cashCounts')
    .selectAll('cashCounts')
    .select(({ selectFrom }) => {
      const names = selectFrom('staff').select('name');
      return [
        names.whereRef('staff.id', '=', 'cashCounts.staffId').$asScalar().$notNull().as('staffName'),
        names.whereRef('staff.id', '=', 'cashCounts.countedBy').$asScalar().$notNull().as('countedByName'),
      ];
    })
    .where('cashCounts.orgId', '=', orgId);
  return staffId ? counts.where('staffId', '=', staffId) : counts;
}

function present(row: CountRow): CashCount {
  return { ...row, ownCash: row.staffId === row.countedBy, difference: row.counted - row.expected };
}

export async function findCashCount(db: Db, holder: Holder, id: string): Promise<CashCount | undefined> {
  const row = await selectCounts(db, holder).where('id', '=', id).executeTakeFirst();
  return row && present(row);
}

export async function listCashCounts(db: Db, holder: Holder, page: PageQuery): Promise<Page<CashCount>> {
  return mapPage(await readPage(selectCounts(db, holder), page, { number: 'int' }, 'desc'), present);
}
