import { sum } from './money';
import type { ScheduledInstalment, SplitInstalment } from './schedule';

export interface PaidInstalment extends ScheduledInstalment {
  amountPaid: number;
}

/** A sum of money, by what it is for. */
export interface Split {
  principal: number;
  interest: number;
}

/**
 * Fills the oldest instalments first. It depends only on the total paid, so the order of payments,
 * back-dating and reversals cannot change the result.
 */
export function allocate<T extends ScheduledInstalment>(
  schedule: readonly T[],
  totalPaid: number,
): (T & PaidInstalment)[] {
  let left = totalPaid;
  return schedule.map((instalment) => {
    const amountPaid = Math.min(left, instalment.amountDue);
    left -= amountPaid;
    return { ...instalment, amountPaid };
  });
}

export function unpaidOf(instalment: PaidInstalment): number {
  return instalment.amountDue - instalment.amountPaid;
}

/** Within an instalment, interest is paid before principal. */
export function paidSplitOf(instalments: readonly (SplitInstalment & PaidInstalment)[]): Split {
  const interest = sum(instalments.map(({ amountPaid, interestDue }) => Math.min(amountPaid, interestDue)));
  return { principal: sum(instalments.map(({ amountPaid }) => amountPaid)) - interest, interest };
}

export function unpaidSplitOf(instalments: readonly (SplitInstalment & PaidInstalment)[]): Split {
  const paid = paidSplitOf(instalments);
  return {
    principal: sum(instalments.map(({ principalDue }) => principalDue)) - paid.principal,
    interest: sum(instalments.map(({ interestDue }) => interestDue)) - paid.interest,
  };
}

/**
 * Pays `amount` more into consecutive instalments, or takes it back if it is negative.
 * Its split is the difference between the allocation before and after.
 */
export function reallocate<T extends SplitInstalment & PaidInstalment>(
  before: readonly T[],
  amount: number,
): { after: T[]; split: Split } {
  const was = paidSplitOf(before);
  const after = allocate(before, was.principal + was.interest + amount);
  const now = paidSplitOf(after);
  return {
    after,
    split: { principal: now.principal - was.principal, interest: now.interest - was.interest },
  };
}
