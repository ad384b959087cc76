import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { startLender } from '../../../testing/lender';

test('an ID or a reference typed another way is the same one', async () => {
  const lender = await startLender();
  const { officer } = lender;
  const client = await lender.addClient({ fullName: "Joy Ng'ang'a", nationalId: '19850101-14112-00002-25' });
  const again = await officer.try.post('/clients', {
    ...client,
    id: randomUUID(),
    nationalId: '19850101141120000225',
  });
  expect(again.body.fields).toEqual({ nationalId: "This national ID is already registered to Joy Ng'ang'a" });
  for (const search of ['19850101141120000225', '19850101-14112', 'Nganga', "ng'ang'a"]) {
    expect((await officer.get(`/clients?search=${search}`)).items).toMatchObject([{ id: client.id }]);
  }

  const { id } = await lender.lend({ clientId: client.id });
  const pay = (reference) => lender.pay(id, 1000, { channel: 'mobile_money', reference });
  await pay('MP270310.1234');
  await expect(pay('mp2703101234')).rejects.toThrow('already on receipt');
});

test('what is no name, ID or mobile number is refused, and unseen marks are dropped', async () => {
  const lender = await startLender();
  const { admin } = lender;
  const path = `/clients/${(await lender.addClient()).id}`;
  const faults = { fullName: ['.', '12345', '\u200b\u200b'], nationalId: ['-'], phone: ['0414 123456'] };
  for (const [field, values] of Object.entries(faults)) {
    for (const value of values) {
      const { status, body } = await admin.try.patch(path, { [field]: value });
      expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
    }
  }
  expect((await admin.patch('/organization', { name: '\u202aHill\u200d Top\u200e' })).name).toBe('Hill Top');
  const persian = 'علی\u200cرضا';
  expect((await admin.patch(path, { fullName: persian })).fullName).toBe(persian);
});

test('a manager is shown stored clients with one ID, until one is corrected or both are kept', async () => {
  const lender = await startLender();
  const { manager } = lender;
  const first = await lender.addClient({ nationalId: 'A-1' });
  const [corrected, kept] = [await lender.addClient(), await lender.addClient()];
  // As the upgrade leaves them.
  await lender.demo.context.store.db
    .updateTable('clients')
    .set({ nationalId: 'A1', nationalIdKey: 'A1', repeatsClientId: first.id })
    .where('id', 'in', [corrected.id, kept.id])
    .execute();
  expect((await manager.get('/attention')).repeatedIds).toBe(2);
  await manager.patch(`/clients/${corrected.id}`, { nationalId: 'A2' });
  await manager.patch(`/clients/${kept.id}`, { address: 'Plot 9', nationalId: 'A1' });
  expect((await manager.get('/repeated-ids')).items).toMatchObject([
    { id: kept.id, first: { id: first.id } },
  ]);
  await manager.post(`/repeated-ids/${kept.id}/accept`);
  expect((await manager.get('/attention')).repeatedIds).toBe(0);
  expect((await manager.get('/clients')).items).toHaveLength(3);
});
