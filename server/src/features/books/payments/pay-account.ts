import { credit, debit } from '@lending/core';
import type { Change } from '../../../change';
import type { Row } from '../../../db/tables';
import { settleFees } from '../../people/checks/store';
import type { LockedAccount } from '../loans/balance';
import { grantRebate, markPaidOff } from '../loans/ending';
import { catchUpPenalties } from '../loans/penalties';
import { repay, roomIn } from '../loans/repayments';

type Payment = Row<'payments'>;

export type Money = Pick<Payment, 'id' | 'channel' | 'amount' | 'feesIncluded' | 'paidOn'> &
  Partial<Pick<Payment, 'feeCheckIds' | 'payoffOn'>>;

export interface Paid {
  /** As it now is. */
  account: LockedAccount;
  held: number;
  entryNumber: number;
  /** The interest that paying off early saved. */
  rebate: number;
}

/** Applies what fits and holds the rest. `money.amount` is without any parts that go to pots. */
export async function payAccount(change: Change, locked: LockedAccount, money: Money): Promise<Paid> {
  const { id: paymentId, channel, amount, feesIncluded, paidOn, payoffOn } = money;
  const current = await catchUpPenalties(change, locked);
  const paysOff = payoffOn && current.balance > 0 && roomIn(current) > 0;
  const owing = paysOff ? await grantRebate(change, current, { ...money, payoffOn }) : current;
  const applied = Math.min(amount, roomIn(owing));
  const fees = await settleFees(change.tx, paymentId, JSON.parse(money.feeCheckIds ?? '[]') as string[]);
  const held = amount + feesIncluded - applied - fees;
  const { entry, account } = await repay(change, owing, {
    kind: 'payment',
    amount: applied,
    happenedOn: paidOn,
    paymentId,
    postings: [debit(channel, amount + feesIncluded), credit('fees', fees), credit('held', held)],
  });
  return {
    account: paysOff ? await markPaidOff(change.tx, account) : account,
    held,
    entryNumber: entry.number,
    rebate: current.balance - owing.balance,
  };
}
