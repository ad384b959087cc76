import { fileTypeFromBuffer } from 'file-type';
import pLimit from 'p-limit';
import { readCsv } from './read-csv';
import { readWorkbook } from './read-workbook';
import { fileRefusal, type Sheet } from './sheet';

async function readByKind(bytes: Buffer, signal?: AbortSignal): Promise<Sheet[]> {
  signal?.throwIfAborted();
  const type = await fileTypeFromBuffer(bytes).catch(() => undefined);
  // Text can begin with the bytes that mark some other kind of file: a title's letters, or UTF-16's mark, which reads as MPEG.
  if (!type || type.mime === 'audio/mpeg' || !bytes.includes(0)) return [await readCsv(bytes, signal)];
  // The detector gives up on a large workbook from LibreOffice, and calls it a plain archive.
  const isLargeWorkbook = type.ext === 'zip' && bytes.includes('xl/workbook.xml');
  if (type.ext === 'xlsx' || type.ext === 'xlsm' || isLargeWorkbook) return readWorkbook(bytes, signal);
  if (type.ext === 'cfb' || type.ext === 'ods') {
    throw fileRefusal('This kind of workbook cannot be read. Save it as .xlsx or CSV, with no password.');
  }
  throw fileRefusal(`This is a .${type.ext} file, not a spreadsheet. Choose a .csv or .xlsx file.`);
}

// Reading a large file takes a few seconds and a few times its size in memory.
const oneAtATime = pLimit(1);

/** Reads a .csv or .xlsx file whole, judging it by its content. */
export function readSheets(bytes: Buffer, signal?: AbortSignal): Promise<Sheet[]> {
  return oneAtATime(readByKind, bytes, signal);
}
