import { foldText } from '@lending/core';
import { fileRefusal } from '../../base/spreadsheets/sheet';

export const COLUMNS = {
  loanNo: 'Loan no',
  fullName: 'Full name',
  phone: 'Phone',
  nationalId: 'National ID',
  dob: 'Date of birth',
  address: 'Address',
  employer: 'Employer',
  branch: 'Branch',
  product: 'Product',
  item: 'Item',
  principal: 'Principal',
  monthlyRatePct: 'Monthly rate %',
  termMonths: 'Term months',
  disbursedOn: 'Disbursed on',
  paidToDate: 'Paid to date',
  balance: 'Balance',
} as const;
export type Column = keyof typeof COLUMNS;

export const ALL_COLUMNS = Object.keys(COLUMNS) as Column[];
export const AMOUNTS: Column[] = ['principal', 'paidToDate', 'balance'];
const OPTIONAL: Column[] = ['address', 'employer', 'product', 'item', 'balance'];
/** A row that names this many columns is the header, even if others are missing. */
const ENOUGH_TO_BE_HEADER = 4;

const lettersOf = (heading: string): string =>
  foldText(heading)
    .replace(/number$/, 'no')
    .replace(/[^a-z]/g, '');
const BY_LETTERS = new Map(ALL_COLUMNS.map((column) => [lettersOf(COLUMNS[column]), column]));

/** Case, spacing and punctuation do not matter, nor does a unit after the name, as in "Balance (UGX)". */
function columnNamed(heading: string): Column | undefined {
  const bare = lettersOf(heading.replace(/\([^()]*\)\s*$/, ''));
  return (
    BY_LETTERS.get(lettersOf(heading)) ?? BY_LETTERS.get(bare) ?? BY_LETTERS.get(bare.replace(/no$/, ''))
  );
}

export interface Header {
  places: Partial<Record<Column, number>>;
  width: number;
  ignored: string[];
  /** What stands in brackets after a column's name. */
  units: Partial<Record<Column, string>>;
}

/** Null where the row is not a header. */
export function readHeader(cells: string[]): Header | null {
  const columns = cells.map((cell) => (cell.length < 100 ? columnNamed(cell) : undefined));
  if (new Set(columns.filter(Boolean)).size < ENOUGH_TO_BE_HEADER) return null;
  const places: Header['places'] = {};
  const units: Header['units'] = {};
  for (const [place, column] of columns.entries()) {
    if (!column) continue;
    if (column in places)
      throw fileRefusal(`Two columns are named "${COLUMNS[column]}". Rename or remove one.`);
    places[column] = place;
    units[column] = cells[place]?.match(/\(([^()]*)\)\s*$/)?.[1];
  }
  const missing = ALL_COLUMNS.filter((column) => !(column in places) && !OPTIONAL.includes(column));
  if (missing.length > 0) {
    throw fileRefusal(`These columns are missing: ${missing.map((column) => COLUMNS[column]).join(', ')}.`);
  }
  const ignored = cells.filter((cell, place) => cell.trim() && !columns[place]);
  return { places, width: cells.length, ignored, units };
}
