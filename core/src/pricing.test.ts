import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addDays, daysBetween } from './calendar';
import { FREQUENCIES, weekdayOf } from './due-dates';
import { MAX_AMOUNT, sum } from './money';
import { priceLoan } from './pricing';
import { buildSchedule, INTEREST_METHODS } from './schedule';

const START = '2027-03-10';
const times = (count, amount) => Array(count).fill(amount);
const DAILY = { principal: 300_000, frequency: 'daily', termRatePct: 20, instalmentCount: 30 };
const REDUCING = { principal: 1_200_000, monthlyRatePct: 1, instalmentCount: 12 };
const USUAL = { principal: 1_000_000, monthlyRatePct: 5, termMonths: 4 };

test.each([
  ['daily', DAILY, times(30, 12_000), 60_000, '2027-04-09'],
  [
    'daily without Sundays, rounded',
    { ...DAILY, instalmentCount: 26, skipWeekdays: [7], roundTo: 500 },
    [...times(25, 14_000), 10_000],
    60_000,
    '2027-04-09',
  ],
  [
    'weekly',
    { principal: 520_000, frequency: 'weekly', monthlyRatePct: 2.5, instalmentCount: 13 },
    times(13, 43_000),
    39_000,
    '2027-06-09',
  ],
  [
    'fortnightly',
    { principal: 260_000, frequency: 'fortnightly', monthlyRatePct: 5, instalmentCount: 4 },
    times(4, 71_000),
    24_000,
    '2027-05-05',
  ],
  [
    'equal instalments',
    { ...REDUCING, method: 'reducing_instalments' },
    [...times(11, 106_619), 106_614],
    79_423,
    '2028-03-10',
  ],
  [
    'equal principal',
    { ...REDUCING, method: 'reducing_principal' },
    times(12, 0).map((_, index) => 112_000 - 1_000 * index),
    78_000,
    '2028-03-10',
  ],
  [
    'interest only',
    { principal: 1_000_000, method: 'interest_only', monthlyRatePct: 2.5, instalmentCount: 3 },
    [25_000, 25_000, 1_025_000],
    75_000,
    '2027-06-10',
  ],
  [
    'a typed instalment',
    { principal: 45_000, instalmentAmount: 4_750, instalmentCount: 12 },
    times(12, 4_750),
    12_000,
    '2028-03-10',
  ],
  [
    'rounding that ends it early',
    { ...USUAL, roundTo: 500_000 },
    [500_000, 500_000, 200_000],
    200_000,
    '2027-06-10',
  ],
  [
    'skipped days that bear interest',
    { principal: 365_000, frequency: 'daily', monthlyRatePct: 10, skipWeekdays: [6, 7], instalmentCount: 3 },
    [123_666, 123_666, 123_668],
    6_000,
    '2027-03-15',
  ],
  [
    'a first payment after three days',
    { ...USUAL, principal: 310_000, firstDueOn: '2027-03-13' },
    times(4, 89_500),
    48_000,
    '2027-06-13',
  ],
])('%s', (_, terms, amounts, interest, lastDueOn) => {
  const price = priceLoan(terms, START);
  expect(price.instalments.map((row) => row.amountDue)).toEqual(amounts);
  expect(price.interest).toBe(interest);
  expect(price.instalments.at(-1).dueDate).toBe(lastDueOn);
});

test('the yearly rate counts the fee, and is the stated rate for a reducing loan without one', () => {
  expect(priceLoan(USUAL, START)).toMatchObject({ yearlyRatePct: 92.6, totalCost: 200_000, termMonths: 4 });
  expect(priceLoan({ ...REDUCING, method: 'reducing_instalments' }, START).yearlyRatePct).toBe(12);
  expect(priceLoan({ ...USUAL, monthlyRatePct: 0 }, START).yearlyRatePct).toBe(0);
  const oneMonth = { principal: 1_000_000, monthlyRatePct: 8, termMonths: 1, fee: { pct: 9, flat: 10_000 } };
  expect(priceLoan(oneMonth, START)).toMatchObject({ fee: 100_000, totalCost: 180_000, yearlyRatePct: 240 });
});

