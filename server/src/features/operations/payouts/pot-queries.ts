import { found, type Page, type PageQuery, type Payout } from '@lending/core';
import { sql, type SqlBool } from 'kysely';
import { mapPage, readPage } from '../../../db/paging';
import { inScope, type Scope } from '../../../db/scope';
import type { Db } from '../../../db/tables';
import { presentPayout, selectPayouts } from './queries';

/** Written as in its partial index, which a bound parameter would not match. */
const AWAITS_APPROVAL = sql<SqlBool>`payouts.status = 'pending' and payouts."accountId" is null and payouts."approvedBy" is null`;

function selectPotWithdrawals(db: Db, scope: Scope): ReturnType<typeof selectPayouts> {
  return selectPayouts(db)
    .where('payouts.orgId', '=', scope.orgId)
    .where('payouts.accountId', 'is', null)
    .where(inScope(scope, 'clients'));
}

export async function getPotWithdrawal(db: Db, scope: Scope, id: string): Promise<Payout> {
  const row = await selectPotWithdrawals(db, scope).where('payouts.id', '=', id).executeTakeFirst();
  return presentPayout(found(row, 'Withdrawal'));
}

export async function listPotWithdrawals(
  db: Db,
  scope: Scope,
  { clientId, ...page }: PageQuery & { clientId?: string },
): Promise<Page<Payout>> {
  const all = selectPotWithdrawals(db, scope);
  const query = clientId ? all.where('payouts.clientId', '=', clientId) : all.where(AWAITS_APPROVAL);
  return mapPage(
    await readPage(query, page, { 'payouts.number': 'int' }, clientId ? 'desc' : 'asc'),
    presentPayout,
  );
}

export async function countWaitingWithdrawals(db: Db, { orgId }: Scope): Promise<number> {
  const { count } = await db
    .selectFrom('payouts')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('orgId', '=', orgId)
    .where(AWAITS_APPROVAL)
    .executeTakeFirstOrThrow();
  return count;
}
