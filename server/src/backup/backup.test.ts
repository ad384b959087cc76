import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statfsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { expect, test } from 'vitest';
import { databaseFile } from '../db/folder';
import { runLending } from '../testing/command';
import { addMember } from '../testing/members';
import { expectSafeRestore } from '../testing/restore';
import { scratchLocation, serveForTest, startLenderOn } from '../testing/served';
import { dailyBackupJob } from './job';
import { sqliteSource } from './sources';

const scratchFolder = async () => (await scratchLocation('sqlite')).dataDir;
const refused = (message) => ({ status: 1, output: expect.stringContaining(message) });
const restore = (backup, data, ...flags) => runLending(['restore', backup, '--data', data, ...flags]);

function column(file, query) {
  const database = new Database(file, { fileMustExist: true });
  const values = database.prepare(query).pluck().all();
  database.close();
  return values;
}

async function lenderWithBackup() {
  const lender = await startLenderOn('sqlite');
  const account = await lender.lend();
  const backup = join(await scratchFolder(), 'copy.db');
  expect((await runLending(['backup', backup, '--data', lender.location.dataDir])).status).toBe(0);
  return { lender, account, backup };
}

test('a backup taken under load restores, verifies, and holds every payment acknowledged before it', async () => {
  const lender = await startLenderOn('sqlite');
  const account = await lender.lend();
  const before = await Promise.all([1, 2, 3].map(() => lender.pay(account.id, 10)));
  const [folder, data] = [await scratchFolder(), await scratchFolder()];

  let taken;
  const backingUp = runLending(['backup', folder, '--data', lender.location.dataDir]).then(
    (end) => (taken = end),
  );
  for (let sent = 0; !taken && sent < 2500; sent++) await lender.pay(account.id, 10);
  expect((await backingUp).status).toBe(0);

  const [name, ...others] = readdirSync(folder);
  expect(others).toEqual([]);
  expect((await restore(join(folder, name), data)).status).toBe(0);
  expect(await runLending(['verify', '--data', data])).toEqual({ status: 0, output: 'The books add up.\n' });
  expect(column(databaseFile(data), 'select id from payments')).toEqual(
    expect.arrayContaining(before.map(({ id }) => id)),
  );
});

test('a restore repeats nothing that was done after the backup', () => expectSafeRestore('sqlite'));

test('after-restore does the same for a backup that was copied into place', async () => {
  const { backup } = await lenderWithBackup();
  const data = await scratchFolder();
  writeFileSync(databaseFile(data), readFileSync(backup));
  expect((await runLending(['after-restore', '--data', data])).output).toContain('Numbers go on from');
  expect(column(databaseFile(data), 'select id from sessions')).toEqual([]);
});

test('nothing is overwritten unasked, or under a running server', async () => {
  const { lender, account, backup } = await lenderWithBackup();
  const { dataDir } = lender.location;
  await lender.pay(account.id, 100);
  expect(await runLending(['backup', backup, '--data', dataDir])).toEqual(refused('already exists'));
  expect(await restore(backup, dataDir)).toEqual(refused('--replace'));
  expect(await restore(backup, dataDir, '--replace')).toEqual(refused('Stop the server first'));
  expect((await lender.officer.get(`/accounts/${account.id}`)).balance).toBe(account.balance - 100);
});

test('--replace sets the old database aside, even a damaged one', async () => {
  const { account, backup } = await lenderWithBackup();
  const data = await scratchFolder();
  writeFileSync(databaseFile(data), 'damaged '.repeat(1000));
  expect(await runLending(['serve', '--port', '0', '--data', data])).toEqual(refused('lending restore'));

  const { status, output } = await restore(backup, data, '--replace');
  expect(status).toBe(0);
  expect(readFileSync(/kept as (.+)/.exec(output)[1], 'utf8')).toContain('damaged');
  expect(column(databaseFile(data), 'select id from accounts')).toEqual([account.id]);
});

