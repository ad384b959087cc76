import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { expect, snap, test } from './support';
import { approveFor, lendTo, loginFor } from './support/accounts';
import { button, field, fill, text } from './support/locators';

const choose = (page: Page, name: string) => page.getByRole('radio', { name }).click();

test('A member saves by every route, repays from savings and withdraws', async ({
  page,
  context,
  lender,
  signInAs,
}) => {
  test.slow();
  await lender.standIn.script({ payoutCharge: 1500, collectionCharge: 500 });
  const loan = await lendTo(lender, 'Grace Nakato');
  const customer = await loginFor(lender, loan);
  const { clientId } = loan;

  await signInAs(page, 'admin', 'more');
  await expect(text(page, 'Members')).toBeHidden();
  await text(page, 'Savings').click();
  await page.getByRole('switch', { name: "Keep members' savings" }).click();
  await fill(page, { 'Your name for deposits': 'Monthly deposits' });
  await snap(page, 'savings-settings');
  await button(page, 'Save settings').click();
  await expect(text(page, 'Members')).toBeVisible();

  await signInAs(page, 'officer', `clients/${clientId}`);
  await button(page, 'Make a member').click();
  await fill(page, { 'Expected each month': '5000' });
  await snap(page, 'savings-join');
  await button(page, 'Make them a member').click();
  await text(page, 'No. M0001').scrollIntoViewIfNeeded();
  await snap(page, 'savings-client');

  await page.goto(`accounts/${loan.id}/record-payment`);
  await button(page, /^Also pay into/).click();
  await fill(page, { Amount: '10,600', 'Also into Monthly deposits': '3,000' });
  await snap(page, 'savings-with-loan');
  await button(page, 'Save payment of UGX 13,600').click();
  await expect(text(page, 'UGX 10,600')).toBeVisible();
  await snap(page, 'savings-receipt');

  await page.goto('members');
  await expect(text(page, 'M0001')).toBeVisible();
  await page.waitForResponse(/offline-copy/);
  await context.setOffline(true);
  await field(page, 'Name, phone or member number').fill('m0001');
  await text(page, 'Grace Nakato').click();
  await text(page, 'Savings').click();
  await button(page, 'Pay in').click();
  await fill(page, { Amount: '200,000' });
  await snap(page, 'savings-pay-in');
  await button(page, 'Save payment of UGX 200,000').click();
  await expect(text(page, 'Not synced')).toBeVisible();
  await snap(page, 'savings-offline');
  await context.setOffline(false);
  await expect(text(page, 'Receipt number')).toBeVisible({ timeout: 30_000 });

  await signInAs(page, customer);
  await text(page, 'Your savings').scrollIntoViewIfNeeded();
  await snap(page, 'savings-home');
  await text(page, 'Savings').click();
  await button(page, 'Repay a loan').click();
  await fill(page, { Amount: '50,000' });
  await snap(page, 'savings-repay');
  await button(page, 'Pay it to my loan').click();
  await expect(text(page, 'UGX 150,000')).toBeVisible();

  await button(page, 'Pay in').click();
  await fill(page, { Amount: '10,000' });
  await button(page, 'See the total').click();
  await expect(button(page, 'Confirm UGX 10,500')).toBeVisible();
  await snap(page, 'savings-checkout');
  await button(page, 'Confirm UGX 10,500').click();
  await expect(text(page, 'Waiting for approval')).toBeVisible();
  const [prompt] = await lender.standIn.prompts(customer.phone);
  await lender.standIn.answer(prompt.id, 'approve');
  await expect(text(page, 'UGX 160,000')).toBeVisible();

  await page.goto(`members/${clientId}/pots/savings`);
  await button(page, 'Withdraw').click();
  await fill(page, { Amount: '100,000' });
  await choose(page, 'Bank transfer');
  await button(page, 'Continue').click();
  await expect(text(page, 'Enter the bank')).toBeVisible();
  await snap(page, 'savings-withdraw');
  await choose(page, 'Mobile money');
  await button(page, 'Continue').click();
  await expect(text(page, '− UGX 1,500')).toBeVisible();
  await snap(page, 'savings-withdraw-net');
  await button(page, 'Ask for UGX 98,500').click();
  await expect(text(page, 'Waiting for approval')).toBeVisible();
  await snap(page, 'savings-asked');
  await page.goto(`members/${clientId}/pots/savings`);
  await expect(text(page, 'Waiting to go out')).toBeVisible();
  await snap(page, 'savings-pot');

  await signInAs(page, 'manager', 'attention');
  await text(page, 'Withdrawals to approve').click();
  await text(page, 'Grace Nakato').click();
  await lender.standIn.script({ payoutCharge: 1000 });
  await button(page, 'Send UGX 98,500').click();
  await expect(text(page, 'Changed')).toBeVisible();
  await snap(page, 'savings-approve');
  await button(page, 'Send UGX 99,000').click();
  await expect(text(page, 'Money sent')).toBeVisible();
  await snap(page, 'savings-sent');
  expect(await lender.standIn.payouts(customer.phone)).toMatchObject([{ amount: 99_000 }]);
});

test('A member transfers shares and leaves, each on a second person’s word', async ({
  page,
  lender,
  signInAs,
}) => {
  const [admin, officer] = [await lender.as('admin'), await lender.as('officer')];
  await admin.patch('/organization', { savingsOn: true });
  const [{ clientId }, other] = [
    await approveFor(lender, 'Grace Nakato'),
    await approveFor(lender, 'Peter Wasswa'),
  ];
  for (const id of [clientId, other.clientId]) await officer.post(`/clients/${id}/membership`, {});
  const paid = { id: randomUUID(), channel: 'cash', amount: 50_000, pots: { savings: 30_000 } };
  await officer.post(`/clients/${clientId}/pots/shares/payments`, paid);

  await signInAs(page, 'officer', `members/${clientId}/pots/shares`);
  await button(page, 'Transfer').click();
  await page.getByRole('dialog').getByRole('textbox').first().fill('Peter');
  await page.getByRole('radio', { name: /Peter Wasswa/ }).click();
  await fill(page, { Amount: '5,000' });
  await snap(page, 'savings-transfer');
  await button(page, 'Ask for approval').click();
  await expect(text(page, 'Waiting to go out')).toBeVisible();

  await signInAs(page, 'manager', 'attention');
  await text(page, 'Transfers to approve').click();
  await expect(button(page, 'Approve')).toBeVisible();
  await snap(page, 'savings-transfers');
  await button(page, 'Approve').click();
  await button(page, 'Yes, move it').click();
  await expect(text(page, 'No transfer is waiting')).toBeVisible();

  await page.goto(`members/${clientId}/leave`);
  await choose(page, 'Cash');
  await snap(page, 'savings-leave');
  await button(page, 'Continue').click();
  // The first reply is lost, and asking again finds the same request.
  await page.route('**/membership/leave', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Ask for UGX 45,000').click();
  await expect(button(page, 'Change')).toBeDisabled();
  await expect(text(page, /may already be saved/)).toBeVisible();
  await button(page, 'Ask for UGX 45,000').click();
  await expect(button(page, 'Cancel this request')).toBeVisible();

  await signInAs(page, 'admin', 'requests');
  await text(page, 'Grace Nakato').click();
  await expect(text(page, 'Paying this ends the membership.')).toBeVisible();
  await snap(page, 'savings-cash');
  await button(page, 'Pay out UGX 45,000').click();
  await expect(text(page, 'The membership has ended.')).toBeVisible();
  await page.goto('members');
  await expect(text(page, 'Left')).toBeVisible();
  await snap(page, 'savings-members');
});
