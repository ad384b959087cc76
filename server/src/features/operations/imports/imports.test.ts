import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { strFromU8, unzipSync, zipSync } from 'fflate';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import { runLending } from '../../../testing/command';
import { inRealTime, openLender, startLender } from '../../../testing/lender';
import { findBreaches } from '../../views/verify/service';
import { TEMPLATE_HEADINGS } from './template';

const HEADER = TEMPLATE_HEADINGS;
const ZOE = [
  'L-1',
  'Zoë Akélo',
  '+256772000001',
  'CF900001',
  '1990-04-12',
  'Kalerwe',
  'Tailor',
  'Kampala',
  'Cash loan',
  '',
  '1000000',
  '5',
  '4',
  '2026-10-02',
  '300000',
  '900000',
];
const OKOT = [
  'L-2',
  'Okot Peter',
  '+256772000002',
  'CM850002',
  '1985-11-30',
  '',
  '',
  'MBR',
  'Credit sale',
  'Freezer',
  '600000',
  '2.5',
  '6',
  '2026-12-20',
  '0',
  '690000',
];

const edited = (row, edits) => row.map((cell, place) => edits[HEADER[place]] ?? cell);
const csv = (rows, separator = ',', newline = '\n') =>
  rows
    .map(
      (row) => row.map((cell) => (cell.includes(separator) ? `"${cell}"` : cell)).join(separator) + newline,
    )
    .join('');
const book = (edits = {}) => csv([HEADER, edited(ZOE, edits), OKOT]);
const workbook = (...sheets) => writeWorkbook(sheets.map((data) => ({ data }))).toBuffer();
const many = (count) =>
  csv([
    HEADER,
    ...Array.from({ length: count }, (_, n) => edited(ZOE, { 'Loan no': `N${n}`, 'National ID': `ID${n}` })),
  ]);

function upload(person, content, query = '') {
  const payload = new FormData();
  payload.set('file', new Blob([content]), 'book.csv');
  return person.request({ method: 'POST', url: `/imports${query}`, payload });
}

/** The typed workbook, with pieces of its XML replaced: [part, from, to]. */
async function alteredWorkbook(...edits) {
  const files = unzipSync(await typedWorkbook());
  for (const [part, from, to] of edits) {
    expect(strFromU8(files[part])).toMatch(from);
    files[part] = Buffer.from(strFromU8(files[part]).replace(from, to));
  }
  return zipSync(files, { level: 1 });
}

async function typedWorkbook() {
  const date = (day) => ({ value: new Date(day), type: Date, format: 'dd/mm/yyyy' });
  const percent = (value) => ({ value, type: Number, format: '0.0%' });
  const cells = (row) =>
    edited(row, {
      Phone: Number(row[2].slice(4)),
      'Date of birth': date(row[4]),
      Principal: Number(row[10]) + 1e-10,
      'Monthly rate %': percent(row[11] / 100),
      'Term months': Number(row[12]),
      'Disbursed on': date(row[13]),
    });
  return workbook([['Notes']], [['Loan book'], [null], HEADER, cells(ZOE), [null], cells(OKOT)]);
}

