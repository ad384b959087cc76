import { sql } from 'kysely';
import type { Ddl } from '../../../ddl';

export type Values = Record<string, string | number | null>;

const PAGE = 10_000;

export async function readRows<T>({ db }: Ddl, query: string): Promise<T[]> {
  return (await sql.raw<T>(query).execute(db)).rows;
}

/** Conditions on `column` that between them take in every number of the table, lowest first. */
export async function pagesOf(ddl: Ddl, table: string): Promise<((column: string) => string)[]> {
  const [row] = await readRows<{ last: number | null }>(ddl, `select max(number) as last from ${table}`);
  return Array.from(
    { length: Math.ceil((row?.last ?? 0) / PAGE) },
    (_, page) => (column) => `${column} between ${page * PAGE + 1} and ${(page + 1) * PAGE}`,
  );
}

const quoted = (name: string): string => `"${name}"`;

/** Runs a statement that reads `rows` from `source`, a query with the first row's columns. */
async function runWith(
  { db, engine }: Ddl,
  table: string,
  rows: Values[],
  around: (columns: string[]) => [before: string, after: string],
): Promise<void> {
  if (!rows[0]) return;
  const names = Object.keys(rows[0]);
  const columns = names.map(quoted);
  const source =
    engine === 'sqlite'
      ? sql`select ${sql.raw(columns.map((column, index) => `value ->> ${index} as ${column}`).join())}
          from jsonb_each(${JSON.stringify(rows.map((row) => names.map((name) => row[name])))})`
      : sql`select ${sql.raw(columns.join())} from json_populate_recordset(null::${sql.id(table)}, ${JSON.stringify(rows)})`;
  const [before, after] = around(columns);
  await sql`${sql.raw(before)} ${source} ${sql.raw(after)}`.execute(db);
}

export function insertRows(ddl: Ddl, table: string, rows: Values[]): Promise<void> {
  return runWith(ddl, table, rows, (columns) => [`insert into "${table}" (${columns.join()})`, '']);
}

/** Each row holds the columns of `key`, and those to set. */
export function updateRows(ddl: Ddl, table: string, key: string[], rows: Values[]): Promise<void> {
  const keys = key.map(quoted);
  return runWith(ddl, table, rows, (columns) => {
    const edits = columns.filter((column) => !keys.includes(column)).map((name) => `${name} = fresh.${name}`);
    const matches = keys.map((name) => `"${table}".${name} = fresh.${name}`);
    return [`update "${table}" set ${edits.join()} from (`, `) as fresh where ${matches.join(' and ')}`];
  });
}
