import { z } from 'zod';
import { ADMINS } from '../roles';
import { route } from './route';

export const SUBJECT_LABELS = {
  backup: 'Backup',
  copy: 'Copy of the backup',
  books: 'The books',
  sms: 'SMS',
  gateway: 'Payment gateway',
  checks: 'Check provider',
  disk: 'Disk',
  clock: 'Clock',
};
export const SUBJECTS = Object.keys(SUBJECT_LABELS) as (keyof typeof SUBJECT_LABELS)[];

const findingSchema = z.object({
  subject: z.enum(SUBJECTS),
  state: z.enum(['good', 'unused', 'bad']),
  words: z.string(),
  /** For whoever runs the server. */
  cure: z.string().nullable(),
});
export type Finding = z.output<typeof findingSchema>;

const serverStatusSchema = z.object({
  findings: z.array(findingSchema),
  backup: z.object({
    /** The latest that succeeded, daily or by hand. */
    takenAt: z.string().nullable(),
    overdue: z.boolean(),
    /** Set while the latest try has failed. */
    failure: z.object({ at: z.string(), message: z.string() }).nullable(),
  }),
  /** Money that was entered while the server's clock ran ahead. */
  futureEntries: z.object({ count: z.int(), latestAt: z.string().nullable() }),
});
export type ServerStatus = z.output<typeof serverStatusSchema>;

export const serverStatusRoutes = {
  get: route({
    method: 'GET',
    path: '/server-status',
    summary: 'How the backups, the books, SMS, the providers, the disk and the clock stand',
    roles: ADMINS,
    reply: serverStatusSchema,
  }),
};
