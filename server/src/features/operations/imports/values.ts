import { foldText, keyOf, normalizePhone, type Parsed, phoneProblem } from '@lending/core';
import type { z } from 'zod';
import type { Row } from '../../../db/tables';
import { bad, good, readDigits } from '../../base/spreadsheets/cells';

/** As a fraction this would be 30% a month, the highest rate there is. */
const HIGHEST_FRACTION = 0.3;
const FILLER = /^(?:0*|x+|na|no|none|nil|null|noid|unknown|missing|lost|pending|tb[acd]|not[a-z]+)$/i;

export function bySchema<T>(schema: z.ZodType<T>, value: unknown): Parsed<T> {
  const { data, error } = schema.safeParse(value);
  return error ? bad(error.issues[0]?.message ?? 'Check this') : good(data);
}

/** A filler such as "N/A" or "0000" would make one client of everyone who has it. */
export function readNationalId(text: string): Parsed<string> {
  return FILLER.test(keyOf(text)) ? bad('This is not a national ID') : readDigits(text);
}

export function readPhone(text: string, country: string): Parsed<string> {
  const digits = readDigits(text);
  if (!digits.ok) return digits;
  const phone = normalizePhone(digits.value, country);
  if (!phone) return bad('This is not one full phone number');
  return phoneProblem(phone, country) ? bad('This is a landline. Give a mobile number') : good(phone);
}

export function readRate(text: string): Parsed<number> {
  const [, figure, sign] = /^(\d*[.,]?\d+)\s*(%)?$/.exec(text) ?? [];
  if (!figure) return bad('Write the monthly rate like 5 or 2.5%');
  const rate = Number(figure.replace(',', '.'));
  if (sign || rate === 0 || rate > HIGHEST_FRACTION) return good(rate);
  const asFraction = Number((rate * 100).toPrecision(12));
  return bad(`This could mean ${asFraction}% or ${rate}%. Write it with a % sign`);
}

export function readMonths(text: string): Parsed<number> {
  const months = /^(\d+)(?:[.,]0+)?\s*(?:months?|mo|m)?$/i.exec(text)?.[1];
  return months ? good(Number(months)) : bad('Write a whole number of months');
}

export function readProduct(text: string): Parsed<Row<'applications'>['product']> {
  const words = foldText(text).replace(/[_-]/g, ' ');
  if (['', 'cash loan', 'cash', 'loan'].includes(words)) return good('cash_loan');
  return ['credit sale', 'sale'].includes(words)
    ? good('credit_sale')
    : bad('Write Cash loan or Credit sale');
}