const FORMS = {
  clean: () => book(),
  'semicolons, under a title, with commas in amounts': () =>
    csv(
      [
        ['Loan book, January'],
        [],
        HEADER,
        edited(ZOE, { Principal: 'UGX 1,000,000', 'Paid to date': '300,000' }),
        edited(OKOT, { Principal: '600,000', 'Monthly rate %': '2,5' }),
      ],
      ';',
    ),
  'units after the column names': () =>
    book().replace('Principal', 'Principal (UGX)').replace('Balance', 'Balance (Shs)'),
  tabs: () => csv([HEADER, ZOE, OKOT], '\t'),
  'a byte-order mark and CRLF': () => '\uFEFF' + csv([HEADER, ZOE, OKOT], ',', '\r\n'),
  'blank rows': () => csv([[], HEADER, [], ZOE, HEADER.map(() => ''), OKOT, []]),
  'headers in another order and case': () =>
    csv([HEADER.map((name) => ` ${name.toUpperCase()}`), ZOE, OKOT].map((row) => row.toReversed())),
  'amounts and rates as people write them': () =>
    book({
      Principal: 'UGX 1,000,000',
      'Paid to date': '300000.00',
      Balance: 'Shs 900 000/=',
      'Monthly rate %': '5%',
    }),
  "the shilling's sign before or after an amount": () =>
    book({ Principal: 'Ugx. 1,000,000', 'Paid to date': '300,000 Shs', Balance: 'USh900,000' }).replace(
      'Principal',
      'Principal (UShs)',
    ),
  'a phone that lost its 0': () => book({ Phone: '772000001' }),
  'a phone that lost its +': () => book({ Phone: '256772000001' }),
  'day-first dates': () => book({ 'Date of birth': '12/04/1990', 'Disbursed on': '2.10.26' }),
  'named months': () => book({ 'Date of birth': 'April 12th, 1990', 'Disbursed on': '02-Oct-26' }),
  'a workbook with date, number and percentage cells': typedWorkbook,
  'a workbook that passes for a plain archive, as a large one from LibreOffice does': async () =>
    zipSync(unzipSync(await typedWorkbook(), { filter: ({ name }) => name !== '[Content_Types].xml' })),
  'a workbook formatted to its last row, with stray cells in its last column': () =>
    alteredWorkbook(
      ['xl/worksheets/sheet2.xml', /(<row r="4".*?)<\/row>/, '$1<c r="XFD4"><v>1</v></c></row>'],
      [
        'xl/worksheets/sheet2.xml',
        '</sheetData>',
        '<row r="7"><c r="Z7"><v>1</v></c><c r="XFD7"><v>1</v></c></row>' +
          Array.from(
            { length: 2 ** 20 - 8 },
            (_, n) => `<row r="${n + 8}"><c r="A${n + 8}" s="1"/></row>`,
          ).join('') +
          '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>$&',
      ],
    ),
  'a CSV with a blank line for each row to the last': () => book() + ',,\n'.repeat(2 ** 20 - 3),
  "a workbook with Excel's 1904 dates": () =>
    alteredWorkbook(
      ['xl/workbook.xml', /<workbookPr[^>]*>/, '<workbookPr date1904="1"/>'],
      ['xl/worksheets/sheet2.xml', /(?<=<c r="[EN][46]"[^>]*><v>)\d+/g, (days) => days - 1462],
    ),
  'a workbook with a name in two fonts': () =>
    alteredWorkbook([
      'xl/sharedStrings.xml',
      /<t[^>]*>Zoë Akélo<\/t>/,
      '<r><t>Zo&#235; </t></r><r><t>Ak_x00E9_lo</t></r><rPh><t>zo</t></rPh>',
    ]),
  'a workbook with a chart on a sheet of its own': () =>
    alteredWorkbook(
      ['xl/workbook.xml', '<sheets>', '$&<sheet name="Chart" sheetId="9" r:id="chart"/>'],
      [
        'xl/_rels/workbook.xml.rels',
        '</Relationships>',
        '<Relationship Id="chart" Type="http://schemas.openxmlformats.org/officeDocument/2006/relationships/chartsheet" Target="chartsheets/sheet1.xml"/>$&',
      ],
    ),
};

test.each(Object.entries(FORMS))('%s gives the same book', async (_form, make) => {
  const { admin } = await startLender();
  expect((await upload(admin, await make())).body).toMatchObject({
    accepted: 2,
    totalBalance: 1_590_000,
    rejected: [],
  });
  const [okot, zoe] = (await admin.get('/accounts')).items;
  expect(okot).toMatchObject({ loanNo: 'L-2', product: 'credit_sale', totalDue: 690_000, daysOverdue: 0 });
  expect(zoe).toMatchObject({ loanNo: 'L-1', totalDue: 1_200_000, balance: 900_000, daysOverdue: 44 });
  expect(await admin.get(`/clients/${zoe.clientId}`)).toMatchObject({
    fullName: 'Zoë Akélo',
    phone: '+256772000001',
    dob: '1990-04-12',
  });
});

test('one national ID written two ways is one client, and a landline or a nameless row is rejected', async () => {
  const { admin } = await startLender();
  const rows = [
    ZOE,
    edited(ZOE, { 'Loan no': 'L-3', 'National ID': 'cf-9000/01' }),
    edited(OKOT, { Phone: '0414 123456' }),
    edited(OKOT, { 'Loan no': 'L-4', 'Full name': '.' }),
  ];
  expect((await upload(admin, csv([HEADER, ...rows]))).body).toMatchObject({
    accepted: 2,
    rejected: [
      { message: expect.stringContaining('landline') },
      { message: expect.stringContaining('letter') },
    ],
  });
  expect((await admin.get('/clients')).items).toHaveLength(1);
});

