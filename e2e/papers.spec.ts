import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { expect, snap, test } from './support';
import { lendTo, loginFor } from './support/accounts';
import { button, fill, shown, text } from './support/locators';

/** Presses Print, and lays the page out as the printer would. */
async function print(page: Page, name: string) {
  await button(page, 'Print').click();
  const html = await page.locator('iframe').last().getAttribute('srcdoc');
  const paper = await page.context().newPage();
  await paper.setContent(html!);
  const pdf = await paper.pdf({ path: `test-results/screens/${name}.pdf`, preferCSSPageSize: true });
  const words = await paper.locator('body').innerText();
  await paper.close();
  return { words, pages: pdf.toString('latin1').match(/\/Type \/Page\b/g)!.length };
}

test('a sofa is sold with a deposit and guarantors, and its papers are printed and attached', async ({
  page,
  lender,
  signInAs,
}) => {
  test.slow();
  const [admin, officer, manager] = [
    await lender.as('admin'),
    await lender.as('officer'),
    await lender.as('manager'),
  ];
  const { clientId, clientPhone } = await lendTo(lender, 'Ruth <b>O’Neil</b>');
  const friend = await lendTo(lender, 'Peter Wasswa');
  const bike = { clientId, type: 'vehicle', description: 'Motorcycle UEX 123A', estimatedValue: 320_000 };
  const collateralIds = [(await officer.post('/collateral', bike)).id];
  const { id: loanTypeId } = await admin.post('/loan-types', {
    name: 'Market daily',
    product: 'cash_loan',
    frequency: 'daily',
    method: 'flat',
    termRatePct: 20,
    skipWeekdays: [7],
    fee: { pct: 3 },
    penalty: { pct: 5, graceDays: 3 },
  });
  const guarantors = [{ clientId: friend.clientId, amount: 150_000 }];
  const terms = { clientId, loanTypeId, principal: 300_000, instalmentCount: 30, collateralIds, guarantors };
  const daily = await officer.post('/applications', terms);
  await manager.post(`/applications/${daily.id}/approve`);

  await signInAs(page, 'admin', 'agreement-wording');
  await fill(page, {
    'Terms for credit sales': '1. The goods stay ours until paid for.\n2. Keep them <dry> & whole.',
  });
  await snap(page, 'wording');
  await button(page, 'Save wording').click();
  await expect(text(page, 'Wording saved')).toBeVisible();

  await page.goto(`clients/${clientId}`);
  await button(page, 'New application').click();
  await page.getByRole('radio', { name: 'Credit sale' }).click();
  await button(page, 'Add a deposit, serial number or set instalment').click();
  await page.getByRole('radio', { name: /instalment/i }).click();
  await fill(page, {
    'Item description': 'Sofa',
    'Serial number (optional)': 'SF-2041',
    'Cash price': '60000',
    'Deposit (optional)': '15000',
    'Term in months': '12',
    'Each instalment': '4750',
  });
  await page.getByRole('checkbox', { name: /Motorcycle.*backs 300,000/ }).click();
  await button(page, 'Add guarantor').click();
  await fill(page, { 'Name, phone or ID': 'wasswa', 'Amount guaranteed': '20000' });
  await page.getByRole('radio', { name: /Peter Wasswa/ }).click();
  await snap(page, 'guarantor-client');
  await button(page, 'Add to application').click();
  await button(page, 'Add guarantor').click();
  await page.getByRole('radio', { name: 'Someone else' }).click();
  await fill(page, {
    'Full name': 'Moses Opio',
    Phone: '12',
    'National ID': 'CM7001X',
    'Amount guaranteed': '25000',
  });
  await button(page, 'Add to application').click();
  await expect(page.getByRole('dialog').getByRole('alert').first()).toBeVisible();
  await snap(page, 'guarantor-other');
  await fill(page, { Phone: '0772 555010' });
  await button(page, 'Add to application').click();
  await button(page, 'Remove Moses Opio').scrollIntoViewIfNeeded();
  await snap(page, 'guarantors-field');
  await button(page, 'Submit application').click();
  await expect(shown(page, 'Also applied for')).toBeVisible();
  await shown(page, 'Guarantors').evaluate((title) => title.scrollIntoView({ block: 'center' }));
  await snap(page, 'review-past');
  await expect(page.getByRole('button', { name: /2 loans • backs 345,000.*worth less/ })).toBeVisible();

  const [sale] = (await manager.get('/applications?status=submitted')).items;
  await manager.post(`/applications/${sale.id}/approve`);
  await page.goto(`applications/${sale.id}/disburse`);
  await button(page, 'Hand over goods').click();
  await button(page, 'Yes, start the account').click();
  await expect(button(page, 'Deposit receipt')).toBeVisible();
  const { accountId } = await manager.get(`/applications/${sale.id}`);
  await page.goto(`accounts/${accountId}`);
  await button(page, 'Call Moses Opio').scrollIntoViewIfNeeded();
  await snap(page, 'account-guarantors');
  await button(page, 'Photos of papers').click();
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Choose photo').click();
  await (
    await choosing
  ).setFiles({ name: 'page.png', mimeType: 'image/png', buffer: await page.screenshot() });
  await button(page, 'Attach photo').click();
  await page.getByRole('button', { name: /Signed agreement/ }).click();
  await expect(page.getByRole('img', { name: 'Signed agreement' })).toBeVisible();
  await snap(page, 'attachment');

  await page.goto(`agreements/${daily.id}`);
  const loanPaper = await print(page, 'agreement-daily');
  expect(loanPaper.words).toMatch(
    /Fee.*\sUGX 9,000[^]*5% of what is over 3 days late[^]*Guarantor: Peter Wasswa/,
  );
  expect(loanPaper.pages).toBeLessThanOrEqual(2);

  await officer.post(`/accounts/${accountId}/payments`, {
    id: randomUUID(),
    channel: 'cash',
    amount: 57_000,
  });
  await signInAs(page, await loginFor(lender, { clientId, clientPhone }), `accounts/${accountId}`);
  await button(page, 'Agreement').click();
  await expect(text(page, 'Full price')).toBeVisible();
  await snap(page, 'agreement');
  const salePaper = await print(page, 'agreement-sale');
  expect(salePaper.words).toMatch(/Ruth <b>O’Neil<\/b>[^]*UGX 72,000[^]*Keep them <dry> & whole/);
  expect(salePaper.pages).toBeLessThanOrEqual(2);
  await page.goBack();
  await button(page, 'Clearance letter').click();
  await expect(text(page, /in full\.$/)).toBeVisible();
  await snap(page, 'clearance');
  expect((await print(page, 'clearance')).pages).toBe(1);
});
