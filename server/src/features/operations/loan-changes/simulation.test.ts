import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { expectReportsToAgree, expectSlippingToAgree } from '../../../testing/agreement';
import type { Json } from '../../../testing/api';
import { netsOf } from '../../../testing/book';
import { type Changing, startChanging } from '../../../testing/loan-changes';
import { dateOf, dayNumberOf } from '../../../testing/plain-book';
import * as plain from '../../../testing/plain-changes';

const SEED = Number(process.env.SIMULATION_SEED ?? 20_270_310);
const STEPS = Number(process.env.SIMULATION_STEPS ?? 400);
const OPEN_AT_ONCE = 4;

interface Loan extends plain.ChangingLoan {
  account: Json;
  defaulted: boolean;
  /** The loan that its payout settled. */
  settled?: Loan;
  proceedsId?: string;
  /** Those that stand, each with the way to take it back. */
  changes: { kind: string; paymentId?: string; undo: () => void }[];
}

interface World extends Changing {
  today: number;
  loans: Loan[];
  done: Set<string>;
  between(least: number, most: number): number;
  pick<T>(items: T[]): T | undefined;
}

type Step = (world: World, loan: Loan) => Promise<unknown>;

const balanceOf = (loan: Loan) => plain.owedOn(loan).balance;
const recoverableOn = (loan: Loan) => (loan.writtenOff?.owed ?? 0) - plain.receivedFor(loan, 'recovered');

async function lend(world: World, settled?: Loan) {
  const { between, today } = world;
  const [principal, rate, count] = [
    between(100_000, 900_000) + (settled ? balanceOf(settled) : 0),
    between(0, 9),
    between(1, 6),
  ];
  const terms = {
    rebate: between(0, 2) > 0,
    penalty: between(0, 4) ? { pct: between(1, 5), graceDays: between(0, 5) } : null,
  };
  const product = settled || between(0, 1) ? 'cash_loan' : 'credit_sale';
  const topUp = settled && { clientId: settled.account.clientId, settlesAccountId: settled.account.id };
  const account = await world.lendOn(
    { ...terms, product, monthlyRatePct: rate },
    { principal, instalmentCount: count, itemDescription: 'Sofa', ...topUp },
  );
  const rows = plain.flatRows(principal, rate, count, today);
  const fresh = { penalties: [], receipts: [], changes: [], writtenOff: null, defaulted: false };
  world.loans.push({
    ...terms,
    ...fresh,
    ended: null,
    repossessedDay: null,
    settled,
    account,
    principal,
    rate,
    rows,
    startDay: today,
  });
}

/** Notes how to put the loan back, before the plain book is changed. */
function remember(
  { done }: World,
  loan: Loan,
  kind: string,
  more: { paymentId?: string; also?: () => void } = {},
) {
  const before = structuredClone({
    rows: loan.rows,
    rate: loan.rate,
    startDay: loan.startDay,
    writtenOff: null,
    ended: null,
    repossessedDay: loan.repossessedDay,
  });
  const waived = new Map(loan.penalties.map((penalty) => [penalty, penalty.waived]));
  function undo() {
    Object.assign(loan, before);
    for (const penalty of loan.penalties) penalty.waived = waived.get(penalty) ?? 0;
    more.also?.();
  }
  loan.changes.push({ kind, paymentId: more.paymentId, undo });
  done.add(kind);
}

/** A manager's change must leave yesterday's report alone. */
async function leavingThePast(world: World, act: () => Promise<unknown>) {
  const report = () => world.lender.manager.get(`/reports/portfolio?to=${dateOf(world.today - 1)}`);
  const before = await report();
  await act();
  expect(await report()).toEqual(before);
}

const change = (world: World, loan: Loan, path: string, body = {}) =>
  leavingThePast(world, () => world.change(loan.account, path, body));

async function passDays(world: World) {
  world.today += world.between(1, 20);
  await world.lender.moveTo(dateOf(world.today));
}

const pay: Step = async (world, loan) => {
  const { between, today } = world;
  const most = balanceOf(loan) + recoverableOn(loan);
  const due = plain.unpaidThrough(loan, today) + plain.owedOn(loan).penaltiesDue;
  const amount = world.pick([due, due, 0]) || between(1, Math.ceil(most / 2));
  const paidOn = Math.max(dayNumberOf(loan.account.bookedOn), today - between(0, 1) * between(0, 30));
  const { id } = await world.lender.pay(loan.account.id, amount, { paidOn: dateOf(paidOn) });
  loan.receipts.push({ ...plain.split(loan, amount, paidOn), id, after: loan.changes.length });
  if (loan.writtenOff) world.done.add('recovery');
};

