import { type Application, approverProblem, Refusal } from '@lending/core';
import type { Caller } from '../../caller';
import { makeChange } from '../../change';
import type { Context } from '../../context';
import { requireActiveBranch } from '../clients/guards';
import { pledgedIds, requirePledgeable } from '../collateral/pledges';
import { bankAccountOf, getApplication, lockApplication } from './queries';
import { auditApplication, requireStep } from './steps';

export function approveApplication(
  context: Context,
  caller: Caller,
  id: string,
  seenRevision: number | undefined,
): Promise<Application> {
  return makeChange(context, caller, async (change) => {
    const { tx } = change;
    const application = await lockApplication(tx, caller.scope, id);
    requireStep(application, 'decide');
    const problem = approverProblem(application.createdBy, caller);
    if (problem) throw new Refusal('own_application', problem);
    if (seenRevision !== undefined && seenRevision !== application.revision) {
      throw new Refusal('conflict', 'This application was changed after you opened it. Read it again.');
    }
    await requireActiveBranch(tx, caller.scope, application.branchId);
    await requirePledgeable(tx, application, await pledgedIds(tx, id));
    const frozen = { status: 'approved', walletPhone: application.clientPhone } as const;
    await tx
      .updateTable('applications')
      .set({ ...frozen, decidedBy: caller.id, decidedAt: change.now })
      .where('id', '=', id)
      .execute();
    await auditApplication(change, application, {
      action: 'approved',
      before: { status: application.status },
      after: { ...frozen, principal: application.principal, ...bankAccountOf(application) },
    });
    return getApplication(tx, caller, id);
  });
}

export function rejectApplication(
  context: Context,
  caller: Caller,
  id: string,
  reason: string,
): Promise<Application> {
  return makeChange(context, caller, async (change) => {
    const { tx } = change;
    const application = await lockApplication(tx, caller.scope, id);
    requireStep(application, 'decide');
    await tx
      .updateTable('applications')
      .set({ status: 'rejected', rejectReason: reason, decidedBy: caller.id, decidedAt: change.now })
      .where('id', '=', id)
      .execute();
    await auditApplication(change, application, {
      action: 'rejected',
      reason,
      before: { status: application.status },
      after: { status: 'rejected' },
    });
    return getApplication(tx, caller, id);
  });
}
