import { CHANNEL_LABELS, type Payment, PAYMENT_CHANNELS, type PaymentChannel } from '@lending/core';
import type { BadgeProps, IconName } from '@/components/base';

export const CHANNEL_OPTIONS = PAYMENT_CHANNELS.map((value) => ({ value, label: CHANNEL_LABELS[value] }));

export const CHANNEL_ICONS: Record<PaymentChannel, IconName> = {
  cash: 'cash-outline',
  bank: 'business',
  mobile_money: 'phone-portrait-outline',
};

const STATUS_LOOKS: Record<Payment['status'], Required<Omit<BadgeProps, 'label'>>> = {
  pending: { tone: 'warning', icon: 'hourglass' },
  received_verifying: { tone: 'good', icon: 'time' },
  received: { tone: 'good', icon: 'checkmark-circle' },
  failed: { tone: 'bad', icon: 'close-circle' },
};

export function paymentBadge({ status, statusLabel, hold }: Payment): Required<BadgeProps> {
  const whollyHeld = status === 'received' && hold?.repaid === 0;
  if (whollyHeld && hold.stillHeld > 0)
    return { label: 'Received and held', tone: 'warning', icon: 'wallet' };
  if (whollyHeld && hold.applied === 0)
    return { label: 'Refunded', tone: 'neutral', icon: 'arrow-undo-outline' };
  return { label: statusLabel, ...STATUS_LOOKS[status] };
}
