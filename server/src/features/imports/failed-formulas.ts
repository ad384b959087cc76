import { setImmediate as nextTurn } from 'node:timers/promises';
import { IMPORT_LIMITS } from '@lending/core';
import { strFromU8, Unzip, UnzipInflate } from 'fflate';
import { fileRefusal, MAX_LINES, workbookTooLarge } from './sheet';

const SLICE_BYTES = 16 * 1024;
/** Carried from one piece to the next, so that a cell cut in two is still seen. */
const OVERLAP_CHARS = 10_000;
/** A cell that holds an error, or a formula that was saved without its result. */
const FAILED =
  /<(?:\w+:)?c (?:[^<>]{0,99}\bt="e"|(?![^<>]{0,99}\bt="str")[^<>]{0,99}><f[^<>]{0,99}>[^<]*(?:<\/f>)?(?:<v ?\/>|<v><\/v>)?<\/c>)[^<>]*/g;

/** "A1" counts as column 0 of row 1. */
export const cellKey = (row: number, place: number): string => `${row}:${place}`;

function keyOf(tag: string): string {
  const [, letters = '', row] = /\br="([A-Z]+)(\d+)"/.exec(tag) ?? [];
  const column = [...letters].reduce((total, letter) => total * 26 + parseInt(letter, 36) - 9, 0);
  return cellKey(Number(row), column - 1);
}

/** The reader gives a cell like #REF! as empty, which would pass for nothing paid. This finds them, on any sheet. */
export async function findFailedFormulas(bytes: Buffer): Promise<Set<string>> {
  const failed = new Set<string>();
  let room = IMPORT_LIMITS.unpackedMb * 2 ** 20;
  let fault: Error | null = null;
  const unzip = new Unzip((file) => {
    let text = '';
    file.ondata = (error, piece) => {
      fault ??= error;
      if (fault) return;
      room -= piece.length;
      text = text.slice(-OVERLAP_CHARS) + strFromU8(piece);
      if (!/t="e"|<f[ >]/.test(text)) return;
      for (const [tag] of text.matchAll(FAILED)) failed.add(keyOf(tag));
    };
    if (/^xl\/worksheets\/[^/]+\.xml$/.test(file.name)) file.start();
  });
  unzip.register(UnzipInflate);
  for (let start = 0; start < bytes.length; start += SLICE_BYTES) {
    unzip.push(bytes.subarray(start, start + SLICE_BYTES), start + SLICE_BYTES >= bytes.length);
    if (fault) throw fault;
    if (room < 0) throw workbookTooLarge();
    if (failed.size > MAX_LINES) throw fileRefusal('Too many formulas in this workbook show an error.');
    await nextTurn();
  }
  return failed;
}
