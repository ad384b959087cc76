import { randomUUID } from 'node:crypto';
import { type AccountFilter, type AccountSummary, listedFigureOf, sum } from '@lending/core';
import { expect, test } from 'vitest';
import type { Api } from '../../../testing/api';
import { startLender } from '../../../testing/lender';

async function wholeList(api: Api, query: string) {
  const first = await api.get(`/accounts?limit=2&${query}`);
  const items: AccountSummary[] = [...first.items];
  for (let page = first; page.nextCursor; items.push(...page.items)) {
    page = await api.get(`/accounts?limit=2&${query}&cursor=${page.nextCursor}`);
  }
  return { items, ids: items.map(({ id }) => id), totals: first.totals };
}

test('each filter holds exactly its accounts, its total is the sum of its rows, and Home agrees', async () => {
  const lender = await startLender({ now: '2027-01-01T05:00:00Z' });
  const ids: Record<string, string> = {};
  // Named by how many days after its first due date 15 June falls.
  const startDays = {
    late91: '02-16',
    late90: '02-17',
    late61: '03-15',
    late60: '03-16',
    late31: '04-15',
    late30: '04-16',
    late1: '05-14',
    today: '05-15',
    in6: '05-21',
    in7: '05-22',
  };
  for (const [name, day] of Object.entries(startDays)) {
    await lender.moveTo(`2027-${day}`);
    ids[name] = (await lender.lend()).id;
  }
  ids.closed = (await lender.lend()).id;
  await lender.moveTo('2027-06-15');
  await lender.pay(ids.closed!, 1_200_000);
  await lender.pay(ids.today!, 50_000);
  await lender.pay(ids.late61!, 1);
  await lender.officer.post(`/accounts/${ids.late91}/default`, { reason: 'Left the district' });

  const expected: Partial<Record<AccountFilter, string>> = {
    due_today: 'late61 late31 today',
    due_week: 'late61 late31 today late91 late60 late30 late90 in6',
    overdue: 'late91 late90 late61 late60 late31 late30 late1',
    overdue_1_30: 'late30 late1',
    overdue_31_60: 'late60 late31',
    overdue_61_90: 'late90 late61',
    overdue_90_plus: 'late91',
    at_risk: 'late91 late90 late61 late60 late31',
    defaulted: 'late91',
  };
  const lists: Record<string, Awaited<ReturnType<typeof wholeList>>> = {};
  for (const [filter, names] of Object.entries(expected)) {
    const list = (lists[filter] = await wholeList(lender.officer, `filter=${filter}`));
    expect(list.ids, filter).toEqual(names.split(' ').map((name) => ids[name]));
    const amount = sum(list.items.map((account) => account[listedFigureOf(filter as AccountFilter)]));
    expect(list.totals, filter).toEqual({ count: list.ids.length, amount });
  }
  expect((await lender.manager.get('/accounts?filter=overdue&search=a')).totals).toBeNull();
  expect(lists.due_today!.totals.amount).toBe(850_000);
  expect((await wholeList(lender.officer, 'filter=closed')).ids).toEqual([ids.closed]);
  expect((await wholeList(lender.officer, 'filter=open')).ids).toHaveLength(10);
  expect((await wholeList(lender.secondOfficer, 'filter=overdue')).totals).toEqual({ count: 0, amount: 0 });
  expect(await lender.officer.get('/home')).toMatchObject({
    dueToday: 850_000,
    overdueCount: 7,
    collectedToday: 1_250_001,
    par30Pct: expect.closeTo((100 * lists.at_risk!.totals.amount) / 11_949_999, 1),
  });
});

test("the overdue total follows the rows across a short month's end and past the last instalment", async () => {
  const lender = await startLender();
  for (const day of [28, 30, 31]) {
    await lender.moveTo(`2027-01-${day}`);
    await lender.pay((await lender.lend({ monthlyRatePct: 2.8, termMonths: 3 })).id, day);
  }
  for (const day of ['02-28', '03-01', '03-29', '03-31', '04-01', '04-30', '05-01', '12-31']) {
    await lender.moveTo(`2027-${day}`);
    const { items, totals } = await wholeList(lender.officer, 'filter=overdue');
    expect(totals, day).toEqual({ count: items.length, amount: sum(items.map((row) => row.overdueAmount)) });
  }
});

