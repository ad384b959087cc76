import { Command } from 'commander';
import type { Store } from '../../db/store';
import { claimDatabase } from '../../db/purpose';
import { dailyBackupJob } from '../../backup/job';
import { dailyVerifyJob } from '../../backup/verify-job';
import { issueSetupLink } from '../../features/operations/setup/first-run';
import { startServer } from '../../server';
import type { Job } from '../../worker/job';
import {
  backupFolderOf,
  backupSourceOf,
  openContext,
  readCopyCommand,
  readEnvironment,
  readHttpLimits,
} from '../environment';
import { closeOnSignal, findWebDir, type ListenOptions, withListenOptions } from '../options';
import { upgradeDatabase } from '../upgrade';
import { showMessagesAsTheyWait } from './messages';

function backupJobs(store: Store, dataDir: string): Job[] {
  const keep = readEnvironment().BACKUP_KEEP;
  if (keep === 0) return [];
  return [
    dailyBackupJob({
      source: backupSourceOf(store, dataDir),
      folder: backupFolderOf(dataDir),
      keep,
      copy: readCopyCommand(),
    }),
  ];
}

async function serve({ data, host, port }: ListenOptions): Promise<void> {
  await upgradeDatabase({ dataDir: data, databaseUrl: readEnvironment().DATABASE_URL });
  const context = await openContext(data);
  await claimDatabase(context.store, 'live');
  const setupPath = await issueSetupLink(context);
  const settings = { host, port, webDir: findWebDir(), ...readHttpLimits() };
  const server = await startServer(context, settings, [...backupJobs(context.store, data), dailyVerifyJob]);
  server.worker.start();
  closeOnSignal(() => server.close().then(context.store.close));
  console.log(`Lending is ready at ${server.url}/app/`);
  if (setupPath) console.log(`Set up your organization at ${context.publicUrl ?? server.url}${setupPath}`);
  showMessagesAsTheyWait(context);
}

export const serveCommand = withListenOptions(new Command('serve'))
  .description('serve the API and the web app')
  .action(serve);
