import groupBy from 'lodash/groupBy';
import moment from 'moment';
import { addDays, type Day, daysBetween, formatDay, type Portfolio, sum } from '@lending/core';

interface Period {
  label: string;
  longLabel: string;
  disbursed: number;
  collected: number;
}

const DAYS_BY_DAY = 14;
const DAYS_BY_WEEK = 92;
const DAYS_BY_MONTH = 3 * 366;

/** Groups a report's days into few enough periods to draw, quiet ones included. Weeks count from the first day. */
export function periodsOf({ from, to, days }: Pick<Portfolio, 'from' | 'to' | 'days'>): Period[] {
  const first = from ?? days[0]?.day ?? to;
  const length = daysBetween(first, to) + 1;
  const unit =
    length <= DAYS_BY_DAY
      ? 'day'
      : length <= DAYS_BY_WEEK
        ? 'week'
        : length <= DAYS_BY_MONTH
          ? 'month'
          : 'year';
  const origin = unit === 'week' ? moment.utc(first) : moment.utc(first).startOf(unit);
  const placeOf = (day: Day): number => moment.utc(day).diff(origin, unit);
  const groups = groupBy(days, ({ day }) => placeOf(day));

  return Array.from({ length: placeOf(to) + 1 }, (_, place) => {
    const start = origin.clone().add(place, unit);
    const startDay = start.format('YYYY-MM-DD');
    const weekEnd = [addDays(startDay, 6), to].sort()[0] ?? to;
    const labels = {
      day: [start.format('D MMM'), formatDay(startDay)],
      week: [start.format('D MMM'), `${start.format('D MMM')} to ${formatDay(weekEnd)}`],
      month: [start.format('MMM'), start.format('MMMM YYYY')],
      year: [start.format('YYYY'), start.format('YYYY')],
    } as const;
    const inside = groups[place] ?? [];
    return {
      label: labels[unit][0],
      longLabel: labels[unit][1],
      disbursed: sum(inside.map(({ disbursed }) => disbursed)),
      collected: sum(inside.map(({ collected }) => collected)),
    };
  });
}
