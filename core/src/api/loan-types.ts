import { z } from 'zod';
import { PRODUCTS } from '../applications';
import { FREQUENCIES } from '../due-dates';
import { ADMINS, STAFF } from '../roles';
import { INTEREST_METHODS } from '../schedule';
import { amountField, amountOrZeroField, idParams, nameField, pageOf, pageQuery } from './fields';
import {
  instalmentCountField,
  monthlyRateField,
  percentField,
  termRateField,
  typeTermsSchema,
} from './loan-terms';
import { route } from './route';
import { seenOf } from './seen';

export const productField = z.enum(PRODUCTS, { error: 'Choose cash loan or credit sale' });

export const loanTypeSchema = typeTermsSchema.extend({
  id: z.string(),
  name: z.string(),
  product: z.enum(PRODUCTS),
  /** It has this or `termRatePct`. */
  monthlyRatePct: z.number().nullable(),
  minPrincipal: z.int().nullable(),
  maxPrincipal: z.int().nullable(),
  minInstalments: z.int().nullable(),
  maxInstalments: z.int().nullable(),
  /** With either of these, an application may name its own rate. They are by the month or the term, as the rate is. */
  minRatePct: z.number().nullable(),
  maxRatePct: z.number().nullable(),
  /** False once retired. */
  active: z.boolean(),
});
export type LoanType = z.output<typeof loanTypeSchema>;

const WEEKDAY = 'Choose days from 1, for Monday, to 7';
const GRACE_RANGE = 'Enter 0 to 365 days';
const MULTIPLE_RANGE = 'Enter a number above 0 and up to 100';

export const loanTypeFields = z.object({
  name: nameField("the loan type's name", 60),
  product: productField,
  frequency: z.enum(FREQUENCIES, { error: 'Choose how often it is paid' }),
  skipWeekdays: z
    .array(z.int(WEEKDAY).min(1, WEEKDAY).max(7, WEEKDAY))
    .max(6, 'Leave at least one day with a payment')
    .optional(),
  method: z.enum(INTEREST_METHODS, { error: 'Choose how interest is worked out' }),
  monthlyRatePct: monthlyRateField.nullish(),
  termRatePct: termRateField.nullish(),
  roundTo: amountField.nullish(),
  fee: z.object({ pct: percentField(99).nullish(), flat: amountOrZeroField.nullish() }).nullish(),
  penalty: z
    .object({
      pct: percentField(100),
      graceDays: z.int(GRACE_RANGE).min(0, GRACE_RANGE).max(365, GRACE_RANGE).nullish(),
    })
    .nullish(),
  rebate: z.boolean().optional(),
  savingsMultiple: z
    .number(MULTIPLE_RANGE)
    .positive(MULTIPLE_RANGE)
    .max(100, MULTIPLE_RANGE)
    .refine((times) => Number(times.toFixed(2)) === times, 'Use at most 2 decimal places')
    .nullish(),
  minPrincipal: amountField.nullish(),
  maxPrincipal: amountField.nullish(),
  minInstalments: instalmentCountField.nullish(),
  maxInstalments: instalmentCountField.nullish(),
  minRatePct: termRateField.nullish(),
  maxRatePct: termRateField.nullish(),
  active: z.boolean().optional(),
});
export type LoanTypeFields = z.output<typeof loanTypeFields>;

const loanTypeEdits = loanTypeFields
  .partial()
  .extend({ seen: seenOf(loanTypeSchema, loanTypeFields.keyof().options) });
export type LoanTypeEdits = z.output<typeof loanTypeEdits>;

export const loanTypeRoutes = {
  list: route({
    method: 'GET',
    path: '/loan-types',
    summary: "The organization's loan types by name, retired ones included",
    roles: STAFF,
    query: pageQuery,
    reply: pageOf(loanTypeSchema),
  }),
  get: route({
    method: 'GET',
    path: '/loan-types/:id',
    summary: 'One loan type',
    roles: STAFF,
    params: idParams,
    reply: loanTypeSchema,
  }),
  create: route({
    method: 'POST',
    path: '/loan-types',
    summary: 'Add a loan type, with either `monthlyRatePct` or, if it is flat, `termRatePct`',
    roles: ADMINS,
    body: loanTypeFields,
    reply: loanTypeSchema,
  }),
  edit: route({
    method: 'PATCH',
    path: '/loan-types/:id',
    summary:
      'Change a loan type, or retire it with `active: false`. No application or account changes with it',
    roles: ADMINS,
    params: idParams,
    body: loanTypeEdits,
    reply: loanTypeSchema,
  }),
};
