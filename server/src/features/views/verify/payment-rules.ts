import { type Book, POTS, sum, totalOfPots } from '@lending/core';
import type { Row } from '../../../db/tables';
import { type BookTotal, totalOf } from './groups';
import type { Entry, Payment } from './queries';

/** Everything that names one payment. */
interface Effects {
  entries: Entry[];
  settledChecks: Row<'checks'>[];
  held: Row<'heldMoney'> | undefined;
}

/** What the payment has left on accounts, recoveries included. */
function repaidBy(entries: Entry[]): number {
  const recoveries = entries.filter(({ kind }) => kind === 'recovery' || kind === 'recovery_reversed');
  return totalOf(recoveries, 'amount') - totalOf(entries, 'balanceChange');
}

/** What a provider took back while a change to the loan kept it on the account. */
function leftOnLoans(entries: Entry[]): number {
  return totalOf(
    entries.filter(({ kind }) => kind === 'payment_owed'),
    'amount',
  );
}

function isReceipt({ kind, sourceId }: Entry): boolean {
  return kind === 'payment' || (kind === 'recovery' && sourceId === null);
}

function* countedFaults(payment: Payment, { entries, settledChecks, held }: Effects): Generator<string> {
  const { charge, transferred, paidOn } = payment;
  const total = payment.amount + payment.feesIncluded + charge;
  const repaid = repaidBy(entries);
  const fees = totalOf(settledChecks, 'fee');
  const aside = held ? held.amount + held.refunded : 0;
  const saved = totalOfPots(payment);
  if (total !== repaid + fees + charge + aside + saved) {
    yield `${total} was received, which is not repayments ${repaid} + fees ${fees} + charge ${charge} + held and refunded ${aside}${saved ? ` + pots ${saved}` : ''}`;
  }
  const traced = aside + (held?.applied ?? 0);
  if (traced !== payment.held)
    yield `${payment.held} of it was held, but its held money adds up to ${traced}`;
  if (transferred !== null && transferred !== total)
    yield `it shows ${total}, but the gateway moved ${transferred}`;
  const entry = entries.find((one) => isReceipt(one) || one.kind === 'pot_payment');
  if (entry?.happenedOn !== paidOn)
    yield `it was paid on ${paidOn}, but the journal says ${entry?.happenedOn}`;
}

function* uncountedFaults({ status }: Payment, { entries, settledChecks, held }: Effects): Generator<string> {
  const repaid = repaidBy(entries) - leftOnLoans(entries);
  if (repaid !== 0) yield `it is ${status}, but it still repays ${repaid}`;
  if (settledChecks.length > 0) yield `it is ${status}, but it still settles a fee`;
  if (held && held.amount > 0) yield `it is ${status}, but ${held.amount} of it is still held`;
}

/** What the payment's records say that it has left in each book. */
function booksOf(
  payment: Payment,
  counts: boolean,
  { entries, settledChecks, held }: Effects,
  inBook: BookTotal,
): [Book, number][] {
  const owed = held?.owedByClient ?? 0;
  // What a reversal could not take out of a pot stays there, and is owed until it is paid in again.
  const leftInPots = 0 - sum(POTS.map((pot) => inBook(entries, pot)));
  const kept = counts
    ? payment.amount + payment.feesIncluded - (held?.refunded ?? 0)
    : leftInPots + leftOnLoans(entries);
  return [
    ...(counts ? POTS : []).map((pot): [Book, number] => [pot, 0 - payment[pot]]),
    [payment.channel, kept - owed],
    ['fees', 0 - totalOf(settledChecks, 'fee')],
    ['held', 0 - (held?.amount ?? 0)],
    ['owed_by_clients', owed],
  ];
}

/** A deposit, and what a return gives back, repay nothing. */
function* unscheduledFaults(
  payment: Payment,
  counts: boolean,
  { entries, held }: Effects,
  inBook: BookTotal,
): Generator<string> {
  const [book, recorded]: [Book, number] =
    payment.purpose === 'deposit'
      ? [payment.channel, counts ? payment.amount : 0]
      : ['held', 0 - (held?.amount ?? 0)];
  const posted = inBook(entries, book);
  if (posted !== recorded) yield `the ${book} book has ${posted} from it, but its records give ${recorded}`;
}

export function* paymentFaults(payment: Payment, effects: Effects, inBook: BookTotal): Generator<string> {
  const { entries } = effects;
  const counts = payment.countedAt !== null && payment.reversedAt === null;
  if (counts !== (payment.status === 'received' || payment.status === 'received_verifying')) {
    yield `it is ${payment.status}, but it ${counts ? 'counts' : 'does not count'} toward the balance`;
  }
  if (payment.purpose === 'deposit' || payment.purpose === 'returned') {
    return yield* unscheduledFaults(payment, counts, effects, inBook);
  }
  const times = entries.filter(isReceipt).length;
  if (times > 1) yield `it took effect ${times} times`;
  yield* counts ? countedFaults(payment, effects) : uncountedFaults(payment, effects);
  for (const [book, recorded] of booksOf(payment, counts, effects, inBook)) {
    const posted = inBook(entries, book);
    if (posted !== recorded) yield `the ${book} book has ${posted} from it, but its records give ${recorded}`;
  }
}

export function* feeFaults(check: Row<'checks'>, settledBy: Payment | undefined): Generator<string> {
  if (check.feePaid && !settledBy)
    yield 'its fee is marked as paid, but no payment of that client settles it';
  if (!check.feePaid && check.feePaymentId) yield 'its fee is marked as owed, but a payment settled it';
  if (check.feePaid && check.feeWaivedReason) yield 'its fee was both paid and waived';
}
