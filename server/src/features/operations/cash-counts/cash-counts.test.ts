import { randomUUID } from 'node:crypto';
import { sum } from '@lending/core';
import { expect, test } from 'vitest';
import { startLender } from '../../../testing/lender';
import { findBreaches } from '../../views/verify/service';

async function setUp() {
  const lender = await startLender();
  const { id } = await lender.lend();
  const staffId = lender.staffIds.officer;
  return {
    lender,
    id,
    inHand: async () => (await lender.officer.get('/cash-counts')).inHand[0],
    count: (recorded: number, fields = {}) =>
      lender.manager.try.post('/cash-counts', {
        id: randomUUID(),
        staffId,
        recorded,
        counted: recorded,
        ...fields,
      }),
    reverse: (paymentId: string) =>
      lender.manager.post(`/payments/${paymentId}/reverse`, { reason: 'A mistake' }),
    async refuse(amount: number) {
      const body = { id: randomUUID(), channel: 'cash', amount, recordedOffline: true, paidOn: '2020-01-01' };
      await lender.officer.try.post(`/accounts/${id}/payments`, body);
      return `/refused-cash/${body.id}`;
    },
  };
}

test('expects the cash that the officer holds, keeps the difference, and counts once', async () => {
  const { lender, id, inHand, count, reverse, refuse } = await setUp();
  await lender.pay(id, 100_000);
  await lender.pay(id, 20_000, { channel: 'bank', reference: 'FT1' });
  await reverse((await lender.pay(id, 3_000)).id);
  await refuse(400);
  await lender.manager.post(`${await refuse(50)}/return`, { note: 'Returned at the stall' });
  await lender.manager.post(`${await refuse(6)}/apply`);
  expect(await inHand()).toMatchObject({
    recorded: 100_406,
    paymentCount: 3,
    refused: 400,
  });

  const fields = { id: randomUUID(), counted: 100_000 };
  for (const reply of await Promise.all([count(100_406, fields), count(100_406, fields)])) {
    expect(reply.body).toMatchObject({ expected: 100_406, difference: -406, ownCash: false });
  }
  expect((await count(100_406, { ...fields, counted: 1 })).body.code).toBe('id_reused');
  expect(await lender.officer.get('/cash-counts')).toMatchObject({
    inHand: [{ expected: 406, carried: 406, recorded: 0 }],
    items: [{ id: fields.id }],
  });
  expect((await lender.secondOfficer.get('/cash-counts')).items).toEqual([]);
  await lender.pay(id, 7);
  expect(await inHand()).toMatchObject({ recorded: 7, expected: 413 });

  const { items } = await lender.officer.get(`/cash-counts/${fields.id}/movements`);
  expect(items.map(({ amount }) => amount)).toEqual([6, -50, 50, 400, -3_000, 3_000, 100_000]);
  expect(items.at(-1)).toMatchObject({
    receiptNo: expect.stringMatching(/^R/),
    clientName: expect.any(String),
  });
});

test('a late sync falls in the next count, and a count of figures that have changed is refused', async () => {
  const { lender, id, inHand, count } = await setUp();
  await lender.pay(id, 1_000);
  await lender.moveTo('2027-01-16');
  await count(1_000);
  await lender.pay(id, 200, { recordedOffline: true, paidOn: '2027-01-15' });
  await lender.pay(id, 30);
  expect(await count(200)).toMatchObject({
    status: 409,
    body: { code: 'changed', current: { recorded: 230 } },
  });
  expect((await inHand()).recorded).toBe(230);
});

test('payments racing with counts are each expected exactly once', async () => {
  const { lender, id, inHand, count } = await setUp();
  const accountIds = [id, (await lender.lend()).id, (await lender.lend()).id];
  const paying = accountIds.map(async (accountId) => {
    for (let turn = 0; turn < 15; turn++) await lender.pay(accountId, 100);
  });
  for (let turn = 0; turn < 10; turn++) await count((await inHand())?.recorded ?? 0);
  await Promise.all(paying);
  await count((await inHand())?.recorded ?? 0);
  const counts: { expected: number }[] = (await lender.manager.get('/cash-counts')).items;
  expect(sum(counts.map(({ expected }) => expected))).toBe(4_500);
});