test.each([
  ['instalmentCount', { ...DAILY, instalmentCount: 1_700, skipWeekdays: [7] }],
  ['instalmentCount', { ...DAILY, instalmentCount: 1e9 }],
  [
    'instalmentCount',
    { ...REDUCING, method: 'reducing_instalments', monthlyRatePct: 30, instalmentCount: 60 },
  ],
  ['principal', { ...USUAL, fee: { pct: 50, flat: 500_000 } }],
  ['instalmentAmount', { principal: 45_000, instalmentAmount: 3_000, instalmentCount: 12 }],
  ['instalmentAmount', { principal: 45_000, instalmentAmount: 47_500, instalmentCount: 12 }],
  ['termRatePct', { ...DAILY, instalmentCount: 14 }],
  ['firstDueOn', { ...USUAL, firstDueOn: START }],
  ['firstDueOn', { ...DAILY, skipWeekdays: [7], firstDueOn: '2027-03-14' }],
])('terms that cannot work are refused on %s', (field, terms) => {
  expect(priceLoan(terms, START)).toMatchObject({ ok: false, field });
});

test("a lender's highest rate holds for a rate by the month and for the term", () => {
  expect(priceLoan(USUAL, START, 2.8)).toMatchObject({ ok: false, field: 'monthlyRatePct' });
  expect(priceLoan({ ...USUAL, termRatePct: 11.2 }, START, 2.8)).toMatchObject({
    monthlyRatePct: 2.8,
    ok: true,
  });
  expect(priceLoan({ ...USUAL, termRatePct: 11.21 }, START, 2.8)).toMatchObject({
    ok: false,
    field: 'termRatePct',
  });
});

describe("schedules in Apache Fineract's tests, as number/due date/principal/interest", () => {
  test.each([
    [
      'CLIT-annuity',
      {
        method: 'reducing_instalments',
        frequency: 'monthly',
        monthlyRatePct: 2,
        instalmentCount: 4,
        principal: 1200000,
      },
      '2011-09-20',
      `1/2011-10-20/291149/24000 2/2011-11-20/296972/18177 3/2011-12-20/302911/12238
      4/2012-01-20/308968/6179`,
    ],
    [
      'C3154',
      {
        method: 'reducing_instalments',
        frequency: 'monthly',
        monthlyRatePct: 1,
        instalmentCount: 6,
        principal: 10000,
      },
      '2024-01-01',
      `1/2024-02-01/1625/100 2/2024-03-01/1641/84 3/2024-04-01/1658/67 4/2024-05-01/1674/51
      5/2024-06-01/1691/34 6/2024-07-01/1711/17`,
    ],
    [
      'C3615',
      {
        method: 'reducing_instalments',
        frequency: 'monthly',
        monthlyRatePct: 3,
        instalmentCount: 24,
        principal: 100100,
      },
      '2025-04-10',
      `1/2025-05-10/2908/3003 2/2025-06-10/2995/2916 3/2025-07-10/3085/2826 4/2025-08-10/3178/2733
      5/2025-09-10/3273/2638 6/2025-10-10/3371/2540 7/2025-11-10/3472/2439 8/2025-12-10/3576/2335
      9/2026-01-10/3684/2227 10/2026-02-10/3794/2117 11/2026-03-10/3908/2003 12/2026-04-10/4025/1886
      13/2026-05-10/4146/1765 14/2026-06-10/4270/1641 15/2026-07-10/4399/1512 16/2026-08-10/4531/1380
      17/2026-09-10/4666/1245 18/2026-10-10/4806/1105 19/2026-11-10/4951/960 20/2026-12-10/5099/812
      21/2027-01-10/5252/659 22/2027-02-10/5410/501 23/2027-03-10/5572/339 24/2027-04-10/5729/172`,
    ],
    [
      'C3219',
      {
        method: 'reducing_instalments',
        frequency: 'monthly',
        monthlyRatePct: 1,
        instalmentCount: 6,
        principal: 15000,
      },
      '2024-01-05',
      `1/2024-02-05/2438/150 2/2024-03-05/2462/126 3/2024-04-05/2487/101 4/2024-05-05/2512/76
      5/2024-06-05/2537/51 6/2024-07-05/2564/26`,
    ],
    [
      'CLIT-equal-principal',
      {
        method: 'reducing_principal',
        frequency: 'monthly',
        monthlyRatePct: 2,
        instalmentCount: 24,
        principal: 100000,
      },
      '2014-06-02',
      `1/2014-07-02/4167/2000 2/2014-08-02/4167/1917 3/2014-09-02/4167/1833 4/2014-10-02/4167/1750
      5/2014-11-02/4167/1667 6/2014-12-02/4167/1583 10/2015-04-02/4167/1250 20/2016-02-02/4167/417
      24/2016-06-02/4159/83`,
    ],
    [
      'C132468',
      {
        method: 'interest_only',
        frequency: 'monthly',
        monthlyRatePct: 2.5,
        instalmentCount: 8,
        principal: 10000,
      },
      '2024-01-01',
      `1/2024-02-01/0/250 2/2024-03-01/0/250 3/2024-04-01/0/250 4/2024-05-01/0/250 5/2024-06-01/0/250
      6/2024-07-01/0/250 7/2024-08-01/0/250 8/2024-09-01/10000/250`,
    ],
    [
      'C3830',
      { method: 'flat', frequency: 'monthly', monthlyRatePct: 1, instalmentCount: 3, principal: 100000 },
      '2024-06-01',
      `1/2024-07-01/33333/1000 2/2024-08-01/33333/1000 3/2024-09-01/33334/1000`,
    ],
    [
      'C2808',
      { method: 'flat', frequency: 'monthly', monthlyRatePct: 1, instalmentCount: 4, principal: 400000 },
      '2023-07-01',
      `1/2023-08-01/100000/4000 2/2023-09-01/100000/4000 3/2023-10-01/100000/4000 4/2023-11-01/100000/4000`,
    ],
    [
      'C3834',
      { method: 'flat', frequency: 'monthly', monthlyRatePct: 1, instalmentCount: 3, principal: 75000 },
      '2024-06-01',
      `1/2024-07-01/25000/750 2/2024-08-01/25000/750 3/2024-09-01/25000/750`,
    ],
    [
      'C2705',
      { method: 'flat', frequency: 'monthly', monthlyRatePct: 1, instalmentCount: 1, principal: 100000 },
      '2023-01-01',
      `1/2023-02-01/100000/1000`,
    ],
    [
      'EMI-annuity-weekly',
      {
        method: 'reducing_instalments',
        frequency: 'weekly',
        monthlyRatePct: 0.7902,
        instalmentCount: 6,
        principal: 10000,
      },
      '2024-01-01',
      `1/2024-01-08/1659/18 2/2024-01-15/1662/15 3/2024-01-22/1665/12 4/2024-01-29/1668/9
      5/2024-02-05/1671/6 6/2024-02-12/1675/3`,
    ],
    [
      'C3211',
      {
        method: 'reducing_instalments',
        frequency: 'monthly',
        monthlyRatePct: 0.5833,
        instalmentCount: 6,
        principal: 10000,
      },
      '2024-01-01',
      `1/2024-02-01/1643/58 2/2024-03-01/1652/49 3/2024-04-01/1662/39 4/2024-05-01/1672/29
      5/2024-06-01/1681/20 6/2024-07-01/1690/10`,
    ],
  ])('%s', (_, terms, from, published) => {
    const ours = buildSchedule(terms, from).map((row) =>
      [row.seq, row.dueDate, row.principalDue, row.interestDue].join('/'),
    );
    expect(ours).toHaveLength(terms.instalmentCount);
    expect(ours).toEqual(expect.arrayContaining(published.split(/\s+/)));
  });
});

