import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { chmodSync, writeFileSync } from 'node:fs';
import { connect, createServer } from 'node:net';
import { join } from 'node:path';
import { sql } from 'kysely';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { freePort } from '../testing/ports';
import { otherUser, startPostgres } from '../testing/postgres';
import {
  demoOn,
  payOverHttp,
  scratchLocation,
  serveForTest,
  startLenderOn,
  tokenOf,
} from '../testing/served';
import { openPostgres } from './postgres';

let postgres;
beforeAll(async () => void (postgres = await startPostgres()));
afterAll(() => postgres.remove());

const onPort = (url, port) => Object.assign(new URL(url), { port }).href;

/** Passes connections on to PostgreSQL. Silenced ones stay open at both ends and carry nothing, as behind a firewall. */
async function startRelay() {
  const sockets = [];
  const relay = createServer({ allowHalfOpen: true }, (near) => {
    const far = connect(Number(new URL(postgres.url).port), '127.0.0.1');
    for (const socket of [near, far]) sockets.push(socket.on('error', () => {}));
    near.pipe(far).pipe(near);
  }).listen(0, '127.0.0.1');
  await once(relay, 'listening');
  onTestFinished(() => {
    relay.close();
    for (const socket of sockets) socket.destroy();
  });
  return { port: relay.address().port, silence: () => sockets.forEach((socket) => socket.unpipe()) };
}

test('a silent connection is dropped and its locks freed, while a slow query runs to its end', async () => {
  const relay = await startRelay();
  const [store, direct] = [openPostgres(onPort(postgres.url, relay.port)), openPostgres(postgres.url)];
  onTestFinished(() => Promise.all([store.close(), direct.close()]));
  const lock = sql`select pg_advisory_xact_lock(1)`;
  const slow = sql`select pg_sleep(11)`.execute(direct.db);
  const silenced = store.transact(async (tx) => {
    await lock.execute(tx);
    relay.silence();
    await sql`select 1`.execute(tx);
  });
  await expect(silenced).rejects.toThrow(/silent|not queryable/);
  await store.transact((tx) => lock.execute(tx));
  expect((await slow).rows).toHaveLength(1);
});

test('a server whose connections go silent sends SMS again, and stops when told to', async () => {
  const [lender, relay] = [await startLenderOn(postgres.url), await startRelay()];
  const [account, token] = [await lender.lend(), await tokenOf(lender, 'officer')];
  const databaseUrl = onPort(lender.location.databaseUrl, relay.port);
  const server = await serveForTest(demoOn({ ...lender.location, databaseUrl }));
  relay.silence();
  const id = crypto.randomUUID();
  const pay = async () => (await payOverHttp(server.url, token, account.id, id)).status;
  await expect.poll(pay, { timeout: 100_000 }).toBe(200);
  const statuses = async () =>
    (await lender.officer.get(`/clients/${account.clientId}/sms`)).items.map(({ status }) => status);
  await expect.poll(statuses, { timeout: 100_000 }).not.toContain('queued');

  relay.silence();
  expect((await server.stop()).status).toBe(0);
});

test('health fails after PostgreSQL refuses a write for lack of room', async () => {
  const { nobody, demo } = await startLenderOn(postgres.url);
  const refusal = sql`do $$ begin raise disk_full; end $$`;
  await expect(demo.context.store.transact((tx) => refusal.execute(tx))).rejects.toThrow('disk_full');
  expect((await nobody.try.get('/health')).status).toBe(503);
});

test('the server starts and takes a payment behind PgBouncer as it comes', async () => {
  const lender = await startLenderOn(postgres.url);
  const [account, token] = [await lender.lend(), await tokenOf(lender, 'officer')];
  const [{ dataDir: folder }, port] = [await scratchLocation('sqlite'), await freePort()];
  const [settings, users] = [join(folder, 'pgbouncer.ini'), join(folder, 'users')];
  chmodSync(folder, 0o755);
  writeFileSync(users, '"postgres" ""\n');
  writeFileSync(
    settings,
    `[databases]\n* = host=127.0.0.1 port=${new URL(postgres.url).port}\n[pgbouncer]\nlisten_addr = 127.0.0.1\n` +
      `listen_port = ${port}\nunix_socket_dir =\nauth_type = trust\nauth_file = ${users}\n`,
  );
  const bouncer = spawn('pgbouncer', [settings], {
    ...otherUser(),
    env: { PATH: `${process.env.PATH}:/usr/sbin` },
  });
  onTestFinished(() => void bouncer.kill('SIGKILL'));
  await new Promise((resolve, reject) => {
    bouncer
      .on('error', reject)
      .stderr.on('data', (line) => String(line).includes('process up') && resolve(null));
  });
  const server = await serveForTest(
    demoOn({ ...lender.location, databaseUrl: onPort(lender.location.databaseUrl, port) }),
  );
  expect((await payOverHttp(server.url, token, account.id)).status).toBe(200);
});

test('sslmode=require encrypts without checking the certificate, and verify-full checks it', async () => {
  const paths = ['-keyout', 'server.key', '-out', 'server.crt'];
  const selfSigned = ['req', '-x509', '-newkey', 'rsa:2048', '-nodes', '-subj', '/CN=database', ...paths];
  execFileSync('openssl', selfSigned, { cwd: postgres.folder, stdio: 'ignore', ...otherUser() });
  writeFileSync(join(postgres.folder, 'postgresql.conf'), 'ssl = on\n', { flag: 'a' });
  await postgres.stop();
  await postgres.start();
  async function isEncrypted(mode) {
    const store = openPostgres(`${postgres.url}?sslmode=${mode}`);
    const query = sql`select ssl from pg_stat_ssl where pid = pg_backend_pid()`;
    return (await query.execute(store.db).finally(store.close)).rows[0].ssl;
  }
  expect(await isEncrypted('require')).toBe(true);
  await expect(isEncrypted('verify-full')).rejects.toThrow(/self.signed/);
});
