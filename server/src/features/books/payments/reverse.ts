import { type Day, sum, totalOfPots } from '@lending/core';
import type { Change } from '../../../change';
import type { Db, Row } from '../../../db/tables';
import { recordAudit } from '../../base/audit/record';
import { queueSms } from '../../base/sms/outbox';
import { moveCash, wasCounted } from '../cash/movements';
import { reopenFees } from '../../people/checks/store';
import type { Entry } from '../journal/post';
import { readPots } from '../savings/pots';
import { noteOwed, takeBackHeldMoney } from './held-money';
import { reversalText } from './messages';
import { accountOf, parentOf, type Payee } from './payee';
import { reversePotParts } from './pot-parts';
import { undoEntries } from './undo-entries';

type Payment = Row<'payments'>;

async function feesSettledBy(tx: Db, { id, clientId }: Payment): Promise<number> {
  const checks = await tx
    .selectFrom('checks')
    .select('fee')
    .where('clientId', '=', clientId)
    .where('feePaymentId', '=', id)
    .execute();
  return sum(checks.map(({ fee }) => fee));
}

/**
 * Final: reopens the balance and the fees, and takes back held money and what went to pots. A person is refused where
 * a pot can no longer give its part, or a change to the loan rests on it; a provider is not. `payment` must have been read after locking `payee`.
 */
export async function reversePayment(
  change: Change,
  payee: Payee,
  payment: Payment,
  reason: string,
  forced = payment.source === 'gateway',
): Promise<Payment> {
  if (payment.reversedAt) return payment;
  const { tx } = change;
  const { id, clientId } = payment;
  // What staff reverse never happened, so it leaves its own day. A provider takes real money back, today.
  const dayOf = ({ day }: Pick<Entry, 'day'>): Day => (payment.source === 'gateway' ? change.today : day);
  const account = accountOf(payee);
  const saved = totalOfPots(payment) > 0;
  const short = saved ? await reversePotParts(change, payment, { forced, dayOf }) : 0;
  const { accounts, owed } = await undoEntries(change, payment, { reason, forced, dayOf });
  const balance = (accounts[0] ?? account)?.balance;
  const fees = payment.feesIncluded > 0 ? await feesSettledBy(tx, payment) : 0;
  await reopenFees(tx, payment);
  const refunded = payment.held > 0 ? await takeBackHeldMoney(change, payment, dayOf) : 0;
  if (short + owed > 0) await noteOwed(change, payment, short + owed);
  if (payment.channel === 'cash' && payment.recordedBy) {
    await moveCash(change, {
      staffId: payment.recordedBy,
      kind: 'reversal',
      amount: -(payment.amount + payment.feesIncluded),
      sourceId: id,
      carried: await wasCounted(tx, id),
      note: reason,
    });
  }

  const edits = {
    status: 'failed',
    failureReason: 'Reversed',
    reversedAt: change.now,
    reversalReason: reason,
  } as const;
  await tx.updateTable('payments').set(edits).where('id', '=', id).execute();
  await recordAudit(change, {
    entity: 'payment',
    entityId: id,
    parentId: parentOf(payment),
    action: 'reversed',
    reason,
    before: { status: payment.status, balance: account?.balance },
    after: { status: edits.status, balance },
  });
  if (payment.countedAt) {
    const pots = saved ? await readPots(tx, clientId) : null;
    const text = reversalText(change, accounts, payment, { fees, refunded, pots, short, owed });
    await queueSms(change, { kind: 'receipt', phone: payee.phone, clientId, text });
  }
  return { ...payment, ...edits };
}
