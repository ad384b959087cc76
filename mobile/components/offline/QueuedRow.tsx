import type { ReactElement } from 'react';
import { formatDay, provisionalCodeOf } from '@lending/core';
import { MoneyRow } from '@/components/base';
import { useGo } from '@/hooks/useGo';
import { useMoney } from '@/hooks/useSession';
import type { QueuedCash } from '@/services/storedQueue';
import { cashTaken } from '@/utils/queuedCash';
import { queuedBadge, refusalWords } from './queuedLook';

/** Opens its provisional receipt. */
export function QueuedRow({ item, title }: { item: QueuedCash; title: string }): ReactElement {
  const go = useGo();
  const { amount } = useMoney();
  const badge = queuedBadge(item);
  return (
    <MoneyRow
      icon="cash-outline"
      title={title}
      note={refusalWords(item)}
      meta={`${formatDay(item.paidOn)} • ${provisionalCodeOf(item.id)}`}
      amount={amount(cashTaken(item))}
      amountTone={badge.tone}
      badge={badge}
      onPress={() => go.open('Receipt', { id: item.id })}
    />
  );
}
