import { type Insertable, type InsertQueryBuilder, type InsertResult, SqliteAdapter, sql } from 'kysely';
import type { Db, Tables } from './tables';

/**
 * An insert of many rows that all have the first one's fields. They travel as one JSON value, so the statement is
 * short, is prepared once whatever their number, and meets no limit on parameters.
 */
export function insertMany<T extends keyof Tables>(
  tx: Db,
  table: T,
  rows: readonly Insertable<Tables[T]>[],
): InsertQueryBuilder<Tables, T, InsertResult> {
  const columns = Object.keys(rows[0] ?? {}) as (keyof Tables[T] & string)[];
  const values =
    tx.getExecutor().adapter instanceof SqliteAdapter
      ? sql`select ${sql.raw(columns.map((_, index) => `value ->> ${index}`).join())}
          from jsonb_each(${JSON.stringify(rows.map((row) => columns.map((name) => row[name as keyof typeof row])))})`
      : sql`select ${sql.join(columns.map((name) => sql.id(name)))}
          from json_populate_recordset(null::${sql.id(table)}, ${JSON.stringify(rows)})`;
  return tx.insertInto(table).columns(columns).expression(values);
}
