import assert from 'node:assert';
import { sum } from '@lending/core';
import type { Insertable } from 'kysely';
import type { Change } from '../../../change';
import { prepared } from '../../../db/prepared';
import { wholeOrganization } from '../../../db/scope';
import type { Row, Tables } from '../../../db/tables';
import { newId } from '../../../ids';
import { recordAudit } from '../../base/audit/record';
import { queueSms } from '../../base/sms/outbox';
import { lockAccount, type LockedAccount, postEntry } from './balance';
import { receiptText, reversalText } from './messages';

type Payment = Row<'payments'>;

type NewPayment = Omit<
  Insertable<Tables['payments']>,
  'orgId' | 'branchId' | 'clientId' | 'accountId' | 'held' | 'status' | 'createdAt'
>;

/** Marks the fees that are still owed as paid by this payment, and returns their total. */
async function settleFees(change: Change, payment: Pick<NewPayment, 'id' | 'feeCheckIds'>): Promise<number> {
  const checkIds = JSON.parse(payment.feeCheckIds ?? '[]') as string[];
  if (checkIds.length === 0) return 0;
  const settled = await change.tx
    .updateTable('checks')
    .set({ feePaid: true, feePaymentId: payment.id })
    .where('id', 'in', checkIds)
    .where('feePaid', '=', false)
    .where('feeWaivedReason', 'is', null)
    .returning('fee')
    .execute();
  return sum(settled.map(({ fee }) => fee));
}

type Counted = Pick<Payment, 'held' | 'balanceAfter' | 'countedAt' | 'branchId'>;

/** Applies what fits, holds the rest, audits, and queues the one receipt. `save` writes the payment's own row. */
async function count(
  change: Change,
  account: LockedAccount,
  money: Pick<NewPayment, 'id' | 'amount' | 'feesIncluded' | 'feeCheckIds'>,
  save: (counted: Counted) => Promise<Payment>,
): Promise<Payment> {
  const { orgId, clientId, branchId, phone } = account;
  const applied = Math.min(money.amount, account.balance);
  const held = money.amount - applied + money.feesIncluded - (await settleFees(change, money));
  const balance = account.balance - applied;
  const payment = await save({ held, balanceAfter: balance, countedAt: change.now, branchId });
  const { id: paymentId, channel, amount, feesIncluded, charge, paidOn, status } = payment;

  if (applied > 0) {
    await postEntry(change, account, { kind: 'payment', amount: applied, day: paidOn, paymentId, branchId });
  }
  if (held > 0) {
    const untouched = { applied: 0, refunded: 0, owedByClient: 0, createdAt: change.now };
    await change.tx
      .insertInto('heldMoney')
      .values({ ...untouched, id: newId(), orgId, clientId, paymentId, amount: held })
      .execute();
  }
  await recordAudit(change, {
    entity: 'payment',
    entityId: paymentId,
    parentId: account.id,
    action: 'received',
    before: { balance: account.balance },
    after: { balance, channel, amount, feesIncluded, charge, held, paidOn, status },
  });
  await queueSms(change, { kind: 'receipt', phone, clientId, text: receiptText(change, account, payment) });
  return payment;
}

const insertRow = prepared((tx, row: Insertable<Tables['payments']>) =>
  tx.insertInto('payments').values(row).returningAll(),
);

async function insertPayment(
  change: Change,
  account: LockedAccount,
  payment: NewPayment & Pick<Payment, 'status' | 'held'>,
): Promise<Payment> {
  const { orgId, branchId, clientId, id: accountId } = account;
  const row = { ...payment, orgId, branchId, clientId, accountId, createdAt: change.now };
  const [saved] = await insertRow(change.tx, row);
  assert(saved, 'an insert returns its row');
  return saved;
}

/** Money that staff have in hand. Callers refuse an overpayment first, unless they mean the rest to be held. */
export function receivePayment(
  change: Change,
  account: LockedAccount,
  payment: NewPayment,
): Promise<Payment> {
  return count(change, account, payment, (counted) =>
    insertPayment(change, account, { ...payment, ...counted, status: 'received' }),
  );
}

/** A payment that a gateway is about to be asked for. It changes no balance. */
export function savePendingPayment(
  change: Change,
  account: LockedAccount,
  payment: NewPayment,
): Promise<Payment> {
  return insertPayment(change, account, { ...payment, status: 'pending', held: 0 });
}

/** The gateway has taken the money. `payment` must have been read after locking `account`. */
export function countPendingPayment(
  change: Change,
  account: LockedAccount,
  payment: Payment,
  report: Partial<Pick<Payment, 'gatewayRef' | 'reference'>> & { status: 'received_verifying' | 'received' },
): Promise<Payment> {
  assert(!payment.countedAt && !payment.reversedAt, 'a payment counts once');
  return count(change, account, payment, (counted) =>
    change.tx
      .updateTable('payments')
      .set({ ...report, ...counted, paidOn: change.today, failureReason: null })
      .where('id', '=', payment.id)
      .returningAll()
      .executeTakeFirstOrThrow(),
  );
}

/**
 * Undoes the payment's entries on every account of the client, where its held money may have gone.
 * Returns those accounts as they now are, the payment's own first.
 */
async function undoEntries(
  change: Change,
  account: LockedAccount,
  paymentId: string,
): Promise<[LockedAccount, ...LockedAccount[]]> {
  const entries = await change.tx
    .selectFrom('accounts')
    .innerJoin('ledger', 'ledger.accountNumber', 'accounts.number')
    .select(['accounts.id as accountId', 'ledger.amount', 'ledger.branchId'])
    .where('accounts.clientId', '=', account.clientId)
    .where('ledger.paymentId', '=', paymentId)
    .execute();
  let own = account;
  const others = new Map<string, LockedAccount>();
  for (const { accountId, amount, branchId } of entries) {
    const before = await lockAccount(change.tx, wholeOrganization(account.orgId), accountId);
    const after = await postEntry(change, before, {
      kind: 'reversal',
      amount: -amount,
      day: change.today,
      paymentId,
      branchId,
    });
    if (accountId === account.id) own = after;
    else others.set(accountId, after);
  }
  return [own, ...others.values()];
}

/** Final: reopens the balance and the fees, and takes held money back. `payment` must have been read after locking `account`. */
export async function reversePayment(
  change: Change,
  account: LockedAccount,
  payment: Payment,
  reason: string,
): Promise<Payment> {
  if (payment.reversedAt) return payment;
  const { tx } = change;
  const { id, clientId } = payment;
  const accounts = await undoEntries(change, account, id);
  const [{ balance }] = accounts;
  await tx
    .updateTable('checks')
    .set({ feePaid: false, feePaymentId: null })
    .where('clientId', '=', clientId)
    .where('feePaymentId', '=', id)
    .execute();
  await tx
    .updateTable('heldMoney')
    .set((row) => ({ amount: 0, applied: 0, owedByClient: row.ref('refunded') }))
    .where('paymentId', '=', id)
    .execute();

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
    parentId: account.id,
    action: 'reversed',
    reason,
    before: { status: payment.status, balance: account.balance },
    after: { status: edits.status, balance },
  });
  if (payment.countedAt) {
    const text = reversalText(change, accounts, payment);
    await queueSms(change, { kind: 'receipt', phone: account.phone, clientId, text });
  }
  return { ...payment, ...edits };
}
