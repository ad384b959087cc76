import { type Day, dayField, type Parsed } from '@lending/core';

const MONTH_FIRST_COUNTRIES = ['US', 'PH', 'PR', 'GU', 'FM', 'MH', 'PW'];
const MONTHS = 'january february march april may june july august september october november december'.split(
  ' ',
);
// A time in UTC may fall on another local day, so only midnight, which stands for a plain date, is dropped.
const TIME = /[T ]\d{1,2}:\d\d(?::\d\d(?:\.\d+)?)?(?: ?[ap]m)?$|T00:00:00(?:\.0+)?Z$/i;
const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*,? /i;
const ALL_FIGURES = /^(\d{1,2})[/.-](\d{1,2})[/.-](?:\d{4}|\d\d)\b/;

export type DateOrder = 'day first' | 'month first';

export function dateOrderIn(country: string): DateOrder {
  return MONTH_FIRST_COUNTRIES.includes(country) ? 'month first' : 'day first';
}

/** For a date like 04/05/2026, the orders in which it gives different real months. */
export function possibleOrders(text: string): DateOrder[] {
  const [, first, second] = ALL_FIGURES.exec(text)?.map(Number) ?? [];
  if (!first || !second || first === second) return [];
  return [
    ...(second <= 12 ? (['day first'] as const) : []),
    ...(first <= 12 ? (['month first'] as const) : []),
  ];
}

/** A date like 26-10-02 could also have been written year first. */
export function hasUnclearYear(text: string): boolean {
  return /^\d\d[/.-]\d\d?[/.-]\d\d\b/.test(text);
}

function monthNumber(part: string): string {
  const named = part.length >= 3 ? MONTHS.findIndex((month) => month.startsWith(part.toLowerCase())) : -1;
  return named === -1 ? part : String(named + 1);
}

/** Every date in these files is past, so a two-digit year is the latest such year up to this one. */
function fullYear(year: string, today: Day): string {
  if (year.length !== 2) return year;
  return String(Number(today.slice(0, 2)) - (year > today.slice(2, 4) ? 1 : 0)) + year;
}

/** Reads 2026-01-31, 31/01/2026, 31.1.26, 31-Jan-2026, 31st January 2026 and Jan 31, 2026. */
export function readDate(text: string, order: DateOrder, today: Day): Parsed<Day> {
  const bare = text
    .replace(TIME, '')
    .replace(WEEKDAY, '')
    .replace(/(?<=\d)(?:st|nd|rd|th)\b/i, '');
  const [a = '', b = '', c = '', ...more] = bare.split(/[\s/.,-]+/).filter(Boolean);
  const monthFirst = /^\D/.test(a) || (order === 'month first' && /^\d/.test(b));
  const [year, month, date] = /^\d{4}$/.test(a) ? [a, b, c] : monthFirst ? [c, a, b] : [c, b, a];
  const day = `${fullYear(year, today)}-${monthNumber(month).padStart(2, '0')}-${date.padStart(2, '0')}`;
  if (more.length === 0 && dayField.safeParse(day).success) return { ok: true, value: day };
  if (/^\d{5}(\.\d+)?$/.test(text))
    return { ok: false, message: 'This is a number, not a date. Format the column as dates' };
  const reading = ALL_FIGURES.test(text) ? ` when read ${order}` : '';
  return { ok: false, message: `This is not a date${reading}. Write it like 31 Jan 2026` };
}
