import { type PaidInstalment, unpaidOf } from './allocation';
import { addDays, type Day, daysBetween } from './calendar';
import { sum } from './money';

/** An account is at risk from the day after it is this many days overdue. */
export const PAR_DAYS = 30;

/** How arrears are grouped by age. Both ends are included. */
export const OVERDUE_BANDS = [
  { fromDays: 1, toDays: PAR_DAYS, label: '1–30 days' },
  { fromDays: PAR_DAYS + 1, toDays: 60, label: '31–60 days' },
  { fromDays: 61, toDays: 90, label: '61–90 days' },
  { fromDays: 91, toDays: null, label: 'Over 90 days' },
] as const;

export function oldestUnpaid<T extends PaidInstalment>(instalments: readonly T[]): T | undefined {
  return instalments.find((instalment) => unpaidOf(instalment) > 0);
}

/** Due today is 0 days overdue. */
export function daysOverdue(oldestUnpaidDueDate: Day | null | undefined, today: Day): number {
  return oldestUnpaidDueDate ? Math.max(0, daysBetween(oldestUnpaidDueDate, today)) : 0;
}

/** "This week" is today and the next six days. */
export function endOfDueWeek(today: Day): Day {
  return addDays(today, 6);
}

export interface Standing {
  daysOverdue: number;
  overdueAmount: number;
  /** The overdue instalments, a part-paid one included. */
  paymentsBehind: number;
  dueToday: number;
  dueThisWeek: number;
  /** The first unpaid instalment that is not yet overdue. */
  nextDueDate: Day | null;
  nextDueAmount: number;
  /** What to ask for: everything due up to today with any penalties, or else the rest of the next instalment. */
  toCollect: number;
}

export function standingOf(instalments: readonly PaidInstalment[], today: Day, penaltiesDue = 0): Standing {
  const late = instalments.filter(({ dueDate }) => dueDate < today).map(unpaidOf);
  const overdueAmount = sum(late);
  const coming = instalments.filter(({ dueDate }) => dueDate >= today);
  const dueThrough = (day: Day): number => sum(coming.filter(({ dueDate }) => dueDate <= day).map(unpaidOf));
  const next = oldestUnpaid(coming);
  const nextDueAmount = next ? unpaidOf(next) : 0;
  const dueToday = dueThrough(today);
  return {
    daysOverdue: daysOverdue(oldestUnpaid(instalments)?.dueDate, today),
    overdueAmount,
    paymentsBehind: late.filter((unpaid) => unpaid > 0).length,
    dueToday,
    dueThisWeek: dueThrough(endOfDueWeek(today)),
    nextDueDate: next?.dueDate ?? null,
    nextDueAmount,
    toCollect: overdueAmount + dueToday + penaltiesDue || nextDueAmount,
  };
}
