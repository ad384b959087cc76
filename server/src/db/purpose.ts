import type { Database } from 'better-sqlite3';
import { readSetting, writeSetting } from './settings';
import type { Store } from './store';
import type { Db } from './tables';

const MOVED = 'movedToPostgres';

/** Serving from the old copy as well would split the books in two. */
export function markMoved(database: Database): void {
  database.prepare('insert into settings (key, value) values (?, ?)').run(MOVED, 'true');
}

export async function refuseMoved(db: Db): Promise<void> {
  if (await readSetting(db, MOVED)) {
    throw new Error('The data in this folder has been moved to PostgreSQL. Set DATABASE_URL.');
  }
}

/** Marks a new database as the demo's or a live one, and refuses to use one as the other. */
export function claimDatabase(store: Store, purpose: 'demo' | 'live'): Promise<void> {
  return store.transact(async (tx) => {
    const claimed = await readSetting(tx, 'purpose');
    if (!claimed) await writeSetting(tx, 'purpose', purpose);
    else if (claimed !== purpose) {
      throw new Error(
        `This database holds ${claimed} data, and demo and live data never mix. Choose another with --data.`,
      );
    }
  });
}
