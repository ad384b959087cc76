import noop from 'lodash/noop';
import { cacheStorage } from './storage';

const KEY = 'photo-draft';

/** A form that was left for the camera, behind which Android may kill the app. */
export interface PhotoDraft {
  screen: string;
  params: object | undefined;
  typed: Record<string, unknown>;
}

/** A phone with no room must still be able to take the photo. */
export function keepPhotoDraft(draft: PhotoDraft): Promise<void> {
  return cacheStorage.setItem(KEY, JSON.stringify(draft)).catch(noop);
}

export function readPhotoDraft(): Promise<PhotoDraft | null> {
  return cacheStorage
    .getItem(KEY)
    .then((text) => JSON.parse(text ?? 'null') as PhotoDraft | null)
    .catch(() => null);
}

export function removePhotoDraft(): Promise<void> {
  return cacheStorage.removeItem(KEY).catch(noop);
}
