import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { startLender } from '../../../testing/lender';

const BY_BANK = { channel: 'bank', reference: 'OUT-1', charge: 0, confirmBy: 'staff' };

test("another name, national ID or birth date undoes the client's approvals and marks their checks", async () => {
  const lender = await startLender();
  const { officer, manager, staffIds } = lender;
  const { id: clientId } = await lender.addClient({ fullName: 'Grace Auma', nationalId: 'CF-90-1' });
  const edit = (edits) => officer.patch(`/clients/${clientId}`, edits);
  const { id } = await lender.approve({ clientId, product: 'credit_sale', itemDescription: 'Radio' });
  const path = `/applications/${id}`;

  for (const edits of [{ fullName: 'Joan Auma' }, { nationalId: 'CF-90-2' }, { dob: '1991-04-12' }]) {
    await officer.post(`/clients/${clientId}/checks`, { id: randomUUID(), kind: 'id' });
    await edit(edits);
    expect(await manager.get(path)).toMatchObject({
      status: 'submitted',
      createdBy: staffIds.officer,
      checks: { latestId: { result: 'pass', onOtherDetails: true } },
    });
    await manager.post(`${path}/approve`);
  }

  await officer.post(`/clients/${clientId}/checks`, { id: randomUUID(), kind: 'id' });
  await edit({ fullName: 'JOAN AUMA', nationalId: 'cf902', address: 'Plot 9' });
  expect(await manager.get(path)).toMatchObject({
    status: 'approved',
    checks: { latestId: { onOtherDetails: false } },
  });
});

test('an ID check that fails after an approval undoes it, and a failed credit check does not', async () => {
  const lender = await startLender();
  const { manager, staffIds } = lender;
  const { id, clientId } = await lender.approve();
  const path = `/applications/${id}`;
  async function fail(kind) {
    await lender.standIn('/script', { nextCheck: 'fail' });
    await manager.post(`/clients/${clientId}/checks`, { id: randomUUID(), kind });
    return manager.get(path);
  }
  expect((await fail('credit')).status).toBe('approved');
  expect(await fail('id')).toMatchObject({ status: 'submitted', createdBy: staffIds.admin });
  expect((await manager.try.post(`${path}/disburse`, { id: randomUUID(), ...BY_BANK })).status).toBe(409);
  await manager.post(`${path}/approve`);
  await manager.post(`${path}/disburse`, { id: randomUUID(), ...BY_BANK });
});

test('a loan whose collateral was changed or released is not paid out until it is approved again', async () => {
  const lender = await startLender();
  const { manager } = lender;
  const changes = [
    (id) => manager.patch(`/collateral/${id}`, { description: 'Bicycle', estimatedValue: 50_000 }),
    (id) => manager.post(`/collateral/${id}/custody`, { custody: 'released', reason: 'Taken home' }),
  ];
  for (const change of changes) {
    const { id: clientId } = await lender.addClient();
    const item = await manager.post('/collateral', {
      clientId,
      type: 'vehicle',
      description: 'Lorry',
      estimatedValue: 9_000_000,
    });
    const [backed, other] = [
      await lender.approve({ clientId, collateralIds: [item.id] }),
      await lender.approve({ clientId }),
    ];
    await change(item.id);
    const path = `/applications/${backed.id}`;
    expect((await manager.try.post(`${path}/disburse`, { id: randomUUID(), ...BY_BANK })).status).toBe(409);
    expect(await manager.get(path)).toMatchObject({ status: 'submitted', canApprove: false });
    expect((await manager.get(`/applications/${other.id}`)).status).toBe('approved');
  }
});

test('a withdrawal that waits for the customer ends when their identity changes', async () => {
  const lender = await startLender();
  const { manager } = lender;
  const { id, clientId } = await lender.approve();
  lender.customer(clientId);
  const channel = 'mobile_money';
  const { net } = await manager.post(`/applications/${id}/payout-quote`, { channel });
  const offer = () =>
    manager.try.post(`/applications/${id}/disburse`, {
      id: randomUUID(),
      channel,
      net,
      confirmBy: 'customer',
    });
  expect((await offer()).status).toBe(200);
  await lender.officer.patch(`/clients/${clientId}`, { nationalId: 'OTHER1' });
  expect((await offer()).body.message).toContain('have it approved again');

  await lender.standIn('/script', { nextCheck: 'fail' });
  await manager.post(`/clients/${clientId}/checks`, { id: randomUUID(), kind: 'id' });
  const { accountId } = await manager.get(`/applications/${id}`);
  await manager.post(`/accounts/${accountId}/cancel`, { reason: 'Details changed' });
  expect(await manager.get(`/applications/${id}`)).toMatchObject({
    status: 'submitted',
    createdBy: lender.staffIds.officer,
  });
});
