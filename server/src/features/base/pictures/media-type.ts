import { fieldRefusal } from '@lending/core';
import { fileTypeFromBuffer } from 'file-type';

/** What phones and browsers can all draw, and none can run. */
const PICTURE_TYPES = ['image/jpeg', 'image/png', 'image/webp'];

/** Read from the bytes, whatever the upload called itself. Anything but a picture is refused. */
export async function pictureTypeOf(bytes: Buffer): Promise<string> {
  const mediaType = (await fileTypeFromBuffer(bytes))?.mime;
  if (mediaType && PICTURE_TYPES.includes(mediaType)) return mediaType;
  throw fieldRefusal('file', 'This file is not a picture that we can show. Use a JPEG, PNG or WebP photo.');
}
