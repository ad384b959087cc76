import { z } from 'zod';
import { CUSTOMERS, STAFF } from '../roles';
import { amountField, idField, idParams } from './fields';
import { route } from './route';
import { seenOf } from './seen';

export const paymentRequestSchema = z.object({
  id: z.string(),
  accountId: z.string(),
  accountNo: z.string(),
  amount: z.int(),
  /** What is left of it after payments made since, by any channel. */
  unpaid: z.int(),
  status: z.enum(['waiting', 'paid', 'declined', 'replaced', 'expired']),
  askedByName: z.string(),
  createdAt: z.string(),
  expiresAt: z.string(),
});
export type PaymentRequest = z.output<typeof paymentRequestSchema>;

const askBody = z.object({
  id: idField,
  amount: amountField.optional(),
  seen: seenOf(z.object({ balance: z.int() }), ['balance']),
});
export type AskBody = z.output<typeof askBody>;

export const paymentRequestRoutes = {
  ask: route({
    method: 'POST',
    path: '/accounts/:id/payment-requests',
    summary: "Put a request on the customer's Home for 24 hours. They approve it through checkout",
    roles: STAFF,
    params: idParams,
    body: askBody,
    reply: paymentRequestSchema,
  }),
  latest: route({
    method: 'GET',
    path: '/accounts/:id/payment-requests/latest',
    summary: 'Whether the client can be sent a request, and what became of the last one',
    roles: STAFF,
    params: idParams,
    reply: z.object({ usesApp: z.boolean(), request: paymentRequestSchema.nullable() }),
  }),
  decline: route({
    method: 'POST',
    path: '/payment-requests/:id/decline',
    summary: 'Decline a request to pay',
    roles: CUSTOMERS,
    params: idParams,
    reply: paymentRequestSchema,
  }),
};
