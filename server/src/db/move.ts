import type { Database } from 'better-sqlite3';
import { sql } from 'kysely';
import { recordTables } from './sqlite-file';
import type { Store } from './store';
import type { Db } from './tables';

const PARAMETERS_PER_INSERT = 10_000;

interface Column {
  name: string;
  type: string;
}

export interface MovedTable {
  table: string;
  rows: number;
}

async function copyRows(source: Database, tx: Db, table: string, columns: Column[]): Promise<void> {
  const names = sql.join(columns.map(({ name }) => sql.id(name)));
  let batch: unknown[][] = [];
  async function flush(): Promise<void> {
    if (batch.length === 0) return;
    const values = sql.join(batch.map((row) => sql`(${sql.join(row)})`));
    await sql`insert into ${sql.id(table)} (${names}) values ${values}`.execute(tx);
    batch = [];
  }
  // PostgreSQL reads SQLite's 0 and 1 as booleans, so no value needs converting.
  for (const row of source.prepare<[], unknown[]>(`select * from "${table}"`).raw().iterate()) {
    batch.push(row);
    if (batch.length * columns.length >= PARAMETERS_PER_INSERT) await flush();
  }
  await flush();
}

/** New records must be numbered after the copied ones. */
async function continueNumbering(tx: Db, table: string): Promise<void> {
  const { rows } = await sql<{ name: string }>`
    select column_name as name from information_schema.columns
    where table_schema = current_schema() and table_name = ${table} and is_identity = 'YES'`.execute(tx);
  for (const { name } of rows) {
    await sql`select setval(pg_get_serial_sequence(${`"${table}"`}, ${name}), max(${sql.id(name)}))
      from ${sql.id(table)}`.execute(tx);
  }
}

/** What both engines can add up for a column: its numbers, its trues, or the length of its text and bytes. */
function measureOf({ name, type }: Column): string {
  if (/^(text|blob)$/i.test(type)) return `sum(octet_length("${name}"))`;
  if (/^boolean$/i.test(type)) return `sum(cast("${name}" as integer))`;
  return /^real$/i.test(type) ? `sum(cast(round("${name}" * 10000) as bigint))` : `sum("${name}")`;
}

/** Throws unless the count and every column's total are equal on both sides. Returns the count. */
async function proveEqual(source: Database, tx: Db, table: string, columns: Column[]): Promise<number> {
  const measures = ['count(*)', ...columns.map(measureOf)];
  // As text, because a total may be past what a JavaScript number holds exactly.
  const query = `select ${measures.map((measure, index) => `cast(${measure} as text) as m${index}`).join(', ')} from "${table}"`;
  const before = source.prepare<[], Record<string, string>>(query).get() ?? {};
  const [after = {}] = (await sql.raw<Record<string, string>>(query).execute(tx)).rows;
  for (const [index, measure] of measures.entries()) {
    const [was, is] = [before[`m${index}`], after[`m${index}`]];
    if (was !== is)
      throw new Error(`Nothing was moved: in ${table}, ${measure} was ${was} but became ${is}.`);
  }
  return Number(before.m0);
}

/** Copies every record in one transaction, which commits only if the copy is proved equal. */
export function copyToPostgres(source: Database, target: Store): Promise<MovedTable[]> {
  return target.transact(async (tx) => {
    await sql`lock table organizations`.execute(tx);
    if (await tx.selectFrom('organizations').select('id').executeTakeFirst()) {
      throw new Error('That PostgreSQL database already holds a lender. Nothing was moved.');
    }
    // Left by a server that was tried on the empty database.
    await tx.deleteFrom('settings').execute();

    const moved: MovedTable[] = [];
    for (const table of recordTables(source).filter((name) => name !== 'migrations')) {
      const columns = source.pragma(`table_info("${table}")`) as Column[];
      await copyRows(source, tx, table, columns);
      await continueNumbering(tx, table);
      await sql`analyze ${sql.id(table)}`.execute(tx);
      moved.push({ table, rows: await proveEqual(source, tx, table, columns) });
    }
    return moved;
  });
}
