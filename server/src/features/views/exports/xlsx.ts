import { DAY_MS, toMajor } from '@lending/core';
import type { Cell, ColumnType, Sheet } from './sheet';
import { closingParts, openingParts, SHEET_END, sheetPathOf, sheetStart, STYLES } from './xlsx-parts';
import { startZip, type ZipFile } from './zip';

/** The most that a spreadsheet program opens, headings included. The rest go on another sheet. */
const SHEET_ROWS = 2 ** 20;
/** Spreadsheets count days from 30 December 1899. */
const DAYS_TO_1970 = 25_569;
const WIDTHS: Record<ColumnType, number> = { text: 22, day: 12, money: 16, number: 10 };
const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;' };

/** The format writes a character that XML forbids as `_x0000_`, so text that looks like that is escaped too. */
const UNSAFE = /[&<>\p{Cc}\uFFFE\uFFFF]|_(?=x[\dA-Fa-f]{4}_)/gu;

function textCell(text: string, style: number): string {
  const escaped = text.replace(
    UNSAFE,
    (mark) => ENTITIES[mark] ?? `_x${mark.charCodeAt(0).toString(16).padStart(4, '0')}_`,
  );
  return `<c s="${style}" t="inlineStr"><is><t>${escaped}</t></is></c>`;
}

function cellOf(cell: Cell, type: ColumnType | undefined, currency: string): string {
  if (cell === null || cell === '') return '<c/>';
  if (typeof cell === 'number') {
    return type === 'money'
      ? `<c s="${STYLES.money}"><v>${toMajor(cell, currency)}</v></c>`
      : `<c><v>${cell}</v></c>`;
  }
  if (type !== 'day') return textCell(cell, STYLES.text);
  return `<c s="${STYLES.day}"><v>${Date.parse(cell) / DAY_MS + DAYS_TO_1970}</v></c>`;
}

export async function* writeXlsx(
  { headings, batches }: Sheet,
  { title, currency, sheetRows = SHEET_ROWS }: { title: string; currency: string; sheetRows?: number },
): AsyncGenerator<Uint8Array> {
  const zip = startZip();
  const addParts = (parts: Record<string, string>): void =>
    Object.entries(parts).forEach(([path, text]) => zip.startFile(path).end(text));
  function startSheet(place: number): ZipFile {
    const file = zip.startFile(`xl/${sheetPathOf(place)}`);
    file.write(top);
    return file;
  }
  const top =
    sheetStart(headings.map((heading) => Math.max(WIDTHS[heading.type], heading.title.length + 2))) +
    `<row r="1">${headings.map((heading) => textCell(heading.title, STYLES.heading)).join('')}</row>`;

  addParts(openingParts(currency));
  let [sheetCount, rowCount] = [1, 1];
  let sheet = startSheet(sheetCount);
  for await (const rows of batches) {
    if (rowCount + rows.length > sheetRows) {
      sheet.end(SHEET_END);
      sheet = startSheet(++sheetCount);
      rowCount = 1;
    }
    const lines = rows.map(
      (row) =>
        `<row r="${++rowCount}">${row.map((cell, index) => cellOf(cell, headings[index]?.type, currency)).join('')}</row>`,
    );
    sheet.write(lines.join(''));
    yield* zip.take();
  }
  sheet.end(SHEET_END);
  addParts(closingParts(title, sheetCount));
  zip.end();
  yield* zip.take();
}
