import { existsSync } from 'node:fs';
import { readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { dayIn, MINUTE_MS } from '@lending/core';
import type { Job } from '../worker/job';
import { removeUnfinished, takeBackup } from './service';

const DAILY_NAME = /^daily-\d{4}-\d\d-\d\d\.db$/;

interface DailyBackups {
  file: string;
  folder: string;
  /** How many of the newest to keep. Backups made by hand are never removed. */
  keep: number;
}

/** One backup for each day in UTC, taken as soon as the server is running on that day and has a lender. */
export function dailyBackupJob({ file, folder, keep }: DailyBackups): Job {
  return {
    name: 'backup',
    everyMs: 10 * MINUTE_MS,
    async run({ clock, log, store }) {
      const target = join(folder, `daily-${dayIn(clock.now(), 'UTC')}.db`);
      if (existsSync(target)) return false;
      // An empty database, such as one started after a loss, must never push good backups out.
      if (!(await store.db.selectFrom('organizations').select('id').executeTakeFirst())) return false;
      await takeBackup(file, target);
      log.info({ file: target }, 'backup taken');

      const dailies = (await readdir(folder)).filter((name) => DAILY_NAME.test(name)).sort();
      for (const name of dailies.slice(0, -keep)) await rm(join(folder, name));
      await removeUnfinished(folder);
      return false;
    },
  };
}
