import { PostgresAdapter, sql } from 'kysely';
import { prepared } from './prepared';
import type { Db } from './tables';

const takeLocks = prepared((tx, { space, list }: { space: string; list: string }) => ({
  compile: () =>
    sql`select pg_advisory_xact_lock(hashtext(${space}), hashtext(key))
      from json_array_elements_text(${list}::json) as key`.compile(tx),
}));

/** Holds these keys until the transaction ends, whether or not any row has them yet. SQLite's writers take turns anyway. */
export async function lockKeys(tx: Db, space: string, keys: readonly string[]): Promise<void> {
  if (!(tx.getExecutor().adapter instanceof PostgresAdapter)) return;
  await takeLocks(tx, { space, list: JSON.stringify(keys.toSorted()) });
}
