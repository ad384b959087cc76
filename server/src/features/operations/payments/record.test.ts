import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { startLender } from '../../../testing/lender';
import { findBreaches } from '../../views/verify/service';

const cash = (amount: number, fields = {}) => ({ id: randomUUID(), channel: 'cash', amount, ...fields });
const bank = (reference: string | undefined) => cash(1_000, { channel: 'bank', reference });

async function setUp(terms = {}) {
  const lender = await startLender();
  const account = await lender.lend(terms);
  const path = `/accounts/${account.id}/payments`;
  return { lender, account, path, read: () => lender.officer.get(`/accounts/${account.id}`) };
}

test('a payment fills the oldest instalments, is audited, texted, and survives a restart', async () => {
  const { lender, account, read } = await setUp();
  const payment = await lender.pay(account.id, 400_000);
  expect(payment).toMatchObject({
    status: 'received',
    statusLabel: 'Received',
    total: 400_000,
    balanceAfter: 800_000,
    paidOn: '2027-01-15',
    recordedByName: 'Oliver Ssemwanga',
  });
  await lender.work();
  const messages = await lender.standIn(`/messages?to=${encodeURIComponent(account.clientPhone)}`);
  expect(messages.at(-1).text).toContain(`Receipt ${payment.receiptNo}. Received UGX 400,000`);

  await lender.restart();
  expect(await read()).toMatchObject({
    balance: 800_000,
    nextDueDate: '2027-03-15',
    toCollect: 200_000,
    instalments: [{ amountPaid: 300_000 }, { amountPaid: 100_000 }, { amountPaid: 0 }, { amountPaid: 0 }],
    payments: [payment],
  });
  const audit = await lender.manager.get(`/audit?entityId=${payment.id}`);
  expect(audit.items).toMatchObject([{ action: 'received' }]);
  expect(await findBreaches(lender.demo.context)).toEqual([]);
});

test('one payment clears twelve instalments and closes the account', async () => {
  const { lender, account, path, read } = await setUp({ termMonths: 12 });
  await lender.pay(account.id, 1_600_000);
  expect(await read()).toMatchObject({ status: 'closed', balance: 0, toCollect: 0, nextDueDate: null });
  expect(await lender.officer.try.post(path, cash(1))).toMatchObject({
    status: 409,
    body: { code: 'overpayment' },
  });
  expect(await findBreaches(lender.demo.context)).toEqual([]);
});

test('the same payments in any order, back-dated or not, give the same instalments', async () => {
  const { lender, account } = await setUp();
  const other = await lender.lend();
  await lender.moveTo('2027-03-20');
  const payments = [
    [250_000, '2027-02-01'],
    [7, '2027-03-16'],
    [399_993, '2027-03-17'],
  ] as const;
  for (const [amount, paidOn] of payments) await lender.pay(account.id, amount, { paidOn });
  for (const [amount, paidOn] of [...payments].reverse()) await lender.pay(other.id, amount, { paidOn });
  const [first, second] = await Promise.all(
    [account, other].map(({ id }) => lender.officer.get(`/accounts/${id}`)),
  );
  const [paidFirst, paidSecond] = [first, second].map(({ instalments }) =>
    instalments.map(({ amountPaid }) => amountPaid),
  );
  expect(paidSecond).toEqual(paidFirst);
  expect(first.instalments[2].amountPaid).toBe(50_000);
  expect(first.payments).toMatchObject([{ backDated: false }, { backDated: true }, { backDated: true }]);
});

test('bad input gets a message on its field and stores nothing', async () => {
  const { lender, path, read } = await setUp();
  const faults = [
    [cash(0), 400, 'amount'],
    [cash(-5), 400, 'amount'],
    [cash(10.5), 400, 'amount'],
    [cash(1_200_001), 409, 'amount'],
    [cash(5, { paidOn: '2027-01-16' }), 400, 'paidOn'],
    [cash(5, { paidOn: '2027-01-14' }), 400, 'paidOn'],
    [cash(5, { paidOn: '2027-02-30' }), 400, 'paidOn'],
    [cash(5, { channel: 'cheque' }), 400, 'channel'],
    [bank(undefined), 400, 'reference'],
    [bank(' - '), 400, 'reference'],
    [{ ...bank('FT1'), recordedOffline: true }, 400, 'channel'],
  ] as const;
  for (const [body, status, field] of faults) {
    const reply = await lender.officer.try.post(path, body);
    expect(reply, JSON.stringify(body)).toMatchObject({
      status,
      body: { fields: { [field]: expect.any(String) } },
    });
  }
  expect(await read()).toMatchObject({ balance: 1_200_000, payments: [] });
});

test('20 simultaneous retries of a final payment make one payment', async () => {
  const { lender, path, read } = await setUp();
  const body = cash(1_200_000);
  const replies = await Promise.all(Array.from({ length: 20 }, () => lender.officer.post(path, body)));
  expect(new Set(replies.map(({ receiptNo }) => receiptNo)).size).toBe(1);
  expect(await read()).toMatchObject({ status: 'closed', payments: [{ id: body.id }] });
  expect(await findBreaches(lender.demo.context)).toEqual([]);
});

