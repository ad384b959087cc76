import { z } from 'zod';
import { EVERYONE, MANAGERS, STAFF } from '../roles';
import { POTS } from '../savings';
import { keyOf } from '../text';
import { amountOrZeroField, dayField, idParams, pageOf, pageQuery, searchField, textField } from './fields';
import { guaranteeSchema } from './guarantors';
import { paymentSchema, recordPaymentBody } from './payments';
import { reportRangeSchema } from './reports';
import { route } from './route';
import { seenOf } from './seen';

export const potField = z.enum(POTS, { error: 'Choose shares, deposits or savings' });
export const potParams = idParams.extend({ pot: potField });

export const memberNoField = textField('a member number', { max: 20 }).refine(
  (text) => !text || keyOf(text) !== '',
  'A member number needs a letter or a digit',
);

const potStandingSchema = z.object({
  pot: z.enum(POTS),
  name: z.string(),
  balance: z.int(),
  /** For withdrawals and transfers that are not yet paid. */
  setAside: z.int(),
  locked: z.int(),
  verifying: z.int(),
  /** What can be taken out now. */
  free: z.int(),
  takesPayments: z.boolean(),
});
export type ShownPot = z.output<typeof potStandingSchema>;

export const membershipSchema = z.object({
  clientId: z.string(),
  clientName: z.string(),
  /** Where receipts and withdrawals go. */
  phone: z.string(),
  memberNo: z.string(),
  joinedOn: z.string(),
  leftOn: z.string().nullable(),
  /** What the member is expected to put into deposits each month, and what of that this month still lacks. */
  monthlyDeposit: z.int(),
  depositDue: z.int(),
  shares: z.int(),
  deposits: z.int(),
  savings: z.int(),
  /** The part of the pots that covers loans. */
  locked: z.int(),
  /** From reversed payments. It is kept back from what can be taken out. */
  owed: z.int(),
  /** Null where no loan type goes by deposits. */
  canBorrow: z.int().nullable(),
  guarantees: z.array(guaranteeSchema),
  /** Without those that are hidden and empty. */
  pots: z.array(potStandingSchema),
});
export type Membership = z.output<typeof membershipSchema>;

const memberSummarySchema = membershipSchema
  .pick({ clientName: true, memberNo: true, leftOn: true, shares: true, deposits: true, savings: true })
  .extend({ id: z.string() });
export type MemberSummary = z.output<typeof memberSummarySchema>;

const savingsTotalsSchema = z.object({
  to: z.string(),
  members: z.int(),
  items: z.array(
    z.object({
      pot: z.enum(POTS),
      name: z.string(),
      opening: z.int(),
      paidIn: z.int(),
      paidOut: z.int(),
      closing: z.int(),
    }),
  ),
  total: z.int(),
});
export type SavingsTotals = z.output<typeof savingsTotalsSchema>;

const potLineSchema = z.object({
  id: z.string(),
  day: z.string(),
  description: z.string(),
  paymentId: z.string().nullable(),
  /** Below zero where money left the pot. */
  amount: z.int(),
  balance: z.int(),
});
export type PotLine = z.output<typeof potLineSchema>;

export const memberRoutes = {
  list: route({
    method: 'GET',
    path: '/members',
    summary: 'Members by name, with their pots. `id` is the client',
    roles: STAFF,
    query: pageQuery.extend({ search: searchField }),
    reply: pageOf(memberSummarySchema),
  }),
  totals: route({
    method: 'GET',
    path: '/reports/savings',
    summary: 'What each pot held before the range, took in, paid out and held on its last day',
    roles: MANAGERS,
    query: reportRangeSchema,
    reply: savingsTotalsSchema,
  }),
  join: route({
    method: 'POST',
    path: '/clients/:id/membership',
    summary:
      'Make a client a member, or take back one who left. The next number is given unless one is named',
    roles: STAFF,
    params: idParams,
    body: z
      .object({
        memberNo: memberNoField.optional(),
        monthlyDeposit: amountOrZeroField.optional(),
        joinedOn: dayField.optional(),
      })
      .nullish(),
    reply: membershipSchema,
  }),
  edit: route({
    method: 'PATCH',
    path: '/clients/:id/membership',
    summary: "Change a member's number or expected monthly deposit",
    roles: STAFF,
    params: idParams,
    body: z.object({
      memberNo: memberNoField.optional(),
      monthlyDeposit: amountOrZeroField.optional(),
      seen: seenOf(membershipSchema, ['memberNo', 'monthlyDeposit']),
    }),
    reply: membershipSchema,
  }),
  pots: route({
    method: 'GET',
    path: '/clients/:id/pots',
    summary: "A member's pots, and what of each can be taken out",
    roles: EVERYONE,
    params: idParams,
    reply: membershipSchema,
  }),
  statement: route({
    method: 'GET',
    path: '/clients/:id/pots/:pot/statement',
    summary: 'Every movement of a pot, the last recorded first, each with the balance that it left',
    roles: EVERYONE,
    params: potParams,
    query: pageQuery,
    reply: pageOf(potLineSchema),
  }),
  pay: route({
    method: 'POST',
    path: '/clients/:id/pots/:pot/payments',
    summary: 'Record money that staff have received for a pot. `pots` may send parts of it to the others',
    roles: STAFF,
    params: potParams,
    body: recordPaymentBody,
    reply: paymentSchema,
  }),
};
