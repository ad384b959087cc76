import { randomUUID } from 'node:crypto';
import { expect, type Lender, snap, test } from './support';
import { loginFor } from './support/accounts';
import { button, fill, shown, text } from './support/locators';

/** Each has had this much in deposits since before 2026. */
async function membersOf(lender: Lender, deposits: Record<string, number>) {
  const [admin, officer] = [await lender.as('admin'), await lender.as('officer')];
  await admin.patch('/organization', { savingsOn: true });
  const [branchId] = (await officer.get('/me')).branchIds;
  const members = [];
  for (const [index, [fullName, amount]] of Object.entries(deposits).entries()) {
    const person = {
      fullName,
      phone: `077400000${index}`,
      nationalId: fullName,
      dob: '1980-02-02',
      branchId,
    };
    const { id, phone } = await officer.post('/clients', person);
    await officer.post(`/clients/${id}/membership`, {});
    const payment = { id: randomUUID(), channel: 'cash', amount, paidOn: '2025-12-20' };
    await officer.post(`/clients/${id}/pots/deposits/payments`, payment);
    members.push({ clientId: id, clientPhone: phone });
  }
  return members;
}

test('guarantors agree to a loan against deposits, which are taken when it defaults', async ({
  page,
  lender,
  signInAs,
}) => {
  test.slow();
  const [borrower, ann, ben] = await membersOf(lender, {
    'Grace Auma': 50_000,
    'Ann Nambi': 80_000,
    'Ben Okot': 40_000,
  });
  const [admin, officer, manager] = [
    await lender.as('admin'),
    await lender.as('officer'),
    await lender.as('manager'),
  ];
  const type = {
    name: 'Members',
    product: 'cash_loan',
    frequency: 'monthly',
    method: 'flat',
    monthlyRatePct: 1,
  };
  const { id: loanTypeId } = await admin.post('/loan-types', { ...type, savingsMultiple: 3 });
  const { id } = await officer.post('/applications', {
    clientId: borrower!.clientId,
    loanTypeId,
    principal: 150_000,
    instalmentCount: 6,
    guarantors: [
      { clientId: ann!.clientId, amount: 60_000 },
      { clientId: ben!.clientId, amount: 40_000 },
    ],
  });

  const annsLogin = await loginFor(lender, ann!);
  await signInAs(page, annsLogin);
  await expect(text(page, 'Grace Auma asks you to be a guarantor')).toBeVisible();
  await snap(page, 'guarantee-request');
  await button(page, 'Agree').click();
  await button(page, 'Yes, I agree').click();
  await expect(text(page, 'You agreed to guarantee Grace Auma')).toBeVisible();

  await signInAs(page, 'manager', `applications/${id}`);
  await expect(text(page, /^Ben Okot has yet to agree/)).toBeVisible();
  await snap(page, 'guarantee-awaited');
  await button(page, 'Record signature').click();
  await button(page, 'Yes, I have their signature').click();
  await expect(text(page, 'Signed')).toBeVisible();
  await button(page, 'Approve').click();
  await button(page, 'Yes, approve').click();
  await expect(button(page, 'Disburse')).toBeVisible();
  const cash = { id: randomUUID(), channel: 'cash', net: 150_000, confirmBy: 'staff' };
  const { accountId } = await manager.post(`/applications/${id}/disburse`, cash);
  await officer.post(`/accounts/${accountId}/payments`, {
    id: randomUUID(),
    channel: 'cash',
    amount: 79_500,
  });
  await officer.post(`/accounts/${accountId}/default`, { reason: 'Left town' });

  await signInAs(page, annsLogin);
  await expect(text(page, '30,000 is locked')).toBeVisible();
  await expect(text(page, 'UGX 240,000')).toBeVisible();
  await snap(page, 'member-guarantees');

  await signInAs(page, 'manager', `accounts/${accountId}`);
  await button(page, 'Take deposits').scrollIntoViewIfNeeded();
  await snap(page, 'cover-frozen');
  await button(page, 'Take deposits').click();
  await fill(page, { Reason: 'Three months unpaid' });
  await snap(page, 'cover-take');
  await button(page, 'Take UGX 79,500').click();
  await expect(text(page, 'Guarantor, 17,700 taken')).toBeVisible();
});

