import { createHmac } from 'node:crypto';
import { MINUTE_MS } from '@lending/core';
import { Secret } from 'otpauth';
import { expect, test } from 'vitest';
import { shiftedBy } from '../../../clock';
import { DEMO_PASSWORD as password } from '../../../demo/people';
import { startLender } from '../../../testing/lender';
import { beginSignIn, signIn, textsTo } from '../../../testing/sign-in';

const MANAGER = '+256700000002';

/** RFC 6238, worked apart from the server's library. */
function codeOf(lender, secret, stepsAhead = 0) {
  const counter = Buffer.alloc(8);
  counter.writeBigInt64BE(BigInt(Math.floor(lender.demo.clock.now() / 30_000) + stepsAhead));
  const mac = createHmac('sha1', Secret.fromBase32(secret).bytes).update(counter).digest();
  return String((mac.readUInt32BE(mac[19] & 15) & 0x7fffffff) % 1e6).padStart(6, '0');
}

async function enrol(lender, api) {
  const { secret } = await api.post('/auth/authenticator/start', { password });
  return { secret, ...(await api.post('/auth/authenticator/confirm', { code: codeOf(lender, secret) })) };
}

async function answer(lender, code) {
  const challenge = await lender.nobody.try.post('/auth/sign-in', { identifier: MANAGER, password });
  if (challenge.status !== 200) return challenge.status;
  return (await lender.nobody.try.post('/auth/verify-code', { ...challenge.body, code })).status;
}

test('with an authenticator no SMS lets anyone in, and each of its codes works once', async () => {
  const lender = await startLender();
  const begunBefore = await beginSignIn(lender, MANAGER);
  const elsewhere = await signIn(lender, MANAGER);
  const { secret, recoveryCodes } = await enrol(lender, lender.manager);
  expect((await elsewhere.try.get('/me')).status).toBe(401);
  expect((await lender.nobody.try.post('/auth/verify-code', begunBefore)).status).toBe(401);

  const texts = await textsTo(lender, MANAGER);
  const challenge = await lender.nobody.post('/auth/sign-in', { identifier: MANAGER, password });
  expect(challenge.byAuthenticator).toBe(true);
  expect((await lender.nobody.try.post('/auth/resend-code', challenge)).status).toBe(409);
  expect(await textsTo(lender, MANAGER)).toEqual(texts);

  expect(await answer(lender, codeOf(lender, secret))).toBe(401);
  expect(await answer(lender, codeOf(lender, secret, 2))).toBe(401);
  const next = codeOf(lender, secret, 1);
  expect((await Promise.all([answer(lender, next), answer(lender, next)])).sort()).toEqual([200, 401]);
  const misread = recoveryCodes[0].replaceAll('O', '0').replaceAll('-', ' ').toLowerCase();
  expect([await answer(lender, misread), await answer(lender, misread)]).toEqual([200, 401]);
  expect((await textsTo(lender, MANAGER)).at(-1)).toContain('9 are left');

  const renewed = await lender.manager.post('/auth/authenticator/recovery-codes', {
    password,
    code: recoveryCodes[1],
  });
  expect(await answer(lender, recoveryCodes[2])).toBe(401);
  const remove = (code) => lender.manager.try.post('/auth/authenticator/remove', { password, code });
  expect([
    (await remove('000000')).status,
    (await remove('000001')).status,
    (await remove('000002')).status,
  ]).toEqual([401, 401, 401]);
  expect(await answer(lender, renewed.recoveryCodes[0])).toBe(429);

  await lender.moveTo('2027-01-16');
  expect((await remove(codeOf(lender, secret))).status).toBe(200);
  expect(await (await signIn(lender, MANAGER)).get('/auth/authenticator')).toEqual({
    on: false,
    recoveryCodesLeft: 0,
  });
});

test('neither a setup code nor a login that shares the phone and password gets round it', async () => {
  const lender = await startLender();
  const { secret } = await enrol(lender, lender.manager);
  await lender.customer((await lender.addClient({ phone: MANAGER })).id).get('/me');
  const { authSubject: loginId } = await lender.manager.get('/me');
  const bySms = await beginSignIn(lender, MANAGER);
  const { body } = await lender.nobody.try.post('/auth/verify-code', { ...bySms, loginId });
  expect(body.logins.map(({ role }) => role)).toEqual(['customer']);

  const { setupCode } = await lender.admin.post(`/staff/${lender.staffIds.manager}/setup-code`);
  const challenge = await lender.nobody.post('/auth/activate', { identifier: MANAGER, setupCode });
  expect(challenge.byAuthenticator).toBe(true);
  const chosen = { ...challenge, code: codeOf(lender, secret, 1), password: 'mango boda sunrise' };
  expect((await lender.nobody.post('/auth/set-password', chosen)).role).toBe('manager');
});

test('guesses at an authenticator count after the SMS code of a login that shares its phone has lapsed', async () => {
  const lender = await startLender();
  const { recoveryCodes } = await enrol(lender, lender.manager);
  await lender.customer((await lender.addClient({ phone: MANAGER })).id).get('/me');
  const { challengeId } = await beginSignIn(lender, MANAGER);
  await lender.moveTo(shiftedBy(lender.demo.clock.now(), 6 * MINUTE_MS));
  const statuses = [];
  for (const code of [...Array(5).fill('000000'), recoveryCodes[0]])
    statuses.push((await lender.nobody.try.post('/auth/verify-code', { challengeId, code })).status);
  expect(statuses).toEqual(Array(6).fill(401));
});

test('an administrator can require it of managers, and remove a lost one', async () => {
  const lender = await startLender();
  const { admin, manager, officer, staffIds } = lender;
  const demand = () => admin.try.patch('/organization', { managersNeedAuthenticator: true });
  expect((await demand()).status).toBe(409);
  await enrol(lender, admin);
  expect((await demand()).status).toBe(200);

  expect((await manager.try.get('/accounts')).body.code).toBe('authenticator_required');
  expect(await manager.get('/me')).toMatchObject({ needsAuthenticator: true });
  expect((await officer.try.get('/accounts')).status).toBe(200);
  await enrol(lender, manager);
  expect((await manager.try.get('/accounts')).status).toBe(200);

  expect((await manager.try.post(`/staff/${staffIds.admin}/remove-authenticator`)).status).toBe(403);
  expect((await admin.try.post(`/staff/${staffIds.admin}/remove-authenticator`)).status).toBe(403);
  await admin.post(`/staff/${staffIds.manager}/remove-authenticator`);
  expect((await manager.try.get('/me')).status).toBe(401);
  expect(await (await signIn(lender, MANAGER)).get('/me')).toMatchObject({ needsAuthenticator: true });
});
