import { credit, debit } from '@lending/core';
import type { Change } from '../../../change';
import type { Db, Row } from '../../../db/tables';
import { newId } from '../../../ids';
import { recordAudit } from '../../base/audit/record';
import { moveCash } from '../cash/movements';
import { type LockedAccount, postToAccount } from '../loans/balance';
import { insertPayment } from './receive';

type Payment = Row<'payments'>;
type NewDeposit = Pick<Payment, 'channel' | 'reference' | 'paidOn'> &
  Partial<Pick<Payment, 'referenceKey' | 'repeatsPaymentId'>> & { recordedBy: string };

/** A sale's deposit has a receipt like any payment, but is outside the schedule and is not collected. */
export async function receiveDeposit(
  change: Change,
  account: LockedAccount,
  deposit: NewDeposit,
): Promise<Payment> {
  const { channel, paidOn, recordedBy: staffId } = deposit;
  const { deposit: amount, balance } = account;
  const id = newId();
  const postings = [debit(channel, amount), credit('sales', amount)];
  const { entry } = await postToAccount(change, account, [
    { kind: 'sale_deposit', amount, happenedOn: paidOn, paymentId: id, postings },
  ]);
  if (channel === 'cash') await moveCash(change, { staffId, kind: 'payment', amount, sourceId: id });
  await recordAudit(change, {
    entity: 'payment',
    entityId: id,
    parentId: account.id,
    action: 'received',
    after: { channel, deposit: amount, paidOn },
  });
  return insertPayment(change, account, {
    ...deposit,
    id,
    purpose: 'deposit',
    source: 'staff',
    status: 'received',
    amount,
    charge: 0,
    feesIncluded: 0,
    held: 0,
    recordedOffline: false,
    countedAt: change.now,
    balanceAfter: balance,
    entryNumber: entry.number,
  });
}

export function findDeposit(db: Db, accountId: string): Promise<Payment | undefined> {
  return db
    .selectFrom('payments')
    .selectAll()
    .where('accountId', '=', accountId)
    .where('purpose', '=', 'deposit')
    .executeTakeFirst();
}
