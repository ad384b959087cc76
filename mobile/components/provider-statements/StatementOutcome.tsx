import { type ReactElement, useState } from 'react';
import { formatDay, groupThousands, type ProviderStatementResult } from '@lending/core';
import { Button, Card, MoneyRow, Notice, StatementRow } from '@/components/base';
import { useMoney } from '@/hooks/useSession';
import { countOf } from '@/utils/plural';

const LINES_AT_FIRST = 4;

interface LinesProps {
  title: string;
  lines: ProviderStatementResult['lines'];
  count: number;
}

function LinesCard({ title, lines, count }: LinesProps): ReactElement | null {
  const { amount } = useMoney();
  const [all, setAll] = useState(false);
  if (count === 0) return null;
  return (
    <Card rows title={count > lines.length ? `${title}: the first ${lines.length}` : title}>
      {lines.slice(0, all ? undefined : LINES_AT_FIRST).map((line) => (
        <MoneyRow
          key={line.row}
          icon={line.clientName ? undefined : 'help-circle'}
          title={line.clientName ?? (line.text || 'No text')}
          note={line.clientName ? `${line.note}: ${line.text}` : line.note}
          meta={`${line.reference} • ${formatDay(line.paidOn)}`}
          amount={amount(line.amount)}
          amountTone={line.clientName ? 'good' : 'warning'}
        />
      ))}
      {!all && lines.length > LINES_AT_FIRST && (
        <Button kind="text" label="Show more" onPress={() => setAll(true)} />
      )}
    </Card>
  );
}

export function StatementOutcome({ result }: { result: ProviderStatementResult }): ReactElement {
  const { money } = useMoney();
  const { matched, unmatched, repeated, skipped, total, unmatchedTotal, differing, from, to, lines } = result;
  const days = from && to ? [...new Set([from, to])].map((day) => formatDay(day)).join(' to ') : undefined;
  return (
    <>
      <Card rows title={days}>
        <StatementRow
          label="Matched"
          note={countOf(matched, 'line')}
          value={money(total - unmatchedTotal)}
          tone="good"
        />
        <StatementRow
          label="Unmatched"
          note={countOf(unmatched, 'line')}
          value={money(unmatchedTotal)}
          tone={unmatched > 0 ? 'warning' : undefined}
        />
        <StatementRow
          label="Already in"
          note={differing > 0 ? `${groupThousands(differing)} with a different amount` : undefined}
          value={countOf(repeated, 'line')}
        />
        <StatementRow label="Skipped" note="Charges, money out, failed" value={countOf(skipped, 'line')} />
        <StatementRow total label="New money" value={money(total)} />
      </Card>
      {result.notes.map((note) => (
        <Notice key={note} tone="warning" message={note} />
      ))}
      <LinesCard
        title="Unmatched lines"
        count={unmatched}
        lines={lines.filter(({ clientName }) => !clientName)}
      />
      <LinesCard title="Matched lines" count={matched} lines={lines.filter(({ clientName }) => clientName)} />
    </>
  );
}
