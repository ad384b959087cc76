import { type ReactElement, useState } from 'react';
import {
  type Ageing,
  arrearsRoutes,
  type Day,
  REPORT_FIGURES,
  type ReportFilter,
  spanLabelOf,
} from '@lending/core';
import { Button, Card, Loaded, Page, StatementRow } from '@/components/base';
import { DayPicker, WhoseLoans } from '@/components/reports/ReportFilters';
import { Definitions, ImportNotice } from '@/components/reports/ReportNotes';
import { useToday } from '@/hooks/useClock';
import { useGo } from '@/hooks/useGo';
import { useRead } from '@/hooks/useRead';
import { REPORT_READ } from '@/hooks/useReportPeriod';
import { useMoney } from '@/hooks/useSession';
import { countOf } from '@/utils/plural';

const { principal, provision, rescheduled } = REPORT_FIGURES;

export function AgeingScreen(): ReactElement {
  const go = useGo();
  const [day, setDay] = useState<Day | null>(useToday());
  const [filter, setFilter] = useState<ReportFilter>({});
  const ageing = useRead(arrearsRoutes.ageing, { query: { ...filter, to: day ?? undefined } }, REPORT_READ);
  return (
    <Page title="Ageing" reads={[ageing]}>
      <WhoseLoans value={filter} onChange={setFilter} />
      <DayPicker value={day} onChange={setDay} />
      <Loaded read={ageing}>{(data) => <AgeingCards ageing={data} filter={filter} />}</Loaded>
      {go.canOpen('Provisions') && (
        <Button kind="outlined" label="Change bands and rates" onPress={() => go.open('Provisions')} />
      )}
    </Page>
  );
}

function AgeingCards({ ageing, filter }: { ageing: Ageing; filter: ReportFilter }): ReactElement {
  const go = useGo();
  const { money } = useMoney();
  const open = (band?: Ageing['items'][number], only?: { rescheduled: string }) => (): void =>
    go.open('ReportLoans', {
      ...filter,
      ...only,
      to: ageing.to,
      figure: 'principal',
      fromDays: band?.fromDays.toString(),
      toDays: band?.toDays?.toString(),
    });
  return (
    <>
      <ImportNotice importedOn={ageing.importedOn} />
      <Card rows title="Principal by days overdue">
        {ageing.items.map((band) => (
          <StatementRow
            key={band.fromDays}
            label={spanLabelOf(band)}
            note={countOf(band.count, 'account')}
            value={money(band.principal)}
            onPress={open(band)}
          />
        ))}
        <StatementRow total label="Principal" value={money(ageing.principal)} onPress={open()} />
      </Card>
      <Card rows title="Provisions">
        {ageing.items.map((band) => (
          <StatementRow
            key={band.fromDays}
            label={spanLabelOf(band)}
            note={`At ${band.ratePct}%`}
            value={money(band.provision)}
            onPress={open(band)}
          />
        ))}
        <StatementRow total label={provision.label} value={money(ageing.provision)} />
      </Card>
      {ageing.rescheduledPrincipal > 0 && (
        <Card rows title="Of that principal, in rescheduled loans">
          {ageing.items.map((band) => (
            <StatementRow
              key={band.fromDays}
              label={spanLabelOf(band)}
              value={money(band.rescheduledPrincipal)}
              onPress={open(band, { rescheduled: 'true' })}
            />
          ))}
        </Card>
      )}
      <Definitions
        figures={[principal, provision, ...(ageing.rescheduledPrincipal > 0 ? [rescheduled] : [])]}
      />
    </>
  );
}
