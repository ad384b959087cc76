import type { Book } from './book';
import { type LoanRow, type Reading, readLoanRow, type Rejection, rejection } from './loan-row';

const LOANS_SORTED_TOGETHER = 10_000;

/**
 * Loans of about one date share their places in the indexes, which halves what is written to disk.
 * A client's loans keep the file's order, because the first one registers them.
 */
function oldestFirst(loans: LoanRow[]): LoanRow[] {
  const firstDays = new Map(
    loans.toReversed().map((loan) => [loan.nationalIdKey, Date.parse(loan.disbursedOn)]),
  );
  const dayOf = ({ nationalIdKey }: LoanRow): number => firstDays.get(nationalIdKey) ?? 0;
  return loans.sort((a, b) => dayOf(a) - dayOf(b));
}

/** Each batch comes with how many of the file's rows have been dealt with once it has. */
function* inBatches(loans: LoanRow[], size: number, rowsRead: number): Generator<[LoanRow[], number]> {
  const waiting = oldestFirst(loans);
  while (waiting.length > 0) yield [waiting.splice(0, size), rowsRead - waiting.length];
}

/** The good rows, a batch at a time. Bad ones go to `rejected`. */
export async function* readBatches(
  book: Book,
  reading: Reading,
  rejected: Rejection[],
  size: number,
): AsyncGenerator<[LoanRow[], number]> {
  const firstRows = new Map<string, number>();
  const loans: LoanRow[] = [];
  let rowsRead = 0;
  for await (const rows of book.rows()) {
    for (const bookRow of rows) {
      rowsRead++;
      const read = readLoanRow(bookRow, reading);
      if ('message' in read) rejected.push(read);
      else if (firstRows.has(read.loanNo)) {
        rejected.push(
          rejection(read.row, 'loanNo', `${read.loanNo} is also on row ${firstRows.get(read.loanNo)}.`),
        );
      } else {
        firstRows.set(read.loanNo, read.row);
        loans.push(read);
      }
    }
    if (loans.length >= LOANS_SORTED_TOGETHER) yield* inBatches(loans.splice(0), size, rowsRead);
  }
  yield* inBatches(loans, size, rowsRead);
}
