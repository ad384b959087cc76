import { isUtf8 } from 'node:buffer';
import { Readable } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';
import Papa from 'papaparse';
import { looksLikeHeading } from './headings';
import {
  fileRefusal,
  isFilled,
  MAX_FILLED_ROWS,
  MAX_TITLE_ROWS,
  type Sheet,
  type SheetRow,
  tooManyRows,
} from './sheet';

const SEPARATORS = [',', ';', '\t', '|'];
const SLICE_CHARS = 32 * 1024;
const HEADER_SEARCH_CHARS = 64 * 1024;
/** As many as a spreadsheet has, which writes a line for each formatted row however blank. */
const MAX_LINES = 2 ** 20;

/** Other requests are served between slices. */
async function* slicesOf(text: string, signal?: AbortSignal): AsyncGenerator<string> {
  for (let start = 0; start < text.length; start += SLICE_CHARS) {
    signal?.throwIfAborted();
    yield text.slice(start, start + SLICE_CHARS);
    await nextTurn();
  }
}

/** The one that gives the best row of column names. The parser's own guess is misled by a title, or by 1,000. */
function separatorOf(top: string): string {
  const scores = SEPARATORS.map((delimiter) => {
    const rows = Papa.parse<string[]>(top, { delimiter, newline: '\n', preview: MAX_TITLE_ROWS }).data;
    const headerScores = rows.filter(isFilled).map((cells, index, filled) => {
      const words = cells.filter(looksLikeHeading).length;
      return words > 1 && filled[index + 1]?.length === cells.length ? words * 2 : words;
    });
    return Math.max(0, ...headerScores);
  });
  return SEPARATORS[scores.indexOf(Math.max(...scores))] ?? ',';
}

export function readCsv(bytes: Buffer, signal?: AbortSignal): Promise<Sheet> {
  if (!isUtf8(bytes) || bytes.includes(0)) {
    throw fileRefusal(
      'This file is not UTF-8 text. In Excel, save it as "CSV UTF-8" or as an .xlsx workbook.',
    );
  }
  const text = new TextDecoder().decode(bytes).replace(/\r\n?/g, '\n');
  const delimiter = separatorOf(text.slice(0, HEADER_SEARCH_CHARS));

  return new Promise((resolve, reject) => {
    const source = Readable.from(slicesOf(text, signal), { highWaterMark: 1 });
    const batches: string[] = [];
    let [lines, filledRows] = [0, 0];
    function refuse(refusal: Error): void {
      source.destroy();
      reject(refusal);
    }
    Papa.parse<string[]>(source, {
      delimiter,
      newline: '\n',
      chunk({ data, errors }) {
        // A fault past the slice's last whole row is only where the slice was cut.
        const fault = errors.find(({ row = 0 }) => row < data.length);
        if (fault) {
          const row = lines + (fault.row ?? 0) + 1;
          return refuse(fileRefusal(`Row ${row} has a quotation mark (") that is not closed. Remove it.`));
        }
        const rows = data.map((cells): SheetRow => [++lines, cells]).filter(([, cells]) => isFilled(cells));
        filledRows += rows.length;
        if (lines > MAX_LINES || filledRows > MAX_FILLED_ROWS) return refuse(tooManyRows());
        if (rows.length > 0) batches.push(JSON.stringify(rows));
      },
      complete: () => resolve({ kind: 'csv', batches }),
      error: reject,
    });
  });
}
