import { sum } from '@lending/core';
import type { Row } from '../../../db/tables';
import type { Batch, Entry, Payment } from './queries';

/** Everything that names one payment. */
interface Effects {
  entries: Entry[];
  receipts: Batch['receipts'];
  settledChecks: Row<'checks'>[];
  held: Row<'heldMoney'> | undefined;
}

type Parts = Pick<Payment, 'amount' | 'feesIncluded' | 'charge'>;

const totalOf = ({ amount, feesIncluded, charge }: Parts): number => amount + feesIncluded + charge;

function* countedFaults(
  payment: Payment,
  { entries, receipts, settledChecks, held }: Effects,
): Generator<string> {
  const repaid = sum(entries.map(({ amount }) => amount));
  const fees = sum(settledChecks.map(({ fee }) => fee));
  const aside = held ? held.amount + held.refunded : 0;
  if (totalOf(payment) !== repaid + fees + payment.charge + aside) {
    yield `${totalOf(payment)} was received, which is not repayments ${repaid} + fees ${fees} + charge ${payment.charge} + held and refunded ${aside}`;
  }
  const traced = aside + (held?.applied ?? 0);
  if (traced !== payment.held)
    yield `${payment.held} of it was held, but its held money adds up to ${traced}`;
  for (const { after } of receipts) {
    const audited = totalOf(JSON.parse(after ?? '{}') as Parts);
    if (audited !== totalOf(payment))
      yield `it shows ${totalOf(payment)}, but the audit trail says ${audited}`;
  }
}

export function* paymentFaults(payment: Payment, effects: Effects): Generator<string> {
  const { entries, receipts, settledChecks, held } = effects;
  const counts = payment.countedAt !== null && payment.reversedAt === null;
  if (counts !== (payment.status === 'received' || payment.status === 'received_verifying')) {
    yield `it is ${payment.status}, but it ${counts ? 'counts' : 'does not count'} toward the balance`;
  }
  if (receipts.length > 1) yield `it took effect ${receipts.length} times`;
  if (counts) return yield* countedFaults(payment, effects);

  const repaid = sum(entries.map(({ amount }) => amount));
  if (repaid !== 0) yield `it is ${payment.status}, but it still repays ${repaid}`;
  if (settledChecks.length > 0) yield `it is ${payment.status}, but it still settles a fee`;
  if (held && held.amount > 0) yield `it is ${payment.status}, but ${held.amount} of it is still held`;
}

export function* feeFaults(
  check: Row<'checks'>,
  settledBy: Payment | undefined,
  runs: Batch['checkRuns'],
): Generator<string> {
  for (const { after } of runs) {
    const { fee } = JSON.parse(after ?? '{}') as { fee: number };
    if (fee !== check.fee) yield `its fee is ${check.fee}, but the audit trail says ${fee}`;
  }
  if (check.feePaid && !settledBy)
    yield 'its fee is marked as paid, but no payment of that client settles it';
  if (!check.feePaid && check.feePaymentId) yield 'its fee is marked as owed, but a payment settled it';
  if (check.feePaid && check.feeWaivedReason) yield 'its fee was both paid and waived';
}
