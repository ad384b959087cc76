import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { startLender } from '../../../testing/lender';
import { findBreaches } from '../../views/verify/service';

async function upload(person, lines, query = '', columns = undefined) {
  const payload = new FormData();
  if (columns) payload.set('columns', JSON.stringify(columns));
  payload.set('file', new Blob([lines.join('\n')]), 'register.csv');
  return (await person.request({ method: 'POST', url: `/imports?${query}`, payload })).body;
}

const accountOf = async ({ admin }, search) =>
  admin.get(`/accounts/${(await admin.get(`/accounts?search=${search}`)).items[0].id}`);
const reason = { reason: 'The wrong file' };

const REGISTER = [
  'KATWE CREDIT,,,,,,,,,,',
  'No.,Name,Mobile,Date given,Amount,Interest,Duration,Frequency,Total due,Paid,Owing,Branch',
  '1,Auma Rose,0772 300001,15/11/2026,"800,000",25%,4 months,Monthly,"1,000,000","250,000","750,000",Kampala',
  '2,Byaru Tom,0772 300002,04/01/2027,"200,000",20%,24 days,Daily,"240,000","50,000","185,000",Kampala',
  '3,Chebet Joy,0772 300003,14/12/2026,"400,000",10%,8 weeks,Weekly,"440,000","110,000","345,000",Kampala',
  ',TOTAL,,,"1,400,000",,,,"1,680,000","410,000","1,280,000",',
];

test('a register with no IDs comes in with its own balances, once, and can be undone and imported again', async () => {
  const lender = await startLender();
  const { admin, manager, pay, work, standIn, demo } = lender;
  expect(await upload(admin, REGISTER, 'dryRun=true&keepBalances=false')).toMatchObject({
    accepted: 1,
    differing: { rows: 2, kept: false, penalties: 15_000, waivers: 5000 },
    faults: [{ message: expect.stringMatching(/^Balance: .*keep the balances/), rows: [4, 5] }],
  });
  const first = await upload(admin, REGISTER);
  expect(first).toMatchObject({ loans: 3, incomplete: 3, totalBalance: 1_280_000, rejected: [] });
  const [daily, weekly] = [await accountOf(lender, 'byaru'), await accountOf(lender, 'chebet')];
  expect(daily).toMatchObject({ balance: 185_000, terms: { frequency: 'daily', instalmentCount: 24 } });
  expect(weekly).toMatchObject({ totalDue: 440_000, balance: 345_000, terms: { termRatePct: 10 } });
  const statementOf = async ({ id }) => (await admin.get(`/accounts/${id}/statement`)).lines;
  expect(await statementOf(daily)).toMatchObject([
    { balance: 190_000 },
    { words: 'Waived before the import' },
  ]);
  expect(await statementOf(weekly)).toMatchObject([
    { balance: 330_000 },
    { words: 'Penalty: Brought forward' },
  ]);

  const payment = await pay(weekly.id, 200_000);
  const again = await upload(admin, REGISTER);
  expect(again).toMatchObject({ id: null, accepted: 0, alreadyImported: 3 });
  expect(again.notes.join()).not.toMatch(/missing payment|another balance/);
  expect(await findBreaches(demo.context)).toEqual([]);
  await expect(admin.post(`/imports/${first.id}/undo`, reason)).rejects.toThrow(weekly.accountNo);
  expect((await admin.get('/reports/portfolio')).outstanding).toBe(1_080_000);

  await manager.post(`/payments/${payment.id}/reverse`, reason);
  await work();
  const texted = (await standIn('/messages')).length;
  expect(await admin.post(`/imports/${first.id}/undo`, reason)).toMatchObject({ undoneOn: '2027-01-15' });
  await work();
  expect(await standIn('/messages')).toHaveLength(texted);
  expect(await admin.get('/reports/portfolio')).toMatchObject({ outstanding: 0, disbursed: 0 });
  expect(await upload(admin, REGISTER)).toMatchObject({ accepted: 3, totalBalance: 1_280_000 });
  expect((await admin.get('/clients')).items).toHaveLength(3);
  expect((await admin.get('/imports')).items).toMatchObject([{ undoneOn: null }, { id: first.id, loans: 3 }]);
  expect(await findBreaches(demo.context)).toEqual([]);
});

