import { z } from 'zod';
import { ACCOUNT_FILTERS } from '../account-filters';
import { CLOSED_AS } from '../journal';
import { MAX_AMOUNT } from '../money';
import { EVERYONE, STAFF } from '../roles';
import { idField, idParams, pageOf, pageQuery, noteField, reasonField, searchField } from './fields';
import { loanChangeSchema, payoffSchema, penaltySchema } from './loan-change-records';
import { loanTermsSchema } from './loan-terms';
import { PAYMENT_CHANNELS, paymentSchema } from './payments';
import { portfolioQuery } from './portfolios';
import { route } from './route';
import { seenOf } from './seen';

export const instalmentSchema = z.object({
  seq: z.int(),
  dueDate: z.string(),
  amountDue: z.int(),
  principalDue: z.int(),
  interestDue: z.int(),
  amountPaid: z.int(),
});

export const accountSummarySchema = z.object({
  id: z.string(),
  accountNo: z.string(),
  /** The lender's own number for an imported loan. */
  loanNo: z.string().nullable(),
  applicationId: z.string(),
  clientId: z.string(),
  clientName: z.string(),
  clientPhone: z.string(),
  branchId: z.string(),
  product: z.enum(['cash_loan', 'credit_sale']),
  itemDescription: z.string().nullable(),
  principal: z.int(),
  frequency: loanTermsSchema.shape.frequency,
  termMonths: z.int(),
  monthlyRatePct: z.number(),
  totalDue: z.int(),
  balance: z.int(),
  /** The principal and the unpaid penalties within the balance. */
  principalBalance: z.int(),
  penaltiesDue: z.int(),
  /** The number of its latest journal entry. Of two balances, the one with the higher number is newer. */
  lastEntry: z.int(),
  status: z.enum(['active', 'defaulted', 'closed']),
  closedAs: z.enum(CLOSED_AS).nullable(),
  /** Present once it is written off: what was owed then, less recoveries. It takes payments up to this. */
  recoverable: z.int().optional(),
  /** Present once it is rescheduled: the day and the rate of the latest time. */
  rescheduledOn: z.string().optional(),
  rescheduledRatePct: z.number().optional(),
  statusLabel: z.string(),
  awaitingPayout: z.boolean(),
  /** Present while it awaits a payout whose last attempt came to nothing. */
  unsent: z.enum(['declined', 'failed']).optional(),
  cancelled: z.boolean(),
  /** Present while cash that was taken for it offline waits for a manager. */
  refusedCash: z.int().optional(),
  /** Present while the lender holds money for its client. */
  heldForClient: z.int().optional(),
  /** Null for customers, like `defaultedBy`. */
  defaultReason: z.string().nullable(),
  defaultedAt: z.string().nullable(),
  defaultedBy: z.string().nullable(),
  disbursedAt: z.string().nullable(),
  disbursedOn: z.string().nullable(),
  /** The first day that it takes payments. */
  bookedOn: z.string().nullable(),
  daysOverdue: z.int(),
  overdueAmount: z.int(),
  paymentsBehind: z.int(),
  dueToday: z.int(),
  dueThisWeek: z.int(),
  nextDueDate: z.string().nullable(),
  nextDueAmount: z.int(),
  toCollect: z.int(),
});
export type AccountSummary = z.output<typeof accountSummarySchema>;

const accountEventSchema = z.object({
  action: z.string(),
  reason: z.string().nullable(),
  actorName: z.string().nullable(),
  at: z.string(),
});
export type AccountEvent = z.output<typeof accountEventSchema>;

export const accountSchema = accountSummarySchema.extend({
  /** As agreed. What is due is in `instalments`. */
  terms: loanTermsSchema,
  serialNumber: z.string().nullable(),
  instalments: z.array(instalmentSchema.extend({ id: z.string(), accountId: z.string() })),
  /** Newest first. */
  payments: z.array(paymentSchema),
  /** The client's unpaid check fees, which a payment may also collect. */
  unpaidFees: z.array(
    z.object({ id: z.string(), kind: z.enum(['credit', 'id']), fee: z.int(), day: z.string() }),
  ),
  /** Present while it can be paid off or changed. */
  payoff: payoffSchema.optional(),
  /** These two are newest first, and present where there are any. */
  penalties: z.array(penaltySchema).optional(),
  changes: z.array(loanChangeSchema).optional(),
  /** Newest first. Empty for customers. */
  history: z.array(accountEventSchema),
});
export type Account = z.output<typeof accountSchema>;

