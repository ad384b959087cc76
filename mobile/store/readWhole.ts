import { groupThousands, type Page, type Route } from '@lending/core';
import type { Outcome } from '@/services/failure';
import { ask, type SendInput } from './send';

const LARGEST_PAGE = 200;
const MAX_ROWS = 20_000;

/** Every page of a list, past the cache. `onProgress` hears how many rows have come, and returns false to give up. */
export type ReadWhole<T> = (onProgress: (rows: number) => boolean) => Promise<Outcome<T[]>>;

export function wholeListReader<T>(route: Route, input: { params?: unknown; query?: unknown }): ReadWhole<T> {
  return async (onProgress) => {
    const items: T[] = [];
    let cursor: string | undefined;
    do {
      const query = { ...(input.query as object), cursor, limit: LARGEST_PAGE };
      const outcome = (await ask(route, { ...input, query } as SendInput<Route>)) as Outcome<Page<T>>;
      if (!outcome.ok) return outcome;
      items.push(...outcome.reply.items);
      cursor = outcome.reply.nextCursor ?? undefined;
    } while (cursor && items.length < MAX_ROWS && onProgress(items.length));
    if (!cursor) return { ok: true, reply: items };
    const message = `This list has over ${groupThousands(MAX_ROWS)} rows. Narrow it with a filter, or use Exports.`;
    return { ok: false, failure: { kind: 'refusal', status: 413, code: 'too_large', message } };
  };
}
