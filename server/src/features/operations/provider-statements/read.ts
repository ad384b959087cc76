import { createHash } from 'node:crypto';
import { type Day, keyOf } from '@lending/core';
import { extend } from '../../../extend';
import { dateOrderIn, possibleOrders } from '../../base/spreadsheets/dates';
import { unitOf } from '../../base/spreadsheets/headings';
import { fileRefusal } from '../../base/spreadsheets/sheet';
import type { Table } from '../../base/spreadsheets/table';
import type { LineTexts } from '../payers/known';
import type { Column } from './columns';
import { gapNote, gapsIn } from './gaps';
import { type Movement, type Reading, readMovement } from './rows';

/** Money that came in. */
export interface Line extends LineTexts {
  row: number;
  paidOn: Day;
  amount: number;
  reference: string;
  referenceKey: string;
}

export interface Statement {
  /** Oldest first. */
  lines: Line[];
  skipped: number;
  notes: string[];
}

/** Gives each line with no reference one of our own, which any overlapping statement gives it again. */
function referenceMaker(): (line: Omit<Line, 'referenceKey'>) => string {
  const counts = new Map<string, number>();
  return ({ paidOn, amount, accountText, description, payer, payerName }) => {
    const likeness = [paidOn, amount, keyOf(accountText + description + payer + payerName)].join();
    const count = (counts.get(likeness) ?? 0) + 1;
    counts.set(likeness, count);
    const digest = createHash('sha256').update(`${likeness},${count}`).digest('hex');
    return `NOREF-${digest.slice(0, 16).toUpperCase()}`;
  };
}

function reusedNote(lines: readonly Line[]): string | null {
  const firsts = new Map(lines.toReversed().map((line) => [line.referenceKey, line]));
  const reused = lines.find(({ referenceKey, paidOn, accountText, payer }) => {
    const first = firsts.get(referenceKey);
    return first?.paidOn !== paidOn || first.accountText !== accountText || first.payer !== payer;
  });
  return reused
    ? `Row ${reused.row} has the reference of row ${firsts.get(reused.referenceKey)?.row}, with another day or payer. ` +
        "Such rows count as repeats. If that column is not the provider's own number, change the columns."
    : null;
}

/** Reads every row before anything is posted, so a file that is refused leaves nothing behind. */
export async function readStatement(table: Table<Column>, reading: Reading): Promise<Statement> {
  const { organization, headings } = reading;
  const order = dateOrderIn(organization.country);
  if ((order === 'day first' ? /^\s*m+\W?d/i : /^\s*d+\W?m/i).test(unitOf(headings.date ?? ''))) {
    throw fileRefusal(
      `Dates are read ${order}, but the column is "${headings.date}". Write them like 31 Jan 2026.`,
    );
  }
  const movements: Movement[] = [];
  let eitherWay = '';
  for await (const rows of table.rows()) {
    for (const row of rows) {
      const movement = readMovement(row, reading);
      if (movement) movements.push(movement);
      const orders = movement ? possibleOrders(row.cells.date) : [];
      if (orders.length === 2) eitherWay ||= row.cells.date;
      if (orders.length === 1 && orders[0] !== order)
        throw fileRefusal(
          `Row ${row.row}: ${row.cells.date} is not ${order}. Write the dates like 31 Jan 2026.`,
        );
    }
  }

  const [forwards, backwards] = [gapsIn(movements), gapsIn(movements.toReversed())];
  const isNewestFirst = backwards.length < forwards.length;
  const makeReference = referenceMaker();
  const lines = (isNewestFirst ? movements.toReversed() : movements)
    .flatMap(({ row, amount, paid }) => {
      if (!paid) return [];
      const line = { row, amount, ...paid };
      const reference = line.reference || makeReference(line);
      return extend(line, { reference, referenceKey: keyOf(reference) });
    })
    .sort((a, b) => Number(a.paidOn > b.paidOn) - Number(a.paidOn < b.paidOn));

  const notes = [
    gapNote(isNewestFirst ? backwards : forwards, organization.currency),
    reusedNote(lines),
    !headings.reference &&
      'No column was read as the reference, so a payment that staff have typed in will not be recognised.',
    eitherWay && `Dates such as ${eitherWay} were read ${order}, as is usual in your country.`,
  ];
  return {
    lines,
    skipped: movements.length - lines.length,
    notes: notes.filter((note): note is string => Boolean(note)),
  };
}
