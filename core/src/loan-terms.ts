import {
  COUNT_RANGE,
  type LoanTerms,
  type MonthlyTerms,
  RATE_RANGE,
  TERM_RANGE,
  type TypeTerms,
} from './api/loan-terms';
import type { LoanType } from './api/loan-types';
import type { Organization } from './api/organization';
import type { Product } from './applications';
import type { Day } from './calendar';
import { type FieldProblems, isRateOpen, rateFieldOf } from './loan-types';
import { formatMoney } from './money';
import { type LoanPrice, priceLoan } from './pricing';
import { methodOf } from './schedule';

/** What an application asks for. Its loan type gives the rest. */
export interface AskedTerms {
  product?: Product;
  principal: number;
  termMonths?: number | null;
  instalmentCount?: number | null;
  monthlyRatePct?: number | null;
  termRatePct?: number | null;
  instalmentAmount?: number | null;
  firstDueOn?: Day | null;
  deposit?: number | null;
}

export type Lender = Pick<Organization, 'currency' | 'maxMonthlyRatePct'>;

export type Offer =
  { ok: true; product: Product; terms: LoanTerms; price: LoanPrice } | { ok: false; problems: FieldProblems };

/** The terms of a loan with no type. */
export const PLAIN_TERMS: TypeTerms = {
  frequency: 'monthly',
  skipWeekdays: [],
  method: 'flat',
  termRatePct: null,
  roundTo: null,
  fee: null,
  penalty: null,
  rebate: false,
  savingsMultiple: null,
};

export function plainTermsOf({ principal, termMonths, monthlyRatePct }: MonthlyTerms): LoanTerms {
  const extras = { instalmentAmount: null, firstDueOn: null, feeAmount: 0, deposit: 0 };
  return { ...PLAIN_TERMS, ...extras, principal, termMonths, monthlyRatePct, instalmentCount: termMonths };
}

export function typeTermsOf(source: TypeTerms): TypeTerms {
  const { frequency, skipWeekdays, method, termRatePct, roundTo, fee, penalty, rebate, savingsMultiple } =
    source;
  return { frequency, skipWeekdays, method, termRatePct, roundTo, fee, penalty, rebate, savingsMultiple };
}

/** A type with the terms that an application copied from it, which an edit of that application keeps. */
export function typeAsCopied(type: LoanType, copy: LoanTerms & { product: Product }): LoanType {
  const copied = { ...type, ...typeTermsOf(copy), product: copy.product };
  // A typed instalment replaced the rate, so there is none to keep.
  if (copy.instalmentAmount !== null)
    return { ...copied, method: type.method, termRatePct: type.termRatePct };
  return {
    ...copied,
    monthlyRatePct: copy.termRatePct === null ? copy.monthlyRatePct : null,
    ...(rateFieldOf(copy) !== rateFieldOf(type) && { minRatePct: null, maxRatePct: null }),
  };
}

/** What was asked for to get these terms, without the figures that were worked out. */
export function askedOf(terms: LoanTerms & { product: Product; loanTypeId: string | null }): AskedTerms {
  const { product, principal, instalmentCount, instalmentAmount, termRatePct, firstDueOn } = terms;
  const byMonth = instalmentAmount === null && termRatePct === null;
  return {
    product,
    principal,
    instalmentCount: terms.loanTypeId ? instalmentCount : null,
    termMonths: terms.loanTypeId ? null : instalmentCount,
    monthlyRatePct: byMonth ? terms.monthlyRatePct : null,
    termRatePct,
    instalmentAmount,
    firstDueOn,
    deposit: terms.deposit || null,
  };
}

/** Such as "10 to 30" or "at most 30". Undefined with neither bound. */
export function rangeWords(
  low: number | null,
  high: number | null,
  show: (value: number) => string,
): string | undefined {
  if (low === null) return high === null ? undefined : `at most ${show(high)}`;
  if (high === null) return `at least ${show(low)}`;
  return low === high ? show(low) : `${show(low)} to ${show(high)}`;
}

function outside(
  value: number,
  low: number | null,
  high: number | null,
  show: (value: number) => string,
): string | undefined {
  const fits = value >= (low ?? value) && value <= (high ?? value);
  return fits ? undefined : `This loan type allows ${rangeWords(low, high, show)}`;
}

const percent = (rate: number): string => `${rate}%`;

