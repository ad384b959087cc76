import { endOfDueWeek, OVERDUE_BANDS, PAR_DAYS, type Standing } from './arrears';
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

const [FIRST_BAND, SECOND_BAND, THIRD_BAND, LAST_BAND] = OVERDUE_BANDS;

const DAYS_OVERDUE: Partial<Record<AccountFilter, { fromDays: number; toDays: number | null }>> = {
  overdue: { fromDays: 1, toDays: null },
  overdue_1_30: FIRST_BAND,
  overdue_31_60: SECOND_BAND,
  overdue_61_90: THIRD_BAND,
  overdue_90_plus: LAST_BAND,
  at_risk: { fromDays: PAR_DAYS + 1, toDays: null },
};

export const ACCOUNT_FILTER_LABELS: Record<AccountFilter, string> = {
  open: 'Open',
  due_today: 'Due today',
  due_week: 'Due this week',
  overdue: 'Overdue',
  overdue_1_30: FIRST_BAND.label,
  overdue_31_60: SECOND_BAND.label,
  overdue_61_90: THIRD_BAND.label,
  overdue_90_plus: LAST_BAND.label,
  at_risk: 'At risk',
  defaulted: 'Defaulted',
  closed: 'Closed',
};

/** For an arrears filter, the days on which an account's oldest unpaid instalment must have fallen due. */
export function arrearsRangeOf(filter: AccountFilter | undefined, today: Day): DayRange | null {
  const days = filter && DAYS_OVERDUE[filter];
  if (!days) return null;
  return { from: days.toDays ? addDays(today, -days.toDays) : undefined, to: addDays(today, -days.fromDays) };
}

/** For a due filter, the days on which an unpaid instalment must fall. */
export function dueRangeOf(filter: AccountFilter | undefined, today: Day): Required<DayRange> | null {
  if (filter === 'due_today') return { from: today, to: today };
  return filter === 'due_week' ? { from: today, to: endOfDueWeek(today) } : null;
}

/** The figure that an account's row shows under a filter, which is also what the list's total adds up. */
export function listedFigureOf(
  filter: AccountFilter,
): keyof Pick<Standing, 'dueToday' | 'dueThisWeek' | 'overdueAmount' | 'toCollect'> | 'balance' {
  if (filter === 'open') return 'toCollect';
  if (filter === 'due_today') return 'dueToday';
  if (filter === 'due_week') return 'dueThisWeek';
  return filter.startsWith('overdue') ? 'overdueAmount' : 'balance';
}
