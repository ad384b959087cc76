import { readFileSync } from 'node:fs';
import { expect, snap, test } from './support';
import { lendTo } from './support/accounts';
import { button, shown } from './support/locators';

async function choose(page, label, content) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, label).click();
  await (await chooser).setFiles({ name: 'january.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
}

const box = (page, name) => page.getByRole('textbox', { name });

test('a statement is posted with its columns pointed out, and a payroll list against its total', async ({
  page,
  lender,
  signInAs,
}) => {
  const grace = await lendTo(lender, 'Grace Nakato');
  const peter = await lendTo(lender, 'Peter Okot');
  const manager = await lender.as('manager');
  const typed = { id: crypto.randomUUID(), channel: 'mobile_money', amount: 900, reference: 'TX-300' };
  await manager.post(`/accounts/${peter.id}/payments`, typed);

  await signInAs(page, 'manager', 'provider-statement');
  await snap(page, 'statement-start');
  const lines = [
    'Date,Receipt,Kiasi,Account,Sender',
    `15/01/2027,TX100,"40,000",${grace.accountNo},2567***111`,
    '15/01/2027,TX200,"25,000",Fruit stall,2567***222 - OKOT PETER',
    `15/01/2027,TX300,"9,000",${peter.accountNo},`,
    '15/01/2027,TX301,-500,,',
  ];
  await choose(page, 'Choose a file', lines.join('\n'));
  await expect(shown(page, /missing: Money in/)).toBeVisible();
  await snap(page, 'statement-columns');
  await page.getByRole('button', { name: /^Money in/ }).click();
  await page.getByRole('radio', { name: 'Kiasi: 40,000' }).click();
  await button(page, 'Read the file').click();
  await expect(shown(page, /Nothing is posted yet/)).toBeVisible();
  await snap(page, 'statement-dry-run');
  await page.route(/dryRun=false/, (route) => route.abort(), { times: 1 });
  await button(page, 'Post UGX 65,000').click();
  await button(page, 'Post again').click();
  await expect(shown(page, 'Posted 1 payment.')).toBeVisible();

  await button(page, 'Go to Needs attention').click();
  await page.getByRole('button', { name: /Unmatched money/ }).click();
  await expect(shown(page, 'Fruit stall')).toBeVisible();
  await snap(page, 'unmatched-money');
  await button(page, 'Assign to a client').click();
  await expect(page.getByRole('radio', { name: /Peter Okot.*similar name/ })).toBeVisible();
  await box(page, 'Name, phone or account number').fill('okot');
  await page.getByRole('radio', { name: /Peter Okot.*100$/ }).click();
  await page.getByRole('switch', { name: 'Remember for next time' }).click();
  await snap(page, 'unmatched-assign');
  await button(page, 'Assign it').click();
  await expect(shown(page, 'No unmatched money')).toBeVisible();
  await page.goto('amount-differences');
  await expect(shown(page, 'UGX 9,000')).toBeVisible();
  await snap(page, 'amount-differences');
  await button(page, 'The books are right').click();
  await expect(shown(page, 'Nothing to check')).toBeVisible();
  await page.goto('remembered-payers');
  await expect(shown(page, 'Fruit stall')).toBeVisible();
  await snap(page, 'remembered-payers');
  await page.goto('find-reference');
  await page.getByRole('searchbox').fill('tx 200');
  await expect(shown(page, 'Peter Okot')).toBeVisible();
  await snap(page, 'find-reference');

  await page.goto('new-batch');
  await box(page, 'Employer').fill('fruit stall');
  const download = page.waitForEvent('download');
  await button(page, 'Export the expected list').click();
  const expected = readFileSync(await (await download).path(), 'utf8');
  await snap(page, 'batch-start');
  await button(page, 'Fill in the sheet').click();
  await expect(shown(page, '2 lines listed: UGX 534,100')).toBeVisible();

  await page.goto('new-batch');
  await choose(page, 'Read a file', `${expected}A19999,New Employee,5000`);
  await expect(shown(page, /Row 5\. New Employee/)).toBeVisible();
  await box(page, 'Total received').fill('523,500');
  await page.getByRole('radio', { name: 'Bank transfer' }).click();
  await box(page, 'Reference').fill('PAYROLL-JAN');
  await expect(shown(page, /The lines are UGX 10,600 more/)).toBeVisible();
  await snap(page, 'batch-sheet');
  await box(page, /^Grace Nakato/).fill('249,400');
  await snap(page, 'batch-sheet-lines');
  await button(page, 'Post the batch').click();
  await expect(page.getByRole('heading', { name: 'Batch', exact: true })).toBeVisible();
  await button(page, 'Reverse the line of Peter Okot').click();
  await box(page, 'Reason').fill('Not deducted');
  await button(page, 'Reverse it').click();
  await expect(shown(page, /another manager must reverse it/)).toBeVisible();

  const { id } = (await manager.get('/payment-batches')).items[0];
  const { lines: posted } = await manager.get(`/payment-batches/${id}`);
  await (
    await lender.as('admin')
  ).post(`/payment-batches/${id}/reverse`, { reason: 'Not deducted', lineId: posted[1].id });
  await page.goto(`batches/${id}`);
  await expect(shown(page, 'Still standing')).toBeVisible();
  await snap(page, 'batch');
  expect((await manager.get(`/accounts/${grace.id}`)).balance).toBe(910_600);
});
