import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { netsOf } from '../../../testing/book';
import { PAID_ONCE, startCheckout } from '../../../testing/checkout';
import { startLender } from '../../../testing/lender';
import { sendStatement, statementOf } from '../../../testing/statements';
import { uploadOf } from '../../../testing/every-record';
import { findBreaches } from '../../views/verify/service';

const countsOf = ({ body: { matched, unmatched, repeated, skipped, total, message } }) =>
  message ?? [matched, unmatched, repeated, skipped, total];

async function start(options = {}) {
  const lender = await startLender(options);
  const { manager } = lender;
  return {
    ...lender,
    lender,
    post: async (content, more = {}) => countsOf(await sendStatement(manager, content, more)),
    paidTo: async ({ id, totalDue }) => totalDue - (await manager.get(`/accounts/${id}`)).balance,
    waiting: async () => (await manager.get('/unmatched-money')).items,
    expectSound: async () => expect(await findBreaches(lender.demo.context)).toEqual([]),
  };
}

describe('reading', () => {
  test('a pay-bill export, newest first under title lines, with a charge and a failed line', async () => {
    const { lender, manager, lend, post, paidTo, waiting, moveTo, expectSound } = await start({
      currency: 'KES',
    });
    const [first, second] = [await lend(), await lend()];
    await moveTo('2027-02-04');
    const file = [
      'Organisation:,Lakeside Stores',
      'Period:,From,02-02-2027,To,03-02-2027',
      'Receipt No.,Completion Time,Details,Transaction Status,Paid In,Withdrawn,Balance,Other Party Info,A/C No.',
      'TB35,03-02-2027 16:01:00,Pay Bill from 2567***991,Completed,70.00,,"3,560.50",2567***991 - AMY OTIENO,SCHOOL',
      'TB34,03-02-2027 10:00:00,Pay Bill from 2567***992,Failed,900.00,,"3,490.50",2567***992 - BEN,A10001',
      'TB22,02-02-2027 12:00:00,Pay Bill Charge,Completed,,-10.00,"3,490.50",,',
      'TB22,02-02-2027 12:00:00,Pay Bill from 2567***993,Completed,"2,000.50",,"3,500.50",2567***993 - CY,a 10002',
      'TB21,02-02-2027 08:00:00,Pay Bill from 2567***992,Completed,"1,500.00",,"1,500.00",2567***992 - BEN,A10001',
      ',Total,,,"4,470.50",-10.00,,,',
    ];
    const before = await netsOf(lender);
    const dry = await sendStatement(manager, file.join('\r\n'), { dryRun: true });
    expect(countsOf(dry)).toEqual([2, 1, 0, 2, 357_050]);
    expect(dry.body.notes).toEqual([expect.stringContaining('read day first')]);
    expect(await netsOf(lender)).toEqual(before);

    const gapped = await sendStatement(manager, file.toSpliced(6, 1).join('\n'), { dryRun: true });
    expect(gapped.body.notes[0]).toMatch(/gap .* rows 6 and 7 it rises by KES 2,000.50/);

    expect(await post(file.join('\n'))).toEqual([2, 1, 0, 2, 357_050]);
    expect([await paidTo(first), await paidTo(second)]).toEqual([150_000, 200_050]);
    expect(await netsOf(lender)).toMatchObject({ mobile_money: 357_050, unmatched: -7_000 });
    expect(await waiting()).toMatchObject([{ amount: 7_000, reference: 'TB35', paidOn: '2027-02-03' }]);
    const { payments } = await lender.officer.get('/references?search=tb-21');
    expect(payments).toMatchObject([{ accountId: first.id, paidOn: '2027-02-02', source: 'statement' }]);
    const texts = (await manager.get(`/clients/${first.clientId}/sms`)).items.map(({ text }) => text);
    expect(texts.filter((text) => text.includes(payments[0].receiptNo))).toHaveLength(1);
    await expectSound();
  });

  test('signed amounts, a direction column and other spellings read alike, and a doubt refuses the file', async () => {
    const { lend, addClient, post, moveTo } = await start();
    await lend({ clientId: (await addClient({ phone: '0772555001' })).id });
    await moveTo('2027-02-04');
    const dry = (...rows) => post(rows.join('\n'), { dryRun: true });
    const signed = 'Id,Date,Status,From,Amount';
    const payer = 'FRI:256772555001/MSISDN';
    for (const rows of [
      [signed, `71,2027-02-01 09:00:00,Successful,${payer},8000`, '72,2027-02-01,Successful,,-500'],
      [signed, `71,2027-01-31T22:00:00Z,SUCCESS,${payer},"UGX 8,000"`, signed, '72,1 Feb 2027,OK,,(500)'],
      ['Id,Date,Hali,From,Amount', `71,2027-02-01,Completed,${payer},8000`, '72,2027-02-01,Failed,,500'],
      [
        'Shop, Main Street, Kampala',
        'Transaction ID;Transaction Date;Description;Transaction Amount;Credit/Debit',
        '71;01-02-27 09:30 PM;Received from 772555001 Ann;8 000;Credit',
        '72;01-02-27 10:30 PM;Sent to 772555001 Ann;500;Debit',
        'Printed 4 February;;;;',
      ],
    ]) {
      expect(await dry(...rows)).toEqual([1, 0, 0, 1, 8_000]);
    }

    for (const [row, problem] of [
      ['7.1E+10,2027-02-01,Successful,,8000', /Row 2: Id is "7.1E\+10". Excel shortened/],
      ['71,2027-02-01,Successful,,8.000', /Row 2: Amount .* thousands or decimals/],
      ['71,2027-02-01,Successful,,8,000', /Row 2 has more values than columns/],
      ['71,2027-02-01,Successful,,', /Row 2: Amount is empty/],
      ['71,01/25/2027,Successful,,8000', /Row 2: Date .* day first/],
      ['71,02/03/2027,Successful,,8000', /Row 2: Date .* in the future/],
      ['71,2027-02-01,Imekamilika,,8000', /Row 2: Status .* Completed or Failed/],
    ]) {
      expect(await dry(signed, row)).toMatch(problem);
    }
    expect(await dry('Date,Amount (USD)', '2027-02-01,8')).toMatch(/must be in UGX/);
    expect(await post(statementOf(Array(100_001).fill(['', 1, ''])))).toMatch(/more than 100,000 rows/);
  });

  test('columns are pointed out once, and remembered for that lender and those headings', async () => {
    const { lender, manager, lend, post } = await start();
    const { accountNo } = await lend();
    const file = `Tarehe,Namba,Kiasi,Maelezo\n15/01/2027,K1,400,${accountNo}`;
    const { status, body } = await sendStatement(manager, file);
    expect([status, body.message]).toEqual([400, expect.stringContaining('missing: Date, Money in')]);
    expect(body.columnChoice.headings).toContainEqual({ heading: 'Kiasi', example: '400' });
    expect(await post(file, { columns: { Date: 'Siku' } })).toMatch(/no column named "Siku"/);
    expect(await post(file, { columns: { Colour: 'Kiasi' } })).toMatch(/not one of our columns/);

    const columns = { Date: 'Tarehe', reference: 'Namba', 'Money in': 'kiasi', 'Account text': 'Maelezo' };
    expect(await post(file, { columns, dryRun: true })).toEqual([1, 0, 0, 0, 400]);
    expect(await post(file)).toEqual([1, 0, 0, 0, 400]);
    expect(await post(file.replace('Maelezo', 'Maelezo,Hali'))).toMatch(/missing/);
    expect((await sendStatement((await lender.addOrganization()).manager, file)).status).toBe(400);
  });
});

