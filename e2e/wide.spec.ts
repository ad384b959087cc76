import { readFileSync } from 'node:fs';
import { strFromU8, unzipSync } from 'fflate';
import { expect, snap, test } from './support';
import { button, text } from './support/locators';

test.use({ viewport: { width: 1366, height: 768 }, lenderOptions: { kind: 'demo' } });

test('a wide window has a side menu, and tables that sort, export and print the whole list', async ({
  page,
  lender,
  signInAs,
}) => {
  const admin = await lender.as('admin');
  const { items: accounts } = await admin.get('/accounts?filter=open&limit=200');
  expect(accounts.length).toBeGreaterThan(30);
  await signInAs(page, 'admin');
  const menu = page.getByRole('navigation', { name: 'Main' });
  await expect(page.getByRole('button', { name: /Due today/ })).toBeVisible();
  await snap(page, 'wide-home');

  await menu.getByRole('link', { name: 'Accounts', exact: true }).click();
  const rows = page.getByRole('row').filter({ visible: true });
  await expect(rows).toHaveCount(21);
  await snap(page, 'wide-accounts');
  await button(page, 'Balance').click();
  await button(page, 'Balance').click();
  await expect(text(page, `Rows 1 to 20 of ${accounts.length}`)).toBeVisible();
  const [largest] = accounts.filter((row) => !row.awaitingPayout).sort((a, b) => b.balance - a.balance);
  await expect(rows.nth(1)).toContainText(largest.balance.toLocaleString('en'));
  await button(page, 'Next').click();
  await expect(text(page, /^Rows 21 to/)).toBeVisible();

  const download = page.waitForEvent('download');
  await button(page, 'Export').click();
  const workbook = Object.values(unzipSync(readFileSync(await (await download).path())))
    .map((part) => strFromU8(part))
    .join();
  expect(accounts.filter(({ accountNo }) => !workbook.includes(`>${accountNo}<`))).toEqual([]);
  await button(page, 'Print').click();
  const printed = await page.locator('iframe').getAttribute('srcdoc');
  expect(printed.match(/<tr>/g)).toHaveLength(accounts.length + 1);

  await rows.nth(1).click();
  await expect(button(page, 'Back')).toBeVisible();
  await snap(page, 'wide-account');
  for (const name of ['Clients', 'Applications', 'Collections', 'Collateral', 'Staff']) {
    await menu.getByRole('link', { name, exact: true }).click();
    await expect(page.getByRole('heading', { name: new RegExp(`^${name}`) })).toBeVisible();
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await snap(page, `wide-${name.toLowerCase()}`);
  }

  // A large workbook is zipped by a worker, which the page's security policy must allow.
  await page.route('**/clients?*limit=200*', async (route) => {
    const { items } = await (await route.fetch()).json();
    await route.fulfill({ json: { items: Array(20).fill(items).flat(), nextCursor: null } });
  });
  await menu.getByRole('link', { name: 'Clients', exact: true }).click();
  await Promise.all([page.waitForEvent('download'), button(page, 'Export').click()]);

  await menu.getByRole('link', { name: 'Staff', exact: true }).click();
  const { id, name } = await (await lender.as('manager')).get('/me');
  await rows.filter({ hasText: name }).click();
  await page.getByRole('switch', { name: 'Read only' }).click();
  await button(page, 'Save').click();
  await expect(rows.filter({ hasText: name })).toContainText('Read only');
  expect(await admin.get(`/staff/${id}`)).toMatchObject({ readOnly: true });

  const phone = await page.context().newPage();
  await phone.setViewportSize({ width: 390, height: 844 });
  await signInAs(phone, 'manager', `accounts/${largest.id}/record-payment`);
  await expect(text(phone, 'Your access is read-only, so you cannot change anything')).toBeVisible();
  await snap(phone, 'read-only');
});
