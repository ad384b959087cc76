import { PostgresAdapter, sql } from 'kysely';
import { prepared } from './prepared';
import type { Db } from './tables';

/** A counter in a row would make PostgreSQL's writers wait for each other's commits. SQLite's do anyway. */
export const hasSequences = (db: Db): boolean => db.getExecutor().adapter instanceof PostgresAdapter;

// The inner select hides the count from the planner, which would otherwise plan afresh for each call.
const selectNext = prepared((db, { name, count }: { name: string; count: number }) =>
  db
    .selectFrom(sql`generate_series(1, (select ${count}::integer))`.as('series'))
    .select(sql<number>`nextval(to_regclass(${name}))`.as('value'))
    .where(sql<boolean>`to_regclass(${name}) is not null`),
);

/** Empty where there is no such sequence. */
export async function nextInSequence(tx: Db, name: string, count: number): Promise<number[]> {
  return (await selectNext(tx, { name, count })).map(({ value }) => value);
}

export async function createSequence(tx: Db, name: string, first: number): Promise<void> {
  await sql`create sequence if not exists ${sql.id(name)} start ${sql.lit(first)}`.execute(tx);
}

export async function dropSequence(tx: Db, name: string): Promise<void> {
  await sql`drop sequence if exists ${sql.id(name)}`.execute(tx);
}
