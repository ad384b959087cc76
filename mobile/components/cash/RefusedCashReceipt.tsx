import type { ReactElement } from 'react';
import { formatDay, type RefusedCash } from '@lending/core';
import { Card, Notice, StatementRow } from '@/components/base';
import { useMoney } from '@/hooks/useSession';

/** For cash that has no receipt in the reader's sight: it is waiting, was given back, or went to another branch. */
export function RefusedCashReceipt({ cash }: { cash: RefusedCash }): ReactElement {
  const { money } = useMoney();
  return (
    <>
      <Notice
        tone={cash.outcome ? 'accent' : 'warning'}
        title={cash.outcome ?? 'It is waiting for a manager.'}
        message={`This cash was refused. ${cash.reason}.`}
      />
      <Card rows>
        <StatementRow total label="Cash" value={money(cash.amount)} />
        <StatementRow label="Provisional code" value={cash.provisionalCode} />
        <StatementRow label="From" value={cash.clientName} />
        <StatementRow label="Taken for account" value={cash.accountNo} />
        <StatementRow label="Paid on" value={formatDay(cash.paidOn)} />
        <StatementRow label="Taken by" value={cash.recordedByName} />
      </Card>
    </>
  );
}
