import { addMonths, type Day, dayIn, foldText, type Organization, type Parsed } from '@lending/core';
import { bad, good, readAmount } from '../../base/spreadsheets/cells';
import { dateOrderIn, hasUnclearYear, readDate } from '../../base/spreadsheets/dates';

const WITH_ZONE = /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d(?::\d\d(?:\.\d+)?)? ?(?:Z|[+-]\d\d:?\d\d)$/;
const MONTHS_BEFORE_DOUBT = 36;

export function readDay(text: string, { country, timezone }: Organization, today: Day): Parsed<Day> {
  const instant = WITH_ZONE.test(text) ? new Date(text) : null;
  const order = dateOrderIn(country);
  const day = instant?.toJSON() ? good(dayIn(instant, timezone)) : readDate(text, order, today);
  if (!day.ok) return day;
  if (day.value > today) return bad(`This date is in the future when read ${order}`);
  const isDoubtful = hasUnclearYear(text) && day.value < addMonths(today, -MONTHS_BEFORE_DOUBT);
  return isDoubtful ? bad('The year is unclear. Write it like 31 Jan 2026') : day;
}

/** Negative for money out: "-500", "(500)", "500-" or "500 DR". Blank is 0. */
export function readSigned(text: string, currency: string): Parsed<number> {
  if (/^[-–]?$/.test(text)) return good(0);
  const figure = text.replace(/\/[-=]$/, '');
  const unsigned = figure.replace(/^([^\d.]*?)[-−–]|[-−]$|^\((.*)\)$|dr\.?$/i, '$1$2');
  const amount = readAmount(unsigned.replace(/^\+|cr\.?$/i, ''), currency);
  return amount.ok && unsigned !== figure ? good(-amount.value) : amount;
}

/** Null where the word says neither. */
export function isMoneyIn(direction: string): boolean | null {
  const word = foldText(direction).replace(/\.$/, '');
  if (/^(?:c|cr|credit|in|money in|paid in|incoming|received|\+)$/.test(word)) return true;
  return /^(?:d|dr|db|debit|out|money out|paid out|outgoing|sent|-)$/.test(word) ? false : null;
}

const NOT_THROUGH =
  /fail|declin|cancel|reject|expir|revers|refund|pending|progress|processing|initiated|time.?out|error|unsuccess|incomplete|\bnot\b/;
const THROUGH =
  /success|succeed|complete|^(?:ok|done|paid|posted|settled|cleared|confirmed|approved|processed)$/;

export function wentThrough(status: string): Parsed<boolean> {
  const words = foldText(status);
  if (NOT_THROUGH.test(words)) return good(false);
  return THROUGH.test(words)
    ? good(true)
    : bad('This does not say whether the money arrived. Write Completed or Failed');
}
