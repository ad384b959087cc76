import { z } from 'zod';
import { MANAGERS, type Role, STAFF, type StaffRole } from '../roles';
import { endedSessionsSchema, newSetupCodeSchema, setupCodeSchema } from './auth';
import { emailField, idField, idParams, pageOf, pageQuery, phoneField, nameField } from './fields';
import { route } from './route';
import { seenOf } from './seen';

/** Managers look after officers. Only an administrator looks after managers and other administrators. */
export function mayManage(callerRole: Role, staffRole: StaffRole): boolean {
  return callerRole === 'admin' || (callerRole === 'manager' && staffRole === 'officer');
}

export const NO_BRANCH = 'Choose at least one branch';

const staffSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  /** The id of their login. */
  authSubject: z.string(),
  name: z.string(),
  phone: z.string(),
  email: z.string().nullable(),
  role: z.enum(STAFF),
  /** Empty for managers, who see every branch. */
  branchIds: z.array(z.string()),
  active: z.boolean(),
  /** A manager who can change nothing, such as an auditor. */
  readOnly: z.boolean(),
  hasPassword: z.boolean(),
  hasAuthenticator: z.boolean(),
});
export type StaffMember = z.output<typeof staffSchema>;

const staffFields = z.object({
  name: nameField('their full name', 100),
  phone: phoneField,
  email: emailField,
  role: z.enum(STAFF, { error: 'Choose a role' }),
  branchIds: z.array(idField).max(200).optional(),
  active: z.boolean().optional(),
  readOnly: z.boolean().optional(),
});

export const staffRoutes = {
  list: route({
    method: 'GET',
    path: '/staff',
    summary: "The organization's staff, by name. With `phone` or `email`, those who have either",
    roles: MANAGERS,
    query: pageQuery.extend({ phone: phoneField.optional(), email: emailField }),
    reply: pageOf(staffSchema),
  }),
  get: route({
    method: 'GET',
    path: '/staff/:id',
    summary: 'One staff member',
    roles: MANAGERS,
    params: idParams,
    reply: staffSchema,
  }),
  create: route({
    method: 'POST',
    path: '/staff',
    summary: 'Add a staff member. Only an administrator adds a manager',
    roles: MANAGERS,
    sensitive: true,
    body: staffFields.refine(({ role, branchIds }) => role !== 'officer' || branchIds?.length, {
      path: ['branchIds'],
      error: NO_BRANCH,
    }),
    reply: staffSchema,
  }),
  edit: route({
    method: 'PATCH',
    path: '/staff/:id',
    summary:
      'Change or deactivate a staff member. A new role, phone number or e-mail needs a recent password',
    roles: MANAGERS,
    params: idParams,
    body: staffFields.partial().extend({ seen: seenOf(staffSchema, staffFields.keyof().options) }),
    reply: staffSchema,
  }),
  setupCode: route({
    method: 'POST',
    path: '/staff/:id/setup-code',
    summary: 'Issue the code with which a staff member sets their password',
    roles: MANAGERS,
    params: idParams,
    body: newSetupCodeSchema,
    reply: setupCodeSchema,
  }),
  endSessions: route({
    method: 'POST',
    path: '/staff/:id/end-sessions',
    summary: 'Sign a staff member out everywhere',
    roles: MANAGERS,
    params: idParams,
    reply: endedSessionsSchema,
  }),
};
