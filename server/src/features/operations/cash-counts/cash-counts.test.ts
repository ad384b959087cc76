import { randomUUID } from 'node:crypto';
import { sum } from '@lending/core';
import { expect, test } from 'vitest';
import { startLender } from '../../../testing/lender';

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
    reversedSinceCount: [],
  });

  const fields = { id: randomUUID(), counted: 100_000 };
  for (const reply of await Promise.all([count(100_406, fields), count(100_406, fields)])) {
    expect(reply.body).toMatchObject({ expected: 100_406, difference: -406, ownCash: false });
  }
  expect((await count(100_406, { ...fields, counted: 1 })).body.code).toBe('id_reused');
  expect(await lender.officer.get('/cash-counts')).toMatchObject({ inHand: [], items: [{ id: fields.id }] });
  expect((await lender.secondOfficer.get('/cash-counts')).items).toEqual([]);
  await lender.pay(id, 7);
  expect(await inHand()).toMatchObject({ recorded: 7, reversedSinceCount: [] });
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
    body: { message: expect.stringContaining('UGX 230') },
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

test('cash already handed over is not expected again when it is applied, or reversed and entered again', async () => {
  const { lender, id, inHand, count, reverse, refuse } = await setUp();
  const [misplaced, imagined] = [await lender.pay(id, 1_000), await lender.pay(id, 200)];
  const refused = await refuse(30);
  await count(1_230, { counted: 1_030 });
  await lender.manager.post(`${refused}/apply`);
  await reverse(misplaced.id);
  await reverse(imagined.id);
  await lender.pay((await lender.lend()).id, 1_000);
  await lender.pay(id, 4);

  expect((await inHand()).reversedSinceCount).toHaveLength(2);
  const { body } = await count(1_004, { counted: 4, enteredAgainIds: [misplaced.id] });
  expect(body).toMatchObject({ expected: 4, difference: 0 });
});

test('a reversed payment is offered until it is ticked, or a count 30 days later', async () => {
  const { lender, id, inHand, count, reverse } = await setUp();
  const [misplaced, imagined] = [await lender.pay(id, 1_000), await lender.pay(id, 200)];
  await count(1_200);
  await reverse(misplaced.id);
  await reverse(imagined.id);
  await lender.pay(id, 4);
  await count(4);

  await lender.pay(id, 1_000);
  const { body } = await count(1_000, { counted: 0, enteredAgainIds: [misplaced.id] });
  expect(body).toMatchObject({ expected: 0, difference: 0 });
  await lender.moveTo('2027-02-15');
  await lender.pay(id, 5);
  expect((await inHand()).reversedSinceCount).toMatchObject([{ id: imagined.id }]);
  expect((await count(5, { enteredAgainIds: [misplaced.id] })).body.expected).toBe(5);
  await lender.pay(id, 6);
  expect((await inHand()).reversedSinceCount).toEqual([]);
});

test('an amount typed too large, counted and then corrected leaves the officer square', async () => {
  const { lender, id, count, reverse } = await setUp();
  const mistyped = await lender.pay(id, 500_000);
  expect((await count(500_000, { counted: 50_000 })).body).toMatchObject({ difference: -450_000 });
  await reverse(mistyped.id);
  await lender.pay(id, 50_000);

  const { body } = await count(50_000, { counted: 0, enteredAgainIds: [mistyped.id] });
  expect(body).toMatchObject({ expected: -450_000, difference: 450_000 });
});

test('only a manager of the organization counts, and their own cash is marked', async () => {
  const { lender, id, count } = await setUp();
  await lender.manager.post(`/accounts/${id}/payments`, { id: randomUUID(), channel: 'cash', amount: 90 });
  const body = { id: randomUUID(), staffId: lender.staffIds.manager, recorded: 90, counted: 90 };
  expect((await lender.officer.try.post('/cash-counts', body)).status).toBe(403);
  expect((await (await lender.addOrganization()).manager.try.post('/cash-counts', body)).status).toBe(404);
  expect((await count(90, body)).body).toMatchObject({ ownCash: true, difference: 0 });
});
