import type { Upload } from './upload';

export async function formOf({ uri, name, file }: Upload): Promise<FormData> {
  const form = new FormData();
  form.append('file', file ?? (await (await fetch(uri)).blob()), name);
  return form;
}
