import type { LoanType, LoanTypeFields } from './api/loan-types';

export type FieldProblems = Partial<Record<string, string>>;

/** The fields as they are kept: what was left out has its default, and a fee or penalty of nothing is none. */
export function loanTypeOf(fields: LoanTypeFields): Omit<LoanType, 'id'> {
  const { name, product, frequency, method, fee, penalty } = fields;
  return {
    name,
    product,
    frequency,
    skipWeekdays: [...new Set(fields.skipWeekdays)].sort(),
    method,
    monthlyRatePct: fields.monthlyRatePct ?? null,
    termRatePct: fields.termRatePct ?? null,
    roundTo: fields.roundTo ?? null,
    fee: fee?.pct || fee?.flat ? { pct: fee.pct ?? 0, flat: fee.flat ?? 0 } : null,
    penalty: penalty?.pct ? { pct: penalty.pct, graceDays: penalty.graceDays ?? 0 } : null,
    rebate: fields.rebate ?? method !== 'flat',
    savingsMultiple: fields.savingsMultiple ?? null,
    minPrincipal: fields.minPrincipal ?? null,
    maxPrincipal: fields.maxPrincipal ?? null,
    minInstalments: fields.minInstalments ?? null,
    maxInstalments: fields.maxInstalments ?? null,
    minRatePct: fields.minRatePct ?? null,
    maxRatePct: fields.maxRatePct ?? null,
    active: fields.active ?? true,
  };
}

export function rateFieldOf(type: Pick<LoanType, 'termRatePct'> | null): 'monthlyRatePct' | 'termRatePct' {
  return type?.termRatePct == null ? 'monthlyRatePct' : 'termRatePct';
}

/** Whether an application may name a rate of its own. */
export function isRateOpen(type: LoanType | null): boolean {
  return !type || type.minRatePct !== null || type.maxRatePct !== null;
}

const BOUNDS = [
  ['minPrincipal', 'maxPrincipal'],
  ['minInstalments', 'maxInstalments'],
  ['minRatePct', 'maxRatePct'],
] as const;

/** A message for each field that does not fit the others, or the organization's highest rate. */
export function loanTypeProblems(type: Omit<LoanType, 'id'>, maxMonthlyRatePct: number): FieldProblems {
  const problems: FieldProblems = {};
  const field = rateFieldOf(type);
  const rate = type[field];
  const tooHigh = `The highest allowed is ${maxMonthlyRatePct}% a month`;
  if (rate === null) problems.monthlyRatePct = 'Enter a rate';
  else if (field === 'termRatePct' && type.monthlyRatePct !== null)
    problems[field] = 'Give a rate by the month or for the whole term, not both';
  else if (field === 'termRatePct' && type.method !== 'flat')
    problems[field] = 'Only a flat loan can have a rate for the whole term';
  else if (field === 'monthlyRatePct' && rate > maxMonthlyRatePct) problems[field] = tooHigh;
  else if (rate < (type.minRatePct ?? 0) || rate > (type.maxRatePct ?? rate))
    problems[field] = 'This is outside the lowest and highest rate that you set';
  if (field === 'monthlyRatePct' && (type.maxRatePct ?? 0) > maxMonthlyRatePct) problems.maxRatePct = tooHigh;
  if (type.frequency !== 'daily' && type.skipWeekdays.length > 0)
    problems.skipWeekdays = 'Only a daily loan can skip days';
  if (type.product === 'credit_sale' && type.fee)
    problems.fee = 'A sale has no payout to keep a fee from. Put it in the price';
  for (const [low, high] of BOUNDS) {
    if ((type[low] ?? 0) > (type[high] ?? Infinity)) problems[high] = 'This is below the lowest that you set';
  }
  return problems;
}
