import { randomUUID } from 'node:crypto';
import { expect, type JsonApi, snap, test } from './support';
import { lendTo } from './support/accounts';
import { button, field, fill, shown, text } from './support/locators';

const pay = (who: JsonApi, accountId: string, amount: number, more = {}) =>
  who.post(`/accounts/${accountId}/payments`, { id: randomUUID(), channel: 'cash', amount, ...more });

test('a mistyped payment and a mistyped count are put right, and a shortfall is written off', async ({
  page,
  lender,
  signInAs,
}) => {
  const account = await lendTo(lender, 'Esther Auma');
  const [officer, otherManager] = [await lender.as('officer'), await lender.as('otherManager')];
  const mistyped = await pay(officer, account.id, 1_200_000);
  await signInAs(page, 'manager', `receipts/${mistyped.id}`);
  await button(page, 'Correct this payment').click();
  await fill(page, { Amount: '120000', 'What was wrong': 'One zero too many' });
  await snap(page, 'correct-payment');
  await button(page, 'Save correction').click();
  await expect(text(page, 'UGX 1,080,000')).toBeVisible();
  await expect(text(page, 'Oliver Ssemwanga')).toBeVisible();

  await pay(officer, account.id, 516_000);
  await page.goto('collections');
  await button(page, /^Oliver Ssemwanga/).click();
  await expect(text(page, 'UGX 636,000')).toBeVisible();
  await snap(page, 'collections-by-person');

  await page.goto('cash-counts');
  await button(page, /Oliver Ssemwanga/).click();
  await button(page, 'Count cash').click();
  await field(page, 'Cash counted').fill('63600');
  await button(page, 'Save count').click();
  await expect(text(page, 'UGX 572,400 short. Save this count?')).toBeVisible();
  await snap(page, 'cash-count-question');
  await button(page, 'Count again').click();

  await otherManager.post('/cash-counts', {
    id: randomUUID(),
    staffId: mistyped.recordedBy,
    counted: 63_600,
  });
  await field(page, 'Cash counted').fill('636000');
  await button(page, 'Save count').click();
  await expect(text(page, /has just counted UGX 63,600/)).toBeVisible();
  await expect(field(page, 'Cash counted')).toHaveValue('636,000');
  await snap(page, 'cash-count-second-manager');
  await button(page, 'Use my figure instead').click();
  await expect(button(page, 'Save recount')).toBeVisible();
  await fill(page, { 'Cash counted': '630000', Reason: 'A zero was missing' });
  await button(page, 'Save recount').click();
  await expect(text(page, 'UGX 6,000')).toBeVisible();
  await snap(page, 'cash-in-hand');

  await button(page, /^Last count/).click();
  await expect(text(page, '+516,000')).toBeVisible();
  await snap(page, 'cash-count');
  await page.goto('cash-counts');
  await snap(page, 'cash-counts-short');
  await button(page, /Oliver Ssemwanga/)
    .first()
    .click();
  await button(page, 'Write off').click();
  await field(page, 'Reason').fill('Lost at the market');
  await button(page, 'Write it off').click();
  await expect(shown(page, 'Still short')).toBeHidden();
});

test('refused cash shows on its account, and its receipt says what became of it', async ({
  page,
  lender,
  signInAs,
}) => {
  const account = await lendTo(lender, 'Peter Mugisha', {
    principal: 400_000,
    termMonths: 1,
    monthlyRatePct: 0,
  });
  const officer = await lender.as('officer');
  const [applied, returned] = [randomUUID(), randomUUID()];
  const refuse = (id: string, amount: number) =>
    expect(pay(officer, account.id, amount, { id, recordedOffline: true })).rejects.toThrow('refused_cash');
  await refuse(applied, 500_000);
  await refuse(returned, 450_000);
  const check = await officer.post(`/clients/${account.clientId}/checks`, {
    id: randomUUID(),
    kind: 'credit',
  });

  await signInAs(page, 'manager', 'accounts');
  await expect(text(page, 'Cash waiting for a manager')).toBeVisible();
  await button(page, 'Record payment for Peter Mugisha').click();
  await expect(text(page, 'UGX 950,000 in cash is waiting for a manager')).toBeVisible();
  await field(page, 'Amount').fill('');
  await page.getByRole('checkbox', { name: /Credit check/ }).click();
  await snap(page, 'record-fee-alone');
  await button(page, `Save payment of UGX ${check.fee.toLocaleString('en')}`).click();
  await expect(text(page, 'Check fees')).toBeVisible();

  const overtaken = randomUUID();
  await refuse(overtaken, 410_000);
  await page.goto('refused-cash');
  await expect(button(page, 'Cash returned')).toHaveCount(3);
  await button(page, 'Cash returned').last().click();
  await field(page, 'Who gave it back, and when').fill('Oliver, yesterday');
  const { id: accountId } = await lendTo(lender, 'Esther Auma');
  await (await lender.as('otherManager')).post(`/refused-cash/${overtaken}/move`, { accountId });
  await button(page, 'Record the return').click();
  await expect(text(page, /already been dealt with/)).toBeVisible();

  await button(page, 'Cash returned').last().click();
  await field(page, 'Who gave it back, and when').fill('Oliver, this morning');
  await button(page, 'Record the return').click();
  await expect(button(page, 'Apply what fits')).toHaveCount(1);
  await button(page, 'Apply what fits').click();
  await pay(officer, account.id, 350_000);
  await button(page, 'Yes, apply it').click();
  await expect(text(page, /This changed after you opened it/)).toBeVisible();
  await expect(text(page, /balance 50,000/)).toBeVisible();
  await button(page, 'Apply what fits').click();
  await expect(text(page, /UGX 450,000 is held for Peter Mugisha/)).toBeVisible();
  await button(page, 'Yes, apply it').click();
  await expect(text(page, 'No refused cash')).toBeVisible();

  await signInAs(page, 'officer', `receipts/${returned}`);
  await expect(text(page, 'It was given back to the payer.')).toBeVisible();
  await snap(page, 'receipt-returned-cash');
  await page.goto(`accounts/${account.id}`);
  await expect(text(page, 'UGX 450,000 is held for Peter Mugisha')).toBeVisible();
  await expect(text(page, 'Held for the customer: UGX 450,000')).toBeVisible();
  await snap(page, 'account-held');
});

test('a double tap on a card decides only that card', async ({ page, lender, signInAs }) => {
  const accounts = [await lendTo(lender, 'Peter Mugisha'), await lendTo(lender, 'Esther Auma')];
  const officer = await lender.as('officer');
  for (const reference of ['FT2301', 'FT2302'])
    for (const { id } of accounts) await pay(officer, id, 20_000, { channel: 'bank', reference });
  await signInAs(page, 'manager', 'repeated-references');
  const first = button(page, 'Both are right').first();
  await expect(text(page, 'FT2302')).toBeVisible();
  const { x, y } = (await first.boundingBox())!;
  // Looks at what is under the finger in the very frame that the first card leaves.
  const secondTapLandsOn = page.evaluate(
    ([left, top]) =>
      new Promise((resolve) =>
        new MutationObserver(() => {
          if (document.body.innerText.includes('FT2301')) return;
          resolve(
            document.elementFromPoint(left! + 20, top! + 20)?.closest('button')?.textContent ?? 'nothing',
          );
        }).observe(document.body, { childList: true, subtree: true }),
      ),
    [x, y],
  );
  await first.click();
  expect(await secondTapLandsOn).toBe('nothing');
  await button(page, 'Both are right').click();
  await expect(text(page, 'Nothing to check')).toBeVisible();
});
