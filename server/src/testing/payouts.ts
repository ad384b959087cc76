import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@lending/core';
import { expect, onTestFinished } from 'vitest';
import { shiftedBy } from '../clock';
import { findBreaches } from '../features/views/verify/service';
import type { Api, Json, Reply } from './api';
import { startLender, type TestLender } from './lender';
import { addMember } from './members';
import { textsTo } from './sign-in';

interface PayoutScene {
  lender: TestLender;
  client: Json;
  customer: Api;
  quote(): Promise<Json>;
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

async function startScene(): Promise<Omit<PayoutScene, 'quote' | 'disburse' | 'disbursement'>> {
  const lender = await startLender();
  onTestFinished(async () => expect(await findBreaches(lender.demo.context)).toEqual([]));
  await lender.standIn('/script', { payoutCharge: 1500 });
  const client = await lender.addClient();
  return {
    lender,
    client,
    customer: lender.customer(client.id),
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

const USUAL = { channel: 'mobile_money', net: 98_500, confirmBy: 'staff' };

/** An approved cash loan of 100,000 whose payout costs 1,500. The test fails unless it leaves the books in order. */
export async function startPayoutScene(terms: object = {}): Promise<PayoutScene & { application: Json }> {
  const scene = await startScene();
  const { lender, client } = scene;
  const application = await lender.approve({ clientId: client.id, principal: 100_000, ...terms });
  const path = `/applications/${application.id}`;
  return {
    ...scene,
    application,
    quote: () => lender.manager.post(`${path}/payout-quote`, USUAL),
    disburse: (fields, by = lender.manager) =>
      by.try.post(`${path}/disburse`, { id: randomUUID(), ...USUAL, ...fields }),
    disbursement: () => lender.manager.get(`${path}/disbursement`),
  };
}

/** The same for a member with 100,000 in savings. To disburse is for an officer to ask for all of it, and then to approve. */
export async function startWithdrawalScene(): Promise<PayoutScene> {
  const scene = await startScene();
  const { lender, client } = scene;
  await addMember(lender, { savings: 100_000 }, client.id);
  const path = `/clients/${client.id}`;
  const all = { channel: 'mobile_money', amount: 100_000 };
  return {
    ...scene,
    quote: () => lender.manager.post(`${path}/withdrawal-quote`, all),
    async disburse(fields, by = lender.manager) {
      const asked = await lender.officer.try.post(`${path}/pots/savings/withdrawals`, {
        id: randomUUID(),
        ...all,
        ...fields,
      });
      if (asked.status !== 200) return asked;
      return by.try.post(`/pot-withdrawals/${asked.body.id}/approve`, { ...USUAL, ...fields });
    },
    async disbursement() {
      const { items: payouts } = await lender.manager.get(`/pot-withdrawals?clientId=${client.id}`);
      const [{ balance, free }] = (await lender.manager.get(`${path}/pots`)).pots.slice(-1);
      const untouched = payouts.length > 0 ? 'failed' : 'ready';
      return { payouts, stage: balance === 0 ? 'done' : free === 0 ? 'sending' : untouched };
    },
    texts: async () => (await scene.texts()).filter((text) => !/Receipt|was asked for/.test(text)),
  };
}
