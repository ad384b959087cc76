import { addDays, type Day, formatDay } from './calendar';
import { formatMoney, sum } from './money';

/** The day on which an instalment's penalty is added: the one after its days of grace. */
export function penaltyDayOf(dueDate: Day, graceDays: number): Day {
  return addDays(dueDate, graceDays + 1);
}

interface Charged {
  amount: number;
  waived: number;
}

/** Takes them oldest first, which is the order that they are paid in, and says what is unpaid of each. */
export function withUnpaid<T extends Charged>(
  penalties: readonly T[],
  penaltiesDue: number,
): (T & { unpaid: number })[] {
  let paid = sum(penalties.map(({ amount, waived }) => amount - waived)) - penaltiesDue;
  return penalties.map((penalty) => {
    const standing = penalty.amount - penalty.waived;
    const share = Math.min(standing, Math.max(0, paid));
    paid -= share;
    return { ...penalty, unpaid: standing - share };
  });
}

interface Cause {
  /** These two are a rule's: the instalment, and what was unpaid of it when its grace ended. */
  dueDate: Day | null;
  overdue: number | null;
  /** A manager's. */
  reason: string | null;
}

export function penaltyCauseOf({ dueDate, overdue, reason }: Cause, currency: string): string {
  if (!dueDate) return reason ?? '';
  if (!overdue) return `The instalment due ${formatDay(dueDate)} was paid in time`;
  return `${formatMoney(overdue, currency)} due ${formatDay(dueDate)} was not paid in time`;
}
