import { z } from 'zod';
import { PRODUCTS } from '../applications';
import { CUSTOMERS, MANAGERS } from '../roles';
import {
  amountField,
  noteField,
  amountOrZeroField,
  dayField,
  optionalTextField,
  idField,
  idParams,
  pageOf,
  pageQuery,
  reasonField,
  textField,
} from './fields';
import { loanTermsSchema } from './loan-terms';
import { PAYMENT_CHANNELS } from './payments';
import { route } from './route';
import { seenOf } from './seen';

export const payoutChannel = z.enum(PAYMENT_CHANNELS, { error: 'Choose mobile money, bank or cash' });
export type PayoutChannel = z.output<typeof payoutChannel>;

export const netField = z
  .int({ error: 'Enter the amount that the customer receives' })
  .min(1, 'The charge leaves nothing to receive');

export const payoutQuoteSchema = z.object({
  /** The lender's, kept back from the loan. */
  fee: z.int(),
  /** What settles an earlier loan. */
  refinanced: z.int(),
  /** The principal less those two. */
  gross: z.int(),
  charge: z.int(),
  net: z.int(),
});
export type PayoutQuote = z.output<typeof payoutQuoteSchema>;

const bankAccountSchema = z.object({
  bankName: z.string(),
  accountNumber: z.string(),
  accountName: z.string(),
});

/** The customer's side of a payout: of a loan, or from their pots, where all that concerns a loan is null. */
export const withdrawalSchema = payoutQuoteSchema.extend({
  id: z.string(),
  accountId: z.string().nullable(),
  accountNo: z.string().nullable(),
  /** What it takes from each of a member's pots. */
  pots: z.object({ shares: z.int(), deposits: z.int(), savings: z.int() }).optional(),
  /** Paying it ends the membership. */
  leaving: z.boolean(),
  channel: payoutChannel,
  status: z.enum(['pending', 'sent', 'failed']),
  confirmBy: z.enum(['staff', 'customer']),
  /** A pending one without this is waiting for whoever `confirmBy` names. */
  confirmedAt: z.string().nullable(),
  /** Both are null for cash, and for a transfer made outside the app. */
  walletPhone: z.string().nullable(),
  bankAccount: bankAccountSchema.nullable(),
  reference: z.string().nullable(),
  failureReason: z.string().nullable(),
  /** A failed one that arrived after all, beside the loan or after its cancellation; or a sent one that was reversed. */
  laterNews: z.enum(['arrived_to_return', 'arrived_and_settled', 'taken_back']).nullable(),
  /** The debt is on the principal. */
  totalDue: z.int().nullable(),
  termMonths: z.int().nullable(),
  monthlyRatePct: z.number().nullable(),
  terms: loanTermsSchema.nullable(),
  /** The day from which the instalments run. Null until the loan is paid out. */
  disbursedOn: z.string().nullable(),
  createdAt: z.string(),
  endedAt: z.string().nullable(),
});
export type Withdrawal = z.output<typeof withdrawalSchema>;

export const payoutSchema = withdrawalSchema.extend({
  applicationId: z.string().nullable(),
  clientId: z.string(),
  clientName: z.string(),
  source: z.enum(['gateway', 'outside']),
  /** Null where a member asked for it. */
  createdBy: z.string().nullable(),
  createdByName: z.string().nullable(),
  approvedByName: z.string().nullable(),
  /** Whose cash it came from. */
  handedOverByName: z.string().nullable(),
  /** The provider's last word on a pending or failed transfer. */
  providerDetail: z.string().nullable(),
  /** What a manager must look into, until they settle it. */
  problem: z.string().nullable(),
  /** Settling it takes saying whether the money arrived. */
  needsOutcome: z.boolean(),
});
export type Payout = z.output<typeof payoutSchema>;

const disbursementSchema = loanTermsSchema.extend({
  applicationId: z.string(),
  clientId: z.string(),
  clientName: z.string(),
  clientHasLogin: z.boolean(),
  /** The application's. */
  revision: z.int(),
  product: z.enum(PRODUCTS),
  itemDescription: z.string().nullable(),
  serialNumber: z.string().nullable(),
  /** The earliest day that it can be dated. */
  appliedOn: z.string(),
  disbursedOn: z.string().nullable(),
  /** The receipt for a sale's deposit. */
  depositPaymentId: z.string().nullable(),
  walletPhone: z.string().nullable(),
  bankAccount: bankAccountSchema.nullable(),
  gatewayConnected: z.boolean(),
  stage: z.enum(['not_approved', 'ready', 'waiting_for_customer', 'sending', 'failed', 'done']),
  accountId: z.string().nullable(),
  /** What changed after approval. Nothing more is sent: cancelling sends the application to be approved again. */
  outdatedReason: z.string().nullable(),
  attempts: z.int(),
  /** For a top-up that can be paid out now, what it takes to settle the earlier loan. */
  refinanced: z.int(),
  /** Money that is with the client beside the loan. Below zero where the provider took back money that they owe on. */
  stray: z.int(),
  /** Every attempt, newest first. */
  payouts: z.array(payoutSchema),
});
export type Disbursement = z.output<typeof disbursementSchema>;

