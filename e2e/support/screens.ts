import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { expect, type Page } from '@playwright/test';
import { addDays, startOfMonth } from '../../core/src/calendar';
import * as groups from '../../core/src/roles';
import type { Lender } from './lender';

const TABLE_FOLDER = new URL('../../mobile/navigation/table/', import.meta.url);
const ENTRY = /(\w+): \{\s+component: \w+,\s+path: '(.*?)',\s+roles: '?(\w+)/g;

/** The app's screen table, read as text because its imports need React Native. */
export function screensOf(role: string) {
  const source = readdirSync(TABLE_FOLDER)
    .map((file) => readFileSync(new URL(file, TABLE_FOLDER), 'utf8'))
    .join('');
  const entries = [...source.matchAll(ENTRY)];
  expect(entries, 'every entry of the screen table is read').toHaveLength(
    source.split('component:').length - 1,
  );
  return entries
    .filter(([, , , roles]) => (roles === 'public' ? [roles] : groups[roles]).includes(role))
    .map(([, name, path]) => ({ name: name!, path: path! }));
}

/** The demo customer's records, by the word that comes before their id in a path. */
export async function demoRecords(lender: Pick<Lender, 'as'>) {
  const [customer, manager] = [await lender.as('customer'), await lender.as('manager')];
  const first = async (api, path) => (await api.get(path)).items[0].id;
  const home = await customer.get('/home');
  const account = home.accounts.find(({ awaitingPayout, status }) => !awaitingPayout && status !== 'closed');
  const payment = home.recentPayments[0].id;
  const officer = await lender.as('officer');
  const admin = await lender.as('admin');
  const retired = {
    name: 'Old loan',
    product: 'cash_loan',
    frequency: 'daily',
    method: 'flat',
    termRatePct: 20,
    fee: { pct: 2 },
    active: false,
  };
  const [loanType] = (await admin.get('/loan-types')).items;
  const lines = [{ id: crypto.randomUUID(), accountId: account.id, amount: 100 }];
  const batch = { id: crypto.randomUUID(), channel: 'cash', total: 100, lines };
  const member = `/clients/${account.clientId}`;
  await admin.patch('/organization', { savingsOn: true });
  await officer.post(`${member}/membership`, {});
  const saved = { channel: 'cash', amount: 20_000 };
  await officer.post(`${member}/pots/savings/payments`, { ...saved, id: randomUUID(), amount: 50_000 });
  const request = await officer.post(`${member}/pots/savings/withdrawals`, { ...saved, id: randomUUID() });
  const to = addDays(startOfMonth(request.createdAt.slice(0, 10)), -1);
  await officer.post(`${member}/pots/shares/payments`, { ...saved, id: randomUUID(), paidOn: to });
  const pool = { id: randomUUID(), pot: 'shares', basis: 'pool', from: startOfMonth(to), to, pool: 5000 };
  await admin.post('/member-returns', pool);
  await manager.post(`/member-returns/${pool.id}/post`);
  const unsent = '00000000-0000-4000-8000-000000000000?phoneEnd=006&who=customer';
  return {
    accounts: account.id,
    history: account.id,
    agreements: account.applicationId,
    clearances: await first(customer, '/accounts?filter=closed'),
    clients: account.clientId,
    members: account.clientId,
    pots: 'savings',
    returns: pool.id,
    requests: request.id,
    payments: payment,
    receipts: payment,
    withdrawals: home.withdrawals[0].id,
    applications: await first(manager, '/applications?status=approved'),
    collateral: await first(manager, '/collateral'),
    types: (loanType ?? (await admin.post('/loan-types', retired))).id,
    batches: (await officer.post('/payment-batches', batch)).id,
    branches: account.branchId,
    staff: await first(manager, '/staff'),
    counts: await first(officer, '/cash-counts'),
    holders: (await officer.get('/me')).id,
    code: unsent,
    password: unsent,
  };
}

export function withIds(path: string, records: Record<string, string>) {
  return path.replace(/(\w+)\/:\w+/g, (_, subject) => {
    expect(records[subject], `a record to open ${path} with`).toBeDefined();
    return `${subject}/${records[subject]}`;
  });
}

/** Waits until the screen has drawn what it read. */
export async function drawn(page: Page) {
  await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
  await expect(page.getByRole('progressbar', { name: /…$/ })).toHaveCount(0);
  await page.evaluate(() => document.fonts.ready);
}

/** Controls too small for a thumb, and anything that sticks out of the window or is cut off at its side. */
export function layoutFaults(page: Page) {
  return page.evaluate(() => {
    const CONTROLS =
      'a, button, input, textarea, [role=button], [role=radio], [role=checkbox], [role=switch], [role=tab]';
    const slidesSideways = (element) =>
      element &&
      (/auto|scroll/.test(getComputedStyle(element).overflowX) || slidesSideways(element.parentElement));
    return [...document.querySelectorAll('#root *, [role=dialog] *')].flatMap((element) => {
      const { width, height, left, right } = element.getBoundingClientRect();
      if (width === 0 || element.closest('[aria-hidden=true], [inert]')) return [];
      const name = element.getAttribute('aria-label') ?? element.textContent;
      if (element.matches(CONTROLS) && Math.min(width, height) < 43.5)
        return [`"${name}" is only ${Math.round(width)} by ${Math.round(height)}`];
      if ((left < -1 || right > innerWidth + 1) && !slidesSideways(element)) return [`"${name}" sticks out`];
      return [];
    });
  });
}
