import { expect, test } from 'vitest';
import { DEMO_PASSWORD } from '../../../demo/people';
import { startLender } from '../../../testing/lender';
import { activate, newestCode, textsTo } from '../../../testing/sign-in';

const peter = ({ branches }, fields = {}) => ({
  name: 'Peter Odongo',
  phone: '0772 555010',
  role: 'officer',
  branchIds: [branches[0].id],
  ...fields,
});

test('a new officer sets their password, and a new branch or role applies at their next request', async () => {
  const lender = await startLender();
  const { manager, admin, branches } = lender;
  const client = await lender.addClient();
  const { id, phone, hasPassword } = await manager.post('/staff', peter(lender));
  expect([phone, hasPassword]).toEqual(['+256772555010', false]);
  expect((await manager.try.post('/staff', peter(lender))).status).toBe(409);

  const officer = await activate(
    lender,
    phone,
    await manager.post(`/staff/${id}/setup-code`),
    'mango boda sunrise',
  );
  const reach = async () => (await officer.try.get(`/clients/${client.id}`)).status;
  expect(await reach()).toBe(200);
  await manager.patch(`/staff/${id}`, { branchIds: [branches[1].id] });
  expect(await reach()).toBe(404);
  await admin.patch(`/staff/${id}`, { role: 'manager' });
  expect(await reach()).toBe(200);
});

test('only an administrator creates or edits managers, or changes a role', async () => {
  const lender = await startLender();
  const { manager, admin, staffIds } = lender;
  const replies = await Promise.all([
    manager.try.post('/staff', peter(lender, { role: 'manager' })),
    manager.try.patch(`/staff/${staffIds.officer}`, { role: 'manager' }),
    manager.try.patch(`/staff/${staffIds.manager}`, { role: 'admin' }),
    manager.try.patch(`/staff/${staffIds.secondManager}`, { active: false }),
    manager.try.patch(`/staff/${staffIds.admin}`, { role: 'officer' }),
    manager.try.post(`/staff/${staffIds.secondManager}/setup-code`),
    admin.try.post(`/staff/${staffIds.admin}/setup-code`),
  ]);
  expect(replies.map(({ status }) => status)).toEqual(Array(7).fill(403));
  expect(await admin.post('/staff', peter(lender, { role: 'manager' }))).toMatchObject({ branchIds: [] });
});

test('the last administrator stays, even when two remove each other at once', async () => {
  const { admin, manager, staffIds, demo } = await startLender();
  for (const edits of [{ active: false }, { role: 'manager' }]) {
    expect((await admin.try.patch(`/staff/${staffIds.admin}`, edits)).status).toBe(409);
  }
  await admin.patch(`/staff/${staffIds.manager}`, { role: 'admin' });
  await manager.get('/me');
  await Promise.all([
    admin.try.patch(`/staff/${staffIds.manager}`, { role: 'manager' }),
    manager.try.patch(`/staff/${staffIds.admin}`, { active: false }),
  ]);
  const staff = await demo.context.store.db.selectFrom('staff').selectAll().execute();
  expect(staff.filter(({ role, active }) => role === 'admin' && active)).toHaveLength(1);
});

test('deactivation ends sessions and setup codes for good', async () => {
  const { manager, officer, nobody, staffIds } = await startLender();
  const path = `/staff/${staffIds.officer}`;
  const { phone: identifier } = await officer.get('/me');
  const { setupCode } = await manager.post(`${path}/setup-code`);
  await manager.patch(path, { active: false });
  expect((await officer.try.get('/me')).status).toBe(401);
  expect((await manager.try.post(`${path}/setup-code`)).status).toBe(409);

  await manager.patch(path, { active: true });
  expect((await officer.try.get('/me')).status).toBe(401);
  expect((await nobody.try.post('/auth/activate', { identifier, setupCode })).status).toBe(401);
});

test("a staff member's new number is told to the old one and ends their sessions", async () => {
  const lender = await startLender();
  const { phone } = await lender.officer.get('/me');
  await lender.manager.patch(`/staff/${lender.staffIds.officer}`, { phone: '0772 555010' });
  expect(await textsTo(lender, phone)).toEqual([expect.stringContaining('ending 010')]);
  expect((await lender.officer.try.get('/me')).status).toBe(401);
});

test("another organization's staff and branches are out of reach", async () => {
  const lender = await startLender();
  const { admin } = await lender.addOrganization();
  const [staff, branch] = [`/staff/${lender.staffIds.officer}`, `/branches/${lender.branches[0].id}`];
  const replies = await Promise.all([
    admin.try.get(staff),
    admin.try.patch(staff, { active: false }),
    admin.try.post(`${staff}/setup-code`),
    admin.try.post(`${staff}/end-sessions`),
    admin.try.post('/staff', peter(lender)),
    admin.try.patch(branch, { active: false }),
  ]);
  expect(replies.map(({ status }) => status)).toEqual(Array(6).fill(404));
  expect((await admin.get('/staff')).items).toHaveLength(5);
});

test('an administrator cannot lock the lender out with a typo, or by stepping down too early', async () => {
  const lender = await startLender();
  const { admin, staffIds } = lender;
  const self = `/staff/${staffIds.admin}`;
  const phone = '+256772555011';
  expect((await admin.try.patch(self, { phone })).body.fields.phone).toContain('a code to the new number');
  const { challengeId } = await admin.post('/auth/change-phone', { phone, password: DEMO_PASSWORD });
  expect((await admin.get('/me')).phone).not.toBe(phone);
  await admin.post('/auth/confirm-phone', { challengeId, code: await newestCode(lender, phone) });
  expect((await admin.get('/me')).phone).toBe(phone);

  const heir = await admin.post('/staff', peter(lender, { role: 'admin' }));
  for (const edits of [{ role: 'manager' }, { active: false }]) {
    expect((await admin.try.patch(self, edits)).body.message).toContain('Peter Odongo has no password yet');
  }
  await activate(lender, heir.phone, await admin.post(`/staff/${heir.id}/setup-code`), 'mango boda sunrise');
  expect(await admin.patch(self, { role: 'manager' })).toMatchObject({ role: 'manager' });
});

test('an officer keeps a branch, and a colleague is found by a number or e-mail as typed', async () => {
  const { admin, staffIds } = await startLender();
  for (const [id, edits] of [
    [staffIds.officer, { branchIds: [] }],
    [staffIds.manager, { role: 'officer' }],
  ]) {
    const { body } = await admin.try.patch(`/staff/${id}`, edits);
    expect(body.fields).toEqual({ branchIds: 'Choose at least one branch' });
  }
  await admin.patch(`/staff/${staffIds.manager}`, { email: 'mary@example.com' });
  const { items } = await admin.get('/staff?phone=0700 000004&email=Mary@Example.com');
  expect(items.map(({ id }) => id).sort()).toEqual([staffIds.officer, staffIds.manager].sort());
});