const disburseSchema = z.object({
  id: idField,
  /** For a cash loan. */
  channel: payoutChannel.optional(),
  /** What the manager was shown. */
  net: netField.optional(),
  confirmBy: z.enum(['staff', 'customer']).default('staff'),
  /** Marks a transfer made outside the app. A blank one is refused, so that it can never send money by mistake. */
  reference: textField('the reference of the transfer', { max: 100 }).nullish(),
  /** Left out, it is the gross less the net. */
  charge: amountOrZeroField.optional(),
  /** For cash, a transfer made outside the app or a hand-over. Today, where left out. */
  disbursedOn: dayField.optional(),
  /** Whose count it changes, by cash paid out or a cash deposit. The caller's, where left out. */
  handedOverBy: idField.optional(),
  depositChannel: payoutChannel.optional(),
  depositReference: optionalTextField(100),
  seen: seenOf(disbursementSchema, ['revision', 'attempts', 'refinanced']),
});
export type DisburseRequest = z.output<typeof disburseSchema>;

const cancellationSchema = z.object({
  reason: reasonField,
  seen: seenOf(disbursementSchema.extend({ balance: z.int() }), ['attempts', 'balance']),
});
export type PayoutCancellation = z.output<typeof cancellationSchema>;

const settlementSchema = z.object({
  note: reasonField,
  outcome: z.enum(['sent', 'failed']).optional(),
  seen: seenOf(payoutSchema, ['problem']),
});
export type PayoutSettlement = z.output<typeof settlementSchema>;

const strayPayoutSchema = z.object({ id: z.string(), clientName: z.string(), stray: z.int() });
/** Its id is the application's. */
export type StrayPayout = z.output<typeof strayPayoutSchema>;

const strayBody = z.object({
  id: idField,
  outcome: z.enum(['repaid', 'lost'], { error: 'Say what became of the money' }),
  amount: amountField,
  /** How it was repaid. */
  channel: payoutChannel.default('cash'),
  note: noteField,
  seen: seenOf(disbursementSchema, ['stray']),
});
export type StrayClearance = z.output<typeof strayBody>;

export const payoutRoutes = {
  strays: route({
    method: 'GET',
    path: '/stray-payouts',
    summary: 'Loans whose settled payouts left money to get back, or to send again',
    roles: MANAGERS,
    query: pageQuery,
    reply: pageOf(strayPayoutSchema),
  }),
  clearStray: route({
    method: 'POST',
    path: '/applications/:id/stray-payout',
    summary: 'Record that such money was repaid, by the client or to them, or is lost',
    roles: MANAGERS,
    sensitive: true,
    params: idParams,
    body: strayBody,
    reply: disbursementSchema,
  }),
  disbursement: route({
    method: 'GET',
    path: '/applications/:id/disbursement',
    summary: "Where an application's disbursement stands, with every attempt",
    roles: MANAGERS,
    params: idParams,
    reply: disbursementSchema,
  }),
  quote: route({
    method: 'POST',
    path: '/applications/:id/payout-quote',
    summary: 'Each deduction from the loan, and what the customer would receive',
    roles: MANAGERS,
    params: idParams,
    body: z.object({ channel: payoutChannel }),
    reply: payoutQuoteSchema,
  }),
  disburse: route({
    method: 'POST',
    path: '/applications/:id/disburse',
    summary: 'Create the account and pay it out, or try again with a new id after a failed payout',
    roles: MANAGERS,
    sensitive: true,
    params: idParams,
    body: disburseSchema,
    reply: payoutSchema.partial().extend({ accountId: z.string() }),
  }),
  cancel: route({
    method: 'POST',
    path: '/accounts/:id/cancel',
    summary:
      'Close an account that was never paid out, or was recorded by mistake, and return its application to Approved',
    roles: MANAGERS,
    params: idParams,
    body: cancellationSchema,
    reply: disbursementSchema,
  }),
  stuck: route({
    method: 'GET',
    path: '/stuck-payouts',
    summary: 'Payouts that failed, are taking too long or were not made as asked, oldest first',
    roles: MANAGERS,
    query: pageQuery,
    reply: pageOf(payoutSchema),
  }),
  askAgain: route({
    method: 'POST',
    path: '/payouts/:id/ask-again',
    summary: 'Ask the provider about a payout now',
    roles: MANAGERS,
    params: idParams,
    reply: payoutSchema,
  }),
  settle: route({
    method: 'POST',
    path: '/payouts/:id/settle',
    summary: "Record how a payout's problem was dealt with",
    roles: MANAGERS,
    sensitive: true,
    params: idParams,
    body: settlementSchema,
    reply: payoutSchema,
  }),
};

export const withdrawalRoutes = {
  list: route({
    method: 'GET',
    path: '/withdrawals',
    summary: "The customer's disbursements and withdrawals from pots, newest first",
    roles: CUSTOMERS,
    query: pageQuery,
    reply: pageOf(withdrawalSchema),
  }),
  get: route({
    method: 'GET',
    path: '/withdrawals/:id',
    summary: 'One withdrawal',
    roles: CUSTOMERS,
    params: idParams,
    reply: withdrawalSchema,
  }),
  confirm: route({
    method: 'POST',
    path: '/withdrawals/:id/confirm',
    summary: 'Accept the net that was shown. A changed charge is refused with the new figures',
    roles: CUSTOMERS,
    params: idParams,
    body: z.object({ net: netField }),
    reply: withdrawalSchema,
  }),
  decline: route({
    method: 'POST',
    path: '/withdrawals/:id/decline',
    summary: 'Turn a withdrawal down',
    roles: CUSTOMERS,
    params: idParams,
    reply: withdrawalSchema,
  }),
};
