import { expect, test } from 'vitest';
import { startLender } from '../../../testing/lender';
import { findBreaches } from '../../views/verify/service';

const reason = { reason: 'Stall closed, phone off' };
const note = { note: 'Paid all arrears' };

test('a default needs a reason, clears only once caught up, and both are audited', async () => {
  const lender = await startLender();
  const { officer } = lender;
  const { id } = await lender.lend();
  const path = `/accounts/${id}`;
  await lender.moveTo('2027-04-15');
  for (const bad of ['', '  no  ', 'x'.repeat(301)]) {
    expect((await officer.try.post(`${path}/default`, { reason: bad })).status).toBe(400);
  }
  expect((await officer.try.post(`${path}/clear-default`, note)).status).toBe(409);
  expect((await lender.secondOfficer.try.post(`${path}/default`, reason)).status).toBe(404);
  expect(await officer.post(`${path}/default`, reason)).toMatchObject({
    status: 'defaulted',
    defaultReason: reason.reason,
    defaultedBy: lender.staffIds.officer,
  });
  expect((await officer.try.post(`${path}/default`, reason)).status).toBe(409);

  await lender.pay(id, 599_999);
  expect(await officer.try.post(`${path}/clear-default`, note)).toMatchObject({
    status: 409,
    body: { message: expect.stringContaining('UGX 1 is still overdue') },
  });
  await lender.pay(id, 1);
  expect(await officer.get(path)).toMatchObject({ status: 'defaulted', dueToday: 300_000 });
  expect((await officer.try.post(`${path}/clear-default`, { note: '' })).status).toBe(400);
  const cleared = await officer.post(`${path}/clear-default`, note);
  expect(cleared).toMatchObject({ status: 'active', defaultReason: null });
  expect(cleared.history.slice(0, 2)).toMatchObject([
    { action: 'default_cleared', reason: note.note, actorName: 'Oliver Ssemwanga' },
    { action: 'defaulted', reason: reason.reason },
  ]);
  expect(await findBreaches(lender.demo.context)).toEqual([]);
});

test('a defaulted account closes when paid off, and a reversal returns it to default', async () => {
  const lender = await startLender();
  const { id } = await lender.lend();
  await lender.officer.post(`/accounts/${id}/default`, reason);
  const payment = await lender.pay(id, 1_200_000);
  expect((await lender.officer.get(`/accounts/${id}`)).status).toBe('closed');
  expect((await lender.officer.try.post(`/accounts/${id}/default`, reason)).status).toBe(409);
  await lender.manager.post(`/payments/${payment.id}/reverse`, { reason: 'Forged notes' });
  expect(await lender.officer.get(`/accounts/${id}`)).toMatchObject({
    status: 'defaulted',
    balance: 1_200_000,
  });
  expect(await findBreaches(lender.demo.context)).toEqual([]);
});