test('no line goes to a client on a near match, or to a loan that has counted it already', async () => {
  const { admin, manager, lend, addClient, post, paidTo, waiting, moveTo, expectSound } = await start();
  const lendTo = async (fields) => lend({ clientId: (await addClient(fields)).id });
  const wife = await lendTo({ phone: '0772555001', fullName: 'Grace Namutebi' });
  const husband = await lendTo({ phone: '0772555001' });
  const withId = await lendTo({ nationalId: '30412277' });
  const alone = await lendTo({ phone: '0772555004', nationalId: '15012027' });
  await moveTo('2027-01-20');
  const book = [
    'Loan no,Full name,Phone,National ID,Date of birth,Branch,Principal,Monthly rate %,Term months,Disbursed on,Paid to date',
    '30412277,Old Loan,0772555005,CM5005,1980-01-01,Kampala,100000,5%,4,2026-12-01,0',
    'L/7,Short Number,0772555006,CM5006,1980-01-01,Kampala,100000,5%,4,2026-12-01,30000',
  ];
  await admin.request({ method: 'POST', url: '/imports', payload: uploadOf(book.join('\n')) });
  const today = '2027-01-20';
  const lines = [
    ['shared phone', '', '0772555001'],
    ['ID and loan number', '30412277', '0772555004'],
    ['two accounts', `${wife.accountNo} ${alone.accountNo}`],
    ['longer number', `${alone.accountNo}9`],
    ['bare digits', alone.accountNo.slice(1)],
    ['masked', '0772***004', '2567***55004'],
    ['name', 'namutebi grace'],
    ['short in a sentence', 'for L7 please'],
    ['a date', 'rent 15/01/2027'],
    ['before import', 'l7', '', '2027-01-19'],
    ['before payout', wife.accountNo, '', '2027-01-14'],
  ].map(([reference, text, payer = '', day = today]) => [reference, 100, text, payer, day]);
  expect(await post(lines)).toEqual([0, 11, 0, 0, 1_100]);
  const unmatched = Object.fromEntries((await waiting()).map((item) => [item.reference, item]));
  expect(unmatched).toMatchObject({
    'shared phone': { why: 'several' },
    'ID and loan number': { why: 'several' },
    'before import': { why: 'before_import' },
    'before payout': { why: 'before_payout' },
  });
  for (const [reference, { id }] of Object.entries({ name: wife, masked: alone, 'bare digits': alone })) {
    const { items } = await manager.get(`/unmatched-money/${unmatched[reference].id}/suggestions`);
    expect(items.map(({ accountId }) => accountId)).toEqual([id]);
  }

  const clear = [
    ['M1', 1, husband.accountNo, '0772555001', today],
    ['M2', 20, `pay/${withId.accountNo}/jan`, '0772555004', today],
    ['M3', 300, 'from 0772 555004', '', today],
    ['M4', 4_000, 'l-7', '', today],
  ];
  expect(await post(clear)).toEqual([4, 0, 0, 0, 4_321]);
  expect(await Promise.all([wife, husband, withId, alone].map(paidTo))).toEqual([0, 1, 20, 300]);
  await expectSound();
});

