import { expect, test } from 'vitest';
import { DEMO_PASSWORD, DEMO_PEOPLE } from '../../../demo/people';
import { startLender } from '../../../testing/lender';
import { activate, beginSignIn, newestCode, signIn, textsTo } from '../../../testing/sign-in';

const { phone } = DEMO_PEOPLE.officer;

test('a setup code works once, for 72 hours, and only the newest', async () => {
  const lender = await startLender();
  const client = await lender.addClient();
  const issue = () => lender.officer.post(`/clients/${client.id}/setup-code`);
  const use = async ({ setupCode }) =>
    (await lender.nobody.try.post('/auth/activate', { identifier: client.phone, setupCode })).status;
  expect((await lender.secondOfficer.try.post(`/clients/${client.id}/setup-code`)).status).toBe(404);

  const [replaced, lapsing] = [await issue(), await issue()];
  expect(await use(replaced)).toBe(401);
  await lender.moveTo('2027-01-18T04:59:00Z');
  expect(await use(lapsing)).toBe(200);
  await lender.moveTo('2027-01-18T05:01:00Z');
  expect(await use(lapsing)).toBe(401);

  const fresh = await issue();
  const customer = await activate(lender, client.phone, fresh, 'matooke for lunch');
  expect(await customer.get('/me')).toMatchObject({ id: client.id, role: 'customer' });
  expect(await use(fresh)).toBe(401);
  expect((await textsTo(lender, client.phone)).join()).not.toContain(fresh.setupCode);
});

test('a weak password is refused without using up the code, and any other is taken whole', async () => {
  const lender = await startLender();
  const client = await lender.addClient({ fullName: 'Sarah Nambi', phone: '+256772555020' });
  await lender.officer.patch(`/clients/${client.id}`, { email: 'snambi77@example.com' });
  const { setupCode } = await lender.officer.post(`/clients/${client.id}/setup-code`);
  const { challengeId } = await lender.nobody.post('/auth/activate', { identifier: client.phone, setupCode });
  const code = await newestCode(lender, client.phone);
  const choose = (password) => lender.nobody.try.post('/auth/set-password', { challengeId, code, password });

  const long = 'é, Sarah and a long story '.padEnd(128, 'z');
  const weak = [
    'short12',
    'Password1',
    '12345678',
    'qwertyuiop',
    'aaaaaaaaa',
    '0772555020',
    'sarah nambi',
    'Sarah1990!',
    'nambi0772555020',
    'NambiSarah',
    'Harvest@2027',
    'Lending123',
    'snambi77',
    'snambi77@example.com',
    `${client.nationalId}#1`,
    `${long}!`,
  ];
  for (const password of weak) {
    expect(await choose(password)).toMatchObject({
      status: 400,
      body: { fields: { password: expect.any(String) } },
    });
  }
  expect((await choose(long)).status).toBe(200);
  await signIn(lender, client.phone, { password: long.normalize('NFD') });
  await expect(signIn(lender, client.phone, { password: long.slice(0, -1) })).rejects.toThrow('401');
});

test('recovering a password ends every session and any sign-in begun with the old one', async () => {
  const lender = await startLender();
  const before = await signIn(lender, phone);
  const begun = await beginSignIn(lender, phone);
  const code = await lender.manager.post(`/staff/${lender.staffIds.officer}/setup-code`);
  expect((await before.try.get('/me')).status).toBe(200);

  await activate(lender, phone, code, 'remembered this time');
  expect((await before.try.get('/me')).status).toBe(401);
  expect((await lender.nobody.try.post('/auth/verify-code', begun)).status).toBe(401);
  await expect(signIn(lender, phone)).rejects.toThrow('Incorrect details');
  expect((await textsTo(lender, phone)).at(-1)).toContain('Your password was changed');
});

test('changing a password needs the current one, and keeps only this session', async () => {
  const lender = await startLender();
  const [here, there] = [await signIn(lender, phone), await signIn(lender, phone)];
  const change = (currentPassword, newPassword) =>
    here.try.post('/auth/change-password', { currentPassword, newPassword });
  expect((await change('not mine', 'rolex with two eggs')).body.fields).toEqual({
    currentPassword: 'Incorrect details',
  });
  expect((await change(DEMO_PASSWORD, 'iloveyou')).body.fields.newPassword).toContain('too common');
  expect((await there.try.get('/me')).status).toBe(200);

  await change(DEMO_PASSWORD, 'rolex with two eggs');
  expect([(await here.try.get('/me')).status, (await there.try.get('/me')).status]).toEqual([200, 401]);
  await signIn(lender, phone, { password: 'rolex with two eggs' });
});
