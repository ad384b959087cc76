import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { startPayoutScene } from '../../../testing/payouts';

const bankAccount = { bankName: 'Lake Bank', accountNumber: '0123456789', accountName: 'Grace Nakato' };

test('the quoted net reaches the wallet, the debt is on the gross, and the client is told once', async () => {
  const { lender, application, client, disburse, texts } = await startPayoutScene();
  const quote = await lender.manager.post(`/applications/${application.id}/payout-quote`, {
    channel: 'mobile_money',
  });
  expect(quote).toEqual({ fee: 0, refinanced: 0, gross: 100_000, charge: 1500, net: 98_500 });

  const { body } = await disburse();
  expect(body).toMatchObject({ ...quote, status: 'sent', walletPhone: client.phone });
  expect(await lender.standIn('/payouts')).toMatchObject([{ to: client.phone, amount: 98_500 }]);
  const account = await lender.manager.get(`/accounts/${body.accountId}`);
  expect(account).toMatchObject({ principal: 100_000, balance: 120_000 });
  expect(account.instalments[0]).toMatchObject({ dueDate: '2027-02-15', amountDue: 30_000 });
  expect((await lender.manager.get(`/applications/${application.id}`)).status).toBe('disbursed');
  expect(await texts()).toEqual([
    expect.stringMatching(/We sent UGX 98,500 .*charge of UGX 1,500.*repay UGX 120,000.*15 Feb 2027/),
  ]);
});

test('a bank payout goes to the approved account, and needs one', async () => {
  const { lender, disburse, texts } = await startPayoutScene({ bankAccount });
  expect((await disburse({ channel: 'bank' })).body).toMatchObject({
    status: 'sent',
    bankAccount,
    walletPhone: null,
  });
  expect(await lender.standIn('/payouts')).toMatchObject([{ to: '0123456789', amount: 98_500 }]);
  expect(await texts()).toEqual([expect.stringContaining('Lake Bank account ending 6789')]);

  const { id } = await lender.approve();
  const refused = await lender.manager.try.post(`/applications/${id}/payout-quote`, { channel: 'bank' });
  expect(refused).toMatchObject({
    status: 400,
    body: { fields: { channel: expect.stringContaining('no bank account') } },
  });
});

test('a changed charge, or one that leaves nothing, sends and stores nothing', async () => {
  const { lender, disburse, arrived, disbursement } = await startPayoutScene();
  await lender.standIn('/script', { payoutCharge: 2000 });
  expect(await disburse()).toMatchObject({
    status: 409,
    body: { code: 'quote_changed', charge: 2000, net: 98_000 },
  });
  await lender.standIn('/script', { payoutCharge: 100_000 });
  for (const net of [98_500, 0, -1]) {
    expect(await disburse({ net })).toMatchObject({
      status: 400,
      body: { message: expect.stringContaining('leaves nothing') },
    });
  }
  expect(await arrived()).toEqual([]);
  expect(await disbursement()).toMatchObject({ stage: 'ready', accountId: null, payouts: [] });
});

test('an amount above what the provider moves is refused when it is quoted', async () => {
  const { lender, disburse } = await startPayoutScene();
  await lender.standIn('/script', { maximum: 50_000 });
  expect(await disburse()).toMatchObject({ status: 400, body: { reason: 'above_maximum' } });
});

test('one id pays once, however often and however fast it is sent', async () => {
  const { lender, disburse, arrived, texts } = await startPayoutScene({ bankAccount });
  const id = randomUUID();
  const replies = await Promise.all([1, 2, 3, 4].map(() => disburse({ id })));
  await lender.standIn('/script', { payoutCharge: 9000 });
  replies.push(await disburse({ id }));
  expect(replies.map(({ status }) => status)).toEqual([200, 200, 200, 200, 200]);
  expect(new Set(replies.map(({ body }) => body.accountId)).size).toBe(1);

  for (const other of [{ net: 91_000 }, { channel: 'bank' }, { reference: 'T1' }]) {
    expect((await disburse({ id, ...other })).body.code).toBe('id_reused');
  }
  const sale = await lender.approve({ product: 'credit_sale', itemDescription: 'Bicycle' });
  expect((await lender.manager.try.post(`/applications/${sale.id}/disburse`, { id })).body.code).toBe(
    'id_reused',
  );
  expect(await arrived()).toEqual([98_500]);
  expect(await texts()).toHaveLength(1);
});

