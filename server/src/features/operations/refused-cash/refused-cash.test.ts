import { randomUUID } from 'node:crypto';
import { unpackAccount } from '@lending/core';
import { expect, test } from 'vitest';
import { startLender } from '../../../testing/lender';
import { textsTo } from '../../../testing/sign-in';
import { findBreaches } from '../../views/verify/service';

const offline = (amount: number, fields = {}) => ({
  id: randomUUID(),
  channel: 'cash',
  amount,
  recordedOffline: true,
  ...fields,
});
const REFUSED = { status: 409, body: { code: 'refused_cash' } };

async function setUp() {
  const lender = await startLender();
  const account = await lender.lend();
  return {
    lender,
    account,
    sync: (body: object, as = lender.officer) => as.try.post(`/accounts/${account.id}/payments`, body),
    waiting: async () => (await lender.manager.get('/refused-cash')).items,
    balance: async (id = account.id) => (await lender.manager.get(`/accounts/${id}`)).balance,
  };
}

test('cash that timed out online and was then queued is one payment, never refused cash', async () => {
  const { lender, account, sync, waiting } = await setUp();
  const { id, receiptNo } = await lender.pay(account.id, 1_200_000);
  await lender.manager.patch(`/clients/${account.clientId}`, { branchId: lender.branches[1].id });
  expect(await sync(offline(1_200_000, { id }))).toMatchObject({ status: 200, body: { receiptNo } });
  expect(await waiting()).toEqual([]);
});

test('an offline overpayment is kept once; applying it pays what fits and holds the rest', async () => {
  const { lender, account, sync, waiting, balance } = await setUp();
  await lender.pay(account.id, 1_000_000);
  const body = offline(300_000);
  expect(await Promise.all([sync(body), sync(body), sync(body)])).toMatchObject([REFUSED, REFUSED, REFUSED]);
  expect((await sync({ ...body, amount: 5 })).body.code).toBe('id_reused');
  expect(await waiting()).toMatchObject([{ id: body.id, clientId: account.clientId, amount: 300_000 }]);
  expect(await balance()).toBe(200_000);
  expect((await lender.officer.try.post(`/refused-cash/${body.id}/apply`)).status).toBe(403);
  expect(
    (await (await lender.addOrganization()).manager.try.post(`/refused-cash/${body.id}/apply`)).status,
  ).toBe(404);

  await Promise.all(
    [lender.manager, lender.admin].map((manager) => manager.post(`/refused-cash/${body.id}/apply`)),
  );
  expect(await balance()).toBe(0);
  expect((await lender.manager.get('/held-money')).items).toMatchObject([{ amount: 100_000 }]);
  expect(await waiting()).toEqual([]);
  expect(await sync(body)).toMatchObject({ status: 409, body: { code: 'refused_cash', resolved: true } });
  expect(
    (await lender.manager.try.post(`/refused-cash/${body.id}/return`, { note: 'Gave it back' })).status,
  ).toBe(409);
  expect(await findBreaches(lender.demo.context)).toEqual([]);
});

test('a check fee taken with queued cash is never lost, even if it was paid meanwhile or the cash is refused', async () => {
  const { lender, account, sync, waiting } = await setUp();
  const check = () =>
    lender.officer.post(`/clients/${account.clientId}/checks`, { id: randomUUID(), kind: 'id' });
  const [paid, owed] = [await check(), await check()];
  await lender.pay(account.id, 100_000, { feeCheckIds: [paid.id] });
  expect((await sync(offline(100_000, { feeCheckIds: [paid.id] }))).body).toMatchObject({
    total: 105_000,
    held: 5_000,
  });

  const body = offline(1_000_001, { feeCheckIds: [owed.id] });
  expect([await sync(body), await sync(body)]).toMatchObject([REFUSED, REFUSED]);
  expect(await waiting()).toMatchObject([{ amount: 1_005_001 }]);
  expect((await lender.manager.get('/cash-counts')).inHand).toMatchObject([{ recorded: 1_215_001 }]);
  await lender.manager.post(`/refused-cash/${body.id}/apply`);
  expect(await lender.manager.get(`/payments/${body.id}`)).toMatchObject({ feesIncluded: 5_000, held: 1 });
  expect(await findBreaches(lender.demo.context)).toEqual([]);
});

