import { setImmediate as nextTurn } from 'node:timers/promises';
import { IMPORT_LIMITS } from '@lending/core';
import { fileTypeFromBuffer } from 'file-type';
import { ALL_COLUMNS, AMOUNTS, type Column, type Header, readHeader } from './columns';
import { readCsv } from './read-csv';
import { readWorkbook } from './read-workbook';
import { cellKey, fileRefusal, MAX_TITLE_ROWS, type Rows, type Sheet, tooManyRows } from './sheet';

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

async function readSheets(bytes: Buffer): Promise<Sheet[]> {
  const type = await fileTypeFromBuffer(bytes).catch(() => undefined);
  // Text can begin with the bytes that mark some other kind of file: a title's letters, or UTF-16's mark, which reads as MPEG.
  if (!type || type.mime === 'audio/mpeg' || !bytes.includes(0)) return [await readCsv(bytes)];
  // The detector gives up on a large workbook from LibreOffice, and calls it a plain archive.
  const isLargeWorkbook = type.ext === 'zip' && bytes.includes('xl/workbook.xml');
  if (type.ext === 'xlsx' || type.ext === 'xlsm' || isLargeWorkbook) return readWorkbook(bytes);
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

/** An unquoted 300,000 pushes the rest along, which shows even where the last column was empty. */
function overflows(values: string[], { places, width }: Header): boolean {
  if (values.length <= width) return false;
  const isSplit = (place = -1): boolean =>
    /(?<!\d)\d{1,3}$/.test(values[place] ?? '') && /^\d{3}(?:\.\d+)?$/.test(values[place + 1] ?? '');
  return values.slice(width).some((value) => value.trim()) || AMOUNTS.some((name) => isSplit(places[name]));
}

function asShown(value: string, mark: 'percent' | 'failed' | undefined): string {
  if (mark === 'percent') return `${Number((Number(value) * 100).toPrecision(12))}%`;
  return mark === 'failed' ? '#ERROR!' : value;
}

async function* rowsOf(
  { batches, marks }: Sheet,
  header: Header,
  headerRow: number,
): AsyncGenerator<BookRow[]> {
  let row = 0;
  for (const batch of batches) {
    const rows: BookRow[] = [];
    for (const values of JSON.parse(batch) as Rows) {
      if (++row <= headerRow || !values.some((value) => value.trim())) continue;
      const cells = {} as BookRow['cells'];
      for (const column of ALL_COLUMNS) {
        const place = header.places[column] ?? -1;
        cells[column] = asShown(
          values[place]?.trim() ?? '',
          place < 0 ? undefined : marks?.get(cellKey(row, place)),
        );
      }
      rows.push({ row, cells, overflows: overflows(values, header) });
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
  return { header, rowCount, rows };
}
