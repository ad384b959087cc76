import { expect, test } from 'vitest';
import { startLender } from '../../../testing/lender';

test('an administrator changes the name and bank details, but not the currency', async () => {
  const { admin, manager, organization } = await startLender();
  expect((await manager.try.patch('/organization', { name: 'Mine' })).status).toBe(403);
  expect((await admin.try.patch('/organization', { bankName: '' })).body.fields).toEqual({
    bankName: expect.stringContaining('Enter the bank'),
  });
  await admin.patch('/organization', { name: ' Hill  Top SACCO ', bankAccountName: '', currency: 'KES' });
  expect((await manager.get('/me')).organization).toMatchObject({
    name: 'Hill Top SACCO',
    bankAccountName: null,
    bankAccountNumber: organization.bankAccountNumber,
    currency: 'UGX',
  });
  expect((await manager.get(`/audit?entityId=${organization.id}`)).items).toMatchObject([
    { action: 'edited', before: { name: organization.name }, after: { name: 'Hill Top SACCO' } },
  ]);
});
