import { randomUUID } from 'node:crypto';
import type { Locator, Page } from '@playwright/test';
import { expect, PASSWORD, PHONES, snap, test } from './support';
import { lendTo, loginFor } from './support/accounts';
import { button } from './support/locators';

async function tabTo(page: Page, control: Locator) {
  await expect(control).toBeVisible();
  const focused = () => control.evaluate((element) => element === document.activeElement);
  for (let presses = 0; presses < 40 && !(await focused()); presses++) await page.keyboard.press('Tab');
  await expect(control).toBeFocused();
  await expect(control).not.toHaveCSS('outline-style', 'none');
}

async function press(page: Page, name: string) {
  await tabTo(page, button(page, name));
  await page.keyboard.press('Enter');
}

test('an officer signs in and records a payment with the keyboard alone', async ({ page, lender }) => {
  const account = await lendTo(lender, 'Amina Nakato');
  const { keyboard } = page;
  await page.goto('');

  await tabTo(page, page.getByRole('textbox', { name: 'Phone number or e-mail' }));
  await keyboard.type(PHONES.officer);
  await tabTo(page, page.getByLabel('Password', { exact: true }));
  await keyboard.type(PASSWORD);
  const code = await lender.standIn.codeSentBy(PHONES.officer, () => keyboard.press('Enter'));
  await tabTo(page, page.getByRole('textbox', { name: 'Security code' }));
  await keyboard.type(code);
  await keyboard.press('Enter');

  await tabTo(page, page.getByRole('tab', { name: 'Accounts' }));
  await keyboard.press('Enter');
  await tabTo(page, page.getByRole('button', { name: 'Record payment for Amina Nakato' }));
  await keyboard.press('Enter');

  await tabTo(page, page.getByRole('textbox', { name: 'Amount' }));
  await keyboard.press('ControlOrMeta+A');
  await keyboard.type('120000');
  await tabTo(page, page.getByRole('radio', { name: 'Bank transfer' }));
  await keyboard.press('Space');
  await tabTo(page, page.getByRole('textbox', { name: 'Reference' }));
  await keyboard.type('SLIP-204');
  await tabTo(page, page.getByRole('button', { name: 'Save payment of UGX 120,000' }));
  await keyboard.press('Enter');

  await expect(page.getByRole('heading', { name: 'Receipt' })).toBeVisible();
  expect(await (await lender.as('officer')).get(`/accounts/${account.id}`)).toMatchObject({
    balance: 1_080_000,
    payments: [{ channel: 'bank', reference: 'SLIP-204' }],
  });
});

test('a customer chooses an amount and pays it with the keyboard alone', async ({
  page,
  lender,
  signInAs,
}) => {
  const account = await lendTo(lender, 'Grace Nakato');
  await lender.standIn.script({ collectionCharge: 3_000 });
  await signInAs(page, await loginFor(lender, account));

  await press(page, `Pay ${account.accountNo}`);
  await expect(page.getByRole('button', { name: 'Confirm UGX 303,000' })).toBeVisible();
  await tabTo(page, page.getByRole('radio', { name: 'Other amount' }));
  await page.keyboard.press('Space');
  await tabTo(page, page.getByRole('textbox', { name: 'Amount' }));
  await page.keyboard.press('ControlOrMeta+A');
  await page.keyboard.type('50000');
  await press(page, 'See the total');
  await expect(page.getByRole('dialog')).toBeHidden();
  await press(page, 'Confirm UGX 53,000');

  expect(await lender.standIn.latestPrompt(account.clientPhone)).toMatchObject({ amount: 53_000 });
});

test('a manager reverses a payment through a sheet, a question and their password, with the keyboard alone', async ({
  page,
  lender,
  signInAs,
}) => {
  const account = await lendTo(lender, 'Peter Wasswa');
  const officer = await lender.as('officer');
  const id = randomUUID();
  await officer.post(`/accounts/${account.id}/payments`, { id, channel: 'cash', amount: 100_000 });
  await lender.standIn.setClock('2027-01-15T05:20:00Z');
  await signInAs(page, 'manager', `receipts/${id}`);

  await press(page, 'Reverse payment');
  await tabTo(page, page.getByRole('textbox', { name: 'Reason' }));
  await page.keyboard.type('Entered twice');
  await press(page, 'Close');
  await expect(page.getByRole('heading', { name: 'Leave without saving?' })).toBeVisible();
  await snap(page, 'sheets/leave');
  await press(page, 'Keep editing');
  await expect(page.getByRole('button', { name: 'Close' })).toBeFocused();
  await press(page, 'Reverse it');
  await tabTo(page, page.getByLabel('Password', { exact: true }));
  await page.keyboard.type(PASSWORD);
  await snap(page, 'sheets/password');
  await press(page, 'Continue');

  await expect.poll(() => officer.get(`/accounts/${account.id}`)).toMatchObject({ balance: 1_200_000 });
});
