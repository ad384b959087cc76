import { randomUUID } from 'node:crypto';
import type { Page, Route } from '@playwright/test';
import { expect, type Lender, snap, test } from './support';
import { lendTo } from './support/accounts';
import { button, text } from './support/locators';
import { queued } from './support/queue';

// The phone is in another zone, where it is still the day before.
test.use({ timezoneId: 'America/Los_Angeles' });

const cache = (page: Page) => page.evaluate(() => JSON.stringify({ ...sessionStorage }));
const copyArrives = (page: Page) =>
  expect.poll(() => page.evaluate(() => sessionStorage.getItem('copy'))).not.toBeNull();
const stored = async (lender: Lender, id: string) => (await lender.as('manager')).get(`/accounts/${id}`);

/** Cuts off the API only, because a browser cannot load the app itself without a network. */
async function cutApi(page: Page) {
  const isApi = (url: URL) => !url.pathname.startsWith('/app/');
  await page.context().route(isApi, (route) => route.abort());
  return () => page.context().unroute(isApi);
}

async function takeCash(page: Page, amount: number) {
  await page.getByRole('textbox', { name: 'Amount' }).fill(String(amount));
  await button(page, /^Save payment/).click();
  await expect(text(page, 'Provisional code')).toBeVisible();
}

test('Acceptance 12: Offline cash payment, on an account never opened before', async ({
  page,
  context,
  lender,
  signInAs,
}) => {
  const { id, clientPhone } = await lendTo(lender, 'Sarah Namubiru');
  await lendTo(lender, 'Joan Akello');
  await signInAs(page, 'officer');
  await copyArrives(page);
  await context.setOffline(true);

  await page.getByRole('tab', { name: 'Accounts' }).click();
  await expect(text(page, 'Joan Akello')).toBeVisible();
  await expect(text(page, 'Offline')).toBeVisible();
  await page.getByRole('searchbox').fill('namu');
  await expect(text(page, 'Joan Akello')).toBeHidden();
  await button(page, 'Record payment for Sarah Namubiru').click();
  await page.getByRole('textbox', { name: 'Reference' }).fill('BOOK 0412');
  await takeCash(page, 300_000);
  await expect(text(page, 'Not synced')).toBeVisible();
  const code = await text(page, /^T-/).innerText();
  await snap(page, 'offline-receipt');
  await button(page, 'Done').click();
  await expect(text(page, /Balance 900,000/)).toBeVisible();
  await snap(page, 'offline-accounts');
  await text(page, 'Sarah Namubiru').click();
  await expect(text(page, 'Balance once sent')).toBeVisible();
  await snap(page, 'offline-account');

  await button(page, 'Record payment').click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('900001');
  await button(page, /^Save payment/).click();
  await expect(text(page, 'This is more than the balance of UGX 900,000')).toBeVisible();
  await takeCash(page, 50_000);
  await button(page, 'Done').click();

  await context.setOffline(false);
  await expect(text(page, 'Not synced')).toBeHidden();
  await expect(text(page, '+300,000')).toBeVisible();
  await expect(text(page, 'UGX 850,000')).toBeVisible();
  expect((await stored(lender, id)).payments).toMatchObject([
    { amount: 50_000, balanceAfter: 850_000 },
    { amount: 300_000, paidOn: '2027-01-15', reference: 'BOOK 0412', recordedOffline: true },
  ]);
  await expect.poll(async () => JSON.stringify(await lender.standIn.messages(clientPhone))).toContain(code);
});

test('Offline cash outlasts a lost reply, a full cache, a restart and an ended session', async ({
  page,
  lender,
  signInAs,
}) => {
  const { id } = await lendTo(lender, 'Sarah Namubiru');
  await signInAs(page, 'officer', `accounts/${id}/record-payment`);
  await copyArrives(page);

  let reconnect = async () => {};
  await page.route(
    '**/payments',
    async (route) => {
      await route.fetch();
      reconnect = await cutApi(page);
      await route.abort();
    },
    { times: 1 },
  );
  await takeCash(page, 100_000);
  expect((await stored(lender, id)).balance).toBe(1_100_000);

  await page.goto(`accounts/${id}/record-payment`);
  await page.evaluate(() => {
    for (let size = 2 ** 22; size >= 1; size /= 2) {
      try {
        sessionStorage.setItem(`filler ${size}`, 'x'.repeat(size));
      } catch {
        // That size no longer fits.
      }
    }
  });
  await takeCash(page, 200_000);
  await page.goto('./');
  await expect(text(page, '2 payments (UGX 300,000) waiting to be sent.')).toBeVisible();
  await snap(page, 'offline-home');
  await button(page, 'See all').click();
  await expect(text(page, 'Ready for offline')).toBeVisible();
  await snap(page, 'offline-queue');

  await (await lender.as('officer')).post('/auth/sign-out');
  await reconnect();
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect.poll(() => cache(page)).not.toContain('Namubiru');
  expect(await queued(page)).toBe(2);

  await signInAs(page, 'officer', 'queue');
  await expect.poll(() => queued(page)).toBe(0);
  await expect(text(page, 'Everything is sent')).toBeVisible();
  await snap(page, 'offline-queue-empty');
  expect(await stored(lender, id)).toMatchObject({
    balance: 900_000,
    payments: [{ amount: 200_000 }, { amount: 100_000 }],
  });
});

