import type { ScheduledInstalment } from './schedule';

export interface PaidInstalment extends ScheduledInstalment {
  amountPaid: number;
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
