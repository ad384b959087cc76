import { DAY_MS } from '@lending/core';
import { isFilled, type SheetRow } from './sheet';
import { type Layout, textReader } from './workbook-layout';
import type { XmlReader } from './workbook-xml';

/** Anything further right is a stray key, and would make its row thousands of cells long. */
const MAX_COLUMNS = 256;
const DAY_ZERO_MS = { 1900: Date.UTC(1899, 11, 30), 1904: Date.UTC(1904, 0, 1) };
const FAILED = '#ERROR!';

interface Cell {
  place: number;
  type: string;
  style: number;
  hasFormula: boolean;
}

/** "A1" is in place 0. */
function placeOf(address: string): number {
  return (
    [...address.replace(/\d+$/, '')].reduce((total, letter) => total * 26 + parseInt(letter, 36) - 9, 0) - 1
  );
}

function numberAsShown(value: number, { formats, countsFrom1904 }: Layout, style: number): string {
  if (formats[style] === 'percent') return `${Number((value * 100).toPrecision(12))}%`;
  if (formats[style] === 'date') {
    const instant = new Date(DAY_ZERO_MS[countsFrom1904 ? 1904 : 1900] + Math.round(value * DAY_MS));
    return instant.toJSON()?.slice(0, 10) ?? 'no date';
  }
  // Excel keeps 15 digits: beyond them is either noise from a formula or the lost end of an ID.
  return Math.abs(value) < 1e15 ? String(Number(value.toPrecision(15))) : value.toExponential();
}

/** A cell that shows #REF!, or whose formula was saved without its result, never reads as empty. */
function asShown(stored: string, { type, style, hasFormula }: Cell, layout: Layout): string {
  if (type === 'e') return FAILED;
  if (!stored) return hasFormula && type !== 'str' ? FAILED : '';
  if (type === 'n') return numberAsShown(Number(stored), layout, style);
  if (type === 's') return layout.sharedTexts[Number(stored)] ?? FAILED;
  if (type === 'b') return String(stored === '1');
  return type === 'd' ? stored.slice(0, 10) : stored;
}

/** Hands over each row that is not blank. A row or a cell with no address follows the one before it. */
export function rowReader(layout: Layout, take: (row: SheetRow) => void): XmlReader {
  let row = 0;
  let cells: string[] = [];
  const cell: Cell = { place: -1, type: 'n', style: 0, hasFormula: false };
  const content = textReader('c', (stored) => {
    const shown = cell.place < MAX_COLUMNS ? asShown(stored, cell, layout).trim() : '';
    if (!shown) return;
    while (cells.length < cell.place) cells.push('');
    cells[cell.place] = shown;
  });
  return {
    open(tag, attributes) {
      content.open(tag, attributes);
      if (tag === 'f') cell.hasFormula = true;
      if (tag === 'c') {
        const { r: address, s: style = 0, t: type = 'n' } = attributes();
        const place = address ? placeOf(address) : cell.place + 1;
        Object.assign(cell, { place, type, style: Number(style), hasFormula: false });
      }
      if (tag !== 'row') return;
      row = Number(attributes().r ?? row + 1);
      cells = [];
      cell.place = -1;
    },
    text: content.text,
    close(tag) {
      content.close(tag);
      if (tag === 'row' && isFilled(cells)) take([row, cells]);
    },
  };
}
