import { cp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { type BrowserContext, chromium, type Page } from '@playwright/test';
import queueOfFirstRelease from '../mobile/testing/samples/queue-v1.json' with { type: 'json' };
import { addServiceWorker } from '../scripts/service-worker';
import { expect, type Lender, snap, test } from './support';
import { lendTo } from './support/accounts';
import { launchOptions } from './support/chromium';
import { button, field, fill, text } from './support/locators';
import { queued } from './support/queue';

const PIN = '480713';

/** A browser with a profile on disk, whose window shows the app as a home screen does. */
function phoneWith(profile: string, lender: Lender) {
  let browser: BrowserContext | undefined;
  const errors: string[] = [];
  const switchOff = async () => browser?.close();
  async function start(): Promise<Page> {
    await switchOff();
    const { executablePath, args } = launchOptions();
    browser = await chromium.launchPersistentContext(profile, {
      executablePath,
      args: [...args, `--app=${lender.url}/app/`],
    });
    browser.on('weberror', (event) => errors.push(String(event.error().stack)));
    return browser.pages()[0] ?? browser.waitForEvent('page');
  }
  return { start, switchOff, errors };
}

/** The profile's files that hold any of the words, in either of the encodings that Chromium stores. */
async function filesHolding(profile: string, words: string[]) {
  const needles = words.flatMap((word) => [Buffer.from(word), Buffer.from(word, 'utf16le')]);
  const found = [];
  for (const entry of await readdir(profile, { recursive: true, withFileTypes: true })) {
    const path = join(entry.parentPath, entry.name);
    const bytes = entry.isFile() ? await readFile(path) : Buffer.of();
    if (needles.some((needle) => bytes.includes(needle))) found.push(path);
  }
  return found;
}

/** A copy of the built package whose page differs. */
async function buildNextRelease(folder: string) {
  await cp('dist', folder, { recursive: true });
  const web = join(folder, 'web');
  for (const name of await readdir(web)) if (/\.(br|gz)$/.test(name)) await rm(join(web, name));
  const page = await readFile(join(web, 'index.html'), 'utf8');
  await writeFile(join(web, 'index.html'), page.replace('<html', '<html data-release="next"'));
  await addServiceWorker(web);
  return join(folder, 'lending.js');
}

async function enterPin(page: Page, pin = PIN) {
  await field(page, 'PIN').fill(pin);
  await button(page, 'Unlock').click();
}

async function choosePin(page: Page, pin = PIN) {
  await fill(page, { 'New PIN': pin, 'PIN again': pin });
  await button(page, 'Save PIN').click();
}

const WAITING = '1 payment (UGX 300,000) waiting to be sent.';

test('the installed app takes cash after a restart with no server, and keeps it through an update and a lost PIN', async ({
  lender,
  signInByHand,
}, testInfo) => {
  const { id } = await lendTo(lender, 'Sarah Namubiru');
  await lendTo(lender, 'Joan Akello');
  const profile = testInfo.outputPath('profile');
  const phone = phoneWith(profile, lender);
  try {
    let page = await phone.start();
    const chromiumSays = await page.context().newCDPSession(page);
    await expect(button(page, 'Sign in')).toBeVisible();
    expect(await chromiumSays.send('Page.getInstallabilityErrors')).toEqual({ installabilityErrors: [] });
    await page.addInitScript(() => {
      const persist = navigator.storage.persist.bind(navigator.storage);
      navigator.storage.persist = () => ((document.body.dataset.askedToKeep = 'yes'), persist());
    });
    const firstRead = page.waitForRequest('**/me');
    await signInByHand(page, 'officer');
    const token = (await firstRead).headers().authorization!.replace('Bearer ', '');
    await choosePin(page, '123456');
    await expect(text(page, 'This PIN is too easy to guess')).toBeVisible();
    await snap(page, 'installed-choose-pin');
    await choosePin(page);
    await expect(page.locator('body')).toHaveAttribute('data-asked-to-keep', 'yes');
    await page.getByRole('tab', { name: 'More' }).click();
    await text(page, 'Offline payments').click();
    await expect(text(page, 'Ready for offline')).toBeVisible();
    await page.evaluate(() => navigator.serviceWorker.ready.then(() => {}));

    await lender.stop();
    page = await phone.start();
    await enterPin(page, '480714');
    await expect(text(page, /^Wrong PIN. You are signed out after 4 more/)).toBeVisible();
    await snap(page, 'installed-locked');
    await enterPin(page);
    await page.getByRole('tab', { name: 'Accounts' }).click();
    await page.getByRole('searchbox').fill('namu');
    await button(page, 'Record payment for Sarah Namubiru').click();
    await page.getByRole('textbox', { name: 'Amount' }).fill('300000');

    // Put down for five minutes, it locks over the form.
    await page.clock.setSystemTime(Date.now() + 6 * 60_000);
    await expect(text(page, 'Lending is locked')).toBeVisible();
    await expect(text(page, /Namubiru/)).toBeHidden();
    await enterPin(page);
    await button(page, 'Save payment of UGX 300,000').click();
    await expect(text(page, 'Provisional code')).toBeVisible();
    await snap(page, 'installed-receipt');

    await phone.switchOff();
    expect(await filesHolding(profile, ['Namubiru', 'Akello', token, PIN])).toEqual([]);

    // The next release arrives while the app is locked, so the cash is still unsent when it first runs.
    await lender.restart({ program: await buildNextRelease(testInfo.outputPath('next')) });
    page = await phone.start();
    await expect(async () => {
      await page.reload();
      await expect(page.locator('html')).toHaveAttribute('data-release', 'next', { timeout: 3_000 });
    }).toPass();
    await lender.stop();
    page = await phone.start();
    await expect(page.locator('html')).toHaveAttribute('data-release', 'next');
    await enterPin(page);
    await expect(text(page, WAITING)).toBeVisible();

    await page.reload();
    for (const left of [4, 3, 2, 1]) {
      await enterPin(page, '000111');
      await expect(text(page, new RegExp(`signed out after ${left} more`))).toBeVisible();
    }
    await page.reload();
    await enterPin(page, '000111');
    await expect(button(page, 'Sign in')).toBeVisible();
    expect(await queued(page)).toBe(1);

    await lender.restart();
    await signInByHand(page, 'officer');
    await choosePin(page);
    await expect.poll(() => queued(page)).toBe(0);
    const { payments } = await (await lender.as('manager')).get(`/accounts/${id}`);
    expect(payments).toMatchObject([{ amount: 300_000, recordedOffline: true }]);

    await page.getByRole('tab', { name: 'More' }).click();
    await button(page, 'Sign out').click();
    await page.clock.setSystemTime(Date.now() + 6 * 60_000);
    await expect(text(page, 'Lending is locked')).toBeVisible();
    await expect(text(page, 'Sign out?')).toBeHidden();
    await page.keyboard.press('Escape');
    await enterPin(page);
    await button(page, 'Yes, sign out').click();
    await expect(button(page, 'Sign in')).toBeVisible();
    page = await phone.start();
    await expect(button(page, 'Sign in')).toBeVisible();
    expect(phone.errors).toEqual([]);
  } finally {
    await phone.switchOff();
  }
});

test("a tab keeps nothing readable once it closes, and sends the first release's queue", async ({
  page,
  context,
  lender,
  signInAs,
}) => {
  const { id: accountId } = await lendTo(lender, 'Sarah Namubiru');
  const officer = await lender.as('officer');
  await signInAs(page, 'officer', `accounts/${accountId}/record-payment`);
  await page.getByRole('textbox', { name: 'Amount' }).fill('100000');
  await context.setOffline(true);
  await button(page, /^Save payment/).click();
  await expect(text(page, 'Provisional code')).toBeVisible();
  await page.close();
  await context.setOffline(false);

  const next = await context.newPage();
  await next.goto('./');
  await expect(button(next, 'Sign in')).toBeVisible();
  expect(await queued(next)).toBe(1);
  const kept = await next.evaluate(async () => ({
    local: Object.keys(localStorage),
    databases: (await indexedDB.databases()).map(({ name }) => name),
    caches: await caches.keys(),
  }));
  expect(kept).toEqual({ local: [], databases: ['lending-queue'], caches: [] });

  const me = await officer.get('/me');
  const [[key, sample]] = Object.entries(queueOfFirstRelease);
  const here = { serverAddress: '', orgId: me.organization.id, takenBy: me.id, accountId };
  const stored = JSON.stringify({ ...sample, ...here, paidOn: '2027-01-15', fees: [] });
  await next.evaluate(([name, value]) => localStorage.setItem(name, value), [key, stored]);
  await signInAs(next, 'officer', 'queue');
  await expect.poll(() => queued(next)).toBe(0);
  expect((await officer.get(`/accounts/${accountId}`)).balance).toBe(800_000);
  await expect(text(next, 'Only while this page stays open')).toBeVisible();
  await snap(next, 'offline-in-a-tab');
});
