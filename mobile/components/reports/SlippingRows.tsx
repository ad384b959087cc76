import type { ReactElement } from 'react';
import { type Day, PAR_DAYS, REPORT_FIGURES, type SlippingFigures } from '@lending/core';
import { StatementRow } from '@/components/base';
import type { Destination } from '@/hooks/useGo';
import { useMoney } from '@/hooks/useSession';
import { formatPct } from '@/utils/percent';
import { countOf } from '@/utils/plural';
import type { ListParams } from './ListTotal';

const { due, duePaid, collected, arrears, par30Pct, outstanding, rescheduled } = REPORT_FIGURES;

interface Props {
  figures: SlippingFigures;
  /** Whose figures they are. */
  loans: ListParams;
  range: { from: Day; to: Day };
  onOpen: (...to: Destination) => void;
}

export function SlippingRows({ figures, loans, range, onOpen }: Props): ReactElement {
  const { money } = useMoney();
  return (
    <>
      <StatementRow
        label={due.label}
        value={money(figures.due)}
        onPress={() => onOpen('ReportInstalments', { ...loans, ...range, figure: 'due' })}
      />
      <StatementRow
        label={duePaid.label}
        note={formatPct(figures.duePaidPct)}
        value={money(figures.duePaid)}
        onPress={() => onOpen('ReportInstalments', { ...loans, ...range, figure: 'duePaid' })}
      />
      <StatementRow
        label={collected.label}
        value={money(figures.collected)}
        onPress={() => onOpen('ReportEntries', { ...loans, ...range, figure: 'collected' })}
      />
      <StatementRow
        label={arrears.label}
        value={money(figures.arrears)}
        tone={figures.arrears > 0 ? 'warning' : undefined}
        onPress={() => onOpen('ReportLoans', { ...loans, figure: 'arrears', fromDays: '1' })}
      />
      <StatementRow
        label={par30Pct.label}
        note={`${money(figures.atRisk)} at risk`}
        value={formatPct(figures.par30Pct)}
        tone={figures.atRisk > 0 ? 'bad' : undefined}
        onPress={() => onOpen('ReportLoans', { ...loans, fromDays: String(PAR_DAYS + 1) })}
      />
      <StatementRow
        label={outstanding.label}
        note={countOf(figures.openCount, 'open account')}
        value={money(figures.outstanding)}
        onPress={() => onOpen('ReportLoans', loans)}
      />
      {figures.rescheduledCount > 0 && !loans.rescheduled && (
        <StatementRow
          label={rescheduled.label}
          note={`${countOf(figures.rescheduledCount, 'account')} of those`}
          value={money(figures.rescheduledBalance)}
          onPress={() => onOpen('ReportLoans', { ...loans, rescheduled: 'true' })}
        />
      )}
    </>
  );
}
