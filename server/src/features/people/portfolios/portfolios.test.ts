import { expect, test } from 'vitest';
import { startLender } from '../../../testing/lender';

test('lists and Home follow an officer and a group, and access stays by branch', async () => {
  const lender = await startLender();
  const { manager, officer, staffIds } = lender;
  const [mine, other] = [await lender.lend(), await lender.lend()];
  const { id: groupId } = await manager.post('/groups', { name: 'Owino market' });
  expect((await manager.try.post('/groups', { name: 'OWINO  Market.' })).body.code).toBe('duplicate');
  const officerId = staffIds.officer;
  const from = { clientIds: [mine.clientId] };
  expect(await manager.post('/portfolios/reassign', { from, officerId, groupId })).toEqual({ count: 1 });
  await lender.moveTo('2027-02-15');
  await lender.pay(mine.id, 1000);
  await lender.pay(other.id, 2000);

  const ids = async (path) => (await officer.get(path)).items.map(({ id }) => id);
  expect(await ids(`/clients?officerId=${officerId}`)).toEqual([mine.clientId]);
  expect(await ids(`/accounts?filter=due_today&groupId=${groupId}`)).toEqual([mine.id]);
  expect(await ids('/accounts?officerId=none')).toEqual([other.id]);
  expect(await officer.get(`/home?officerId=${officerId}&groupId=${groupId}`)).toMatchObject({
    dueToday: 299_000,
    collectedToday: 1000,
    openCount: 1,
  });
  expect((await officer.get('/collections?groupId=none')).total).toBe(2000);
  expect((await officer.try.patch(`/clients/${other.clientId}`, { officerId })).status).toBe(403);
  const person = { fullName: 'New Person', phone: '0701999777', nationalId: 'NEW1', dob: '1990-01-01' };
  expect(await officer.post('/clients', { ...person, branchId: mine.branchId })).toMatchObject({ officerId });

  const elsewhere = { from: { officerId }, officerId: staffIds.secondOfficer };
  expect((await manager.try.post('/portfolios/reassign', elsewhere)).body.message).toContain('does not work');
  const [branchId] = (await lender.secondOfficer.get('/me')).branchIds;
  expect(await manager.patch(`/clients/${mine.clientId}`, { branchId })).toMatchObject({
    officerId: null,
    groupId,
  });
  expect(await ids(`/clients?groupId=${groupId}`)).toEqual([]);
  expect(await manager.get('/portfolios')).toMatchObject({
    officers: [{ id: officerId, clientCount: 1 }],
    groups: [{ id: groupId, clientCount: 1 }],
  });
});
