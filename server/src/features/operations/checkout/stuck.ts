import { HOUR_MS, type Page, type PageQuery, type StuckPayment } from '@lending/core';
import type { SelectQueryBuilder } from 'kysely';
import { shiftedBy } from '../../../clock';
import { mapPage, readPage } from '../../../db/paging';
import type { Db, Row, Tables } from '../../../db/tables';
import { presentPayment, selectPayments, type Viewer } from '../../books/payments/queries';

const UNANSWERED_MS = HOUR_MS;
const UNVERIFIED_MS = 48 * HOUR_MS;

/** Three selections and not one condition, so that each uses its own index. */
export function selectStuckIds(
  db: Db,
  orgId: string,
  now: Date,
): SelectQueryBuilder<Tables, 'transfers', { id: string }> {
  const ours = db
    .selectFrom('transfers')
    .select('id')
    .where('orgId', '=', orgId)
    .where('direction', '=', 'collection');
  const inStateFor = (state: Row<'transfers'>['state'], periodMs: number): typeof ours =>
    ours.where('state', '=', state).where('stateSince', '<', shiftedBy(now, -periodMs));
  return ours
    .where('problem', 'is not', null)
    .union(inStateFor('pending', UNANSWERED_MS))
    .union(inStateFor('verifying', UNVERIFIED_MS));
}

export function troubleOf({
  state,
  problem,
  reversals,
}: Pick<Row<'transfers'>, 'state' | 'problem' | 'reversals'>): StuckPayment['trouble'] {
  if (state === 'mismatch') return 'mismatched';
  if (problem) return reversals ? 'partly_reversed' : 'other_fee';
  return state === 'verifying' ? 'unverified' : 'unanswered';
}

export async function countStuckPayments(db: Db, { scope }: Viewer, now: Date): Promise<number> {
  const { count } = await db
    .selectFrom(selectStuckIds(db, scope.orgId, now).as('stuck'))
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  return count;
}

export async function listStuckPayments(
  db: Db,
  viewer: Viewer,
  now: Date,
  page: PageQuery,
): Promise<Page<StuckPayment>> {
  const query = selectPayments(db, viewer.scope)
    .innerJoin('transfers', 'transfers.id', 'payments.id')
    .select(['transfers.state', 'transfers.stateSince', 'transfers.problem', 'transfers.detail'])
    .select(['transfers.movedAmount', 'transfers.reversals', 'transfers.reference as providerReference'])
    .where('payments.id', 'in', selectStuckIds(db, viewer.scope.orgId, now));
  return mapPage(await readPage(query, page, { 'payments.number': 'int' }, 'asc'), (row) => ({
    ...presentPayment(viewer, row),
    trouble: troubleOf(row),
    detail: row.problem ?? row.detail,
    providerReference: row.providerReference,
    movedAmount: row.movedAmount,
    since: row.stateSince,
  }));
}
