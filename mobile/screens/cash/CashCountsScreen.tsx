import { type ReactElement, useState } from 'react';
import { cashCountRoutes, type CashInHand, MANAGERS } from '@lending/core';
import { Button, Card, EntryCard, MoneyRow, Page, PagedList, Text } from '@/components/base';
import { differenceBadge } from '@/components/cash/difference';
import { FloatSheet } from '@/components/cash/FloatSheet';
import { QueueNotice } from '@/components/offline/QueueNotice';
import { useClock } from '@/hooks/useClock';
import { useGo } from '@/hooks/useGo';
import { useList } from '@/hooks/useRead';
import { useHasRole, useMoney } from '@/hooks/useSession';
import { countOf } from '@/utils/plural';

export function CashCountsScreen(): ReactElement {
  const go = useGo();
  const manager = useHasRole(MANAGERS);
  const { money, amount } = useMoney();
  const { formatInstant } = useClock();
  const counts = useList(cashCountRoutes.list, { query: {} });
  const inHand = counts.firstPage?.inHand;
  const [giving, setGiving] = useState(false);
  const footer = manager && (
    <Button kind="outlined" label="Cash to lend" needsConnection onPress={() => setGiving(true)} />
  );
  return (
    <Page title="Cash count" reads={[counts]} scroll={false} footer={footer}>
      <PagedList
        list={counts}
        header={
          <>
            <QueueNotice />
            {inHand && (
              <>
                <InHandCard inHand={inHand} />
                <Text role="heading" aria-level={2} variant="strong">
                  Earlier counts
                </Text>
              </>
            )}
          </>
        }
        empty={{
          icon: 'calculator',
          title: 'No counts yet',
          message: manager
            ? 'When someone has cash to hand over, tap their name to count it.'
            : 'A manager counts your cash when you hand it over.',
        }}
        renderItem={(count) => (
          <EntryCard
            title={count.staffName}
            amount={amount(count.counted)}
            note={[count.ownCash ? 'Counted their own cash' : `Counted by ${count.countedByName}`, count.note]
              .filter(Boolean)
              .join(': ')}
            meta={formatInstant(count.createdAt)}
            badge={differenceBadge(count.difference, money, count.expected)}
            onPress={() => go.open('CashCount', { id: count.id })}
          />
        )}
      />
      {giving && <FloatSheet onClose={() => setGiving(false)} />}
    </Page>
  );
}

function InHandCard({ inHand }: { inHand: CashInHand[] }): ReactElement {
  const go = useGo();
  const { amount, money } = useMoney();
  return (
    <Card rows={inHand.length > 0} title="To hand over">
      {inHand.length === 0 && <Text variant="caption">All recorded cash has been handed over.</Text>}
      {inHand.map(({ staffId, staffName, expected, carried, paymentCount, refused }) => (
        <MoneyRow
          key={staffId}
          title={staffName}
          note={paymentCount > 0 ? countOf(paymentCount, 'payment') : null}
          meta={refused > 0 ? `Includes ${amount(refused)} of refused cash` : null}
          amount={amount(expected)}
          amountTone="accent"
          badge={carried !== 0 && differenceBadge(-carried, money, expected)}
          onPress={() => go.open('CashHolder', { id: staffId })}
        />
      ))}
    </Card>
  );
}
