import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { netsOf } from '../../../testing/book';
import { startPayoutScene } from '../../../testing/payouts';
import { textsTo } from '../../../testing/sign-in';

const WITH_FEE = {
  name: 'Market loan',
  product: 'cash_loan',
  frequency: 'monthly',
  method: 'flat',
  monthlyRatePct: 5,
  fee: { pct: 3 },
};

test('collect 900,000, lend 291,000 in cash after a fee, and hand in 609,000', async () => {
  const { lender, client, texts } = await startPayoutScene();
  const { admin, manager, officer } = lender;
  const { id: staffId } = await officer.get('/me');
  await lender.pay((await lender.lend()).id, 900_000);
  const type = await admin.post('/loan-types', WITH_FEE);
  const { id } = await lender.approve({ clientId: client.id, loanTypeId: type.id, principal: 300_000 });
  const quote = await manager.post(`/applications/${id}/payout-quote`, { channel: 'cash' });
  expect(quote).toEqual({ fee: 9000, refinanced: 0, gross: 291_000, charge: 0, net: 291_000 });

  const path = `/applications/${id}/disburse`;
  const body = { id: randomUUID(), channel: 'cash', net: 291_000, handedOverBy: staffId };
  expect((await manager.try.post(path, { ...body, net: 300_000 })).status).toBe(400);
  const payout = await manager.post(path, body);
  expect(await manager.post(path, body)).toEqual(payout);
  expect((await manager.try.post(path, { ...body, handedOverBy: undefined })).body.code).toBe('id_reused');
  expect(await manager.get(`/accounts/${payout.accountId}`)).toMatchObject({
    principal: 300_000,
    balance: 360_000,
  });
  expect(await manager.get(`/staff/${staffId}/cash`)).toMatchObject({ expected: 609_000 });
  expect(await netsOf(lender)).toMatchObject({ cash: 609_000, fees: -9000 });
  expect(await manager.get('/reports/portfolio')).toMatchObject({ disbursed: 1_300_000 });
  expect(await texts()).toEqual([
    expect.stringMatching(
      /We paid you UGX 291,000 \(UGX 300,000 less a fee of UGX 9,000\) in cash.*Total cost UGX 69,000, [\d.]+% a year/,
    ),
  ]);

  const float = (fields: object) =>
    manager.try.post('/cash-floats', { id: randomUUID(), staffId, ...fields });
  expect((await float({ amount: 500_000 })).body.expected).toBe(1_109_000);
  expect((await float({ kind: 'float_back', amount: 500_001 })).status).toBe(409);
  expect((await float({ kind: 'float_back', amount: 100_000 })).body.expected).toBe(1_009_000);
  expect((await netsOf(lender)).cash).toBe(609_000);
});

test('a fee comes back with a payout that the provider reverses', async () => {
  const { lender, client, customer, endAttempt, waitMinutes } = await startPayoutScene();
  const type = await lender.admin.post('/loan-types', WITH_FEE);
  const { id } = await lender.approve({ clientId: client.id, loanTypeId: type.id, principal: 300_000 });
  const offer = { id: randomUUID(), channel: 'mobile_money', net: 289_500, confirmBy: 'customer' };
  await lender.manager.post(`/applications/${id}/disburse`, offer);
  expect(await customer.get(`/withdrawals/${offer.id}`)).toMatchObject({
    fee: 9000,
    gross: 291_000,
    charge: 1500,
    terms: { principal: 300_000 },
  });
  await customer.post(`/withdrawals/${offer.id}/confirm`, { net: 289_500 });
  expect(await netsOf(lender)).toEqual({ loans: 300_000, fees: -9000, mobile_money: -291_000 });
  await endAttempt(0, 'reverse');
  await waitMinutes(120);
  expect(await netsOf(lender)).toEqual({});
});

