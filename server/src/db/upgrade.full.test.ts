import { statSync } from 'node:fs';
import { sql } from 'kysely';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { launch, runLending } from '../testing/command';
import { firstReleaseDatabase } from '../testing/first-release';
import { startPostgres } from '../testing/postgres';
import { scratchLocation } from '../testing/served';
import { databaseFile } from './folder';
import { connect } from './open';

let postgres;
beforeAll(async () => void (postgres = await startPostgres()));
afterAll(() => postgres.remove());

const OLD_TABLES = [
  'migrations',
  'accounts',
  'instalments',
  'payments',
  'ledger',
  'heldMoney',
  'clients',
  'audit',
];

/** Triggers that hold the upgrade still once it has written part of the journal, and how to tell that it is there. */
const STALLS = {
  sqlite: {
    // The ballast pushes uncommitted pages out to the log on disk.
    add: [
      'create table ballast (bytes blob)',
      'create view endless as with recursive run(n) as (select 1 union all select n + 1 from run) select n from run',
      `create trigger stall after update of "entryNumber" on payments begin
        insert into ballast values (zeroblob(40000000)); select count(*) from endless; end`,
    ],
    reached: async ({ dataDir }) => statSync(`${databaseFile(dataDir)}-wal`).size > 20_000_000,
    remove: ['drop trigger stall', 'drop view endless', 'drop table ballast'],
  },
  postgres: {
    add: [
      `create function stall() returns trigger language plpgsql as $$ begin
        if to_jsonb(new) ->> 'entryNumber' is not null then
          perform pg_sleep(600);
        end if; return new; end $$`,
      'create trigger stall after update on payments for each row execute function stall()',
    ],
    reached: async (_, rowsOf) =>
      (await rowsOf(`select 1 from pg_stat_activity where wait_event = 'PgSleep'`)).length > 0,
    remove: ['drop function stall cascade'],
  },
};

test.each(['sqlite', 'postgres'])(
  'an upgrade killed halfway on %s leaves the old data whole',
  async (engine) => {
    const location = await firstReleaseDatabase(
      'version-1-history.sql',
      engine === 'sqlite' ? engine : postgres.url,
    );
    const [data, options] = [
      ['--data', location.dataDir],
      { env: { DATABASE_URL: location.databaseUrl ?? '' } },
    ];
    const store = connect(location);
    onTestFinished(store.close);
    const rowsOf = async (query) => (await sql.raw(query).execute(store.db)).rows;
    const oldData = () =>
      Promise.all(OLD_TABLES.map((table) => rowsOf(`select * from "${table}" order by 1`)));
    const before = await oldData();

    const stall = STALLS[engine];
    for (const statement of stall.add) await rowsOf(statement);
    const { child, ended } = launch(['migrate', ...data], options);
    onTestFinished(() => void child.kill('SIGKILL'));
    await expect.poll(() => stall.reached(location, rowsOf), { timeout: 120_000 }).toBe(true);
    child.kill('SIGKILL');
    await ended;
    if (engine === 'postgres')
      await rowsOf(`select pg_cancel_backend(pid) from pg_stat_activity where wait_event = 'PgSleep'`);
    for (const statement of stall.remove) await rowsOf(statement);

    expect(await oldData()).toEqual(before);
    expect((await runLending(['migrate', ...data], options)).status).toBe(0);
    expect((await runLending(['verify', ...data], options)).status).toBe(0);
  },
);

test('an upgraded database moves to PostgreSQL, and an earlier one is told to upgrade first', async () => {
  const { dataDir } = await firstReleaseDatabase('version-1-history.sql', 'sqlite');
  const { databaseUrl } = await scratchLocation(postgres.url);
  const move = () =>
    runLending(['move-to-postgres', '--data', dataDir], { env: { DATABASE_URL: databaseUrl } });
  expect(await move()).toEqual({ status: 1, output: expect.stringContaining('lending migrate') });
  await runLending(['migrate', '--data', dataDir]);
  expect(await move()).toEqual({ status: 0, output: expect.stringMatching(/journal[^]*books add up/) });
});
