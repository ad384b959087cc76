import { allocate, buildSchedule, oldestUnpaid, sum, totalDueOf } from '@lending/core';
import type { Row } from '../../../db/tables';
import type { Entry } from './queries';

type Account = Row<'accounts'>;
type Instalment = Row<'instalments'>;

function* scheduleFaults(
  account: Account,
  disbursedOn: string,
  instalments: Instalment[],
): Generator<string> {
  const scheduled = sum(instalments.map(({ amountDue }) => amountDue));
  if (scheduled !== account.totalDue) {
    yield `its instalments sum to ${scheduled}, but its total due is ${account.totalDue}`;
  }
  for (const [index, { seq, dueDate, amountDue }] of buildSchedule(account, disbursedOn).entries()) {
    if (instalments[index]?.amountDue !== amountDue || instalments[index].dueDate !== dueDate) {
      yield `instalment ${seq} should be ${amountDue}, due on ${dueDate}`;
    }
  }
}

function* repaymentFaults(account: Account, instalments: Instalment[], entries: Entry[]): Generator<string> {
  const { balance, totalDue, status } = account;
  const paid = sum(entries.map(({ amount }) => amount));
  if (balance !== totalDue - paid) {
    yield `its balance is ${balance}, but the total due less the ledger is ${totalDue - paid}`;
  }
  if (balance < 0) yield 'its balance is negative';
  if ((status === 'closed') !== (balance === 0)) yield `it is ${status} with a balance of ${balance}`;

  const filled = allocate(instalments, paid);
  for (const [index, { seq, amountPaid }] of filled.entries()) {
    const stored = instalments[index]?.amountPaid;
    if (stored !== amountPaid) {
      yield `instalment ${seq} shows ${stored} paid, but filling the oldest first gives ${amountPaid}`;
    }
  }
  const oldestDue = oldestUnpaid(filled)?.dueDate ?? null;
  if (account.oldestUnpaidDue !== oldestDue) {
    yield `its oldest unpaid day is ${account.oldestUnpaidDue}, but its instalments say ${oldestDue}`;
  }
}

export function* accountFaults(
  account: Account,
  instalments: Instalment[],
  entries: Entry[],
): Generator<string> {
  const { balance, totalDue, status, disbursedOn } = account;
  if (totalDue !== totalDueOf(account)) {
    yield `its total due is ${totalDue}, but its terms give ${totalDueOf(account)}`;
  }
  if (disbursedOn) {
    yield* scheduleFaults(account, disbursedOn, instalments);
    yield* repaymentFaults(account, instalments, entries);
    return;
  }
  if (instalments.length + entries.length > 0) yield 'it has instalments or payments, but was never paid out';
  const [rightStatus, rightBalance] = account.cancelledAt ? ['closed', 0] : ['active', totalDue];
  if (status !== rightStatus || balance !== rightBalance) {
    yield `it was never paid out, so it should be ${rightStatus} with a balance of ${rightBalance}`;
  }
}
