import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import { stampOf, takeBackup } from '../backup/service';
import { sqliteSource } from '../backup/sources';
import { databaseFile } from '../db/folder';
import { migrate } from '../db/migrate';
import { connect, type StoreLocation } from '../db/open';
import { refuseMoved } from '../db/purpose';
import { backupFolderOf } from './environment';

/** Brings an earlier release's database up to this one, on SQLite after a backup. Returns whether it had to. */
export async function upgradeDatabase(location: StoreLocation): Promise<boolean> {
  const { dataDir } = location;
  const store = connect(location);
  const backup = join(backupFolderOf(dataDir), `before-upgrade-${stampOf(new Date())}.db`);
  let begun = false;
  try {
    await migrate(store, async (tx) => {
      await refuseMoved(tx);
      if (store.engine === 'sqlite') {
        console.log(`Backing up to ${backup}`);
        // Inside the transaction, so that the backup holds every write that the upgrade will see.
        await takeBackup(sqliteSource(databaseFile(dataDir)), backup);
      }
      begun = true;
      console.log('Upgrading the database. A large one takes a few minutes.');
    }).catch(async (error: unknown) => {
      // Nothing changed, and a service that keeps restarting would fill the disk with copies.
      if (begun) await rm(backup, { force: true });
      throw error;
    });
    // Until a vacuum, PostgreSQL cannot answer from an index alone, and reports are several times slower.
    if (begun && store.engine === 'postgres') await sql`vacuum analyze`.execute(store.db);
    if (begun) console.log('The database is upgraded.');
    return begun;
  } finally {
    await store.close();
  }
}
