import type { DateOrder } from '../../base/spreadsheets/dates';
import { unitOf } from '../../base/spreadsheets/headings';
import { fileRefusal } from '../../base/spreadsheets/sheet';
import type { Book, Column } from './columns';

const NOT_MONTHLY = /year|annu|\byrs?\b|\bp\.?a\b|week|\bwks?\b|day|daily|quarter/i;
const WANTED: [Column, string][] = [
  ['monthlyRatePct', 'percent a month'],
  ['interest', 'percent a month, or for the whole term'],
  ['termMonths', 'months'],
];

/** A heading such as "Interest (p.a.)" says that its figures are not what they seem. */
export function requireOwnUnits({ headings }: Book): void {
  for (const [column, wanted] of WANTED) {
    const heading = headings[column] ?? '';
    if (NOT_MONTHLY.test(heading))
      throw fileRefusal(`The column "${heading}" must be in ${wanted}. Change its figures and its name.`);
  }
}

/** Whether a heading such as "Disbursed on (mm/dd/yyyy)" names the other order of day and month. */
export function namesOtherOrder({ headings }: Book, order: DateOrder): boolean {
  const other = order === 'day first' ? /^\s*m+\W?d/i : /^\s*d+\W?m/i;
  return Object.values(headings).some((heading) => other.test(unitOf(heading)));
}
