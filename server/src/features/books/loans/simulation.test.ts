import { randomUUID } from 'node:crypto';
import { dayIn, FREQUENCIES, INTEREST_METHODS } from '@lending/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { expectReportsToAgree, expectSlippingToAgree, readExport } from '../../../testing/agreement';
import { netsOf } from '../../../testing/book';
import { startLender, type TestLender } from '../../../testing/lender';
import {
  arrearsOf,
  balanceOf,
  booksOf,
  branchOf,
  dateOf,
  dayNumberOf,
  inDefault,
  type PlainLoan,
  type PlainRange,
  portfolioOf,
  statusOf,
} from '../../../testing/plain-book';
import {
  addMove,
  addPayment,
  applyHeld,
  type PlainDays,
  type PlainPayment,
  refundHeld,
  reversePayment,
} from '../../../testing/plain-payments';
import { plainScheduleOf, type PlainTerms } from '../../../testing/plain-schedule';
import { ageingOf, exportedLoansOf } from '../../../testing/plain-reports';
import { findBreaches } from '../../views/verify/service';

const SEED = Number(process.env.SIMULATION_SEED ?? 20_270_115);
const STEPS = Number(process.env.SIMULATION_STEPS ?? 400);
const FIRST_DAY = '2027-01-15';
const DRAWS_PER_STEP = 16;

interface World extends PlainDays {
  lender: TestLender;
  loans: PlainLoan[];
  payments: PlainPayment[];
  /** Every request that made a payment, to send again. */
  sent: { loan: PlainLoan; body: { id: string; amount: number } }[];
  verifying: { promptId: string; payment: PlainPayment }[];
  between(least: number, most: number): number;
  pick<T>(items: T[]): T | undefined;
}

const pathOf = (loan: PlainLoan, action = '') => `/accounts/${loan.id}${action}`;
const officerOf = ({ lender }: World, loan: PlainLoan) =>
  branchOf(loan) === lender.branches[0].id ? lender.officer : lender.secondOfficer;
const openLoans = ({ loans }: World) => loans.filter((loan) => balanceOf(loan) > 0);

async function passDays(world: World, days = world.between(1, 25)) {
  world.today += days;
  await world.lender.moveTo(dateOf(world.today));
}

type DrawnTerms = PlainTerms & { typed: boolean; fee: number };

/** The specification's loan, or one with a type of its own. */
function drawTerms({ between, pick }: World, product: string): DrawnTerms {
  const [principal, rate] = [between(50_000, 900_000), between(0, 1_000)];
  if (between(0, 3) === 0)
    return {
      typed: false,
      fee: 0,
      principal,
      rate,
      frequency: 'monthly',
      method: 'flat',
      count: between(1, 14),
    };
  const [frequency, method] = [pick([...FREQUENCIES])!, pick([...INTEREST_METHODS])!];
  return {
    ...{ typed: true, principal, rate, frequency, method },
    count: frequency === 'daily' ? between(14, 90) : between(2, 14),
    forTerm: method === 'flat' && between(0, 1) === 0,
    noSundays: frequency === 'daily' && between(0, 1) === 0,
    fee: product === 'cash_loan' ? between(0, 2) * 1_500 : 0,
    roundTo: pick([undefined, 500]),
  };
}

async function openLoan({ lender, loans }: World, terms: DrawnTerms, product: string) {
  const { principal, frequency, method, count, roundTo } = terms;
  const rate = { [terms.forTerm ? 'termRatePct' : 'monthlyRatePct']: terms.rate / 100 };
  const asked = { principal, itemDescription: 'Solar lamp' };
  if (!terms.typed) return lender.lend({ ...asked, ...rate, product, termMonths: count });
  const type = await lender.admin.post('/loan-types', {
    ...{ name: `Type ${loans.length}`, product, frequency, method, roundTo, ...rate },
    fee: { flat: terms.fee },
    skipWeekdays: terms.noSundays ? [7] : [],
  });
  return lender.lendOn(type, { ...asked, instalmentCount: count });
}

