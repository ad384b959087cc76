import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type AccountSummary, formatDay } from '@lending/core';
import {
  Badge,
  Card,
  type Figure,
  MainAmount,
  ProgressBar,
  Row,
  Stack,
  SummaryStrip,
  Text,
} from '@/components/base';
import { useMoney } from '@/hooks/useSession';
import { colors, corners, space } from '@/theme';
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
      <Stack gap="xs">
        <Row spread>
          <Text variant="label">Balance</Text>
          <Badge {...accountBadge(account)} />
        </Row>
        <MainAmount value={money(account.awaitingPayout ? 0 : balance)} />
      </Stack>
      {account.bookedOn && (
        <ProgressBar
          label="Repaid"
          tone="good"
          share={(totalDue - balance) / totalDue}
          startCaption={`${amount(totalDue - balance)} repaid`}
          endCaption={`of ${amount(totalDue)}`}
        />
      )}
      {takesPayments(account) && (
        <View style={styles.due}>
          <SummaryStrip figures={[overdue, ...next]} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  due: {
    paddingVertical: space.md,
    paddingHorizontal: space.xs,
    borderRadius: corners.card,
    backgroundColor: colors.inset,
  },
});
