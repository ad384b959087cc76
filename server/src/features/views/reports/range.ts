import { type Day, fieldRefusal, type ReportRange } from '@lending/core';
import type { DayRange } from '../collections/queries';

/** From the beginning and through today, unless the query is narrower. */
export function daysAskedFor({ from = '', to }: ReportRange, today: Day): DayRange {
  if (from > today) throw fieldRefusal('from', 'The first day cannot be after today');
  return { from, to: to && to < today ? to : today };
}
