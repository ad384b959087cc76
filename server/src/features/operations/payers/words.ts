import { keyOf, normalizePhone } from '@lending/core';

/** Something in a line that could name a client. */
export interface Word {
  /** To compare with account, loan and member numbers, and national IDs. */
  key: string;
  phone: string | null;
  /** Tried only where the whole word names nobody: the A10002 in "PAY/A10002/JOHN". */
  parts: Word[];
}

const SHORTEST_IN_A_SENTENCE = 5;
/** A shorter run of digits inside a longer code is too often someone's number by chance. */
const SHORTEST_DIGITS_IN_A_CODE = 7;
const LONGEST_TEXT = 500;
const MASKED = /\d[*•x]{2,}|[*•x]{2,}\d|\d\*\d/i;
/** Without their punctuation, these would read as somebody's number. */
const NOT_NUMBERS =
  /(?<![\w/-])(?:\d{1,2}[/.-]\d{1,2}[/.-]\d{2,4}|\d{4}[/.-]\d\d[/.-]\d\d|\d{1,2}:\d\d(?::\d\d)?|\d{1,3}(?:,\d{3})+(?:\.\d\d)?|\d+\.\d\d|\d+\/[=-]|(?:[ukt]?shs?|ugx|kes|tzs)\.? ?[\d,.]+)(?![\w/-])/gi;
const SPACED_PHONE = /\+?\b\d{3,4}(?: \d{3,6}){1,3}\b/g;
const SPACED_ACCOUNT_NO = /\b(a) (?=\d{5,9}\b)/gi;

export const isMasked = (text: string): boolean => MASKED.test(text);

export function phoneOf(text: string, country: string): string | null {
  return /^[+(]*\d[\d ()-]{7,17}\d$/.test(text) ? normalizePhone(text, country) : null;
}

/** The whole of a cell, however short. */
export function wholeWord(text: string, country: string): Word {
  return { key: isMasked(text) ? '' : keyOf(text), phone: phoneOf(text, country), parts: [] };
}

/** The words and numbers of a sentence that are long enough to count. */
export function wordsIn(text: string, country: string): Word[] {
  const plain = text.slice(0, LONGEST_TEXT).replace(NOT_NUMBERS, ',').replace(SPACED_ACCOUNT_NO, '$1');
  const phones = (plain.match(SPACED_PHONE) ?? []).flatMap((spaced): Word[] => {
    const phone = phoneOf(spaced, country);
    return phone ? [{ key: '', phone, parts: [] }] : [];
  });
  const counts = ({ key }: Word): boolean => key.length >= SHORTEST_IN_A_SENTENCE && /\d/.test(key);
  const words = plain
    .split(/[\s:;,()[\]#=|]+/)
    .filter((word) => /\d/.test(word))
    .map((word) => {
      const pieces = word.split(/[/._-]+/);
      const parts = (pieces.length > 1 ? pieces : [])
        .filter((piece) => /\D/.test(piece) || piece.length >= SHORTEST_DIGITS_IN_A_CODE)
        .map((piece) => wholeWord(piece, country));
      return { ...wholeWord(word, country), parts: parts.filter(counts) };
    });
  return [...phones, ...words.filter(counts)];
}

/** The payer's number, where it is shown whole: "FRI:256772123456/MSISDN". */
export function payerPhoneIn(payer: string, country: string): string | null {
  // Most are a bare number, which need not be read a second time as a sentence.
  if (/^\+?\d+$/.test(payer)) return phoneOf(payer, country);
  const words = [wholeWord(payer, country), ...wordsIn(payer, country)];
  const phones = new Set(words.flatMap((word) => [word, ...word.parts]).flatMap(({ phone }) => phone ?? []));
  return phones.size === 1 ? ([...phones][0] ?? null) : null;
}
