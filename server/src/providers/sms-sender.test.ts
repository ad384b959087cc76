import { writeFileSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { runLending } from '../testing/command';
import { startLender } from '../testing/lender';
import { readSmsDescription } from './sms-description';
import { createSmsSender } from './sms-sender';
import { listen } from './testing/rig';

const ACCOUNT = { username: 'app', password: 'se&cret', from: 'Lender' };
const TEXT = 'Ŋŋanda & "Sons" 100%+ to=+256700000009\r\n{password} $& \\';
const message = { to: '+256772123456', text: TEXT, urgent: false };

async function openSender(describe) {
  const sender = { requests: [], status: 200, reply: '' };
  const url = await listen(({ method, url: path, headers }, body, response) => {
    sender.requests.push({ method, path, headers, body });
    response.writeHead(sender.status).end(sender.reply);
  });
  const text = JSON.stringify({ url, success: { status: 200 }, ...describe(url) });
  const send = () => createSmsSender(readSmsDescription(text), ACCOUNT).send(message);
  return Object.assign(sender, { text, send });
}

const fields = { to: '{to}', digits: '{toDigits}', says: '{text}', key: '{password}' };
const fromQuery = (query) => Object.fromEntries(new URLSearchParams(query));

it.each([
  ['a form', () => ({ form: fields }), ({ body }) => fromQuery(body)],
  [
    'JSON',
    () => ({ method: 'PUT', json: { all: [fields], flash: false } }),
    ({ body }) => JSON.parse(body).all[0],
  ],
  [
    'the address',
    (url) => ({ method: 'GET', url: `${url}/send?to={to}&digits={toDigits}&says={text}&key={password}` }),
    ({ path }) => fromQuery(path.split('?')[1]),
  ],
])('a message in %s arrives as written', async (_, describe, decode) => {
  const sender = await openSender((url) => ({ ...describe(url), headers: { Authorization: '{basic}' } }));
  expect(await sender.send()).toEqual({ outcome: 'sent' });
  expect(decode(sender.requests[0])).toEqual({
    to: message.to,
    digits: '256772123456',
    says: TEXT,
    key: 'se&cret',
  });
  expect(sender.requests[0].headers.authorization).toBe(`Basic ${btoa('app:se&cret')}`);
});

it('reads success and refusal from the reply, and repeats none of it', async () => {
  const sender = await openSender(() => ({
    form: fields,
    success: { fields: { 'messages.0.code': [100, 101] } },
    refused: [{ fields: { 'messages.0.code': 403 } }, { status: 422, contains: 'bad number' }],
  }));
  const coded = (code) => JSON.stringify({ messages: [{ code }], key: ACCOUNT.password });
  const results = [];
  for (const [status, reply] of [
    [201, coded('101')],
    [200, coded(403)],
    [422, 'bad number'],
    [200, coded(405)],
    [500, coded(100)],
    [200, '<html>'],
  ]) {
    results.push(await Object.assign(sender, { status, reply }).send());
  }
  expect(results.map(({ outcome }) => outcome)).toEqual([
    'sent',
    'failed',
    'failed',
    'retry',
    'retry',
    'retry',
  ]);
  expect(JSON.stringify(results)).not.toContain(ACCOUNT.password);
});

it.each([
  [{ url: undefined }, 'url: Give an address'],
  [{ url: 'http://sms.example/send' }, 'Use https'],
  [{ url: 'https://{from}.example/send' }, 'only in the path'],
  [{ success: undefined }, 'success: This is required'],
  [{ success: {} }, 'Give "status"'],
  [{ method: 'GET' }, 'no body'],
  [{ json: fields }, 'only one of'],
  [{ headers: { Says: '{text}' } }, 'cannot carry'],
  [{ form: { to: '{phone}' } }, /where \{text\} goes.*where \{to\}.*\{phone\} is not one of/s],
])('refuses a description with %o', (changes, fault) => {
  const description = { url: 'https://sms.example/send', form: fields, success: { status: 200 }, ...changes };
  expect(() => readSmsDescription(JSON.stringify(description))).toThrow(fault);
});

it("the manual's description, named in the environment, sends the command's test message", async () => {
  const manual = await readFile(new URL('../../../docs/providers.md', import.meta.url), 'utf8');
  const example = JSON.parse(/```json\n(\{\n {2}"url".*?)```/s.exec(manual)[1]);
  const sender = await openSender((url) => ({ ...example, url }));
  sender.reply = '{"messages": [{"status": "queued"}]}';
  const { dataDir, databaseUrl = '' } = (await startLender()).location;
  const env = {
    DATABASE_URL: databaseUrl,
    SMS_SENDER_FILE: join(dataDir, 'sms.json'),
    SMS_PASSWORD: 'key-1',
  };
  writeFileSync(env.SMS_SENDER_FILE, `\ufeff${sender.text}`);
  const test = (more = {}) =>
    runLending(['providers', 'test', '--phone', '0772123456', '--data', dataDir], {
      env: { ...env, ...more },
    });

  expect((await test()).output).toContain('SMS: accepted');
  expect(sender.requests).toMatchObject([
    { headers: { authorization: 'Bearer key-1' }, body: expect.stringContaining('this is a test message') },
  ]);
  expect(await test({ SMS_URL: 'http://127.0.0.1:1/' })).toMatchObject({
    status: 1,
    output: expect.stringContaining('not both'),
  });
});