test('a client with no ID sees their loan, and is completed before they apply', async () => {
  const lender = await startLender();
  const { admin, officer } = lender;
  await upload(admin, REGISTER);
  const { clientId } = await accountOf(lender, 'auma');
  const terms = { clientId, product: 'cash_loan', principal: 100_000, termMonths: 2, monthlyRatePct: 5 };
  expect((await officer.get(`/clients/${clientId}`)).applicationProblem).toMatch(
    /national ID and date of birth/,
  );
  expect((await lender.customer(clientId).get('/home')).accounts).toHaveLength(1);
  await officer.patch(`/clients/${clientId}`, { dob: '1990-01-01' });
  await expect(officer.post('/applications', terms)).rejects.toThrow(/add their national ID before/);
  await officer.patch(`/clients/${clientId}`, { nationalId: 'CF9001' });
  expect(await officer.post('/applications', terms)).toMatchObject({ clientId });

  await admin.patch(`/clients/${clientId}`, { phone: '0772300009' });
  expect(await upload(admin, REGISTER)).toMatchObject({
    accepted: 0,
    rejected: [{ row: 3, message: expect.stringMatching(/this name and another phone/) }],
  });
});

test('every kind of loan is booked as its row says, or the row says why not', async () => {
  const lender = await startLender();
  const { admin } = lender;
  const [{ id: branchId }] = (await admin.get('/branches')).items;
  const read = (headings, cells, query = 'dryRun=true') =>
    upload(
      admin,
      [`Name,Tel,Loan date,Paid,${headings}`, `Auma Rose,0772300001,2027-01-04,0,${cells}`],
      `branchId=${branchId}&${query}`,
    );
  await admin.post('/loan-types', {
    name: 'Market',
    product: 'cash_loan',
    frequency: 'weekly',
    method: 'flat',
    monthlyRatePct: 2.5,
  });
  for (const [headings, cells, expected] of [
    ['Amount,Monthly rate % (reducing balance),Months', '1000000,5,12', 1_353_908],
    ['Amount,Monthly rate,Months,Method', '1200000,1,12,Equal principal', 1_278_000],
    ['Amount,Monthly rate,Months,Method', '1000000,2.5,3,Interest only', 1_075_000],
    ['Amount,Rate for the term,Period,Repayment', '300000,20%,8 weeks,Fortnightly', 360_000],
    ['Amount,Interest,Period,Total payable', '1000000,5%,4 months,1200000', 1_200_000],
    ['Amount,Interest,Period (days)', '300000,"60,000",30', 360_000],
    ['Amount,Interest,Period', '1000000,5% p.m.,1 year', 1_600_000],
    ['Amount,Total payable,Period', '70000000,80000001,7 months', 80_000_001],
    ['Amount,Loan type,Number of payments', '520000,market,13', 559_000],
    ['Amount,Interest,Period', '1000000,20%,4 months', /each month or for the whole term/],
    ['Amount,Interest,Period,Total payable', '1000000,20%,4 months,1300000', /makes it UGX 1,200,000 or/],
    ['Amount,Term rate,Period,Repayment', '300000,20%,3 months,Weekly', /no clear number of weekly/],
    ['Amount,Term rate,Period', '300000,20%,30', /with its unit/],
    ['Amount,Term rate,Months,Method', '300000,20%,3,Reducing', /needs a monthly rate/],
    ['Amount,Monthly rate,Months,Outstanding', '1000000,5,4,1100000', /file says UGX 1,100,000/],
  ]) {
    expect(await read(headings, cells), cells).toMatchObject(
      typeof expected === 'number'
        ? { totalBalance: expected, rejected: [] }
        : { rejected: [{ message: expect.stringMatching(expected) }] },
    );
  }
  expect(
    (await read('Amount,Monthly rate,Months,Owing', '1000000,5,4,900000', 'keepBalances=true')).rejected,
  ).toMatchObject([{ message: expect.stringMatching(/more than the unpaid interest/) }]);
  await read('Amount,Total payable,Period', '70000000,80000001,7 months', '');
  expect((await accountOf(lender, 'auma')).totalDue).toBe(80_000_001);
  expect(await findBreaches(lender.demo.context)).toEqual([]);
});

