import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createCheckProvider } from './checks';
import { listen, openStandIn, WALLET } from './testing/rig';

const subject = (kind = 'credit') => ({
  id: randomUUID(),
  kind,
  fullName: 'Grace Nakato',
  nationalId: 'CF90012345ABCD',
  dob: '1990-04-12',
  phone: WALLET.phone,
});

async function connect() {
  const standIn = await openStandIn();
  return { standIn, provider: createCheckProvider(standIn.settings.checks) };
}

it('scores a credit check, and gives one id one answer', async () => {
  const { standIn, provider } = await connect();
  const asked = subject();
  const outcome = await provider.run(asked);
  expect(outcome).toMatchObject({ result: 'pass', score: expect.any(Number), band: expect.any(String) });
  await standIn.script({ nextCheck: 'fail' });
  expect(await provider.run(asked)).toEqual(outcome);
  expect(await provider.run(subject('id'))).toMatchObject({ result: 'fail', score: null, band: null });
});

it.each([
  ['error', 'error'],
  ['lost_reply', 'pass'],
] as const)('reports %s as %s, once', async (nextCheck, result) => {
  const { standIn, provider } = await connect();
  await standIn.script({ nextCheck });
  expect((await provider.run(subject())).result).toBe(result);
  expect((await provider.run(subject())).result).toBe('pass');
});

it('reports the limit until it is lifted', async () => {
  const { standIn, provider } = await connect();
  await standIn.script({ checkLimitReached: true });
  expect(await provider.run(subject())).toEqual({ result: 'limit_reached' });
  expect(await provider.run(subject())).toEqual({ result: 'limit_reached' });
  await standIn.script({ checkLimitReached: false });
  expect((await provider.run(subject())).result).toBe('pass');
});

it('names a wrong key', async () => {
  const { standIn, provider } = await connect();
  expect(await provider.diagnose()).toBeNull();
  const stranger = createCheckProvider({ ...standIn.settings.checks, apiKey: 'wrong' });
  expect(await stranger.diagnose()).toBe('The check provider refused our key');
});

it.each([
  [200, '<html>Sign in</html>'],
  [200, '{"result":"maybe","providerRef":"1"}'],
  [429, '{"code":"slow_down"}'],
])('takes %i %s for an error, not a verdict', async (status, body) => {
  const baseUrl = await listen((_request, _body, response) => response.writeHead(status).end(body));
  const outcome = await createCheckProvider({ baseUrl, apiKey: 'key', timeoutMs: 8_000 }).run(subject());
  expect(outcome.result).toBe('error');
});
