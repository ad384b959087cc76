import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Account, type AccountSummary, endedUnpaid, formatDay } from '@lending/core';
import {
  Badge,
  Card,
  type Figure,
  MainAmount,
  ProgressBar,
  Row,
  Stack,
  StatementRow,
  SummaryStrip,
  Text,
} from '@/components/base';
import { useMoney } from '@/hooks/useSession';
import { colors, corners, space } from '@/theme';
import { accountBadge, dueWords, repaidOf, takesPayments } from './standing';

export function BalanceCard({
  account,
}: {
  account: AccountSummary & Pick<Account, 'payoff'>;
}): ReactElement {
  const { money, amount } = useMoney();
  const { balance, totalDue, overdueAmount, nextDueDate, nextDueAmount, dueToday } = account;
  const { penaltiesDue, recoverable, payoff } = account;
  const repaid = repaidOf(account);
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
      {account.bookedOn && !endedUnpaid(account) && (
        <ProgressBar
          label="Repaid"
          tone="good"
          share={repaid / totalDue}
          startCaption={`${amount(repaid)} repaid`}
          endCaption={`of ${amount(totalDue)}`}
        />
      )}
      {takesPayments(account) && (
        <View style={styles.due}>
          <SummaryStrip figures={[overdue, ...next]} />
        </View>
      )}
      {penaltiesDue > 0 && (
        <StatementRow
          dense
          label="Due now"
          note={`Includes ${money(penaltiesDue)} in penalties`}
          tone="bad"
          value={money(account.toCollect)}
        />
      )}
      {payoff && payoff.rebate > 0 && (
        <StatementRow
          dense
          label="To pay off today"
          note={`Saves ${money(payoff.rebate)} in interest`}
          value={money(payoff.amount)}
        />
      )}
      {recoverable !== undefined && (
        <StatementRow dense label="Written off and unpaid" value={money(recoverable)} />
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
