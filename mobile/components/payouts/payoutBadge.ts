import { awaitsCustomer, type Withdrawal } from '@lending/core';
import type { BadgeProps } from '@/components/base';

export function payoutBadge(payout: Withdrawal, reader: 'customer' | 'staff'): BadgeProps {
  if (payout.status === 'sent') return { label: 'Sent', tone: 'good', icon: 'checkmark-circle' };
  if (payout.status === 'failed') return { label: 'Not sent', tone: 'bad', icon: 'close-circle' };
  if (!awaitsCustomer(payout)) return { label: 'On its way', tone: 'accent', icon: 'paper-plane' };
  return {
    label: reader === 'customer' ? 'Waiting for you' : 'Waiting for the customer',
    tone: 'warning',
    icon: 'time',
  };
}
