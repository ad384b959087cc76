import type { Upload } from './upload';

export async function formOf({
  uri,
  name,
  mimeType = 'application/octet-stream',
}: Upload): Promise<FormData> {
  const form = new FormData();
  // React Native streams a part given by its address.
  form.append('file', { uri, name, type: mimeType } as unknown as Blob);
  return form;
}
