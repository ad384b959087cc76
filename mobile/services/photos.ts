import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import type { Upload } from './upload';

export type PhotoSource = 'camera' | 'library';

/** Enough to read a title deed, and a few hundred KB on a slow line. */
const LONG_SIDE_PX = 1600;

/** Rejects where the file is not a picture, or the camera cannot start. */
export async function pickPhoto(source: PhotoSource): Promise<Upload | 'denied' | 'cancelled'> {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return 'denied';
  const launch = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const asset = (await launch({ mediaTypes: ['images'] })).assets?.[0];
  if (!asset) return 'cancelled';

  const { width, height } = asset;
  const editor = ImageManipulator.manipulate(asset.uri);
  if (Math.max(width, height) > LONG_SIDE_PX)
    editor.resize(width > height ? { width: LONG_SIDE_PX } : { height: LONG_SIDE_PX });
  const { uri } = await (await editor.renderAsync()).saveAsync({ format: SaveFormat.JPEG, compress: 0.7 });
  return { uri, name: 'photo.jpg', mimeType: 'image/jpeg' };
}
