import type { ReactElement } from 'react';
import { type Collection, formatDay, paidByLabel } from '@lending/core';
import { MoneyRow } from '@/components/base';
import { CHANNEL_ICONS } from '@/components/payments/paymentLook';
import { useGo } from '@/hooks/useGo';
import { useMoney } from '@/hooks/useSession';

export function CollectionRow({ collection }: { collection: Collection }): ReactElement {
  const go = useGo();
  const { amount } = useMoney();
  const { paymentId, channel, kind } = collection;
  const reversal = kind === 'reversal';
  return (
    <MoneyRow
      icon={reversal ? 'arrow-undo' : channel ? CHANNEL_ICONS[channel] : 'wallet'}
      title={collection.clientName ?? 'Client now in another branch'}
      meta={`${reversal ? 'Reversed' : paidByLabel(channel)} • ${formatDay(collection.day)}`}
      amount={`${reversal ? '' : '+'}${amount(collection.amount)}`}
      amountTone={reversal ? 'bad' : 'good'}
      onPress={paymentId ? () => go.open('Receipt', { id: paymentId }) : undefined}
    />
  );
}
