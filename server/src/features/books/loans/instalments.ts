import assert from 'node:assert';
import {
  allocate,
  type Day,
  type DueInstalment,
  oldestUnpaid,
  type PaidInstalment,
  reallocate,
  type Split,
  sum,
} from '@lending/core';
import { sql } from 'kysely';
import { prepared } from '../../../db/prepared';
import type { Db, Row } from '../../../db/tables';

export type Instalment = DueInstalment & PaidInstalment;
type Account = Row<'accounts'>;

/** Where an account stands in its schedule. Both are null when no instalment is unpaid. */
export type Progress = Pick<Account, 'oldestUnpaidDue' | 'oldestUnpaidSeq'>;

const COLUMNS = [
  'seq',
  'dueDate',
  'amountDue',
  'principalDue',
  'interestDue',
  'interestCarried',
  'amountPaid',
] as const;

/** Higher than any instalment's `seq`. */
export const LAST_SEQ = sql.lit(1_000_000);

export const readInstalments = prepared<number, Instalment>((db, accountNumber) =>
  db.selectFrom('instalments').select(COLUMNS).where('accountNumber', '=', accountNumber).orderBy('seq'),
);

/** The total paid to a paid-out account's instalments. */
export function paidOf(account: Pick<Account, 'totalDue' | 'penaltiesDue' | 'balance'>): number {
  return account.totalDue + account.penaltiesDue - account.balance;
}

export function progressOf(instalments: readonly PaidInstalment[]): Progress {
  const oldest = oldestUnpaid(instalments);
  return { oldestUnpaidDue: oldest?.dueDate ?? null, oldestUnpaidSeq: oldest?.seq ?? null };
}

/** Due dates add up to nothing else, so the account keeps this sum for `lending verify` to check them against. */
export function dueDateSumOf(instalments: readonly { seq: number; dueDate: Day }[]): number {
  return sum(instalments.map(({ seq, dueDate }) => seq * Number(dueDate.replaceAll('-', ''))));
}

/** A schedule as it is stored, with `paid` allocated to it. */
export function storedSchedule(
  schedule: readonly DueInstalment[],
  paid: number,
): Omit<Row<'instalments'>, 'accountNumber'>[] {
  let dueThrough = 0;
  return allocate(schedule, paid).map(
    ({ seq, dueDate, amountDue, principalDue, interestDue, interestCarried = 0, amountPaid }) => {
      dueThrough += amountDue;
      return { seq, dueDate, amountDue, principalDue, interestDue, interestCarried, amountPaid, dueThrough };
    },
  );
}

/** From the oldest instalment that a total of `low` leaves unpaid, to the oldest that `high` does. */
const readBetween = prepared<
  { accountNumber: number; fromSeq: number; low: number; high: number },
  Instalment
>((tx, { accountNumber, fromSeq, low, high }) => {
  const unpaidAt = (paid: number): typeof all => all.where('dueThrough', '>', paid).orderBy('seq');
  const all = tx
    .selectFrom('instalments')
    .where('accountNumber', '=', accountNumber)
    .where('seq', '>=', fromSeq);
  return unpaidAt(low)
    .select(COLUMNS)
    .where(
      'seq',
      '<=',
      sql<number>`coalesce(${unpaidAt(high).select('seq').limit(sql.lit(1))}, ${LAST_SEQ})`,
    );
});

/** Those before `last` are paid in full, and those after it not at all. */
const writeBetween = prepared(
  (tx, run: { accountNumber: number; fromSeq: number; toSeq: number; lastSeq: number; lastPaid: number }) =>
    tx
      .updateTable('instalments')
      .set({
        amountPaid: sql`case when seq < ${run.lastSeq} then "amountDue" when seq = ${run.lastSeq} then ${run.lastPaid} else 0 end`,
      })
      .where('accountNumber', '=', run.accountNumber)
      .where('seq', '>=', run.fromSeq)
      .where('seq', '<=', run.toSeq),
);

/**
 * Adds `amount` to what the instalments have been paid, or takes it off if it is negative.
 * However long the schedule, it reads and writes only the instalments that the amount reaches.
 */
export async function shiftPaid(
  tx: Db,
  account: Account,
  amount: number,
): Promise<{ split: Split; progress: Partial<Progress> }> {
  if (amount === 0) return { split: { principal: 0, interest: 0 }, progress: {} };
  const { number: accountNumber } = account;
  const paid = paidOf(account);
  const before = await readBetween(tx, {
    accountNumber,
    fromSeq: amount > 0 ? (account.oldestUnpaidSeq ?? 0) : 0,
    low: Math.min(paid, paid + amount),
    high: Math.max(paid, paid + amount),
  });
  const { after, split } = reallocate(before, amount);
  const changed = after.filter(({ amountPaid }, index) => amountPaid !== before[index]?.amountPaid);
  const [first, end] = [changed[0], changed.at(-1)];
  assert(first && end && split.principal + split.interest === amount, 'the amount fits the instalments');
  const last = oldestUnpaid(changed) ?? end;
  await writeBetween(tx, {
    accountNumber,
    fromSeq: first.seq,
    toSeq: end.seq,
    lastSeq: last.seq,
    lastPaid: last.amountPaid,
  });
  return { split, progress: progressOf(after) };
}