test('columns are pointed out once; officers, groups, repeats and every fault are found', async () => {
  const lender = await startLender();
  const { admin, officer, addClient, lend } = lender;
  const { name: officerName } = await officer.get('/me');
  const client = await addClient({ fullName: 'Okello Sam', phone: '0772300004' });
  const made = await lend({ clientId: client.id });
  const closed = await admin.post('/branches', { name: 'Gulu', code: 'GUL' });
  await admin.patch(`/branches/${closed.id}`, { active: false });
  const lines = [
    'Loan no,Who,Phone,NIN,Branch,Officer,Group,Loan date,Cash,Monthly rate,Months,Paid',
    `K/1,Auma Rose,0772300001,N/A,Kampala,${officerName},Tusitukire,2026-12-01,100000,5,2,0`,
    'K/2,Rose Auma,0772300001,,Kampala,,,2026-06-01,100000,5,2,110000',
    'K/3,Sam Okello,0772300004,,Kampala,,,2027-01-14,1000000,5,4,0',
    'K/4,Byaru Tom,12,,Gulu,Nobody,,2026-12-01,lots,5,2,0',
    'K/5,Chebet Joy,13,,Kampala,,,2026-12-01,100000,5,2,0',
    'k-1,Auma Rose,0772300001,,Kampala,,,2026-12-01,100000,5,2,0',
  ];
  expect(await upload(admin, lines)).toMatchObject({
    message: expect.stringMatching(/missing: Full name, Principal/),
  });
  await upload(admin, lines, 'dryRun=true', { 'Full name': 'Who', Principal: 'Cash' });
  const result = await upload(admin, lines);
  expect(result).toMatchObject({ accepted: 2, incomplete: 1 });
  expect(result.rejected.map(({ message }) => message)).toEqual([
    expect.stringContaining(`repeats ${made.accountNo}`),
    expect.stringMatching(/^Phone: .* Branch: .*not active.* Officer: .* Principal: /),
    expect.stringMatching(/^Phone: "13"/),
    'Loan no: K-1 is also on row 2.',
  ]);
  expect(result.faults[0]).toEqual({ message: 'Phone: This is not one full phone number.', rows: [5, 6] });
  const account = await accountOf(lender, 'k1');
  expect(await admin.get(`/clients/${account.clientId}`)).toMatchObject({
    officerId: lender.staffIds.officer,
    groupId: expect.any(String),
  });

  await admin.post(`/accounts/${account.id}/cancel`, reason);
  expect(await upload(admin, lines)).toMatchObject({ accepted: 1, alreadyImported: 1 });
  await admin.post(`/imports/${result.id}/undo`, reason);
  expect(await upload(admin, lines)).toMatchObject({ accepted: 1, alreadyImported: 1 });
  expect(await findBreaches(lender.demo.context)).toEqual([]);
});

test('members come in with their balances, with or without loans, and only once', async () => {
  const { admin, officer, demo } = await startLender();
  await admin.patch('/organization', { savingsOn: true });
  const lines = [
    'Member No.,Name,Phone,Branch,Shares,Deposits,Savings,As at,Loan date,Loan amount,Monthly rate,Months,Loan balance',
    'M01,Auma Rose,0772300001,Kampala,"20,000",500000,-,31 Dec 2026,,,,,',
    'M02,Byaru Tom,0772300002,Kampala,20000,300000,7000,31 Dec 2026,2026-12-01,100000,5,2,55000',
    'M02,Byaru Tom,0772300002,Kampala,20000,300000,7000,31 Dec 2026,2026-12-20,200000,5,2,220000',
    'M03,Chebet Joy,0772300003,Kampala,,,,,,0,,,0',
    'm-01,Okello Sam,0772300004,Kampala,1,,,,,,,,',
    ',Total,,,40000,800000,7000,,,,,,',
  ];
  const expected = {
    members: 3,
    loans: 2,
    totalBalance: 275_000,
    pots: { shares: 40_000, deposits: 800_000, savings: 7000 },
    rejected: [{ row: 6, message: 'Member no: This number belongs to Auma Rose.' }],
  };
  expect(await upload(admin, lines, 'dryRun=true')).toMatchObject(expected);
  const first = await upload(admin, lines);
  expect(first).toMatchObject(expected);
  expect(await upload(admin, lines)).toMatchObject({ accepted: 0, alreadyImported: 4 });
  expect((await upload(admin, [lines[0], lines[1].replace('500000', '600000')])).rejected).toMatchObject([
    { column: 'Deposits' },
  ]);
  const [{ id }] = (await admin.get('/clients?search=auma')).items;
  expect(await admin.get(`/clients/${id}/pots`)).toMatchObject({ memberNo: 'M01', deposits: 500_000 });
  expect(await findBreaches(demo.context)).toEqual([]);

  await admin.post(`/imports/${first.id}/undo`, reason);
  expect(await admin.get(`/clients/${id}/pots`)).toMatchObject({ shares: 0, deposits: 0 });
  const second = await upload(admin, lines);
  expect(second).toMatchObject({ loans: 2, pots: expected.pots });
  await officer.post(`/clients/${id}/pots/savings/payments`, {
    id: randomUUID(),
    channel: 'cash',
    amount: 500,
  });
  await expect(admin.post(`/imports/${second.id}/undo`, reason)).rejects.toThrow(/member M01/);

  await upload(admin, [
    'Name,Phone,Branch,Savings',
    'Dora Akot,0772300005,MBR,900',
    'Eli Opio,0772300006,MBR,0',
  ]);
  const [eli] = (await admin.get('/clients?search=opio')).items;
  expect(await admin.get(`/clients/${eli.id}/pots`)).toMatchObject({ memberNo: 'M05' });
  expect(await findBreaches(demo.context)).toEqual([]);
});
