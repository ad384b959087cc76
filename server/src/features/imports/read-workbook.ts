import { once } from 'node:events';
import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';
import { IMPORT_LIMITS, Refusal } from '@lending/core';
import { strFromU8, unzipSync } from 'fflate';
import { findFailedFormulas } from './failed-formulas';
import { fileRefusal, MAX_LINES, type Sheet, tooManyRows, workbookTooLarge } from './sheet';

const HEAP_MB = 256;
const STYLES = 'xl/styles.xml';
const MAX_PACKED_STYLES_BYTES = 2 ** 20;

/** Adds up the sizes that the workbook declares, which the reader never exceeds, and unpacks only its styles. */
function measure(bytes: Buffer): string {
  let room = IMPORT_LIMITS.unpackedMb * 2 ** 20;
  const { [STYLES]: styles = new Uint8Array() } = unzipSync(bytes, {
    filter({ name, size, originalSize }) {
      room -= originalSize;
      if (room < 0 || (name === STYLES && size > MAX_PACKED_STYLES_BYTES)) throw workbookTooLarge();
      return name === STYLES;
    },
  });
  return strFromU8(styles);
}

/** The reader gives numbers without their formats, so this asks whether any cell's format is a percentage. */
function usesPercentages(styles: string): boolean {
  const formats = styles.match(/<(?:\w+:)?numFmt [^<>]*>/g) ?? [];
  const custom = formats.filter((tag) => /formatCode="[^"]*[0#]\s?%/.test(tag));
  const ids = ['9', '10', ...custom.map((tag) => /numFmtId="(\d+)"/.exec(tag)?.[1])];
  const [, cellFormats = ''] = styles.split('cellXfs');
  return ids.some((id) => cellFormats.includes(`numFmtId="${id}"`));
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
    parentPort.postMessage(sheets.map(({ data }) => (data.length > ${MAX_LINES} ? null : (${packRows.toString()})(data)))),
  );
`;

/** Reading takes seconds and much memory, so it gets a thread with a limit of its own. */
async function readOnThread(bytes: Buffer): Promise<(string[] | null)[]> {
  const thread = new Worker(THREAD, {
    eval: true,
    execArgv: [],
    workerData: { bytes, library: createRequire(import.meta.url).resolve('read-excel-file/universal') },
    resourceLimits: { maxOldGenerationSizeMb: HEAP_MB, maxYoungGenerationSizeMb: 16 },
  });
  const [sheets] = await once(thread, 'message').finally(() => thread.terminate());
  return sheets as (string[] | null)[];
}

export async function readWorkbook(bytes: Buffer): Promise<Sheet[]> {
  try {
    const hasPercentCells = usesPercentages(measure(bytes));
    const failedCells = await findFailedFormulas(bytes);
    return (await readOnThread(bytes)).map((batches) => {
      if (!batches) throw tooManyRows();
      return { batches, hasPercentCells, failedCells };
    });
  } catch (error) {
    if (error instanceof Refusal) throw error;
    if ((error as NodeJS.ErrnoException).code === 'ERR_WORKER_OUT_OF_MEMORY') throw workbookTooLarge();
    throw fileRefusal('This workbook is damaged. Open it and save it again as .xlsx or CSV.');
  }
}
