import { Command } from 'commander';
import { databaseFile } from '../../db/folder';
import { claimDatabase } from '../../db/purpose';
import { dailyBackupJob } from '../../backup/job';
import { issueSetupLink } from '../../features/operations/setup/first-run';
import { startServer } from '../../server';
import type { Job } from '../../worker/job';
import { backupFolderOf, openContext, readEnvironment, readHttpLimits } from '../environment';
import { closeOnSignal, findWebDir, type ListenOptions, withListenOptions } from '../options';
import { upgradeDatabase } from '../upgrade';
import { showMessagesAsTheyWait } from './messages';

function backupJobs(dataDir: string): Job[] {
  const { DATABASE_URL, BACKUP_KEEP: keep } = readEnvironment();
  if (DATABASE_URL || keep === 0) return [];
  return [dailyBackupJob({ file: databaseFile(dataDir), folder: backupFolderOf(dataDir), keep })];
}

async function serve({ data, host, port }: ListenOptions): Promise<void> {
  await upgradeDatabase({ dataDir: data, databaseUrl: readEnvironment().DATABASE_URL });
  const context = await openContext(data);
  await claimDatabase(context.store, 'live');
  const setupPath = await issueSetupLink(context);
  const settings = { host, port, webDir: findWebDir(), ...readHttpLimits() };
  const server = await startServer(context, settings, backupJobs(data));
  server.worker.start();
  closeOnSignal(() => server.close().then(context.store.close));
  console.log(`Lending is ready at ${server.url}/app/`);
  if (setupPath) console.log(`Set up your organization at ${context.publicUrl ?? server.url}${setupPath}`);
  showMessagesAsTheyWait(context);
}

export const serveCommand = withListenOptions(new Command('serve'))
  .description('serve the API and the web app')
  .action(serve);
