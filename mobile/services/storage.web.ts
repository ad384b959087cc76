import type { WebStorage } from 'redux-persist';

/** A browser may be shared, so nothing here outlives the tab. */
export const cacheStorage: WebStorage = {
  getItem: async (key) => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  removeItem: async (key) => sessionStorage.removeItem(key),
};

export const secretStorage = cacheStorage;
