import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE_MS } from '@lending/core';
import { expect, onTestFinished, test } from 'vitest';
import { runLending } from '../testing/command';
import { inRealTime } from '../testing/lender';
import { freePort } from '../testing/ports';
import { startPostgres } from '../testing/postgres';
import { payOverHttp, serveForTest, startLenderOn, tokenOf } from '../testing/served';

const KILLS = 20;
const LONG = { timeout: 600_000 };
const PRINCIPAL = 100_000;

async function startCluster() {
  const postgres = await startPostgres();
  onTestFinished(postgres.remove);
  return postgres;
}

/** The test's own lender sets the scene and keeps the stand-in alive. The servers under test are real processes on its database. */
async function startScene(database, applicationCount) {
  const lender = await startLenderOn(database, inRealTime());
  const { standIn } = lender.demo;
  const { dataDir, databaseUrl } = lender.location;
  await standIn.script({ collectionCharge: 10, payoutCharge: 500 });
  const accounts = [];
  for (let count = 0; count < 50; count++) accounts.push(await lender.lend({ principal: 100_000_000 }));
  const applications = [];
  while (applications.length < applicationCount)
    applications.push(await lender.approve({ principal: PRINCIPAL }));
  const token = await tokenOf(lender, 'manager');
  const customers = await Promise.all(accounts.map(({ clientId }) => lender.tokenFor('clientId', clientId)));
  const {
    url: SMS_URL,
    username: SMS_USERNAME,
    password: SMS_PASSWORD,
    from: SMS_FROM,
  } = standIn.settings.sms;
  const env = {
    DATABASE_URL: databaseUrl,
    SMS_URL,
    SMS_USERNAME,
    SMS_PASSWORD,
    SMS_FROM,
    LOG_LEVEL: 'error',
  };
  const serve = (port) =>
    serveForTest(['serve', '--data', dataDir], {
      port,
      env: { ...env, PUBLIC_URL: `http://127.0.0.1:${port}` },
    });
  const verify = () => runLending(['verify', '--data', dataDir], { env });
  return { lender, standIn, accounts, applications, token, customers, serve, verify };
}

/** Cash, checkouts and payouts at once. Like the app, each repeats a request whose answer it never got. */
function startLoad({ accounts, applications, token, customers, standIn }, ports) {
  const acknowledged = { cash: [], checkouts: [], payouts: [] };
  let running = true;
  let turn = 0;
  let nextCustomer = 0;
  onTestFinished(() => void (running = false));

  async function post(bearer, path, body) {
    for (let attempt = 0; attempt < 2000; attempt++) {
      const headers = { authorization: `Bearer ${bearer}`, 'content-type': 'application/json' };
      const reply = await fetch(`http://127.0.0.1:${ports[turn++ % ports.length]}${path}`, {
        method: 'POST',
        headers,
        body: JSON.stringify(body),
      })
        .then(async (response) => ({ status: response.status, body: await response.json() }))
        .catch(() => null);
      if (reply && reply.status < 500) return reply;
      await sleep(30);
    }
    throw new Error(`${path} was never answered`);
  }

  async function takeCash({ id: accountId }) {
    const id = randomUUID();
    expect(
      (await post(token, `/accounts/${accountId}/payments`, { id, channel: 'cash', amount: 100 })).status,
    ).toBe(200);
    acknowledged.cash.push(id);
  }
  // A prompt cut off by a kill stays open for minutes, so customers take turns.
  async function checkOut() {
    const index = nextCustomer++ % customers.length;
    const [bearer, { id: accountId, clientPhone }] = [customers[index], accounts[index]];
    const { quoteId, total } = (await post(bearer, '/checkout/quote', { accountId, amount: 1000 })).body;
    const id = randomUUID();
    if ((await post(bearer, '/checkout/confirm', { id, quoteId, total })).status === 200)
      acknowledged.checkouts.push(id);
    await approvePrompts(standIn, clientPhone);
  }
  async function payOut() {
    const application = applications.pop();
    if (!application) return;
    const body = { id: randomUUID(), channel: 'mobile_money', net: PRINCIPAL - 500, confirmBy: 'staff' };
    const reply = await post(token, `/applications/${application.id}/disburse`, body);
    expect(reply.status).toBe(200);
    acknowledged.payouts.push(reply.body.accountId);
  }
  async function repeat(work, pauseMs) {
    while (running) await work().then(() => sleep(pauseMs));
  }

  const loops = Promise.all([
    ...accounts.slice(0, 6).map((account) => repeat(() => takeCash(account), 10)),
    repeat(checkOut, 10),
    repeat(checkOut, 10),
    repeat(payOut, 150),
  ]);
  return { acknowledged, stop: () => ((running = false), loops) };
}

async function approvePrompts(standIn, phone) {
  for (const { id, state } of standIn.prompts(phone))
    if (state === 'waiting') await standIn.answerPrompt(id, 'approve');
}

