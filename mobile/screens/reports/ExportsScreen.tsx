import { type ReactElement, useState } from 'react';
import {
  EXPORT_SUBJECTS,
  type ExportFormat,
  exportNameOf,
  exportRouteOf,
  EXPORTS,
  type ExportSubject,
  type ReportFilter,
} from '@lending/core';
import { Button, Card, FilterPills, Notice, Page, Text } from '@/components/base';
import { PeriodPicker, WhoseLoans } from '@/components/reports/ReportFilters';
import { useBranches } from '@/hooks/useBranches';
import { useShareFile } from '@/hooks/useFile';
import { useReportPeriod } from '@/hooks/useReportPeriod';

const FORMATS = [
  { value: 'xlsx', label: 'Excel' },
  { value: 'csv', label: 'CSV' },
] as const;

export function ExportsScreen(): ReactElement {
  const period = useReportPeriod();
  const [filter, setFilter] = useState<ReportFilter>({});
  const [format, setFormat] = useState<ExportFormat>('xlsx');
  return (
    <Page title="Exports">
      <WhoseLoans value={filter} onChange={setFilter} />
      <PeriodPicker period={period} />
      <FilterPills label="Kind of file" options={FORMATS} value={format} onChange={setFormat} />
      {EXPORT_SUBJECTS.map((subject) => (
        <ExportCard key={subject} subject={subject} format={format} query={{ ...filter, ...period.range }} />
      ))}
      <Text variant="caption">
        These files hold people&apos;s private details. The audit trail keeps who took each one.
      </Text>
    </Page>
  );
}

interface Props {
  subject: ExportSubject;
  format: ExportFormat;
  query: ReportFilter & { from?: string; to: string };
}

function ExportCard({ subject, format, query }: Props): ReactElement {
  const file = useShareFile(exportRouteOf(subject, format));
  const branchName = useBranches().data?.find(({ id }) => id === query.branchId)?.name;
  const { label, definition } = EXPORTS[subject];
  return (
    <Card title={label}>
      <Text variant="caption">{definition}</Text>
      <Notice tone="bad" message={file.failure?.message} />
      <Button
        kind="outlined"
        icon="share-outline"
        label={`Export ${subject}`}
        needsConnection
        busy={file.busy}
        onPress={() => file.share({ query }, exportNameOf(subject, format, { ...query, branchName }))}
      />
    </Card>
  );
}
