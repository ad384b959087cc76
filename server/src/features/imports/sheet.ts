import { fieldRefusal, IMPORT_LIMITS, type Refusal } from '@lending/core';

/** Each cell as text, blank rows included, so that a row's place is its number. */
export type Rows = string[][];

export interface Sheet {
  /** Batches of rows as JSON, which takes a fifth of the memory and is unpacked a batch at a time. */
  batches: string[];
  /** A workbook's cell that shows 5% holds 0.05. */
  hasPercentCells: boolean;
  /** The cells of a workbook that read as empty because their formula has no result. */
  failedCells?: Set<string>;
}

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

/** Room for titles and blank lines, which do not count against the limit. */
export const MAX_LINES = 3 * IMPORT_LIMITS.rows;