/** An instalment is known by its account and its place in the schedule. */
export function identifyInstalments(
  accountId: string,
  instalments: readonly z.output<typeof instalmentSchema>[],
): Account['instalments'] {
  return instalments.map((instalment) => ({
    ...instalment,
    id: `${accountId}:${instalment.seq}`,
    accountId,
  }));
}

const accountTotalsSchema = z.object({ count: z.int(), amount: z.int() });
export type AccountTotals = z.output<typeof accountTotalsSchema>;

export const accountsQuery = pageQuery.extend({
  filter: z.enum(ACCOUNT_FILTERS).optional(),
  search: searchField,
  branchId: idField.optional(),
  ...portfolioQuery.shape,
  clientId: idField.optional(),
  /** Only those that could take a payment of this much. */
  owingAtLeast: z.coerce.number<number>().int().min(1).max(MAX_AMOUNT).optional(),
});
export type AccountsQuery = z.output<typeof accountsQuery>;

const statementLineSchema = z.object({
  kind: z.enum(['opening', 'payment', 'reversal', 'recovery', 'penalty', 'change']),
  /** What a line that is not a payment says. */
  words: z.string().optional(),
  day: z.string(),
  paymentId: z.string().nullable(),
  receiptNo: z.string().nullable(),
  channel: z.enum(PAYMENT_CHANNELS).nullable(),
  /** What it took off the balance: negative for a reversal or a penalty. A recovery leaves the balance at 0. */
  amount: z.int(),
  balance: z.int(),
});
export type StatementLine = z.output<typeof statementLineSchema>;

export const statementSchema = z.object({
  account: accountSummarySchema,
  asOf: z.string(),
  /** The total due when the account started. */
  startingBalance: z.int(),
  /** In the order recorded, running on from the starting balance. */
  lines: z.array(statementLineSchema),
});
export type Statement = z.output<typeof statementSchema>;

const markDefaultBody = z.object({ reason: reasonField, seen: seenOf(accountSchema, ['balance']) });
const clearDefaultBody = z.object({ note: noteField });

/** How many payments the app asks for with an account. A daily loan can have hundreds. */
export const LATEST_PAYMENTS = 20;

export const accountRoutes = {
  list: route({
    method: 'GET',
    path: '/accounts',
    summary:
      'Accounts. Unless searched, the first page of a due, overdue, at-risk or defaulted list has its totals',
    roles: EVERYONE,
    query: accountsQuery,
    reply: pageOf(accountSummarySchema).extend({ totals: accountTotalsSchema.nullable() }),
  }),
  get: route({
    method: 'GET',
    path: '/accounts/:id',
    summary: 'One account with its schedule and payments. `payments` asks for only that many of the latest',
    query: z.object({ payments: z.coerce.number<number>().int().min(1).max(10_000).optional() }),
    roles: EVERYONE,
    params: idParams,
    reply: accountSchema,
  }),
  statement: route({
    method: 'GET',
    path: '/accounts/:id/statement',
    summary: 'Every change to the balance',
    roles: EVERYONE,
    params: idParams,
    reply: statementSchema,
  }),
  markDefault: route({
    method: 'POST',
    path: '/accounts/:id/default',
    summary: 'Mark an active account as defaulted',
    roles: STAFF,
    params: idParams,
    body: markDefaultBody,
    reply: accountSchema,
  }),
  clearDefault: route({
    method: 'POST',
    path: '/accounts/:id/clear-default',
    summary: 'Take an account that has caught up out of default',
    roles: STAFF,
    params: idParams,
    body: clearDefaultBody,
    reply: accountSchema,
  }),
};
