import type { Page } from '@playwright/test';
import { expect, test } from './support';
import { approveFor, lendTo, loginFor } from './support/accounts';
import { button, fill, shown } from './support/locators';

/** Keeps such requests from the server. What it returns lets them go, and waits until the app has had an answer. */
async function holdBack(page: Page, url: string) {
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route(url, async (route) => {
    if (route.request().method() === 'POST') await released;
    await route.continue();
  });
  return async () => {
    const answered = page.waitForResponse(url);
    release();
    await (await answered).finished();
    await page.waitForTimeout(500);
  };
}

test('an amount given up while it is being quoted leaves the total alone', async ({
  page,
  lender,
  signInAs,
}) => {
  const account = await lendTo(lender, 'Grace Nakato');
  await lender.standIn.script({ collectionCharge: 3_000 });
  await signInAs(page, await loginFor(lender, account), `accounts/${account.id}/checkout`);
  await expect(button(page, 'Confirm UGX 303,000')).toBeVisible();
  await page.getByRole('radio', { name: 'Other amount' }).click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('1,000,000');
  const answer = await holdBack(page, '**/checkout/quote');
  await button(page, 'See the total').click();
  await button(page, 'Close').click();
  await answer();

  await button(page, /^Confirm/).click();
  expect(await lender.standIn.latestPrompt(account.clientPhone)).toMatchObject({ amount: 303_000 });
});

test('a confirmation answered after leaving checkout leaves the next screen alone', async ({
  page,
  lender,
  signInAs,
}) => {
  const account = await lendTo(lender, 'Grace Nakato');
  await signInAs(page, 'officer', `accounts/${account.id}`);
  await button(page, 'Request mobile money payment').click();
  const answer = await holdBack(page, '**/checkout/confirm');
  await button(page, /^Confirm/).click();
  await button(page, 'Back').click();
  await answer();

  await expect(button(page, 'Record payment')).toBeVisible();
  await shown(page, 'Waiting for approval').click();
  await expect(button(page, 'Check later')).toBeVisible();
});

test("a payout's choices are fixed while it is being sent", async ({ page, lender, signInAs }) => {
  const loan = await approveFor(lender, 'Grace Nakato');
  await signInAs(page, 'manager', `applications/${loan.id}/disburse`);
  await button(page, /^Send UGX/).click();
  const answer = await holdBack(page, '**/applications/*/disburse');
  await button(page, 'Yes, send').click();
  await expect(button(page, 'Yes, send')).toBeHidden();
  for (const name of ['Bank transfer', 'Customer confirms']) {
    await expect(page.getByRole('radio', { name })).toBeDisabled();
  }
  await answer();
  await expect(shown(page, 'Money sent')).toBeVisible();
});

test('a running check cannot be closed and run a second time', async ({ page, lender, signInAs }) => {
  const { clientId } = await lendTo(lender, 'Grace Nakato');
  await signInAs(page, 'officer', `clients/${clientId}`);
  await button(page, 'Run check').click();
  const answer = await holdBack(page, '**/clients/*/checks');
  await button(page, 'Run credit check').click();
  await expect(button(page, 'Close')).toBeDisabled();
  await page.keyboard.press('Escape');
  await expect(button(page, 'Run credit check')).toBeDisabled();
  await answer();

  await expect(button(page, 'Run credit check')).toBeHidden();
  await expect(shown(page, 'Fee owed')).toHaveCount(1);
});

test('a sheet stays until its save is answered', async ({ page, lender, signInAs }) => {
  const account = await lendTo(lender, 'Grace Nakato');
  await signInAs(page, 'officer', `accounts/${account.id}`);
  await button(page, 'Mark default').click();
  await fill(page, { Reason: 'Moved away' });
  const defaulted = await holdBack(page, '**/accounts/*/default');
  await button(page, 'Mark as defaulted').click();
  await expect(button(page, 'Close')).toBeDisabled();
  await defaulted();
  await expect(button(page, 'Clear default')).toBeVisible();
});
