import { applicantProblem, type Day, Refusal } from '@lending/core';
import type { Change } from '../../../change';
import type { Scope } from '../../../db/scope';
import { requireActiveBranch } from '../../people/clients/guards';

export async function requireMayBorrow(
  { tx, today }: Change,
  scope: Scope,
  branchId: string,
  dob: Day,
): Promise<void> {
  await requireActiveBranch(tx, scope, branchId);
  const problem = applicantProblem(dob, today);
  if (problem) throw new Refusal('conflict', problem);
}
