import {
  awaitsApproval,
  awaitsCustomer,
  CANCELLED_BY_LENDER,
  DECLINED_BY_CUSTOMER,
  type Withdrawal,
} from '@lending/core';
import type { BadgeProps } from '@/components/base';

export function unsentBadge(declined: boolean): BadgeProps {
  return declined
    ? { label: 'Declined', tone: 'neutral', icon: 'close-circle' }
    : { label: 'Not sent', tone: 'bad', icon: 'close-circle' };
}

export function payoutBadge(payout: Withdrawal, reader: 'customer' | 'staff'): BadgeProps {
  if (payout.laterNews === 'taken_back') return { label: 'Reversed', tone: 'bad', icon: 'arrow-undo' };
  if (payout.laterNews) return { label: 'Arrived late', tone: 'warning', icon: 'alert-circle' };
  if (payout.status === 'sent')
    return { label: payout.channel === 'cash' ? 'Paid' : 'Sent', tone: 'good', icon: 'checkmark-circle' };
  if (payout.failureReason === CANCELLED_BY_LENDER)
    return { label: 'Cancelled', tone: 'neutral', icon: 'close-circle' };
  if (payout.status === 'failed') return unsentBadge(payout.failureReason === DECLINED_BY_CUSTOMER);
  if (awaitsApproval(payout)) return { label: 'Waiting for approval', tone: 'warning', icon: 'time' };
  if (!awaitsCustomer(payout)) return { label: 'On its way', tone: 'accent', icon: 'paper-plane' };
  return {
    label: reader === 'customer' ? 'Waiting for you' : 'Waiting for the customer',
    tone: 'warning',
    icon: 'time',
  };
}
