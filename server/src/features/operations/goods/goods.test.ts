import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import type { Json } from '../../../testing/api';
import { netsOf } from '../../../testing/book';
import { PENALTY, startChanging } from '../../../testing/loan-changes';
import { startPayoutScene } from '../../../testing/payouts';

const SOFA = {
  product: 'credit_sale',
  itemDescription: 'Sofa',
  principal: 45_000,
  deposit: 15_000,
  termMonths: 12,
  instalmentAmount: 4750,
};
const reason = 'Agreed at the shop';

async function startSale(terms: object = SOFA) {
  const scene = await startPayoutScene(terms);
  const { manager } = scene.lender;
  const { accountId: id } = (await scene.disburse()).body;
  return {
    ...scene,
    id,
    act: (what: string, fields?: object) =>
      manager.try.post(`/accounts/${id}/${what}`, { id: randomUUID(), reason, ...fields }),
    undo: (account: Json) => manager.try.post(`/loan-changes/${account.changes[0].id}/undo`, { reason }),
    held: async (): Promise<Json[]> => (await manager.get('/held-money')).items,
  };
}

test('a sofa returned after one instalment, keeping 2,000, holds 17,750', async () => {
  const { lender, application, id, act, undo, held, texts } = await startSale();
  const { manager } = lender;
  const payment = await lender.pay(id, 4750);
  const before = await netsOf(lender);
  expect((await act('return', { kept: 19_751 })).body.fields).toHaveProperty('kept');
  const { body: returned } = await act('return', { kept: 2000 });
  expect(returned).toMatchObject({ balance: 0, closedAs: 'cancelled' });
  expect(await held()).toMatchObject([{ amount: 17_750 }]);
  expect(await netsOf(lender)).toEqual({ cash: 19_750, held: -17_750, fees: -2000 });
  expect(await manager.get('/reports/portfolio')).toMatchObject({
    disbursed: 0,
    collected: 4750,
    outstanding: 0,
  });
  expect((await manager.get(`/applications/${application.id}`)).status).toBe('rejected');
  expect((await texts()).at(-1)).toContain('we keep UGX 2,000. We are holding UGX 17,750');
  expect((await manager.try.post(`/payments/${payment.id}/reverse`, { reason })).status).toBe(409);

  expect((await undo(returned)).body).toMatchObject({ balance: 52_250, status: 'active' });
  expect([await netsOf(lender), await held()]).toEqual([before, []]);

  const { body: again } = await act('return');
  await manager.post(`/held-money/${(await held())[0].id}/refund`, { reference: 'TILL-4' });
  expect(await netsOf(lender)).toEqual({});
  expect((await undo(again)).body.message).toContain('has since been refunded');
});

test('repossession stops reminders, and 9,000 less 500 against 6,900 holds 1,600', async () => {
  const { lender, client, id, act, undo, held, texts } = await startSale();
  const { manager } = lender;
  await lender.pay(id, 50_100);
  expect(await manager.get(`/accounts/${id}/goods`)).toMatchObject({
    paid: 65_100,
    fullPrice: 72_000,
    paidPct: 90.4,
    forSale: [],
  });
  const sale = { price: 9000, costs: 500 };
  expect((await act('proceeds', sale)).status).toBe(409);
  const { body: repossessed } = await act('repossess', { condition: 'Torn on one arm' });
  await lender.moveTo('2027-12-15T07:00:00Z');
  expect(
    (await manager.get(`/clients/${client.id}/sms`)).items.filter(({ kind }: Json) => kind === 'reminder'),
  ).toEqual([]);

  const { body: sold } = await act('proceeds', sale);
  expect(sold.balance).toBe(0);
  expect(await held()).toMatchObject([{ amount: 1600 }]);
  expect((await texts()).join()).toContain('We sold "Sofa" for UGX 9,000, less UGX 500 in costs');
  expect((await undo(repossessed)).status).toBe(409);

  const proceeds = sold.payments.find(({ purpose }: Json) => purpose === 'proceeds');
  await lender.admin.post(`/payments/${proceeds.id}/reverse`, { reason });
  expect((await undo(repossessed)).body.balance).toBe(6900);
  expect(await manager.get(`/accounts/${id}/goods`)).toMatchObject({ repossession: null, forSale: [] });
});

test('seized collateral is sold once, and after a write-off its proceeds are a recovery', async () => {
  const { lender, client, id, act } = await startSale({});
  const { manager } = lender;
  const bicycle = {
    clientId: client.id,
    accountId: id,
    type: 'other',
    description: 'Bicycle',
    estimatedValue: 90_000,
  };
  const { id: collateralId } = await manager.post('/collateral', bicycle);
  const sale = { collateralId, price: 50_000 };
  expect((await act('proceeds', sale)).status).toBe(409);
  await act('default');
  await manager.post(`/collateral/${collateralId}/custody`, { custody: 'seized', reason });
  await act('write-off');
  expect((await act('proceeds', sale)).status).toBe(200);
  expect((await act('proceeds', sale)).status).toBe(409);
  expect(await manager.get('/reports/earnings')).toMatchObject({ recoveries: 50_000 });
});

test('cancelling a hand-over reverses its deposit', async () => {
  const { lender, act, disburse } = await startSale();
  expect((await act('cancel')).body.stage).toBe('ready');
  expect(await netsOf(lender)).toEqual({});
  expect((await disburse()).status).toBe(200);
});

test('a repossession that is entered late withdraws the penalties since its day, until it is undone', async () => {
  const { lender, lendOn, change, undo, read, expectSound } = await startChanging();
  const sale = await lendOn({ product: 'credit_sale', penalty: PENALTY }, { itemDescription: 'Sofa' });
  await lender.moveTo('2027-05-20');
  await change(sale, 'repossess', { condition: 'Scratched', repossessedOn: '2027-05-01' });
  expect((await read(sale)).penaltiesDue).toBe(3_250);
  await undo(sale);
  expect((await read(sale)).penaltiesDue).toBe(6_500);
  await expectSound();
});
