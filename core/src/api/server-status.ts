import { z } from 'zod';
import { ADMINS } from '../roles';
import { route } from './route';

const serverStatusSchema = z.object({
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
    summary: 'When the last backup was taken, and whether any records are dated in the future',
    roles: ADMINS,
    reply: serverStatusSchema,
  }),
};
