import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { sql } from 'kysely';
import { pino } from 'pino';
import { expect, onTestFinished, test } from 'vitest';
import { startDemo } from '../demo/demo';
import { openSession } from '../features/people/access/sessions';
import { findBreaches } from '../features/views/verify/service';
import { apiOf } from '../testing/api';
import { runLending } from '../testing/command';
import { firstReleaseDatabase, readSample } from '../testing/first-release';
import { backupFolder } from './folder';
import { migrate } from './migrate';
import { connect } from './open';

/** What release 0.1.0 answered from this database on its last day, and to whom. */
const RECORDED = readSample('version-1-history.replies.jsonl')
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line));
const LAST_DAY = '2027-02-10T06:00:00Z';
/** The second lender has the three histories that the first release reported wrongly. */
const [FIRST_ADMIN, SECOND_ADMIN] = RECORDED.filter(({ path }) => path === '/held-money').map(({ as }) => as);

async function serveUpgraded() {
  const store = connect(await firstReleaseDatabase('version-1-history.sql'));
  onTestFinished(store.close);
  await migrate(store);
  const options = { host: '127.0.0.1', port: 0, standInPort: 0, currency: 'UGX' };
  const demo = await startDemo(store, pino({ level: 'error' }), {
    ...options,
    now: new Date(LAST_DAY),
    baseClock: { now: () => new Date(0) },
  });
  onTestFinished(demo.close);
  const as = (id) =>
    apiOf(
      () => demo,
      () =>
        store.transact(async (tx) => {
          const login = await tx
            .selectFrom('logins')
            .select('id')
            .where((row) => row('staffId', '=', id).or('clientId', '=', id))
            .executeTakeFirstOrThrow();
          return openSession(tx, { loginId: login.id, device: 'Test', keepSignedIn: false }, LAST_DAY);
        }),
    );
  return { store, as };
}

/** A line for each recorded value that reads differently now. A reply may gain fields. */
function differences(was, is, place) {
  if (!(was instanceof Object && is instanceof Object)) return was === is ? [] : [`${place}: ${was} → ${is}`];
  const keys = [...Object.keys(was), ...(Array.isArray(was) ? ['length'] : [])];
  return keys.flatMap((key) => differences(was[key], is[key], `${place} ${key}`));
}

test("after the upgrade every reply of the first release is the same, but for its reports' three faults", async () => {
  const { store, as } = await serveUpgraded();
  expect(await findBreaches({ store })).toEqual([]);
  const changed = new Map([FIRST_ADMIN, SECOND_ADMIN].map((id) => [id, []]));
  for (const { as: who, path, reply } of RECORDED) {
    changed
      .get(who === SECOND_ADMIN ? who : FIRST_ADMIN)
      .push(...differences(reply, await as(who).get(path), path));
  }
  // Cash that is reversed after a count is now carried forward, so this list is gone.
  expect(changed.get(FIRST_ADMIN).filter((line) => !line.includes('reversedSinceCount'))).toEqual([]);
  const REPORT_DAYS = /^\/reports\/portfolio(\?from=| days )|reversedSinceCount/;
  expect(changed.get(SECOND_ADMIN).filter((line) => !REPORT_DAYS.test(line))).toEqual([]);

  const month = (start, last) =>
    as(SECOND_ADMIN).get(`/reports/portfolio?from=${start}-01&to=${start}-${last}`);
  expect((await month('2026-10', 31)).branches).toMatchObject([
    { outstanding: 1_760_000 },
    { outstanding: 0 },
  ]);
  expect(await month('2026-11', 30)).toMatchObject({ collected: 120_000, outstanding: 1_640_000 });
  expect(await month('2026-12', 31)).toMatchObject({ collected: 0, outstanding: 1_640_000 });
  expect(await month('2027-01', 31)).toMatchObject({ disbursed: 100_000, outstanding: 1_750_000 });
});

