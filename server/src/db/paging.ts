import { fieldRefusal, type Page, type PageQuery } from '@lending/core';
import { type SelectQueryBuilder, sql } from 'kysely';
import { z } from 'zod';

/** The columns that order a list and together are unique. Each is selected under the name after its dot. */
export type PageKey = Record<string, 'text' | 'int'>;

const CURSOR_PART = { text: z.string().regex(/^[^\p{Cc}\p{Cs}]*$/u), int: z.int() };

function readCursor(cursor: string, key: PageKey): unknown[] {
  try {
    const values = JSON.parse(Buffer.from(cursor, 'base64url').toString()) as unknown[];
    return Object.values(key).map((type, index) => CURSOR_PART[type].parse(values[index]));
  } catch {
    throw fieldRefusal('cursor', 'This cursor is not from this list. Start from its first page.');
  }
}

/** One page by key, so that the last page costs the same as the first. */
export async function readPage<DB, TB extends keyof DB, R>(
  query: SelectQueryBuilder<DB, TB, R>,
  { cursor, limit }: PageQuery,
  key: PageKey,
  direction: 'asc' | 'desc',
): Promise<Page<R>> {
  const columns = Object.keys(key);
  let paged = columns.reduce((ordered, column) => ordered.orderBy(sql.ref(column), direction), query);
  if (cursor) {
    const [left, right] = [
      sql.join(columns.map((column) => sql.ref(column))),
      sql.join(readCursor(cursor, key)),
    ];
    paged = paged.where(sql<boolean>`(${left}) ${sql.raw(direction === 'asc' ? '>' : '<')} (${right})`);
  }
  const rows = (await paged.limit(limit + 1).execute()) as R[];
  if (rows.length <= limit) return { items: rows, nextCursor: null };
  const last = rows[limit - 1] as Record<string, unknown>;
  const values = columns.map((column) => last[column.slice(column.indexOf('.') + 1)]);
  return {
    items: rows.slice(0, limit),
    nextCursor: Buffer.from(JSON.stringify(values)).toString('base64url'),
  };
}

export function mapPage<A, B>(page: Page<A>, present: (row: A) => B): Page<B> {
  return { items: page.items.map(present), nextCursor: page.nextCursor };
}
