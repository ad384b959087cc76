import { clear, del, get, set } from 'idb-keyval';
import noop from 'lodash/noop';
import type { WebStorage } from 'redux-persist';
import { takingTurns } from '@/utils/turns';
import { askToKeepData, INSTALLED } from './installed';
import { CIPHER, openDatabase, readSealed, writeSealed } from './sealed';

const PIN_TRIES = 5;
/** OWASP's figure for PBKDF2 with SHA-256. */
const ITERATIONS = 600_000;
const LOCK = 'lock';
/** An empty entry, which only the right key opens. */
const PROOF = 'lock:proof';

interface Lock {
  salt: Uint8Array<ArrayBuffer>;
  iterations: number;
  triesLeft: number;
}

const database = openDatabase('lending-vault');
const inTurn = takingTurns();
/** Holds everything until a PIN is chosen, so that nothing reaches the disk in the clear. */
const memory = new Map<string, string>();
let key: CryptoKey | null = null;

let letIn: () => void = noop;
const opened = new Promise<void>((resolve) => (letIn = resolve));

async function keyOf(pin: string, { salt, iterations }: Lock): Promise<CryptoKey> {
  const typed = await crypto.subtle.importKey('raw', new TextEncoder().encode(pin), 'PBKDF2', false, [
    'deriveKey',
  ]);
  const stretch = { name: 'PBKDF2', hash: 'SHA-256', salt, iterations };
  return crypto.subtle.deriveKey(stretch, typed, CIPHER, false, ['encrypt', 'decrypt']);
}

/** The session and saved records of the installed app. Every call waits until the vault has been opened. */
export const vault: WebStorage = {
  getItem: (name) =>
    whenOpen(async () =>
      key ? readSealed(database, key, name).catch(() => null) : (memory.get(name) ?? null),
    ),
  setItem: (name, text) =>
    whenOpen(async () => (key ? writeSealed(database, key, name, text) : void memory.set(name, text))),
  removeItem: (name) => whenOpen(async () => (key ? del(name, database) : void memory.delete(name))),
};

function whenOpen<T>(work: () => Promise<T>): Promise<T> {
  return opened.then(() => inTurn(work));
}

export const hasPin = (): boolean => key !== null;

/** Opens a vault that has no lock. False where it needs its PIN. */
export async function openWithoutPin(): Promise<boolean> {
  if (await get<Lock>(LOCK, database).catch(noop)) return false;
  letIn();
  return true;
}

/** Rejects where the device has no room. */
export function setPin(pin: string): Promise<void> {
  return inTurn(async () => {
    const lock = {
      salt: crypto.getRandomValues(new Uint8Array(16)),
      iterations: ITERATIONS,
      triesLeft: PIN_TRIES,
    };
    const newKey = await keyOf(pin, lock);
    await clear(database);
    for (const [name, text] of [...memory, [PROOF, ''] as const])
      await writeSealed(database, newKey, name, text);
    // Last, so that a lock always has its contents.
    await set(LOCK, lock, database);
    key = newKey;
    memory.clear();
    askToKeepData();
  });
}

/** The try is counted before it is judged, so that closing the app does not give it back. */
export function tryPin(pin: string): Promise<'opened' | { triesLeft: number }> {
  return inTurn(async () => {
    const lock = await get<Lock>(LOCK, database);
    if (!lock?.triesLeft) return { triesLeft: 0 };
    const triesLeft = lock.triesLeft - 1;
    await set(LOCK, { ...lock, triesLeft }, database);
    const tried = await keyOf(pin, lock);
    if ((await readSealed(database, tried, PROOF).catch(noop)) !== '') return { triesLeft };
    await set(LOCK, { ...lock, triesLeft: PIN_TRIES }, database);
    key = tried;
    letIn();
    return 'opened';
  });
}

/** A tab may share the installed app's storage, and must leave it alone. Queued cash is kept elsewhere. */
export async function eraseVault(): Promise<void> {
  if (!INSTALLED) return;
  await inTurn(async () => {
    key = null;
    await clear(database).finally(letIn);
  });
}
