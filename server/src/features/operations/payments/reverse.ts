import { MANAGERS, type Payment, Refusal } from '@lending/core';
import type { Caller } from '../../../caller';
import { makeChange } from '../../../change';
import type { Context } from '../../../context';
import type { Db, Row } from '../../../db/tables';
import { lockAccount } from '../../books/loans/balance';
import { reversePayment } from '../../books/payments/reverse';
import { getPayment } from '../../books/payments/queries';

/** A recorder may reverse their own payment only where no other manager could. */
async function requireSecondPerson(tx: Db, caller: Caller, payment: Row<'payments'>): Promise<void> {
  const recorders = [payment.recordedBy, payment.handedInBy].filter((id) => id !== null);
  if (!recorders.includes(caller.id)) return;
  const other = await tx
    .selectFrom('staff')
    .select('id')
    .where('orgId', '=', payment.orgId)
    .where('role', 'in', MANAGERS)
    .where('active', '=', true)
    .where('id', 'not in', recorders)
    .executeTakeFirst();
  if (other) throw new Refusal('forbidden', 'You recorded this payment, so another manager must reverse it');
}

export function reverseRecordedPayment(
  context: Context,
  caller: Caller,
  id: string,
  reason: string,
): Promise<Payment> {
  return makeChange(context, caller, async (change) => {
    const { tx } = change;
    const { accountId, source } = await getPayment(tx, caller, id);
    if (source === 'gateway') {
      throw new Refusal('conflict', 'Only the mobile money provider can reverse a payment that it collected');
    }
    const account = await lockAccount(tx, caller.scope, accountId);
    const payment = await tx
      .selectFrom('payments')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
    if (!payment.reversedAt) await requireSecondPerson(tx, caller, payment);
    await reversePayment(change, account, payment, reason);
    return getPayment(tx, caller, id);
  });
}
