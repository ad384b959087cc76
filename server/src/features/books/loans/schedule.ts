import assert from 'node:assert';
import { type DueInstalment, sum, unpaidSplitOf } from '@lending/core';
import type { Change } from '../../../change';
import { insertMany } from '../../../db/bulk';
import type { Db, Row } from '../../../db/tables';
import type { Entry } from '../journal/post';
import { type AccountEntry, owedOn, type Posted, postToAccount } from './balance';
import { dueDateSumOf, paidOf, progressOf, storedSchedule } from './instalments';

type Account = Row<'accounts'>;

async function retireSchedule(tx: Db, accountNumber: number, entry: Entry): Promise<void> {
  const retired = await tx
    .deleteFrom('instalments')
    .where('accountNumber', '=', accountNumber)
    .returning([
      'accountNumber',
      'seq',
      'dueDate',
      'principalDue',
      'interestDue',
      'interestCarried',
      'dueThrough',
    ])
    .execute();
  const rows = retired.map((row) => ({ ...row, entryNumber: entry.number, replacedOn: entry.day }));
  if (rows.length > 0) await insertMany(tx, 'pastInstalments', rows).execute();
}

/**
 * The one way that what is due changes. The old schedule is kept, and what was paid is allocated to the new one,
 * which must therefore keep every paid part. The entry's posting to `loans` must be the change in unpaid principal.
 * `penaltiesChange` raises or lowers the unpaid penalties in the same entry.
 */
export async function replaceSchedule<A extends Account>(
  change: Change,
  account: A,
  schedule: readonly DueInstalment[],
  {
    penaltiesChange = 0,
    ...entry
  }: Omit<AccountEntry, 'balanceChange' | 'paidChange'> & { penaltiesChange?: number },
  edits: Partial<Account> = {},
): Promise<Posted<A>> {
  const { tx } = change;
  const { number: accountNumber } = account;
  const paid = paidOf(account);
  const instalments = storedSchedule(schedule, paid);
  const totalDue = sum(schedule.map(({ amountDue }) => amountDue));
  const balanceChange = totalDue - owedOn(account).totalDue + penaltiesChange;
  const posted = await postToAccount(change, account, [{ ...entry, balanceChange }], {
    totalDue,
    dueDateSum: dueDateSumOf(schedule),
    ...progressOf(instalments),
    ...edits,
  });
  assert(
    paid <= totalDue && unpaidSplitOf(instalments).principal === posted.account.principalBalance,
    'the new schedule keeps what was paid, and owes the principal that the books do',
  );
  if (account.bookedOn) await retireSchedule(tx, accountNumber, posted.entry);
  const rows = instalments.map((instalment) => ({ accountNumber, ...instalment }));
  if (rows.length > 0) await insertMany(tx, 'instalments', rows).execute();
  return posted;
}
