import { z } from 'zod';
import { EVERYONE } from '../roles';
import { organizationSchema } from './organization';
import { route } from './route';

export const meSchema = z.object({
  /** The staff member's or the client's id. */
  id: z.string(),
  role: z.enum(EVERYONE),
  name: z.string(),
  phone: z.string(),
  email: z.string().nullable(),
  /** An officer's own branches; empty for everyone else. */
  branchIds: z.array(z.string()),
  organization: organizationSchema,
  /** With the offset, lets the app tell the organization's day without trusting the phone's clock or zone. */
  serverTime: z.string(),
  utcOffsetMinutes: z.int(),
});
export type Me = z.output<typeof meSchema>;

export const meRoutes = {
  get: route({ method: 'GET', path: '/me', summary: 'Who is signed in', roles: EVERYONE, reply: meSchema }),
};
