import { z } from 'zod';
import { EVERYONE } from '../roles';
import { collectionSchema } from './collections';
import { customerHomeSchema } from './customer-home';
import { idField } from './fields';
import { portfolioQuery } from './portfolios';
import { route } from './route';

const staffHomeSchema = z.object({
  today: z.string(),
  dueToday: z.number(),
  dueTodayCount: z.int(),
  overdueCount: z.int(),
  openCount: z.int(),
  collectedToday: z.number(),
  atRisk: z.number(),
  par30Pct: z.number().nullable(),
  /** Null for an officer. */
  earnedThisMonth: z.number().nullable(),
  /** The last seven days, oldest first. */
  recentDays: z.array(z.object({ day: z.string(), collected: z.number() })),
  latestCollections: z.array(collectionSchema),
  /** What waits for a manager. Zero for an officer. */
  waiting: z.object({ toApprove: z.int(), toDisburse: z.int(), needsAttention: z.int() }),
});
export type StaffHome = z.output<typeof staffHomeSchema>;

export const homeRoutes = {
  get: route({
    method: 'GET',
    path: '/home',
    summary:
      "Everything on the caller's Home: the day's figures for staff, their own accounts for a customer",
    roles: EVERYONE,
    query: portfolioQuery.extend({ branchId: idField.optional() }),
    reply: z.union([staffHomeSchema, customerHomeSchema]),
  }),
};
