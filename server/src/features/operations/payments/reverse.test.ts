import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { startLender } from '../../../testing/lender';
import { findBreaches } from '../../views/verify/service';

const reason = { reason: 'Entered by mistake' };

// The figures are from Apache Fineract's tests.
test('1,000 repaid as 200, 600 and 200 reopens when the first is reversed, and takes the 200 afresh', async () => {
  const lender = await startLender();
  const { id, clientPhone } = await lender.lend({ principal: 1_000, monthlyRatePct: 0, termMonths: 1 });
  const first = await lender.pay(id, 200);
  await lender.pay(id, 600);
  await lender.pay(id, 200);
  expect((await lender.officer.get(`/accounts/${id}`)).status).toBe('closed');

  const reverse = () => lender.manager.post(`/payments/${first.id}/reverse`, reason);
  for (const reply of await Promise.all([reverse(), reverse(), reverse()])) {
    expect(reply).toMatchObject({ status: 'failed', statusLabel: 'Reversed', reversalReason: reason.reason });
  }
  expect(await lender.officer.get(`/accounts/${id}`)).toMatchObject({ status: 'active', balance: 200 });
  expect(await lender.pay(id, 200, { id: first.id })).toMatchObject({ statusLabel: 'Reversed' });
  expect(await lender.pay(id, 200)).toMatchObject({ balanceAfter: 0 });

  const { lines } = await lender.officer.get(`/accounts/${id}/statement`);
  expect(lines).toMatchObject([
    { amount: 200, balance: 800 },
    { amount: 600, balance: 200 },
    { amount: 200, balance: 0 },
    { amount: -200, balance: 200, kind: 'reversal', receiptNo: first.receiptNo },
    { amount: 200, balance: 0 },
  ]);
  await lender.work();
  const messages: { text: string }[] = await lender.standIn(
    `/messages?to=${encodeURIComponent(clientPhone)}`,
  );
  expect(messages.filter(({ text }) => text.includes('was reversed'))).toHaveLength(1);
  expect(await findBreaches(lender.demo.context)).toEqual([]);
});

test('only a manager who did not record it may reverse, unless there is no other', async () => {
  const lender = await startLender();
  const account = await lender.lend();
  const body = { id: randomUUID(), channel: 'cash', amount: 500 };
  const path = `/payments/${(await lender.admin.post(`/accounts/${account.id}/payments`, body)).id}/reverse`;
  expect((await lender.officer.try.post(path, reason)).status).toBe(403);
  expect((await lender.admin.try.post(path, reason)).status).toBe(403);
  expect((await lender.manager.try.post(path, { reason: ' ' })).status).toBe(400);
  expect((await (await lender.addOrganization()).manager.try.post(path, reason)).status).toBe(404);

  for (const id of [lender.staffIds.manager, lender.staffIds.secondManager]) {
    await lender.admin.patch(`/staff/${id}`, { active: false });
  }
  expect((await lender.admin.post(path, reason)).statusLabel).toBe('Reversed');
});

test("staff can neither reverse a gateway's payment nor type it in again", async () => {
  const lender = await startLender();
  const account = await lender.lend();
  const customer = lender.customer(account.clientId);
  const { quoteId, total } = await customer.post('/checkout/quote', { accountId: account.id });
  const { id } = await customer.post('/checkout/confirm', { id: randomUUID(), quoteId, total });
  const [prompt] = await lender.standIn('/prompts');
  await lender.standIn(`/prompts/${prompt.id}`, { outcome: 'approve' });
  await lender.moveTo('2027-01-16');

  const { status, reference } = await customer.get(`/payments/${id}`);
  expect(status).toBe('received');
  expect((await lender.manager.try.post(`/payments/${id}/reverse`, reason)).status).toBe(409);
  await expect(lender.pay(account.id, 300_000, { channel: 'mobile_money', reference })).rejects.toThrow(
    /duplicate/,
  );
});
