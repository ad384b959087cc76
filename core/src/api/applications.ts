import { z } from 'zod';
import { APPLICATION_STATUSES, type Product, PRODUCTS } from '../applications';
import { CLOSED_AS } from '../journal';
import { MANAGERS, STAFF } from '../roles';
import { keyOf } from '../text';
import { clientChecksSchema } from './checks';
import { collateralSchema } from './collateral';
import {
  amountField,
  amountOrZeroField,
  dayField,
  emptyReply,
  idField,
  idParams,
  optionalTextField,
  pageOf,
  pageQuery,
  searchField,
  textField,
} from './fields';
import { guarantorSchema, guarantorsField } from './guarantors';
import {
  instalmentCountField,
  loanTermsSchema,
  monthlyRateField,
  monthlyTermsSchema,
  termRateField,
} from './loan-terms';
import { productField } from './loan-types';
import { route } from './route';
import { seenOf } from './seen';

export const bankAccountFields = z.object({
  bankName: textField('the name of the bank', { max: 100 }),
  accountNumber: textField('the account number', { max: 50 }),
  accountName: textField('the name on the account', { max: 200 }),
});
export type BankAccount = z.output<typeof bankAccountFields>;

/** With no loan type it needs `product`, `termMonths` and `monthlyRatePct`, and with one only `instalmentCount`. */
const applicationFields = z.object({
  loanTypeId: idField.nullish(),
  product: productField.optional(),
  /** For a sale, the cash price less the deposit. */
  principal: amountField,
  termMonths: monthlyTermsSchema.shape.termMonths.nullish(),
  instalmentCount: instalmentCountField.nullish(),
  monthlyRatePct: monthlyRateField.nullish(),
  termRatePct: termRateField.nullish(),
  /** In place of a rate. */
  instalmentAmount: amountField.nullish(),
  firstDueOn: dayField.nullish(),
  deposit: amountOrZeroField.nullish(),
  serialNumber: optionalTextField(60)
    .refine((text) => !text || keyOf(text) !== '', 'A serial number needs a letter or a digit')
    .optional(),
  itemDescription: optionalTextField(300),
  collateralIds: z.array(idField).max(50, 'Link at most 50 items').optional(),
  guarantors: guarantorsField.optional(),
  bankAccount: bankAccountFields.nullish(),
  /** Makes a cash loan a top-up: this account's payoff comes out of the payout. */
  settlesAccountId: idField.nullish(),
  /** Keeps it from the managers until it is submitted. */
  draft: z.boolean().optional(),
});

/** What is wrong with the item description, or null. */
export function itemProblem(terms: { product?: Product; itemDescription?: string | null }): string | null {
  return terms.product === 'credit_sale' && !terms.itemDescription ? 'Describe the item being sold' : null;
}

const newApplicationSchema = applicationFields.extend({
  /** Makes a retry safe: the same id returns the application it made before. */
  id: idField.optional(),
  clientId: idField,
});
export type NewApplication = z.output<typeof newApplicationSchema>;

export const applicationSchema = loanTermsSchema.extend({
  id: z.string(),
  clientId: z.string(),
  clientName: z.string(),
  branchId: z.string(),
  product: z.enum(PRODUCTS),
  itemDescription: z.string().nullable(),
  serialNumber: z.string().nullable(),
  loanTypeId: z.string().nullable(),
  settlesAccountId: z.string().nullable(),
  loanTypeName: z.string().nullable(),
  status: z.enum(APPLICATION_STATUSES),
  rejectReason: z.string().nullable(),
  /** Its creator took it back, as when the client walks away. Its status is `rejected`. */
  withdrawn: z.boolean(),
  /** The number that approval froze; null before it. */
  walletPhone: z.string().nullable(),
  bankAccount: z
    .object({ bankName: z.string(), accountNumber: z.string(), accountName: z.string() })
    .nullable(),
  imported: z.boolean(),
  /** Goes up with every edit. */
  revision: z.int(),
  createdBy: z.string().nullable(),
  createdByName: z.string().nullable(),
  createdAt: z.string(),
  decidedBy: z.string().nullable(),
  decidedByName: z.string().nullable(),
  decidedAt: z.string().nullable(),
  canApprove: z.boolean(),
  /** Why the caller cannot approve a submitted application. */
  approvalNote: z.string().nullable(),
  /** Its creator is the only manager, so an officer must submit it in their own name. */
  needsResubmitting: z.boolean(),
  accountId: z.string().nullable(),
});
export type Application = z.output<typeof applicationSchema>;

