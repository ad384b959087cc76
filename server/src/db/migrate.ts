import { sql } from 'kysely';
import { type Ddl, ddlFor } from './ddl';
import { firstRelease } from './migrations/001-first-release';
import { secondRelease } from './migrations/002-second-release';
import type { Store } from './store';

/** A database's version is the number of these that it has run. A released migration never changes. */
const MIGRATIONS: ((ddl: Ddl) => Promise<void>)[] = [firstRelease, secondRelease];

const MIGRATION_LOCK = 5_363_464;

/** Brings the database up to this release in one transaction, once even when servers start together. */
export async function migrate(store: Store): Promise<void> {
  await store.transact(async (tx) => {
    if (store.engine === 'postgres') await sql`select pg_advisory_xact_lock(${MIGRATION_LOCK})`.execute(tx);
    await sql`create table if not exists migrations (version integer primary key)`.execute(tx);
    const { rows } = await sql<{
      version: number | null;
    }>`select max(version) as version from migrations`.execute(tx);
    const version = rows[0]?.version ?? 0;
    if (version > MIGRATIONS.length) {
      throw new Error(`The database is from a newer release (version ${version}). Upgrade this program.`);
    }
    for (const [index, migration] of MIGRATIONS.entries()) {
      if (index < version) continue;
      await migration(ddlFor(tx, store.engine));
      await sql`insert into migrations (version) values (${index + 1})`.execute(tx);
    }
  });
}
