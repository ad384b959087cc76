import { expect, test } from 'vitest';
import { startLender } from '../../../testing/lender';

test('a name or a code points to one branch', async () => {
  const { manager } = await startLender();
  const gulu = await manager.post('/branches', { name: ' Gulu ', code: 'gul' });
  expect(gulu).toMatchObject({ name: 'Gulu', code: 'GUL', active: true });
  for (const edits of [{ name: 'kampala' }, { code: 'kla' }, { code: 'Mbarara' }]) {
    const { status, body } = await manager.try.patch(`/branches/${gulu.id}`, edits);
    expect([status, Object.keys(body.fields)]).toEqual([409, Object.keys(edits)]);
  }
  expect(await manager.patch(`/branches/${gulu.id}`, { name: 'Gulu Town', code: 'GUL' })).toMatchObject({
    name: 'Gulu Town',
  });
});

test('an inactive branch takes no new business and goes on collecting', async () => {
  const lender = await startLender();
  const account = await lender.lend();
  await lender.manager.patch(`/branches/${lender.branches[0].id}`, { active: false });
  await expect(lender.addClient()).rejects.toThrow('takes no new business');
  await expect(lender.approve({ clientId: account.clientId })).rejects.toThrow('takes no new business');
  expect(await lender.pay(account.id, 300_000)).toMatchObject({ status: 'received' });
});
