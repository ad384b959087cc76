import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { expect, type Lender, snap, test } from './support';
import { lendTo, loginFor } from './support/accounts';
import { button, field, fill, shown, text } from './support/locators';

test.use({ lenderOptions: { now: '2027-03-10T06:00:00Z' } });

const row = (page: Page, label: string) => shown(page, label).last().locator('../..');
const WHY = { Reason: 'Agreed at the branch' };

async function lendOnType(lender: Lender, name: string, type: object, terms: object) {
  const usual = { name, product: 'cash_loan', frequency: 'monthly', method: 'flat' };
  const { id: loanTypeId } = await (await lender.as('admin')).post('/loan-types', { ...usual, ...type });
  return lendTo(lender, name, {
    ...terms,
    loanTypeId,
    product: undefined,
    termMonths: undefined,
    monthlyRatePct: undefined,
  });
}

const pay = async (lender: Lender, { id }: { id: string }, amount: number) =>
  (await lender.as('officer')).post(`/accounts/${id}/payments`, {
    id: randomUUID(),
    channel: 'cash',
    amount,
  });

async function choose(page: Page, action: string) {
  await button(page, 'Change or end').click();
  await button(page, action).click();
}

async function expectStatement(page: Page, ...lines: (string | RegExp)[]) {
  await button(page, 'Statement').click();
  for (const line of lines) await expect(text(page, line)).toBeVisible();
}

async function expectSms(lender: Lender, { clientPhone }: { clientPhone: string }, words: string) {
  await expect.poll(async () => JSON.stringify(await lender.standIn.messages(clientPhone))).toContain(words);
}

const report = async (lender: Lender, name: string) => (await lender.as('manager')).get(`/reports/${name}`);

test('a customer sees a penalty and its cause, and a manager adds and waives', async ({
  page,
  context,
  lender,
  signInAs,
}) => {
  const type = { monthlyRatePct: 7.5, penalty: { pct: 5, graceDays: 3 } };
  const account = await lendOnType(lender, 'Grace Nakato', type, { principal: 200_000, instalmentCount: 4 });
  const customer = await loginFor(lender, account);
  await lender.standIn.setClock('2027-04-14T06:00:00Z');
  await signInAs(page, customer);
  await expect(text(page, 'Includes UGX 3,250 in penalties')).toBeVisible();
  await snap(page, 'penalty-home');
  await button(page, `Details of ${account.accountNo}`).click();
  await expect(text(page, 'UGX 65,000 due 10 Apr 2027 was not paid in time')).toBeVisible();
  await expect(button(page, 'Change or end')).toHaveCount(0);
  await snap(page, 'penalty-account');
  await expectSms(lender, account, 'A penalty of UGX 3,250');

  await signInAs(page, 'manager', `accounts/${account.id}`);
  await button(page, 'Change or end').click();
  await expect(button(page, 'Waive')).toBeVisible();
  await expect(button(page, 'Write off')).toHaveCount(0);
  await snap(page, 'change-menu');
  await button(page, 'Add a penalty').click();
  await fill(page, { Amount: '2,000', 'Reason, which the customer sees': 'Cheque bounced' });
  await expect(row(page, 'Owed afterwards')).toContainText('UGX 265,250');
  await button(page, 'Add penalty').click();

  await choose(page, 'Waive');
  await fill(page, { Amount: '4,000', ...WHY });
  await expect(row(page, 'Owed afterwards')).toContainText('UGX 261,250');
  await snap(page, 'waive');
  await pay(lender, account, 5_000);
  await button(page, 'Save waiver').click();
  await expect(text(page, /This changed after you opened it/)).toBeVisible();
  await expect(row(page, 'Owed afterwards')).toContainText('UGX 256,250');
  await button(page, 'Save waiver').click();
  await expectStatement(page, 'Penalty: instalment due 10 Apr 2027', 'Penalty: Cheque bounced', 'Waiver');
  await snap(page, 'changed-statement');
  await expectSms(lender, account, 'You no longer have to pay UGX 4,000');
  expect(await report(lender, 'portfolio')).toMatchObject({ collected: 5_000, outstanding: 256_250 });

  await signInAs(page, 'officer');
  await expect.poll(() => page.evaluate(() => sessionStorage.getItem('copy'))).not.toBeNull();
  await context.setOffline(true);
  await page.getByRole('tab', { name: 'Accounts' }).click();
  await shown(page, 'Grace Nakato').last().click();
  await expect(text(page, 'Includes UGX 1,250 in penalties')).toBeVisible();
  await button(page, 'Record payment').click();
  await expect(field(page, 'Amount')).toHaveValue('61,250');
  await expect(row(page, 'Penalties')).toContainText('1,250');
});

