import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@lending/core';
import { expect, test } from 'vitest';
import { writeSetting } from '../../../db/settings';
import { DEMO_PASSWORD } from '../../../demo/people';
import { runLendingOn } from '../../../testing/restore';
import { inRealTime, startLender } from '../../../testing/lender';
import { textsTo } from '../../../testing/sign-in';
import { findBreaches } from '../../views/verify/service';

test.each([
  ['an hour', HOUR_MS],
  ['a year', 365 * DAY_MS],
])(
  'after the clock ran %s ahead, what it put off is due now, and its records are reported',
  async (_by, aheadMs) => {
    let errorMs = 0;
    const lender = await startLender({
      ...inRealTime(),
      baseClock: { now: () => new Date(Date.now() + errorMs) },
    });
    const { id: accountId, clientId } = await lender.lend();
    const { phone } = await lender.officer.get(`/clients/${clientId}`);
    const signIn = (password) =>
      lender.nobody.try.post('/auth/sign-in', { identifier: '+256700000005', password });
    await lender.work();

    errorMs = aheadMs;
    const tokenFromThen = lender.withToken(await lender.tokenFor('staffId', lender.staffIds.manager));
    await lender.work();
    const customer = lender.customer(clientId);
    const { quoteId, total } = await customer.post('/checkout/quote', { accountId, amount: 5000 });
    await lender.standIn('/script', { callbacks: 'none' });
    const prompted = await customer.post('/checkout/confirm', { id: randomUUID(), quoteId, total });
    const early = await lender.pay(accountId, 100);
    for (let tries = 0; tries < 5; tries++) await signIn('not the password');
    expect((await signIn(DEMO_PASSWORD)).status).toBe(429);

    errorMs = 0;
    const [officer, admin] = ['officer', 'admin'].map((who) =>
      lender.signIn('staffId', lender.staffIds[who]),
    );
    const [prompt] = await lender.standIn('/prompts');
    await lender.standIn(`/prompts/${prompt.id}`, { outcome: 'approve' });
    await lender.work();
    expect((await signIn(DEMO_PASSWORD)).status).toBe(200);
    expect((await tokenFromThen.try.get('/me')).status).toBe(401);
    expect((await officer.get(`/payments/${prompted.id}`)).status).toBe('received');
    expect((await textsTo(lender, phone)).join()).toMatch(new RegExp(`${early.receiptNo}.*UGX 5,000`));
    const { store } = lender.demo.context;
    const sweep = await store.db.selectFrom('reversalSweeps').selectAll().executeTakeFirstOrThrow();
    expect(Date.parse(sweep.nextSweepAt)).toBeLessThan(Date.now() + HOUR_MS / 2);

    expect((await admin.get('/server-status')).futureEntries.count).toBe(1);
    await store.transact((tx) => writeSetting(tx, 'purpose', 'live'));
    expect((await runLendingOn(lender.location, 'verify')).output).toContain('dated in the future: 1');
  },
);

test('a penalty that the clock added early goes with a payment in time, and a payment dated ahead can be reversed', async () => {
  let [nowMs, errorMs] = [Date.now(), 0];
  const lender = await startLender({ baseClock: { now: () => new Date(++nowMs + errorMs) } });
  const terms = {
    name: 'Monthly',
    product: 'cash_loan',
    frequency: 'monthly',
    method: 'flat',
    monthlyRatePct: 5,
  };
  const type = await lender.admin.post('/loan-types', { ...terms, penalty: { pct: 5, graceDays: 3 } });
  const { id } = await lender.lendOn(type, { principal: 1_000_000, instalmentCount: 4 });
  const other = await lender.lend();
  const manager = () => lender.signIn('staffId', lender.staffIds.manager);

  errorMs = 40 * DAY_MS;
  await lender.work();
  const early = await lender.pay(other.id, 100);
  expect((await manager().get(`/accounts/${id}`)).penaltiesDue).toBe(15_000);

  errorMs = 0;
  await manager().post(`/payments/${early.id}/reverse`, { reason: 'The clock was wrong' });
  await manager().post(`/accounts/${id}/payments`, { id: randomUUID(), channel: 'cash', amount: 300_000 });
  expect(await manager().get(`/accounts/${id}`)).toMatchObject({ balance: 900_000, penaltiesDue: 0 });
  await lender.moveTo('2027-01-20');
  expect(await manager().get('/reports/portfolio?to=2027-01-19')).toMatchObject({ outstanding: 2_100_000 });
  expect(await findBreaches(lender.demo.context)).toEqual([]);
});
