import Database from 'better-sqlite3';
import { sql } from 'kysely';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { fillBook } from '../testing/book';
import { runLending } from '../testing/command';
import { startPostgres } from '../testing/postgres';
import {
  demoOn,
  payOverHttp,
  scratchLocation,
  serveForTest,
  startLenderOn,
  tokenOf,
} from '../testing/served';
import { databaseFile } from './folder';
import { openStore } from './open';
import { copyDatabase, recordTables } from './sqlite-file';

let postgres;
beforeAll(async () => void (postgres = await startPostgres()));
afterAll(() => postgres.remove());

const move = ({ dataDir, databaseUrl }) =>
  runLending(['move-to-postgres', '--data', dataDir], { env: { DATABASE_URL: databaseUrl } });
const refused = (message) => ({ status: 1, output: expect.stringContaining(message) });

/** A running lender, and a copy of its data that no server has open, beside an empty PostgreSQL database. */
async function prepare() {
  const lender = await startLenderOn('sqlite');
  const { loan } = await fillBook(lender);
  const token = await tokenOf(lender, 'officer');
  const location = await scratchLocation(postgres.url);
  await copyDatabase(databaseFile(lender.location.dataDir), databaseFile(location.dataDir));
  const target = await openStore(location);
  onTestFinished(target.close);
  return { lender, loan, token, location, target };
}

test('every record arrives, sessions and numbering carry on, and the old folder serves no more', async () => {
  const { lender, loan, token, location, target } = await prepare();
  expect(await move(location)).toEqual({
    status: 0,
    output: expect.stringMatching(/ 3 {2}accounts[^]*books add up/),
  });

  const source = new Database(databaseFile(location.dataDir));
  for (const table of recordTables(source)) {
    const read = async ({ db }) =>
      (await sql`select * from ${sql.id(table)}`.execute(db)).rows.map((row) => JSON.stringify(row)).sort();
    expect(await read(target), table).toEqual(await read(lender.demo.context.store));
  }
  source.close();

  const server = await serveForTest(demoOn(location));
  const { body } = await payOverHttp(server.url, token, loan.id);
  expect(body).toMatchObject({ receiptNo: 'R1000005', balanceAfter: 749_900 });
  expect(await runLending(demoOn({ dataDir: location.dataDir }))).toEqual(refused('moved to PostgreSQL'));
});

test('it refuses while the server runs, and into a database that is in use', async () => {
  const { lender, location } = await prepare();
  expect(await move({ ...location, dataDir: lender.location.dataDir })).toEqual(
    refused('Stop the server first'),
  );
  const { databaseUrl } = (await startLenderOn(postgres.url)).location;
  expect(await move({ ...location, databaseUrl })).toEqual(refused('already holds a lender'));
  expect((await move(location)).status).toBe(0);
});

test('a copy that differs is rolled back', async () => {
  const { location, target } = await prepare();
  await sql`
    create function skim() returns trigger language plpgsql as $$ begin new.amount = new.amount - 1; return new; end $$;
    create trigger skim before insert on journal for each row execute function skim()`.execute(target.db);
  expect(await move(location)).toEqual(refused('Nothing was moved: in journal, sum("amount")'));
  expect(await target.db.selectFrom('clients').selectAll().execute()).toEqual([]);
});
