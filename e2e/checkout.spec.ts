import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { expect, type Lender, snap, test } from './support';
import { lendTo, loginFor } from './support/accounts';
import { button, shown } from './support/locators';

test.use({ lenderOptions: { now: '2027-01-15T06:00:00Z' } });

/** The statement row that has this label. */
const row = (page: Page, label: string) => shown(page, label).last().locator('../..');

async function customerWithLoan(lender: Lender) {
  const account = await lendTo(lender, 'Grace Nakato');
  await lender.standIn.script({ collectionCharge: 3_000 });
  return { account, customer: await loginFor(lender, account), phone: account.clientPhone };
}

async function answerPrompt(
  lender: Lender,
  phone: string,
  outcome: Parameters<Lender['standIn']['answer']>[1],
) {
  await lender.standIn.answer((await lender.standIn.latestPrompt(phone)).id, outcome);
}

test('Acceptance 4: Checkout total', async ({ page, lender, signInAs }) => {
  const { account, customer, phone } = await customerWithLoan(lender);
  await (
    await lender.as('officer')
  ).post(`/clients/${account.clientId}/checks`, { id: randomUUID(), kind: 'credit' });
  await signInAs(page, customer);
  await expect(shown(page, 'Due 15 Feb 2027')).toBeVisible();
  await snap(page, 'customer-home');

  await button(page, `Pay ${account.accountNo}`).click();
  await expect(row(page, 'Total')).toContainText('UGX 308,000');
  await expect(row(page, 'Instalment')).toContainText('UGX 300,000');
  await expect(row(page, 'Credit check fee')).toContainText('UGX 5,000');
  await expect(row(page, 'Mobile money charge')).toContainText('UGX 3,000');
  await snap(page, 'checkout');
  await button(page, 'Confirm UGX 308,000').dblclick();
  await expect(button(page, 'Check later')).toBeVisible();
  expect(await lender.standIn.prompts(phone)).toMatchObject([{ amount: 308_000 }]);
  await expect(button(page, 'Open it')).toBeVisible();
  await snap(page, 'payment-waiting');

  await answerPrompt(lender, phone, 'approve');
  await expect(row(page, 'New balance')).toContainText('UGX 900,000');
  await snap(page, 'payment-received');
  await button(page, 'Done').click();
  await expect(shown(page, 'UGX 900,000 left')).toBeVisible();
  await button(page, 'View all: Recent payments').click();
  await expect(page.getByRole('heading', { name: 'Payments', exact: true })).toBeVisible();
  await expect(shown(page, '+300,000').last()).toBeVisible();
  await snap(page, 'customer-payments');
});

test('Acceptance 5: Verifying payment, through a reload and a lost connection', async ({
  page,
  context,
  lender,
  signInAs,
}) => {
  const { account, customer, phone } = await customerWithLoan(lender);
  await signInAs(page, customer, `accounts/${account.id}/checkout`);
  await button(page, 'Confirm UGX 303,000').click();
  await expect(button(page, 'Check later')).toBeVisible();
  await expect(shown(page, 'Do not pay again')).toBeHidden();

  await lender.standIn.setClock('2027-01-15T06:06:00Z');
  await page.reload();
  await expect(shown(page, 'Do not pay again')).toBeVisible();
  await button(page, 'Check later').click();
  await expect(shown(page, 'Payment in progress')).toBeVisible();
  await snap(page, 'customer-home-paying');
  await shown(page, 'Payment in progress').click();

  await context.setOffline(true);
  await expect(shown(page, /We cannot check right now/)).toBeVisible();
  await expect(shown(page, /failed/i)).toHaveCount(0);
  await snap(page, 'payment-offline');
  await answerPrompt(lender, phone, 'accept_unsettled');
  await context.setOffline(false);
  await expect(page.getByRole('status').filter({ hasText: 'Received – being verified' })).toBeVisible();
  await snap(page, 'payment-verifying');
  await button(page, 'Done').click();
  await expect(shown(page, 'UGX 900,000 left')).toBeVisible();
  expect(await lender.standIn.prompts(phone)).toMatchObject([{ amount: 303_000 }]);
});