test('a payout is dated between the application and today, and a first due date that has passed moves on', async () => {
  const { lender, disburse } = await startPayoutScene({ firstDueOn: '2027-01-18' });
  await lender.moveTo('2027-01-25');
  const cash = { channel: 'cash', net: 100_000 };
  for (const fields of [
    { ...cash, disbursedOn: '2027-01-14' },
    { ...cash, disbursedOn: '2027-01-26' },
    { disbursedOn: '2027-01-20' },
  ]) {
    expect((await disburse(fields)).body.fields).toHaveProperty('disbursedOn');
  }
  const { body } = await disburse({ ...cash, disbursedOn: '2027-01-20' });
  const account = await lender.manager.get(`/accounts/${body.accountId}`);
  expect([account.disbursedOn, account.instalments[0].dueDate]).toEqual(['2027-01-20', '2027-02-18']);
  expect(await netsOf(lender, '2027-01-19')).toEqual({});
  expect(await netsOf(lender, '2027-01-20')).toEqual({ loans: 100_000, cash: -100_000 });
  const { id: staffId } = await lender.manager.get('/me');
  expect((await lender.manager.get(`/staff/${staffId}/cash`)).expected).toBe(-100_000);
});

test("a sale's deposit gets a receipt, and is neither collected nor in the schedule", async () => {
  const sofa = {
    product: 'credit_sale',
    itemDescription: 'Sofa',
    principal: 45_000,
    deposit: 15_000,
    termMonths: 12,
    instalmentAmount: 4750,
  };
  const { lender, client, disburse, disbursement } = await startPayoutScene(sofa);
  const { manager } = lender;
  expect((await disburse({ depositChannel: 'bank' })).body.fields).toHaveProperty('depositReference');
  const { body } = await disburse();
  const deposit = await manager.get(`/payments/${(await disbursement()).depositPaymentId}`);
  expect(deposit).toMatchObject({
    purpose: 'deposit',
    amount: 15_000,
    channel: 'cash',
    balanceAfter: 57_000,
  });
  expect((await manager.get(`/accounts/${body.accountId}`)).balance).toBe(57_000);
  expect(await netsOf(lender)).toEqual({ loans: 45_000, cash: 15_000, sales: -60_000 });
  expect(await manager.get('/reports/portfolio')).toMatchObject({ disbursed: 45_000, collected: 0 });
  expect((await manager.get(`/staff/${deposit.recordedBy}/cash`)).expected).toBe(15_000);
  expect(await textsTo(lender, client.phone)).toEqual([
    expect.stringContaining(`Receipt ${deposit.receiptNo}: deposit of UGX 15,000`),
  ]);
  expect(
    (await lender.admin.try.post(`/payments/${deposit.id}/reverse`, { reason: 'A mistake' })).status,
  ).toBe(409);
});

test('money that was paid twice is listed until it has come back or is lost', async () => {
  const { lender, application, disburse, endAttempt, waitMinutes } = await startPayoutScene();
  const { manager } = lender;
  await lender.standIn('/script', { nextPayout: 'failed' });
  const { body: first } = await disburse();
  await disburse();
  await endAttempt(0, 'settle');
  await waitMinutes(120);
  await manager.post(`/payouts/${first.id}/settle`, { note: 'She will bring it back' });
  expect((await manager.get('/stray-payouts')).items).toMatchObject([{ id: application.id, stray: 100_000 }]);

  const clear = (outcome: string, amount: number) =>
    manager.try.post(`/applications/${application.id}/stray-payout`, {
      id: randomUUID(),
      outcome,
      amount,
      note: 'At the branch',
    });
  expect((await clear('repaid', 100_001)).status).toBe(409);
  expect((await clear('repaid', 98_500)).body.stray).toBe(1500);
  expect((await clear('lost', 1500)).body.stray).toBe(0);
  expect(await netsOf(lender)).toEqual({
    loans: 100_000,
    mobile_money: -200_000,
    cash: 98_500,
    write_offs: 1500,
  });
  expect((await manager.get('/attention')).total).toBe(0);
});
