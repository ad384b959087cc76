import { expect, it } from 'vitest';
import { createKannelSender } from '../providers/kannel';
import { openRig, openStandIn, WALLET } from '../providers/testing/rig';

async function post({ url }, path, body) {
  const init = {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  };
  return (await fetch(url + path, init)).status;
}
const get = async ({ url }, path) => (await fetch(url + path)).json();

it.each(['+256772123456', '%2B256772123456', '256772123456', '0772 123456'])(
  'lists what went to %s',
  async (to) => {
    const { standIn, collection, payout } = await openRig();
    const sender = createKannelSender(standIn.settings.sms);
    for (const phone of [WALLET.phone, '+256700000009', WALLET.phone]) {
      await sender.send({ to: phone, text: `Number ${standIn.messages().length}`, urgent: false });
      await collection({ party: { ...WALLET, phone } }).advance();
      await payout({ party: { ...WALLET, phone } }).advance();
    }
    expect(await get(standIn, `/messages?to=${to}`)).toMatchObject([
      { text: 'Number 0' },
      { text: 'Number 2' },
    ]);
    expect(await get(standIn, `/prompts?to=${to}`)).toMatchObject(
      Array(2).fill({ to: WALLET.phone, amount: 308_000 }),
    );
    expect(await get(standIn, `/payouts?to=${to}`)).toMatchObject(
      Array(2).fill({ to: WALLET.phone, amount: 98_500 }),
    );
    expect(await get(standIn, '/messages')).toHaveLength(3);
  },
);

it.each([
  ['normal', 1],
  ['twice', 2],
  ['none', 0],
])('with callbacks %s has delivered %i by the time it answers', async (callbacks, delivered) => {
  const rig = await openRig();
  await post(rig.standIn, '/script', { callbacks });
  await post(rig.standIn, '/script', { collectionCharge: 1 });
  const payment = rig.collection();
  await payment.advance();
  expect(await post(rig.standIn, `/prompts/${rig.standIn.prompts()[0].id}`, { outcome: 'decline' })).toBe(
    200,
  );
  expect(rig.callbacks).toMatchObject(
    Array(delivered).fill({ method: 'PUT', headers: { 'x-correlationid': payment.transfer.id } }),
  );
});

it('can send a callback early, and one that lies', async () => {
  const { standIn, collection, callbacks } = await openRig();
  await standIn.script({ nextCallbackEarly: true, nextCallbackAmount: 7 });
  const payment = collection();
  await payment.advance();
  expect(callbacks.map(({ body }) => JSON.parse(body).amount)).toEqual(['7']);
  expect((await payment.advance()).state).toBe('completed');
});

it('lists only the payouts that arrived, and fails just the next', async () => {
  const { standIn, payout } = await openRig();
  await post(standIn, '/script', { nextPayout: 'failed' });
  expect((await payout().advance()).state).toBe('failed');
  expect((await payout().advance()).state).toBe('completed');
  expect(await get(standIn, '/payouts')).toHaveLength(1);
  expect(await get(standIn, '/payouts?all=true')).toHaveLength(2);
});

it('waits for the hooks', async () => {
  const calls = [];
  const later = (call) =>
    new Promise<void>((resolve) => setTimeout(() => resolve(void calls.push(call)), 20));
  const standIn = await openStandIn('UGX', { moveClock: later, useUpChecks: later });
  await post(standIn, '/clock', { now: '2031-03-01T09:00:00+03:00' });
  await post(standIn, '/script', { checkLimitReached: true });
  await post(standIn, '/script', { checkLimitReached: false });
  expect(calls).toEqual([new Date('2031-03-01T06:00:00Z'), true, false]);
});

it('refuses what it cannot do', async () => {
  const { standIn, collection } = await openRig();
  await collection().advance();
  const prompt = `/prompts/${standIn.prompts()[0].id}`;
  expect(await post(standIn, prompt, { outcome: 'reverse' })).toBe(409);
  expect(await post(standIn, prompt, { outcome: 'perhaps' })).toBe(400);
  expect(await post(standIn, '/prompts/none', { outcome: 'approve' })).toBe(404);
  expect(await post(standIn, '/script', { colectionCharge: 1 })).toBe(400);
  expect(await post(standIn, '/clock', { now: 'tomorrow' })).toBe(400);
});

it('does not repeat its references after a restart', async () => {
  const [before, after] = [await openRig(), await openRig()];
  await before.payout().advance();
  await after.payout().advance();
  expect(before.standIn.payouts()[0].id).not.toBe(after.standIn.payouts()[0].id);
});
