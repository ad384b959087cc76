import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { MEMBERS_LOAN } from '../../../testing/cover-records';
import { startLender } from '../../../testing/lender';
import { addMember, payInto } from '../../../testing/members';
import { findBreaches } from '../../views/verify/service';

const reason = 'Stopped paying';

async function start(type = {}) {
  const lender = await startLender();
  const { admin, officer, manager } = lender;
  const clientId = await addMember(lender, { deposits: 50_000 });
  const [ann, ben] = [
    await addMember(lender, { deposits: 80_000 }),
    await addMember(lender, { deposits: 40_000 }),
  ];
  const { id: loanTypeId } = await admin.post('/loan-types', { ...MEMBERS_LOAN, ...type });
  const guarantors = [
    { clientId: ann, amount: 60_000, signed: true },
    { clientId: ben, amount: 40_000, signed: true },
  ];
  const terms = {
    clientId,
    loanTypeId,
    principal: 150_000,
    instalmentCount: 6,
    termMonths: null,
    monthlyRatePct: null,
    guarantors,
  };
  const potsOf = (id) => officer.get(`/clients/${id}/pots`);
  const each = (figure) => Promise.all([clientId, ann, ben].map(async (id) => (await potsOf(id))[figure]));
  return {
    lender,
    ...lender,
    clientId,
    ann,
    ben,
    terms,
    potsOf,
    locks: () => each('locked'),
    deposits: () => each('deposits'),
    apply: (more = {}) => officer.try.post('/applications', { ...terms, ...more }),
    withdraw: (id, amount) =>
      officer.try.post(`/clients/${id}/pots/deposits/withdrawals`, {
        id: randomUUID(),
        amount,
        channel: 'cash',
      }),
    take: ({ id }) => manager.post(`/accounts/${id}/cover/take`, { id: randomUUID(), reason }),
    expectSound: async () => expect(await findBreaches(lender.demo.context)).toEqual([]),
  };
}

test('a member borrows at most the multiple of their deposits less what they owe, at each step', async () => {
  const { lender, manager, clientId, terms, potsOf, apply, locks } = await start();
  expect((await apply({ principal: 150_001 })).body.fields.principal).toContain('at most UGX 150,000');
  expect((await apply({ clientId: (await lender.addClient()).id })).body.fields.loanTypeId).toContain(
    'only for members',
  );
  const { body: waiting } = await apply();
  const approved = await lender.approve(terms);
  await lender.lend({ clientId, principal: 60_000 });
  expect((await potsOf(clientId)).canBorrow).toBe(90_000);
  const cash = { id: randomUUID(), channel: 'cash', net: 150_000, confirmBy: 'staff' };
  for (const refused of [
    await manager.try.post(`/applications/${waiting.id}/approve`),
    await manager.try.post(`/applications/${approved.id}/disburse`, cash),
  ])
    expect(refused.body.message).toContain('at most UGX 90,000');
  await manager.post(`/applications/${approved.id}/reject`, { reason });
  expect(await locks()).toEqual([0, 0, 0]);
});

test('guarantors must be members with enough free, cover the rest, and agree', async () => {
  const { lender, admin, officer, manager, ann, ben, potsOf, apply, locks } = await start();
  const problem = async (guarantors) => (await apply({ guarantors })).body.fields.guarantors;
  expect(await problem([])).toContain('leave UGX 100,000 uncovered');
  expect(await problem([{ clientId: ann, amount: 100_000 }])).toContain('does not have UGX 100,000 free');
  expect(await problem([{ clientId: (await lender.addClient()).id, amount: 100_000 }])).toContain(
    'not a member',
  );

  const { body } = await apply({
    guarantors: [
      { clientId: ann, amount: 60_000 },
      { clientId: ben, amount: 40_000 },
    ],
  });
  const approve = () => manager.try.post(`/applications/${body.id}/approve`);
  const requestOf = async (id) => (await potsOf(id)).guarantees[0];
  const answer = async (by, id, agree) =>
    lender.customer(by).try.post(`/guarantees/${(await requestOf(id)).id}/answer`, { agree });
  expect(await requestOf(ann)).toMatchObject({
    amount: 60_000,
    principal: 150_000,
    open: true,
    answer: null,
  });
  expect((await answer(ben, ann, true)).status).toBe(404);
  await answer(ann, ann, false);
  expect((await officer.try.post(`/guarantees/${(await requestOf(ann)).id}/sign`)).status).toBe(409);
  expect((await approve()).body.message).toContain('UGX 60,000 uncovered');
  await answer(ann, ann, true);
  expect((await approve()).body.message).toContain('has not yet agreed');
  await officer.post(`/guarantees/${(await requestOf(ben)).id}/sign`);
  expect(await locks()).toEqual([0, 0, 0]);
  await approve();
  expect(await locks()).toEqual([50_000, 60_000, 40_000]);
  expect((await answer(ann, ann, false)).status).toBe(409);
  expect((await officer.get(`/clients/${ben}/sms`)).items[0].text).toContain(
    'UGX 40,000 of your Deposits is locked',
  );

  await admin.patch(`/applications/${body.id}`, { instalmentCount: 60 });
  expect(await locks()).toEqual([0, 0, 0]);
  expect((await approve()).body.message).toContain('has not yet agreed');
});