test('the replayed books hold what the old records did, and new entries carry on from them', async () => {
  const { store, as } = await serveUpgraded();
  const booksOf = async (admin) => {
    const { items } = await as(admin).get('/reports/trial-balance');
    return Object.fromEntries(items.map(({ book, debit, credit }) => [book, debit - credit]));
  };
  // Owed by clients: a payout that arrived after its loan was cancelled, less one that came back while its loan stands.
  expect(await booksOf(FIRST_ADMIN)).toMatchObject({
    held: -18_000,
    unmatched: -16_000,
    fees: -10_000,
    sales: -600_000,
    opening: -1_350_000,
    owed_by_clients: 100_000 - 1_000_001,
  });
  // 40,000 was refunded from a payment that staff then reversed.
  expect(await booksOf(SECOND_ADMIN)).toMatchObject({
    cash: 270_000 - 40_000,
    bank: -1_600_000,
    mobile_money: 0,
    loans: 1_600_000 - 70_000 - 125_000,
    interest: -50_000 - 25_000,
    owed_by_clients: 40_000,
  });

  const admin = as(FIRST_ADMIN);
  const [{ id: itemId }] = (await admin.get('/collateral')).items;
  expect((await admin.try.get(`/collateral/${itemId}/photo`)).body).toContain('PNG');
  for (const { id } of (await admin.get('/refused-cash')).items) {
    await admin.post(`/refused-cash/${id}/return`, { note: 'Given back' });
  }
  const typed = store.db.selectFrom('payments').select('id').where('source', '=', 'staff');
  for (const { id } of await typed.where('status', '=', 'received').execute()) {
    const replies = [FIRST_ADMIN, SECOND_ADMIN].map((who) =>
      as(who).try.post(`/payments/${id}/reverse`, { reason: 'Undone' }),
    );
    expect((await Promise.all(replies)).map(({ status }) => status).sort()).toEqual([200, 404]);
  }
  expect(await findBreaches({ store })).toEqual([]);
});

test('a book that does not add up is left as it was', async () => {
  const store = connect(await firstReleaseDatabase('version-1-history.sql'));
  onTestFinished(store.close);
  await sql`update accounts set balance = balance - 1 where number = 3`.execute(store.db);
  await expect(migrate(store)).rejects.toThrow(/not upgraded.*account A10003\. Nothing was changed/);
  expect((await sql`select max(version) as version from migrations`.execute(store.db)).rows).toEqual([
    { version: 1 },
  ]);
  expect((await sql`select * from ledger`.execute(store.db)).rows).not.toEqual([]);
});

test('only an upgrade changes an earlier database, after a backup, and its old server can save nothing', async () => {
  const location = await firstReleaseDatabase('version-1-history.sql');
  const { dataDir, databaseUrl = '' } = location;
  const run = (command) => runLending([command, '--data', dataDir], { env: { DATABASE_URL: databaseUrl } });
  const oldServer = connect(location);
  onTestFinished(oldServer.close);
  const auditAsBefore = () =>
    sql`insert into audit ("orgId", "actorKind", entity, "entityId", action, at)
      select id, 'system', 'organization', id, 'edited', "createdAt" from organizations`.execute(
      oldServer.db,
    );

  expect(await run('verify')).toEqual({
    status: 1,
    output: expect.stringContaining('run `lending migrate`'),
  });
  await auditAsBefore();
  expect(await run('migrate')).toEqual({ status: 0, output: expect.stringContaining('is upgraded') });
  expect(await run('migrate')).toEqual({ status: 0, output: 'The database is up to date.\n' });
  expect((await run('verify')).status).toBe(0);
  await expect(auditAsBefore()).rejects.toThrow('actorKind');

  const backups = databaseUrl ? [] : readdirSync(backupFolder(dataDir));
  const versions = backups.map((name) => {
    const backup = new Database(join(backupFolder(dataDir), name));
    onTestFinished(() => void backup.close());
    return backup.prepare('select max(version) from migrations').pluck().get();
  });
  expect(versions).toEqual(databaseUrl ? [] : [1]);
});
