import type { Page } from '@playwright/test';
import { expect, snap, test } from './support';
import { approveFor, lendTo, loginFor } from './support/accounts';
import { button, text } from './support/locators';

const choose = (page: Page, name: string) => page.getByRole('radio', { name }).click();

test('Acceptance 11: Withdrawal net', async ({ page, lender, signInAs }) => {
  await lender.standIn.script({ payoutCharge: 1500 });
  const loan = await approveFor(lender, 'Grace Nakato', { principal: 100_000 });
  const customer = await loginFor(lender, loan);

  await signInAs(page, 'manager', `applications/${loan.id}/disburse`);
  await expect(text(page, 'UGX 98,500')).toBeVisible();
  await snap(page, 'disburse');
  await choose(page, 'Customer confirms');
  await button(page, 'Ask the customer to confirm').click();
  await expect(text(page, 'Waiting for the customer')).toBeVisible();
  await snap(page, 'disburse-waiting');

  await signInAs(page, customer, 'withdrawals');
  await expect(text(page, 'Waiting for you')).toBeVisible();
  await snap(page, 'withdrawals');
  await text(page, 'Waiting for you').click();
  for (const figure of ['UGX 100,000', '− UGX 1,500', 'You will receive', 'UGX 98,500', 'UGX 120,000']) {
    await expect(text(page, figure)).toBeVisible();
  }
  await snap(page, 'withdrawal');

  await lender.standIn.script({ payoutCharge: 2000 });
  await button(page, 'Confirm and receive UGX 98,500').click();
  await expect(button(page, 'Confirm and receive UGX 98,000')).toBeVisible();
  await expect(text(page, 'Changed')).toBeVisible();
  await snap(page, 'withdrawal-changed');
  expect(await lender.standIn.payouts(customer.phone)).toEqual([]);

  await button(page, 'Confirm and receive UGX 98,000').click();
  await expect(text(page, 'Money sent')).toBeVisible();
  await snap(page, 'withdrawal-sent');
  expect(await lender.standIn.payouts(customer.phone)).toMatchObject([{ amount: 98_000 }]);
});

test('A declined payout is retried, fails, is cancelled, and is then recorded by hand', async ({
  page,
  lender,
  signInAs,
}) => {
  await lender.standIn.script({ payoutCharge: 1500 });
  const loan = await approveFor(lender, 'Peter Wasswa', { principal: 100_000 });
  const customer = await loginFor(lender, loan);
  const offer = { id: crypto.randomUUID(), channel: 'mobile_money', net: 98_500, confirmBy: 'customer' };
  await (await lender.as('manager')).post(`/applications/${loan.id}/disburse`, offer);

  await signInAs(page, customer, `withdrawals/${offer.id}`);
  await button(page, 'Decline').click();
  await button(page, 'Yes, decline').click();
  await expect(text(page, 'Declined')).toBeVisible();
  await snap(page, 'withdrawal-declined');
  await page.goto('');
  await button(page, /^Details of/).click();
  await expect(text(page, 'UGX 0')).toBeVisible();
  await expect(text(page, 'Declined')).toBeVisible();
  await snap(page, 'account-declined');

  await signInAs(page, 'manager', 'attention');
  await text(page, 'Payouts to check').click();
  await expect(text(page, 'Declined by the customer')).toBeVisible();
  await snap(page, 'stuck-payouts');
  await text(page, 'Peter Wasswa').click();
  await lender.standIn.script({ nextPayout: 'failed' });
  await choose(page, 'Send now');
  await button(page, 'Send UGX 98,500').click();
  await button(page, 'Yes, send').click();
  await expect(text(page, /^The provider could not send the money\. Try again/)).toBeVisible();
  await snap(page, 'disburse-failed');

  await button(page, 'Cancel this payout').click();
  await page.getByRole('textbox', { name: 'Reason' }).fill('Wallet is not registered');
  await button(page, 'Cancel payout').click();
  await expect(button(page, 'Cancel this payout')).toBeHidden();

  await choose(page, 'Bank transfer');
  await expect(text(page, /has no bank account/)).toBeVisible();
  await choose(page, 'Already sent');
  await button(page, 'Record transfer').click();
  await expect(text(page, 'Enter the reference of the transfer')).toBeVisible();
  await page.getByRole('textbox', { name: 'Reference' }).fill('FT2701500042');
  await page.getByRole('textbox', { name: 'Charge taken from the loan' }).fill('3,000');
  await expect(text(page, 'UGX 97,000')).toBeVisible();
  await snap(page, 'disburse-outside');
  await button(page, 'Record transfer').click();
  await expect(button(page, 'Yes, record it')).toBeVisible();
  await snap(page, 'sheets/start-loan');
  await button(page, 'Yes, record it').click();
  await expect(text(page, 'Money sent')).toBeVisible();
  await snap(page, 'disburse-done');
  expect(await lender.standIn.payouts(customer.phone)).toEqual([]);
  expect((await lender.run('verify')).status).toBe(0);
});

