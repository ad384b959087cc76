import { type ReactElement, useState } from 'react';
import { exportNameOf, memberRoutes, type ReportFilter, reportRoutes } from '@lending/core';
import { Button, Loaded, Notice, Page } from '@/components/base';
import { PotTotals } from '@/components/reports/PotTotals';
import { PeriodPicker, WhoseLoans } from '@/components/reports/ReportFilters';
import { useShareFile } from '@/hooks/useFile';
import { useRead } from '@/hooks/useRead';
import { REPORT_READ, useReportPeriod } from '@/hooks/useReportPeriod';
import { useMe } from '@/hooks/useSession';
import { ReportCards } from './ReportCards';

export function ReportsScreen(): ReactElement {
  const period = useReportPeriod();
  const [filter, setFilter] = useState<ReportFilter>({});
  const query = { ...period.range, ...filter };
  const report = useRead(reportRoutes.portfolio, { query }, REPORT_READ);
  const { savingsOn } = useMe().organization;
  const pots = useRead(memberRoutes.totals, { query }, { ...REPORT_READ, skip: !savingsOn });
  const csv = useShareFile(reportRoutes.portfolioCsv);

  return (
    <Page title="Reports" reads={savingsOn ? [report, pots] : [report]}>
      <WhoseLoans value={filter} onChange={setFilter} />
      <PeriodPicker period={period} />
      <Loaded read={report}>
        {(portfolio) => (
          <>
            <ReportCards portfolio={portfolio} filter={filter} />
            {savingsOn && (
              <Loaded read={pots}>{(totals) => <PotTotals totals={totals} query={query} />}</Loaded>
            )}
            <Notice tone="bad" message={csv.failure?.message} />
            <Button
              kind="outlined"
              icon="share-outline"
              label="Export CSV"
              needsConnection
              busy={csv.busy}
              onPress={() => {
                const branchName = portfolio.branches.find(({ id }) => id === filter.branchId)?.name;
                return csv.share({ query }, exportNameOf('portfolio', 'csv', { ...portfolio, branchName }));
              }}
            />
          </>
        )}
      </Loaded>
    </Page>
  );
}
