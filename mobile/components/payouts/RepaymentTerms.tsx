import type { ReactElement } from 'react';
import { buildSchedule, type Day, formatDay, type MonthlyTerms, totalDueOf } from '@lending/core';
import { Card, StatementRow } from '@/components/base';
import { useToday } from '@/hooks/useClock';
import { useMoney } from '@/hooks/useSession';

interface Props {
  title: string;
  terms: MonthlyTerms;
  /** Until there is one, the dates are estimates. */
  disbursedOn?: Day | null;
}

export function RepaymentTerms({ title, terms, disbursedOn }: Props): ReactElement {
  const { money } = useMoney();
  const today = useToday();
  const schedule = buildSchedule(terms, disbursedOn ?? today);
  const [first, last] = [schedule[0], schedule.at(-1)];
  const totalDue = totalDueOf(schedule);
  return (
    <Card rows title={title}>
      <StatementRow label="Total to repay" value={money(totalDue)} />
      <StatementRow
        label="Interest"
        note={`${terms.monthlyRatePct}% a month on ${money(terms.principal)}`}
        value={money(totalDue - terms.principal)}
      />
      {first && last && (
        <>
          <StatementRow
            label={schedule.length === 1 ? '1 payment' : `${schedule.length} monthly payments`}
            note={last.amountDue === first.amountDue ? undefined : `The last is ${money(last.amountDue)}`}
            value={money(first.amountDue)}
          />
          <StatementRow
            label="First due"
            note={disbursedOn ? undefined : 'If the loan starts today'}
            value={formatDay(first.dueDate)}
          />
        </>
      )}
    </Card>
  );
}
