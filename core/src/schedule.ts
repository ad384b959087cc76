import type { Day } from './calendar';
import {
  type InterestPeriod,
  interestPeriodsOf,
  PERIODS_IN_YEAR,
  type Rhythm,
  totalLengthOf,
} from './due-dates';
import { partOf, partRoundedUp, percentOf, productOf, type Ratio, ratio, ratioOfPct, sum } from './money';

export const INTEREST_METHODS = [
  'flat',
  'reducing_instalments',
  'reducing_principal',
  'interest_only',
] as const;
export type InterestMethod = (typeof INTEREST_METHODS)[number];

/** Any loan. Of its three prices, `instalmentAmount` wins over `termRatePct`, and that over `monthlyRatePct`. */
export type ScheduleTerms = Rhythm & {
  principal: number;
  method?: InterestMethod;
  monthlyRatePct?: number | null;
  /** Flat, for the whole term. */
  termRatePct?: number | null;
  /** Flat, at whatever interest this much each time comes to. */
  instalmentAmount?: number | null;
  roundTo?: number | null;
} & ({ instalmentCount: number; termMonths?: number } | { instalmentCount?: null; termMonths: number });

export interface ScheduledInstalment {
  seq: number;
  dueDate: Day;
  amountDue: number;
}

interface Parts {
  dueDate: Day;
  principalDue: number;
  interestDue: number;
}

export type SplitInstalment = ScheduledInstalment & Parts;

export function totalDueOf(schedule: readonly Pick<ScheduledInstalment, 'amountDue'>[]): number {
  return sum(schedule.map(({ amountDue }) => amountDue));
}

export function instalmentCountOf(terms: ScheduleTerms): number {
  return terms.instalmentCount == null ? terms.termMonths : terms.instalmentCount;
}

function rateFor({ monthlyRatePct, frequency = 'monthly' }: ScheduleTerms, length: Ratio): Ratio {
  return productOf(ratioOfPct(monthlyRatePct ?? 0), ratio(12, PERIODS_IN_YEAR[frequency]), length);
}

function flatInterestOf(terms: ScheduleTerms, periods: InterestPeriod[]): number {
  const { principal, instalmentAmount, termRatePct } = terms;
  if (instalmentAmount != null) return instalmentAmount * periods.length - principal;
  if (termRatePct != null) return percentOf(principal, termRatePct);
  return partOf(principal, rateFor(terms, totalLengthOf(periods)));
}

function flat(terms: ScheduleTerms, periods: InterestPeriod[]): Parts[] {
  const interest = flatInterestOf(terms, periods);
  const totalDue = terms.principal + interest;
  const each =
    terms.roundTo && terms.instalmentAmount == null
      ? partRoundedUp(totalDue, ratio(1, periods.length), terms.roundTo)
      : Math.floor(totalDue / periods.length);
  let [dueBefore, interestBefore] = [0, 0];
  return periods.map(({ dueDate }, index) => {
    const dueSoFar = index === periods.length - 1 ? totalDue : Math.min(totalDue, dueBefore + each);
    const interestSoFar = partOf(interest, ratio(dueSoFar, totalDue));
    const interestDue = interestSoFar - interestBefore;
    const principalDue = dueSoFar - dueBefore - interestDue;
    [dueBefore, interestBefore] = [dueSoFar, interestSoFar];
    return { dueDate, principalDue, interestDue };
  });
}

/** Each period bears interest on the principal left, and the last repays all that remains. */
function reducing(
  terms: ScheduleTerms,
  periods: InterestPeriod[],
  principalBeside: (interestDue: number) => number,
): Parts[] {
  let left = terms.principal;
  return periods.map(({ dueDate, length }, index) => {
    const interestDue = partOf(left, rateFor(terms, length));
    const wanted = index === periods.length - 1 ? left : principalBeside(interestDue);
    const principalDue = Math.max(0, Math.min(left, wanted));
    left -= principalDue;
    return { dueDate, principalDue, interestDue };
  });
}

function roundedShare({ principal, roundTo }: ScheduleTerms, share: Ratio): number {
  return roundTo ? partRoundedUp(principal, share, roundTo) : partOf(principal, share);
}

/** The share of the principal that repays it when paid at the end of every period. */
function annuityShare(terms: ScheduleTerms, periods: InterestPeriod[]): Ratio {
  const [worth, unit] = periods.reduceRight<Ratio>(([later, scale], { length }) => {
    const [rate, whole] = rateFor(terms, length);
    return [(scale + later) * whole, scale * (whole + rate)];
  }, ratio(0));
  return [unit, worth];
}

const METHODS: Record<InterestMethod, (terms: ScheduleTerms, periods: InterestPeriod[]) => Parts[]> = {
  flat,
  reducing_instalments(terms, periods) {
    const each = roundedShare(terms, annuityShare(terms, periods));
    return reducing(terms, periods, (interestDue) => each - interestDue);
  },
  reducing_principal(terms, periods) {
    const each = roundedShare(terms, ratio(1, periods.length));
    return reducing(terms, periods, () => each);
  },
  interest_only: (terms, periods) => reducing(terms, periods, () => 0),
};

export function methodOf({ method = 'flat', instalmentAmount, termRatePct }: ScheduleTerms): InterestMethod {
  return instalmentAmount == null && termRatePct == null ? method : 'flat';
}

export function scheduleOver(terms: ScheduleTerms, periods: InterestPeriod[]): SplitInstalment[] {
  return METHODS[methodOf(terms)](terms, periods)
    .filter(({ principalDue, interestDue }) => principalDue + interestDue > 0)
    .map(({ dueDate, principalDue, interestDue }, index) => ({
      seq: index + 1,
      dueDate,
      amountDue: principalDue + interestDue,
      principalDue,
      interestDue,
    }));
}

/** For a preview, an opening or a rescheduling. Everything else reads the stored instalments. */
export function buildSchedule(terms: ScheduleTerms, startsOn: Day): SplitInstalment[] {
  return scheduleOver(terms, interestPeriodsOf(terms, instalmentCountOf(terms), startsOn));
}
