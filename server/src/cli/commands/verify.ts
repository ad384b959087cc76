import { Command } from 'commander';
import { verifyAndRecord } from '../../backup/verify-job';
import type { Context } from '../../context';
import { existingDatabaseFile } from '../../db/folder';
import { readSetting } from '../../db/settings';
import { listOrganizations } from '../../features/base/organizations/queries';
import { findFutureEntries } from '../../features/views/health/status';
import { readEnvironment, withContext } from '../environment';
import { dataOption } from '../options';

export function reportBreaches(breaches: string[]): void {
  for (const breach of breaches) console.log(breach);
  console.log(breaches.length === 0 ? 'The books add up.' : `Breaches found: ${breaches.length}`);
  if (breaches.length > 0) process.exitCode = 1;
}

/** They break no rule and cannot be edited, so they do not fail the check. The demo's clock runs ahead on purpose. */
async function reportFutureEntries({ store, clock }: Context): Promise<void> {
  if ((await readSetting(store.db, 'purpose')) !== 'live') return;
  for (const { id, name } of await listOrganizations(store.db)) {
    const { count, latestAt } = await findFutureEntries(store.reader, id, clock.now());
    if (count > 0)
      console.log(
        `${name}: entries dated in the future: ${count}, up to ${latestAt}. Check this server's clock.`,
      );
  }
}

export const verifyCommand = new Command('verify')
  .description('check that the books add up, and name each breach; the server may be running')
  .addOption(dataOption())
  .action(({ data }: { data: string }) => {
    if (!readEnvironment().DATABASE_URL) existingDatabaseFile(data);
    return withContext(data, (context) =>
      reportFutureEntries(context)
        .then(() => verifyAndRecord(context))
        .then(reportBreaches),
    );
  });
