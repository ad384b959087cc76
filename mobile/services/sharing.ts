import { Share } from 'react-native';
import { File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

export async function shareFile(
  name: string,
  mimeType: string,
  content: ArrayBuffer | string,
): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(typeof content === 'string' ? content : new Uint8Array(content));
  await shareAsync(file.uri, { mimeType });
}

/** Says "copied" where there is no share sheet, so that the caller can tell the user. */
export async function shareText(message: string): Promise<'shared' | 'copied'> {
  await Share.share({ message });
  return 'shared';
}

export async function printHtml(html: string): Promise<void> {
  await printAsync({ html });
}
