// Signs in to a real server whose SMS sender is a real Kannel, and prints what happened as JSON.
// kannel.full.test.ts runs it in a private network, where fixed ports are free and nothing outside can connect.
import { execFileSync, spawn } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { DEMO_PASSWORD, DEMO_PEOPLE } from '../../demo/people';
import { startLending } from '../../testing/command';
import { createKannelSender } from '../kannel';

const [dataDir = ''] = process.argv.slice(2);
const SMS = {
  url: 'http://127.0.0.1:13013/cgi-bin/sendsms',
  username: 'lending',
  password: 'kannel-test',
  from: 'Lender',
};

const CONFIG = `
group = core
admin-port = 13000
admin-password = unused
smsbox-port = 13001

group = smsc
smsc = fake
port = 13010

group = smsbox
bearerbox-host = 127.0.0.1
sendsms-port = 13013

group = sendsms-user
username = ${SMS.username}
password = ${SMS.password}
max-messages = 10
concatenation = true
`;

async function until<T>(what: string, look: () => T): Promise<NonNullable<T>> {
  for (let tries = 0; tries < 600; tries += 1) {
    const seen = look();
    if (seen) return seen;
    await sleep(100);
  }
  throw new Error(`Gave up waiting for ${what}`);
}

function listening(port: number): Promise<string> {
  return until(`port ${port}`, () => execFileSync('ss', ['-Hltn', `sport = ${port}`], { encoding: 'utf8' }));
}

/** Resolves to a function that lists what the fake SMSC has received. */
async function startKannel(): Promise<() => string[]> {
  const config = join(dataDir, 'kannel.conf');
  writeFileSync(config, CONFIG);
  spawn('bearerbox', [config], { stdio: 'ignore' });
  await listening(13001);
  await listening(13010);
  spawn('smsbox', [config], { stdio: 'ignore' });
  await listening(13013);
  let log = '';
  const smsc = spawn('/usr/lib/kannel/test/fakesmsc', [
    '-H',
    '127.0.0.1',
    '-r',
    '13010',
    '-m',
    '0',
    '1 2 text x',
  ]);
  smsc.stderr.setEncoding('utf8').on('data', (text: string) => (log += text));
  return () => [...log.matchAll(/Got message \d+: <(.*)>$/gm)].map(([, message = '']) => message);
}

if (Object.keys(networkInterfaces()).length > 0) throw new Error('Run this only in a new network namespace');
execFileSync('ip', ['link', 'set', 'lo', 'up']);
const received = await startKannel();

const env = { SMS_URL: SMS.url, SMS_USERNAME: SMS.username, SMS_PASSWORD: SMS.password, SMS_FROM: SMS.from };
const server = await startLending(['serve', '--data', dataDir], { env });
async function post(path: string, body: object): Promise<Record<string, string>> {
  const init = {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  };
  return (await fetch(server.url + path, init)).json() as Promise<Record<string, string>>;
}

const { phone } = DEMO_PEOPLE.officer;
const { challengeId } = await post('/auth/sign-in', { identifier: phone, password: DEMO_PASSWORD });
const [code] = await until('the code', () => received()[0]?.match(/\b\d{6}\b/));
const { role } = await post('/auth/verify-code', { challengeId, code });

const message = { to: phone, urgent: false, validityMinutes: 5 };
await createKannelSender(SMS).send({ ...message, text: 'Received – being verified' });
await createKannelSender(SMS).send({ ...message, text: 'Ŋŋanda' });
await until('two more messages', () => received().length === 3);
const wrongPassword = await createKannelSender({ ...SMS, password: 'wrong' }).send({
  ...message,
  text: 'Hello',
});

const { output: serverLog } = await server.stop();
// This is the first process of its namespace, so Kannel ends with it.
process.stdout.write(JSON.stringify({ received: received(), code, role, wrongPassword, serverLog }), () =>
  process.exit(0),
);
