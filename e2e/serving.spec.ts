import { expect, snap, test } from './support';

test('the server opens on the sign-in screen, and sends the app compressed', async ({ page, lender }) => {
  const script = page.waitForResponse(/\/_expo\/.*\.js$/);
  await page.goto(lender.url);
  await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
  expect((await script).headers()).toMatchObject({
    'content-encoding': 'br',
    'cache-control': expect.stringContaining('immutable'),
  });
  await snap(page, 'sign-in');
});
