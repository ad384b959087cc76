import type { Database, Statement } from 'better-sqlite3';
import type { QueryResult } from 'kysely';

/**
 * Runs SQL through cached statements, and turns booleans into SQLite's 0 and 1 and back.
 * The reader thread is started from this function's text, so it may use nothing from outside itself.
 */
export function createRunner(
  database: Database,
): (sql: string, parameters: readonly unknown[]) => QueryResult<unknown> {
  const cacheSize = 1000;
  const cache = new Map<string, { statement: Statement; booleans: string[] }>();

  return (sql, parameters) => {
    // SQLite has already rolled back after some faults, a full disk among them.
    if (sql === 'rollback' && !database.inTransaction) return { rows: [] };
    let prepared = cache.get(sql);
    if (!prepared) {
      const statement = database.prepare(sql);
      const columns = statement.reader ? statement.columns() : [];
      prepared = {
        statement,
        booleans: columns.filter(({ type }) => type?.toLowerCase() === 'boolean').map(({ name }) => name),
      };
      if (cache.size === cacheSize) cache.clear();
      cache.set(sql, prepared);
    }
    const values = parameters.map((value) => (typeof value === 'boolean' ? Number(value) : value));
    if (!prepared.statement.reader) {
      return { rows: [], numAffectedRows: BigInt(prepared.statement.run(values).changes) };
    }
    const rows = prepared.statement.all(values) as Record<string, unknown>[];
    for (const name of prepared.booleans) {
      for (const row of rows) row[name] = row[name] === null ? null : row[name] === 1;
    }
    return { rows };
  };
}
