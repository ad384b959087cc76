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

export function paymentBadge({
  status,
  statusLabel,
}: Pick<Payment, 'status' | 'statusLabel'>): Required<BadgeProps> {
  return { label: statusLabel, ...STATUS_LOOKS[status] };
}
