import type { ReactElement } from 'react';
import { type AmountDifference, formatDay, unmatchedMoneyRoutes } from '@lending/core';
import { Button, Card, DividedRows, Notice, Page, PagedList, StatementRow, Text } from '@/components/base';
import { useGo } from '@/hooks/useGo';
import { useList } from '@/hooks/useRead';
import { useSend } from '@/hooks/useSend';
import { useMoney } from '@/hooks/useSession';

export function AmountDifferencesScreen(): ReactElement {
  const list = useList(unmatchedMoneyRoutes.differences, { query: {} });
  return (
    <Page title="Different amounts" reads={[list]} scroll={false}>
      <PagedList
        list={list}
        renderItem={(difference) => <DifferenceCard difference={difference} />}
        empty={{
          icon: 'checkmark-circle',
          title: 'Nothing to check',
          message: 'A reference that a statement has with another amount than the books appears here.',
        }}
      />
    </Page>
  );
}

function DifferenceCard({ difference }: { difference: AmountDifference }): ReactElement {
  const { id, reference, paidOn, amount, recorded, paymentId } = difference;
  const go = useGo();
  const { money } = useMoney();
  const accepting = useSend(unmatchedMoneyRoutes.acceptDifference);
  return (
    <Card compact title={reference}>
      <Text variant="caption">
        The statement changed nothing. If the payment is wrong, open it and correct it.
      </Text>
      <DividedRows>
        <StatementRow label="In the statement" note={formatDay(paidOn)} value={money(amount)} />
        <StatementRow
          label="In the books"
          value={money(recorded)}
          onPress={() => (paymentId ? go.open('Receipt', { id: paymentId }) : go.open('UnmatchedMoney'))}
        />
      </DividedRows>
      <Notice tone="bad" message={accepting.failure?.message} />
      <Button
        small
        kind="outlined"
        label="The books are right"
        busy={accepting.busy}
        needsConnection
        onPress={() => accepting.send({ params: { id } })}
      />
    </Card>
  );
}
