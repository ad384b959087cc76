import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { netsOf } from '../../../testing/book';
import { startLender } from '../../../testing/lender';
import { addMember } from '../../../testing/members';
import { findBreaches } from '../../views/verify/service';

const STEPS = ['pay', 'pay', 'reverse', 'ask', 'transfer', 'approve', 'decline', 'day'];
const POTS = ['shares', 'deposits', 'savings'];

const stepArbitrary = fc.record({
  step: fc.constantFrom(...STEPS),
  who: fc.nat(1),
  pot: fc.constantFrom(...POTS),
  amount: fc.integer({ min: 1, max: 6 }).map((thousands) => thousands * 1000),
  pick: fc.nat(1000),
});

// The model shares no code with the server: a pot is a balance and a sum set aside.
test('through any run of payments, reversals, withdrawals and transfers, the pots agree with a plain model', async () => {
  const lender = await startLender();
  const { manager, officer } = lender;
  const ids = [await addMember(lender), await addMember(lender)];
  const model = ids.map(() => Object.fromEntries(POTS.map((pot) => [pot, { balance: 0, setAside: 0 }])));
  const [payments, waiting] = [[], []];
  const [taken, refused] = [new Set(), new Set()];
  let day = 15;

  for (const { step, who, pot, amount, pick } of fc.sample(stepArbitrary, { seed: 20, numRuns: 150 })) {
    const [id, held] = [randomUUID(), model[who][pot]];
    const path = `/clients/${ids[who]}/pots/${pot}`;
    async function attempt(allowed, request) {
      expect((await request).status, step).toBe(allowed ? 200 : 409);
      (allowed ? taken : refused).add(step);
      return allowed;
    }
    const fits = (place, sum) => sum <= place.balance - place.setAside;

    if (step === 'pay') {
      await attempt(true, officer.try.post(`${path}/payments`, { id, amount, channel: 'cash' }));
      held.balance += amount;
      payments.push({ id, held, amount });
    } else if (step === 'reverse' && payments.length > 0) {
      const payment = payments[pick % payments.length];
      const reversal = manager.try.post(`/payments/${payment.id}/reverse`, { reason: 'A mistake' });
      if (await attempt(fits(payment.held, payment.amount), reversal)) {
        payment.held.balance -= payment.amount;
        payments.splice(payments.indexOf(payment), 1);
      }
    } else if (step === 'ask' || step === 'transfer') {
      const shares = pot === 'shares';
      const body = { id, amount: amount * 2, channel: 'cash', toClientId: ids[1 - who] };
      const kind = shares ? 'transfers' : 'withdrawals';
      if (await attempt(fits(held, body.amount), officer.try.post(`${path}/${kind}`, body))) {
        held.setAside += body.amount;
        waiting.push({
          url: `/pot-${kind}/${id}`,
          held,
          amount: body.amount,
          to: shares && model[1 - who].shares,
        });
      }
    } else if ((step === 'approve' || step === 'decline') && waiting.length > 0) {
      const [request] = waiting.splice(pick % waiting.length, 1);
      await attempt(
        true,
        manager.try.post(`${request.url}/${step}`, { net: request.amount, reason: 'Not today' }),
      );
      request.held.setAside -= request.amount;
      if (step === 'approve') request.held.balance -= request.amount;
      if (step === 'approve' && request.to) request.to.balance += request.amount;
    } else if (step === 'day' && day < 31) await lender.moveTo(`2027-01-${++day}`);
  }

  for (const [who, id] of ids.entries()) {
    expect((await manager.get(`/clients/${id}/pots`)).pots).toMatchObject(POTS.map((pot) => model[who][pot]));
    for (const pot of POTS) {
      const [last] = (await manager.get(`/clients/${id}/pots/${pot}/statement`)).items;
      expect(last.balance).toBe(model[who][pot].balance);
    }
  }
  const kept = model.flatMap(Object.values).reduce((total, { balance }) => total + balance, 0);
  expect((await netsOf(lender)).cash).toBe(kept);
  expect(await findBreaches(lender.demo.context)).toEqual([]);
  expect([taken.size, refused.size]).toEqual([6, 3]);
});
