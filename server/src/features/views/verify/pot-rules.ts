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

export function potBreaches(db: Db): Promise<string[]> {
  return balanceFaults(db);
}
