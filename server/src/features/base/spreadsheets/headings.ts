import { type ChosenColumns, fieldRefusal, foldText } from '@lending/core';
import { fileRefusal } from './sheet';

export interface ColumnSpec {
  /** Our name for it, on screen and in an upload's `columns`. */
  name: string;
  /** Other common headings for it, the likeliest first. */
  headings?: readonly string[];
  /** Headings that go before even our own name. */
  preferred?: readonly string[];
  /** Failing those, any heading that matches. */
  like?: RegExp;
  /** Failing that too, any column whose values all match. For one that it would be dangerous to overlook. */
  holds?: RegExp;
  hint?: string;
  /** It holds money, so its heading must not name another currency or thousands. */
  isAmount?: true;
}

export type ColumnSpecs<C extends string> = Record<C, ColumnSpec>;
/** Where each column is in a row. */
export type Places<C extends string> = Partial<Record<C, number>>;

const LONGEST_HEADING = 100;
const UNIT = /\(([^()]*)\)\s*$/;

/** Case, spacing and punctuation do not matter. */
export const headingKeyOf = (heading: string): string =>
  foldText(heading)
    .replace(/(?:number|#)\W*$/, 'no')
    .replace(/[^\p{L}\p{N}]/gu, '');

/** What stands in brackets after a heading, as in "Balance (UGX)". */
export const unitOf = (heading: string): string => UNIT.exec(heading)?.[1] ?? '';

export const looksLikeHeading = (cell: string): boolean =>
  cell.length < LONGEST_HEADING && /\p{L}/u.test(cell) && !/\d{3}/.test(cell.replace(UNIT, ''));

function spellingsOf(heading: string): string[] {
  if (heading.length >= LONGEST_HEADING) return [];
  const bare = headingKeyOf(heading.replace(UNIT, ''));
  return [headingKeyOf(heading), bare, bare.replace(/(?<=...)no$/, '')];
}

const columnsOf = <C extends string>(specs: ColumnSpecs<C>): C[] => Object.keys(specs) as C[];
const keysOf = ({ name, preferred = [], headings = [] }: ColumnSpec): string[] =>
  [...preferred, name, ...headings].map(headingKeyOf);

/** The caller's choice by our own keys. A column may be given by its name, its key or a common heading. */
export function resolveChoice<C extends string>(
  specs: ColumnSpecs<C>,
  chosen: ChosenColumns,
): [column: C, heading: string | null][] {
  const columns = columnsOf(specs);
  return Object.entries(chosen).map(([name, heading]) => {
    const key = headingKeyOf(name);
    const column =
      columns.find((own) => [own, specs[own].name].map(headingKeyOf).includes(key)) ??
      columns.find((own) => keysOf(specs[own]).includes(key));
    if (column) return [column, heading?.trim() || null];
    const names = columns.map((own) => specs[own].name).join(', ');
    throw fieldRefusal('columns', `"${name}" is not one of our columns, which are: ${names}.`);
  });
}

/** What was pointed out comes first, and common headings fill the rest. */
export function placesIn<C extends string>(
  cells: string[],
  specs: ColumnSpecs<C>,
  choice: [C, string | null][],
): Places<C> {
  const spellings = cells.map(spellingsOf);
  const places: Places<C> = {};
  for (const [column, heading] of choice) {
    if (heading === null) continue;
    const exact = cells.findIndex((cell) => cell.trim() === heading);
    const place = exact >= 0 ? exact : spellings.findIndex(([own]) => own === headingKeyOf(heading));
    if (place >= 0) places[column] = place;
  }
  for (const column of columnsOf(specs)) {
    if (choice.some(([chosen]) => chosen === column)) continue;
    const taken = Object.values(places);
    const alike = cells.findIndex((cell, index) => specs[column].like?.test(cell) && !taken.includes(index));
    const place = keysOf(specs[column])
      .map((key) => spellings.findIndex((own, index) => own.includes(key) && !taken.includes(index)))
      .concat(alike)
      .find((index) => index >= 0);
    if (place !== undefined) places[column] = place;
  }
  return places;
}

/** Adds the columns that are known only by what the rows under the headings hold. */
export function placesByValues<C extends string>(
  { cells, places, choice }: { cells: string[]; places: Places<C>; choice: [C, string | null][] },
  rows: string[][],
  specs: ColumnSpecs<C>,
): Places<C> {
  const found = { ...places };
  for (const column of columnsOf(specs)) {
    const { holds } = specs[column];
    if (!holds || column in found || choice.some(([chosen]) => chosen === column)) continue;
    const place = cells.findIndex((_, index) => {
      const values = rows.flatMap((row) => row[index]?.trim() || []);
      const isFree = !Object.values(found).includes(index);
      return isFree && values.length > 0 && values.every((value) => holds.test(value));
    });
    if (place >= 0) found[column] = place;
  }
  return found;
}

/** Of two columns with one heading, nobody can tell which was meant. */
export function requireDistinct(cells: string[], used: number[]): void {
  for (const place of used) {
    const heading = cells[place]?.trim() ?? '';
    if (cells.filter((cell) => foldText(cell) === foldText(heading)).length > 1)
      throw fileRefusal(`Two columns are named "${heading}". Rename or remove one.`);
  }
}

const SCALED = /000|thousand|million|cents|\bk\b|\bmn?\b/i;
const CURRENCIES = new Set(Intl.supportedValuesOf('currency'));

/** A heading such as "Principal (000s)" or "Balance (USD)" says that its figures are not what they seem. */
export function requireOwnMoney(heading: string, currency: string): void {
  const unit = unitOf(heading);
  const isOther = (word: string): boolean =>
    /^[UKT]SHS?$/i.test(word)
      ? word.toUpperCase()[0] !== currency[0]
      : word !== currency && CURRENCIES.has(word);
  if (SCALED.test(unit) || unit.split(/\W+/).some(isOther)) {
    throw fileRefusal(
      `The column "${heading}" must be in ${currency}, written in full. Change its figures and its name.`,
    );
  }
}
