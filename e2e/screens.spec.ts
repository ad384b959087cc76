import type { Locator, Page } from '@playwright/test';
import { expect, PASSWORD, PHONES, snap, test } from './support';
import { lendTo } from './support/accounts';
import { demoRecords, drawn, layoutFaults, screensOf, withIds } from './support/screens';

/** Opens an address as the browser's Forward button would, which is quicker than loading the app again. */
async function follow(page: Page, address: string) {
  const title = await page.getByRole('heading', { level: 1 }).elementHandle();
  await page.evaluate((path) => {
    history.pushState(null, '', `/app/${path}`);
    dispatchEvent(new PopStateEvent('popstate'));
  }, address);
  await title!.waitForElementState('hidden');
  await drawn(page);
}

test.describe('on a small phone', () => {
  test.use({ lenderOptions: { kind: 'demo' }, viewport: { width: 360, height: 640 } });

  test('every screen opens for each role that has it, fits, and can be used by anyone', async ({
    page,
    lender,
    signInAs,
  }) => {
    test.slow();
    const records = await demoRecords(lender);
    // The first officer does not see every branch, so they open records from their own lists.
    const officer = await lender.as('officer');
    const ownRecords = {
      ...records,
      applications: (await officer.get('/applications?status=submitted')).items[0].id,
      collateral: (await officer.get('/collateral')).items[0].id,
    };

    for (const role of ['public', 'customer', 'admin', 'officer', 'manager'] as const) {
      await (role === 'public' ? page.goto('activate') : signInAs(page, role));
      for (const { name, path } of screensOf(role)) {
        await test.step(`${name} as ${role}`, async () => {
          const address = withIds(path, role === 'officer' ? ownRecords : records);
          await follow(page, address);
          // A link that leads nowhere would show Home or Sign in under that screen's own address.
          expect.soft(new URL(page.url()).pathname.replace(/^\/app\/?/, '')).toBe(address.split('?')[0]);
          expect.soft(await page.getByRole('alert').allTextContents(), `errors on ${name}`).toEqual([]);
          expect.soft(await layoutFaults(page), `layout of ${name}`).toEqual([]);
          // Other staff see no control that the administrator does not.
          if (role !== 'manager' && role !== 'officer') await snap(page, `all/${role}-${name}`);
        });
      }
    }
  });
});

async function tabTo(page: Page, control: Locator) {
  await expect(control).toBeVisible();
  const focused = () => control.evaluate((element) => element === document.activeElement);
  for (let presses = 0; presses < 40 && !(await focused()); presses++) await page.keyboard.press('Tab');
  await expect(control).toBeFocused();
  await expect(control).not.toHaveCSS('outline-style', 'none');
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
