import { fieldRefusal, MINUTE_MS, Refusal } from '@lending/core';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

const LONGEST_SILENCE_MS = MINUTE_MS;

export interface Upload {
  bytes: Buffer;
  /** The form's text fields, whether they came before or after the file. */
  fields: Record<string, string>;
  /** Aborts when the caller leaves without waiting for the reply. */
  signal: AbortSignal;
}

function whenCallerLeaves({ raw }: FastifyReply): AbortSignal {
  const leaving = new AbortController();
  raw.once('close', () => leaving.abort(new Refusal('invalid', 'The caller left before the reply')));
  return leaving.signal;
}

/** A multipart form with one file. One that stalls for a minute loses its connection. */
export async function readUpload(
  { request, reply }: { request: FastifyRequest; reply: FastifyReply },
  maxMb: number,
): Promise<Upload> {
  const missing = fieldRefusal('file', 'Send one file, as the `file` of a multipart form');
  const tooLarge = fieldRefusal('file', `This file is over ${maxMb} MB. Use a smaller one.`, 'too_large');
  const signal = whenCallerLeaves(reply);
  const silence = setTimeout(() => request.raw.destroy(), LONGEST_SILENCE_MS);
  const fields: Upload['fields'] = {};
  let bytes: Buffer | undefined;
  try {
    const limits = { fileSize: maxMb * 2 ** 20, files: 1, fields: 10, fieldSize: 8192 };
    for await (const part of request.parts({ limits })) {
      if (part.type === 'field') {
        fields[part.fieldname] = typeof part.value === 'string' ? part.value : JSON.stringify(part.value);
        continue;
      }
      request.raw.on('data', () => silence.refresh());
      bytes = await part.toBuffer();
      // `toBuffer` misses a cut that falls between two of the file's pieces.
      if (part.file.truncated) throw tooLarge;
    }
  } catch (error) {
    throw error === tooLarge || (error as FastifyError).code === 'FST_REQ_FILE_TOO_LARGE'
      ? tooLarge
      : missing;
  } finally {
    clearTimeout(silence);
  }
  if (!bytes) throw missing;
  return { bytes, fields, signal };
}
