import { type ReactElement, useState } from 'react';
import { accountRoutes, type AccountSummary } from '@lending/core';
import { Button, Card, Notice, Text } from '@/components/base';
import { ReasonSheet } from '@/components/form';
import { useMoney } from '@/hooks/useSession';

export function MarkDefault({ account }: { account: AccountSummary }): ReactElement {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        kind="outlined"
        tone="bad"
        icon="alert-circle-outline"
        label="Mark default"
        needsConnection
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ReasonSheet
          danger
          route={accountRoutes.markDefault}
          options={{ params: { id: account.id }, seen: { balance: account.balance } }}
          title="Mark default"
          message="The account still takes payments. The customer sees that it is defaulted, but not your reason."
          action="Mark as defaulted"
          done="Marked as defaulted"
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

export function ClearDefault({ account }: { account: AccountSummary }): ReactElement {
  const { money } = useMoney();
  const [asking, setAsking] = useState(false);
  const behind = account.overdueAmount > 0;
  return (
    <Card title="In default">
      {account.defaultReason && <Text variant="caption">{account.defaultReason}</Text>}
      <Notice
        tone={behind ? 'warning' : 'good'}
        message={
          behind
            ? `${money(account.overdueAmount)} is still overdue. Once it is paid, you can clear the default.`
            : 'Nothing is overdue, so you can clear the default.'
        }
      />
      <Button
        kind="outlined"
        label="Clear default"
        disabled={behind}
        needsConnection
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ReasonSheet
          route={accountRoutes.clearDefault}
          options={{ params: { id: account.id } }}
          name="note"
          label="Note"
          title="Clear default"
          message="The account becomes active again."
          action="Make active"
          done="Default cleared"
          onClose={() => setAsking(false)}
        />
      )}
    </Card>
  );
}
