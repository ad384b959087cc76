import { expect, test } from 'vitest';
import { automatic } from '../../../caller';
import { makeChange } from '../../../change';
import { DEMO_PASSWORD, DEMO_PEOPLE } from '../../../demo/people';
import { createKannelSender } from '../../../providers/kannel';
import { listen } from '../../../providers/testing/rig';
import { startLender, type TestLender } from '../../../testing/lender';
import { textsTo } from '../../../testing/sign-in';
import { createWorker } from '../../../worker/worker';
import { securitySmsJob, smsJob } from './delivery';
import { type OutgoingSms, queueSms } from './outbox';

const waitSeconds = (lender: TestLender, seconds: number) =>
  lender.moveTo(new Date(lender.demo.clock.now().getTime() + seconds * 1000).toISOString());
const signIn = (lender: TestLender, identifier: string = DEMO_PEOPLE.manager.phone) =>
  lender.nobody.post('/auth/sign-in', { identifier, password: DEMO_PASSWORD });
const storedCodes = ({ demo }: TestLender) =>
  demo.context.store.db
    .selectFrom('sms')
    .select(['status', 'text'])
    .where('kind', '=', 'security_code')
    .execute();

async function queue(lender: TestLender, messages: OutgoingSms[], organization = lender.organization) {
  await makeChange(lender.demo.context, automatic(organization), (change) => queueSms(change, ...messages));
}

const backlog = (count: number, phones: number): OutgoingSms[] =>
  Array.from({ length: count }, (_, index) => ({
    kind: 'receipt',
    phone: `+2567720000${10 + (index % phones)}`,
    text: `${index}`,
  }));

test('a code goes ahead of a backlog, and is then erased', async () => {
  const lender = await startLender();
  await queue(lender, backlog(120, 7));
  await signIn(lender);
  await lender.work();
  const messages = await lender.standIn('/messages');
  expect(messages).toHaveLength(121);
  expect(messages[0]).toMatchObject({ urgent: true, text: expect.stringContaining('code') });
  expect(await storedCodes(lender)).toEqual([{ status: 'sent', text: null }]);
});

test('a code that hangs at the sender holds up no other', async () => {
  const lender = await startLender();
  const { context, standIn } = lender.demo;
  const taken: string[] = [];
  let letGo = () => {};
  const url = await listen(({ headers }, _, response) => {
    const accept = () => void response.writeHead(202).end();
    if (taken.push(String(headers['x-kannel-to'])) === 1) letGo = accept;
    else accept();
  });
  context.sms = createKannelSender({ ...standIn.settings.sms, url });
  const worker = createWorker(context, [securitySmsJob]);
  worker.start();
  await signIn(lender);
  await expect.poll(() => taken).toHaveLength(1);
  await signIn(lender, DEMO_PEOPLE.officer.phone);
  await expect.poll(() => taken).toHaveLength(2);

  // Had the second waited for the first to time out, the first would not count as sent.
  letGo();
  await worker.stop();
  expect(await storedCodes(lender)).toMatchObject([{ status: 'sent' }, { status: 'sent' }]);
});

test("one lender's backlog does not keep another's receipt waiting, even to the same phone", async () => {
  const lender = await startLender();
  const other = await lender.addOrganization();
  await queue(lender, backlog(200, 20));
  await queue(lender, backlog(1, 1), other.organization);
  await smsJob.run(lender.demo.context);
  const texts = lender.demo.standIn.messages().map(({ text }) => text);
  expect(texts).toContain('Other Lender: 0');
  expect(texts.length).toBeLessThan(50);
});

test.each(['down', 'not connected'])(
  'with the sender %s, a code is erased when it expires and never sent',
  async (trouble) => {
    const lender = await startLender();
    const { context } = lender.demo;
    const sender = context.sms;
    if (trouble === 'down') await lender.standIn('/script', { smsDown: true });
    else context.sms = null;
    await signIn(lender);
    await waitSeconds(lender, 200);
    expect((await storedCodes(lender))[0]?.text).toMatch(/\d{6}/);
    await waitSeconds(lender, 101);
    expect(await storedCodes(lender)).toEqual([{ status: 'failed', text: null }]);
    expect((await lender.manager.get('/attention')).failedSms).toBe(trouble === 'down' ? 1 : 0);

    context.sms = sender;
    await lender.standIn('/script', { smsDown: false });
    expect(await lender.manager.post('/failed-sms/resend')).toEqual({ count: 0 });
    await waitSeconds(lender, 600);
    expect(await lender.standIn('/messages')).toEqual([]);
  },
);

