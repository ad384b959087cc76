import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import type { Json } from '../../../testing/api';
import { netsOf } from '../../../testing/book';
import { startPayoutScene } from '../../../testing/payouts';

const TYPE = {
  name: 'Business loan',
  product: 'cash_loan',
  frequency: 'monthly',
  method: 'flat',
  monthlyRatePct: 5,
  fee: { pct: 2 },
};
const reason = 'Recorded by mistake';

/** 300,000 is owed, and a loan of 1,000,000 with a fee of 2% is approved to settle it. */
async function startTopUp() {
  const scene = await startPayoutScene();
  const { lender, client } = scene;
  const { admin, manager } = lender;
  const old = await lender.lend({ clientId: client.id, principal: 250_000 });
  const type = await admin.post('/loan-types', TYPE);
  const terms = { clientId: client.id, loanTypeId: type.id, settlesAccountId: old.id };
  const path = `/applications/${(await lender.approve(terms)).id}`;
  return {
    ...scene,
    old,
    terms,
    path,
    topUp: (fields?: object): Promise<Json> =>
      manager.post(`${path}/disburse`, {
        id: randomUUID(),
        channel: 'mobile_money',
        net: 678_500,
        ...fields,
      }),
    earlier: (): Promise<Json> => manager.get(`/accounts/${old.id}`),
    held: async (): Promise<number[]> =>
      (await manager.get('/held-money')).items.map(({ amount }: Json) => amount),
  };
}

test('1,000,000 less a 2% fee and 300,000 owed is a gross of 680,000, and closes the earlier loan', async () => {
  const { lender, path, terms, topUp, earlier, texts, endAttempt, waitMinutes } = await startTopUp();
  const { manager } = lender;
  await expect(lender.approve({ ...terms, principal: 300_000 })).rejects.toThrow(/nothing to pay out/);
  await expect(lender.approve({ settlesAccountId: terms.settlesAccountId })).rejects.toThrow(/not found/);
  const quote = await manager.post(`${path}/payout-quote`, { channel: 'mobile_money' });
  expect(quote).toEqual({ fee: 20_000, refinanced: 300_000, gross: 680_000, charge: 1500, net: 678_500 });

  const { accountId } = await topUp();
  expect(await earlier()).toMatchObject({
    balance: 0,
    closedAs: 'refinanced',
    changes: [{ kind: 'top_up', undoable: false }],
  });
  expect((await manager.get(`/accounts/${accountId}`)).balance).toBe(1_200_000);
  expect(await netsOf(lender)).toEqual({
    loans: 1_000_000,
    bank: -250_000,
    mobile_money: -680_000,
    interest: -50_000,
    fees: -20_000,
  });
  expect(await manager.get('/reports/portfolio')).toMatchObject({ disbursed: 950_000, collected: 0 });
  expect((await texts()).join()).toContain(
    'less a fee of UGX 20,000 and UGX 300,000 to settle your earlier loan and a charge of UGX 1,500',
  );

  await endAttempt(0, 'reverse');
  await waitMinutes(120);
  expect(await earlier()).toMatchObject({ balance: 300_000, status: 'active' });
  expect(await netsOf(lender)).toEqual({ loans: 250_000, bank: -250_000 });
});

test.each(['declined', 'failed', 'cancelled', 'taken back'])(
  'money paid after Disburse is held, and applies on its own day once the payout is %s',
  async (ending) => {
    const { lender, customer, old, topUp, earlier, held, endAttempt, waitMinutes } = await startTopUp();
    const { id, accountId } = await topUp({ confirmBy: 'customer' });
    expect(await customer.post('/checkout/quote', { accountId: old.id })).toMatchObject({
      heldForTopUp: true,
      balanceAfter: 300_000,
    });
    await lender.pay(old.id, 75_000);
    expect([(await earlier()).balance, await held()]).toEqual([300_000, [75_000]]);

    await lender.moveTo('2027-01-17');
    if (ending === 'failed') await lender.standIn('/script', { nextPayout: 'failed' });
    if (ending === 'declined') await customer.post(`/withdrawals/${id}/decline`);
    else if (ending === 'cancelled') await lender.manager.post(`/accounts/${accountId}/cancel`, { reason });
    else await customer.post(`/withdrawals/${id}/confirm`, { net: 678_500 });
    if (ending === 'taken back') {
      expect([(await earlier()).balance, await held()]).toEqual([0, [75_000]]);
      await endAttempt(0, 'reverse');
      await waitMinutes(120);
    }
    expect([(await earlier()).balance, await held()]).toEqual([225_000, []]);
    expect(await lender.manager.get('/reports/portfolio?to=2027-01-15')).toMatchObject({
      collected: 75_000,
      outstanding: 225_000,
    });
  },
);

