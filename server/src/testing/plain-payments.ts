import { balanceOf, branchOf, interestIn, paidOf, type PlainLoan, type PlainMove } from './plain-book';

// What a payment, and whatever becomes of it, does to the plain book.

export interface PlainPayment {
  id: string;
  loan: PlainLoan;
  channel: string;
  /** The payment itself, then each use of its held money. */
  repayments: PlainMove[];
  held: number;
  refund?: { day: number; amount: number };
  reversed: boolean;
}

export interface PlainDays {
  today: number;
  /** The first day that the books are not closed on. */
  firstOpen: number;
}

export function addMove(
  loan: PlainLoan,
  { firstOpen }: PlainDays,
  { day, branchId = branchOf(loan), paid = 0, books }: Pick<PlainMove, 'day' | 'books'> & Partial<PlainMove>,
): PlainMove {
  const move = { day: Math.max(day, firstOpen), branchId, paid, books };
  loan.moves.push(move);
  return move;
}

/** Applies what fits of `amount`, which comes out of the book `from`, and holds the rest. */
function repay(loan: PlainLoan, days: PlainDays, day: number, from: string, amount: number): PlainMove {
  const paid = Math.min(amount, balanceOf(loan));
  const interest = interestIn(loan, paidOf(loan) + paid) - interestIn(loan, paidOf(loan));
  const source = from === 'held' ? { held: paid } : { [from]: amount, held: paid - amount };
  return addMove(loan, days, {
    day,
    paid,
    books: { ...source, interest: -interest, loans: interest - paid },
  });
}

export function addPayment(
  loan: PlainLoan,
  days: PlainDays,
  { id, channel, amount, day }: { id: string; channel: string; amount: number; day: number },
): PlainPayment {
  const move = repay(loan, days, day, channel, amount);
  return { id, loan, channel, repayments: [move], held: amount - move.paid, reversed: false };
}

export function applyHeld(payment: PlainPayment, days: PlainDays): void {
  const move = repay(payment.loan, days, days.today, 'held', payment.held);
  payment.repayments.push(move);
  payment.held -= move.paid;
}

export function refundHeld(payment: PlainPayment, days: PlainDays): void {
  const { loan, channel, held, repayments } = payment;
  const books = { held, [channel]: -held };
  addMove(loan, days, { day: days.today, branchId: repayments[0]?.branchId, books });
  Object.assign(payment, { held: 0, refund: { day: days.today, amount: held } });
}

/** By staff, as if it had never happened; by a provider, today. */
export function reversePayment(payment: PlainPayment, days: PlainDays, by: 'staff' | 'provider'): void {
  if (payment.reversed) return;
  const { loan, repayments, refund } = payment;
  const dayOf = ({ day }: { day: number }): number => (by === 'staff' ? day : days.today);
  for (const move of repayments) {
    const { branchId, paid } = move;
    const unearned = interestIn(loan, paidOf(loan)) - interestIn(loan, paidOf(loan) - paid);
    const books = Object.fromEntries(Object.entries(move.books).map(([book, amount]) => [book, -amount]));
    addMove(loan, days, { day: dayOf(move), branchId, paid: -paid, books });
    const further = unearned - (books.interest ?? 0);
    addMove(loan, days, { day: days.today, branchId, books: { interest: further, loans: -further } });
  }
  if (refund) {
    const books = { owed_by_clients: refund.amount, held: -refund.amount };
    addMove(loan, days, { day: dayOf(refund), branchId: repayments[0]?.branchId, books });
  }
  Object.assign(payment, { held: 0, reversed: true });
}
