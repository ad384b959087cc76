import { fieldRefusal } from '@lending/core';
import type { FastifyError, FastifyRequest } from 'fastify';

/** The bytes of a multipart form's one file. */
export async function readUpload(request: FastifyRequest, maxMb: number): Promise<Buffer> {
  const missing = fieldRefusal('file', 'Send one file, as the `file` of a multipart form');
  const tooLarge = fieldRefusal('file', `This file is over ${maxMb} MB. Use a smaller one.`, 'too_large');
  const bytes = await request
    .file({ limits: { fileSize: maxMb * 1024 * 1024, fields: 10, fieldSize: 1024 } })
    .then((part) => part?.toBuffer())
    .catch((error: FastifyError) => {
      throw error.code === 'FST_REQ_FILE_TOO_LARGE' ? tooLarge : missing;
    });
  if (!bytes) throw missing;
  return bytes;
}
