import { type ReactElement, useMemo } from 'react';
import {
  costOf,
  type Day,
  formatDay,
  type LoanTerms,
  paymentsWords,
  penaltyWords,
  rateWords,
} from '@lending/core';
import { Card, Notice, StatementRow } from '@/components/base';
import { useToday } from '@/hooks/useClock';
import { useMoney } from '@/hooks/useSession';

interface Props {
  title: string;
  terms: LoanTerms;
  /** Until there is one, the dates are estimates. */
  disbursedOn?: Day | null;
}

export function RepaymentTerms({ title, terms, disbursedOn }: Props): ReactElement {
  const { money } = useMoney();
  const today = useToday();
  const startsOn = disbursedOn ?? today;
  const price = useMemo(() => costOf(terms, startsOn), [terms, startsOn]);
  const { instalments, totalDue, fee } = price;
  const { firstDueOn, deposit, penalty } = terms;
  const [first, last] = [instalments[0], instalments.at(-1)];
  const even = instalments.slice(0, -1).every(({ amountDue }) => amountDue === first?.amountDue);
  return (
    <>
      {first && firstDueOn && firstDueOn <= startsOn && (
        <Notice
          title={`The first payment moves to ${formatDay(first.dueDate)}`}
          message={`It was planned for ${formatDay(firstDueOn)}, which has passed. The figures below use the new date.`}
        />
      )}
      <Card rows title={title}>
        <StatementRow label="Total to repay" value={money(totalDue)} />
        {deposit > 0 && (
          <StatementRow label="Full price" note="With the deposit" value={money(deposit + totalDue)} />
        )}
        <StatementRow
          label={fee > 0 ? 'Interest' : 'Total cost'}
          note={`${fee > 0 ? '' : 'Interest: '}${rateWords(terms)}`}
          value={money(price.interest)}
        />
        {fee > 0 && (
          <StatementRow label="Total cost" note="Interest and fee" value={money(price.totalCost)} />
        )}
        <StatementRow
          label="True yearly cost"
          note={fee > 0 ? 'With the fee' : undefined}
          value={`${price.yearlyRatePct}%`}
        />
        {first && last && (
          <>
            <StatementRow
              label={paymentsWords(instalments.length, terms.frequency)}
              note={
                last.amountDue === first.amountDue
                  ? undefined
                  : `${even ? 'The' : 'They change, and the'} last is ${money(last.amountDue)}`
              }
              value={money(first.amountDue)}
            />
            <StatementRow
              label="First due"
              note={disbursedOn ? undefined : 'If the loan starts today'}
              value={formatDay(first.dueDate)}
            />
          </>
        )}
        {penalty && <StatementRow label="Penalty" note={penaltyWords(penalty)} value={`${penalty.pct}%`} />}
      </Card>
    </>
  );
}
