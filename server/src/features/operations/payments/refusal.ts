import {
  type Day,
  type PotAmounts,
  potPaymentRefusal,
  type Refusal,
  repaymentRefusal,
  totalOfPots,
} from '@lending/core';
import type { Change } from '../../../change';
import { wholeOrganization } from '../../../db/scope';
import { accountOf, type Payee } from '../../books/payments/payee';
import { findMember } from '../../books/savings/members';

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
    account && repaymentRefusal(account, { amount: amount - saved, paidOn }, { ...organization, today });
  if (refusal || saved === 0) return refusal;
  const member = await findMember(tx, wholeOrganization(organization.id), payee.clientId);
  return potPaymentRefusal(
    organization.savingsOn ? member : undefined,
    { pots: payment, paidOn },
    { today, names: organization },
  );
}
