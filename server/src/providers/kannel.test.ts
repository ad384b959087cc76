import { expect, it } from 'vitest';
import { prepareSmsText } from '@lending/core';
import { createKannelSender } from './kannel';
import { listen, openStandIn, WALLET } from './testing/rig';

const message = (text, to = WALLET.phone) => ({ to, text, urgent: false });

it.each([
  ['Received – being verified', 'Received - being verified', 'gsm'],
  ['UGX\u00a01,000 “paid” by Rene\u0301…', 'UGX 1,000 "paid" by René...', 'gsm'],
  ['Ŋŋanda – ሰላም 🙂', 'Ŋŋanda – ሰላም 🙂', 'ucs2'],
  ['Hi\r\nX-Kannel-To: +256700000009', 'Hi\r\nX-Kannel-To: +256700000009', 'gsm'],
])('delivers %j as %j', async (text, arrives, alphabet) => {
  const standIn = await openStandIn();
  expect(await createKannelSender(standIn.settings.sms).send(message(text))).toEqual({ outcome: 'sent' });
  expect(standIn.messages()).toMatchObject([{ to: WALLET.phone, text: arrives }]);
  expect(prepareSmsText(text).alphabet).toBe(alphabet);
});

it.each([
  ['a', 160, 1],
  ['a', 161, 2],
  ['€', 81, 2],
  ['ŋ', 70, 1],
  ['ŋ', 135, 3],
])('counts %s × %i as %i parts', (sign, times, parts) => {
  expect(prepareSmsText(sign.repeat(times)).parts).toBe(parts);
});

it('gives a code priority and a life, and keeps secrets out of the address', async () => {
  const requests = [];
  const url = await listen((request, _body, response) => {
    requests.push({ url: request.url, ...request.headers });
    response.writeHead(202).end('3: Queued for later delivery');
  });
  const sender = createKannelSender({ url, username: 'app', password: 'secret', from: 'Lender' });
  expect(await sender.send({ ...message('code 123456'), urgent: true, validityMinutes: 4.6 })).toEqual({
    outcome: 'sent',
  });
  expect(requests).toMatchObject([{ url: '/', 'x-kannel-priority': '3', 'x-kannel-validity': '4' }]);
});

it.each([message('Hello', '+256 772 123456'), message('  '), message('ŋ'.repeat(671))])(
  'refuses what Kannel would send wrongly, case %#',
  async (faulty) => {
    const standIn = await openStandIn();
    expect((await createKannelSender(standIn.settings.sms).send(faulty)).outcome).toBe('failed');
    expect(standIn.messages()).toEqual([]);
  },
);

it('asks for a retry while the sender is down, gone or wrongly set up, but not where it has no route', async () => {
  const standIn = await openStandIn();
  const send = (changes = {}) =>
    createKannelSender({ ...standIn.settings.sms, ...changes }).send(message('Hello'));
  expect(await send({ password: 'wrong' })).toEqual({
    outcome: 'retry',
    reason: 'The SMS sender refused our username or password',
  });
  expect(await send({ from: '' })).toEqual({ outcome: 'retry', reason: expect.stringContaining('SMS_FROM') });
  await standIn.script({ smsUnroutable: true });
  expect(await send()).toEqual({ outcome: 'failed', reason: expect.stringContaining('no route') });
  await standIn.script({ smsDown: true });
  expect((await send()).outcome).toBe('retry');
  await standIn.close();
  expect((await send()).outcome).toBe('retry');
});
