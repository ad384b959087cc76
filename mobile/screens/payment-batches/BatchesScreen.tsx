import type { ReactElement } from 'react';
import { CHANNEL_LABELS, formatDay, paymentBatchRoutes } from '@lending/core';
import { EntryCard, Page, PagedList } from '@/components/base';
import { CHANNEL_ICONS } from '@/components/payments/paymentLook';
import { useGo } from '@/hooks/useGo';
import { useList } from '@/hooks/useRead';
import { useMoney } from '@/hooks/useSession';
import { countOf } from '@/utils/plural';

export function BatchesScreen(): ReactElement {
  const go = useGo();
  const { amount } = useMoney();
  const list = useList(paymentBatchRoutes.list, { query: {} });
  const add = { label: 'New batch', onPress: () => go.open('NewBatch') };
  return (
    <Page title="Batches" add={add} reads={[list]} scroll={false} broad>
      <PagedList
        list={list}
        empty={{
          icon: 'layers',
          title: 'No batches yet',
          message: "A payroll list or a meeting's takings is posted as one batch.",
          action: add,
        }}
        table={{
          name: 'Batches',
          onOpen: ({ id }) => go.open('Batch', { id }),
          columns: [
            { title: 'Paid on', kind: 'day', value: ({ paidOn }) => paidOn },
            { title: 'Reference', width: 1.4, value: ({ reference }) => reference },
            { title: 'Paid by', value: ({ channel }) => CHANNEL_LABELS[channel] },
            { title: 'Posted by', value: ({ recordedByName }) => recordedByName },
            { title: 'Lines', kind: 'count', value: ({ lineCount }) => lineCount },
            { title: 'Total', kind: 'money', value: ({ total }) => total },
            { title: 'Standing', kind: 'money', value: ({ standing }) => standing },
          ],
        }}
        renderItem={({ id, channel, reference, paidOn, total, standing, lineCount, recordedByName }) => (
          <EntryCard
            icon={CHANNEL_ICONS[channel]}
            title={reference || CHANNEL_LABELS[channel]}
            note={`${countOf(lineCount, 'line')} • ${recordedByName}`}
            meta={formatDay(paidOn)}
            amount={amount(total)}
            badge={standing !== total && { label: standing > 0 ? 'Changed since' : 'Reversed', tone: 'bad' }}
            onPress={() => go.open('Batch', { id })}
          />
        )}
      />
    </Page>
  );
}
