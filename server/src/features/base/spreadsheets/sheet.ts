import { setImmediate as nextTurn } from 'node:timers/promises';
import { fieldRefusal, IMPORT_LIMITS, type Refusal } from '@lending/core';

/** The number that a spreadsheet shows beside the row, and each cell as text. */
export type SheetRow = [row: number, cells: string[]];

/** The rows that are not blank. */
export interface Sheet {
  kind: 'csv' | 'workbook';
  /** Batches of rows as JSON, which takes a fifth of the memory and is unpacked a batch at a time. */
  batches: string[];
}

export const MAX_TITLE_ROWS = 100;
export const MAX_FILLED_ROWS = IMPORT_LIMITS.rows + MAX_TITLE_ROWS;

export const isFilled = (cells: string[]): boolean => cells.some((cell) => cell.trim());

/** Other requests are served between batches. */
export async function* rowsOf({ batches }: Sheet): AsyncGenerator<SheetRow[]> {
  for (const batch of batches) {
    yield JSON.parse(batch) as SheetRow[];
    await nextTurn();
  }
}

/** The rows among which the column names may be. */
export function topRowsOf({ batches }: Sheet): SheetRow[] {
  const top: SheetRow[] = [];
  for (const batch of batches) {
    for (const row of JSON.parse(batch) as SheetRow[]) {
      if (row[0] > MAX_TITLE_ROWS) return top;
      top.push(row);
    }
  }
  return top;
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
  const message = `This workbook unpacks to more than ${IMPORT_LIMITS.unpackedMb} MB. Save it as CSV, or split it.`;
  return fieldRefusal('file', message, 'too_large');
}
