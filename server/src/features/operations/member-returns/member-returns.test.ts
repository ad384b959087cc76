import { randomUUID } from 'node:crypto';
import { shareOut, sum } from '@lending/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { netsOf } from '../../../testing/book';
import { startLender } from '../../../testing/lender';
import { addMember, payInto } from '../../../testing/members';
import { findBreaches } from '../../views/verify/service';

const YEAR = { from: '2026-01-01', to: '2026-12-31' };
const INTEREST = { ...YEAR, pot: 'deposits', basis: 'monthly', yearlyRatePct: 12 };
const reason = 'Wrong rate';

async function start() {
  const lender = await startLender();
  const { officer, manager, secondManager } = lender;
  async function memberWith(pot: string, amount: number) {
    const id = await addMember(lender);
    await payInto(lender, id, pot, amount, { paidOn: '2025-12-20' });
    return id;
  }
  return {
    lender,
    ...lender,
    memberWith,
    declare: (terms) => manager.try.post('/member-returns', { id: randomUUID(), ...terms }),
    post: ({ body }) => secondManager.try.post(`/member-returns/${body.id}/post`),
    potsOf: (id) => officer.get(`/clients/${id}/pots`),
    expectSound: async () => expect(await findBreaches(lender.demo.context)).toEqual([]),
  };
}

test('interest and a dividend are paid into savings after tax, by a second person', async () => {
  const { lender, officer, manager, memberWith, declare, post, potsOf, expectSound } = await start();
  const clientId = await memberWith('deposits', 100_000);
  await payInto(lender, clientId, 'shares', 20_000, { paidOn: '2026-11-30' });
  for (let month = 1; month <= 12; month++)
    await payInto(lender, clientId, 'deposits', 5000, {
      paidOn: `2026-${String(month).padStart(2, '0')}-05`,
    });
  const interest = await declare({ ...INTEREST, taxPct: 5 });
  const dividend = await declare({ ...YEAR, pot: 'shares', basis: 'closing', yearlyRatePct: 13, taxPct: 5 });
  expect(interest.body.items).toEqual([{ clientId, gross: 15_900, tax: 795, net: 15_105 }]);
  expect(dividend.body.items).toEqual([{ clientId, gross: 2600, tax: 130, net: 2470 }]);
  expect((await manager.get(`/member-returns/${dividend.body.id}/lines`)).items).toMatchObject([
    { id: clientId, net: 2470 },
  ]);
  expect((await manager.try.post(`/member-returns/${interest.body.id}/post`)).status).toBe(403);
  expect((await potsOf(clientId)).savings).toBe(0);

  await officer.patch(`/clients/${clientId}`, { reminderSmsOn: false });
  await post(interest);
  await post(dividend);
  await lender.work();
  expect((await potsOf(clientId)).savings).toBe(17_575);
  expect(await netsOf(lender)).toMatchObject({ member_returns: 18_500, tax: -925, savings: -17_575 });
  expect((await officer.get(`/clients/${clientId}/sms`)).items[0]).toMatchObject({
    status: 'sent',
    text: expect.stringContaining(
      'UGX 2,470 earned on your Shares for Jan 2026 to Dec 2026, after UGX 130 tax, was added',
    ),
  });
  await expectSound();
});

test('a period is posted once, and only with the figures that were declared', async () => {
  const { lender, memberWith, declare, post, potsOf, expectSound } = await start();
  const clientId = await memberWith('deposits', 100_000);
  for (const [wrong, field] of [
    [{ from: '2026-01-02' }, 'from'],
    [{ to: '2027-01-31' }, 'to'],
    [{ basis: 'pool' }, 'pool'],
  ] as const)
    expect((await declare({ ...INTEREST, ...wrong })).body.fields).toHaveProperty(field);
  const stale = await declare(INTEREST);
  await payInto(lender, clientId, 'deposits', 10_000, { paidOn: '2026-12-31' });
  expect((await post(stale)).body.message).toContain('have changed');

  const [first, second] = [await declare(INTEREST), await declare(INTEREST)];
  await Promise.all([post(first), post(second), post(first), post(second)]);
  expect((await potsOf(clientId)).savings).toBe(12_100);
  await payInto(lender, clientId, 'deposits', 10_000, { paidOn: '2026-06-01' });
  await lender.moveTo('2027-02-01');
  expect((await declare({ ...INTEREST, from: '2026-12-01', to: '2027-01-31' })).body.message).toContain(
    'earns once',
  );
  expect((await declare({ ...INTEREST, from: '2027-01-01', to: '2027-01-31' })).body.gross).toBe(1200);
  await expectSound();
});

