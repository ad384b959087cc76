import { PostgresAdapter, sql } from 'kysely';
import type { Db } from './tables';

/** Holds these keys until the transaction ends, whether or not any row has them yet. SQLite's writers take turns anyway. */
export async function lockKeys(tx: Db, space: string, keys: readonly string[]): Promise<void> {
  if (!(tx.getExecutor().adapter instanceof PostgresAdapter)) return;
  await sql`select pg_advisory_xact_lock(hashtext(${space}), hashtext(key))
    from json_array_elements_text(${JSON.stringify(keys.toSorted())}::json) as key`.execute(tx);
}
