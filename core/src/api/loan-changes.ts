import { z } from 'zod';
import { MAX_INSTALMENTS, MAX_MONTHLY_RATE_PCT } from '../pricing';
import { EVERYONE, MANAGERS } from '../roles';
import { accountSchema } from './accounts';
import { amountField, dayField, idField, idParams, reasonField } from './fields';
import { payoffSchema } from './loan-change-records';
import { route } from './route';
import { seenOf } from './seen';

/** What every change to a loan takes. Without an `id`, a repeat is refused as already done. */
export const loanChangeBody = z.object({
  id: idField.optional(),
  reason: reasonField,
  seen: seenOf(accountSchema, ['balance']),
});
export type LoanChangeBody = z.output<typeof loanChangeBody>;

const amountBody = loanChangeBody.extend({ id: idField, amount: amountField });
export type AmountChangeBody = z.output<typeof amountBody>;

const rollOverBody = loanChangeBody.extend({
  id: idField,
  /** The balance that the new terms were shown to leave, which moves with the day. */
  balanceAfter: z.int().optional(),
});
export type RollOverBody = z.output<typeof rollOverBody>;

const COUNT = 'Enter how many instalments';
const RATE = `Enter a rate from 0 to ${MAX_MONTHLY_RATE_PCT}, with at most 4 decimals`;

const rescheduleBody = rollOverBody.extend({
  instalmentCount: z.int(COUNT).min(1, COUNT).max(MAX_INSTALMENTS, 'That is too many instalments'),
  monthlyRatePct: z.number(RATE).min(0, RATE).max(MAX_MONTHLY_RATE_PCT, RATE).multipleOf(0.0001, RATE),
  firstDueOn: dayField.nullish(),
});
export type RescheduleBody = z.output<typeof rescheduleBody>;

const change = { method: 'POST', roles: MANAGERS, params: idParams, reply: accountSchema } as const;

export const loanChangeRoutes = {
  payoff: route({
    method: 'GET',
    path: '/accounts/:id/payoff',
    summary: 'What ends the loan today, or `on` an earlier day, and the interest that this saves',
    roles: EVERYONE,
    params: idParams,
    query: z.object({ on: dayField.optional() }),
    reply: payoffSchema,
  }),
  addPenalty: route({
    ...change,
    path: '/accounts/:id/penalties',
    summary: 'Add a penalty. The customer sees its reason',
    body: amountBody,
  }),
  waive: route({
    ...change,
    path: '/accounts/:id/waivers',
    summary: 'Give up penalties, and then interest from the last instalment backwards',
    body: amountBody,
  }),
  reschedule: route({
    ...change,
    path: '/accounts/:id/reschedule',
    summary: 'Give the unpaid principal new terms from today',
    body: rescheduleBody,
  }),
  rollOver: route({
    ...change,
    path: '/accounts/:id/roll-over',
    summary: 'Reschedule a loan in its last period for one more, at its own rate',
    body: rollOverBody,
  }),
  writeOff: route({
    ...change,
    path: '/accounts/:id/write-off',
    summary: 'Write off a defaulted account. Later payments are recoveries',
    body: loanChangeBody,
  }),
  undo: route({
    ...change,
    path: '/loan-changes/:id/undo',
    summary: "Undo one of an account's `changes`, while nothing later rests on it",
    sensitive: true,
    body: loanChangeBody.omit({ id: true }),
  }),
};