test('two managers at once make one account and one payout', async () => {
  const { lender, disburse, arrived } = await startPayoutScene();
  const replies = await Promise.all([
    disburse(),
    disburse({}, lender.secondManager),
    disburse({ reference: 'SLIP-1' }, lender.admin),
  ]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
  const winner = replies.find(({ status }) => status === 200)!.body;
  expect(await arrived()).toEqual(winner.source === 'gateway' ? [98_500] : []);
  expect((await lender.manager.get('/accounts')).items).toHaveLength(1);
});

test('with no gateway, a payout says so and a transfer made outside the app is still recorded', async () => {
  const { lender, disburse, disbursement, arrived } = await startPayoutScene();
  await lender.demo.context.store.transact((tx) =>
    tx.updateTable('organizations').set({ gatewaySettings: null }).execute(),
  );
  expect((await disburse()).body.code).toBe('not_connected');
  expect((await disbursement()).gatewayConnected).toBe(false);

  for (const wrong of [
    { net: 100_001 },
    { charge: 1 },
    { net: undefined },
    { net: undefined, charge: 100_000 },
    { confirmBy: 'customer' },
  ]) {
    expect((await disburse({ reference: 'SLIP-1', ...wrong })).status).toBe(400);
  }
  const { body } = await disburse({ channel: 'bank', reference: ' SLIP-1 ', net: 97_000 });
  expect(body).toMatchObject({
    status: 'sent',
    source: 'outside',
    reference: 'SLIP-1',
    charge: 3000,
    disbursedOn: '2027-01-15',
  });
  expect(await arrived()).toEqual([]);
});

test('a blank reference never turns into a real payout', async () => {
  const { disburse, arrived } = await startPayoutScene();
  expect(await disburse({ reference: ' ' })).toMatchObject({
    status: 400,
    body: { fields: { reference: expect.any(String) } },
  });
  expect(await arrived()).toEqual([]);
});

test('a credit sale starts once and sends no money', async () => {
  const { lender, application, arrived, texts } = await startPayoutScene({
    product: 'credit_sale',
    itemDescription: 'Solar lamp',
  });
  const handOver = (id: string) =>
    lender.manager.try.post(`/applications/${application.id}/disburse`, { id });
  const id = randomUUID();
  expect((await handOver(id)).body).toEqual({ accountId: id });
  expect((await handOver(id)).body).toEqual({ accountId: id });
  expect((await handOver(randomUUID())).status).toBe(409);
  expect((await lender.manager.get(`/accounts/${id}`)).instalments).toHaveLength(4);
  expect(await arrived()).toEqual([]);
  expect(await texts()).toEqual([expect.stringContaining('handed over')]);
});

test('only a manager of the organization disburses, and only what is approved', async () => {
  const { lender, client, customer, disburse, arrived } = await startPayoutScene();
  const stranger = await lender.addOrganization();
  expect((await disburse({}, lender.officer)).status).toBe(403);
  expect((await disburse({}, customer)).status).toBe(403);
  expect((await disburse({}, stranger.manager)).status).toBe(404);
  const terms = {
    clientId: client.id,
    product: 'cash_loan',
    principal: 100_000,
    termMonths: 4,
    monthlyRatePct: 5,
  };
  const { id } = await lender.officer.post('/applications', terms);
  const body = { id: randomUUID(), channel: 'mobile_money', net: 98_500 };
  expect((await lender.manager.try.post(`/applications/${id}/disburse`, body)).status).toBe(409);
  expect(await arrived()).toEqual([]);
});

test('a failed payout leaves the account waiting, and a new attempt starts it from the day it arrives', async () => {
  const { lender, disburse, arrived, stuck } = await startPayoutScene();
  await lender.standIn('/script', { nextPayout: 'failed' });
  const { body: first } = await disburse();
  expect(first.status).toBe('failed');
  expect(await lender.manager.get(`/accounts/${first.accountId}`)).toMatchObject({
    statusLabel: 'Awaiting payout',
    instalments: [],
  });
  await expect(lender.pay(first.accountId, 1000)).rejects.toThrow('409');
  expect((await lender.manager.get('/reports/portfolio')).disbursed).toBe(0);
  expect(await stuck()).toMatchObject([{ id: first.id }]);
  expect(await lender.manager.get('/attention')).toMatchObject({ total: 1, stuckPayouts: 1 });
  expect((await disburse({ id: first.id })).body.status).toBe('failed');

  await lender.moveTo('2027-01-18');
  expect((await disburse()).body).toMatchObject({
    status: 'sent',
    accountId: first.accountId,
    disbursedOn: '2027-01-18',
  });
  expect(await arrived()).toEqual([98_500]);
  expect(await stuck()).toEqual([]);
});

test('cancelling closes the account once and lets the application be disbursed afresh', async () => {
  const { lender, application, disburse, stuck, endAttempt } = await startPayoutScene();
  const cancel = (id: string) =>
    lender.manager.try.post(`/accounts/${id}/cancel`, { reason: 'Client changed her mind' });
  await lender.standIn('/script', { nextPayout: 'pending' });
  const { accountId } = (await disburse()).body;
  expect((await cancel(accountId)).status).toBe(409);
  await endAttempt(0, 'fail');
  await lender.moveTo('2027-01-16');

  expect((await cancel(accountId)).body.stage).toBe('ready');
  expect(await lender.manager.get(`/accounts/${accountId}`)).toMatchObject({ status: 'closed', balance: 0 });
  expect((await lender.manager.get(`/applications/${application.id}`)).status).toBe('approved');
  expect(await stuck()).toEqual([]);

  const second = (await disburse()).body;
  expect(second.accountId).not.toBe(accountId);
  expect((await cancel(accountId)).body.stage).toBe('done');
  expect((await cancel(second.accountId)).status).toBe(409);
});

test("the operator's band is looked up on the gross, at both of its edges", async () => {
  const { lender, disburse, arrived } = await startPayoutScene();
  const { gateway } = lender.demo.standIn.settings;
  const charges = [
    { from: 1, to: 100_000, flat: 1500 },
    { from: 100_001, to: 500_000, flat: 2500 },
  ];
  const gatewaySettings = JSON.stringify({ ...gateway, walletPayout: { charges } });
  await lender.demo.context.store.transact((tx) =>
    tx.updateTable('organizations').set({ gatewaySettings }).execute(),
  );
  const { id } = await lender.approve({ principal: 100_001 });
  const quote = await lender.manager.post(`/applications/${id}/payout-quote`, { channel: 'mobile_money' });
  expect(quote).toMatchObject({ gross: 100_001, charge: 2500, net: 97_501 });
  await disburse();
  expect(await arrived()).toEqual([98_500]);
});
