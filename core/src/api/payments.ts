import { z } from 'zod';
import { MAX_AMOUNT } from '../money';
import { totalOfPots } from '../savings';
import { keyOf } from '../text';
import { EVERYONE, MANAGERS, STAFF } from '../roles';
import {
  amountOrZeroField,
  dayField,
  emptyReply,
  idField,
  idParams,
  optionalTextField,
  pageOf,
  pageQuery,
  reasonField,
  textField,
} from './fields';
import { route } from './route';

export const PAYMENT_CHANNELS = ['cash', 'bank', 'mobile_money'] as const;
export type PaymentChannel = (typeof PAYMENT_CHANNELS)[number];

/** A sale's deposit, what goods or collateral were sold for, and what a return of goods gives back. */
export const PAYMENT_PURPOSES = ['deposit', 'proceeds', 'returned'] as const;
export type PaymentPurpose = (typeof PAYMENT_PURPOSES)[number];

export const paymentSchema = z.object({
  id: z.string(),
  receiptNo: z.string(),
  /** Null, like `accountNo`, where a member's pots took all of it. */
  accountId: z.string().nullable(),
  accountNo: z.string().nullable(),
  clientId: z.string(),
  clientName: z.string(),
  channel: z.enum(PAYMENT_CHANNELS),
  /** Typed in by staff, collected through the gateway, found in a provider's statement, or a batch's line. */
  source: z.enum(['staff', 'gateway', 'statement', 'batch']),
  /** Left out for an ordinary payment. */
  purpose: z.enum(PAYMENT_PURPOSES).optional(),
  /** The part that repays the account, and any `pots`. */
  amount: z.int(),
  /** Present where parts of `amount` went to the client's pots. */
  pots: z.object({ shares: z.int(), deposits: z.int(), savings: z.int() }).optional(),
  feesIncluded: z.int(),
  charge: z.int(),
  /** What the payer parted with. */
  total: z.int(),
  /** The part that did not fit and became held money. */
  held: z.int(),
  /** Present where some was held: what the payment repaid at the time, and what has become of `held` since. */
  hold: z
    .object({
      repaid: z.int(),
      stillHeld: z.int(),
      applied: z.int(),
      refunded: z.int(),
      refundReference: z.string().nullable(),
    })
    .optional(),
  /** The payment that was entered in its place. Null for customers. */
  correctionId: z.string().nullable(),
  reference: z.string(),
  status: z.enum(['pending', 'received_verifying', 'received', 'failed']),
  statusLabel: z.string(),
  failureReason: z.string().nullable(),
  gatewayRef: z.string().nullable(),
  paidOn: z.string(),
  backDated: z.boolean(),
  /** Of the account, or else of the pots that it went to. Null until the payment counts. */
  balanceAfter: z.int().nullable(),
  /** Its journal entry. `balanceAfter` is newer than the balance of an account whose `lastEntry` is lower. */
  entryNumber: z.int().nullable(),
  reversedAt: z.string().nullable(),
  /** Null for customers. */
  reversalReason: z.string().nullable(),
  recordedBy: z.string().nullable(),
  recordedByName: z.string().nullable(),
  /** The manager who sent it from the recorder's phone. */
  handedInBy: z.string().nullable(),
  handedInByName: z.string().nullable(),
  recordedOffline: z.boolean(),
  createdAt: z.string(),
});
export type Payment = z.output<typeof paymentSchema>;

const channelField = z.enum(PAYMENT_CHANNELS, { error: 'Choose cash, bank transfer or mobile money' });

/** The parts of a payment's `amount` that go to the client's pots. */
const potPartsField = z
  .strictObject({ shares: amountOrZeroField, deposits: amountOrZeroField, savings: amountOrZeroField })
  .partial()
  .optional();

