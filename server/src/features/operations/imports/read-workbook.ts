import assert from 'node:assert';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';
import { IMPORT_LIMITS, Refusal } from '@lending/core';
import { unzipSync } from 'fflate';
import { findCellMarks, readLayout } from './cell-marks';
import { fileRefusal, MAX_LINES, MAX_TITLE_ROWS, type Sheet, tooManyRows, workbookTooLarge } from './sheet';
import { type PartReader, readParts } from './workbook-xml';

const HEAP_MB = 256;

/** Adds up the sizes that the workbook declares, which the reader never exceeds. Nothing is unpacked. */
function requireRoom(bytes: Buffer): void {
  let room = IMPORT_LIMITS.unpackedMb * 2 ** 20;
  unzipSync(bytes, {
    filter({ originalSize }) {
      room -= originalSize;
      if (room < 0) throw workbookTooLarge();
      return false;
    },
  });
}

/** Refuses a sheet that is plainly too long, in a tenth of the time that parsing takes. It never counts too many. */
function rowLimiter(): PartReader {
  let rowsLeft = IMPORT_LIMITS.rows + MAX_TITLE_ROWS;
  return (piece) => {
    const rows = piece.split('</row>').slice(0, -1);
    rowsLeft -= rows.filter((row) => /[^>]<\/[vt]>/.test(row)).length;
    if (rowsLeft < 0) throw tooManyRows();
  };
}

/** Runs on the reading thread, which is started from this function's text, so it may use nothing from outside itself. */
function packRows(rows: unknown[][]): string[] {
  const batches: string[] = [];
  while (rows.length > 0) {
    const batch = rows.splice(0, 250).map((row) =>
      row.map((cell) => {
        if (cell instanceof Date) return cell.toJSON()?.slice(0, 10) ?? 'no date';
        if (typeof cell !== 'number') return String(cell ?? '');
        // Excel keeps 15 digits: beyond them is either noise from a formula or the lost end of an ID.
        return Math.abs(cell) < 1e15 ? String(Number(cell.toPrecision(15))) : cell.toExponential();
      }),
    );
    batches.push(JSON.stringify(batch));
  }
  return batches;
}

const THREAD = `
  const { parentPort, workerData } = require('node:worker_threads');
  const library = require(workerData.library);
  (library.default ?? library)(workerData.bytes).then((sheets) =>
    parentPort.postMessage(sheets.map(({ data = [] }) => (data.length > ${MAX_LINES} ? null : (${packRows.toString()})(data)))),
  );
`;

/** Reading takes seconds and much memory, so it gets a thread with a limit of its own. */
async function readOnThread(bytes: Buffer, signal: AbortSignal): Promise<(string[] | null)[]> {
  const thread = new Worker(THREAD, {
    eval: true,
    execArgv: [],
    workerData: { bytes, library: createRequire(import.meta.url).resolve('read-excel-file/universal') },
    resourceLimits: { maxOldGenerationSizeMb: HEAP_MB, maxYoungGenerationSizeMb: 4 },
  });
  const [sheets] = await once(thread, 'message', { signal }).finally(() => thread.terminate());
  return sheets as (string[] | null)[];
}

export async function readWorkbook(bytes: Buffer): Promise<Sheet[]> {
  const reading = new AbortController();
  try {
    requireRoom(bytes);
    const layout = await readLayout(bytes);
    await readParts(bytes, new Map(layout.sheetPaths.map((path) => [path, rowLimiter()])));
    const [sheets, marks] = await Promise.all([
      readOnThread(bytes, reading.signal),
      findCellMarks(bytes, layout),
    ]);
    assert(sheets.length === marks.length, 'both readers find the same sheets');
    return sheets.map((batches, index) => {
      if (!batches) throw tooManyRows();
      return { batches, marks: marks[index] };
    });
  } catch (error) {
    reading.abort();
    if (error instanceof Refusal) throw error;
    if ((error as NodeJS.ErrnoException).code === 'ERR_WORKER_OUT_OF_MEMORY') throw workbookTooLarge();
    throw fileRefusal('This workbook is damaged. Open it and save it again as .xlsx or CSV.');
  }
}
