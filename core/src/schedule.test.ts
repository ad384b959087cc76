import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addDays, daysBetween } from './calendar';
import { MAX_AMOUNT, percentOf, sum } from './money';
import { buildSchedule } from './schedule';

function scheduleOf(principal: number, monthlyRatePct: number, termMonths: number, from = '2027-01-15') {
  const schedule = buildSchedule({ principal, monthlyRatePct, termMonths }, from);
  return { amounts: schedule.map((row) => row.amountDue), dates: schedule.map((row) => row.dueDate) };
}

test('1,000,000 at 5% over 4 months is four instalments of 300,000', () => {
  expect(scheduleOf(1_000_000, 5, 4).amounts).toEqual([300_000, 300_000, 300_000, 300_000]);
});

test('instalments round down and the last takes the rest', () => {
  expect(scheduleOf(1_000_000, 2.8, 3).amounts).toEqual([361_333, 361_333, 361_334]);
});

test('an instalment of 0 is left out', () => {
  expect(scheduleOf(2, 0, 3)).toEqual({ amounts: [2], dates: ['2027-04-15'] });
});

describe("figures from Apache Fineract's and Frappe Lending's tests", () => {
  // Fineract rounds instalments to the nearest unit, so in the first two only its totals and dates apply.
  test('5,000 at 1% over 18 months', () => {
    const { amounts, dates } = scheduleOf(5_000, 1, 18, '2022-11-01');
    expect(sum(amounts)).toBe(5_900);
    expect(amounts).toEqual([...Array(17).fill(327), 341]);
    expect([dates[0], dates[17]]).toEqual(['2022-12-01', '2024-05-01']);
  });

  test('1,000 without interest over 6 months', () => {
    const { amounts, dates } = scheduleOf(1_000, 0, 6, '2023-09-01');
    expect(amounts).toEqual([166, 166, 166, 166, 166, 170]);
    expect(dates.at(-1)).toBe('2024-03-01');
  });

  test('1,000 at 1% over 3 months', () => {
    expect(scheduleOf(1_000, 1, 3, '2023-01-01')).toEqual({
      amounts: [343, 343, 344],
      dates: ['2023-02-01', '2023-03-01', '2023-04-01'],
    });
  });

  test('12,000 at 10% a year over 4 months', () => {
    expect(scheduleOf(12_000, 0.8333, 4, '2024-10-01')).toEqual({
      amounts: [3_100, 3_100, 3_100, 3_100],
      dates: ['2024-11-01', '2024-12-01', '2025-01-01', '2025-02-01'],
    });
  });

  test.each([
    ['2022-12-31', [31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31, 31, 29]],
    ['2022-12-28', Array(14).fill(28)],
  ])('due days from %s do not drift after February', (from, days) => {
    const { dates } = scheduleOf(14_000, 0, 14, from);
    expect(dates.map((date) => Number(date.slice(8)))).toEqual(days);
    expect(dates.at(-1)).toMatch(/^2024-02/);
  });
});

test('any schedule adds up to its total, in equal parts a month apart', () => {
  const terms = fc.record({
    principal: fc.integer({ min: 60, max: MAX_AMOUNT }),
    termMonths: fc.integer({ min: 1, max: 60 }),
    monthlyRatePct: fc.nat(300_000).map((tenThousandths) => tenThousandths / 10_000),
  });
  fc.assert(
    fc.property(terms, fc.nat(3_000), (loan, offset) => {
      const from = addDays('2024-01-01', offset);
      const { amounts, dates } = scheduleOf(loan.principal, loan.monthlyRatePct, loan.termMonths, from);
      expect(sum(amounts)).toBe(
        loan.principal + percentOf(loan.principal, loan.monthlyRatePct, loan.termMonths),
      );
      expect(amounts.every(Number.isSafeInteger)).toBe(true);
      expect(new Set(amounts.slice(0, -1)).size).toBeLessThanOrEqual(1);
      expect(Math.max(...amounts) - Math.min(...amounts)).toBeLessThan(loan.termMonths);
      const gaps = dates.map((date, index) => daysBetween(dates[index - 1] ?? from, date));
      expect(gaps.filter((gap) => gap < 28 || gap > 31)).toEqual([]);
    }),
    { seed: 3, numRuns: 300 },
  );
});
