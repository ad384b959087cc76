import { type ReactElement, useState } from 'react';
import { type CashCount, cashCountRoutes, MANAGERS } from '@lending/core';
import { Badge, Button, Card, Page, StatementRow } from '@/components/base';
import { differenceBadge } from '@/components/cash/difference';
import { RecountSheet } from '@/components/cash/DifferenceSheets';
import { MovementList } from '@/components/cash/MovementList';
import { useClock } from '@/hooks/useClock';
import { useGo } from '@/hooks/useGo';
import { useList, useRead } from '@/hooks/useRead';
import { useHasRole, useMoney } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/screen';

export function CashCountScreen({ route: { params } }: ScreenProps<'CashCount'>): ReactElement {
  const manager = useHasRole(MANAGERS);
  const read = useRead(cashCountRoutes.get, { params });
  const movements = useList(cashCountRoutes.movements, { params, query: {} });
  const [recounting, setRecounting] = useState(false);
  const count = read.data;
  return (
    <Page
      title="Count"
      subtitle={count?.staffName}
      reads={[read, movements]}
      scroll={false}
      footer={
        manager &&
        count && (
          <Button kind="outlined" label="Recount" needsConnection onPress={() => setRecounting(true)} />
        )
      }
    >
      <MovementList
        list={movements}
        header={count && <CountCard count={count} />}
        none="No cash was expected"
      />
      {count && recounting && <RecountSheet count={count} onClose={() => setRecounting(false)} />}
    </Page>
  );
}

function CountCard({ count }: { count: CashCount }): ReactElement {
  const go = useGo();
  const { money } = useMoney();
  const { formatInstant } = useClock();
  const noteOf = (createdAt: string, words: string | null): string =>
    [formatInstant(createdAt), words].filter(Boolean).join(' • ');
  return (
    <Card rows>
      <StatementRow label="Expected" value={money(count.expected)} />
      <StatementRow
        label={`Counted by ${count.countedByName}`}
        note={noteOf(count.createdAt, count.note)}
        value={money(count.firstCounted)}
      />
      {count.recounts.map(({ id, countedByName, createdAt, reason, counted }) => (
        <StatementRow
          key={id}
          label={`Recounted by ${countedByName}`}
          note={noteOf(createdAt, reason)}
          value={money(counted)}
        />
      ))}
      <StatementRow
        label="Result"
        value={<Badge {...differenceBadge(count.difference, money, count.expected)} />}
      />
      {count.difference !== 0 && (
        <StatementRow
          label="What is owed now"
          value="See"
          onPress={() => go.backTo('CashHolder', { id: count.staffId })}
        />
      )}
    </Card>
  );
}
