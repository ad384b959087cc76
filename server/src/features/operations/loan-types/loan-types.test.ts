import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { addDays, costOf, FREQUENCIES, INTEREST_METHODS, LATEST_PAYMENTS, offerFor } from '@lending/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { startLender, type TestLender } from '../../../testing/lender';
import { findBreaches } from '../../views/verify/service';

const TODAY = '2027-03-10';
const start = () => startLender({ now: `${TODAY}T07:00:00Z` });
const MARKET = { name: 'Market', product: 'cash_loan', frequency: 'daily', method: 'flat', termRatePct: 20 };
const SOFA = { product: 'credit_sale', itemDescription: 'Sofa', principal: 45_000, termMonths: 12 };
const amountsOf = ({ instalments }) => instalments.map(({ amountDue }) => amountDue);

async function faultsOf(reply) {
  const { status, body } = await reply;
  return `${status} ${Object.keys(body.fields ?? {})}`.trim();
}

async function applying(lender: TestLender) {
  const { id: clientId } = await lender.addClient();
  return (fields: object) => lender.officer.try.post('/applications', { clientId, ...fields });
}

test('an account has the schedule that its preview showed, whatever its terms', async () => {
  const lender = await start();
  const { id: clientId } = await lender.addClient();
  const sometimes = (arbitrary) => fc.option(arbitrary, { nil: undefined, freq: 2 });
  const loans = fc.record({
    product: fc.constantFrom('cash_loan', 'credit_sale'),
    frequency: fc.constantFrom(...FREQUENCIES),
    method: fc.constantFrom(...INTEREST_METHODS),
    skipWeekdays: fc.subarray([3, 6, 7]),
    rate: fc.integer({ min: 0, max: 1200 }).map((hundredths) => hundredths / 100),
    forTerm: fc.boolean(),
    roundTo: sometimes(fc.constantFrom(50, 500, 10_000)),
    fee: sometimes(fc.record({ pct: fc.nat(5), flat: fc.nat(3000) })),
    principal: fc.integer({ min: 1000, max: 50_000_000 }),
    instalmentCount: fc.integer({ min: 1, max: 70 }),
    firstDueIn: sometimes(fc.integer({ min: 1, max: 45 })),
  });
  let opened = 0;
  for (const [index, loan] of fc.sample(fc.noBias(loans), { seed: 20_270_310, numRuns: 60 }).entries()) {
    const { product, frequency, method, principal, instalmentCount, firstDueIn } = loan;
    const type = await lender.admin.post('/loan-types', {
      ...{ name: `Type ${index}`, product, frequency, method, roundTo: loan.roundTo },
      [loan.forTerm && method === 'flat' ? 'termRatePct' : 'monthlyRatePct']: loan.rate,
      skipWeekdays: frequency === 'daily' ? loan.skipWeekdays : [],
      fee: product === 'cash_loan' ? loan.fee : null,
    });
    const asked = { principal, instalmentCount, firstDueOn: firstDueIn && addDays(TODAY, firstDueIn) };
    const preview = offerFor(asked, type, lender.organization, TODAY);
    const body = { ...asked, clientId, loanTypeId: type.id, itemDescription: 'Lamp' };
    const reply = await lender.officer.try.post('/applications', body);
    if (!preview.ok) {
      expect(reply).toMatchObject({ status: 400, body: { fields: preview.problems } });
      continue;
    }
    const { id } = await lender.manager.post(`/applications/${reply.body.id}/approve`);
    const transfer = { channel: 'bank', reference: `OUT-${index}`, charge: 0, confirmBy: 'staff' };
    const { accountId } = await lender.manager.post(`/applications/${id}/disburse`, {
      id: randomUUID(),
      ...(product === 'cash_loan' && transfer),
    });
    expect(costOf(reply.body, TODAY)).toEqual({ ...preview.price, ok: undefined });
    expect(await lender.officer.get(`/accounts/${accountId}`)).toMatchObject({
      terms: preview.terms,
      instalments: preview.price.instalments,
      balance: preview.price.totalDue,
      termMonths: preview.price.termMonths,
      monthlyRatePct: preview.price.monthlyRatePct,
    });
    opened++;
  }
  expect(opened).toBeGreaterThan(40);
  expect(await findBreaches(lender.demo.context)).toEqual([]);
});

