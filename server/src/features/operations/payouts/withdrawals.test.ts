import { expect, test } from 'vitest';
import { startPayoutScene } from '../../../testing/payouts';
import { textsTo } from '../../../testing/sign-in';

async function startOffer() {
  const scene = await startPayoutScene();
  const { id, accountId } = (await scene.disburse({ confirmBy: 'customer' })).body;
  const confirm = (net = 98_500, by = scene.customer) => by.try.post(`/withdrawals/${id}/confirm`, { net });
  const decline = (by = scene.customer) => by.try.post(`/withdrawals/${id}/decline`);
  const cancel = () =>
    scene.lender.manager.try.post(`/accounts/${accountId}/cancel`, { reason: 'No answer' });
  return { ...scene, id, confirm, decline, cancel };
}

test('nothing moves until the customer confirms, and a double tap sends once', async () => {
  const { client, customer, confirm, decline, disburse, arrived, texts, waitMinutes } = await startOffer();
  await waitMinutes(120);
  expect((await customer.get('/withdrawals')).items).toMatchObject([
    {
      gross: 100_000,
      charge: 1500,
      net: 98_500,
      status: 'pending',
      confirmedAt: null,
      walletPhone: client.phone,
      totalDue: 120_000,
    },
  ]);
  expect((await disburse()).status).toBe(409);
  expect(await arrived()).toEqual([]);

  const replies = await Promise.all([confirm(), confirm(), confirm()]);
  expect(replies.map(({ status }) => status)).toEqual([200, 200, 200]);
  expect((await confirm()).body.status).toBe('sent');
  expect((await decline()).status).toBe(409);
  expect(await arrived()).toEqual([98_500]);
  expect(await texts()).toEqual([
    expect.stringContaining('is ready'),
    expect.stringContaining('We sent UGX 98,500'),
  ]);
});

test('a changed charge is shown again before anything is sent', async () => {
  const { lender, id, customer, confirm, disburse, arrived } = await startOffer();
  expect((await confirm(100_000)).status).toBe(409);
  await lender.standIn('/script', { payoutCharge: 100_000 });
  expect((await confirm()).status).toBe(400);
  await lender.standIn('/script', { payoutCharge: 2500 });
  expect(await confirm()).toMatchObject({
    status: 409,
    body: { code: 'quote_changed', gross: 100_000, charge: 2500, net: 97_500 },
  });
  expect(await customer.get(`/withdrawals/${id}`)).toMatchObject({ net: 97_500, confirmedAt: null });
  expect((await disburse({ id, confirmBy: 'customer' })).status).toBe(200);
  expect(await arrived()).toEqual([]);
  expect((await confirm(97_500)).body.status).toBe('sent');
  expect(await arrived()).toEqual([97_500]);
});

test('a declined withdrawal fails with that reason, reaches a manager and can be offered again', async () => {
  const { customer, confirm, decline, disburse, stuck, arrived } = await startOffer();
  const unsent = async () => (await customer.get('/home')).accounts[0].unsent;
  const declined = { status: 'failed', failureReason: 'Declined by the customer' };
  expect((await decline()).body).toMatchObject(declined);
  expect((await decline()).body).toMatchObject(declined);
  expect((await confirm()).status).toBe(409);
  expect(await stuck()).toMatchObject([declined]);
  expect(await unsent()).toBe('declined');
  // A manager whose screen dates from before the offer does not send a loan that has since been declined.
  expect((await disburse({ seen: { attempts: 0 } })).body.code).toBe('changed');
  expect((await disburse({ confirmBy: 'customer' })).body.status).toBe('pending');
  expect(await unsent()).toBeUndefined();
  expect(await stuck()).toEqual([]);
  expect(await arrived()).toEqual([]);
});

test('of a confirmation and a cancellation at once, exactly one happens', async () => {
  const { confirm, cancel, arrived } = await startOffer();
  const [confirmed, cancelled] = await Promise.all([confirm(), cancel()]);
  expect([confirmed.status, cancelled.status].sort()).toEqual([200, 409]);
  expect(await arrived()).toEqual(confirmed.status === 200 ? [98_500] : []);
});

test('one left unanswered for three days reaches a manager', async () => {
  const { lender, stuck } = await startOffer();
  await lender.moveTo('2027-01-17');
  expect(await stuck()).toEqual([]);
  await lender.moveTo('2027-01-19');
  expect(await stuck()).toMatchObject([{ status: 'pending', confirmedAt: null }]);
});

test("a withdrawal is its customer's alone, and holds nothing meant for staff", async () => {
  const { lender, id, customer, confirm, decline } = await startOffer();
  const neighbour = lender.customer((await lender.addClient()).id);
  expect((await neighbour.get('/withdrawals')).items).toEqual([]);
  const attempts = [
    neighbour.try.get(`/withdrawals/${id}`),
    confirm(98_500, neighbour),
    decline(neighbour),
    confirm(98_500, lender.manager),
  ];
  expect((await Promise.all(attempts)).map(({ status }) => status)).toEqual([404, 404, 404, 403]);
  const keys = Object.keys(await customer.get(`/withdrawals/${id}`));
  expect(keys.filter((key) => /problem|provider|createdBy|orgId/i.test(key))).toEqual([]);
});

test('after a change of number nothing goes to either wallet until a second person approves again', async () => {
  const { lender, client, application, confirm, cancel, arrived, disburse, stuck } = await startOffer();
  await lender.secondManager.patch(`/clients/${client.id}`, { phone: '0772 999888' });
  expect(await stuck()).toMatchObject([
    { status: 'failed', failureReason: "The client's phone number changed" },
  ]);
  expect((await textsTo(lender, '+256772999888')).at(-1)).toContain('must be approved again');
  expect((await disburse({ reference: 'SLIP-1' })).body.message).toContain('approved again');
  expect(await confirm(98_500, lender.customer(client.id))).toMatchObject({
    status: 409,
    body: { message: expect.stringContaining('number changed') },
  });
  expect((await cancel()).body.stage).toBe('not_approved');
  expect(await arrived()).toEqual([]);

  const approve = `/applications/${application.id}/approve`;
  expect((await lender.secondManager.try.post(approve)).status).toBe(403);
  await lender.manager.post(approve);
  await disburse();
  expect(await lender.standIn('/payouts')).toMatchObject([{ to: '+256772999888' }]);
});
