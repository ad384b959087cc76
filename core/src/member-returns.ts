import { addMonths, type Day, endOfMonth, formatDay, startOfMonth } from './calendar';
import { partOf, percentOf, productOf, ratio, ratioOfPct, shareOut, sum } from './money';

export const RETURN_BASES = ['closing', 'monthly', 'pool'] as const;
export type ReturnBasis = (typeof RETURN_BASES)[number];

export const MAX_RETURN_MONTHS = 36;

export interface ReturnTerms {
  basis: ReturnBasis;
  from: Day;
  to: Day;
  yearlyRatePct?: number | null;
  pool?: number | null;
  taxPct?: number | null;
}

export interface ReturnFigures {
  gross: number;
  tax: number;
  net: number;
}

export function monthEndsOf({ from, to }: Pick<ReturnTerms, 'from' | 'to'>): Day[] {
  const ends: Day[] = [];
  for (let month = startOfMonth(from); month <= to; month = addMonths(month, 1)) ends.push(endOfMonth(month));
  return ends;
}

/** "Jan 2026 to Dec 2026" */
export function periodWords({ from, to }: Pick<ReturnTerms, 'from' | 'to'>): string {
  const [first, last] = [from, to].map((day) => formatDay(day).replace(/^\d+ /, ''));
  return first === last ? `${first}` : `${first} to ${last}`;
}

/** A message for each field at fault. The form and the server both ask here. */
export function returnProblems(terms: ReturnTerms, today: Day): Record<string, string> {
  const { basis, from, to, yearlyRatePct, pool } = terms;
  const problems: Record<string, string> = {};
  if (from !== startOfMonth(from)) problems.from = 'Start on the first day of a month';
  if (to !== endOfMonth(to)) problems.to = 'End on the last day of a month';
  else if (to >= today) problems.to = 'End with a month that is over';
  else if (to < from) problems.to = 'The last month cannot be before the first';
  else if (to >= addMonths(from, MAX_RETURN_MONTHS))
    problems.to = `A period is at most ${MAX_RETURN_MONTHS} months`;
  if (basis === 'pool') {
    if (!pool) problems.pool = 'Enter the sum to share';
    if (yearlyRatePct != null) problems.yearlyRatePct = 'A pool has no rate';
  } else {
    if (!yearlyRatePct) problems.yearlyRatePct = 'Enter a rate above 0';
    if (pool != null) problems.pool = 'Give a rate or a pool, not both';
  }
  return problems;
}

/** `holdings` has, for each member, the pot's balance at the end of each month of the period. */
export function returnsOn(terms: ReturnTerms, holdings: readonly (readonly number[])[]): ReturnFigures[] {
  const { basis, yearlyRatePct, pool, taxPct } = terms;
  // A back-dated reversal can leave a past month below zero, and nobody is charged for that.
  const weights = holdings.map((balances) =>
    basis === 'closing'
      ? Math.max(balances.at(-1) ?? 0, 0) * balances.length
      : sum(balances.map((balance) => Math.max(balance, 0))),
  );
  const monthlyRate = productOf(ratioOfPct(yearlyRatePct ?? 0), ratio(1, 12));
  const grosses =
    basis === 'pool' ? shareOut(pool ?? 0, weights) : weights.map((weight) => partOf(weight, monthlyRate));
  return grosses.map((gross) => {
    const tax = percentOf(gross, taxPct ?? 0);
    return { gross, tax, net: gross - tax };
  });
}
