import type { DefaultValues } from 'react-hook-form';
import { z } from 'zod';
import {
  amountField,
  type Application,
  applicationRoutes,
  askedOf,
  type AskedTerms,
  type Day,
  type FieldProblems,
  isRateOpen,
  type Lender,
  type LoanType,
  type Offer,
  offerFor,
  RATE_RANGE,
  rateFieldOf,
  TERM_RANGE,
} from '@lending/core';

/** The application's fields, and three of the form's own that are never sent. */
export const applicationFormRoute = {
  ...applicationRoutes.create,
  body: applicationRoutes.create.body.extend({
    cashPrice: amountField.nullish(),
    pricedBy: z.enum(['rate', 'instalment']).optional(),
    /** Whether the terms that few loans need are on the screen. */
    more: z.boolean().optional(),
  }),
};
export type ApplicationValues = z.input<typeof applicationFormRoute.body>;

export const TERM_NAMES = [
  'product',
  'principal',
  'cashPrice',
  'deposit',
  'termMonths',
  'instalmentCount',
  'pricedBy',
  'monthlyRatePct',
  'termRatePct',
  'instalmentAmount',
  'firstDueOn',
  'more',
] as const;
export type TypedTerms = Pick<ApplicationValues, (typeof TERM_NAMES)[number]>;

export interface TermsLayout {
  sale: boolean;
  /** The sale is entered as a cash price and a deposit. */
  byCashPrice: boolean;
  /** The field that prices it, or null where its type does. */
  priceField: 'instalmentAmount' | 'monthlyRatePct' | 'termRatePct' | null;
}

/** Which fields are on the screen. What the others hold is not sent. */
export function layoutOf(
  { product, more, pricedBy }: Pick<TypedTerms, 'product' | 'more' | 'pricedBy'>,
  type: LoanType | null,
): TermsLayout {
  const sale = (type?.product ?? product) === 'credit_sale';
  const byCashPrice = sale && (type !== null || more === true);
  const rateField = isRateOpen(type) ? rateFieldOf(type) : null;
  return { sale, byCashPrice, priceField: pricedBy === 'instalment' ? 'instalmentAmount' : rateField };
}

export function askedFrom(values: TypedTerms, type: LoanType | null): Required<AskedTerms> {
  const { sale, byCashPrice, priceField } = layoutOf(values, type);
  const deposit = byCashPrice ? (values.deposit ?? null) : null;
  const price = (name: typeof priceField & string): number | null =>
    name === priceField ? (values[name] ?? null) : null;
  return {
    product: sale ? 'credit_sale' : 'cash_loan',
    principal: byCashPrice ? (values.cashPrice ?? NaN) - (deposit ?? 0) : values.principal,
    deposit,
    termMonths: type ? null : (values.termMonths ?? null),
    instalmentCount: type ? (values.instalmentCount ?? null) : null,
    monthlyRatePct: price('monthlyRatePct'),
    termRatePct: price('termRatePct'),
    instalmentAmount: price('instalmentAmount'),
    firstDueOn: values.firstDueOn ?? null,
  };
}

const askedSchema = applicationRoutes.create.body.omit({ clientId: true });

/** The fields that must be filled before there is anything to work out. */
export function missingIn(values: TypedTerms, type: LoanType | null): FieldProblems {
  const { byCashPrice, priceField } = layoutOf(values, type);
  const asked = askedFrom(values, type);
  const problems: FieldProblems = {};
  if (byCashPrice && values.cashPrice == null) problems.cashPrice = 'Enter the cash price';
  else if (asked.deposit && asked.principal <= 0)
    problems.deposit = 'The deposit must be less than the cash price';
  if ((asked.termMonths ?? asked.instalmentCount) === null) {
    if (type) problems.instalmentCount = 'Enter the number of payments';
    else problems.termMonths = TERM_RANGE;
  }
  if (priceField === 'instalmentAmount' && asked.instalmentAmount === null)
    problems[priceField] = 'Enter the instalment';
  if (!type && priceField === 'monthlyRatePct' && asked.monthlyRatePct === null)
    problems[priceField] = RATE_RANGE;
  return problems;
}

/** Null while a field is empty or unreadable. */
export function offerOf(values: TypedTerms, type: LoanType | null, lender: Lender, today: Day): Offer | null {
  const asked = askedFrom(values, type);
  const ready = askedSchema.safeParse(asked).success && Object.keys(missingIn(values, type)).length === 0;
  return ready ? offerFor(asked, type, lender, today) : null;
}

/** An application's terms as its form holds them. */
export function typedTermsOf(application: Application): DefaultValues<ApplicationValues> {
  const asked = askedOf(application);
  const { loanTypeId, principal, deposit, serialNumber } = application;
  return {
    ...asked,
    loanTypeId,
    serialNumber,
    cashPrice: application.product === 'credit_sale' ? principal + deposit : null,
    pricedBy: asked.instalmentAmount ? 'instalment' : 'rate',
    more: Boolean(asked.firstDueOn ?? asked.deposit ?? asked.instalmentAmount ?? serialNumber),
  };
}
