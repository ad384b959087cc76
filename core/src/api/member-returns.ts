import { z } from 'zod';
import { RETURN_BASES } from '../member-returns';
import { MANAGERS } from '../roles';
import { POTS } from '../savings';
import {
  amountField,
  dayField,
  idField,
  idParams,
  pageOf,
  pageQuery,
  reasonField,
  searchField,
} from './fields';
import { percentField } from './loan-terms';
import { potField } from './members';
import { route } from './route';
import { seenOf } from './seen';

export const RETURN_STATUSES = ['declared', 'posted', 'reversed', 'discarded'] as const;
export type ReturnStatus = (typeof RETURN_STATUSES)[number];

/** A share-out is paid at one meeting. */
export const MAX_SHARE_OUT_MEMBERS = 500;

const figures = { gross: z.int(), tax: z.int(), net: z.int() };

const memberReturnSchema = z.object({
  id: z.string(),
  pot: z.enum(POTS),
  basis: z.enum(RETURN_BASES),
  from: z.string(),
  to: z.string(),
  yearlyRatePct: z.number().nullable(),
  pool: z.int().nullable(),
  taxPct: z.number(),
  status: z.enum(RETURN_STATUSES),
  /** Those who get something. */
  memberCount: z.int(),
  ...figures,
  declaredByName: z.string(),
  postedByName: z.string().nullable(),
  createdAt: z.string(),
  /** Why the caller cannot take the next step, which is to post it or to reverse it. */
  needsAnother: z.string().nullable(),
});
export type MemberReturn = z.output<typeof memberReturnSchema>;

const newReturnSchema = z.object({
  id: idField,
  pot: potField,
  basis: z.enum(RETURN_BASES, { error: 'Choose how it is worked out' }),
  from: dayField,
  to: dayField,
  yearlyRatePct: percentField(100).nullish(),
  pool: amountField.nullish(),
  taxPct: percentField(100).nullish(),
});
export type NewReturn = z.output<typeof newReturnSchema>;

const returnLineSchema = z.object({
  id: z.string(),
  clientName: z.string(),
  memberNo: z.string(),
  ...figures,
});
export type ReturnLine = z.output<typeof returnLineSchema>;

const shareOutSchema = z.object({
  /** The sums of the items that are `free` and `waiting`. */
  toAsk: z.int(),
  toPay: z.int(),
  /** The caller asked for some of those that wait, so another manager must pay them. */
  askedByMe: z.boolean(),
  items: z.array(
    z.object({
      clientId: z.string(),
      clientName: z.string(),
      amount: z.int(),
      state: z.enum(['free', 'waiting', 'paid']),
    }),
  ),
});
export type ShareOut = z.output<typeof shareOutSchema>;

const onReturn = { method: 'POST', roles: MANAGERS, params: idParams } as const;

export const memberReturnRoutes = {
  list: route({
    method: 'GET',
    path: '/member-returns',
    summary: 'Dividends and interest, newest first',
    roles: MANAGERS,
    query: pageQuery,
    reply: pageOf(memberReturnSchema),
  }),
  declare: route({
    method: 'POST',
    path: '/member-returns',
    summary:
      "Declare a return on one pot for whole months, and see every member's figure. `brief=true` leaves those out",
    roles: MANAGERS,
    query: z.object({ brief: z.enum(['true', 'false']).optional() }),
    body: newReturnSchema,
    reply: memberReturnSchema.extend({ items: z.array(z.object({ clientId: z.string(), ...figures })) }),
  }),
  get: route({
    method: 'GET',
    path: '/member-returns/:id',
    summary: 'One return, with its totals',
    roles: MANAGERS,
    params: idParams,
    reply: memberReturnSchema,
  }),
  lines: route({
    method: 'GET',
    path: '/member-returns/:id/lines',
    summary: "Each member's figure, by name. `id` is the client",
    roles: MANAGERS,
    params: idParams,
    query: pageQuery.extend({ search: searchField }),
    reply: pageOf(returnLineSchema),
  }),
  post: route({
    ...onReturn,
    path: '/member-returns/:id/post',
    summary: "Pay someone else's declared return into the members' savings, unless a figure has changed",
    sensitive: true,
    reply: memberReturnSchema,
  }),
  discard: route({
    ...onReturn,
    path: '/member-returns/:id/discard',
    summary: 'Drop a return that was not posted',
    reply: memberReturnSchema,
  }),
  reverse: route({
    ...onReturn,
    path: '/member-returns/:id/reverse',
    summary: 'Take a posted return back whole, while every member still has the money',
    sensitive: true,
    body: z.object({ reason: reasonField }),
    reply: memberReturnSchema,
  }),
  shareOut: route({
    method: 'GET',
    path: '/member-returns/:id/share-out',
    summary:
      'What each member of a posted pool takes home: their part of it, with what is free in the pot that earned it',
    roles: MANAGERS,
    params: idParams,
    reply: shareOutSchema,
  }),
  askShareOut: route({
    ...onReturn,
    path: '/member-returns/:id/share-out',
    summary: 'Ask for those amounts as cash withdrawals',
    body: z.object({ seen: seenOf(shareOutSchema, ['toAsk']) }).nullish(),
    reply: shareOutSchema,
  }),
  payShareOut: route({
    ...onReturn,
    path: '/member-returns/:id/share-out/pay',
    summary: 'Approve and pay in cash those of the withdrawals that still wait',
    sensitive: true,
    body: z.object({ handedOverBy: idField.optional(), seen: seenOf(shareOutSchema, ['toPay']) }).nullish(),
    reply: shareOutSchema,
  }),
};
