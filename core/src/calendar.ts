import moment from 'moment';

/** A calendar day in the organization's time zone, as `YYYY-MM-DD`. Days compare as strings. */
export type Day = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

function dayOfUtc(time: number): Day {
  return new Date(time).toISOString().slice(0, 10);
}

export function addDays(day: Day, days: number): Day {
  return dayOfUtc(Date.parse(day) + days * DAY_MS);
}

// A book has few distinct due dates, and working one out costs far more than looking it up.
const MAX_KNOWN_DAYS = 20_000;
const knownDays = new Map<string, Day>();

/** Clamped to the month's end: 31 January plus one month is 28 February. */
export function addMonths(day: Day, months: number): Day {
  const key = `${day}+${months}`;
  let later = knownDays.get(key);
  if (!later) {
    if (knownDays.size === MAX_KNOWN_DAYS) knownDays.clear();
    later = dayOfUtc(moment.utc(Date.parse(day)).add(months, 'months').valueOf());
    knownDays.set(key, later);
  }
  return later;
}

export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** `YYYY-MM` */
export function monthOf(day: Day): string {
  return day.slice(0, 7);
}

export function startOfMonth(day: Day): Day {
  return `${monthOf(day)}-01`;
}

export function endOfMonth(day: Day): Day {
  return addDays(addMonths(startOfMonth(day), 1), -1);
}

/** "6 Jan 2027" */
export function formatDay(day: Day): string {
  return moment.utc(Date.parse(day)).format('D MMM YYYY');
}

export function dayAtOffset(instant: Date, offsetMinutes: number): Day {
  return dayOfUtc(instant.getTime() + offsetMinutes * MINUTE_MS);
}

/** Each zone's last answer is kept for its minute, since asking takes far longer than all the rest. */
const zones = new Map<string, { format: Intl.DateTimeFormat; minute: number; offset: number }>();

/** Needs full time zone data, so the server calls this and tells the app the result. */
export function utcOffsetMinutes(instant: Date, timeZone: string): number {
  const minute = Math.floor(instant.getTime() / MINUTE_MS);
  const last = zones.get(timeZone);
  if (last?.minute === minute) return last.offset;
  const format = last?.format ?? new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'longOffset' });
  const [, sign, hours = '0', minutes = '0'] = /GMT([+-])(\d\d):(\d\d)/.exec(format.format(instant)) ?? [];
  const offset = (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
  zones.set(timeZone, { format, minute, offset });
  return offset;
}

export function dayIn(instant: Date, timeZone: string): Day {
  return dayAtOffset(instant, utcOffsetMinutes(instant, timeZone));
}

/** The instant at which a day begins in a time zone. */
export function startOfDayIn(day: Day, timeZone: string): Date {
  const midnightUtc = Date.parse(day);
  const shifted = (guess: Date): Date =>
    new Date(midnightUtc - utcOffsetMinutes(guess, timeZone) * MINUTE_MS);
  // The first guess may fall on the other side of a clock change.
  const [first, second] = [shifted(new Date(midnightUtc)), shifted(shifted(new Date(midnightUtc)))];
  return dayIn(second, timeZone) === day ? second : first;
}
