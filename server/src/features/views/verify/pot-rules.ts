import { POTS } from '@lending/core';
import { sql } from 'kysely';
import type { Db } from '../../../db/tables';

async function balanceFaults(db: Db): Promise<string[]> {
  const { rows } = await sql<{ clientId: string; pot: string; balance: number; posted: number }>`
    select "clientId", pot, sum(balance) as balance, sum(posted) as posted from (
      select "clientId", pot, balance, 0 as posted from pots
      union all
      select "clientId", book, 0, -amount from postings where "clientId" is not null and book in (${sql.join(POTS)})
    ) as money
    group by "clientId", pot having sum(balance) <> sum(posted) or sum(posted) < 0`.execute(db);
  return rows.map(
    ({ clientId, pot, balance, posted }) =>
      `Member ${clientId}: their ${pot} are ${balance}, but the ${pot} book has ${posted}`,
  );
}

/** What is set aside, against the withdrawals and transfers that wait. */
async function setAsideFaults(db: Db): Promise<string[]> {
  const withdrawals = POTS.map(
    (pot) =>
      sql`select "clientId", ${sql.lit(pot)}, 0, ${sql.ref(pot)} from payouts where status = 'pending' and "accountId" is null`,
  );
  const { rows } = await sql<{ clientId: string; pot: string; aside: number; waiting: number }>`
    select "clientId", pot, sum(aside) as aside, sum(waiting) as waiting from (
      select "clientId", pot, "setAside" as aside, 0 as waiting from pots where "setAside" <> 0
      union all select "clientId", pot, 0, amount from "potTransfers" where status = 'waiting'
      union all ${sql.join(withdrawals, sql` union all `)}
    ) as money
    group by "clientId", pot having sum(aside) <> sum(waiting)`.execute(db);
  return rows.map(
    ({ clientId, pot, aside, waiting }) =>
      `Member ${clientId}: ${aside} of their ${pot} is set aside, but ${waiting} is waiting`,
  );
}

/** A withdrawal is in the books for its gross exactly while it is sent, and had a second person behind it. */
async function withdrawalFaults(db: Db): Promise<string[]> {
  const { rows } = await sql<{ id: string; due: number; posted: number; approved: number }>`
    select * from (
      select id, case when status = 'sent' then gross else 0 end as due,
        (select coalesce(-sum(postings.amount), 0) from journal join postings on "entryNumber" = journal.number
          where "sourceId" = payouts.id and book = payouts.channel) as posted,
        case when "confirmedAt" is null or "approvedBy" <> coalesce("createdBy", '') then 1 else 0 end as approved
      from payouts where "accountId" is null
    ) as withdrawals where due <> posted or approved = 0`.execute(db);
  return rows.map(({ id, due, posted, approved }) =>
    approved
      ? `Withdrawal ${id}: ${due} was paid, but the books have ${posted}`
      : `Withdrawal ${id}: no second person approved it`,
  );
}

export async function potBreaches(db: Db): Promise<string[]> {
  return [...(await balanceFaults(db)), ...(await setAsideFaults(db)), ...(await withdrawalFaults(db))];
}
