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

interface SavedRead {
  entry: CachedRead;
  bytes: number;
}

const prepared = new WeakMap<CachedRead, SavedRead>();

function startOf(data: unknown): unknown {
  const { pages, pageParams } = data as { pages?: unknown[]; pageParams?: unknown[] };
  return pages ? { pages: pages.slice(0, SAVED_PAGES), pageParams: pageParams?.slice(0, SAVED_PAGES) } : data;
}

function prepare(read: CachedRead): SavedRead {
  const known = prepared.get(read);
  if (known) return known;
  const json = JSON.stringify(
    { ...read, data: startOf(read.data), status: 'fulfilled', error: undefined },
    (key, value: unknown) => (SECRET_KEYS.has(key) ? '' : value),
  );
  // redux-persist stores JSON inside JSON.
  const saved = {
    entry: JSON.parse(json) as CachedRead,
    bytes: new TextEncoder().encode(JSON.stringify(json)).length,
  };
  prepared.set(read, saved);
  return saved;
}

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
    const { entry, bytes } = prepare(read);
    if (bytes > ENTRY_BYTES) continue;
    room -= bytes + key.length * 2;
    if (room < 0) break;
    kept[key] = entry;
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
