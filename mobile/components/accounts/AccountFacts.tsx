import type { ReactElement } from 'react';
import upperFirst from 'lodash/upperFirst';
import { endedUnpaid, formatDay, PRODUCT_LABELS, rateWords, termsWords } from '@lending/core';
import { TermRows } from '@/components/applications/TermRows';
import { Card, StatementRow } from '@/components/base';
import { useClock } from '@/hooks/useClock';
import { useGo } from '@/hooks/useGo';
import { useMe, useMoney } from '@/hooks/useSession';
import { titleOf } from '@/utils/auditWords';
import type { ShownAccount } from '@/utils/unsynced';

export function TermsCard({ account }: { account: ShownAccount }): ReactElement {
  const go = useGo();
  const { money } = useMoney();
  const { terms, rescheduledOn, rescheduledRatePct } = account;
  return (
    <Card rows title="Details">
      {go.canOpen('Client') && account.clientId !== '' && (
        <StatementRow
          label="Client"
          value={account.clientName}
          onPress={() => go.open('Client', { id: account.clientId })}
        />
      )}
      {go.canOpen('Application') && account.applicationId && !account.loanNo && (
        <StatementRow
          label="Application"
          value="Open"
          tone="accent"
          onPress={() => go.open('Application', { id: account.applicationId })}
        />
      )}
      <StatementRow dense copyable label="Account number" value={account.accountNo} />
      {account.loanNo && <StatementRow label="Earlier loan number" value={account.loanNo} />}
      {account.itemDescription && <StatementRow label="Item" value={account.itemDescription} />}
      <StatementRow label={PRODUCT_LABELS[account.product]} value={money(account.principal)} />
      <StatementRow
        label="Interest"
        note={
          rescheduledOn
            ? `${rescheduledRatePct}% a month since it was rescheduled on ${formatDay(rescheduledOn)}`
            : terms && `${upperFirst(rateWords(terms))}, over ${termsWords(terms)}`
        }
        value={endedUnpaid(account) ? null : money(account.totalDue - account.principal)}
      />
      {terms && <TermRows terms={terms} serialNumber={account.serialNumber} />}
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

/** The account's own milestones. "View all" adds its payments and the values before and after. */
export function MilestonesCard({ account: { id, history } }: { account: ShownAccount }): ReactElement {
  const go = useGo();
  const { dayOf } = useClock();
  return (
    <Card rows title="History" onViewAll={() => go.open('History', { entityId: id })}>
      {history.map(({ action, reason, actorName, at }, index) => (
        <StatementRow
          key={index}
          dense
          label={titleOf({ entity: 'account', action })}
          note={[actorName, reason].filter(Boolean).join(': ') || undefined}
          value={formatDay(dayOf(at))}
        />
      ))}
    </Card>
  );
}
