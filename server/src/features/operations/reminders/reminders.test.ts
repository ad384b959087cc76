import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { startLender } from '../../../testing/lender';
import { beginSignIn, textsTo } from '../../../testing/sign-in';
import { createWorker } from '../../../worker/worker';
import { reminderJob } from './job';

/** The first instalment is 300,000, due on 15 February. 09:00 in Kampala is 06:00 UTC. */
async function startLoan() {
  const lender = await startLender();
  const client = await lender.addClient();
  const account = await lender.lend({ clientId: client.id });
  const reminders = async () =>
    (await textsTo(lender, client.phone)).filter((text) => text.includes('Reminder'));
  const logged = async () =>
    (await lender.officer.get(`/clients/${client.id}/sms`)).items.filter(
      ({ kind }: { kind: string }) => kind === 'reminder',
    );
  return { lender, client, account, reminders, logged };
}

test('they go at 09:00 three days before and on the day, once each, for what is still unpaid', async () => {
  const { lender, account, reminders } = await startLoan();
  await lender.moveTo('2027-02-11T06:00:00Z');
  await lender.moveTo('2027-02-12T05:59:00Z');
  expect(await reminders()).toEqual([]);
  await lender.moveTo('2027-02-12T06:00:00Z');
  await lender.pay(account.id, 100_000);
  for (const when of ['12T15', '13T06', '14T06', '15T06', '15T07', '16T06'])
    await lender.moveTo(`2027-02-${when}:00:00Z`);
  expect(await reminders()).toEqual([
    expect.stringContaining('UGX 300,000 is due on 15 Feb 2027'),
    expect.stringContaining('UGX 200,000 is due today'),
  ]);
});

test('a reminder and a reversal name all that is owed', async () => {
  const { lender, client, account, reminders } = await startLoan();
  const check = await lender.officer.post(`/clients/${client.id}/checks`, {
    id: randomUUID(),
    kind: 'credit',
  });
  const feeAlone = await lender.pay(account.id, 0, { feeCheckIds: [check.id] });
  expect((await textsTo(lender, client.phone)).at(-1)).toContain('plus UGX 5,000 in check fees for');
  await lender.manager.post(`/payments/${feeAlone.id}/reverse`, { reason: 'Never paid' });
  expect((await textsTo(lender, client.phone)).at(-1)).toContain('UGX 5,000 in check fees is owed again');

  await lender.moveTo('2027-03-12T06:00:00Z');
  expect((await reminders()).at(-1)).toContain(
    'UGX 300,000 is overdue. Check fees: UGX 5,000. The total is UGX 605,000. Pay through the app',
  );
});

test('one missed at 09:00 goes later that day, and once across servers and restarts', async () => {
  const { lender, logged } = await startLoan();
  lender.demo.clock.moveTo(new Date('2027-02-15T13:00:00Z'));
  await Promise.all([1, 2, 3].map(() => createWorker(lender.demo.context, [reminderJob]).runDue()));
  await lender.moveTo('2027-02-15T13:01:00Z');
  await lender.restart();
  await lender.moveTo('2027-02-15T14:00:00Z');
  expect(await logged()).toMatchObject([{ status: 'sent' }]);
});

test('a paid instalment or a closed account gets none', async () => {
  const { lender, account, logged } = await startLoan();
  await lender.pay(account.id, 300_000);
  await lender.moveTo('2027-02-15T06:00:00Z');
  await lender.pay(account.id, 900_000);
  await lender.moveTo('2027-03-15T06:00:00Z');
  expect(await logged()).toEqual([]);
});

test('switched off, a reminder is logged as skipped and a receipt is still sent', async () => {
  const { lender, client, account, reminders, logged } = await startLoan();
  await lender.customer(client.id).patch('/me', { reminderSmsOn: false });
  await lender.moveTo('2027-02-12T06:00:00Z');
  await lender.pay(account.id, 1000);
  expect((await textsTo(lender, client.phone)).at(-1)).toContain('Receipt');
  await lender.customer(client.id).patch('/me', { reminderSmsOn: true });
  await lender.moveTo('2027-02-15T06:00:00Z');
  expect(await logged()).toMatchObject([{ status: 'sent' }, { status: 'skipped' }]);
  expect(await reminders()).toHaveLength(1);
});

test.each([
  ['switched off', 'skipped'],
  ['paid', 'skipped'],
  ['a day old', 'failed'],
])('one held up by an outage is not sent once it is %s', async (event, status) => {
  const { lender, client, account, reminders, logged } = await startLoan();
  await lender.standIn('/script', { smsDown: true });
  await lender.moveTo('2027-02-15T06:00:00Z');
  if (event === 'switched off') await lender.customer(client.id).patch('/me', { reminderSmsOn: false });
  if (event === 'paid') await lender.pay(account.id, 300_000);
  await lender.standIn('/script', { smsDown: false });
  await lender.moveTo(event === 'a day old' ? '2027-02-15T21:01:00Z' : '2027-02-15T07:00:00Z');
  expect(await logged()).toMatchObject([{ status, canResend: false }]);
  expect(await reminders()).toEqual([]);
});