test('a top-up goes ahead only on the figure shown, and one that arrives late owes the client the difference', async () => {
  const { lender, old, topUp, earlier, endAttempt, waitMinutes, path } = await startTopUp();
  await lender.standIn('/script', { nextPayout: 'failed' });
  await topUp();
  await lender.pay(old.id, 75_000);
  await expect(topUp()).rejects.toThrow(/quote_changed/);
  await expect(topUp({ channel: 'cash', net: 680_000 })).rejects.toThrow(/quote_changed/);

  await endAttempt(0, 'settle');
  await waitMinutes(120);
  expect((await earlier()).closedAs).toBe('refinanced');
  expect((await lender.manager.get(`${path}/disbursement`)).stray).toBe(-75_000);
});

test('cancelling a top-up that was paid in cash opens the earlier loan again', async () => {
  const { lender, topUp, earlier } = await startTopUp();
  const { accountId } = await topUp({ channel: 'cash', net: 680_000 });
  await lender.moveTo('2027-01-20');
  await lender.manager.post(`/accounts/${accountId}/cancel`, { reason });
  expect(await netsOf(lender, '2027-01-16')).toEqual({ loans: 250_000, bank: -250_000 });
  expect((await earlier()).balance).toBe(300_000);
  expect(await netsOf(lender)).toEqual({ loans: 250_000, bank: -250_000 });
});

test('1,000,000 recorded for 100,000 is cancelled out of disbursed and the cash count, and that can be undone', async () => {
  const { lender, application, disburse, texts } = await startPayoutScene({ principal: 1_000_000 });
  const { manager } = lender;
  const { accountId } = (await disburse({ channel: 'cash', net: 1_000_000 })).body;
  const cancel = (fields?: object) =>
    manager.try.post(`/accounts/${accountId}/cancel`, { reason, ...fields });
  const standing = async () => [
    (await manager.get('/reports/portfolio?to=2027-01-15')).disbursed,
    (await manager.get(`/staff/${(await manager.get('/me')).id}/cash`)).expected,
    (await manager.get(`/applications/${application.id}`)).status,
  ];
  await lender.moveTo('2027-01-20');
  const payment = await lender.pay(accountId, 5000);
  expect((await cancel()).body.message).toContain('Reverse that payment first');
  await manager.post(`/payments/${payment.id}/reverse`, { reason });
  expect((await cancel({ seen: { balance: 1_195_000 } })).body.code).toBe('changed');

  await cancel();
  const account = await manager.get(`/accounts/${accountId}`);
  expect(account).toMatchObject({ balance: 0, closedAs: 'cancelled' });
  expect(await standing()).toEqual([0, 0, 'approved']);
  expect(await netsOf(lender)).toEqual({});
  expect((await texts()).at(-1)).toContain('has been cancelled. You owe nothing');

  await manager.post(`/loan-changes/${account.changes[0].id}/undo`, { reason });
  expect(await standing()).toEqual([1_000_000, -1_000_000, 'disbursed']);
  await cancel();
  await lender.admin.patch(`/applications/${application.id}`, { principal: 100_000 });
  await manager.post(`/applications/${application.id}/approve`);
  await disburse({ channel: 'cash', net: 100_000, disbursedOn: '2027-01-15' });
  expect(await standing()).toEqual([100_000, -100_000, 'disbursed']);
});