test('a dry run stores nothing; the import shows arrears at once, moves no money, and is safe to repeat', async () => {
  const { admin, manager, officer, addClient, pay, work, standIn, demo } = await startLender();
  const known = await addClient({ fullName: 'Akelo Zoe', nationalId: 'cf 900001', phone: '0701555444' });
  expect((await upload(manager, book())).status).toBe(403);
  const expected = {
    accepted: 2,
    notes: ['Some clients already have another phone number, which was kept.'],
    branches: [
      { name: 'Kampala', accepted: 1, balance: 900_000 },
      { name: 'Mbarara', accepted: 1, balance: 690_000 },
    ],
  };
  expect((await upload(admin, book(), '?dryRun=true')).body).toMatchObject(expected);
  expect((await admin.get('/accounts')).items).toEqual([]);

  expect((await upload(admin, book())).body).toMatchObject(expected);
  expect((await upload(admin, book({ 'Paid to date': '0', Balance: '1200000' }))).body).toMatchObject({
    accepted: 0,
    alreadyImported: 2,
    notes: [expect.stringMatching(/already in have another balance/)],
  });
  expect((await admin.get('/clients')).items).toHaveLength(2);
  expect(await admin.get('/reports/portfolio')).toMatchObject({
    disbursed: 0,
    collected: 0,
    outstanding: 1_590_000,
    par30Pct: 56.6,
  });
  expect((await admin.get('/reports/portfolio?to=2027-01-14')).outstanding).toBe(0);
  await work();
  expect([await standIn('/messages'), await standIn('/payouts')]).toEqual([[], []]);

  const [account] = (await officer.get('/accounts?search=l-1')).items;
  expect(account.clientId).toBe(known.id);
  await expect(pay(account.id, 1000, { paidOn: '2027-01-14' })).rejects.toThrow(/400/);
  expect((await pay(account.id, 600_000)).balanceAfter).toBe(300_000);
  expect(await findBreaches(demo.context)).toEqual([]);
});

test('a misspelt dryRun is refused, and nothing is imported', async () => {
  const { admin } = await startLender();
  expect(await upload(admin, book(), '?dryrun=true')).toMatchObject({
    status: 400,
    body: { message: expect.stringContaining('dryrun') },
  });
  expect((await admin.get('/accounts')).items).toEqual([]);
});

test('payments go on during an import, its progress can be read, and a second at once adds nothing', async () => {
  const { admin, lend, pay, demo } = await startLender();
  const account = await lend();
  const id = crypto.randomUUID();
  const first = upload(admin, many(5000), `?id=${id}`);
  await expect
    .poll(async () => (await admin.get(`/imports/${id}/progress`)).rows?.total, {
      timeout: 60_000,
      interval: 5,
    })
    .toBe(5000);
  const imports = Promise.all([first, upload(admin, many(5000))]);
  await pay(account.id, 1000);
  expect((await admin.get('/home')).openCount).toBeLessThan(5001);
  expect((await imports).map(({ body }) => body.accepted + body.alreadyImported)).toEqual([5000, 5000]);
  expect((await admin.get('/home')).openCount).toBe(5001);
  expect(await findBreaches(demo.context)).toEqual([]);
});

test("a lender's small file does not wait for another's large one", async () => {
  const { admin, addOrganization } = await startLender();
  const other = await addOrganization();
  const id = crypto.randomUUID();
  const progress = async () => (await admin.get(`/imports/${id}/progress`)).rows;
  const large = upload(admin, many(10_000), `?dryRun=true&id=${id}`);
  await expect.poll(progress, { timeout: 60_000, interval: 5 }).not.toBeNull();
  expect((await upload(other.admin, book())).body.accepted).toBe(2);
  expect((await progress()).done).toBeLessThan(10_000);
  expect((await large).body.accepted).toBe(10_000);
});

test('a dry run is dropped when its caller leaves', async () => {
  const { admin, demo, tokenFor, staffIds } = await startLender();
  const [id, leaving, body] = [crypto.randomUUID(), new AbortController(), new FormData()];
  body.set('file', new Blob([many(20_000)]), 'book.csv');
  const headers = { authorization: `Bearer ${await tokenFor('staffId', staffIds.admin)}` };
  const sent = fetch(`${demo.url}/imports?dryRun=true&id=${id}`, {
    method: 'POST',
    headers,
    body,
    signal: leaving.signal,
  });
  const progress = async () => (await admin.get(`/imports/${id}/progress`)).rows;
  await expect.poll(progress, { timeout: 60_000, interval: 5 }).not.toBeNull();
  leaving.abort();
  await expect(sent).rejects.toThrow('aborted');
  expect((await upload(admin, book(), '?dryRun=true')).body.accepted).toBe(2);
  expect((await progress()).done).toBeLessThan(20_000);
});

