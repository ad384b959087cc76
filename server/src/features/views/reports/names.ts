import type { SlippingBy } from '@lending/core';
import { inBranches, type Scope } from '../../../db/scope';
import type { Db } from '../../../db/tables';

const TABLES = {
  officer: 'staff',
  group: 'clientGroups',
  loanType: 'loanTypes',
  branch: 'branches',
} as const;

/** By id, in the order of the names. These lists are short, so reading one whole spares every row a join. */
export async function namesOf(db: Db, scope: Scope, kind: SlippingBy): Promise<Map<string, string>> {
  const rows = await db
    .selectFrom(TABLES[kind])
    .select(['id', 'name'])
    .where('orgId', '=', scope.orgId)
    .$if(kind === 'branch', (query) => query.where(inBranches(scope, 'id')))
    .orderBy('name')
    .orderBy('id')
    .execute();
  return new Map(rows.map(({ id, name }) => [id, name]));
}
