import type { StaffMember } from '@lending/core';
import type { Change } from '../../../change';
import type { Db } from '../../../db/tables';

/** Notes the branches that someone sees, before their role or branches change. A manager sees them all. */
export async function rememberBranches({ tx, organization }: Change, member: StaffMember): Promise<void> {
  const all = await tx.selectFrom('branches').select('id').where('orgId', '=', organization.id).execute();
  const seen = member.role === 'officer' ? member.branchIds : all.map(({ id }) => id);
  if (seen.length === 0) return;
  await tx
    .insertInto('formerBranches')
    .values(seen.map((branchId) => ({ staffId: member.id, branchId })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function formerBranchIds(db: Db, staffId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('formerBranches')
    .select('branchId')
    .where('staffId', '=', staffId)
    .execute();
  return rows.map(({ branchId }) => branchId);
}
