import { type ReactElement, useState } from 'react';
import moment from 'moment';
import { arrearsRoutes, type Day, REPORT_FIGURES, type ReportFilter, sum, WEEKS_AHEAD } from '@lending/core';
import { Card, Chart, Loaded, Page, StatementRow } from '@/components/base';
import { WhoseLoans } from '@/components/reports/ReportFilters';
import { Definitions } from '@/components/reports/ReportNotes';
import { useGo } from '@/hooks/useGo';
import { useRead } from '@/hooks/useRead';
import { REPORT_READ } from '@/hooks/useReportPeriod';
import { useMoney } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/screen';

const shortDay = (day: Day): string => moment.utc(day).format('D MMM');

export function ComingScreen({ route: { params } }: ScreenProps<'Coming'>): ReactElement {
  const go = useGo();
  const { money } = useMoney();
  const [filter, setFilter] = useState<ReportFilter>({ ...params });
  const coming = useRead(arrearsRoutes.coming, { query: filter }, REPORT_READ);
  const open = (from?: Day, to?: Day): void =>
    go.open('ReportInstalments', { ...filter, from, to, figure: 'coming' });
  return (
    <Page title={`The next ${WEEKS_AHEAD} weeks`} reads={[coming]}>
      <WhoseLoans value={filter} onChange={setFilter} />
      <Loaded read={coming}>
        {({ items }) => (
          <>
            <Card rows>
              <StatementRow
                total
                label={REPORT_FIGURES.coming.label}
                value={money(sum(items.map(({ amount }) => amount)))}
                onPress={() => open(items[0]?.from, items.at(-1)?.to)}
              />
            </Card>
            <Card title="Week by week">
              <Chart
                kind="bar"
                startsListed
                empty="Nothing falls due in these weeks."
                points={items.map(({ from, to, amount }) => ({
                  label: shortDay(from),
                  longLabel: `${shortDay(from)} to ${shortDay(to)}`,
                  value: amount,
                  onPress: () => open(from, to),
                }))}
              />
            </Card>
            <Definitions figures={[REPORT_FIGURES.coming]} />
          </>
        )}
      </Loaded>
    </Page>
  );
}
