import { expect, test } from 'vitest';
import { DEMO_PASSWORD, DEMO_PEOPLE } from '../../../demo/people';
import { startLender } from '../../../testing/lender';
import { activate, beginSignIn, signIn } from '../../../testing/sign-in';

const { phone } = DEMO_PEOPLE.officer;

const guess = (lender, identifier, password = 'a wrong guess') =>
  lender.nobody.try.post('/auth/sign-in', { identifier, password });
const guesses = (lender, identifier, count) =>
  Promise.all(Array.from({ length: count }, () => guess(lender, identifier)));
const countOf = (replies, status) => replies.filter((reply) => reply.status === status).length;

test('the fifth failure locks for 15 minutes, across a restart, and leaves live sessions alone', async () => {
  const lender = await startLender();
  const working = await signIn(lender, phone);
  await guesses(lender, phone, 4);
  await lender.restart();
  expect((await guess(lender, phone)).body).toMatchObject({
    message: 'Incorrect details',
    retryAfterSeconds: 900,
  });

  await lender.restart();
  await lender.moveTo('2027-01-15T05:14:50Z');
  expect(await guess(lender, phone, DEMO_PASSWORD)).toMatchObject({
    status: 429,
    body: { code: 'locked', retryAt: expect.stringMatching(/^2027-01-15T05:15/) },
  });
  expect((await working.try.get('/me')).status).toBe(200);

  await lender.moveTo('2027-01-15T05:16:00Z');
  expect(countOf(await guesses(lender, phone, 4), 401)).toBe(4);
  await signIn(lender, phone);
  expect(countOf(await guesses(lender, phone, 4), 401)).toBe(4);
  const { items } = await lender.manager.get('/audit?action=locked');
  expect(items).toMatchObject([{ entityId: lender.staffIds.officer, actorKind: 'system' }]);
});

test('of 20 guesses that arrive at once, five are judged', async () => {
  const lender = await startLender();
  const passwords = await guesses(lender, phone, 20);
  expect([countOf(passwords, 401), countOf(passwords, 429)]).toEqual([5, 15]);

  const answer = await beginSignIn(lender, DEMO_PEOPLE.manager.phone);
  const verify = (code) => lender.nobody.try.post('/auth/verify-code', { ...answer, code });
  const wrong = answer.code === '000000' ? '000001' : '000000';
  const codes = await Promise.all(Array.from({ length: 20 }, () => verify(wrong)));
  expect([countOf(codes, 401), countOf(codes, 429)]).toEqual([5, 15]);
  expect((await verify(answer.code)).status).toBe(429);
});

test('every kind of wrong secret shares one counter, which a right password alone does not reset', async () => {
  const lender = await startLender();
  const { nobody, manager, officer } = lender;
  await manager.patch(`/staff/${lender.staffIds.officer}`, { email: 'oliver@example.com' });
  await guess(lender, phone);
  await guess(lender, 'OLIVER@example.com ');
  await nobody.try.post('/auth/activate', { identifier: phone, setupCode: '0000-0000' });
  const answer = await beginSignIn(lender, phone, { identifier: ' Oliver@Example.com' });
  await nobody.try.post('/auth/verify-code', {
    ...answer,
    code: answer.code === '000000' ? '000001' : '000000',
  });
  await officer.post('/auth/confirm-password', { password: DEMO_PASSWORD });
  const fifth = await officer.try.post('/auth/confirm-password', { password: 'a wrong guess' });

  expect(fifth.body.fields).toEqual({ password: 'Too many wrong tries. Try again in 15 minutes.' });
  expect((await nobody.try.post('/auth/verify-code', answer)).status).toBe(429);
  expect((await officer.try.post('/auth/confirm-password', { password: DEMO_PASSWORD })).status).toBe(429);
  expect((await officer.try.get('/me')).status).toBe(200);
});

