import { MONEY_BOOKS, phoneProblem } from '@lending/core';
import { expect, test } from 'vitest';
import { findBreaches } from '../../features/views/verify/service';
import type { Json } from '../../testing/api';
import { startLender, type TestLender } from '../../testing/lender';
import { DEMO_COUNTRIES, type DemoCountryCode } from '../countries';
import { demoPeopleIn } from '../people';
import type { BusinessKind } from './history';

/** Plays the year, and checks what every business promises. */
async function soundYear(
  business: BusinessKind,
  country?: DemoCountryCode,
): Promise<TestLender & { accounts: Json[] }> {
  const lender = await startLender({ business, country, currency: undefined, now: '2027-03-30T21:30:00Z' });
  const { manager, demo } = lender;
  expect(await findBreaches(demo.context)).toEqual([]);
  expect((await manager.get('/home')).waiting.toApprove).toBe(5);
  expect((await manager.get('/accounts?filter=open&limit=200')).items.length).toBeGreaterThan(20);
  expect((await manager.get('/accounts?filter=overdue')).items).not.toEqual([]);
  const books: Json[] = (await manager.get('/reports/trial-balance')).items;
  expect(
    books.filter(({ book, credit }) => MONEY_BOOKS.includes(book) && credit > 0),
    'overdrawn',
  ).toEqual([]);
  expect((await demo.context.describeDemo?.())?.people).toEqual(Object.values(demoPeopleIn(country ?? 'UG')));
  const open = (await manager.get('/accounts?filter=open&limit=200')).items;
  const closed = (await manager.get('/accounts?filter=closed&limit=200')).items;
  return { ...lender, accounts: [...open, ...closed] };
}

test('the lender has daily, weekly and monthly loans, and some that ended otherwise', async () => {
  const { manager, officer, customer, accounts, organization } = await soundYear('lender');
  expect(organization).toMatchObject({ country: 'UG', currency: 'UGX', timezone: 'Africa/Kampala' });
  const home = await manager.get('/home');
  expect(home).toMatchObject({ today: '2027-03-31', waiting: { toDisburse: 2, needsAttention: 1 } });
  expect(home.dueToday).toBeGreaterThan(0);

  const active = accounts.filter(({ status }) => status === 'active');
  expect(active.length).toBeGreaterThan(30);
  expect(new Set(active.map(({ frequency }) => frequency))).toEqual(new Set(['daily', 'weekly', 'monthly']));
  expect(accounts.filter(({ closedAs }) => closedAs === 'paid_off')).toHaveLength(3);
  expect(accounts.filter(({ closedAs }) => closedAs === 'written_off')).toHaveLength(1);
  expect(accounts.filter(({ rescheduledOn }) => rescheduledOn)).toHaveLength(1);
  const earnings = await manager.get('/reports/earnings?from=2026-03-01');
  for (const kind of ['interest', 'fees', 'penalties']) expect(earnings[kind], kind).toBeGreaterThan(0);

  const grace = customer(accounts.find(({ clientPhone }) => clientPhone === '+256700000006').clientId);
  expect((await grace.get('/accounts?filter=closed')).items).toMatchObject([{ closedAs: 'repaid' }]);

  const { officers, groups } = await manager.get('/portfolios');
  expect(officers).toHaveLength(2);
  expect(groups.length).toBeGreaterThan(2);
  expect((await manager.get('/pay-codes')).codes).toHaveLength(1);
  const entries: Json[] = (await manager.get('/books/entries?limit=200')).items;
  expect(new Set(entries.map(({ kind }) => kind))).toEqual(new Set(['capital_in', 'expense', 'transfer']));
  for (const path of [
    '/accounts?filter=defaulted',
    '/applications?status=submitted',
    '/collateral',
    '/cash-counts',
  ])
    expect((await officer.get(path)).items, path).not.toEqual([]);
});

test('the shop sells for a deposit and set instalments, and has taken goods back', async () => {
  const { manager, accounts, organization } = await soundYear('shop', 'KE');
  expect(organization).toMatchObject({ country: 'KE', currency: 'KES', timezone: 'Africa/Nairobi' });
  expect(accounts.filter(({ product }) => product !== 'credit_sale')).toEqual([]);
  const { id } = accounts.find(({ clientPhone }) => clientPhone === '+254700000006');
  expect(await manager.get(`/accounts/${id}`)).toMatchObject({
    serialNumber: 'DF-48200',
    terms: { deposit: 2_000_000, principal: 6_000_000, instalmentAmount: 750_000 },
  });
  const defaulted = accounts.filter(({ status }) => status === 'defaulted');
  const goods = await Promise.all(defaulted.map((account) => manager.get(`/accounts/${account.id}/goods`)));
  expect(goods.filter(({ repossession }) => repossession)).toHaveLength(1);
});

test('the cooperative saves by payroll, lends against pledges and has paid a dividend', async () => {
  const { manager, accounts } = await soundYear('cooperative', 'NG');
  const members: Json[] = (await manager.get('/members?limit=200')).items;
  expect(members).toHaveLength(60);
  expect(members.filter(({ shares, deposits, savings }) => !(shares && deposits && savings))).toEqual([]);
  expect((await manager.get('/payment-batches?limit=200')).items).toHaveLength(24);
  expect((await manager.get('/member-returns')).items).toMatchObject([{ status: 'posted', memberCount: 60 }]);

  const loan = accounts.find(({ clientPhone }) => clientPhone === '+2348030000006');
  const { method, guarantors } = await manager.get(`/applications/${loan.applicationId}`);
  expect(method).toBe('reducing_instalments');
  const { clientId } = guarantors[0];
  expect((await manager.get(`/clients/${clientId}/pots`)).locked).toBeGreaterThan(0);
  expect((await manager.get(`/pot-withdrawals?clientId=${clientId}`)).items).toMatchObject([
    { status: 'sent' },
  ]);
  expect((await manager.get('/pot-withdrawals')).items).toHaveLength(1);
});

test("every country's numbers are mobile numbers there", () => {
  for (const [code, { phonePrefix }] of Object.entries(DEMO_COUNTRIES)) {
    for (const ending of ['000001', '010150'])
      expect(phoneProblem(phonePrefix + ending, code), code).toBeNull();
  }
});
