import type { Page } from '@playwright/test';
import { expect, type Lender, PASSWORD, PHONES, snap, test } from './support';
import { approveFor, lendTo } from './support/accounts';
import { button, field, fill, text } from './support/locators';

const TERMS = { product: 'cash_loan', principal: 1_000_000, termMonths: 4, monthlyRatePct: 5 };

/** The next such write reaches the server, and its reply does not come back. */
function loseReply(page: Page, url: string) {
  let lost = false;
  return page.route(url, async (route) => {
    if (lost || route.request().method() === 'GET') return route.fallback();
    lost = true;
    await route.fetch();
    await route.abort();
  });
}

async function clientWithLorry(lender: Lender) {
  const { clientId } = await approveFor(lender, 'Grace Nakato');
  const lorry = { clientId, type: 'vehicle', description: 'Lorry', estimatedValue: 9_000_000 };
  return { clientId, item: await (await lender.as('officer')).post('/collateral', lorry) };
}

test("an open form or decision never undoes someone else's change", async ({ page, lender, signInAs }) => {
  const { clientId, item } = await clientWithLorry(lender);
  const [officer, admin] = [await lender.as('officer'), await lender.as('admin')];
  const application = `/applications/${(await officer.post('/applications', { ...TERMS, clientId })).id}`;
  const branch = `/branches/${(await officer.get('/me')).branchIds[0]}`;

  async function editBeside(path: string, typed: Record<string, string>, theirs: object, save: string) {
    await fill(page, typed);
    await admin.patch(path, theirs);
    const answered = page.waitForResponse((reply) => reply.request().method() === 'PATCH');
    await button(page, save).click();
    await answered;
  }

  await signInAs(page, 'admin', `${application}/edit`);
  const cut = { principal: 600_000, monthlyRatePct: 8 };
  await editBeside(application, { 'Term in months': '6' }, cut, 'Submit application');
  expect(await admin.get(application)).toMatchObject({ ...cut, termMonths: 6 });

  await page.goto(branch.slice(1));
  await editBeside(branch, { Name: 'Kampala Central' }, { active: false }, 'Save');
  expect(await admin.get(branch)).toMatchObject({ name: 'Kampala Central', active: false });
  await admin.patch(branch, { active: true });

  await page.goto('organization');
  await editBeside('/organization', { Name: 'Harvest' }, { bankAccountNumber: '777' }, 'Save organization');
  expect((await admin.get('/me')).organization).toMatchObject({ name: 'Harvest', bankAccountNumber: '777' });

  const collateral = `/collateral/${item.id}`;
  await page.goto(`collateral/${item.id}/edit`);
  const typed = { Description: 'Blue lorry', 'Estimated value': '8,000,000' };
  await editBeside(collateral, typed, { estimatedValue: 5_000_000 }, 'Save collateral');
  await expect(text(page, /Someone changed this while you were editing/)).toBeVisible();
  await expect(field(page, 'Estimated value')).toHaveValue('5,000,000');
  await snap(page, 'changed-while-editing');
  await button(page, 'Save collateral').click();
  await expect(text(page, 'Collateral saved')).toBeVisible();
  expect(await admin.get(collateral)).toMatchObject({ description: 'Blue lorry', estimatedValue: 5_000_000 });

  await signInAs(page, 'manager', application);
  await button(page, 'Reject').click();
  await field(page, 'Reason').fill('Too much for this stall');
  await officer.patch(application, { principal: 200_000 });
  await button(page, 'Reject application').click();
  await expect(text(page, /This changed after you opened it/)).toBeVisible();
  await snap(page, 'changed-before-deciding');
  expect(await admin.get(application)).toMatchObject({ status: 'submitted', rejectReason: null });
});

