import { found, type PortfolioFilter, type Portfolios, UNASSIGNED } from '@lending/core';
import { type RawBuilder, sql } from 'kysely';
import { inBranches, type Scope } from '../../../db/scope';
import type { Db, Row } from '../../../db/tables';
import { narrowToBranch } from '../branches/queries';
import { getGroup } from './groups';

export type Officer = Pick<Row<'staff'>, 'id' | 'name' | 'role' | 'branchIds' | 'active'>;

/** Any staff member can have clients, because in a small lender the manager collects too. */
export async function getOfficer(db: Db, orgId: string, id: string): Promise<Officer> {
  const staff = db.selectFrom('staff').select(['id', 'name', 'role', 'branchIds', 'active']);
  return found(await staff.where('orgId', '=', orgId).where('id', '=', id).executeTakeFirst(), 'Officer');
}

export function seesBranch({ role, branchIds }: Officer, branchId: string): boolean {
  return role !== 'officer' || (JSON.parse(branchIds) as string[]).includes(branchId);
}

/** Narrows a scope by a list's filters. One that names another organization's record is not found. */
export async function narrowScope(
  db: Db,
  scope: Scope,
  { branchId, officerId, groupId }: PortfolioFilter & { branchId?: string },
): Promise<Scope> {
  const inBranch = await narrowToBranch(db, scope, branchId);
  if (!officerId && !groupId) return inBranch;
  if (officerId && officerId !== UNASSIGNED) await getOfficer(db, scope.orgId, officerId);
  if (groupId && groupId !== UNASSIGNED) await getGroup(db, scope.orgId, groupId);
  return { ...inBranch, portfolio: { officerId, groupId } };
}

export async function listPortfolios(db: Db, scope: Scope): Promise<Portfolios> {
  const countOf = (column: string, owner: string): RawBuilder<number> =>
    sql`(select count(*) from clients where ${sql.ref(column)} = ${sql.ref(owner)} and ${inBranches(scope, 'clients.branchId')})`;
  const [staff, groups] = await Promise.all([
    db
      .selectFrom('staff')
      .select(['id', 'name', countOf('clients.officerId', 'staff.id').as('clientCount')])
      .where('orgId', '=', scope.orgId)
      .orderBy('name')
      .execute(),
    db
      .selectFrom('clientGroups')
      .select(['id', 'name', countOf('clients.groupId', 'clientGroups.id').as('clientCount')])
      .where('orgId', '=', scope.orgId)
      .orderBy('nameKey')
      .execute(),
  ]);
  return { officers: staff.filter(({ clientCount }) => clientCount > 0), groups };
}
