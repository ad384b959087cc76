import { toMajor } from '@lending/core';
import { stringify } from 'csv-stringify/sync';
import type { Cell, ColumnType, Sheet } from './sheet';

const FORMULA = /^[=+\-@\t\r＝＋－＠]/;
/** Figures that a spreadsheet would shorten, round or take for a date. Any others come through it unchanged. */
const MISREAD = /^(0\d+|\d{12,}|\d+(\.\d*)?e[+-]?\d+|\d+([.,:/-]\d+)+%?|\d+%)$/i;

/** CSV has no types, so an apostrophe marks the text that would not be read as text. */
function written(cell: Cell, type: ColumnType | undefined, currency: string): Cell {
  if (typeof cell === 'number') return type === 'money' ? toMajor(cell, currency) : cell;
  return cell && type === 'text' && (FORMULA.test(cell) || MISREAD.test(cell)) ? `'${cell}` : cell;
}

const OPTIONS = { record_delimiter: 'windows', quoted_match: /[\n\r;\t]/ } as const;

export async function* writeCsv({ headings, batches }: Sheet, currency: string): AsyncGenerator<string> {
  yield stringify([headings.map(({ title }) => written(title, 'text', currency))], { ...OPTIONS, bom: true });
  for await (const rows of batches) {
    yield stringify(
      rows.map((row) => row.map((cell, index) => written(cell, headings[index]?.type, currency))),
      OPTIONS,
    );
  }
}
