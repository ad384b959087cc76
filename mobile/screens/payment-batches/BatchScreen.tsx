import { type ReactElement, useState } from 'react';
import {
  CHANNEL_LABELS,
  formatDay,
  MANAGERS,
  type PaymentBatchDetail,
  paymentBatchRoutes,
} from '@lending/core';
import { Button, Card, IconButton, MoneyRow, Page, PagedList, StatementRow } from '@/components/base';
import { ReasonSheet } from '@/components/form';
import { useGo } from '@/hooks/useGo';
import { useRead } from '@/hooks/useRead';
import { useHasRole, useMoney } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/screen';

type Line = PaymentBatchDetail['lines'][number];

export function BatchScreen({ route: { params } }: ScreenProps<'Batch'>): ReactElement {
  const go = useGo();
  const { money, amount } = useMoney();
  const isManager = useHasRole(MANAGERS);
  const read = useRead(paymentBatchRoutes.get, { params });
  const [reversing, setReversing] = useState<Line | 'all'>();
  const batch = read.data;
  const line = reversing === 'all' ? undefined : reversing;

  const header = batch && (
    <>
      <Card rows>
        <StatementRow total label="Total" value={money(batch.total)} />
        {batch.standing !== batch.total && (
          <StatementRow label="Still standing" value={money(batch.standing)} tone="bad" />
        )}
        <StatementRow dense label={CHANNEL_LABELS[batch.channel]} value={batch.reference} />
        <StatementRow dense label="Paid on" value={formatDay(batch.paidOn)} />
        <StatementRow dense label="Posted by" value={batch.recordedByName} />
      </Card>
      {isManager && batch.standing > 0 && (
        <Button
          kind="outlined"
          tone="bad"
          label="Reverse the batch"
          needsConnection
          onPress={() => setReversing('all')}
        />
      )}
    </>
  );

  function rowOf(item: Line): ReactElement {
    const standing = item.payments.filter(({ reversed }) => !reversed);
    const shown = item.reversed ? item.payments : standing;
    const parts = shown.map(({ paidTo, held }) => (held > 0 ? `${paidTo}, ${amount(held)} held` : paidTo));
    return (
      <MoneyRow
        title={item.clientName}
        note={parts.join(' • ')}
        meta={shown.map(({ receiptNo }) => receiptNo).join(' • ')}
        amount={amount(item.amount)}
        amountTone={item.reversed ? 'neutral' : 'good'}
        badge={item.reversed && { label: 'Reversed', tone: 'bad' }}
        onPress={() => go.open('Receipt', { id: shown[0]?.id ?? item.id })}
        actions={
          isManager &&
          !item.reversed && (
            <IconButton
              icon="arrow-undo-outline"
              label={`Reverse the line of ${item.clientName}`}
              onPress={() => setReversing(item)}
            />
          )
        }
      />
    );
  }

  return (
    <Page title="Batch" reads={[read]} scroll={false}>
      <PagedList
        joined
        list={{ ...read, data: batch?.lines }}
        header={header}
        renderItem={rowOf}
        empty={{ icon: 'layers', title: 'Its clients are no longer in your branches' }}
      />
      {reversing && batch && (
        <ReasonSheet
          danger
          route={paymentBatchRoutes.reverse}
          options={{ params, extra: { lineId: line?.id } }}
          title={`Reverse ${money(line?.amount ?? batch.standing)}`}
          message={`This is final. ${line?.clientName ?? 'Each client'} owes it again, and gets an SMS.`}
          action="Reverse it"
          done="Reversed"
          onClose={() => setReversing(undefined)}
        />
      )}
    </Page>
  );
}
