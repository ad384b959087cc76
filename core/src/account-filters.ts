import { PAR_DAYS, type Standing } from './arrears';
import { addDays, type Day } from './calendar';

export const ACCOUNT_FILTERS = [
  'open',
  'due_today',
  'due_week',
  'overdue',
  'overdue_1_30',
  'overdue_31_60',
  'overdue_61_90',
  'overdue_90_plus',
  'at_risk',
  'defaulted',
  'closed',
] as const;
export type AccountFilter = (typeof ACCOUNT_FILTERS)[number];

/** Both ends count. A missing end is open. */
export interface DayRange {
  from?: Day;
  to: Day;
}

const DAYS_OVERDUE: Partial<Record<AccountFilter, { least: number; most?: number }>> = {
  overdue: { least: 1 },
  overdue_1_30: { least: 1, most: 30 },
  overdue_31_60: { least: 31, most: 60 },
  overdue_61_90: { least: 61, most: 90 },
  overdue_90_plus: { least: 91 },
  at_risk: { least: PAR_DAYS + 1 },
};

/** For an arrears filter, the days on which an account's oldest unpaid instalment must have fallen due. */
export function arrearsRangeOf(filter: AccountFilter | undefined, today: Day): DayRange | null {
  const days = filter && DAYS_OVERDUE[filter];
  if (!days) return null;
  return { from: days.most ? addDays(today, -days.most) : undefined, to: addDays(today, -days.least) };
}

/** For a due filter, the days on which an unpaid instalment must fall. A week is today and the next six days. */
export function dueRangeOf(filter: AccountFilter | undefined, today: Day): Required<DayRange> | null {
  if (filter === 'due_today') return { from: today, to: today };
  return filter === 'due_week' ? { from: today, to: addDays(today, 6) } : null;
}

/** The figure that an account's row shows under a filter, which is also what the list's total adds up. */
export function listedFigureOf(
  filter: AccountFilter,
): keyof Pick<Standing, 'nextDueAmount' | 'overdueAmount' | 'toCollect'> | 'balance' {
  if (filter === 'open') return 'toCollect';
  if (filter === 'due_today' || filter === 'due_week') return 'nextDueAmount';
  return filter.startsWith('overdue') ? 'overdueAmount' : 'balance';
}