test('a loan is paid off early at checkout, and another at the counter', async ({
  page,
  lender,
  signInAs,
}) => {
  const [type, terms] = [
    { monthlyRatePct: 2.8, rebate: true },
    { principal: 1_000_000, instalmentCount: 6 },
  ];
  const [own, other] = [
    await lendOnType(lender, 'Ruth Akello', type, terms),
    await lendOnType(lender, 'Peter Wasswa', type, terms),
  ];
  const customer = await loginFor(lender, own);
  await lender.standIn.script({ collectionCharge: 3_000 });
  await lender.standIn.setClock('2027-03-25T06:00:00Z');
  await signInAs(page, customer, `accounts/${own.id}`);
  await expect(row(page, 'To pay off today')).toContainText('UGX 1,013,548');
  await button(page, 'Pay').click();
  await page.getByRole('radio', { name: 'Pay off' }).click();
  await expect(text(page, 'Saves UGX 154,452 in interest.')).toBeVisible();
  await snap(page, 'payoff-checkout');
  await button(page, 'Confirm UGX 1,016,548').click();
  await lender.standIn.answer((await lender.standIn.latestPrompt(own.clientPhone)).id, 'approve');
  await expect(row(page, 'New balance')).toContainText('UGX 0');

  await signInAs(page, 'manager', `accounts/${other.id}`);
  await choose(page, 'Pay off');
  await expect(row(page, 'Interest saved')).toContainText('154,452');
  await snap(page, 'payoff-counter');
  await button(page, 'Save payment of UGX 1,013,548').click();
  await expectSms(lender, other, 'saved you UGX 154,452 in interest');
  await signInAs(page, 'officer', `accounts/${other.id}`);
  await expectStatement(page, 'Interest saved by paying early');
  expect(await report(lender, 'portfolio')).toMatchObject({ collected: 2_027_096, outstanding: 0 });
});

test('loans are rescheduled, rolled over and written off, and a change is undone', async ({
  page,
  lender,
  signInAs,
}) => {
  const [account, lost] = [await lendTo(lender, 'Sarah Nambi'), await lendTo(lender, 'John Okello')];
  const single = await lendTo(lender, 'Mary Auma', { monthlyRatePct: 15, termMonths: 1 });
  for (const loan of [account, lost]) await pay(lender, loan, 300_000);
  await pay(lender, single, 150_000);
  await lender.standIn.setClock('2027-05-10T06:00:00Z');

  await signInAs(page, 'manager', `accounts/${account.id}`);
  await choose(page, 'Reschedule');
  await fill(page, { 'Number of monthly payments': '5', 'Monthly rate': '2', ...WHY });
  await expect(row(page, 'First')).toContainText('UGX 175,000');
  await snap(page, 'reschedule');
  await button(page, 'Save new schedule').click();
  await button(page, 'Old schedule').click();
  await snap(page, 'old-schedule');
  await button(page, 'Close').click();
  await expectSms(lender, account, 'UGX 175,000 is due on 10 Jun 2027');
  await choose(page, 'Undo the last change');
  await expect(row(page, 'Owed afterwards')).toContainText('UGX 900,000');
  await fill(page, WHY);
  await snap(page, 'undo-change');
  await button(page, 'Undo it').click();
  await expectStatement(page, 'New schedule', 'Undone: New schedule');
  await expectSms(lender, account, 'was cancelled. Balance UGX 900,000');

  await signInAs(page, 'manager', `accounts/${single.id}`);
  await choose(page, 'Roll over');
  await expect(row(page, 'To pay')).toContainText('UGX 1,150,000');
  await fill(page, WHY);
  await snap(page, 'roll-over');
  await button(page, 'Roll over').last().click();
  await expectStatement(page, 'Rolled over');
  await expectSms(lender, single, 'was rolled over');

  await (
    await lender.as('officer')
  ).post(`/accounts/${lost.id}/default`, { reason: 'Has left the district' });
  await signInAs(page, 'manager', `accounts/${lost.id}`);
  await choose(page, 'Write off');
  await expect(row(page, 'Money lent and lost')).toContainText('UGX 750,000');
  await fill(page, WHY);
  await snap(page, 'write-off');
  await button(page, 'Write off UGX 900,000').click();
  await expect(row(page, 'Written off and unpaid')).toContainText('UGX 900,000');
  await snap(page, 'written-off');
  await button(page, 'Record payment').click();
  await fill(page, { Amount: '100,000' });
  await button(page, 'Save payment of UGX 100,000').click();
  await expectSms(lender, lost, 'UGX 800,000 of what was written off is still unpaid');
  await signInAs(page, 'manager', `accounts/${lost.id}`);
  await expectStatement(page, 'Written off', /toward what was written off/);
  expect(await report(lender, 'earnings')).toMatchObject({ writtenOff: 750_000, recoveries: 100_000 });
  expect(await report(lender, 'portfolio')).toMatchObject({ collected: 750_000, outstanding: 2_050_000 });
});
