import { z } from 'zod';
import { MANAGERS, STAFF } from '../roles';
import { amountOrZeroField, idField, idParams, pageOf, pageQuery, reasonField } from './fields';
import { route } from './route';

export const CHECK_KINDS = ['credit', 'id'] as const;
export type CheckKind = (typeof CHECK_KINDS)[number];

export const CHECK_LABELS: Record<CheckKind, string> = { credit: 'Credit check', id: 'ID check' };

export const checkSchema = z.object({
  id: z.string(),
  clientId: z.string(),
  kind: z.enum(CHECK_KINDS),
  /** An `error` is neither counted nor charged. */
  result: z.enum(['pass', 'fail', 'error']),
  score: z.int().nullable(),
  band: z.string().nullable(),
  providerRef: z.string().nullable(),
  fee: z.int(),
  feePaid: z.boolean(),
  feeWaivedReason: z.string().nullable(),
  /** The client's name, national ID or date of birth has changed since. */
  onOtherDetails: z.boolean(),
  month: z.string(),
  createdAt: z.string(),
});
export type Check = z.output<typeof checkSchema>;

export const quotaSchema = z.object({
  connected: z.boolean(),
  checkLimitPerMonth: z.int(),
  limitReached: z.boolean(),
  /** The provider refused a check today for a limit of its own. Checks are tried again from tomorrow. */
  providerLimitReached: z.boolean(),
  resetsOn: z.string(),
  /** What the client would owe for a check run now. */
  nextCheckFee: z.int(),
});
export type Quota = z.output<typeof quotaSchema>;

export const clientChecksSchema = pageOf(checkSchema).extend({
  /** The latest check of each kind that gave a result. */
  latestCredit: checkSchema.nullable(),
  latestId: checkSchema.nullable(),
  quota: quotaSchema,
});
export type ClientChecks = z.output<typeof clientChecksSchema>;

const newCheckSchema = z.object({
  id: idField,
  kind: z.enum(CHECK_KINDS, { error: 'Choose a credit check or an ID check' }),
  /** The fee that was shown. The check is refused if it would now cost more. */
  fee: amountOrZeroField.optional(),
});
export type NewCheck = z.output<typeof newCheckSchema>;

export const checkRoutes = {
  list: route({
    method: 'GET',
    path: '/clients/:id/checks',
    summary: "A client's checks, newest first, and whether another can be run",
    roles: STAFF,
    params: idParams,
    query: pageQuery,
    reply: clientChecksSchema,
  }),
  run: route({
    method: 'POST',
    path: '/clients/:id/checks',
    summary: 'Run a credit or ID check',
    roles: STAFF,
    params: idParams,
    body: newCheckSchema,
    reply: checkSchema,
  }),
  waiveFee: route({
    method: 'POST',
    path: '/checks/:id/waive',
    summary: "Waive a check's unpaid fee",
    roles: MANAGERS,
    params: idParams,
    body: z.object({ reason: reasonField }),
    reply: checkSchema,
  }),
};
