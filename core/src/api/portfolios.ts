import { z } from 'zod';
import { MANAGERS, STAFF } from '../roles';
import { idField, idParams, nameField } from './fields';
import { route } from './route';
import { seenOf } from './seen';

/** Stands in a filter for the clients who have no officer, or no group. */
export const UNASSIGNED = 'none';
export const MAX_REASSIGNED = 5000;

const filterField = idField.or(z.literal(UNASSIGNED)).optional();

/** Narrows a list or a figure to some clients, by the officer and group that they have now. */
export const portfolioQuery = z.object({ officerId: filterField, groupId: filterField });
export type PortfolioFilter = z.output<typeof portfolioQuery>;

export const groupSchema = z.object({ id: z.string(), name: z.string() });
export type Group = z.output<typeof groupSchema>;

const portfolioSchema = groupSchema.extend({ clientCount: z.int() });
const portfoliosSchema = z.object({ officers: z.array(portfolioSchema), groups: z.array(portfolioSchema) });
export type Portfolios = z.output<typeof portfoliosSchema>;

export const groupNameField = nameField("the group's name", 60);

const reassignmentSchema = z.object({
  /** Everyone who fits all of these. */
  from: portfolioQuery.extend({
    branchId: idField.optional(),
    clientIds: z.array(idField).min(1, 'Choose at least one client').max(500).optional(),
  }),
  /** Null takes it away. One that is left out stays as it is. */
  officerId: idField.nullish(),
  groupId: idField.nullish(),
  seen: seenOf(z.object({ count: z.int() }), ['count']),
});
export type Reassignment = z.output<typeof reassignmentSchema>;

export const portfolioRoutes = {
  list: route({
    method: 'GET',
    path: '/portfolios',
    summary: "The officers who have clients, and the groups, each with its number of the caller's clients",
    roles: STAFF,
    reply: portfoliosSchema,
  }),
  count: route({
    method: 'GET',
    path: '/portfolios/count',
    summary: 'How many clients a reassignment would choose',
    roles: MANAGERS,
    query: portfolioQuery.extend({ branchId: idField.optional() }),
    reply: z.object({ count: z.int() }),
  }),
  reassign: route({
    method: 'POST',
    path: '/portfolios/reassign',
    summary: `Give up to ${MAX_REASSIGNED} clients an officer, a group or both. \`count\` is how many changed`,
    roles: MANAGERS,
    body: reassignmentSchema,
    reply: z.object({ count: z.int() }),
  }),
  addGroup: route({
    method: 'POST',
    path: '/groups',
    summary: 'Add a group of clients, such as a market or an employer',
    roles: MANAGERS,
    body: z.object({ name: groupNameField }),
    reply: groupSchema,
  }),
  renameGroup: route({
    method: 'PATCH',
    path: '/groups/:id',
    summary: 'Rename a group',
    roles: MANAGERS,
    params: idParams,
    body: z.object({ name: groupNameField.optional(), seen: seenOf(groupSchema, ['name']) }),
    reply: groupSchema,
  }),
};
