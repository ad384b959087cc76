import {
  type CorrectPaymentBody,
  fieldRefusal,
  keyOf,
  type Payment,
  type PotAmounts,
  potAmountsOf,
  potsIn,
  receiptNoOf,
  Refusal,
  totalOfPots,
} from '@lending/core';
import type { Caller } from '../../../caller';
import type { Change } from '../../../change';
import type { Row } from '../../../db/tables';
import { recordAudit } from '../../base/audit/record';
import { findIdUse, idReused } from '../../base/ids/id-use';
import { unpaidFees } from '../../books/accounts/check-fees';
import { lockPayee, parentOf } from '../../books/payments/payee';
import { getPayment } from '../../books/payments/queries';
import { receivePayment } from '../../books/payments/receive';
import { reversePayment } from '../../books/payments/reverse';
import { checkReference } from './references';
import { paymentRefusal } from './refusal';
import { lockTypedPayment, requireSecondPerson } from './reverse';

/** A payment to one pot follows its amount, and one that is moved to another account leaves its pots. */
function potPartsOf(wrong: Row<'payments'>, body: CorrectPaymentBody): PotAmounts {
  if (body.pots) return potAmountsOf(body.pots);
  if (body.accountId && body.accountId !== wrong.accountId) return potAmountsOf();
  const [only, other] = potsIn(wrong);
  const followsAmount = !wrong.accountId && only && !other;
  return potAmountsOf(followsAmount ? { [only]: body.amount ?? wrong.amount } : wrong);
}

/**
 * Reverses a typed payment, unless that is done, and enters the right one in the name of whoever took the money.
 * What the body leaves out stays as it was.
 */
export async function correctPayment(
  change: Change,
  caller: Caller,
  wrongId: string,
  body: CorrectPaymentBody,
): Promise<Payment> {
  const { tx } = change;
  const { payee: wrongPayee, payment: wrong } = await lockTypedPayment(tx, caller, wrongId);
  const { id, reason, amount = wrong.amount, accountId = wrong.accountId } = body;
  const { channel = wrong.channel, paidOn = wrong.paidOn } = body;
  const right = {
    ...potPartsOf(wrong, body),
    amount,
    channel,
    paidOn,
    reference: body.reference === undefined ? wrong.reference : (body.reference ?? ''),
  };

  const first = await tx
    .selectFrom('payments')
    .selectAll()
    .where('correctsId', '=', wrongId)
    .executeTakeFirst();
  if (first?.id === id) {
    const asked = { ...right, accountId };
    if (Object.entries(asked).some(([name, value]) => first[name as keyof typeof asked] !== value))
      throw idReused();
    if (wrong.reversedAt === first.createdAt && wrong.reversalReason !== reason) throw idReused();
    return getPayment(tx, caller, id);
  }
  if (first)
    throw new Refusal('conflict', `This was already corrected, as receipt ${receiptNoOf(first.number)}`);
  if (await findIdUse(tx, id)) throw idReused();
  await requireSecondPerson(tx, caller, wrong);

  const saved = totalOfPots(right);
  if (accountId ? saved > amount : saved !== amount) {
    throw fieldRefusal('amount', "This does not fit the parts that went to the member's pots");
  }

  await reversePayment(change, wrongPayee, wrong, reason);
  const payee = await lockPayee(tx, caller.scope, { ...wrong, accountId });
  const refusal = await paymentRefusal(change, payee, right);
  if (refusal) throw refusal;
  // The fees go with it, unless they are another client's or have been settled since.
  const meant = JSON.parse(wrong.feeCheckIds ?? '[]') as string[];
  const sameClient = payee.clientId === wrong.clientId;
  const owed = await unpaidFees(tx, payee.clientId);
  const feeIds = owed.map((fee) => fee.id).filter((checkId) => meant.includes(checkId));
  const feesIncluded = sameClient ? wrong.feesIncluded : 0;
  if (amount + feesIncluded === 0) throw fieldRefusal('amount', 'Enter an amount above 0');

  // Put right under the same reference, a part of a batch or of a statement's line is still that part.
  const { source, referenceKey, batchId, lineId } = wrong;
  const isSamePart =
    source !== 'staff' && channel === wrong.channel && keyOf(right.reference) === keyOf(wrong.reference);
  const typed = { ...right, id, amount: amount + feesIncluded };
  const origin = isSamePart
    ? { source, referenceKey, batchId, lineId }
    : { source: 'staff' as const, ...(channel !== 'cash' && (await checkReference(change, payee, typed))) };

  await receivePayment(change, payee, {
    ...right,
    ...origin,
    id,
    correctsId: wrongId,
    payoffOn: wrong.payoffOn && accountId === wrong.accountId ? paidOn : null,
    recordedBy: wrong.recordedBy,
    feesIncluded,
    feeCheckIds: feeIds.length > 0 ? JSON.stringify(feeIds) : null,
    charge: 0,
    recordedOffline: false,
  });
  const payment = await getPayment(tx, caller, id);
  await recordAudit(change, {
    entity: 'payment',
    entityId: wrongId,
    parentId: parentOf(wrong),
    action: 'corrected',
    reason,
    before: { receipt: receiptNoOf(wrong.number), amount: wrong.amount },
    after: { receipt: payment.receiptNo, amount },
  });
  return payment;
}