test('a screen that is left open follows the figures, a lost branch and a deactivation', async ({
  page,
  lender,
  signInAs,
}) => {
  const account = await lendTo(lender, 'Grace Nakato');
  const [officer, manager] = [await lender.as('officer'), await lender.as('manager')];
  const self = `/staff/${(await officer.get('/me')).id}`;
  const [kampala, other] = (await manager.get('/branches')).items.sort(({ id }: { id: string }) =>
    id === account.branchId ? -1 : 1,
  );
  await manager.patch(self, { branchIds: [kampala.id, other.id] });
  await page.clock.install();
  await signInAs(page, 'officer');
  await expect(text(page, /Collections today/)).toBeVisible();
  await page.waitForLoadState('networkidle');
  await manager.post(`/accounts/${account.id}/payments`, {
    id: crypto.randomUUID(),
    channel: 'cash',
    amount: 77_000,
  });
  await page.clock.fastForward(50_000);
  await expect(text(page, /77,000/)).toBeVisible();

  await page.getByRole('tab', { name: 'Clients' }).click();
  await page.getByRole('radio', { name: other.name }).click();
  await expect(text(page, 'No clients in this branch yet')).toBeVisible();
  await manager.patch(self, { branchIds: [kampala.id] });
  await page.clock.fastForward(50_000);
  await button(page, /Grace Nakato.*Fruit stall/).click();
  await expect(button(page, 'Give setup code')).toBeVisible();

  await page.waitForLoadState('networkidle');
  await manager.patch(self, { active: false });
  await page.clock.fastForward(50_000);
  await expect(text(page, 'Your session has ended. Sign in again.')).toBeVisible();
});

test('after a lost reply, a changed retry saves what the form shows, once', async ({
  page,
  lender,
  signInAs,
}) => {
  const { clientId, item } = await clientWithLorry(lender);
  await signInAs(page, 'officer', `new-application?clientId=${clientId}`);
  await fill(page, { Principal: '500,000', 'Term in months': '3', 'Interest rate per month': '5' });
  await loseReply(page, '**/applications');
  await button(page, 'Save as draft').click();
  await expect(text(page, /It may already be saved/)).toBeVisible();
  await snap(page, 'lost-reply');
  await page.getByRole('checkbox', { name: /Lorry/ }).click();
  await button(page, 'Submit application').click();
  await expect(text(page, 'Application submitted')).toBeVisible();
  const officer = await lender.as('officer');
  const { items } = await officer.get(`/applications?clientId=${clientId}`);
  expect(items).toMatchObject([{ principal: 500_000, status: 'submitted' }, { status: 'approved' }]);
  expect((await officer.get(`/applications/${items[0].id}`)).collateralIds).toEqual([item.id]);

  await page.goto('change-password');
  await fill(page, { 'Current password': PASSWORD, 'New password': 'rolex with two eggs' });
  await loseReply(page, '**/auth/change-password');
  await button(page, 'Save password').click();
  await expect(text(page, /It may already be saved/)).toBeVisible();
  await button(page, 'Save password').click();
  await expect(text(page, 'Password changed')).toBeVisible();
});

test('a new colleague is warned of at each step, and told when no code went or a reply was lost', async ({
  page,
  lender,
  signInAs,
}) => {
  await signInAs(page, 'manager', 'staff/new');
  await fill(page, { 'Full name': 'Peter Odongo', 'Phone number': PHONES.officer });
  await page.getByRole('checkbox', { name: 'Kampala' }).click();
  await button(page, 'Save').click();
  await expect(text(page, 'Oliver Ssemwanga has this number')).toBeVisible();
  await snap(page, 'shared-number');
  await button(page, 'Change it').click();
  const phone = '+256772555010';
  await field(page, 'Phone number').fill(phone);
  await button(page, 'Save').click();
  await button(page, 'Give setup code').click();
  await button(page, 'Done').click();
  await button(page, 'Give setup code').click();
  await button(page, 'Yes, replace it').click();
  const setupCode = await page.getByText(/^\d{4}-\d{4}$/).innerText();

  await page.evaluate(() => sessionStorage.clear());
  await page.goto('activate');
  await fill(page, { 'Phone number or e-mail': phone, 'Setup code': setupCode });
  await lender.standIn.script({ smsDown: true });
  await button(page, 'Continue').click();
  await expect(text(page, 'The code was not sent')).toBeVisible({ timeout: 15_000 });
  await snap(page, 'code-not-sent');
  const code = await lender.standIn.codeSentBy(phone, async () => {
    await lender.standIn.script({ smsDown: false });
    await lender.standIn.setClock('2027-01-15T05:04:00Z');
  });
  await expect(text(page, /We sent 6 digits/)).toBeVisible({ timeout: 15_000 });

  await fill(page, { 'Security code': code, 'New password': 'mango boda sunrise' });
  await loseReply(page, '**/auth/set-password');
  await button(page, 'Save and sign in').click();
  await expect(text(page, 'It may be saved')).toBeVisible();
  await button(page, 'Save and sign in').click();
  await snap(page, 'password-may-be-saved');
  await button(page, 'Go to sign in').click();
  await expect(button(page, 'Sign in')).toBeVisible();
});