test("money that a member's imported balance holds is not deposited again", async () => {
  const { admin, post, waiting, expectSound } = await start();
  await admin.patch('/organization', { savingsOn: true });
  const sheet = [
    'Member no,Full name,Phone,Branch,Deposits,Savings as at',
    'M0001,Auma Rose,0772300001,Kampala,5000,2026-12-31',
    'M0002,Byaru Tom,0772300002,Kampala,5000,',
  ];
  await admin.request({ method: 'POST', url: '/imports', payload: uploadOf(sheet.join('\n')) });
  const lines = [
    ['OLD1', 1, 'M0001', '', '2026-12-31'],
    ['NEW1', 20, 'M0001', '', '2027-01-01'],
    ['OLD2', 300, '', '0772300002', '2027-01-14'],
    ['NEW2', 4000, '', '0772300002', '2027-01-15'],
  ];
  expect(await post(lines)).toEqual([2, 2, 0, 0, 4321]);
  expect(await waiting()).toMatchObject([{ why: 'before_import' }, { why: 'before_import' }]);
  expect((await admin.get('/reports/savings')).total).toBe(14_020);

  const [{ id: clientId }] = (await admin.get('/clients?search=Auma')).items;
  const cash = { channel: 'cash', amount: 7, paidOn: '2026-12-31' };
  const type = (fields = {}) =>
    admin.try.post(`/clients/${clientId}/pots/deposits/payments`, { id: randomUUID(), ...cash, ...fields });
  expect((await type()).body.fields.paidOn).toContain('opening balance');
  await type({ recordedOffline: true });
  expect((await admin.get('/refused-cash')).items).toMatchObject([{ amount: 7 }]);
  expect((await type({ paidOn: '2027-01-01' })).status).toBe(200);
  expect((await admin.get('/reports/savings')).total).toBe(14_027);
  await expectSound();
});

