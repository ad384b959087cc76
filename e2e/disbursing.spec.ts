import type { Page } from '@playwright/test';
import { expect, snap, test } from './support';
import { approveFor, lendTo, loginFor } from './support/accounts';
import type { Lender } from './support/lender';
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

async function openAction(page: Page, accountId: string, title: string) {
  await page.goto(`accounts/${accountId}`);
  await button(page, 'Change or end').click();
  await text(page, title).click();
}

/** What an action leaves on the statement, on the client's phone and in the reports. */
async function expectAfterwards(
  page: Page,
  lender: Lender,
  account: Record<string, string>,
  expected: { line: string | RegExp; sms: string; report: object },
) {
  await page.goto(`accounts/${account.id}/statement`);
  await expect(text(page, expected.line)).toBeVisible();
  await expect
    .poll(async () => JSON.stringify(await lender.standIn.messages(account.clientPhone!)))
    .toContain(expected.sms);
  expect(await (await lender.as('manager')).get('/reports/portfolio')).toMatchObject(expected.report);
}

test('A loan is topped up, and cancelling the new loan opens the old one again', async ({
  page,
  lender,
  signInAs,
}) => {
  const old = await lendTo(lender, 'Grace Nakato', { principal: 250_000 });
  await signInAs(page, 'manager');
  await openAction(page, old.id, 'Top up');
  await fill(page, { Principal: '1000000', 'Term in months': '4', 'Interest rate per month': '5' });
  await expect(text(page, /^UGX 300,000 ends it today/)).toBeVisible();
  await text(page, /^UGX 300,000 ends it today/).scrollIntoViewIfNeeded();
  await snap(page, 'top-up-form');
  await button(page, 'Submit application').click();
  await expect(text(page, 'UGX 300,000 of this loan settles it')).toBeVisible();
  const admin = await lender.as('admin');
  const [{ id }] = (await admin.get('/applications?status=submitted')).items;
  await admin.post(`/applications/${id}/approve`);

  await page.goto(`applications/${id}/disburse`);
  await page.getByRole('radio', { name: 'Cash' }).click();
  await expect(text(page, '− UGX 300,000')).toBeVisible();
  await snap(page, 'top-up-payout');
  await button(page, 'Pay out UGX 700,000').click();
  await button(page, 'Yes, start the loan').click();
  await expect(text(page, 'Paid in cash')).toBeVisible();
  await expectAfterwards(page, lender, old, {
    line: 'Settled by a top-up',
    sms: 'UGX 300,000 of your new loan',
    report: { disbursed: 950_000, collected: 0, outstanding: 1_200_000 },
  });

  const { accountId } = await admin.get(`/applications/${id}`);
  await openAction(page, accountId, 'Cancel');
  await fill(page, { Reason: 'She changed her mind' });
  await snap(page, 'cancel-account');
  await button(page, 'Cancel the account').click();
  await expect(text(page, 'Account cancelled')).toBeVisible();
  await expectAfterwards(page, lender, old, {
    line: 'Undone: Settled by a top-up',
    sms: 'has been cancelled. You owe nothing',
    report: { disbursed: 250_000, outstanding: 300_000 },
  });
});

test('A sofa is returned, the return is undone, and it is then repossessed and sold', async ({
  page,
  lender,
  signInAs,
}) => {
  const sale = await lendTo(lender, 'Peter Wasswa', SOFA);
  await (
    await lender.as('officer')
  ).post(`/accounts/${sale.id}/payments`, { id: crypto.randomUUID(), channel: 'cash', amount: 4750 });
  await signInAs(page, 'manager');
  await openAction(page, sale.id, 'Goods returned');
  await fill(page, { 'Amount you keep': '2000', Reason: 'Too big for the room' });
  await expect(text(page, 'UGX 17,750')).toBeVisible();
  await snap(page, 'goods-returned');
  await button(page, 'Record return').click();
  await expect(text(page, 'Return recorded')).toBeVisible();
  await snap(page, 'account-returned');
  await expectAfterwards(page, lender, sale, {
    line: 'Goods returned',
    sms: 'We are holding UGX 17,750',
    report: { disbursed: 0, collected: 4750, outstanding: 0 },
  });

  await openAction(page, sale.id, 'Undo the last change');
  await fill(page, { Reason: 'He took it home again' });
  await button(page, 'Undo it').click();
  await expect(text(page, 'Undone')).toBeVisible();

  await openAction(page, sale.id, 'Repossess');
  await expect(text(page, '27.4% of the full price of UGX 72,000 has been paid')).toBeVisible();
  await fill(page, { 'Condition of the goods': 'Torn on one arm', Reason: 'He asked us to take it' });
  await snap(page, 'repossess');
  await button(page, 'Record repossession').click();
  await expect(text(page, 'Repossession recorded')).toBeVisible();
  await expectAfterwards(page, lender, sale, {
    line: 'Goods repossessed',
    sms: 'We took back the goods',
    report: { disbursed: 45_000, outstanding: 52_250 },
  });

  await openAction(page, sale.id, 'Record a sale');
  await fill(page, {
    'Sold for': '55000',
    'Costs of selling': '500',
    'Who bought it, and how': 'A walk-in buyer',
  });
  await expect(text(page, 'UGX 2,250')).toBeVisible();
  await snap(page, 'goods-sold');
  await button(page, 'Record sale').click();
  await expect(text(page, 'Sale recorded')).toBeVisible();
  await expectAfterwards(page, lender, sale, {
    line: /^Proceeds of a sale/,
    sms: 'less UGX 500 in costs',
    report: { collected: 57_000, outstanding: 0 },
  });
  await snap(page, 'statement-goods');
});

test('A payout that came back after a payment is listed until it is sent again', async ({
  page,
  lender,
  signInAs,
}) => {
  await lender.standIn.script({ payoutCharge: 1500 });
  const loan = await approveFor(lender, 'Ruth Akello', { principal: 100_000 });
  const manager = await lender.as('manager');
  const { id, accountId } = await manager.post(`/applications/${loan.id}/disburse`, {
    id: crypto.randomUUID(),
    channel: 'mobile_money',
    net: 98_500,
  });
  await manager.post(`/accounts/${accountId}/payments`, {
    id: crypto.randomUUID(),
    channel: 'cash',
    amount: 5000,
  });
  await lender.standIn.endPayout(loan.clientPhone, 0, 'reverse');
  await expect.poll(async () => (await manager.get('/attention')).stuckPayouts).toBe(1);
  await manager.post(`/payouts/${id}/settle`, { note: 'Her wallet was closed' });

  await signInAs(page, 'manager', 'attention');
  await text(page, 'Payouts to put right').click();
  await text(page, 'Ruth Akello').click();
  await snap(page, 'stray-payout');
  await button(page, 'Record that it was sent again').click();
  await fill(page, { 'Reference or note': 'MP-90012' });
  await snap(page, 'stray-payout-sheet');
  await button(page, 'Record it').click();
  await expect(text(page, 'Recorded')).toBeVisible();
  expect((await manager.get('/attention')).total).toBe(0);
});
