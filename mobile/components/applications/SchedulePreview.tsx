import { memo, type ReactElement, startTransition, useMemo, useState } from 'react';
import { costOf, formatDay, type LoanPrice, type LoanTerms, type ScheduledInstalment } from '@lending/core';
import { Button, Card, StatementRow, Unfolding } from '@/components/base';
import { useToday } from '@/hooks/useClock';
import { useMoney } from '@/hooks/useSession';
import { countOf } from '@/utils/plural';
import { CostRows, ScheduleSummaryRows } from './CostRows';

/** A longer schedule is a summary that opens. */
const SHORT_SCHEDULE = 6;

function InstalmentRow({ seq, dueDate, amountDue }: ScheduledInstalment): ReactElement {
  const { amount } = useMoney();
  return (
    <StatementRow
      dense
      label={`Instalment ${seq}`}
      note={`${formatDay(dueDate)} (estimate)`}
      value={amount(amountDue)}
    />
  );
}

const renderInstalment = (instalment: ScheduledInstalment): ReactElement => (
  <InstalmentRow key={instalment.seq} {...instalment} />
);

function PlainPricedSchedule({ terms, price }: { terms: LoanTerms; price: LoanPrice }): ReactElement {
  const { money, amount } = useMoney();
  const { instalments } = price;
  // Other terms fold it again, so that typing never redraws hundreds of rows.
  const [opened, setOpened] = useState<LoanPrice>();
  const whole = opened === price;
  const long = instalments.length > SHORT_SCHEDULE;
  return (
    <Card rows title="Schedule preview">
      <StatementRow total label="Total due" value={money(price.totalDue)} />
      <StatementRow dense label="Of which interest" value={amount(price.interest)} />
      <CostRows terms={terms} price={price} />
      {long && <ScheduleSummaryRows terms={terms} price={price} />}
      {long && (
        <Button
          small
          kind="text"
          label={whole ? 'Hide the instalments' : `Show all ${countOf(instalments.length, 'instalment')}`}
          onPress={() => startTransition(() => setOpened(whole ? undefined : price))}
        />
      )}
      {(whole || !long) && <Unfolding items={instalments} renderItem={renderInstalment} />}
    </Card>
  );
}

export const PricedSchedule = memo(PlainPricedSchedule);

/** The same arithmetic as the real schedule, counted as if the money went out today. */
export function SchedulePreview({ terms }: { terms: LoanTerms }): ReactElement {
  const today = useToday();
  const price = useMemo(() => costOf(terms, today), [terms, today]);
  return <PricedSchedule terms={terms} price={price} />;
}
