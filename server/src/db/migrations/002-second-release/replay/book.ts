import type { Ddl } from '../../../ddl';
import { calendarOf, type Terms } from './arithmetic';
import { insertRows, pagesOf, readRows, type Values } from './rows';

export interface Account extends Terms {
  number: number;
  orgId: string;
  clientId: string;
  /** These three follow the entries that have been posted so far. */
  paid: number;
  principalBalance: number;
  lastEntry: number;
}

/** A debit is positive. */
type Postings = [book: string, amount: number][];

export interface NewEntry {
  orgId: string;
  branchId: string | null;
  kind: string;
  /** When it was entered. */
  at: string;
  /** Left out, the day of `at`. */
  day?: string;
  amount: number;
  clientId: string | null;
  account?: Account;
  balanceChange?: number;
  paidChange?: number;
  paymentId?: string;
  sourceId?: string | null;
  reverses?: number;
  postings: Postings;
}

export type Entry = NewEntry & { number: number; day: string };

/** The journal as it is being written. Nothing reaches the database before `flush`. */
export interface Book {
  ddl: Ddl;
  accountOf(number: number): Account;
  dayOf(orgId: string, instant: string): string;
  post(entry: NewEntry): Entry;
  mirror(entry: Entry, as: Pick<NewEntry, 'kind' | 'at' | 'day'>): Entry;
  flush(): Promise<void>;
}

const CLIENT_BOOKS = ['owed_by_clients', 'held'];

export function transfer(amount: number, debited: string, credited: string): Postings {
  return [
    [debited, amount],
    [credited, -amount],
  ];
}

export function required<T>(record: T | undefined | null, what: string): T {
  if (record === undefined || record === null) throw new Error(`${what} is missing.`);
  return record;
}

async function readAccounts(ddl: Ddl): Promise<Map<number, Account>> {
  const accounts = new Map<number, Account>();
  for (const page of await pagesOf(ddl, 'accounts')) {
    const rows = await readRows<Account>(
      ddl,
      `select number, "orgId", "clientId", principal, "totalDue", "termMonths",
        0 as paid, 0 as "principalBalance", 0 as "lastEntry" from accounts where ${page('number')}`,
    );
    for (const account of rows) accounts.set(account.number, account);
  }
  return accounts;
}

export async function openBook(ddl: Ddl): Promise<Book> {
  const accounts = await readAccounts(ddl);
  const zones = await readRows<{ id: string; timezone: string }>(
    ddl,
    'select id, timezone from organizations',
  );
  const calendars = new Map(zones.map(({ id, timezone }) => [id, calendarOf(timezone)]));
  const dayOf: Book['dayOf'] = (orgId, instant) => required(calendars.get(orgId), 'An organization')(instant);
  const entryRows: Values[] = [];
  const postingRows: Values[] = [];
  let lastNumber = 0;

  function post(entry: NewEntry): Entry {
    const { orgId, branchId, clientId, account, paidChange = 0 } = entry;
    const enteredOn = dayOf(orgId, entry.at);
    const [number, day] = [++lastNumber, entry.day ?? enteredOn];
    const postings = entry.postings.filter(([, amount]) => amount !== 0);
    const principalChange = postings.find(([book]) => book === 'loans')?.[1] ?? 0;
    entryRows.push({
      number,
      orgId,
      branchId,
      kind: entry.kind,
      day,
      happenedOn: day,
      enteredOn,
      amount: entry.amount,
      clientId,
      accountNumber: account?.number ?? null,
      balanceChange: entry.balanceChange ?? 0,
      principalChange,
      paidChange,
      paymentId: entry.paymentId ?? null,
      sourceId: entry.sourceId ?? null,
      reverses: entry.reverses ?? null,
      createdAt: entry.at,
    });
    for (const [index, [book, amount]] of postings.entries()) {
      const owner = CLIENT_BOOKS.includes(book) ? clientId : null;
      postingRows.push({
        entryNumber: number,
        line: index + 1,
        orgId,
        branchId,
        day,
        book,
        clientId: owner,
        amount,
      });
    }
    if (account) {
      account.paid += paidChange;
      account.principalBalance += principalChange;
      account.lastEntry = number;
    }
    return { ...entry, number, day };
  }

  return {
    ddl,
    dayOf,
    post,
    accountOf: (number) => required(accounts.get(number), 'An account'),
    mirror: ({ number, day, amount, balanceChange = 0, paidChange = 0, postings, ...names }, as) =>
      post({
        ...names,
        ...as,
        reverses: number,
        amount: -amount,
        balanceChange: -balanceChange,
        paidChange: -paidChange,
        postings: postings.map(([book, posted]) => [book, -posted]),
      }),
    async flush() {
      await insertRows(ddl, 'journal', entryRows.splice(0));
      await insertRows(ddl, 'postings', postingRows.splice(0));
    },
  };
}
