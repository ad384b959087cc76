import { TOTP } from 'otpauth';
import { expect, PASSWORD, PHONES, snap, test } from './support';
import { button, field, fill, text } from './support/locators';

test('a manager is made to add an authenticator app, and later signs in with a recovery code', async ({
  page,
  lender,
  signInAs,
}) => {
  const admin = await lender.as('admin');
  const codeOf = async (secret) =>
    new TOTP({ secret: secret.replaceAll(' ', '') }).generate({
      timestamp: Date.parse((await admin.get('/me')).serverTime),
    });
  const { secret } = await admin.post('/auth/authenticator/start', { password: PASSWORD });
  await admin.post('/auth/authenticator/confirm', { code: await codeOf(secret) });
  await admin.patch('/organization', { managersNeedAuthenticator: true });

  await signInAs(page, 'manager');
  await field(page, 'Your password').fill(PASSWORD);
  await button(page, 'Add an app').click();
  const key = await text(page, /^([A-Z2-7]{4} ){7}[A-Z2-7]{4}$/).innerText();
  await snap(page, 'authenticator-scan');
  await field(page, 'The 6 digits that it shows').fill(await codeOf(key));
  await button(page, 'Turn on').click();
  const recoveryCode = await text(page, /^([A-Z2-7]{4}-){5}[A-Z2-7]{4}$/).innerText();
  await snap(page, 'recovery-codes');
  await button(page, 'I have kept them').click();
  await expect(text(page, 'Recovery codes left')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByRole('button', { name: /Due today/ })).toBeVisible();

  const other = await page.context().newPage();
  await other.goto('sign-in');
  await fill(other, { 'Phone number or e-mail': PHONES.manager, Password: PASSWORD });
  await button(other, 'Sign in').click();
  await button(other, 'Use a recovery code').click();
  await field(other, 'Recovery code').fill(recoveryCode.toLowerCase());
  await snap(other, 'recovery-sign-in');
  await button(other, 'Continue').click();
  await expect(other.getByRole('button', { name: /Due today/ })).toBeVisible();
});
