import { z } from 'zod';
import { EVERYONE, MANAGERS, STAFF } from '../roles';
import { POTS } from '../savings';
import { amountField, idField, idParams, pageOf, pageQuery, reasonField } from './fields';
import { potParams } from './members';
import { route } from './route';

const potTransferSchema = z.object({
  id: z.string(),
  clientId: z.string(),
  clientName: z.string(),
  pot: z.enum(POTS),
  amount: z.int(),
  /** Shares go to another member, and anything else to the member's own account. */
  toClientId: z.string().nullable(),
  accountId: z.string().nullable(),
  /** That member or account, in words. */
  to: z.string(),
  status: z.enum(['waiting', 'done', 'declined']),
  /** Null where the member asked. */
  askedBy: z.string().nullable(),
  askedByName: z.string().nullable(),
  createdAt: z.string(),
});
export type PotTransfer = z.output<typeof potTransferSchema>;

const transferBody = z.object({
  id: idField,
  amount: amountField,
  toClientId: idField.optional(),
  accountId: idField.optional(),
});
export type PotTransferBody = z.output<typeof transferBody>;

export const potTransferRoutes = {
  ask: route({
    method: 'POST',
    path: '/clients/:id/pots/:pot/transfers',
    summary:
      "Move shares to `toClientId`, or repay the member's `accountId`. It waits for a manager, unless members repay from their own savings",
    roles: EVERYONE,
    params: potParams,
    body: transferBody,
    reply: potTransferSchema,
  }),
  list: route({
    method: 'GET',
    path: '/pot-transfers',
    summary: 'Transfers that wait for approval, oldest first',
    roles: STAFF,
    query: pageQuery.extend({ clientId: idField.optional() }),
    reply: pageOf(potTransferSchema),
  }),
  approve: route({
    method: 'POST',
    path: '/pot-transfers/:id/approve',
    summary: 'Carry out a transfer that someone else asked for',
    roles: MANAGERS,
    sensitive: true,
    params: idParams,
    reply: potTransferSchema,
  }),
  decline: route({
    method: 'POST',
    path: '/pot-transfers/:id/decline',
    summary: 'Turn a transfer down. An officer may do so for their own request',
    roles: STAFF,
    params: idParams,
    body: z.object({ reason: reasonField }),
    reply: potTransferSchema,
  }),
};
