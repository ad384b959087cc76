import { z } from 'zod';
import type { Day } from '../calendar';
import { MANAGERS, STAFF } from '../roles';
import { keyOf } from '../text';
import { accountSummarySchema } from './accounts';
import { applicationSchema } from './applications';
import { clientChecksSchema } from './checks';
import { collateralSchema } from './collateral';
import {
  dayField,
  emailField,
  emptyReply,
  idField,
  idParams,
  nameField,
  pageOf,
  pageQuery,
  phoneField,
  searchField,
  textField,
} from './fields';
import { portfolioQuery } from './portfolios';
import { guaranteeSchema } from './guarantors';
import { membershipSchema } from './members';
import { route } from './route';
import { seenOf } from './seen';

export const clientSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  branchId: z.string(),
  fullName: z.string(),
  phone: z.string(),
  email: z.string().nullable(),
  /** Either may be empty for an imported client, until their next application. */
  nationalId: z.string(),
  dob: z.string(),
  address: z.string(),
  employer: z.string(),
  /** The staff member who looks after them. Access is by branch all the same. */
  officerId: z.string().nullable(),
  groupId: z.string().nullable(),
  reminderSmsOn: z.boolean(),
  reminderChangedBy: z.enum(['customer', 'staff']).nullable(),
  reminderChangedAt: z.string().nullable(),
  /** The id of their login, which the first setup code makes. */
  authSubject: z.string().nullable(),
  createdAt: z.string(),
});
export type Client = z.output<typeof clientSchema>;

export const clientFields = z.object({
  fullName: nameField('the full name', 200),
  phone: phoneField,
  email: emailField,
  nationalId: textField('the national ID', { max: 40 }).refine(
    (text) => !text || keyOf(text),
    'Enter the letters and digits of the national ID',
  ),
  dob: dayField,
  address: textField('an address', { min: 0, max: 300 }),
  employer: textField('an employer or business', { min: 0, max: 200 }),
  branchId: idField,
  officerId: idField.nullish(),
  groupId: idField.nullish(),
});

export const newClientSchema = clientFields.extend({
  /** Makes a retry safe: the same id returns the client it made before. */
  id: idField.optional(),
  address: clientFields.shape.address.default(''),
  employer: clientFields.shape.employer.default(''),
});
export type NewClient = z.output<typeof newClientSchema>;

const clientEditsSchema = clientFields.partial().extend({
  reminderSmsOn: z.boolean().optional(),
  seen: seenOf(clientSchema, clientFields.keyof().options),
});
export type ClientEdits = z.output<typeof clientEditsSchema>;

const clientDetailSchema = clientSchema.extend({
  branchName: z.string(),
  /** Why no application can be made for them now. */
  applicationProblem: z.string().nullable(),
  /** Once the client has an application or a login, an officer cannot change their number. */
  phoneProtected: z.boolean(),
  accounts: pageOf(accountSummarySchema),
  applications: pageOf(applicationSchema),
  collateral: pageOf(collateralSchema),
  guarantees: z.array(guaranteeSchema),
  checks: clientChecksSchema,
  membership: membershipSchema.nullable(),
});
export type ClientDetail = z.output<typeof clientDetailSchema>;

/** What is wrong with a date of birth, or null. */
export function birthDateProblem(dob: Day, today: Day): string | null {
  return dob > today ? 'A date of birth cannot be in the future' : null;
}

/** What an imported client's record lacks, such as "date of birth", or null. */
export function lackedBy({ nationalId, dob }: Pick<Client, 'nationalId' | 'dob'>): string | null {
  const lacked = [nationalId === '' && 'national ID', dob === '' && 'date of birth'];
  return lacked.filter(Boolean).join(' and ') || null;
}

/** Why they cannot apply or be checked yet, or null. */
export function incompleteProblem(client: Pick<Client, 'nationalId' | 'dob'>): string | null {
  const lacked = lackedBy(client);
  return lacked && `Edit this client and add their ${lacked} before an application or a check.`;
}

const clientsQuery = pageQuery.extend({
  search: searchField,
  branchId: idField.optional(),
  ...portfolioQuery.shape,
});
export type ClientsQuery = z.output<typeof clientsQuery>;

const sameIdClientSchema = clientSchema.pick({
  id: true,
  fullName: true,
  nationalId: true,
  phone: true,
  dob: true,
});
const repeatedIdSchema = z.object({ id: z.string(), client: sameIdClientSchema, first: sameIdClientSchema });
export type RepeatedId = z.output<typeof repeatedIdSchema>;

export const repeatedIdRoutes = {
  list: route({
    method: 'GET',
    path: '/repeated-ids',
    summary: "Clients stored before 0.2.0 whose national ID differs from another's only in punctuation",
    roles: MANAGERS,
    query: pageQuery,
    reply: pageOf(repeatedIdSchema),
  }),
  accept: route({
    method: 'POST',
    path: '/repeated-ids/:id/accept',
    summary: 'Keep both clients as they are, and take the pair off the list',
    roles: MANAGERS,
    params: idParams,
    reply: emptyReply,
  }),
};

export const clientRoutes = {
  list: route({
    method: 'GET',
    path: '/clients',
    summary: 'Clients by name. `search` takes any part of a name, phone number or national ID',
    roles: STAFF,
    query: clientsQuery,
    reply: pageOf(clientSchema),
  }),
  create: route({
    method: 'POST',
    path: '/clients',
    summary: 'Register a client',
    roles: STAFF,
    body: newClientSchema,
    reply: clientSchema,
  }),
  get: route({
    method: 'GET',
    path: '/clients/:id',
    summary: 'One client, with their latest accounts, applications, collateral and checks',
    roles: STAFF,
    params: idParams,
    reply: clientDetailSchema,
  }),
  edit: route({
    method: 'PATCH',
    path: '/clients/:id',
    summary:
      'Edit a client. Only a manager changes the branch, the officer, or the phone of a client with an application or a login',
    roles: STAFF,
    params: idParams,
    body: clientEditsSchema,
    reply: clientSchema,
  }),
};
