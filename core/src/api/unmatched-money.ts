import { z } from 'zod';
import { MANAGERS, STAFF } from '../roles';
import {
  emptyReply,
  idField,
  idParams,
  pageOf,
  pageQuery,
  reasonField,
  searchField,
  textField,
} from './fields';
import { PAYMENT_CHANNELS, paymentSchema } from './payments';
import { route } from './route';

export const UNMATCHED_WHY = {
  unknown: 'Nothing in it names a client',
  several: 'It could be from more than one client',
  no_account: 'The client has no account that takes payments',
  before_payout: 'It is dated before the loan was paid out',
  before_import: "It is dated before the client's balance was imported, so it may be counted already",
} as const;
export type UnmatchedWhy = keyof typeof UNMATCHED_WHY;

export const UNMATCHED_OUTCOMES = {
  assigned: 'Assigned to a client',
  refunded: 'Refunded',
  dismissed: "Not a client's new money",
} as const;
export type UnmatchedOutcome = keyof typeof UNMATCHED_OUTCOMES;

const arrival = {
  id: z.string(),
  channel: z.enum(PAYMENT_CHANNELS),
  reference: z.string(),
  paidOn: z.string(),
  /** As the statement has it. */
  amount: z.int(),
};

const unmatchedMoneySchema = z.object({
  ...arrival,
  accountText: z.string(),
  description: z.string(),
  payer: z.string(),
  why: z.enum(Object.keys(UNMATCHED_WHY) as UnmatchedWhy[]),
  /** What `remember` would keep, or null where the line has nothing to know it by. */
  textToRemember: z.string().nullable(),
  /** Null while it waits. */
  outcome: z.enum(Object.keys(UNMATCHED_OUTCOMES) as UnmatchedOutcome[]).nullable(),
  outcomeNote: z.string().nullable(),
  paymentId: z.string().nullable(),
});
export type UnmatchedMoney = z.output<typeof unmatchedMoneySchema>;

const suggestionSchema = z.object({
  clientId: z.string(),
  clientName: z.string(),
  /** Null for a member with no running account. */
  accountId: z.string().nullable(),
  accountNo: z.string().nullable(),
  balance: z.int(),
  because: z.string(),
});
export type PayerSuggestion = z.output<typeof suggestionSchema>;

const assignBody = z
  .object({
    accountId: idField.optional(),
    /** In place of an account: the client's oldest arrears are paid first. */
    clientId: idField.optional(),
    /** Later lines with the same text go to this client. */
    remember: z.boolean().optional(),
  })
  .refine(({ accountId, clientId }) => accountId ?? clientId, { path: ['accountId'], error: 'Choose one' });
export type AssignUnmatchedBody = z.output<typeof assignBody>;

const amountDifferenceSchema = z.object({
  ...arrival,
  /** What the books have under the reference. */
  recorded: z.int(),
  /** Null where the reference is on unmatched money. */
  paymentId: z.string().nullable(),
});
export type AmountDifference = z.output<typeof amountDifferenceSchema>;

const knownPayerSchema = z.object({
  id: z.string(),
  text: z.string(),
  clientId: z.string(),
  clientName: z.string(),
});
export type KnownPayer = z.output<typeof knownPayerSchema>;

export const unmatchedMoneyRoutes = {
  list: route({
    method: 'GET',
    path: '/unmatched-money',
    summary: "Money from providers' statements that waits to be given to a client, oldest first",
    roles: MANAGERS,
    query: pageQuery.extend({ search: searchField }),
    reply: pageOf(unmatchedMoneySchema),
  }),
  suggestions: route({
    method: 'GET',
    path: '/unmatched-money/:id/suggestions',
    summary: 'Whose it may be, by its text, a name or a masked number, or else by a `search`',
    roles: MANAGERS,
    params: idParams,
    query: z.object({ search: searchField }),
    reply: z.object({ items: z.array(suggestionSchema) }),
  }),
  assign: route({
    method: 'POST',
    path: '/unmatched-money/:id/assign',
    summary: "Make it a client's payment. What exceeds the balance is held",
    roles: MANAGERS,
    params: idParams,
    body: assignBody,
    reply: unmatchedMoneySchema,
  }),
  refund: route({
    method: 'POST',
    path: '/unmatched-money/:id/refund',
    summary: 'Record that it was sent back',
    roles: MANAGERS,
    sensitive: true,
    params: idParams,
    body: z.object({ reference: textField('a reference', { max: 100 }) }),
    reply: unmatchedMoneySchema,
  }),
  dismiss: route({
    method: 'POST',
    path: '/unmatched-money/:id/dismiss',
    summary: "Take it out of the books as not a client's new money, such as banked cash",
    roles: MANAGERS,
    sensitive: true,
    params: idParams,
    body: z.object({ reason: reasonField }),
    reply: unmatchedMoneySchema,
  }),
  knownPayers: route({
    method: 'GET',
    path: '/known-payers',
    summary: 'The texts that are remembered for clients, newest first',
    roles: MANAGERS,
    query: pageQuery,
    reply: pageOf(knownPayerSchema),
  }),
  forgetPayer: route({
    method: 'DELETE',
    path: '/known-payers/:id',
    summary: 'Stop matching a remembered text',
    roles: MANAGERS,
    params: idParams,
    reply: emptyReply,
  }),
  differences: route({
    method: 'GET',
    path: '/amount-differences',
    summary: 'References that a statement has with another amount than the books, oldest first',
    roles: MANAGERS,
    query: pageQuery,
    reply: pageOf(amountDifferenceSchema),
  }),
  acceptDifference: route({
    method: 'POST',
    path: '/amount-differences/:id/accept',
    summary: 'Leave the books as they are, which takes it off the list',
    roles: MANAGERS,
    params: idParams,
    reply: emptyReply,
  }),
  findReference: route({
    method: 'GET',
    path: '/references',
    summary: 'The payments and unmatched money that have a whole reference',
    roles: STAFF,
    query: z.object({ search: searchField }),
    reply: z.object({
      payments: z.array(paymentSchema),
      unmatched: z.array(z.object({ ...arrival, outcome: unmatchedMoneySchema.shape.outcome })),
    }),
  }),
};
