import { z } from 'zod';
import { MANAGERS } from '../roles';
import { route } from './route';
import { columnChoiceSchema, spreadsheetQuery } from './spreadsheets';

const statementResultSchema = z.object({
  dryRun: z.boolean(),
  matched: z.int(),
  unmatched: z.int(),
  repeated: z.int(),
  /** Charges, money out and lines that did not go through. */
  skipped: z.int(),
  /** Of the new money, matched or not. */
  total: z.number(),
  unmatchedTotal: z.number(),
  /** The repeats whose amount is not what the books have. */
  differing: z.int(),
  /** The days of its first and last money in. */
  from: z.string().nullable(),
  to: z.string().nullable(),
  /** What was assumed in reading the file, and any gap in its running balance. */
  notes: z.array(z.string()),
  /** The first new lines of each kind. `row` is the number that a spreadsheet shows. */
  lines: z.array(
    z.object({
      row: z.int(),
      paidOn: z.string(),
      reference: z.string(),
      amount: z.int(),
      text: z.string(),
      /** Null where it is unmatched. */
      clientName: z.string().nullable(),
      note: z.string(),
    }),
  ),
  columnChoice: columnChoiceSchema,
});
export type ProviderStatementResult = z.output<typeof statementResultSchema>;

export const providerStatementRoutes = {
  post: route({
    method: 'POST',
    path: '/provider-statements',
    summary:
      "Post the money in a wallet's or bank's .csv or .xlsx statement, or with `dryRun` only check it. " +
      "The form may also have `columns`: JSON from our column names to the file's",
    roles: MANAGERS,
    upload: true,
    query: spreadsheetQuery.extend({
      channel: z.enum(['mobile_money', 'bank'], { error: 'Choose mobile money or bank' }),
    }),
    reply: statementResultSchema,
  }),
};
