import {
  accountNoOf,
  addDays,
  type Day,
  formatMoney,
  penaltyCauseOf,
  penaltyDayOf,
  percentOf,
  sum,
  unpaidOf,
} from '@lending/core';
import { sql } from 'kysely';
import type { Change } from '../../../change';
import { insertMany } from '../../../db/bulk';
import { wholeOrganization } from '../../../db/scope';
import type { Db, Row } from '../../../db/tables';
import { newId } from '../../../ids';
import { recordAudit } from '../../base/audit/record';
import { queueSms } from '../../base/sms/outbox';
import { postEntries } from '../journal/post';
import { lockAccount, type LockedAccount } from './balance';

type Account = Row<'accounts'>;
export type PenaltyRow = Row<'penalties'>;

/** Oldest first, which is the order that they are paid in. */
export function readPenalties(db: Db, accountNumber: number): Promise<PenaltyRow[]> {
  return db
    .selectFrom('penalties')
    .selectAll()
    .where('accountNumber', '=', accountNumber)
    .orderBy('day')
    .orderBy('entryNumber')
    .execute();
}

export async function savePenalty(tx: Db, penalty: PenaltyRow): Promise<void> {
  const { amount, waived, overdue, amountDue, dueThrough } = penalty;
  await tx
    .insertInto('penalties')
    .values(penalty)
    .onConflict((clash) =>
      clash
        .columns(['accountNumber', 'entryNumber'])
        .doUpdateSet({ amount, waived, overdue, amountDue, dueThrough }),
    )
    .execute();
}

/** The day of an instalment's penalty by rule, or null where the rule does not reach it by `today`. */
export function ruleDayOf(account: Account, dueDate: Day, today: Day): Day | null {
  const { penaltyPct, penaltyGraceDays, bookedOn, rescheduledOn, loanNo } = account;
  if (!penaltyPct || !bookedOn) return null;
  if ((loanNo !== null && dueDate < bookedOn) || (rescheduledOn && dueDate <= rescheduledOn)) return null;
  const day = penaltyDayOf(dueDate, penaltyGraceDays ?? 0);
  return [today, account.repossessedOn, account.frozenOn].some((last) => last && day > last) ? null : day;
}

function mayBeDue({ penaltyPct, oldestUnpaidDue, penalizedThrough }: Account, today: Day): boolean {
  return (
    penaltyPct !== null && oldestUnpaidDue !== null && oldestUnpaidDue < today && penalizedThrough < today
  );
}

type Due = Omit<PenaltyRow, 'entryNumber'> & { account: LockedAccount };

/** Every payment catches up first, so an instalment that is still to be judged has had no money since its grace ended. */
async function findDue({ tx, today }: Change, accounts: readonly LockedAccount[]): Promise<Due[]> {
  const byNumber = new Map(accounts.map((account) => [account.number, account]));
  const numbers = [...byNumber.keys()];
  const [judged = ''] = accounts
    .map(({ penalizedThrough: day, penaltyGraceDays: grace }) => day && addDays(day, -(grace ?? 0)))
    .sort();
  const unpaid = await tx
    .selectFrom('accounts')
    .crossJoin('instalments')
    .select(['accountNumber', 'dueDate', 'amountDue', 'amountPaid', 'dueThrough', 'seq'])
    .where('accounts.number', 'in', numbers)
    .whereRef('accountNumber', '=', 'accounts.number')
    .whereRef('seq', '>=', 'oldestUnpaidSeq')
    // As expressions, so that neither engine walks every account's instalments by date.
    .where(sql<Day>`"dueDate" || ''`, '>=', judged)
    .where(sql<Day>`"dueDate" || ''`, '<', today)
    .orderBy('accounts.number')
    .orderBy('seq')
    .execute();
  const totals = await tx
    .selectFrom('penalties')
    .select(({ fn }) => ['accountNumber', fn.sum<number>('amount').as('total')])
    .where('accountNumber', 'in', numbers)
    .groupBy('accountNumber')
    .execute();
  const charged = new Map(totals.map(({ accountNumber, total }) => [accountNumber, total]));
  return unpaid.flatMap((instalment) => {
    const { accountNumber, dueDate, amountDue, dueThrough } = instalment;
    const account = byNumber.get(accountNumber);
    const day = account && ruleDayOf(account, dueDate, today);
    const total = charged.get(accountNumber) ?? 0;
    if (!day || day <= account.penalizedThrough) return [];
    const overdue = unpaidOf(instalment);
    const amount = Math.min(percentOf(overdue, account.penaltyPct ?? 0), account.principal - total);
    if (amount <= 0) return [];
    charged.set(accountNumber, total + amount);
    const cause = { dueDate, amountDue, dueThrough, overdue, reason: null };
    return { ...cause, id: newId(), accountNumber, day, amount, waived: 0, account };
  });
}

