import { sql } from 'kysely';
import type { Db } from '../../../db/tables';

/** Capital, an expense, opening cash or a transfer is in the journal once, and leaves nothing when it is reversed. */
export async function bookEntryBreaches(db: Db): Promise<string[]> {
  const { rows } = await sql<{ id: string; standing: number; posted: number }>`
    select * from (
      select id, case when "reversedAt" is null then amount else 0 end as standing,
        (select coalesce(sum(journal.amount), 0) from journal where "sourceId" = "bookEntries".id) as posted
      from "bookEntries"
    ) as entries where standing <> posted`.execute(db);
  return rows.map(
    ({ id, standing, posted }) => `Book entry ${id}: it stands at ${standing}, but the journal has ${posted}`,
  );
}