test('shares earn nothing after they are given up', async () => {
  const { lender, officer, manager, memberWith, declare } = await start();
  const [seller, buyer] = [await memberWith('shares', 120_000), await addMember(lender)];
  await lender.moveTo('2027-02-10');
  const transfer = { id: randomUUID(), amount: 120_000, toClientId: buyer };
  await officer.post(`/clients/${seller}/pots/shares/transfers`, transfer);
  await manager.post(`/pot-transfers/${transfer.id}/approve`);
  await lender.moveTo('2027-04-01');
  const grossBy = async (basis) => {
    const { body } = await declare({
      pot: 'shares',
      basis,
      yearlyRatePct: 10,
      from: '2027-01-01',
      to: '2027-03-31',
    });
    return Object.fromEntries(body.items.map(({ clientId, gross }) => [clientId, gross]));
  };
  expect(await grossBy('monthly')).toEqual({ [seller]: 1000, [buyer]: 2000 });
  expect(await grossBy('closing')).toEqual({ [buyer]: 3000 });
});

test('rounded parts add up to the pool, and each is within a unit of its exact share', () => {
  expect(shareOut(100, [1, 2, 4])).toEqual([14, 29, 57]);
  const holdings = fc
    .array(fc.integer({ min: 0, max: 1e13 }), { minLength: 1 })
    .filter((all) => sum(all) > 0);
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 1e12 }), holdings, (pool, weights) => {
      const parts = shareOut(pool, weights);
      expect(sum(parts)).toBe(pool);
      weights.forEach((weight, index) =>
        expect(Math.abs(parts[index]! - (pool * weight) / sum(weights))).toBeLessThan(1.001),
      );
    }),
    { seed: 1 },
  );
});

test('a return is reversed whole or not at all, and its months can then be paid again', async () => {
  const { lender, officer, manager, secondManager, memberWith, declare, post, potsOf, expectSound } =
    await start();
  const members = [await memberWith('deposits', 100_000), await memberWith('deposits', 50_000)];
  const savings = () => Promise.all(members.map(async (id) => (await potsOf(id)).savings));
  const declared = await declare({ ...INTEREST, taxPct: 10 });
  await post(declared);
  const reverse = (api) => api.try.post(`/member-returns/${declared.body.id}/reverse`, { reason });
  const withdrawal = { id: randomUUID(), amount: 1, channel: 'cash' };
  await officer.post(`/clients/${members[1]}/pots/savings/withdrawals`, withdrawal);
  expect((await reverse(manager)).body.message).toContain('no longer has the money');
  expect(await savings()).toEqual([10_800, 5400]);

  await manager.post(`/pot-withdrawals/${withdrawal.id}/decline`, { reason });
  expect((await reverse(secondManager)).status).toBe(403);
  expect((await reverse(manager)).body.status).toBe('reversed');
  expect(await savings()).toEqual([0, 0]);
  expect(Object.keys(await netsOf(lender))).not.toContain('tax');
  expect((await post(declared)).status).toBe(409);
  expect((await post(await declare(INTEREST))).body.net).toBe(18_000);
  await expectSound();
});

test("a group's share-out is a pool, and then everyone's cash on a second person's word", async () => {
  const { lender, manager, secondManager, memberWith, declare, post, potsOf, expectSound } = await start();
  const members = [
    await memberWith('deposits', 1000),
    await memberWith('deposits', 2000),
    await memberWith('deposits', 4000),
  ];
  const pool = await declare({ ...YEAR, pot: 'deposits', basis: 'pool', pool: 100 });
  const path = `/member-returns/${pool.body.id}/share-out`;
  expect((await manager.try.post(path)).status).toBe(409);
  await post(pool);
  expect((await manager.post(path)).items.map(({ amount }) => amount)).toEqual([1014, 2029, 4057]);
  expect((await manager.try.post(`${path}/pay`)).status).toBe(403);
  const paid = await secondManager.post(`${path}/pay`, { handedOverBy: lender.staffIds.officer });
  expect(paid).toMatchObject({ toAsk: 0, toPay: 0, items: members.map(() => ({ state: 'paid' })) });
  for (const id of members) expect(await potsOf(id)).toMatchObject({ deposits: 0, savings: 0 });
  expect((await netsOf(lender)).cash).toBe(-100);
  await expectSound();
});
