import { OVERDUE_BANDS, PAR_DAYS, type Portfolio, type ReportFigures, sharePct, sum } from '@lending/core';
import type { Position } from './queries';

export function total<K extends string>(rows: Record<K, number>[], key: K): number {
  return sum(rows.map((row) => row[key]));
}

function overdueMoreThan(positions: Position[], days: number): Position[] {
  return positions.filter(({ band }) => (OVERDUE_BANDS[band - 1]?.fromDays ?? 0) > days);
}

/** The figures that describe one day's book. Home and the report both show these. */
export function standingFigures(
  positions: Position[],
): Omit<ReportFigures, 'disbursed' | 'collected' | `rescheduled${string}`> {
  const outstanding = total(positions, 'balance');
  const atRisk = total(overdueMoreThan(positions, PAR_DAYS), 'balance');
  const [openCount, defaultedCount] = [total(positions, 'count'), total(positions, 'defaultedCount')];
  return {
    outstanding,
    principalOutstanding: total(positions, 'principal'),
    atRisk,
    openCount,
    overdueCount: total(overdueMoreThan(positions, 0), 'count'),
    defaultedCount,
    par30Pct: sharePct(atRisk, outstanding),
    defaultRatePct: sharePct(defaultedCount, openCount),
  };
}

export function arrearsByAge(positions: Position[]): Portfolio['arrears'] {
  return OVERDUE_BANDS.map(({ label }, index) => {
    const inBand = positions.filter(({ band }) => band === index + 1);
    return { label, count: total(inBand, 'count'), balance: total(inBand, 'balance') };
  });
}
