import {
  type Branch,
  type branchRoutes,
  fieldRefusal,
  foldText,
  found,
  type RouteRequest,
} from '@lending/core';
import type { Change } from '../../../change';
import { wholeOrganization } from '../../../db/scope';
import { newId } from '../../../ids';
import { requireAsSeen } from '../../../seen';
import { differences, editAction, recordAudit } from '../../base/audit/record';
import { lockBranch } from './queries';

/** People and import files name a branch by either its name or its code, so each must point to one branch. */
async function requireDistinct({ tx, organization }: Change, branch: Branch): Promise<void> {
  const others = await tx
    .selectFrom('branches')
    .select(['name', 'code'])
    .where('orgId', '=', organization.id)
    .where('id', '!=', branch.id)
    .execute();
  for (const field of ['name', 'code'] as const) {
    const twin = others.find(({ name, code }) =>
      [name, code].map(foldText).includes(foldText(branch[field])),
    );
    if (twin) throw fieldRefusal(field, `The ${twin.name} branch already uses this ${field}`, 'duplicate');
  }
}

export async function addBranch(
  change: Change,
  { name, code, active = true }: Pick<Branch, 'name' | 'code'> & { active?: boolean },
): Promise<Branch> {
  const branch = { id: newId(), orgId: change.organization.id, name, code, active };
  await requireDistinct(change, branch);
  await change.tx.insertInto('branches').values(branch).execute();
  await recordAudit(change, {
    entity: 'branch',
    entityId: branch.id,
    action: 'added',
    after: { name, code },
  });
  return branch;
}

export async function editBranch(
  change: Change,
  id: string,
  { seen, ...edits }: RouteRequest<typeof branchRoutes.edit>['body'],
): Promise<Branch> {
  const branch = found(await lockBranch(change.tx, wholeOrganization(change.organization.id), id), 'Branch');
  requireAsSeen(branch, seen, edits);
  const edited = differences(branch, edits);
  if (!edited) return branch;
  const updated = { ...branch, ...edited.after };
  await requireDistinct(change, updated);
  await change.tx.updateTable('branches').set(edited.after).where('id', '=', id).execute();
  await recordAudit(change, { entity: 'branch', entityId: id, action: editAction(edited.after), ...edited });
  return updated;
}
