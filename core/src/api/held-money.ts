import { z } from 'zod';
import { MANAGERS } from '../roles';
import { amountField, idField, idParams, pageOf, pageQuery, textField } from './fields';
import { route } from './route';
import { seenOf } from './seen';

export const heldMoneySchema = z.object({
  id: z.string(),
  clientId: z.string(),
  clientName: z.string(),
  paymentId: z.string(),
  receiptNo: z.string(),
  /** Still held for the client. */
  amount: z.int(),
  applied: z.int(),
  refunded: z.int(),
  refundReference: z.string().nullable(),
  /** Refunded from a payment that was then reversed. */
  owedByClient: z.int(),
  /** Where it could be applied. */
  openAccounts: z.array(z.object({ id: z.string(), accountNo: z.string(), balance: z.int() })),
  createdAt: z.string(),
});
export type HeldMoney = z.output<typeof heldMoneySchema>;

const seen = seenOf(heldMoneySchema, ['amount']);
const reference = textField('a reference', { max: 100 });

export const heldMoneyRoutes = {
  list: route({
    method: 'GET',
    path: '/held-money',
    summary: 'Money held for clients, and refunds that they owe back, oldest first',
    roles: MANAGERS,
    query: pageQuery.extend({ clientId: idField.optional() }),
    reply: pageOf(heldMoneySchema),
  }),
  refund: route({
    method: 'POST',
    path: '/held-money/:id/refund',
    summary:
      'Record that all of it was given back. Given an `amount`, it is refused unless that much is held',
    roles: MANAGERS,
    sensitive: true,
    params: idParams,
    body: z.object({ reference, amount: amountField.optional(), seen }),
    reply: heldMoneySchema,
  }),
  apply: route({
    method: 'POST',
    path: '/held-money/:id/apply',
    summary: "Repay one of the client's open accounts with as much of it as fits",
    roles: MANAGERS,
    params: idParams,
    body: z.object({ accountId: idField, seen }),
    reply: heldMoneySchema,
  }),
  recover: route({
    method: 'POST',
    path: '/held-money/:id/recover',
    summary: 'Record that the client has paid back a refund from a reversed payment',
    roles: MANAGERS,
    sensitive: true,
    params: idParams,
    body: z.object({ reference }),
    reply: heldMoneySchema,
  }),
};
