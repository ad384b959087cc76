import {
  awaitsApproval,
  DECLINED_BY_CUSTOMER,
  type PotNames,
  potWordsOf,
  type Withdrawal,
} from '@lending/core';
import type { OutcomeProps } from './Outcome';

export function sourceOf(
  names: PotNames,
  { pots, accountNo }: Pick<Withdrawal, 'pots' | 'accountNo'>,
): string {
  return pots ? `From ${potWordsOf(names, pots)}` : `Loan ${accountNo}`;
}

/** Where a withdrawal from pots stands, in words that suit the member and staff alike. */
export function potOutcomeOf(withdrawal: Withdrawal): OutcomeProps {
  const { status, channel, leaving, failureReason } = withdrawal;
  if (status === 'sent') {
    const title = channel === 'cash' ? 'Paid in cash' : 'Money sent';
    const message = leaving ? 'The membership has ended.' : 'It is on the statement.';
    return { icon: 'checkmark', tone: 'good', title, message };
  }
  if (status === 'failed') {
    const declined = failureReason === DECLINED_BY_CUSTOMER;
    const message = `${declined ? '' : `${failureReason}. `}The money is free again.`;
    return {
      icon: 'close',
      tone: declined ? 'neutral' : 'bad',
      title: declined ? 'Cancelled' : 'Not paid',
      message,
    };
  }
  if (awaitsApproval(withdrawal)) {
    const next =
      channel === 'cash'
        ? 'It is paid at the branch once a manager approves.'
        : 'It is sent once a manager approves.';
    return {
      icon: 'time',
      tone: 'warning',
      title: 'Waiting for approval',
      message: `The amount is set aside. ${next}`,
    };
  }
  return withdrawal.confirmedAt
    ? { icon: 'paper-plane', tone: 'accent', title: 'On its way', message: 'An SMS follows when it arrives.' }
    : {
        icon: 'time',
        tone: 'warning',
        title: 'Waiting for the member',
        message: 'It is sent once they confirm it in their app.',
      };
}
