import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { automatic } from '../../../caller';
import { startLender } from '../../../testing/lender';
import { setPlan } from '../plan/service';
import { checkProviderOf } from '../providers/connections';
import { findBreaches } from '../../views/verify/service';
import { unpaidFees } from '../../books/accounts/check-fees';

async function start(plan = {}) {
  const lender = await startLender();
  const { context } = lender.demo;
  const changePlan = (edits: object) => setPlan(context, automatic(lender.organization), edits);
  await changePlan(plan);
  const client = await lender.addClient();
  const path = `/clients/${client.id}/checks`;
  return {
    lender,
    ...lender,
    client,
    path,
    changePlan,
    run: (fields = {}) => lender.officer.try.post(path, { id: randomUUID(), kind: 'credit', ...fields }),
    owed: async () => (await unpaidFees(context.store.db, client.id)).map(({ fee }) => fee),
    used: async () => (await lender.manager.get('/plan')).checksUsed,
  };
}

test('checks of both kinds use the allowance, then carry the fee, then stop at the limit', async () => {
  const { lender, officer, path, run, owed } = await start({
    includedChecksPerMonth: 1,
    checkLimitPerMonth: 3,
  });
  const { body: first } = await run();
  expect(first).toMatchObject({
    result: 'pass',
    fee: 0,
    month: '2027-01',
    score: expect.any(Number),
    band: expect.any(String),
    providerRef: expect.any(String),
  });
  expect((await officer.get(path)).quota).toMatchObject({ nextCheckFee: 5000, limitReached: false });
  await lender.standIn('/script', { nextCheck: 'fail' });
  expect((await run({ kind: 'id' })).body).toMatchObject({
    result: 'fail',
    fee: 5000,
    score: null,
    feePaid: false,
  });
  await run({ kind: 'id' });
  expect(await run()).toMatchObject({
    status: 409,
    body: {
      code: 'check_limit',
      message: "This month's check limit (3) is reached; it resets on 1 Feb 2027",
    },
  });
  expect(await owed()).toEqual([5000, 5000]);
  expect(await officer.get(path)).toMatchObject({ latestCredit: first, quota: { limitReached: true } });
});

test('an errored check is neither counted nor charged', async () => {
  const { lender, run, owed, used } = await start({ checkLimitPerMonth: 1 });
  await lender.standIn('/script', { nextCheck: 'error' });
  expect((await run()).body).toMatchObject({ result: 'error', fee: 0 });
  expect([await used(), await owed()]).toEqual([0, []]);
  expect((await run()).body.result).toBe('pass');
});

test('after no answer, the provider is asked under the same id until the details change', async () => {
  const { lender, officer, client, run } = await start();
  const provider = await checkProviderOf(lender.demo.context, lender.organization);
  async function unanswered() {
    await lender.standIn('/script', { nextCheck: 'error' });
    return (await run()).body.id;
  }
  const finishLate = async (id) => (await provider.run({ ...client, id, kind: 'credit' })).providerRef;

  const first = await unanswered();
  await unanswered();
  const billed = await finishLate(first);
  expect((await run()).body).toMatchObject({ result: 'pass', providerRef: billed });

  const billedForOld = await finishLate(await unanswered());
  await officer.patch(`/clients/${client.id}`, { nationalId: 'OTHER1' });
  expect([billed, billedForOld]).not.toContain((await run()).body.providerRef);
});

test('the latest result of each kind is given, however many checks followed it', async () => {
  const { lender, officer, client, run } = await start();
  await lender.standIn('/script', { nextCheck: 'fail' });
  await run({ kind: 'id' });
  for (let count = 0; count < 5; count++) await run();
  expect((await officer.get(`/clients/${client.id}`)).checks).toMatchObject({
    latestId: { result: 'fail' },
    latestCredit: { result: 'pass' },
  });
});

test('of several racing for the last check, one gets it', async () => {
  const { lender, secondOfficer, branches, run, used } = await start({ checkLimitPerMonth: 1 });
  const other = await lender.addClient({ branchId: branches[1].id });
  const rival = () => secondOfficer.try.post(`/clients/${other.id}/checks`, { id: randomUUID(), kind: 'id' });
  const replies = await Promise.all([run(), rival(), run(), rival()]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);
  expect(await used()).toBe(1);
});

test('repeats of one id are one check and one fee, even at the limit or after a lost reply', async () => {
  const { lender, run, owed } = await start({ checkLimitPerMonth: 1 });
  const id = randomUUID();
  await lender.standIn('/script', { nextCheck: 'lost_reply' });
  const replies = await Promise.all([1, 2, 3, 4].map(() => run({ id })));
  const late = await run({ id });
  expect(late.body.result).toBe('pass');
  expect(replies).toEqual([late, late, late, late]);
  expect((await run({ id, kind: 'id' })).body.code).toBe('id_reused');
  expect(await owed()).toEqual([5000]);
});

