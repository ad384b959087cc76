import { z } from 'zod';
import { ADMINS } from '../roles';
import { idField, idParams } from './fields';
import { route } from './route';

export const IMPORT_LIMITS = { rows: 100_000, fileMb: 50, unpackedMb: 150 } as const;

const importResultSchema = z.object({
  dryRun: z.boolean(),
  accepted: z.int(),
  alreadyImported: z.int(),
  /** Of the accepted rows. */
  totalBalance: z.number(),
  branches: z.array(z.object({ name: z.string(), accepted: z.int(), balance: z.number() })),
  /** What was assumed in reading the file. */
  notes: z.array(z.string()),
  /** `row` is the number that a spreadsheet shows. */
  rejected: z.array(z.object({ row: z.int(), column: z.string().nullable(), message: z.string() })),
});
export type ImportResult = z.output<typeof importResultSchema>;

export const importRoutes = {
  run: route({
    method: 'POST',
    path: '/imports',
    summary: 'Bring in a loan book from a .csv or .xlsx file, or with `dryRun` only check it',
    roles: ADMINS,
    upload: true,
    // Strict, because a misspelt `dryRun` would import for good.
    query: z.strictObject({
      dryRun: z.stringbool().default(false),
      /** Made by the caller, to ask for progress meanwhile. */
      id: idField.optional(),
    }),
    reply: importResultSchema,
  }),
  progress: route({
    method: 'GET',
    path: '/imports/:id/progress',
    summary: 'How far a running import has come',
    roles: ADMINS,
    params: idParams,
    reply: z.object({ rows: z.object({ done: z.int(), total: z.int() }).nullable() }),
  }),
  template: route({
    method: 'GET',
    path: '/imports/template.csv',
    summary: 'An empty sheet with the columns to fill in',
    roles: ADMINS,
    reply: 'text/csv; charset=utf-8',
  }),
};
