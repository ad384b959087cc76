import { accountNoOf, formatMoney, sum } from '@lending/core';
import type { Change } from '../../../change';
import type { LockedAccount } from '../loans/balance';
import { tellClient } from '../loans/changes';
import { correctPenalties, type Dating } from '../loans/penalty-review';
import { holdMore } from './held-money';

/**
 * Follows anything that changes what had been paid by an earlier day: a back-dated payment, a reversal or an undoing.
 * Penalties by rule are withdrawn or brought back, and the client is told. Returns the account as it now is.
 */
export async function reviewPenalties(
  change: Change,
  before: LockedAccount,
  dating: Dating,
): Promise<LockedAccount> {
  const { account, held } = await correctPenalties(change, before, dating);
  for (const { paymentId, amount } of held) await holdMore(change, paymentId, amount);
  const kept = sum(held.map(({ amount }) => amount));
  const rise = account.balance - before.balance - kept;
  if (rise === 0) return account;
  const money = (amount: number): string => formatMoney(amount, change.organization.currency);
  const name = `account ${accountNoOf(account.number)}`;
  const what =
    rise > 0
      ? `${money(rise)} in penalties for late payment was added to ${name}.`
      : `${money(-rise)} in penalties was taken off ${name}.`;
  const holding = kept > 0 ? ` We are holding ${money(kept)} for you.` : '';
  await tellClient(change, account, `${what} Balance ${money(account.balance)}.${holding}`);
  return account;
}
