import type { ReactElement } from 'react';
import {
  formatDay,
  OVERDUE_BANDS,
  PAR_DAYS,
  type Portfolio,
  REPORT_FIGURES,
  type ReportFilter,
} from '@lending/core';
import { Card, Chart, StatementRow, SummaryStrip } from '@/components/base';
import { Definitions, ImportNotice } from '@/components/reports/ReportNotes';
import { useGo } from '@/hooks/useGo';
import { useMoney } from '@/hooks/useSession';
import type { ScreenParams } from '@/navigation/screen';
import { formatPct } from '@/utils/percent';
import { periodsOf } from '@/utils/periods';
import { countOf } from '@/utils/plural';

const { disbursed, collected, outstanding, principal, par30Pct, defaultRatePct, rescheduled } =
  REPORT_FIGURES;

export function ReportCards({
  portfolio,
  filter,
}: {
  portfolio: Portfolio;
  filter: ReportFilter;
}): ReactElement {
  const { money } = useMoney();
  const go = useGo();
  const { to, rescheduledCount } = portfolio;
  const entries = (figure: 'disbursed' | 'collected') => (): void =>
    go.open('ReportEntries', { ...filter, from: portfolio.from ?? undefined, to, figure });
  const loans = (which?: ScreenParams['ReportLoans']) => (): void =>
    go.open('ReportLoans', { ...filter, to, ...which });
  return (
    <>
      <ImportNotice importedOn={portfolio.importedOn} />
      <Card>
        <SummaryStrip
          figures={[
            {
              label: disbursed.label,
              value: money(portfolio.disbursed),
              tone: 'accent',
              onPress: entries('disbursed'),
            },
            {
              label: collected.label,
              value: money(portfolio.collected),
              tone: 'good',
              onPress: entries('collected'),
            },
          ]}
        />
      </Card>
      <Card rows title={`On ${formatDay(portfolio.to)}`}>
        <StatementRow
          label={outstanding.label}
          note={countOf(portfolio.openCount, 'open account')}
          value={money(portfolio.outstanding)}
          onPress={loans()}
        />
        <StatementRow
          label={principal.label}
          value={money(portfolio.principalOutstanding)}
          onPress={loans({ figure: 'principal' })}
        />
        <StatementRow
          label={par30Pct.label}
          note={`${money(portfolio.atRisk)} at risk`}
          value={formatPct(portfolio.par30Pct)}
          onPress={loans({ fromDays: String(PAR_DAYS + 1) })}
        />
        <StatementRow
          label={defaultRatePct.label}
          note={countOf(portfolio.defaultedCount, 'defaulted account')}
          value={formatPct(portfolio.defaultRatePct)}
          onPress={loans({ defaulted: 'true' })}
        />
        {rescheduledCount > 0 && (
          <StatementRow
            label={rescheduled.label}
            note={countOf(rescheduledCount, 'open account')}
            value={money(portfolio.rescheduledBalance)}
            onPress={loans({ rescheduled: 'true' })}
          />
        )}
      </Card>
      <Card title="Disbursed and collected">
        <Chart
          empty="No money went out or came in during this period."
          legend={[disbursed.label, collected.label]}
          points={periodsOf(portfolio).map((period) => ({
            ...period,
            value: period.disbursed,
            secondValue: period.collected,
          }))}
        />
      </Card>
      <Card title="Balances by days overdue">
        <Chart
          kind="bar"
          empty="Nothing is overdue."
          points={portfolio.arrears.map(({ label, count, balance }, index) => ({
            label: label.replace(' days', ''),
            longLabel: `${label}, ${countOf(count, 'account')}`,
            value: balance,
            onPress: loans({
              fromDays: OVERDUE_BANDS[index]?.fromDays.toString(),
              toDays: OVERDUE_BANDS[index]?.toDays?.toString(),
            }),
          }))}
        />
      </Card>
      <Definitions
        figures={[
          disbursed,
          collected,
          outstanding,
          principal,
          par30Pct,
          defaultRatePct,
          ...(rescheduledCount > 0 ? [rescheduled] : []),
        ]}
      />
    </>
  );
}
