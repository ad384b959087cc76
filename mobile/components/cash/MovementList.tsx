import type { ReactElement, ReactNode } from 'react';
import { CASH_MOVEMENT_LABELS, type CashMovement } from '@lending/core';
import { MoneyRow, PagedList } from '@/components/base';
import { useClock } from '@/hooks/useClock';
import { useGo } from '@/hooks/useGo';
import type { Listing } from '@/hooks/useRead';
import { useMoney } from '@/hooks/useSession';

interface Props {
  list: Listing<CashMovement>;
  header: ReactNode;
  /** What to say where there are none. */
  none: string;
}

/** The payments and other movements that add up to what someone should hold. */
export function MovementList({ list, header, none }: Props): ReactElement {
  return (
    <PagedList
      joined
      list={list}
      header={header}
      keyOf={({ number }) => String(number)}
      renderItem={(movement) => <MovementRow movement={movement} />}
      empty={{ icon: 'cash-outline', title: none }}
    />
  );
}

function MovementRow({ movement }: { movement: CashMovement }): ReactElement {
  const go = useGo();
  const { amount } = useMoney();
  const { formatInstant } = useClock();
  const { kind, clientName, paymentId, enteredByName } = movement;
  const label = CASH_MOVEMENT_LABELS[kind];
  const notes = [
    clientName && kind !== 'payment' && label,
    enteredByName && `Entered by ${enteredByName}`,
    movement.note,
  ];
  return (
    <MoneyRow
      icon={movement.receiptNo ? 'cash-outline' : 'calculator'}
      title={clientName ?? label}
      note={notes.filter(Boolean).join('. ')}
      meta={[movement.receiptNo, formatInstant(movement.createdAt)].filter(Boolean).join(' • ')}
      amount={`${movement.amount > 0 ? '+' : ''}${amount(movement.amount)}`}
      amountTone={movement.amount > 0 ? 'good' : 'bad'}
      onPress={paymentId ? () => go.open('Receipt', { id: paymentId }) : undefined}
    />
  );
}