test('Cash outlasts an app that dies while saving it online, and is stored once', async ({
  page,
  lender,
  signInAs,
}) => {
  const { id } = await lendTo(lender, 'Sarah Namubiru');
  await signInAs(page, 'officer');
  for (const [amount, arrives, balance] of [
    [100_000, false, 'UGX 1,100,000'],
    [200_000, true, 'UGX 900,000'],
  ] as const) {
    let sent = false;
    await page.route('**/payments', async (route) => {
      if (sent) return route.continue();
      if (arrives) await route.fetch();
      sent = true;
    });
    await page.goto(`accounts/${id}/record-payment`);
    await page.getByRole('textbox', { name: 'Amount' }).fill(String(amount));
    await button(page, /^Save payment/).click();
    await expect.poll(() => sent).toBe(true);
    await page.goto(`accounts/${id}`);
    await expect.poll(() => queued(page)).toBe(0);
    await expect(text(page, balance)).toBeVisible();
  }
  expect((await stored(lender, id)).payments).toMatchObject([{ amount: 200_000 }, { amount: 100_000 }]);
});

test('A payment on its way keeps its form open, so that it is not entered again', async ({
  page,
  lender,
  signInAs,
}) => {
  const { id } = await lendTo(lender, 'Sarah Namubiru');
  await signInAs(page, 'officer', 'accounts');
  let held: Route | undefined;
  await page.route('**/payments', (route) => void (held = route));
  for (const typed of [undefined, '100000']) {
    held = undefined;
    await button(page, 'Record payment for Sarah Namubiru').click();
    if (typed) {
      await page.getByRole('textbox', { name: 'Amount' }).fill(typed);
      await button(page, 'Back').click();
      await button(page, 'Keep editing').click();
    }
    await button(page, /^Save payment/).click();
    await expect.poll(() => held !== undefined).toBe(true);
    await button(page, 'Back').click();
    await expect(text(page, 'Still saving. Wait for the answer.')).toBeVisible();
    await expect(text(page, 'Leave without saving?')).toBeHidden();
    await held!.continue();
    await expect(text(page, 'Receipt number')).toBeVisible();
    await button(page, 'Done').click();
  }
  expect((await stored(lender, id)).payments).toMatchObject([{ amount: 100_000 }, { amount: 300_000 }]);
});

