import { randomUUID } from 'node:crypto';
import { expect, snap, test } from './support';
import { lendTo, loginFor } from './support/accounts';
import { button, shown } from './support/locators';

test('money paid twice is held, applied and refunded, and is returned after a reversal', async ({
  page,
  context,
  lender,
  signInAs,
}) => {
  const account = await lendTo(lender, 'Grace Nakato', { principal: 100_000, termMonths: 1 });
  const { clientId, clientPhone: phone } = account;
  const [officer, manager] = [await lender.as('officer'), await lender.as('manager')];
  await lender.standIn.script({ collectionCharge: 1_000, payoutCharge: 500 });
  await signInAs(page, await loginFor(lender, account), `accounts/${account.id}/checkout`);
  await button(page, 'Confirm UGX 106,000').click();
  await expect(button(page, 'Check later')).toBeVisible();

  // The app starts afresh on Home, and goes back to the payment by itself.
  await page.goto('./');
  await button(page, 'Check later').click();
  await expect(shown(page, 'Payment in progress')).toBeVisible();

  await officer.post(`/accounts/${account.id}/payments`, {
    id: randomUUID(),
    channel: 'cash',
    amount: 105_000,
  });
  const prompt = await lender.standIn.latestPrompt(phone);
  await lender.standIn.answer(prompt.id, 'approve');
  const terms = { clientId, product: 'cash_loan', principal: 40_000, termMonths: 1, monthlyRatePct: 5 };
  const { id } = await officer.post('/applications', terms);
  await manager.post(`/applications/${id}/approve`);
  const offer = { id: randomUUID(), channel: 'mobile_money', net: 39_500, confirmBy: 'customer' };
  await manager.post(`/applications/${id}/disburse`, offer);
  // A fresh start would go back to a payment that is still open.
  await expect(shown(page, 'Payment in progress')).toBeHidden();
  await page.reload();
  await expect(shown(page, 'We owe you UGX 105,000')).toBeVisible();
  await expect(shown(page, 'Fully paid')).toBeVisible();
  await snap(page, 'customer-home-held');
  await shown(page, 'You will receive UGX 39,500').click();
  await button(page, /^Confirm/).click();
  await expect.poll(() => lender.standIn.payouts(phone)).toMatchObject([{ amount: 39_500 }]);

  const theirs = await context.newPage();
  await signInAs(theirs, 'otherManager', 'held-money');
  await button(theirs, /Grace Nakato/).click();
  await expect(shown(theirs, 'Received and held')).toBeVisible();
  await expect(shown(theirs, 'Repayment')).toBeHidden();
  const receipt = theirs.url();
  await theirs.goBack();
  await button(theirs, 'Apply to account').click();
  await expect(shown(theirs, /balance UGX 42,000/)).toBeVisible();
  await snap(theirs, 'held-money-apply');
  await button(theirs, 'Apply it').click();
  await expect(shown(theirs, '63,000')).toBeVisible();
  await button(page, 'View my loan').click();
  await expect(shown(page, 'No receipts yet. The statement shows what has been repaid.')).toBeVisible();
  await button(theirs, 'Refund').click();
  await theirs.getByRole('textbox', { name: /^Reference/ }).fill('VOUCHER 17');
  await button(theirs, 'Record the refund').click();
  await expect(shown(theirs, 'No held money')).toBeVisible();

  await page.goto(receipt);
  await expect(shown(page, 'Refunded')).toBeVisible();
  await expect(shown(page, 'VOUCHER 17')).toBeVisible();
  await expect(shown(page, 'Held for the customer')).toBeHidden();
  await snap(page, 'receipt-refunded');

  await lender.standIn.answer(prompt.id, 'reverse');
  await page.goto('./');
  await expect(shown(page, 'Please return UGX 63,000')).toBeVisible();
  await expect(shown(page, 'UGX 42,000 left')).toBeVisible();
  await snap(page, 'customer-home-owing');
  await theirs.reload();
  await button(theirs, 'Client paid it back').click();
  await theirs.getByRole('textbox', { name: /^Reference/ }).fill('VOUCHER 18');
  await snap(theirs, 'held-money-paid-back');
  await button(theirs, 'Record it').click();
  await expect(shown(theirs, 'No held money')).toBeVisible();
});