async function lend(world: World) {
  const { today } = world;
  const product = world.between(0, 3) === 0 ? 'credit_sale' : 'cash_loan';
  const drawn = drawTerms(world, product);
  const { id, clientId, clientPhone, branchId } = await openLoan(world, drawn, product);
  const terms = { principal: drawn.principal, schedule: plainScheduleOf(drawn, today) };
  const records = { branches: [{ day: today, branchId }], defaults: [], moves: [] };
  const loan = { ...terms, ...records, id, clientId, phone: clientPhone, startDay: today };
  const books = {
    loans: terms.principal,
    fees: -drawn.fee,
    [product === 'cash_loan' ? 'bank' : 'sales']: drawn.fee - terms.principal,
  };
  addMove(loan, world, { day: today, books });
  world.loans.push(loan);
}

async function pay(world: World, loan = world.pick(openLoans(world))) {
  if (!loan) return;
  const { lender, between, pick, today } = world;
  const balance = balanceOf(loan);
  const amount =
    pick([balance, balance + between(1, 9_000), arrearsOf(loan, today).overdueAmount, 0, 0]) ||
    between(1, balance);
  const recordedOffline = between(0, 2) === 0;
  const day = Math.max(loan.startDay, today - between(0, 1) * between(0, 40));
  const body = { id: randomUUID(), channel: 'cash', amount, paidOn: dateOf(day), recordedOffline };
  const reply = await officerOf(world, loan).try.post(pathOf(loan, '/payments'), body);
  if (amount <= balance) {
    expect(reply.status).toBe(200);
    world.sent.push({ loan, body });
  } else {
    expect(reply.body.code).toBe(recordedOffline ? 'refused_cash' : 'overpayment');
    if (!recordedOffline) return;
    const outcome = pick(['apply', 'apply', 'apply', 'return', 'leave']);
    if (outcome !== 'apply') addMove(loan, world, { day, books: { cash: amount, unmatched: -amount } });
    if (outcome === 'leave') return;
    await lender.manager.post(`/refused-cash/${body.id}/${outcome}`, { note: 'Given back at the stall' });
    if (outcome === 'return')
      return void addMove(loan, world, { day: today, books: { cash: -amount, unmatched: amount } });
  }
  world.payments.push(addPayment(loan, world, { ...body, day }));
}

async function repeat(world: World) {
  const earlier = world.pick(world.sent);
  if (!earlier) return;
  const send = (amount: number) =>
    officerOf(world, earlier.loan).try.post(pathOf(earlier.loan, '/payments'), { ...earlier.body, amount });
  const { amount } = earlier.body;
  const replies = await Promise.all([send(amount), send(amount), send(amount + 1)]);
  expect(replies.map(({ status }) => status)).toEqual([200, 200, 409]);
}

async function reverse(world: World, chosen?: PlainPayment) {
  const typed = world.payments.filter(({ channel }) => channel === 'cash');
  const withHeldMoney = typed.filter(({ repayments }) => repayments[0]!.books.held);
  const payment = chosen ?? world.pick(world.between(0, 3) === 0 ? withHeldMoney : typed);
  if (!payment) return;
  await world.lender.manager.post(`/payments/${payment.id}/reverse`, { reason: 'Entered by mistake' });
  reversePayment(payment, world, 'staff');
}

async function resolveHeld(world: World) {
  const { manager } = world.lender;
  const payment = world.pick(world.payments.filter(({ held }) => held > 0));
  if (!payment) return;
  const { loan } = payment;
  // Money is held once its loan is paid off, so only a reversal makes room for it.
  const other = world.payments.find((one) => one.loan === loan && one !== payment && one.channel === 'cash');
  if (other && world.between(0, 1) === 0) await reverse(world, other);
  const { items } = await manager.get(`/held-money?clientId=${loan.clientId}`);
  const { id, amount } = items.find(({ paymentId }) => paymentId === payment.id);
  expect(amount).toBe(payment.held);
  if (balanceOf(loan) > 0) {
    await manager.post(`/held-money/${id}/apply`, { accountId: loan.id });
    applyHeld(payment, world);
  } else {
    await manager.post(`/held-money/${id}/refund`, { reference: `REF-${id}` });
    refundHeld(payment, world);
  }
}

async function moveClient({ lender, loans, pick, today }: World) {
  const loan = pick(loans);
  if (!loan) return;
  const { id: branchId } = lender.branches.find(({ id }) => id !== branchOf(loan))!;
  await lender.manager.patch(`/clients/${loan.clientId}`, { branchId });
  loan.branches.push({ day: today, branchId });
}

