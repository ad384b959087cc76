import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import type { WebStorage } from 'redux-persist';

export const cacheStorage: WebStorage = AsyncStorage;

/** iOS may start the app while the screen is locked. */
const THIS_DEVICE = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secretStorage: WebStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, THIS_DEVICE),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, THIS_DEVICE),
  removeItem: (key) => SecureStore.deleteItemAsync(key, THIS_DEVICE),
};
