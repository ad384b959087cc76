import type { Ddl } from '../../../ddl';
import { readRows } from './rows';

const SHOWN = 5;

const bookAgainst = (book: string, records: string): string =>
  `select name from organizations where
    (select coalesce(sum(amount), 0) from postings where "orgId" = organizations.id and book = '${book}') <> coalesce((${records}), 0)`;

/** Each query names the records that break its rule. */
const RULES: Record<string, string> = {
  'the entries do not add up to the balance, paid amounts and instalments of account': `
    select 'A' || (10000 + number) as name from accounts
    left join (
      select "accountNumber", sum("balanceChange") as balance, sum("paidChange") as paid, sum("principalChange") as principal
      from journal where "accountNumber" is not null group by 1
    ) as posted on posted."accountNumber" = number
    left join (
      select "accountNumber", sum("amountDue" - "amountPaid") as balance, sum("amountPaid") as paid,
        sum("principalDue" - case when "amountPaid" > "interestDue" then "amountPaid" - "interestDue" else 0 end) as principal
      from instalments group by 1
    ) as stored on stored."accountNumber" = number
    where coalesce(posted.balance, 0) <> case when "bookedOn" is null then 0 else accounts.balance end
      or coalesce(posted.balance, 0) <> coalesce(stored.balance, 0)
      or coalesce(posted.paid, 0) <> coalesce(stored.paid, 0)
      or coalesce(posted.principal, 0) <> coalesce(stored.principal, 0)`,
  'the ledger has no entry for payment': `select id as name from payments where "countedAt" is not null and "entryNumber" is null`,
  'the debits and credits differ in entry': `select "entryNumber" as name from postings group by 1 having sum(amount) <> 0`,
  'the held money does not add up for': bookAgainst(
    'held',
    'select -sum(amount) from "heldMoney" where "orgId" = organizations.id',
  ),
  'the refused cash does not add up for': bookAgainst(
    'unmatched',
    'select -sum(amount + "feesIncluded") from "refusedCash" where "orgId" = organizations.id and resolution is null',
  ),
  'the check fees do not add up for': bookAgainst(
    'fees',
    'select -sum(fee) from checks where "orgId" = organizations.id and "feePaid"',
  ),
};

/** Throws, and so undoes the whole upgrade, unless the journal agrees with every record that it was made from. */
export async function proveJournal(ddl: Ddl): Promise<void> {
  for (const [breach, query] of Object.entries(RULES)) {
    const rows = await readRows<{ name: string }>(ddl, `${query} limit ${SHOWN}`);
    if (rows.length === 0) continue;
    throw new Error(
      `The database was not upgraded, because ${breach} ${rows.map(({ name }) => name).join(', ')}. ` +
        'Nothing was changed. Run `lending verify` with release 0.1.0 to see what is wrong.',
    );
  }
}
