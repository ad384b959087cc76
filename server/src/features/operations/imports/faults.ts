import type { ImportResult } from '@lending/core';
import { type Column, nameOf } from './columns';

export interface Fault {
  column: Column | null;
  cause: string;
  /** The cause without this row's own text and figures, which like faults share. */
  kind?: string;
}

export interface Rejection {
  row: number;
  faults: Fault[];
}

export function rejection(row: number, column: Column | null, cause: string, kind?: string): Rejection {
  return { row, faults: [{ column, cause, kind }] };
}

const worded = (column: Column | null, cause: string): string =>
  column ? `${nameOf(column)}: ${cause}` : cause;

export function presentRejections(rejections: Rejection[]): Pick<ImportResult, 'rejected' | 'faults'> {
  const rowsOf = new Map<string, number[]>();
  const rejected = rejections
    .toSorted((a, b) => a.row - b.row)
    .map(({ row, faults }) => {
      for (const { column, cause, kind = cause } of faults) {
        const rows = rowsOf.get(worded(column, kind)) ?? [];
        rows.push(row);
        rowsOf.set(worded(column, kind), rows);
      }
      const first = faults[0]?.column;
      const message = faults.map(({ column, cause }) => worded(column, cause)).join(' ');
      return { row, column: first ? nameOf(first) : null, message };
    });
  const faults = [...rowsOf].map(([message, rows]) => ({ message, rows }));
  return { rejected, faults: faults.sort((a, b) => b.rows.length - a.rows.length) };
}