test('cash with an impossible date is kept, and applied on the nearest possible day', async () => {
  const { lender, sync } = await setUp();
  await lender.moveTo('2027-01-20');
  for (const [typed, paidOn] of [
    ['2027-01-21', '2027-01-20'],
    ['1970-01-01', '2027-01-15'],
  ]) {
    const body = offline(100, { paidOn: typed });
    expect(await sync(body)).toMatchObject(REFUSED);
    await lender.manager.post(`/refused-cash/${body.id}/apply`);
    expect(await lender.manager.get(`/payments/${body.id}`)).toMatchObject({
      paidOn,
      recordedBy: lender.staffIds.officer,
    });
  }
});

test('refused cash can be moved to an account that it fits, or returned', async () => {
  const { lender, account, sync, waiting, balance } = await setUp();
  const larger = await lender.lend({ principal: 2_000_000 });
  const [moved, returned] = [offline(1_300_000), offline(1_400_000)];
  await sync(moved);
  await sync(returned);
  const move = (accountId: string) =>
    lender.manager.try.post(`/refused-cash/${moved.id}/move`, { accountId });
  expect((await move(account.id)).body.code).toBe('overpayment');
  expect([(await move(larger.id)).status, (await move(larger.id)).status]).toEqual([200, 200]);
  expect((await move(account.id)).status).toBe(409);
  await lender.manager.post(`/refused-cash/${returned.id}/return`, { note: 'Returned at the stall' });

  expect([await balance(), await balance(larger.id)]).toEqual([1_200_000, 1_100_000]);
  expect([await sync(moved), await sync(returned)]).toMatchObject([REFUSED, REFUSED]);
  expect(await waiting()).toEqual([]);
  expect(await findBreaches(lender.demo.context)).toEqual([]);
});

test("cash for an account that has left the officer's branches is kept, and tells them nothing about it", async () => {
  const { lender, account, sync, waiting } = await setUp();
  await lender.manager.patch(`/clients/${account.clientId}`, { branchId: lender.branches[1].id });
  const body = offline(5_000_000);
  for (const reply of [await sync(body), await sync(body)]) {
    expect(reply).toMatchObject(REFUSED);
    expect(JSON.stringify(reply.body)).not.toMatch(/1,?200,?000|Client/);
  }
  expect(await waiting()).toHaveLength(1);
  expect((await sync({ ...offline(5), recordedOffline: false })).status).toBe(404);
  expect((await sync(offline(5), (await lender.addOrganization()).officer)).status).toBe(404);
});

test("a manager hands in a departed officer's queue, and each payment names both", async () => {
  const { lender, sync } = await setUp();
  const body = offline(100, { takenBy: lender.staffIds.officer });
  expect((await sync({ ...body, takenBy: lender.staffIds.manager })).status).toBe(403);
  await lender.manager.patch(`/staff/${lender.staffIds.officer}`, { active: false });
  expect((await sync({ ...body, takenBy: randomUUID() }, lender.manager)).status).toBe(404);
  expect((await sync(body, lender.manager)).body).toMatchObject({
    recordedByName: 'Oliver Ssemwanga',
    handedInByName: 'Moses Okello',
  });
  expect(
    (await lender.manager.try.post(`/payments/${body.id}/reverse`, { reason: 'Changed my mind' })).status,
  ).toBe(403);
  expect((await lender.manager.get('/cash-counts')).inHand).toMatchObject([
    { staffId: lender.staffIds.officer },
  ]);
});

test('cash is kept from an officer who has since changed branch, but not for an account that was never theirs', async () => {
  const { lend, manager, officer, secondOfficer, staffIds, branches } = await startLender();
  const path = `/accounts/${(await lend()).id}/payments`;
  expect((await secondOfficer.try.post(path, offline(500))).status).toBe(404);
  await manager.patch(`/staff/${staffIds.officer}`, { branchIds: [branches[1].id] });
  expect((await officer.try.post(path, offline(700))).body.code).toBe('refused_cash');
  expect((await manager.get('/refused-cash')).items).toMatchObject([{ amount: 700 }]);
});