test('A customer sees a payout that arrives late, and a manager hears of a changed number', async ({
  page,
  lender,
  signInAs,
}) => {
  await lender.standIn.script({ payoutCharge: 1500, nextPayout: 'failed' });
  const manager = await lender.as('manager');
  const disburse = ({ id }: { id: string }, confirmBy: string) =>
    manager.post(`/applications/${id}/disburse`, {
      id: crypto.randomUUID(),
      channel: 'mobile_money',
      net: 98_500,
      confirmBy,
    });
  const loan = await approveFor(lender, 'Agnes Auma', { principal: 100_000 });
  const customer = await loginFor(lender, loan);
  await disburse(loan, 'staff');
  await disburse(loan, 'staff');
  await lender.standIn.endPayout(customer.phone, 0, 'settle');
  await lender.standIn.setClock('2027-01-15T05:05:00Z');
  await signInAs(page, customer, 'withdrawals');
  await expect(text(page, 'Sent')).toBeVisible();
  await snap(page, 'withdrawals-late');
  await text(page, 'Arrived late').click();
  await expect(text(page, 'You received')).toBeVisible();
  await snap(page, 'withdrawal-late');

  const offered = await approveFor(lender, 'Isaac Lubega', { principal: 100_000 });
  await disburse(offered, 'customer');
  await manager.patch(`/clients/${offered.clientId}`, { phone: '0772 999888' });
  await signInAs(page, 'manager', 'attention');
  await text(page, 'Payouts to check').click();
  await text(page, "The client's phone number changed").click();
  await expect(text(page, 'Needs approving again')).toBeVisible();
  await snap(page, 'disburse-outdated');
  await button(page, 'Cancel this payout').click();
  await page.getByRole('textbox', { name: 'Reason' }).fill('New number');
  await button(page, 'Cancel payout').click();
  await expect(button(page, 'Open application')).toBeVisible();
});

test('A manager hands over goods, and settles a payout that the provider got wrong', async ({
  page,
  lender,
  signInAs,
}) => {
  const sale = await approveFor(lender, 'Ruth Akello', {
    product: 'credit_sale',
    itemDescription: 'Sewing machine',
  });
  await signInAs(page, 'manager', `applications/${sale.id}/disburse`);
  await expect(text(page, 'Sewing machine')).toBeVisible();
  await snap(page, 'disburse-goods');
  await button(page, 'Hand over goods').click();
  await button(page, 'Yes, start the account').click();
  await expect(text(page, 'Goods handed over')).toBeVisible();

  await lender.standIn.script({ payoutCharge: 1500, nextWrongAmount: 90_000 });
  const loan = await approveFor(lender, 'John Mugisha', { principal: 100_000 });
  await page.goto(`applications/${loan.id}/disburse`);
  await button(page, 'Send UGX 98,500').click();
  await button(page, 'Yes, send').click();
  await expect(text(page, 'Check this payout')).toBeVisible();
  await snap(page, 'disburse-problem');
  await button(page, 'Settle').click();
  await choose(page, 'It arrived');
  await page.getByRole('textbox', { name: /What did you find/ }).fill('Sent the other 8,500 by hand');
  await snap(page, 'disburse-settle');
  await button(page, 'Mark as settled').click();
  await expect(text(page, 'Money sent')).toBeVisible();
});

