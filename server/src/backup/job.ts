import { existsSync } from 'node:fs';
import { readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { dayIn, MINUTE_MS } from '@lending/core';
import type { Context } from '../context';
import { readOutcome } from '../db/outcomes';
import type { Job } from '../worker/job';
import { copyBackup, type CopyCommand } from './copy';
import { removeUnfinished, takeAndRecordBackup } from './service';
import type { BackupSource } from './sources';

const DAILY_NAME = /^daily-\d{4}-\d\d-\d\d\.(db|dump)$/;

interface DailyBackups {
  source: BackupSource;
  folder: string;
  /** How many of the newest to keep. Backups made by hand are never removed. */
  keep: number;
  copy?: CopyCommand;
}

function todaysName({ clock }: Context, source: BackupSource): string {
  return `daily-${dayIn(clock.now(), 'UTC')}.${source.extension}`;
}

/** Tried again at each turn until it succeeds. The other machine being away does not make this one unhealthy. */
async function copyToday(context: Context, { source, folder, copy }: DailyBackups): Promise<void> {
  const file = join(folder, todaysName(context, source));
  if (!copy || !existsSync(file)) return;
  const [taken, copied] = [
    await readOutcome(context.store.db, 'taken'),
    await readOutcome(context.store.db, 'copied'),
  ];
  if (copied && copied.at >= (taken?.at ?? '')) return;
  await copyBackup(context, copy, file).catch((error: unknown) =>
    context.log.error({ err: error }, 'the backup was not copied'),
  );
}

async function backUpToday(context: Context, { source, folder, keep }: DailyBackups): Promise<void> {
  const name = todaysName(context, source);
  const target = join(folder, name);
  if (existsSync(target)) return;
  // An empty database, such as one started after a loss, must never push good backups out.
  if (!(await context.store.db.selectFrom('organizations').select('id').executeTakeFirst())) return;
  await takeAndRecordBackup(context, source, target);
  context.log.info({ file: target }, 'backup taken');

  // One named by a clock that ran ahead must not push them out either.
  const dailies = (await readdir(folder)).filter((other) => DAILY_NAME.test(other) && other <= name).sort();
  for (const old of dailies.slice(0, -keep)) await rm(join(folder, old));
  await removeUnfinished(folder);
}

/** One backup for each day in UTC, taken as soon as the server is running on that day and has a lender. */
export function dailyBackupJob(backups: DailyBackups): Job {
  return {
    name: 'backup',
    everyMs: 10 * MINUTE_MS,
    async run(context) {
      await backUpToday(context, backups).catch((error: unknown) => {
        // Servers on one PostgreSQL would all fail their health checks together, and a balancer would drop them all.
        if (context.store.engine === 'sqlite') throw error;
        context.log.error({ err: error }, 'the daily backup failed');
      });
      await copyToday(context, backups);
      return false;
    },
  };
}