test('locks fall with the principal, rounded up, and come back as far as the pot reaches', async () => {
  const { lender, manager, ben, terms, locks, withdraw, expectSound } = await start();
  const account = await lender.lend(terms);
  const half = await lender.pay(account.id, 75_000);
  expect(await locks()).toEqual([25_000, 30_000, 20_000]);
  await lender.pay(account.id, 4);
  expect(await locks()).toEqual([24_999, 29_999, 19_999]);
  expect((await withdraw(ben, 20_002)).status).toBe(409);
  const { body: asked } = await withdraw(ben, 20_001);

  await manager.post(`/payments/${half.id}/reverse`, { reason });
  expect(await locks()).toEqual([49_999, 59_999, 19_999]);
  await expectSound();
  await payInto(lender, ben, 'deposits', 1);
  expect((await locks())[2]).toBe(20_000);
  await manager.post(`/pot-withdrawals/${asked.id}/decline`, { reason });
  expect((await locks())[2]).toBe(39_999);
  await lender.pay(account.id, 149_996);
  expect(await locks()).toEqual([0, 0, 0]);
  await expectSound();
});

test("locks freeze at default, and a manager takes the borrower's deposits and then the guarantors' in proportion", async () => {
  const { lender, officer, manager, ann, terms, locks, deposits, take, expectSound } = await start();
  const account = await lender.lend(terms);
  const path = `/accounts/${account.id}`;
  await lender.pay(account.id, 75_000);
  expect((await manager.try.post(`${path}/cover/take`, { id: randomUUID(), reason })).status).toBe(409);
  await officer.post(`${path}/default`, { reason });
  await lender.pay(account.id, 15_000);
  expect(await locks()).toEqual([25_000, 30_000, 20_000]);
  expect((await manager.get(`${path}/cover`)).takeable).toBe(60_000);
  await take(account);
  expect(await deposits()).toEqual([0, 74_000, 36_000]);
  expect(await locks()).toEqual([0, 0, 0]);
  expect((await manager.get(path)).closedAs).toBe('repaid');
  expect((await officer.get(`/clients/${ann}/sms`)).items[0].text).toContain(
    'We took UGX 6,000 of your Deposits',
  );
  await expectSound();
});

test('whoever marked the default cannot take the deposits, even after writing the loan off', async () => {
  const { lender, manager, secondManager, terms, deposits } = await start();
  const path = `/accounts/${(await lender.lend(terms)).id}`;
  const take = async (by) => (await by.try.post(`${path}/cover/take`, { id: randomUUID(), reason })).status;
  await manager.post(`${path}/default`, { reason });
  expect(await take(manager)).toBe(403);
  await manager.post(`${path}/write-off`, { reason });
  expect([await take(manager), await deposits()]).toEqual([403, [50_000, 80_000, 40_000]]);
  expect(await take(secondManager)).toBe(200);
});

