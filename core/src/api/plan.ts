import { z } from 'zod';
import { ADMINS, MANAGERS } from '../roles';
import { checkSchema, quotaSchema } from './checks';
import { pageOf, pageQuery } from './fields';
import { route } from './route';

const planSchema = quotaSchema.extend({
  id: z.string(),
  name: z.string(),
  periodStart: z.string(),
  periodEnd: z.string(),
  includedChecksPerMonth: z.int(),
  extraCheckFee: z.int(),
  checksUsed: z.int(),
});
export type Plan = z.output<typeof planSchema>;

const billedCheckSchema = checkSchema
  .pick({
    id: true,
    clientId: true,
    kind: true,
    fee: true,
    feePaid: true,
    feeWaivedReason: true,
    createdAt: true,
  })
  .extend({ clientName: z.string(), createdByName: z.string() });
export type BilledCheck = z.output<typeof billedCheckSchema>;

const billingQuery = pageQuery.extend({
  month: z
    .string()
    .regex(/^\d{4}-(0[1-9]|1[0-2])$/, 'Write the month like 2027-01')
    .optional(),
});
export type BillingQuery = z.output<typeof billingQuery>;

export const planRoutes = {
  get: route({
    method: 'GET',
    path: '/plan',
    summary: "The organization's plan and this month's use of it",
    roles: MANAGERS,
    reply: planSchema,
  }),
  checks: route({
    method: 'GET',
    path: '/plan/checks',
    summary: 'Each check counted in a month, this one by default',
    roles: ADMINS,
    query: billingQuery,
    reply: pageOf(billedCheckSchema),
  }),
};