test('a loan number that lost its leading zeros is not imported twice', async () => {
  const { admin } = await startLender();
  await upload(admin, book({ 'Loan no': '00123' }));
  expect((await upload(admin, book({ 'Loan no': '123' }))).body).toMatchObject({
    accepted: 0,
    alreadyImported: 2,
  });
});

test('a loan that is in already with other terms is reported by column, and changes nothing', async () => {
  const { admin } = await startLender();
  await upload(admin, book());
  const before = await admin.get('/accounts');
  for (const [column, value, words] of [
    ['Principal', '2000000', 'UGX 1,000,000, not UGX 2,000,000'],
    ['Monthly rate %', '5.25', '5%, not 5.25%'],
    ['Term months', '6', '4, not 6'],
    ['Disbursed on', '2026-02-10', '2 Oct 2026, not 10 Feb 2026'],
    ['Product', 'Credit sale', 'cash loan, not credit sale'],
  ]) {
    expect((await upload(admin, book({ [column]: value, Item: 'Lamp', Balance: '' }))).body).toMatchObject({
      accepted: 0,
      alreadyImported: 1,
      rejected: [
        { row: 2, column, message: expect.stringContaining(`L-1 was already imported with ${words}.`) },
      ],
    });
  }
  expect(await admin.get('/accounts')).toEqual(before);
});

test('the command imports through the same service', async () => {
  const { admin, location } = await startLender(inRealTime());
  const file = join(location.dataDir, 'book.xlsx');
  writeFileSync(file, await workbook([HEADER, ZOE, edited(OKOT, { Phone: '12' })]));
  const run = (...more) =>
    runLending(['import', file, '--data', location.dataDir, ...more], {
      env: { DATABASE_URL: location.databaseUrl },
    });
  expect((await run('--dry-run')).output).toMatch(
    /Row 3: Phone: "12".*1 can be imported, with a balance of UGX 900,000/s,
  );
  expect((await admin.get('/accounts')).items).toEqual([]);
  expect(await run()).toMatchObject({ status: 2 });
  expect((await admin.get('/accounts')).items).toMatchObject([{ loanNo: 'L-1' }]);
});

