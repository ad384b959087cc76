import { z } from 'zod';
import { MANAGERS, STAFF } from '../roles';
import { idParams, pageOf, pageQuery, nameField, textField } from './fields';
import { route } from './route';
import { seenOf } from './seen';

export const branchSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  name: z.string(),
  code: z.string(),
  active: z.boolean(),
});
export type Branch = z.output<typeof branchSchema>;

export const branchFields = z.object({
  name: nameField("the branch's name", 60),
  code: textField('a short code', { max: 20 }).toUpperCase(),
  active: z.boolean().optional(),
});

export const branchRoutes = {
  list: route({
    method: 'GET',
    path: '/branches',
    summary: 'The branches that the caller works in',
    roles: STAFF,
    query: pageQuery,
    reply: pageOf(branchSchema),
  }),
  get: route({
    method: 'GET',
    path: '/branches/:id',
    summary: 'One branch',
    roles: STAFF,
    params: idParams,
    reply: branchSchema,
  }),
  create: route({
    method: 'POST',
    path: '/branches',
    summary: 'Add a branch',
    roles: MANAGERS,
    body: branchFields,
    reply: branchSchema,
  }),
  edit: route({
    method: 'PATCH',
    path: '/branches/:id',
    summary: 'Change a branch. An inactive one goes on collecting but takes no new business',
    roles: MANAGERS,
    params: idParams,
    body: branchFields.partial().extend({ seen: seenOf(branchSchema, ['name', 'code', 'active']) }),
    reply: branchSchema,
  }),
};
