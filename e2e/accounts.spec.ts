import { randomUUID } from 'node:crypto';
import { expect, type JsonApi, snap, test } from './support';
import { lendTo, loginFor } from './support/accounts';
import { button, text } from './support/locators';

// The phone is in another zone, where it is still the day before.
test.use({ timezoneId: 'America/Los_Angeles' });

const pay = (api: JsonApi, accountId: string, amount: number, fields = {}) =>
  api.post(`/accounts/${accountId}/payments`, { id: randomUUID(), channel: 'cash', amount, ...fields });

test('Acceptance 6: Mark default, then Acceptance 7: Clear default', async ({ page, lender, signInAs }) => {
  const { id } = await lendTo(lender, 'Sarah Namubiru');
  await lender.standIn.setClock('2027-03-20T05:00:00Z');
  await signInAs(page, 'officer', `accounts/${id}`);
  await expect(text(page, '33 days overdue')).toBeVisible();
  await snap(page, 'account-overdue');

  await button(page, 'Mark default').click();
  await button(page, 'Mark as defaulted').click();
  await expect(text(page, /^Enter a reason/)).toBeVisible();
  await snap(page, 'account-mark-default');
  await page.getByRole('textbox', { name: 'Reason' }).fill('Stall closed, phone off');
  await button(page, 'Mark as defaulted').click();
  await expect(text(page, 'Defaulted')).toBeVisible();
  const audit = await (await lender.as('manager')).get(`/audit?entityId=${id}`);
  expect(audit.items).toContainEqual(
    expect.objectContaining({ action: 'defaulted', reason: 'Stall closed, phone off' }),
  );

  await expect(button(page, 'Clear default')).toBeDisabled();
  await text(page, 'Balance').scrollIntoViewIfNeeded();
  await expect(text(page, /UGX 600,000 is still overdue/)).toBeVisible();
  await snap(page, 'account-defaulted');
  await button(page, 'Record payment').click();
  await expect(page.getByRole('textbox', { name: 'Amount' })).toHaveValue('600,000');
  await expect(text(page, 'Instalment 2, 15 Mar 2027')).toBeVisible();
  await snap(page, 'record-payment');
  await button(page, /^Save payment/).click();
  await expect(text(page, '20 Mar 2027')).toBeVisible();
  await snap(page, 'receipt');
  await button(page, 'Done').click();

  await button(page, 'Clear default').click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Paid both months');
  await snap(page, 'account-clear-default');
  await button(page, 'Make active').click();
  await expect(text(page, 'Active')).toBeVisible();
});

test('From the list to a receipt: bad input is kept, and ten taps make one payment', async ({
  page,
  lender,
  signInAs,
}) => {
  await lendTo(lender, 'Bartholomew Ssekandi-Tumwesigye', { principal: 25_000_000, termMonths: 12 });
  await lender.standIn.setClock('2027-02-10T05:00:00Z');
  const { id } = await lendTo(lender, 'Joan Akello');
  await lender.standIn.setClock('2027-03-10T05:00:00Z');
  await signInAs(page, 'officer', 'accounts');
  await expect(text(page, '23 days overdue')).toBeVisible();
  await snap(page, 'accounts');
  await page.getByRole('radio', { name: 'Due today' }).click();
  await expect(text(page, 'UGX 300,000')).toBeVisible();
  await snap(page, 'accounts-due-today');

  await button(page, 'Record payment for Joan Akello').click();
  const amount = page.getByRole('textbox', { name: 'Amount' });
  await amount.fill('1 200 001');
  await page.getByRole('radio', { name: 'Bank transfer' }).click();
  await button(page, /^Save payment/).click();
  await expect(text(page, 'This is more than the balance of UGX 1,200,000')).toBeVisible();
  await expect(text(page, 'Enter the reference from the slip or message')).toBeVisible();
  await snap(page, 'record-payment-refused');

  await amount.fill('300,000');
  await page.getByRole('textbox', { name: 'Reference' }).fill('FT2301');
  await button(page, /^Save payment/).evaluate((save: HTMLElement) => {
    for (let tap = 0; tap < 10; tap++) save.click();
  });
  await button(page, 'Done').click();
  await expect(text(page, 'No accounts in this list')).toBeVisible();
  expect(await (await lender.as('officer')).get(`/accounts/${id}`)).toMatchObject({
    balance: 900_000,
    payments: [{ channel: 'bank', reference: 'FT2301' }],
  });
});

test('A run of taps presses one button, although the next screen has its own in that place', async ({
  page,
  lender,
  signInAs,
}) => {
  const { id } = await lendTo(lender, 'Joan Akello');
  await page.clock.install({ time: '2027-01-15T05:00:00Z' });
  await signInAs(page, 'officer', `accounts/${id}`);
  await button(page, 'Record payment').click({ trial: true });
  const { x, y, width, height } = (await button(page, 'Record payment').boundingBox())!;
  // From here only the test moves the page's time, so the taps are quick on any machine.
  await page.clock.pauseAt('2027-01-15T05:04:30Z');

  async function tapTenTimesToOpen(name: string) {
    for (let tap = 0; tap < 10; tap++) {
      await page.mouse.click(x + width * 0.75, y + height / 2);
      await page.clock.runFor(200);
      await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
    }
    await page.clock.runFor(1_000);
  }
  await tapTenTimesToOpen('Record payment');
  await button(page, /^Save payment/).click({ trial: true });
  await tapTenTimesToOpen('Receipt');
  expect((await (await lender.as('officer')).get(`/accounts/${id}`)).payments).toHaveLength(1);
});

