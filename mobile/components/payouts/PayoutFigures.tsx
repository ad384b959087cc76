import type { ReactElement, ReactNode } from 'react';
import { destinationOf, type PayoutQuote, principalOf, type Withdrawal } from '@lending/core';
import { Card, StatementRow } from '@/components/base';
import { useMoney } from '@/hooks/useSession';

interface Props {
  figures: PayoutQuote;
  to: Pick<Withdrawal, 'channel' | 'walletPhone' | 'bankAccount'>;
  /** Where it is not a loan, such as "From Savings". */
  grossLabel?: string;
  /** Such as "You will receive". */
  netLabel: string;
  /** Marks the charge and the net as different from the ones last shown. */
  changed?: boolean;
  /** More statement rows. */
  children?: ReactNode;
}

export function PayoutFigures({
  figures,
  to,
  grossLabel = 'Loan amount',
  netLabel,
  changed,
  children,
}: Props): ReactElement {
  const { money } = useMoney();
  return (
    <Card rows>
      <StatementRow label={grossLabel} value={money(principalOf(figures))} />
      {figures.fee > 0 && <StatementRow label="Loan fee" value={`− ${money(figures.fee)}`} />}
      {figures.refinanced > 0 && (
        <StatementRow label="Settles the earlier loan" value={`− ${money(figures.refinanced)}`} />
      )}
      {to.channel !== 'cash' && (
        <StatementRow
          label="Transfer charge"
          value={`${figures.charge > 0 ? '− ' : ''}${money(figures.charge)}`}
          changed={changed}
        />
      )}
      <StatementRow total label={netLabel} value={money(figures.net)} tone="accent" changed={changed} />
      <StatementRow label={to.channel === 'cash' ? 'Paid in' : 'To'} value={destinationOf(to)} />
      {to.channel === 'bank' && to.bankAccount && (
        <StatementRow label="Name on account" value={to.bankAccount.accountName} />
      )}
      {children}
    </Card>
  );
}
