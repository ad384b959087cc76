import { z } from 'zod';
import { STAFF } from '../roles';
import { dayField, idField, pageOf, pageQuery } from './fields';
import { PAYMENT_CHANNELS } from './payments';
import { portfolioQuery } from './portfolios';
import { route } from './route';

/** A repayment, or the reversal of one, as the ledger has it. */
export const collectionSchema = z.object({
  number: z.int(),
  kind: z.enum(['payment', 'reversal']),
  /** Negative for a reversal. */
  amount: z.int(),
  day: z.string(),
  /** These two are null where a member's pot paid, and then there is no payment either. */
  channel: z.enum(PAYMENT_CHANNELS).nullable(),
  receiptNo: z.string().nullable(),
  /** These two are null once the client has moved out of the caller's branches. */
  paymentId: z.string().nullable(),
  clientName: z.string().nullable(),
});
export type Collection = z.output<typeof collectionSchema>;

/** Stands in for a staff member's id where customers paid by themselves. */
export const NO_RECORDER = 'none';

const collectedShareSchema = z.object({
  recordedBy: z.string(),
  recordedByName: z.string().nullable(),
  channel: z.enum(PAYMENT_CHANNELS).nullable(),
  amount: z.int(),
});
export type CollectedShare = z.output<typeof collectedShareSchema>;

export const collectionRoutes = {
  list: route({
    method: 'GET',
    path: '/collections',
    summary:
      "One day's repayments and reversals, with their total and, on the first page, the day's `shares` by person and channel",
    roles: STAFF,
    query: pageQuery.extend({
      day: dayField.optional(),
      branchId: idField.optional(),
      ...portfolioQuery.shape,
      recordedBy: idField.or(z.literal(NO_RECORDER)).optional(),
      channel: z.enum(PAYMENT_CHANNELS).optional(),
    }),
    reply: pageOf(collectionSchema).extend({
      day: z.string(),
      total: z.number(),
      shares: z.array(collectedShareSchema),
    }),
  }),
};
