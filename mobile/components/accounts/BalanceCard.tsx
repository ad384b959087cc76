import type { ReactElement } from 'react';
import { type AccountSummary, formatDay } from '@lending/core';
import { Badge, Card, type Figure, ProgressBar, Row, Stack, SummaryStrip, Text } from '@/components/base';
import { useMoney } from '@/hooks/useSession';
import { accountBadge, dueWords, takesPayments } from './standing';

export function BalanceCard({ account }: { account: AccountSummary }): ReactElement {
  const { money, amount } = useMoney();
  const { balance, totalDue, overdueAmount, nextDueDate, nextDueAmount, dueToday } = account;
  const overdue: Figure = {
    label: 'Overdue',
    value: money(overdueAmount),
    ...(overdueAmount > 0 ? { tone: 'bad', note: dueWords(account) ?? undefined } : { note: 'Up to date' }),
  };
  const next: Figure[] = nextDueDate
    ? [
        {
          label: 'Next instalment',
          value: money(nextDueAmount),
          tone: dueToday > 0 ? 'warning' : undefined,
          note: dueToday > 0 ? 'Due today' : `Due ${formatDay(nextDueDate)}`,
        },
      ]
    : [];
  return (
    <Card>
      <Row spread>
        <Stack gap="xs">
          <Text variant="caption">Balance</Text>
          <Text variant="title">{money(balance)}</Text>
        </Stack>
        <Badge {...accountBadge(account)} />
      </Row>
      {account.bookedOn && (
        <ProgressBar
          label="Repaid"
          tone="good"
          share={(totalDue - balance) / totalDue}
          startCaption={`${amount(totalDue - balance)} repaid`}
          endCaption={`of ${amount(totalDue)}`}
        />
      )}
      {takesPayments(account) && <SummaryStrip figures={[overdue, ...next]} />}
    </Card>
  );
}
