import { MINUTE_MS } from '@lending/core';
import { expect, test } from 'vitest';
import { DEMO_PASSWORD, DEMO_PEOPLE } from '../../../demo/people';
import { startLender } from '../../../testing/lender';
import { beginSignIn, signIn } from '../../../testing/sign-in';

const { phone } = DEMO_PEOPLE.officer;
const status = async (api) => (await api.try.get('/me')).status;
const minutesIn = (lender, minutes) =>
  lender.moveTo(new Date(Date.parse('2027-01-15T05:00:00Z') + minutes * MINUTE_MS).toISOString());

test('a session ends after 30 idle minutes or 12 hours, and a kept one after 7 days', async () => {
  const lender = await startLender();
  const [idle, busy] = [await signIn(lender, phone), await signIn(lender, phone)];
  const kept = await signIn(lender, phone, { keepSignedIn: true });
  for (let minutes = 28; minutes < 12 * 60; minutes += 28) {
    await minutesIn(lender, minutes);
    expect(await status(busy)).toBe(200);
    if (minutes === 56) expect(await status(idle)).toBe(401);
  }
  await minutesIn(lender, 12 * 60 + 1);
  expect(await status(busy)).toBe(401);

  await minutesIn(lender, 7 * 24 * 60 - 1);
  expect(await status(kept)).toBe(200);
  await minutesIn(lender, 7 * 24 * 60 + 1);
  expect(await status(kept)).toBe(401);
});

test('a sensitive action needs a password from the last 15 minutes, entered in this session', async () => {
  const lender = await startLender();
  const [admin, elsewhere] = [
    await signIn(lender, DEMO_PEOPLE.admin.phone),
    await signIn(lender, DEMO_PEOPLE.admin.phone),
  ];
  const path = `/staff/${lender.staffIds.officer}`;
  await minutesIn(lender, 16);
  for (const edits of [{ role: 'manager' }, { phone: '0772 555010' }]) {
    expect(await admin.try.patch(path, edits)).toMatchObject({
      status: 403,
      body: { code: 'password_required' },
    });
  }
  await admin.patch(path, { name: 'Oliver S.', phone: '0700 000004', role: 'officer' });

  await admin.post('/auth/confirm-password', { password: DEMO_PASSWORD });
  expect((await elsewhere.try.patch(path, { role: 'manager' })).status).toBe(403);
  expect(await admin.patch(path, { role: 'manager' })).toMatchObject({ role: 'manager', branchIds: [] });
});

test('a sign-in e-mail, a new colleague and signing out elsewhere need the password too', async () => {
  const lender = await startLender();
  const [client, withoutLogin] = [await lender.addClient(), await lender.addClient()];
  await lender.customer(client.id).get('/me');
  const manager = await signIn(lender, DEMO_PEOPLE.manager.phone);
  const customer = await signIn(lender, client.phone);
  const elsewhere = (await customer.get('/auth/sessions')).items.find(({ current }) => !current);
  const peter = { name: 'Peter', phone: '0772 555010', role: 'officer', branchIds: [client.branchId] };
  const outcomes = async () =>
    [
      await manager.try.patch(`/staff/${lender.staffIds.officer}`, { email: 'oliver@example.com' }),
      await manager.try.patch(`/clients/${client.id}`, { email: 'sarah@example.com' }),
      await manager.try.post('/staff', peter),
      await customer.try.patch('/me', { email: 'nambi@example.com' }),
      await customer.try.delete(`/auth/sessions/${elsewhere.id}`),
    ].map((reply) => reply.body.code ?? reply.status);

  await minutesIn(lender, 16);
  expect(await outcomes()).toEqual(Array(5).fill('password_required'));
  await manager.patch(`/clients/${withoutLogin.id}`, { email: 'joseph@example.com' });
  await manager.patch(`/clients/${client.id}`, { email: '', address: 'Plot 9' });
  await customer.patch('/me', { email: '', reminderSmsOn: false });

  for (const api of [manager, customer])
    await api.post('/auth/confirm-password', { password: DEMO_PASSWORD });
  expect(await outcomes()).toEqual(Array(5).fill(200));
});

test("people list and end their own sessions, and nobody else's", async () => {
  const lender = await startLender();
  const { body } = await lender.nobody.request({
    method: 'POST',
    url: '/auth/verify-code',
    payload: await beginSignIn(lender, phone),
    headers: {
      'user-agent': 'Mozilla/5.0 (Linux; Android 13) AppleWebKit/537.36 Chrome/120.0 Mobile Safari/537.36',
    },
  });
  const [there, here] = [lender.withToken(body.token), await signIn(lender, phone)];
  const { items } = await here.get('/auth/sessions');
  expect(items).toMatchObject([{ current: true }, { current: false, device: 'Chrome on Android' }]);

  expect((await lender.admin.try.delete(`/auth/sessions/${items[1].id}`)).status).toBe(404);
  await here.delete(`/auth/sessions/${items[1].id}`);
  expect([await status(there), await status(here)]).toEqual([401, 200]);
  await here.post('/auth/sign-out');
  expect(await status(here)).toBe(401);
});

test('a manager ends the sessions of an officer or a client who lost a phone', async () => {
  const lender = await startLender();
  const { manager, officer, staffIds } = lender;
  const { id } = await lender.addClient();
  const customer = lender.customer(id);
  expect(await status(customer)).toBe(200);
  expect((await officer.try.post(`/clients/${id}/end-sessions`)).status).toBe(403);
  expect((await manager.try.post(`/staff/${staffIds.admin}/end-sessions`)).status).toBe(403);

  expect(await manager.post(`/clients/${id}/end-sessions`)).toEqual({ ended: 1 });
  expect(await manager.post(`/staff/${staffIds.officer}/end-sessions`)).toEqual({ ended: 1 });
  expect([await status(customer), await status(officer)]).toEqual([401, 401]);
});

test('what has ended is pruned, and a count of failures is not', async () => {
  const lender = await startLender();
  await signIn(lender, phone);
  await beginSignIn(lender, phone);
  await lender.nobody.try.post('/auth/sign-in', { identifier: phone, password: 'a wrong guess' });
  await lender.nobody.try.post('/auth/sign-in', { identifier: 'who@example.com', password: 'a wrong guess' });
  await lender.moveTo('2027-06-01');

  const rows = (table) => lender.demo.context.store.db.selectFrom(table).selectAll().execute();
  expect([await rows('sessions'), await rows('challenges')]).toEqual([[], []]);
  expect(await rows('lockouts')).toMatchObject([{ failures: 1 }]);
});