test('a sender that is connected late sends only the receipts of the last three days', async () => {
  const lender = await startLender();
  const { context } = lender.demo;
  const sender = context.sms;
  context.sms = null;
  const client = await lender.addClient();
  const account = await lender.lend({ clientId: client.id });
  await lender.pay(account.id, 100_000);
  await lender.moveTo('2027-04-01');
  await lender.pay(account.id, 200_000);
  await lender.moveTo('2027-04-03');

  context.sms = sender;
  expect(await textsTo(lender, client.phone)).toEqual([expect.stringContaining('Balance UGX 900,000')]);
  const [, unsent] = (await lender.officer.get(`/clients/${client.id}/sms`)).items;
  expect(unsent).toMatchObject({ status: 'failed', reason: 'No SMS sender was connected', canResend: true });
  expect((await lender.manager.get('/attention')).failedSms).toBe(0);
});

test("two workers send each message once, and keep each phone's order", async () => {
  const lender = await startLender();
  await queue(lender, backlog(200, 5));
  const other = createWorker(lender.demo.context, [smsJob]);
  await Promise.all([lender.work(), other.runDue()]);
  for (let turn = 0; turn < 5; turn++) await waitSeconds(lender, 2);

  expect(await lender.standIn('/messages')).toHaveLength(200);
  const order = (await textsTo(lender, '+256772000010')).map((text) => Number(text.split(': ')[1]));
  expect(order).toEqual(Array.from({ length: 40 }, (_, index) => index * 5));
});

test('an outage undoes nothing: receipts show as failed, are retried, and arrive in order', async () => {
  const lender = await startLender();
  const client = await lender.addClient();
  const account = await lender.lend({ clientId: client.id });
  await lender.standIn('/script', { smsDown: true });
  await lender.pay(account.id, 100_000);
  for (const seconds of [0, 10, 20]) await waitSeconds(lender, seconds);
  const [failed] = (await lender.officer.get(`/clients/${client.id}/sms`)).items;
  expect(failed).toMatchObject({ kind: 'receipt', status: 'failed', retrying: true, canResend: true });
  expect(failed.reason).toBe('The SMS sender did not take the message');
  expect((await lender.manager.get('/failed-sms')).items).toMatchObject([
    { id: failed.id, recipientName: client.fullName },
  ]);

  await lender.standIn('/script', { smsDown: false });
  await lender.pay(account.id, 200_000);
  expect(await textsTo(lender, client.phone)).toHaveLength(1);
  await waitSeconds(lender, 60);
  expect((await textsTo(lender, client.phone)).slice(1)).toEqual([
    expect.stringContaining('Balance UGX 1,100,000'),
    expect.stringContaining('Balance UGX 900,000'),
  ]);
  expect((await lender.manager.get('/attention')).total).toBe(0);
});

test('a refused message can be sent again, once, or dismissed, by those who may see it', async () => {
  const lender = await startLender();
  const client = await lender.addClient();
  const toOldNumber = { kind: 'receipt', phone: '+0', clientId: client.id } as const;
  await queue(lender, [
    { ...toOldNumber, text: 'First' },
    { ...toOldNumber, text: 'Second' },
  ]);
  await lender.work();
  const [, first] = (await lender.manager.get('/failed-sms')).items;
  expect(first).toMatchObject({ retrying: false, reason: 'The phone number is not valid' });

  const stranger = await lender.addOrganization();
  for (const api of [lender.secondOfficer, stranger.manager]) {
    expect((await api.try.get(`/clients/${client.id}/sms`)).status).toBe(404);
    expect((await api.try.post(`/sms/${first.id}/resend`)).status).toBe(404);
  }
  expect(await stranger.manager.post('/failed-sms/dismiss')).toEqual({ count: 0 });
  expect((await lender.officer.try.get('/attention')).status).toBe(403);

  await lender.officer.post(`/sms/${first.id}/resend`);
  await lender.work();
  await lender.officer.post(`/sms/${first.id}/resend`);
  expect(await textsTo(lender, client.phone)).toEqual([expect.stringContaining('First')]);
  expect(await lender.manager.post('/failed-sms/dismiss')).toEqual({ count: 1 });
  expect((await lender.manager.get('/failed-sms')).items).toEqual([]);
  expect((await lender.officer.get(`/clients/${client.id}/sms`)).items).toMatchObject([
    { status: 'failed' },
    { status: 'sent' },
  ]);
});

test('the log never shows a code, even while it waits', async () => {
  const lender = await startLender();
  const client = await lender.addClient();
  const customer = lender.customer(client.id);
  expect((await customer.try.get(`/clients/${client.id}/sms`)).status).toBe(403);
  await signIn(lender, client.phone);
  expect((await lender.officer.get(`/clients/${client.id}/sms`)).items).toMatchObject([
    { kind: 'security_code', status: 'queued', text: null },
  ]);
});
