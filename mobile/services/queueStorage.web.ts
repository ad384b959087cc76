import type { LastingStorage } from './lastingStorage';

/** Unlike the cache, cash must outlive the tab. */
export const queueHomes: LastingStorage[] = [
  {
    keys: async () => Object.keys(localStorage),
    getItem: async (key) => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async (key) => localStorage.removeItem(key),
  },
];

export function watchQueue(onChange: () => void): () => void {
  window.addEventListener('storage', onChange);
  return () => window.removeEventListener('storage', onChange);
}
