import { IMPORT_LIMITS, Refusal } from '@lending/core';
import { unzipSync } from 'fflate';
import {
  fileRefusal,
  MAX_FILLED_ROWS,
  type Sheet,
  type SheetRow,
  tooManyRows,
  workbookTooLarge,
} from './sheet';
import { rowReader } from './workbook-cells';
import { type Layout, readLayout } from './workbook-layout';
import { parserFor, type PartReader, readParts } from './workbook-xml';

const ROOM_BYTES = IMPORT_LIMITS.unpackedMb * 2 ** 20;
const ROWS_PER_BATCH = 250;

/** Adds up the sizes that the workbook declares. Nothing is unpacked. */
function declaredBytes(bytes: Buffer): number {
  let total = 0;
  unzipSync(bytes, {
    filter({ originalSize }) {
      total += originalSize;
      return false;
    },
  });
  return total;
}

/** Refuses a sheet that is plainly too long, in a tenth of the time that parsing takes. It never counts too many. */
function rowLimiter(): PartReader {
  let rowsLeft = MAX_FILLED_ROWS;
  return (piece) => {
    const rows = piece.split('</row>').slice(0, -1);
    rowsLeft -= rows.filter((row) => /[^>]<\/[vt]>/.test(row)).length;
    if (rowsLeft < 0) throw tooManyRows();
  };
}

async function readRows(bytes: Buffer, layout: Layout, signal?: AbortSignal): Promise<Sheet[]> {
  // A long text may be stored once and shown in every cell.
  let room = ROOM_BYTES;
  const sheets = [...layout.sheetPaths].map((path) => {
    const [batches, waiting]: [string[], SheetRow[]] = [[], []];
    const pack = (): void => void batches.push(JSON.stringify(waiting.splice(0)));
    const reader = rowReader(layout, (row) => {
      for (const cell of row[1]) room -= cell.length + 1;
      if (room < 0) throw workbookTooLarge();
      if (waiting.push(row) === ROWS_PER_BATCH) pack();
    });
    return { path, batches, pack, parser: parserFor(reader) };
  });
  await readParts(bytes, new Map(sheets.map(({ path, parser }) => [path, parser])), signal);
  for (const { pack } of sheets) pack();
  return sheets.map(({ batches }) => ({ kind: 'workbook', batches }));
}

export async function readWorkbook(bytes: Buffer, signal?: AbortSignal): Promise<Sheet[]> {
  let size = 0;
  try {
    size = declaredBytes(bytes);
    const layout = await readLayout(bytes, signal);
    // One that is larger is either mostly blank, which a second pass would only slow, or soon out of room.
    if (size <= ROOM_BYTES) {
      await readParts(bytes, new Map([...layout.sheetPaths].map((path) => [path, rowLimiter()])), signal);
    }
    return await readRows(bytes, layout, signal);
  } catch (error) {
    if (error instanceof Refusal) throw error;
    if (size > ROOM_BYTES) throw workbookTooLarge();
    throw fileRefusal('This workbook is damaged. Open it and save it again as .xlsx or CSV.');
  }
}
