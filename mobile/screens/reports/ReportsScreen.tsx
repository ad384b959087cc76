import { type ReactElement, useState } from 'react';
import {
  addMonths,
  type Day,
  endOfMonth,
  monthOf,
  MINUTE_MS,
  reportRoutes,
  startOfMonth,
} from '@lending/core';
import {
  Button,
  Card,
  FilterPills,
  Loaded,
  MonthStepper,
  Notice,
  Page,
  Stack,
  Text,
} from '@/components/base';
import { BranchFilter, DayBox } from '@/components/form';
import { useToday } from '@/hooks/useClock';
import { useShareFile } from '@/hooks/useFile';
import { useRead } from '@/hooks/useRead';
import { ReportCards } from './ReportCards';

const PERIODS = [
  { value: 'month', label: 'By month' },
  { value: 'custom', label: 'Choose dates' },
] as const;

export function ReportsScreen(): ReactElement {
  const today = useToday();
  const [period, setPeriod] = useState<'month' | 'custom'>('month');
  const [month, setMonth] = useState(monthOf(today));
  const [from, setFrom] = useState<Day | null>(addMonths(startOfMonth(today), -11));
  const [to, setTo] = useState<Day | null>(today);
  const [branchId, setBranchId] = useState<string>();
  const range =
    period === 'month'
      ? { from: `${month}-01`, to: endOfMonth(`${month}-01`) }
      : { from: from ?? undefined, to: to ?? undefined };
  const query = { ...range, branchId };
  const report = useRead(reportRoutes.portfolio, { query }, { pollMs: 5 * MINUTE_MS });
  const csv = useShareFile(reportRoutes.portfolioCsv);

  return (
    <Page title="Reports" reads={[report]}>
      <BranchFilter value={branchId} onChange={setBranchId} />
      <FilterPills label="Period" options={PERIODS} value={period} onChange={setPeriod} />
      {period === 'month' ? (
        <MonthStepper month={month} latest={monthOf(today)} onChange={setMonth} />
      ) : (
        <Card compact>
          <Stack>
            <Text variant="label">First day</Text>
            <DayBox label="First day" value={from} max={today} onChange={setFrom} />
            <Text variant="label">Last day</Text>
            <DayBox label="Last day" value={to} max={today} onChange={setTo} />
          </Stack>
        </Card>
      )}
      <Loaded read={report}>
        {(portfolio) => (
          <>
            <ReportCards portfolio={portfolio} />
            <Notice tone="bad" message={csv.failure?.message} />
            <Button
              kind="outlined"
              icon="share-outline"
              label="Export CSV"
              needsConnection
              busy={csv.busy}
              onPress={() => csv.share({ query }, `portfolio-${portfolio.to}.csv`)}
            />
          </>
        )}
      </Loaded>
    </Page>
  );
}
