import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pino } from 'pino';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startPostgres } from '../testing/postgres';
import { expectSafeRestore, runLendingOn } from '../testing/restore';
import { scratchLocation, serveForTest, startLenderOn } from '../testing/served';
import { dailyBackupJob } from './job';
import { postgresSource } from './sources';

let postgres;
beforeAll(async () => void (postgres = await startPostgres()));
afterAll(() => postgres.remove());

const refused = (message) => ({ status: 1, output: expect.stringContaining(message) });

test('a restore into PostgreSQL repeats nothing that was done after the backup', () =>
  expectSafeRestore(postgres.url));

test('a server on PostgreSQL takes the daily backup, which restores only whole and into an empty database', async () => {
  const { location, lend, demo } = await startLenderOn(postgres.url);
  await lend();
  await demo.context.store.db.deleteFrom('settings').where('key', '=', 'purpose').execute();
  await serveForTest(['serve', '--data', location.dataDir], { env: { DATABASE_URL: location.databaseUrl } });
  const folder = join(location.dataDir, 'backups');
  await expect
    .poll(() => existsSync(folder) && readdirSync(folder), { timeout: 60_000 })
    .toEqual([expect.stringMatching(/^daily-.*\.dump$/)]);

  const backup = join(folder, readdirSync(folder)[0]);
  const empty = await scratchLocation(postgres.url);
  writeFileSync(`${backup}.cut`, readFileSync(backup).subarray(0, -2000));
  expect(await runLendingOn(location, 'restore', backup)).toEqual(refused('has tables'));
  expect(await runLendingOn(empty, 'restore', `${backup}.cut`)).toEqual(refused('not a whole backup'));
  expect((await runLendingOn(empty, 'restore', backup)).output).toContain('Its books add up');
});

test('without pg_dump an administrator sees that backups fail, and the server stays healthy', async () => {
  const { location, admin, demo } = await startLenderOn(postgres.url);
  const source = postgresSource(demo.context.store.db, {
    databaseUrl: location.databaseUrl,
    env: { PATH: location.dataDir },
  });
  const job = dailyBackupJob({ source, folder: location.dataDir, keep: 2 });
  expect(await job.run({ ...demo.context, log: pino({ level: 'silent' }) })).toBe(false);
  expect((await admin.get('/server-status')).backup).toMatchObject({
    takenAt: null,
    overdue: true,
    failure: { message: expect.stringContaining('log') },
  });
});
