import type { ReactElement } from 'react';
import { CHECK_LABELS, type CheckoutQuote, formatDay, type QuotePart } from '@lending/core';
import { Card, LoadingState, StatementRow } from '@/components/base';
import { useMoney } from '@/hooks/useSession';

interface Props {
  quote: CheckoutQuote;
  changed: QuotePart[];
  /** What the repayment is, such as "Instalment". */
  label: string;
}

export function BreakdownCard({ quote, changed, label }: Props): ReactElement {
  const { money } = useMoney();
  const figure = (part: Exclude<QuotePart, 'phone'>): { value: string; changed: boolean } => ({
    value: money(quote[part]),
    changed: changed.includes(part),
  });
  const feesChanged = changed.includes('feesIncluded');
  const notes = [
    quote.penalties && `Includes ${money(quote.penalties)} in penalties.`,
    quote.rebate && `Saves ${money(quote.rebate)} in interest.`,
    quote.heldForTopUp &&
      'A top-up is settling this loan, so this money will be held. It pays the loan only if the top-up does not go ahead.',
    quote.roundedOver && `Rounded up. ${money(quote.roundedOver)} will be owed back.`,
  ];
  return (
    <Card rows>
      <StatementRow label={label} note={notes.filter(Boolean).join(' ') || undefined} {...figure('amount')} />
      {quote.fees.map(({ id, kind, day, fee }) => (
        <StatementRow
          key={id}
          label={`${CHECK_LABELS[kind]} fee`}
          note={formatDay(day)}
          value={money(fee)}
          changed={feesChanged}
        />
      ))}
      {feesChanged && quote.fees.length === 0 && (
        <StatementRow label="Check fees" {...figure('feesIncluded')} />
      )}
      <StatementRow label="Mobile money charge" {...figure('charge')} />
      <StatementRow total label="Total" {...figure('total')} />
      <StatementRow label="Balance after" {...figure('balanceAfter')} />
    </Card>
  );
}

/** What is known before the quote comes. Fees and the charge are never shown from an earlier one. */
export function AwaitedBreakdownCard({ label, amount }: { label: string; amount: number }): ReactElement {
  const { money } = useMoney();
  return (
    <Card rows>
      <StatementRow label={label} value={money(amount)} />
      <LoadingState message="Working out the total…" />
    </Card>
  );
}
