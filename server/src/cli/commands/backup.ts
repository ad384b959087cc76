import { statSync } from 'node:fs';
import { join } from 'node:path';
import { Command } from 'commander';
import { copyBackup } from '../../backup/copy';
import { describeRedo } from '../../backup/redo';
import { restoreBackup } from '../../backup/restore';
import { restoreDump } from '../../backup/restore-postgres';
import { stampOf, takeAndRecordBackup } from '../../backup/service';
import { systemClock } from '../../clock';
import { existingDatabaseFile } from '../../db/folder';
import { connect } from '../../db/open';
import { prepareRestored } from '../../features/operations/recovery/restored';
import {
  backupFolderOf,
  backupSourceOf,
  readCopyCommand,
  readPostgresAccess,
  withContext,
} from '../environment';
import { dataOption } from '../options';

export const backupCommand = new Command('backup')
  .description('copy the database to one checked file; the server may be running')
  .argument('[file]', 'a new file, or a folder to put one in (default: the backup folder)')
  .addOption(dataOption())
  .action(async (path: string | undefined, { data }: { data: string }) => {
    const postgres = readPostgresAccess();
    if (!postgres) existingDatabaseFile(data);
    // As it stands, whichever release it is from.
    const store = connect({ dataDir: data, databaseUrl: postgres?.databaseUrl });
    const source = backupSourceOf(store, data);
    const isFolder = !path || path.endsWith('/') || statSync(path, { throwIfNoEntry: false })?.isDirectory();
    const name = `lending-${stampOf(new Date())}.${source.extension}`;
    const target = isFolder ? join(path ?? backupFolderOf(data), name) : path;
    const [context, copy] = [{ store, clock: systemClock }, readCopyCommand()];
    try {
      await takeAndRecordBackup(context, source, target);
      console.log(`Backed up to ${target}`);
      if (copy) await copyBackup(context, copy, target).then(() => console.log('BACKUP_COMMAND copied it'));
    } finally {
      await store.close();
    }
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
  .option('--replace', 'set aside the SQLite database that is already there', false)
  .option('--despite-breaches', 'restore it even if its books do not add up', false)
  .action(async (backup: string, { data, ...choices }: RestoreOptions) => {
    const [postgres, now] = [readPostgresAccess(), new Date()];
    const { breaches, setAside, lenders, lost } = await (postgres
      ? restoreDump(postgres, backup, now)
      : restoreBackup({ backup, dataDir: data, now, ...choices }));
    for (const breach of breaches) console.log(breach);
    const place = postgres ? 'PostgreSQL' : data;
    console.log(`Restored into ${place}. Its books ${breaches.length === 0 ? 'add up' : 'do not add up'}.`);
    if (setAside) console.log(`The database that was there is kept as ${setAside}`);
    console.log(describeRedo(lenders, lost));
    if (breaches.length > 0 && !choices.despiteBreaches) process.exitCode = 1;
  });

export const afterRestoreCommand = new Command('after-restore')
  .description('make a database that was restored by other means safe to serve, as `restore` does')
  .addOption(dataOption())
  .action(({ data }: { data: string }) => {
    if (!readPostgresAccess()) existingDatabaseFile(data);
    return withContext(data, async ({ store, clock }) =>
      console.log(describeRedo(await prepareRestored(store, clock.now()))),
    );
  });
