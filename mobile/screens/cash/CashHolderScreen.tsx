import { type ReactElement, useState } from 'react';
import { cashCountRoutes, type CashHolder, MANAGERS } from '@lending/core';
import { Button, Card, Page, Row, StatementRow } from '@/components/base';
import { CountSheet } from '@/components/cash/CountSheet';
import { RecountSheet, WriteOffSheet } from '@/components/cash/DifferenceSheets';
import { FloatSheet } from '@/components/cash/FloatSheet';
import { MovementList } from '@/components/cash/MovementList';
import { useClock } from '@/hooks/useClock';
import { useGo } from '@/hooks/useGo';
import { useList, useRead } from '@/hooks/useRead';
import { useHasRole, useMoney } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/screen';

export function CashHolderScreen({ route: { params } }: ScreenProps<'CashHolder'>): ReactElement {
  const manager = useHasRole(MANAGERS);
  const read = useRead(cashCountRoutes.holder, { params });
  const movements = useList(cashCountRoutes.uncounted, { params, query: {} });
  const [sheet, setSheet] = useState<'count' | 'float' | 'writeOff' | { recounted: number }>();
  const close = (): void => setSheet(undefined);
  const cash = read.data;
  const footer = manager && cash && (
    <Row>
      {cash.carried === 0 && (
        <Button grow kind="outlined" label="Cash to lend" needsConnection onPress={() => setSheet('float')} />
      )}
      {cash.carried !== 0 && (
        <Button grow kind="outlined" label="Write off" needsConnection onPress={() => setSheet('writeOff')} />
      )}
      <Button grow label="Count cash" needsConnection onPress={() => setSheet('count')} />
    </Row>
  );
  return (
    <Page
      title="Cash in hand"
      subtitle={cash?.staffName}
      reads={[read, movements]}
      scroll={false}
      footer={footer}
    >
      <MovementList
        list={movements}
        header={cash && <ExpectedCard cash={cash} />}
        none="Nothing to hand over"
      />
      {cash && sheet === 'count' && (
        <CountSheet cash={cash} onRecount={(recounted) => setSheet({ recounted })} onClose={close} />
      )}
      {sheet === 'float' && <FloatSheet staffId={params.id} onClose={close} />}
      {cash && sheet === 'writeOff' && <WriteOffSheet cash={cash} onClose={close} />}
      {cash?.lastCount && typeof sheet === 'object' && (
        <RecountSheet count={cash.lastCount} suggested={sheet.recounted} onClose={close} />
      )}
    </Page>
  );
}

function ExpectedCard({
  cash: { expected, recorded, carried, lastCount },
}: {
  cash: CashHolder;
}): ReactElement {
  const go = useGo();
  const { money } = useMoney();
  const { formatInstant } = useClock();
  return (
    <Card rows>
      {lastCount && (
        <StatementRow
          label="Last count"
          note={formatInstant(lastCount.createdAt)}
          value={money(lastCount.counted)}
          onPress={() => go.open('CashCount', { id: lastCount.id })}
        />
      )}
      {carried !== 0 && (
        <>
          <StatementRow
            label={carried > 0 ? 'Still short' : 'Handed in too much'}
            tone={carried > 0 ? 'bad' : 'warning'}
            value={money(carried)}
          />
          <StatementRow label="Since then" value={money(recorded)} />
        </>
      )}
      <StatementRow
        total
        label={expected < 0 && recorded < 0 ? 'Paid out beyond their cash' : 'To hand over'}
        value={money(recorded < 0 ? Math.abs(expected) : expected)}
      />
    </Card>
  );
}
