import assert from 'node:assert';
import { type Day, earliestPotDay, type Pot, potAmountsOf, potsIn, sum, totalOfPots } from '@lending/core';
import type { Insertable } from 'kysely';
import type { Change } from '../../../change';
import { prepared } from '../../../db/prepared';
import type { Row, Tables } from '../../../db/tables';
import { extend } from '../../../extend';
import { recordAudit } from '../../base/audit/record';
import { takeNumbers } from '../../base/numbers/runs';
import { queueSms } from '../../base/sms/outbox';
import { moveCash, wasCounted } from '../cash/movements';
import { markPaidOff } from '../loans/ending';
import { readPots } from '../savings/pots';
import { holdMoney } from './held-money';
import { receiptText } from './messages';
import { type Money, payAccount } from './pay-account';
import { accountOf, parentOf, type Payee } from './payee';
import { reviewPenalties } from './penalties';
import { payPotParts } from './pot-parts';

type Payment = Row<'payments'>;

type NewPayment = Omit<
  Insertable<Tables['payments']>,
  'orgId' | 'branchId' | 'clientId' | 'accountId' | 'held' | 'status' | 'createdAt'
>;

type Counted = Pick<Payment, 'held' | 'balanceAfter' | 'entryNumber' | 'countedAt' | 'branchId'>;

/** Posts it, audits, and queues the one receipt. `save` writes the payment's own row. */
async function count(
  change: Change,
  payee: Payee,
  money: Money & Pick<NewPayment, Pot>,
  save: (counted: Counted) => Promise<Payment>,
): Promise<Payment> {
  const { clientId, branchId, phone } = payee;
  const { id: paymentId, channel, amount, feesIncluded, paidOn } = money;
  const account = accountOf(payee);
  const saved = totalOfPots(money);
  assert(account ? saved <= amount : saved === amount + feesIncluded, 'the parts of a payment add up');
  const parts = potAmountsOf(money);
  const potEntry = saved > 0 || !account ? await payPotParts(change, payee, { ...money, ...parts }) : null;
  const pots = potEntry && (await readPots(change.tx, clientId));
  const paid = account && (await payAccount(change, account, { ...money, amount: amount - saved }));
  const posted = paid
    ? { held: paid.held, balanceAfter: paid.account.balance, entryNumber: paid.entryNumber }
    : {
        held: 0,
        balanceAfter: sum(potsIn(parts).map((pot) => pots?.[pot].balance ?? 0)),
        entryNumber: potEntry?.number ?? null,
      };
  const payment = await save({ countedAt: change.now, branchId, ...posted });
  const { charge, status, held, balanceAfter: balance } = payment;
  if (held > 0) await holdMoney(change, payment);

  await recordAudit(change, {
    entity: 'payment',
    entityId: paymentId,
    parentId: parentOf(payment),
    action: 'received',
    before: { balance: account ? account.balance : (balance ?? 0) - saved },
    after: { balance, channel, amount, feesIncluded, charge, held, paidOn, status, ...(pots && parts) },
  });
  const text = receiptText(change, paid, payment, pots);
  await queueSms(change, { kind: 'receipt', phone, clientId, text });
  if (!paid?.account.penaltyPct) return payment;
  // After a clock that ran ahead, days still to come have been judged already.
  if (paidOn >= change.today && paidOn >= paid.account.penalizedThrough) return payment;
  const reviewed = await reviewPenalties(change, paid.account, 'own_day');
  if (money.payoffOn && paid.account.balance > 0) await markPaidOff(change.tx, reviewed);
  return change.tx.selectFrom('payments').selectAll().where('id', '=', paymentId).executeTakeFirstOrThrow();
}

const insertRow = prepared((tx, row: Insertable<Tables['payments']>) =>
  tx.insertInto('payments').values(row).returningAll(),
);

export async function insertPayment(
  change: Change,
  payee: Payee,
  payment: NewPayment & Pick<Payment, 'status' | 'held'>,
): Promise<Payment> {
  const { orgId, branchId, clientId } = payee;
  const accountId = accountOf(payee)?.id ?? null;
  const [number] = await takeNumbers(change, 'payments', 1);
  const row = extend(payment, { number, orgId, branchId, clientId, accountId, createdAt: change.now });
  const [saved] = await insertRow(change.tx, row);
  assert(saved, 'an insert returns its row');
  return saved;
}

/** Money that staff have in hand. Callers refuse an overpayment first, unless they mean the rest to be held. */
export async function receivePayment(change: Change, payee: Payee, payment: NewPayment): Promise<Payment> {
  const { id: sourceId, channel, amount, feesIncluded, recordedBy: staffId, correctsId } = payment;
  if (channel === 'cash') {
    assert(staffId, 'someone took the cash');
    const carried = correctsId ? await wasCounted(change.tx, correctsId) : false;
    await moveCash(change, { staffId, kind: 'payment', amount: amount + feesIncluded, sourceId, carried });
  }
  const writtenOffOn = accountOf(payee)?.writtenOffOn;
  const paidOn = writtenOffOn && payment.paidOn < writtenOffOn ? writtenOffOn : payment.paidOn;
  return count(change, payee, { ...payment, paidOn }, (counted) =>
    insertPayment(change, payee, extend(payment, { status: 'received', ...counted, paidOn })),
  );
}

/** A payment that a gateway is about to be asked for. It changes no balance. */
export function savePendingPayment(change: Change, payee: Payee, payment: NewPayment): Promise<Payment> {
  return insertPayment(change, payee, { ...payment, status: 'pending', held: 0 });
}

/** For money that cannot be refused: the nearest day on which the account takes payments. */
export function allowedDay(paidOn: Day, payee: Payee, today: Day): Day {
  const account = accountOf(payee);
  const bookedOn = account ? (account.writtenOffOn ?? account.bookedOn) : earliestPotDay(today);
  if (paidOn > today) return today;
  return bookedOn && paidOn < bookedOn ? bookedOn : paidOn;
}

/** The gateway has taken the money. `payment` must have been read after locking `payee`. */
export function countPendingPayment(
  change: Change,
  payee: Payee,
  payment: Payment,
  report: Partial<Pick<Payment, 'gatewayRef' | 'reference' | 'paidOn'>> & {
    status: 'received_verifying' | 'received';
  },
): Promise<Payment> {
  assert(!payment.countedAt && !payment.reversedAt, 'a payment counts once');
  const paidOn = allowedDay(report.paidOn ?? change.today, payee, change.today);
  return count(change, payee, { ...payment, paidOn }, (counted) =>
    change.tx
      .updateTable('payments')
      .set({ ...report, ...counted, paidOn, failureReason: null })
      .where('id', '=', payment.id)
      .returningAll()
      .executeTakeFirstOrThrow(),
  );
}