async function expectEverythingOnce({ lender, standIn, verify }, acknowledged) {
  // Claims held by a server that died lapse, and another worker finishes them.
  for (const minutes of [3, 3, 61]) {
    await lender.moveTo(new Date(lender.demo.clock.now().getTime() + minutes * MINUTE_MS).toISOString());
    await approvePrompts(standIn);
  }
  const { db } = lender.demo.context.store;
  const payments = await db.selectFrom('payments').selectAll().execute();
  const idsOf = (source) =>
    payments
      .filter((payment) => payment.source === source)
      .map(({ id }) => id)
      .sort();
  expect(idsOf('staff')).toEqual(acknowledged.cash.toSorted());
  expect(idsOf('gateway')).toEqual(acknowledged.checkouts.toSorted());
  expect(payments.filter(({ status }) => status !== 'received')).toEqual([]);
  expect(standIn.prompts()).toHaveLength(acknowledged.checkouts.length);

  const payouts = await db
    .selectFrom('payouts')
    .selectAll()
    .where('source', '=', 'gateway')
    .where('status', '=', 'sent')
    .execute();
  expect(payouts.map(({ accountId }) => accountId).sort()).toEqual(acknowledged.payouts.toSorted());
  expect(
    standIn
      .payouts()
      .map(({ to }) => to)
      .sort(),
  ).toEqual(payouts.map(({ walletPhone }) => walletPhone).sort());
  const unsent = db.selectFrom('sms').select('number').where('status', '=', 'queued');
  await expect.poll(() => lender.work().then(() => unsent.execute())).toEqual([]);
  for (const kind of Object.values(acknowledged)) expect(kind.length).toBeGreaterThan(1);
  expect(await verify()).toMatchObject({ status: 0 });
}

test.each(['sqlite', 'postgres'])(
  `${KILLS} kills under load on %s lose nothing and repeat nothing`,
  LONG,
  async (engine) => {
    const scene = await startScene(engine === 'sqlite' ? engine : (await startCluster()).url, 100);
    const port = await freePort();
    let server = await scene.serve(port);
    const load = startLoad(scene, [port]);
    for (let kill = 0; kill < KILLS; kill++) {
      const before = load.acknowledged.checkouts.length;
      await expect.poll(() => load.acknowledged.checkouts.length, { interval: 10 }).toBeGreaterThan(before);
      await sleep(11 * kill);
      await server.stop('SIGKILL');
      server = await scene.serve(port);
    }
    await load.stop();
    await server.stop();
    await expectEverythingOnce(scene, load.acknowledged);
  },
);

test(
  'with two servers, one killed and then PostgreSQL crashed, the survivor carries on by itself',
  LONG,
  async () => {
    const postgres = await startCluster();
    const scene = await startScene(postgres.url, 60);
    const ports = [await freePort(), await freePort()];
    const [doomed, survivor] = await Promise.all(ports.map(scene.serve));
    const load = startLoad(scene, ports);
    const moreCash = async () => {
      const before = load.acknowledged.cash.length;
      await expect.poll(() => load.acknowledged.cash.length).toBeGreaterThan(before + 100);
    };
    await moreCash();
    await doomed.stop('SIGKILL');
    await moreCash();
    await postgres.stop('immediate');
    await postgres.start();
    await moreCash();
    await load.stop();
    await expect.poll(async () => (await fetch(`${survivor.url}/health`)).status).toBe(200);
    await survivor.stop();
    await expectEverythingOnce(scene, load.acknowledged);
  },
);

test('on SQLite a payment is synced to disk before it is acknowledged', async () => {
  const lender = await startLenderOn('sqlite', inRealTime());
  const [account, token] = [await lender.lend(), await tokenOf(lender, 'officer')];
  const trace = join(lender.location.dataDir, 'trace');
  const calls = 'trace=read,write,writev,pwrite64,fsync,fdatasync';
  const server = await serveForTest(['serve', '--data', lender.location.dataDir], {
    wrap: (command) => ['strace', '--daemonize', '--decode-fds=path', '-e', calls, '-o', trace, ...command],
  });
  expect((await payOverHttp(server.url, token, account.id)).status).toBe(200);
  await server.stop();

  const lines = readFileSync(trace, 'utf8').split('\n');
  const fromRequest = lines.slice(lines.findIndex((line) => line.includes('POST /accounts/')));
  const untilReply = fromRequest.slice(
    0,
    fromRequest.findIndex((line) => line.includes('HTTP/1.1 200')),
  );
  const onJournal = untilReply.filter((line) => line.includes('lending.db-wal>'));
  expect(onJournal.some((line) => line.startsWith('pwrite64'))).toBe(true);
  expect(onJournal.at(-1)).toMatch(/^f(data)?sync\(.* = 0$/);
});
