import { type ReactElement, useState } from 'react';
import moment from 'moment';
import {
  addMonths,
  BOOK_WORDS,
  type Earnings,
  EARNING_BOOKS,
  endOfMonth,
  monthOf,
  REPORT_FIGURES,
  type ReportFilter,
  reportRoutes,
  startOfMonth,
} from '@lending/core';
import { Card, Chart, Loaded, Page, StatementRow } from '@/components/base';
import { PeriodPicker, WhoseLoans } from '@/components/reports/ReportFilters';
import { Definitions, ImportNotice } from '@/components/reports/ReportNotes';
import { useGo } from '@/hooks/useGo';
import { useRead } from '@/hooks/useRead';
import { REPORT_READ, useReportPeriod } from '@/hooks/useReportPeriod';
import { useMoney } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/screen';

const CHART_MONTHS = 12;
const { earned } = REPORT_FIGURES;

export function EarningsScreen({ route: { params } }: ScreenProps<'Earnings'>): ReactElement {
  const period = useReportPeriod();
  const [filter, setFilter] = useState<ReportFilter>({ ...params });
  const { to } = period.range;
  const earnings = useRead(reportRoutes.earnings, { query: { ...filter, ...period.range } }, REPORT_READ);
  const yearStart = addMonths(startOfMonth(to), 1 - CHART_MONTHS);
  const year = useRead(reportRoutes.earnings, { query: { ...filter, from: yearStart, to } }, REPORT_READ);
  return (
    <Page title="Earnings" reads={[earnings, year]}>
      <WhoseLoans value={filter} onChange={setFilter} />
      <PeriodPicker period={period} />
      <Loaded read={earnings}>
        {(data) => (
          <>
            <ImportNotice importedOn={year.data?.importedOn ?? data.importedOn} />
            <EarningCards earnings={data} filter={filter} />
            <Card title={`Earned in each of ${CHART_MONTHS} months`}>
              <Loaded read={year}>{(months) => <MonthsChart earnings={months} filter={filter} />}</Loaded>
            </Card>
            <Definitions figures={[earned, ...EARNING_BOOKS.map((book) => BOOK_WORDS[book])]} />
          </>
        )}
      </Loaded>
    </Page>
  );
}

interface Props {
  earnings: Earnings;
  filter: ReportFilter;
}

function EarningCards({ earnings, filter }: Props): ReactElement {
  const go = useGo();
  const { money } = useMoney();
  const asked = { ...filter, from: earnings.from ?? undefined, to: earnings.to };
  return (
    <>
      <Card rows>
        {EARNING_BOOKS.map((book) => (
          <StatementRow
            key={book}
            label={book === 'write_offs' ? 'Less written off' : BOOK_WORDS[book].label}
            value={money(book === 'write_offs' ? earnings.writtenOff : earnings[book])}
            onPress={() => go.open('ReportEntries', { ...asked, figure: book })}
          />
        ))}
        <StatementRow
          total
          label={earned.label}
          value={money(earnings.earned)}
          tone={earnings.earned < 0 ? 'bad' : 'good'}
          onPress={() => go.open('ReportEntries', { ...asked, figure: 'earned' })}
        />
      </Card>
      {earnings.branches.length > 1 && (
        <Card rows title="Earned by branch">
          {earnings.branches.map((branch) => (
            <StatementRow
              key={branch.id}
              label={branch.name}
              value={money(branch.earned)}
              tone={branch.earned < 0 ? 'bad' : undefined}
              onPress={() => go.open('ReportEntries', { ...asked, branchId: branch.id, figure: 'earned' })}
            />
          ))}
        </Card>
      )}
    </>
  );
}

function MonthsChart({ earnings: { months, to }, filter }: Props): ReactElement {
  const go = useGo();
  const points = Array.from({ length: CHART_MONTHS }, (_, index) => {
    const from = addMonths(startOfMonth(to), index + 1 - CHART_MONTHS);
    return {
      label: moment.utc(from).format('MMM'),
      longLabel: moment.utc(from).format('MMMM YYYY'),
      value: months.find(({ month }) => month === monthOf(from))?.earned ?? 0,
      onPress: () =>
        go.open('ReportEntries', {
          ...filter,
          from,
          to: endOfMonth(from) < to ? endOfMonth(from) : to,
          figure: 'earned',
        }),
    };
  });
  return <Chart kind="bar" empty="Nothing was earned in these months." points={points} />;
}
