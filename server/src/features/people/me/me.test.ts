import { expect, test } from 'vitest';
import { startLender } from '../../../testing/lender';

test('a customer edits their own details, and both sides see who set the reminder switch', async () => {
  const lender = await startLender();
  const client = await lender.addClient();
  const customer = lender.customer(client.id);
  expect(await customer.get('/me')).toMatchObject({
    role: 'customer',
    fullName: client.fullName,
    reminderSmsOn: true,
  });

  const edited = {
    email: 'grace@example.com',
    address: 'Plot 9',
    employer: 'Produce stall',
    reminderSmsOn: false,
    reminderChangedBy: 'customer',
  };
  expect(
    await customer.patch('/me', { email: ' Grace@Example.com ', address: 'Plot 9', reminderSmsOn: false }),
  ).toMatchObject(edited);
  expect(await customer.patch('/me', {})).toMatchObject(edited);
  expect(await lender.officer.get(`/clients/${client.id}`)).toMatchObject(edited);
  expect((await lender.manager.get(`/audit?entityId=${client.id}`)).items).toContainEqual(
    expect.objectContaining({ action: 'edited', after: { email: 'grace@example.com', address: 'Plot 9' } }),
  );
  expect((await customer.patch('/me', { email: '' })).email).toBeNull();
});

test('nothing else about a person can be changed there', async () => {
  const lender = await startLender();
  const client = await lender.addClient();
  const customer = lender.customer(client.id);
  for (const body of [
    { role: 'admin' },
    { branchId: lender.branches[1].id },
    { phone: '+256772999999', address: 'Elsewhere' },
    { fullName: 'Someone Else' },
    { nationalId: 'X1' },
    { reminderChangedBy: 'staff' },
    { reminderSmsOn: 'no' },
    { email: 'not an address' },
  ]) {
    expect((await customer.try.patch('/me', body)).status).toBe(400);
  }
  const { authSubject } = await customer.get('/me');
  expect(await lender.manager.get(`/clients/${client.id}`)).toMatchObject({ ...client, authSubject });
  expect((await lender.officer.try.patch('/me', { role: 'admin' })).status).toBe(403);
  expect(await lender.officer.get('/me')).toMatchObject({
    role: 'officer',
    active: true,
    branchIds: [lender.branches[0].id],
  });
});
