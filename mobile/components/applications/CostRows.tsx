import type { ReactElement } from 'react';
import { formatDay, type LoanPrice, type LoanTerms, paymentsWords, skippedDaysWords } from '@lending/core';
import { StatementRow } from '@/components/base';
import { useMoney } from '@/hooks/useSession';

interface Props {
  terms: LoanTerms;
  price: LoanPrice;
}

/** What a loan costs in all, for `<Card rows>`. */
export function CostRows({ terms: { principal, deposit }, price }: Props): ReactElement {
  const { amount } = useMoney();
  return (
    <>
      {price.fee > 0 && (
        <>
          <StatementRow
            dense
            label="Fee"
            note={`Kept back, which leaves ${amount(principal - price.fee)}`}
            value={amount(price.fee)}
          />
          <StatementRow dense label="Total cost" note="Interest and fee" value={amount(price.totalCost)} />
        </>
      )}
      {deposit > 0 && (
        <StatementRow
          dense
          label="Full price"
          note={`With the deposit of ${amount(deposit)}`}
          value={amount(deposit + price.totalDue)}
        />
      )}
      <StatementRow
        dense
        label="True yearly cost"
        note={price.fee > 0 ? 'With the fee' : undefined}
        value={`${price.yearlyRatePct}%`}
      />
    </>
  );
}

/** A schedule in three rows. */
export function ScheduleSummaryRows({ terms, price: { instalments } }: Props): ReactElement | null {
  const { amount } = useMoney();
  const [first, last] = [instalments[0], instalments.at(-1)];
  if (!first || !last) return null;
  const level = instalments.slice(0, -1).every(({ amountDue }) => amountDue === first.amountDue);
  const skipped =
    terms.skipWeekdays.length > 0 ? `None on ${skippedDaysWords(terms.skipWeekdays)}` : undefined;
  const notes = [
    !level && 'This is the first',
    (!level || last.amountDue !== first.amountDue) && `The last is ${amount(last.amountDue)}`,
    skipped,
  ];
  return (
    <>
      <StatementRow
        dense
        label={paymentsWords(instalments.length, terms.frequency)}
        note={notes.filter(Boolean).join('. ') || undefined}
        value={amount(first.amountDue)}
      />
      <StatementRow dense label="First due" note="Estimate" value={formatDay(first.dueDate)} />
      <StatementRow dense label="Last due" note="Estimate" value={formatDay(last.dueDate)} />
    </>
  );
}
