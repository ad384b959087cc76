import assert from 'node:assert';
import {
  accountNoOf,
  type Book,
  CLIENT_BOOKS,
  EARNING_BOOKS,
  type EntryFigure,
  entryLabelOf,
  type Page,
  PROFIT_BOOKS,
  receiptNoOf,
  type ReportEntriesQuery,
  type ReportEntry,
  type reportListRoutes,
  type RouteReply,
  signOf,
} from '@lending/core';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { Caller } from '../../../caller';
import type { Context } from '../../../context';
import { mapPage, readPage } from '../../../db/paging';
import type { Db, Tables } from '../../../db/tables';
import { selectCounted } from '../collections/queries';
import { type Asked, askedFor } from './asked';
import { selectPostings } from './books';
import { describeEntries } from './entry-details';
import { loanFits } from './owing';

/** An entry, or one of its postings, with what it adds to a figure. */
interface Line {
  day: string;
  number: number;
  line: number;
  book: Book | null;
  amount: number;
  clientId: string | null;
}

function booksOf(figure: Exclude<EntryFigure, 'disbursed' | 'collected'>): {
  books: readonly Book[];
  sign: number;
} {
  if (figure === 'earned') return { books: EARNING_BOOKS, sign: -1 };
  return figure === 'profit' ? { books: PROFIT_BOOKS, sign: -1 } : { books: [figure], sign: signOf(figure) };
}

function selectLines(
  db: Db,
  { scope, range }: Asked,
  query: ReportEntriesQuery,
): SelectQueryBuilder<Tables, 'journal' | 'postings', Line> {
  const { figure } = query;
  const fits = loanFits(query, range.to);
  const accountFits = sql<boolean>`exists (select 1 from accounts where accounts.number = journal."accountNumber" and ${fits})`;
  if (figure === 'disbursed' || figure === 'collected') {
    return selectCounted(db, scope, range, figure)
      .select([
        'day',
        'number',
        sql.lit(0).as('line'),
        sql.lit(null).as('book'),
        'amount',
        sql.lit(null).as('clientId'),
      ])
      .$if(fits !== null, (entries) => entries.where(accountFits));
  }
  const { books, sign } = booksOf(figure);
  return selectPostings(db, scope, books, range)
    .select([
      'day',
      'entryNumber as number',
      'line',
      'book',
      sql<number>`amount * (${sql.lit(sign)})`.as('amount'),
      // Not in the index, so it is read only where it can be set.
      books.some((book) => CLIENT_BOOKS.includes(book)) ? 'clientId' : sql.lit(null).as('clientId'),
    ])
    .$if(fits !== null, (postings) =>
      postings.where(
        sql<boolean>`exists (select 1 from journal where journal.number = "entryNumber" and ${accountFits})`,
      ),
    );
}

async function describe(db: Db, page: Page<Line>): Promise<Page<ReportEntry>> {
  if (page.items.length === 0) return { items: [], nextCursor: null };
  const entries = await describeEntries(
    db,
    page.items.map(({ number }) => number),
  );
  // A posting to a client's book may be another person's than the entry is, as in a transfer of shares.
  const named = page.items.flatMap(({ clientId }) => clientId ?? []);
  const clients =
    named.length > 0
      ? await db.selectFrom('clients').select(['id', 'fullName']).where('id', 'in', named).execute()
      : [];
  return mapPage(page, ({ number, line, day, book, amount, clientId }) => {
    const entry = entries.find((one) => one.number === number);
    assert(entry, 'a posting has its entry');
    return {
      id: `${number}-${line}`,
      day,
      label: entryLabelOf(entry.kind),
      book,
      amount,
      clientId: clientId ?? entry.clientId,
      clientName: clients.find(({ id }) => id === clientId)?.fullName ?? entry.clientName,
      accountId: entry.accountId,
      accountNo: entry.accountNumber === null ? null : accountNoOf(entry.accountNumber),
      paymentId: entry.paymentId,
      receiptNo: entry.paymentNumber === null ? null : receiptNoOf(entry.paymentNumber),
      note: entry.note,
    };
  });
}

export async function listReportEntries(
  context: Context,
  caller: Caller,
  query: ReportEntriesQuery,
): Promise<RouteReply<typeof reportListRoutes.entries>> {
  const { reader } = context.store;
  const lines = reader.selectFrom(
    selectLines(reader, await askedFor(context, caller, query), query).as('lines'),
  );
  const [page, totals] = await Promise.all([
    readPage(lines.selectAll(), query, { day: 'text', number: 'int', line: 'int' }, 'desc'),
    query.cursor
      ? undefined
      : lines.select(sql<number>`coalesce(sum(amount), 0)`.as('total')).executeTakeFirst(),
  ]);
  return { ...(await describe(reader, page)), ...totals };
}
