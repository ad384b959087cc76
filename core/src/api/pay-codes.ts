import { z } from 'zod';
import { ADMINS, EVERYONE } from '../roles';
import { amountField, amountOrZeroField, idParams, nameField, textField } from './fields';
import { percentField } from './loan-terms';
import { route } from './route';
import { seenOf } from './seen';

export const PAY_CODE_LABELS = { pay_bill: 'Pay-bill number', merchant: 'Merchant code' } as const;
export const MAX_PAY_CODES = 20;

export const payCodeSchema = z.object({
  id: z.string(),
  /** The network or service, as customers know it. */
  name: z.string(),
  kind: z.enum(['pay_bill', 'merchant']),
  code: z.string(),
  /** What the network charges the payer. Each row starts where the one before ends. Empty where it is not known. */
  charges: z.array(z.object({ upTo: z.int(), flat: z.int(), pct: z.number() })),
  active: z.boolean(),
});
export type PayCode = z.output<typeof payCodeSchema>;

const chargesField = z
  .array(z.object({ upTo: amountField, flat: amountOrZeroField, pct: percentField(100).default(0) }))
  .max(40, 'Use at most 40 rows')
  .superRefine((rows, context) => {
    const index = rows.findIndex(({ upTo }, at) => upTo <= (rows[at - 1]?.upTo ?? 0));
    if (index > 0)
      context.addIssue({ code: 'custom', path: [index, 'upTo'], message: 'Enter more than the row above' });
  });

const payCodeFields = z.object({
  name: nameField("the network's name", 30),
  kind: z.enum(payCodeSchema.shape.kind.options, { error: 'Choose the kind of code' }),
  code: textField('the code', { max: 30 })
    .overwrite((code) => code.replaceAll(' ', ''))
    .regex(/^[A-Za-z0-9*#+-]*$/, 'Use only the letters and digits of the code'),
  charges: chargesField.optional(),
  active: z.boolean().optional(),
});
export type PayCodeFields = z.output<typeof payCodeFields>;

const payCodeEdits = payCodeFields
  .partial()
  .extend({ seen: seenOf(payCodeSchema, ['name', 'kind', 'code', 'charges', 'active']) });
export type PayCodeEdits = z.output<typeof payCodeEdits>;

const waysToPaySchema = z.object({
  /** Whether checkout can send a prompt. */
  gateway: z.boolean(),
  /** Only an administrator gets those that are switched off. */
  codes: z.array(payCodeSchema),
});
export type WaysToPay = z.output<typeof waysToPaySchema>;

export const payCodeRoutes = {
  list: route({
    method: 'GET',
    path: '/pay-codes',
    summary:
      "The organization's pay-bill and merchant codes with their charges, and whether it has a gateway",
    roles: EVERYONE,
    reply: waysToPaySchema,
  }),
  create: route({
    method: 'POST',
    path: '/pay-codes',
    summary: 'Add a code that customers pay to from their own phones',
    roles: ADMINS,
    sensitive: true,
    body: payCodeFields,
    reply: payCodeSchema,
  }),
  edit: route({
    method: 'PATCH',
    path: '/pay-codes/:id',
    summary: 'Change a code or its charges, or stop showing it with `active: false`',
    roles: ADMINS,
    sensitive: true,
    params: idParams,
    body: payCodeEdits,
    reply: payCodeSchema,
  }),
};
