import type { ReactElement } from 'react';
import { type BookLine, bookLabelOf, type EntryFigure, REPORT_FIGURES, totalOfLines } from '@lending/core';
import { Card, StatementRow } from '@/components/base';
import { useMe, useMoney } from '@/hooks/useSession';

interface Props {
  title: string;
  lines: BookLine[];
  /** Adds the profit as a last line. */
  profit?: number;
  onOpen: (figure: EntryFigure) => void;
}

/** Books that each open their entries, and their total. */
export function BookRows({ title, lines, profit, onOpen }: Props): ReactElement {
  const { money } = useMoney();
  const { organization } = useMe();
  const row = (figure: EntryFigure, label: string, amount: number): ReactElement => (
    <StatementRow
      key={figure}
      label={label}
      value={money(amount)}
      tone={amount < 0 ? 'bad' : undefined}
      onPress={() => onOpen(figure)}
    />
  );
  return (
    <Card rows title={title}>
      {lines.map(({ book, amount }) => row(book, bookLabelOf(organization, book), amount))}
      {profit !== undefined && row('profit', `${REPORT_FIGURES.profit.label} so far`, profit)}
      <StatementRow total label="Total" value={money(totalOfLines(lines) + (profit ?? 0))} />
    </Card>
  );
}
