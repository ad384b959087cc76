import { expect, snap, test } from './support';
import { lendTo } from './support/accounts';
import { button, field, fill, shown, text } from './support/locators';

const choose = (page, name: string) => page.getByRole('radio', { name, exact: true }).click();

test('a daily loan with a fee is applied for, approved, paid out in cash and collected offline', async ({
  page,
  context,
  lender,
  signInAs,
}) => {
  const earlier = await lendTo(lender, 'Sarah Namubiru', { principal: 100_000, termMonths: 1 });
  await signInAs(page, 'admin', 'more');
  await button(page, /^Loan types/).click();
  await snap(page, 'loan-types-empty');
  await button(page, 'Add loan type').first().click();
  await fill(page, { Name: 'Market daily' });
  await choose(page, 'Daily');
  await page.getByRole('checkbox', { name: 'Sunday' }).click();
  await choose(page, 'The whole term');
  await button(page, 'Save').click();
  await expect(text(page, 'Enter a rate')).toBeVisible();
  await fill(page, { 'Interest for the whole term': '20' });
  await snap(page, 'loan-type-form');
  await button(page, 'Fee, rounding and penalty').click();
  await fill(page, { 'Fee, as a share of the loan': '3', 'Round instalments up to': '500' });
  await button(page, 'Save').click();
  await expect(text(page, 'Daily except Sundays • 20% for the term • fee 3%')).toBeVisible();
  await snap(page, 'loan-types');

  await signInAs(page, 'officer', `new-application?clientId=${earlier.clientId}`);
  await choose(page, 'Market daily');
  await fill(page, { Principal: '300,000', 'Number of daily payments': '5' });
  await expect(text(page, /the highest allowed is 30%/)).toBeVisible();
  await fill(page, { 'Number of daily payments': '26' });
  await expect(text(page, 'The last is 10,000. None on Sundays')).toBeVisible();
  await expect(text(page, 'Kept back, which leaves 291,000')).toBeVisible();
  await snap(page, 'daily-application');
  await button(page, 'Show all 26 instalments').click();
  await expect(shown(page, '14,000')).toHaveCount(26);
  await snap(page, 'daily-preview');
  await button(page, 'Submit application').click();
  await expect(text(page, 'Waiting for a manager to approve')).toBeVisible();
  const applicationId = page.url().split('/').at(-1);

  await signInAs(page, 'manager', `applications/${applicationId}`);
  await expect(text(page, '26 daily payments')).toBeVisible();
  await snap(page, 'daily-review');
  await button(page, 'Approve').click();
  await expect(text(page, /Its true yearly cost is/)).toBeVisible();
  await button(page, 'Yes, approve').click();
  await button(page, 'Disburse').click();
  await choose(page, 'Cash');
  await button(page, 'Pay out UGX 291,000').click();
  await button(page, 'Yes, start the loan').click();
  await expect(button(page, 'Open account')).toBeVisible();

  await lender.standIn.setClock('2027-02-08T07:00:00Z');
  await signInAs(page, 'officer');
  await expect.poll(() => page.evaluate(() => sessionStorage.getItem('copy'))).not.toBeNull();
  await context.setOffline(true);
  await page.getByRole('tab', { name: 'Accounts' }).click();
  await text(page, '19 payments behind').click();
  await snap(page, 'daily-account');
  await button(page, 'Record payment').click();
  await expect(page.getByRole('textbox', { name: 'Amount' })).toHaveValue('280,000');
  await page.getByRole('textbox', { name: 'Amount' }).fill('42,000');
  await snap(page, 'daily-payment');
  await button(page, /^Save payment/).click();
  await expect(text(page, 'Not synced')).toBeVisible();
  await button(page, 'Done').click();
  await expect(text(page, '16 payments behind')).toBeVisible();
  await context.setOffline(false);
  await expect(text(page, 'Not synced')).toBeHidden();

  await page.goto(`clients/${earlier.clientId}`);
  await snap(page, 'client-lend-again');
  await button(page, 'Lend again').click();
  await button(page, 'Submit application').click();
  await expect(text(page, 'Waiting for a manager to approve')).toBeVisible();
  const officer = await lender.as('officer');
  const sameTerms = { loanTypeName: 'Market daily', principal: 300_000, instalmentCount: 26 };
  expect((await officer.get('/applications')).items).toMatchObject([sameTerms, sameTerms, {}]);
  expect((await officer.get('/accounts')).items[0]).toMatchObject({ balance: 318_000, paymentsBehind: 16 });
});

test('a sale is entered by its cash price, deposit and instalment', async ({ page, lender, signInAs }) => {
  const sold = { product: 'credit_sale', itemDescription: 'Table', serialNumber: 'TB-1' };
  const { clientId } = await lendTo(lender, 'Joan Akello', sold);
  await signInAs(page, 'officer', `new-application?clientId=${clientId}`);
  await choose(page, 'Credit sale');
  await expect(shown(page, 'Loan type')).toBeHidden();
  await fill(page, { 'Item description': 'Sofa', Principal: '60000' });
  await button(page, 'Add a deposit, serial number or set instalment').click();
  await expect(field(page, 'Cash price')).toHaveValue('60,000');
  await choose(page, 'An instalment');
  await fill(page, {
    'Serial number (optional)': 'tb 1',
    'Deposit (optional)': '60000',
    'Term in months': '12',
    'Each instalment': '4750',
  });
  await button(page, 'Submit application').click();
  await expect(text(page, 'The deposit must be less than the cash price')).toBeVisible();
  await fill(page, { 'Deposit (optional)': '15000' });
  await expect(text(page, '72,000')).toBeVisible();
  await button(page, 'Submit application').click();
  await expect(text(page, 'This serial number is on a sale that is still being paid')).toBeVisible();
  await snap(page, 'sale-application');
  await fill(page, { 'Serial number (optional)': 'SF-417' });
  await button(page, 'Submit application').click();
  await expect(text(page, 'On a cash price of UGX 60,000')).toBeVisible();
  await snap(page, 'sale-review');

  await button(page, 'Edit application').click();
  await fill(page, { 'Deposit (optional)': '' });
  await choose(page, 'A rate');
  await fill(page, { 'Interest rate per month': '2' });
  await button(page, 'Submit application').click();
  await expect(text(page, 'UGX 74,400')).toBeVisible();
  await expect(text(page, 'Waiting for a manager to approve')).toBeVisible();
  const [edited] = (await (await lender.as('officer')).get('/applications')).items;
  expect(edited).toMatchObject({
    principal: 60_000,
    deposit: 0,
    instalmentAmount: null,
    serialNumber: 'SF-417',
  });
});
