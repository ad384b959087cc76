import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  addDays,
  arrearsRoutes,
  REPORT_FIGURES,
  type ReportFilter,
  type Slipping,
  type SlippingBy,
  startOfMonth,
  WEEKS_AHEAD,
} from '@lending/core';
import {
  Button,
  Card,
  DividedRows,
  EntryCard,
  FilterPills,
  type Option,
  Page,
  PagedList,
  Sheet,
  Stack,
} from '@/components/base';
import { WhoseLoans } from '@/components/reports/ReportFilters';
import { daysInWords, Definitions, ImportNotice } from '@/components/reports/ReportNotes';
import { SlippingRows } from '@/components/reports/SlippingRows';
import { useBranches } from '@/hooks/useBranches';
import { useToday } from '@/hooks/useClock';
import { useGo } from '@/hooks/useGo';
import { useLoanTypes } from '@/hooks/useLoanTypes';
import { usePortfolios } from '@/hooks/usePortfolios';
import { useRead } from '@/hooks/useRead';
import { REPORT_READ } from '@/hooks/useReportPeriod';
import { useMoney } from '@/hooks/useSession';
import { formatPct } from '@/utils/percent';

const { due, duePaid, collected, arrears, par30Pct, outstanding, rescheduled } = REPORT_FIGURES;
const TITLE = 'Who is slipping';
const PERIODS = [
  { value: undefined, label: 'This month' },
  { value: 7, label: 'Last 7 days' },
  { value: 30, label: 'Last 30 days' },
];

/** Only the ways of dividing the book that this lender uses. */
function useDivisions(): Option<SlippingBy>[] {
  const portfolios = usePortfolios();
  const [types, branches] = [useLoanTypes().data, useBranches().data];
  const divisions = [
    { value: 'branch', label: 'By branch', used: (branches?.length ?? 0) > 1 },
    { value: 'officer', label: 'By officer', used: portfolios.officers.length },
    { value: 'group', label: 'By group', used: portfolios.groups.length },
    { value: 'loanType', label: 'By loan type', used: types?.length },
  ] as const;
  return divisions.filter(({ used }) => used);
}

export function SlippingScreen(): ReactElement {
  const go = useGo();
  const today = useToday();
  const { money } = useMoney();
  const divisions = useDivisions();
  const [filter, setFilter] = useState<ReportFilter>({});
  const [days, setDays] = useState<number>();
  const [chosenBy, setBy] = useState<SlippingBy>();
  const [openId, setOpenId] = useState<string>();
  const by = chosenBy ?? divisions[0]?.value ?? 'branch';
  const from = days ? addDays(today, 1 - days) : startOfMonth(today);
  const read = useRead(arrearsRoutes.slipping, { query: { ...filter, by, from } }, REPORT_READ);
  const opened = read.data?.items.find(({ id }) => id === openId);
  return (
    <Page broad title={TITLE} reads={[read]} scroll={false}>
      <PagedList
        list={{ ...read, data: read.data?.items }}
        header={
          <>
            <WhoseLoans value={filter} onChange={setFilter} />
            <FilterPills label="Period" options={PERIODS} value={days} onChange={setDays} />
            {read.data && <Totals slipping={read.data} filter={filter} />}
            <Button
              kind="outlined"
              icon="calendar-outline"
              label={`The next ${WEEKS_AHEAD} weeks`}
              onPress={() => go.open('Coming', filter)}
            />
            {divisions.length > 1 && (
              <FilterPills label="Divide" options={divisions} value={by} onChange={setBy} />
            )}
          </>
        }
        empty={{
          icon: 'people-outline',
          title: 'No loans here',
          message: 'Loans appear once they are paid out.',
        }}
        renderItem={(row) => (
          <EntryCard
            title={row.name}
            note={`${money(row.arrears)} in arrears`}
            meta={
              row.due > 0 ? `${formatPct(row.duePaidPct)} paid of ${money(row.due)} due` : 'Nothing fell due'
            }
            amount={formatPct(row.par30Pct)}
            amountNote={par30Pct.label}
            amountTone={row.atRisk > 0 ? 'bad' : 'good'}
            onPress={() => setOpenId(row.id)}
          />
        )}
        table={{
          name: `${TITLE}, ${daysInWords({ from, to: today })}`,
          onOpen: ({ id }) => setOpenId(id),
          columns: [
            { title: 'Name', width: 1.5, value: ({ name }) => name },
            { title: due.label, kind: 'money', value: (row) => row.due },
            { title: duePaid.label, kind: 'money', value: (row) => row.duePaid },
            { title: collected.label, kind: 'money', value: (row) => row.collected },
            { title: arrears.label, kind: 'money', value: (row) => row.arrears },
            { title: `${par30Pct.label} %`, kind: 'count', value: (row) => row.par30Pct },
            { title: outstanding.label, kind: 'money', value: (row) => row.outstanding },
            { title: rescheduled.label, kind: 'money', value: (row) => row.rescheduledBalance },
          ],
        }}
      />
      {opened && (
        <Sheet title={opened.name} onClose={() => setOpenId(undefined)}>
          <DividedRows>
            <SlippingRows
              figures={opened}
              loans={{ ...filter, [`${by}Id`]: opened.id, about: opened.name }}
              range={{ from, to: today }}
              onOpen={(...to) => {
                setOpenId(undefined);
                go.open(...to);
              }}
            />
          </DividedRows>
        </Sheet>
      )}
    </Page>
  );
}

function Totals({ slipping, filter }: { slipping: Slipping; filter: ReportFilter }): ReactElement {
  const go = useGo();
  const [explained, setExplained] = useState(false);
  const range = { from: slipping.from, to: slipping.to };
  return (
    <Stack style={styles.totals}>
      <ImportNotice importedOn={slipping.importedOn} />
      <Card rows title={daysInWords(range)}>
        <SlippingRows figures={slipping.total} loans={filter} range={range} onOpen={go.open} />
      </Card>
      {slipping.rescheduled.openCount > 0 && (
        <Card rows title="Rescheduled loans alone">
          <SlippingRows
            figures={slipping.rescheduled}
            loans={{ ...filter, rescheduled: 'true' }}
            range={range}
            onOpen={go.open}
          />
        </Card>
      )}
      <Button
        small
        kind="text"
        label={explained ? 'Hide what these mean' : 'Show what these mean'}
        onPress={() => setExplained(!explained)}
      />
      {explained && (
        <Definitions figures={[due, duePaid, collected, arrears, par30Pct, outstanding, rescheduled]} />
      )}
    </Stack>
  );
}

// A wide window sets a list's header in a row, where these need a line of their own.
const styles = StyleSheet.create({ totals: { width: '100%' } });
