import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { expectReportsToAgree, readExport } from '../../../testing/agreement';
import { netsOf } from '../../../testing/book';
import { startLender } from '../../../testing/lender';
import { findBreaches } from '../../views/verify/service';

const held = (lines) =>
  Object.fromEntries(lines.filter(({ amount }) => amount).map(({ book, amount }) => [book, amount]));

test("the owner's entries make a balance sheet that balances, and each can be reversed", async () => {
  const lender = await startLender();
  const { admin, manager, lend, pay, branches, moveTo } = lender;
  const record = (kind, amount, channel, more = {}) =>
    admin.post('/books/entries', { id: randomUUID(), kind, amount, channel, ...more });
  const entries = [
    await record('opening_cash', 200_000, 'cash', { happenedOn: '2027-01-01' }),
    await record('capital_in', 5_000_000, 'bank'),
    await record('capital_out', 500_000, 'bank'),
    await record('transfer', 150_000, 'cash', { toChannel: 'mobile_money' }),
    await record('expense', 80_000, 'mobile_money', { note: 'Rent', branchId: branches[1].id }),
  ];
  await pay((await lend()).id, 300_000);

  const sheet = await manager.get('/reports/balance-sheet');
  expect(held(sheet.assets)).toEqual({
    cash: 350_000,
    bank: 3_500_000,
    mobile_money: 70_000,
    loans: 750_000,
  });
  expect([held(sheet.equity), sheet.profit]).toEqual([{ capital: 4_500_000, opening: 200_000 }, -30_000]);
  const inBranch = await manager.get(`/reports/income-and-costs?branchId=${branches[1].id}`);
  expect([held(inBranch.income), held(inBranch.costs)]).toEqual([{}, { expenses: 80_000 }]);
  expect(await manager.get('/reports/entries?figure=expenses')).toMatchObject({
    items: [{ label: 'Expense', note: 'Rent', amount: 80_000 }],
  });
  expect(await manager.get('/reports/earnings')).toMatchObject({ earned: 50_000, importedOn: null });
  await expectReportsToAgree(manager, {});

  await moveTo('2027-02-03');
  await admin.post('/books/close', { through: '2027-01-10' });
  for (const { id } of entries) await admin.post(`/books/entries/${id}/reverse`, { reason: 'Typed wrongly' });
  expect(await netsOf(lender, '2027-01-10')).toEqual({ cash: 200_000, opening: -200_000 });
  expect(await netsOf(lender, '2027-01-31')).toEqual({
    cash: 300_000,
    bank: -1_000_000,
    loans: 750_000,
    interest: -50_000,
  });
  expect(
    (await admin.try.post(`/books/entries/${entries[0].id}/reverse`, { reason: 'Once more' })).status,
  ).toBe(409);
  expect((await manager.get('/books/entries')).items[0]).toMatchObject({
    kind: 'expense',
    reversalReason: 'Typed wrongly',
  });
  expect((await readExport(manager, 'journal')).at(-1)).toMatchObject({
    Type: 'Entry reversed',
    Note: 'Rent',
  });
  expect(await findBreaches(lender.demo.context)).toEqual([]);
});

test('an entry that makes no sense is refused beside its field, and a repeat posts nothing', async () => {
  const lender = await startLender();
  const body = { id: randomUUID(), kind: 'expense', amount: 500, channel: 'cash', note: 'Airtime' };
  const send = (change) => lender.admin.try.post('/books/entries', { ...body, ...change });
  expect((await send({ note: ' ' })).body.fields).toEqual({ note: 'Say what the expense was for' });
  expect((await send({ kind: 'transfer', toChannel: 'cash' })).body.fields).toHaveProperty('toChannel');
  expect((await send({ happenedOn: '2027-01-16' })).body.fields).toHaveProperty('happenedOn');

  const replies = await Promise.all([send({}), send({}), send({})]);
  expect(replies.map(({ status }) => status)).toEqual([200, 200, 200]);
  expect((await send({ channel: 'bank' })).body.code).toBe('id_reused');
  expect(await netsOf(lender)).toEqual({ cash: -500, expenses: 500 });
});
