import {
  awaitsCustomer,
  CANCELLED_BY_LENDER,
  type Disbursement,
  type Payout,
  type PayoutCancellation,
} from '@lending/core';
import type { Actor, Caller } from '../../../caller';
import { type Change, makeChange, todayOf } from '../../../change';
import type { Context } from '../../../context';
import type { Row } from '../../../db/tables';
import { requireAsSeen } from '../../../seen';
import { bankAccountOf, lockApplication, type LockedApplication } from '../applications/queries';
import { readSettled } from '../applications/settling';
import { moveApplication, resubmit } from '../applications/steps';
import { lockAccount } from '../../books/loans/balance';
import { cancelAccount } from '../../books/loans/opening';
import { loanTermsOf } from '../../books/loans/terms';
import { findDeposit } from '../../books/payments/deposits';
import { requireRecentPassword } from '../../people/access/sessions';
import { lockForChange } from '../../books/loans/changes';
import { findGateway } from '../../base/transfers/gateways';
import { appliedOn } from './by-hand';
import { cancelStarted } from './cancel';
import { requireNoDoubt, requireNoLivePayout } from './guards';
import { cancelledText, textClient } from './messages';
import { findOutdated } from './outdated';
import { countAttempts, findAccountOf, findLivePayout, listAttempts } from './queries';
import { failPayout } from './steps';
import { strayOf } from './strays';

function stageOf(
  application: LockedApplication,
  account: Row<'accounts'> | undefined,
  payouts: Payout[],
): Disbursement['stage'] {
  if (!account) return application.status === 'approved' ? 'ready' : 'not_approved';
  if (account.disbursedAt) return 'done';
  const live = payouts.find(({ status }) => status === 'pending');
  if (!live) return 'failed';
  return awaitsCustomer(live) ? 'waiting_for_customer' : 'sending';
}

export async function readDisbursement(
  context: Context,
  caller: Caller,
  applicationId: string,
): Promise<Disbursement> {
  const gatewayConnected = (await findGateway(context, caller.scope.orgId)) !== null;
  // Under the client's lock, the account and its payouts are read at one moment.
  return context.store.transact(async (tx) => {
    const application = await lockApplication(tx, caller.scope, applicationId);
    const account = await findAccountOf(tx, applicationId);
    const payouts = await listAttempts(tx, applicationId);
    const outdated = account && !account.disbursedAt ? await findOutdated(tx, account) : undefined;
    const login = await tx
      .selectFrom('logins')
      .select('id')
      .where('clientId', '=', application.clientId)
      .where('passwordHash', 'is not', null)
      .executeTakeFirst();
    return {
      ...application,
      ...loanTermsOf(account?.disbursedOn ? account : application),
      applicationId,
      appliedOn: appliedOn(caller, application),
      disbursedOn: account?.disbursedOn ?? null,
      depositPaymentId: (account && (await findDeposit(tx, account.id))?.id) ?? null,
      bankAccount: bankAccountOf(application),
      clientHasLogin: login !== undefined,
      gatewayConnected,
      stage: stageOf(application, account, payouts),
      accountId: account?.id ?? null,
      outdatedReason: outdated?.outdatedReason ?? null,
      attempts: payouts.length,
      refinanced: (await readSettled(tx, application, todayOf(context, caller)))?.payoff ?? 0,
      stray: await strayOf(tx, application.orgId, applicationId),
      payouts,
    };
  });
}

async function returnToApproved(
  change: Change,
  account: Row<'accounts'>,
  application: LockedApplication,
  reason: string,
): Promise<void> {
  await moveApplication(
    change,
    application,
    { status: 'approved' },
    { action: 'disbursement_cancelled', reason },
  );
  const outdated = await findOutdated(change.tx, account);
  if (!outdated) return;
  // Whoever made the change must not be the one to approve it.
  const { outdatedBy: id, outdatedReason } = outdated;
  const actor: Actor = { kind: id ? 'staff' : 'system', id };
  await resubmit({ ...change, actor }, { ...application, status: 'approved' }, outdatedReason);
}

export async function cancelDisbursement(
  context: Context,
  caller: Caller,
  accountId: string,
  { reason, seen }: PayoutCancellation,
): Promise<Disbursement> {
  const applicationId = await makeChange(context, caller, async (change) => {
    const { tx } = change;
    const account = await lockAccount(tx, caller.scope, accountId);
    if (account.cancelledAt) return account.applicationId;
    requireAsSeen(
      { attempts: await countAttempts(tx, account.applicationId), balance: account.balance },
      seen,
    );
    if (account.disbursedAt) {
      requireRecentPassword(context, caller);
      const running = await lockForChange(change, caller.scope, accountId, 'cancel', {
        seen: { balance: seen?.balance },
      });
      if (running) await cancelStarted(change, running, reason);
      return account.applicationId;
    }
    const live = await findLivePayout(tx, accountId);
    if (live && awaitsCustomer(live))
      await failPayout(change, live, CANCELLED_BY_LENDER, { action: 'cancelled', reason });
    await requireNoLivePayout(tx, account);
    await requireNoDoubt(tx, account.applicationId);
    await cancelAccount(change, account, reason);
    await returnToApproved(
      change,
      account,
      await lockApplication(tx, caller.scope, account.applicationId),
      reason,
    );
    await textClient(change, account, cancelledText(change, account));
    return account.applicationId;
  });
  return readDisbursement(context, caller, applicationId);
}
