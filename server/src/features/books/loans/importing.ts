import { buildSchedule, credit, type Day, debit, unpaidSplitOf } from '@lending/core';
import type { Change } from '../../../change';
import { insertMany } from '../../../db/bulk';
import { recordAudit } from '../../base/audit/record';
import { postEntries } from '../journal/post';
import { stateAt } from './balance';
import { dueDateSumOf, progressOf, storedSchedule } from './instalments';
import { accountOf, type Lent } from './opening';

interface ImportedLoan {
  application: Lent;
  loanNo: string;
  disbursedOn: Day;
  paidToDate: number;
}

/** Opens accounts on their original dates, each with one entry, dated today, for what is still owed. */
export async function openImportedAccounts(change: Change, loans: readonly ImportedLoan[]): Promise<void> {
  const { tx, today } = change;
  const opened = loans.map(({ application, loanNo, disbursedOn, paidToDate }) => {
    const instalments = storedSchedule(buildSchedule(application, disbursedOn), paidToDate);
    const fresh = accountOf(change, application, instalments);
    const balance = fresh.totalDue - paidToDate;
    const account = Object.assign(fresh, stateAt(balance, { defaultedAt: null }), progressOf(instalments), {
      loanNo,
      balance,
      principalBalance: unpaidSplitOf(instalments).principal,
      dueDateSum: dueDateSumOf(instalments),
      // Only the day is known. Noon in UTC falls on that day almost everywhere.
      disbursedAt: `${disbursedOn}T12:00:00.000Z`,
      disbursedOn,
      bookedOn: today,
    });
    return { account, instalments, paidToDate };
  });
  const inserted = await insertMany(
    tx,
    'accounts',
    opened.map(({ account }) => account),
  )
    .returning(['id', 'number'])
    .execute();
  const numbers = new Map(inserted.map(({ id, number }) => [id, number]));
  const numbered = opened.map((loan) => ({ accountNumber: numbers.get(loan.account.id) as number, ...loan }));

  await insertMany(
    tx,
    'instalments',
    numbered.flatMap(({ instalments, accountNumber }) =>
      instalments.map((row) => ({ accountNumber, ...row })),
    ),
  ).execute();
  await postEntries(
    change,
    numbered.map(
      ({ account: { branchId, clientId, balance, principalBalance }, accountNumber, paidToDate }) => ({
        kind: 'import',
        branchId,
        clientId,
        accountNumber,
        amount: principalBalance,
        balanceChange: balance,
        paidChange: paidToDate,
        postings: [debit('loans', principalBalance), credit('opening', principalBalance)],
      }),
    ),
  );
  await tx
    .updateTable('accounts')
    .set(({ selectFrom }) => ({
      lastEntry: selectFrom('journal')
        .select('journal.number')
        .whereRef('accountNumber', '=', 'accounts.number'),
    }))
    .where('number', 'in', [...numbers.values()])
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
