import { periodsOf } from './periods';

const days = [
  { day: '2027-01-01', disbursed: 100, collected: 0 },
  { day: '2027-01-07', disbursed: 0, collected: 30 },
  { day: '2027-01-31', disbursed: 5, collected: -2 },
];

test('a month is drawn by weeks, with quiet weeks at zero', () => {
  const periods = periodsOf({ from: '2027-01-01', to: '2027-01-31', days });
  expect(periods.map(({ disbursed, collected }) => [disbursed, collected])).toEqual([
    [100, 30],
    [0, 0],
    [0, 0],
    [0, 0],
    [5, -2],
  ]);
  expect(periods[4].longLabel).toBe('29 Jan to 31 Jan 2027');
});

test('a long range is drawn by calendar months', () => {
  const periods = periodsOf({ from: '2026-11-20', to: '2027-03-02', days });
  expect(periods.map(({ label, disbursed }) => `${label} ${disbursed}`)).toEqual([
    'Nov 0',
    'Dec 0',
    'Jan 105',
    'Feb 0',
    'Mar 0',
  ]);
});
