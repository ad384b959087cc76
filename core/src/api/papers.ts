import { z } from 'zod';
import { PRODUCTS } from '../applications';
import type { ClosedAs } from '../journal';
import { ADMINS, EVERYONE, MANAGERS, STAFF } from '../roles';
import { COLLATERAL_TYPES, MAX_PHOTO_MB } from './collateral';
import { emptyReply, idParams, paragraphsField, reasonField } from './fields';
import { guarantorSchema } from './guarantors';
import { loanTermsSchema } from './loan-terms';
import { route } from './route';
import { seenOf } from './seen';

export const MAX_WORDING = 10_000;
export const MAX_ATTACHMENTS = 20;

export const ATTACHMENT_KINDS = ['signed_agreement', 'id'] as const;
export type AttachmentKind = (typeof ATTACHMENT_KINDS)[number];

export const ATTACHMENT_LABELS: Record<AttachmentKind, string> = {
  signed_agreement: 'Signed agreement',
  id: 'ID',
};

/** What an agreement says that could change later, and is therefore fixed when the loan starts. */
const particularsSchema = z.object({
  lenderName: z.string(),
  borrower: z.object({ name: z.string(), phone: z.string(), nationalId: z.string(), address: z.string() }),
  /** A customer is not given their national IDs. */
  guarantors: z.array(
    z.object({ name: z.string(), phone: z.string(), nationalId: z.string().nullable(), amount: z.int() }),
  ),
  collateral: z.array(
    z.object({ type: z.enum(COLLATERAL_TYPES), description: z.string(), estimatedValue: z.int() }),
  ),
});
export type Particulars = z.output<typeof particularsSchema>;

const agreementSchema = particularsSchema.extend({
  product: z.enum(PRODUCTS),
  itemDescription: z.string().nullable(),
  serialNumber: z.string().nullable(),
  accountNo: z.string().nullable(),
  /** For a top-up. */
  settlesAccountNo: z.string().nullable(),
  /** Until the loan starts, the dates count from today and are estimates. */
  started: z.boolean(),
  day: z.string(),
  terms: loanTermsSchema,
  totalDue: z.int(),
  interest: z.int(),
  totalCost: z.int(),
  yearlyRatePct: z.number(),
  /** As first agreed, whatever has been rescheduled or waived since. */
  instalments: z.array(z.object({ dueDate: z.string(), amountDue: z.int() })),
  wording: z.string(),
});
export type Agreement = z.output<typeof agreementSchema>;

const clearanceSchema = z.object({
  clientName: z.string(),
  nationalId: z.string(),
  accountNo: z.string(),
  product: z.enum(PRODUCTS),
  itemDescription: z.string().nullable(),
  serialNumber: z.string().nullable(),
  principal: z.int(),
  startedOn: z.string(),
  repaidOn: z.string(),
  issuedOn: z.string(),
});
export type Clearance = z.output<typeof clearanceSchema>;

const wordingSchema = z.object({ cashLoan: z.string(), creditSale: z.string() });
export type Wording = z.output<typeof wordingSchema>;

const wordingEditsSchema = z.object({
  cashLoan: paragraphsField('the wording', MAX_WORDING).optional(),
  creditSale: paragraphsField('the wording', MAX_WORDING).optional(),
  seen: seenOf(wordingSchema, ['cashLoan', 'creditSale']),
});
export type WordingEdits = z.output<typeof wordingEditsSchema>;

const attachmentSchema = z.object({
  id: z.string(),
  kind: z.enum(ATTACHMENT_KINDS),
  createdByName: z.string(),
  createdAt: z.string(),
});
export type Attachment = z.output<typeof attachmentSchema>;

export const paperRoutes = {
  agreement: route({
    method: 'GET',
    path: '/applications/:id/agreement',
    summary: 'What the agreement of an approved or disbursed application says. An imported loan has none',
    roles: EVERYONE,
    params: idParams,
    reply: agreementSchema,
  }),
  clearance: route({
    method: 'GET',
    path: '/accounts/:id/clearance',
    summary: 'What the clearance letter of a repaid account says',
    roles: EVERYONE,
    params: idParams,
    reply: clearanceSchema,
  }),
  guarantors: route({
    method: 'GET',
    path: '/accounts/:id/guarantors',
    summary: "An account's guarantors",
    roles: STAFF,
    params: idParams,
    reply: z.object({ items: z.array(guarantorSchema) }),
  }),
  wording: route({
    method: 'GET',
    path: '/agreement-wording',
    summary: "The lender's own terms, which its agreements print",
    roles: ADMINS,
    reply: wordingSchema,
  }),
  editWording: route({
    method: 'PATCH',
    path: '/agreement-wording',
    summary: 'Change that wording for the loans that have not yet started',
    roles: ADMINS,
    body: wordingEditsSchema,
    reply: wordingSchema,
  }),
  attachments: route({
    method: 'GET',
    path: '/applications/:id/attachments',
    summary: 'The photos that are attached to an application and its account',
    roles: STAFF,
    params: idParams,
    reply: z.object({ items: z.array(attachmentSchema) }),
  }),
  attach: route({
    method: 'POST',
    path: '/applications/:id/attachments',
    summary: `Attach a photo: JPEG, PNG or WebP, up to ${MAX_PHOTO_MB} MB. The same picture again adds nothing`,
    roles: STAFF,
    params: idParams,
    query: z.object({ kind: z.enum(ATTACHMENT_KINDS, { error: 'Say what the photo shows' }) }),
    upload: true,
    reply: attachmentSchema,
  }),
  photo: route({
    method: 'GET',
    path: '/attachments/:id',
    summary: 'An attached photo',
    roles: STAFF,
    params: idParams,
    reply: 'image/*',
  }),
  detach: route({
    method: 'POST',
    path: '/attachments/:id/remove',
    summary: 'Delete a photo that was attached by mistake',
    roles: MANAGERS,
    params: idParams,
    body: z.object({ reason: reasonField }),
    reply: emptyReply,
  }),
};

/** Only such an account has a clearance letter. */
export function isRepaid({ closedAs }: { closedAs: ClosedAs | null }): boolean {
  return closedAs === 'repaid' || closedAs === 'paid_off';
}
