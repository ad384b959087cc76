import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { migrate } from './migrate';
import { openPostgres } from './postgres';
import { openSqlite } from './sqlite';
import type { Store } from './store';

export interface StoreLocation {
  dataDir: string;
  /** PostgreSQL's address. Without it, the database is a SQLite file in `dataDir`. */
  databaseUrl?: string;
}

export async function openStore({ dataDir, databaseUrl }: StoreLocation): Promise<Store> {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const store = databaseUrl ? openPostgres(databaseUrl) : openSqlite(join(dataDir, 'lending.db'));
  try {
    await migrate(store);
  } catch (error) {
    await store.close();
    throw error;
  }
  return store;
}
