import type { Page } from '@playwright/test';
import { expect, snap, test } from './support';
import { button } from './support/locators';
import { demoRecords, drawn, layoutFaults, screensOf, withIds } from './support/screens';
import { waysToSheets } from './support/sheets';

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

test.describe('with no clients, on a small phone', () => {
  test.use({ viewport: { width: 360, height: 640 } });

  // Those that need a longer story, such as a stuck payment's, are checked by the journey that tells it.
  test('sheets and dialogs fit, can be used by anyone, and close on Escape', async ({
    page,
    lender,
    signInAs,
  }) => {
    test.slow();
    const dialog = page.getByRole('dialog');
    for (const [who, ways] of await waysToSheets(lender)) {
      for (const [name, address, opener] of ways) {
        await test.step(name, async () => {
          await signInAs(page, who, address);
          await button(page, opener).click();
          await expect(dialog.getByRole('heading')).toBeInViewport();
          await snap(page, `sheets/${name}`);
          await expect.poll(() => layoutFaults(page), `layout of ${name}`).toEqual([]);
          await page.keyboard.press('Escape');
          await expect(dialog).toBeHidden();
        });
      }
    }
  });

  test('a list that fails says so, and Try again reads it', async ({ page, signInAs }) => {
    const isList = ({ pathname }: URL) => pathname === '/applications';
    const json = { code: 'internal', message: 'Something went wrong on the server.' };
    await page.route(isList, (route) => route.fulfill({ status: 500, json }));
    await signInAs(page, 'manager', 'applications');
    await expect(page.getByRole('alert')).toHaveText(json.message);
    await snap(page, 'list-error');
    await page.unroute(isList);
    await page.getByRole('button', { name: 'Try again' }).click();
    await expect(page.getByText('No applications')).toBeVisible();
    await snap(page, 'list-empty');
  });
});
