import { type ReactElement, useState } from 'react';
import { formatDay, LOAN_CHANGE_LABELS, type LoanChange, type Penalty } from '@lending/core';
import { type BadgeProps, Button, Card, MoneyRow, Sheet, StatementRow, Unfolding } from '@/components/base';
import { useMoney } from '@/hooks/useSession';

const PENALTIES_AT_FIRST = 3;

function penaltyBadge({ amount, waived, unpaid }: Penalty, figure: (minor: number) => string): BadgeProps {
  if (amount === 0) return { label: 'Withdrawn' };
  if (waived === amount) return { label: 'Waived' };
  if (unpaid === 0) return { label: waived > 0 ? `${figure(waived)} waived` : 'Settled', tone: 'good' };
  return { label: unpaid < amount ? `${figure(unpaid)} left` : 'Due now', tone: 'bad' };
}

/** Newest first, each with its cause. */
export function PenaltiesCard({ penalties }: { penalties: Penalty[] }): ReactElement {
  const { amount } = useMoney();
  const [whole, setWhole] = useState(false);
  const shown = whole ? penalties : penalties.slice(0, PENALTIES_AT_FIRST);
  return (
    <Card rows title="Penalties">
      <Unfolding
        items={shown}
        renderItem={(penalty) => (
          <MoneyRow
            key={penalty.id}
            icon="alert-circle"
            title={formatDay(penalty.day)}
            note={penalty.cause}
            amount={amount(penalty.amount)}
            badge={penaltyBadge(penalty, amount)}
          />
        )}
      />
      {shown.length < penalties.length && (
        <Button
          small
          kind="text"
          label={`Show all ${penalties.length} penalties`}
          onPress={() => setWhole(true)}
        />
      )}
    </Card>
  );
}

/** Penalties are left to their own card. */
export function ChangesCard({ changes }: { changes: LoanChange[] }): ReactElement | null {
  const { amount } = useMoney();
  const [oldSchedule, show] = useState<LoanChange['oldSchedule']>();
  const shown = changes.filter(({ kind }) => kind !== 'penalty');
  if (shown.length === 0) return null;
  return (
    <Card rows title="Changes">
      {shown.map((change) => (
        <MoneyRow
          key={change.id}
          icon="swap-horizontal"
          title={LOAN_CHANGE_LABELS[change.kind]}
          note={`Owed ${amount(change.balanceBefore)} before and ${amount(change.balanceAfter)} after`}
          meta={[formatDay(change.day), change.reason].filter(Boolean).join(' • ')}
          badge={change.undoneOn ? { label: `Undone ${formatDay(change.undoneOn)}` } : null}
          actions={
            change.oldSchedule && (
              <Button small kind="text" label="Old schedule" onPress={() => show(change.oldSchedule)} />
            )
          }
        />
      ))}
      {oldSchedule && (
        <Sheet title="Old schedule" onClose={() => show(undefined)}>
          <Card rows>
            <Unfolding
              items={oldSchedule}
              renderItem={({ seq, dueDate, amountDue }) => (
                <StatementRow key={seq} dense label={formatDay(dueDate)} value={amount(amountDue)} />
              )}
            />
          </Card>
        </Sheet>
      )}
    </Card>
  );
}