const payOff: Step = async (world, loan) => {
  const amount = plain.payoffOn(loan, world.today);
  const { id } = await world.lender.pay(loan.account.id, amount, { payOff: true });
  if (amount < balanceOf(loan)) remember(world, loan, 'payoff', { paymentId: id });
  plain.dropInterest(loan, balanceOf(loan) - amount);
  loan.receipts.push({ ...plain.split(loan, amount, world.today), id, after: loan.changes.length });
};

const reverse: Step = async (world, loan) => {
  const receipt = world.pick(loan.receipts);
  if (!receipt) return;
  const restedOn = loan.changes
    .slice(receipt.after)
    .some(({ kind }) => !['penalty', 'waiver', 'repossession'].includes(kind));
  expect((await world.reverse(receipt)).status).toBe(restedOn ? 409 : 200);
  if (restedOn) return;
  loan.receipts = loan.receipts.filter((one) => one !== receipt);
  if (loan.changes.at(-1)?.paymentId === receipt.id) loan.changes.pop()?.undo();
};

const penalize: Step = async (world, loan) => {
  const penalty = { day: world.today, amount: world.between(1, 5_000), waived: 0 };
  await change(world, loan, 'penalties', { amount: penalty.amount });
  remember(world, loan, 'penalty', {
    also: () => (loan.penalties = loan.penalties.filter((one) => one !== penalty)),
  });
  loan.penalties.push(penalty);
};

const waive: Step = async (world, loan) => {
  const most = balanceOf(loan) - plain.owedOn(loan).principalBalance;
  if (most === 0) return;
  const amount = world.between(1, most);
  await change(world, loan, 'waivers', { amount });
  remember(world, loan, 'waiver');
  plain.waive(loan, amount);
};

const reschedule: Step = async (world, loan) => {
  const { between, today } = world;
  if (plain.owedOn(loan).principalBalance < 100) return;
  const rolls = loan.rows.filter(({ due }) => due > today).length <= 1 && between(0, 1) === 0;
  const [instalmentCount, monthlyRatePct] = rolls ? [1, loan.rate] : [between(1, 6), between(0, 9)];
  await change(
    world,
    loan,
    rolls ? 'roll-over' : 'reschedule',
    rolls ? {} : { instalmentCount, monthlyRatePct },
  );
  const also = () => (loan.penalties = loan.penalties.filter(({ rule }) => !rule || rule.due <= today));
  remember(world, loan, rolls ? 'rollover' : 'reschedule', { also });
  plain.reschedule(loan, instalmentCount, monthlyRatePct, today);
};

const writeOff: Step = async (world, loan) => {
  if (!loan.defaulted)
    await world.lender.manager.post(`/accounts/${loan.account.id}/default`, { reason: 'Moved away' });
  await change(world, loan, 'write-off');
  remember(world, loan, 'write_off');
  const { balance: owed, principalBalance: principal } = plain.owedOn(loan);
  Object.assign(loan, { defaulted: true, writtenOff: { day: world.today, owed, principal } });
};

const topUp: Step = async (world, loan) => {
  const { principalBalance, penaltiesDue: penalties } = plain.owedOn(loan);
  const interest = plain.payoffOn(loan, world.today) - principalBalance - penalties;
  await leavingThePast(world, () => lend(world, loan));
  remember(world, loan, 'top_up');
  loan.ended = { interest, penalties, held: 0 };
};

const cancel: Step = async (world, loan) => {
  await world.change(loan.account, 'cancel');
  remember(world, loan, 'cancel');
  loan.ended = { interest: 0, penalties: 0, held: 0 };
  loan.settled?.changes.pop()?.undo();
};

const takeReturn: Step = async (world, loan) => {
  const penalties = plain.receivedFor(loan, 'penalties');
  const paid = plain.receivedFor(loan, 'instalments') + penalties;
  const kept = world.between(0, paid);
  await change(world, loan, 'return', { kept });
  remember(world, loan, 'return');
  loan.ended = { interest: -plain.interestPaidOn(loan), penalties: -penalties, held: paid - kept };
};

const repossess: Step = async (world, loan) => {
  await change(world, loan, 'repossess', { condition: 'Worn' });
  remember(world, loan, 'repossession');
  loan.repossessedDay = world.today;
};

const sell: Step = async (world, loan) => {
  const [id, net] = [randomUUID(), world.between(1, balanceOf(loan))];
  await change(world, loan, 'proceeds', { id, price: net + 500, costs: 500 });
  loan.receipts.push({ ...plain.split(loan, net, world.today), id, after: loan.changes.length });
  loan.proceedsId = id;
  world.done.add('proceeds');
};

