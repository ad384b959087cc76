import { type Payment, Refusal } from '@lending/core';
import type { Caller } from '../../../caller';
import { makeChange } from '../../../change';
import type { Context } from '../../../context';
import type { Db, Row } from '../../../db/tables';
import { lockPayee, type Payee } from '../../books/payments/payee';
import { getPayment } from '../../books/payments/queries';
import { reversePayment } from '../../books/payments/reverse';
import { hasOtherManager } from '../../people/staff/managers';

/** A recorder may reverse their own payment only where no other manager could. */
export async function requireSecondPerson(tx: Db, caller: Caller, payment: Row<'payments'>): Promise<void> {
  const recorders = [payment.recordedBy, payment.handedInBy].filter((id) => id !== null);
  if (recorders.includes(caller.id) && (await hasOtherManager(tx, payment.orgId, recorders))) {
    throw new Refusal('forbidden', 'You recorded this payment, so another manager must reverse it');
  }
}

/** A payment that staff typed in, as it is once its account or member is locked. */
export async function lockTypedPayment(
  tx: Db,
  caller: Caller,
  id: string,
): Promise<{ payee: Payee; payment: Row<'payments'> }> {
  const { source, purpose, ...shown } = await getPayment(tx, caller, id);
  if (purpose === 'deposit') throw new Refusal('conflict', 'A deposit is reversed by cancelling its sale');
  if (purpose === 'returned')
    throw new Refusal('conflict', 'This came from a return of goods. Undo that return instead.');
  if (source === 'gateway') {
    throw new Refusal('conflict', 'Only the mobile money provider can reverse a payment that it collected');
  }
  const payee = await lockPayee(tx, caller.scope, shown);
  const payment = await tx.selectFrom('payments').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
  return { payee, payment };
}

export function reverseRecordedPayment(
  context: Context,
  caller: Caller,
  id: string,
  reason: string,
): Promise<Payment> {
  return makeChange(context, caller, async (change) => {
    const { tx } = change;
    const { payee, payment } = await lockTypedPayment(tx, caller, id);
    if (!payment.reversedAt) await requireSecondPerson(tx, caller, payment);
    await reversePayment(change, payee, payment, reason);
    return getPayment(tx, caller, id);
  });
}
