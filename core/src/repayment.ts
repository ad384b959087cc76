import { allocate, type PaidInstalment, unpaidOf } from './allocation';
import { type Day, daysBetween, formatDay } from './calendar';
import type { ClosedAs } from './journal';
import { formatMoney, sum } from './money';
import { fieldRefusal, Refusal } from './refusals';

const BACK_DATED_AFTER_DAYS = 3;

export function isBackDated(paidOn: Day, recordedOn: Day): boolean {
  return daysBetween(paidOn, recordedOn) > BACK_DATED_AFTER_DAYS;
}

interface Repayable {
  balance: number;
  /** What may still be paid on an account that was written off. */
  recoverable?: number;
  /** The first day that it takes payments; null until it is paid out. */
  bookedOn: Day | null;
}

/** Whether it was closed by dropping what was unpaid, so that its instalments no longer add up to the loan. */
export function endedUnpaid({ closedAs }: { closedAs: ClosedAs | null }): boolean {
  return closedAs !== null && closedAs !== 'repaid' && closedAs !== 'paid_off';
}

/** The most that can be paid to it. */
export function payableOn({ balance, recoverable = 0 }: Omit<Repayable, 'bookedOn'>): number {
  return balance + recoverable;
}

/** Why the account cannot take this payment, or null where it can. The form and the server both ask here. */
export function repaymentRefusal(
  account: Repayable,
  { amount, paidOn }: { amount: number; paidOn: Day },
  { today, currency }: { today: Day; currency: string },
): Refusal | null {
  const { bookedOn } = account;
  const balance = payableOn(account);
  if (!bookedOn)
    return new Refusal('conflict', 'This account has not been paid out, so it takes no payments');
  if (paidOn > today) return fieldRefusal('paidOn', 'The date cannot be in the future');
  if (paidOn < bookedOn) {
    return fieldRefusal('paidOn', `This account takes payments from ${formatDay(bookedOn)}`);
  }
  if (amount <= balance) return null;
  const message =
    balance === 0
      ? 'This account is fully paid'
      : `This is more than the balance of ${formatMoney(balance, currency)}`;
  return fieldRefusal('amount', message, 'overpayment');
}

interface Settlement extends PaidInstalment {
  /** The part of the payment that goes to this instalment. */
  share: number;
}

/** The instalments that a further payment reaches, as they will be afterwards. */
export function settlementsOf(instalments: readonly PaidInstalment[], amount: number): Settlement[] {
  const paid = sum(instalments.map(({ amountPaid }) => amountPaid));
  return allocate(instalments, paid + amount)
    .map((after, index) => ({ ...after, share: after.amountPaid - (instalments[index]?.amountPaid ?? 0) }))
    .filter(({ share }) => share > 0);
}

export type InstalmentState = 'paid' | 'overdue' | 'due_today' | 'part_paid' | 'upcoming';

export function instalmentStateOf(instalment: PaidInstalment, today: Day): InstalmentState {
  if (unpaidOf(instalment) === 0) return 'paid';
  if (instalment.dueDate < today) return 'overdue';
  if (instalment.dueDate === today) return 'due_today';
  return instalment.amountPaid > 0 ? 'part_paid' : 'upcoming';
}
