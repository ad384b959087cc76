import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type AccountSummary, formatDay, PRODUCT_LABELS } from '@lending/core';
import {
  accountBadge,
  dueWords,
  isDueNow,
  repaidOf,
  takesPayments,
  unpaidOutWords,
} from '@/components/accounts/standing';
import { PRODUCT_ICONS } from '@/components/applications/ApplicationRow';
import { Badge, Button, Card, Disc, MainAmount, ProgressBar, Row, Stack, Text } from '@/components/base';
import { useGo } from '@/hooks/useGo';
import { useMoney } from '@/hooks/useSession';
import { space } from '@/theme';

/** One open account: what to pay next, and how far the customer has come. */
export function ProgressCard({ account }: { account: AccountSummary }): ReactElement {
  const go = useGo();
  const { money, amount } = useMoney();
  const { id, accountNo, product, totalDue, balance } = account;
  const payable = takesPayments(account);
  return (
    <Card>
      <View style={styles.heading}>
        <Disc icon={PRODUCT_ICONS[product]} size={40} />
        <View style={styles.name}>
          <Text variant="strong" numberOfLines={2}>
            {account.itemDescription ?? PRODUCT_LABELS[product]}
          </Text>
          <Text variant="meta">{accountNo}</Text>
        </View>
        <Badge {...accountBadge(account)} />
      </View>
      {payable ? (
        <>
          <WhatIsDue account={account} />
          <ProgressBar
            label={`Repaid on ${accountNo}`}
            tone="good"
            share={repaidOf(account) / totalDue}
            startCaption={`${amount(repaidOf(account))} repaid`}
            endCaption={`${money(balance)} left`}
          />
        </>
      ) : (
        <Text variant="caption">{unpaidOutWords(account)}</Text>
      )}
      <Row>
        <Button
          grow
          kind="outlined"
          label="Details"
          accessibleName={`Details of ${accountNo}`}
          onPress={() => go.open('Account', { id })}
        />
        {payable && (
          <Button
            grow
            label="Pay"
            accessibleName={`Pay ${accountNo}`}
            onPress={() => go.open('Checkout', { accountId: id })}
          />
        )}
      </Row>
    </Card>
  );
}

function WhatIsDue({ account }: { account: AccountSummary }): ReactElement {
  const { money } = useMoney();
  const { overdueAmount, dueToday, nextDueDate, nextDueAmount, penaltiesDue, toCollect } = account;
  const late = overdueAmount > 0;
  const tone = (late && 'bad') || (isDueNow(account) ? 'warning' : undefined);
  return (
    <Stack gap="xs">
      <Row spread>
        <Text variant="label">{tone ? 'To pay now' : 'Next instalment'}</Text>
        <Text variant="label" tone={tone}>
          {dueWords(account)}
        </Text>
      </Row>
      <MainAmount value={money(toCollect)} tone={late ? 'bad' : undefined} />
      {penaltiesDue > 0 && <Text variant="caption">{`Includes ${money(penaltiesDue)} in penalties`}</Text>}
      {late && nextDueDate && (
        <Text variant="caption">
          {dueToday > 0
            ? `Includes ${money(dueToday)} due today`
            : `Then ${money(nextDueAmount)} on ${formatDay(nextDueDate)}`}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.md },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 96 },
});
