import { fieldRefusal, IMPORT_LIMITS, type Refusal } from '@lending/core';

/** Each cell as text, blank rows included, so that a row's place is its number. */
export type Rows = string[][];

export interface Sheet {
  /** Batches of rows as JSON, which takes a fifth of the memory and is unpacked a batch at a time. */
  batches: string[];
  marks?: CellMarks;
}

/**
 * What the workbook reader leaves out, by `cellKey`. It gives a cell that shows 5% as 0.05, and one that
 * shows #REF!, or whose formula was saved without its result, as empty.
 */
export type CellMarks = Map<number, 'percent' | 'failed'>;

const MAX_COLUMNS = 2 ** 14;

/** "A1" counts as column 0 of row 1. */
export const cellKey = (row: number, place: number): number => row * MAX_COLUMNS + place;

export function fileRefusal(message: string): Refusal {
  return fieldRefusal('file', message);
}

export function tooManyRows(): Refusal {
  const limit = IMPORT_LIMITS.rows.toLocaleString('en');
  return fieldRefusal(
    'file',
    `This file has more than ${limit} rows. Split it into smaller files.`,
    'too_large',
  );
}

export function workbookTooLarge(): Refusal {
  const message = `This workbook unpacks to more than ${IMPORT_LIMITS.unpackedMb} MB. Save its loans as CSV, or split it.`;
  return fieldRefusal('file', message, 'too_large');
}

export const MAX_TITLE_ROWS = 100;
/** Room for titles and blank lines, which do not count against the limit. */
export const MAX_LINES = 3 * IMPORT_LIMITS.rows;
