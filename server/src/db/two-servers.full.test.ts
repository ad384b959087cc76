import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { DEMO_PASSWORD } from '../demo/people';
import { findBreaches } from '../features/views/verify/service';
import { MEMBERS_LOAN } from '../testing/cover-records';
import { inRealTime } from '../testing/lender';
import { addMember, payInto } from '../testing/members';
import { startPostgres } from '../testing/postgres';
import { payOverHttp, serveForTest, startLenderOn, tokenOf } from '../testing/served';

const MONTHLY_LIMIT = 20;

const atOnce = (count, work) => Promise.all(Array.from({ length: count }, (_, turn) => work(turn)));

async function startTwoServers(who) {
  const postgres = await startPostgres();
  onTestFinished(postgres.remove);
  const lender = await startLenderOn(postgres.url, inRealTime());
  const { dataDir, databaseUrl } = lender.location;
  const serve = () => serveForTest(['serve', '--data', dataDir], { env: { DATABASE_URL: databaseUrl } });
  const servers = await Promise.all([serve(), serve()]);
  const token = await tokenOf(lender, who);
  const urlOf = (turn) => servers[turn % 2].url;
  async function post(turn, path, body = {}) {
    const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
    const reply = await fetch(urlOf(turn) + path, { method: 'POST', headers, body: JSON.stringify(body) });
    return reply.status;
  }
  return { lender, token, urlOf, post };
}

test('sessions, lock-outs, the check quota and payment ids hold across two servers', async () => {
  const { lender, token, urlOf, post } = await startTwoServers('officer');
  const account = await lender.lend();

  const id = randomUUID();
  const repeats = await atOnce(10, (turn) => payOverHttp(urlOf(turn), token, account.id, id));
  expect(repeats.map(({ status }) => status)).toEqual(Array(10).fill(200));
  expect(await lender.manager.get(`/accounts/${account.id}`)).toMatchObject({
    balance: account.balance - 100,
    payments: [{ id }],
  });

  const checks = await atOnce(MONTHLY_LIMIT + 6, (turn) =>
    post(turn, `/clients/${account.clientId}/checks`, { id: randomUUID(), kind: 'credit' }),
  );
  expect(checks.toSorted()).toEqual([...Array(MONTHLY_LIMIT).fill(200), ...Array(6).fill(409)]);
  expect((await lender.manager.get('/plan')).checksUsed).toBe(MONTHLY_LIMIT);

  const signIn = (turn, password) => post(turn, '/auth/sign-in', { identifier: '+256700000005', password });
  for (let turn = 0; turn < 4; turn++) expect(await signIn(turn, 'not the password')).toBe(401);
  await signIn(4, 'not the password');
  expect(await atOnce(2, (turn) => signIn(turn, DEMO_PASSWORD))).toEqual([429, 429]);

  expect(await post(0, '/auth/sign-out')).toBe(200);
  expect((await payOverHttp(urlOf(1), token, account.id)).status).toBe(401);
});

test('withdrawals, pledges, reversals and loans racing on one member share out exactly what they hold', async () => {
  const { lender, post } = await startTwoServers('manager');
  const { admin, officer, manager } = lender;
  const clientId = await addMember(lender);
  const path = `/clients/${clientId}/pots`;
  const payments = await atOnce(10, () => payInto(lender, clientId, 'deposits', 1000));
  const ask = () => ({ id: randomUUID(), amount: 1000, channel: 'cash' });
  const { id } = await officer.post(`${path}/deposits/withdrawals`, ask());

  // Each of these loans needs 1,000 of the member's deposits.
  const { id: loanTypeId } = await admin.post('/loan-types', MEMBERS_LOAN);
  const terms = { loanTypeId, instalmentCount: 1, termMonths: null, monthlyRatePct: null };
  const own = { ...terms, clientId, principal: 1000 };
  const pledged = async () => ({
    ...terms,
    clientId: await addMember(lender, { deposits: 1000 }),
    principal: 2000,
    guarantors: [{ clientId, amount: 1000, signed: true }],
  });
  const repayment = await lender.pay((await lender.lend(await pledged())).id, 2000);
  const applications = [];
  for (const loan of [own, own, await pledged(), await pledged()])
    applications.push(await officer.post('/applications', loan));

  const reverse = (turn, payment) => post(turn, `/payments/${payment.id}/reverse`, { reason: 'A mistake' });
  const [reopened, approvals, ...rivals] = await Promise.all([
    reverse(1, repayment),
    atOnce(4, (turn) => post(turn, `/pot-withdrawals/${id}/approve`, { net: 1000 })),
    atOnce(4, (turn) => post(turn, `/applications/${applications[turn].id}/approve`)),
    atOnce(5, (turn) => post(turn, `${path}/deposits/withdrawals`, ask())),
    atOnce(5, (turn) => reverse(turn, payments[turn])),
  ]);
  expect([reopened, ...approvals]).toEqual(Array(5).fill(200));
  expect(new Set(rivals.flat())).toEqual(new Set([200, 409]));
  const [approved, setAside, reversed] = rivals.map(
    (statuses) => 1000 * statuses.filter((status) => status === 200).length,
  );
  // The reopened loan's pledge is locked again only if it came before the pot ran out.
  const relocked = 9000 - approved - setAside - reversed;
  expect([0, 1000]).toContain(relocked);
  const [, deposits] = (await manager.get(path)).pots;
  expect(deposits).toMatchObject({
    balance: 9000 - reversed,
    setAside,
    locked: approved + relocked,
    free: 0,
  });
  expect(await findBreaches(lender.demo.context)).toEqual([]);
});