test.each(['before', 'after'])(
  'a payment corrected %s its count is expected from its taker alone',
  async (when) => {
    const { lender, id, inHand, count } = await setUp();
    const mistyped = await lender.pay(id, 1_200_000);
    if (when === 'after') await count(1_200_000, { counted: 120_000 });
    const path = `/payments/${mistyped.id}/correct`;
    const body = { id: randomUUID(), amount: 120_000, reason: 'One zero too many' };
    for (const payment of await Promise.all([
      lender.manager.post(path, body),
      lender.manager.post(path, body),
    ])) {
      expect(payment).toMatchObject({ recordedBy: lender.staffIds.officer, balanceAfter: 1_080_000 });
    }
    expect((await lender.manager.try.post(path, { ...body, id: randomUUID() })).status).toBe(409);
    expect(await lender.officer.get(`/payments/${mistyped.id}`)).toMatchObject({
      statusLabel: 'Reversed',
      correctionId: body.id,
    });

    if (when === 'before') {
      expect((await lender.manager.get('/cash-counts')).inHand).toHaveLength(1);
      expect(await inHand()).toMatchObject({ expected: 120_000, carried: 0, paymentCount: 1 });
      await count(120_000);
    }
    expect((await lender.manager.get('/cash-counts')).inHand).toEqual([]);
    expect(await findBreaches(lender.demo.context)).toEqual([]);
  },
);

test('cash already handed over is not expected again when it is applied, given back or put on the right account', async () => {
  const { lender, id, inHand, count, reverse, refuse } = await setUp();
  const [misplaced, byBank] = [await lender.pay(id, 1_000), await lender.pay(id, 200)];
  const [applied, fromOffice, fromOfficer] = [await refuse(30), await refuse(4), await refuse(5)];
  await count(1_239, { counted: 1_034 });
  await lender.manager.post(`${applied}/apply`);
  await lender.manager.post(`${fromOffice}/return`, { note: 'At the office' });
  await lender.manager.post(`${fromOfficer}/return`, { note: 'At the stall', paidFrom: 'taker' });
  const correct = (payment, fields) =>
    lender.manager.try.post(`/payments/${payment.id}/correct`, {
      id: randomUUID(),
      reason: 'A mistake',
      ...fields,
    });

  expect((await correct(byBank, { channel: 'bank' })).body.fields).toHaveProperty('reference');
  expect((await correct(byBank, { amount: 2_000_000 })).body.code).toBe('overpayment');
  expect(await inHand()).toMatchObject({ carried: 200 });
  await correct(byBank, { channel: 'bank', reference: 'FT9' });
  await reverse(misplaced.id);
  expect(await inHand()).toMatchObject({ expected: -1_000, carried: -1_000 });
  const { id: accountId } = await lender.lend();
  expect((await correct(misplaced, { accountId })).body).toMatchObject({ accountId, amount: 1_000 });
  expect(await inHand()).toBeUndefined();
});

