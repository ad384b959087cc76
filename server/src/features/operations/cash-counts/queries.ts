import { type CashCount, found, type Page, type PageQuery } from '@lending/core';
import type { SelectQueryBuilder } from 'kysely';
import { mapPage, readPage } from '../../../db/paging';
import type { Db, Row, Tables } from '../../../db/tables';

/** One staff member's cash, or with a null `staffId` everyone's. */
export interface Holder {
  orgId: string;
  staffId: string | null;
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

/** Reads the recounts of all these rows at once. */
async function presenterFor(db: Db, rows: CountRow[]): Promise<(row: CountRow) => CashCount> {
  const query = db
    .selectFrom('cashRecounts')
    .innerJoin('staff', 'staff.id', 'cashRecounts.countedBy')
    .selectAll('cashRecounts')
    .select('staff.name as countedByName')
    .where(
      'countId',
      'in',
      rows.map(({ id }) => id),
    )
    .orderBy('cashRecounts.number');
  const all = rows.length > 0 ? await query.execute() : [];
  return (row) => {
    const recounts = all.filter(({ countId }) => countId === row.id);
    const { counted } = recounts.at(-1) ?? row;
    const ownCash = row.staffId === row.countedBy;
    return {
      ...row,
      ownCash,
      recounts,
      counted,
      firstCounted: row.counted,
      difference: counted - row.expected,
    };
  };
}

export async function getCashCount(db: Db, holder: Holder, id: string): Promise<CashCount> {
  const row = found(await selectCounts(db, holder).where('id', '=', id).executeTakeFirst(), 'Cash count');
  return (await presenterFor(db, [row]))(row);
}

export async function listCashCounts(db: Db, holder: Holder, page: PageQuery): Promise<Page<CashCount>> {
  const rows = await readPage(selectCounts(db, holder), page, { number: 'int' }, 'desc');
  return mapPage(rows, await presenterFor(db, rows.items));
}

export async function findLastCount(db: Db, holder: Holder): Promise<CashCount | null> {
  return (await listCashCounts(db, holder, { limit: 1 })).items[0] ?? null;
}