test('a daily loan is due every day, and says how many payments are behind', async () => {
  const lender = await start();
  const type = await lender.admin.post('/loan-types', { ...MARKET, skipWeekdays: [7], roundTo: 500 });
  const account = await lender.lendOn(type, { principal: 300_000, instalmentCount: 26 });
  expect(amountsOf(account)).toEqual([...Array(25).fill(14_000), 10_000]);
  expect(account.instalments.at(-1).dueDate).toBe('2027-04-09');

  await lender.moveTo('2027-04-02T07:00:00Z');
  const standing = { frequency: 'daily', paymentsBehind: 19, dueToday: 14_000, toCollect: 280_000 };
  expect((await lender.officer.get('/accounts?filter=due_today')).items).toMatchObject([standing]);
  const quote = await lender.customer(account.clientId).post('/checkout/quote', { accountId: account.id });
  expect(quote.amount).toBe(280_000);
});

test('an application keeps the terms that it copied, and a retired type takes no more', async () => {
  const lender = await start();
  const { admin, officer } = lender;
  const apply = await applying(lender);
  const extras = { fee: { pct: 2, flat: 500 }, penalty: { pct: 5, graceDays: 3 } };
  const type = await admin.post('/loan-types', { ...MARKET, ...extras });
  const body = { id: randomUUID(), loanTypeId: type.id, principal: 300_000, instalmentCount: 30 };
  const copied = { ...extras, frequency: 'daily', termRatePct: 20, rebate: false, termMonths: 1 };
  expect((await apply(body)).body).toMatchObject({ ...copied, feeAmount: 6500, loanTypeName: 'Market' });

  const changes = { method: 'reducing_principal', monthlyRatePct: 9, fee: null, active: false };
  expect(await admin.patch(`/loan-types/${type.id}`, changes)).toMatchObject({
    ...changes,
    termRatePct: null,
  });
  expect(await apply(body)).toMatchObject({ status: 200, body: copied });
  expect((await apply({ ...body, instalmentCount: 31 })).body.code).toBe('id_reused');
  expect(await faultsOf(apply({ ...body, id: randomUUID() }))).toBe('400 loanTypeId');
  const edit = (edits: object) => officer.patch(`/applications/${body.id}`, edits);
  expect(await edit({ principal: 100_000 })).toMatchObject({ ...copied, feeAmount: 2500 });
  const plain = { loanTypeId: null, termMonths: 3, monthlyRatePct: 4 };
  expect(await edit(plain)).toMatchObject({ ...plain, frequency: 'monthly', fee: null, penalty: null });
});

test('terms that cannot work are refused on their field', async () => {
  const lender = await start();
  const apply = await applying(lender);
  const addType = (fields: object) => lender.admin.try.post('/loan-types', { ...MARKET, ...fields });
  for (const [fields, fault] of [
    [{ termRatePct: null }, 'monthlyRatePct'],
    [{ monthlyRatePct: 3 }, 'termRatePct'],
    [{ method: 'interest_only' }, 'termRatePct'],
    [{ minRatePct: 25 }, 'termRatePct'],
    [{ frequency: 'weekly', skipWeekdays: [7] }, 'skipWeekdays'],
    [{ skipWeekdays: [1, 2, 3, 4, 5, 6, 7] }, 'skipWeekdays'],
    [{ product: 'credit_sale', fee: { pct: 1 } }, 'fee'],
    [{ minPrincipal: 9, maxPrincipal: 8 }, 'maxPrincipal'],
  ] as const) {
    expect(await faultsOf(addType(fields)), JSON.stringify(fields)).toBe(`400 ${fault}`);
  }

  const bounds = { maxPrincipal: 500_000, minInstalments: 5, minRatePct: 15, maxRatePct: 25 };
  const { body: type } = await addType({ ...bounds, skipWeekdays: [7], fee: { flat: 5000 } });
  expect(await faultsOf(addType({ name: ' market' }))).toBe('409 name');
  const usual = { loanTypeId: type.id, principal: 300_000, instalmentCount: 30 };
  for (const [fields, fault] of [
    [{ principal: 500_001 }, 'principal'],
    [{ principal: 5000 }, 'principal'],
    [{ instalmentCount: 4 }, 'instalmentCount'],
    [{ instalmentCount: 1700 }, 'instalmentCount'],
    [{ instalmentCount: undefined, termMonths: 2 }, 'instalmentCount'],
    [{ instalmentCount: 7 }, 'termRatePct'],
    [{ termRatePct: 26 }, 'termRatePct'],
    [{ monthlyRatePct: 5 }, 'monthlyRatePct'],
    [{ instalmentAmount: 10_001 }, 'instalmentAmount'],
    [{ firstDueOn: TODAY }, 'firstDueOn'],
    [{ firstDueOn: '2027-03-14' }, 'firstDueOn'],
    [{ deposit: 1000 }, 'deposit'],
    [{ product: 'credit_sale' }, 'product'],
  ] as const) {
    expect(await faultsOf(apply({ ...usual, ...fields })), JSON.stringify(fields)).toBe(`400 ${fault}`);
  }
  expect((await apply({ ...usual, termRatePct: 15 })).body.termRatePct).toBe(15);
  expect(await faultsOf(apply({ principal: 1000 }))).toBe('400 monthlyRatePct,product,termMonths');
  expect(await faultsOf(apply({ ...SOFA, instalmentAmount: 3700 }))).toBe('400 instalmentAmount');
});

