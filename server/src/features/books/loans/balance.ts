import assert from 'node:assert';
import { allocate, type Day, found, oldestUnpaid, type PaidInstalment } from '@lending/core';
import type { Insertable, Updateable } from 'kysely';
import type { Change } from '../../../change';
import { prepared } from '../../../db/prepared';
import { inScope, type Scope } from '../../../db/scope';
import type { Db, Row, Tables } from '../../../db/tables';

/** An account that nobody else can change until the transaction ends, with its client's name and number for receipts. */
export type LockedAccount = Row<'accounts'> & { phone: string; clientName: string };

const selectLocked = prepared((tx, { scope, id }: { scope: Scope; id: string }) =>
  tx
    .selectFrom('clients')
    .innerJoin('accounts', 'accounts.clientId', 'clients.id')
    .selectAll('accounts')
    .select(['clients.phone', 'clients.fullName as clientName'])
    .where('accounts.id', '=', id)
    .where(inScope(scope, 'accounts'))
    .forNoKeyUpdate(),
);

/** Locks the client too, so everything that touches one client's money happens one change at a time. */
export async function lockAccount(tx: Db, scope: Scope, id: string): Promise<LockedAccount> {
  const [account] = await selectLocked(tx, { scope, id });
  return found(account, 'Account');
}

export const readInstalments = prepared<number, PaidInstalment>((db, accountNumber) =>
  db
    .selectFrom('instalments')
    .select(['seq', 'dueDate', 'amountDue', 'amountPaid'])
    .where('accountNumber', '=', accountNumber)
    .orderBy('seq'),
);

const insertEntry = prepared((tx, row: Insertable<Tables['ledger']>) => tx.insertInto('ledger').values(row));

const setAmountPaid = prepared(
  (
    tx,
    { accountNumber, seq, amountPaid }: Pick<Row<'instalments'>, 'accountNumber' | 'seq' | 'amountPaid'>,
  ) =>
    tx
      .updateTable('instalments')
      .set({ amountPaid })
      .where('accountNumber', '=', accountNumber)
      .where('seq', '=', seq),
);

const editAccount = prepared(
  (tx, { number, edits }: { number: number; edits: Updateable<Tables['accounts']> }) =>
    tx.updateTable('accounts').set(edits).where('number', '=', number),
);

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
  await insertEntry(tx, { ...entry, orgId: account.orgId, accountNumber: account.number, createdAt: now });

  const before = await readInstalments(tx, account.number);
  const after = allocate(before, account.totalDue - balance);
  for (const [index, { seq, amountPaid }] of after.entries()) {
    if (amountPaid === before[index]?.amountPaid) continue;
    await setAmountPaid(tx, { accountNumber: account.number, seq, amountPaid });
  }

  const edits = {
    balance,
    status: statusAt(balance, account),
    oldestUnpaidDue: oldestUnpaid(after)?.dueDate ?? null,
  };
  // SQLite rewrites every index on a column that is set, changed or not.
  const status = edits.status === account.status ? undefined : edits.status;
  await editAccount(tx, { number: account.number, edits: { ...edits, status } });
  return { ...account, ...edits };
}
