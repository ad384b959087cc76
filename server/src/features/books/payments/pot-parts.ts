import {
  credit,
  type Day,
  debit,
  formatMoney,
  type Posting,
  type PotAmounts,
  potNameOf,
  potsIn,
  Refusal,
  totalOfPots,
} from '@lending/core';
import type { Change } from '../../../change';
import type { Row } from '../../../db/tables';
import { type Entry, postEntry } from '../journal/post';
import { payIn, readPots, takeOut } from '../savings/pots';
import type { Payee } from './payee';

// The parts of a payment that go to a member's pots. They are an entry of their own, which is not "collected".

type Payment = Row<'payments'>;

export async function payPotParts(
  change: Change,
  { clientId, branchId }: Payee,
  payment: Pick<Payment, 'id' | 'channel' | 'paidOn'> & PotAmounts,
): Promise<Entry> {
  const amount = totalOfPots(payment);
  const postings = [debit(payment.channel, amount)];
  for (const pot of potsIn(payment)) postings.push(await payIn(change, { clientId, pot }, payment[pot]));
  const names = { clientId, branchId, paymentId: payment.id };
  return postEntry(change, { ...names, kind: 'pot_payment', amount, happenedOn: payment.paidOn, postings });
}

/**
 * Takes the parts out again. Where the money has since been withdrawn, set aside or locked, that is refused,
 * unless it is `forced`: then the rest is owed by the client, and is returned.
 */
export async function reversePotParts(
  change: Change,
  payment: Payment,
  { forced, dayOf }: { forced: boolean; dayOf: (undone: Entry) => Day },
): Promise<number> {
  const { tx, organization } = change;
  const { id: paymentId, clientId } = payment;
  const entry = await tx
    .selectFrom('journal')
    .selectAll()
    .where('clientId', '=', clientId)
    .where('accountNumber', 'is', null)
    .where('paymentId', '=', paymentId)
    .where('kind', '=', 'pot_payment')
    .executeTakeFirst();
  if (!entry) return 0;

  const pots = await readPots(tx, clientId);
  const postings: Posting[] = [credit(payment.channel, entry.amount)];
  let owed = entry.amount;
  for (const pot of potsIn(payment)) {
    const { balance, setAside, locked, free } = pots[pot];
    const amount = Math.min(payment[pot], forced ? balance - setAside - locked : free);
    if (amount < payment[pot] && !forced) {
      const [paid, left] = [payment[pot], free].map((minor) => formatMoney(minor, organization.currency));
      const name = potNameOf(organization, pot);
      throw new Refusal('conflict', `This put ${paid} into ${name}, where only ${left} is now free`);
    }
    postings.push(await takeOut(change, { clientId, pot }, amount, 'forced'));
    owed -= amount;
  }
  await postEntry(change, {
    kind: 'pot_reversal',
    branchId: entry.branchId,
    clientId,
    paymentId,
    reverses: entry.number,
    amount: -entry.amount,
    happenedOn: dayOf(entry),
    postings: [...postings, debit('owed_by_clients', owed)],
  });
  return owed;
}
