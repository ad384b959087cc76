import assert from 'node:assert';
import type { PotAmounts } from '@lending/core';
import type { Change } from '../../../change';
import type { Db, Row } from '../../../db/tables';

// What may change on a payment with no entry in the journal.

type Payment = Row<'payments'>;
type Notes = Pick<
  Payment,
  'status' | 'failureReason' | 'gatewayRef' | 'reference' | 'referenceKey' | 'repeatsPaymentId'
>;

export async function notePayment(tx: Db, id: string, notes: Partial<Notes>): Promise<void> {
  await tx.updateTable('payments').set(notes).where('id', '=', id).execute();
}

/** False where the payment repeats no reference, or that was already accepted. */
export async function acceptRepeat({ tx, now }: Change, id: string): Promise<boolean> {
  const accepted = await tx
    .updateTable('payments')
    .set({ repeatAcceptedAt: now })
    .where('id', '=', id)
    .where('repeatsPaymentId', 'is not', null)
    .where('repeatAcceptedAt', 'is', null)
    .returning('id')
    .executeTakeFirst();
  return accepted !== undefined;
}

export async function correctPendingPayment(
  tx: Db,
  payment: Payment,
  amounts: Pick<Payment, 'amount' | 'charge' | 'feesIncluded' | 'feeCheckIds'> & Partial<PotAmounts>,
): Promise<void> {
  assert(!payment.countedAt, 'a payment that counts keeps its amounts');
  await tx.updateTable('payments').set(amounts).where('id', '=', payment.id).execute();
}
