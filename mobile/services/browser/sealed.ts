import { createStore, get, set, type UseStore } from 'idb-keyval';

const TABLE = 'entries';
export const CIPHER = { name: 'AES-GCM', length: 256 };

interface Sealed {
  iv: Uint8Array<ArrayBuffer>;
  data: ArrayBuffer;
}

/** A write is reported only once it is on the disk, which Chromium does not wait for by default. */
export function openDatabase(name: string): UseStore {
  const opened = createStore(name, TABLE);
  return (mode, work) =>
    opened('readonly', ({ transaction }) =>
      work(transaction.db.transaction(TABLE, mode, { durability: 'strict' }).objectStore(TABLE)),
    );
}

/** The entry's name is authenticated too, so that no value can be moved under another. */
function cipherFor(name: string, iv: Sealed['iv']): AesGcmParams {
  return { name: CIPHER.name, iv, additionalData: new TextEncoder().encode(name) };
}

export async function writeSealed(
  database: UseStore,
  key: CryptoKey,
  name: string,
  text: string,
): Promise<void> {
  const iv = crypto.getRandomValues(new Uint8Array(12));
  const data = await crypto.subtle.encrypt(cipherFor(name, iv), key, new TextEncoder().encode(text));
  await set(name, { iv, data } satisfies Sealed, database);
}

/** Rejects where the key is wrong or the entry is damaged. */
export async function readSealed(database: UseStore, key: CryptoKey, name: string): Promise<string | null> {
  const sealed = await get<Sealed>(name, database);
  if (!sealed) return null;
  return new TextDecoder().decode(await crypto.subtle.decrypt(cipherFor(name, sealed.iv), key, sealed.data));
}
