import type { Page } from '@playwright/test';
import { expect, snap, test } from './support';
import { button, fill, text } from './support/locators';

const press = (page: Page, name: string | RegExp) => button(page, name).click();

test('The first loan: register, apply, approve, disburse, repay, restart', async ({
  page,
  context,
  lender,
  signInByHand,
  signInAs,
}) => {
  await signInByHand(page, 'officer');
  await page.getByRole('tab', { name: 'Clients' }).click();
  await press(page, 'Add client');
  await fill(page, {
    'Full name': 'Rose Achieng',
    Phone: '0772 123456',
    'National ID': 'CF880177XKAB',
    'Date of birth': '1988-01-07',
  });
  await press(page, 'Save client');
  await press(page, 'New application');
  await fill(page, { Principal: '1,000,000', 'Term in months': '4', 'Interest rate per month': '5' });
  await press(page, 'Submit application');
  await expect(text(page, 'Waiting for a manager to approve')).toBeVisible();

  await lender.standIn.script({ payoutCharge: 1_500 });
  const managersPage = await context.newPage();
  await signInByHand(managersPage, 'manager');
  await managersPage.getByRole('tab', { name: 'More' }).click();
  await press(managersPage, 'Applications');
  await press(managersPage, /Rose Achieng/);
  await press(managersPage, 'Approve');
  await press(managersPage, 'Yes, approve');
  await press(managersPage, 'Disburse');
  await press(managersPage, 'Send UGX 998,500');
  await press(managersPage, 'Yes, send');
  await press(managersPage, 'Open account');
  await expect(text(managersPage, 'UGX 1,200,000')).toBeVisible();
  expect(await lender.standIn.payouts('+256772123456')).toMatchObject([{ amount: 998_500 }]);
  await managersPage.close();

  // From Home, a due instalment takes three taps.
  await lender.standIn.setClock('2027-02-15T05:00:00Z');
  await signInAs(page, 'officer');
  await press(page, /^Due today/);
  await press(page, 'Record payment for Rose Achieng');
  await press(page, 'Save payment of UGX 300,000');
  await expect(text(page, 'Received')).toBeVisible();
  await press(page, /^Account/);
  await expect(text(page, '300,000 repaid')).toBeVisible();

  await lender.restart();
  await page.reload();
  await expect(text(page, 'UGX 900,000')).toBeVisible();
  await expect(text(page, 'Paid')).toBeVisible();
  await snap(page, 'account-repaid');
  expect((await (await lender.as('officer')).get('/accounts')).items).toMatchObject([{ balance: 900_000 }]);
  await press(page, 'View all: History');
  await expect(text(page, 'Payment received')).toBeVisible();
});
