import { statSync } from 'node:fs';
import { join } from 'node:path';
import { Command } from 'commander';
import { existingDatabaseFile } from '../../db/folder';
import { restoreBackup } from '../../backup/restore';
import { stampOf, takeBackup } from '../../backup/service';
import { backupFolderOf, readEnvironment } from '../environment';
import { dataOption } from '../options';

function requireSqlite(postgresTool: string): void {
  if (readEnvironment().DATABASE_URL) {
    throw new Error(`DATABASE_URL is set, so the data is in PostgreSQL. Use its own ${postgresTool}.`);
  }
}

export const backupCommand = new Command('backup')
  .description('copy the SQLite database to one checked file; the server may be running')
  .argument('[file]', 'a new file, or a folder to put one in (default: the backup folder)')
  .addOption(dataOption())
  .action(async (path: string | undefined, { data }: { data: string }) => {
    requireSqlite('pg_dump');
    const isFolder = !path || path.endsWith('/') || statSync(path, { throwIfNoEntry: false })?.isDirectory();
    const target = isFolder ? join(path ?? backupFolderOf(data), `lending-${stampOf(new Date())}.db`) : path;
    await takeBackup(existingDatabaseFile(data), target);
    console.log(`Backed up to ${target}`);
  });

interface RestoreOptions {
  data: string;
  replace: boolean;
  despiteBreaches: boolean;
}

export const restoreCommand = new Command('restore')
  .description('verify a backup and make it the database; the server must be stopped')
  .argument('<file>', 'the backup')
  .addOption(dataOption())
  .option('--replace', 'set aside the database that is already there', false)
  .option('--despite-breaches', 'restore it even if its books do not add up', false)
  .action(async (backup: string, { data, ...choices }: RestoreOptions) => {
    requireSqlite('pg_restore');
    const { breaches, setAside } = await restoreBackup({
      backup,
      dataDir: data,
      now: new Date(),
      ...choices,
    });
    for (const breach of breaches) console.log(breach);
    console.log(`Restored into ${data}. Its books ${breaches.length === 0 ? 'add up' : 'do not add up'}.`);
    if (setAside) console.log(`The database that was there is kept as ${setAside}`);
  });
