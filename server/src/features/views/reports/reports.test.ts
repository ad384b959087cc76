import { addDays } from '@lending/core';
import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import { startLender } from '../../../testing/lender';

const FIGURES = ['disbursed', 'collected', 'outstanding', 'atRisk', 'openCount', 'defaultedCount'];

test('an empty book has zeros and nothing to divide by', async () => {
  const { manager, officer } = await startLender();
  expect(await manager.get('/reports/portfolio')).toMatchObject({
    to: '2027-01-15',
    disbursed: 0,
    collected: 0,
    outstanding: 0,
    par30Pct: null,
    defaultRatePct: null,
  });
  expect((await officer.try.get('/reports/portfolio')).status).toBe(403);
  expect((await manager.try.get('/reports/portfolio?from=2027-01-10&to=2027-01-09')).body.fields).toEqual({
    to: 'The last day cannot be before the first',
  });
});

test('PAR30 starts on day 31, today and when looking back', async () => {
  const { lend, manager, moveTo } = await startLender();
  await lend();
  await moveTo('2027-03-17');
  expect((await manager.get('/reports/portfolio')).par30Pct).toBe(0);
  await moveTo('2027-03-18');
  expect((await manager.get('/reports/portfolio')).par30Pct).toBe(100);
  await moveTo('2027-06-01');
  expect((await manager.get('/reports/portfolio?to=2027-03-17')).par30Pct).toBe(0);
  expect((await manager.get('/reports/portfolio?to=2027-03-18')).par30Pct).toBe(100);
});

test("a past month's report is unchanged by anything dated after it", async () => {
  const { lend, pay, manager, officer, moveTo } = await startLender();
  const [late, paidOff, onTime] = [
    await lend(),
    await lend(),
    await lend({ principal: 1_000_001, termMonths: 3 }),
  ];
  await moveTo('2027-03-10');
  const reversedLater = await pay(onTime.id, 800_000);
  await pay(late.id, 100_000);
  await officer.post(`/accounts/${late.id}/default`, { reason: 'Moved away' });
  await moveTo('2027-03-31');
  const march = '/reports/portfolio?from=2027-03-01&to=2027-03-31';
  const then = await manager.get(march);
  expect(then).toMatchObject({
    disbursed: 0,
    collected: 900_000,
    outstanding: 1_100_000 + 1_200_000 + 350_001,
    atRisk: 2_300_000,
    par30Pct: 86.79,
    defaultRatePct: 33.33,
  });
  expect(then.arrears.map(({ count }) => count)).toEqual([0, 2, 0, 0]);

  await moveTo('2027-04-02');
  await pay(paidOff.id, 1_200_000);
  await pay(late.id, 500_000);
  await officer.post(`/accounts/${late.id}/clear-default`, { note: 'Caught up' });
  await manager.post(`/payments/${reversedLater.id}/reverse`, { reason: 'Wrong account' });
  await lend();

  expect(await manager.get(march)).toEqual(then);
  expect(await manager.get('/reports/portfolio?from=2027-04-01&to=2027-04-30')).toMatchObject({
    to: '2027-04-02',
    disbursed: 1_000_000,
    collected: 1_200_000 + 500_000 - 800_000,
    defaultRatePct: 0,
  });
});

test('a payment reversed and entered again on its own day repays a past balance once', async () => {
  const { lend, pay, manager, moveTo } = await startLender();
  const { id } = await lend();
  await moveTo('2027-04-20');
  let payment = await pay(id, 300_000);
  for (const day of ['2027-05-02', '2027-05-04']) {
    await moveTo(day);
    await manager.post(`/payments/${payment.id}/reverse`, { reason: 'Wrong channel' });
    payment = await pay(id, 300_000, { paidOn: '2027-04-20' });
  }
  for (const to of ['2027-04-30', '2027-05-03', '2027-05-04']) {
    expect(await manager.get(`/reports/portfolio?to=${to}`), to).toMatchObject({
      outstanding: 900_000,
      par30Pct: 100,
    });
  }
  await pay(id, 50_000, { paidOn: '2027-04-25' });
  expect((await manager.get('/reports/portfolio?to=2027-04-30')).outstanding).toBe(850_000);
});

