import { z } from 'zod';
import { EVERYONE } from '../roles';
import { amountField, idField, optionalTextField } from './fields';
import { potField } from './members';
import { paymentSchema } from './payments';
import { route } from './route';

export const checkoutQuoteSchema = z.object({
  quoteId: z.string(),
  /** Null where it is paid into a member's `pot`. */
  accountId: z.string().nullable(),
  pot: potField.optional(),
  /** The wallet that will get the prompt. */
  phone: z.string(),
  amount: z.int(),
  /** Present where part of `amount` goes to penalties. */
  penalties: z.int().optional(),
  /** Present where it pays the loan off: the interest that this saves. */
  rebate: z.int().optional(),
  /** Present while a top-up is on its way to settle the account: the money is held, and the balance stays. */
  heldForTopUp: z.boolean().optional(),
  fees: z.array(z.object({ id: z.string(), kind: z.enum(['credit', 'id']), day: z.string(), fee: z.int() })),
  feesIncluded: z.int(),
  charge: z.int(),
  /** Exactly what the prompt asks for. */
  total: z.int(),
  balanceAfter: z.int(),
  /** The part of `amount` above the balance, where the provider cannot move the exact figure. It becomes held money. */
  roundedOver: z.int(),
  expiresAt: z.string(),
  /** A prompt that the client has yet to answer. While there is one, confirming is refused. */
  openPaymentId: z.string().nullable(),
});
export type CheckoutQuote = z.output<typeof checkoutQuoteSchema>;

const quoteBody = z
  .object({
    accountId: idField.optional(),
    /** In place of an account, these two and an `amount` pay into a member's pot. */
    clientId: idField.optional(),
    pot: potField.optional(),
    /** Left out, it is everything due up to today with any penalties, or else the rest of the next instalment. */
    amount: amountField.optional(),
    /** Pays the loan off, as an `amount` that is today's payoff figure also does. */
    payOff: z.boolean().optional(),
    /** Another wallet. Only a customer may name one. */
    phone: optionalTextField(30).optional(),
  })
  .refine(({ accountId, clientId, pot }) => (accountId ? !pot : clientId && pot), {
    path: ['accountId'],
    error: 'Name an account, or a member and their pot',
  });
export type QuoteBody = z.output<typeof quoteBody>;

const confirmBody = z.object({
  id: idField,
  quoteId: idField,
  /** What the customer was shown. */
  total: z.int({ error: 'Give the total that was shown' }),
});
export type ConfirmBody = z.output<typeof confirmBody>;

export const checkoutRoutes = {
  quote: route({
    method: 'POST',
    path: '/checkout/quote',
    summary: 'What a mobile money payment would cost, with check fees and the charge',
    roles: EVERYONE,
    body: quoteBody,
    reply: checkoutQuoteSchema,
  }),
  confirm: route({
    method: 'POST',
    path: '/checkout/confirm',
    summary:
      'Send the prompt. A 409 `quote_changed` carries the new `quote`, and `prompt_open` the earlier `paymentId`',
    roles: EVERYONE,
    body: confirmBody,
    reply: paymentSchema,
  }),
};
