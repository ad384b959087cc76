import { type Book, sum } from '@lending/core';
import type { Entry, Posting } from './queries';

/** Gives a look-up from a key to the rows that have it, in their order. */
export function groupedBy<T, K extends keyof T>(rows: readonly T[], column: K): (key: T[K]) => T[] {
  const groups = new Map<T[K], T[]>();
  for (const row of rows) {
    const group = groups.get(row[column]);
    if (group) group.push(row);
    else groups.set(row[column], [row]);
  }
  return (key) => groups.get(key) ?? [];
}

export function totalOf<K extends string>(rows: readonly Record<K, number>[], column: K): number {
  return sum(rows.map((row) => row[column]));
}

/** Debits less credits in one book, over some entries. */
export type BookTotal = (entries: readonly Entry[], book: Book) => number;

export function bookTotals(postings: readonly Posting[]): BookTotal {
  const postingsOf = groupedBy(postings, 'entryNumber');
  return (entries, book) =>
    totalOf(
      entries.flatMap(({ number }) => postingsOf(number)).filter((posting) => posting.book === book),
      'amount',
    );
}
