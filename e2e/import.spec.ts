import { readFileSync } from 'node:fs';
import { expect, snap, test } from './support';

test.use({ lenderOptions: { now: '2027-01-15T06:00:00Z' } });

test('a loan book is imported, its arrears show on Home, and it takes a payment', async ({
  page,
  signInAs,
}) => {
  await signInAs(page, 'admin', 'import');
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Get the template' }).click();
  const template = readFileSync(await (await download).path(), 'utf8');
  await snap(page, 'import');

  async function choose(name, content) {
    const chooser = page.waitForEvent('filechooser');
    await page.getByRole('button', { name: 'Choose a file' }).click();
    await (await chooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
  }
  await choose('letter.csv', 'Dear manager');
  await expect(page.getByText(/no row of column names/)).toBeVisible();

  const rows = [
    'L-1,Zoë Akélo,0772000001,CF900001,12/04/1990,,,Kampala,,,"UGX 1,000,000",5%,4,02/10/2026,300000,900000',
    'L-2,Okot Peter,2.57E+11,CM850002,30/11/1985,,,MBR,,,600000,2.5,6,20/12/2026,0,690000',
  ];
  await choose('loans.csv', template + rows.join('\r\n'));
  await expect(page.getByText(/Row 3\. Phone: .* Excel shortened/)).toBeVisible();
  await expect(page.getByText(/were read day first/)).toBeVisible();
  await snap(page, 'import-dry-run');
  await page.route(/dryRun=false/, (route) => route.abort(), { times: 1 });
  await page.getByRole('button', { name: 'Import 1 loan' }).click();
  await expect(page.getByText(/Some or all of these loans may be in already.*again is safe/)).toBeVisible();
  await expect(page.getByText(/Nothing is saved yet/)).toBeHidden();
  await snap(page, 'import-reply-lost');
  await page.getByRole('button', { name: 'Import again' }).click();
  await expect(page.getByText('Imported 1 loan.')).toBeVisible();
  await page.getByRole('button', { name: 'Go to Home' }).click();

  await page.getByRole('button', { name: /Portfolio at risk 100% UGX 900,000/ }).click();
  await page.getByRole('button', { name: /Record payment.*Zoë Akélo/ }).click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('600,000');
  await page.getByRole('button', { name: /^Save payment/ }).click();
  await expect(page.getByRole('heading', { name: 'Receipt' })).toBeVisible();
  await expect(page.getByText('UGX 300,000').filter({ visible: true })).toBeVisible();

  await page.goto('applications');
  await expect(page.getByText('4 months at 5% • Imported 15 Jan 2027')).toBeVisible();
});

test("a lender's own register is pointed out, keeps its balances, and is undone", async ({
  page,
  signInAs,
}) => {
  await signInAs(page, 'admin', 'import');
  const register = [
    'Name,Tel,Date issued,Cash,Term rate,Period,Repayment,Paid,Outstanding',
    'Auma Rose,0772300001,04/01/2027,"200,000",20%,24 days,Daily,"50,000","190,000"',
    'Chebet Joy,0772300003,14/12/2026,"400,000",10%,8 weeks,Weekly,"110,000","345,000"',
    'TOTAL,,,"600,000",,,,,"535,000"',
  ];
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  await (
    await chooser
  ).setFiles({ name: 'register.csv', mimeType: 'text/csv', buffer: Buffer.from(register.join('\n')) });
  await page.getByRole('button', { name: /^Principal/ }).click();
  await page.getByRole('radio', { name: /^Cash/ }).click();
  await snap(page, 'import-columns');
  await page.getByRole('button', { name: 'Read the file' }).click();
  await expect(page.getByText('2 rows: 2, 3')).toBeVisible();
  await snap(page, 'import-faults');
  await page.getByRole('radio', { name: 'Kampala' }).click();
  await expect(page.getByRole('button', { name: 'Import 1 loan' })).toBeVisible();
  await page.getByRole('switch', { name: "Keep the sheet's balances" }).click();
  await expect(page.getByRole('button', { name: 'Import 2 loans' })).toBeVisible();
  await snap(page, 'import-kept');
  await page.getByRole('button', { name: 'Import 2 loans' }).click();
  await expect(page.getByText('Imported 2 loans.')).toBeVisible();

  await page.getByRole('button', { name: /2 loans.*Undo/ }).click();
  await page.getByRole('textbox', { name: 'Reason' }).fill('Last month’s sheet');
  await snap(page, 'import-undo');
  await page.getByRole('button', { name: 'Undo import' }).click();
  await expect(page.getByText('Undone', { exact: true })).toBeVisible();

  await page.goto('clients');
  await page.getByRole('button', { name: /Auma Rose.*Details to complete/ }).click();
  await expect(page.getByText(/add their national ID and date of birth/)).toBeVisible();
  await snap(page, 'import-incomplete-client');
  await page.getByRole('button', { name: /^Edit/ }).first().click();
  await page.getByRole('textbox', { name: 'National ID' }).fill('CF9001');
  await page.getByRole('button', { name: 'Save client' }).click();
  await expect(page.getByText(/add their date of birth/)).toBeVisible();
});
