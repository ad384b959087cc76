import { sum } from '@lending/core';
import { expect, test } from 'vitest';
import { startLender } from '../../../testing/lender';

test('each card equals the list it opens and the report', async () => {
  const lender = await startLender();
  const { lend, addClient, approve, pay, manager, officer, secondOfficer, branches, moveTo } = lender;
  const [behind, defaulted, paidUp] = [await lend(), await lend(), await lend()];
  await lend({ clientId: (await addClient({ branchId: branches[1].id })).id, principal: 400_000 });
  await moveTo('2027-03-01');
  await lend();
  await approve();
  const mistake = await pay(paidUp.id, 7_000);
  await moveTo('2027-04-15');
  await officer.post(`/accounts/${defaulted.id}/default`, { reason: 'Left town' });
  await pay(behind.id, 100_000);
  await pay(paidUp.id, 650_000);
  await pay(behind.id, 5_000, { paidOn: '2027-04-14' });
  // It comes off the day it was paid, not off today.
  await manager.post(`/payments/${mistake.id}/reverse`, { reason: 'Wrong account' });

  expect(await manager.get('/home')).toMatchObject({
    dueToday: 300_000 + 300_000 + 250_000 + 120_000,
    overdueCount: 4,
    collectedToday: 750_000,
    atRisk: 1_095_000 + 1_200_000 + 480_000,
    par30Pct: 61.33,
    waiting: { toApprove: 0, toDisburse: 1, needsAttention: 0 },
  });
  expect((await officer.get('/home')).recentDays.slice(-2)).toEqual([
    { day: '2027-04-14', collected: 5_000 },
    { day: '2027-04-15', collected: 750_000 },
  ]);

  const views = [
    [manager, ''],
    [manager, `branchId=${branches[1].id}`],
    [officer, ''],
    [secondOfficer, ''],
  ];
  for (const [person, branch] of views) {
    const home = await person.get(`/home?${branch}`);
    const list = async (filter) => (await person.get(`/accounts?filter=${filter}&${branch}`)).items;
    expect(sum((await list('due_today')).map((row) => row.dueToday))).toBe(home.dueToday);
    expect((await list('overdue')).length).toBe(home.overdueCount);
    expect(sum((await list('at_risk')).map((row) => row.balance))).toBe(home.atRisk);
    const collections = await person.get(`/collections?${branch}`);
    expect(sum(collections.items.map((row) => row.amount))).toBe(home.collectedToday);
    expect(collections.total).toBe(home.collectedToday);
    if (person !== manager) continue;
    expect(await manager.get(`/reports/portfolio?from=2027-04-15&${branch}`)).toMatchObject({
      collected: home.collectedToday,
      par30Pct: home.par30Pct,
    });
  }
  expect((await officer.try.get(`/home?branchId=${branches[1].id}`)).status).toBe(404);
});
