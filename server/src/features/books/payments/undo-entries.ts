import {
  accountNoOf,
  type Book,
  type Day,
  debit,
  formatDay,
  LOAN_CHANGE_LABELS,
  Refusal,
  sum,
} from '@lending/core';
import type { Change } from '../../../change';
import { wholeOrganization } from '../../../db/scope';
import type { Db, Row } from '../../../db/tables';
import { type Entry, mirrorOf, postEntry } from '../journal/post';
import { lockAccount, type LockedAccount } from '../loans/balance';
import { changeRestingOn, readChanges } from '../loans/changes';
import { catchUpPenalties } from '../loans/penalties';
import { undoRepayments } from '../loans/repayments';
import { undoChange } from '../loans/undo';
import { reviewPenalties } from './penalties';

type Payment = Row<'payments'>;
type Entries = [Entry, ...Entry[]];

export interface Reversing {
  reason: string;
  /** A provider has taken the money back, so nothing can be refused. */
  forced: boolean;
  dayOf: (undone: Pick<Entry, 'day'>) => Day;
}

/** By account, the payment's own first. Its held money may have gone to others of the client's. */
async function readEntries(tx: Db, { id, clientId, accountId }: Payment): Promise<Map<string, Entries>> {
  const entries = await tx
    .selectFrom('accounts')
    .innerJoin('journal', 'journal.accountNumber', 'accounts.number')
    .selectAll('journal')
    .select('accounts.id as accountId')
    .where('accounts.clientId', '=', clientId)
    .where('journal.paymentId', '=', id)
    .orderBy('journal.number')
    .execute();
  const byAccount = new Map<string, Entries>();
  for (const { accountId: on, ...entry } of entries)
    byAccount.set(on, [...(byAccount.get(on) ?? []), entry] as Entries);
  return new Map([...byAccount].sort(([a], [b]) => Number(b === accountId) - Number(a === accountId)));
}

/** Why these entries must stay on the account, or null. */
async function obstacleTo(tx: Db, account: LockedAccount, entries: Entries): Promise<string | null> {
  const first = entries.find(({ amount }) => amount !== 0);
  if (!first) return null;
  const name = `account ${accountNoOf(account.number)}`;
  if (account.frozenOn)
    return `A top-up is on its way to settle ${name}. Wait until it is sent or cancelled.`;
  const resting = await changeRestingOn(tx, account.number, first);
  if (!resting) return null;
  const what = `${LOAN_CHANGE_LABELS[resting.kind]}, ${formatDay(resting.day)}`;
  const how = resting.paymentId ? 'Reverse the payment that ended the loan first.' : 'Undo that first.';
  return `A later change to ${name} rests on this payment (${what}). ${how}`;
}

const ACCOUNT_BOOKS: readonly Book[] = ['loans', 'interest', 'penalties', 'recoveries'];

/** Takes the money out of the books and leaves the account as it is. Returns what the client therefore owes. */
async function leaveOwed(change: Change, entries: Entries): Promise<number> {
  const postings = [];
  for (const entry of entries) postings.push(...(await mirrorOf(change, entry, entry)).postings);
  const others = postings.filter(({ book }) => !ACCOUNT_BOOKS.includes(book));
  const amount = -sum(others.map((posting) => posting.amount));
  const [{ branchId, clientId, paymentId }] = entries;
  const names = { branchId, clientId, paymentId };
  await postEntry(change, {
    ...names,
    kind: 'payment_owed',
    amount,
    postings: [...others, debit('owed_by_clients', amount)],
  });
  return amount;
}

async function restoreRebate(
  change: Change,
  account: LockedAccount,
  payment: Payment,
  { reason, dayOf }: Reversing,
): Promise<LockedAccount> {
  const changes = payment.payoffOn ? await readChanges(change.tx, account.number) : [];
  const rebate = changes.find(({ paymentId }) => paymentId === payment.id);
  return rebate ? undoChange(change, account, rebate, { reason, happenedOn: dayOf(rebate) }) : account;
}

/**
 * Undoes the payment on every account that it reached, and returns those as they now are. Where a later change rests
 * on it, a person is refused, and after a provider's reversal the account is left alone and the client owes the money.
 */
export async function undoEntries(
  change: Change,
  payment: Payment,
  reversing: Reversing,
): Promise<{ accounts: LockedAccount[]; owed: number }> {
  const accounts: LockedAccount[] = [];
  let owed = 0;
  for (const [accountId, entries] of await readEntries(change.tx, payment)) {
    const locked = await lockAccount(change.tx, wholeOrganization(payment.orgId), accountId);
    const obstacle = await obstacleTo(change.tx, locked, entries);
    if (obstacle && !reversing.forced) throw new Refusal('conflict', obstacle);
    if (obstacle) {
      owed += await leaveOwed(change, entries);
      accounts.push(locked);
      continue;
    }
    const undone = await undoRepayments(
      change,
      await catchUpPenalties(change, locked),
      entries,
      reversing.dayOf,
    );
    const restored = await restoreRebate(change, undone, payment, reversing);
    accounts.push(
      await reviewPenalties(change, restored, payment.source === 'gateway' ? 'today' : 'own_day'),
    );
  }
  return { accounts, owed };
}
