import assert from 'node:assert';
import { allocate, type Day, found, oldestUnpaid, type PaidInstalment } from '@lending/core';
import type { Change } from '../../change';
import { inScope, type Scope } from '../../db/scope';
import type { Db, Row } from '../../db/tables';

/** An account that nobody else can change until the transaction ends, with its client's name and number for receipts. */
export type LockedAccount = Row<'accounts'> & { phone: string; clientName: string };

/** Locks the client too, so everything that touches one client's money happens one change at a time. */
export async function lockAccount(tx: Db, scope: Scope, id: string): Promise<LockedAccount> {
  const account = await tx
    .selectFrom('clients')
    .innerJoin('accounts', 'accounts.clientId', 'clients.id')
    .selectAll('accounts')
    .select(['clients.phone', 'clients.fullName as clientName'])
    .where('accounts.id', '=', id)
    .where(inScope(scope, 'accounts'))
    .forNoKeyUpdate()
    .executeTakeFirst();
  return found(account, 'Account');
}

export function readInstalments(db: Db, accountNumber: number): Promise<PaidInstalment[]> {
  return db
    .selectFrom('instalments')
    .select(['seq', 'dueDate', 'amountDue', 'amountPaid'])
    .where('accountNumber', '=', accountNumber)
    .orderBy('seq')
    .execute();
}

export function statusAt(
  balance: number,
  account: Pick<Row<'accounts'>, 'defaultedAt'>,
): Row<'accounts'>['status'] {
  if (balance === 0) return 'closed';
  return account.defaultedAt ? 'defaulted' : 'active';
}

interface Entry {
  kind: 'payment' | 'reversal';
  /** What it takes off the balance: negative for a reversal. */
  amount: number;
  day: Day;
  paymentId: string;
  branchId: string;
}

/** Appends to the ledger and brings the instalments and the account into line. Returns the account as it now is. */
export async function postEntry(
  change: Change,
  account: LockedAccount,
  entry: Entry,
): Promise<LockedAccount> {
  const { tx, now } = change;
  const balance = account.balance - entry.amount;
  assert(
    account.bookedOn && balance >= 0 && balance <= account.totalDue,
    'the entry does not fit the account',
  );
  await tx
    .insertInto('ledger')
    .values({ ...entry, orgId: account.orgId, accountNumber: account.number, createdAt: now })
    .execute();

  const before = await readInstalments(tx, account.number);
  const after = allocate(before, account.totalDue - balance);
  for (const [index, { seq, amountPaid }] of after.entries()) {
    if (amountPaid === before[index]?.amountPaid) continue;
    await tx
      .updateTable('instalments')
      .set({ amountPaid })
      .where('accountNumber', '=', account.number)
      .where('seq', '=', seq)
      .execute();
  }

  const edits = {
    balance,
    status: statusAt(balance, account),
    oldestUnpaidDue: oldestUnpaid(after)?.dueDate ?? null,
    changedAt: now,
  };
  // SQLite rewrites every index on a column that is set, changed or not.
  const status = edits.status === account.status ? undefined : edits.status;
  await tx
    .updateTable('accounts')
    .set({ ...edits, status })
    .where('number', '=', account.number)
    .execute();
  return { ...account, ...edits };
}
