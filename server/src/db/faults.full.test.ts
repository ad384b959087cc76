import { randomUUID } from 'node:crypto';
import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { HOUR_MS } from '@lending/core';
import { expect, onTestFinished, test } from 'vitest';
import { shiftedBy } from '../clock';
import { findBreaches } from '../features/views/verify/service';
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

test('a full disk gives clear errors and no false success, and service resumes when there is room', async () => {
  const lender = await startLenderOn('sqlite');
  const account = await lender.lend();
  const token = await tokenOf(lender, 'officer');
  // A read with this one tries to note that it was seen.
  const idleToken = await tokenOf(lender, 'manager');
  const anHourAgo = shiftedBy(lender.demo.clock.now(), -HOUR_MS);
  await lender.demo.context.store.db.updateTable('sessions').set({ lastSeenAt: anHourAgo }).execute();
  const [{ dataDir: disk }, seed] = [
    await scratchLocation('sqlite'),
    join(lender.location.dataDir, 'seed.db'),
  ];
  await runLending(['backup', seed, '--data', lender.location.dataDir]);

  // The server gets an 8 MB disk that only it can see, with its log on it too.
  const script = `mount -t tmpfs -o size=8m none ${disk} && cp ${seed} ${disk}/lending.db && exec "$@" > ${disk}/log 2>&1`;
  const server = await serveForTest(demoOn({ dataDir: disk }), {
    wrap: (command) => ['unshare', '--map-root-user', '--mount', 'sh', '-c', script, 'sh', ...command],
  });
  const filler = `/proc/${server.child.pid}/root${disk}/filler`;
  const pay = (id) => payOverHttp(server.url, token, account.id, id);
  const health = async () => (await fetch(`${server.url}/health`)).status;
  async function balance() {
    const headers = { authorization: `Bearer ${idleToken}` };
    return (await (await fetch(`${server.url}/accounts/${account.id}`, { headers })).json()).balance;
  }

  expect((await pay(randomUUID())).status).toBe(200);
  expect(() => writeFileSync(filler, Buffer.alloc(8 * 1024 * 1024))).toThrow(/ENOSPC/);
  const ids = Array.from({ length: 20 }, () => randomUUID());
  for (const { status, body } of await Promise.all(ids.map(pay))) {
    expect([status, body.message]).toEqual([503, expect.stringContaining('disk is full')]);
  }
  expect(await balance()).toBe(account.balance - 100);
  expect(await health()).toBe(503);

  rmSync(filler);
  expect(await health()).toBe(200);
  for (const { status } of await Promise.all(ids.map(pay))) expect(status).toBe(200);
  expect(await balance()).toBe(account.balance - 2100);
  expect((await server.stop()).status).toBe(0);
});

test.each(['fast', 'immediate'])('the server outlives a %s stop of PostgreSQL under load', async (mode) => {
  const postgres = await startPostgres();
  onTestFinished(postgres.remove);
  const lender = await startLenderOn(postgres.url);
  const account = await lender.lend();
  const token = await tokenOf(lender, 'officer');
  const server = await serveForTest(demoOn(lender.location));
  const health = async () => (await fetch(`${server.url}/health`)).status;

  const acknowledged = [];
  async function payUntilRefused() {
    for (let sent = 0; sent < 300; sent++) {
      const id = randomUUID();
      const { status, body } = await payOverHttp(server.url, token, account.id, id);
      if (status !== 200) return { id, status, code: body.code };
      acknowledged.push(id);
    }
  }
  const payers = Promise.all(Array.from({ length: 8 }, payUntilRefused));
  await expect.poll(() => acknowledged.length).toBeGreaterThan(10);
  await postgres.stop(mode);
  const refused = await payers;
  for (const reply of refused) expect(reply).toMatchObject({ status: 503, code: 'unavailable' });
  expect(await health()).toBe(503);

  await postgres.start();
  await expect.poll(health).toBe(200);
  for (const { id } of refused)
    expect((await payOverHttp(server.url, token, account.id, id)).status).toBe(200);
  const { balance } = await lender.officer.get(`/accounts/${account.id}`);
  expect(balance).toBe(account.balance - 100 * (acknowledged.length + refused.length));
  expect(await findBreaches(lender.demo.context)).toEqual([]);
});
