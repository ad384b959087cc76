import escape from 'lodash/escape';
import orderBy from 'lodash/orderBy';
import { type Day, foldText, formatAmount, formatDay, groupThousands } from '@lending/core';

type Value<V> = V | null | undefined;

export type Column<T> = {
  title: string;
  /** Its share of the table's width, 1 unless given. */
  width?: number;
} & (
  | { kind?: 'text'; value: (item: T) => Value<string> }
  | { kind: 'day'; value: (item: T) => Value<Day> }
  | { kind: 'money' | 'count'; value: (item: T) => Value<number> }
);

/** How a list looks in a wide window. */
export interface TableShape<T> {
  /** Names its file and its printed page. */
  name: string;
  columns: Column<T>[];
  onOpen?: (item: T) => void;
}

export interface Sort {
  title: string;
  direction: 'asc' | 'desc';
}

export function isFigure({ kind }: Pick<Column<never>, 'kind'>): boolean {
  return kind === 'money' || kind === 'count';
}

export function cellText<T>(column: Column<T>, item: T, currency: string): string {
  const value = column.value(item);
  if (value == null) return '';
  if (typeof value === 'string') return column.kind === 'day' ? formatDay(value) : value;
  return column.kind === 'money' ? formatAmount(value, currency) : groupThousands(value);
}

/** Blank cells come last either way. */
export function sortedBy<T>(items: T[], column: Column<T>, direction: Sort['direction']): T[] {
  const keyOf = (item: T): Value<string | number> => {
    const value = column.value(item);
    return typeof value === 'string' ? foldText(value) || null : value;
  };
  return orderBy(items, [(item) => keyOf(item) == null, keyOf], ['asc', direction]);
}

const PRINT_STYLE = `@page { size: A4 landscape; margin: 12mm }
body { font: 10pt sans-serif } table { width: 100%; border-collapse: collapse } tr { break-inside: avoid }
th, td { padding: 3pt 6pt; border-bottom: 0.5pt solid; text-align: left } .figure { text-align: right }`;

export function tableAsHtml<T>(heading: string, columns: Column<T>[], items: T[], currency: string): string {
  const rowOf = (tag: string, textOf: (column: Column<T>) => string): string =>
    `<tr>${columns.map((column) => `<${tag}${isFigure(column) ? ' class="figure"' : ''}>${escape(textOf(column))}</${tag}>`).join('')}</tr>`;
  const rows = items.map((item) => rowOf('td', (column) => cellText(column, item, currency)));
  return `<!doctype html><meta charset="utf-8"><title>${escape(heading)}</title><style>${PRINT_STYLE}</style>
<h1>${escape(heading)}</h1><p>Amounts in ${escape(currency)}</p>
<table><thead>${rowOf('th', ({ title }) => title)}</thead><tbody>${rows.join('')}</tbody></table>`;
}
