import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  type ImagePickerAsset,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { hasErrorCode } from './nativeError';
import type { Upload } from './upload';

export type PhotoSource = 'camera' | 'library';

/** Enough to read a title deed, and a few hundred KB on a slow line. */
const LONG_SIDE_PX = 1600;

/** Rejects where the camera cannot start. */
export async function pickPhoto(source: PhotoSource): Promise<ImagePickerAsset | 'denied' | 'cancelled'> {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return 'denied';
  const launch = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  try {
    return (await launch({ mediaTypes: ['images'] })).assets?.[0] ?? 'cancelled';
  } catch (error) {
    // Up to Android 9 the camera also asks for storage as it opens.
    if (hasErrorCode(error, 'ERR_USER_REJECTED_PERMISSIONS')) return 'denied';
    throw error;
  }
}

/** The photo that Android kept when it killed the app behind the camera. */
export async function recoverPhoto(): Promise<ImagePickerAsset | 'cancelled'> {
  const pending = await getPendingResultAsync();
  if (pending && 'code' in pending) throw new Error(pending.message);
  return pending?.assets?.[0] ?? 'cancelled';
}

/** Rejects where the file is not a picture. */
export async function shrinkPhoto(asset: ImagePickerAsset): Promise<Upload> {
  const { width, height } = asset;
  const editor = ImageManipulator.manipulate(asset.uri);
  if (Math.max(width, height) > LONG_SIDE_PX)
    editor.resize(width > height ? { width: LONG_SIDE_PX } : { height: LONG_SIDE_PX });
  const { uri } = await (await editor.renderAsync()).saveAsync({ format: SaveFormat.JPEG, compress: 0.7 });
  return { uri, name: 'photo.jpg', mimeType: 'image/jpeg' };
}