test("the organization's highest rate holds for new types, applications and approvals", async () => {
  const lender = await start();
  const apply = await applying(lender);
  const plain = { product: 'cash_loan', principal: 1_000_000, termMonths: 4, monthlyRatePct: 5 };
  const { body: waiting } = await apply(plain);
  const monthly = { ...MARKET, termRatePct: null, monthlyRatePct: 5 };
  const type = await lender.admin.post('/loan-types', monthly);
  await lender.admin.patch('/organization', { maxMonthlyRatePct: 2.8 });

  expect(await faultsOf(apply(plain))).toBe('400 monthlyRatePct');
  expect(await faultsOf(apply({ ...SOFA, instalmentAmount: 5100 }))).toBe('400 instalmentAmount');
  expect(await faultsOf(apply({ ...plain, monthlyRatePct: 2.8 }))).toBe('200');
  expect(await faultsOf(lender.manager.try.post(`/applications/${waiting.id}/approve`))).toBe('409');
  expect(await faultsOf(lender.admin.try.post('/loan-types', { ...monthly, name: 'New' }))).toBe(
    '400 monthlyRatePct',
  );
  expect((await lender.admin.patch(`/loan-types/${type.id}`, { active: false })).active).toBe(false);
});

test('a sale has a deposit, a set instalment and a serial number that only it may use', async () => {
  const lender = await start();
  const { officer, manager } = lender;
  const apply = await applying(lender);
  const sofa = { ...SOFA, deposit: 15_000, instalmentAmount: 4750, serialNumber: 'SF-20/417' };
  const again = () => faultsOf(apply({ ...sofa, serialNumber: ' sf 20417' }));
  const { body: first } = await apply(sofa);
  expect(await again()).toBe('409 serialNumber');
  await manager.post(`/applications/${first.id}/reject`, { reason: 'Walked away' });

  const account = await lender.lend({ ...sofa, monthlyRatePct: null });
  expect(amountsOf(account)).toEqual(Array(12).fill(4750));
  expect(account).toMatchObject({ principal: 45_000, balance: 57_000, terms: { deposit: 15_000 } });
  expect(await again()).toBe('409 serialNumber');
  expect(await faultsOf(officer.try.post(`/applications/${first.id}/submit`))).toBe('409 serialNumber');
  expect((await officer.get('/accounts?search=sf20417')).items).toMatchObject([{ id: account.id }]);
  expect((await officer.get('/applications?search=SF-20-417')).items).toHaveLength(2);
  expect((await lender.secondOfficer.get('/accounts?search=sf20417')).items).toEqual([]);

  await lender.pay(account.id, 57_000);
  const race = await Promise.all([again(), faultsOf((await applying(lender))(sofa))]);
  expect(race.sort()).toEqual(['200', '409 serialNumber']);
});

test('a payday that passes before the hand-over gives way to the next one', async () => {
  const lender = await start();
  const { id } = await lender.approve({ ...SOFA, termMonths: 2, firstDueOn: '2027-03-28' });
  await lender.moveTo('2027-03-28T07:00:00Z');
  const { accountId } = await lender.manager.post(`/applications/${id}/disburse`, { id: randomUUID() });
  const { instalments } = await lender.officer.get(`/accounts/${accountId}`);
  expect(instalments).toMatchObject([{ dueDate: '2027-04-28' }, { dueDate: '2027-05-28' }]);
});

test('an account with 730 instalments opens in 15 KB, however many payments it has', async () => {
  const lender = await start();
  const reducing = { ...MARKET, method: 'reducing_principal', termRatePct: null, monthlyRatePct: 2.75 };
  const type = await lender.admin.post('/loan-types', reducing);
  const { id } = await lender.lendOn(type, { principal: 12_500_000, instalmentCount: 730 });
  for (let day = 0; day < LATEST_PAYMENTS + 5; day++) await lender.pay(id, 28_000 + day);
  const account = await lender.officer.get(`/accounts/${id}?payments=${LATEST_PAYMENTS}`);
  expect([account.instalments.length, account.payments.length]).toEqual([730, LATEST_PAYMENTS]);
  expect(gzipSync(JSON.stringify(account)).length).toBeLessThan(15_000);
});
