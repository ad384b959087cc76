import type { LoanTerms } from './api/loan-terms';
import type { Frequency } from './due-dates';
import { groupThousands } from './money';
import type { InterestMethod } from './schedule';

export const FREQUENCY_LABELS: Record<Frequency, string> = {
  daily: 'Daily',
  weekly: 'Weekly',
  fortnightly: 'Fortnightly',
  monthly: 'Monthly',
};

export const METHOD_LABELS: Record<InterestMethod, string> = {
  flat: 'Flat',
  reducing_instalments: 'Reducing, equal instalments',
  reducing_principal: 'Reducing, equal principal',
  interest_only: 'Interest only',
};

/** From Monday, which is day 1. */
export const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
] as const;

/** "30 daily payments", "1 payment" */
export function paymentsWords(count: number, frequency: Frequency): string {
  return count === 1 ? '1 payment' : `${groupThousands(count)} ${frequency} payments`;
}

/** "4 months", "30 daily payments" */
export function termsWords({
  frequency,
  instalmentCount,
}: Pick<LoanTerms, 'frequency' | 'instalmentCount'>): string {
  if (frequency !== 'monthly') return paymentsWords(instalmentCount, frequency);
  return instalmentCount === 1 ? '1 month' : `${instalmentCount} months`;
}

type Rate = Pick<LoanTerms, 'method' | 'termRatePct'> & {
  monthlyRatePct: number | null;
  instalmentAmount?: number | null;
};

/** "5% a month", "20% for the term", "1% a month on the reducing balance" */
export function rateWords({ method, monthlyRatePct, termRatePct, instalmentAmount }: Rate): string {
  if (termRatePct !== null) return `${termRatePct}% for the term`;
  if (instalmentAmount) return `about ${Number(monthlyRatePct?.toFixed(1))}% a month`;
  if (method === 'flat') return `${monthlyRatePct}% a month`;
  return `${monthlyRatePct}% a month${method === 'interest_only' ? ', interest only' : ' on the reducing balance'}`;
}

/** "Saturdays and Sundays" */
export function skippedDaysWords(skipWeekdays: readonly number[]): string {
  return skipWeekdays
    .map((day) => `${WEEKDAY_NAMES[day - 1]}s`)
    .join(', ')
    .replace(/, (\w+)$/, ' and $1');
}

/** "5% of what is over 3 days late, once for each instalment" */
export function penaltyWords({ pct, graceDays }: NonNullable<LoanTerms['penalty']>): string {
  const late = graceDays === 0 ? 'late' : `over ${graceDays} ${graceDays === 1 ? 'day' : 'days'} late`;
  return `${pct}% of what is ${late}, once for each instalment`;
}