test('overlapping statements leave the same books in any order, twice, at once or after a fault', async () => {
  async function booksAfter(run) {
    const { lender, lend, addClient, post, paidTo, moveTo, expectSound } = await start();
    const { id: clientId } = await addClient({ phone: '0772555001' });
    const older = await lend({ clientId });
    await moveTo('2027-01-20');
    await lend({ clientId });
    const [busy, small] = [await lend(), await lend({ principal: 10_000 })];
    const lines = [
      ['S1', 250_000, '', '0772555001'],
      ['S2', 9_000, small.accountNo],
      ['', 50, 'stall'],
      ['', 50, 'stall'],
      ['S3', 400_000, '0772555001'],
      ['S4', 9_000, small.accountNo],
      ...Array.from({ length: 200 }, (_, index) => [`T${index}`, 1, busy.accountNo]),
    ].map(([reference, amount, text, payer = '']) => [reference, amount, text, payer, '2027-01-20']);
    await run(post, lines.slice(0, 4), lines.slice(2), lender);
    await expectSound();
    return [await Promise.all([older, small].map(paidTo)), await netsOf(lender)];
  }
  const books = await booksAfter(async (post, early, late) => {
    expect(await post(early)).toEqual([2, 2, 0, 0, 259_100]);
    expect(await post(late)).toEqual([202, 0, 2, 0, 409_200]);
    expect(await post(early)).toEqual([0, 0, 4, 0, 0]);
  });
  expect(books).toMatchObject([[350_000, 12_000], { mobile_money: 668_300, held: -6_000, unmatched: -100 }]);
  const atOnce = await booksAfter((post, early, late) =>
    Promise.all([early, late, early].map((file) => post(file))),
  );
  expect(atOnce).toEqual(books);

  const cutOff = await booksAfter(async (post, early, late, { demo }) => {
    const { store } = demo.context;
    const { transact } = store;
    let count = 0;
    store.transact = (work) => (++count === 2 ? Promise.reject(new Error('The power went')) : transact(work));
    expect(await post(late)).toEqual(expect.any(String));
    store.transact = transact;
    expect((await post(late)).slice(0, 3)).toEqual([4, 0, 200]);
    await post(early);
  });
  expect(cutOff).toEqual(books);
});

test.each([
  ['typed', 'gateway', 'statement'],
  ['typed', 'statement', 'gateway'],
  ['gateway', 'typed', 'statement'],
  ['gateway', 'statement', 'typed'],
  ['statement', 'typed', 'gateway'],
  ['statement', 'gateway', 'typed'],
  ['unmatched', 'typed', 'gateway'],
  ['unmatched', 'gateway', 'statement'],
])('one transfer is one payment: %s, %s, %s', async (...order) => {
  const { lender, account, checkOut, answer, script, wait, expectBooks } = await startCheckout();
  await checkOut();
  await script({ gatewayDown: true });
  const { id: reference } = await answer('approve');
  const typed = { id: randomUUID(), channel: 'mobile_money', amount: 300_000, reference };
  const steps = {
    typed: () => lender.officer.try.post(`/accounts/${account.id}/payments`, typed),
    gateway: () => script({ gatewayDown: false }).then(() => wait(5)),
    statement: () => sendStatement(lender.manager, [[reference, 300_000, account.accountNo]]),
    unmatched: () => sendStatement(lender.manager, [[reference, 300_000, 'who knows']]),
  };
  for (const step of order) await steps[step]();

  const { items } = await lender.manager.get(`/payments?accountId=${account.id}`);
  expect(items.filter(({ status }) => status !== 'failed')).toMatchObject([{ source: 'gateway', reference }]);
  expect((await netsOf(lender)).mobile_money).toBe(300_000);
  expect((await lender.manager.get('/attention')).total).toBe(0);
  await expectBooks({ ...PAID_ONCE, receipts: items.length });
});

