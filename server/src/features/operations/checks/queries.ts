import type { Check, ClientChecks, PageQuery } from '@lending/core';
import type { Caller } from '../../../caller';
import { timeOf } from '../../../change';
import type { Context } from '../../../context';
import { mapPage, readPage } from '../../../db/paging';
import { inScope } from '../../../db/scope';
import type { Row } from '../../../db/tables';
import { readQuota } from './quota';

export function presentCheck(row: Row<'checks'>): Check {
  return { ...row, result: row.result ?? 'error' };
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
    .where(inScope(caller.scope, 'clients'))
    .where('checks.clientId', '=', clientId)
    .where('result', 'is not', null);
  const scored = answered.where('kind', '=', 'credit').where('result', '!=', 'error');
  const [page, latestCredit, quota] = await Promise.all([
    readPage(answered, query, { 'checks.number': 'int' }, 'desc'),
    scored.orderBy('checks.number', 'desc').limit(1).executeTakeFirst(),
    readQuota(db, caller.organization.id, timeOf(context, caller)),
  ]);
  return {
    ...mapPage(page, presentCheck),
    latestCredit: latestCredit ? presentCheck(latestCredit) : null,
    quota,
  };
}
