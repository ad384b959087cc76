import { expect, type Page } from '@playwright/test';
import type { Lender } from './lender';
import { credentialsOf, type Who } from './people';

export async function signInThroughScreens(page: Page, lender: Lender, who: Who) {
  const { phone, password } = credentialsOf(who);
  await page.goto(`${lender.url}/app/`);
  await page.getByRole('textbox', { name: 'Phone number or e-mail' }).fill(phone);
  await page.getByLabel('Password', { exact: true }).fill(password);
  const code = await lender.standIn.codeSentBy(phone, () =>
    page.getByRole('button', { name: 'Sign in', exact: true }).click(),
  );
  const codeField = page.getByRole('textbox', { name: 'Security code' });
  await codeField.fill(code);
  await page.keyboard.press('Enter');
  await expect(codeField).toBeHidden();
}

export async function signInQuickly(page: Page, lender: Lender, who: Who, path = '') {
  const { token } = await lender.as(who);
  // Any page of the server's own gives access to the tab's storage, and this one does not start the app.
  await page.goto(`${lender.url}/health`);
  await page.evaluate((value) => {
    sessionStorage.clear();
    sessionStorage.setItem('token', value);
  }, token!);
  await page.goto(`${lender.url}/app/${path.replace(/^\//, '')}`);
}
