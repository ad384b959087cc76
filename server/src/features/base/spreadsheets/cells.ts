import { parseAmount, type Parsed } from '@lending/core';

const SHORTENED = /^\d(?:[.,]\d+)?e\+\d+$/i;

export const good = <T>(value: T): Parsed<T> => ({ ok: true, value });
export const bad = (message: string): Parsed<never> => ({ ok: false, message });

/** A phone number, an ID or a loan number: digits that a spreadsheet may have treated as a quantity. */
export function readDigits(text: string): Parsed<string> {
  if (SHORTENED.test(text)) {
    return bad(
      'Excel shortened this long number and its digits are lost. Format the column as Text and enter it again',
    );
  }
  return good(text.replace(/^'|^="(.*)"$/, '$1').replace(/^(\d{6,})\.0$/, '$1'));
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
