import { type Application, type ApplicationSeen, approverProblem, Refusal } from '@lending/core';
import type { Caller } from '../../../caller';
import { makeChange } from '../../../change';
import type { Context } from '../../../context';
import { requireAsSeen } from '../../../seen';
import { bindCover } from './cover';
import { requireMayBorrow, requireRateAllowed, requireSerialFree } from './guards';
import { makersOf, readManagers } from './makers';
import { pledgedIds, requirePledgeable } from './pledges';
import { bankAccountOf, getApplication, lockApplication } from './queries';
import { moveApplication, requireStep } from './steps';

export function approveApplication(
  context: Context,
  caller: Caller,
  id: string,
  seen: ApplicationSeen,
): Promise<Application> {
  return makeChange(context, caller, async (change) => {
    const { tx } = change;
    const application = await lockApplication(tx, caller.scope, id);
    requireStep(application, 'decide');
    const problem = approverProblem(makersOf(application, await readManagers(tx, application.orgId)), caller);
    if (problem) throw new Refusal('own_application', problem);
    requireAsSeen(application, seen);
    await requireMayBorrow(change, caller.scope, application.branchId, application.clientDob);
    await requirePledgeable(tx, application, await pledgedIds(tx, id));
    requireRateAllowed(change, application);
    await requireSerialFree(change, application);
    await bindCover(change, application);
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

/** A manager rejects any application that is not yet disbursed, and its creator may withdraw it. */
export function turnDownApplication(
  context: Context,
  caller: Caller,
  id: string,
  { reason, seen }: { reason: string; seen?: ApplicationSeen },
  action: 'rejected' | 'withdrawn',
): Promise<Application> {
  return makeChange(context, caller, async (change) => {
    const { tx } = change;
    const application = await lockApplication(tx, caller.scope, id);
    if (action === 'withdrawn' && application.createdBy !== caller.id) {
      throw new Refusal(
        'conflict',
        'Only whoever made this application can withdraw it. A manager can reject it.',
      );
    }
    requireStep(application, 'turnDown');
    requireAsSeen(application, seen);
    await moveApplication(
      change,
      application,
      {
        status: 'rejected',
        rejectReason: reason,
        withdrawn: action === 'withdrawn',
        walletPhone: null,
        decidedBy: caller.id,
        decidedAt: change.now,
      },
      { action, reason },
    );
    return getApplication(tx, caller, id);
  });
}
