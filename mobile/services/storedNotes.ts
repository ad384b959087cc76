import { z } from 'zod';
import { queueOf } from './storedQueue';

const queuedNoteSchema = z.object({
  version: z.literal(1),
  id: z.string(),
  serverAddress: z.string(),
  takenBy: z.string(),
  takenAt: z.string(),
  accountId: z.string(),
  clientName: z.string(),
  text: z.string(),
  promisedAmount: z.int().nullable(),
  promisedBy: z.string().nullable(),
  /** Why the server would not take it. */
  refusal: z.string().nullable(),
});
export type QueuedNote = z.output<typeof queuedNoteSchema>;

/** Beside the cash, under a prefix that a release without notes does not read. */
export const storedNotes = queueOf('note:', queuedNoteSchema);
