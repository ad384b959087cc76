import { randomUUID } from 'node:crypto';
import { expect, snap, test } from './support';
import { lendTo, loginFor } from './support/accounts';
import { button, field, fill, text } from './support/locators';
import { queued } from './support/queue';

test('an officer collects from 30 clients offline with 30 taps', async ({
  page,
  context,
  lender,
  signInAs,
}) => {
  test.slow();
  const names = Array.from({ length: 31 }, (_, index) => `Trader ${String(index + 1).padStart(2, '0')}`);
  const accounts = [];
  for (const name of names) accounts.push(await lendTo(lender, name, { principal: 40_000 }));
  const manager = await lender.as('manager');
  const { id: groupId } = await manager.post('/groups', { name: 'Owino market' });
  const clientIds = accounts.slice(0, 20).map(({ clientId }) => clientId);
  await manager.post('/portfolios/reassign', { from: { clientIds }, groupId });
  await lender.standIn.setClock('2027-02-15T05:00:00Z');

  await signInAs(page, 'officer', 'collect');
  await expect(text(page, '0 of 31')).toBeVisible();
  await expect(text(page, 'Owino market')).toBeVisible();
  await page.evaluate(() =>
    new MutationObserver(([{ addedNodes }]) => (window.printed ??= addedNodes[0].srcdoc)).observe(
      document.body,
      { childList: true },
    ),
  );
  await button(page, 'Print the list').click();
  await expect.poll(() => page.evaluate(() => window.printed)).toMatch(/Owino market.*Trader 20.*Trader 31/s);

  await page.clock.install();
  await page.reload();
  await expect(text(page, 'Owino market')).toBeVisible();
  await context.setOffline(true);
  const take = (name) => button(page, `Take 12,000 from ${name}`);

  await page.clock.pauseAt(Date.now() + 120_000);
  await take('Trader 01').dblclick();
  await expect.poll(() => queued(page)).toBe(1);
  await expect(button(page, 'Undo Trader 01')).toBeVisible();
  await page.clock.runFor(2000);
  await button(page, 'Undo Trader 01').click();
  await expect.poll(() => queued(page)).toBe(0);
  await page.clock.resume();

  for (const name of names.slice(0, 30)) await take(name).click();
  await expect.poll(() => queued(page)).toBe(30);
  await snap(page, 'round-offline');

  await text(page, 'Trader 31').click();
  await button(page, 'Add a note').click();
  await field(page, 'Note').fill('Stock arrives on Thursday');
  await page.getByRole('switch', { name: 'They promised to pay' }).click();
  await field(page, 'Promised for').fill('2027-02-19');
  await snap(page, 'round-note');
  await button(page, 'Save note').click();
  await expect(text(page, 'Not synced')).toBeVisible();

  await context.setOffline(false);
  await expect(text(page, 'Promised')).toBeVisible({ timeout: 30_000 });
  await snap(page, 'round-promise');
  expect(await queued(page)).toBe(0);
  const officer = await lender.as('officer');
  const { items, total } = await officer.get('/collections?limit=200');
  expect([items.length, total]).toEqual([30, 360_000]);
  const count = { id: randomUUID(), staffId: (await officer.get('/me')).id, counted: 360_000 };
  expect(await (await lender.as('manager')).post('/cash-counts', count)).toMatchObject({ difference: 0 });
});

test('with no gateway, a customer sees the code, the charge and the total', async ({
  page,
  lender,
  signInAs,
}) => {
  const account = await lendTo(lender, 'Sarah Namubiru');
  await signInAs(page, 'admin', 'pay-codes/edit');
  await fill(page, { Network: 'MoMo', Code: '123 456' });
  for (const [row, upTo, charge] of [
    [1, '125,000', '1,000'],
    [2, '500,000', '2,500'],
  ]) {
    await button(page, 'Add a row').click();
    await fill(page, { [`Row ${row}: up to`]: upTo, [`Row ${row}: charge`]: charge });
  }
  await snap(page, 'pay-code-form');
  await button(page, 'Save code').click();
  await expect(text(page, 'Code saved')).toBeVisible();

  await page.goto('pay-codes');
  await text(page, 'MoMo').click();
  await field(page, 'Row 2: charge').fill('2,750');
  await button(page, 'Save code').click();
  await expect(text(page, 'With its charges')).toBeVisible();

  await page.goto('messages');
  await page.getByRole('switch', { name: 'Overdue reminders' }).click();
  await expect(page.getByRole('switch', { name: 'Overdue reminders' })).toBeChecked();
  await snap(page, 'messages');
  await text(page, 'Receipt').click();
  await field(page, 'Wording').fill(
    'Risiti {receipt}: {amount}, akaunti {account}.[ Ada {fees}.][ Ziada {held}.]',
  );
  await expect(text(page, 'The message must hold {balance} outside [ ]')).toBeVisible();
  await field(page, 'Wording').fill(
    'Risiti {receipt}: {amount}, akaunti {account}. Salio {balance}.[ Ada {fees}.][ Ziada {held}.]',
  );
  await expect(text(page, 'Usually: 1 SMS part')).toBeVisible();
  await snap(page, 'wording');
  await button(page, 'Save wording').click();
  await expect(text(page, 'Your own words')).toBeVisible();

  await page.goto('portfolios');
  await button(page, 'New group').first().click();
  await field(page, 'Name').fill('Owino market');
  await button(page, 'Save group').click();
  await button(page, 'Assign clients').click();
  await button(page, 'Assign all 1 client').click();
  await page.getByRole('radio', { name: 'Owino market' }).click();
  await snap(page, 'assign');
  await button(page, 'Save').click();
  await expect(text(page, '1 client reassigned')).toBeVisible();
  await page.goto(`clients/${account.clientId}/edit`);
  await page.getByRole('radio', { name: 'None' }).click();
  await button(page, 'Save client').click();
  await expect(text(page, 'Client saved')).toBeVisible();
  expect((await (await lender.as('officer')).get('/portfolios')).groups).toMatchObject([{ clientCount: 0 }]);

  lender.disconnectGateway();
  await signInAs(page, await loginFor(lender, account), `accounts/${account.id}`);
  await button(page, 'Pay').click();
  for (const shown of ['UGX 2,750', 'UGX 302,750', '123456', account.accountNo, '300000'])
    await expect(text(page, shown)).toBeVisible();
  await snap(page, 'pay-by-code');
  await page.getByRole('radio', { name: 'Other amount' }).click();
  await field(page, 'Amount to pay').fill('125,000');
  await expect(text(page, 'UGX 126,000')).toBeVisible();
  await field(page, 'Amount to pay').fill('600,000');
  await expect(text(page, /may not take more than UGX 500,000/)).toBeVisible();
  await field(page, 'Amount to pay').fill('1,200,001');
  await expect(text(page, '123456')).toBeHidden();
});
