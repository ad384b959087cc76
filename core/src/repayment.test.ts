import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { allocate, unpaidOf } from './allocation';
import { daysOverdue, standingOf } from './arrears';
import { sum } from './money';
import { instalmentStateOf, isBackDated, repaymentRefusal, settlementsOf } from './repayment';
import { buildSchedule } from './schedule';

const usual = buildSchedule({ principal: 1_000_000, monthlyRatePct: 5, termMonths: 4 }, '2027-01-15');

describe("figures from Apache Fineract's and Frappe Lending's tests", () => {
  test.each([
    [1, 500, [500, 0, 0], 2_590],
    [0, 1_000, [1_000, 0, 0], 2_000],
  ])('3,000 at %i%% over 3 months, with %i paid', (monthlyRatePct, paid, parts, balance) => {
    const after = allocate(
      buildSchedule({ principal: 3_000, monthlyRatePct, termMonths: 3 }, '2023-01-01'),
      paid,
    );
    expect(after.map(({ amountPaid }) => amountPaid)).toEqual(parts);
    expect(sum(after.map(unpaidOf))).toBe(balance);
  });

  const thirtyDayPeriods = [
    { seq: 1, dueDate: '2023-01-31', amountDue: 312 },
    { seq: 2, dueDate: '2023-03-02', amountDue: 312 },
    { seq: 3, dueDate: '2023-04-01', amountDue: 312 },
    { seq: 4, dueDate: '2023-05-01', amountDue: 314 },
  ];
  test.each([
    [0, 120, [312, 312, 312, 314], 1_250],
    [313, 90, [0, 311, 312, 314], 937],
    [626, 60, [0, 0, 310, 314], 624],
    [726, 60, [0, 0, 210, 314], 524],
    [1_250, 0, [0, 0, 0, 0], 0],
  ])('1,250 in arrears, with %i paid, is %i days overdue', (paid, days, unpaid, overdueAmount) => {
    const after = allocate(thirtyDayPeriods, paid);
    expect(after.map(unpaidOf)).toEqual(unpaid);
    expect(standingOf(after, '2023-05-31')).toMatchObject({ daysOverdue: days, overdueAmount });
  });

  test('days overdue count from the oldest unpaid due date', () => {
    const days = ['2023-02-02', '2023-04-05', '2023-07-05'].map((today) => daysOverdue('2023-01-31', today));
    expect(days).toEqual([2, 64, 155]);
  });

  test.each([
    ['an overpayment', 90, 390, '2022-11-05', 'overpayment'],
    ['a back-dated payment that fitted on its own day', 300, 400, '2022-11-02', 'overpayment'],
    ["tomorrow's payment", 5_000, 200, '2022-11-06', 'invalid'],
  ])('%s is refused', (_, balance, amount, paidOn, code) => {
    const setting = { today: '2022-11-05', currency: 'UGX' };
    expect(repaymentRefusal({ balance, bookedOn: '2022-11-01' }, { amount, paidOn }, setting)?.code).toBe(
      code,
    );
  });
});

test('asks for everything due up to today, or else the rest of the next instalment', () => {
  const partPaid = allocate(usual, 100_000);
  expect(standingOf(partPaid, '2027-02-14')).toMatchObject({
    daysOverdue: 0,
    dueToday: 0,
    toCollect: 200_000,
  });
  expect(standingOf(partPaid, '2027-02-15')).toMatchObject({
    daysOverdue: 0,
    dueToday: 200_000,
    toCollect: 200_000,
  });
  expect(standingOf(partPaid, '2027-03-15')).toMatchObject({
    daysOverdue: 28,
    dueToday: 300_000,
    toCollect: 500_000,
  });
});

test('names the state of each instalment', () => {
  const states = (today: string) => allocate(usual, 400_000).map((row) => instalmentStateOf(row, today));
  expect(states('2027-03-01')).toEqual(['paid', 'part_paid', 'upcoming', 'upcoming']);
  expect(states('2027-04-15')).toEqual(['paid', 'overdue', 'due_today', 'upcoming']);
});

test('a payment is back-dated when it is over three days old', () => {
  expect(isBackDated('2027-01-12', '2027-01-15')).toBe(false);
  expect(isBackDated('2027-01-11', '2027-01-15')).toBe(true);
});

test('any payment is shared out whole, oldest instalment first', () => {
  fc.assert(
    fc.property(fc.nat(600_000), fc.nat(600_000), (earlier, amount) => {
      const shares = settlementsOf(allocate(usual, earlier), amount);
      expect(sum(shares.map(({ share }) => share))).toBe(amount);
      expect(shares.slice(0, -1).filter((row) => unpaidOf(row) > 0)).toEqual([]);
      expect(shares.filter(({ seq }) => seq * 300_000 <= earlier)).toEqual([]);
    }),
    { seed: 4, numRuns: 500 },
  );
});
