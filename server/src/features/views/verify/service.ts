import { accountNoOf, receiptNoOf } from '@lending/core';
import type { Context } from '../../../context';
import { accountFaults } from './account-rules';
import { bookEntryBreaches } from './book-entry-rules';
import { cashBreaches } from './cash-rules';
import { coverBreaches } from './cover-rules';
import { bookTotals, groupedBy } from './groups';
import { journalBreaches } from './journal-rules';
import { loanChangeBreaches } from './loan-change-rules';
import { feeFaults, paymentFaults } from './payment-rules';
import { payoutFaults } from './payout-rules';
import { potBreaches } from './pot-rules';
import { type Batch, readBook } from './queries';

function* breachesIn(batch: Batch): Generator<string> {
  const instalmentsOf = groupedBy(batch.instalments, 'accountNumber');
  const entriesOn = groupedBy(batch.entries, 'accountNumber');
  const entriesOf = groupedBy(batch.entries, 'paymentId');
  const payoutsOf = groupedBy(batch.payouts, 'accountId');
  const checksOf = groupedBy(batch.checks, 'feePaymentId');
  const inBook = bookTotals(batch.postings);
  const heldOf = groupedBy(batch.heldMoney, 'paymentId');
  const payments = new Map<string | null, Batch['payments'][number]>(
    batch.payments.map((row) => [row.id, row]),
  );

  for (const account of batch.accounts) {
    const entries = entriesOn(account.number);
    const faults = [
      ...accountFaults(account, instalmentsOf(account.number), entries, inBook),
      ...payoutFaults(account, payoutsOf(account.id), entries, inBook),
      ...entries
        .filter(({ paymentId }) => paymentId !== null && !payments.has(paymentId))
        .map(({ paymentId }) => `its journal names payment ${paymentId}, which this client does not have`),
    ];
    for (const fault of faults) yield `Account ${accountNoOf(account.number)} (${account.id}): ${fault}`;
  }
  for (const payment of batch.payments) {
    const { id, number } = payment;
    const effects = {
      entries: entriesOf(id),
      settledChecks: checksOf(id),
      held: heldOf(id)[0],
    };
    for (const fault of paymentFaults(payment, effects, inBook))
      yield `Payment ${receiptNoOf(number)} (${id}): ${fault}`;
  }
  for (const check of batch.checks) {
    for (const fault of feeFaults(check, payments.get(check.feePaymentId)))
      yield `Check ${check.id}: ${fault}`;
  }
}

/** One sentence for each break of a rule that is always true. It reads a snapshot, so the server may be running. */
export function findBreaches({ store }: Pick<Context, 'store'>): Promise<string[]> {
  return store.reader
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (snapshot) => {
      const breaches = [...(await journalBreaches(snapshot)), ...(await cashBreaches(snapshot))];
      breaches.push(
        ...(await bookEntryBreaches(snapshot)),
        ...(await potBreaches(snapshot)),
        ...(await coverBreaches(snapshot)),
        ...(await loanChangeBreaches(snapshot)),
      );
      for await (const batch of readBook(snapshot)) breaches.push(...breachesIn(batch));
      return breaches;
    });
}
