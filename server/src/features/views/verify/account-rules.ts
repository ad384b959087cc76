import { addDays, allocate, unpaidSplitOf } from '@lending/core';
import type { Row } from '../../../db/tables';
import { dueDateSumOf, progressOf } from '../../books/loans/instalments';
import { type BookTotal, totalOf } from './groups';
import type { Entry } from './queries';

type Account = Row<'accounts'>;
type Instalment = Row<'instalments'>;

/** The instalments that would explain the whole difference alone, by having had a real day between their neighbours'. */
function suspectsOf(instalments: Instalment[], difference: number): number[] {
  return instalments.flatMap(({ seq, dueDate }, index) => {
    const digits = String(Number(dueDate.replaceAll('-', '')) - difference / seq);
    const was = digits.replace(/^(\d{4})(\d{2})(\d{2})$/, '$1-$2-$3');
    const isDay = was !== digits && !Number.isNaN(Date.parse(was)) && addDays(was, 0) === was;
    const [earlier, later] = [instalments[index - 1]?.dueDate ?? was, instalments[index + 1]?.dueDate ?? was];
    return isDay && earlier <= was && was <= later ? seq : [];
  });
}

function* scheduleFaults(account: Account, instalments: Instalment[]): Generator<string> {
  const scheduled = totalOf(instalments, 'amountDue');
  if (scheduled !== account.totalDue) {
    yield `its instalments sum to ${scheduled}, but its total due is ${account.totalDue}`;
  }
  let dueBefore = 0;
  for (const { seq, amountDue, principalDue, interestDue, dueThrough } of instalments) {
    if (amountDue !== principalDue + interestDue || principalDue < 0 || interestDue < 0) {
      yield `instalment ${seq} is ${amountDue}, which is not its principal ${principalDue} + interest ${interestDue}`;
    }
    if (amountDue !== dueThrough - dueBefore) {
      yield `instalment ${seq} is ${amountDue}, but was recorded as ${dueThrough - dueBefore}`;
    }
    dueBefore = dueThrough;
  }
  const difference = dueDateSumOf(instalments) - account.dueDateSum;
  if (difference !== 0) {
    const suspects = suspectsOf(instalments, difference);
    const hint = suspects.length > 0 ? `; look at instalment ${suspects.join(' or ')}` : '';
    yield `the due dates of its instalments are not the ones that were recorded${hint}`;
  }
}

function* allocationFaults(account: Account, instalments: Instalment[], paid: number): Generator<string> {
  const filled = allocate(instalments, paid);
  for (const [index, { seq, amountPaid }] of filled.entries()) {
    const stored = instalments[index]?.amountPaid;
    if (stored !== amountPaid) {
      yield `instalment ${seq} shows ${stored} paid, but filling the oldest first gives ${amountPaid}`;
    }
  }
  const { oldestUnpaidDue, oldestUnpaidSeq } = progressOf(filled);
  if (account.oldestUnpaidDue !== oldestUnpaidDue) {
    yield `its oldest unpaid day is ${account.oldestUnpaidDue}, but its instalments say ${oldestUnpaidDue}`;
  }
  if (account.oldestUnpaidSeq !== oldestUnpaidSeq) {
    yield `its oldest unpaid instalment is ${account.oldestUnpaidSeq}, but its instalments say ${oldestUnpaidSeq}`;
  }
  const { principal } = unpaidSplitOf(filled);
  if (account.principalBalance !== principal) {
    yield `its principal balance is ${account.principalBalance}, but its instalments owe ${principal}`;
  }
}

function* balanceFaults(account: Account, entries: Entry[], inBook: BookTotal): Generator<string> {
  const { balance, totalDue, penaltiesDue, principalBalance } = account;
  const [recorded, paid] = [totalOf(entries, 'balanceChange'), totalOf(entries, 'paidChange')];
  if (balance !== recorded) yield `its balance is ${balance}, but the journal gives ${recorded}`;
  if (balance !== totalDue + penaltiesDue - paid) {
    yield `its balance is ${balance}, which is not its total due ${totalDue} + penalties ${penaltiesDue} - paid ${paid}`;
  }
  const loans = inBook(entries, 'loans');
  if (principalBalance !== loans) {
    yield `its principal balance is ${principalBalance}, but the loans book has ${loans}`;
  }
}

function* unstartedFaults(account: Account, instalments: Instalment[], entries: Entry[]): Generator<string> {
  if (instalments.length > 0 || totalOf(entries, 'balanceChange') || totalOf(entries, 'principalChange')) {
    yield 'it has instalments or a balance in the journal, but is not paid out';
  }
  const [balance, principal] = account.cancelledAt ? [0, 0] : [account.totalDue, account.principal];
  if (account.balance !== balance || account.principalBalance !== principal) {
    yield `it is not paid out, so its balance should be ${balance}, of which ${principal} is principal`;
  }
}

export function* accountFaults(
  account: Account,
  instalments: Instalment[],
  entries: Entry[],
  inBook: BookTotal,
): Generator<string> {
  const { balance, status, closedAs, lastEntry } = account;
  if ((status === 'closed') !== (balance === 0)) yield `it is ${status} with a balance of ${balance}`;
  if ((status === 'closed') !== (closedAs !== null)) yield `it is ${status}, but closed as ${closedAs}`;
  const latest = entries.reduce((highest, { number }) => Math.max(highest, number), 0);
  if (lastEntry !== latest) yield `its latest entry is ${latest}, not ${lastEntry}`;
  if (!account.bookedOn) return yield* unstartedFaults(account, instalments, entries);
  yield* balanceFaults(account, entries, inBook);
  yield* scheduleFaults(account, instalments);
  yield* allocationFaults(account, instalments, totalOf(entries, 'paidChange'));
}