test('a day with more than one batch reminds everyone, in the name of their own lender', async () => {
  const { lender, client, reminders } = await startLoan();
  const other = await lender.addOrganization();
  await other.lend();
  for (let count = 0; count < 104; count++) await lender.lend({ clientId: client.id });
  await lender.moveTo('2027-02-15T06:00:00Z');
  expect(new Set(await reminders()).size).toBe(105);
  const texts = (await lender.standIn('/messages')).map(({ text }: { text: string }) => text);
  expect(texts.filter((text: string) => text.includes('Reminder'))).toHaveLength(106);
  expect(texts.filter((text: string) => text.startsWith('Other Lender: Reminder'))).toHaveLength(1);
}, 60_000);

test('a daily loan gets none, and a weekly one only on the day', async () => {
  const lender = await startLender();
  const phones = [];
  for (const frequency of ['daily', 'weekly', 'fortnightly']) {
    const terms = { name: frequency, product: 'cash_loan', frequency, method: 'flat', monthlyRatePct: 5 };
    const type = await lender.admin.post('/loan-types', terms);
    phones.push((await lender.lendOn(type, { principal: 300_000, instalmentCount: 20 })).clientPhone);
  }
  for (const day of [26, 29]) await lender.moveTo(`2027-01-${day}T06:00:00Z`);
  const texts = await Promise.all(phones.map((phone) => textsTo(lender, phone)));
  expect(texts.map((all) => all.flatMap((text) => /Reminder.* is due (\w+)/.exec(text)?.[1] ?? []))).toEqual([
    [],
    ['today'],
    ['on', 'today'],
  ]);
});

test('overdue reminders are off until turned on, and then go at 1, 7 and 30 days, one a day to a client', async () => {
  const { lender, client, account, logged } = await startLoan();
  const second = await lender.lend({ clientId: client.id });
  const overdue = async () => (await logged()).filter(({ text }) => text.includes('overdue since')).reverse();
  await lender.moveTo('2027-02-16T06:00:00Z');
  expect(await overdue()).toEqual([]);

  await lender.admin.post('/pay-codes', { name: 'MoMo', kind: 'merchant', code: '123 456' });
  await lender.admin.patch('/organization', { overdueRemindersOn: true });
  for (const when of ['02-16T07', '02-16T08', '02-17T06', '02-22T06'])
    await lender.moveTo(`2027-${when}:00:00Z`);
  await lender.customer(client.id).patch('/me', { reminderSmsOn: false });
  await lender.moveTo('2027-03-17T06:00:00Z');
  const sent = await overdue();
  expect(sent.map(({ status }) => status)).toEqual(['sent', 'sent', 'skipped']);
  expect(sent[0].text).toContain(
    `UGX 600,000 is overdue since 15 Feb 2027 for account ${account.accountNo}, ${second.accountNo}. Pay through MoMo 123456.`,
  );
});

test("a lender's own words go in its messages, and in no other lender's", async () => {
  const { lender, client, account } = await startLoan();
  const reword = (wording: string | null) =>
    lender.admin.request({ method: 'PUT', url: '/messages/receipt', payload: { wording } });
  expect((await reword('Asante {amount}')).body.fields.wording).toContain('{receipt}');
  await reword('Risiti {receipt}: {amount}, {account}. Salio {balance}.[ Ada {fees}.][ Ziada {held}.]');
  const { receiptNo } = await lender.pay(account.id, 1000);
  expect((await textsTo(lender, client.phone)).at(-1)).toContain(
    `: Risiti ${receiptNo}: UGX 1,000, ${account.accountNo}. Salio UGX 1,199,000.`,
  );
  const other = await lender.addOrganization();
  expect(JSON.stringify(await other.admin.get('/messages'))).not.toContain('Risiti');

  await reword(null);
  await lender.pay(account.id, 1000);
  expect((await textsTo(lender, client.phone)).at(-1)).toContain('Received UGX 1,000');
  expect((await lender.admin.get('/messages')).sentThisMonth.receipt).toBe(3);
  await lender.moveTo('2027-02-01');
  expect((await lender.admin.get('/messages')).sentThisMonth.receipt).toBe(0);
});

test("a security code in the lender's words signs in, and is kept nowhere", async () => {
  const lender = await startLender();
  const reword = (wording: string) =>
    lender.admin.request({ method: 'PUT', url: '/messages/sign_in_code', payload: { wording } });
  expect((await reword('Code {code} au 123456')).status).toBe(400);
  await reword('Namba ya siri (code ya kuingia) ni {code}. Ni ya dakika 5.');
  const { phone } = await lender.officer.get('/me');
  const answer = await beginSignIn(lender, phone);
  expect((await textsTo(lender, phone)).at(-1)).toContain(`kuingia) ni ${answer.code}. Ni ya dakika 5.`);
  expect(await lender.nobody.post('/auth/verify-code', answer)).toMatchObject({ role: 'officer' });
  const stored = lender.demo.context.store.db.selectFrom('sms').select(['kind', 'text', 'priority']);
  expect(await stored.execute()).toEqual([{ kind: 'security_code', text: null, priority: 0 }]);
});
