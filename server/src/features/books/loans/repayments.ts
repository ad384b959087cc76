import { credit, type Day, debit, sum } from '@lending/core';
import type { Change } from '../../../change';
import type { Db } from '../../../db/tables';
import { extend } from '../../../extend';
import { type Entry, mirrorOf } from '../journal/post';
import { type AccountEntry, type LockedAccount, type Posted, postToAccount } from './balance';
import { paidOf, shiftPaid } from './instalments';

type Repayment = Omit<AccountEntry, 'balanceChange' | 'paidChange'>;

/** The most that the account can take now. More than this is held. */
export function roomIn({ bookedOn, frozenOn, balance, recoverable }: LockedAccount): number {
  return bookedOn && !frozenOn ? balance + recoverable : 0;
}

/** Money goes to instalments due by its day, then penalties dated by then, then later instalments, then later penalties. */
async function penaltiesPartOf(tx: Db, account: LockedAccount, amount: number, day: Day): Promise<number> {
  const { number, penaltiesDue, totalDue } = account;
  if (penaltiesDue === 0) return 0;
  const { dueBy, datedLater } = await tx
    .selectNoFrom(({ selectFrom }) => [
      selectFrom('instalments')
        .select(({ fn }) => fn.max('dueThrough').as('due'))
        .where('accountNumber', '=', number)
        .where('dueDate', '<=', day)
        .as('dueBy'),
      selectFrom('penalties')
        .select(({ fn, eb }) => fn.sum<number>(eb('amount', '-', eb.ref('waived'))).as('later'))
        .where('accountNumber', '=', number)
        .where('day', '>', day)
        .as('datedLater'),
    ])
    .executeTakeFirstOrThrow();
  const paid = paidOf(account);
  const fallenDue = Math.max(0, (dueBy ?? 0) - paid);
  const inTurn = Math.min(amount - fallenDue, penaltiesDue - (datedLater ?? 0));
  return Math.max(0, inTurn, amount - (totalDue - paid));
}

function recover(change: Change, account: LockedAccount, entry: Repayment): Promise<Posted<LockedAccount>> {
  const postings = [...entry.postings, credit('recoveries', entry.amount)];
  const recoverable = account.recoverable - entry.amount;
  return postToAccount(change, account, [{ ...entry, kind: 'recovery', postings }], { recoverable });
}

/**
 * Pays `entry.amount` into the account, or recovers it on one that was written off. `entry.postings` say where the
 * money came from, and this adds its split. The account's penalties must have been caught up.
 */
export async function repay(
  change: Change,
  account: LockedAccount,
  entry: Repayment,
): Promise<Posted<LockedAccount>> {
  if (account.writtenOffOn) return recover(change, account, entry);
  const { amount, happenedOn = change.today } = entry;
  const penalties = await penaltiesPartOf(change.tx, account, amount, happenedOn);
  const paidChange = amount - penalties;
  const { split, progress } = await shiftPaid(change.tx, account, paidChange);
  const parts = [
    credit('loans', split.principal),
    credit('interest', split.interest),
    credit('penalties', penalties),
  ];
  const postings = [...entry.postings, ...parts];
  return postToAccount(
    change,
    account,
    [extend(entry, { postings, balanceChange: -amount, paidChange })],
    progress,
  );
}

/** These were not collected, so undoing them takes nothing off that total. */
const UNDONE_AS: Partial<Record<Entry['kind'], Entry['kind']>> = {
  recovery: 'recovery_reversed',
  sale_deposit: 'sale_deposit',
};

/**
 * Mirrors the entries that one payment made on an account, each on `dayOf` it. The instalments lose their latest
 * money, which need not be this payment's, so any difference between the two splits is a further entry, dated today.
 */
export async function undoRepayments(
  change: Change,
  account: LockedAccount,
  repayments: readonly [Entry, ...Entry[]],
  dayOf: (undone: Entry) => Day,
): Promise<LockedAccount> {
  const total = (figure: 'paidChange' | 'principalChange'): number =>
    sum(repayments.map((entry) => entry[figure]));
  const { split, progress } = await shiftPaid(change.tx, account, -total('paidChange'));
  const entries: AccountEntry[] = [];
  let { recoverable } = account;
  for (const entry of repayments) {
    if (entry.kind === 'recovery') recoverable += entry.amount;
    const kind = UNDONE_AS[entry.kind] ?? 'reversal';
    entries.push(await mirrorOf(change, entry, { kind, happenedOn: dayOf(entry) }));
  }
  const principal = total('principalChange') - split.principal;
  const [{ branchId, paymentId }] = repayments;
  const postings = [debit('loans', principal), credit('interest', principal)];
  if (principal !== 0) entries.push({ kind: 'resplit', branchId, amount: 0, paymentId, postings });
  return (await postToAccount(change, account, entries, { ...progress, recoverable })).account;
}

/** Whether the account was ever repaid, penalized or changed, even if that was undone since. */
export async function hasMovedOn(db: Db, { number }: Pick<LockedAccount, 'number'>): Promise<boolean> {
  const entry = await db
    .selectFrom('journal')
    .select('number')
    .where('accountNumber', '=', number)
    .where((eb) =>
      eb('paidChange', '!=', 0).or('kind', 'in', [
        'penalty',
        'waiver',
        'reschedule',
        'write_off',
        'refinanced',
      ]),
    )
    .limit(1)
    .executeTakeFirst();
  return entry !== undefined;
}
