import { memo, type ReactElement, startTransition, useDeferredValue, useEffect, useState } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { buildSchedule, formatDay, type MonthlyTerms, monthlyTermsSchema, totalDueOf } from '@lending/core';
import { Button, Card, StatementRow, Text } from '@/components/base';
import type { ApplicationValues } from '@/hooks/useApplicationForm';
import { useToday } from '@/hooks/useClock';
import { useMoney } from '@/hooks/useSession';

const ROWS_AT_FIRST = 6;
const ROWS_A_FRAME = 12;

/** The rows after the first few come in steps, because laying out 60 at once stalls a cheap phone. */
function useRowsShown(total: number, whole: boolean): number {
  const [count, setCount] = useState(ROWS_AT_FIRST);
  useEffect(() => {
    if (!whole || count >= total) return undefined;
    const frame = requestAnimationFrame(() => startTransition(() => setCount(count + ROWS_A_FRAME)));
    return () => cancelAnimationFrame(frame);
  }, [whole, count, total]);
  return count;
}

/** Takes each term by itself, so that it is drawn again only when one changes. */
function PlainSchedule(terms: MonthlyTerms): ReactElement {
  const { money, amount } = useMoney();
  const [whole, setWhole] = useState(false);
  const schedule = buildSchedule(terms, useToday());
  const shown = schedule.slice(0, useRowsShown(schedule.length, whole));
  const totalDue = totalDueOf(schedule);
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
      {!whole && shown.length < schedule.length && (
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

/** The same arithmetic as the real schedule, counted as if the money went out today. */
export const SchedulePreview = memo(PlainSchedule);

/** Follows a form's terms a moment behind the typing, which it would otherwise hold up. */
export function TypedSchedulePreview({ control }: { control: Control<ApplicationValues> }): ReactElement {
  const { data: terms } = monthlyTermsSchema.safeParse(useDeferredValue(useWatch({ control })));
  if (terms) return <SchedulePreview {...terms} />;
  return (
    <Card title="Schedule preview">
      <Text variant="caption">
        Enter the principal, a term of 1 to 60 months and a rate of 0 to 30% to see the instalments.
      </Text>
    </Card>
  );
}
