import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { netsOf } from '../../../testing/book';
import { startPayoutScene } from '../../../testing/payouts';

async function startFailed() {
  const scene = await startPayoutScene();
  await scene.lender.standIn('/script', { nextPayout: 'failed' });
  const first = (await scene.disburse()).body;
  expect(first.status).toBe('failed');
  return { ...scene, first };
}

const note = 'Checked against the statement';

test('a success after a failure starts the loan, withdraws a waiting offer and reaches a manager', async () => {
  const { lender, first, disburse, disbursement, endAttempt, waitMinutes, stuck, texts } =
    await startFailed();
  await disburse({ confirmBy: 'customer' });
  await endAttempt(0, 'settle');
  await waitMinutes(60);
  expect(await disbursement()).toMatchObject({
    stage: 'done',
    payouts: [{ status: 'failed' }, { id: first.id, status: 'sent' }],
  });
  expect(await stuck()).toMatchObject([
    { id: first.id, problem: expect.stringContaining('has now started') },
  ]);
  expect((await texts()).filter((text) => text.includes('We sent'))).toHaveLength(1);
  const actions = (await lender.manager.get(`/audit?entityId=${first.id}`)).items.map(
    ({ action }: { action: string }) => action,
  );
  expect(actions).toContain('succeeded_after_failure');
  await lender.manager.post(`/payouts/${first.id}/settle`, { note });
  expect(await stuck()).toEqual([]);
});

test('a late success on top of a second payout is listed as paid twice until one comes back', async () => {
  const { lender, customer, texts, first, disburse, disbursement, endAttempt, waitMinutes, stuck } =
    await startFailed();
  await disburse();
  await endAttempt(0, 'settle');
  await waitMinutes(60);
  expect(await stuck()).toMatchObject([{ id: first.id, problem: expect.stringContaining('paid twice') }]);
  expect((await customer.get('/withdrawals')).items).toMatchObject([
    { status: 'sent', laterNews: null },
    { id: first.id, laterNews: 'arrived_to_return' },
  ]);
  expect((await texts()).at(-1)).toContain('UGX 98,500 that had failed has now reached you');
  expect(await netsOf(lender)).toEqual({ loans: 100_000, owed_by_clients: 100_000, mobile_money: -200_000 });
  await endAttempt(1, 'reverse');
  await waitMinutes(60);
  expect(await netsOf(lender)).toEqual({ loans: 100_000, mobile_money: -100_000 });
  expect(await disbursement()).toMatchObject({
    stage: 'done',
    payouts: [{ status: 'failed' }, { status: 'sent' }],
  });
  await endAttempt(0, 'reverse');
  await waitMinutes(60);
  expect(await netsOf(lender)).toEqual({});
});

test('a late success takes the place of a second attempt that then fails', async () => {
  const { lender, disburse, disbursement, endAttempt, waitMinutes, arrived } = await startFailed();
  await lender.standIn('/script', { nextPayout: 'pending' });
  await disburse();
  await endAttempt(0, 'settle');
  await waitMinutes(60);
  await endAttempt(1, 'fail');
  await waitMinutes(60);
  expect(await disbursement()).toMatchObject({
    stage: 'done',
    payouts: [{ status: 'failed' }, { status: 'sent' }],
  });
  expect(await arrived()).toEqual([98_500]);
});

test('money that arrives after a cancellation blocks another payout, and can be recorded', async () => {
  const { lender, first, disburse, endAttempt, waitMinutes, stuck, arrived } = await startFailed();
  await lender.manager.post(`/accounts/${first.accountId}/cancel`, { reason: 'Wallet not found' });
  await endAttempt(0, 'settle');
  await waitMinutes(60);
  expect(await stuck()).toMatchObject([{ problem: expect.stringContaining('cancelled') }]);
  expect((await disburse()).status).toBe(409);
  expect((await disburse({ reference: 'LATE-1' })).body.status).toBe('sent');
  expect(await netsOf(lender)).toEqual({ loans: 100_000, mobile_money: -100_000 });
  expect(await arrived()).toEqual([98_500]);
});

test.each([false, true])(
  'a reversal before any repayment stops the loan (found only by the sweep: %s)',
  async (quietReversals) => {
    const { lender, disburse, endAttempt, waitMinutes, stuck, texts } = await startPayoutScene();
    await lender.standIn('/script', { quietReversals });
    const { accountId } = (await disburse()).body;
    await endAttempt(0, 'reverse');
    await waitMinutes(60);
    expect(await lender.manager.get(`/accounts/${accountId}`)).toMatchObject({
      statusLabel: 'Awaiting payout',
      instalments: [],
    });
    expect(await stuck()).toMatchObject([
      { status: 'failed', failureReason: expect.stringContaining('reversed') },
    ]);
    expect((await texts()).at(-1)).toContain('reversed the UGX 98,500');

    await endAttempt(0, 'settle');
    await lender.moveTo('2027-01-17');
    expect((await disburse()).body).toMatchObject({ status: 'sent', accountId, disbursedOn: '2027-01-17' });
  },
);

test('a prompt that was declined does not keep a reversed loan running, and holds its money if it comes late', async () => {
  const { lender, customer, disburse, endAttempt, waitMinutes } = await startPayoutScene();
  const { accountId } = (await disburse()).body;
  const { quoteId, total, amount } = await customer.post('/checkout/quote', { accountId });
  await customer.post('/checkout/confirm', { id: randomUUID(), quoteId, total });
  const [prompt] = await lender.standIn('/prompts');
  await lender.standIn(`/prompts/${prompt.id}`, { outcome: 'decline' });
  await endAttempt(0, 'reverse');
  await waitMinutes(60);
  const waiting = { statusLabel: 'Awaiting payout', unsent: 'failed', balance: 120_000 };
  expect(await customer.get(`/accounts/${accountId}`)).toMatchObject(waiting);

  await lender.standIn(`/prompts/${prompt.id}`, { outcome: 'approve' });
  expect(await customer.get('/home')).toMatchObject({ accounts: [waiting], held: amount });
  expect((await disburse()).body.status).toBe('sent');
});

test('a reversal after a repayment leaves the loan alone and reaches a manager', async () => {
  const { lender, disburse, endAttempt, waitMinutes, stuck } = await startPayoutScene();
  const { accountId } = (await disburse()).body;
  await lender.pay(accountId, 30_000);
  await endAttempt(0, 'reverse');
  await waitMinutes(60);
  expect((await lender.manager.get(`/accounts/${accountId}`)).balance).toBe(90_000);
  expect(await netsOf(lender)).toEqual({
    loans: 75_000,
    interest: -5_000,
    cash: 30_000,
    owed_by_clients: -100_000,
  });
  expect(await stuck()).toMatchObject([
    { status: 'sent', laterNews: 'taken_back', problem: expect.stringContaining('took this money back') },
  ]);
});
