import { z } from 'zod';
import { MANAGERS } from '../roles';
import { amountOrZeroField, idField, idParams, optionalTextField } from './fields';
import { route } from './route';

const payoutChannel = z.enum(['mobile_money', 'bank'], { error: 'Choose mobile money or bank' });
export type PayoutChannel = z.output<typeof payoutChannel>;

const netField = z.int({ error: 'Enter the amount that the customer receives' });

export const disburseSchema = z.object({
  id: idField,
  /** A credit sale needs none of the rest. */
  channel: payoutChannel.optional(),
  /** What the manager was shown. */
  net: netField.optional(),
  confirmBy: z.enum(['staff', 'customer']).default('staff'),
  /** Marks a transfer that was made outside the app. */
  reference: optionalTextField(100),
  /** Of a transfer made outside the app. Left out, it is the gross less the net. */
  charge: amountOrZeroField.optional(),
});
export type DisburseRequest = z.output<typeof disburseSchema>;

export const payoutRoutes = {
  disburse: route({
    method: 'POST',
    path: '/applications/:id/disburse',
    summary: 'Create the account and pay it out, or try again after a failed payout',
    roles: MANAGERS,
    sensitive: true,
    params: idParams,
    body: disburseSchema,
    reply: z.object({ accountId: z.string() }),
  }),
};
