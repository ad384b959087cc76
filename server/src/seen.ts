import { isDeepStrictEqual } from 'node:util';
import { Refusal } from '@lending/core';

/**
 * Refuses an edit or a decision whose author was shown something else. Call it with the record locked.
 * A field that already holds what `edits` asks for is no obstacle, so an edit can be repeated.
 */
export function requireAsSeen<Seen extends object>(
  record: NoInfer<{ [Name in keyof Seen]-?: unknown }>,
  seen: Seen | undefined,
  edits: NoInfer<{ [Name in keyof Seen]?: unknown }> = {},
): void {
  const moved = (Object.keys(seen ?? {}) as (keyof Seen)[]).filter(
    (name) =>
      seen?.[name] !== undefined &&
      !isDeepStrictEqual(record[name], seen[name]) &&
      !isDeepStrictEqual(record[name], edits[name]),
  );
  if (moved.length === 0) return;
  throw new Refusal('changed', 'This changed after you opened it. Look at it again before you go on.', {
    current: Object.fromEntries(moved.map((name) => [name, record[name]])),
  });
}
