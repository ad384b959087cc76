import { randomUUID } from 'node:crypto';
import { expect, type Lender, snap, test } from './support';
import { button, fill, shown, text } from './support/locators';

const TERMS = { product: 'cash_loan', principal: 1_000_000, termMonths: 4, monthlyRatePct: 5 };
const TYPED_TERMS = { Principal: '800000', 'Term in months': '3', 'Interest rate per month': '2' };

async function deskOf(lender: Lender) {
  const [officer, manager] = [await lender.as('officer'), await lender.as('manager')];
  const [branchId] = (await officer.get('/me')).branchIds;
  const addClient = (fullName: string, more = {}) =>
    manager.post('/clients', {
      fullName,
      phone: '0772123456',
      nationalId: fullName,
      dob: '1988-01-07',
      branchId,
      ...more,
    });
  async function approve(terms: object) {
    const { id } = await officer.post('/applications', { ...TERMS, ...terms });
    return manager.post(`/applications/${id}/approve`);
  }
  return { officer, manager, branchId, addClient, approve };
}

test('a review shows what was checked and what has changed, and ends in a rejection', async ({
  page,
  lender,
  signInAs,
}) => {
  const { officer, manager, branchId, addClient, approve } = await deskOf(lender);
  const { id: clientId } = await addClient('Grace Auma');
  const other = (await manager.get('/branches')).items.find(({ id }) => id !== branchId);
  const elsewhere = await addClient('Peter Okot', { branchId: other.id });
  await manager.post('/applications', { ...TERMS, clientId: elsewhere.id });
  await approve({ clientId });

  await signInAs(page, 'manager', `clients/${clientId}`);
  await lender.standIn.script({ nextCheck: 'fail' });
  await button(page, 'Run check').click();
  await page.getByRole('radio', { name: 'ID check' }).click();
  await button(page, 'Run ID check').click();
  await expect(shown(page, 'ID check did not pass')).toBeVisible();
  for (let count = 0; count < 5; count++)
    await officer.post(`/clients/${clientId}/checks`, { id: randomUUID(), kind: 'credit' });
  await officer.patch(`/clients/${clientId}`, { dob: '1989-01-07' });

  await page.goto('./');
  await page.getByRole('radio', { name: (await manager.get(`/branches/${branchId}`)).name }).click();
  await page.getByRole('button', { name: /Applications to review\D*1/ }).click();
  await expect(shown(page, 'Grace Auma')).toBeVisible();
  await expect(shown(page, 'Peter Okot')).toHaveCount(0);
  await page.getByRole('searchbox').fill('peter');
  await expect(shown(page, 'No application matches')).toBeVisible();
  await page.getByRole('searchbox').fill('auma');
  await shown(page, 'Grace Auma').click();
  await expect(shown(page, 'Did not pass, on other details')).toBeVisible();
  await shown(page, 'The latest ID check did not pass.').evaluate((line) =>
    line.scrollIntoView({ block: 'center' }),
  );
  await snap(page, 'review-other-details');

  await button(page, 'Approve').click();
  await button(page, 'Yes, approve').click();
  await expect(button(page, 'Disburse')).toBeVisible();
  await button(page, 'Reject').click();
  await fill(page, { Reason: 'Walked away' });
  await button(page, 'Reject application').click();
  await expect(shown(page, 'Why it was rejected')).toBeVisible();
});

test('an officer adds the applicant on the way, applies and withdraws', async ({
  page,
  lender,
  signInAs,
}) => {
  const { officer, manager, branchId } = await deskOf(lender);
  await signInAs(page, 'officer', 'new-application');
  await button(page, 'Add client').click();
  await fill(page, {
    'Full name': 'Mary Akello',
    Phone: '0414 123456',
    'National ID': 'CF1',
    'Date of birth': '1990-01-01',
  });
  await button(page, 'Save client').click();
  await expect(shown(page, 'This is a landline. Enter a mobile number.')).toBeVisible();
  await expect(shown(page, 'Branch')).toHaveCount(0);
  await fill(page, { Phone: '0701 555999' });
  await button(page, 'Save client').click();

  await page.getByRole('radio', { name: 'Credit sale' }).click();
  await fill(page, { 'Item description': 'x'.repeat(301), ...TYPED_TERMS });
  await page.getByRole('radio', { name: 'Cash loan' }).click();
  await button(page, 'Submit application').click();
  await button(page, 'Withdraw').click();
  await fill(page, { Reason: 'She changed her mind' });
  await button(page, 'Withdraw application').click();
  await expect(shown(page, 'Why it was withdrawn')).toBeVisible();
  await snap(page, 'application-withdrawn');

  await manager.patch(`/branches/${branchId}`, { active: false });
  await page.goto(`clients/${(await officer.get('/clients')).items[0].id}`);
  await expect(shown(page, /is not active, so it takes no new business/)).toBeVisible();
  await expect(button(page, 'New application')).toHaveCount(0);
});

test('collateral is moved to the right account, and offered back at payoff', async ({
  page,
  lender,
  signInAs,
}) => {
  const { officer, manager, addClient, approve } = await deskOf(lender);
  const { id: clientId } = await addClient('Grace Auma');
  const item = await officer.post('/collateral', {
    clientId,
    type: 'vehicle',
    description: 'Lorry UEX 123A',
    estimatedValue: 9_000_000,
  });
  async function lend(terms: object) {
    const { id } = await approve({ clientId, ...terms });
    const payout = { id: randomUUID(), channel: 'bank', reference: id, charge: 0, confirmBy: 'staff' };
    return (await manager.post(`/applications/${id}/disburse`, payout)).accountId;
  }
  const [wrong, right] = [await lend({ collateralIds: [item.id] }), await lend({ principal: 500_000 })];

  await signInAs(page, 'manager', `accounts/${wrong}`);
  await expect(page.getByRole('button', { name: /^Application/ })).toBeVisible();
  await shown(page, item.description).click();
  await button(page, 'Move to another account').click();
  await page.getByRole('radio', { name: /500,000 • 15 Jan 2027/ }).click();
  await fill(page, { Reason: 'Linked by mistake' });
  await snap(page, 'collateral-move');
  await button(page, 'Move item').click();
  await expect(shown(page, /^Moved to /)).toBeVisible();

  const payment = { id: randomUUID(), channel: 'cash', amount: 600_000 };
  await officer.post(`/accounts/${right}/payments`, payment);
  await page.goto(`receipts/${payment.id}`);
  await expect(shown(page, /we still hold "Lorry UEX 123A"/)).toBeVisible();
  await page.goto('accounts');
  await page.getByRole('searchbox').fill('auma');
  await expect(shown(page, 'Open and closed')).toBeVisible();
  await page.getByRole('button', { name: /600,000/ }).click();
  await expect(text(page, /we still hold/)).toBeVisible();
  await snap(page, 'account-release');
  await shown(page, 'Open item').click();
  await button(page, 'Seize').click();
  await expect(shown(page, /is closed, so nothing is owed on it/)).toBeVisible();
});
