import { randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { readExport } from '../../../testing/agreement';
import { startLender } from '../../../testing/lender';
import { column, sheetOf } from './sheet';
import { writeXlsx } from './xlsx';

test("exports are scoped and audited, and people's text stays text", async () => {
  const lender = await startLender({ currency: 'KES' });
  const { addClient, lend, manager, admin, branches, organization } = lender;
  await (await lender.addOrganization()).lend();
  await admin.patch(`/branches/${branches[1].id}`, { name: 'Côte "Nord"' });
  const client = await addClient({
    fullName: '=HYPERLINK("x")',
    nationalId: '00123456',
    branchId: branches[1].id,
  });
  const { id } = await lend({ clientId: client.id, principal: 100_050 });
  await manager.post(`/accounts/${id}/payments`, {
    id: randomUUID(),
    amount: 1_025,
    channel: 'bank',
    reference: '12345678901234567890',
  });
  await lend();

  const query = { branchId: branches[1].id, from: '2027-01-01' };
  const person = {
    'Full name': `'=HYPERLINK("x")`,
    Phone: `'${client.phone}`,
    'National ID': "'00123456",
    Branch: 'Côte "Nord"',
  };
  expect(await readExport(manager, 'loans', query)).toMatchObject([
    { ...person, Principal: '1000.50', Balance: '1190.35', 'Disbursed on': '2027-01-15' },
  ]);
  expect(await readExport(manager, 'clients', query)).toMatchObject([person]);
  expect(await readExport(manager, 'transactions', query)).toMatchObject([
    { Type: 'Loan paid out', Disbursed: '1000.50', Bank: '-1000.50' },
    { Type: 'Payment', Collected: '10.25', Interest: '10.25', Reference: "'12345678901234567890" },
  ]);
  expect(await readExport(manager, 'journal')).toHaveLength(6);
  expect(await readExport(manager, 'clients', { to: '2027-01-14' })).toEqual([]);

  await manager.get(`/exports/loans.xlsx?branchId=${branches[1].id}&from=2027-01-01`);
  const [latest] = (await admin.get(`/audit?entityId=${organization.id}`)).items;
  expect(latest).toMatchObject({
    action: 'exported',
    after: { file: 'loans-côte-nord-2027-01-01-to-2027-01-15.xlsx' },
  });
});

test("members' pots are in the books and exports only once savings is on", async () => {
  const { addClient, admin, officer, moveTo } = await startLender();
  const { id } = await addClient();
  const books = async () => (await admin.get('/reports/balance-sheet')).liabilities.map(({ book }) => book);
  expect(await books()).toEqual(['held', 'unmatched']);
  expect((await readExport(admin, 'clients'))[0]).not.toHaveProperty('Deposits');

  await admin.patch('/organization', { savingsOn: true, depositsName: 'Akiba' });
  await officer.post(`/clients/${id}/membership`, {});
  await moveTo('2027-01-20');
  await officer.post(`/clients/${id}/pots/deposits/payments`, {
    id: randomUUID(),
    channel: 'cash',
    amount: 9_000,
  });
  expect(await books()).toContain('deposits');
  expect(await readExport(admin, 'clients')).toMatchObject([
    { 'Member no': 'M0001', Akiba: '9000', Shares: '0' },
  ]);
  expect(await readExport(admin, 'clients', { to: '2027-01-19' })).toMatchObject([{ Akiba: '0' }]);
  expect(await readExport(admin, 'transactions')).toMatchObject([
    { Cash: '9000', Akiba: '9000', Collected: '' },
  ]);
});

test('a workbook has typed cells, and goes on to another sheet when one is full', async () => {
  const columns = [
    column<number>('Name', 'text', () => '=A1 <b> & _x0041_'),
    column<number>('Day', 'day', () => '2027-01-15'),
    column<number>('Amount', 'money', (amount) => amount),
  ];
  async function* batches() {
    yield* [[-5, 1], [2], [3]];
  }
  const parts = unzipSync(
    await buffer(writeXlsx(sheetOf(columns, batches()), { title: 'Loans', currency: 'KES', sheetRows: 3 })),
  );
  const [first, second] = [1, 2].map((place) => strFromU8(parts[`xl/worksheets/sheet${place}.xml`]!));
  expect(first).toContain(
    't="inlineStr"><is><t>=A1 &lt;b&gt; &amp; _x005f_x0041_</t></is></c><c s="2"><v>46402</v></c><c s="3"><v>-0.05</v>',
  );
  expect([first, second].map((sheet) => sheet!.match(/<row /g)!.length)).toEqual([3, 3]);
  expect(strFromU8(parts['xl/workbook.xml']!)).toContain('name="Loans 2"');
});