test("the quota resets at the organization's midnight", async () => {
  const { lender, run } = await start({ includedChecksPerMonth: 1, checkLimitPerMonth: 1 });
  await run();
  await lender.moveTo('2027-01-31T20:58:00Z');
  expect((await run()).status).toBe(409);
  await lender.moveTo('2027-01-31T21:00:00Z');
  expect((await run()).body).toMatchObject({ month: '2027-02', fee: 0 });
});

test('a check left behind by a stopped server costs nothing, frees its place and can be retried', async () => {
  const { lender, organization, staffIds, client, run, owed, used } = await start({ checkLimitPerMonth: 1 });
  const id = randomUUID();
  const reservation = {
    id,
    orgId: organization.id,
    clientId: client.id,
    month: '2027-01',
    fee: 5000,
    feePaid: false,
    createdBy: staffIds.officer,
  };
  await lender.demo.context.store.transact((tx) =>
    tx
      .insertInto('checks')
      .values({ ...reservation, kind: 'credit', createdAt: lender.demo.clock.now().toISOString() })
      .execute(),
  );
  expect((await run()).status).toBe(409);
  await lender.moveTo('2027-01-15T05:05:00Z');
  expect([await used(), await owed()]).toEqual([0, []]);
  expect((await run({ id })).body.result).toBe('pass');
  expect([await used(), await owed()]).toEqual([1, [5000]]);
});

test('a fee is never above the one shown, and stays as it was when the plan changes', async () => {
  const { run, owed, changePlan } = await start();
  expect((await run({ fee: 0 })).body).toMatchObject({ code: 'quote_changed', fee: 5000 });
  await run({ fee: 5000 });
  await changePlan({ extraCheckFee: 8000 });
  await run();
  expect(await owed()).toEqual([5000, 8000]);
});

test('with no provider, checks say that they are not connected', async () => {
  const { lender, officer, path, run } = await start();
  await lender.demo.context.store.transact((tx) =>
    tx.updateTable('organizations').set({ checkSettings: null }).execute(),
  );
  expect((await run()).body.code).toBe('not_connected');
  expect(await officer.get(path)).toMatchObject({ items: [], quota: { connected: false } });
});

test("the provider's own limit charges nobody and stops checks for the day", async () => {
  const { lender, officer, path, run, owed } = await start();
  await lender.standIn('/script', { nextCheck: 'limit_reached' });
  expect((await run()).body).toMatchObject({
    code: 'check_limit',
    message: expect.stringMatching(/provider has reached its own limit.*tomorrow/),
  });
  expect(await officer.get(path)).toMatchObject({
    items: [],
    quota: { limitReached: false, providerLimitReached: true },
  });
  expect((await run()).body.code).toBe('check_limit');
  expect(await owed()).toEqual([]);
  await lender.moveTo('2027-01-16');
  expect((await run()).status).toBe(200);
});

test("the stand-in uses up this month's checks at no cost to a client", async () => {
  const { lender, run, owed } = await start();
  await lender.standIn('/script', { checkLimitReached: true });
  await lender.moveTo('2027-01-31');
  expect((await run()).body.message).toBe(
    "This month's check limit (20) is reached; it resets on 1 Feb 2027",
  );
  expect(await owed()).toEqual([]);
  await lender.moveTo('2027-02-01');
  expect((await run()).status).toBe(200);
});

test('a manager waives an unpaid fee with a reason, but not a paid one', async () => {
  const { lender, officer, manager, client, run, owed } = await start();
  const account = await lender.lend({ clientId: client.id });
  const [{ body: waived }, { body: paid }] = [await run(), await run()];
  const reason = { reason: 'Run twice by mistake' };
  expect((await officer.try.post(`/checks/${waived.id}/waive`, reason)).status).toBe(403);
  expect(
    (await (await lender.addOrganization()).admin.try.post(`/checks/${waived.id}/waive`, reason)).status,
  ).toBe(404);
  await manager.post(`/checks/${waived.id}/waive`, reason);
  expect(await owed()).toEqual([5000]);
  expect((await manager.get(`/audit?entityId=${waived.id}`)).items[0]).toMatchObject({
    action: 'fee_waived',
    ...reason,
  });
  await lender.pay(account.id, 1000, { feeCheckIds: [paid.id] });
  expect((await manager.try.post(`/checks/${paid.id}/waive`, reason)).body.message).toBe(
    'This fee has already been paid',
  );
  expect(await findBreaches(lender.demo.context)).toEqual([]);
});

test("results stay with the client's own staff, and each organization has its own quota", async () => {
  const { lender, secondOfficer, client, path, run } = await start();
  const { body: check } = await run();
  expect((await secondOfficer.try.get(path)).status).toBe(404);
  expect((await secondOfficer.try.post(path, { id: check.id, kind: 'credit' })).status).toBe(404);
  expect((await lender.customer(client.id).try.get(path)).status).toBe(403);
  expect((await (await lender.addOrganization()).manager.get('/plan')).checksUsed).toBe(0);
});
