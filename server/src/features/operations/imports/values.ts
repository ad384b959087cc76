import {
  foldText,
  type Frequency,
  type InterestMethod,
  keyOf,
  normalizePhone,
  type Parsed,
  phoneProblem,
} from '@lending/core';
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

export function checked<T>(parsed: Parsed<T>, schema: z.ZodType<T>): Parsed<T> {
  return parsed.ok ? bySchema(schema, parsed.value) : parsed;
}

/** Such as "N/A", "-" or "0000". Taken for a national ID, it would make one client of everyone who has it. */
export const isFiller = (text: string): boolean => FILLER.test(keyOf(text));

export function readPhone(text: string, country: string): Parsed<string> {
  const digits = readDigits(text);
  if (!digits.ok) return digits;
  const phone = normalizePhone(digits.value, country);
  if (!phone) return bad('This is not one full phone number');
  return phoneProblem(phone, country) ? bad('This is a landline. Give a mobile number') : good(phone);
}

export function readRate(text: string): Parsed<number> {
  const [, figure, sign] = /^(\d*[.,]?\d+)\s*(%)?$/.exec(text) ?? [];
  if (!figure) return bad('Write the rate like 5 or 2.5%');
  const rate = Number(figure.replace(',', '.'));
  if (sign || rate === 0 || rate > HIGHEST_FRACTION) return good(rate);
  const asFraction = Number((rate * 100).toPrecision(12));
  return bad(`This could mean ${asFraction}% or ${rate}%. Write it with a % sign`);
}

const UNITS = {
  day: /^d(?:ays?)?$/,
  week: /^w(?:eeks?|ks?)?$/,
  month: /^m(?:onths?|o|ths?)?$/,
  year: /^y(?:ears?|rs?)$/,
};

export interface Period {
  length: number;
  unit: keyof typeof UNITS;
}

/** `assumed` is the unit of a bare number, where there is one. */
export function readPeriod(text: string, assumed: string): Parsed<Period> {
  const [, length, word] = /^(\d+)(?:[.,]0{1,2})?\s*([a-z]*)$/.exec(foldText(text)) ?? [];
  const unit = (Object.keys(UNITS) as Period['unit'][]).find((own) => UNITS[own].test(word || assumed));
  return length && unit
    ? good({ length: Number(length), unit })
    : bad('Write a whole number with its unit, like 4 months, 12 weeks or 30 days');
}

const FREQUENCY_WORDS: [RegExp, Frequency][] = [
  [/^(?:daily|(?:every|per) day)$/, 'daily'],
  [/^(?:weekly|(?:every|per) week)$/, 'weekly'],
  [/^(?:fortnightly|bi-? ?weekly|every (?:2|two) weeks)$/, 'fortnightly'],
  [/^(?:monthly|(?:every|per) month)$/, 'monthly'],
];

export function readFrequency(text: string): Parsed<Frequency> {
  const [, frequency] = FREQUENCY_WORDS.find(([words]) => words.test(foldText(text))) ?? [];
  return frequency ? good(frequency) : bad('Write Daily, Weekly, Fortnightly or Monthly');
}

const METHOD_WORDS: [RegExp, InterestMethod][] = [
  [/interest[ _-]only/i, 'interest_only'],
  [/(?:equal|reducing)[ _]principal/i, 'reducing_principal'],
  [/reduc|declin|diminish|amorti/i, 'reducing_instalments'],
  [/flat/i, 'flat'],
];

/** The method that a cell or a heading names. */
export function methodIn(text: string): InterestMethod | undefined {
  return METHOD_WORDS.find(([words]) => words.test(text))?.[1];
}

export function readMethod(text: string): Parsed<InterestMethod> {
  const method = methodIn(text);
  return method ? good(method) : bad('Write Flat, Reducing, Equal principal or Interest only');
}

export function readProduct(text: string): Parsed<Row<'applications'>['product']> {
  const words = foldText(text).replace(/[_-]/g, ' ');
  if (['', 'cash loan', 'cash', 'loan'].includes(words)) return good('cash_loan');
  return ['credit sale', 'sale'].includes(words)
    ? good('credit_sale')
    : bad('Write Cash loan or Credit sale');
}
