import { z } from 'zod';
import { ADMINS } from '../roles';
import { POTS } from '../savings';
import { idField, idParams, pageOf, pageQuery, reasonField } from './fields';
import { route } from './route';
import { columnChoiceSchema, spreadsheetQuery } from './spreadsheets';

export const IMPORT_LIMITS = { rows: 100_000, fileMb: 50, unpackedMb: 150 } as const;

const importResultSchema = z.object({
  /** What undoes it. Null where nothing was saved. */
  id: z.string().nullable(),
  dryRun: z.boolean(),
  /** Rows. One may hold a loan, a member or both. */
  accepted: z.int(),
  alreadyImported: z.int(),
  loans: z.int(),
  members: z.int(),
  /** New clients who lack a national ID or a date of birth. */
  incomplete: z.int(),
  /** Of the accepted loans. */
  totalBalance: z.number(),
  branches: z.array(z.object({ name: z.string(), accepted: z.int(), balance: z.number() })),
  /** The accepted members' opening balances. */
  pots: z.record(z.enum(POTS), z.number()),
  /** Rows whose balance is not the one that their terms give, and what keeping those balances comes to. */
  differing: z.object({ rows: z.int(), kept: z.boolean(), penalties: z.number(), waivers: z.number() }),
  /** Some rows name no branch, and there are several, so `branchId` says which. */
  asksBranch: z.boolean(),
  /** What was assumed in reading the file. */
  notes: z.array(z.string()),
  /** `row` is the number that a spreadsheet shows. `message` names every fault, and `column` is the first one's. */
  rejected: z.array(z.object({ row: z.int(), column: z.string().nullable(), message: z.string() })),
  /** The same faults by kind, the commonest first. */
  faults: z.array(z.object({ message: z.string(), rows: z.array(z.int()) })),
  columnChoice: columnChoiceSchema,
});
export type ImportResult = z.output<typeof importResultSchema>;

const pastImportSchema = z.object({
  id: z.string(),
  loans: z.int(),
  members: z.int(),
  totalBalance: z.number(),
  importedOn: z.string(),
  undoneOn: z.string().nullable(),
});
export type PastImport = z.output<typeof pastImportSchema>;

export const importRoutes = {
  run: route({
    method: 'POST',
    path: '/imports',
    summary:
      "Bring in loans, and members' balances, from a .csv or .xlsx file, or with `dryRun` only check it. A `columns` field points out its columns",
    roles: ADMINS,
    upload: true,
    query: spreadsheetQuery.extend({
      /** Left out, they are kept where the file has a Total payable, which shows that the terms were read rightly. */
      keepBalances: z.stringbool().optional(),
      /** For rows that name none. */
      branchId: idField.optional(),
    }),
    reply: importResultSchema,
  }),
  list: route({
    method: 'GET',
    path: '/imports',
    summary: 'Imports, the latest first',
    roles: ADMINS,
    query: pageQuery,
    reply: pageOf(pastImportSchema),
  }),
  undo: route({
    method: 'POST',
    path: '/imports/:id/undo',
    summary: "Cancel an import's loans and take back its opening balances, while no payment rests on them",
    roles: ADMINS,
    params: idParams,
    body: z.object({ reason: reasonField }),
    reply: pastImportSchema,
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
