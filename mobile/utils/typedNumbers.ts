import type { Parsed } from '@lending/core';

export function parseWholeNumber(text: string): Parsed<number> {
  return /^\s*\d{1,9}\s*$/.test(text)
    ? { ok: true, value: Number(text) }
    : { ok: false, message: 'Enter a whole number, like 6' };
}

/** "5", "5%", "2.5" or "2,5" */
export function parseRate(text: string): Parsed<number> {
  const figure = /^\s*(\d+[.,]?\d*|[.,]\d+)\s*%?\s*$/.exec(text)?.[1];
  return figure
    ? { ok: true, value: Number(figure.replace(',', '.')) }
    : { ok: false, message: 'Enter a rate, like 5 or 2.5' };
}
