import { z } from 'zod';
import { addDays, type Day } from '../calendar';
import { STAFF } from '../roles';
import { amountField, dayField, idField, idParams, pageOf, pageQuery, textField } from './fields';
import { route } from './route';

const noteSchema = z.object({
  id: z.string(),
  accountId: z.string(),
  text: z.string(),
  notedOn: z.string(),
  writtenByName: z.string(),
  promise: z
    .object({
      amount: z.int(),
      by: z.string(),
      /** Since the note, and through its day. */
      paid: z.int(),
      status: z.enum(['open', 'kept', 'broken']),
    })
    .nullable(),
});
export type Note = z.output<typeof noteSchema>;

const newNoteSchema = z.object({
  id: idField,
  text: textField('a note', { min: 0, max: 500 }).default(''),
  /** A promise has both of these. */
  promisedAmount: amountField.nullish(),
  promisedBy: dayField.nullish(),
  /** For a note that was written offline. */
  writtenAt: z.iso.datetime().optional(),
});
export type NewNote = z.output<typeof newNoteSchema>;

const LONGEST_PROMISE_DAYS = 366;

/** A message for each field at fault. */
export function noteProblems(
  { text, promisedAmount, promisedBy }: Partial<NewNote>,
  notedOn: Day,
): Record<string, string> {
  if (!promisedAmount && !promisedBy) return text?.trim() ? {} : { text: 'Enter a note or a promise' };
  if (!promisedAmount) return { promisedAmount: 'Enter the amount that was promised' };
  if (!promisedBy) return { promisedBy: 'Enter the day that it was promised for' };
  if (promisedBy < notedOn) return { promisedBy: 'A promise cannot be for a day that has passed' };
  return promisedBy > addDays(notedOn, LONGEST_PROMISE_DAYS)
    ? { promisedBy: 'Choose a day within a year' }
    : {};
}

export const noteRoutes = {
  list: route({
    method: 'GET',
    path: '/accounts/:id/notes',
    summary: "An account's notes and promises, newest first",
    roles: STAFF,
    params: idParams,
    query: pageQuery,
    reply: pageOf(noteSchema),
  }),
  add: route({
    method: 'POST',
    path: '/accounts/:id/notes',
    summary: 'Add a note, which may be a promise to pay an amount by a day',
    roles: STAFF,
    params: idParams,
    body: newNoteSchema,
    reply: noteSchema,
  }),
};
