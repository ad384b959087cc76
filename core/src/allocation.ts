import type { ScheduledInstalment } from './schedule';

export interface PaidInstalment extends ScheduledInstalment {
  amountPaid: number;
}

/**
 * Fills the oldest instalments first. It depends only on the total paid, so the order of payments,
 * back-dating and reversals cannot change the result.
 */
export function allocate(schedule: readonly ScheduledInstalment[], totalPaid: number): PaidInstalment[] {
  let left = totalPaid;
  return schedule.map(({ seq, dueDate, amountDue }) => {
    const amountPaid = Math.min(left, amountDue);
    left -= amountPaid;
    return { seq, dueDate, amountDue, amountPaid };
  });
}

export function unpaidOf(instalment: PaidInstalment): number {
  return instalment.amountDue - instalment.amountPaid;
}
