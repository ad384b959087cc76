import { z } from 'zod';
import { MANAGERS, STAFF } from '../roles';
import { amountOrZeroField, idField, optionalTextField, pageOf, pageQuery } from './fields';
import { route } from './route';

const cashInHandSchema = z.object({
  staffId: z.string(),
  staffName: z.string(),
  /** Cash recorded and not yet counted, with check fees and refused cash, and without reversed payments. */
  recorded: z.int(),
  paymentCount: z.int(),
  /** The part of `recorded` that is refused cash. */
  refused: z.int(),
  /** Handed over in an earlier count and reversed since. If one was entered again, its cash is not in hand. */
  reversedSinceCount: z.array(z.object({ id: z.string(), receiptNo: z.string(), amount: z.int() })),
});
export type CashInHand = z.output<typeof cashInHandSchema>;

const cashCountSchema = z.object({
  id: z.string(),
  staffId: z.string(),
  staffName: z.string(),
  countedBy: z.string(),
  countedByName: z.string(),
  ownCash: z.boolean(),
  /** Below zero where it corrects an earlier count that expected too much. */
  expected: z.int(),
  counted: z.int(),
  /** Below zero when cash is short. */
  difference: z.int(),
  note: z.string().nullable(),
  createdAt: z.string(),
});
export type CashCount = z.output<typeof cashCountSchema>;

const countCashBody = z.object({
  id: idField,
  staffId: idField,
  /** As it was shown. If it has changed since, the count is refused. */
  recorded: z.int().min(0),
  /** Those of `reversedSinceCount` that were entered again. */
  enteredAgainIds: z.array(idField).max(200).optional(),
  counted: amountOrZeroField,
  note: optionalTextField(300),
});
export type CountCashBody = z.output<typeof countCashBody>;

export const cashCountRoutes = {
  list: route({
    method: 'GET',
    path: '/cash-counts',
    summary:
      'Past counts, newest first, and on the first page the cash still to hand over. Officers see their own',
    roles: STAFF,
    query: pageQuery,
    reply: pageOf(cashCountSchema).extend({ inHand: z.array(cashInHandSchema) }),
  }),
  count: route({
    method: 'POST',
    path: '/cash-counts',
    summary: 'Record the cash that a staff member handed over',
    roles: MANAGERS,
    body: countCashBody,
    reply: cashCountSchema,
  }),
};
