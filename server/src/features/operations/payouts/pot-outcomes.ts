import { formatMoney, potsIn, potWordsOf, Refusal } from '@lending/core';
import type { Change } from '../../../change';
import type { Row } from '../../../db/tables';
import type { AuditEvent } from '../../base/audit/record';
import { editMember, type LockedMember } from '../../books/savings/members';
import { setAside } from '../../books/savings/pots';
import { postWithdrawal, returnWithdrawal } from '../../books/savings/withdrawals';
import { textClient } from './messages';
import { notPaidText, paidText, returnedText } from './pot-messages';
import { editPayout, failPayout, type Outcomes, REVERSED } from './steps';

type Payout = Row<'payouts'>;

/** Ends a pending withdrawal, and frees what was set aside for it. */
export async function dropWithdrawal(
  change: Change,
  member: LockedMember,
  payout: Payout,
  failureReason: string,
  event: Pick<AuditEvent, 'action' | 'reason'>,
): Promise<void> {
  await failPayout(change, payout, failureReason, event);
  for (const pot of potsIn(payout)) await setAside(change, { clientId: member.clientId, pot }, -payout[pot]);
  await textClient(change, member, notPaidText(change, payout));
}

/** What each piece of news means for a withdrawal from a member's pots. */
export function potOutcomes(change: Change, member: LockedMember, payout: Payout): Outcomes {
  async function arrive(edits: Partial<Payout>, late: boolean): Promise<void> {
    const owed = await postWithdrawal(change, member, payout, late ? 'forced' : 'setAside');
    const problem = late ? (owed > 0 ? 'overdrawn' : 'late_withdrawal') : null;
    const sent = { ...edits, status: 'sent', failureReason: null, endedAt: change.now, problem } as const;
    const paid = await editPayout(change, payout, sent, {
      action: late ? 'succeeded_after_failure' : 'sent',
    });
    if (payout.leaving) await editMember(change, member, { leftOn: change.today });
    await textClient(change, member, await paidText(change, paid, owed));
  }
  return {
    complete: (edits) => arrive(edits, false),
    arriveLate: (reference) => arrive({ reference }, true),
    fail: (message, reason) => dropWithdrawal(change, member, payout, message, { action: 'failed', reason }),
    async takeBack() {
      const edits = {
        status: 'failed',
        failureReason: REVERSED,
        problem: null,
        endedAt: change.now,
      } as const;
      await editPayout(change, payout, edits, { action: 'reversed' });
      await returnWithdrawal(change, member, payout);
      await textClient(change, member, await returnedText(change, payout));
    },
    // One that is still failed was never posted.
    comeBack: async () => {},
    async settle() {
      if (payout.problem !== 'overdrawn') return;
      const owed = await postWithdrawal(change, member, payout, 'forced');
      if (owed === 0) return;
      const { organization } = change;
      const lacking = `${formatMoney(owed, organization.currency)} into ${potWordsOf(organization, payout)}`;
      throw new Refusal('conflict', `The member must first pay ${lacking}, or give up another withdrawal`);
    },
  };
}
