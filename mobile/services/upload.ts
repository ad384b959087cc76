/** A picked file or photo. `file` is what the pickers add in a browser. */
export interface Upload {
  uri: string;
  name: string;
  mimeType?: string;
  file?: Blob;
  /** Text to send in the same form. */
  fields?: Record<string, string>;
}
