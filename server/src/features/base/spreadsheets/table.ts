import { type ChosenColumns, type ColumnChoice, IMPORT_LIMITS, Refusal } from '@lending/core';
import type { Author } from '../../../caller';
import type { Context } from '../../../context';
import { layoutOf, parseChosenColumns, readSavedChoices, saveChoice } from './choices';
import {
  type ColumnSpecs,
  looksLikeHeading,
  type Places,
  placesByValues,
  placesIn,
  requireDistinct,
  requireOwnMoney,
  resolveChoice,
} from './headings';
import { readSheets } from './read';
import { fileRefusal, rowsOf, type Sheet, tooManyRows, topRowsOf } from './sheet';

export interface TableSpec<C extends string> {
  /** What its rows are, in the plural: "loans". Saved choices are kept under this word, so it must not change. */
  purpose: string;
  columns: ColumnSpecs<C>;
  /** A list within the list needs any one of its columns. */
  required: readonly (C | readonly C[])[];
}

export interface TableFile {
  bytes: Buffer;
  /** The upload's `columns`, as JSON. */
  columns?: string;
  signal?: AbortSignal;
}

export interface TableRow<C extends string> {
  /** As a spreadsheet shows it. */
  row: number;
  /** Trimmed, and empty for a column that the file lacks. */
  cells: Record<C, string>;
  /** The row has values past the last column, as when a comma in an amount split it. */
  overflows: boolean;
  /** One of its cells is only the word "Total", or the like. */
  saysTotal: boolean;
}

/** A file's column names, and the rows under them that are not blank. */
export interface Table<C extends string> {
  /** The file's own heading for each column that it has. */
  headings: Partial<Record<C, string>>;
  ignored: string[];
  /** For the reply, so that the app can show it and let it be changed. */
  columnChoice: ColumnChoice;
  rowCount: number;
  rows(): AsyncGenerator<TableRow<C>[]>;
}

interface Header<C extends string> {
  sheet: Sheet;
  row: number;
  cells: string[];
  choice: [C, string | null][];
  places: Places<C>;
  missing: (readonly C[])[];
  score: number;
}

const TOTAL = /^(?:grand |sub[ -]?)?totals?\b[a-z ]{0,20}:?$/i;

/** The row that best reads as column names: by how many of ours it has, then by how many words. */
function headerOf<C extends string>(
  sheet: Sheet,
  { columns, required }: TableSpec<C>,
  chosenFor: (cells: string[]) => ChosenColumns,
): Header<C> | undefined {
  let best: Header<C> | undefined;
  for (const [row, cells] of topRowsOf(sheet)) {
    const words = cells.filter(looksLikeHeading).length;
    if (words < 2) continue;
    const choice = resolveChoice(columns, chosenFor(cells));
    const places = placesIn(cells, columns, choice);
    const known = Object.keys(places).length;
    // One known word may be a value, such as "Credit".
    const score = words + (known > 1 ? known * 1000 : 0);
    if (best && score <= best.score) continue;
    const missing = required
      .map((any) => (typeof any === 'string' ? [any] : any))
      .filter((any) => !any.some((column) => column in places));
    best = { sheet, row, cells, choice, places, missing, score };
  }
  return best;
}

function valuesUnder({ sheet, row: headerRow }: Pick<Header<string>, 'sheet' | 'row'>): string[][] {
  return topRowsOf(sheet).flatMap(([row, cells]) => (row > headerRow ? [cells] : []));
}

function describe<C extends string>(header: Header<C>, specs: ColumnSpecs<C>): ColumnChoice {
  const below = valuesUnder(header);
  const exampleAt = (place: number): string => below.map((cells) => cells[place]?.trim()).find(Boolean) ?? '';
  return {
    headings: header.cells
      .map((cell, place) => ({ heading: cell.trim().slice(0, 200), example: exampleAt(place).slice(0, 40) }))
      .filter(({ heading }) => heading),
    columns: (Object.keys(specs) as C[]).map((column) => ({
      name: specs[column].name,
      hint: specs[column].hint ?? null,
      heading: header.cells[header.places[column] ?? -1]?.trim() ?? null,
      missing: header.missing.some((any) => any.includes(column)),
    })),
  };
}

