import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { DEMO_PASSWORD } from '../demo/people';
import { inRealTime } from '../testing/lender';
import { startPostgres } from '../testing/postgres';
import { payOverHttp, serveForTest, startLenderOn, tokenOf } from '../testing/served';

const MONTHLY_LIMIT = 20;

test('sessions, lock-outs, the check quota and payment ids hold across two servers', async () => {
  const postgres = await startPostgres();
  onTestFinished(postgres.remove);
  const lender = await startLenderOn(postgres.url, inRealTime());
  const { dataDir, databaseUrl } = lender.location;
  const serve = () => serveForTest(['serve', '--data', dataDir], { env: { DATABASE_URL: databaseUrl } });
  const servers = await Promise.all([serve(), serve()]);
  const [account, token] = [await lender.lend(), await tokenOf(lender, 'officer')];
  const urlOf = (turn) => servers[turn % 2].url;
  const atOnce = (count, work) => Promise.all(Array.from({ length: count }, (_, turn) => work(turn)));
  async function post(turn, path, body = {}) {
    const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
    const reply = await fetch(urlOf(turn) + path, { method: 'POST', headers, body: JSON.stringify(body) });
    return reply.status;
  }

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
