import { expect, snap, test } from './support';
import { approveFor, loginFor } from './support/accounts';
import { button, field, fill, text } from './support/locators';

const SOFA = {
  product: 'credit_sale',
  itemDescription: 'Sofa',
  principal: 45_000,
  deposit: 15_000,
  termMonths: 12,
  instalmentAmount: 4750,
};

test('A loan with a fee is paid out in cash from an officer’s float, and a sofa is handed over with its deposit', async ({
  page,
  lender,
  signInAs,
}) => {
  const [admin, officer] = [await lender.as('admin'), await lender.as('officer')];
  const { name } = await officer.get('/me');
  const type = await admin.post('/loan-types', {
    name: 'Market loan',
    product: 'cash_loan',
    frequency: 'daily',
    method: 'flat',
    termRatePct: 20,
    fee: { pct: 3 },
  });
  const terms = {
    loanTypeId: type.id,
    principal: 300_000,
    instalmentCount: 30,
    termMonths: null,
    monthlyRatePct: null,
  };
  const loan = await approveFor(lender, 'Grace Nakato', terms);
  const customer = await loginFor(lender, loan);

  await signInAs(page, 'manager', 'cash-counts');
  await button(page, 'Cash to lend').click();
  await page.getByRole('radio', { name }).click();
  await fill(page, { Amount: '500000' });
  await snap(page, 'cash-to-lend');
  await button(page, 'Save').click();
  await expect(text(page, `${name} should now hold UGX 500,000`)).toBeVisible();

  await page.goto(`applications/${loan.id}/disburse`);
  await page.getByRole('radio', { name: 'Cash' }).click();
  await page.getByRole('radio', { name }).click();
  for (const figure of ['− UGX 9,000', 'UGX 69,000', '30 daily payments'])
    await expect(text(page, figure)).toBeVisible();
  await snap(page, 'disburse-cash');
  await button(page, 'Pay out UGX 291,000').click();
  await button(page, 'Yes, start the loan').click();
  await expect(text(page, 'Paid in cash')).toBeVisible();
  await page.goto('cash-counts');
  await expect(text(page, '209,000')).toBeVisible();

  const sale = await approveFor(lender, 'Peter Wasswa', SOFA);
  await page.goto(`applications/${sale.id}/disburse`);
  await page.getByRole('radio', { name: 'Mobile money' }).click();
  await button(page, 'Hand over goods').click();
  await expect(text(page, 'Enter the reference from the slip or message')).toBeVisible();
  await field(page, 'Reference').fill('MP-771');
  await snap(page, 'hand-over-deposit');
  await button(page, 'Hand over goods').click();
  await button(page, 'Yes, start the account').click();
  await button(page, 'Deposit receipt').click();
  await expect(text(page, 'Deposit on the goods')).toBeVisible();
  await snap(page, 'deposit-receipt');

  await signInAs(page, customer, 'withdrawals');
  await text(page, 'Paid').click();
  for (const figure of ['− UGX 9,000', 'UGX 291,000', 'True yearly cost'])
    await expect(text(page, figure)).toBeVisible();
  await snap(page, 'withdrawal-cash');
});