test('a standing pledge stops a member leaving, though the pot is empty or they had already asked', async () => {
  const { lender, officer, manager, ann, ben, terms, withdraw } = await start();
  const account = await lender.lend(terms);
  const repayment = await lender.pay(account.id, 150_000);
  const leave = (clientId, id = randomUUID()) =>
    officer.try.post(`/clients/${clientId}/membership/leave`, { id, channel: 'cash' });
  await manager.post(`/pot-withdrawals/${(await withdraw(ben, 40_000)).body.id}/approve`, { net: 40_000 });
  const id = randomUUID();
  expect((await leave(ann, id)).status).toBe(200);

  await manager.post(`/payments/${repayment.id}/reverse`, { reason });
  for (const refused of [
    await leave(ben),
    await manager.try.post(`/pot-withdrawals/${id}/approve`, { net: 80_000 }),
  ])
    expect(refused.body.message).toContain('cover a loan cannot leave');
});

test('taking charges nobody for interest that is not yet earned', async () => {
  const { lender, officer, manager, clientId, terms, deposits, take, expectSound } = await start({
    monthlyRatePct: 2,
    rebate: true,
  });
  const account = await lender.lend(terms);
  await payInto(lender, clientId, 'deposits', 20_000);
  await officer.post(`/accounts/${account.id}/default`, { reason });
  await take(account);
  expect(await deposits()).toEqual([0, 32_000, 8_000]);
  expect((await manager.get(`/accounts/${account.id}`)).closedAs).toBe('paid_off');
  await expectSound();
});

test.each(['take', 'release'])(
  'locks outlive a write-off until a manager chooses to %s them',
  async (step) => {
    const { lender, officer, manager, terms, locks, deposits, expectSound } = await start();
    const path = `/accounts/${(await lender.lend(terms)).id}`;
    await officer.post(`${path}/default`, { reason });
    const { changes } = await manager.post(`${path}/write-off`, { reason });
    expect(await locks()).toEqual([50_000, 60_000, 40_000]);
    await manager.post(`${path}/cover/${step}`, { id: randomUUID(), reason });
    expect(await deposits()).toEqual(step === 'take' ? [0, 20_000, 0] : [50_000, 80_000, 40_000]);
    const undone = await manager.try.post(`/loan-changes/${changes[0].id}/undo`, { reason });
    expect(undone.status).toBe(step === 'take' ? 409 : 200);
    expect(await locks()).toEqual([0, 0, 0]);
    await expectSound();
  },
);

test('a top-up ignores the loan that it settles, and takes over its cover', async () => {
  const { lender, manager, terms, locks, expectSound } = await start();
  const first = await lender.lend(terms);
  await lender.pay(first.id, 75_000);
  const { id } = await lender.approve({ ...terms, settlesAccountId: first.id });
  await expectSound();
  await manager.post(`/applications/${id}/disburse`, {
    id: randomUUID(),
    channel: 'cash',
    net: 75_000,
    confirmBy: 'staff',
  });
  expect(await locks()).toEqual([50_000, 60_000, 40_000]);
  await expectSound();
});

test('pledges and loans that race withdrawals never take a pot below its lock', async () => {
  const { lender, manager, secondManager, potsOf, apply, withdraw, expectSound } = await start();
  for (let round = 0; round < 3; round++) {
    const [member, other] = [
      await addMember(lender, { deposits: 30_000 }),
      await addMember(lender, { deposits: 10_000 }),
    ];
    const own = await apply({ clientId: member, principal: 20_000, guarantors: [] });
    const pledged = await apply({
      clientId: other,
      principal: 30_000,
      guarantors: [{ clientId: member, amount: 20_000, signed: true }],
    });
    const racers = [
      () => manager.try.post(`/applications/${own.body.id}/approve`),
      () => secondManager.try.post(`/applications/${pledged.body.id}/approve`),
      () => withdraw(member, 20_000),
    ];
    const replies = await Promise.all(racers.map((_, index) => racers[(index + round) % 3]!()));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
    expect((await potsOf(member)).pots).toContainEqual(
      expect.objectContaining({ pot: 'deposits', free: 10_000 }),
    );
  }
  await expectSound();
});

test('verify names a lock that its loans do not explain', async () => {
  const { lender, ann, terms } = await start();
  await lender.lend(terms);
  const { context } = lender.demo;
  await context.store.db.updateTable('covers').set({ held: 1 }).where('clientId', '=', ann).execute();
  expect(await findBreaches(context)).toEqual([
    expect.stringContaining('which needs 60000'),
    expect.stringContaining('60000 of their deposits is locked, but their loans and pledges hold 1'),
  ]);
});
