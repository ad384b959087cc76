import { del, get, keys, update } from 'idb-keyval';
import { askToKeepData, INSTALLED } from './browser/installed';
import { CIPHER, openDatabase, readSealed, writeSealed } from './browser/sealed';
import type { LastingStorage } from './lastingStorage';

const KEY_NAME = 'key';
const database = openDatabase('lending-queue');
const otherTabs = new BroadcastChannel('lending-queue');

/** The browser's own, and not the PIN's: cash must outlive a forgotten PIN, and open for a manager who hands it in. */
async function queueKey(): Promise<CryptoKey> {
  const held = await get<CryptoKey>(KEY_NAME, database);
  if (held) return held;
  const fresh = await crypto.subtle.generateKey(CIPHER, false, ['encrypt', 'decrypt']);
  // Another tab may have made one meanwhile.
  await update<CryptoKey>(KEY_NAME, (theirs) => theirs ?? fresh, database);
  return queueKey();
}

const sealed: LastingStorage = {
  keys: () => keys<string>(database),
  getItem: async (name) => readSealed(database, await queueKey(), name),
  async setItem(name, text) {
    await writeSealed(database, await queueKey(), name, text);
    otherTabs.postMessage(name);
    if (INSTALLED) askToKeepData();
  },
  async removeItem(name) {
    await del(name, database);
    otherTabs.postMessage(name);
  },
};

/** Where the first release kept cash. It is written only on a plain http:// page, which cannot encrypt. */
const plain: LastingStorage = {
  keys: async () => Object.keys(localStorage),
  getItem: async (name) => localStorage.getItem(name),
  setItem: async (name, text) => (isSecureContext ? undefined : localStorage.setItem(name, text)),
  removeItem: async (name) => localStorage.removeItem(name),
};

/** Unlike the cache, cash must outlive the tab. */
export const queueHomes: LastingStorage[] = isSecureContext ? [sealed, plain] : [plain];

export function watchQueue(onChange: () => void): () => void {
  const listening = new AbortController();
  otherTabs.addEventListener('message', onChange, { signal: listening.signal });
  window.addEventListener('storage', onChange, { signal: listening.signal });
  return () => listening.abort();
}
