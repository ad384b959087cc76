import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@lending/core';
import { expect, onTestFinished } from 'vitest';
import { shiftedBy } from '../clock';
import { findBreaches } from '../features/views/verify/service';
import type { Api, Json, Reply } from './api';
import { startLender, type TestLender } from './lender';
import { textsTo } from './sign-in';

interface PayoutScene {
  lender: TestLender;
  client: Json;
  customer: Api;
  application: Json;
  /** To the wallet, now, for a net of 98,500, unless `fields` say otherwise. */
  disburse(fields?: object, by?: Api): Promise<Reply>;
  disbursement(): Promise<Json>;
  /** The amounts that have reached anyone. */
  arrived(): Promise<number[]>;
  /** Changes the provider's word on its nth payout, counted from 0. */
  endAttempt(index: number, outcome: 'settle' | 'fail' | 'reverse'): Promise<void>;
  texts(): Promise<string[]>;
  stuck(): Promise<Json[]>;
  waitMinutes(minutes: number): Promise<void>;
}

/** An approved cash loan of 100,000 whose payout costs 1,500. The test fails unless it leaves the books in order. */
export async function startPayoutScene(terms: object = {}): Promise<PayoutScene> {
  const lender = await startLender();
  onTestFinished(async () => expect(await findBreaches(lender.demo.context)).toEqual([]));
  await lender.standIn('/script', { payoutCharge: 1500 });
  const client = await lender.addClient();
  const application = await lender.approve({ clientId: client.id, principal: 100_000, ...terms });
  const path = `/applications/${application.id}`;
  const usual = { channel: 'mobile_money', net: 98_500, confirmBy: 'staff' };
  return {
    lender,
    client,
    customer: lender.customer(client.id),
    application,
    disburse: (fields, by = lender.manager) =>
      by.try.post(`${path}/disburse`, { id: randomUUID(), ...usual, ...fields }),
    disbursement: () => lender.manager.get(`${path}/disbursement`),
    arrived: async () => (await lender.standIn('/payouts')).map(({ amount }: Json) => amount),
    async endAttempt(index, outcome) {
      const attempts = await lender.standIn('/payouts?all=true');
      await lender.standIn(`/payouts/${attempts[index].id}`, { outcome });
    },
    texts: () => textsTo(lender, client.phone),
    stuck: async () => (await lender.manager.get('/stuck-payouts')).items,
    waitMinutes: (minutes) => lender.moveTo(shiftedBy(lender.demo.clock.now(), minutes * MINUTE_MS)),
  };
}
