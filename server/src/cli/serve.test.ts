import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { chmodSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import manifest from '../../../package.json';
import { runLending } from '../testing/command';
import { startLender } from '../testing/lender';
import { freePort } from '../testing/ports';
import { demoOn, scratchLocation, serveForTest, tokenOf } from '../testing/served';

const scratchFolder = async () => (await scratchLocation('sqlite')).dataDir;
const oneLine = (message) => ({
  status: 1,
  output: expect.stringMatching(new RegExp(`^.*${message}.*\\n$`)),
});

test('it gives its version and lists its commands', async () => {
  expect(await runLending(['--version'])).toEqual({ status: 0, output: `${manifest.version}\n` });
  const { output } = await runLending(['--help']);
  for (const name of ['serve', 'demo', 'verify', 'backup', 'restore', 'move-to-postgres']) {
    expect(output).toMatch(new RegExp(`^  ${name} `, 'm'));
  }
});

test('wrong settings are named, their values are not shown, and nothing is created', async () => {
  const data = await scratchFolder();
  const env = {
    DATABASE_URL: 'mysql://me:hunter2@127.0.0.1/x',
    BACKUP_KEEP: '-1',
    SMS_URL: 'localhost:13013',
  };
  const outcome = await runLending(['serve', '--data', data], { env });
  for (const name of Object.keys(env)) expect(outcome).toEqual(oneLine(`${name} must`));
  expect(outcome.output).not.toContain('hunter2');
  expect(readdirSync(data)).toEqual([]);
});

test('a port in use, an unwritable folder and an absent database are each explained in one line', async () => {
  const data = await scratchFolder();
  const { port } = await serveForTest(['serve', '--data', data]);
  const serve = (args, env?) => runLending(['serve', '--port', String(port), ...args], { env });
  expect(await serve(['--data', data])).toEqual(oneLine(`Port ${port} is in use`));

  writeFileSync(join(data, 'file'), '');
  expect(await serve(['--data', join(data, 'file/below')])).toEqual(
    oneLine('Cannot write to the data folder'),
  );

  const DATABASE_URL = `postgres://127.0.0.1:${await freePort()}/lending`;
  expect(await serve([], { DATABASE_URL })).toEqual(oneLine('Cannot connect to PostgreSQL.*DATABASE_URL'));
});

test('only the owner can read the data folder and its files', async () => {
  const data = await scratchFolder();
  chmodSync(data, 0o755);
  await serveForTest(['serve', '--data', data]);
  await runLending(['backup', '--data', data]);
  const paths = ['.', ...readdirSync(data, { recursive: true, encoding: 'utf8' })];
  expect(paths).toEqual(expect.arrayContaining(['lending.db', 'lending.db-wal', 'backups']));
  expect(paths.filter((path) => statSync(join(data, path)).mode & 0o077)).toEqual([]);
});

test('a request is logged under the id that its reply carries, without what was searched for', async () => {
  const server = await serveForTest(['serve', '--data', await scratchFolder()]);
  const id = (await fetch(`${server.url}/clients?search=Nakato`)).headers.get('x-request-id');
  const { output } = await server.stop();
  const line = output.split('\n').find((candidate) => candidate.includes(id));
  expect(JSON.parse(line)).toMatchObject({ reqId: id, method: 'GET', route: '/clients', status: 401 });
  expect(output).not.toContain('Nakato');
});

test('SIGTERM lets a payment in flight finish, and does not wait for idle connections', async () => {
  const lender = await startLender();
  const account = await lender.lend();
  const token = await tokenOf(lender, 'officer');
  const server = await serveForTest(demoOn(lender.location));
  const body = JSON.stringify({ id: randomUUID(), channel: 'cash', amount: 100 });

  const idle = connect(server.port, '127.0.0.1').resume();
  const paying = connect(server.port, '127.0.0.1');
  paying.write(
    `POST /accounts/${account.id}/payments HTTP/1.1\r\nhost: localhost\r\nauthorization: Bearer ${token}\r\n` +
      `content-type: application/json\r\ncontent-length: ${body.length}\r\nexpect: 100-continue\r\n\r\n`,
  );
  await once(paying, 'readable');
  const stopped = server.stop();
  const isOpen = () =>
    fetch(`${server.url}/health`).then(
      ({ ok }) => ok,
      () => false,
    );
  await expect.poll(isOpen).toBe(false);
  paying.write(body);

  expect(await text(paying)).toContain('HTTP/1.1 200');
  expect((await stopped).status).toBe(0);
  await expect.poll(() => idle.destroyed).toBe(true);
  expect((await lender.officer.get(`/accounts/${account.id}`)).balance).toBe(account.balance - 100);
});