test('cash for an account or a check that the server has lost still reaches a manager and the count', async () => {
  const { lender, account, sync, waiting, balance } = await setUp();
  const { manager, officer } = lender;
  const shown = { clientName: 'Sarah Namubiru', accountNo: 'A10099', fees: 5_000 };
  const lost = { shown, reference: 'BOOK 0412', feeCheckIds: [randomUUID()] };
  const [moved, returned] = [offline(300_000, lost), offline(100_000, lost)];
  const path = `/accounts/${randomUUID()}/payments`;
  for (const body of [moved, moved, returned])
    expect(await officer.try.post(path, body)).toMatchObject(REFUSED);
  expect(await waiting()).toMatchObject([
    { clientName: 'Sarah Namubiru', accountNo: 'A10099', accountId: null, amount: 305_000 },
    { amount: 105_000 },
  ]);
  expect((await manager.get('/cash-counts')).inHand).toMatchObject([{ recorded: 410_000 }]);
  expect((await manager.try.post(`/refused-cash/${moved.id}/apply`)).status).toBe(409);
  await manager.post(`/refused-cash/${moved.id}/move`, { accountId: account.id });
  await manager.post(`/refused-cash/${returned.id}/return`, { note: 'Returned at the stall' });
  expect(await balance()).toBe(895_000);
  expect((await officer.get(`/payments/${moved.id}`)).reference).toBe('BOOK 0412');
  expect((await officer.try.post(path, moved)).body).toMatchObject({ code: 'refused_cash', resolved: true });
  expect((await sync(offline(1_000, lost))).body).toMatchObject({ total: 6_000, held: 5_000 });

  const strangers = await lender.addOrganization();
  expect(await sync(offline(7, { shown }), strangers.officer)).toMatchObject(REFUSED);
  expect((await strangers.manager.get('/refused-cash')).items).toMatchObject([
    { clientId: null, balance: null },
  ]);
  expect(await waiting()).toEqual([]);
  expect(await findBreaches(lender.demo.context)).toEqual([]);
});

test('the account shows refused cash, and its taker and payer learn what became of it', async () => {
  const lender = await startLender();
  const { manager, officer } = lender;
  const client = await lender.addClient();
  const account = await lender.lend({ clientId: client.id });
  const check = await officer.post(`/clients/${client.id}/checks`, { id: randomUUID(), kind: 'credit' });
  const refuse = async (amount, fields = {}) => {
    const body = offline(amount, { paidOn: '2020-01-01', ...fields });
    const resend = async () => (await officer.try.post(`/accounts/${account.id}/payments`, body)).body;
    await resend();
    return { path: `/refused-cash/${body.id}`, resend };
  };
  const [applied, moved] = [await refuse(400_000), await refuse(70_000)];
  const returned = await refuse(0, { feeCheckIds: [check.id] });
  for (const reader of [officer, lender.customer(client.id)]) {
    expect((await reader.get(`/accounts/${account.id}`)).refusedCash).toBe(475_000);
    expect((await reader.get('/accounts')).items).toMatchObject([{ refusedCash: 475_000 }]);
  }

  const { parts } = await officer.post('/offline-copy/changes', { digests: [] });
  expect(unpackAccount(parts.flatMap(({ accounts }) => accounts)[0]).refusedCash).toBe(475_000);

  await lender.pay(account.id, 1_150_000);
  const stale = await manager.try.post(`${applied.path}/apply`, { seen: { balance: 1_200_000 } });
  expect(stale.body).toMatchObject({ code: 'changed', current: { balance: 50_000 } });
  const other = await lender.lend();
  expect((await manager.get('/accounts?owingAtLeast=70000&limit=1')).items).toMatchObject([{ id: other.id }]);
  expect((await manager.get(`/accounts?owingAtLeast=70000&clientId=${client.id}`)).items).toEqual([]);

  await manager.post(`${applied.path}/apply`, { seen: { balance: 50_000 } });
  await manager.post(`${moved.path}/move`, { accountId: other.id });
  expect((await textsTo(lender, client.phone)).at(-1)).toContain("was moved to another customer's account");
  await manager.post(`${returned.path}/return`, { note: 'At the stall' });
  expect((await moved.resend()).outcome).toBe(`A manager moved it to account ${other.accountNo}.`);
  expect((await officer.get(returned.path)).outcome).toBe('It was given back to the payer.');
  const after = await officer.get(`/accounts/${account.id}`);
  expect([after.refusedCash, after.heldForClient]).toEqual([undefined, 350_000]);
  expect(await findBreaches(lender.demo.context)).toEqual([]);
});