test('--replace lists what the old database held that the backup does not', async () => {
  const { lender, account, backup } = await lenderWithBackup();
  const { receiptNo } = await lender.pay(account.id, 700);
  await addMember(lender, { savings: 900 }, account.clientId);
  const withdrawal = { id: randomUUID(), amount: 400, channel: 'cash' };
  await lender.officer.post(`/clients/${account.clientId}/pots/savings/withdrawals`, withdrawal);
  await lender.manager.post(`/pot-withdrawals/${withdrawal.id}/approve`, { net: 400 });
  await lender.admin.patch(`/staff/${lender.staffIds.secondManager}`, { active: false });
  const data = await scratchFolder();
  await runLending(['backup', databaseFile(data), '--data', lender.location.dataDir]);
  expect((await restore(backup, data, '--replace')).output).toMatch(
    new RegExp(
      [
        'also held:',
        '.*manager, deactivated',
        '.*Payout: .*savings, UGX 400, cash, sent',
        `.*${receiptNo}.*${account.accountNo}, UGX 700, cash, received`,
        '.*savings, UGX 900, cash, received',
        'Everyone',
      ].join('\n'),
    ),
  );
});

test('a cut, empty or altered backup is refused', async () => {
  const { backup } = await lenderWithBackup();
  const data = await scratchFolder();
  const bytes = readFileSync(backup);
  for (const length of [bytes.length / 2, 0]) {
    writeFileSync(`${backup}.cut`, bytes.subarray(0, length));
    expect(await restore(`${backup}.cut`, data)).toEqual(refused('not a whole backup'));
  }
  column(backup, 'update accounts set balance = 1 returning id');
  expect(await restore(backup, data)).toEqual(refused('its balance is 1'));
  expect(readdirSync(data)).toEqual([]);
  expect((await restore(backup, data, '--despite-breaches')).status).toBe(0);
});

test('one backup is taken each day, and only the oldest daily ones are removed', async () => {
  const lender = await startLenderOn('sqlite');
  const folder = await scratchFolder();
  for (const name of ['by-hand.db', 'daily-2028-01-01.db']) writeFileSync(join(folder, name), '');
  const job = dailyBackupJob({
    source: sqliteSource(databaseFile(lender.location.dataDir)),
    folder,
    keep: 2,
  });
  for (const day of ['2027-01-16', '2027-01-17', '2027-01-17', '2027-01-20']) {
    await lender.moveTo(day);
    await job.run(lender.demo.context);
  }
  expect(readdirSync(folder)).toEqual([
    'by-hand.db',
    'daily-2027-01-17.db',
    'daily-2027-01-20.db',
    'daily-2028-01-01.db',
  ]);
  const taken = { takenAt: expect.stringContaining('2027-01-20'), overdue: false, failure: null };
  expect((await lender.admin.get('/server-status')).backup).toEqual(taken);

  await lender.moveTo('2027-01-22');
  const { bavail, bsize } = statfsSync(folder);
  const tooLarge = {
    ...sqliteSource(databaseFile(lender.location.dataDir)),
    bytes: async () => bavail * bsize,
  };
  await expect(
    dailyBackupJob({ source: tooLarge, folder, keep: 2 }).run(lender.demo.context),
  ).rejects.toThrow('200 MB to spare');
  expect((await lender.admin.get('/server-status')).backup).toMatchObject({
    ...taken,
    overdue: true,
    failure: { message: expect.stringContaining('not enough room') },
  });
});

test('a live server takes the daily backup by default', async () => {
  const { backup } = await lenderWithBackup();
  column(backup, `delete from settings returning key`);
  const data = await scratchFolder();
  await restore(backup, data);
  await serveForTest(['serve', '--data', data]);
  const folder = join(data, 'backups');
  await expect
    .poll(() => existsSync(folder) && readdirSync(folder))
    .toEqual([expect.stringMatching(/^daily-.*\.db$/)]);
});
