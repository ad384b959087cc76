import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { netsOf } from '../../../testing/book';
import { addMember, payInto } from '../../../testing/members';
import { startWithdrawalScene } from '../../../testing/payouts';
import { prepareRestored } from '../recovery/restored';

async function start() {
  const scene = await startWithdrawalScene();
  const { lender, client, customer } = scene;
  const path = `/clients/${client.id}`;
  return {
    ...scene,
    path,
    ask: (fields = {}, by = customer, pot = 'savings') =>
      by.try.post(`${path}/pots/${pot}/withdrawals`, {
        id: randomUUID(),
        amount: 40_000,
        channel: 'mobile_money',
        ...fields,
      }),
    approve: (id, body, by = lender.manager) => by.try.post(`/pot-withdrawals/${id}/approve`, body),
    savings: async () => (await customer.get(`${path}/pots`)).pots.at(-1),
  };
}

const note = 'Checked against the statement';
const reason = 'Not what was meant';

test('a member sees the net, the amount is set aside at once, and one approval pays once however often it is sent', async () => {
  const { lender, customer, path, ask, approve, savings, arrived, texts } = await start();
  const quote = await customer.post(`${path}/withdrawal-quote`, { amount: 40_000, channel: 'mobile_money' });
  expect(quote).toMatchObject({ gross: 40_000, charge: 1500, net: 38_500 });
  expect((await ask({ net: 39_000 })).body.code).toBe('quote_changed');
  const { id } = (await ask({ net: 38_500 })).body;
  expect(await savings()).toMatchObject({ balance: 100_000, setAside: 40_000, free: 60_000 });
  expect((await ask({ amount: 60_001 })).status).toBe(409);
  expect((await customer.try.post(`/withdrawals/${id}/confirm`, { net: 38_500 })).status).toBe(409);
  expect([await arrived(), (await lender.manager.get('/attention')).potWithdrawals]).toEqual([[], 1]);

  const replies = await Promise.all(
    [lender.manager, lender.manager, lender.admin].map((by) => approve(id, { net: 38_500 }, by)),
  );
  expect(new Set(replies.map(({ status }) => status))).toEqual(new Set([200, 409]));
  await lender.work();
  expect(await arrived()).toEqual([38_500]);
  expect(await savings()).toMatchObject({ balance: 60_000, setAside: 0, free: 60_000 });
  expect(await netsOf(lender)).toEqual({ cash: 100_000, mobile_money: -40_000, savings: -60_000 });
  expect(await texts()).toEqual([expect.stringMatching(/We sent UGX 38,500 .*Savings: UGX 60,000/)]);
  expect((await customer.get('/withdrawals')).items).toMatchObject([
    { status: 'sent', pots: { savings: 40_000 } },
  ]);
});

test('whoever asked cannot approve, cash comes off the count, and declining frees the money', async () => {
  const { lender, customer, ask, approve, savings } = await start();
  const { manager, admin, officer } = lender;
  const { id } = (await ask({ channel: 'cash' }, manager)).body;
  expect((await approve(id, { net: 40_000 })).status).toBe(403);
  expect((await officer.try.post(`/pot-withdrawals/${id}/decline`, { reason })).status).toBe(403);
  expect((await approve(id, { net: 39_000 }, admin)).status).toBe(400);
  await approve(id, { net: 40_000, handedOverBy: lender.staffIds.officer }, admin);
  expect((await manager.get(`/staff/${lender.staffIds.officer}/cash`)).expected).toBe(60_000);

  const declined = (await ask()).body.id;
  await manager.post(`/pot-withdrawals/${declined}/decline`, { reason });
  await customer.post(`/withdrawals/${(await ask()).body.id}/decline`);
  expect((await approve(declined, { net: 38_500 })).status).toBe(409);
  expect(await savings()).toMatchObject({ balance: 60_000, free: 60_000 });
});

test('a charge that rose after the member agreed goes back to them', async () => {
  const { lender, customer, ask, approve, arrived } = await start();
  const { id } = (await ask({ net: 38_500 })).body;
  await lender.standIn('/script', { payoutCharge: 2000 });
  expect((await approve(id, { net: 38_500 })).body).toMatchObject({ code: 'quote_changed', net: 38_000 });
  expect((await approve(id, { net: 38_000 })).body).toMatchObject({
    status: 'pending',
    confirmBy: 'customer',
  });
  expect(await arrived()).toEqual([]);
  await customer.post(`/withdrawals/${id}/confirm`, { net: 38_000 });
  expect(await arrived()).toEqual([38_000]);
});

test('a transfer made outside the app pays no less than the member agreed to', async () => {
  const { ask, approve } = await start();
  const { id } = (await ask({ net: 38_500 })).body;
  const { body } = await approve(id, { net: 38_499, reference: 'FT-1' });
  expect(body.fields.net).toContain('UGX 38,500');
  expect((await approve(id, { net: 38_500, reference: 'FT-1' })).body).toMatchObject({ status: 'sent' });
});

test("whoever changed a member's number approves nothing out of their pots", async () => {
  const { lender, path, client, ask, approve } = await start();
  const { manager, admin, officer } = lender;
  await payInto(lender, client.id, 'shares', 5000);
  const transfer = { id: randomUUID(), amount: 5000, toClientId: await addMember(lender) };
  await officer.post(`${path}/pots/shares/transfers`, transfer);
  await manager.patch(path, { phone: '0772555111' });
  const { id } = (await ask({ channel: 'cash' }, officer)).body;
  const approveBoth = async (by) => [
    (await approve(id, { net: 40_000 }, by)).status,
    (await by.try.post(`/pot-transfers/${transfer.id}/approve`)).status,
  ];
  expect(await approveBoth(manager)).toEqual([403, 403]);
  expect(await approveBoth(admin)).toEqual([200, 200]);
});

