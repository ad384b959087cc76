import {
  allocate,
  credit,
  type Day,
  debit,
  type DueInstalment,
  keyOf,
  totalDueOf,
  unpaidSplitOf,
  withLessInterest,
} from '@lending/core';
import { sql } from 'kysely';
import type { Change } from '../../../change';
import { insertMany } from '../../../db/bulk';
import { newId } from '../../../ids';
import { recordAudit } from '../../base/audit/record';
import { takeNumbers } from '../../base/numbers/runs';
import { type Entry, type NewEntry, postEntries } from '../journal/post';
import { stateAt } from './balance';
import { dueDateSumOf, progressOf, storedSchedule } from './instalments';
import { accountOf, type Lent } from './opening';

export interface ImportedLoan {
  application: Lent;
  /** Empty where the lender has none. */
  loanNo: string;
  disbursedOn: Day;
  schedule: readonly DueInstalment[];
  paidToDate: number;
  /** How much more the lender's sheet says is owed: a penalty or, below 0, interest that is waived. */
  difference: number;
}

type Opened = ImportedLoan & {
  account: ReturnType<typeof accountOf> & { number: number; principalBalance: number };
  instalments: ReturnType<typeof storedSchedule>;
};

function open(change: Change, loan: ImportedLoan, number: number): Opened {
  const { application, loanNo, disbursedOn, paidToDate, difference } = loan;
  const schedule =
    difference < 0 ? withLessInterest(allocate(loan.schedule, paidToDate), -difference) : loan.schedule;
  const instalments = storedSchedule(schedule, paidToDate);
  const fresh = accountOf(change, application, instalments);
  const penaltiesDue = Math.max(difference, 0);
  const balance = fresh.totalDue + penaltiesDue - paidToDate;
  const account = Object.assign(fresh, stateAt(balance, { defaultedAt: null }), progressOf(instalments), {
    number,
    loanNo,
    loanNoKey: loanNo ? keyOf(loanNo) : null,
    balance,
    penaltiesDue,
    principalBalance: unpaidSplitOf(instalments).principal,
    dueDateSum: dueDateSumOf(instalments),
    // Only the day is known. Noon in UTC falls on that day almost everywhere.
    disbursedAt: `${disbursedOn}T12:00:00.000Z`,
    disbursedOn,
    bookedOn: change.today,
  });
  return { ...loan, account, instalments };
}

function entriesOf({ account, schedule, paidToDate, difference }: Opened, importId: string): NewEntry[] {
  const { branchId, clientId, number: accountNumber, principalBalance } = account;
  const names = { branchId, clientId, accountNumber };
  const opening: NewEntry = {
    ...names,
    kind: 'import',
    sourceId: importId,
    amount: principalBalance,
    balanceChange: totalDueOf(schedule) - paidToDate,
    paidChange: paidToDate,
    postings: [debit('loans', principalBalance), credit('opening', principalBalance)],
  };
  if (difference === 0) return [opening];
  const kind = difference > 0 ? 'penalty' : 'waiver';
  const figures = { amount: Math.abs(difference), balanceChange: difference, postings: [] };
  return [opening, { ...names, ...figures, kind, sourceId: newId() }];
}

async function saveOpeningPenalties({ tx }: Change, entries: Entry[]): Promise<void> {
  const rows = entries.flatMap(({ kind, sourceId: id, accountNumber, number: entryNumber, day, amount }) =>
    kind === 'penalty' && id && accountNumber
      ? [{ id, accountNumber, entryNumber, day, amount, waived: 0, reason: 'Brought forward' }]
      : [],
  );
  if (rows.length > 0) await insertMany(tx, 'penalties', rows).execute();
}

/** Opens accounts on their original dates, each with an entry, dated today, for what is still owed. */
export async function openImportedAccounts(
  change: Change,
  importId: string,
  loans: readonly ImportedLoan[],
): Promise<void> {
  const { tx } = change;
  const numbers = await takeNumbers(change, 'accounts', loans.length);
  const opened = loans.map((loan, place) => open(change, loan, numbers[place] as number));
  await insertMany(
    tx,
    'accounts',
    opened.map(({ account }) => account),
  ).execute();
  await insertMany(
    tx,
    'instalments',
    opened.flatMap(({ instalments, account }) =>
      instalments.map((row) => ({ accountNumber: account.number, ...row })),
    ),
  ).execute();
  const entries = opened.flatMap((loan) => entriesOf(loan, importId));
  await saveOpeningPenalties(change, await postEntries(change, entries));
  await tx
    .updateTable('accounts')
    .set({ lastEntry: sql`(select max(number) from journal where "accountNumber" = accounts.number)` })
    .where('number', 'in', numbers)
    .execute();
  await recordAudit(
    change,
    ...opened.map(({ account: { id, loanNo, totalDue, balance } }) => ({
      entity: 'account',
      entityId: id,
      action: 'imported',
      after: { loanNo, totalDue, balance },
    })),
  );
}
