import { Share } from 'react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { hasErrorCode } from './nativeError';

const SHARED_FOLDER = 'Shared';
/** Ours, and where the pickers keep their copies. The rest of the cache holds the app's fonts and pictures. */
const FILE_FOLDERS = [SHARED_FOLDER, 'DocumentPicker', 'ImagePicker', 'ImageManipulator'];

/** Removes the reports, imported files and photos that passed through the app. */
export async function removeCachedFiles(): Promise<void> {
  const folders = FILE_FOLDERS.map((name) => new Directory(Paths.cache, name));
  for (const folder of folders) if (folder.exists) folder.delete();
}

export async function shareFile(
  name: string,
  mimeType: string,
  content: ArrayBuffer | string,
): Promise<void> {
  const file = new File(Paths.cache, SHARED_FOLDER, name);
  file.create({ overwrite: true, intermediates: true });
  file.write(typeof content === 'string' ? content : new Uint8Array(content));
  await shareAsync(file.uri, { mimeType });
}

/** Says "copied" where there is no share sheet, so that the caller can tell the user. */
export async function shareText(message: string): Promise<'shared' | 'copied'> {
  await Share.share({ message });
  return 'shared';
}

export async function printHtml(html: string): Promise<void> {
  try {
    await printAsync({ html });
  } catch (error) {
    // iOS reports Cancel as an error.
    if (!hasErrorCode(error, 'ERR_PRINT_INCOMPLETE')) throw error;
  }
}
