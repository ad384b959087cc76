import { fieldRefusal, type Payment, potsIn, Refusal, type ResolveStuckBody } from '@lending/core';
import type { Caller } from '../../../caller';
import { type Change, makeChange } from '../../../change';
import type { Context } from '../../../context';
import type { Row } from '../../../db/tables';
import { requireAsSeen } from '../../../seen';
import { correctPendingPayment } from '../../books/payments/edits';
import { getPayment } from '../../books/payments/queries';
import { editTransfer, lockTransfer, moveTransfer } from '../../base/transfers/record';
import { auditPayment, lockPayment, paymentHandler } from './reports';
import { selectStuckIds, troubleOf } from './stuck';

type Transfer = Row<'transfers'>;

/** Splits what really left the wallet: the charge first, the fees if they fit whole, and the rest to the account or pot. */
async function correctAmounts(change: Change, payment: Row<'payments'>, total: number): Promise<void> {
  const charge = Math.min(payment.charge, total);
  const fees = total - charge >= payment.feesIncluded ? payment : { feesIncluded: 0, feeCheckIds: null };
  const { feesIncluded, feeCheckIds } = fees;
  const amount = total - charge - feesIncluded;
  const [pot] = potsIn(payment);
  await correctPendingPayment(change.tx, payment, {
    ...(pot && { [pot]: amount }),
    amount,
    charge,
    feesIncluded,
    feeCheckIds,
  });
  await auditPayment(change, payment, {
    action: 'amount_corrected',
    before: { amount: payment.amount, feesIncluded: payment.feesIncluded, charge: payment.charge },
    after: { amount, feesIncluded, charge },
  });
}

async function markReceived(
  change: Change,
  transfer: Transfer,
  payment: Row<'payments'>,
  { total, reference: typed }: ResolveStuckBody,
): Promise<void> {
  const trouble = troubleOf(transfer);
  if (trouble === 'partly_reversed' || trouble === 'other_fee') return;
  const reference = transfer.reference ?? typed;
  if (!reference) throw fieldRefusal('reference', "Enter the provider's reference");
  if (trouble === 'mismatched') {
    if (!total) throw fieldRefusal('total', 'Enter the amount that left the wallet');
    await correctAmounts(change, payment, total);
  }
  const receipt = payment.reference || undefined;
  await moveTransfer(change, paymentHandler, transfer, { state: 'completed', reference, receipt });
  if (trouble === 'mismatched') await editTransfer(change.tx, transfer.id, { movedAmount: total });
}

async function markNotReceived(change: Change, transfer: Transfer): Promise<void> {
  const failure = {
    state: 'failed',
    reason: 'other',
    message: 'The provider confirmed that this payment did not go through',
    code: 'Confirmed by a manager',
  } as const;
  switch (troubleOf(transfer)) {
    case 'unverified':
      throw fieldRefusal(
        'outcome',
        'Only the provider can reverse a payment that is being verified',
        'conflict',
      );
    case 'other_fee':
      throw fieldRefusal(
        'outcome',
        'The provider confirmed this payment, so only it can reverse it',
        'conflict',
      );
    case 'unanswered':
      return void (await moveTransfer(change, paymentHandler, transfer, failure));
    case 'mismatched':
      // The transfer stays a mismatch, so that the same report does not list it again.
      return paymentHandler.apply(change, transfer, failure);
    case 'partly_reversed':
      return void (await moveTransfer(change, paymentHandler, transfer, {
        state: 'reversed',
        reference: transfer.reference ?? '',
      }));
  }
}

/** A manager brings the provider's word where its gateway has not. A later report from the gateway still counts. */
export function resolveStuckPayment(
  context: Context,
  caller: Caller,
  id: string,
  body: ResolveStuckBody,
): Promise<Payment> {
  return makeChange(context, caller, async (change) => {
    const { tx, now } = change;
    const { source } = await getPayment(tx, caller, id);
    if (source !== 'gateway') throw new Refusal('conflict', 'This payment did not go through the gateway');
    const transfer = await lockTransfer(tx, id);
    const [, payment] = await lockPayment(change, id);
    const stuck = tx
      .selectFrom(selectStuckIds(tx, caller.scope.orgId, new Date(now)).as('stuck'))
      .select('id');

    if (await stuck.where('id', '=', id).executeTakeFirst()) {
      // The same answer means something else once the gateway has reported more.
      requireAsSeen({ trouble: troubleOf(transfer) }, body.seen);
      const event = {
        action: 'checked_with_provider',
        reason: body.reason,
        after: { outcome: body.outcome },
      };
      await auditPayment(change, payment, event);
      if (body.outcome === 'received') await markReceived(change, transfer, payment, body);
      else await markNotReceived(change, transfer);
      await editTransfer(tx, id, { problem: null });
    } else if (payment.status !== (body.outcome === 'received' ? 'received' : 'failed')) {
      throw new Refusal('conflict', 'This payment does not need a decision. Open it to see where it stands.');
    }
    return getPayment(tx, caller, id);
  });
}
