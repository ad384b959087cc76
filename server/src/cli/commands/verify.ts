import { Command } from 'commander';
import type { Context } from '../../context';
import { existingDatabaseFile } from '../../db/folder';
import { findBreaches } from '../../features/views/verify/service';
import { readEnvironment, withContext } from '../environment';
import { dataOption } from '../options';

export async function reportBreaches(context: Pick<Context, 'store'>): Promise<void> {
  const breaches = await findBreaches(context);
  for (const breach of breaches) console.log(breach);
  console.log(breaches.length === 0 ? 'The books add up.' : `Breaches found: ${breaches.length}`);
  if (breaches.length > 0) process.exitCode = 1;
}

export const verifyCommand = new Command('verify')
  .description('check that the books add up, and name each breach; the server may be running')
  .addOption(dataOption())
  .action(({ data }: { data: string }) => {
    if (!readEnvironment().DATABASE_URL) existingDatabaseFile(data);
    return withContext(data, reportBreaches);
  });