test('a pool is declared, posted by a second manager and shared out in cash', async ({
  page,
  lender,
  signInAs,
}) => {
  test.slow();
  await membersOf(lender, { 'Ann Nambi': 100_000, 'Ben Okot': 200_000, 'Grace Auma': 400_000 });
  await signInAs(page, 'admin', 'more');
  await text(page, 'Dividends').click();
  await button(page, 'Declare a return').last().click();
  await page.getByRole('radio', { name: 'Deposits' }).click();
  await page.getByRole('radio', { name: 'A sum to share' }).click();
  await button(page, "See each member's figure").click();
  await expect(text(page, 'Enter the sum to share')).toBeVisible();
  await fill(page, { 'Sum to share': '100000', 'Tax withheld (optional)': '5' });
  await snap(page, 'return-form');
  await button(page, "See each member's figure").click();
  await expect(text(page, 'after 714 tax')).toBeVisible();
  await expect(button(page, 'Post')).toBeDisabled();
  await snap(page, 'return-declared');

  await signInAs(page, 'manager', 'returns');
  await expect(text(page, 'Waiting to be posted')).toBeVisible();
  await snap(page, 'returns');
  await text(page, 'Jan 2026 to Dec 2026').click();
  await button(page, 'Post').click();
  await button(page, 'Yes, post it').click();
  await button(page, 'Share out in cash').click();
  await button(page, 'Ask for UGX 795,000').click();
  await button(page, 'Yes, ask for it').click();
  await expect(shown(page, 'Waiting')).toHaveCount(3);

  await signInAs(page, 'admin', new URL(page.url()).pathname.replace('/app/', ''));
  await expect(button(page, 'Pay UGX 795,000')).toBeVisible();
  await snap(page, 'share-out');
  await button(page, 'Pay UGX 795,000').click();
  await button(page, 'Yes, all paid').click();
  await expect(text(page, 'Everyone has been paid.')).toBeVisible();

  await page.goto(page.url().replace('/share-out', ''));
  await button(page, 'Reverse').click();
  await fill(page, { Reason: 'Wrong sum' });
  await button(page, 'Reverse it').click();
  await expect(text(page, /and 2 more no longer have the money/)).toBeVisible();
  await snap(page, 'return-not-reversed');
});

