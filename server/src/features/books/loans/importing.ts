import { buildSchedule, credit, type Day, debit, unpaidSplitOf } from '@lending/core';
import type { Change } from '../../../change';
import { insertMany } from '../../../db/bulk';
import { recordAudit } from '../../base/audit/record';
import { takeNumbers } from '../../base/numbers/runs';
import { postEntries } from '../journal/post';
import { stateAt } from './balance';
import { dueDateSumOf, progressOf, storedSchedule } from './instalments';
import { accountOf, type Lent } from './opening';
import { loanTermsOf } from './terms';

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
    const instalments = storedSchedule(buildSchedule(loanTermsOf(application), disbursedOn), paidToDate);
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
  const numbers = await takeNumbers(change, 'accounts', opened.length);
  const numbered = opened.map((loan, place) => ({ accountNumber: numbers[place] as number, ...loan }));
  await insertMany(
    tx,
    'accounts',
    numbered.map(({ account, accountNumber }) => ({ ...account, number: accountNumber })),
  ).execute();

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
