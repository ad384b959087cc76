import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import type { Json, Reply } from '../../../testing/api';
import { netsOf } from '../../../testing/book';
import { type Changing, PENALTY, startChanging } from '../../../testing/loan-changes';

interface Action {
  name: string;
  /** On 10 March. Unless given, it is four instalments of 65,000 with a penalty rule and a rebate. */
  lend?: (scene: Changing) => Promise<Json>;
  /** For an action that needs an account with no payment. */
  unpaid?: true;
  /** On 15 April, before the race. Returns the action itself, which must move no cash or mobile money. */
  prepare: (scene: Changing, account: Json) => Promise<() => Promise<Reply>>;
}

const changing =
  (path: string, body = {}): Action['prepare'] =>
  async (scene, account) =>
  () =>
    scene.tryChange(account, path, body);

const undoing =
  (make: (scene: Changing, account: Json) => Promise<Json>): Action['prepare'] =>
  async (scene, account) => {
    const [{ id }] = (await make(scene, account)).changes;
    return () => scene.lender.manager.try.post(`/loan-changes/${id}/undo`, { reason: 'Made by mistake' });
  };

const NEW_TERMS = { instalmentCount: 5, monthlyRatePct: 2 };

const sell: Action['lend'] = (scene) =>
  scene.lendOn({ product: 'credit_sale', penalty: PENALTY }, { itemDescription: 'Sofa', deposit: 15_000 });
const TAKEN_BACK = { condition: 'Scratched' };

async function approveTopUp({ lender }: Changing, { id, clientId }: Json): Promise<string> {
  return `/applications/${(await lender.approve({ clientId, settlesAccountId: id })).id}`;
}

const ACTIONS: Action[] = [
  { name: 'a penalty', prepare: changing('penalties', { amount: 5_000 }) },
  { name: 'a waiver', prepare: changing('waivers', { amount: 20_000 }) },
  { name: 'a rescheduling', prepare: changing('reschedule', NEW_TERMS) },
  {
    name: 'a rollover',
    lend: (scene) => scene.lendOn({ penalty: PENALTY }, { instalmentCount: 1 }),
    prepare: changing('roll-over'),
  },
  {
    name: 'a write-off',
    async prepare(scene, account) {
      await scene.lender.manager.post(`/accounts/${account.id}/default`, { reason: 'Has moved away' });
      return () => scene.tryChange(account, 'write-off');
    },
  },
  {
    name: 'a payoff',
    async prepare({ lender: { officer } }, { id }) {
      const { amount } = await officer.get(`/accounts/${id}/payoff`);
      const payment = { id: randomUUID(), channel: 'bank', reference: id, amount, payOff: true };
      return () => officer.try.post(`/accounts/${id}/payments`, payment);
    },
  },
  {
    name: 'undoing a waiver',
    prepare: undoing((scene, account) => scene.change(account, 'waivers', { amount: 20_000 })),
  },
  {
    name: 'undoing a rescheduling',
    prepare: undoing((scene, account) => scene.change(account, 'reschedule', NEW_TERMS)),
  },
  { name: 'undoing a write-off', prepare: undoing((scene, account) => scene.writeOff(account)) },
  {
    name: 'a top-up',
    async prepare(scene, account) {
      const path = await approveTopUp(scene, account);
      const payout = { id: randomUUID(), channel: 'bank', reference: account.id, charge: 0 };
      return () => scene.lender.manager.try.post(`${path}/disburse`, payout);
    },
  },
  {
    name: 'declining a top-up',
    async prepare(scene, account) {
      const { manager, customer } = scene.lender;
      const path = await approveTopUp(scene, account);
      const offer = { id: randomUUID(), channel: 'mobile_money', confirmBy: 'customer' };
      const { net } = await manager.post(`${path}/payout-quote`, offer);
      await manager.post(`${path}/disburse`, { ...offer, net });
      return () => customer(account.clientId).try.post(`/withdrawals/${offer.id}/decline`);
    },
  },
  { name: 'a cancellation', unpaid: true, prepare: changing('cancel') },
  { name: 'a return', lend: sell, prepare: changing('return', { kept: 2_000 }) },
  { name: 'a repossession', lend: sell, prepare: changing('repossess', TAKEN_BACK) },
  {
    name: 'a sale of goods',
    lend: sell,
    async prepare(scene, account) {
      await scene.change(account, 'repossess', TAKEN_BACK);
      return () =>
        scene.tryChange(account, 'proceeds', { price: 230_000, channel: 'bank', reference: account.id });
    },
  },
  {
    name: 'undoing a return',
    lend: sell,
    prepare: undoing((scene, account) => scene.change(account, 'return')),
  },
];

const [EARLIER, RIVAL] = [10_000, 60_000];

/** Gives the rival's move, which says how much it brought in. */
type Rival = (scene: Changing, account: Json, earlier: Json) => Promise<() => Promise<number>>;

function cash(more = {}): Rival {
  return async ({ lender }, { id }) =>
    async () => {
      const payment = { id: randomUUID(), channel: 'cash', amount: RIVAL, ...more };
      const { status, body } = await lender.officer.try.post(`/accounts/${id}/payments`, payment);
      const kept = status === 200 || body.code === 'refused_cash';
      expect(kept || (status === 409 && !('recordedOffline' in more)), JSON.stringify(body)).toBe(true);
      return kept ? RIVAL : 0;
    };
}

const RIVALS: Record<string, Rival> = {
  cash: cash(),
  'late offline cash': cash({ recordedOffline: true, paidOn: '2027-04-12' }),
  async 'an open prompt'(scene, account) {
    const { answer } = await scene.prompt(account, { amount: RIVAL });
    return () =>
      answer('approve')
        .then(scene.lender.work)
        .then(() => RIVAL);
  },
  'a reversal': async (scene, _, earlier) => async () => {
    const { status } = await scene.reverse(earlier);
    expect([200, 409]).toContain(status);
    return status === 200 ? -EARLIER : 0;
  },
};

test.each(ACTIONS)(
  '$name loses no money to a payment or a reversal, in any order',
  async (action) => {
    const scene = await startChanging();
    const { lender } = scene;
    const { lend = () => scene.lendOn({ penalty: PENALTY, rebate: true }) } = action;
    const races = [];
    for (const rival of Object.keys(RIVALS)) {
      for (const order of ['action first', 'rival first', 'together']) {
        const account = await lend(scene);
        const earlier =
          action.unpaid && rival !== 'a reversal' ? null : await lender.pay(account.id, EARLIER);
        races.push({ rival, order, account, earlier });
      }
    }
    await lender.moveTo('2027-04-15');
    const moneyInHand = () => netsOf(lender).then(({ cash = 0, mobile_money = 0 }) => cash + mobile_money);

    for (const { rival, order, account, earlier } of races) {
      const move = await RIVALS[rival]!(scene, account, earlier);
      const act = await action.prepare(scene, account);
      const before = await moneyInHand();
      const first = order === 'action first' ? await act() : undefined;
      const moved = order === 'rival first' ? await move() : undefined;
      const [reply, brought] = await Promise.all([first ?? act(), moved ?? move()]);

      const race = `${rival}, ${order}: ${JSON.stringify(reply.body.message)}`;
      const unopposed = first && !(action.unpaid && earlier);
      expect(unopposed ? [200] : [200, 409], race).toContain(reply.status);
      expect((await moneyInHand()) - before, race).toBe(brought);
    }
    await scene.expectSound();
    // Nothing is left in a state that the next month's penalties would trip over.
    await lender.moveTo('2027-05-20');
    await scene.expectSound();
  },
  120_000,
);
