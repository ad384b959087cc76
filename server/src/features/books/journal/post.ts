import assert from 'node:assert';
import { addDays, CLIENT_BOOKS, type Day, type Posting, sum } from '@lending/core';
import type { Change } from '../../../change';
import { insertMany } from '../../../db/bulk';
import { prepared } from '../../../db/prepared';
import type { Row } from '../../../db/tables';
import { holdClosedThrough } from './closing';

export type Entry = Row<'journal'>;
type EntryRow = Omit<Entry, 'number'>;

/** What is left out is 0, null or today. An entry that moves no money, such as a waiver, has no postings. */
export type NewEntry = Pick<Entry, 'kind' | 'branchId' | 'amount'> &
  Partial<Pick<Entry, 'happenedOn' | 'clientId' | 'accountNumber' | 'balanceChange' | 'paidChange'>> &
  Partial<Pick<Entry, 'paymentId' | 'sourceId' | 'reverses'>> & {
    postings: readonly Posting[];
    /** It corrects an earlier entry and takes its day, as a mirror may, even where a wrong clock put that ahead. */
    amends?: boolean;
  };

/** Only a past day can be closed, so today's entries need not ask. */
async function firstOpenDay(change: Change, entries: readonly NewEntry[]): Promise<Day | null> {
  if (!entries.some(({ happenedOn }) => happenedOn && happenedOn < change.today)) return null;
  const closedThrough = await holdClosedThrough(change);
  return closedThrough && addDays(closedThrough, 1);
}

export function entryRowOf(
  { organization, today, now }: Pick<Change, 'today' | 'now'> & { organization: { id: string } },
  entry: NewEntry,
  firstOpen: Day | null,
): EntryRow {
  const { postings, happenedOn = today, accountNumber = null } = entry;
  const amounts = postings.map(({ amount }) => amount);
  assert(
    amounts.every(Number.isSafeInteger) && sum(amounts) === 0,
    'the postings of an entry add up to zero',
  );
  assert(happenedOn <= today || entry.reverses || entry.amends, 'a new entry is not dated in the future');
  const principalChange = sum(postings.filter(({ book }) => book === 'loans').map(({ amount }) => amount));
  assert(accountNumber !== null || principalChange === 0, 'principal belongs to an account');
  return {
    orgId: organization.id,
    branchId: entry.branchId,
    kind: entry.kind,
    day: firstOpen && happenedOn < firstOpen ? firstOpen : happenedOn,
    happenedOn,
    enteredOn: today,
    amount: entry.amount,
    clientId: entry.clientId ?? null,
    accountNumber,
    balanceChange: entry.balanceChange ?? 0,
    principalChange,
    paidChange: entry.paidChange ?? 0,
    paymentId: entry.paymentId ?? null,
    sourceId: entry.sourceId ?? null,
    reverses: entry.reverses ?? null,
    createdAt: now,
  };
}

export function postingRowsOf(entry: Entry, postings: readonly Posting[]): Row<'postings'>[] {
  const { number: entryNumber, orgId, branchId, day } = entry;
  return postings
    .filter(({ amount }) => amount !== 0)
    .map(({ book, amount, clientId: named }, index) => {
      const perClient = CLIENT_BOOKS.includes(book);
      const clientId = perClient ? (named ?? entry.clientId) : null;
      assert(!perClient || clientId, "a posting to a client's book names the client");
      return { entryNumber, line: index + 1, orgId, branchId, day, book, clientId, amount };
    });
}

const insertEntry = prepared((tx, row: EntryRow) => tx.insertInto('journal').values(row).returning('number'));
const insertPostings = prepared((tx, rows: Row<'postings'>[]) => tx.insertInto('postings').values(rows));

/** Appends one entry. One that changes an account goes through `books/loans`, which keeps the account in step. */
export async function postEntry(change: Change, entry: NewEntry): Promise<Entry> {
  const row = entryRowOf(change, entry, await firstOpenDay(change, [entry]));
  const [saved] = await insertEntry(change.tx, row);
  assert(saved, 'an insert returns its row');
  const posted = { number: saved.number, ...row };
  const postings = postingRowsOf(posted, entry.postings);
  if (postings.length > 0) await insertPostings(change.tx, postings);
  return posted;
}

/** The same for many, in two statements. Returns them in the order given. */
export async function postEntries(change: Change, entries: readonly NewEntry[]): Promise<Entry[]> {
  if (entries.length === 0) return [];
  const firstOpen = await firstOpenDay(change, entries);
  const rows = entries.map((entry) => entryRowOf(change, entry, firstOpen));
  const saved = await insertMany(change.tx, 'journal', rows).returning('number').execute();
  // Numbers rise in the order of the rows, whatever order they are returned in.
  const numbers = saved.map(({ number }) => number).sort((a, b) => a - b);
  const posted = rows.map((row, index) => ({ number: numbers[index] as number, ...row }));
  const postings = posted.flatMap((entry, index) => postingRowsOf(entry, entries[index]?.postings ?? []));
  if (postings.length > 0) await insertMany(change.tx, 'postings', postings).execute();
  return posted;
}

/** The entry that undoes this one: the same branch and account, with every figure the other way. */
export async function mirrorOf(
  { tx }: Change,
  entry: Entry,
  as: Pick<Entry, 'kind' | 'happenedOn'>,
): Promise<NewEntry> {
  const { branchId, clientId, accountNumber, paymentId, sourceId } = entry;
  const postings = await tx
    .selectFrom('postings')
    .select(['book', 'amount', 'clientId'])
    .where('entryNumber', '=', entry.number)
    .orderBy('line')
    .execute();
  return {
    ...as,
    branchId,
    clientId,
    accountNumber,
    paymentId,
    sourceId,
    reverses: entry.number,
    amount: -entry.amount,
    balanceChange: -entry.balanceChange,
    paidChange: -entry.paidChange,
    postings: postings.map((posting) => ({ ...posting, amount: -posting.amount })),
  };
}