test('unmatched money is assigned, typed in, refunded or taken out, once, and a wrong amount is listed', async () => {
  const { lender, manager, secondManager, officer, lend, pay, post, paidTo, waiting, expectSound } =
    await start();
  const [account, other] = [await lend({ principal: 1_000 }), await lend()];
  const wallet = { channel: 'mobile_money' };
  const mistyped = await pay(other.id, 500, { ...wallet, reference: 'u-5' });
  const lines = [
    ['U1', 1_500, 'Mama Fish'],
    ['U2', 20, 'wrong shop'],
    ['U3', 300, 'banked cash'],
    ['U4', 4_000, ''],
    ['U5', 5_000, other.accountNo],
  ];
  expect(await post(lines)).toEqual([0, 4, 1, 0, 5_820]);
  expect(await manager.get('/attention')).toMatchObject({ unmatchedMoney: 4, amountDifferences: 1 });
  expect((await manager.get('/unmatched-money?search=fish')).items).toHaveLength(1);
  expect((await officer.get('/references?search=u4')).unmatched).toMatchObject([{ amount: 4_000 }]);
  const [fish, stranger, banked] = (await waiting()).map(({ id }) => `/unmatched-money/${id}`);

  const assign = ({ id }) => manager.try.post(`${fish}/assign`, { accountId: id, remember: true });
  const statuses = (await Promise.all([assign(account), assign(account)])).map(({ status }) => status);
  expect([...statuses, (await assign(other)).status]).toEqual([200, 200, 409]);
  await manager.post(`${stranger}/refund`, { reference: 'BACK-1' });
  await manager.post(`${banked}/dismiss`, { reason: 'Cash that we banked' });
  expect((await manager.try.post(`${banked}/assign`, { accountId: other.id })).status).toBe(409);
  await expect(pay(other.id, 20, { ...wallet, reference: 'U2' })).rejects.toThrow(/which was refunded/);
  await expect(pay(other.id, 400, { ...wallet, reference: 'U4' })).rejects.toThrow(/shows UGX 4,000/);
  await expect(pay(other.id, 1_500, { ...wallet, reference: 'U1' })).rejects.toThrow(/already on receipt/);
  await pay(other.id, 4_000, { ...wallet, reference: 'U4' });
  expect(await post(lines)).toEqual([0, 0, 5, 0, 0]);
  expect((await manager.get('/amount-differences')).items).toMatchObject([
    { amount: 5_000, recorded: 500, paymentId: mistyped.id },
  ]);

  await secondManager.post(`/payments/${mistyped.id}/reverse`, { reason: 'A nought is missing' });
  expect(await post([...lines, ['U6', 7, 'MAMA  FISH']])).toEqual([2, 0, 4, 0, 5_007]);
  expect(await manager.get('/attention')).toMatchObject({
    unmatchedMoney: 0,
    amountDifferences: 0,
    heldMoney: 2,
  });
  expect([await paidTo(account), await paidTo(other)]).toEqual([1_200, 9_000]);
  expect(await netsOf(lender)).toMatchObject({ mobile_money: 10_507, held: -307 });

  const [known] = (await manager.get('/known-payers')).items;
  await manager.delete(`/known-payers/${known.id}`);
  expect(await post([['U7', 7, 'Mama Fish']])).toEqual([0, 1, 0, 0, 7]);
  await expectSound();
});
