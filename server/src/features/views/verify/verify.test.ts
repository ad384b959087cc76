import { join } from 'node:path';
import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { fillBook } from '../../../testing/book';
import { runLending } from '../../../testing/command';
import { openLender, startLender } from '../../../testing/lender';
import { findBreaches } from './service';

let lender;
let book;
beforeAll(async () => {
  lender = await openLender();
  book = await fillBook(lender);
  await expect(lender.pay(book.loan.id, 9_000_000, { recordedOffline: true })).rejects.toThrow();
  // The database refuses to change these, so whoever does it by hand has removed that guard first.
  for (const table of ['journal', 'postings']) {
    const onPostgres = lender.demo.context.store.engine === 'postgres';
    await expect(run(`update ${table} set amount = 1`)).rejects.toThrow('cannot be changed');
    await run(
      onPostgres ? `drop trigger ${table}_append_only on ${table}` : `drop trigger ${table}_no_update`,
    );
  }
});
afterAll(() => lender.close());

const run = (statement) => sql.raw(statement).execute(lender.demo.context.store.db);

/** Sets one value by hand, looks, and puts it back. */
async function withAltered(table, column, value, where, look) {
  const { rows } = await run(`select "${column}" as was from "${table}" where ${where}`);
  expect(rows).toHaveLength(1);
  await run(`update "${table}" set "${column}" = ${value} where ${where}`);
  try {
    return await look();
  } finally {
    await sql`update ${sql.id(table)} set ${sql.id(column)} = ${rows[0].was} where ${sql.raw(where)}`.execute(
      lender.demo.context.store.db,
    );
  }
}

const FIRST = 'number = 1';
const posting = (book) =>
  `"entryNumber" = 2 and line = ${['mobile_money', 'fees', 'loans', 'interest'].indexOf(book) + 1}`;
const instalment = (seq) => `"accountNumber" = 1 and seq = ${seq}`;

test.each([
  ['accounts', 'balance', '749999', FIRST, /A10001 .*balance is 749999, but the journal gives 750000/],
  ['accounts', 'status', `'closed'`, FIRST, /A10001 .*closed with a balance of 750000/],
  ['accounts', 'status', `'active'`, 'number = 2', /A10002 .*active with a balance of 0/],
  ['accounts', 'totalDue', '1100000', FIRST, /A10001 .*instalments sum to 1200000/],
  ['accounts', 'oldestUnpaidDue', `'2030-01-01'`, FIRST, /A10001 .*instalments say 2027-03-15/],
  ['instalments', 'amountDue', '1', instalment(4), /A10001 .*instalments sum to 900001/],
  ['accounts', 'principalBalance', '1', FIRST, /A10001 .*loans book has 650000/],
  ['accounts', 'penaltiesDue', '7', FIRST, /A10001 .*penalties 7/],
  ['accounts', 'closedAs', 'null', 'number = 2', /A10002 .*closed as null/],
  ['instalments', 'interestDue', '1', instalment(4), /A10001 .*instalment 4 is 300000, which is not/],
  ['postings', 'amount', '1', posting('interest'), /Entry 2 \(payment\): its postings add up to 50001/],
  ['postings', 'book', `'fees'`, posting('interest'), /R1000001 .*fees book has -55000/],
  ['postings', 'book', `'capital'`, posting('interest'), /Entry 2 .*posting to capital/],
  ['postings', 'book', `'bank'`, posting('mobile_money'), /R1000001 .*mobile_money book has 0/],
  [
    'postings',
    'book',
    `'cash'`,
    `"entryNumber" = 1 and line = 2`,
    /A10001 .*entry 1 does not match its payout/,
  ],
  ['postings', 'day', `'2020-01-01'`, posting('loans'), /Entry 2 .*posting to loans has another day/],
  ['journal', 'amount', '1', 'number = 2', /Entry 2 .*counts 1 as collected/],
  ['refusedCash', 'amount', '1', FIRST, /1 is waiting, but the unmatched book has 9000000/],
  ['payments', 'paidOn', `'2027-01-01'`, FIRST, /R1000001 .*the journal says 2027-01-1/],
  ['instalments', 'amountPaid', '5', instalment(3), /A10001 .*instalment 3 shows 5 paid/],
  [
    'instalments',
    'dueDate',
    `'2030-01-01'`,
    instalment(4),
    /A10001 .*due dates of its instalments are not the ones.*look at instalment 4$/,
  ],
  ['payments', 'amount', '1', 'number = 2', /R1000002 .*1 was received, which is not repayments 150000/],
  ['payments', 'feesIncluded', '0', FIRST, /R1000001 .*which is not repayments 300000 \+ fees 5000/],
  ['payments', 'charge', '1', FIRST, /R1000001 .*the gateway moved/],
  ['payments', 'held', '9', FIRST, /R1000001 .*9 of it was held/],
  ['payments', 'status', `'failed'`, FIRST, /R1000001 .*it is failed, but it counts/],
  [
    'payments',
    'reversedAt',
    'null',
    'number = 3',
    /R1000003 .*20000 was received, which is not repayments 0/,
  ],
  ['checks', 'fee', '4000', FIRST, /R1000001 .*\+ fees 4000/],
  ['checks', 'feePaid', 'false', FIRST, /Check .*marked as owed, but a payment settled it/],
  ['checks', 'feePaymentId', 'null', FIRST, /Check .*no payment of that client settles it/],
  ['payouts', 'status', `'failed'`, FIRST, /A10001 .*started with no payout sent/],
])('it catches %s.%s set by hand to %s', async (table, column, value, where, breach) => {
  const look = () => findBreaches(lender.demo.context);
  expect(await look()).toEqual([]);
  expect(await withAltered(table, column, value, where, look)).toContainEqual(expect.stringMatching(breach));
});

test('the command names each breach and fails, beside a running server', async () => {
  const { dataDir, databaseUrl = '' } = lender.location;
  const verify = () => runLending(['verify', '--data', dataDir], { env: { DATABASE_URL: databaseUrl } });
  expect(await verify()).toEqual({ status: 0, output: 'The books add up.\n' });
  expect(await withAltered('accounts', 'balance', '1', FIRST, verify)).toEqual({
    status: 1,
    output: expect.stringContaining(`A10001 (${book.loan.id}): its balance is 1`),
  });
});

test('a mistyped folder is not reported as clean', async () => {
  const outcome = await runLending(['verify', '--data', join(lender.location.dataDir, 'elsewhere')]);
  expect(outcome).toEqual({ status: 1, output: expect.stringContaining('There is no database') });
});

test('payments made while it reads are not taken for breaches', async () => {
  const busy = await startLender();
  const { id } = await busy.lend();
  for (let round = 0; round < 20; round++) {
    const [breaches] = await Promise.all([
      findBreaches(busy.demo.context),
      busy.pay(id, 100),
      busy.pay(id, 100),
    ]);
    expect(breaches).toEqual([]);
  }
});