/** One SMS for each account. A daily loan gets none, as it gets no reminders. */
async function tellOfPenalties(change: Change, due: readonly Due[]): Promise<void> {
  const { currency } = change.organization;
  const accounts = new Set(
    due.map(({ account }) => account).filter(({ frequency }) => frequency !== 'daily'),
  );
  const messages = [...accounts].map((account) => {
    const own = due.filter((penalty) => penalty.account === account);
    const added = sum(own.map(({ amount }) => amount));
    const cause =
      own.length === 1 && own[0] ? penaltyCauseOf(own[0], currency) : `${own.length} instalments were late`;
    const text =
      `A penalty of ${formatMoney(added, currency)} was added to account ${accountNoOf(account.number)}. ` +
      `${cause}. Balance ${formatMoney(account.balance + added, currency)}.`;
    return { kind: 'receipt', phone: account.phone, clientId: account.clientId, text } as const;
  });
  if (messages.length > 0) await queueSms(change, ...messages);
}

/** Adds the penalties by rule that have fallen due on these locked accounts, in a few statements however many they are. */
export async function addDuePenalties(change: Change, locked: readonly LockedAccount[]): Promise<void> {
  const { tx, today } = change;
  const accounts = locked.filter((account) => mayBeDue(account, today));
  if (accounts.length === 0) return;
  const due = await findDue(change, accounts);
  const entries = await postEntries(
    change,
    due.map(({ id, day, amount, accountNumber, account: { branchId, clientId } }) => {
      const names = { branchId, clientId, accountNumber, sourceId: id };
      return { ...names, kind: 'penalty', happenedOn: day, amount, balanceChange: amount, postings: [] };
    }),
  );
  const [first] = entries;
  if (first) {
    const rows = due.map(({ account, ...penalty }, index) => ({
      ...penalty,
      entryNumber: entries[index]?.number ?? 0,
    }));
    await insertMany(tx, 'penalties', rows).execute();
    await recordAudit(
      change,
      ...due.map(({ id, account, amount, dueDate }) => ({
        entity: 'penalty',
        entityId: id,
        parentId: account.id,
        action: 'added',
        after: { amount, dueDate },
      })),
    );
    await tellOfPenalties(change, due);
  }
  const fresh = sql`from penalties where "accountNumber" = accounts.number and "entryNumber" > accounts."lastEntry"`;
  const added = sql<number>`(select coalesce(sum(amount), 0) ${fresh})`;
  await tx
    .updateTable('accounts')
    .set({ penalizedThrough: today })
    .$if(first !== undefined, (update) =>
      update.set({
        balance: sql`balance + ${added}`,
        penaltiesDue: sql`"penaltiesDue" + ${added}`,
        lastEntry: sql`coalesce((select max("entryNumber") ${fresh}), "lastEntry")`,
      }),
    )
    .where(
      'number',
      'in',
      accounts.map(({ number }) => number),
    )
    .execute();
}

/** The same for one account, so that nothing depends on whether the job has reached it. Returns it as it now is. */
export async function catchUpPenalties(change: Change, account: LockedAccount): Promise<LockedAccount> {
  if (!mayBeDue(account, change.today)) return account;
  await addDuePenalties(change, [account]);
  return lockAccount(change.tx, wholeOrganization(account.orgId), account.id);
}
