import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { expect, type Lender, snap, test } from './support';
import { lendTo } from './support/accounts';
import { button, field, fill, shown } from './support/locators';

const TERMS = { product: 'cash_loan', principal: 1_000_000, termMonths: 4, monthlyRatePct: 5 };

async function expectKept(page: Page, values: Record<string, string>) {
  for (const [label, value] of Object.entries(values)) await expect(field(page, label)).toHaveValue(value);
}

async function addGrace(lender: Lender) {
  const officer = await lender.as('officer');
  const client = await officer.post('/clients', {
    fullName: 'Grace Auma',
    phone: '0772123456',
    nationalId: 'CF880177XKAB',
    dob: '1988-01-07',
    address: 'Plot 4, Kisenyi',
    employer: 'Tailor',
    branchId: (await officer.get('/me')).branchIds[0],
  });
  return { officer, clientId: client.id };
}

test('Acceptance 1: New client', async ({ page, lender, signInAs }) => {
  await signInAs(page, 'officer', 'clients');
  await expect(shown(page, 'Add your first client')).toBeVisible();
  await snap(page, 'clients-empty');
  await button(page, 'Add client').click();
  await fill(page, {
    'Full name': 'Renée Okello',
    Phone: '0772 123456',
    'National ID': 'cf88 0177',
    'Date of birth': '1988-01-07',
  });
  await snap(page, 'client-form');
  await button(page, 'Save client').click();
  await expect(page.getByRole('heading', { name: 'Renée Okello' })).toBeVisible();

  await button(page, 'Edit client').click();
  await fill(page, { 'Employer or business (optional)': 'Fish stall' });
  await button(page, 'Save client').click();
  await expect(shown(page, 'Fish stall')).toBeVisible();
  await page.getByRole('switch', { name: 'Reminder SMS' }).click();
  await expect(page.getByText(/Switched off by staff on 15 Jan 2027/)).toBeVisible();

  await button(page, 'Back').click();
  await expect(shown(page, 'Renée Okello')).toBeVisible();
  await expect(page.getByText('Add your first client')).toHaveCount(0);
  await page.getByRole('searchbox').fill('nobody');
  await expect(shown(page, 'No client found')).toBeVisible();
  await page.getByRole('searchbox').fill('okello renee');
  await expect(shown(page, '+256 772 123456')).toBeVisible();
  expect((await (await lender.as('officer')).get('/clients')).items).toMatchObject([
    { nationalId: 'CF880177' },
  ]);
});

test('Acceptance 2: Schedule preview', async ({ page, lender, signInAs }) => {
  const { officer } = await addGrace(lender);
  await signInAs(page, 'officer', 'add');
  await button(page, 'New application').click();
  await page.getByRole('searchbox').fill('0772');
  await page.getByRole('button', { name: /Grace Auma/ }).click();
  await fill(page, { Principal: '1 000 000', 'Term in months': '4', 'Interest rate per month': '5' });
  await expect(shown(page, 'UGX 1,200,000')).toBeVisible();
  await expect(shown(page, '300,000')).toHaveCount(4);
  await snap(page, 'application-form');

  await page.getByRole('switch', { name: 'Add a bank account' }).click();
  await fill(page, { Bank: 'Sample Bank', 'Account number': '0100 22', 'Name on the account': 'Grace Auma' });
  await button(page, 'Save as draft').click();
  await expect(shown(page, 'Draft')).toBeVisible();
  await button(page, 'Edit application').click();
  await fill(page, { 'Term in months': '6' });
  await button(page, 'Submit application').click();
  await expect(shown(page, 'Waiting for a manager to approve')).toBeVisible();
  expect((await officer.get('/applications')).items).toMatchObject([
    { ...TERMS, termMonths: 6, status: 'submitted', bankAccount: { accountNumber: '0100 22' } },
  ]);
});

test('Acceptance 3: Separate approver', async ({ page, lender, signInAs }) => {
  const { officer, clientId } = await addGrace(lender);
  const own = await (await lender.as('manager')).post('/applications', { ...TERMS, clientId });
  await officer.post('/applications', {
    ...TERMS,
    clientId,
    product: 'credit_sale',
    itemDescription: 'Sewing machine',
    principal: 450_000,
  });
  await signInAs(page, 'manager', 'applications');
  await expect(shown(page, 'Sewing machine')).toBeVisible();
  await snap(page, 'applications');
  await page.getByRole('button', { name: /Cash loan/ }).click();
  await expect(button(page, 'Approve')).toBeDisabled();
  await expect(shown(page, 'Another manager must approve')).toBeVisible();
  await snap(page, 'application-review');

  await button(page, 'Reject').click();
  await fill(page, { Reason: 'Wrong amount' });
  await button(page, 'Reject application').click();
  await expect(shown(page, 'Why it was rejected')).toBeVisible();
  expect((await officer.get(`/applications/${own.id}`)).rejectReason).toBe('Wrong amount');

  await button(page, 'Back').click();
  await page.getByRole('button', { name: /Sewing machine/ }).click();
  await button(page, 'Approve').click();
  await button(page, 'Yes, approve').click();
  await expect(button(page, 'Disburse')).toBeEnabled();
});

