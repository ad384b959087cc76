import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { automatic } from '../caller';
import { makeChange } from '../change';
import { DEMO_PASSWORD } from '../demo/people';
import { lockMember } from '../features/books/savings/members';
import { lock } from '../features/books/savings/pots';
import { findBreaches } from '../features/views/verify/service';
import { wholeOrganization } from './scope';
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

test('withdrawals, locks and reversals racing on one pot share out exactly what it holds', async () => {
  const { lender, post } = await startTwoServers('manager');
  const { context } = lender.demo;
  const clientId = await addMember(lender);
  const path = `/clients/${clientId}/pots`;
  const payments = await atOnce(10, () => payInto(lender, clientId, 'deposits', 1000));
  const ask = () => ({ id: randomUUID(), amount: 1000, channel: 'cash' });
  const { id } = await lender.officer.post(`${path}/deposits/withdrawals`, ask());
  const lockUp = (amount) =>
    makeChange(context, automatic(lender.organization), async (change) => {
      await lockMember(change.tx, wholeOrganization(lender.organization.id), clientId);
      await lock(change, { clientId, pot: 'deposits' }, amount);
      return 200;
    }).catch(({ status }) => status);

  const [approvals, ...rivals] = await Promise.all([
    atOnce(4, (turn) => post(turn, `/pot-withdrawals/${id}/approve`, { net: 1000 })),
    atOnce(8, (turn) => post(turn, `${path}/deposits/withdrawals`, ask())),
    atOnce(8, (turn) => post(turn, `/payments/${payments[turn].id}/reverse`, { reason: 'A mistake' })),
    atOnce(4, () => lockUp(1000)),
  ]);
  expect(approvals).toEqual([200, 200, 200, 200]);
  expect(rivals.flat().toSorted()).toEqual([...Array(9).fill(200), ...Array(11).fill(409)]);
  const [setAside, reversed, locked] = rivals.map(
    (statuses) => 1000 * statuses.filter((status) => status === 200).length,
  );
  const [, deposits] = (await lender.manager.get(path)).pots;
  expect(deposits).toMatchObject({ balance: 9000 - reversed, setAside, locked, free: 0 });
  await lockUp(-locked);
  expect(await findBreaches(context)).toEqual([]);
});
