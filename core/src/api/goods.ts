import { z } from 'zod';
import { MANAGERS } from '../roles';
import { accountSchema } from './accounts';
import {
  amountField,
  amountOrZeroField,
  dayField,
  idField,
  idParams,
  optionalTextField,
  textField,
} from './fields';
import { loanChangeBody } from './loan-changes';
import { PAYMENT_CHANNELS } from './payments';
import { route } from './route';

const channelField = z.enum(PAYMENT_CHANNELS, { error: 'Choose cash, bank transfer or mobile money' });

const goodsSchema = z.object({
  /** All that the client has paid, with any deposit and penalties. */
  paid: z.int(),
  deposit: z.int(),
  /** The deposit and the instalments. */
  fullPrice: z.int(),
  /** The share of the full price that has been paid. */
  paidPct: z.number(),
  repossession: z.object({ day: z.string(), condition: z.string() }).nullable(),
  /** It was recorded by hand or imported, and nothing has been paid or changed since. */
  cancellable: z.boolean(),
  /** Repossessed goods, which have no `collateralId`, and seized collateral, until each is sold. */
  forSale: z.array(z.object({ collateralId: z.string().nullable(), description: z.string() })),
});
export type Goods = z.output<typeof goodsSchema>;

const returnBody = loanChangeBody.extend({
  /** The part of what was paid that the lender keeps. */
  kept: amountOrZeroField.default(0),
  /** How the rest would be given back. */
  channel: channelField.default('cash'),
});
export type ReturnBody = z.output<typeof returnBody>;

const repossessBody = loanChangeBody.extend({
  condition: textField('the condition of the goods', { max: 300 }),
  /** Today, where left out. */
  repossessedOn: dayField.optional(),
});
export type RepossessBody = z.output<typeof repossessBody>;

const proceedsBody = loanChangeBody.extend({
  /** Becomes the payment's. */
  id: idField,
  /** Left out, the repossessed goods were sold. */
  collateralId: idField.nullish(),
  price: amountField,
  costs: amountOrZeroField.default(0),
  channel: channelField.default('cash'),
  reference: optionalTextField(100),
});
export type ProceedsBody = z.output<typeof proceedsBody>;

const change = { method: 'POST', roles: MANAGERS, params: idParams, reply: accountSchema } as const;

export const goodsRoutes = {
  get: route({
    method: 'GET',
    path: '/accounts/:id/goods',
    summary:
      'What has been paid of the full price, what can be sold, and whether the account can be cancelled',
    roles: MANAGERS,
    params: idParams,
    reply: goodsSchema,
  }),
  takeReturn: route({
    ...change,
    path: '/accounts/:id/return',
    summary: 'Cancel a sale whose goods came back. What was paid becomes held money, less what is kept',
    sensitive: true,
    body: returnBody,
  }),
  repossess: route({
    ...change,
    path: '/accounts/:id/repossess',
    summary: 'Record that the goods were taken back. Reminders and penalties stop',
    body: repossessBody,
  }),
  sell: route({
    ...change,
    path: '/accounts/:id/proceeds',
    summary:
      'Pay the account with the price of repossessed goods or seized collateral, less costs. Reversing that payment undoes it',
    body: proceedsBody,
  }),
};
