import { expect, test } from 'vitest';
import { makeEveryRecord } from '../testing/every-record';
import { expectationsFor, urlOf } from '../testing/every-route';
import { startLender } from '../testing/lender';

test('a read-only manager reads all that a manager does, and changes nothing but their own access', async () => {
  const lender = await startLender();
  const records = await makeEveryRecord(lender);
  const { secondManager } = lender.staffIds;
  await lender.admin.patch(`/staff/${secondManager}`, { readOnly: true });
  const auditor = lender.signIn('staffId', secondManager);
  expect(await auditor.get('/me')).toMatchObject({ role: 'manager', readOnly: true });

  const faults = [];
  for (const [name, [allowed, attempt]] of Object.entries(expectationsFor(records))) {
    const [method, path] = name.split(' ');
    if (allowed === 'public' || !allowed.includes('m') || path.startsWith('/auth/')) continue;
    const { status } = await auditor.request({
      method,
      url: await urlOf(path, attempt),
      payload: attempt.body,
    });
    const reads = method === 'GET' || path === '/offline-copy/changes';
    if (reads === (status === 403)) faults.push(`${name}: ${status}`);
  }
  expect(faults).toEqual([]);
  expect((await auditor.try.post('/auth/sign-out')).status).toBe(200);
});

test('only a manager can be read-only, only an administrator says so, and an auditor is no second manager', async () => {
  const lender = await startLender();
  const { admin, manager, officer, staffIds } = lender;
  for (const id of [staffIds.officer, staffIds.admin]) {
    expect((await admin.try.patch(`/staff/${id}`, { readOnly: true })).body.fields).toHaveProperty(
      'readOnly',
    );
  }
  expect((await manager.try.patch(`/staff/${staffIds.secondManager}`, { readOnly: true })).status).toBe(403);

  const account = await lender.lend();
  const cash = { id: crypto.randomUUID(), channel: 'cash', amount: 1_000 };
  await admin.post(`/accounts/${account.id}/payments`, cash);
  const reverseOwn = () => admin.try.post(`/payments/${cash.id}/reverse`, { reason: 'Typed twice' });
  await admin.patch(`/staff/${staffIds.manager}`, { readOnly: true });
  expect((await reverseOwn()).status).toBe(403);
  await admin.patch(`/staff/${staffIds.secondManager}`, { readOnly: true });
  expect((await reverseOwn()).status).toBe(200);

  const { branchIds } = await officer.get('/me');
  expect(await admin.patch(`/staff/${staffIds.manager}`, { role: 'officer', branchIds })).toMatchObject({
    readOnly: false,
  });
});
