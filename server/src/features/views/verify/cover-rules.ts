import { sql } from 'kysely';
import type { Db } from '../../../db/tables';
import { coverDue } from '../../books/savings/cover';

/** Each member's part of each loan's cover, against where that loan stands. */
async function coverFaults(db: Db): Promise<string[]> {
  const rows = await db
    .selectFrom('covers')
    .innerJoin('applications', 'applications.id', 'covers.applicationId')
    .leftJoin('accounts', (join) =>
      join.onRef('accounts.applicationId', '=', 'applications.id').on('accounts.cancelledAt', 'is', null),
    )
    .selectAll('covers')
    .select([
      'applications.status',
      'applications.principal',
      'principalBalance',
      'accounts.status as accountStatus',
      'closedAs',
    ])
    .execute();
  return rows.flatMap((row) => {
    const { held } = coverDue(row, row);
    return held === row.held
      ? []
      : `Member ${row.clientId}: they hold ${row.held} for application ${row.applicationId}, which needs ${held}`;
  });
}

async function uncoveredLoans(db: Db): Promise<string[]> {
  const { rows } = await sql<{ id: string; principal: number; covered: number }>`
    select * from (
      select id, principal, (select coalesce(sum(amount), 0) from covers where "applicationId" = id) as covered
      from applications where "savingsMultiple" is not null and status in ('approved', 'disbursed')
    ) as loans where covered < principal`.execute(db);
  return rows.map(
    ({ id, principal, covered }) => `Application ${id}: deposits cover ${covered} of its ${principal}`,
  );
}

/** A lock is what the member's covers hold, as far as the pot reaches. */
async function lockFaults(db: Db): Promise<string[]> {
  const { rows } = await sql<{ clientId: string; pot: string; locked: number; held: number }>`
    select * from (
      select "clientId", pot, locked, balance - "setAside" as room,
        (select coalesce(sum(held), 0) from covers where covers."clientId" = pots."clientId" and pot = 'deposits') as held
      from pots
    ) as locks where locked <> case when held < room then held else room end`.execute(db);
  return rows.map(
    ({ clientId, pot, locked, held }) =>
      `Member ${clientId}: ${locked} of their ${pot} is locked, but their loans and pledges hold ${held}`,
  );
}

/** A return is in the books for its gross exactly while it is posted, and no month of a pot is paid twice. */
async function returnFaults(db: Db): Promise<string[]> {
  const { rows } = await sql<{
    id: string;
    due: number;
    posted: number;
    declared: number;
    lines: number;
    twice: number;
  }>`
    select * from (
      select id, case when status = 'posted' then gross else 0 end as due, coalesce(pool, gross) as declared,
        (select coalesce(sum(postings.amount), 0) from journal join postings on "entryNumber" = journal.number
          where "sourceId" = mine.id and book = 'member_returns') as posted,
        (select coalesce(sum(gross), 0) from "returnLines" where "returnNumber" = mine.number) as lines,
        (select count(*) from "memberReturns" as other
          where mine.status = 'posted' and other.status = 'posted' and other.number < mine.number
            and other."orgId" = mine."orgId" and other.pot = mine.pot
            and other."fromDay" <= mine."toDay" and other."toDay" >= mine."fromDay") as twice
      from "memberReturns" as mine
    ) as checked where due <> posted or lines <> declared or twice > 0`.execute(db);
  return rows.map(({ id, due, posted, declared, lines, twice }) => {
    if (twice > 0) return `Return ${id}: an earlier return paid some of its months`;
    return due === posted
      ? `Return ${id}: its members' figures add up to ${lines}, not ${declared}`
      : `Return ${id}: ${due} was paid, but the books have ${posted}`;
  });
}

export async function coverBreaches(db: Db): Promise<string[]> {
  return [
    ...(await coverFaults(db)),
    ...(await uncoveredLoans(db)),
    ...(await lockFaults(db)),
    ...(await returnFaults(db)),
  ];
}
