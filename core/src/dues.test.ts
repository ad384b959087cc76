import fc from 'fast-check';
import { expect, test } from 'vitest';
import { allocate, unpaidOf } from './allocation';
import { standingOf } from './arrears';
import { addDays } from './calendar';
import { FREQUENCIES } from './due-dates';
import { afterPaying, packDues, standingAfterPaying, unpackDues } from './dues';
import { sum } from './money';
import { buildSchedule, INTEREST_METHODS } from './schedule';

const plain = ({ seq, dueDate, amountDue, amountPaid }) => ({ seq, dueDate, amountDue, amountPaid });
const LOAN = { principal: 1_000_000, termMonths: 4, monthlyRatePct: 5 };

test('whatever is owed comes back from its packed form', () => {
  const terms = fc.record({
    principal: fc.integer({ min: 1, max: 1e9 }),
    instalmentCount: fc.integer({ min: 1, max: 40 }),
    monthlyRatePct: fc.integer({ min: 0, max: 30 }),
    frequency: fc.constantFrom(...FREQUENCIES),
    method: fc.constantFrom(...INTEREST_METHODS),
    skipWeekdays: fc.subarray([1, 3, 6, 7]),
  });
  fc.assert(
    fc.property(terms, fc.nat(800), fc.nat(99), (loan, start, paidPct) => {
      const schedule = buildSchedule(loan, addDays('2027-01-01', start));
      const paid = Math.floor((sum(schedule.map(({ amountDue }) => amountDue)) * paidPct) / 100);
      const owed = allocate(schedule, paid).filter(unpaidOf).map(plain);
      const dues = packDues(owed[0].seq, owed);
      expect(unpackDues(dues, owed[0].dueDate, sum(owed.map(unpaidOf)))).toEqual(owed);
    }),
    { numRuns: 500 },
  );
});

test('regular loans pack into a few numbers', () => {
  expect(packDues(1, buildSchedule(LOAN, '2027-01-31'))).toEqual([1, 31, [[300_000, 4]]]);
  const daily = { principal: 300_001, instalmentCount: 100, frequency: 'daily', skipWeekdays: [7] } as const;
  expect(packDues(1, buildSchedule(daily, '2027-01-10'))).toEqual([1, [1, 1, 1, 1, 1, 2], [[3000, 99], 1]]);
});

test('a payment goes to what has fallen due, then to penalties, and then ahead', () => {
  const owed = { instalments: allocate(buildSchedule(LOAN, '2027-01-15'), 0), penaltiesDue: 10_000 };
  const today = '2027-02-20';
  for (const [amount, paid, penaltiesDue] of [
    [100_000, 100_000, 10_000],
    [305_000, 300_000, 5_000],
    [350_000, 340_000, 0],
  ]) {
    const after = afterPaying(owed, amount, today);
    expect(after).toEqual({ instalments: allocate(owed.instalments, paid), penaltiesDue });
    expect(
      standingAfterPaying({ ...standingOf(owed.instalments, today), penaltiesDue: 10_000 }, amount),
    ).toEqual({
      ...standingOf(after.instalments, today, after.penaltiesDue),
      penaltiesDue: after.penaltiesDue,
    });
  }
});