/** The client's record, apart from the application at hand. */
const clientPastSchema = z.object({
  loanCount: z.int(),
  worstDaysLate: z.int(),
  defaults: z.int(),
  writeOffs: z.int(),
  /** The newest few. */
  loans: z.array(
    z.object({
      id: z.string(),
      accountNo: z.string(),
      principal: z.int(),
      disbursedOn: z.string().nullable(),
      status: z.enum(['active', 'defaulted', 'closed']),
      closedAs: z.enum(CLOSED_AS).nullable(),
      worstDaysLate: z.int(),
    }),
  ),
  openApplications: z.array(
    applicationSchema.pick({ id: true, product: true, principal: true, status: true }),
  ),
});
export type ClientPast = z.output<typeof clientPastSchema>;

const applicationReviewSchema = applicationSchema.extend({
  clientPhone: z.string(),
  /** For a top-up: the earlier loan, and what ends it today. */
  settles: z.object({ accountId: z.string(), accountNo: z.string(), payoff: z.int() }).optional(),
  /** What the client owes on their other accounts. */
  otherBalance: z.int(),
  otherAccountsOverdue: z.int(),
  /** The account exists, but the money has not reached the client. */
  awaitingPayout: z.boolean(),
  collateralIds: z.array(z.string()),
  collateral: z.array(collateralSchema),
  guarantors: z.array(guarantorSchema),
  past: clientPastSchema,
  checks: clientChecksSchema,
});
export type ApplicationReview = z.output<typeof applicationReviewSchema>;

const applicationEditsSchema = applicationFields.partial().extend({
  seen: seenOf(applicationReviewSchema, [
    'revision',
    'status',
    'product',
    'itemDescription',
    'principal',
    'termMonths',
    'monthlyRatePct',
    'loanTypeId',
    'instalmentCount',
    'termRatePct',
    'instalmentAmount',
    'firstDueOn',
    'deposit',
    'serialNumber',
    'settlesAccountId',
    'collateralIds',
    'guarantors',
    'bankAccount',
  ]),
});
export type ApplicationEdits = z.output<typeof applicationEditsSchema>;

const decisionSchema = z.object({ seen: seenOf(applicationSchema, ['revision', 'status']) });
export type ApplicationSeen = z.output<typeof decisionSchema>['seen'];

const applicationsQuery = pageQuery.extend({
  search: searchField,
  status: z.enum(APPLICATION_STATUSES).optional(),
  clientId: idField.optional(),
  branchId: idField.optional(),
});
export type ApplicationsQuery = z.output<typeof applicationsQuery>;

export const applicationRoutes = {
  list: route({
    method: 'GET',
    path: '/applications',
    summary:
      "Applications, newest first. `search` takes a client's name, phone number or national ID, or a serial number",
    roles: STAFF,
    query: applicationsQuery,
    reply: pageOf(applicationSchema),
  }),
  create: route({
    method: 'POST',
    path: '/applications',
    summary: 'Submit an application, or save it as a draft',
    roles: STAFF,
    body: newApplicationSchema,
    reply: applicationSchema,
  }),
  get: route({
    method: 'GET',
    path: '/applications/:id',
    summary: "One application, with its collateral and guarantors, and the client's past and checks",
    roles: STAFF,
    params: idParams,
    reply: applicationReviewSchema,
  }),
  edit: route({
    method: 'PATCH',
    path: '/applications/:id',
    summary:
      'Edit an application. A change sends any but a draft back to Submitted, with the caller as its creator',
    roles: STAFF,
    params: idParams,
    body: applicationEditsSchema,
    reply: applicationSchema,
  }),
  submit: route({
    method: 'POST',
    path: '/applications/:id/submit',
    summary:
      'Submit a draft, or submit an application again with the caller as its creator. An officer does so for a manager only where there is no other',
    roles: STAFF,
    params: idParams,
    body: decisionSchema.nullish(),
    reply: applicationSchema,
  }),
  discard: route({
    method: 'DELETE',
    path: '/applications/:id',
    summary: 'Discard a draft',
    roles: STAFF,
    params: idParams,
    reply: emptyReply,
  }),
  approve: route({
    method: 'POST',
    path: '/applications/:id/approve',
    summary:
      "Approve someone else's application and freeze its destination. `revision` is short for `seen.revision`",
    roles: MANAGERS,
    params: idParams,
    body: decisionSchema.extend({ revision: z.int().optional() }).nullish(),
    reply: applicationSchema,
  }),
  reject: route({
    method: 'POST',
    path: '/applications/:id/reject',
    summary: 'Reject an application that has not been disbursed',
    roles: MANAGERS,
    params: idParams,
    body: decisionSchema.extend({ reason: textField('a reason', { max: 300 }) }),
    reply: applicationSchema,
  }),
  withdraw: route({
    method: 'POST',
    path: '/applications/:id/withdraw',
    summary: "Withdraw one's own application before it is disbursed. It becomes rejected",
    roles: STAFF,
    params: idParams,
    body: decisionSchema.extend({ reason: textField('a reason', { max: 300 }) }),
    reply: applicationSchema,
  }),
};