test('any terms that work give parts that add up, none negative, on rising days that are not skipped', () => {
  const maybe = (arbitrary) => fc.option(arbitrary, { freq: 2 });
  const loans = fc.record({
    principal: fc.oneof(fc.integer({ min: 1, max: 500 }), fc.integer({ min: 1, max: MAX_AMOUNT })),
    instalmentCount: fc.oneof(fc.integer({ min: 1, max: 50 }), fc.integer({ min: 1, max: 730 })),
    frequency: fc.constantFrom(...FREQUENCIES),
    method: fc.constantFrom(...INTEREST_METHODS),
    monthlyRatePct: fc.nat(300_000).map((tenThousandths) => tenThousandths / 10_000),
    skipWeekdays: fc.subarray([1, 3, 5, 6, 7]),
    roundTo: maybe(fc.constantFrom(50, 500, 100_000)),
    firstDueOn: maybe(fc.integer({ min: 1, max: 90 }).map((days) => addDays(START, days))),
  });
  fc.assert(
    fc.property(loans, (terms) => {
      const { ok, instalments, totalDue } = priceLoan(terms, START);
      fc.pre(ok);
      expect(sum(instalments.map((row) => row.principalDue))).toBe(terms.principal);
      expect(Number.isSafeInteger(totalDue)).toBe(true);
      const faulty = instalments.filter(
        ({ seq, dueDate, amountDue, principalDue, interestDue }, index) =>
          seq !== index + 1 ||
          Math.min(principalDue, interestDue, amountDue - 1) < 0 ||
          principalDue + interestDue !== amountDue ||
          daysBetween(instalments[index - 1]?.dueDate ?? START, dueDate) < 1 ||
          (terms.frequency === 'daily' && terms.skipWeekdays.includes(weekdayOf(dueDate))),
      );
      expect(faulty).toEqual([]);
    }),
    { seed: 16, numRuns: 600 },
  );
});