test("a cooperative's year, from its members' sheet to a balance sheet that agrees with their statements", async ({
  page,
  lender,
  signInAs,
}) => {
  test.slow();
  const admin = await lender.as('admin');
  await admin.patch('/organization', { savingsOn: true });
  const type = { name: 'Members', product: 'cash_loan', frequency: 'monthly', method: 'flat' };
  await admin.post('/loan-types', { ...type, monthlyRatePct: 1, savingsMultiple: 3 });
  const choose = (name: string | RegExp) => page.getByRole('radio', { name }).click();
  async function upload(label: string, lines: string[]) {
    const chooser = page.waitForEvent('filechooser');
    await button(page, label).click();
    await (
      await chooser
    ).setFiles({ name: 'list.csv', mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n')) });
  }

  await signInAs(page, 'admin', 'import');
  await upload('Choose a file', [
    'Member no,Full name,Phone,National ID,Date of birth,Branch,Shares,Deposits,Savings,Savings as at',
    'M01,Grace Auma,0774000001,CF8001,1980-02-02,Kampala,20000,45000,0,2025-12-31',
    'M02,Ann Nambi,0774000002,,,Kampala,30000,120000,8000,2025-12-31',
    'M03,Ben Okot,0774000003,,,Kampala,50000,40000,60000,2025-12-31',
  ]);
  await expect(button(page, 'Import 3 members')).toBeVisible();
  await snap(page, 'cooperative-import');
  await button(page, 'Import 3 members').click();
  await expect(text(page, /^Imported 3 members/)).toBeVisible();
  const { items: members } = await admin.get('/members');
  const [grace, ann, ben] = ['M01', 'M02', 'M03'].map(
    (no) => members.find(({ memberNo }) => memberNo === no).id,
  );

  await signInAs(page, 'officer', 'new-batch');
  await upload('Read a file', [
    'Member no,Name,Deducted',
    'M01,Auma,5000',
    'M02,Nambi,10000',
    'M03,Okot,3000',
  ]);
  await choose('Bank transfer');
  await page.getByRole('textbox', { name: 'Total received' }).fill('18,000');
  await page.getByRole('textbox', { name: 'Reference' }).fill('PAYROLL-JAN');
  await snap(page, 'cooperative-payroll');
  await button(page, 'Post the batch').click();
  await expect(page.getByRole('heading', { name: 'Batch', exact: true })).toBeVisible();

  await page.goto(`new-application?clientId=${grace}`);
  await choose('Members');
  await fill(page, { Principal: '150,000' });
  await page.getByRole('textbox', { name: /^(Term in months|Number of)/ }).fill('6');
  await button(page, 'Add guarantor').click();
  await fill(page, { 'Name, phone or ID': 'nambi', 'Amount guaranteed': '100,000' });
  await choose(/Ann Nambi/);
  await page.getByRole('switch', { name: 'They have signed' }).click();
  await button(page, 'Add to application').click();
  await button(page, 'Submit application').click();
  await expect(text(page, 'Waiting for a manager to approve')).toBeVisible();
  const application = page.url().split('/').at(-1);

  await page.goto(`members/${ben}/pots/savings/withdraw`);
  await fill(page, { Amount: '25,000' });
  await choose('Cash');
  await button(page, 'Continue').click();
  await button(page, 'Ask for UGX 25,000').click();
  await expect(button(page, 'Cancel this request')).toBeVisible();

  await signInAs(page, 'manager', `applications/${application}`);
  for (const step of ['Approve', 'Yes, approve', 'Disburse']) await button(page, step).click();
  await choose('Cash');
  for (const step of ['Pay out UGX 150,000', 'Yes, start the loan']) await button(page, step).click();
  await expect(button(page, 'Open account')).toBeVisible();

  await page.goto('requests');
  await text(page, 'Ben Okot').click();
  await button(page, 'Pay out UGX 25,000').click();
  await expect.poll(async () => (await admin.get(`/clients/${ben}/pots`)).savings).toBe(35_000);

  await page.goto('new-return');
  await choose('Shares');
  await fill(page, { 'Rate for a year': '13', 'Tax withheld (optional)': '5' });
  await button(page, "See each member's figure").click();
  await expect(text(page, 'after 130 tax')).toBeVisible();
  await signInAs(page, 'admin', new URL(page.url()).pathname.replace('/app/', ''));
  for (const step of ['Post', 'Yes, post it']) await button(page, step).click();
  await expect(text(page, 'Posted')).toBeVisible();
  await snap(page, 'cooperative-dividend');

  const expected = {
    Shares: [20_000, 30_000, 50_000],
    Deposits: [50_000, 130_000, 43_000],
    Savings: [2470, 11_705, 41_175],
  };
  for (const [pot, balances] of Object.entries(expected)) {
    for (const [index, id] of [grace, ann, ben].entries()) {
      await page.goto(`members/${id}/pots/${pot.toLowerCase()}`);
      const newest = text(page, /^Balance [\d,]+$/);
      await expect(newest).toHaveText(`Balance ${balances[index]!.toLocaleString('en')}`);
      if (id === ann && pot === 'Deposits') await expect(text(page, 'UGX 100,000')).toBeVisible();
      if (id !== grace && pot !== 'Shares') await snap(page, `cooperative-${pot.toLowerCase()}-${index}`);
    }
  }
  await page.goto('books');
  await choose('Balance sheet');
  for (const [pot, balances] of Object.entries(expected)) {
    const total = balances.reduce((sum, balance) => sum + balance).toLocaleString('en');
    await expect(button(page, new RegExp(`${pot} UGX ${total}$`, 'i'))).toBeAttached();
  }
  await text(page, 'What you owe').evaluate((title) => title.scrollIntoView());
  await snap(page, 'cooperative-balance-sheet');
});
