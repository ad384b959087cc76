import type { ReactElement } from 'react';
import {
  APPLICATION_STATUS_LABELS,
  type ClientPast,
  type ClosedAs,
  formatDay,
  PRODUCT_LABELS,
} from '@lending/core';
import { Card, StatementRow, Text } from '@/components/base';
import { useGo } from '@/hooks/useGo';
import { useMoney } from '@/hooks/useSession';
import { countOf } from '@/utils/plural';

const OUTCOMES: Record<ClosedAs | ClientPast['loans'][number]['status'], string> = {
  active: 'Running',
  defaulted: 'Defaulted',
  closed: 'Closed',
  repaid: 'Repaid',
  paid_off: 'Paid off early',
  refinanced: 'Topped up',
  written_off: 'Written off',
  cancelled: 'Cancelled',
};

export function ClientPastCard({ past }: { past: ClientPast }): ReactElement {
  const go = useGo();
  const { amount } = useMoney();
  const { loanCount, worstDaysLate, defaults, writeOffs, loans, openApplications } = past;
  if (loanCount + openApplications.length === 0) {
    return (
      <Card title="The client's past">
        <Text variant="caption">No other loan or application with us.</Text>
      </Card>
    );
  }
  return (
    <Card rows title="The client's past">
      <StatementRow dense label="Other loans" value={String(loanCount)} />
      {loanCount > 0 && (
        <StatementRow
          dense
          label="Worst lateness"
          tone={worstDaysLate > 0 ? 'warning' : 'good'}
          value={worstDaysLate > 0 ? countOf(worstDaysLate, 'day') : 'Never late'}
        />
      )}
      {defaults > 0 && <StatementRow dense label="Times in default" tone="bad" value={String(defaults)} />}
      {writeOffs > 0 && <StatementRow dense label="Loans written off" tone="bad" value={String(writeOffs)} />}
      {loans.map(({ id, principal, disbursedOn, status, closedAs, worstDaysLate: late }) => (
        <StatementRow
          key={id}
          dense
          label={OUTCOMES[closedAs ?? status]}
          note={[
            disbursedOn && `From ${formatDay(disbursedOn)}`,
            late > 0 && `up to ${countOf(late, 'day')} late`,
          ]
            .filter(Boolean)
            .join(', ')}
          value={amount(principal)}
          onPress={() => go.open('Account', { id })}
        />
      ))}
      {openApplications.map(({ id, product, principal, status }) => (
        <StatementRow
          key={id}
          dense
          label="Also applied for"
          note={`${PRODUCT_LABELS[product]}, ${APPLICATION_STATUS_LABELS[status].toLowerCase()}`}
          tone="warning"
          value={amount(principal)}
          onPress={() => go.open('Application', { id })}
        />
      ))}
    </Card>
  );
}
