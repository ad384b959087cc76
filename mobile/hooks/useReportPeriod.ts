import { useState } from 'react';
import { addMonths, type Day, endOfMonth, MINUTE_MS, monthOf, startOfMonth } from '@lending/core';
import { useToday } from './useClock';

/** Reports are costly, and nobody watches one for changes. */
export const REPORT_READ = { pollMs: 5 * MINUTE_MS };

export interface PeriodChoice {
  by: 'month' | 'dates';
  month: string;
  from: Day | null;
  to: Day | null;
}

export interface ReportPeriod {
  choice: PeriodChoice;
  choose: (change: Partial<PeriodChoice>) => void;
  /** Never past today. With no `from`, from the beginning. */
  range: { from?: Day; to: Day };
}

/** This month at first. Chosen dates start as the last twelve months. */
export function useReportPeriod(): ReportPeriod {
  const today = useToday();
  const [choice, setChoice] = useState<PeriodChoice>({
    by: 'month',
    month: monthOf(today),
    from: addMonths(startOfMonth(today), -11),
    to: today,
  });
  const first = `${choice.month}-01`;
  const { from, to } = choice.by === 'month' ? { from: first, to: endOfMonth(first) } : choice;
  return {
    choice,
    choose: (change) => setChoice((chosen) => ({ ...chosen, ...change })),
    range: { from: from ?? undefined, to: to && to < today ? to : today },
  };
}
