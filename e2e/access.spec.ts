import type { Page } from '@playwright/test';
import { expect, type Lender, PASSWORD, PHONES, snap, test } from './support';
import { button, field } from './support/locators';

const tab = (page: Page, name: string) => page.getByRole('tab', { name });

async function trySignIn(page: Page, identifier: string, password: string) {
  await field(page, 'Phone number or e-mail').fill(identifier);
  await field(page, 'Password').fill(password);
  const answered = page.waitForResponse('**/auth/sign-in');
  await button(page, 'Sign in').click();
  await answered;
}

async function readSetupCode(page: Page) {
  await button(page, 'Give setup code').click();
  return page.getByText(/^\d{4}-\d{4}$/).innerText();
}

async function openSetPassword(page: Page, lender: Lender, phone: string, setupCode: string) {
  await button(page, 'First time or forgot password').click();
  await field(page, 'Phone number or e-mail').fill(phone.replace('+256', '0'));
  await field(page, 'Setup code').fill(setupCode);
  const code = await lender.standIn.codeSentBy(phone, () => button(page, 'Continue').click());
  await field(page, 'Security code').fill(code);
}

async function savePassword(page: Page, password: string) {
  await field(page, 'New password').fill(password);
  await button(page, 'Save and sign in').click();
}

async function signOut(page: Page, from = 'More') {
  await tab(page, from).click();
  await button(page, 'Sign out').click();
  await button(page, 'Yes, sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
}

async function addClient(lender: Lender, fullName: string, phone: string, nationalId: string) {
  const officer = await lender.as('officer');
  const [{ id: branchId }] = (await officer.get('/branches')).items;
  const details = { dob: '1990-04-12', address: 'Plot 4, Market Street', employer: 'Produce stall' };
  return officer.post('/clients', { ...details, fullName, phone, nationalId, branchId });
}

test('a manager invites an officer to a new branch, and the audit trail tells the story', async ({
  page,
  lender,
  signInAs,
}) => {
  await signInAs(page, 'manager', 'branches');
  await button(page, 'Add branch').click();
  await field(page, 'Name').fill('Gulu');
  await field(page, 'Code').fill('kla');
  await button(page, 'Save').click();
  await expect(page.getByText('The Kampala branch already uses this code')).toBeVisible();
  await snap(page, 'branch-form');
  await field(page, 'Code').fill('gul');
  await button(page, 'Save').click();
  await expect(page.getByText('GUL', { exact: true })).toBeVisible();
  await snap(page, 'branches');

  await page.goto('staff');
  await button(page, 'Add staff member').click();
  await field(page, 'Full name').fill('Peter Odongo');
  await field(page, 'Phone number').fill('0772 555 010');
  await button(page, 'Save').click();
  await expect(page.getByText('Choose at least one branch')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Gulu' }).click();
  await expect(page.getByRole('switch', { name: 'Active' })).toBeChecked();
  await snap(page, 'staff-form');
  await button(page, 'Save').click();
  await expect(page.getByText('Peter Odongo cannot sign in yet.')).toBeVisible();
  await snap(page, 'staff-member');
  const setupCode = await readSetupCode(page);
  await snap(page, 'setup-code');
  await button(page, 'Done').click();
  await button(page, 'Back').click();
  await expect(page.getByText('No password yet')).toBeVisible();
  await snap(page, 'staff');
  await button(page, 'Back').click();
  await signOut(page);

  await openSetPassword(page, lender, '+256772555010', setupCode);
  await savePassword(page, 'password123');
  await expect(page.getByText('This password is too common.')).toBeVisible();
  await snap(page, 'set-password');
  await savePassword(page, 'mango boda sunrise');
  await tab(page, 'More').click();
  await expect(page.getByText('Loan officer • Harvest Market Credit')).toBeVisible();
  await expect(button(page, 'Staff')).toBeHidden();
  await page.goto('audit');
  await expect(tab(page, 'Home')).toHaveAttribute('aria-selected', 'true');

  await signInAs(page, 'admin', 'audit');
  await expect(page.getByRole('button', { name: /Password chosen.*Peter Odongo/ })).toBeVisible();
  await snap(page, 'audit');
  await button(page, 'Filter by day or person').click();
  await page.getByRole('radio', { name: 'Moses Okello' }).click();
  await snap(page, 'audit-filter');
  await button(page, 'Show entries').click();
  await expect(page.getByText('Password chosen')).toBeHidden();
  await page.getByRole('button', { name: /Staff member added.*Branches: Gulu/ }).click();
  await button(page, 'View all: History').click();
  await expect(page.getByText('Staff member added').filter({ visible: true })).toBeVisible();
  await snap(page, 'history');
});

test('an officer activates a customer, who then changes their number and password', async ({
  page,
  lender,
  signInAs,
  signInByHand,
}) => {
  const client = await addClient(lender, 'Sarah Nambi', '+256772555020', 'CF90012345AB');
  await signInAs(page, 'officer', `clients/${client.id}`);
  const setupCode = await readSetupCode(page);
  await button(page, 'Done').click();
  await button(page, 'Back').click();
  await signOut(page);

  await openSetPassword(page, lender, client.phone, setupCode);
  await savePassword(page, 'matooke for lunch');
  await expect(tab(page, 'Profile')).toBeVisible();
  await expect(tab(page, 'Clients')).toBeHidden();

  await page.goto('change-phone');
  await field(page, 'New phone number').fill('0772 555021');
  await field(page, 'Password').fill('matooke for lunch');
  await snap(page, 'change-phone');
  const code = await lender.standIn.codeSentBy('+256772555021', () => button(page, 'Send code').click());
  await field(page, 'Security code').fill(code);
  await button(page, 'Change my number').click();
  await expect(page.getByText('Your number is now +256 772 555021')).toBeVisible();

  await page.goto('change-password');
  await field(page, 'Current password').fill('not my password');
  await field(page, 'New password').fill('rolex with two eggs');
  await button(page, 'Save password').click();
  await expect(page.getByText('Incorrect details')).toBeVisible();
  await snap(page, 'change-password');
  await field(page, 'Current password').fill('matooke for lunch');
  await button(page, 'Save password').click();
  await expect(page.getByText('Password changed')).toBeVisible();
  await signOut(page, 'Profile');
  await signInByHand(page, { phone: '+256772555021', password: 'rolex with two eggs' });
  await expect(tab(page, 'Profile')).toBeVisible();
});

test('five wrong passwords lock sign-in, and a setup code recovers the password afterwards', async ({
  page,
  lender,
}) => {
  await page.goto('');
  await expect(button(page, 'Open the demo phone')).toBeVisible();
  await expect(page.getByText('Grace Namukasa')).toBeHidden();
  await snap(page, 'sign-in');
  for (let tries = 0; tries < 4; tries++) {
    await trySignIn(page, '0700 000004', 'a forgotten password');
    await expect(page.getByText('Incorrect details', { exact: true })).toBeVisible();
  }
  await trySignIn(page, '0700 000004', 'a forgotten password');
  await expect(page.getByText(/Try again in 15 minutes, at \d\d:\d\d/)).toBeVisible();
  await snap(page, 'sign-in-locked');
  await button(page, 'Go back').click();
  await expect(field(page, 'Password')).toHaveValue('');

  const manager = await lender.as('manager');
  const officer = (await manager.get('/staff')).items.find(
    ({ phone }: { phone: string }) => phone === PHONES.officer,
  );
  const { setupCode } = await manager.post(`/staff/${officer.id}/setup-code`);
  await lender.standIn.setClock('2027-01-15T05:20:00Z');
  await openSetPassword(page, lender, PHONES.officer, setupCode);
  await savePassword(page, 'remembered this time');
  await expect(tab(page, 'Clients')).toBeVisible();
});

test('nothing of one person is left for the next, and a deactivated officer is sent to Sign in', async ({
  page,
  lender,
  signInByHand,
}) => {
  await addClient(lender, 'Sarah Nambi', '+256772555020', 'CF90012345AB');
  // The officer's name would prove nothing, because the demo's Sign in screen lists it.
  const { id: officerId } = await (await lender.as('officer')).get('/me');
  await signInByHand(page, 'officer');
  await tab(page, 'Clients').click();
  await expect(page.getByText('Sarah Nambi')).toBeVisible();
  await page.goto('devices');
  await expect(page.getByText('This device')).toBeVisible();
  await snap(page, 'devices');
  await button(page, 'Sign out there').click();
  await expect(button(page, 'Sign out there')).toBeHidden();
  await button(page, 'Back').click();
  const stored = () => page.evaluate(() => JSON.stringify([{ ...sessionStorage }, { ...localStorage }]));
  await expect.poll(stored).toContain(officerId);
  await signOut(page);
  await expect.poll(stored).not.toMatch(new RegExp(`Sarah|${officerId}|"token"`));

  const pick = () => page.getByRole('button', { name: /Olivia Kyomugisha/ }).click();
  await field(page, 'Security code').fill(await lender.standIn.codeSentBy(PHONES.otherOfficer, pick));
  await expect(page.getByRole('button', { name: /Send a new code in \d+ s/ })).toBeDisabled();
  await snap(page, 'code');
  await button(page, 'Continue').click();
  await tab(page, 'Clients').click();
  await expect(page.getByText('Add your first client').first()).toBeVisible();
  await expect(page.getByText('Sarah Nambi')).toHaveCount(0);

  const { id } = await (await lender.as('otherOfficer')).get('/me');
  await (await lender.as('manager')).patch(`/staff/${id}`, { active: false });
  await tab(page, 'Accounts').click();
  await expect(page.getByText('Your session has ended. Sign in again.')).toBeVisible();
  await trySignIn(page, PHONES.otherOfficer, PASSWORD);
  await expect(page.getByText('Incorrect details', { exact: true })).toBeVisible();
});

test('a sign-in left at the code does not keep the password', async ({ page }) => {
  await page.goto('');
  await trySignIn(page, PHONES.officer, PASSWORD);
  await button(page, 'Back').click();
  await expect(field(page, 'Phone number or e-mail')).toHaveValue(PHONES.officer);
  await expect(field(page, 'Password')).toHaveValue('');
});

test('a tab that nobody uses for 30 minutes signs out, unless its session is kept', async ({
  page,
  lender,
  signInByHand,
}) => {
  await page.clock.install();
  await signInByHand(page, 'officer');
  for (const name of ['Clients', 'More']) {
    await page.clock.fastForward('20:00');
    await tab(page, name).click();
  }
  const token = await page.evaluate(() => sessionStorage.getItem('token'));
  await page.clock.fastForward('31:00');
  await expect(page.getByText('Your session has ended. Sign in again.')).toBeVisible();
  const headers = { authorization: `Bearer ${token}` };
  await expect.poll(async () => (await fetch(`${lender.url}/me`, { headers })).status).toBe(401);

  await field(page, 'Security code').fill(
    await lender.standIn.codeSentBy(PHONES.officer, () => trySignIn(page, PHONES.officer, PASSWORD)),
  );
  await page.getByRole('switch', { name: 'Keep me signed in' }).click();
  await button(page, 'Continue').click();
  await tab(page, 'Clients').click();
  await page.clock.fastForward('31:00');
  await tab(page, 'More').click();
  await expect(button(page, 'Sign out')).toBeVisible();
});

test('a role change asks for the password again without losing the form', async ({
  page,
  lender,
  signInAs,
}) => {
  await signInAs(page, 'admin', 'staff');
  await page.getByRole('button', { name: /Oliver Ssemwanga/ }).click();
  await lender.standIn.setClock('2027-01-15T05:20:00Z');
  await page.getByRole('radio', { name: 'Manager' }).click();
  await button(page, 'Save').click();
  await field(page, 'Password').fill('a wrong one');
  await button(page, 'Continue').click();
  await expect(page.getByText('Incorrect details')).toBeVisible();
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Continue').click();
  await expect(page.getByRole('button', { name: /Oliver Ssemwanga.*Manager/ })).toBeVisible();
});

test('a manager who becomes an officer gets the only branch, as the form shows', async ({
  page,
  lender,
  signInAs,
}) => {
  const admin = await lender.as('admin');
  const [, closed] = (await admin.get('/branches')).items;
  await admin.patch(`/branches/${closed.id}`, { active: false });
  await signInAs(page, 'admin', 'staff');
  await page.getByRole('button', { name: /Moses Okello/ }).click();
  await page.getByRole('radio', { name: 'Loan officer' }).click();
  await expect(page.getByRole('checkbox', { name: 'Kampala' })).toBeChecked();
  await button(page, 'Save').click();
  await expect(page.getByRole('button', { name: /Moses Okello.*Loan officer • Kampala/ })).toBeVisible();
});

test('two customers with one phone and one password choose after the code', async ({ page, lender }) => {
  const [phone, password] = ['+256772555030', 'our family secret'];
  for (const [name, nationalId] of Object.entries({
    'Joseph Mugisha': 'CM80011111AA',
    'Mary Mugisha': 'CF82022222BB',
  })) {
    const { id } = await addClient(lender, name, phone, nationalId);
    const officer = await lender.as('officer');
    const { setupCode } = await officer.post(`/clients/${id}/setup-code`);
    let challenge = {};
    const code = await lender.standIn.codeSentBy(phone, async () => {
      challenge = await officer.post('/auth/activate', { identifier: phone, setupCode });
    });
    await officer.post('/auth/set-password', { ...challenge, code, password });
  }

  await page.goto('');
  await field(page, 'Security code').fill(
    await lender.standIn.codeSentBy(phone, () => trySignIn(page, phone, password)),
  );
  await button(page, 'Continue').click();
  await page.getByRole('radio', { name: /Mary Mugisha/ }).click();
  await field(page, 'Last 4 characters of your national ID').fill('22bb');
  await snap(page, 'choose-login');
  await button(page, 'Continue').click();
  await tab(page, 'Profile').click();
  await expect(page.getByText('Mary Mugisha').filter({ visible: true }).first()).toBeVisible();
});

test.describe('a live server with an empty database', () => {
  test.use({ lenderOptions: { kind: 'live' } });

  test('is set up from its printed link, and shows codes to its operator', async ({ page, lender }) => {
    await page.goto('');
    await expect(page.getByText('This server is not set up yet')).toBeVisible();
    const [link] = /http\S+\/app\/setup\S+/.exec(lender.output())!;
    await page.goto(link);
    await field(page, 'Organization name').fill('Tumaini Sacco');
    await field(page, 'Country').fill('ken');
    await snap(page, 'first-run');
    await page.getByRole('radio', { name: 'Kenya' }).click();
    await expect(field(page, 'Currency')).toHaveValue('Kenyan Shilling (KES)');
    await expect(field(page, 'Time zone')).toHaveValue('Africa/Nairobi');
    await field(page, 'Your full name').fill('Wanjiku Kamau');
    await field(page, 'Your phone number').fill('0712 345678');
    await field(page, 'New password').fill('chai na mandazi');
    await expect(page.getByText('Lending takes two people')).toBeVisible();
    // On a slow line the spent link would be read again before the session opens.
    await page.route('**/me', (route) => setTimeout(() => route.continue(), 500), { times: 1 });
    const linkReads: string[] = [];
    page.on('request', (request) => request.url().includes('/setup?') && linkReads.push(request.url()));
    await button(page, 'Create and sign in').click();
    await button(page, 'Skip: Add loan types').click();
    await expect(button(page, /^Skip: /)).toHaveCount(4);
    await snap(page, 'checklist');
    await button(page, 'See why').click();
    await expect(page.getByText('Set SMS_SENDER_FILE or SMS_URL.')).toBeVisible();
    await snap(page, 'system');
    await button(page, 'Back').click();
    await tab(page, 'More').click();
    await expect(page.getByText('Administrator • Tumaini Sacco')).toBeVisible();
    expect(linkReads).toEqual([]);
    await signOut(page);

    await page.goto(link);
    await expect(page.getByText('This set-up link no longer works.')).toBeVisible();
    await button(page, 'Go to sign in').click();
    await trySignIn(page, '0712345678', 'chai na mandazi');
    await expect(page.getByText('No SMS will come')).toBeVisible();
    await snap(page, 'code-without-sender');
    const [, code = ''] = /To \+254712345678 .* is (\d{6})/.exec((await lender.run('messages')).output)!;
    await field(page, 'Security code').fill(code);
    await button(page, 'Continue').click();
    await expect(tab(page, 'Clients')).toBeVisible();
    expect(lender.output()).not.toMatch(new RegExp(`\\b${code}\\b|mandazi`));

    await page.goto('staff');
    await expect(page.getByText('Wanjiku Kamau')).toBeVisible();
    await button(page, 'Add staff member').click();
    await field(page, 'Full name').fill('Otieno Ouma');
    await field(page, 'Phone number').fill('0712 345679');
    await expect(page.getByText('Branches', { exact: true })).toBeHidden();
    await snap(page, 'first-officer');
    await button(page, 'Save').click();
    await expect(page.getByText('Otieno Ouma cannot sign in yet.')).toBeVisible();
  });
});
