import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, addMonths, dayIn, daysBetween, endOfMonth } from './calendar';

test.each([
  ['2027-01-31T20:59:59Z', 'Africa/Kampala', '2027-01-31'],
  ['2027-01-31T21:30:00Z', 'Africa/Kampala', '2027-02-01'],
  ['2027-01-31T18:15:00Z', 'Asia/Kathmandu', '2027-02-01'],
  ['2027-02-01T04:59:00Z', 'America/Lima', '2027-01-31'],
  ['2027-01-31T23:59:00Z', 'Africa/Accra', '2027-01-31'],
  ['2027-06-30T23:30:00Z', 'Europe/London', '2027-07-01'],
])('%s in %s falls on %s', (instant, zone, day) => {
  expect(dayIn(new Date(instant), zone)).toBe(day);
});

test("clamps to a month's end, in leap years too", () => {
  expect(addMonths('2027-01-31', 1)).toBe('2027-02-28');
  expect(addMonths('2028-02-29', 12)).toBe('2029-02-28');
  expect(endOfMonth('2028-02-10')).toBe('2028-02-29');
});

test('counts the days that were added', () => {
  fc.assert(
    fc.property(fc.nat(20_000), fc.integer({ min: -4_000, max: 4_000 }), (offset, days) => {
      const day = addDays('2000-01-01', offset);
      expect(daysBetween(day, addDays(day, days))).toBe(days);
    }),
    { seed: 2 },
  );
});
