import assert from 'node:assert';
import {
  type ClosedAs,
  credit,
  type Day,
  paidPartsOf,
  type Payoff,
  payoffOf,
  sum,
  withLessInterest,
  withUnpaid,
} from '@lending/core';
import type { Change } from '../../../change';
import type { Db, Row } from '../../../db/tables';
import { editAccount, type LockedAccount } from './balance';
import { type Changed, changeLoan, type NewChange } from './changes';
import { type Instalment, readInstalments } from './instalments';
import { readPenalties } from './penalties';

type Account = Row<'accounts'>;

export function payoffFrom(account: Account, instalments: readonly Instalment[], day: Day): Payoff {
  const startedOn = account.rescheduledOn ?? account.disbursedOn;
  assert(startedOn, 'only a loan that was paid out can be paid off');
  return payoffOf({ balance: account.balance, rebate: account.rebate, startedOn }, instalments, day);
}

/**
 * What ends a paid-out loan on `day`. It is the principal, the penalties, and for the rest interest. Where `today` is
 * later, it leaves out the penalties by rule since, which a payment of that day withdraws.
 */
export async function readPayoff(db: Db, account: Account, day: Day, today = day): Promise<Payoff> {
  const payoff = payoffFrom(account, await readInstalments(db, account.number), day);
  if (day >= today || account.penaltiesDue === 0) return payoff;
  const since = withUnpaid(await readPenalties(db, account.number), account.penaltiesDue).filter(
    (penalty) => penalty.dueDate && penalty.day > day,
  );
  return { ...payoff, amount: payoff.amount - sum(since.map(({ unpaid }) => unpaid)) };
}

/** Takes off the interest that a payment about to be posted saves, provided that it is enough to end the loan. */
export async function grantRebate(
  change: Change,
  account: LockedAccount,
  payment: { id?: string; amount: number; paidOn: Day; payoffOn: Day },
): Promise<LockedAccount> {
  const { amount, rebate } = await readPayoff(change.tx, account, payment.payoffOn, change.today);
  if (rebate === 0 || payment.amount < amount) return account;
  const changed = await changeLoan(change, account, {
    kind: 'payoff',
    asked: {},
    entry: { kind: 'rebate', amount: rebate, happenedOn: payment.paidOn, postings: [] },
    schedule: withLessInterest(await readInstalments(change.tx, account.number), rebate),
    paymentId: payment.id,
  });
  return changed.account;
}

/**
 * Closes a running account with no payment: everything unpaid is dropped, and its principal is credited to `loans`.
 * `entry.postings` say what takes that principal's place, with any interest and penalties that are earned.
 */
export async function endLoan(
  change: Change,
  account: LockedAccount,
  closedAs: ClosedAs,
  { entry, edits, ...made }: Omit<NewChange, 'schedule' | 'penaltiesChange'>,
): Promise<Changed> {
  return changeLoan(change, account, {
    ...made,
    entry: { ...entry, postings: [...entry.postings, credit('loans', account.principalBalance)] },
    schedule: paidPartsOf(await readInstalments(change.tx, account.number), change.today),
    penaltiesChange: -account.penaltiesDue,
    edits: { ...edits, closedAs },
  });
}

/** While a top-up is on its way to settle an account, money for it is held, and it gains no penalty and takes no change. */
export function setFrozen(
  { tx, today }: Change,
  account: LockedAccount,
  frozen: boolean,
): Promise<LockedAccount> {
  return editAccount(tx, account, { frozenOn: frozen ? today : null });
}

/** For an account that a payoff has just closed. One that is still open is left as it is. */
export function markPaidOff(tx: Db, account: LockedAccount): Promise<LockedAccount> {
  return editAccount(tx, account, account.balance === 0 ? { closedAs: 'paid_off' } : {});
}
