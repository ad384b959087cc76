import { existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { codeOf } from '../db/faults';
import { databaseFile, prepareDataFolder } from '../db/folder';
import { migrate } from '../db/migrate';
import { refuseMoved } from '../db/purpose';
import { openSqlite } from '../db/sqlite';
import { checkDatabaseFile, copyDatabase, openAlone } from '../db/sqlite-file';
import { prepareRestored, type RestoredLender } from '../features/operations/recovery/restored';
import { findBreaches } from '../features/views/verify/service';
import { listLost } from './lost';
import { putInPlace, stampOf } from './service';

/** SQLite keeps recent commits beside the database, and would apply them to whatever file has its name. */
const PARTS = ['', '-wal', '-shm'];

interface Restore {
  backup: string;
  dataDir: string;
  replace: boolean;
  despiteBreaches: boolean;
  now: Date;
}

export interface Restored {
  lenders: RestoredLender[];
  breaches: string[];
  /** What the replaced database held that the backup does not, where it can still be read. */
  lost: string[];
  /** Where the database that was there has gone. */
  setAside: string | null;
}

function requireUnused(file: string): void {
  try {
    openAlone(file).close();
  } catch (error) {
    // A damaged database is the usual reason to restore.
    if (!/^SQLITE_(NOTADB|CORRUPT)/.test(codeOf(error))) throw error;
  }
}

async function removeParts(file: string): Promise<void> {
  for (const part of PARTS) await rm(file + part, { force: true });
}

export const notWhole =
  (backup: string) =>
  (error: Error): never => {
    throw new Error(`${backup} is not a whole backup (${error.message}). Nothing was changed.`);
  };

async function prepareCopy(
  { backup, despiteBreaches, now }: Restore,
  copy: string,
): Promise<Pick<Restored, 'breaches' | 'lenders'>> {
  await checkDatabaseFile(backup).catch(notWhole(backup));
  await copyDatabase(backup, copy);
  const store = openSqlite(copy);
  try {
    await refuseMoved(store.db);
    // Only this release's tables can be verified. The backup itself stays as it is.
    await migrate(store);
    const breaches = await findBreaches({ store });
    if (breaches.length > 0 && !despiteBreaches) {
      const advice = 'Nothing was changed. Try an earlier backup, or add --despite-breaches.';
      throw new Error([...breaches, `The books in this backup do not add up. ${advice}`].join('\n'));
    }
    return { breaches, lenders: await prepareRestored(store, now) };
  } finally {
    await store.close();
  }
}

/** Checks a copy of the backup first, and deletes nothing: a database that it replaces is set aside. */
export async function restoreBackup(restore: Restore): Promise<Restored> {
  const { backup, dataDir, replace, now } = restore;
  if (!existsSync(backup)) throw new Error(`There is no file at ${backup}.`);
  prepareDataFolder(dataDir);
  const file = databaseFile(dataDir);
  const occupied = existsSync(file);
  if (occupied && !replace) {
    throw new Error(
      `${dataDir} already holds a database. Add --replace to set it aside, or use another --data.`,
    );
  }

  const copy = `${file}.restoring`;
  await removeParts(copy);
  try {
    const prepared = await prepareCopy(restore, copy);
    if (occupied) requireUnused(file);
    const lost = occupied ? listLost(copy, file) : [];
    const aside = `${file}.replaced-${stampOf(now)}`;
    for (const part of PARTS) if (existsSync(file + part)) await rename(file + part, aside + part);
    await putInPlace(copy, file);
    return { ...prepared, lost, setAside: occupied ? aside : null };
  } finally {
    await removeParts(copy);
  }
}