function rateProblems(asked: AskedTerms, type: LoanType | null): FieldProblems {
  const field = rateFieldOf(type);
  const rate = asked[field];
  if (asked.instalmentAmount != null) {
    const mayType = isRateOpen(type) || type?.product === 'credit_sale';
    return mayType ? {} : { instalmentAmount: 'This loan type has a fixed rate' };
  }
  if (field === 'monthlyRatePct' && asked.termRatePct != null)
    return { termRatePct: 'This loan has a rate by the month' };
  if (field === 'termRatePct' && asked.monthlyRatePct != null)
    return { monthlyRatePct: 'This loan type has a rate for the whole term' };
  if (!type) return rate == null ? { [field]: RATE_RANGE } : {};
  if (rate == null || rate === type[field]) return {};
  if (!isRateOpen(type)) return { [field]: `This loan type's rate is ${type[field]}%` };
  return { [field]: outside(rate, type.minRatePct, type.maxRatePct, percent) };
}

function countOf(asked: AskedTerms, type: LoanType | null): number | null | undefined {
  const monthly = (type ?? PLAIN_TERMS).frequency === 'monthly';
  return asked.instalmentCount ?? (monthly ? asked.termMonths : null);
}

function countFieldOf(asked: AskedTerms, type: LoanType | null): 'instalmentCount' | 'termMonths' {
  return type || asked.instalmentCount != null ? 'instalmentCount' : 'termMonths';
}

/** What is missing, or is not allowed by the type. */
function askedProblems(asked: AskedTerms, type: LoanType | null, { currency }: Lender): FieldProblems {
  const problems = rateProblems(asked, type);
  const count = countOf(asked, type);
  const product = type?.product ?? asked.product;
  if (!product) problems.product = 'Choose cash loan or credit sale';
  else if (product !== (asked.product ?? product))
    problems.product = 'This loan type is for the other product';
  else if (product === 'cash_loan' && asked.deposit) problems.deposit = 'Only a credit sale has a deposit';
  if (count == null) problems[countFieldOf(asked, type)] = type ? COUNT_RANGE : TERM_RANGE;
  else if (type) problems.instalmentCount = outside(count, type.minInstalments, type.maxInstalments, String);
  if (type) {
    const money = (amount: number): string => formatMoney(amount, currency);
    problems.principal = outside(asked.principal, type.minPrincipal, type.maxPrincipal, money);
  }
  return Object.fromEntries(Object.entries(problems).filter(([, message]) => message));
}

/** A typed instalment is a rate too, so a type's bounds hold for it. */
function typedInstalmentProblem(type: LoanType, principal: number, price: LoanPrice): string | undefined {
  const rate =
    rateFieldOf(type) === 'termRatePct'
      ? Number(((100 * price.interest) / principal).toFixed(4))
      : price.monthlyRatePct;
  const problem = outside(rate, type.minRatePct, type.maxRatePct, percent);
  return problem && `This comes to ${rate}%. ${problem}`;
}

/** The whole terms and cost of what is asked for, or why it cannot be lent. The form and the server both ask here. */
export function offerFor(asked: AskedTerms, type: LoanType | null, lender: Lender, today: Day): Offer {
  const problems = askedProblems(asked, type, lender);
  const [product, instalmentCount] = [type?.product ?? asked.product, countOf(asked, type)];
  if (Object.keys(problems).length > 0 || !product || instalmentCount == null) return { ok: false, problems };

  const { principal } = asked;
  const instalmentAmount = asked.instalmentAmount ?? null;
  const wanted = {
    ...typeTermsOf(type ?? PLAIN_TERMS),
    principal,
    instalmentCount,
    instalmentAmount,
    termRatePct: instalmentAmount === null ? (asked.termRatePct ?? type?.termRatePct ?? null) : null,
    monthlyRatePct: asked.monthlyRatePct ?? type?.monthlyRatePct,
    firstDueOn: asked.firstDueOn ?? null,
  };
  const price = priceLoan(wanted, today, lender.maxMonthlyRatePct);
  if (!price.ok) {
    const field = price.field === 'instalmentCount' ? countFieldOf(asked, type) : price.field;
    return { ok: false, problems: { [field]: price.message } };
  }
  const typed = type && instalmentAmount !== null && typedInstalmentProblem(type, principal, price);
  if (typed) return { ok: false, problems: { instalmentAmount: typed } };
  const terms = {
    ...wanted,
    method: methodOf(wanted),
    termMonths: type ? price.termMonths : instalmentCount,
    monthlyRatePct: price.monthlyRatePct,
    feeAmount: price.fee,
    deposit: asked.deposit ?? 0,
  };
  return { ok: true, product, terms, price };
}