function requireColumns<C extends string>(header: Header<C>, specs: ColumnSpecs<C>): void {
  const [, absent] = header.choice.find(([column, heading]) => heading && !(column in header.places)) ?? [];
  if (!absent && header.missing.length === 0) return;
  const names = header.missing.map((any) => any.map((column) => specs[column].name).join(' or '));
  const message = absent
    ? `This file has no column named "${absent}". Point out its columns again.`
    : `These columns are missing: ${names.join(', ')}. Point them out, or add them to the file.`;
  throw new Refusal('invalid', message, { fields: { file: message }, columnChoice: describe(header, specs) });
}

async function* rowsUnder<C extends string>(
  { sheet, row: headerRow, cells: names, places }: Header<C>,
  specs: ColumnSpecs<C>,
): AsyncGenerator<TableRow<C>[]> {
  const columns = Object.keys(specs) as C[];
  const amountPlaces = columns.filter((column) => specs[column].isAmount).map((column) => places[column]);
  /** An unquoted 300,000 pushes the rest along, which shows even where the last column was empty. */
  function overflows(values: string[]): boolean {
    if (sheet.kind !== 'csv' || values.length <= names.length) return false;
    const isSplit = (place = -1): boolean =>
      /(?<!\d)\d{1,3}$/.test(values[place] ?? '') && /^\d{3}(?:\.\d+)?$/.test(values[place + 1] ?? '');
    return values.slice(names.length).some((value) => value.trim()) || amountPlaces.some(isSplit);
  }
  for await (const batch of rowsOf(sheet)) {
    const rows: TableRow<C>[] = [];
    for (const [row, values] of batch) {
      // The names come again at the top of each printed page.
      if (row <= headerRow || names.every((name, place) => name === (values[place] ?? ''))) continue;
      const cells = {} as Record<C, string>;
      for (const column of columns) cells[column] = values[places[column] ?? -1]?.trim() ?? '';
      // A note or a stray key beside the table is no row of it.
      if (!columns.some((column) => cells[column])) continue;
      const saysTotal = values.some((value) => TOTAL.test(value.trim()));
      rows.push({ row, cells, overflows: overflows(values), saysTotal });
    }
    yield rows;
  }
}

/**
 * Reads a whole .csv or .xlsx file and finds its columns: as the caller points them out, as was last pointed out for
 * the same headings, or by common headings. Where that is not enough, the refusal carries a `columnChoice`.
 */
export async function openTable<C extends string>(
  { store }: Context,
  { organization }: Author,
  spec: TableSpec<C>,
  file: TableFile,
): Promise<Table<C>> {
  const { purpose, columns: specs } = spec;
  const owner = { orgId: organization.id, purpose };
  const given = file.columns ? parseChosenColumns(file.columns) : null;
  const saved = await readSavedChoices(store.db, owner);
  const headers = (await readSheets(file.bytes, file.signal))
    .flatMap((sheet) => headerOf(sheet, spec, (cells) => given ?? saved.get(layoutOf(cells)) ?? {}) ?? [])
    .sort((a, b) => a.missing.length - b.missing.length || b.score - a.score);
  const [header, next] = headers;
  if (!header) throw fileRefusal(`This file has no row of column names. Add one above its ${purpose}.`);
  if (next?.missing.length === 0)
    throw fileRefusal(`Several sheets hold ${purpose}. Put them on one sheet, or in a file each.`);
  header.places = placesByValues(header, valuesUnder(header), specs);
  requireColumns(header, specs);

  const used = Object.entries(header.places) as [C, number][];
  const usedPlaces = used.map(([, place]) => place);
  requireDistinct(header.cells, usedPlaces);
  const headings: Table<C>['headings'] = {};
  for (const [column, place] of used) {
    const heading = header.cells[place]?.trim() ?? '';
    if (specs[column].isAmount) requireOwnMoney(heading, organization.currency);
    headings[column] = heading;
  }

  const rows = (): AsyncGenerator<TableRow<C>[]> => rowsUnder(header, specs);
  let rowCount = 0;
  for await (const batch of rows()) {
    rowCount += batch.filter(({ saysTotal }) => !saysTotal).length;
    if (rowCount > IMPORT_LIMITS.rows) throw tooManyRows();
  }
  if (given) await store.transact((tx) => saveChoice(tx, owner, layoutOf(header.cells), given));
  const ignored = header.cells.filter((cell, place) => cell.trim() && !usedPlaces.includes(place));
  return { headings, ignored, columnChoice: describe(header, specs), rowCount, rows };
}
