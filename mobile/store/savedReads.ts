import sumBy from 'lodash/sumBy';
import type { Call } from '@/services/http';

/** Android cannot read back a stored value of 2 MB, and the offline queue needs room beside this one. */
export const SAVED_READS_BYTES = 900_000;
const ENTRY_BYTES = 300_000;
/** Of a long list only the start is saved, so that scrolling it does not get slower with each page. */
const SAVED_PAGES = 10;
/** Searches, quotes and older reads that stay in memory beside those that are saved. */
export const UNSAVED_READS_KEPT = 50;

/** Blanked, not masked, so that a form filled from the saved copy cannot send a wrong value. */
const SECRET_KEYS = new Set(['nationalId', 'setupCode']);

export interface CachedRead {
  originalArgs?: unknown;
  data?: unknown;
  startedTimeStamp?: number;
  fulfilledTimeStamp?: number;
}

interface Saved<T> {
  value: T;
  bytes: number;
}

function withoutSecrets<T>(value: T): Saved<T> {
  const json = JSON.stringify(value, (key, held: unknown) => (SECRET_KEYS.has(key) ? '' : held));
  // redux-persist stores JSON inside JSON.
  return { value: JSON.parse(json) as T, bytes: new TextEncoder().encode(JSON.stringify(json)).length };
}

/** Works out each result once, and keeps it for as long as its object lives. */
function remembering<K extends object, V>(work: (key: K) => V): (key: K) => V {
  const known = new WeakMap<K, V>();
  return (key) => {
    const result = known.get(key) ?? work(key);
    known.set(key, result);
    return result;
  };
}

/** A list's earlier pages stay the same objects when another loads. */
const prepareAnswer = remembering(withoutSecrets<object>);

function prepareData(data: object): Saved<object> {
  const { pages, pageParams } = data as { pages?: object[]; pageParams?: unknown[] };
  if (!pages) return prepareAnswer(data);
  const answers = pages.slice(0, SAVED_PAGES).map(prepareAnswer);
  const { value, bytes } = withoutSecrets({ pages: [], pageParams: pageParams?.slice(0, SAVED_PAGES) });
  return {
    value: { ...value, pages: answers.map((answer) => answer.value) },
    bytes: bytes + sumBy(answers, 'bytes'),
  };
}

const prepare = remembering((read: CachedRead): Saved<CachedRead> => {
  const data = prepareData(read.data as object);
  const { value, bytes } = withoutSecrets({ ...read, data: null, status: 'fulfilled', error: undefined });
  return { value: { ...value, data: data.value }, bytes: bytes + data.bytes };
});

/** Searches stay out because what was typed may be a national ID. */
function isWorthSaving(read: CachedRead): boolean {
  const { method, query } = read.originalArgs as Call;
  return read.data !== undefined && method === 'GET' && !(query as { search?: string } | undefined)?.search;
}

/** The newest reads that fit the budget, without their secrets. */
export function readsToSave(cache: Record<string, CachedRead>): Record<string, CachedRead> {
  const newestFirst = Object.entries(cache)
    .filter(([, read]) => isWorthSaving(read))
    .sort(([, a], [, b]) => (b.fulfilledTimeStamp ?? 0) - (a.fulfilledTimeStamp ?? 0));
  const kept: Record<string, CachedRead> = {};
  let room = SAVED_READS_BYTES;
  for (const [key, read] of newestFirst) {
    const { value, bytes } = prepare(read);
    if (bytes > ENTRY_BYTES) continue;
    room -= bytes + key.length * 2;
    if (room < 0) break;
    kept[key] = value;
  }
  return kept;
}

/** The reads that are neither saved nor recent. */
export function readsToForget(cache: Record<string, CachedRead>): Call[] {
  const saved = readsToSave(cache);
  return Object.entries(cache)
    .filter(([key]) => !(key in saved))
    .sort(([, a], [, b]) => (b.startedTimeStamp ?? 0) - (a.startedTimeStamp ?? 0))
    .slice(UNSAVED_READS_KEPT)
    .map(([, read]) => read.originalArgs as Call);
}
