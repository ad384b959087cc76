import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatAmount, formatMoney, MAX_AMOUNT, parseAmount, percentOf, sharePct, toMajor } from './money';

test.each([
  ['1,000,000', 'UGX', 1_000_000],
  ['1 000 000', 'UGX', 1_000_000],
  ['1\u00a0000\u202f000', 'UGX', 1_000_000],
  [' ugx 5,000 ', 'UGX', 5_000],
  ['5000/=', 'UGX', 5_000],
  ['5000.00', 'UGX', 5_000],
  ['1,234.5', 'KES', 123_450],
  ['.5', 'KES', 50],
  ['19.99', 'KES', 1_999],
  ['1.005', 'KWD', 1_005],
])('reads %j in %s as %i', (text, currency, value) => {
  expect(parseAmount(text, currency)).toEqual({ ok: true, value });
});

test.each([
  ['', 'UGX', 'Enter an amount'],
  ['-500', 'UGX', 'Write the amount like 1,250'],
  ['1e6', 'UGX', 'Write the amount like 1,250'],
  ['12,50', 'KES', 'Write the amount like 1,250.00'],
  ['500.5', 'UGX', 'UGX has no decimal places'],
  ['1000.505', 'KES', 'KES has only 2 decimal places'],
  ['300.000', 'UGX', 'could be thousands or decimals'],
  ['1,000,000,000,001', 'UGX', 'The largest amount'],
])('refuses %j in %s', (text, currency, message) => {
  expect(parseAmount(text, currency)).toEqual({ ok: false, message: expect.stringContaining(message) });
});

test('writes amounts with the decimals of their currency', () => {
  expect(formatMoney(1_200_000, 'UGX')).toBe('UGX 1,200,000');
  expect(formatMoney(-123_405, 'KES')).toBe('KES -1,234.05');
  expect(toMajor(5, 'KWD')).toBe('0.005');
});

test('reads back every amount that it writes', () => {
  const amounts = fc.integer({ min: 0, max: MAX_AMOUNT });
  fc.assert(
    fc.property(amounts, fc.constantFrom('UGX', 'KES', 'KWD'), (value, currency) => {
      for (const write of [formatMoney, formatAmount, toMajor]) {
        expect(parseAmount(write(value, currency), currency)).toEqual({ ok: true, value });
      }
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('takes percentages exactly, and rounds half up once', () => {
  expect(percentOf(1_000, 1.15)).toBe(12);
  expect(percentOf(1_000, 1.1499)).toBe(11);
  expect(percentOf(10, 4, 3)).toBe(1);
  expect(percentOf(999_999_999_999, 29.9999, 60)).toBe(17_999_939_999_982);
});

test('has no share of nothing', () => {
  expect(sharePct(1, 3)).toBe(33.33);
  expect(sharePct(0, 0)).toBeNull();
});
