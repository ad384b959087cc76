import type { ReactElement } from 'react';
import { formatDay, type ReportRange, type SavingsTotals } from '@lending/core';
import { Card, StatementRow } from '@/components/base';
import { useGo } from '@/hooks/useGo';
import { useMoney } from '@/hooks/useSession';
import { countOf } from '@/utils/plural';

export function PotTotals({ totals, query }: { totals: SavingsTotals; query: ReportRange }): ReactElement {
  const go = useGo();
  const { money, amount } = useMoney();
  // A member's money moves branch with them and its entries do not, so only the whole book's entries add up to it.
  const whole = !query.branchId && !query.officerId && !query.groupId;
  return (
    <Card rows title={`Members' money on ${formatDay(totals.to)}`}>
      {totals.items.map(({ pot, name, paidIn, paidOut, closing }) => (
        <StatementRow
          key={pot}
          label={name}
          note={`${amount(paidIn)} in, ${amount(paidOut)} out`}
          value={money(closing)}
          onPress={whole ? () => go.open('ReportEntries', { to: totals.to, figure: pot }) : undefined}
        />
      ))}
      <StatementRow
        total
        label="Total"
        note={countOf(totals.members, 'member')}
        value={money(totals.total)}
      />
    </Card>
  );
}
