import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { startLender, type TestLender } from '../../../testing/lender';
import {
  addPayment,
  arrearsOf,
  balanceOf,
  dateOf,
  dayNumberOf,
  type PlainLoan,
  type PlainPayment,
  portfolioOf,
  statusOf,
} from '../../../testing/plain-book';
import { findBreaches } from '../../views/verify/service';

const SEED = Number(process.env.SIMULATION_SEED ?? 20_270_115);
const STEPS = Number(process.env.SIMULATION_STEPS ?? 400);
const FIRST_DAY = '2027-01-15';
const DRAWS_PER_STEP = 12;

interface World {
  lender: TestLender;
  today: number;
  loans: PlainLoan[];
  /** Every request that made a payment, to send again. */
  sent: { loan: PlainLoan; body: { id: string; amount: number } }[];
  verifying: { promptId: string; payment: PlainPayment }[];
  between(least: number, most: number): number;
  pick<T>(items: T[]): T | undefined;
}

const pathOf = (loan: PlainLoan, action = '') => `/accounts/${loan.id}${action}`;
const openLoans = ({ loans }: World) => loans.filter((loan) => balanceOf(loan) > 0);

async function passDays(world: World, days = world.between(1, 25)) {
  world.today += days;
  await world.lender.moveTo(dateOf(world.today));
}

async function lend(world: World) {
  const { lender, between, today } = world;
  const terms = { principal: between(50_000, 900_000), rate: between(0, 1_000), months: between(1, 14) };
  const { id, clientId, clientPhone } = await lender.lend({
    principal: terms.principal,
    monthlyRatePct: terms.rate / 100,
    termMonths: terms.months,
    ...(between(0, 3) === 0 && { product: 'credit_sale', itemDescription: 'Solar lamp' }),
  });
  world.loans.push({
    ...terms,
    id,
    clientId,
    phone: clientPhone,
    startDay: today,
    inDefault: false,
    payments: [],
  });
}

async function pay(world: World, loan = world.pick(openLoans(world))) {
  if (!loan) return;
  const { lender, between, pick, today } = world;
  const balance = balanceOf(loan);
  const amount =
    pick([balance, balance + 1, arrearsOf(loan, today).overdueAmount, 0, 0]) || between(1, balance);
  const recordedOffline = between(0, 2) === 0;
  const paidOn = dateOf(Math.max(loan.startDay, today - between(0, 1) * between(0, 40)));
  const body = { id: randomUUID(), channel: 'cash', amount, paidOn, recordedOffline };
  const reply = await lender.officer.try.post(pathOf(loan, '/payments'), body);
  if (amount <= balance) {
    expect(reply.status).toBe(200);
    world.sent.push({ loan, body });
  } else {
    expect(reply.body.code).toBe(recordedOffline ? 'refused_cash' : 'overpayment');
    if (!recordedOffline) return;
    await lender.manager.post(`/refused-cash/${body.id}/apply`);
  }
  addPayment(loan, body.id, amount);
}

async function repeat({ lender, sent, pick }: World) {
  const earlier = pick(sent);
  if (!earlier) return;
  const send = (amount: number) =>
    lender.officer.try.post(pathOf(earlier.loan, '/payments'), { ...earlier.body, amount });
  const { amount } = earlier.body;
  const replies = await Promise.all([send(amount), send(amount), send(amount + 1)]);
  expect(replies.map(({ status }) => status)).toEqual([200, 200, 409]);
}

async function reverse({ lender, sent, pick }: World) {
  const earlier = pick(sent);
  if (!earlier) return;
  await lender.manager.post(`/payments/${earlier.body.id}/reverse`, { reason: 'Entered by mistake' });
  earlier.loan.payments.find(({ id }) => id === earlier.body.id)!.reversed = true;
}

async function markDefault({ lender, loans, pick }: World) {
  const loan = pick(loans);
  if (!loan) return;
  const allowed = statusOf(loan) === 'active';
  const { status } = await lender.officer.try.post(pathOf(loan, '/default'), { reason: 'Not answering' });
  expect(status).toBe(allowed ? 200 : 409);
  loan.inDefault ||= allowed;
}

async function clearDefault({ lender, loans, pick, today }: World) {
  const loan = pick(loans.filter(({ inDefault }) => inDefault));
  if (!loan) return;
  const allowed = statusOf(loan) === 'defaulted' && arrearsOf(loan, today).overdueAmount === 0;
  const { status } = await lender.officer.try.post(pathOf(loan, '/clear-default'), { note: 'Caught up' });
  expect(status).toBe(allowed ? 200 : 409);
  loan.inDefault = !allowed;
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
  if (outcome === 'approve') addPayment(loan, id, amount);
  if (outcome === 'accept_unsettled')
    world.verifying.push({ promptId: prompt.id, payment: addPayment(loan, id, amount) });
}

async function endVerifying(world: World) {
  const unsettled = world.verifying.shift();
  if (!unsettled) return;
  unsettled.payment.reversed = world.between(0, 1) === 0;
  await world.lender.standIn(`/prompts/${unsettled.promptId}`, {
    outcome: unsettled.payment.reversed ? 'reverse' : 'settle',
  });
  await passDays(world, 1);
}

async function compare({ lender, loans, today }: World) {
  const accounts = new Map<string, object>();
  for (let cursor = ''; cursor !== null;) {
    const page = await lender.manager.get(`/accounts?limit=200${cursor && `&cursor=${cursor}`}`);
    for (const account of page.items) accounts.set(account.id, account);
    cursor = page.nextCursor;
  }
  expect(loans.map(({ id }) => accounts.get(id))).toMatchObject(
    loans.map((loan) => ({ balance: balanceOf(loan), status: statusOf(loan), ...arrearsOf(loan, today) })),
  );
  const overdue = loans.map((loan) => arrearsOf(loan, today).overdueAmount).filter((amount) => amount > 0);
  expect((await lender.manager.get('/accounts?filter=overdue&limit=1')).totals).toEqual({
    count: overdue.length,
    amount: overdue.reduce((total, amount) => total + amount, 0),
  });
  const { par30Pct, defaultRatePct, ...amounts } = portfolioOf(loans, today);
  const rounded = (pct: number | null) => pct && expect.closeTo(pct, 1.99);
  expect(await lender.manager.get(`/reports/portfolio?from=${FIRST_DAY}`)).toMatchObject({
    ...amounts,
    par30Pct: rounded(par30Pct),
    defaultRatePct: rounded(defaultRatePct),
  });
}

const ACTIONS: ((world: World) => Promise<void>)[] = [
  ...[passDays, passDays, passDays, lend, lend, pay, pay, pay, pay],
  ...[repeat, reverse, markDefault, clearDefault, payByPrompt, payByPrompt, endVerifying],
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
      loans: [],
      sent: [],
      verifying: [],
      between,
      pick: (items) => items[between(0, items.length - 1)],
    };
    for (let step = 1; step <= STEPS; step++) {
      await world.pick(ACTIONS)!(world);
      if (step % 5 === 0 || step === STEPS) await compare(world);
    }
    expect(await findBreaches(world.lender.demo.context)).toEqual([]);
  },
);