test("A late reply does not put its receipt in place of the next client's form", async ({
  page,
  lender,
  signInAs,
}) => {
  await lendTo(lender, 'Sarah Namubiru');
  await lendTo(lender, 'Joan Akello');
  await signInAs(page, 'officer', 'accounts');
  let reply: (() => Promise<void>) | undefined;
  await page.route('**/payments', async (route) => {
    const response = await route.fetch();
    reply = () => route.fulfill({ response });
  });
  await button(page, 'Record payment for Sarah Namubiru').click();
  await button(page, /^Save payment/).click();
  await expect.poll(() => reply !== undefined).toBe(true);
  // Coming back to the app reads the account again.
  await page.evaluate(() => {
    for (const value of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });
  await expect(text(page, 'This payment was saved')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Record payment for Joan Akello').click();
  await reply!();
  await expect.poll(() => queued(page)).toBe(0);
  await page.getByRole('textbox', { name: 'Amount' }).fill('50000');
  await expect(button(page, 'Save payment of UGX 50,000')).toBeVisible();
});

test('A check fee chosen before the signal goes stays on the form', async ({ page, lender, signInAs }) => {
  const { id, clientId } = await lendTo(lender, 'Sarah Namubiru');
  await (
    await lender.as('officer')
  ).post(`/clients/${clientId}/checks`, { id: randomUUID(), kind: 'credit' });
  await signInAs(page, 'officer', `accounts/${id}/record-payment`);
  await text(page, /^Credit check, /).click();
  await page.context().setOffline(true);
  await expect(text(page, 'Offline')).toBeVisible();
  await expect(button(page, 'Save payment of UGX 305,000')).toBeVisible();
  await text(page, /^Credit check, /).click();
  await expect(button(page, 'Save payment of UGX 300,000')).toBeVisible();
});

test('The amount being taken stays when a newer balance arrives', async ({
  page,
  context,
  lender,
  signInAs,
}) => {
  const { id } = await lendTo(lender, 'Sarah Namubiru');
  const manager = await lender.as('manager');
  const payAtOffice = (amount: number) =>
    manager.post(`/accounts/${id}/payments`, { id: randomUUID(), channel: 'cash', amount });
  const amount = page.getByRole('textbox', { name: 'Amount' });
  const usualAmount = page.getByRole('radio', { name: 'Next instalment' });
  await signInAs(page, 'officer', `accounts/${id}`);
  await expect(text(page, 'UGX 300,000')).toBeVisible();

  // A form that opens on saved figures does take up the server's first answer.
  await payAtOffice(50_000);
  await button(page, 'Record payment').click();
  await expect(amount).toHaveValue('250,000');

  await context.setOffline(true);
  await expect(text(page, 'Offline')).toBeVisible();
  await payAtOffice(200_000);
  await context.setOffline(false);
  await expect(text(page, 'UGX 700,000')).toBeVisible();
  await expect(amount).toHaveValue('250,000');

  await button(page, 'Back').click();
  await expect(text(page, 'UGX 50,000')).toBeVisible();
  await payAtOffice(20_000);
  let answer = () => {};
  const answered = new Promise<void>((resolve) => (answer = resolve));
  await page.route(`${lender.url}/accounts/${id}`, (route) => answered.then(() => route.continue()));
  await button(page, 'Record payment').click();
  await amount.fill('50000');
  answer();
  await expect(usualAmount).not.toBeChecked();
  await expect(button(page, 'Save payment of UGX 50,000')).toBeVisible();
});

test('A saved statement names the unsynced cash that it lacks', async ({ page, lender, signInAs }) => {
  const { id } = await lendTo(lender, 'Sarah Namubiru');
  await signInAs(page, 'officer', `accounts/${id}`);
  await button(page, 'Statement').click();
  await expect(button(page, 'Print')).toBeVisible();
  await button(page, 'Back').click();
  await page.context().setOffline(true);
  await button(page, 'Record payment').click();
  await takeCash(page, 300_000);
  await button(page, 'Done').click();
  await button(page, 'Statement').click();
  const lacking = text(page, 'This statement and its balance leave out 1 recent payment (UGX 300,000).');
  await expect(lacking).toBeVisible();
  await snap(page, 'offline-statement');
  await page.context().setOffline(false);
  await expect(text(page, 'UGX 900,000')).toBeVisible();
  await expect(lacking).toBeHidden();
});

test('A refused payment does not hold up the queue, with two tabs open', async ({
  page,
  context,
  lender,
  signInAs,
}) => {
  const [first, second] = [await lendTo(lender, 'Sarah Namubiru'), await lendTo(lender, 'Joan Akello')];
  const otherTab = await context.newPage();
  await signInAs(page, 'officer', `accounts/${first.id}/record-payment`);
  await signInAs(otherTab, 'officer', `accounts/${second.id}/record-payment`);
  await Promise.all([copyArrives(page), copyArrives(otherTab)]);
  const reconnect = await cutApi(page);
  await takeCash(page, 300_000);
  await takeCash(otherTab, 40_000);
  const manager = await lender.as('manager');
  await manager.post(`/accounts/${first.id}/payments`, {
    id: randomUUID(),
    channel: 'cash',
    amount: 1_100_000,
  });

  await page.goto('queue');
  await expect(text(page, 'Joan Akello')).toBeVisible();
  await reconnect();
  await expect(text(page, 'Needs attention')).toBeVisible();
  await expect(text(page, 'Joan Akello')).toBeHidden();
  await expect(text(otherTab, 'Receipt number')).toBeVisible();
  await snap(page, 'offline-queue-refused');
  expect((await stored(lender, second.id)).payments).toMatchObject([{ amount: 40_000 }]);

  const { items } = await manager.get('/refused-cash');
  expect(items).toMatchObject([{ amount: 300_000 }]);
  await manager.post(`/refused-cash/${items[0].id}/apply`);
  await button(page, 'Check again').click();
  await expect(text(page, 'Everything is sent')).toBeVisible();
});

test("A moved client leaves the old officer's phone, and a manager hands in the queue", async ({
  page,
  lender,
  signInAs,
}) => {
  const [moved, staying] = [await lendTo(lender, 'Sarah Namubiru'), await lendTo(lender, 'Joan Akello')];
  const paidUp = await lendTo(lender, 'Ruth Nansubuga');
  const manager = await lender.as('manager');
  await manager.post(`/accounts/${paidUp.id}/payments`, {
    id: randomUUID(),
    channel: 'cash',
    amount: 1_200_000,
  });
  await signInAs(page, 'officer', 'clients');
  await expect.poll(() => cache(page)).toContain(paidUp.clientId);
  await page.goto(`accounts/${moved.id}`);
  await copyArrives(page);
  await expect.poll(() => cache(page)).toContain(moved.clientId);
  const otherOfficer = await lender.as('otherOfficer');
  const [branchId] = (await otherOfficer.get('/me')).branchIds;
  await manager.patch(`/clients/${paidUp.clientId}`, { branchId });
  await page.goto('queue');
  await expect.poll(() => cache(page)).not.toContain(paidUp.clientPhone);
  await manager.patch(`/clients/${moved.clientId}`, { branchId });
  await page.goto('queue');
  await expect.poll(() => cache(page)).not.toContain('Namubiru');
  expect((await otherOfficer.get(`/accounts/${moved.id}`)).clientName).toBe('Sarah Namubiru');

  const reconnect = await cutApi(page);
  await page.goto('accounts');
  await button(page, 'Record payment for Joan Akello').waitFor();
  await expect(text(page, 'Sarah Namubiru')).toBeHidden();
  await button(page, 'Record payment for Joan Akello').click();
  await takeCash(page, 300_000);
  await button(page, 'Done').click();
  await page.getByRole('tab', { name: 'More' }).click();
  await button(page, 'Sign out').click();
  await expect(text(page, /You have 1 cash payment not synced/)).toBeVisible();
  await button(page, 'Yes, sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await reconnect();

  await signInAs(page, 'otherOfficer', 'queue');
  await expect(text(page, /or a manager, must sign in here/)).toBeVisible();
  await expect(text(page, 'Joan Akello')).toBeHidden();
  await signInAs(page, 'manager', 'queue');
  await copyArrives(page);
  expect((await stored(lender, staying.id)).payments).toEqual([]);
  await snap(page, 'offline-hand-in');
  await button(page, 'Hand in 1 payment').click();
  await expect(button(page, 'Yes, hand in')).toBeVisible();
  await snap(page, 'sheets/hand-in');
  await button(page, 'Yes, hand in').click();
  await expect(text(page, 'Everything is sent')).toBeVisible();
  const idOf = async (who: 'officer' | 'manager') => (await (await lender.as(who)).get('/me')).id;
  expect((await stored(lender, staying.id)).payments).toMatchObject([
    { amount: 300_000, recordedBy: await idOf('officer'), handedInBy: await idOf('manager') },
  ]);
});

test('Offline, Home counts unsynced cash as its lists do, and a capped copy says so', async ({
  page,
  lender,
  signInAs,
}) => {
  await lendTo(lender, 'Sarah Namubiru');
  await lendTo(lender, 'Joan Akello');
  await lender.standIn.setClock('2027-02-15T05:00:00Z');
  await signInAs(page, 'officer');
  await copyArrives(page);
  await expect(button(page, /^Due today.*600,000/)).toBeVisible();
  await page.context().setOffline(true);
  await button(page, /^Due today/).click();
  await button(page, 'Record payment for Sarah Namubiru').click();
  await takeCash(page, 250_000);
  await button(page, 'Done').click();
  await expect(text(page, 'UGX 350,000')).toBeVisible();
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(button(page, /^Due today.*350,000/)).toBeVisible();
  await expect(text(page, 'UGX 250,000 more not synced')).toBeVisible();
  await snap(page, 'offline-home-figures');
  await page.getByRole('tab', { name: 'More' }).click();
  await button(page, /^Cash count/).click();
  await expect(page.getByRole('heading', { name: 'Cash count' })).toBeVisible();
  await expect(text(page, '1 payment (UGX 250,000) waiting to be sent.')).toBeVisible();
  await snap(page, 'offline-cash-count');

  await page.route('**/offline-copy/*', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), leftOut: 1_500 } });
  });
  await page.context().setOffline(false);
  await expect.poll(() => queued(page)).toBe(0);
  await page.goto('queue');
  await expect(text(page, /The other 1,500 need a connection/)).toBeVisible();
  await snap(page, 'offline-capped');
});

test('Offline, a manager sees the figures of a branch that they never opened', async ({
  page,
  lender,
  signInAs,
}) => {
  await lendTo(lender, 'Sarah Namubiru');
  await lender.standIn.setClock('2027-02-15T05:00:00Z');
  await signInAs(page, 'manager');
  await copyArrives(page);
  const branch = page.getByRole('radio', { name: 'Kampala' });
  await expect(branch).toBeVisible();
  await page.context().setOffline(true);
  await branch.click();
  await expect(button(page, /^Collections today.*–/)).toBeVisible();
  await expect(button(page, /^Due today.*300,000/)).toBeVisible();
  await snap(page, 'offline-branch');
});
