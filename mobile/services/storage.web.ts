import type { WebStorage } from 'redux-persist';
import { INSTALLED } from './browser/installed';
import { vault } from './browser/vault';

/** A browser may be shared, so nothing here outlives the tab. */
const tabStorage: WebStorage = {
  getItem: async (key) => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  removeItem: async (key) => sessionStorage.removeItem(key),
};

export const cacheStorage = INSTALLED ? vault : tabStorage;
export const secretStorage = cacheStorage;
