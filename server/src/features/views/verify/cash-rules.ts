import { sql } from 'kysely';
import type { Db } from '../../../db/tables';

/** Each cash payment is on its taker's record for what was taken, or for nothing once it is reversed. */
async function paymentFaults(db: Db): Promise<string[]> {
  const { rows } = await sql<{ id: string; taken: number; expected: number }>`
    select * from (
      select id, case when "reversedAt" is null then amount + "feesIncluded" else 0 end as taken,
        (select coalesce(sum(amount), 0) from "cashMovements" where "sourceId" = payments.id and "staffId" = "recordedBy") as expected
      from payments where channel = 'cash' and purpose is distinct from 'returned'
    ) as cash where taken <> expected`.execute(db);
  return rows.map(
    ({ id, taken, expected }) =>
      `Cash payment ${id}: ${taken} was taken, but ${expected} is expected from its taker`,
  );
}

/** What counts took in is either handed over or carried forward. */
async function holderFaults(db: Db): Promise<string[]> {
  const { rows } = await sql<{ staffId: string; missing: number }>`
    select "staffId", sum(amount) as missing from (
      select "staffId", amount from "cashMovements" where "countId" is not null
      union all select "staffId", -amount from "cashMovements" where kind = 'difference'
      union all select "staffId", -counted from "cashCounts"
    ) as cash group by "staffId" having sum(amount) <> 0`.execute(db);
  return rows.map(
    ({ staffId, missing }) =>
      `Staff member ${staffId}: ${missing} of their cash was neither counted nor carried forward`,
  );
}

export async function cashBreaches(db: Db): Promise<string[]> {
  return [...(await paymentFaults(db)), ...(await holderFaults(db))];
}
