import { expect, test } from 'vitest';
import { makeEveryRecord } from '../../../testing/every-record';
import { startLender } from '../../../testing/lender';

const actions = ({ items }) => items.map(({ entity, action }) => `${entity} ${action}`);

test("a record's history holds its parts, for whoever may see the record", async () => {
  const lender = await startLender();
  const { officer, secondOfficer, staffIds } = lender;
  const other = await lender.addOrganization();
  const account = await lender.lend();
  const payment = await lender.pay(account.id, 300_000);
  const path = `/audit?entityId=${account.id}`;

  const history = await officer.get(path);
  expect(actions(history)).toContain('account disbursed');
  expect(history.items[0]).toMatchObject({
    entityId: payment.id,
    actorName: 'Oliver Ssemwanga',
    subject: { kind: 'account', id: account.id },
    before: { balance: 1_200_000 },
    after: { balance: 900_000 },
  });
  expect((await officer.get(`/audit?entityId=${payment.id}`)).items).toHaveLength(1);

  const refused = await Promise.all([
    secondOfficer.try.get(path),
    other.admin.try.get(path),
    officer.try.get(`/audit?entityId=${staffIds.manager}`),
    officer.try.get('/audit'),
    lender.customer(account.clientId).try.get(path),
  ]);
  expect(refused.map(({ status }) => status)).toEqual([404, 404, 404, 403, 403]);
  expect((await other.admin.get(`/audit?actorId=${staffIds.officer}`)).items).toEqual([]);
});

test("a manager filters the trail by kind, person and the organization's days, a page at a time", async () => {
  const lender = await startLender();
  const { manager, admin, staffIds } = lender;
  await lender.moveTo('2027-01-15T20:59:00Z');
  await manager.post('/branches', { name: 'Gulu', code: 'GUL' });
  await lender.moveTo('2027-01-15T21:01:00Z');
  await admin.patch(`/staff/${staffIds.officer}`, { active: false });

  const filtered = async (query) => actions(await manager.get(`/audit?${query}`));
  for (const query of ['to=2027-01-15', 'entity=branch', `actorId=${staffIds.manager}`]) {
    expect(await filtered(query)).toEqual(['branch added']);
  }
  for (const query of ['from=2027-01-16&to=2027-01-16', 'action=deactivated', 'limit=1']) {
    expect(await filtered(query)).toEqual(['staff deactivated']);
  }
  const { nextCursor } = await manager.get('/audit?limit=1');
  expect(await filtered(`cursor=${nextCursor}`)).toEqual(['branch added']);
  expect((await manager.try.get('/audit?from=2027-01-16&to=2027-01-15')).status).toBe(400);
});

test('a refund of held money names its client and account', async () => {
  const lender = await startLender();
  const { held } = await makeEveryRecord(lender);
  await lender.manager.post(`/held-money/${held.id}/refund`, { reference: 'REFUND-1', channel: 'bank' });
  const { items } = await lender.manager.get('/audit?entity=held_money&action=refunded');
  expect(items).toMatchObject([
    { subject: { kind: 'account', name: expect.stringContaining('Private Person') } },
  ]);
});
