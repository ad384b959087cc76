import { Refusal } from '@lending/core';
import type { Change } from '../../../change';
import type { Row } from '../../../db/tables';
import type { LockedAccount } from '../loans/balance';
import { holdMoney } from './held-money';
import { insertPayment } from './receive';

// What a return gives back is kept as a payment that is wholly held, so it has a number, and is refunded or applied like any held money.

type Note = Pick<Row<'payments'>, 'id' | 'amount' | 'channel' | 'entryNumber' | 'recordedBy'>;

/** The return's own entry has put its amount in the `held` book. */
export async function issueCreditNote(change: Change, account: LockedAccount, note: Note): Promise<void> {
  const saved = await insertPayment(change, account, {
    ...note,
    purpose: 'returned',
    source: 'staff',
    status: 'received',
    held: note.amount,
    charge: 0,
    feesIncluded: 0,
    reference: '',
    recordedOffline: false,
    paidOn: change.today,
    countedAt: change.now,
    balanceAfter: account.balance,
  });
  await holdMoney(change, saved);
}

export async function voidCreditNote({ tx, now }: Change, id: string, reason: string): Promise<void> {
  const untouched = await tx
    .updateTable('heldMoney')
    .set({ amount: 0 })
    .where((eb) => eb.and({ paymentId: id, applied: 0, refunded: 0 }))
    .returning('id')
    .executeTakeFirst();
  if (!untouched)
    throw new Refusal('conflict', 'The money that was held has since been refunded or paid to an account');
  await tx
    .updateTable('payments')
    .set({ status: 'failed', failureReason: 'Reversed', reversedAt: now, reversalReason: reason })
    .where('id', '=', id)
    .execute();
}
