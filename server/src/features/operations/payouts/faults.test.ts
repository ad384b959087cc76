import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { startPayoutScene, startWithdrawalScene } from '../../../testing/payouts';

const note = 'Checked against the statement';

describe.each([
  ["a loan's payout", () => startPayoutScene()],
  ["a member's withdrawal", startWithdrawalScene],
])('%s', (_kind, start) => {
  test.each([
    { loseNextReply: true },
    { loseNextReply: true, forgetIds: true, callbacks: 'none' },
    { nextRequest: 'error_before' },
    { nextRequest: 'error_after' },
    { nextRequest: 'dropped' },
    { nextRequest: 'rate_limited' },
    { expireTokens: true },
    { listing: 'unauthorised' },
    { listing: 'malformed_row' },
    { reportedFee: 1500 },
    { flow: 'callback', callbacks: 'none' },
    { flow: 'callback', callbacks: 'twice' },
    { flow: 'callback', nextCallbackEarly: true },
    { flow: 'callback', nextCallbackAmount: 5 },
    { flow: 'polling' },
  ])('%o still pays and texts exactly once', async (script) => {
    const { lender, disburse, disbursement, arrived, texts, waitMinutes } = await start();
    await lender.standIn('/script', script);
    expect((await disburse()).body.status).not.toBe('failed');
    await waitMinutes(5);
    await waitMinutes(60);
    expect(await disbursement()).toMatchObject({
      stage: 'done',
      payouts: [{ status: 'sent', problem: null }],
    });
    expect(await arrived()).toEqual([98_500]);
    expect(await texts()).toHaveLength(1);
  });

  test('a gateway that is down gives no quote, and nothing is stored', async () => {
    const { lender, disburse, disbursement } = await start();
    await lender.standIn('/script', { gatewayDown: true });
    expect((await disburse()).status).toBe(503);
    expect((await disbursement()).stage).toBe('ready');
  });

  test.each([{ gatewayDown: true }, { statusWord: 'ambiguous' }])(
    'with %o it stays pending for days, and allows no second attempt',
    async (script) => {
      const { lender, disburse, disbursement, arrived, stuck, endAttempt } = await start();
      await lender.standIn('/script', { nextPayout: 'pending', callbacks: 'none' });
      const { id } = (await disburse()).body;
      expect(await stuck()).toEqual([]);
      await lender.standIn('/script', script);
      await endAttempt(0, 'settle');
      await lender.moveTo('2027-01-20');
      expect(await stuck()).toMatchObject([{ id, status: 'pending' }]);
      expect((await disburse()).status).toBe(409);
      expect((await disburse({ reference: 'SLIP-1' })).status).toBe(409);

      await lender.standIn('/script', { gatewayDown: false, statusWord: null });
      expect((await lender.manager.post(`/payouts/${id}/ask-again`)).status).toBe('sent');
      expect((await disbursement()).stage).toBe('done');
      expect(await arrived()).toEqual([98_500]);
    },
  );

  async function startSilent(script: object) {
    const scene = await start();
    await scene.lender.standIn('/script', script);
    const { id } = (await scene.disburse()).body;
    await scene.lender.standIn('/script', { gatewayDown: true });
    await scene.waitMinutes(47 * 60);
    expect(await scene.stuck()).toMatchObject([{ needsOutcome: false }]);
    await scene.waitMinutes(2 * 60);
    expect(await scene.stuck()).toMatchObject([{ status: 'pending', needsOutcome: true }]);
    await scene.lender.standIn('/script', { gatewayDown: false });
    const settle = (outcome: string) => scene.lender.manager.post(`/payouts/${id}/settle`, { note, outcome });
    return { ...scene, settle };
  }

  test('after 48 silent hours a manager can end a payout, and it never goes out beside the next', async () => {
    const { settle, disburse, waitMinutes, arrived, stuck } = await startSilent({ nextRequest: 'dropped' });
    await settle('failed');
    expect((await disburse()).body.status).toBe('sent');
    await waitMinutes(3 * 24 * 60);
    expect(await arrived()).toEqual([98_500]);
    expect(await stuck()).toEqual([]);
  });

  test("a silent payout recorded as arrived gives way to the provider's later failure", async () => {
    const { settle, endAttempt, disbursement } = await startSilent({
      nextPayout: 'pending',
      flow: 'callback',
    });
    await settle('sent');
    expect((await disbursement()).stage).toBe('done');
    await endAttempt(0, 'fail');
    expect((await disbursement()).stage).toBe('failed');
  });

  test('a payout that got an error is not sent by a server that comes back a week later', async () => {
    const { lender, disburse, arrived, stuck } = await start();
    await lender.standIn('/script', { nextRequest: 'rate_limited' });
    await disburse();
    await lender.restart();
    await lender.moveTo('2027-01-22');
    expect(await arrived()).toEqual([]);
    expect(await stuck()).toMatchObject([{ status: 'pending', needsOutcome: true }]);
  });

  test('at a provider that keeps no record, a payout of unknown outcome goes once and a manager decides', async () => {
    const { lender, client, disburse, arrived, stuck, waitMinutes, disbursement } = await start();
    await lender.demo.context.store.transact((tx) => tx.deleteFrom('provedGateways').execute());
    await lender.standIn('/script', { links: 'none', dropOurReference: true, forgetIds: true });
    // A throttled request was not acted on, so it does go again.
    await lender.standIn('/script', { nextRequest: 'rate_limited' });
    const { id } = (await disburse()).body;
    await lender.standIn('/script', { nextRequest: 'error_after' });
    for (const minutes of [1, 1, 5, 120]) await waitMinutes(minutes);
    await lender.manager.post(`/payouts/${id}/ask-again`);
    expect(await arrived()).toEqual([98_500]);
    expect(await stuck()).toMatchObject([{ clientId: client.id, needsOutcome: true }]);
    await lender.manager.post(`/payouts/${id}/settle`, { note, outcome: 'sent' });
    await waitMinutes(3 * 24 * 60);
    expect([(await disbursement()).stage, await stuck(), await arrived()]).toEqual(['done', [], [98_500]]);
  });

  test('even where repeats are refused, a payout whose answer was lost is not repeated after an hour', async () => {
    const { lender, disburse, arrived, stuck, waitMinutes } = await start();
    await lender.standIn('/script', { nextRequest: 'dropped' });
    await disburse();
    await waitMinutes(61);
    expect([await arrived(), await stuck()]).toMatchObject([[], [{ needsOutcome: true }]]);
  });

  test('a payout that the provider does not authorise fails at once', async () => {
    const { lender, disburse } = await start();
    await lender.standIn('/script', { payoutsUnauthorised: true });
    expect((await disburse()).body).toMatchObject({
      status: 'failed',
      failureReason: expect.stringContaining('does not allow'),
    });
  });

  test('a payout whose reported fee is not the charge shown counts and reaches a manager', async () => {
    const { lender, disburse, stuck } = await start();
    await lender.standIn('/script', { reportedFee: 2000 });
    await disburse();
    expect(await stuck()).toMatchObject([{ status: 'sent', problem: expect.stringMatching(/2,000.*1,500/) }]);
  });

  test('a partly reversed payout stands and reaches a manager once', async () => {
    const { lender, disburse, disbursement, waitMinutes, stuck } = await start();
    const { id } = (await disburse()).body;
    lender.demo.standIn.reversePart((await lender.standIn('/payouts'))[0].id, 40_000);
    await waitMinutes(11);
    expect(await stuck()).toMatchObject([{ status: 'sent', problem: expect.stringContaining('UGX 40,000') }]);
    await lender.manager.post(`/payouts/${id}/settle`, { note });
    await waitMinutes(11);
    expect(await stuck()).toEqual([]);
    expect((await disbursement()).stage).toBe('done');
  });

  test('a payout that was saved but never reached the provider is sent after a restart', async () => {
    const { lender, disburse, disbursement, arrived, waitMinutes } = await start();
    await lender.standIn('/script', { nextRequest: 'dropped' });
    expect((await disburse()).body.status).toBe('pending');
    expect(await arrived()).toEqual([]);
    await lender.restart();
    await waitMinutes(5);
    expect((await disbursement()).stage).toBe('done');
    expect(await arrived()).toEqual([98_500]);
  });

  test.each([
    ['sent', 'done'],
    ['failed', 'failed'],
  ])('a wrong amount counts for nothing until a manager says that it was %s', async (outcome, stage) => {
    const { lender, disburse, disbursement, stuck, waitMinutes } = await start();
    await lender.standIn('/script', { nextWrongAmount: 50_000 });
    const id = randomUUID();
    expect((await disburse({ id })).body.status).toBe('pending');
    expect(await stuck()).toMatchObject([
      { needsOutcome: true, problem: expect.stringContaining('UGX 50,000') },
    ]);
    const settle = (body: object) => lender.manager.try.post(`/payouts/${id}/settle`, body);
    expect((await settle({ note })).status).toBe(400);
    expect((await settle({ note, outcome })).body).toMatchObject({ status: outcome, problem: null });
    expect((await settle({ note, outcome: 'sent' })).body.status).toBe(outcome);
    await waitMinutes(120);
    expect(await disbursement()).toMatchObject({ stage, payouts: [{ problem: null }] });
  });

  test('a slow gateway is answered for as pending, and its late reply still counts once', async () => {
    const { lender, quote, disburse, disbursement, arrived } = await start();
    await quote();
    await lender.standIn('/script', { gatewayDelayMs: 2700 });
    const { id, status } = (await disburse()).body;
    expect(status).toBe('pending');
    await lender.standIn('/script', { gatewayDelayMs: 0 });
    expect((await disburse({ id })).status).toBe(200);
    await expect.poll(async () => (await disbursement()).stage).toBe('done');
    expect(await arrived()).toEqual([98_500]);
  });
});
