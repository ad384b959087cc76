import { foldText, keyOf, normalizePhone, parseAmount, type Parsed, phoneProblem } from '@lending/core';
import type { z } from 'zod';
import type { Row } from '../../../db/tables';

/** As a fraction this would be 30% a month, the highest rate there is. */
const HIGHEST_FRACTION = 0.3;
const SHORTENED = /^\d(?:[.,]\d+)?e\+\d+$/i;
const FILLER = /^(?:0*|x+|na|no|none|nil|null|noid|unknown|missing|lost|pending|tb[acd]|not[a-z]+)$/i;

export const good = <T>(value: T): Parsed<T> => ({ ok: true, value });
export const bad = (message: string): Parsed<never> => ({ ok: false, message });

export function bySchema<T>(schema: z.ZodType<T>, value: unknown): Parsed<T> {
  const { data, error } = schema.safeParse(value);
  return error ? bad(error.issues[0]?.message ?? 'Check this') : good(data);
}

/** A phone number, an ID or a loan number: digits that a spreadsheet may have treated as a quantity. */
export function readDigits(text: string): Parsed<string> {
  if (SHORTENED.test(text)) {
    return bad(
      'Excel shortened this long number and its digits are lost. Format the column as Text and enter it again',
    );
  }
  return good(text.replace(/^'|^="(.*)"$/, '$1').replace(/^(\d{6,})\.0$/, '$1'));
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

/** Also reads the forms of other spreadsheets where they can mean one thing only: "1.000.000", "1000,50", "Shs 500", "-". */
export function readAmount(text: string, currency: string): Parsed<number> {
  // A shilling's sign starts with the same letter as its code, so KSh is not taken for UGX.
  const ownSign = new RegExp(`(?:${currency}|${currency[0]}?SHS?)\\.?`);
  const bare = text.toUpperCase().replace(ownSign, '').trim();
  if (SHORTENED.test(bare))
    return bad('Excel shortened this amount. Format the column as Number and save again');
  if (bare === '-' || bare === '–') return good(0);
  const decimalComma = /^(?:\d+|\d{1,3}(?:[.\s]\d{3})+),\d\d?$|^\d{1,3}(?:\.\d{3}){2,}$/.test(bare);
  return parseAmount(decimalComma ? bare.replaceAll('.', '').replace(',', '.') : bare, currency);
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
