import { readFileSync } from 'node:fs';
import Database from 'better-sqlite3';
import { sql } from 'kysely';
import { ddlFor } from '../db/ddl';
import { databaseFile } from '../db/folder';
import { firstRelease } from '../db/migrations/001-first-release';
import { copyToPostgres } from '../db/move';
import { connect, type StoreLocation } from '../db/open';
import { scratchLocation } from './served';

export function readSample(name: string): string {
  return readFileSync(new URL(`../db/samples/${name}`, import.meta.url), 'utf8');
}

/** A database as the first release left it, on the run's engine unless another is named. */
export async function firstReleaseDatabase(
  sample: string,
  serverUrl?: string | 'sqlite',
): Promise<StoreLocation> {
  const location = await scratchLocation(serverUrl);
  const source = new Database(location.databaseUrl ? ':memory:' : databaseFile(location.dataDir));
  source.exec(readSample(sample));
  if (location.databaseUrl) {
    const store = connect(location);
    await store.transact((tx) => firstRelease(ddlFor(tx, 'postgres')));
    await sql`create table migrations (version integer primary key); insert into migrations values (1)`.execute(
      store.db,
    );
    await copyToPostgres(source, store).finally(store.close);
  }
  source.close();
  return location;
}
