import { z } from 'zod';
import { EVERYONE, MANAGERS, STAFF } from '../roles';
import {
  amountField,
  idField,
  idParams,
  nameField,
  pageOf,
  pageQuery,
  reasonField,
  textField,
} from './fields';
import { membershipSchema, potParams } from './members';
import { netField, payoutChannel, payoutQuoteSchema, payoutSchema, withdrawalSchema } from './payouts';
import { route } from './route';

const destinationSchema = z.object({
  channel: payoutChannel,
  /** For `bank`. Without it, the transfer is made outside the app and recorded on approval. */
  bankAccount: z
    .object({
      bankName: nameField('the bank', 100),
      accountNumber: textField('the account number', { max: 40 }),
      accountName: nameField('the name on the account', 100),
    })
    .optional(),
});
export type WithdrawalDestination = z.output<typeof destinationSchema>;

const requestSchema = destinationSchema.extend({
  id: idField,
  /** What was shown. A changed charge is then refused with the new figures. */
  net: netField.optional(),
});
export type WithdrawalRequest = z.output<typeof requestSchema>;

const approvalSchema = z.object({
  /** What the manager was shown. */
  net: netField,
  confirmBy: z.enum(['staff', 'customer']).default('staff'),
  /** Marks a transfer made outside the app, whose charge is the gross less `net`. */
  reference: textField('the reference of the transfer', { max: 100 }).nullish(),
  /** Whose cash pays it. The caller's, where left out. */
  handedOverBy: idField.optional(),
});
export type WithdrawalApproval = z.output<typeof approvalSchema>;

export const potWithdrawalRoutes = {
  quote: route({
    method: 'POST',
    path: '/clients/:id/withdrawal-quote',
    summary: 'The charge on a withdrawal, and what the member would receive',
    roles: EVERYONE,
    params: idParams,
    body: destinationSchema.extend({ amount: amountField }),
    reply: payoutQuoteSchema,
  }),
  ask: route({
    method: 'POST',
    path: '/clients/:id/pots/:pot/withdrawals',
    summary: 'Ask for a withdrawal, which sets the amount aside until a manager decides',
    roles: EVERYONE,
    params: potParams,
    body: requestSchema.extend({ amount: amountField }),
    reply: withdrawalSchema,
  }),
  leave: route({
    method: 'POST',
    path: '/clients/:id/membership/leave',
    summary: 'Ask for all three pots as one withdrawal, whose payment ends the membership',
    roles: STAFF,
    params: idParams,
    body: requestSchema,
    reply: membershipSchema,
  }),
  list: route({
    method: 'GET',
    path: '/pot-withdrawals',
    summary: "Those that wait for approval, oldest first, or with `clientId` all of a member's, newest first",
    roles: STAFF,
    query: pageQuery.extend({ clientId: idField.optional() }),
    reply: pageOf(payoutSchema),
  }),
  get: route({
    method: 'GET',
    path: '/pot-withdrawals/:id',
    summary: "One withdrawal from a member's pots",
    roles: STAFF,
    params: idParams,
    reply: payoutSchema,
  }),
  approve: route({
    method: 'POST',
    path: '/pot-withdrawals/:id/approve',
    summary: 'Pay a withdrawal that someone else asked for. A changed charge is refused with the new figures',
    roles: MANAGERS,
    sensitive: true,
    params: idParams,
    body: approvalSchema,
    reply: payoutSchema,
  }),
  decline: route({
    method: 'POST',
    path: '/pot-withdrawals/:id/decline',
    summary: 'Turn down a withdrawal that has not been sent. An officer may do so for their own request',
    roles: STAFF,
    params: idParams,
    body: z.object({ reason: reasonField }),
    reply: payoutSchema,
  }),
};