async function closeBooks(world: World) {
  const through = world.today - world.between(1, 60);
  if (through < world.firstOpen) return;
  await world.lender.admin.post('/books/close', { through: dateOf(through) });
  world.firstOpen = through + 1;
}

async function markDefault({ lender, loans, pick, today }: World) {
  const loan = pick(loans);
  if (!loan) return;
  const allowed = statusOf(loan) === 'active';
  const { status } = await lender.manager.try.post(pathOf(loan, '/default'), { reason: 'Not answering' });
  expect(status).toBe(allowed ? 200 : 409);
  if (allowed) loan.defaults.push({ day: today, inDefault: true });
}

async function clearDefault({ lender, loans, pick, today }: World) {
  const loan = pick(loans.filter((one) => inDefault(one)));
  if (!loan) return;
  const allowed = statusOf(loan) === 'defaulted' && arrearsOf(loan, today).overdueAmount === 0;
  const { status } = await lender.manager.try.post(pathOf(loan, '/clear-default'), { note: 'Caught up' });
  expect(status).toBe(allowed ? 200 : 409);
  if (allowed) loan.defaults.push({ day: today, inDefault: false });
}

/** Cash may arrive while the prompt is open, and the callback may be lost or doubled. */
async function payByPrompt(world: World) {
  const { lender, between, pick } = world;
  const loan = pick(openLoans(world).filter((open) => balanceOf(open) >= 1_000));
  if (!loan) return;
  await lender.standIn('/script', { collectionCharge: 500, callbacks: pick(['normal', 'none', 'twice']) });
  const customer = lender.customer(loan.clientId);
  const amount = between(1_000, balanceOf(loan));
  const { quoteId, total } = await customer.post('/checkout/quote', { accountId: loan.id, amount });
  const { id } = await customer.post('/checkout/confirm', { id: randomUUID(), quoteId, total });
  if (between(0, 2) === 0) await pay(world, loan);

  const prompt = (await lender.standIn(`/prompts?to=${encodeURIComponent(loan.phone)}`)).at(-1);
  expect(prompt.amount).toBe(amount + 500);
  const outcome = pick(['approve', 'accept_unsettled', 'accept_unsettled', 'decline', 'expire']);
  await lender.standIn(`/prompts/${prompt.id}`, { outcome });
  await passDays(world, 1);
  if (outcome === 'decline' || outcome === 'expire') return;
  // The provider names the day only of money that it has settled.
  const day = dayNumberOf((await lender.manager.get(`/payments/${id}`)).paidOn);
  expect([world.today - 1, world.today]).toContain(day);
  const payment = addPayment(loan, world, { id, channel: 'mobile_money', amount, day });
  world.payments.push(payment);
  if (outcome === 'accept_unsettled') world.verifying.push({ promptId: prompt.id, payment });
}

async function endVerifying(world: World) {
  const { lender } = world;
  const unsettled = world.verifying.shift();
  if (!unsettled) return;
  const outcome = world.pick(['reverse', 'settle']);
  await lender.standIn(`/prompts/${unsettled.promptId}`, { outcome });
  await passDays(world, 1);
  if (outcome === 'settle') return;
  const { reversedAt } = await lender.manager.get(`/payments/${unsettled.payment.id}`);
  const today = dayNumberOf(dayIn(new Date(reversedAt), lender.organization.timezone));
  reversePayment(unsettled.payment, { ...world, today }, 'provider');
}

async function compareReports({ lender, loans }: World, range: PlainRange) {
  const { manager } = lender;
  const { from, to, branchId } = range;
  const query = `from=${dateOf(from)}&to=${dateOf(to)}${branchId ? `&branchId=${branchId}` : ''}`;
  const { par30Pct, defaultRatePct, ...amounts } = portfolioOf(loans, range);
  const rounded = (pct: number | null) => pct && expect.closeTo(pct, 1.99);
  expect(await manager.get(`/reports/portfolio?${query}`), query).toMatchObject({
    ...amounts,
    par30Pct: rounded(par30Pct),
    defaultRatePct: rounded(defaultRatePct),
  });
  const books = booksOf(loans, range);
  const [interest, fees] = [0 - (books.interest ?? 0), 0 - (books.fees ?? 0)];
  expect(await manager.get(`/reports/earnings?${query}`), query).toMatchObject({
    interest,
    fees,
    earned: interest + fees,
  });

  expect((await manager.get(`/reports/ageing?${query}`)).items, query).toMatchObject(ageingOf(loans, range));
  expect(await netsOf(lender, dateOf(to)), query).toEqual(booksOf(loans, { from: 0, to }));
}

