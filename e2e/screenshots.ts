import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';
import config from './playwright.config';
import { startLender } from './support/lender';
import { drawn } from './support/screens';
import { signInQuickly } from './support/signIn';

// Draws the README's pictures from the demo. A fixed day keeps them the same from one run to the next.
const { launchOptions, viewport, locale, timezoneId } = config.use!;
const browser = await chromium.launch(launchOptions);
const lender = await startLender({ kind: 'demo', now: '2027-01-06T11:00:00Z' });
try {
  const { items } = await (await lender.as('customer')).get('/accounts?filter=open');
  const accounts = items.find((account) => !account.awaitingPayout).id;
  for (const [name, who, path] of [
    ['staff-home', 'manager', ''],
    ['account', 'officer', `accounts/${accounts}`],
    ['wide-accounts', 'manager', 'accounts?filter=overdue'],
    ['customer-home', 'customer', ''],
    ['checkout', 'customer', `accounts/${accounts}/checkout`],
  ] as const) {
    const page = await browser.newPage({
      viewport: name.startsWith('wide') ? { width: 1366, height: 768 } : viewport,
      locale,
      timezoneId,
    });
    await signInQuickly(page, lender, who, path);
    await page.waitForLoadState('networkidle');
    await drawn(page);
    await page.screenshot({
      path: fileURLToPath(new URL(`../docs/screenshots/${name}.png`, import.meta.url)),
    });
    console.log(`docs/screenshots/${name}.png`);
  }
} finally {
  await lender.remove();
  await browser.close();
}