test('Acceptance 9: Monthly check limit', async ({ page, context, lender, signInAs }) => {
  const { clientId } = await lendTo(lender, 'Joseph Mugisha');
  await signInAs(page, 'officer', `clients/${clientId}`);
  await expect(button(page, 'Run check')).toBeEnabled();
  await snap(page, 'client');
  await context.setOffline(true);
  await expect(button(page, 'Run check')).toBeDisabled();
  await expect(shown(page, 'Needs a connection').first()).toBeVisible();
  await context.setOffline(false);

  const officer = await lender.as('officer');
  for (let used = 0; used < 19; used++)
    await officer.post(`/clients/${clientId}/checks`, { id: randomUUID(), kind: 'id' });
  await lender.standIn.script({ nextCheck: 'error' });
  await button(page, 'Run check').click();
  await expect(shown(page, 'UGX 5,000')).toBeVisible();
  await button(page, 'Run credit check').click();
  await expect(page.getByText(/Nothing was counted or charged/)).toBeVisible();
  await snap(page, 'run-check');
  await button(page, 'Run credit check').click();

  await expect(
    shown(page, "This month's check limit (20) is reached; it resets on 1 Feb 2027"),
  ).toBeVisible();
  await expect(button(page, 'Run check')).toBeDisabled();
  const { latestCredit } = await officer.get(`/clients/${clientId}/checks`);
  for (const text of [latestCredit.score, latestCredit.band, latestCredit.providerRef])
    await expect(shown(page, String(text))).toBeVisible();
  await shown(page, 'Check history').evaluate((heading) => heading.scrollIntoView({ block: 'center' }));
  await snap(page, 'check-limit');
});

test('Acceptance 10: Plan with no checks', async ({ page, lender, signInAs }) => {
  const { officer, clientId } = await addGrace(lender);
  await officer.post(`/clients/${clientId}/checks`, { id: randomUUID(), kind: 'credit' });
  await signInAs(page, 'admin', 'more');
  await button(page, 'Plan and billing').click();
  await expect(shown(page, 'No included checks')).toBeVisible();
  await snap(page, 'plan');

  await button(page, 'Billing detail').click();
  await expect(shown(page, 'Fee owed')).toBeVisible();
  await snap(page, 'billing-detail');
  await page.getByRole('button', { name: /Grace Auma/ }).click();
  await button(page, 'Waive fee').click();
  await fill(page, { Reason: 'Run by mistake' });
  await button(page, 'Waive UGX 5,000').click();
  await expect(button(page, 'Waive fee')).toHaveCount(0);
  expect((await officer.get(`/clients/${clientId}/checks`)).items[0].feeWaivedReason).toBe('Run by mistake');
});

test('bad input gets a message, keeps what was typed and stores nothing', async ({
  page,
  lender,
  signInAs,
}) => {
  const { officer, clientId } = await addGrace(lender);
  await signInAs(page, 'officer', `new-application?clientId=${clientId}`);
  await page.getByRole('radio', { name: 'Credit sale' }).click();
  const terms = { Principal: '0', 'Term in months': '61', 'Interest rate per month': '31' };
  await fill(page, terms);
  await button(page, 'Submit application').click();
  for (const message of [
    'Describe the item being sold',
    'Enter an amount above 0',
    'Enter a term of 1 to 60 months',
    'Enter a rate of 0 to 30%',
  ]) {
    await expect(shown(page, message)).toBeVisible();
  }
  await expectKept(page, terms);
  await snap(page, 'application-form-errors');

  await page.goto('new-client');
  const person = {
    'Full name': 'Mary Akello',
    Phone: '0701 555999',
    'National ID': 'cf880177xkab',
    'Date of birth': '2030-01-01',
  };
  await fill(page, person);
  await button(page, 'Save client').click();
  await expect(shown(page, 'A date of birth cannot be in the future')).toBeVisible();
  await expectKept(page, person);
  await fill(page, { 'Date of birth': '1990-01-01' });
  await button(page, 'Save client').click();
  await expect(shown(page, 'This national ID is already registered to Grace Auma')).toBeVisible();
  await expectKept(page, { ...person, 'Date of birth': '1990-01-01' });

  expect((await officer.get('/applications')).items).toEqual([]);
  expect((await officer.get('/clients')).items).toHaveLength(1);
});

