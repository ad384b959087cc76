import { currencyDigits, MAX_AMOUNT, sum } from '@lending/core';
import { z } from 'zod';

// What we read from a provider. Looser than GSMA's schemas, because its own documents disagree on spelling.

const word = z.string().transform((text) => text.trim().toLowerCase());
const squashed = (text: string): string => text.replace(/\s/g, '').toLowerCase();

export const errorSchema = z
  .object({ errorCategory: z.string(), errorCode: z.string() })
  .transform(({ errorCategory, errorCode }) => ({
    category: squashed(errorCategory),
    code: squashed(errorCode),
    raw: `${errorCategory}/${errorCode}`.slice(0, 100),
  }));
export type GsmaError = z.output<typeof errorSchema>;

const partySchema = z.array(z.object({ key: word, value: z.string() }));
export type Party = z.output<typeof partySchema>;

const feesSchema = z.array(z.object({ feeAmount: z.string(), feeCurrency: z.string() })).nullish();
const timeSchema = z.iso.datetime({ offset: true, local: true }).optional().catch(undefined);

export const transactionSchema = z.object({
  transactionReference: z.string().min(1),
  transactionStatus: word,
  type: word,
  amount: z.string(),
  currency: z.string(),
  debitParty: partySchema.nullish(),
  creditParty: partySchema.nullish(),
  fees: feesSchema.catch(null),
  creationDate: timeSchema,
  modificationDate: timeSchema,
  transactionReceipt: z.string().nullish(),
  originalTransactionReference: z.string().nullish(),
  requestingOrganisationTransactionReference: z.string().nullish(),
});
export type GsmaTransaction = z.output<typeof transactionSchema>;

export const requestStateSchema = z
  .object({
    serverCorrelationId: z.string().min(1),
    status: word,
    objectReference: z.string().nullish(),
    pollLimit: z.number().nullish(),
    error: errorSchema.nullish().catch(null),
    errorReference: errorSchema.nullish().catch(null),
  })
  .transform(({ error, errorReference, ...state }) => ({ ...state, error: error ?? errorReference }));
export type RequestState = z.output<typeof requestStateSchema>;

export const quotationSchema = z.object({
  quotationReference: z.string(),
  quotationStatus: word.nullish(),
  quotes: z.array(z.object({ fees: feesSchema })).nullish(),
});
export type Quotation = z.output<typeof quotationSchema>;

/** A GSMA amount in minor units, or null where it is malformed or finer than the currency. "5.000" is five. */
export function minorUnits(amount: string, currency: string): number | null {
  const digits = currencyDigits(currency);
  const [, whole, decimals = ''] = /^(\d+)(?:\.(\d+))?$/.exec(amount) ?? [];
  if (whole === undefined || /[1-9]/.test(decimals.slice(digits))) return null;
  const minor = Number(whole + decimals.slice(0, digits).padEnd(digits, '0'));
  return minor <= MAX_AMOUNT ? minor : null;
}

/** Undefined where the provider has not said, which is not the same as no fee. */
export function totalFee(fees: z.output<typeof feesSchema>, currency: string): number | undefined {
  const amounts = (fees ?? []).flatMap(({ feeAmount, feeCurrency }) =>
    feeCurrency === currency ? (minorUnits(feeAmount, currency) ?? []) : [],
  );
  return amounts.length > 0 && amounts.length === fees?.length ? sum(amounts) : undefined;
}
