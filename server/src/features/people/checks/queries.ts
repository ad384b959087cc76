import type { Check, CheckKind, ClientChecks, PageQuery } from '@lending/core';
import type { Caller } from '../../../caller';
import { timeOf } from '../../../change';
import type { Context } from '../../../context';
import { mapPage, readPage } from '../../../db/paging';
import { inScope } from '../../../db/scope';
import type { Row } from '../../../db/tables';
import { identityOf } from '../clients/keys';
import { readQuota } from '../plan/quota';

/** The client's columns that `presentCheck` needs, for a query that joins them. */
export const IDENTITY_COLUMNS = ['clients.searchName', 'clients.nationalIdKey', 'clients.dob'] as const;

export function presentCheck(row: Row<'checks'> & Parameters<typeof identityOf>[0]): Check {
  return { ...row, result: row.result ?? 'error', onOtherDetails: row.identity !== identityOf(row) };
}

export async function listClientChecks(
  context: Context,
  caller: Caller,
  clientId: string,
  query: PageQuery,
): Promise<ClientChecks> {
  const { db } = context.store;
  const answered = db
    .selectFrom('checks')
    .innerJoin('clients', 'clients.id', 'checks.clientId')
    .selectAll('checks')
    .select(IDENTITY_COLUMNS)
    .where(inScope(caller.scope, 'clients'))
    .where('checks.clientId', '=', clientId)
    .where('result', 'is not', null);
  async function latest(kind: CheckKind): Promise<Check | null> {
    const results = answered.where('kind', '=', kind).where('result', '!=', 'error');
    const row = await results.orderBy('checks.number', 'desc').limit(1).executeTakeFirst();
    return row ? presentCheck(row) : null;
  }
  const [page, latestCredit, latestId, quota] = await Promise.all([
    readPage(answered, query, { 'checks.number': 'int' }, 'desc'),
    latest('credit'),
    latest('id'),
    readQuota(db, caller.organization.id, timeOf(context, caller)),
  ]);
  return { ...mapPage(page, presentCheck), latestCredit, latestId, quota };
}
