import type { ReactElement } from 'react';
import { type Day, monthOf, type ReportFilter } from '@lending/core';
import { Card, FilterPills, MonthStepper, Stack, Text } from '@/components/base';
import { BranchFilter, DayBox, PortfolioPicker } from '@/components/form';
import { useToday } from '@/hooks/useClock';
import type { ReportPeriod } from '@/hooks/useReportPeriod';

const PERIODS = [
  { value: 'month', label: 'By month' },
  { value: 'dates', label: 'Choose dates' },
] as const;

export function WhoseLoans({
  value,
  onChange,
}: {
  value: ReportFilter;
  onChange: (filter: ReportFilter) => void;
}): ReactElement {
  const { branchId, ...portfolio } = value;
  return (
    <>
      <BranchFilter value={branchId} onChange={(id) => onChange({ ...portfolio, branchId: id })} />
      <PortfolioPicker value={portfolio} onChange={(chosen) => onChange({ ...chosen, branchId })} />
    </>
  );
}

function LabelledDay({
  label,
  value,
  onChange,
}: {
  label: string;
  value: Day | null;
  onChange: (day: Day | null) => void;
}): ReactElement {
  return (
    <>
      <Text variant="label">{label}</Text>
      <DayBox label={label} value={value} max={useToday()} onChange={onChange} />
    </>
  );
}

export function PeriodPicker({ period: { choice, choose } }: { period: ReportPeriod }): ReactElement {
  const today = useToday();
  return (
    <>
      <FilterPills label="Period" options={PERIODS} value={choice.by} onChange={(by) => choose({ by })} />
      {choice.by === 'month' ? (
        <MonthStepper month={choice.month} latest={monthOf(today)} onChange={(month) => choose({ month })} />
      ) : (
        <Card compact>
          <Stack>
            <LabelledDay label="First day" value={choice.from} onChange={(from) => choose({ from })} />
            <LabelledDay label="Last day" value={choice.to} onChange={(to) => choose({ to })} />
          </Stack>
        </Card>
      )}
    </>
  );
}

/** For a report of how things stood on one day. */
export function DayPicker(day: { value: Day | null; onChange: (day: Day | null) => void }): ReactElement {
  return (
    <Card compact>
      <LabelledDay label="At the end of" {...day} />
    </Card>
  );
}
