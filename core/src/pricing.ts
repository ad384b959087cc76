import { addMonths, type Day } from './calendar';
import {
  type InterestPeriod,
  interestPeriodsOf,
  isSkipped,
  PERIODS_IN_YEAR,
  totalLengthOf,
} from './due-dates';
import { percentOf, type Ratio } from './money';
import {
  instalmentCountOf,
  methodOf,
  scheduleOver,
  type ScheduleTerms,
  type SplitInstalment,
  totalDueOf,
} from './schedule';

export const MAX_TERM_MONTHS = 60;
export const MAX_MONTHLY_RATE_PCT = 30;
/** Every day of the longest loan. */
export const MAX_INSTALMENTS = 1827;

/** Kept back from the payout. */
export interface LoanFee {
  pct?: number | null;
  flat?: number | null;
}

export type PricedTerms = ScheduleTerms & { fee?: LoanFee | null };

export interface LoanPrice {
  instalments: SplitInstalment[];
  totalDue: number;
  interest: number;
  fee: number;
  /** Interest and fee together. */
  totalCost: number;
  /** With the fee included, to one decimal. */
  yearlyRatePct: number;
  /** Whole months until the last instalment, rounded up. */
  termMonths: number;
  /** As given, or else the flat interest spread over the loan's length. */
  monthlyRatePct: number;
}

export interface TermsProblem {
  field:
    'principal' | 'instalmentCount' | 'instalmentAmount' | 'monthlyRatePct' | 'termRatePct' | 'firstDueOn';
  message: string;
}

export type Priced = ({ ok: true } & LoanPrice) | ({ ok: false } & TermsProblem);

export function feeOn(principal: number, fee: LoanFee | null | undefined): number {
  return percentOf(principal, fee?.pct ?? 0) + (fee?.flat ?? 0);
}

const roughly = ([numerator, denominator]: Ratio): number => Number(numerator) / Number(denominator);

/** The rate per period at which the instalments are worth what was received. It is shown, never charged. */
function ratePerPeriod(received: number, instalments: SplitInstalment[], periods: InterestPeriod[]): number {
  let elapsed = 0;
  const elapsedBy = new Map(periods.map(({ dueDate, length }) => [dueDate, (elapsed += roughly(length))]));
  const flows = instalments.map(({ dueDate, amountDue }) => ({ amountDue, at: elapsedBy.get(dueDate) ?? 0 }));
  const worthAt = (growth: number): number =>
    flows.reduce((worth, { amountDue, at }) => worth + amountDue * Math.exp(-growth * at), 0);
  // Halves a range of the logarithm of growth, which spans any fee that leaves something.
  let [low, high] = [0, 32];
  while (high - low > 1e-10) {
    const middle = (low + high) / 2;
    if (worthAt(middle) > received) low = middle;
    else high = middle;
  }
  return Math.expm1(low);
}

function monthsUntil(startsOn: Day, day: Day): number {
  let months = 1;
  while (addMonths(startsOn, months) < day) months++;
  return months;
}

const TOO_LONG: TermsProblem = {
  field: 'instalmentCount',
  message: `A loan lasts at most ${MAX_TERM_MONTHS} months`,
};

/** What can be seen to be wrong before a schedule is built. */
function problemWith(terms: PricedTerms, startsOn: Day): TermsProblem | null {
  const { principal, firstDueOn, instalmentAmount } = terms;
  if (firstDueOn && firstDueOn <= startsOn) {
    return { field: 'firstDueOn', message: 'The first payment must fall after the day the loan starts' };
  }
  if (firstDueOn && isSkipped(terms, firstDueOn)) {
    return { field: 'firstDueOn', message: 'This loan has no payments on that day of the week' };
  }
  if (firstDueOn && firstDueOn > addMonths(startsOn, MAX_TERM_MONTHS))
    return { ...TOO_LONG, field: 'firstDueOn' };
  if (instalmentCountOf(terms) > MAX_INSTALMENTS) return TOO_LONG;
  if (feeOn(principal, terms.fee) >= principal) {
    return { field: 'principal', message: 'The fee would leave nothing to pay out. Enter a larger amount' };
  }
  if (instalmentAmount != null && instalmentAmount * instalmentCountOf(terms) < principal) {
    return { field: 'instalmentAmount', message: 'These instalments add up to less than what is owed' };
  }
  return null;
}

function priceFieldOf({ instalmentAmount, termRatePct }: PricedTerms): TermsProblem['field'] {
  if (instalmentAmount != null) return 'instalmentAmount';
  return termRatePct == null ? 'monthlyRatePct' : 'termRatePct';
}

function costOver(terms: PricedTerms, startsOn: Day, periods: InterestPeriod[]): LoanPrice {
  const { principal, frequency = 'monthly' } = terms;
  const instalments = scheduleOver(terms, periods);
  const lastDueOn = instalments.at(-1)?.dueDate ?? startsOn;
  const totalDue = totalDueOf(instalments);
  const interest = totalDue - principal;

  const field = priceFieldOf(terms);
  // Rounding up can end a loan early, and then its interest is spread over less time.
  const length = roughly(totalLengthOf(periods.filter(({ dueDate }) => dueDate <= lastDueOn)));
  const months = (length * 12) / PERIODS_IN_YEAR[frequency];
  const wholeTermPct = field === 'termRatePct' ? (terms.termRatePct ?? 0) : (100 * interest) / principal;
  const spreadPct = Number((wholeTermPct / months).toFixed(4));

  const fee = feeOn(principal, terms.fee);
  const yearlyRate = ratePerPeriod(principal - fee, instalments, periods) * PERIODS_IN_YEAR[frequency];
  return {
    instalments,
    totalDue,
    interest,
    fee,
    totalCost: interest + fee,
    yearlyRatePct: Math.round(yearlyRate * 1000) / 10,
    termMonths: monthsUntil(startsOn, lastDueOn),
    monthlyRatePct: field === 'monthlyRatePct' ? (terms.monthlyRatePct ?? 0) : spreadPct,
  };
}

/** The schedule and whole cost of terms that were already agreed. */
export function costOf(terms: PricedTerms, startsOn: Day): LoanPrice {
  return costOver(terms, startsOn, interestPeriodsOf(terms, instalmentCountOf(terms), startsOn));
}

/** The same for new terms, or the field that keeps them from working. */
export function priceLoan(
  terms: PricedTerms,
  startsOn: Day,
  maxMonthlyRatePct = MAX_MONTHLY_RATE_PCT,
): Priced {
  const problem = problemWith(terms, startsOn);
  if (problem) return { ok: false, ...problem };
  const periods = interestPeriodsOf(terms, instalmentCountOf(terms), startsOn);
  if ((periods.at(-1)?.dueDate ?? startsOn) > addMonths(startsOn, MAX_TERM_MONTHS))
    return { ok: false, ...TOO_LONG };

  const price = costOver(terms, startsOn, periods);
  if (price.monthlyRatePct > maxMonthlyRatePct) {
    const message = `This comes to ${price.monthlyRatePct}% a month, and the highest allowed is ${maxMonthlyRatePct}%`;
    return { ok: false, field: priceFieldOf(terms), message };
  }
  const allAtTheEnd = periods.length > 1 && price.instalments.at(-1)?.principalDue === terms.principal;
  if (methodOf(terms) === 'reducing_instalments' && allAtTheEnd) {
    const message = 'These instalments would never repay the loan. Choose fewer of them';
    return { ok: false, field: 'instalmentCount', message };
  }
  return { ok: true, ...price };
}