test('50 simultaneous payments never take a balance below 0', async () => {
  const { lender, path, read } = await setUp();
  const replies = await Promise.all(
    Array.from({ length: 50 }, () => lender.officer.try.post(path, cash(70_000))),
  );
  expect(replies.filter(({ status }) => status === 200)).toHaveLength(17);
  expect(replies.filter(({ body }) => body.code === 'overpayment')).toHaveLength(33);
  expect((await read()).balance).toBe(10_000);
  expect(await findBreaches(lender.demo.context)).toEqual([]);
});

test('an id belongs to one account, channel and amount, and to nothing else anywhere', async () => {
  const { lender, account, path } = await setUp();
  const { id } = await lender.pay(account.id, 1_000);
  const other = await lender.lend();
  const elsewhere = await lender.addOrganization();
  const theirs = await elsewhere.pay((await elsewhere.lend()).id, 1_000);
  const check = await lender.officer.post(`/clients/${account.clientId}/checks`, {
    id: randomUUID(),
    kind: 'id',
  });
  const payout = await lender.demo.context.store.db
    .selectFrom('payouts')
    .select('id')
    .executeTakeFirstOrThrow();

  for (const [to, body] of [
    [path, cash(1_001, { id })],
    [path, { ...bank('FT1'), id }],
    [`/accounts/${other.id}/payments`, cash(1_000, { id })],
    ...[theirs, check, payout].map((record) => [path, cash(1_000, { id: record.id })] as const),
  ] as const) {
    expect(await lender.officer.try.post(to, body)).toMatchObject({
      status: 409,
      body: { code: 'id_reused' },
    });
  }
  expect((await lender.officer.post(path, cash(1_000, { id: id.toUpperCase() }))).id).toBe(id);
  expect((await lender.secondOfficer.try.post(path, cash(1_000, { id }))).status).toBe(404);
  expect((await lender.officer.get(`/accounts/${account.id}`)).balance).toBe(1_199_000);
});

test('a reference is used once on an account, however it is typed, until that payment is reversed', async () => {
  const { lender, path } = await setUp();
  const first = await lender.officer.post(path, bank('FT2301-77'));
  expect(await lender.officer.try.post(path, bank(' ft 230177'))).toMatchObject({
    status: 409,
    body: { fields: { reference: expect.stringContaining(first.receiptNo) } },
  });
  await lender.manager.post(`/payments/${first.id}/reverse`, { reason: 'Wrong amount' });
  expect((await lender.officer.try.post(path, bank('FT2301-77'))).status).toBe(200);
});

test('a reference used on two accounts, even at once, is listed until a manager accepts or reverses one', async () => {
  const { lender, path } = await setUp();
  const paths = [path, `/accounts/${(await lender.lend()).id}/payments`];
  const listed = async () => (await lender.manager.get('/repeated-references')).items;
  await Promise.all(
    paths.flatMap((to) => ['X1', 'X2'].map((reference) => lender.officer.post(to, bank(reference)))),
  );
  const [one, two, ...rest] = await listed();
  expect(rest).toEqual([]);
  expect(one.first.reference).toBe(one.payment.reference);
  expect(one.first.accountId).not.toBe(one.payment.accountId);

  await lender.manager.post(`/repeated-references/${one.id}/accept`);
  await lender.manager.post(`/payments/${two.first.id}/reverse`, { reason: 'Wrong account' });
  expect(await listed()).toEqual([]);
  expect((await lender.officer.try.get('/repeated-references')).status).toBe(403);
});

test('check fees are collected once, on top of the repayment, and a reversal reopens them', async () => {
  const { lender, account, path, read } = await setUp();
  const check = await lender.officer.post(`/clients/${account.clientId}/checks`, {
    id: randomUUID(),
    kind: 'id',
  });
  const feeCheckIds = [check.id];
  const payment = await lender.pay(account.id, 300_000, { feeCheckIds });
  expect(payment).toMatchObject({ amount: 300_000, feesIncluded: 5_000, total: 305_000, held: 0 });
  expect(await read()).toMatchObject({ balance: 900_000, unpaidFees: [] });
  expect((await lender.officer.try.post(path, cash(1, { feeCheckIds }))).status).toBe(409);

  await lender.manager.post(`/payments/${payment.id}/reverse`, { reason: 'Never received' });
  expect(await read()).toMatchObject({ balance: 1_200_000, unpaidFees: [{ id: check.id, fee: 5_000 }] });
  expect(await findBreaches(lender.demo.context)).toEqual([]);
});

test('at 00:30 in Kampala the day and the days overdue are those of Kampala', async () => {
  const { lender, account, read } = await setUp();
  await lender.moveTo('2027-02-15T20:59:00Z');
  expect(await read()).toMatchObject({ daysOverdue: 0, dueToday: 300_000 });
  await lender.moveTo('2027-02-15T21:30:00Z');
  expect(await read()).toMatchObject({ daysOverdue: 1, dueToday: 0, overdueAmount: 300_000 });
  expect((await lender.pay(account.id, 1)).paidOn).toBe('2027-02-16');
  await lender.moveTo('2027-02-28T21:30:00Z');
  const check = await lender.officer.post(`/clients/${account.clientId}/checks`, {
    id: randomUUID(),
    kind: 'id',
  });
  expect(check.month).toBe('2027-03');
});
