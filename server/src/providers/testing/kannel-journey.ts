// Signs in to a real server whose SMS sender is a real Kannel, runs the providers' trial, and prints what happened as JSON.
// kannel.full.test.ts runs it in a private network, where fixed ports are free and nothing outside can connect.
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, writeFileSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { DEMO_PASSWORD, DEMO_PEOPLE } from '../../demo/people';
import { startStandIn } from '../../standin';
import { runLending, startLending } from '../../testing/command';
import { createKannelSender } from '../kannel';
import { approvingPrompts } from './customer';

const [dataDir = ''] = process.argv.slice(2);
const SMS = {
  url: 'http://127.0.0.1:13013/cgi-bin/sendsms',
  username: 'lending',
  password: 'kannel-test',
  from: 'Lender',
};

const SPOOL = join(dataDir, 'spool');
const CONFIG = `
group = core
admin-port = 13000
admin-password = unused
smsbox-port = 13001
store-type = spool
store-location = ${SPOOL}

group = smsc
smsc = fake
port = 13010
allowed-prefix = +256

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

/** Resolves to a function that kills it without warning. */
async function startKannel(): Promise<() => Promise<void>> {
  const config = join(dataDir, 'kannel.conf');
  writeFileSync(config, CONFIG);
  mkdirSync(SPOOL, { recursive: true });
  const bearerbox = spawn('bearerbox', [config], { stdio: 'ignore' });
  await listening(13001);
  await listening(13010);
  const smsbox = spawn('smsbox', [config], { stdio: 'ignore' });
  await listening(13013);
  return async () => {
    await Promise.all([smsbox, bearerbox].map((box) => box.kill('SIGKILL') && once(box, 'exit')));
  };
}

/** Gives a function that lists what the fake SMSC has received. */
function connectSmsc(): () => string[] {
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
const { phone } = DEMO_PEOPLE.officer;
const message = { to: phone, text: 'Hello', urgent: false, validityMinutes: 5 };

const crash = await startKannel();
await createKannelSender(SMS).send({ ...message, text: 'Outlasts a crash' });
await crash();
await startKannel();
const received = connectSmsc();
await until('the stored message', () => received().length === 1);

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

const { challengeId } = await post('/auth/sign-in', { identifier: phone, password: DEMO_PASSWORD });
const [code] = await until('the code', () => received()[1]?.match(/\b\d{6}\b/));
const { role } = await post('/auth/verify-code', { challengeId, code });

await createKannelSender(SMS).send({ ...message, text: 'Received – being verified' });
await createKannelSender(SMS).send({ ...message, text: 'Ŋŋanda' });
await until('two more messages', () => received().length === 4);
const refusals = {
  wrongPassword: await createKannelSender({ ...SMS, password: 'wrong' }).send(message),
  noSender: await createKannelSender({ ...SMS, from: '' }).send(message),
  noRoute: await createKannelSender(SMS).send({ ...message, to: '+254712345678' }),
};

const standIn = await startStandIn({ port: 0, host: '127.0.0.1', currency: 'UGX' });
const file = join(dataDir, 'sandbox.json');
writeFileSync(file, JSON.stringify({ gateway: standIn.settings.gateway, checks: standIn.settings.checks }));
const args = [
  'providers',
  'test',
  '--file',
  file,
  '--phone',
  phone,
  '--move-money',
  '2000',
  '--data',
  dataDir,
];
const trial = await approvingPrompts(standIn, runLending(args, { env }));
await until("the trial's message", () => received().length === 5);

const { output: serverLog } = await server.stop();
// This is the first process of its namespace, so Kannel ends with it.
process.stdout.write(JSON.stringify({ received: received(), code, role, refusals, trial, serverLog }), () =>
  process.exit(0),
);