test('branches add up to the organization, and past collections stay where they were taken', async () => {
  const { lend, addClient, pay, manager, officer, branches, addOrganization, moveTo } = await startLender();
  await (await addOrganization()).lend();
  const moving = await lend();
  await lend({ clientId: (await addClient({ branchId: branches[1].id })).id, principal: 500_000 });
  await moveTo('2027-04-01');
  await pay(moving.id, 50_000);
  await manager.patch(`/clients/${moving.clientId}`, { branchId: branches[1].id });

  const whole = await manager.get('/reports/portfolio');
  const parts = await Promise.all(branches.map(({ id }) => manager.get(`/reports/portfolio?branchId=${id}`)));
  for (const figure of FIGURES) {
    expect(parts[0][figure] + parts[1][figure], figure).toBe(whole[figure]);
    expect(whole.branches.map((branch) => branch[figure])).toEqual(parts.map((part) => part[figure]));
  }
  expect(parts[0]).toMatchObject({ disbursed: 1_000_000, collected: 50_000, outstanding: 0 });
  expect(parts[1]).toMatchObject({ disbursed: 500_000, collected: 0, outstanding: 1_750_000 });
  expect(await officer.get('/collections')).toMatchObject({
    total: 50_000,
    items: [{ amount: 50_000, clientName: null, paymentId: null }],
  });
});

test('the export opens in a spreadsheet: accents, major units, and names as text', async () => {
  const { lend, pay, manager, admin, branches, moveTo } = await startLender({ currency: 'KES' });
  await admin.patch(`/branches/${branches[0].id}`, { name: '=SUM(A1)' });
  await admin.patch(`/branches/${branches[1].id}`, { name: 'Kisumu, Côte' });
  const payment = await pay((await lend({ principal: 100_050 })).id, 1_025);
  await moveTo('2027-01-16');
  await manager.post(`/payments/${payment.id}/reverse`, { reason: 'Wrong account' });

  const csv = await manager.get('/reports/portfolio.csv');
  expect(csv[0]).toBe('\uFEFF');
  expect(parse(csv, { bom: true, columns: true })).toMatchObject([
    { Branch: "'=SUM(A1)", Disbursed: '1000.5', Outstanding: '1200.6' },
    { Branch: 'Kisumu, Côte', Disbursed: '0', 'PAR30 %': '–' },
    { Branch: 'Total', Currency: 'KES', Disbursed: '1000.5', 'PAR30 %': '0' },
  ]);
  const reversalDay = await manager.get('/reports/portfolio.csv?from=2027-01-16');
  expect(parse(reversalDay, { bom: true, columns: true }).at(-1).Collected).toBe('-10.25');
});

test('looking back gives what the report said on the day, for loans that start at the end of a month', async () => {
  const { lend, manager, moveTo } = await startLender();
  const standing = async (query = '') => {
    const { outstanding, atRisk, overdueCount, arrears } = await manager.get(`/reports/portfolio${query}`);
    return { outstanding, atRisk, overdueCount, arrears };
  };
  for (const [date, amount] of [
    [27, 1],
    [28, 299_999],
    [29, 300_000],
    [30, 600_001],
    [31, 1],
    [31, 1_199_999],
  ]) {
    await moveTo(`2027-01-${date}`);
    const { id } = await lend();
    await manager.post(`/accounts/${id}/payments`, { id: crypto.randomUUID(), channel: 'cash', amount });
  }
  const said = new Map();
  for (const month of ['02', '03', '04', '05']) {
    for (let after = 0; after < 6; after++) {
      const day = addDays(`2027-${month}-27`, after);
      await moveTo(day);
      said.set(day, await standing());
    }
  }
  await moveTo('2027-07-01');
  for (const [day, figures] of said) expect(await standing(`?to=${day}`), day).toEqual(figures);
  expect(said.get('2027-02-28').overdueCount).toBe(1);
  expect(said.get('2027-03-01').overdueCount).toBe(3);
});
