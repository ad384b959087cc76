import { databaseFile, prepareDataFolder } from './folder';
import { migrate } from './migrate';
import { openPostgres } from './postgres';
import { refuseMoved } from './purpose';
import { openSqlite } from './sqlite';
import type { Store } from './store';

export interface StoreLocation {
  dataDir: string;
  /** PostgreSQL's address. Without it, the database is a SQLite file in `dataDir`. */
  databaseUrl?: string;
}

/** Brings a newly opened store to this release's version, or closes it and says why it cannot be used. */
export async function migrated(store: Store): Promise<Store> {
  try {
    await migrate(store);
    await refuseMoved(store.db);
  } catch (error) {
    await store.close();
    throw error;
  }
  return store;
}

export async function openStore({ dataDir, databaseUrl }: StoreLocation): Promise<Store> {
  if (databaseUrl) return migrated(openPostgres(databaseUrl));
  prepareDataFolder(dataDir);
  return migrated(openSqlite(databaseFile(dataDir)));
}
