import { IMPORT_LIMITS } from '@lending/core';
import { readSheets } from '../../base/spreadsheets/read';
import { fileRefusal, findHeader, rowsOf, type Sheet, tooManyRows } from '../../base/spreadsheets/sheet';
import { ALL_COLUMNS, AMOUNTS, type Column, type Header, readHeader } from './columns';

export interface BookRow {
  /** As a spreadsheet shows it. */
  row: number;
  cells: Record<Column, string>;
  /** The row has values past the last column, as when a comma in an amount split it. */
  overflows: boolean;
}

/** A loan book as found in a file: its header, and the rows under it that are not blank. */
export interface Book {
  header: Header;
  rowCount: number;
  rows(): AsyncGenerator<BookRow[]>;
}

/** An unquoted 300,000 pushes the rest along, which shows even where the last column was empty. */
function overflows(values: string[], { places, width }: Header): boolean {
  if (values.length <= width) return false;
  const isSplit = (place = -1): boolean =>
    /(?<!\d)\d{1,3}$/.test(values[place] ?? '') && /^\d{3}(?:\.\d+)?$/.test(values[place + 1] ?? '');
  return values.slice(width).some((value) => value.trim()) || AMOUNTS.some((name) => isSplit(places[name]));
}

async function* loanRowsOf(sheet: Sheet, header: Header, headerRow: number): AsyncGenerator<BookRow[]> {
  for await (const batch of rowsOf(sheet)) {
    const rows: BookRow[] = [];
    for (const [row, values] of batch) {
      const cells = {} as BookRow['cells'];
      for (const column of ALL_COLUMNS) cells[column] = values[header.places[column] ?? -1]?.trim() ?? '';
      // A note or a stray key beside the table is no loan.
      if (row <= headerRow || !Object.values(cells).some(Boolean)) continue;
      rows.push({ row, cells, overflows: sheet.kind === 'csv' && overflows(values, header) });
    }
    yield rows;
  }
}

/** Reads the whole file before anything is stored, so a file that is refused leaves nothing behind. */
export async function openBook(bytes: Buffer, signal?: AbortSignal): Promise<Book> {
  const sheets = await readSheets(bytes, signal);
  const [found, ...others] = sheets.flatMap((sheet) => {
    const heading = findHeader(sheet, readHeader);
    return heading ? [{ sheet, ...heading }] : [];
  });
  if (!found) {
    throw fileRefusal(
      'This file has no row of column names such as Loan no, Full name and Phone. Start from the template.',
    );
  }
  if (others.length > 0)
    throw fileRefusal('Several sheets hold loans. Put them on one sheet, or in a file each.');

  const { sheet, header, headerRow } = found;
  const rows = (): AsyncGenerator<BookRow[]> => loanRowsOf(sheet, header, headerRow);
  let rowCount = 0;
  for await (const batch of rows()) {
    rowCount += batch.length;
    if (rowCount > IMPORT_LIMITS.rows) throw tooManyRows();
  }
  return { header, rowCount, rows };
}
