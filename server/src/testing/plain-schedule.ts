/** Schedules for `plain-book.ts`, which likewise share no code with the product. */

const DAY_MS = 86_400_000;
const PERIODS_IN_YEAR = { daily: 365, weekly: 52, fortnightly: 26, monthly: 12 };
const DAYS_APART = { daily: 1, weekly: 7, fortnightly: 14 };

export interface PlainTerms {
  principal: number;
  frequency: keyof typeof PERIODS_IN_YEAR;
  method: 'flat' | 'reducing_instalments' | 'reducing_principal' | 'interest_only';
  count: number;
  /** Hundredths of a percent, for a month or else for the whole term. */
  rate: number;
  forTerm?: boolean;
  noSundays?: boolean;
  roundTo?: number;
}

export interface PlainInstalment {
  day: number;
  due: number;
  interest: number;
}

const halfUp = (top: number, bottom: number): number => Math.floor((2 * top + bottom) / (2 * bottom));

function dueDaysOf({ frequency, count, noSundays }: PlainTerms, startDay: number): number[] {
  const start = new Date(startDay * DAY_MS);
  const inMonth = (months: number, date: number): number =>
    Date.UTC(start.getUTCFullYear(), start.getUTCMonth() + months, date) / DAY_MS;
  const days: number[] = [];
  for (let step = 1; days.length < count; step++) {
    const day =
      frequency === 'monthly'
        ? Math.min(inMonth(step, start.getUTCDate()), inMonth(step + 1, 0))
        : startDay + step * DAYS_APART[frequency];
    if (!noSundays || new Date(day * DAY_MS).getUTCDay() !== 0) days.push(day);
  }
  return days;
}

export function plainScheduleOf(terms: PlainTerms, startDay: number): PlainInstalment[] {
  const { principal, frequency, method, count, rate, roundTo } = terms;
  const days = dueDaysOf(terms, startDay);
  const lengths = days.map((day, index) => (frequency === 'daily' ? day - (days[index - 1] ?? startDay) : 1));
  const whole = 10_000 * PERIODS_IN_YEAR[frequency];
  const interestOn = (amount: number, periods: number): number => halfUp(amount * rate * 12 * periods, whole);
  const rounded = (amount: number, otherwise: (amount: number) => number): number =>
    roundTo ? Math.ceil(amount / roundTo) * roundTo : otherwise(amount);

  if (method === 'flat') {
    const allPeriods = lengths.reduce((sum, length) => sum + length);
    const interest = terms.forTerm ? halfUp(principal * rate, 10_000) : interestOn(principal, allPeriods);
    const total = principal + interest;
    const dueBy = (paid: number): number =>
      paid === count ? total : Math.min(total, paid * rounded(total / count, Math.floor));
    const interestBy = (paid: number): number => halfUp(interest * dueBy(paid), total);
    return days
      .map((day, index) => ({
        day,
        due: dueBy(index + 1) - dueBy(index),
        interest: interestBy(index + 1) - interestBy(index),
      }))
      .filter(({ due }) => due > 0);
  }

  const worthOfOnes = lengths.reduceRight(
    (worth, length) => (worth + 1) / (1 + (rate * 12 * length) / whole),
    0,
  );
  const level = rounded(principal / (method === 'reducing_instalments' ? worthOfOnes : count), Math.round);
  let left = principal;
  return days
    .map((day, index) => {
      const interest = interestOn(left, lengths[index] ?? 1);
      const usual = { reducing_instalments: level - interest, reducing_principal: level, interest_only: 0 }[
        method
      ];
      const repaid = index === count - 1 ? left : Math.max(0, Math.min(left, usual));
      left -= repaid;
      return { day, due: repaid + interest, interest };
    })
    .filter(({ due }) => due > 0);
}
