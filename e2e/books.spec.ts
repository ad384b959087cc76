import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { expect, snap, test } from './support';
import { lendTo } from './support/accounts';

test.use({ lenderOptions: { now: '2027-01-15T06:00:00Z' } });

test('an owner sees what was earned and who is slipping, keeps the books and takes them out', async ({
  page,
  lender,
  signInAs,
}) => {
  test.slow();
  const [paying, , lost] = [
    await lendTo(lender, 'Sarah Nabirye'),
    await lendTo(lender, 'Peter Wasswa'),
    await lendTo(lender, 'Ruth Akello', { principal: 200_000 }),
  ];
  await lender.standIn.setClock('2027-04-15T06:00:00Z');
  const manager = await lender.as('manager');
  for (const paidOn of ['2027-02-15', '2027-03-15', '2027-04-15']) {
    await manager.post(`/accounts/${paying.id}/payments`, {
      id: randomUUID(),
      channel: 'cash',
      amount: 300_000,
      paidOn,
    });
  }
  await manager.post(`/accounts/${lost.id}/default`, { reason: 'Moved away' });
  await manager.post(`/accounts/${lost.id}/write-off`, { id: randomUUID(), reason: 'Cannot be found' });
  const button = (name) => page.getByRole('button', { name });
  const shown = (text) => expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();

  await signInAs(page, 'admin');
  await expect(button(/Earned this month UGX -150,000/)).toBeVisible();
  await snap(page, 'home-earned');
  await button(/Earned this month/).click();
  await expect(button(/Less written off UGX 200,000/)).toBeVisible();
  await snap(page, 'earnings');
  await button('Show figures').click();
  await button(/October 2026/).scrollIntoViewIfNeeded();
  await snap(page, 'earnings-chart');
  await button(/April 2027 UGX -150,000/).click();
  await expect(button(/Ruth Akello -200,000/)).toBeVisible();
  await snap(page, 'report-entries');

  await page.goto('reports/slipping');
  await expect(button(/^Arrears UGX 600,000/)).toBeVisible();
  await snap(page, 'slipping');
  await button(/600,000 in arrears/).click();
  await snap(page, 'slipping-branch');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Arrears/ })
    .click();
  await expect(button(/Peter Wasswa 600,000.*59 days overdue/)).toBeVisible();
  await snap(page, 'report-loans');
  await page.goto('reports/coming');
  await expect(button(/Falls due UGX 900,000/)).toBeVisible();
  await snap(page, 'coming');
  await button(/13 May to 19 May UGX 600,000/).click();
  await expect(button(/Sarah Nabirye 300,000/)).toBeVisible();
  await snap(page, 'report-instalments');

  await page.goto('reports/ageing');
  await shown('UGX 252,500');
  await snap(page, 'ageing');
  await button('Change bands and rates').click();
  await page.getByLabel('Band 3: from days overdue').fill('1');
  await page.getByLabel('Band 3: provision').fill('40');
  await button('Save').click();
  await shown('Enter more than 1, where the band before starts');
  await snap(page, 'provisions');
  await button('Remove band 2').click();
  await button('Save').click();
  await shown('UGX 402,500');

  await page.goto('books');
  await expect(button(/^Profit UGX -150,000/)).toBeVisible();
  await snap(page, 'income-and-costs');
  await page.getByRole('radio', { name: 'Balance sheet' }).click();
  await button('Record it').click();
  await page.getByLabel('Amount').fill('3,000,000');
  await page.getByRole('radio', { name: 'Bank' }).click();
  await snap(page, 'book-entry');
  await button('Save entry').click();
  await expect(button(/^Opening balances UGX 3,000,000/)).toBeAttached();
  await snap(page, 'balance-sheet');
  await page.getByRole('radio', { name: 'Trial balance' }).click();
  await expect(page.getByText('UGX 3,150,000')).toHaveCount(2);
  await snap(page, 'trial-balance');
  await page.goto('books/entries');
  await button('Reverse Opening cash of UGX 3,000,000').click();
  await page.getByLabel('Reason').fill('It was capital');
  await page.getByRole('button', { name: 'Reverse', exact: true }).click();
  await shown(/Reversed: It was capital/);
  await snap(page, 'book-entries');

  await page.goto('exports');
  const downloading = page.waitForEvent('download');
  await button('Export loans').click();
  const download = await downloading;
  expect(download.suggestedFilename()).toBe('loans-all-branches-2027-04-01-to-2027-04-15.xlsx');
  expect(readFileSync(await download.path(), 'latin1')).toMatch(/^PK.*xl\/workbook\.xml/s);
  await snap(page, 'exports');
});