describe('what cannot be read', () => {
  let lender;
  beforeAll(async () => void (lender = await openLender()));
  afterAll(() => lender.close());
  const dryRun = async (content) => (await upload(lender.admin, content, '?dryRun=true')).body;

  test.each([
    [{ Phone: '2.57E+11' }, /^Phone: "2.57E\+11". Excel shortened/],
    [{ Phone: '' }, /^Phone: This is empty/],
    [{ Balance: '850000' }, /says UGX 850,000, but at flat monthly interest it is UGX 900,000/],
    [{ 'Paid to date': '1200001' }, /more than the total due/],
    [{ Principal: '1.000' }, /thousands or decimals/],
    [{ Principal: '1.00E+06' }, /Excel shortened this amount/],
    [{ Principal: '-5' }, /^Principal/],
    [{ Principal: 'KSh 1,000,000' }, /^Principal: "KSh 1,000,000"/],
    [{ 'Monthly rate %': '0.05' }, /could mean 5% or 0.05%/],
    [{ 'Term months': '61' }, /^Term months/],
    [{ 'Disbursed on': '10/25/2026' }, /not a date when read day first/],
    [{ 'Disbursed on': '31 Feb 2026' }, /not a date/],
    [{ 'Disbursed on': '2027-01-16' }, /in the future/],
    [{ 'Full name': '#REF!' }, /formula here has no result/],
    [{ 'Disbursed on': '2026-10-01T21:00:00Z' }, /not a date/],
    [{ Branch: 'Gulu' }, /No branch has this name/],
    [{ Product: 'Credit sale' }, /^Item: A credit sale needs/],
  ])('%o is rejected with its row and cause', async (edits, message) => {
    expect(await dryRun(book(edits))).toMatchObject({
      accepted: 1,
      rejected: [{ row: 2, message: expect.stringMatching(message) }],
    });
  });

  test('the dry run says when a row with an Item is taken for a cash loan', async () => {
    expect((await dryRun(book({ Product: '', Item: 'Solar kit' }))).notes).toEqual([
      expect.stringMatching(/Item.*Credit sale/),
    ]);
  });

  test('rows are numbered as a spreadsheet shows them, and clashes are reported, and totals passed over', async () => {
    const rows = [
      ['Title'],
      [],
      HEADER,
      edited(ZOE, { Address: '"Plot 1\nKalerwe"' }),
      [],
      edited(OKOT, { 'Loan no': 'l-1' }),
    ];
    const stranger = edited(OKOT, { 'National ID': ZOE[3] });
    const totals = HEADER.map((name) => ({ 'Loan no': 'TOTAL', Principal: '1600000' })[name] ?? '');
    const { accepted, rejected } = await dryRun(csv([...rows, stranger, [...OKOT, '000'], totals]));
    expect(accepted).toBe(1);
    expect(rejected.map(({ row, message }) => `${row} ${message}`)).toEqual([
      '6 Loan no: L-1 is also on row 4.',
      '7 National ID: This ID belongs to Zoë Akélo.',
      expect.stringMatching(/^8 This row has more values/),
    ]);
    expect(
      (await dryRun(await workbook([['Title'], [null], HEADER, [null], edited(ZOE, { Branch: 'Gulu' })])))
        .rejected,
    ).toMatchObject([{ row: 5 }]);
  });

  test('the dry run says what it assumed, and stops guessing when a file is plainly month first', async () => {
    const withoutBalance = (rows) => csv(rows.map((row) => row.slice(0, -1)));
    expect(
      (await dryRun(withoutBalance([HEADER, edited(ZOE, { 'Disbursed on': '02/10/2026' })]))).notes,
    ).toEqual([
      'Dates such as 02/10/2026 were read day first, as is usual in your country.',
      'Where there is no Balance, it was worked out at flat monthly interest.',
    ]);
    expect((await dryRun(csv([HEADER, edited(ZOE, { 'Disbursed on': '26-10-02' })]))).notes).toContain(
      'Dates such as 26-10-02 were read day first, as is usual in your country.',
    );
    const american = [
      edited(ZOE, { 'Disbursed on': '10/02/2026' }),
      edited(OKOT, { 'Date of birth': '11/30/1985', 'Disbursed on': '12/20/2026' }),
    ];
    expect(await dryRun(csv([HEADER, ...american]))).toMatchObject({
      accepted: 0,
      rejected: [{ message: expect.stringMatching(/unclear/) }, {}],
    });
  });

  test.each([
    ['an error', '<c r="P4" s="0" t="e"><f>SUM(#REF!)</f><v>#REF!</v></c>', [4]],
    ['no saved result', '<c r="P4"><f>SUM(R4:Z4)</f><v></v></c>', [4]],
    ['a result', '<c r="P4"><f>SUM(R4:Z4)</f><v>300000</v></c>', []],
    ['an empty result', '<c r="P4" t="str"><f>IF(R4,R4,"")</f><v></v></c>', []],
  ])('a formula with %s under Paid to date', async (_kind, cell, rows) => {
    const indented = [HEADER, edited(ZOE, { Balance: '' }), OKOT].map((row) => [null, ...row]);
    const files = unzipSync(await workbook([[null], [null], ...indented]));
    const name = 'xl/worksheets/sheet1.xml';
    files[name] = Buffer.from(strFromU8(files[name]).replace(/<c r="P4".*?<\/c>/, cell));
    expect((await dryRun(zipSync(files))).rejected).toMatchObject(
      rows.map((row) => ({ row, column: 'Paid to date' })),
    );
  });

  test.each([
    [0.05, '0%', 900_000],
    [0.0025, '0.00%', 710_000],
    [0.25, '#,##0.0 %', 1_700_000],
    [0.5, undefined, 720_000],
    [5, '0.0"%"', 900_000],
    [5, '0\\%', 900_000],
    [0.25, undefined, /could mean 25% or 0.25%/],
    [5, '0%', /"500%"/],
  ])('a rate cell of %d in the format %s is read by that format alone', async (value, format, expected) => {
    const percent = { value: 0.025, type: Number, format: '0.0%' };
    const rated = (row, rate) => edited(row, { 'Monthly rate %': rate, Balance: '' });
    const loans = [HEADER, rated(ZOE, { value, type: Number, format }), rated(OKOT, percent)];
    const otherSheet = [['Rates'], HEADER.map(() => percent)];
    expect(await dryRun(await workbook(otherSheet, loans))).toMatchObject(
      typeof expected === 'number'
        ? { totalBalance: 690_000 + expected, rejected: [] }
        : { totalBalance: 690_000, rejected: [{ row: 2, message: expect.stringMatching(expected) }] },
    );
  });

  test('an amount split by its comma is caught even where the last column is empty', async () => {
    const row = [...ZOE.slice(0, -2), '300', '000', ''];
    expect((await dryRun(csv([[...HEADER.slice(0, -1), 'Notes'], row]))).rejected).toMatchObject([
      { message: expect.stringMatching(/more values/) },
    ]);
  });

  test("a relative's ID does not join two people, and a heading's date order is not ignored", async () => {
    const brother = edited(OKOT, { 'Full name': 'Peter Akelo', 'National ID': ZOE[3] });
    expect((await dryRun(csv([HEADER, ZOE, brother]))).rejected).toMatchObject([{ column: 'National ID' }]);
    const american = book({ 'Disbursed on': '10/02/2026' }).replace('Disbursed on', '$& (mm/dd/yyyy)');
    expect((await dryRun(american)).rejected).toMatchObject([{ column: 'Disbursed on' }]);
  });

  const hugeSheet = () =>
    zipSync(
      {
        '[Content_Types].xml': Buffer.from(
          '<Types><Override ContentType="application/vnd.openxmlformats-officedocument.spreadsheetml.sheet.main+xml"/></Types>',
        ),
        'xl/worksheets/sheet1.xml': new Uint8Array(151 * 2 ** 20),
      },
      { level: 1 },
    );
  test.each([
    ['Latin-1 text', () => Buffer.from(book(), 'latin1'), 400, /not UTF-8/],
    ['UTF-16 text', () => Buffer.from('\uFEFF' + book(), 'utf16le'), 400, /not UTF-8/],
    ['a picture', () => Buffer.from('474946383961010001000000003b', 'hex'), 400, /not a spreadsheet/],
    ['a letter', () => 'Dear manager', 400, /no row of column names/],
    ['an empty file', () => '', 400, /no row of column names/],
    ['a missing column', () => book().replace('Principal', 'Figure'), 400, /missing: Principal/],
    [
      'amounts in thousands',
      () => book().replace('Principal', "Principal ('000)"),
      400,
      /UGX, written in full/,
    ],
    ['another currency', () => book().replace('Principal', 'Principal (USD)'), 400, /must be in UGX/],
    [
      "another country's shilling",
      () => book().replace('Principal', 'Principal (KShs)'),
      400,
      /must be in UGX/,
    ],
    ['terms in weeks', () => book().replace('Term months', 'Term months (weeks)'), 400, /must be in months/],
    ['an open quotation', () => book({ Address: '"Plot 1' }), 400, /Row 2 has a quotation mark/],
    [
      'a damaged workbook',
      async () => (await typedWorkbook()).subarray(0, 2500),
      400,
      /damaged|not a spreadsheet/,
    ],
    ['loans on two sheets', () => workbook([HEADER, ZOE], [HEADER, OKOT]), 400, /Several sheets/],
    ['too many rows', () => many(100_001), 413, /more than 100,000 rows/],
    [
      'a workbook with too many rows',
      () =>
        alteredWorkbook([
          'xl/worksheets/sheet2.xml',
          '</sheetData>',
          Array.from({ length: 101_000 }, (_, n) => `<row><c r="A${n + 7}"><v>1</v></c></row>`).join('') +
            '$&',
        ]),
      413,
      /more than 100,000 rows/,
    ],
    ['too many bytes', () => Buffer.alloc(51 * 2 ** 20, 'a'), 413, /over 50 MB/],
    ['a workbook that unpacks too far', hugeSheet, 413, /more than 150 MB/],
  ])('%s is refused whole', async (_file, make, status, message) => {
    expect(await upload(lender.admin, await make())).toMatchObject({
      status,
      body: { message: expect.stringMatching(message) },
    });
    expect((await lender.admin.get('/clients')).items).toEqual([]);
  });

  test('the template is an empty book', async () => {
    expect(await dryRun(await lender.admin.get('/imports/template.csv'))).toMatchObject({
      accepted: 0,
      rejected: [],
    });
  });
});
