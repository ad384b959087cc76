import { z } from 'zod';
import { CUSTOMERS, EVERYONE } from '../roles';
import { clientFields, clientSchema } from './clients';
import { organizationSchema } from './organization';
import { route } from './route';
import { seenOf } from './seen';

/** A customer also gets the fields of their client record. */
export const meSchema = z.object({
  ...clientSchema.omit({ officerId: true, groupId: true }).partial().shape,
  active: z.boolean().optional(),
  /** Their lender requires an authenticator app, and nothing else opens until they add one. */
  needsAuthenticator: z.boolean().optional(),
  readOnly: z.boolean().optional(),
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

const profileEditsSchema = z
  .strictObject(
    {
      ...clientFields.pick({ email: true, address: true, employer: true }).shape,
      reminderSmsOn: z.boolean(),
      seen: seenOf(clientSchema, ['email', 'address', 'employer']),
    },
    {
      error: ({ code }) =>
        code === 'unrecognized_keys'
          ? 'Only your e-mail, address, employer and reminders can be changed here'
          : undefined,
    },
  )
  .partial();
export type ProfileEdits = z.output<typeof profileEditsSchema>;

export const meRoutes = {
  get: route({ method: 'GET', path: '/me', summary: 'Who is signed in', roles: EVERYONE, reply: meSchema }),
  edit: route({
    method: 'PATCH',
    path: '/me',
    summary:
      "Change the customer's own contact details or reminder choice. A new e-mail needs a recent password",
    roles: CUSTOMERS,
    body: profileEditsSchema,
    reply: meSchema,
  }),
};