test('Acceptance 8: Reminders off', async ({ page, lender, signInAs }) => {
  const account = await lendTo(lender, 'Grace Nakato');
  const customer = await loginFor(lender, account);
  await signInAs(page, customer, 'profile');
  await button(page, 'Edit contact details').click();
  await page.getByRole('textbox', { name: 'E-mail' }).fill('grace@');
  await page.getByRole('textbox', { name: 'Address' }).fill('Plot 9, Kira Road');
  await button(page, 'Save details').click();
  await expect(text(page, /^Enter an e-mail address like/)).toBeVisible();
  await snap(page, 'profile-edit');
  await page.getByRole('textbox', { name: 'E-mail' }).fill('grace@example.com');
  await button(page, 'Save details').click();
  await expect(text(page, 'Plot 9, Kira Road')).toBeVisible();

  const reminders = page.getByRole('switch', { name: 'Reminder SMS' });
  await reminders.click();
  await expect(reminders).not.toBeChecked();
  await expect(reminders).toContainText(
    /Receipts and security codes are always sent\.\s+Switched off by you/,
  );
  await snap(page, 'profile');

  await page.goto('about:blank');
  await lender.standIn.setClock('2027-02-15T06:00:00Z');
  await (
    await lender.as('officer')
  ).post(`/accounts/${account.id}/payments`, { id: crypto.randomUUID(), channel: 'cash', amount: 300_000 });
  const texts = async () =>
    (await lender.standIn.messages(customer.phone)).map((message) => message.text).join('\n');
  await expect.poll(texts).toContain('Received UGX 300,000');
  expect(await texts()).not.toContain('Reminder');

  await signInAs(page, 'officer', `clients/${account.clientId}/sms`);
  await expect(text(page, 'Skipped')).toBeVisible();
  await expect(text(page, 'Reminders are switched off.')).toBeVisible();
  await snap(page, 'sms-log');
});

test('Needs attention leads to refused cash, held money and failed SMS until it is empty', async ({
  page,
  lender,
  signInAs,
}) => {
  const account = await lendTo(lender, 'Sarah Nambi', { principal: 100_000 });
  const officer = await lender.as('officer');
  await expect.poll(() => lender.standIn.messages(account.clientPhone)).toHaveLength(1);
  await lender.standIn.script({ smsDown: true });
  const pay = (amount: number) =>
    officer.post(`/accounts/${account.id}/payments`, {
      id: crypto.randomUUID(),
      channel: 'cash',
      amount,
      recordedOffline: true,
    });
  await pay(100_000);
  await expect(pay(50_000)).rejects.toThrow('refused_cash');
  for (const minute of [3, 6, 9]) await lender.standIn.setClock(`2027-01-15T05:0${minute}:00Z`);

  await signInAs(page, 'manager', 'attention');
  await expect(text(page, 'Refused cash')).toBeVisible();
  await snap(page, 'attention');
  await text(page, 'Failed SMS').click();
  await expect(text(page, 'Sarah Nambi')).toBeVisible();
  await snap(page, 'failed-sms');
  await button(page, 'Clear list').click();
  await expect(button(page, 'Yes, clear it')).toBeVisible();
  await snap(page, 'sheets/clear-sms');
  await button(page, 'Cancel').click();
  await lender.standIn.script({ smsDown: false });
  await button(page, 'Send all again').click();
  await expect(text(page, 'No failed messages')).toBeVisible();
  await expect.poll(() => lender.standIn.messages(account.clientPhone)).toHaveLength(2);

  await page.goBack();
  await text(page, 'Refused cash').click();
  await button(page, 'Apply what fits').click();
  await button(page, 'Yes, apply it').click();
  await expect(text(page, 'No refused cash')).toBeVisible();
  await page.goBack();
  await text(page, 'Held money').click();
  await button(page, 'Refund').click();
  await page.getByRole('textbox', { name: /^Reference/ }).fill('VOUCHER-17');
  await button(page, 'Record the refund').click();
  await expect(button(page, 'Refund')).toBeHidden();
  await page.goBack();
  await expect(text(page, 'Nothing needs attention')).toBeVisible();
  await snap(page, 'attention-empty');
  expect((await lender.run('verify')).status).toBe(0);
});