test('known, unknown and deactivated people get the same replies', async () => {
  const lender = await startLender();
  await lender.manager.patch(`/staff/${lender.staffIds.secondOfficer}`, { active: false });
  async function replies(digits, password) {
    const seen = [];
    for (const prefix of ['+256', '0', '256', '+256 ', '0 ', '']) {
      const { status, body } = await guess(lender, prefix + digits, password);
      seen.push([status, body.code, body.message, Object.keys(body)]);
    }
    return seen;
  }
  const [known, unknown, deactivated] = await Promise.all([
    replies('700000004', 'a wrong guess'),
    replies('700999999', 'a wrong guess'),
    replies('700000005', DEMO_PASSWORD),
  ]);
  expect(known.map(([status]) => status)).toEqual([401, 401, 401, 401, 401, 429]);
  expect(unknown).toEqual(known);
  expect(deactivated).toEqual(known);
});

async function family(lender, passwords) {
  const shared = '+256772555030';
  const accounts = [];
  for (const [index, password] of passwords.entries()) {
    const { id } = await lender.addClient({ phone: shared, nationalId: `CM900000${index}XYZ` });
    await activate(lender, shared, await lender.officer.post(`/clients/${id}/setup-code`), password);
    accounts.push(await lender.lend({ clientId: id }));
  }
  return { shared, accounts };
}

test('on a shared phone the password picks, and signing in resets only that login', async () => {
  const lender = await startLender();
  const { shared, accounts } = await family(lender, ['mother knows best', 'the eldest son here']);
  await guesses(lender, shared, 4);
  const mother = await signIn(lender, shared, { password: 'mother knows best' });
  expect((await mother.get('/accounts')).items).toMatchObject([{ id: accounts[0].id }]);
  expect((await mother.try.get(`/accounts/${accounts[1].id}`)).status).toBe(404);

  expect((await guess(lender, shared)).body.retryAt).toBeUndefined();
  const [right, wrong] = [await guess(lender, shared, 'the eldest son here'), await guess(lender, shared)];
  expect([wrong.status, wrong.body]).toEqual([
    401,
    { code: 'incorrect_details', message: 'Incorrect details' },
  ]);
  expect(right).toEqual(wrong);
  expect((await guess(lender, shared, 'mother knows best')).status).toBe(200);
});

test('customers who share a password too must add the end of their own national ID', async () => {
  const lender = await startLender();
  const password = 'our family secret';
  const { shared, accounts } = await family(lender, [password, password]);
  const answer = await beginSignIn(lender, shared, { password });
  const verify = (more) => lender.nobody.try.post('/auth/verify-code', { ...answer, ...more });
  const loginId = (await verify({})).body.logins[1].id;

  expect((await verify({ loginId })).status).toBe(400);
  expect((await verify({ loginId, nationalIdEnd: 'XYZ' })).status).toBe(400);
  expect((await verify({ loginId, nationalIdEnd: '0XYZ' })).status).toBe(401);
  const { token } = (await verify({ loginId, nationalIdEnd: '1 xyz' })).body;
  expect((await lender.withToken(token).get('/accounts')).items).toMatchObject([{ id: accounts[1].id }]);
});

test("adopting someone's e-mail buys no free guesses at their password", async () => {
  const lender = await startLender();
  const [email, password] = ['officer@lender.test', 'mango boda sunrise'];
  await lender.manager.patch(`/staff/${lender.staffIds.officer}`, { email });
  const client = await lender.addClient({ email });
  await activate(
    lender,
    client.phone,
    await lender.manager.post(`/clients/${client.id}/setup-code`),
    password,
  );
  for (let turn = 0; turn < 6; turn++) await signIn(lender, client.phone, { identifier: email, password });
  expect((await guess(lender, phone, DEMO_PASSWORD)).status).toBe(429);
});

test("typos at one lender do not lock the same person's login with another", async () => {
  const lender = await startLender();
  const other = await lender.addOrganization();
  const signInTo = ({ organization }, password) =>
    lender.nobody.try.post('/auth/sign-in', { identifier: phone, password, organizationId: organization.id });
  await Promise.all(Array.from({ length: 5 }, () => signInTo(lender, 'a wrong guess')));
  expect((await signInTo(lender, DEMO_PASSWORD)).status).toBe(429);
  expect((await signInTo(other, DEMO_PASSWORD)).status).toBe(200);
});
