import assert from 'node:assert';
import { found, sum } from '@lending/core';
import { type SelectQueryBuilder, sql, type SqlBool } from 'kysely';
import type { Change } from '../../../change';
import { prepared } from '../../../db/prepared';
import { inScope, type Scope } from '../../../db/scope';
import type { Db, Row, Tables } from '../../../db/tables';
import { type Entry, type NewEntry, postEntry } from '../journal/post';
import { reviewCover } from '../savings/cover';

type Account = Row<'accounts'>;

/** An account that nobody else can change until the transaction ends, with its client's name and number for receipts. */
export type LockedAccount = Account & { phone: string; clientName: string };

/** An account is open until it is closed, whatever it owes and whenever that falls due. */
export const IS_OPEN = sql<SqlBool>`accounts.status <> 'closed'`;

/** Open and paid out. Only these take payments and are in reports. */
export const IS_RUNNING = sql<SqlBool>`${IS_OPEN} and accounts."bookedOn" is not null`;

function selectWithClient(tx: Db): SelectQueryBuilder<Tables, 'clients' | 'accounts', LockedAccount> {
  return tx
    .selectFrom('clients')
    .innerJoin('accounts', 'accounts.clientId', 'clients.id')
    .selectAll('accounts')
    .select(['clients.phone', 'clients.fullName as clientName']);
}

const selectLocked = prepared((tx, { scope, id }: { scope: Scope; id: string }) =>
  selectWithClient(tx).where('accounts.id', '=', id).where(inScope(scope, 'accounts')).forNoKeyUpdate(),
);

/** Locks the client too, so everything that touches one client's money happens one change at a time. */
export async function lockAccount(tx: Db, scope: Scope, id: string): Promise<LockedAccount> {
  const [account] = await selectLocked(tx, { scope, id });
  return found(account, 'Account');
}

/** For background work: locks those that nobody is changing, and waits for none. */
export function lockIdleAccounts(tx: Db, numbers: number[]): Promise<LockedAccount[]> {
  return selectWithClient(tx).where('accounts.number', 'in', numbers).forNoKeyUpdate().skipLocked().execute();
}

const updateAccount = prepared((tx, { number, edits }: { number: number; edits: Partial<Account> }) =>
  tx.updateTable('accounts').set(edits).where('number', '=', number),
);

/** For this folder alone. Returns the account as it now is. */
export async function editAccount<A extends Account>(
  tx: Db,
  account: A,
  edits: Partial<Account>,
): Promise<A> {
  // SQLite rewrites every index on a column that is set, changed or not.
  const changed = Object.entries(edits).filter(([name, value]) => account[name as keyof Account] !== value);
  if (changed.length > 0)
    await updateAccount(tx, { number: account.number, edits: Object.fromEntries(changed) });
  if (account.savingsMultiple && changed.length > 0) await reviewCover(tx, account.applicationId);
  return { ...account, ...edits };
}

export function stateAt(
  balance: number,
  { defaultedAt }: Pick<Account, 'defaultedAt'>,
): Pick<Account, 'status' | 'closedAs'> {
  if (balance === 0) return { status: 'closed', closedAs: 'repaid' };
  return { status: defaultedAt ? 'defaulted' : 'active', closedAs: null };
}

/** It is in the account's branch unless it names another. */
export type AccountEntry = Omit<NewEntry, 'branchId'> & Partial<Pick<NewEntry, 'branchId'>>;

export interface Posted<A> {
  /** As it now is. */
  account: A;
  /** The first that was posted. */
  entry: Entry;
}

/** What the journal says an account owes, which is nothing before it is paid out. */
export function owedOn(account: Account): Pick<Account, 'totalDue' | 'balance' | 'principalBalance'> {
  return account.bookedOn ? account : { totalDue: 0, balance: 0, principalBalance: 0 };
}

function figuresAfter(account: Account, entries: readonly Entry[], totalDue?: number): Partial<Account> {
  const total = (figure: `${'balance' | 'principal' | 'paid'}Change`): number =>
    sum(entries.map((entry) => entry[figure]));
  // Money that is wholly held changes nothing, not even the way that a closed account closed.
  if (!entries.some((entry) => entry.balanceChange || entry.principalChange || entry.paidChange)) return {};
  const owed = owedOn(account);
  const totalDueChange = (totalDue ?? owed.totalDue) - owed.totalDue;
  const balance = owed.balance + total('balanceChange');
  const principalBalance = owed.principalBalance + total('principalChange');
  const penaltiesDue = account.penaltiesDue + total('balanceChange') + total('paidChange') - totalDueChange;
  assert(
    principalBalance >= 0 && penaltiesDue >= 0 && principalBalance + penaltiesDue <= balance,
    'the entry fits the account',
  );
  const staysClosed = balance === 0 && account.status === 'closed';
  return { balance, principalBalance, penaltiesDue, ...(!staysClosed && stateAt(balance, account)) };
}

/**
 * The one way that a balance changes: appends the entries, and moves the account's figures by theirs.
 * Whatever part of `balanceChange` the instalments do not explain is penalties. `edits` have the last word.
 * An entry that changes instalments comes here through `repayments.ts` or `schedule.ts`.
 */
export async function postToAccount<A extends Account>(
  change: Change,
  account: A,
  newEntries: readonly AccountEntry[],
  edits: Partial<Account> = {},
): Promise<Posted<A>> {
  const { branchId, clientId, number: accountNumber } = account;
  const entries: Entry[] = [];
  for (const entry of newEntries) {
    entries.push(await postEntry(change, { branchId, ...entry, clientId, accountNumber }));
  }
  const [first, last] = [entries[0], entries.at(-1)];
  assert(first && last, 'there is an entry to post');
  const figures = { lastEntry: last.number, ...figuresAfter(account, entries, edits.totalDue), ...edits };
  return { account: await editAccount(change.tx, account, figures), entry: first };
}
