import {
  type CorrectPaymentBody,
  fieldRefusal,
  type Payment,
  receiptNoOf,
  Refusal,
  repaymentRefusal,
} from '@lending/core';
import type { Caller } from '../../../caller';
import type { Change } from '../../../change';
import { recordAudit } from '../../base/audit/record';
import { findIdUse, idReused } from '../../base/ids/id-use';
import { unpaidFees } from '../../books/accounts/check-fees';
import { lockAccount } from '../../books/loans/balance';
import { getPayment } from '../../books/payments/queries';
import { receivePayment } from '../../books/payments/receive';
import { reversePayment } from '../../books/payments/reverse';
import { checkReference } from './references';
import { lockTypedPayment, requireSecondPerson } from './reverse';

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
  const { tx, today, organization } = change;
  const { account: wrongAccount, payment: wrong } = await lockTypedPayment(tx, caller, wrongId);
  const { id, reason, amount = wrong.amount, accountId = wrong.accountId } = body;
  const { channel = wrong.channel, paidOn = wrong.paidOn } = body;
  const right = {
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

  await reversePayment(change, wrongAccount, wrong, reason);
  const account = await lockAccount(tx, caller.scope, accountId);
  const refusal = repaymentRefusal(account, right, { today, currency: organization.currency });
  if (refusal) throw refusal;
  // The fees go with it, unless they are another client's or have been settled since.
  const meant = JSON.parse(wrong.feeCheckIds ?? '[]') as string[];
  const sameClient = account.clientId === wrong.clientId;
  const owed = await unpaidFees(tx, account.clientId);
  const feeIds = owed.map((fee) => fee.id).filter((checkId) => meant.includes(checkId));
  const feesIncluded = sameClient ? wrong.feesIncluded : 0;
  if (amount + feesIncluded === 0) throw fieldRefusal('amount', 'Enter an amount above 0');

  await receivePayment(change, account, {
    ...right,
    ...(channel !== 'cash' && (await checkReference(tx, account, right.reference))),
    id,
    correctsId: wrongId,
    recordedBy: wrong.recordedBy,
    feesIncluded,
    feeCheckIds: feeIds.length > 0 ? JSON.stringify(feeIds) : null,
    source: 'staff',
    charge: 0,
    recordedOffline: false,
  });
  const payment = await getPayment(tx, caller, id);
  await recordAudit(change, {
    entity: 'payment',
    entityId: wrongId,
    parentId: wrong.accountId,
    action: 'corrected',
    reason,
    before: { receipt: receiptNoOf(wrong.number), amount: wrong.amount },
    after: { receipt: payment.receiptNo, amount },
  });
  return payment;
}
