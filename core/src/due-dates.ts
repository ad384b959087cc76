import { addDays, addMonths, type Day, daysBetween } from './calendar';
import { type Ratio, ratio } from './money';

export const FREQUENCIES = ['daily', 'weekly', 'fortnightly', 'monthly'] as const;
export type Frequency = (typeof FREQUENCIES)[number];

export const PERIODS_IN_YEAR: Record<Frequency, number> = {
  daily: 365,
  weekly: 52,
  fortnightly: 26,
  monthly: 12,
};

const LATER: Record<Frequency, (day: Day, periods: number) => Day> = {
  daily: addDays,
  weekly: (day, periods) => addDays(day, 7 * periods),
  fortnightly: (day, periods) => addDays(day, 14 * periods),
  monthly: addMonths,
};

/** When a loan's instalments fall due. Left out, it is monthly from the day the loan starts. */
export interface Rhythm {
  frequency?: Frequency;
  /** For a daily loan, the days with no instalment. At least one day of the week remains. */
  skipWeekdays?: readonly number[] | null;
  /** Later dates count from it. If the loan starts on or after it, the first of those still to come takes its place. */
  firstDueOn?: Day | null;
}

export interface InterestPeriod {
  dueDate: Day;
  /** How many periods of interest it bears: more than one across skipped days, and any share of one at the start. */
  length: Ratio;
}

/** 1 is Monday and 7 is Sunday. */
export function weekdayOf(day: Day): number {
  return new Date(day).getUTCDay() || 7;
}

export function isSkipped({ frequency, skipWeekdays }: Rhythm, day: Day): boolean {
  return frequency === 'daily' && !!skipWeekdays?.includes(weekdayOf(day));
}

/** A payout can arrive later than was planned, and the client's payday still holds. */
function firstDueAfter({ frequency = 'monthly', firstDueOn }: Rhythm, startsOn: Day): Day | undefined {
  if (!firstDueOn) return undefined;
  let periods = 0;
  while (LATER[frequency](firstDueOn, periods) <= startsOn) periods++;
  return LATER[frequency](firstDueOn, periods);
}

function dailyPeriods(rhythm: Rhythm, count: number, startsOn: Day): InterestPeriod[] {
  const periods: InterestPeriod[] = [];
  // Counted in numbers, since reading a date costs more than all the rest of a long preview.
  const [weekday, firstDueOn] = [weekdayOf(startsOn), firstDueAfter(rhythm, startsOn)];
  let previous = 0;
  for (let days = firstDueOn ? daysBetween(startsOn, firstDueOn) : 1; periods.length < count; days++) {
    if (rhythm.skipWeekdays?.includes(((weekday + days - 1) % 7) + 1)) continue;
    periods.push({ dueDate: addDays(startsOn, days), length: ratio(days - previous) });
    previous = days;
  }
  return periods;
}

export function interestPeriodsOf(rhythm: Rhythm, count: number, startsOn: Day): InterestPeriod[] {
  const { frequency = 'monthly' } = rhythm;
  if (new Set(rhythm.skipWeekdays).size >= 7) throw new RangeError('Every day is skipped');
  if (frequency === 'daily') return dailyPeriods(rhythm, count, startsOn);

  const later = LATER[frequency];
  const firstDueOn = firstDueAfter(rhythm, startsOn);
  const whole = ratio(1);
  const first = firstDueOn
    ? ratio(daysBetween(startsOn, firstDueOn), daysBetween(startsOn, later(startsOn, 1)))
    : whole;
  return Array.from({ length: count }, (_, index) => ({
    // Always counted from one day, so that 31 January gives 28 February and then 31 March.
    dueDate: firstDueOn ? later(firstDueOn, index) : later(startsOn, index + 1),
    length: index === 0 ? first : whole,
  }));
}

/** In periods. Only the first can be a fraction, so the denominator stays small. */
export function totalLengthOf(periods: readonly InterestPeriod[]): Ratio {
  return periods.map(({ length }) => length).reduce(([a, b], [c, d]) => [a * d + c * b, b * d]);
}
