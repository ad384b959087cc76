import { type Day, sum, totalOfPots } from '@lending/core';
import type { Change } from '../../../change';
import { wholeOrganization } from '../../../db/scope';
import type { Db, Row } from '../../../db/tables';
import { recordAudit } from '../../base/audit/record';
import { queueSms } from '../../base/sms/outbox';
import { moveCash, wasCounted } from '../cash/movements';
import { reopenFees } from '../../people/checks/store';
import type { Entry } from '../journal/post';
import { lockAccount, type LockedAccount } from '../loans/balance';
import { undoRepayment } from '../loans/repayments';
import { readPots } from '../savings/pots';
import { noteOwed, takeBackHeldMoney } from './held-money';
import { reversalText } from './messages';
import { accountOf, parentOf, type Payee } from './payee';
import { reversePotParts } from './pot-parts';

type Payment = Row<'payments'>;

/**
 * Undoes the payment's entries on every account of the client, where its held money may have gone.
 * Returns those accounts as they now are, the payment's own first.
 */
async function undoEntries(
  change: Change,
  account: LockedAccount,
  paymentId: string,
  dayOf: (undone: Entry) => Day,
): Promise<[LockedAccount, ...LockedAccount[]]> {
  const entries = await change.tx
    .selectFrom('accounts')
    .innerJoin('journal', 'journal.accountNumber', 'accounts.number')
    .selectAll('journal')
    .select('accounts.id as accountId')
    .where('accounts.clientId', '=', account.clientId)
    .where('journal.paymentId', '=', paymentId)
    .orderBy('journal.number')
    .execute();
  let own = account;
  const others = new Map<string, LockedAccount>();
  for (const { accountId, ...entry } of entries) {
    const before = await lockAccount(change.tx, wholeOrganization(account.orgId), accountId);
    const after = await undoRepayment(change, before, entry, dayOf(entry));
    if (accountId === account.id) own = after;
    else others.set(accountId, after);
  }
  return [own, ...others.values()];
}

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
 * a pot can no longer give its part; a provider is not. `payment` must have been read after locking `payee`.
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
  const dayOf = ({ day }: Entry): Day => (payment.source === 'staff' ? day : change.today);
  const account = accountOf(payee);
  const saved = totalOfPots(payment) > 0;
  const short = saved ? await reversePotParts(change, payment, { forced, dayOf }) : 0;
  const accounts = account ? await undoEntries(change, account, id, dayOf) : [];
  const balance = accounts[0]?.balance;
  const fees = payment.feesIncluded > 0 ? await feesSettledBy(tx, payment) : 0;
  await reopenFees(tx, payment);
  const refunded = payment.held > 0 ? await takeBackHeldMoney(change, payment, dayOf) : 0;
  if (short > 0) await noteOwed(change, payment, short);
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
    const text = reversalText(change, accounts, payment, { fees, refunded, pots, short });
    await queueSms(change, { kind: 'receipt', phone: payee.phone, clientId, text });
  }
  return { ...payment, ...edits };
}