test('a cancelled import leaves the books, and its application is rejected', async () => {
  const { lender } = await startPayoutScene();
  const { admin, manager, branches } = lender;
  const rows = [
    'Loan no,Full name,Phone,National ID,Date of birth,Branch,Principal,Monthly rate %,Term months,Disbursed on,Paid to date',
    `L-1,Zoe Atim,0772555001,CF77,1990-01-02,${branches[0].name},100000,5,4,2026-12-01,30000`,
  ];
  const payload = new FormData();
  payload.set('file', new Blob([rows.join('\n')]), 'book.csv');
  await admin.request({ method: 'POST', url: '/imports', payload });
  const [{ id, applicationId }] = (await manager.get('/accounts')).items;
  await manager.post(`/accounts/${id}/cancel`, { reason });
  expect(await netsOf(lender)).toEqual({});
  expect(await manager.get('/reports/portfolio')).toMatchObject({ disbursed: 0, outstanding: 0 });
  expect((await manager.get(`/applications/${applicationId}`)).status).toBe('rejected');
});

test('money that was held during a top-up counts once against a penalty', async () => {
  const { lender, client, customer } = await startPayoutScene();
  const { admin, manager } = lender;
  const type = await admin.post('/loan-types', { ...TYPE, penalty: { pct: 5, graceDays: 3 } });
  const old = await lender.lendOn(type, { clientId: client.id, principal: 250_000, instalmentCount: 4 });
  await lender.moveTo('2027-02-16');
  const path = `/applications/${(await lender.approve({ clientId: client.id, settlesAccountId: old.id })).id}`;
  const offer = { id: randomUUID(), channel: 'mobile_money', confirmBy: 'customer', net: 698_500 };
  await manager.post(`${path}/disburse`, offer);
  await lender.pay(old.id, 35_000);
  await lender.moveTo('2027-02-20');
  await customer.post(`/withdrawals/${offer.id}/decline`);
  expect(await manager.get(`/accounts/${old.id}`)).toMatchObject({ balance: 267_000, penaltiesDue: 2_000 });
});

test.each(['staff', 'customer'])(
  'a payout that comes back after a top-up confirmed by %s has begun leaves both loans alone, and reaches a manager',
  async (confirmBy) => {
    const { lender, client, disburse, endAttempt, waitMinutes, stuck } = await startPayoutScene();
    const { manager } = lender;
    const { accountId } = (await disburse()).body;
    const { id } = await lender.approve({ clientId: client.id, settlesAccountId: accountId });
    const offer = { id: randomUUID(), channel: 'mobile_money', confirmBy, net: 878_500 };
    await manager.post(`/applications/${id}/disburse`, offer);
    const { balance, disbursedOn } = await manager.get(`/accounts/${accountId}`);
    await endAttempt(0, 'reverse');
    await waitMinutes(120);
    expect(await manager.get(`/accounts/${accountId}`)).toMatchObject({ balance, disbursedOn });
    expect(await stuck()).toMatchObject([
      { accountId, problem: expect.stringContaining('took this money back') },
    ]);
  },
);

test('the loans of closed days export the same after a top-up is cancelled and a payoff is reversed', async () => {
  const { lender, topUp } = await startTopUp();
  const { admin, manager } = lender;
  const { accountId } = await topUp({ channel: 'cash', net: 680_000 });
  const { id, balance } = await lender.lend();
  const payoff = await lender.pay(id, balance, { payOff: true });
  await lender.moveTo('2027-02-21');
  await admin.post('/books/close', { through: '2027-02-20' });
  const exported = async (): Promise<string> =>
    (await manager.try.get('/exports/loans.csv?to=2027-02-20')).body;
  const before = await exported();
  expect(before).toMatch(/Refinanced[^]*Paid off/);

  await manager.post(`/accounts/${accountId}/cancel`, { reason });
  await manager.post(`/payments/${payoff.id}/reverse`, { reason });
  expect(await exported()).toBe(before);
});
