import { accountNoOf } from '@lending/core';
import { sql } from 'kysely';
import type { Db } from '../../../db/tables';

/** Each query gives the `number` of an account that breaks the rule, and the two figures that should agree. */
const RULES = [
  {
    says: 'its unpaid penalties are {found}, but those added, less waivers and payments, give {expected}',
    query: sql`
      select number, "penaltiesDue" as found,
        (select coalesce(sum(amount - waived), 0) from penalties where "accountNumber" = accounts.number) + (
          select coalesce(sum(postings.amount), 0) from journal join postings on "entryNumber" = journal.number
          where "accountNumber" = accounts.number and book = 'penalties'
        ) as expected
      from accounts
      where coalesce("closedAs", 'repaid') in ('repaid', 'paid_off')
        and ("penaltiesDue" <> 0 or number in (select "accountNumber" from penalties))`,
  },
  {
    says: 'one of its penalties is {found}, but the journal gives {expected}',
    query: sql`
      select "accountNumber" as number, amount as found,
        (select coalesce(sum("balanceChange"), 0) from journal where "sourceId" = penalties.id) as expected
      from penalties`,
  },
  {
    says: 'its penalties come to {found}, which is more than its principal of {expected}',
    query: sql`
      select number, sum(amount) as found, principal as expected
      from accounts join penalties on "accountNumber" = number group by number having sum(amount) > principal`,
  },
  {
    says: 'one of its changes moves the balance by {found}, but the journal gives {expected}',
    query: sql`
      select "accountNumber" as number, case when "undoneOn" is null then "balanceAfter" - "balanceBefore" else 0 end as found,
        (select coalesce(sum("balanceChange"), 0) from journal where "loanChanges"."entryNumber" in (number, reverses)
          and "accountNumber" = "loanChanges"."accountNumber") as expected
      from "loanChanges"`,
  },
  {
    says: '{found} can still be recovered, but what was written off, less recoveries, is {expected}',
    query: sql`
      select number, recoverable as found, (
          select coalesce(sum("balanceBefore"), 0) from "loanChanges"
          where "accountNumber" = accounts.number and kind = 'write_off' and "undoneOn" is null
        ) - (
          select coalesce(sum(amount), 0) from journal
          where "accountNumber" = accounts.number and kind in ('recovery', 'recovery_reversed')
        ) as expected
      from accounts where recoverable <> 0 or "closedAs" = 'written_off'`,
  },
  {
    says: '{found} can still be recovered, which is below {expected}',
    query: sql`select number, recoverable as found, 0 as expected from accounts where recoverable < 0`,
  },
];

export async function loanChangeBreaches(db: Db): Promise<string[]> {
  const breaches: string[] = [];
  for (const { says, query } of RULES) {
    const { rows } = await sql<Record<'number' | 'found' | 'expected', number>>`
      select * from (${query}) as checked where found <> expected order by number`.execute(db);
    for (const { number, found, expected } of rows) {
      const fault = says.replace('{found}', String(found)).replace('{expected}', String(expected));
      breaches.push(`Account ${accountNoOf(number)}: ${fault}`);
    }
  }
  return breaches;
}
