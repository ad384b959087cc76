import { setImmediate as nextTurn } from 'node:timers/promises';
import { IMPORT_LIMITS } from '@lending/core';
import { Unzip, UnzipInflate } from 'fflate';
import { decode, Parser } from 'saxen';
import { workbookTooLarge } from './sheet';

const SLICE_BYTES = 8 * 1024;
/** The parser looks through an unfinished tag or text again with each piece. A cell holds 32,767 characters at most. */
const MAX_BYTES_BETWEEN_TAGS = 2 ** 22;
/** Every cell of thirty columns, formatted and blank. */
const MAX_BYTES_WITH_BLANKS = 2 ** 30;
const BLANK_CELLS = /<c r="[^<>]*\/>/g;
const BLANK_ROWS = /<row r="[^<>]*(?:\/>|><\/row>)/g;

export interface XmlReader {
  open(tag: string, attributes: () => Record<string, string | undefined>): void;
  close?(tag: string): void;
  text?(text: string): void;
}

const withoutPrefix = (name: string): string => name.slice(name.indexOf(':') + 1);

/** Takes a part's text a piece at a time. */
export type PartReader = (piece: string) => void;

export function parserFor(reader: XmlReader): PartReader {
  const parser = new Parser();
  let sinceTag = 0;
  parser.on('openTag', (name, attributes) => {
    sinceTag = 0;
    reader.open(withoutPrefix(name), attributes);
  });
  parser.on('closeTag', (name) => reader.close?.(withoutPrefix(name)));
  parser.on('text', (text) => reader.text?.(decode(text)));
  return (piece) => {
    sinceTag += piece.length;
    parser.write(piece);
    if (sinceTag > MAX_BYTES_BETWEEN_TAGS) throw new Error('The XML does not end');
  };
}

/**
 * Streams each named part of a workbook to its reader. Other requests are served between slices.
 * Formatting a sheet to its bottom stores a million blank rows, so those are neither parsed nor counted.
 */
export async function readParts(
  bytes: Buffer,
  readers: Map<string, PartReader>,
  signal?: AbortSignal,
): Promise<void> {
  let room = IMPORT_LIMITS.unpackedMb * 2 ** 20;
  let unpacked = 0;
  const unzip = new Unzip((file) => {
    const read = readers.get(file.name);
    if (!read) return;
    const decoder = new TextDecoder();
    file.ondata = (error, piece) => {
      if (error) throw error;
      const text = decoder.decode(piece, { stream: true }).replace(BLANK_CELLS, '').replace(BLANK_ROWS, '');
      room -= text.length;
      unpacked += piece.length;
      if (room < 0 || unpacked > MAX_BYTES_WITH_BLANKS) throw workbookTooLarge();
      read(text);
    };
    file.start();
  });
  unzip.register(UnzipInflate);
  for (let start = 0; start < bytes.length; start += SLICE_BYTES) {
    signal?.throwIfAborted();
    unzip.push(bytes.subarray(start, start + SLICE_BYTES), start + SLICE_BYTES >= bytes.length);
    await nextTurn();
  }
}
