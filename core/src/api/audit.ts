import { z } from 'zod';
import { STAFF } from '../roles';
import { dayField, idField, pageOf, pageQuery, textField } from './fields';
import { route } from './route';

const values = z.record(z.string(), z.unknown()).nullable();

const auditEntrySchema = z.object({
  id: z.string(),
  actorKind: z.enum(['staff', 'customer', 'gateway', 'system']),
  actorId: z.string().nullable(),
  actorName: z.string().nullable(),
  entity: z.string(),
  entityId: z.string(),
  parentId: z.string().nullable(),
  /** The person, branch or account that the entry is about. */
  subject: z
    .object({ kind: z.enum(['client', 'staff', 'branch', 'account']), id: z.string(), name: z.string() })
    .nullable(),
  action: z.string(),
  reason: z.string().nullable(),
  before: values,
  after: values,
  at: z.string(),
});
export type AuditEntry = z.output<typeof auditEntrySchema>;

const auditQuery = pageQuery
  .extend({
    entityId: textField('an id', { max: 64 }).toLowerCase().optional(),
    entity: textField('a kind of record', { max: 40 }).optional(),
    action: textField('an action', { max: 60 }).optional(),
    actorId: idField.optional(),
    from: dayField.optional(),
    to: dayField.optional(),
  })
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ['to'],
    error: 'The last day cannot be before the first',
  });
export type AuditQuery = z.output<typeof auditQuery>;

export const auditRoutes = {
  list: route({
    method: 'GET',
    path: '/audit',
    summary:
      "The audit trail, newest first. `entityId` gives one record's history, and an officer must name one",
    roles: STAFF,
    query: auditQuery,
    reply: pageOf(auditEntrySchema),
  }),
};
