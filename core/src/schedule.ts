import { addMonths, type Day } from './calendar';
import { percentOf } from './money';

export interface LoanTerms {
  principal: number;
  termMonths: number;
  monthlyRatePct: number;
}

export interface ScheduledInstalment {
  seq: number;
  dueDate: Day;
  amountDue: number;
}

/** Flat interest: the principal, plus the monthly rate on the whole principal for every month. */
export function totalDueOf({ principal, termMonths, monthlyRatePct }: LoanTerms): number {
  return principal + percentOf(principal, monthlyRatePct, termMonths);
}

/** Equal monthly instalments, rounded down; the last takes the rest. */
export function buildSchedule(terms: LoanTerms, disbursedOn: Day): ScheduledInstalment[] {
  const totalDue = totalDueOf(terms);
  const each = Math.floor(totalDue / terms.termMonths);
  return Array.from({ length: terms.termMonths }, (_, index) => {
    const seq = index + 1;
    return {
      seq,
      dueDate: addMonths(disbursedOn, seq),
      amountDue: seq === terms.termMonths ? totalDue - each * index : each,
    };
  });
}
