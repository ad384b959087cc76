import type { ReactElement } from 'react';
import { destinationOf, type Withdrawal } from '@lending/core';
import { MoneyRow } from '@/components/base';
import { CHANNEL_ICONS } from '@/components/payments/paymentLook';
import { useClock } from '@/hooks/useClock';
import { useMoney } from '@/hooks/useSession';
import { payoutBadge } from './payoutBadge';

interface Props {
  payout: Withdrawal;
  reader: 'customer' | 'staff';
  /** By default, the destination. */
  title?: string;
  note?: string | null;
  onPress?: () => void;
}

export function PayoutRow({ payout, reader, title, note, onPress }: Props): ReactElement {
  const { money } = useMoney();
  const { formatInstant } = useClock();
  return (
    <MoneyRow
      icon={CHANNEL_ICONS[payout.channel]}
      title={title ?? destinationOf(payout)}
      note={note ?? (payout.laterNews ? null : payout.failureReason)}
      meta={formatInstant(payout.createdAt)}
      amount={money(payout.net)}
      amountTone={payout.status === 'sent' ? 'good' : 'neutral'}
      badge={payoutBadge(payout, reader)}
      onPress={onPress}
    />
  );
}
