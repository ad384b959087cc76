import { Refusal } from '@lending/core';
import type { Caller } from '../../../caller';
import type { Change } from '../../../change';
import { recordAudit } from '../../base/audit/record';
import { reversePayment } from '../../books/payments/reverse';
import { lockTypedPayment, requireSecondPerson } from '../payments/reverse';
import { getBatch } from './queries';

/** Every payment that still stands, or those of one line. Where one cannot be reversed, none is. */
export async function reverseBatch(
  change: Change,
  caller: Caller,
  id: string,
  { reason, lineId }: { reason: string; lineId?: string },
): Promise<void> {
  const { tx } = change;
  const lines = (await getBatch(tx, caller, id)).lines.filter((line) => line.id === (lineId ?? line.id));
  if (lines.length === 0) throw new Refusal('not_found', 'Line not found');
  let amount = 0;
  for (const { clientName, payments } of lines.toReversed()) {
    for (const { id: paymentId } of payments.toReversed()) {
      const { payee, payment } = await lockTypedPayment(tx, caller, paymentId);
      if (payment.reversedAt) continue;
      if (amount === 0) await requireSecondPerson(tx, caller, payment);
      amount += payment.amount;
      await reversePayment(change, payee, payment, reason).catch((error: unknown) => {
        throw error instanceof Refusal ? new Refusal(error.code, `${clientName}: ${error.message}`) : error;
      });
    }
  }
  if (amount === 0) return;
  const action = lineId ? 'line_reversed' : 'reversed';
  await recordAudit(change, { entity: 'payment_batch', entityId: id, action, reason, after: { amount } });
}
