import { sql } from 'kysely';
import { migrate } from '../db/migrate';
import { openPostgres } from '../db/postgres';
import { checkDump, loadDump, type PostgresAccess } from '../db/postgres-tools';
import { prepareRestored } from '../features/operations/recovery/restored';
import { findBreaches } from '../features/views/verify/service';
import { notWhole, type Restored } from './restore';

async function requireEmpty(databaseUrl: string): Promise<void> {
  const store = openPostgres(databaseUrl);
  const tables = sql`select 1 from pg_tables where schemaname = current_schema()`;
  const { rows } = await tables.execute(store.db).finally(store.close);
  if (rows.length > 0)
    throw new Error('The database at DATABASE_URL has tables. Create an empty one to restore into.');
}

/** It overwrites nothing, so books that do not add up are reported and not refused. */
export async function restoreDump(access: PostgresAccess, backup: string, now: Date): Promise<Restored> {
  await requireEmpty(access.databaseUrl);
  await checkDump(access, backup).catch(notWhole(backup));
  await loadDump(access, backup);
  const store = openPostgres(access.databaseUrl);
  try {
    await migrate(store);
    const lenders = await prepareRestored(store, now);
    // Until a vacuum, PostgreSQL cannot answer from an index alone, and it has no figures to plan by.
    await sql`vacuum analyze`.execute(store.db);
    return { lenders, breaches: await findBreaches({ store }), lost: [], setAside: null };
  } finally {
    await store.close();
  }
}
