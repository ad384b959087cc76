import { type Application, approverProblem, Refusal } from '@lending/core';
import type { Caller } from '../../../caller';
import { makeChange } from '../../../change';
import type { Context } from '../../../context';
import { requireActiveBranch } from '../../people/clients/guards';
import { pledgedIds, requirePledgeable } from '../collateral/pledges';
import { bankAccountOf, getApplication, lockApplication } from './queries';
import { moveApplication, requireStep } from './steps';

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
    const walletPhone = application.clientPhone;
    await moveApplication(
      change,
      application,
      { status: 'approved', walletPhone, decidedBy: caller.id, decidedAt: change.now },
      {
        action: 'approved',
        after: { walletPhone, principal: application.principal, ...bankAccountOf(application) },
      },
    );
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
    await moveApplication(
      change,
      application,
      { status: 'rejected', rejectReason: reason, decidedBy: caller.id, decidedAt: change.now },
      { action: 'rejected', reason },
    );
    return getApplication(tx, caller, id);
  });
}
