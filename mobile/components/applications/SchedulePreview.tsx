import { type ReactElement, useState } from 'react';
import { buildSchedule, formatDay, type LoanTerms, totalDueOf } from '@lending/core';
import { Button, Card, StatementRow } from '@/components/base';
import { useToday } from '@/hooks/useClock';
import { useMoney } from '@/hooks/useSession';

const ROWS_AT_FIRST = 6;

/** The same arithmetic as the real schedule, counted as if the money went out today. */
export function SchedulePreview({ terms }: { terms: LoanTerms }): ReactElement {
  const { money, amount } = useMoney();
  const [whole, setWhole] = useState(false);
  const schedule = buildSchedule(terms, useToday());
  const shown = whole ? schedule : schedule.slice(0, ROWS_AT_FIRST);
  const totalDue = totalDueOf(terms);
  return (
    <Card rows title="Schedule preview">
      <StatementRow total label="Total due" value={money(totalDue)} />
      <StatementRow dense label="Of which interest" value={amount(totalDue - terms.principal)} />
      {shown.map(({ seq, dueDate, amountDue }) => (
        <StatementRow
          key={seq}
          dense
          label={`Instalment ${seq}`}
          note={`${formatDay(dueDate)} (estimate)`}
          value={amount(amountDue)}
        />
      ))}
      {shown.length < schedule.length && (
        <Button
          small
          kind="text"
          label={`Show all ${schedule.length} instalments`}
          onPress={() => setWhole(true)}
        />
      )}
    </Card>
  );
}
