import type { ReactElement } from 'react';
import { formatDay, paymentRoutes, type RepeatedReference } from '@lending/core';
import { Button, Card, DividedRows, MoneyRow, Notice, Page, PagedList, Text } from '@/components/base';
import { CHANNEL_ICONS } from '@/components/payments/paymentLook';
import { useGo } from '@/hooks/useGo';
import { useList } from '@/hooks/useRead';
import { useSend } from '@/hooks/useSend';
import { useMoney } from '@/hooks/useSession';

export function RepeatedReferencesScreen(): ReactElement {
  const repeats = useList(paymentRoutes.repeatedReferences, { query: {} });
  return (
    <Page title="Repeated references" reads={[repeats]} scroll={false}>
      <PagedList
        list={repeats}
        renderItem={(repeat) => <RepeatCard repeat={repeat} />}
        empty={{
          icon: 'checkmark-circle',
          title: 'Nothing to check',
          message: 'A reference that is on two payments appears here.',
        }}
      />
    </Page>
  );
}

function RepeatCard({ repeat: { id, first, payment } }: { repeat: RepeatedReference }): ReactElement {
  const go = useGo();
  const { amount } = useMoney();
  const accepting = useSend(paymentRoutes.acceptRepeatedReference);
  return (
    <Card compact title={payment.reference}>
      <Text variant="caption">
        Check the bank or wallet statement. If one is wrong, open it and reverse it.
      </Text>
      <DividedRows>
        {[first, payment].map((use) => (
          <MoneyRow
            key={use.id}
            icon={CHANNEL_ICONS[use.channel]}
            title={use.clientName}
            note={use.source === 'gateway' ? 'Reported by the provider' : `Entered by ${use.recordedByName}`}
            amount={amount(use.total)}
            meta={`${use.accountNo} • ${formatDay(use.paidOn)}`}
            onPress={() => go.open('Receipt', { id: use.id })}
          />
        ))}
      </DividedRows>
      <Notice tone="bad" message={accepting.failure?.message} />
      <Button
        small
        kind="outlined"
        label="Both are right"
        busy={accepting.busy}
        needsConnection
        onPress={() => accepting.send({ params: { id } })}
      />
    </Card>
  );
}
