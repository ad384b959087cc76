import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { netsOf } from '../../../testing/book';
import { startLender } from '../../../testing/lender';
import { sendStatement, spreadsheetOf } from '../../../testing/statements';
import { findBreaches } from '../../views/verify/service';

const reason = 'Posted by mistake';

function batchOf(lines, fields = {}) {
  return {
    id: randomUUID(),
    channel: 'bank',
    reference: 'PAYROLL-01',
    total: lines.reduce((total, [, amount]) => total + amount, 0),
    lines: lines.map(([{ id }, amount]) => ({ id: randomUUID(), accountId: id, amount })),
    ...fields,
  };
}

const readFile = async (api, content) =>
  (await api.request({ method: 'POST', url: '/collection-sheet/read', payload: spreadsheetOf(content) }))
    .body;

test('a batch posts whole against its total, counts once beside a statement, and is reversed by line or whole', async () => {
  const lender = await startLender();
  const { manager, secondManager, officer, secondOfficer, lend } = lender;
  const [first, second, small] = [await lend(), await lend(), await lend({ principal: 1_000 })];
  const before = await netsOf(lender);
  const lines = [
    [first, 300_000],
    [second, 10_600],
    [small, 1_500],
  ];
  const refusalOf = async (body, api = manager) =>
    (await api.try.post('/payment-batches', body)).body.message;
  expect(await refusalOf(batchOf(lines, { total: 301_500 }))).toMatch(/^The lines are UGX 10,600 more/);
  expect(await refusalOf(batchOf(lines, { channel: 'cash' }))).toMatch(/^Line 3, Client/);
  expect(await refusalOf(batchOf(lines, { paidOn: '2027-01-14' }))).toMatch(/^Line 1.*takes payments from/);
  expect(await refusalOf(batchOf(lines), secondOfficer)).toBe('Line 1: Account not found');
  expect(await netsOf(lender)).toEqual(before);

  const lump = () => sendStatement(manager, [['payroll 01', 312_100, 'Tea Estate']], { channel: 'bank' });
  expect((await lump()).body.unmatched).toBe(1);
  const body = batchOf(lines);
  const [batch, again] = await Promise.all([1, 2].map(() => manager.post('/payment-batches', body)));
  expect(again).toEqual(batch);
  expect(batch.lines.map(({ payments }) => payments[0].held)).toEqual([0, 0, 300]);
  expect((await lump()).body).toMatchObject({ repeated: 1, differing: 0 });
  expect(await refusalOf(batchOf(lines))).toMatch(/already on receipt/);
  expect((await netsOf(lender)).bank).toBe(before.bank + 312_100);
  expect(await manager.get('/attention')).toMatchObject({ total: 1, heldMoney: 1 });
  expect((await officer.try.get(`/payment-batches/${batch.id}`)).status).toBe(404);

  const path = `/payment-batches/${batch.id}/reverse`;
  expect((await manager.try.post(path, { reason })).status).toBe(403);
  expect((await secondManager.post(path, { reason, lineId: body.lines[1].id })).standing).toBe(301_500);
  await secondManager.post(`/payments/${body.lines[0].id}/correct`, {
    id: randomUUID(),
    reason,
    accountId: second.id,
  });
  expect(await manager.get('/attention')).toMatchObject({ repeatedReferences: 0 });
  expect((await secondManager.post(path, { reason })).standing).toBe(0);
  expect(await netsOf(lender)).toEqual(before);

  await officer.post('/payment-batches', batchOf(Array(700).fill([first, 10]), { channel: 'cash' }));
  expect((await officer.get('/payment-batches')).items).toMatchObject([{ total: 7_000, lineCount: 700 }]);
  expect(await findBreaches(lender.demo.context)).toEqual([]);
});

test("the expected list is read back from its file, and a member's money pays what is due and deposits the rest", async () => {
  const lender = await startLender();
  const { admin, manager, officer, secondOfficer, lend, addClient } = lender;
  await admin.patch('/organization', { savingsOn: true });
  const employee = (fullName) => addClient({ fullName, employer: 'Tea Estate' });
  const [member, saver, plain] = [await employee('Ann'), await employee('Bob'), await employee('=Cy')];
  await officer.post(`/clients/${member.id}/membership`, { memberNo: '41', monthlyDeposit: 3_000 });
  await officer.post(`/clients/${saver.id}/membership`, { memberNo: 'M0042' });
  const terms = { principal: 40_000, monthlyRatePct: 1.5 };
  const [loan, plainLoan] = [
    await lend({ ...terms, clientId: member.id }),
    await lend({ clientId: plain.id }),
  ];
  await lend();

  const query = '?employer=tea%20estate';
  expect((await officer.get(`/collection-sheet${query}`)).items).toMatchObject([
    { number: '41', accountId: null, amount: 13_600 },
    { number: 'M0042', amount: 0 },
    { accountId: plainLoan.id, amount: 300_000 },
  ]);
  const csv = await officer.get(`/collection-sheet.csv${query}`);
  expect(csv).toContain("'=Cy,300000");
  const { items, rejected } = await readFile(
    officer,
    `${csv.replace('Bob,0', 'Bob,"2,000"')}A19999,Dee,5\n41,Ann,x`,
  );
  expect(rejected).toMatchObject([{ row: 6, message: expect.stringContaining('No client') }, { row: 7 }]);
  expect((await readFile(secondOfficer, csv)).items).toEqual([]);

  const lines = items.map(({ clientId, accountId, amount }) => ({
    id: randomUUID(),
    amount,
    ...(accountId ? { accountId } : { clientId }),
  }));
  await officer.post('/payment-batches', batchOf([], { total: 315_600, lines }));
  await officer.post('/payment-batches', batchOf([[loan, 11_000]], { channel: 'cash' }));
  const statement = await sendStatement(manager, [
    ['S1', 50, '41'],
    ['S2', 7, 'saving for m0042'],
  ]);
  expect(statement.body.matched).toBe(2);
  const depositsOf = async ({ id }) => (await officer.get(`/clients/${id}/pots`)).deposits;
  expect([await depositsOf(member), await depositsOf(saver)]).toEqual([3_450, 2_007]);
  expect((await officer.get(`/accounts/${loan.id}`)).balance).toBe(21_200);
  expect(await findBreaches(lender.demo.context)).toEqual([]);
});
