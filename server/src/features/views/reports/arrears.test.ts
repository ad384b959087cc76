import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { expectReportsToAgree, expectSlippingToAgree, readExport } from '../../../testing/agreement';
import { startLender } from '../../../testing/lender';

test('ageing puts whole principals in bands, whose rates are a setting that closed days ignore', async () => {
  const { lend, pay, admin, moveTo } = await startLender();
  const [, paying] = [await lend(), await lend()];
  await pay(paying.id, 320_000);
  await moveTo('2027-05-17');
  const bandsOn = async (to) =>
    (await admin.get(`/reports/ageing?to=${to}`)).items
      .map(({ principal, provision }) => [principal, provision])
      .filter(([principal]) => principal);
  const ageing = await admin.get('/reports/ageing');
  expect(ageing.items.map(({ fromDays, toDays, ratePct }) => [fromDays, toDays, ratePct])).toEqual([
    [0, 0, 1],
    [1, 30, 5],
    [31, 60, 25],
    [61, 90, 50],
    [91, null, 100],
  ]);
  expect(ageing).toMatchObject({ principal: 1_750_000, provision: 1_375_000 });
  expect(await bandsOn('2027-02-15')).toEqual([[1_750_000, 17_500]]);
  const february = [
    [750_000, 7_500],
    [1_000_000, 50_000],
  ];
  expect(await bandsOn('2027-02-16')).toEqual(february);

  const set = (...bands) =>
    admin.try.put('/provisions', { bands: bands.map(([fromDays, ratePct]) => ({ fromDays, ratePct })) });
  expect((await set([1, 5])).body.fields).toEqual({ 'bands.0.fromDays': 'The first band starts at 0 days' });
  expect((await set([0, 1], [30, 5], [30, 9])).body.fields).toHaveProperty(['bands.2.fromDays']);
  await admin.post('/books/close', { through: '2027-02-28' });
  await set([0, 0], [90, 33.3333]);
  expect(await bandsOn('2027-05-17')).toEqual([
    [750_000, 0],
    [1_000_000, 333_333],
  ]);
  expect(await bandsOn('2027-02-16')).toEqual(february);
  await set([0, 2]);
  expect(await bandsOn('2027-03-01')).toEqual([[1_750_000, 35_000]]);
});

test('a report of a time before an import says so, and old instalments are arrears but were never due here', async () => {
  const { admin, branches, moveTo } = await startLender();
  const form = new FormData();
  const header =
    'Loan no,Full name,Phone,National ID,Date of birth,Branch,Principal,Monthly rate %,Term months,Disbursed on,Paid to date';
  form.set(
    'file',
    new File(
      [`${header}\nL-1,Zoe Akelo,0772000001,CF900001,1990-04-12,Kampala,1000000,5,4,2026-10-02,300000`],
      'book.csv',
    ),
  );
  await admin.request({ method: 'POST', url: '/imports', payload: form });
  await moveTo('2027-02-10');
  const importedOn = async (path) => (await admin.get(`/reports/${path}`)).importedOn;
  for (const name of ['portfolio', 'earnings', 'income-and-costs', 'slipping']) {
    expect(
      [await importedOn(`${name}?from=2027-01-14`), await importedOn(`${name}?from=2027-01-15`)],
      name,
    ).toEqual(['2027-01-15', null]);
  }
  for (const name of ['ageing', 'trial-balance', 'balance-sheet']) {
    expect(
      [await importedOn(`${name}?to=2027-01-14`), await importedOn(`${name}?to=2027-01-15`)],
      name,
    ).toEqual(['2027-01-15', null]);
  }
  expect(await importedOn(`portfolio?branchId=${branches[1].id}`)).toBeNull();
  expect((await admin.get('/reports/slipping?from=2026-12-01')).total).toMatchObject({
    due: 300_000,
    duePaid: 0,
    arrears: 900_000,
  });
  await expectSlippingToAgree(admin, '2026-12-01');
  await expectReportsToAgree(admin, { to: '2027-01-20' });
});

test('who is slipping, with rescheduled and written-off loans, agrees with every other report', async () => {
  const { lend, pay, manager, officer, moveTo } = await startLender();
  const [good, late, changed, lost] = [await lend(), await lend(), await lend(), await lend()];
  const { id: officerId, name } = await officer.get('/me');
  const group = await manager.post('/groups', { name: 'Owino market' });
  await manager.post('/portfolios/reassign', {
    from: { clientIds: [good.clientId, late.clientId] },
    officerId,
    groupId: group.id,
  });
  await manager.post('/portfolios/reassign', {
    from: { clientIds: [changed.clientId, lost.clientId] },
    officerId: null,
  });
  await pay(changed.id, 300_000);
  await moveTo('2027-03-15');
  await manager.post(`/accounts/${changed.id}/reschedule`, {
    id: randomUUID(),
    instalmentCount: 5,
    monthlyRatePct: 2,
    reason: 'A poor harvest',
  });
  await moveTo('2027-04-02');
  await pay(good.id, 700_000);
  await manager.post(`/accounts/${late.id}/penalties`, {
    id: randomUUID(),
    amount: 5_000,
    reason: 'Paying late',
  });
  await manager.post(`/accounts/${lost.id}/default`, { reason: 'Moved away' });
  await manager.post(`/accounts/${lost.id}/write-off`, { reason: 'Cannot be found' });
  await moveTo('2027-04-20');
  await pay(lost.id, 40_000);

  const slipping = await manager.get('/reports/slipping?by=officer');
  expect(slipping.items).toMatchObject([
    {
      name,
      due: 600_000,
      duePaid: 100_000,
      collected: 700_000,
      arrears: 1_100_000,
      atRisk: 1_205_000,
      par30Pct: 70.67,
      rescheduledCount: 0,
    },
    {
      id: 'none',
      name: 'No officer',
      due: 175_000,
      arrears: 175_000,
      par30Pct: 0,
      rescheduledBalance: 875_000,
    },
  ]);
  expect(slipping.rescheduled).toMatchObject({ openCount: 1, outstanding: 875_000 });
  expect((await manager.get('/reports/coming')).items.map(({ amount }) => amount)).toEqual([
    0, 0, 0, 775_000, 0, 0, 0, 0, 175_000, 0, 0, 0,
  ]);
  expect((await manager.get('/reports/ageing')).items[1]).toMatchObject({ rescheduledPrincipal: 750_000 });
  expect(await manager.get('/reports/portfolio?to=2027-03-14')).toMatchObject({
    rescheduledCount: 0,
    openCount: 4,
  });
  expect((await manager.get('/reports/earnings')).months.at(-1)).toMatchObject({
    month: '2027-04',
    earned: 150_000 + 40_000 - 1_000_000,
  });
  const statuses = async (query) => (await readExport(manager, 'loans', query)).map(({ Status }) => Status);
  expect(await statuses({})).toEqual(['Active', 'Active', 'Active', 'Written off']);
  expect(await statuses({ to: '2027-04-01' })).toEqual(['Active', 'Active', 'Active', 'Active']);

  await expectSlippingToAgree(manager, '2027-02-01');
  for (const query of [
    {},
    { to: '2027-03-14' },
    { from: '2027-03-15', to: '2027-04-02' },
    { officerId },
    { groupId: 'none', to: '2027-04-01' },
  ]) {
    await expectReportsToAgree(manager, query);
  }
});
