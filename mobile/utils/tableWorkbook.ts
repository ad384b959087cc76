import writeWorkbook, { type Cell } from 'write-excel-file/browser';
import { formatAmount, toMajor } from '@lending/core';
import type { Column } from './table';

function cellOf<T>(column: Column<T>, item: T, currency: string): Cell {
  const value = column.value(item);
  if (value == null) return null;
  if (column.kind === 'day') return { type: Date, value: new Date(value), format: 'yyyy-mm-dd' };
  if (typeof value === 'string') return { type: String, value };
  if (column.kind === 'count') return { type: Number, value };
  return {
    type: Number,
    value: Number(toMajor(value, currency)),
    format: `#,##${formatAmount(0, currency)}`,
  };
}

/** Each cell has a type, so that a spreadsheet takes no name for a formula and no ID for a number. */
export async function tableAsWorkbook<T>(
  columns: Column<T>[],
  items: T[],
  currency: string,
): Promise<ArrayBuffer> {
  const header = columns.map(({ title }): Cell => ({ type: String, value: title, fontWeight: 'bold' }));
  const rows = items.map((item) => columns.map((column) => cellOf(column, item, currency)));
  const options = { stickyRowsCount: 1, columns: columns.map(({ width = 1 }) => ({ width: 16 * width })) };
  return (await writeWorkbook([header, ...rows], options).toBlob()).arrayBuffer();
}
