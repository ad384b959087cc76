import { z } from 'zod';
import { keyOf } from '../text';
import { amountField, idField, nameField, phoneField, textField } from './fields';

export const MAX_GUARANTORS = 20;

/** Someone who is not a client. */
export const outsideGuarantorFields = z.object({
  name: nameField('the full name', 200),
  phone: phoneField,
  nationalId: textField('the national ID', { max: 40 }).refine(
    (text) => !text || keyOf(text),
    'Enter the letters and digits of the national ID',
  ),
});

export const newGuarantorSchema = z
  .object({
    /** With it, the name, phone and ID are the client's own. */
    clientId: idField.nullish(),
    ...outsideGuarantorFields.partial().shape,
    amount: amountField,
    /** Staff hold their signature. */
    signed: z.boolean().optional(),
  })
  .refine(
    ({ clientId, name, phone, nationalId }) => clientId || (name && phone && nationalId),
    'Choose a client, or give the name, phone number and national ID',
  );
export type NewGuarantor = z.output<typeof newGuarantorSchema>;

export const guarantorsField = z
  .array(newGuarantorSchema)
  .max(MAX_GUARANTORS, `Name at most ${MAX_GUARANTORS} guarantors`);

export const GUARANTOR_ANSWERS = ['signed', 'agreed', 'declined'] as const;
export type GuarantorAnswer = (typeof GUARANTOR_ANSWERS)[number];

export const guarantorSchema = z.object({
  id: z.string(),
  clientId: z.string().nullable(),
  name: z.string(),
  phone: z.string(),
  nationalId: z.string(),
  amount: z.int(),
  /** `signed` is on paper. The others are given in the guarantor's own app. */
  answer: z.enum(GUARANTOR_ANSWERS).nullable(),
});
export type Guarantor = z.output<typeof guarantorSchema>;

/** The same from the guarantor's side: a loan that is waiting or still owed. */
export const guaranteeSchema = z.object({
  id: z.string(),
  amount: z.int(),
  answer: guarantorSchema.shape.answer,
  /** The whole loan, and how it is repaid. */
  principal: z.int(),
  termWords: z.string(),
  /** Its application awaits approval, so the answer can still be given or changed. */
  open: z.boolean(),
  /** The loan goes by deposits, and `locked` is what it holds of the guarantor's. */
  pledged: z.boolean(),
  locked: z.int(),
  standing: z.enum(['applied', 'running', 'overdue', 'defaulted', 'written_off']),
  /** These three are null for a borrower in a branch that the caller cannot see. */
  borrowerName: z.string().nullable(),
  applicationId: z.string().nullable(),
  accountId: z.string().nullable(),
});
export type Guarantee = z.output<typeof guaranteeSchema>;
