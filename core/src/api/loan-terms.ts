import { z } from 'zod';
import { FREQUENCIES } from '../due-dates';
import { MAX_INSTALMENTS, MAX_MONTHLY_RATE_PCT, MAX_TERM_MONTHS } from '../pricing';
import { INTEREST_METHODS } from '../schedule';
import { amountField } from './fields';

export const TERM_RANGE = `Enter a term of 1 to ${MAX_TERM_MONTHS} months`;
export const COUNT_RANGE = `Enter the number of payments, for at most ${MAX_TERM_MONTHS} months`;
export const RATE_RANGE = `Enter a rate of 0 to ${MAX_MONTHLY_RATE_PCT}%`;

export function percentField(max: number, range = `Enter 0 to ${max}%`): z.ZodNumber {
  return z
    .number({ error: range })
    .min(0, range)
    .max(max, range)
    .refine((rate) => Number(rate.toFixed(4)) === rate, 'Use at most 4 decimal places');
}

export const monthlyRateField = percentField(MAX_MONTHLY_RATE_PCT, RATE_RANGE);
export const termRateField = percentField(MAX_MONTHLY_RATE_PCT * MAX_TERM_MONTHS);
export const instalmentCountField = z
  .int({ error: COUNT_RANGE })
  .min(1, COUNT_RANGE)
  .max(MAX_INSTALMENTS, COUNT_RANGE);

/** A loan with no type: flat interest, paid monthly. */
export const monthlyTermsSchema = z.object({
  principal: amountField,
  termMonths: z.int({ error: TERM_RANGE }).min(1, TERM_RANGE).max(MAX_TERM_MONTHS, TERM_RANGE),
  monthlyRatePct: monthlyRateField,
});
export type MonthlyTerms = z.output<typeof monthlyTermsSchema>;

/** What an application copies from its loan type, and an account from its application. */
export const typeTermsSchema = z.object({
  frequency: z.enum(FREQUENCIES),
  /** 1 is Monday and 7 is Sunday. */
  skipWeekdays: z.array(z.int()),
  method: z.enum(INTEREST_METHODS),
  /** Flat, for the whole term. */
  termRatePct: z.number().nullable(),
  roundTo: z.int().nullable(),
  /** Of the principal, kept back from the payout. */
  fee: z.object({ pct: z.number(), flat: z.int() }).nullable(),
  penalty: z.object({ pct: z.number(), graceDays: z.int() }).nullable(),
  /** Whether paying off early saves interest. */
  rebate: z.boolean(),
  savingsMultiple: z.number().nullable(),
});
export type TypeTerms = z.output<typeof typeTermsSchema>;

/** All that a schedule and its cost follow from. */
export const loanTermsSchema = typeTermsSchema.extend({
  principal: z.int(),
  instalmentCount: z.int(),
  /** For a loan that is not monthly, the months that it lasts, rounded up. */
  termMonths: z.int(),
  /** With `termRatePct` or `instalmentAmount`, what that comes to. */
  monthlyRatePct: z.number(),
  instalmentAmount: z.int().nullable(),
  firstDueOn: z.string().nullable(),
  /** What `fee` comes to. */
  feeAmount: z.int(),
  /** A sale's cash price is this and the principal. */
  deposit: z.int(),
});
export type LoanTerms = z.output<typeof loanTermsSchema>;
