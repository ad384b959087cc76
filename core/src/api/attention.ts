import { z } from 'zod';
import { MANAGERS } from '../roles';
import { route } from './route';

/** Each count is the length of the list of the same name, such as `/held-money`. */
const attentionSchema = z.object({
  total: z.int(),
  potWithdrawals: z.int(),
  potTransfers: z.int(),
  /** Those of `/member-returns` that wait to be posted. */
  declaredReturns: z.int(),
  stuckPayouts: z.int(),
  strayPayouts: z.int(),
  refusedCash: z.int(),
  heldMoney: z.int(),
  unmatchedMoney: z.int(),
  amountDifferences: z.int(),
  stuckPayments: z.int(),
  repeatedReferences: z.int(),
  repeatedIds: z.int(),
  failedSms: z.int(),
});
export type Attention = z.output<typeof attentionSchema>;

export const attentionRoutes = {
  get: route({
    method: 'GET',
    path: '/attention',
    summary: 'How many items wait for a manager in each list',
    roles: MANAGERS,
    reply: attentionSchema,
  }),
};
