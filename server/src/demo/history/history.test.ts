import { expect, test } from 'vitest';
import { findBreaches } from '../../features/views/verify/service';
import { startLender } from '../../testing/lender';

test('the sample year is a sound book with something to do in it', async () => {
  const { manager, demo } = await startLender({ withHistory: true, now: '2027-03-30T21:30:00Z' });
  expect(await findBreaches(demo.context)).toEqual([]);
  expect((await manager.get('/clients?limit=200')).items).toHaveLength(200);
  const home = await manager.get('/home');
  expect(home).toMatchObject({
    today: '2027-03-31',
    waiting: { toApprove: 5, toDisburse: 2, needsAttention: 1 },
  });
  expect(home.dueToday).toBeGreaterThan(0);
  for (const filter of ['overdue', 'defaulted', 'closed']) {
    expect((await manager.get(`/accounts?filter=${filter}`)).items, filter).not.toEqual([]);
  }
});
