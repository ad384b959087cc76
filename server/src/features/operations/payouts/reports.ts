import { awaitsCustomer } from '@lending/core';
import type { Change } from '../../../change';
import type { Row } from '../../../db/tables';
import { postStrayPayout } from '../../books/journal/stray-payouts';
import type { LockedAccount } from '../../books/loans/balance';
import { suspendAccount } from '../../books/loans/opening';
import { hasMovedOn } from '../../books/loans/repayments';
import { isMember, type Payee } from '../../books/payments/payee';
import type { TransferHandler } from '../../base/transfers/record';
import { arrivedLateText, notSentText, takenBackText, textClient } from './messages';
import { potOutcomes } from './pot-outcomes';
import { findLivePayout } from './queries';
import {
  auditPayout,
  completePayout,
  editPayout,
  failPayout,
  lockPayout,
  type Outcomes,
  REVERSED,
} from './steps';
import { reopenEarlier } from './top-up';

type Payout = Row<'payouts'>;

/** Money that we called failed has arrived. It starts the loan where nothing else has, and a manager always hears of it. */
async function takeLateSuccess(
  change: Change,
  account: LockedAccount,
  payout: Payout,
  reference: string,
): Promise<void> {
  const rival = await findLivePayout(change.tx, account.id);
  if (account.cancelledAt || (rival && !awaitsCustomer(rival))) {
    const problem = account.cancelledAt ? 'paid_after_cancel' : 'paid_twice';
    await editPayout(change, payout, { problem, reference }, { action: problem });
    await postStrayPayout(change, payout, account.branchId, 'with_client');
    return textClient(change, account, arrivedLateText(change, payout));
  }
  if (rival) await failPayout(change, rival, 'An earlier transfer arrived instead', { action: 'withdrawn' });
  await completePayout(change, account, payout, { problem: 'late_success', reference });
}

/** An attempt that arrived on top of the live one, and so can take its place. */
function findSecondArrival(change: Change, account: LockedAccount): Promise<Payout | undefined> {
  return change.tx
    .selectFrom('payouts')
    .selectAll()
    .where('applicationId', '=', account.applicationId)
    .where('accountId', '=', account.id)
    .where('problem', '=', 'paid_twice')
    .executeTakeFirst();
}

async function takeFailure(
  change: Change,
  account: LockedAccount,
  payout: Payout,
  message: string,
  reason: string,
): Promise<void> {
  await failPayout(change, payout, message, { action: 'failed', reason });
  const arrived = await findSecondArrival(change, account);
  if (arrived) await completePayout(change, account, arrived, { problem: 'late_success' });
  else if (payout.confirmBy === 'customer') await textClient(change, account, notSentText(change, payout));
}

/** Nobody owes on money that was taken back. Once repayments, penalties or a top-up have begun, only a manager can put it right. */
async function takeBack(change: Change, account: LockedAccount, payout: Payout): Promise<void> {
  const spare = await findSecondArrival(change, account);
  if (spare || !(account.defaultedAt || account.frozenOn || (await hasMovedOn(change.tx, account)))) {
    const edits = { status: 'failed', failureReason: REVERSED, problem: null, endedAt: change.now } as const;
    await editPayout(change, payout, edits, { action: 'reversed' });
    if (spare) {
      const sent = { status: 'sent', failureReason: null, problem: 'late_success' } as const;
      await editPayout(change, spare, sent, { action: 'succeeded_after_failure' });
    } else {
      await suspendAccount(change, account, REVERSED);
      await reopenEarlier(change, account, payout, REVERSED);
    }
  } else await editPayout(change, payout, { problem: 'reversed' }, { action: 'reversed' });
  await postStrayPayout(change, payout, account.branchId, 'back');
  await textClient(change, account, takenBackText(change, payout));
}

function loanOutcomes(change: Change, account: LockedAccount, payout: Payout): Outcomes {
  return {
    complete: (edits) => completePayout(change, account, payout, edits),
    fail: (message, reason) => takeFailure(change, account, payout, message, reason),
    arriveLate: (reference) => takeLateSuccess(change, account, payout, reference),
    takeBack: () => takeBack(change, account, payout),
    async comeBack() {
      await postStrayPayout(change, payout, account.branchId, 'back');
      await editPayout(change, payout, { problem: null }, { action: 'reversed' });
    },
  };
}

export function outcomesOf(change: Change, payee: Payee, payout: Payout): Outcomes {
  return isMember(payee) ? potOutcomes(change, payee, payout) : loanOutcomes(change, payee, payout);
}

export const payoutHandler: TransferHandler = {
  async apply(change, { id }, news) {
    const [payee, payout] = await lockPayout(change, id);
    const outcomes = outcomesOf(change, payee, payout);
    const { status } = payout;
    switch (news.state) {
      case 'verifying':
        // Nothing is posted until the money has arrived.
        return;
      case 'completed': {
        const reference = news.receipt ?? news.reference;
        if (status === 'pending') await outcomes.complete({ reference });
        if (status === 'failed') await outcomes.arriveLate(reference);
        return;
      }
      case 'failed':
        if (status === 'pending') await outcomes.fail(news.message, news.code);
        // A manager had recorded it as arrived while the provider was silent.
        if (status === 'sent') await outcomes.takeBack();
        return;
      case 'reversed':
        if (status === 'pending') return outcomes.fail(REVERSED, REVERSED);
        return status === 'sent' ? outcomes.takeBack() : outcomes.comeBack();
      case 'mismatch':
        return auditPayout(change, payout, { action: 'mismatched', reason: news.detail });
    }
  },
};
