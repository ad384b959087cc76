import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, File, Paths } from 'expo-file-system';
import noop from 'lodash/noop';
import type { LastingStorage } from './lastingStorage';

const database: LastingStorage = {
  keys: () => AsyncStorage.getAllKeys(),
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  removeItem: (key) => AsyncStorage.removeItem(key),
};

const folder = (): Directory => new Directory(Paths.document, 'queue');
const fileOf = (key: string): File => new File(folder(), key.replace(':', '_'));

const files: LastingStorage = {
  async keys() {
    const entries = folder().exists ? folder().list() : [];
    return entries.map(({ name }) => name.replace('_', ':'));
  },
  getItem: async (key) => (fileOf(key).exists ? fileOf(key).textSync() : null),
  async setItem(key, value) {
    // Moved into place only once it is whole.
    const unfinished = new File(folder(), 'unfinished');
    unfinished.create({ overwrite: true, intermediates: true });
    unfinished.write(value);
    unfinished.moveSync(fileOf(key), { overwrite: true });
  },
  async removeItem(key) {
    if (fileOf(key).exists) fileOf(key).delete();
  },
};

/**
 * AsyncStorage deletes its database on Android after one failed open, and starts empty on iOS if its manifest
 * is damaged. So each payment also has a file.
 */
export const queueHomes: LastingStorage[] = [database, files];

/** Reports writes made by another tab, and returns how to stop. Nothing else writes to an app's own storage. */
export const watchQueue: (onChange: () => void) => () => void = () => noop;
