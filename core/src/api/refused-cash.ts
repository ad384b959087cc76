import { z } from 'zod';
import { MANAGERS, STAFF } from '../roles';
import { idField, idParams, noteField, pageOf, pageQuery } from './fields';
import { route } from './route';
import { seenOf } from './seen';

export const refusedCashSchema = z.object({
  /** The id that the phone gave the payment. It becomes the payment's id once applied or moved. */
  id: z.string(),
  provisionalCode: z.string(),
  /** Null, like `accountId` and `balance`, where the server has no such account. */
  clientId: z.string().nullable(),
  clientName: z.string(),
  accountId: z.string().nullable(),
  accountNo: z.string(),
  /** The account's balance now. */
  balance: z.int().nullable(),
  /** All the cash, of which `feesIncluded` was meant for check fees. */
  amount: z.int(),
  feesIncluded: z.int(),
  /** The part of `amount` that was meant for the client's pots. */
  forPots: z.int(),
  paidOn: z.string(),
  /** Why it was refused. */
  reason: z.string(),
  recordedBy: z.string(),
  recordedByName: z.string(),
  resolution: z.enum(['applied', 'moved', 'returned']).nullable(),
  /** What a manager did with it, as a sentence. */
  outcome: z.string().nullable(),
  /** Whether a cash count has already expected it from its taker. */
  counted: z.boolean(),
  createdAt: z.string(),
});
export type RefusedCash = z.output<typeof refusedCashSchema>;

export const refusedCashRoutes = {
  list: route({
    method: 'GET',
    path: '/refused-cash',
    summary: 'Cash taken offline that could not be posted and is not yet resolved, oldest first',
    roles: MANAGERS,
    query: pageQuery,
    reply: pageOf(refusedCashSchema),
  }),
  get: route({
    method: 'GET',
    path: '/refused-cash/:id',
    summary: 'One piece of refused cash and what became of it. Officers see what they took',
    roles: STAFF,
    params: idParams,
    reply: refusedCashSchema,
  }),
  apply: route({
    method: 'POST',
    path: '/refused-cash/:id/apply',
    summary: 'Apply what fits to its account and hold the rest for the client',
    roles: MANAGERS,
    params: idParams,
    body: z.object({ seen: seenOf(refusedCashSchema, ['balance']) }).nullish(),
    reply: refusedCashSchema,
  }),
  move: route({
    method: 'POST',
    path: '/refused-cash/:id/move',
    summary: 'Post it to another account',
    roles: MANAGERS,
    params: idParams,
    body: z.object({ accountId: idField }),
    reply: refusedCashSchema,
  }),
  return: route({
    method: 'POST',
    path: '/refused-cash/:id/return',
    summary: 'Record that the cash was given back',
    roles: MANAGERS,
    sensitive: true,
    params: idParams,
    body: z.object({
      note: noteField,
      /** Whose cash it came out of. Left out, it is the taker's unless a count has taken it in. */
      paidFrom: z.enum(['taker', 'office']).optional(),
    }),
    reply: refusedCashSchema,
  }),
};
