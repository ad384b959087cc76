import {
  addDays,
  type Day,
  fieldRefusal,
  formatDay,
  formatMoney,
  type PotAmounts,
  potPaymentRefusal,
  type Refusal,
  repaymentRefusal,
  totalOfPots,
} from '@lending/core';
import type { Change } from '../../../change';
import { wholeOrganization } from '../../../db/scope';
import type { Db } from '../../../db/tables';
import type { LockedAccount } from '../../books/loans/balance';
import { changeRefusal } from '../../books/loans/changes';
import { readPayoff } from '../../books/loans/ending';
import { catchUpPenalties } from '../../books/loans/penalties';
import { accountOf, type Payee } from '../../books/payments/payee';
import { findMember } from '../../books/savings/members';
import { readCountedThrough } from '../../books/savings/opening';

/** Money of a day that an imported balance already holds would be counted twice. */
async function countedRefusal(db: Db, clientId: string, paidOn: Day): Promise<Refusal | null> {
  const through = (await readCountedThrough(db, [clientId])).get(clientId);
  if (!through || paidOn > through) return null;
  const from = formatDay(addDays(through, 1));
  return fieldRefusal(
    'paidOn',
    `This member's pots take payments from ${from}. Earlier money is in the opening balance.`,
  );
}

/** Why the account or the pots cannot take their parts of this payment, or null where they can. */
export async function paymentRefusal(
  { tx, today, organization }: Change,
  payee: Payee,
  payment: { amount: number; paidOn: Day } & Partial<PotAmounts>,
): Promise<Refusal | null> {
  const { amount, paidOn } = payment;
  const account = accountOf(payee);
  const saved = totalOfPots(payment);
  const refusal =
    account && repaymentRefusal(account, { amount: amount - saved, paidOn }, { today, ...organization });
  if (refusal || saved === 0) return refusal;
  const member = await findMember(tx, wholeOrganization(organization.id), payee.clientId);
  const potRefusal = potPaymentRefusal(
    organization.savingsOn ? member : undefined,
    { pots: payment, paidOn },
    { today, names: organization },
  );
  return potRefusal ?? (paidOn < today ? countedRefusal(tx, payee.clientId, paidOn) : null);
}

/** A payoff goes ahead only on the very figure that ends the loan on its day. */
export async function requirePayoff(
  change: Change,
  account: LockedAccount,
  payment: { amount: number; paidOn: Day } & PotAmounts,
): Promise<void> {
  const refusal = changeRefusal(account);
  if (refusal) throw refusal;
  const current = await catchUpPenalties(change, account);
  const { amount } = await readPayoff(change.tx, current, payment.paidOn, change.today);
  if (payment.amount - totalOfPots(payment) === amount) return;
  const message = `Paying off now takes ${formatMoney(amount, change.organization.currency)}`;
  throw fieldRefusal('amount', message, 'conflict');
}
