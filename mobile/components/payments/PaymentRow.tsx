import type { ReactElement } from 'react';
import { CHANNEL_LABELS, formatDay, type Payment, potWordsOf } from '@lending/core';
import { MoneyRow } from '@/components/base';
import { useGo } from '@/hooks/useGo';
import { useMe, useMoney } from '@/hooks/useSession';
import { PURPOSE_LABELS, heldFigures } from '@/utils/paymentPapers';
import { CHANNEL_ICONS, paymentBadge } from './paymentLook';

/** Opens its receipt, or while the customer has yet to approve it, its status. */
export function PaymentRow({ payment }: { payment: Payment }): ReactElement {
  const go = useGo();
  const { amount, currency } = useMoney();
  const { id, channel, status, hold } = payment;
  const { organization } = useMe();
  const feesAlone = payment.amount === 0 && !hold;
  const held = heldFigures(payment, currency).map(([label, value]) => `${label}: ${value}`);
  if (payment.pots)
    held.push(`${payment.accountId ? 'Part' : 'All'} into ${potWordsOf(organization, payment.pots)}`);
  const counts = status === 'received' || status === 'received_verifying';
  const meta = [
    formatDay(payment.paidOn),
    payment.balanceAfter !== null && payment.receiptNo,
    payment.backDated && 'Back-dated',
  ];
  return (
    <MoneyRow
      icon={CHANNEL_ICONS[channel]}
      title={payment.purpose ? PURPOSE_LABELS[payment.purpose] : CHANNEL_LABELS[channel]}
      note={feesAlone ? 'Check fees' : held.join('\n')}
      meta={meta.filter(Boolean).join(' • ')}
      amount={`${counts ? '+' : ''}${amount(feesAlone ? payment.feesIncluded : payment.amount)}`}
      amountTone={counts ? 'good' : 'neutral'}
      badge={paymentBadge(payment)}
      onPress={() => go.open(status === 'pending' ? 'PaymentStatus' : 'Receipt', { id })}
    />
  );
}
