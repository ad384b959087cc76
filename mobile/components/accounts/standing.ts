import { type AccountSummary, formatDay } from '@lending/core';
import type { BadgeProps } from '@/components/base';
import { countOf } from '@/utils/plural';

export function takesPayments({ balance, awaitingPayout }: AccountSummary): boolean {
  // Not the status: an account that unsynced cash pays off stays open until the cash is sent.
  return balance > 0 && !awaitingPayout;
}

export function accountBadge(account: AccountSummary): BadgeProps {
  const label = account.statusLabel;
  if (account.awaitingPayout) return { label, tone: 'warning', icon: 'hourglass' };
  if (account.status === 'defaulted') return { label, tone: 'bad', icon: 'alert-circle' };
  if (account.cancelled) return { label, icon: 'close-circle' };
  return { label, tone: account.status === 'active' ? 'good' : 'neutral', icon: 'checkmark-circle' };
}

/** When money is next wanted, or null where none is. */
export function dueWords({ daysOverdue, dueToday, nextDueDate }: AccountSummary): string | null {
  if (daysOverdue > 0) return `${countOf(daysOverdue, 'day')} overdue`;
  if (dueToday > 0) return 'Due today';
  return nextDueDate && `Due ${formatDay(nextDueDate)}`;
}
