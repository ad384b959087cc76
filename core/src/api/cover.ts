import { z } from 'zod';
import { CUSTOMERS, MANAGERS, STAFF } from '../roles';
import { emptyReply, idField, idParams, reasonField } from './fields';
import { route } from './route';
import { seenOf } from './seen';

const coverSchema = z.object({
  /** The account is in default or written off, so the locks no longer fall and may be taken. */
  frozen: z.boolean(),
  /** What taking would bring now. */
  takeable: z.int(),
  /** The borrower first. Empty for a loan that no deposits cover. */
  items: z.array(
    z.object({
      clientId: z.string(),
      name: z.string(),
      own: z.boolean(),
      /** At approval. */
      amount: z.int(),
      locked: z.int(),
      taken: z.int(),
      takeable: z.int(),
    }),
  ),
});
export type Cover = z.output<typeof coverSchema>;

const coverDecision = z.object({ reason: reasonField, seen: seenOf(coverSchema, ['takeable']) });
export type CoverDecision = z.output<typeof coverDecision>;

export const coverRoutes = {
  get: route({
    method: 'GET',
    path: '/accounts/:id/cover',
    summary: 'The deposits that are locked for an account',
    roles: STAFF,
    params: idParams,
    reply: coverSchema,
  }),
  take: route({
    method: 'POST',
    path: '/accounts/:id/cover/take',
    summary: "Pay a defaulted or written-off account from the borrower's deposits, and then the guarantors'",
    roles: MANAGERS,
    sensitive: true,
    params: idParams,
    body: coverDecision.extend({ id: idField }),
    reply: coverSchema,
  }),
  release: route({
    method: 'POST',
    path: '/accounts/:id/cover/release',
    summary: 'Free for good all that is locked for a defaulted or written-off account',
    roles: MANAGERS,
    sensitive: true,
    params: idParams,
    body: coverDecision,
    reply: coverSchema,
  }),
  answer: route({
    method: 'POST',
    path: '/guarantees/:id/answer',
    summary: 'Agree or decline to guarantee an application that awaits approval',
    roles: CUSTOMERS,
    params: idParams,
    body: z.object({ agree: z.boolean() }),
    reply: emptyReply,
  }),
  sign: route({
    method: 'POST',
    path: '/guarantees/:id/sign',
    summary: 'Record that a guarantor of an application that awaits approval has signed',
    roles: STAFF,
    params: idParams,
    reply: emptyReply,
  }),
};
