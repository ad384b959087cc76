import { constants, crc32, deflateRawSync } from 'node:zlib';
import { Zip, type ZipInputFile } from 'fflate';

const DEFLATED = 8;

export interface ZipFile {
  write(text: string): void;
  end(text: string): void;
}

interface ZipWriter {
  startFile(path: string): ZipFile;
  end(): void;
  /** The bytes that were made since it was last called. */
  take(): Uint8Array[];
}

/** fflate lays out the archive, and Node compresses for it, which is several times faster than its own way. */
export function startZip(): ZipWriter {
  const made: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    made.push(chunk);
  });

  function startFile(filename: string): ZipFile {
    const file: ZipInputFile = { filename, compression: DEFLATED, size: 0, crc: 0 };
    zip.add(file);
    function add(text: string, isLast: boolean): void {
      const bytes = Buffer.from(text);
      file.size += bytes.length;
      file.crc = crc32(bytes, file.crc);
      // Pieces that end in a sync flush join into one stream.
      const finishFlush = isLast ? constants.Z_FINISH : constants.Z_SYNC_FLUSH;
      file.ondata?.(null, deflateRawSync(bytes, { level: 1, finishFlush }), isLast);
    }
    return { write: (text) => add(text, false), end: (text) => add(text, true) };
  }

  return { startFile, end: () => zip.end(), take: () => made.splice(0) };
}
