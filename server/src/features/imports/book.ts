import { setImmediate as nextTurn } from 'node:timers/promises';
import { IMPORT_LIMITS } from '@lending/core';
import { fileTypeFromBuffer } from 'file-type';
import { ALL_COLUMNS, type Column, type Header, readHeader } from './columns';
import { readCsv } from './read-csv';
import { readWorkbook } from './read-workbook';
import { fileRefusal, type Rows, type Sheet, tooManyRows } from './sheet';

const MAX_TITLE_ROWS = 100;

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
  hasPercentCells: boolean;
  rowCount: number;
  rows(): AsyncGenerator<BookRow[]>;
}

async function readSheets(bytes: Buffer): Promise<Sheet[]> {
  const type = await fileTypeFromBuffer(bytes).catch(() => undefined);
  // Text can begin with the bytes that mark some other kind of file: a title's letters, or UTF-16's mark, which reads as MPEG.
  if (!type || type.mime === 'audio/mpeg' || !bytes.includes(0)) return [await readCsv(bytes)];
  if (type.ext === 'xlsx' || type.ext === 'xlsm') return readWorkbook(bytes);
  if (type.ext === 'cfb' || type.ext === 'ods') {
    throw fileRefusal('This kind of workbook cannot be read. Save it as .xlsx or CSV, with no password.');
  }
  throw fileRefusal(`This is a .${type.ext} file, not a spreadsheet. Choose a .csv or .xlsx file.`);
}

function findHeader({ batches }: Sheet): { header: Header; headerRow: number } | null {
  let row = 0;
  for (const batch of batches) {
    for (const cells of JSON.parse(batch) as Rows) {
      if (++row > MAX_TITLE_ROWS) return null;
      const header = readHeader(cells);
      if (header) return { header, headerRow: row };
    }
  }
  return null;
}

async function* rowsOf(
  { batches }: Sheet,
  { places, width }: Header,
  headerRow: number,
): AsyncGenerator<BookRow[]> {
  let row = 0;
  for (const batch of batches) {
    const rows: BookRow[] = [];
    for (const values of JSON.parse(batch) as Rows) {
      if (++row <= headerRow || !values.some((value) => value.trim())) continue;
      const cells = {} as BookRow['cells'];
      for (const column of ALL_COLUMNS) cells[column] = values[places[column] ?? -1]?.trim() ?? '';
      rows.push({ row, cells, overflows: values.slice(width).some((value) => value.trim()) });
    }
    yield rows;
    await nextTurn();
  }
}

/** Reads the whole file before anything is stored, so a file that is refused leaves nothing behind. */
export async function openBook(bytes: Buffer): Promise<Book> {
  const [found, ...others] = (await readSheets(bytes)).flatMap((sheet) => {
    const heading = findHeader(sheet);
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
  const rows = (): AsyncGenerator<BookRow[]> => rowsOf(sheet, header, headerRow);
  let rowCount = 0;
  for await (const batch of rows()) {
    rowCount += batch.length;
    if (rowCount > IMPORT_LIMITS.rows) throw tooManyRows();
  }
  return { header, hasPercentCells: sheet.hasPercentCells, rowCount, rows };
}