const undo: Step = async (world, loan) => {
  const latest = (await world.read(loan.account)).changes?.find(({ undoneOn }: Json) => !undoneOn);
  if (loan.receipts.some(({ after }) => after === loan.changes.length)) expect(latest?.undoable).toBeFalsy();
  if (!latest?.undoable) return;
  const act = async () => expect((await world.undo(loan.account)).status).toBe(200);
  // A cancellation, and so its undoing, belongs to the day that the loan started.
  await (latest.kind === 'cancel' ? act() : leavingThePast(world, act));
  loan.changes.pop()?.undo();
  world.done.add('undo');
};

async function compare(world: World, loans: Loan[]) {
  for (const loan of loans) {
    const account = await world.read(loan.account);
    const { payoff, recoverable = 0, heldForClient = 0 } = account;
    expect({ ...account, recoverable, heldForClient, payoff: payoff?.amount ?? 0 }).toMatchObject({
      ...plain.owedOn(loan),
      overdueAmount: plain.unpaidThrough(loan, world.today - 1),
      payoff: balanceOf(loan) && plain.payoffOn(loan, world.today),
      recoverable: recoverableOn(loan),
      heldForClient: plain.receivedFor(loan, 'held') + (loan.ended?.held ?? 0),
    });
  }
  const total = (figure: (loan: Loan) => number) => world.loans.reduce((sum, loan) => sum + figure(loan), 0);
  const { interest = 0, penalties = 0, recoveries = 0, write_offs: lost = 0 } = await netsOf(world.lender);
  expect([0 - interest, 0 - penalties, 0 - recoveries, lost]).toEqual([
    total((loan) => plain.interestPaidOn(loan) + (loan.ended?.interest ?? 0)),
    total((loan) => plain.receivedFor(loan, 'penalties') + (loan.ended?.penalties ?? 0)),
    total((loan) => plain.receivedFor(loan, 'recovered')),
    total((loan) => loan.writtenOff?.principal ?? 0),
  ]);
}

const running = (loan: Loan) => balanceOf(loan) > 0;
const payable = (loan: Loan) => running(loan) || recoverableOn(loan) > 0;
const always = () => true;
const untouched = (loan: Loan) => running(loan) && loan.receipts.length + loan.changes.length === 0;
const hasGoods = (loan: Loan) =>
  running(loan) && loan.account.product === 'credit_sale' && !loan.repossessedDay;
const forSale = (loan: Loan) =>
  running(loan) && !!loan.repossessedDay && !loan.receipts.some(({ id }) => id === loan.proceedsId);

const STEP_KINDS: [Step, (loan: Loan) => boolean][] = [
  ...[passDays, passDays, passDays, passDays].map((step): [Step, typeof always] => [step, always]),
  ...[pay, pay, pay, pay, pay, pay].map((step): [Step, typeof payable] => [step, payable]),
  ...[penalize, waive, reschedule, reschedule, payOff, writeOff].map((step): [Step, typeof running] => [
    step,
    running,
  ]),
  [topUp, running],
  [cancel, untouched],
  [takeReturn, hasGoods],
  [repossess, hasGoods],
  [sell, forSale],
  ...[reverse, reverse, reverse, undo, undo, undo].map((step): [Step, typeof always] => [step, always]),
];

test(
  `penalties and changes agree with a plain model (seed ${SEED})`,
  { timeout: 60_000 + STEPS * 1_000 },
  async () => {
    const draws = fc.sample(fc.noBias(fc.nat()), { seed: SEED, numRuns: STEPS * 20 });
    const between = (least: number, most: number) => least + (draws.pop()! % (most - least + 1));
    const pick: World['pick'] = (items) =>
      items.length > 0 ? items[between(0, items.length - 1)] : undefined;
    const world: World = {
      ...(await startChanging()),
      today: dayNumberOf('2027-03-10'),
      loans: [],
      done: new Set(),
      between,
      pick,
    };
    for (let count = 0; count < STEPS; count++) {
      if (world.loans.slice(-2 * OPEN_AT_ONCE).filter(running).length < OPEN_AT_ONCE) await lend(world);
      const [step, applies] = pick(STEP_KINDS)!;
      const loan = pick(world.loans.slice(-2 * OPEN_AT_ONCE).filter(applies));
      if (!loan) continue;
      await step(world, loan);
      for (const each of world.loans) plain.judge(each, world.today);
      await compare(world, loan.settled ? [loan, loan.settled] : [loan]).catch((error: Error) => {
        throw new Error(`After step ${count}, ${step.name}: ${JSON.stringify({ ...loan, account: null })}`, {
          cause: error,
        });
      });
    }
    await compare(world, world.loans);
    const earlier = dateOf(world.today - 45);
    for (const query of [{}, { to: earlier }]) await expectReportsToAgree(world.lender.manager, query);
    await expectSlippingToAgree(world.lender.manager, earlier);
    expect(world.done.size).toBe(13);
    await world.expectSound();
  },
);
