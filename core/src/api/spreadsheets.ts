import { z } from 'zod';
import { STAFF } from '../roles';
import { idField, idParams } from './fields';
import { route } from './route';

/** From our name for a column to the file's heading for it. Null says that the file has no such column. */
export const chosenColumnsSchema = z.record(z.string().max(100), z.string().max(200).nullable());
export type ChosenColumns = z.output<typeof chosenColumnsSchema>;

/** How a file's columns were read. A refusal carries it as `columnChoice` where some must be pointed out. */
export const columnChoiceSchema = z.object({
  headings: z.array(z.object({ heading: z.string(), example: z.string() })),
  columns: z.array(
    z.object({
      name: z.string(),
      hint: z.string().nullable(),
      heading: z.string().nullable(),
      /** The file cannot be read until this one, or one that stands in for it, has a heading. */
      missing: z.boolean(),
    }),
  ),
});
export type ColumnChoice = z.output<typeof columnChoiceSchema>;

/** Strict, because a misspelt `dryRun` would save for good. */
export const spreadsheetQuery = z.strictObject({
  dryRun: z.stringbool().default(false),
  /** Made by the caller, to ask for progress meanwhile. */
  id: idField.optional(),
});

export const spreadsheetRoutes = {
  progress: route({
    method: 'GET',
    path: '/uploads/:id/progress',
    summary: 'How far the work on an uploaded file has come',
    roles: STAFF,
    params: idParams,
    reply: z.object({ rows: z.object({ done: z.int(), total: z.int() }).nullable() }),
  }),
};
