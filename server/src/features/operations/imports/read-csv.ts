import { isUtf8 } from 'node:buffer';
import { Readable } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';
import Papa from 'papaparse';
import { fileRefusal, MAX_LINES, type Sheet, tooManyRows } from './sheet';

const SLICE_CHARS = 32 * 1024;
const HEADER_SEARCH_CHARS = 64 * 1024;

/** Other requests are served between slices. */
async function* slicesOf(text: string): AsyncGenerator<string> {
  for (let start = 0; start < text.length; start += SLICE_CHARS) {
    yield text.slice(start, start + SLICE_CHARS);
    await nextTurn();
  }
}

export function readCsv(bytes: Buffer): Promise<Sheet> {
  if (!isUtf8(bytes) || bytes.includes(0)) {
    throw fileRefusal(
      'This file is not UTF-8 text. In Excel, save it as "CSV UTF-8" or as an .xlsx workbook.',
    );
  }
  const text = new TextDecoder().decode(bytes).replace(/\r\n?/g, '\n');
  // The parser is shown the header alone, because a title or an amount like 1,000 would mislead it about the separator.
  const header = text
    .slice(0, HEADER_SEARCH_CHARS)
    .split('\n')
    .find((line) => /national[\W_]*id/i.test(line));
  const { delimiter } = Papa.parse(header ?? '').meta;

  return new Promise((resolve, reject) => {
    const source = Readable.from(slicesOf(text), { highWaterMark: 1 });
    const batches: string[] = [];
    let lines = 0;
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
        lines += data.length;
        if (lines > MAX_LINES) return refuse(tooManyRows());
        batches.push(JSON.stringify(data));
      },
      complete: () => resolve({ batches }),
      error: reject,
    });
  });
}
