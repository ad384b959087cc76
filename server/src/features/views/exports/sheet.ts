import { Readable } from 'node:stream';

/** A day is `YYYY-MM-DD`, and money is in minor units. */
export type ColumnType = 'text' | 'day' | 'money' | 'number';
export type Cell = string | number | null;

export interface Heading {
  title: string;
  type: ColumnType;
}

export interface Column<R> extends Heading {
  of: (row: R) => Cell;
}

/** What an export holds, whichever format it is written in. */
export interface Sheet {
  headings: Heading[];
  /** Read as they are written, so that a large book is never in memory. */
  batches: AsyncIterable<Cell[][]>;
}

export const BATCH_ROWS = 500;

export function sheetOf<R>(columns: Column<R>[], batches: AsyncIterable<R[]>): Sheet {
  async function* cells(): AsyncGenerator<Cell[][]> {
    // One batch ahead, so that the database reads the next while this one is written.
    for await (const rows of Readable.from(batches, { highWaterMark: 1 }) as AsyncIterable<R[]>) {
      yield rows.map((row) => columns.map(({ of }) => of(row)));
    }
  }
  return { headings: columns, batches: cells() };
}

export function column<R>(title: string, type: ColumnType, of: (row: R) => Cell | undefined): Column<R> {
  return { title, type, of: (row) => of(row) ?? null };
}