async function compare(world: World) {
  const { lender, loans, today, between, pick } = world;
  const everything = { from: dayNumberOf(FIRST_DAY), to: today };
  const accounts = new Map<string, object>();
  for (let cursor = ''; cursor !== null;) {
    const page = await lender.manager.get(`/accounts?limit=200${cursor && `&cursor=${cursor}`}`);
    for (const account of page.items) accounts.set(account.id, account);
    cursor = page.nextCursor;
  }
  expect(loans.map(({ id }) => accounts.get(id))).toMatchObject(
    loans.map((loan) => ({
      balance: balanceOf(loan),
      principalBalance: booksOf([loan], everything).loans ?? 0,
      status: statusOf(loan),
      ...arrearsOf(loan, today),
    })),
  );
  const overdue = loans.map((loan) => arrearsOf(loan, today).overdueAmount).filter((amount) => amount > 0);
  expect((await lender.manager.get('/accounts?filter=overdue&limit=1')).totals).toEqual({
    count: overdue.length,
    amount: overdue.reduce((total, amount) => total + amount, 0),
  });
  await compareReports(world, everything);
  const to = between(everything.from, today);
  const branchId = pick([undefined, ...lender.branches.map(({ id }) => id)]);
  await compareReports(world, { from: between(everything.from, to), to, branchId });
}

/** Slower, so it is done only now and then. */
async function compareListsAndExports({ lender: { manager, branches }, loans, today, between, pick }: World) {
  const first = dayNumberOf(FIRST_DAY);
  const past = between(first, today);
  const ranges = [
    { from: first, to: today },
    { from: between(first, past), to: past, branchId: pick(branches)!.id },
  ];
  for (const range of ranges as PlainRange[]) {
    const query = { from: dateOf(range.from), to: dateOf(range.to), branchId: range.branchId };
    await expectReportsToAgree(manager, query);
    const open = (await readExport(manager, 'loans', query)).filter(({ Balance }) => Balance !== '0');
    expect(open, JSON.stringify(query)).toMatchObject(exportedLoansOf(loans, range));
  }
  await expectSlippingToAgree(manager, dateOf(past));
}

const ACTIONS: ((world: World) => Promise<void>)[] = [
  ...[passDays, passDays, passDays, lend, lend, pay, pay, pay, pay],
  ...[repeat, reverse, markDefault, clearDefault, payByPrompt, payByPrompt, endVerifying],
  ...[reverse, resolveHeld, moveClient, closeBooks],
];

test(
  `years of lending agree with a plain model (seed ${SEED})`,
  { timeout: 60_000 + STEPS * 1_000 },
  async () => {
    console.log(`SIMULATION_SEED=${SEED} SIMULATION_STEPS=${STEPS}`);
    const draws = fc.sample(fc.noBias(fc.nat()), { seed: SEED, numRuns: STEPS * DRAWS_PER_STEP });
    const between = (least: number, most: number) => least + (draws.pop()! % (most - least + 1));
    const world: World = {
      lender: await startLender({ now: `${FIRST_DAY}T05:00:00Z` }),
      today: dayNumberOf(FIRST_DAY),
      firstOpen: dayNumberOf(FIRST_DAY),
      loans: [],
      payments: [],
      sent: [],
      verifying: [],
      between,
      pick: (items) => items[between(0, items.length - 1)],
    };
    for (let step = 1; step <= STEPS; step++) {
      await world.pick(ACTIONS)!(world);
      if (step % 5 === 0 || step === STEPS) await compare(world);
      if (step % 100 === 0 || step === STEPS) await compareListsAndExports(world);
    }
    expect(await findBreaches(world.lender.demo.context)).toEqual([]);
  },
);