test('a mistyped count is recounted, and a shortfall stays owed until it is handed in or written off', async () => {
  const { lender, id, inHand, count } = await setUp();
  await lender.pay(id, 636_000);
  const { body: first } = await count(636_000, { counted: 63_600 });
  expect(await inHand()).toMatchObject({ expected: 572_400, carried: 572_400 });

  const recount = {
    id: randomUUID(),
    counted: 630_000,
    reason: 'A zero was missing',
    seen: { counted: 63_600 },
  };
  await lender.manager.post(`/cash-counts/${first.id}/recounts`, recount);
  expect(await lender.manager.post(`/cash-counts/${first.id}/recounts`, recount)).toMatchObject({
    counted: 630_000,
    firstCounted: 63_600,
    difference: -6_000,
    recounts: [{ reason: recount.reason }],
  });
  await count(0, { counted: 4_000 });
  expect(await inHand()).toMatchObject({ carried: 2_000 });
  const differences = () =>
    lender.demo.context.store.db
      .selectFrom('postings')
      .select('amount')
      .where('book', '=', 'cash_differences')
      .execute();
  expect(await differences()).toEqual([]);

  const path = `/staff/${lender.staffIds.officer}/cash/write-offs`;
  const writeOff = { id: randomUUID(), amount: 2_000, reason: 'Lost at the market' };
  expect((await lender.manager.try.post(path, { ...writeOff, amount: 2_001 })).status).toBe(409);
  await Promise.all([lender.manager.post(path, writeOff), lender.manager.post(path, writeOff)]);
  expect(await inHand()).toBeUndefined();
  expect(await differences()).toEqual([{ amount: 2_000 }]);
  expect(await findBreaches(lender.demo.context)).toEqual([]);
});

test('of two managers who count one officer, the second is refused', async () => {
  const { lender, id, count } = await setUp();
  await lender.pay(id, 500);
  const both = [0, 0].map((counted) =>
    count(undefined, { counted, seen: { expected: 500, lastCountId: null } }),
  );
  expect((await Promise.all(both)).map(({ body }) => body.code).sort()).toEqual(['changed', undefined]);
});

test('only a manager of the organization counts, and their own cash is marked', async () => {
  const { lender, id, count } = await setUp();
  await lender.manager.post(`/accounts/${id}/payments`, { id: randomUUID(), channel: 'cash', amount: 90 });
  const body = { id: randomUUID(), staffId: lender.staffIds.manager, recorded: 90, counted: 90 };
  expect((await lender.officer.try.post('/cash-counts', body)).status).toBe(403);
  expect((await (await lender.addOrganization()).manager.try.post('/cash-counts', body)).status).toBe(404);
  expect((await count(90, { ...body, counted: 80 })).body).toMatchObject({ ownCash: true, difference: -10 });
  const writeOff = { id: randomUUID(), amount: 10, reason: 'My own loss' };
  expect((await lender.manager.try.post(`/staff/${body.staffId}/cash/write-offs`, writeOff)).status).toBe(
    403,
  );
});

test('Collections adds up, and narrows, by person and channel', async () => {
  const { lender, id } = await setUp();
  await lender.pay(id, 100);
  await lender.pay(id, 20, { channel: 'bank', reference: 'FT1' });
  await lender.manager.post(`/accounts/${id}/payments`, { id: randomUUID(), channel: 'cash', amount: 3 });
  const recordedBy = lender.staffIds.officer;
  const day = await lender.manager.get(`/collections?recordedBy=${recordedBy}&channel=cash`);
  expect(day).toMatchObject({ total: 100, items: [{ amount: 100 }] });
  expect(day.shares).toHaveLength(3);
  expect(day.shares).toContainEqual({
    recordedBy,
    recordedByName: expect.any(String),
    channel: 'bank',
    amount: 20,
  });
  expect((await lender.manager.get('/collections?recordedBy=none')).items).toEqual([]);
});

test("held cash that is refunded comes off the refunder's count, and returns to it when paid back", async () => {
  const { lender, id, refuse, reverse } = await setUp();
  const { manager, staffIds } = lender;
  const { balance } = await manager.get(`/accounts/${id}`);
  await manager.post(`${await refuse(balance + 5000)}/apply`);
  const [held] = (await manager.get('/held-money')).items;
  const expected = async () => (await manager.get(`/staff/${staffIds.manager}/cash`)).expected;
  await Promise.all([1, 2].map(() => manager.post(`/held-money/${held.id}/refund`, { reference: 'TILL-1' })));
  expect(await expected()).toBe(-5000);
  await reverse(held.paymentId);
  await manager.post(`/held-money/${held.id}/recover`, { reference: 'TILL-2' });
  expect(await expected()).toBe(0);
  expect(await findBreaches(lender.demo.context)).toEqual([]);
});
