import { bandsAscend, MAX_AMOUNT, type ChargeBand } from '@lending/core';
import { z } from 'zod';
import { headerValueSchema, providerUrlSchema, timeoutMsSchema } from './http';

/** What one kind of transfer costs, and the least and most that may leave or reach the customer. */
export interface Tariff {
  charges: 'quotation' | ChargeBand[];
  minimum?: number;
  maximum?: number;
}

function tariffSchema(amount: z.ZodType<number>): z.ZodType<Tariff> {
  const band = z.strictObject({
    from: amount,
    to: amount,
    flat: amount.default(0),
    pct: z.number().min(0).max(100).multipleOf(0.0001).default(0),
  });
  const bands = z
    .array(band)
    .min(1)
    .refine(bandsAscend, 'List the bands from lowest to highest, without overlaps');
  const charges = z.union(
    [z.literal('quotation'), bands],
    'Give "quotation" or a list of bands, each with a "from" and a "to" amount',
  );
  return z
    .strictObject({ charges, minimum: amount.optional(), maximum: amount.optional() })
    .refine(({ minimum = 0, maximum = Infinity }) => minimum <= maximum, 'The minimum is above the maximum');
}

const words = (...usual: string[]): z.ZodDefault<z.ZodArray<z.ZodString>> =>
  z.array(z.string().trim().toLowerCase().min(1)).default(usual);

/** GSMA leaves a transaction's status as free text. Any word not listed here means "still pending". */
const statusWordsSchema = z
  .strictObject({
    completed: words('completed'),
    /** The payer has been debited, but the money has not settled. */
    unsettled: words(),
    failed: words('failed', 'rejected', 'declined', 'expired', 'cancelled'),
    reversed: words('reversed'),
  })
  .refine((lists) => {
    const all = Object.values(lists).flat();
    return new Set(all).size === all.length;
  }, 'A word can have only one meaning')
  .refine(
    ({ completed, unsettled, failed, reversed }) =>
      ![...completed, ...unsettled, ...failed, ...reversed].includes('pending'),
    '"pending" usually means that the PIN has not been entered, so it cannot be listed',
  );

const connectionSchema = z.strictObject({
  /** Up to and including `/mm`. */
  baseUrl: providerUrlSchema.transform((url) => url.replace(/\/+$/, '')),
  /** Without one, every call carries the client id and secret as HTTP Basic. */
  tokenUrl: providerUrlSchema.optional(),
  clientId: z.string().min(1),
  clientSecret: z.string().min(1),
  apiKey: headerValueSchema.optional(),
  lenderAccount: z.strictObject({ key: z.string().min(1).max(256), value: z.string().min(1).max(256) }),
  phoneFormat: z.enum(['e164', 'digits']).default('e164'),
  /** The key under which the provider wants the bank that an application names. */
  bankKey: z.enum(['bankname', 'sortcode', 'swiftbic']).default('bankname'),
  // Neither has a default, because the wrong one charges the customer twice.
  addsFeeToPrompt: z.boolean('Give true or false: does the provider add its fee to what the payer approves?'),
  deductsFeeFromPayout: z.boolean(
    'Give true or false: does the provider take its fee out of what the customer receives?',
  ),
  statusWords: statusWordsSchema.prefault({}),
  timeoutMs: timeoutMsSchema,
});

export interface GatewaySettings extends z.output<typeof connectionSchema> {
  collection: Tariff;
  /** A payout with no tariff is not offered. */
  walletPayout?: Tariff;
  bankPayout?: Tariff;
  /** The provider moves only multiples of this. */
  amountStep: number;
}

/** The settings with their amounts read by `amount`: stored in minor units, but written by operators in major ones. */
export function gatewaySettingsWith(amount: z.ZodType<number>): z.ZodType<GatewaySettings> {
  const tariff = tariffSchema(amount);
  return connectionSchema.extend({
    collection: tariff,
    walletPayout: tariff.optional(),
    bankPayout: tariff.optional(),
    amountStep: amount.refine((step) => step > 0, 'The step must be above 0').default(1),
  });
}

export const gatewaySettingsSchema = gatewaySettingsWith(z.int().min(0).max(MAX_AMOUNT));
