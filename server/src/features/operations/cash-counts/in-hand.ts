import {
  type CashHolder,
  type CashInHand,
  type CashMovement,
  found,
  type Page,
  type PageQuery,
  provisionalCodeOf,
  receiptNoOf,
  sum,
} from '@lending/core';
import { mapPage, readPage } from '../../../db/paging';
import type { Scope } from '../../../db/scope';
import type { Db } from '../../../db/tables';
import { findLastCount, type Holder } from './queries';

async function readCashInHand(db: Db, { orgId, staffId }: Holder): Promise<CashInHand[]> {
  let staff = db.selectFrom('staff').select(['id', 'name']).where('orgId', '=', orgId).orderBy('name');
  let totals = db
    .selectFrom('cashMovements as moved')
    .leftJoin('refusedCash', (join) =>
      join.onRef('refusedCash.id', '=', 'moved.sourceId').on('refusedCash.resolution', 'is', null),
    )
    .select(['moved.staffId', 'moved.kind', 'moved.carried', 'refusedCash.id as refusedId'])
    .select(({ fn }) => [fn.countAll<number>().as('count'), fn.sum<number>('moved.amount').as('amount')])
    .where('moved.orgId', '=', orgId)
    .where('moved.countId', 'is', null)
    .groupBy(['moved.staffId', 'moved.kind', 'moved.carried', 'refusedCash.id']);
  if (staffId) {
    staff = staff.where('id', '=', staffId);
    totals = totals.where('moved.staffId', '=', staffId);
  }
  const groups = await totals.execute();
  const amountOf = (some: typeof groups): number => sum(some.map(({ amount }) => amount));
  return (await staff.execute()).map(({ id, name }) => {
    const theirs = groups.filter((group) => group.staffId === id);
    const fresh = theirs.filter(({ carried }) => !carried);
    const countOf = (...kinds: string[]): number =>
      sum(fresh.filter(({ kind }) => kinds.includes(kind)).map(({ count }) => count));
    return {
      staffId: id,
      staffName: name,
      expected: amountOf(theirs),
      recorded: amountOf(fresh),
      carried: amountOf(theirs) - amountOf(fresh),
      paymentCount: Math.max(countOf('payment') - countOf('reversal', 'returned'), 0),
      refused: amountOf(fresh.filter(({ refusedId }) => refusedId)),
    };
  });
}

/** Everyone who is not square, whether or not they still work here. */
export async function listCashInHand(db: Db, holder: Holder): Promise<CashInHand[]> {
  return (await readCashInHand(db, holder)).filter(
    ({ recorded, carried }) => recorded !== 0 || carried !== 0,
  );
}

/** `within` is whose cash the caller may see. */
export async function getCashHolder(db: Db, within: Holder, staffId: string): Promise<CashHolder> {
  const holder = { ...within, staffId };
  const [cash] = (within.staffId ?? staffId) === staffId ? await readCashInHand(db, holder) : [];
  return { ...found(cash, 'Staff member'), lastCount: await findLastCount(db, holder) };
}

/** A count's movements, or with a null `countId` those that the person's next count will take in. */
export async function listCashMovements(
  db: Db,
  scope: Scope,
  { staffId, countId }: { staffId: string; countId: string | null },
  page: PageQuery,
): Promise<Page<CashMovement>> {
  const movements = db
    .selectFrom('cashMovements as moved')
    .leftJoin('payments', 'payments.id', 'moved.sourceId')
    .leftJoin('refusedCash', 'refusedCash.id', 'moved.sourceId')
    .leftJoin('accounts', (join) =>
      join.on((row) =>
        row('accounts.id', '=', row.fn.coalesce('payments.accountId', 'refusedCash.accountId')),
      ),
    )
    .leftJoin('clients', (join) =>
      join.on((row) =>
        row(
          'clients.id',
          '=',
          row.fn.coalesce('accounts.clientId', 'payments.clientId', 'refusedCash.memberId'),
        ),
      ),
    )
    .leftJoin('staff', (join) =>
      join.onRef('staff.id', '=', 'moved.enteredBy').onRef('staff.id', '!=', 'moved.staffId'),
    )
    .selectAll('moved')
    .select([
      'payments.number as paymentNumber',
      'refusedCash.id as refusedId',
      'refusedCash.shownClientName',
    ])
    .select(['clients.branchId', 'clients.fullName', 'staff.name as enteredByName'])
    .where('moved.orgId', '=', scope.orgId)
    .where('moved.staffId', '=', staffId)
    .where('moved.countId', countId ? '=' : 'is', countId);
  return mapPage(await readPage(movements, page, { 'moved.number': 'int' }, 'desc'), (row) => {
    const { paymentNumber, refusedId, branchId } = row;
    const receiptNo = paymentNumber ? receiptNoOf(paymentNumber) : refusedId && provisionalCodeOf(refusedId);
    const visible = !branchId || (scope.branchIds?.includes(branchId) ?? true);
    return {
      ...row,
      receiptNo,
      paymentId: receiptNo && visible ? row.sourceId : null,
      clientName: visible ? (row.fullName ?? row.shownClientName) : null,
    };
  });
}
