import { z } from 'zod';
import { MANAGERS } from '../roles';
import { amountField, idParams, optionalTextField, pageOf, pageQuery, reasonField } from './fields';
import { paymentSchema } from './payments';
import { route } from './route';
import { seenOf } from './seen';

export const stuckPaymentSchema = paymentSchema.extend({
  trouble: z.enum(['unanswered', 'unverified', 'mismatched', 'partly_reversed', 'other_fee']),
  /** What the provider last said. */
  detail: z.string().nullable(),
  providerReference: z.string().nullable(),
  /** What the provider says left the wallet, where that differs from the total. */
  movedAmount: z.int().nullable(),
  since: z.string(),
});
export type StuckPayment = z.output<typeof stuckPaymentSchema>;

const resolveBody = z.object({
  outcome: z.enum(['received', 'not_received'], { error: 'Choose what the provider told you' }),
  reason: reasonField,
  /** What left the wallet. Needed for a mismatch that was received. */
  total: amountField.optional(),
  /** The provider's own. Needed where the gateway has given none. */
  reference: optionalTextField(100).optional(),
  seen: seenOf(stuckPaymentSchema, ['trouble']),
});
export type ResolveStuckBody = z.output<typeof resolveBody>;

export const stuckPaymentRoutes = {
  list: route({
    method: 'GET',
    path: '/stuck-payments',
    summary: 'Mobile money payments that the gateway has not brought to a clear end, oldest first',
    roles: MANAGERS,
    query: pageQuery,
    reply: pageOf(stuckPaymentSchema),
  }),
  resolve: route({
    method: 'POST',
    path: '/stuck-payments/:id/resolve',
    summary: "Record what the provider's statement or support desk says about one",
    roles: MANAGERS,
    sensitive: true,
    params: idParams,
    body: resolveBody,
    reply: paymentSchema,
  }),
};
