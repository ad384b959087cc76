import { z } from 'zod';
import { STAFF } from '../roles';
import { pageOf, pageQuery } from './fields';
import { route } from './route';

export const branchSchema = z.object({
  id: z.string(),
  name: z.string(),
  code: z.string(),
  active: z.boolean(),
});
export type Branch = z.output<typeof branchSchema>;

export const branchRoutes = {
  list: route({
    method: 'GET',
    path: '/branches',
    summary: 'The branches that the caller works in',
    roles: STAFF,
    query: pageQuery,
    reply: pageOf(branchSchema),
  }),
};
