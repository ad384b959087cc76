import { type AccountSummary, formatDay, payableOn } from '@lending/core';
import type { BadgeProps } from '@/components/base';
import { unsentBadge } from '@/components/payouts/payoutBadge';
import { countOf } from '@/utils/plural';

export function takesPayments({ balance, awaitingPayout }: AccountSummary): boolean {
  // Not the status: an account that unsynced cash pays off stays open until the cash is sent.
  return balance > 0 && !awaitingPayout;
}

/** Also one that was written off, which takes recoveries. */
export function acceptsMoney(account: AccountSummary): boolean {
  return payableOn(account) > 0 && !account.awaitingPayout;
}

export function isDueNow({ overdueAmount, dueToday, penaltiesDue }: AccountSummary): boolean {
  return overdueAmount + dueToday + penaltiesDue > 0;
}

/** What has been paid to the instalments. */
export function repaidOf({ totalDue, penaltiesDue, balance }: AccountSummary): number {
  return totalDue + penaltiesDue - balance;
}

export function accountBadge(account: AccountSummary): BadgeProps {
  const label = account.statusLabel;
  if (account.unsent) return unsentBadge(account.unsent === 'declined');
  if (account.awaitingPayout) return { label, tone: 'warning', icon: 'hourglass' };
  if (account.status === 'defaulted') return { label, tone: 'bad', icon: 'alert-circle' };
  if (account.cancelled || account.closedAs === 'written_off') return { label, icon: 'close-circle' };
  return { label, tone: account.status === 'active' ? 'good' : 'neutral', icon: 'checkmark-circle' };
}

/** In a list, where an account that is simply running needs none. */
export function rowBadge(account: AccountSummary): BadgeProps | null {
  if (account.refusedCash)
    return { label: 'Cash waiting for a manager', tone: 'warning', icon: 'cash-outline' };
  return !takesPayments(account) || account.status === 'defaulted' ? accountBadge(account) : null;
}

/** For an account that awaits its payout. */
export function unpaidOutWords({ unsent }: AccountSummary): string {
  return unsent
    ? 'No money was paid out, so nothing is owed.'
    : 'Repayments start once the money has been paid out.';
}

/** When money is next wanted, or null where none is. */
export function dueWords(account: AccountSummary): string | null {
  const { frequency, paymentsBehind, daysOverdue, dueToday, nextDueDate } = account;
  if (paymentsBehind > 0 && frequency !== 'monthly') return `${countOf(paymentsBehind, 'payment')} behind`;
  if (daysOverdue > 0) return `${countOf(daysOverdue, 'day')} overdue`;
  if (dueToday > 0) return 'Due today';
  if (account.penaltiesDue > 0) return 'Penalties due';
  return nextDueDate && `Due ${formatDay(nextDueDate)}`;
}
