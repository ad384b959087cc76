import { credit, type Day, debit } from '@lending/core';
import type { Change } from '../../../change';
import type { Db } from '../../../db/tables';
import { type Entry, mirrorOf } from '../journal/post';
import { type AccountEntry, type LockedAccount, type Posted, postToAccount } from './balance';
import { shiftPaid } from './instalments';

/** Pays `entry.amount` into the account. `entry.postings` say where the money came from, and this adds its split. */
export async function repay(
  change: Change,
  account: LockedAccount,
  entry: Omit<AccountEntry, 'balanceChange' | 'paidChange'>,
): Promise<Posted<LockedAccount>> {
  const { amount } = entry;
  const { split, progress } = await shiftPaid(change.tx, account, amount);
  const postings = [...entry.postings, credit('loans', split.principal), credit('interest', split.interest)];
  return postToAccount(
    change,
    account,
    [{ ...entry, postings, balanceChange: -amount, paidChange: amount }],
    progress,
  );
}

/**
 * Mirrors a repayment on `happenedOn`. The instalments lose their latest money, which need not be this
 * repayment's, so any difference between the two splits is a further entry, dated today.
 */
export async function undoRepayment(
  change: Change,
  account: LockedAccount,
  repayment: Entry,
  happenedOn: Day,
): Promise<LockedAccount> {
  const { split, progress } = await shiftPaid(change.tx, account, -repayment.paidChange);
  const mirror = await mirrorOf(change, repayment, { kind: 'reversal', happenedOn });
  const principal = repayment.principalChange - split.principal;
  const resplit: AccountEntry = {
    kind: 'resplit',
    branchId: repayment.branchId,
    amount: 0,
    paymentId: repayment.paymentId,
    postings: [debit('loans', principal), credit('interest', principal)],
  };
  const posted = await postToAccount(
    change,
    account,
    principal === 0 ? [mirror] : [mirror, resplit],
    progress,
  );
  return posted.account;
}

/** Whether any money was ever applied to the account, even if it was reversed since. */
export async function wasRepaid(db: Db, { number }: Pick<LockedAccount, 'number'>): Promise<boolean> {
  const entry = await db
    .selectFrom('journal')
    .select('number')
    .where('accountNumber', '=', number)
    .where('paidChange', '!=', 0)
    .limit(1)
    .executeTakeFirst();
  return entry !== undefined;
}