test('A card on Home opens its whole list, whatever was searched for before', async ({
  page,
  lender,
  signInAs,
}) => {
  await lendTo(lender, 'Sarah Namubiru');
  await lendTo(lender, 'Joan Akello');
  await lender.standIn.setClock('2027-02-15T05:00:00Z');
  await signInAs(page, 'officer', 'accounts');
  await expect(text(page, 'Joan Akello')).toBeVisible();
  await page.getByRole('searchbox').fill('namu');
  await expect(text(page, 'Joan Akello')).toBeHidden();
  await text(page, 'Sarah Namubiru').click();
  await button(page, 'Back').click();
  await expect(page.getByRole('searchbox')).toHaveValue('namu');

  await page.getByRole('tab', { name: 'Home' }).click();
  await button(page, /^Due today.*600,000/).click();
  await expect(text(page, 'Joan Akello')).toBeVisible();
  await expect(page.getByRole('searchbox')).toHaveValue('');
});

test('A manager reverses a payment, and the customer reads and prints the statement', async ({
  page,
  lender,
  signInAs,
}) => {
  const account = await lendTo(lender, 'Ruth <b>O’Neil</b> & Sons');
  const officer = await lender.as('officer');
  await pay(officer, account.id, 400_000);
  const mistake = await pay(officer, account.id, 50_000, { channel: 'mobile_money', reference: 'MP771' });
  await signInAs(page, 'manager', `receipts/${mistake.id}`);
  await button(page, 'Reverse payment').click();
  await page.getByRole('textbox', { name: 'Reason' }).fill('Not on the wallet statement');
  await button(page, 'Reverse it').click();
  await expect(text(page, 'Reversed')).toBeVisible();
  await snap(page, 'receipt-reversed');

  await signInAs(page, await loginFor(lender, account), `accounts/${account.id}`);
  await expect(button(page, 'Pay')).toBeEnabled();
  await expect(button(page, 'Mark default')).toBeHidden();
  await snap(page, 'account-customer');
  await button(page, 'Statement').scrollIntoViewIfNeeded();
  await snap(page, 'account-payments');
  await button(page, 'Statement').click();
  await expect(text(page, `Reversal of ${mistake.receiptNo}`)).toBeVisible();
  await snap(page, 'statement');
  await button(page, 'Print').click();
  const printed = await page.locator('iframe').getAttribute('srcdoc');
  expect(printed).toContain('Ruth &lt;b&gt;O’Neil&lt;/b&gt; &amp; Sons');
  expect(printed).toContain('UGX 800,000');
});

test('A manager resolves refused cash and a repeated reference, and counts the cash', async ({
  page,
  lender,
  signInAs,
}) => {
  const small = await lendTo(lender, 'Peter Mugisha', { principal: 100_000 });
  const large = await lendTo(lender, 'Esther Auma');
  const officer = await lender.as('officer');
  for (const { id } of [small, large])
    await pay(officer, id, 20_000, { channel: 'bank', reference: 'FT2301' });
  for (const amount of [150_000, 200_000]) {
    await expect(pay(officer, small.id, amount, { recordedOffline: true })).rejects.toThrow('refused_cash');
  }

  await signInAs(page, 'manager', 'refused-cash');
  await expect(text(page, '200,000')).toBeVisible();
  await snap(page, 'refused-cash');
  await button(page, 'Move').last().click();
  await page.getByRole('textbox', { name: 'Name, phone or account number' }).fill('auma');
  await page.getByRole('radio', { name: /Esther Auma/ }).click();
  await snap(page, 'refused-cash-move');
  await button(page, 'Move the cash').click();
  await expect(button(page, 'Apply what fits')).toHaveCount(1);
  await button(page, 'Apply what fits').click();
  await expect(text(page, /UGX 50,000 is held for Peter Mugisha/)).toBeVisible();
  await button(page, 'Yes, apply it').click();
  await expect(text(page, 'No refused cash')).toBeVisible();

  await signInAs(page, 'manager', 'repeated-references');
  await expect(text(page, 'FT2301')).toBeVisible();
  await snap(page, 'repeated-references');
  await button(page, 'Both are right').click();
  await expect(text(page, 'Nothing to check')).toBeVisible();

  await signInAs(page, 'manager', 'cash-counts');
  await button(page, /Oliver Ssemwanga/).click();
  await button(page, 'Count cash').click();
  await page.getByRole('textbox', { name: 'Cash counted' }).fill('350000');
  await expect(text(page, 'Matches')).toBeVisible();
  await pay(officer, large.id, 5_000);
  await button(page, 'Save count').click();
  await expect(text(page, 'UGX 5,000 short')).toBeVisible();
  await snap(page, 'cash-count-changed');
  await button(page, 'Save count').click();
  await button(page, 'Yes, save it').click();
  await expect(text(page, 'Still short')).toBeVisible();
  await snap(page, 'cash-short');
});
