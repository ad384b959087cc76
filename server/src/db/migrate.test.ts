import { readFileSync } from 'node:fs';
import Database from 'better-sqlite3';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { findBreaches } from '../features/views/verify/service';
import { runLending } from '../testing/command';
import { scratchLocation, serveForTest } from '../testing/served';
import { databaseFile } from './folder';
import { openStore } from './open';

async function open(location) {
  const store = await openStore(location);
  onTestFinished(store.close);
  return store;
}

const rowsOf = async (store, query) => (await sql.raw(query).execute(store.db)).rows;

test('servers that start together on an empty database all come up', async () => {
  const { dataDir, databaseUrl = '' } = await scratchLocation();
  const start = () => serveForTest(['serve', '--data', dataDir], { env: { DATABASE_URL: databaseUrl } });
  await Promise.all([start(), start(), start()]);
  const store = await open({ dataDir, databaseUrl });
  expect(await rowsOf(store, 'select count(*) as runs from migrations where version = 1')).toEqual([
    { runs: 1 },
  ]);
});

test('a database from a newer release is refused untouched', async () => {
  const { dataDir, databaseUrl = '' } = await scratchLocation();
  const store = await open({ dataDir, databaseUrl });
  await rowsOf(store, 'insert into migrations (version) values (999)');

  const outcome = await runLending(['serve', '--port', '0', '--data', dataDir], {
    env: { DATABASE_URL: databaseUrl },
  });
  expect(outcome).toEqual({ status: 1, output: expect.stringContaining('newer release') });
  expect(await rowsOf(store, 'select max(version) as version from migrations')).toEqual([{ version: 999 }]);
  expect(await rowsOf(store, 'select * from settings')).toEqual([]);
});

test('a database stored by the first release opens, adds up, and has the shape of a new one', async () => {
  const location = await scratchLocation('sqlite');
  new Database(databaseFile(location.dataDir))
    .exec(readFileSync(new URL('samples/version-1.sql', import.meta.url), 'utf8'))
    .close();
  await runLending(['migrate', '--data', location.dataDir]);
  const store = await open(location);

  const schema = 'select name, sql from sqlite_schema order by name';
  expect(await rowsOf(store, schema), 'a migration changed: see "Upgrading" in docs/operations.md').toEqual(
    await rowsOf(await open(await scratchLocation('sqlite')), schema),
  );
  expect(await findBreaches({ store })).toEqual([]);
  expect(await rowsOf(store, 'select status, balance from accounts order by number')).toEqual([
    { status: 'active', balance: 750_000 },
    { status: 'closed', balance: 0 },
    { status: 'defaulted', balance: 1_200_000 },
  ]);
});
