import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import type { Json, Reply } from '../../../testing/api';
import { runLending, startLending } from '../../../testing/command';

const FORM = {
  organizationName: 'Tumaini Sacco',
  country: 'KE',
  currency: 'KES',
  timezone: 'Africa/Nairobi',
  branchName: 'Nakuru',
  branchCode: 'NKR',
  name: 'Wanjiku Kamau',
  phone: '0712 345678',
  password: 'chai na mandazi',
};

async function serveEmpty() {
  const data = await mkdtemp(join(tmpdir(), 'lending-setup-'));
  const server = await startLending(['serve', '--data', data]);
  onTestFinished(() => server.stop().then(() => rm(data, { recursive: true })));
  await expect.poll(server.output).toContain('setup?token=');
  const run = async (...args) => (await runLending([...args, '--data', data])).output;

  async function call(path, body?, bearer = ''): Promise<Reply> {
    const headers = { 'content-type': 'application/json', authorization: `Bearer ${bearer}` };
    const response = await fetch(server.url + path, {
      method: body ? 'POST' : 'GET',
      headers,
      body: JSON.stringify(body),
    });
    return { status: response.status, body: await response.json() };
  }

  /** Follows a printed setup code as its owner would, with the operator reading out the SMS. */
  async function usePrinted(printed, identifier): Promise<Json> {
    const setupCode = /\d{4}-\d{4}/.exec(printed)?.[0];
    const { challengeId } = (await call('/auth/activate', { identifier, setupCode })).body;
    const code = [...(await run('messages')).matchAll(/ is (\d{6})\./g)].at(-1)?.[1];
    const { token } = (await call('/auth/set-password', { challengeId, code, password: 'a brand new start' }))
      .body;
    for (const secret of [setupCode, challengeId, token, `is ${code}`, 'brand new']) {
      expect(server.output()).not.toContain(secret);
    }
    return (await call('/me', undefined, token)).body;
  }
  return { token: /setup\?token=(\S+)/.exec(server.output())?.[1], call, run, usePrinted };
}

test('the printed link sets up one organization, and a refused form does not use it up', async () => {
  const { token, call } = await serveEmpty();
  expect((await call('/setup', { ...FORM, token: 'another' })).status).toBe(403);
  for (const bad of [
    { country: 'XX' },
    { currency: 'SHS' },
    { timezone: 'Nakuru' },
    { phone: '0712' },
    { password: 'tumaini sacco' },
  ]) {
    const { status, body } = await call('/setup', { ...FORM, ...bad, token });
    expect([status, Object.keys(body.fields)]).toEqual([400, Object.keys(bad)]);
  }

  const replies = await Promise.all([1, 2, 3].map(() => call('/setup', { ...FORM, token })));
  const [won, ...lost] = replies.sort((a, b) => a.status - b.status);
  expect(lost.map(({ status }) => status)).toEqual([403, 403]);
  expect((await call('/me', undefined, won?.body.token)).body).toMatchObject({
    role: 'admin',
    phone: '+254712345678',
    organization: { currency: 'KES', timezone: 'Africa/Nairobi' },
  });
  expect((await call('/branches', undefined, won?.body.token)).body.items).toMatchObject([{ code: 'NKR' }]);
  const { items: trail } = (await call('/audit', undefined, won?.body.token)).body;
  expect([...new Set(trail.map(({ actorName }) => actorName))]).toEqual([FORM.name]);
});

test('the operator recovers a locked-out administrator and adds a lender in another country', async () => {
  const { token, call, run, usePrinted } = await serveEmpty();
  await call('/setup', { ...FORM, token });
  await Promise.all(
    [1, 2, 3, 4, 5].map(() => call('/auth/sign-in', { identifier: FORM.phone, password: 'forgotten' })),
  );
  const recovered = await run('recover-admin', '--new-phone', '0722 000111');
  expect(await usePrinted(recovered, '0722000111')).toMatchObject({
    name: FORM.name,
    phone: '+254722000111',
  });

  const place = ['--country', 'ug', '--currency', 'ugx', '--timezone', 'Africa/Kampala'];
  const adding = [
    'add-organization',
    '--name',
    'Twekembe',
    ...place,
    '--admin-name',
    'Ann Auma',
    '--admin-phone',
    '0722 000111',
  ];
  expect(await usePrinted(await run(...adding), '0722000111')).toMatchObject({
    role: 'admin',
    phone: '+256722000111',
    organization: { name: 'Twekembe' },
  });
  expect(await run(...adding)).toContain('already an organization called Twekembe');
  expect(await run('recover-admin')).toContain('Name one organization with --org');
});
