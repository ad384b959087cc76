import { interestWithin } from './arithmetic';
import type { Book } from './book';
import { insertRows, pagesOf, readRows, updateRows } from './rows';

/** Divides each stored instalment into principal and interest. Its amount, date and paid part are not written. */
export async function splitInstalments({ ddl, accountOf }: Book): Promise<void> {
  for (const page of await pagesOf(ddl, 'accounts')) {
    const stored = await readRows<{ accountNumber: number; seq: number; amountDue: number }>(
      ddl,
      `select "accountNumber", seq, "amountDue" from instalments where ${page('"accountNumber"')} order by 1, 2`,
    );
    let [dueThrough, interestThrough] = [0, 0];
    const rows = stored.map(({ accountNumber, seq, amountDue }) => {
      if (seq === 1) [dueThrough, interestThrough] = [0, 0];
      dueThrough += amountDue;
      const interestDue = interestWithin(accountOf(accountNumber), dueThrough) - interestThrough;
      interestThrough += interestDue;
      return { accountNumber, seq, principalDue: amountDue - interestDue, interestDue, dueThrough };
    });
    await updateRows(ddl, 'instalments', ['accountNumber', 'seq'], rows);
  }
}

interface Stored {
  number: number;
  status: string;
  bookedOn: string | null;
  cancelledAt: string | null;
  oldestUnpaidSeq: number | null;
}

/** Once every entry is posted. */
export async function fillAccounts({ ddl, accountOf }: Book): Promise<void> {
  for (const page of await pagesOf(ddl, 'accounts')) {
    const stored = await readRows<Stored>(
      ddl,
      `select number, status, "bookedOn", "cancelledAt", (
        select min(seq) from instalments where "accountNumber" = number and "amountPaid" < "amountDue"
      ) as "oldestUnpaidSeq" from accounts where ${page('number')}`,
    );
    const rows = stored.map(({ number, status, bookedOn, cancelledAt, oldestUnpaidSeq }) => {
      const { principal, principalBalance, lastEntry } = accountOf(number);
      const closedAs = cancelledAt ? 'cancelled' : 'repaid';
      return {
        number,
        principalBalance: bookedOn || cancelledAt ? principalBalance : principal,
        lastEntry,
        oldestUnpaidSeq,
        closedAs: status === 'closed' ? closedAs : null,
      };
    });
    await updateRows(ddl, 'accounts', ['number'], rows);
  }
}

/** Until now only the audit trail knew which branches a client had left. */
export async function recordClientMoves({ ddl: { table, index, run, engine } }: Book): Promise<void> {
  await table('clientMoves', {
    number: 'serial',
    clientId: 'text references clients (id)',
    fromBranchId: 'text',
  });
  await index('clientMoves', ['fromBranchId', 'number']);
  await run(`insert into "clientMoves" ("clientId", "fromBranchId")
    select "entityId", ${engine === 'sqlite' ? '"before"' : '"before"::json'} ->> 'branchId' from audit
    where "orgId" in (select id from organizations) and action = 'moved' and entity = 'client' order by number`);
}

export async function recordAccountMoves({ ddl, dayOf }: Book): Promise<void> {
  const moves = await readRows<{ accountNumber: number; orgId: string; at: string; before: string }>(
    ddl,
    `select accounts.number as "accountNumber", audit."orgId", at, "before"
    from audit join accounts on accounts."clientId" = audit."entityId" and accounts."createdAt" <= at
    where audit."orgId" in (select id from organizations) and action = 'moved' and entity = 'client'
    order by audit.number`,
  );
  const rows = moves.map(({ accountNumber, orgId, at, before }) => ({
    accountNumber,
    day: dayOf(orgId, at),
    fromBranchId: (JSON.parse(before) as { branchId: string }).branchId,
  }));
  await insertRows(ddl, 'accountMoves', rows);
}
