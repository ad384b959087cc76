import assert from 'node:assert';
import { credit, type Day, debit } from '@lending/core';
import type { Insertable } from 'kysely';
import type { Change } from '../../../change';
import { prepared } from '../../../db/prepared';
import type { Row, Tables } from '../../../db/tables';
import { recordAudit } from '../../base/audit/record';
import { takeNumbers } from '../../base/numbers/runs';
import { queueSms } from '../../base/sms/outbox';
import { moveCash, wasCounted } from '../cash/movements';
import { settleFees } from '../../people/checks/store';
import type { LockedAccount } from '../loans/balance';
import { repay } from '../loans/repayments';
import { holdMoney } from './held-money';
import { receiptText } from './messages';

type Payment = Row<'payments'>;

type NewPayment = Omit<
  Insertable<Tables['payments']>,
  'orgId' | 'branchId' | 'clientId' | 'accountId' | 'held' | 'status' | 'createdAt'
>;

type Counted = Pick<Payment, 'held' | 'balanceAfter' | 'entryNumber' | 'countedAt' | 'branchId'>;

/** Applies what fits, holds the rest, audits, and queues the one receipt. `save` writes the payment's own row. */
async function count(
  change: Change,
  account: LockedAccount,
  money: Pick<NewPayment, 'id' | 'channel' | 'amount' | 'feesIncluded' | 'feeCheckIds' | 'paidOn'>,
  save: (counted: Counted) => Promise<Payment>,
): Promise<Payment> {
  const { clientId, branchId, phone } = account;
  const { id: paymentId, channel, amount, feesIncluded, paidOn } = money;
  const applied = account.bookedOn ? Math.min(amount, account.balance) : 0;
  const fees = await settleFees(change.tx, paymentId, JSON.parse(money.feeCheckIds ?? '[]') as string[]);
  const held = amount + feesIncluded - applied - fees;
  const { entry, account: repaid } = await repay(change, account, {
    kind: 'payment',
    amount: applied,
    happenedOn: paidOn,
    paymentId,
    postings: [debit(channel, amount + feesIncluded), credit('fees', fees), credit('held', held)],
  });
  const { balance } = repaid;
  const payment = await save({
    held,
    balanceAfter: balance,
    entryNumber: entry.number,
    countedAt: change.now,
    branchId,
  });
  if (held > 0) await holdMoney(change, payment);

  const { charge, status } = payment;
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
  const [number] = await takeNumbers(change, 'payments', 1);
  const row = { ...payment, number, orgId, branchId, clientId, accountId, createdAt: change.now };
  const [saved] = await insertRow(change.tx, row);
  assert(saved, 'an insert returns its row');
  return saved;
}

/** Money that staff have in hand. Callers refuse an overpayment first, unless they mean the rest to be held. */
export async function receivePayment(
  change: Change,
  account: LockedAccount,
  payment: NewPayment,
): Promise<Payment> {
  const { id: sourceId, channel, amount, feesIncluded, recordedBy: staffId, correctsId } = payment;
  if (channel === 'cash') {
    assert(staffId, 'someone took the cash');
    const carried = correctsId ? await wasCounted(change.tx, correctsId) : false;
    await moveCash(change, { staffId, kind: 'payment', amount: amount + feesIncluded, sourceId, carried });
  }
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

/** For money that cannot be refused: the nearest day on which the account takes payments. */
export function allowedDay(paidOn: Day, { bookedOn }: LockedAccount, today: Day): Day {
  if (paidOn > today) return today;
  return bookedOn && paidOn < bookedOn ? bookedOn : paidOn;
}

/** The gateway has taken the money. `payment` must have been read after locking `account`. */
export function countPendingPayment(
  change: Change,
  account: LockedAccount,
  payment: Payment,
  report: Partial<Pick<Payment, 'gatewayRef' | 'reference' | 'paidOn'>> & {
    status: 'received_verifying' | 'received';
  },
): Promise<Payment> {
  assert(!payment.countedAt && !payment.reversedAt, 'a payment counts once');
  const paidOn = allowedDay(report.paidOn ?? change.today, account, change.today);
  return count(change, account, { ...payment, paidOn }, (counted) =>
    change.tx
      .updateTable('payments')
      .set({ ...report, ...counted, paidOn, failureReason: null })
      .where('id', '=', payment.id)
      .returningAll()
      .executeTakeFirstOrThrow(),
  );
}
