import type { ReactElement } from 'react';
import { type Account, type AccountEvent, formatDay, PRODUCT_LABELS } from '@lending/core';
import { Card, StatementRow } from '@/components/base';
import { useClock } from '@/hooks/useClock';
import { useGo } from '@/hooks/useGo';
import { useMe, useMoney } from '@/hooks/useSession';
import { countOf } from '@/utils/plural';

export function TermsCard({ account }: { account: Account }): ReactElement {
  const go = useGo();
  const { money } = useMoney();
  return (
    <Card rows title="Details">
      {go.canOpen('Client') && (
        <StatementRow
          label="Client"
          value={account.clientName}
          onPress={() => go.open('Client', { id: account.clientId })}
        />
      )}
      <StatementRow dense copyable label="Account number" value={account.accountNo} />
      {account.loanNo && <StatementRow label="Earlier loan number" value={account.loanNo} />}
      {account.itemDescription && <StatementRow label="Item" value={account.itemDescription} />}
      <StatementRow label={PRODUCT_LABELS[account.product]} value={money(account.principal)} />
      <StatementRow
        label="Interest"
        note={`${account.monthlyRatePct}% a month for ${countOf(account.termMonths, 'month')}`}
        value={money(account.totalDue - account.principal)}
      />
      {account.disbursedOn && <StatementRow label="Started on" value={formatDay(account.disbursedOn)} />}
    </Card>
  );
}

/** Draws nothing until the lender has given its bank details. */
export function BankDetailsCard({ accountNo }: { accountNo: string }): ReactElement | null {
  const { bankName, bankAccountName, bankAccountNumber } = useMe().organization;
  if (!bankAccountNumber) return null;
  return (
    <Card rows title="Pay by bank transfer">
      <StatementRow label="Bank" value={bankName} />
      <StatementRow label="Account name" value={bankAccountName} />
      <StatementRow dense copyable label="Bank account" value={bankAccountNumber} />
      <StatementRow dense copyable label="Reference" note="Write this on the slip" value={accountNo} />
    </Card>
  );
}

const EVENT_LABELS: Record<string, string> = {
  created: 'Opened',
  disbursed: 'Paid out',
  imported: 'Imported',
  cancelled: 'Cancelled',
  defaulted: 'Marked as defaulted',
  default_cleared: 'Default cleared',
};

export function HistoryCard({ history }: { history: AccountEvent[] }): ReactElement {
  const { dayOf } = useClock();
  return (
    <Card rows title="History">
      {history.map(({ action, reason, actorName, at }, index) => (
        <StatementRow
          key={index}
          dense
          label={EVENT_LABELS[action] ?? action.replaceAll('_', ' ')}
          note={[actorName, reason].filter(Boolean).join(': ') || undefined}
          value={formatDay(dayOf(at))}
        />
      ))}
    </Card>
  );
}
