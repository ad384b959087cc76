import { type Branch, found, type Page, type PageQuery } from '@lending/core';
import { readPage } from '../../../db/paging';
import { inBranches, type Scope } from '../../../db/scope';
import type { Db, Tables } from '../../../db/tables';
import type { SelectQueryBuilder } from 'kysely';

function selectBranches(db: Db, scope: Scope): SelectQueryBuilder<Tables, 'branches', Branch> {
  return db
    .selectFrom('branches')
    .select(['id', 'orgId', 'name', 'code', 'active'])
    .where('orgId', '=', scope.orgId)
    .where(inBranches(scope, 'id'));
}

export function listBranches(db: Db, scope: Scope, page: PageQuery): Promise<Page<Branch>> {
  return readPage(selectBranches(db, scope), page, { name: 'text', id: 'text' }, 'asc');
}

export function findBranch(db: Db, scope: Scope, id: string): Promise<Branch | undefined> {
  return selectBranches(db, scope).where('id', '=', id).executeTakeFirst();
}

export function lockBranch(tx: Db, scope: Scope, id: string): Promise<Branch | undefined> {
  return selectBranches(tx, scope).where('id', '=', id).forNoKeyUpdate().executeTakeFirst();
}

/** Narrows a scope to the branch that a filter names. A branch outside the scope is not found. */
export async function narrowToBranch(db: Db, scope: Scope, branchId: string | undefined): Promise<Scope> {
  if (!branchId) return scope;
  const branch = found(await findBranch(db, scope, branchId), 'Branch');
  return { ...scope, branchIds: [branch.id] };
}
