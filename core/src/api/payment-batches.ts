import { z } from 'zod';
import { MANAGERS, STAFF } from '../roles';
import { keyOf } from '../text';
import {
  amountField,
  dayField,
  idField,
  idParams,
  optionalTextField,
  pageOf,
  pageQuery,
  reasonField,
  searchField,
} from './fields';
import { PAYMENT_CHANNELS } from './payments';
import { route } from './route';
import { columnChoiceSchema, spreadsheetQuery } from './spreadsheets';

/** A batch is one transaction, during which other payments wait. */
export const MAX_BATCH_LINES = 2000;

const batchLine = z
  .object({
    /** Becomes the id of the line's first payment. */
    id: idField,
    accountId: idField.optional(),
    /** In place of an account: the client's oldest arrears are paid first. */
    clientId: idField.optional(),
    amount: amountField,
  })
  .refine(({ accountId, clientId }) => accountId ?? clientId, {
    path: ['accountId'],
    error: 'Name an account or a client',
  });

const postBatchBody = z
  .object({
    id: idField,
    channel: z.enum(PAYMENT_CHANNELS, { error: 'Choose cash, bank transfer or mobile money' }),
    reference: optionalTextField(100),
    /** Today, where left out. */
    paidOn: dayField.optional(),
    /** What was really received, which the lines must add up to. */
    total: amountField,
    lines: z
      .array(batchLine)
      .min(1, 'Add at least one line')
      .max(MAX_BATCH_LINES, 'A batch has at most 2,000 lines'),
  })
  .refine(({ channel, reference }) => channel === 'cash' || keyOf(reference ?? '') !== '', {
    path: ['reference'],
    error: 'Enter the reference from the slip or message',
  });
export type PostBatchBody = z.output<typeof postBatchBody>;

const batchSchema = z.object({
  id: z.string(),
  channel: z.enum(PAYMENT_CHANNELS),
  reference: z.string(),
  paidOn: z.string(),
  total: z.int(),
  /** The part of the total that has not been reversed. */
  standing: z.int(),
  lineCount: z.int(),
  recordedByName: z.string(),
  createdAt: z.string(),
});
export type PaymentBatch = z.output<typeof batchSchema>;

const batchDetailSchema = batchSchema.extend({
  lines: z.array(
    z.object({
      id: z.string(),
      clientName: z.string(),
      amount: z.int(),
      reversed: z.boolean(),
      payments: z.array(
        z.object({
          id: z.string(),
          receiptNo: z.string(),
          /** An account's number, or a pot. */
          paidTo: z.string(),
          amount: z.int(),
          held: z.int(),
          reversed: z.boolean(),
        }),
      ),
    }),
  ),
});
export type PaymentBatchDetail = z.output<typeof batchDetailSchema>;

/** A line of the collection sheet, before it is posted. */
const sheetLineSchema = z.object({
  clientId: z.string(),
  clientName: z.string(),
  /** Null where the line is for the client and not for one account. */
  accountId: z.string().nullable(),
  /** What the line is known by: an account number, or a member number. */
  number: z.string(),
  amount: z.int(),
});
export type SheetLine = z.output<typeof sheetLineSchema>;

const sheetQuery = z.object({
  /** Today, where left out. */
  day: dayField.optional(),
  branchId: idField.optional(),
  /** The whole name of the clients' employer. */
  employer: searchField,
  groupId: idField.optional(),
});
export type SheetQuery = z.output<typeof sheetQuery>;

export const paymentBatchRoutes = {
  post: route({
    method: 'POST',
    path: '/payment-batches',
    summary: "Post a payroll list or a meeting's takings, whole or not at all",
    roles: STAFF,
    body: postBatchBody,
    bodyLimitKb: 512,
    reply: batchDetailSchema,
  }),
  list: route({
    method: 'GET',
    path: '/payment-batches',
    summary: 'Batches, newest first. An officer sees their own',
    roles: STAFF,
    query: pageQuery,
    reply: pageOf(batchSchema),
  }),
  get: route({
    method: 'GET',
    path: '/payment-batches/:id',
    summary: 'One batch, with its lines',
    roles: STAFF,
    params: idParams,
    reply: batchDetailSchema,
  }),
  reverse: route({
    method: 'POST',
    path: '/payment-batches/:id/reverse',
    summary: 'Reverse a whole batch, or with `lineId` one line',
    roles: MANAGERS,
    sensitive: true,
    params: idParams,
    body: z.object({ reason: reasonField, lineId: idField.optional() }),
    reply: batchDetailSchema,
  }),
  sheet: route({
    method: 'GET',
    path: '/collection-sheet',
    summary: 'What each client is expected to pay on a day, by name',
    roles: STAFF,
    query: sheetQuery,
    reply: z.object({ items: z.array(sheetLineSchema) }),
  }),
  sheetCsv: route({
    method: 'GET',
    path: '/collection-sheet.csv',
    summary: 'The same as a file for an employer, which can be read back',
    roles: STAFF,
    query: sheetQuery,
    reply: 'text/csv; charset=utf-8',
  }),
  readSheet: route({
    method: 'POST',
    path: '/collection-sheet/read',
    summary:
      "Read a batch's lines from a .csv or .xlsx file, posting nothing. " +
      "The form may also have `columns`: JSON from our column names to the file's",
    roles: STAFF,
    upload: true,
    query: spreadsheetQuery,
    reply: z.object({
      items: z.array(sheetLineSchema),
      /** `row` is the number that a spreadsheet shows. */
      rejected: z.array(z.object({ row: z.int(), message: z.string() })),
      columnChoice: columnChoiceSchema,
    }),
  }),
};
