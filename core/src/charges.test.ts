import { expect, it } from 'vitest';
import { bandCharge, bandsAscend, closeBandGaps } from './charges';

const band = (from, to, flat, pct = 0) => ({ from, to, flat, pct });
const BANDS = [band(500, 2_500, 30), band(2_501, 5_000, 100), band(5_001, 1_000_000, 350, 0.5)];

it.each([
  [499, null],
  [500, 30],
  [2_500, 30],
  [2_501, 100],
  [5_099, 375],
  [5_100, 376],
  [1_000_001, null],
])('charges %i at %s', (amount, charge) => {
  expect(bandCharge(BANDS, amount)).toBe(charge);
});

it('rounds a charge up to the step', () => {
  expect([500, 2_501].map((amount) => bandCharge(BANDS, amount, 100))).toEqual([100, 100]);
});

it('puts the cents between two printed bands in the upper one, and leaves real gaps alone', () => {
  const bands = closeBandGaps(
    [band(1_00, 100_00, 0), band(101_00, 500_00, 5_00), band(600_00, 700_00, 9_00)],
    100,
  );
  expect([100_00, 100_50, 550_00].map((amount) => bandCharge(bands, amount))).toEqual([0, 5_00, null]);
});

it('tells overlapping and backward bands from good ones', () => {
  const tables = [BANDS, [band(1, 100, 0), band(100, 200, 5)], [band(9, 1, 0)]];
  expect(tables.map(bandsAscend)).toEqual([true, false, false]);
});
