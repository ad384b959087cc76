import AsyncStorage from '@react-native-async-storage/async-storage';
import noop from 'lodash/noop';
import type { LastingStorage } from './lastingStorage';

export const queueStorage: LastingStorage = {
  keys: () => AsyncStorage.getAllKeys(),
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  removeItem: (key) => AsyncStorage.removeItem(key),
  // Nothing else writes to an app's own storage.
  watch: () => noop,
};
