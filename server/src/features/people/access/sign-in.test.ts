import { expect, test } from 'vitest';
import { DEMO_PASSWORD, DEMO_PEOPLE } from '../../../demo/people';
import { startLender } from '../../../testing/lender';
import { beginSignIn, newestCode, signIn, textsTo } from '../../../testing/sign-in';

const { phone } = DEMO_PEOPLE.officer;
const INCORRECT = { status: 401, body: { code: 'incorrect_details', message: 'Incorrect details' } };

test('a number signs in however it is typed, as often as its owner likes', async () => {
  const lender = await startLender();
  const forms = [phone, '0700 000004', '256700000004', ' +256 700-000-004 ', '700000004', '(0700) 000 004'];
  for (const identifier of [...forms, ...forms]) {
    const officer = await signIn(lender, phone, { identifier });
    expect(await officer.get('/me')).toMatchObject({ role: 'officer', phone });
  }
});

test('the invisible marks around pasted text change no number, e-mail, code or national ID', async () => {
  const lender = await startLender();
  const { officer, nobody } = lender;
  const pasted = (text) => `\u202a${text}\u202c`;
  const [number, email] = [pasted('+256\u00a0772\u2011555020'), pasted('sarah@example.com')];
  const client = await lender.addClient();
  const path = `/clients/${client.id}`;
  const stored = { phone: '+256772555020', email: 'sarah@example.com', nationalId: 'CF90012345AB' };
  const edits = { phone: number, email, nationalId: pasted(stored.nationalId) };
  expect(await officer.patch(path, edits)).toMatchObject(stored);
  expect((await officer.try.patch(path, { nationalId: pasted('') })).status).toBe(400);
  expect((await officer.get(`/clients?search=${encodeURIComponent(number)}`)).items).toHaveLength(1);

  const setupCode = pasted((await officer.post(`${path}/setup-code`)).setupCode);
  const { challengeId } = await nobody.post('/auth/activate', { identifier: number, setupCode });
  const [code, password] = [pasted(await newestCode(lender, stored.phone)), 'matooke for lunch'];
  await nobody.post('/auth/set-password', { challengeId, code, password });
  const customer = await signIn(lender, stored.phone, { identifier: email, password });
  expect(await customer.get('/me')).toMatchObject({ id: client.id });
});

test('a code works once, for 5 minutes, and only for its own attempt', async () => {
  const lender = await startLender();
  const verify = (body) => lender.nobody.try.post('/auth/verify-code', body);
  const [first, second, third] = [
    await beginSignIn(lender, phone),
    await beginSignIn(lender, phone),
    await beginSignIn(lender, phone),
  ];
  expect(await verify({ ...first, code: second.code })).toMatchObject(INCORRECT);
  const setPassword = { ...first, password: 'a code for another purpose' };
  expect(await lender.nobody.try.post('/auth/set-password', setPassword)).toMatchObject(INCORRECT);

  const racing = await Promise.all([verify(first), verify(first), verify(first)]);
  expect(racing.map(({ status }) => status).sort()).toEqual([200, 401, 401]);

  await lender.moveTo('2027-01-15T05:04:30Z');
  expect((await verify({ ...second, code: second.code.replace(/^.../, '$& ') })).status).toBe(200);
  await lender.moveTo('2027-01-15T05:06:00Z');
  expect(await verify(third)).toMatchObject(INCORRECT);
});

test('a new code can be asked for after a minute, and replaces the last', async () => {
  const lender = await startLender();
  const { nobody } = lender;
  const first = await beginSignIn(lender, phone);
  expect(await nobody.try.post('/auth/resend-code', first)).toMatchObject({
    status: 429,
    body: { code: 'too_fast', retryAt: expect.any(String) },
  });
  await lender.moveTo('2027-01-15T05:02:00Z');
  await nobody.post('/auth/resend-code', first);
  const code = await newestCode(lender, phone);
  expect(await nobody.try.post('/auth/verify-code', first)).toMatchObject(INCORRECT);
  expect(await nobody.post('/auth/verify-code', { ...first, code })).toMatchObject({ role: 'officer' });
});

test('a number gets at most 10 unanswered codes an hour, however they arrive', async () => {
  const lender = await startLender();
  const ask = () => lender.nobody.try.post('/auth/sign-in', { identifier: phone, password: DEMO_PASSWORD });
  const replies = await Promise.all(Array.from({ length: 13 }, ask));
  expect(replies.filter(({ body }) => body.code === 'too_fast')).toHaveLength(3);
  expect(await textsTo(lender, phone)).toHaveLength(10);
  await lender.moveTo('2027-01-15T06:01:00Z');
  expect((await ask()).status).toBe(200);
});

test('neither a code nor a token is kept in the database', async () => {
  const lender = await startLender();
  const { db } = lender.demo.context.store;
  const answer = await beginSignIn(lender, phone);
  const challenges = await db.selectFrom('challenges').selectAll().execute();
  const { token } = await lender.nobody.post('/auth/verify-code', answer);
  const rest = ['sms', 'sessions', 'audit'] as const;
  const rows = await Promise.all(rest.map((table) => db.selectFrom(table).selectAll().execute()));
  const stored = JSON.stringify([challenges, rows]);
  for (const secret of [answer.challengeId, token]) expect(stored).not.toContain(secret);
  expect(stored).not.toMatch(new RegExp(`\\b${answer.code}\\b`));
});

test('one number in two organizations chooses between them after the code', async () => {
  const lender = await startLender();
  const other = await lender.addOrganization();
  const answer = await beginSignIn(lender, phone);
  const { status, body } = await lender.nobody.try.post('/auth/verify-code', answer);
  expect([status, body.code, body.logins.length]).toEqual([409, 'choose_login', 2]);

  const loginId = body.logins.find(({ organizationName }) => organizationName === 'Other Lender').id;
  const { token } = await lender.nobody.post('/auth/verify-code', { ...answer, loginId });
  expect((await lender.withToken(token).get('/me')).id).toBe(other.staffIds.officer);
});

test("the code's screen can learn that the SMS sender refused it", async () => {
  const lender = await startLender();
  const challenge = await lender.nobody.post('/auth/sign-in', { identifier: phone, password: DEMO_PASSWORD });
  const status = async () =>
    (await lender.nobody.get(`/auth/code-status?challengeId=${challenge.challengeId}`)).status;
  expect(await status()).toBe('waiting');
  await lender.standIn('/script', { smsDown: true });
  await lender.work();
  expect(await status()).toBe('failed');
  await lender.standIn('/script', { smsDown: false });
  await lender.moveTo('2027-01-15T05:02:00Z');
  expect(await status()).toBe('sent');
});
