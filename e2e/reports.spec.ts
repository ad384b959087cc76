import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { expect, snap, test } from './support';
import { lendTo } from './support/accounts';

test.use({ lenderOptions: { now: '2027-01-15T06:00:00Z' } });

test("Home's cards open their lists, and the report agrees and exports", async ({
  page,
  lender,
  signInAs,
}) => {
  const paying = await lendTo(lender, 'Sarah Nabirye');
  await lendTo(lender, 'Peter Wasswa');
  await lender.standIn.setClock('2027-04-15T06:00:00Z');
  const officer = await lender.as('officer');
  const pay = (amount, paidOn) =>
    officer.post(`/accounts/${paying.id}/payments`, { id: randomUUID(), channel: 'cash', amount, paidOn });
  await pay(400_000, '2027-04-12');
  await pay(200_000, '2027-04-15');

  await signInAs(page, 'manager');
  await expect(page.getByRole('button', { name: /Due today UGX 600,000/ })).toBeVisible();
  await snap(page, 'staff-home');
  await page.getByRole('button', { name: /Collections today UGX 200,000/ }).click();
  await expect(page.getByRole('heading', { name: 'Collections today' })).toBeVisible();
  await expect(page.getByRole('button', { name: /Sarah Nabirye.*\+200,000/ })).toBeVisible();
  await snap(page, 'collections');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: /Portfolio at risk 66.67%/ }).click();
  await expect(page.getByRole('button', { name: /^Peter Wasswa/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Sarah Nabirye/ })).toHaveCount(0);

  await page.goto('reports');
  await expect(page.getByText('66.67%').filter({ visible: true })).toBeVisible();
  await expect(page.getByText('UGX 1,800,000', { exact: true })).toBeVisible();
  await snap(page, 'reports');
  await page.getByRole('button', { name: 'Previous month' }).click();
  await expect(page.getByText('On 31 Mar 2027')).toBeVisible();
  await expect(page.getByText('UGX 2,400,000', { exact: true })).toBeVisible();

  await page.getByText('Choose dates').click();
  await page.getByLabel('First day').fill('2027-01-01');
  await expect(page.getByText('UGX 2,000,000', { exact: true })).toBeVisible();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export CSV' }).click();
  expect(readFileSync(await (await download).path(), 'utf8')).toContain(
    'Total,2027-01-01,2027-04-15,UGX,2000000,600000,1800000,66.67,0',
  );
  await snap(page, 'reports-charts');

  await page.getByLabel('Last day').fill('2026-12-31');
  await expect(page.getByText('The last day cannot be before the first')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Try again' })).toHaveCount(0);
  await snap(page, 'reports-reversed');
});

test("an administrator changes the organization's name and bank details", async ({
  page,
  lender,
  signInAs,
}) => {
  await signInAs(page, 'admin');
  await expect(page.getByText('No payments in the last 7 days')).toBeVisible();
  await snap(page, 'staff-home-empty');
  await page.goto('organization');
  await page.getByLabel('Name', { exact: true }).fill('Hill Top SACCO');
  await page.getByLabel('Account number').fill('55 001 22');
  await snap(page, 'organization');
  await page.getByRole('button', { name: 'Save organization' }).click();
  await expect(page.getByText('Hill Top SACCO')).toBeVisible();
  expect((await (await lender.as('officer')).get('/me')).organization.bankAccountNumber).toBe('55 001 22');
});

test('an administrator closes the books, and reopens some days', async ({ page, lender, signInAs }) => {
  await signInAs(page, 'admin');
  await page.goto('close-books');
  await expect(page.getByLabel('Last closed day')).toHaveValue('2026-12-31');
  await snap(page, 'close-books');
  await page.getByRole('button', { name: 'Close the books' }).click();
  await expect(page.getByText('The books are closed through 31 Dec 2026')).toBeVisible();

  await page.goto('close-books');
  await page.getByLabel('Last closed day').fill('2026-11-30');
  await expect(page.getByText('This reopens 1 Dec 2026 to 31 Dec 2026')).toBeVisible();
  await page.getByLabel('Reason').fill('A slip was found');
  await snap(page, 'reopen-books');
  const admin = await lender.as('admin');
  await admin.post('/books/close', { through: '2027-01-10' });
  const reopen = page.getByRole('button', { name: 'Reopen these days' });
  await reopen.click();
  await expect(page.getByText('This reopens 1 Dec 2026 to 10 Jan 2027')).toBeVisible();
  await snap(page, 'reopen-books-changed');
  await reopen.click();
  await expect(page.getByText('The books are closed through 30 Nov 2026')).toBeVisible();
});
