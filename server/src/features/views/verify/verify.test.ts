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
const instalment = (seq) => `"accountNumber" = 1 and seq = ${seq}`;

test.each([
  ['accounts', 'balance', '749999', FIRST, /A10001 .*balance is 749999, but .* ledger is 750000/],
  ['accounts', 'status', `'closed'`, FIRST, /A10001 .*closed with a balance of 750000/],
  ['accounts', 'status', `'active'`, 'number = 2', /A10002 .*active with a balance of 0/],
  ['accounts', 'totalDue', '1100000', FIRST, /A10001 .*its terms give 1200000/],
  ['accounts', 'oldestUnpaidDue', `'2030-01-01'`, FIRST, /A10001 .*instalments say 2027-03-15/],
  ['instalments', 'amountDue', '1', instalment(4), /A10001 .*instalments sum to 900001/],
  ['instalments', 'amountPaid', '5', instalment(3), /A10001 .*instalment 3 shows 5 paid/],
  [
    'instalments',
    'dueDate',
    `'2030-01-01'`,
    instalment(4),
    /instalment 4 should be 300000, due on 2027-05-15/,
  ],
  ['payments', 'amount', '1', 'number = 2', /R1000002 .*1 was received, which is not repayments 150000/],
  ['payments', 'feesIncluded', '0', FIRST, /R1000001 .*which is not repayments 300000 \+ fees 5000/],
  ['payments', 'charge', '1', FIRST, /R1000001 .*the audit trail says/],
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
  ['checks', 'fee', '0', FIRST, /Check .*its fee is 0, but the audit trail says 5000/],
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
