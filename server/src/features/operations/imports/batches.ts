import { keyOf } from '@lending/core';
import type { Book } from './columns';
import { rejection, type Rejection } from './faults';
import type { Reading } from './reading';
import { type ImportRow, isTotals, type ReadRow, readRow } from './rows';

const ROWS_SORTED_TOGETHER = 10_000;
/** Daily loans have long schedules, which are held until they are saved. */
const INSTALMENTS_SORTED_TOGETHER = 200_000;

type Refused = Extract<ReadRow, Rejection>;

/**
 * Loans of about one date share their places in the indexes, which halves what is written to disk.
 * A client's rows keep the file's order, because the first one registers them.
 */
function oldestFirst(rows: ImportRow[]): ImportRow[] {
  const personOf = ({ nationalIdKey, client }: ImportRow): string => nationalIdKey || client.phone;
  const firstDays = new Map(
    rows.toReversed().map((row) => [personOf(row), row.loan ? Date.parse(row.loan.disbursedOn) : 0]),
  );
  const dayOf = (row: ImportRow): number => (row.membership ? 0 : (firstDays.get(personOf(row)) ?? 0));
  return rows.sort((a, b) => dayOf(a) - dayOf(b));
}

/** Each batch comes with how many of the file's rows have been dealt with once it has. */
function* inBatches(rows: ImportRow[], size: number, rowsRead: number): Generator<[ImportRow[], number]> {
  const waiting = oldestFirst(rows);
  while (waiting.length > 0) yield [waiting.splice(0, size), rowsRead - waiting.length];
}

/**
 * Notes the row's loan, and says if an earlier row had it. 1/12 and 11/2 may be two people's loans,
 * but one person's L-1 and L1 are the same.
 */
function repeatOf(
  { row, loan, client, nationalIdKey, nameKey }: ImportRow,
  firstRows: Map<string, number>,
): Rejection | null {
  if (!loan) return null;
  const { loanNo, disbursedOn } = loan;
  const person = nationalIdKey || `${client.phone} ${nameKey}`;
  const marks = loanNo ? [loanNo, `${person} no ${keyOf(loanNo)}`] : [`${person} on ${disbursedOn}`];
  const first = marks.map((mark) => firstRows.get(mark)).find(Boolean);
  if (!first) {
    for (const mark of marks) firstRows.set(mark, row);
    return null;
  }
  if (loanNo)
    return rejection(row, 'loanNo', `${loanNo} is also on row ${first}.`, 'This is also on an earlier row.');
  const advice = 'If these are two loans, give each a Loan no.';
  return rejection(
    row,
    'loanNo',
    `Row ${first} has a loan to this client on the same day. ${advice}`,
    `An earlier row has a loan to this client on the same day. ${advice}`,
  );
}

/** The good rows, a batch at a time. Bad ones go to `rejected`, and totals nowhere. */
export async function* readBatches(
  book: Book,
  reading: Reading,
  rejected: Refused[],
  size: number,
): AsyncGenerator<[ImportRow[], number]> {
  const firstRows = new Map<string, number>();
  const good: ImportRow[] = [];
  let [rowsRead, instalments] = [0, 0];
  for await (const rows of book.rows()) {
    for (const tableRow of rows.filter((one) => !isTotals(one))) {
      rowsRead++;
      const read = readRow(tableRow, reading);
      const outcome = 'faults' in read ? read : (repeatOf(read, firstRows) ?? read);
      if ('faults' in outcome) rejected.push(outcome);
      else {
        good.push(outcome);
        instalments += outcome.loan?.schedule.length ?? 0;
      }
    }
    if (good.length < ROWS_SORTED_TOGETHER && instalments < INSTALMENTS_SORTED_TOGETHER) continue;
    instalments = 0;
    yield* inBatches(good.splice(0), size, rowsRead);
  }
  yield* inBatches(good, size, rowsRead);
}