test('finds an account by name, phone, national ID or its number, within the scope', async () => {
  const lender = await startLender();
  const client = await lender.addClient({
    fullName: 'Zoë Nabirye',
    phone: '0701 555123',
    nationalId: 'CF8811KL',
  });
  const { id, accountNo } = await lender.lend({ clientId: client.id });
  await lender.lend();
  const find = async (api: Api, text: string) =>
    (await wholeList(api, `search=${encodeURIComponent(text)}`)).ids;
  for (const text of ['nabirye zoe', '0701555123', 'cf8811', accountNo.toLowerCase(), accountNo.slice(1)]) {
    expect(await find(lender.officer, text), text).toEqual([id]);
    expect(await find(lender.secondOfficer, text), text).toEqual([]);
  }
  expect(await find(lender.officer, "%'_")).toEqual([]);
});

test('a customer sees only their own accounts and payments, without what staff wrote', async () => {
  const lender = await startLender();
  const [own, other] = [await lender.lend(), await lender.lend()];
  const [payment, othersPayment] = [await lender.pay(own.id, 500), await lender.pay(other.id, 500)];
  await lender.officer.post(`/accounts/${own.id}/default`, { reason: 'SECRET suspicion' });
  await lender.manager.post(`/payments/${payment.id}/reverse`, { reason: 'SECRET forgery' });

  const customer = lender.customer(own.clientId);
  for (const path of [
    '/accounts',
    `/accounts/${own.id}`,
    `/accounts/${own.id}/statement`,
    '/payments',
    `/payments/${payment.id}`,
  ]) {
    const text = JSON.stringify(await customer.get(path));
    expect(text).toContain(own.id);
    expect(text).not.toMatch(new RegExp(`SECRET|${other.id}`));
  }
  for (const path of [
    `/accounts/${other.id}`,
    `/accounts/${other.id}/statement`,
    `/payments/${othersPayment.id}`,
  ]) {
    expect((await customer.try.get(path)).status).toBe(404);
  }
  expect((await customer.get(`/payments?clientId=${other.clientId}`)).items).toEqual([]);
  const cash = { id: randomUUID(), channel: 'cash', amount: 5 };
  expect((await customer.try.post(`/accounts/${own.id}/payments`, cash)).status).toBe(403);
});

test("a moved client's accounts open for the new officer and leave the old one", async () => {
  const lender = await startLender();
  const account = await lender.lend();
  const payment = await lender.pay(account.id, 500);
  await lender.manager.patch(`/clients/${account.clientId}`, { branchId: lender.branches[1].id });
  expect((await wholeList(lender.officer, '')).ids).toEqual([]);
  expect((await wholeList(lender.secondOfficer, '')).ids).toEqual([account.id]);
  expect((await lender.officer.try.get(`/payments/${payment.id}`)).status).toBe(404);
  expect((await lender.secondOfficer.get(`/accounts/${account.id}`)).payments).toHaveLength(1);
});

test('an account awaiting payout has no due dates and takes no payment or default', async () => {
  const lender = await startLender();
  const path = `/applications/${(await lender.approve()).id}`;
  const { net } = await lender.manager.post(`${path}/payout-quote`, { channel: 'mobile_money' });
  const payout = { id: randomUUID(), channel: 'mobile_money', net, confirmBy: 'customer' };
  const { clientId } = await lender.manager.get(path);
  await lender.customer(clientId).get('/me');
  const { accountId } = await lender.manager.post(`${path}/disburse`, payout);
  expect(await lender.officer.get(`/accounts/${accountId}`)).toMatchObject({
    statusLabel: 'Awaiting payout',
    instalments: [],
    toCollect: 0,
  });
  await expect(lender.pay(accountId, 5)).rejects.toThrow(/409/);
  const marked = await lender.officer.try.post(`/accounts/${accountId}/default`, { reason: 'Too early' });
  expect(marked.status).toBe(409);
});
