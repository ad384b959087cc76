import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { roundOf, summarizeCopied, unpackAccount } from '@lending/core';
import { startLender } from '../../../testing/lender';

async function startPromise() {
  const lender = await startLender();
  const account = await lender.lend();
  const path = `/accounts/${account.id}/notes`;
  const promise = (more = {}) =>
    lender.officer.try.post(path, {
      id: randomUUID(),
      promisedAmount: 50_000,
      promisedBy: '2027-01-22',
      ...more,
    });
  const standing = async () => (await lender.officer.get(path)).items[0].promise;
  async function round(today) {
    const { parts } = await lender.officer.post('/offline-copy/changes', {});
    const copy = parts.flatMap(({ accounts }) => accounts.map(unpackAccount));
    const day = { today, summarize: (copied) => summarizeCopied(copied, today), visited: new Set<string>() };
    return roundOf(copy, day).map(({ expected }) => expected);
  }
  return { lender, account, promise, standing, round };
}

test("a promise joins its day's round, and is kept or broken by the payments made after it", async () => {
  const { lender, account, promise, standing, round } = await startPromise();
  await lender.pay(account.id, 60_000);
  await promise({ text: 'After market day' });
  expect(await standing()).toMatchObject({ paid: 0, status: 'open' });
  await lender.pay(account.id, 20_000);
  expect([await round('2027-01-21'), await round('2027-01-22')]).toEqual([[], [30_000]]);

  await lender.moveTo('2027-01-23');
  await lender.pay(account.id, 30_000);
  expect(await standing()).toMatchObject({ paid: 20_000, status: 'broken' });
  const late = await lender.pay(account.id, 30_000, { paidOn: '2027-01-22' });
  expect(await standing()).toMatchObject({ paid: 50_000, status: 'kept' });
  expect(await round('2027-01-22')).toEqual([]);
  await lender.manager.post(`/payments/${late.id}/reverse`, { reason: 'Never paid' });
  expect(await standing()).toMatchObject({ status: 'broken' });

  const seenByCustomer = await lender.customer(account.clientId).get(`/accounts/${account.id}`);
  expect(JSON.stringify(seenByCustomer)).not.toContain('market day');
});

test('a note written offline keeps its day, and counts what was paid before it arrived', async () => {
  const { lender, account, promise } = await startPromise();
  await lender.moveTo('2027-01-18T09:00:00Z');
  await lender.pay(account.id, 50_000, { channel: 'bank', reference: 'FT-1' });
  await lender.moveTo('2027-01-25');
  expect((await promise()).body.fields).toHaveProperty('promisedBy');
  expect((await promise({ promisedBy: null })).body.fields).toHaveProperty('promisedBy');
  const { body } = await promise({ writtenAt: '2027-01-18T07:00:00.000Z' });
  expect(body).toMatchObject({ notedOn: '2027-01-18', promise: { status: 'kept' } });
});
