import {
  accountNoOf,
  type Book,
  bookLabelOf,
  ENTRY_KINDS,
  entryLabelOf,
  MONEY_BOOKS,
  POTS,
  receiptNoOf,
  signOf,
  sum,
} from '@lending/core';
import { sql } from 'kysely';
import { accountInPortfolio, inBranches } from '../../../db/scope';
import { type DescribedEntry, describeEntries } from '../reports/entry-details';
import { BATCH_ROWS, type Column, column, type Sheet, sheetOf } from './sheet';
import type { Source } from './source';

interface Side {
  book: Book;
  amount: number;
  /** Whose money it is, in a book that is kept for each client. */
  ownerName: string | null;
}

interface Line extends Partial<Pick<Side, 'ownerName'>> {
  entry: DescribedEntry;
  sides: Side[];
}

/** By day, leaving out whatever is entered while the file is being written. */
async function* readEntries({ db, scope, range }: Source): AsyncGenerator<Line[]> {
  const { newest } = await db
    .selectFrom('journal')
    .select(sql<number>`coalesce(max(number), 0)`.as('newest'))
    .executeTakeFirstOrThrow();
  for (let after = { day: range.from, number: 0 }; ;) {
    const batch = await db
      .selectFrom('journal')
      .select(['day', 'number'])
      .where('orgId', '=', scope.orgId)
      .where('day', '>=', after.day)
      .where('day', '<=', range.to)
      .where(sql<boolean>`(day > ${after.day} or number > ${after.number}) and number + 0 <= ${newest}`)
      .where(inBranches(scope, 'branchId'))
      .where(accountInPortfolio(scope, 'accountNumber'))
      .orderBy('day')
      .orderBy('number')
      .limit(BATCH_ROWS)
      .execute();
    const last = batch.at(-1);
    if (!last) return;
    const numbers = batch.map(({ number }) => number);
    const [entries, postings] = await Promise.all([
      describeEntries(db, numbers),
      db
        .selectFrom('postings')
        .leftJoin('clients', 'clients.id', 'postings.clientId')
        .select(['entryNumber', 'book', 'amount', 'fullName as ownerName'])
        .where('entryNumber', 'in', numbers)
        .orderBy('entryNumber')
        .orderBy('line')
        .execute(),
    ]);
    const lines = new Map(entries.map((entry): [number, Line] => [entry.number, { entry, sides: [] }]));
    for (const posting of postings) lines.get(posting.entryNumber)?.sides.push(posting);
    yield [...lines.values()];
    after = last;
  }
}

/** The columns that say which entry a row is of. */
function entryColumns({ nameOf, organization }: Source): Column<Line>[] {
  return [
    column('Entry no', 'number', ({ entry }) => entry.number),
    column('Date', 'day', ({ entry }) => entry.day),
    column('Type', 'text', ({ entry }) => entryLabelOf(entry.kind)),
    column('Branch', 'text', ({ entry }) => nameOf('branch', entry.branchId)),
    column('Client', 'text', ({ entry, ownerName }) => ownerName ?? entry.clientName),
    column('Account no', 'text', ({ entry }) =>
      entry.accountNumber === null ? null : accountNoOf(entry.accountNumber),
    ),
    column('Receipt no', 'text', ({ entry }) =>
      entry.paymentNumber === null ? null : receiptNoOf(entry.paymentNumber),
    ),
    column('Note', 'text', ({ entry }) => entry.note),
    column('Currency', 'text', () => organization.currency),
  ];
}

export function transactionsSheet(source: Source): Sheet {
  const { organization } = source;
  const counted = (title: string, total: string): Column<Line> =>
    column(title, 'money', ({ entry }) => (ENTRY_KINDS[entry.kind] === total ? entry.amount : null));
  const change = (book: Book): Column<Line> =>
    column(
      bookLabelOf(organization, book),
      'money',
      ({ sides }) =>
        signOf(book) * sum(sides.filter((side) => side.book === book).map(({ amount }) => amount)) || null,
    );
  const books = [
    ...MONEY_BOOKS,
    'loans',
    'interest',
    'fees',
    'penalties',
    'recoveries',
    'write_offs',
    'held',
  ] as const;
  return sheetOf<Line>(
    [
      ...entryColumns(source),
      column('Amount', 'money', ({ entry }) => entry.amount),
      counted('Disbursed', 'disbursed'),
      counted('Collected', 'collected'),
      ...books.map(change),
      ...(organization.savingsOn ? POTS.map(change) : []),
      column('Reference', 'text', ({ entry }) => entry.reference),
      column('Happened on', 'day', ({ entry }) => entry.happenedOn),
      column('Entered on', 'day', ({ entry }) => entry.enteredOn),
    ],
    readEntries(source),
  );
}

export function journalSheet(source: Source): Sheet {
  async function* readSides(): AsyncGenerator<(Line & Side)[]> {
    for await (const lines of readEntries(source)) {
      yield lines.flatMap(({ entry, sides }) => sides.map((side) => ({ ...side, entry, sides })));
    }
  }
  return sheetOf<Line & Side>(
    [
      ...entryColumns(source),
      column('Book', 'text', ({ book }) => bookLabelOf(source.organization, book)),
      column('Debit', 'money', ({ amount }) => Math.max(amount, 0)),
      column('Credit', 'money', ({ amount }) => Math.max(-amount, 0)),
    ],
    readSides(),
  );
}