export const recordPaymentBody = z
  .object({
    id: idField,
    channel: channelField,
    /** 0 where only check fees are collected. */
    amount: amountOrZeroField,
    pots: potPartsField,
    reference: optionalTextField(100),
    /** Today, where left out. */
    paidOn: dayField.optional(),
    /** Checks whose fees are collected on top of `amount`. */
    feeCheckIds: z.array(idField).max(200).optional(),
    /** Ends the loan early. `amount` must be the payoff figure for `paidOn`. */
    payOff: z.boolean().optional(),
    recordedOffline: z.boolean().optional(),
    /** The staff member who took it, where a manager hands in their queue. */
    takenBy: idField.optional(),
    /**
     * What the phone showed when it took the cash offline. With it the cash is kept even where the server
     * has lost the account or a check, as after a restore.
     */
    shown: z
      .object({
        clientName: textField('the name', { max: 200 }),
        accountNo: textField('the account number', { max: 24 }),
        fees: z.int().min(0).max(MAX_AMOUNT),
      })
      .optional(),
  })
  .refine(({ amount, feeCheckIds = [] }) => amount > 0 || feeCheckIds.length > 0, {
    path: ['amount'],
    error: 'Enter an amount above 0',
  })
  .refine(({ amount, pots }) => totalOfPots(pots) <= amount, {
    path: ['amount'],
    error: 'The parts add up to more than the amount',
  })
  .refine(({ channel, reference }) => channel === 'cash' || keyOf(reference ?? '') !== '', {
    path: ['reference'],
    error: 'Enter the reference from the slip or message',
  })
  .refine(({ channel, recordedOffline }) => channel === 'cash' || !recordedOffline, {
    path: ['channel'],
    error: 'Only cash can be recorded offline',
  })
  .refine(({ takenBy, recordedOffline }) => !takenBy || recordedOffline, {
    path: ['takenBy'],
    error: 'Only cash taken offline can be handed in for someone else',
  });
export type RecordPaymentBody = z.output<typeof recordPaymentBody>;

/** What is left out stays as it was. */
const correctPaymentBody = z.object({
  /** Of the payment that takes its place. */
  id: idField,
  reason: reasonField,
  accountId: idField.optional(),
  amount: amountOrZeroField.optional(),
  pots: potPartsField,
  channel: channelField.optional(),
  reference: optionalTextField(100).optional(),
  paidOn: dayField.optional(),
});
export type CorrectPaymentBody = z.output<typeof correctPaymentBody>;

const reversePaymentBody = z.object({ reason: reasonField });

export const repeatedReferenceSchema = z.object({
  /** The later payment's id. */
  id: z.string(),
  payment: paymentSchema,
  /** The payment that used the reference first. */
  first: paymentSchema,
});
export type RepeatedReference = z.output<typeof repeatedReferenceSchema>;

export const paymentRoutes = {
  record: route({
    method: 'POST',
    path: '/accounts/:id/payments',
    summary: 'Record money that staff have received',
    roles: STAFF,
    params: idParams,
    body: recordPaymentBody,
    reply: paymentSchema,
  }),
  list: route({
    method: 'GET',
    path: '/payments',
    summary: "A customer's own payments, or for staff those of an account or client, newest first",
    roles: EVERYONE,
    query: pageQuery.extend({ accountId: idField.optional(), clientId: idField.optional() }),
    reply: pageOf(paymentSchema),
  }),
  get: route({
    method: 'GET',
    path: '/payments/:id',
    summary: 'One payment. A customer is also told the other `wallet` that its prompt went to, if any',
    roles: EVERYONE,
    params: idParams,
    reply: paymentSchema.extend({ wallet: z.string().optional() }),
  }),
  reverse: route({
    method: 'POST',
    path: '/payments/:id/reverse',
    summary: 'Reverse a payment that staff typed in',
    roles: MANAGERS,
    sensitive: true,
    params: idParams,
    body: reversePaymentBody,
    reply: paymentSchema,
  }),
  correct: route({
    method: 'POST',
    path: '/payments/:id/correct',
    summary: 'Reverse a typed payment and enter the right one, in the name of whoever took the money',
    roles: MANAGERS,
    sensitive: true,
    params: idParams,
    body: correctPaymentBody,
    reply: paymentSchema,
  }),
  repeatedReferences: route({
    method: 'GET',
    path: '/repeated-references',
    summary: 'Payments whose reference was already used on another account, or reported by the gateway',
    roles: MANAGERS,
    query: pageQuery,
    reply: pageOf(repeatedReferenceSchema),
  }),
  acceptRepeatedReference: route({
    method: 'POST',
    path: '/repeated-references/:id/accept',
    summary: 'Confirm that both payments are real, which takes them off the list',
    roles: MANAGERS,
    params: idParams,
    reply: emptyReply,
  }),
};