test('a changed quote is shown again, and a declined prompt can be tried again', async ({
  page,
  lender,
  signInAs,
}) => {
  const { account, customer, phone } = await customerWithLoan(lender);
  await signInAs(page, customer, `accounts/${account.id}/checkout`);
  await page.getByRole('radio', { name: 'Pay off' }).click();
  await expect(row(page, 'Total')).toContainText('UGX 1,203,000');
  await page.getByRole('radio', { name: 'Other amount' }).click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('2,000,000');
  await button(page, 'See the total').click();
  await expect(shown(page, 'This is more than the balance of UGX 1,200,000')).toBeVisible();
  await snap(page, 'checkout-amount');
  await page.getByRole('textbox', { name: 'Amount' }).fill('120 000');
  await button(page, 'See the total').click();
  await expect(row(page, 'Total')).toContainText('UGX 123,000');

  await lender.standIn.script({ collectionCharge: 4_500 });
  await button(page, 'Confirm UGX 123,000').click();
  await expect(row(page, 'Mobile money charge')).toContainText(/Changed.*UGX 4,500/);
  await expect(row(page, 'Repayment')).not.toContainText('Changed');
  expect(await lender.standIn.prompts(phone)).toEqual([]);
  await snap(page, 'checkout-changed');
  await button(page, 'Confirm UGX 124,500').click();
  await answerPrompt(lender, phone, 'decline');
  await expect(shown(page, /was not approved on the phone/)).toBeVisible();
  await snap(page, 'payment-failed');

  await button(page, 'Try again').click();
  await button(page, /^Pay from/).click();
  await page.getByRole('textbox', { name: 'Mobile money number' }).fill('0701 555 123');
  await button(page, 'Use this number').click();
  await expect(row(page, 'Pay from')).toContainText('+256 701 555123');

  // The server acts on the first confirmation, but its answer is lost.
  await page.route('**/checkout/confirm', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Confirm UGX 124,500').click();
  await expect(shown(page, 'We did not get an answer')).toBeVisible();
  await snap(page, 'checkout-in-doubt');
  await button(page, 'Check again').click();
  await answerPrompt(lender, '+256701555123', 'approve');
  await expect(row(page, 'New balance')).toContainText('UGX 1,080,000');
  expect(await lender.standIn.prompts('+256701555123')).toMatchObject([{ amount: 124_500 }]);
});

test('a payment that the gateway is slow to report is pointed out, and listed if it is typed in for someone else', async ({
  page,
  lender,
  signInAs,
}) => {
  const { account, customer, phone } = await customerWithLoan(lender);
  const other = await lendTo(lender, 'Joan Akello');
  const warning = shown(page, 'An earlier payment may still arrive');
  await signInAs(page, customer, `accounts/${account.id}/checkout`);
  await button(page, 'Confirm UGX 303,000').click();
  await expect(button(page, 'Check later')).toBeVisible();
  const prompt = await lender.standIn.latestPrompt(phone);

  await lender.standIn.setClock('2027-01-15T06:25:00Z');
  await page.goto(`accounts/${account.id}/checkout`);
  await expect(button(page, 'Confirm UGX 303,000')).toBeVisible();
  await expect(warning).toBeVisible();
  await snap(page, 'checkout-earlier-payment');
  await signInAs(page, 'manager', `accounts/${account.id}`);
  await button(page, 'Record payment').click();
  await expect(warning).toBeVisible();
  await snap(page, 'record-earlier-payment');

  const typed = { id: randomUUID(), channel: 'mobile_money', amount: 300_000, reference: prompt.id };
  await (await lender.as('officer')).post(`/accounts/${other.id}/payments`, typed);
  await lender.standIn.answer(prompt.id, 'approve');
  const manager = await lender.as('manager');
  await expect.poll(() => manager.get('/attention')).toMatchObject({ repeatedReferences: 1 });
  await page.goto('attention');
  await shown(page, 'Repeated references').click();
  await expect(shown(page, 'Reported by the provider')).toBeVisible();
  await snap(page, 'repeated-by-gateway');
  await shown(page, /^Entered by /).click();
  await expect(button(page, 'Reverse payment')).toBeVisible();
});

test("a customer declines an officer's request, then approves another", async ({
  page,
  context,
  lender,
  signInAs,
}) => {
  const { account, customer, phone } = await customerWithLoan(lender);
  const otherWallet = '+256772000999';
  await lender.standIn.setClock('2027-02-20T06:00:00Z');
  await signInAs(page, 'officer', `accounts/${account.id}`);
  await button(page, 'Request mobile money payment').click();
  await expect(button(page, 'Send request to their app')).toBeInViewport();
  await button(page, 'Send request to their app').click();
  await expect(shown(page, 'Waiting for the customer')).toBeVisible();
  await snap(page, 'checkout-officer');

  const theirs = await context.newPage();
  await signInAs(theirs, customer);
  await expect(shown(theirs, '5 days overdue')).toBeVisible();
  await snap(theirs, 'customer-home-request');
  await button(theirs, 'Decline').click();
  await button(theirs, 'Decline request').click();
  await expect(shown(theirs, 'Request to pay')).toBeHidden();

  await expect(shown(page, 'The customer declined')).toBeVisible();
  await button(page, 'Send request to their app').click();
  await expect(shown(page, 'Waiting for the customer')).toBeVisible();
  await theirs.reload();
  await button(theirs, 'See total').click();
  await button(theirs, /^Pay from/).click();
  await theirs.getByRole('textbox', { name: 'Mobile money number' }).fill(otherWallet);
  await button(theirs, 'Use this number').click();
  await button(theirs, 'Confirm UGX 303,000').click();
  await answerPrompt(lender, otherWallet, 'decline');
  await button(theirs, 'Try again').click();
  await button(theirs, 'Confirm UGX 303,000').click();
  await expect(button(theirs, 'Check later')).toBeVisible();
  expect(await lender.standIn.prompts(phone)).toEqual([]);
  await answerPrompt(lender, otherWallet, 'approve');
  await expect(shown(page, 'The request was paid')).toBeVisible();
  await expect(button(page, 'Send request to their app')).toBeHidden();
  await button(theirs, 'Done').click();
  await expect(shown(theirs, 'UGX 900,000 left')).toBeVisible();
  await expect(shown(theirs, 'Request to pay')).toBeHidden();
  await page.goto(`history/${account.id}`);
  await expect(shown(page, 'Payment requested')).toHaveCount(2);
});

test('a manager prompts face to face, records a wrong amount, and refunds what is held', async ({
  page,
  lender,
  signInAs,
}) => {
  const account = await lendTo(lender, 'Moses Okello', { principal: 100_000, termMonths: 1 });
  const phone = account.clientPhone;
  await lender.standIn.script({ collectionCharge: 1_000, nextWrongAmount: 156_000 });
  await signInAs(page, 'manager', `accounts/${account.id}/checkout`);
  await expect(shown(page, /does not use the app yet/)).toBeVisible();
  await button(page, 'Confirm UGX 106,000').click();
  await answerPrompt(lender, phone, 'approve');
  expect((await lender.standIn.messages(phone)).at(-1)?.text).toContain('asks for UGX 106,000');
  await expect(page.getByRole('status').filter({ hasText: 'Paid – being checked' })).toBeVisible();
  await snap(page, 'payment-being-checked');

  await page.goto('./');
  await page.getByRole('radio', { name: 'Mbarara' }).click();
  await expect(page.getByRole('button', { name: /Needs attention.*In all branches/ })).toBeVisible();
  await page.goto('stuck-payments');
  await expect(shown(page, 'The provider reports UGX 156,000')).toBeVisible();
  await snap(page, 'stuck-payments');
  await button(page, "Record the provider's answer").click();
  await page.getByRole('radio', { name: 'Money arrived' }).click();
  await page.getByRole('textbox', { name: 'How you checked' }).fill('It is on the statement');
  await snap(page, 'stuck-payment-sheet');
  await button(page, 'Record it').click();
  await expect(shown(page, 'No payments to check')).toBeVisible();

  await page.goto('held-money');
  await expect(shown(page, '50,000')).toBeVisible();
  await snap(page, 'held-money');
  await button(page, 'Refund').click();
  await page.getByRole('textbox', { name: /^Reference/ }).fill('VOUCHER 17');
  await snap(page, 'held-money-refund');
  await button(page, 'Record the refund').click();
  await expect(shown(page, 'No held money')).toBeVisible();
});