test('collateral is photographed, linked to an application and seized', async ({
  page,
  lender,
  signInAs,
}) => {
  const { officer, clientId } = await addGrace(lender);
  await signInAs(page, 'manager', `clients/${clientId}`);
  await button(page, 'Add collateral').click();
  await page.getByRole('radio', { name: 'Vehicle' }).click();
  await fill(page, { Description: 'Motorcycle UEX 123A', 'Estimated value': '3,000,000' });
  async function choose(buffer: Buffer) {
    const [chooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      button(page, 'Choose photo').click(),
    ]);
    await chooser.setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
  }
  await choose(Buffer.from('not a picture'));
  // The buttons may be the last thing above the footer, which would hide a refusal under them.
  const refusal = await page.getByText(/This file is not a picture/).boundingBox();
  expect(refusal!.y).toBeLessThan((await button(page, 'Choose photo').boundingBox())!.y);
  const large = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 4000, height: 3000 });
    const pen = Object.assign(canvas.getContext('2d')!, { fillStyle: 'teal' });
    pen.fillRect(0, 0, 4000, 3000);
    return canvas.toDataURL().split(',')[1]!;
  });
  await choose(Buffer.from(large, 'base64'));
  await expect(button(page, 'Remove this photo')).toBeVisible();
  await snap(page, 'collateral-form');
  await button(page, 'Save collateral').click();

  await button(page, 'New application').click();
  await fill(page, { Principal: '800000', 'Term in months': '3', 'Interest rate per month': '2.5' });
  await page.getByRole('checkbox', { name: /Motorcycle/ }).click();
  await button(page, 'Submit application').click();
  await page.getByRole('button', { name: /Motorcycle.*On an application/ }).click();
  await expect(page.getByRole('img', { name: 'Photo of the item' })).toHaveJSProperty('naturalWidth', 1600);
  await snap(page, 'collateral');

  await button(page, 'Seize').click();
  await fill(page, { Reason: 'Court order 12' });
  await button(page, 'Mark as seized').click();
  await expect(button(page, 'Hold again')).toBeVisible();
  await page.goto('collateral');
  await expect(page.getByRole('button', { name: /Motorcycle.*Seized/ })).toBeVisible();
  await snap(page, 'collateral-list');
  expect((await officer.get('/collateral')).items).toMatchObject([
    { custody: 'seized', estimatedValue: 3_000_000 },
  ]);
});

async function addVehicle(page: Page, Description: string) {
  await button(page, 'Add collateral').click();
  await page.getByRole('radio', { name: 'Vehicle' }).click();
  await fill(page, { Description, 'Estimated value': '900000' });
  await button(page, 'Save collateral').click();
}

test('collateral added from an application is linked to it', async ({ page, lender, signInAs }) => {
  const { officer, clientId } = await addGrace(lender);
  await signInAs(page, 'officer', `clients/${clientId}`);
  await button(page, 'New application').click();
  await fill(page, { Principal: '800000', 'Term in months': '3', 'Interest rate per month': '2.5' });
  for (const Description of ['Motorcycle', 'Bicycle']) {
    await addVehicle(page, Description);
    await expect(page.getByRole('checkbox', { name: Description })).toBeChecked();
  }
  await snap(page, 'application-collateral');
  await page.getByRole('checkbox', { name: 'Bicycle' }).click();
  await button(page, 'Submit application').click();
  await expect(page.getByRole('button', { name: /Motorcycle.*On an application/ })).toBeVisible();
  const { items } = await officer.get('/collateral');
  expect(items.filter((item) => item.inUse)).toMatchObject([{ description: 'Motorcycle' }]);
});

test('another item can be added after the answer to the first was lost', async ({
  page,
  lender,
  signInAs,
}) => {
  const { officer, clientId } = await addGrace(lender);
  await signInAs(page, 'officer', `clients/${clientId}`);
  await button(page, 'New application').click();
  await expect(shown(page, 'This client has no collateral to link.')).toBeVisible();
  let sendList = () => {};
  const slowList = new Promise<void>((resolve) => (sendList = resolve));
  await page.route(/\/collateral\?/, (route) => slowList.then(() => route.continue()));
  await page.route(
    '**/collateral',
    async (route) => {
      await route.fetch();
      await route.fulfill({ status: 502, body: 'Bad gateway' });
    },
    { times: 1 },
  );
  await addVehicle(page, 'Motorcycle');
  await expect(page.getByRole('alert').filter({ visible: true }).first()).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Leave').click();
  await addVehicle(page, 'Bicycle');
  sendList();
  for (const name of ['Motorcycle', 'Bicycle'])
    await expect(page.getByRole('checkbox', { name })).toBeChecked();
  expect((await officer.get('/collateral')).items).toHaveLength(2);
});
