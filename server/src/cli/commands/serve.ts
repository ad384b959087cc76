import { Command } from 'commander';
import { databaseFile } from '../../db/folder';
import { claimDatabase } from '../../db/purpose';
import { dailyBackupJob } from '../../features/backup/job';
import { startServer } from '../../server';
import type { Job } from '../../worker/job';
import { backupFolderOf, openContext, readEnvironment } from '../environment';
import { closeOnSignal, findWebDir, type ListenOptions, withListenOptions } from '../options';

function backupJobs(dataDir: string): Job[] {
  const { DATABASE_URL, BACKUP_KEEP: keep } = readEnvironment();
  if (DATABASE_URL || keep === 0) return [];
  return [dailyBackupJob({ file: databaseFile(dataDir), folder: backupFolderOf(dataDir), keep })];
}

async function serve({ data, host, port }: ListenOptions): Promise<void> {
  const context = await openContext(data);
  await claimDatabase(context.store, 'live');
  const server = await startServer(context, { host, port, webDir: findWebDir() }, backupJobs(data));
  server.worker.start();
  closeOnSignal(() => server.close().then(context.store.close));
  console.log(`Lending is ready at ${server.url}/app/`);
}

export const serveCommand = withListenOptions(new Command('serve'))
  .description('serve the API and the web app')
  .action(serve);
