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

/** Whatever version its tables have. */
export function connect({ dataDir, databaseUrl }: StoreLocation): Store {
  if (databaseUrl) return openPostgres(databaseUrl);
  prepareDataFolder(dataDir);
  return openSqlite(databaseFile(dataDir));
}

/** Makes the tables of an empty database. One from another release is refused untouched. */
export async function openStore(location: StoreLocation): Promise<Store> {
  const store = connect(location);
  try {
    await migrate(store, async (tx) => {
      await refuseMoved(tx);
      throw new Error(
        'The database is from an earlier release. Stop its servers, and run `lending migrate` with the same --data or DATABASE_URL.',
      );
    });
    await refuseMoved(store.db);
  } catch (error) {
    await store.close();
    throw error;
  }
  return store;
}