test('a new phone number or a restore ends whatever waits', async () => {
  const { lender, path, client, ask, approve } = await start();
  const { manager, officer } = lender;
  const first = (await ask()).body.id;
  await manager.patch(path, { phone: '0772555111' });
  expect((await approve(first, { net: 38_500 })).status).toBe(409);

  await ask({}, officer);
  const loan = await lender.lend({ clientId: client.id });
  await officer.post(`${path}/pots/savings/transfers`, { id: randomUUID(), amount: 500, accountId: loan.id });
  const { store, clock } = lender.demo.context;
  expect(await prepareRestored(store, clock.now())).toMatchObject([
    { withdrawalsInDoubt: [{ gross: 40_000 }] },
  ]);
  expect(await store.db.selectFrom('pots').select('pot').where('setAside', '>', 0).execute()).toEqual([]);
});

test("after a restore, a lost member's number is given only when it is typed", async () => {
  const { lender } = await start();
  const { store, clock } = lender.demo.context;
  const [lost, fresh] = [await lender.addClient(), await lender.addClient()];
  await prepareRestored(store, clock.now());
  const officer = lender.signIn('staffId', lender.staffIds.officer);
  await officer.post(`/clients/${lost.id}/membership`, { memberNo: 'M0002' });
  expect((await officer.post(`/clients/${fresh.id}/membership`)).memberNo).toMatch(/^M1\d{5}$/);
});

test('shares come out only on leaving, which needs no open loan and pays all three pots as one', async () => {
  const { lender, client, path, ask, approve, arrived } = await start();
  const { officer } = lender;
  await payInto(lender, client.id, 'shares', 30_000, { pots: { deposits: 10_000 } });
  expect((await ask({ amount: 100 }, officer, 'shares')).status).toBe(409);
  const id = randomUUID();
  const leave = () => officer.try.post(`${path}/membership/leave`, { id, channel: 'mobile_money' });
  const loan = await lender.lend({ clientId: client.id });
  expect((await leave()).body.message).toContain('open loan');
  await lender.pay(loan.id, loan.balance);
  expect((await leave()).body).toMatchObject({ leftOn: null });
  await approve(id, { net: 128_500 });
  expect(await arrived()).toEqual([128_500]);
  expect(await officer.get(`${path}/pots`)).toMatchObject({
    leftOn: '2027-01-15',
    shares: 0,
    deposits: 0,
    savings: 0,
  });
  await expect(payInto(lender, client.id, 'savings', 100)).rejects.toThrow();

  const empty = await addMember(lender);
  const left = await officer.post(`/clients/${empty}/membership/leave`, {
    id: randomUUID(),
    channel: 'cash',
  });
  expect(left.leftOn).toBe('2027-01-15');
});

test.each([false, true])(
  'a reversal puts the money back (found only by the sweep: %s)',
  async (quietReversals) => {
    const { lender, disburse, endAttempt, waitMinutes, savings, texts } = await start();
    await lender.standIn('/script', { quietReversals });
    await disburse();
    await endAttempt(0, 'reverse');
    await waitMinutes(60);
    expect(await savings()).toMatchObject({ balance: 100_000, free: 100_000 });
    expect((await texts()).at(-1)).toContain('reversed the UGX 98,500');
    expect(await netsOf(lender)).toEqual({ cash: 100_000, savings: -100_000 });
  },
);

async function startFailed() {
  const scene = await start();
  await scene.lender.standIn('/script', { nextPayout: 'failed' });
  const { id, status } = (await scene.disburse()).body;
  expect([status, (await scene.savings()).free]).toEqual(['failed', 100_000]);
  async function arriveLate() {
    await scene.endAttempt(0, 'settle');
    await scene.waitMinutes(60);
  }
  return {
    ...scene,
    id,
    arriveLate,
    settle: () => scene.lender.manager.try.post(`/payouts/${id}/settle`, { note }),
  };
}

test('a success after a failure is taken from the pot and reaches a manager', async () => {
  const { arriveLate, savings, stuck, settle } = await startFailed();
  await arriveLate();
  expect([await savings(), await stuck()]).toMatchObject([{ balance: 0 }, [{ status: 'sent' }]]);
  await settle();
  expect(await stuck()).toEqual([]);
});

test('a late success on top of a second withdrawal is owed until one comes back', async () => {
  const { lender, disburse, arriveLate, endAttempt, waitMinutes, settle, savings, stuck } =
    await startFailed();
  await disburse();
  await arriveLate();
  expect(await netsOf(lender)).toEqual({ cash: 100_000, mobile_money: -200_000, owed_by_clients: 100_000 });
  expect((await settle()).status).toBe(409);
  await endAttempt(1, 'reverse');
  await waitMinutes(60);
  expect(await savings()).toMatchObject({ balance: 100_000, free: 0 });
  await settle();
  expect([await netsOf(lender), await stuck()]).toEqual([{ cash: 100_000, mobile_money: -100_000 }, []]);
  await endAttempt(0, 'reverse');
  await waitMinutes(60);
  expect(await netsOf(lender)).toEqual({ cash: 100_000, savings: -100_000 });
});

test('a late success stops a second request that waits for the same money', async () => {
  const { lender, ask, approve, arriveLate, settle, savings, arrived } = await startFailed();
  const { id } = (await ask({ amount: 100_000 })).body;
  await arriveLate();
  expect((await approve(id, { net: 98_500 })).status).toBe(409);
  await lender.manager.post(`/pot-withdrawals/${id}/decline`, { reason });
  await settle();
  expect([await savings(), await arrived()]).toMatchObject([{ balance: 0 }, [98_500]]);
});
