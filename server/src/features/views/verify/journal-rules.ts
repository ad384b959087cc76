import { type Book, type EntryKind, ENTRY_KINDS, kindsCountedAs, POTS } from '@lending/core';
import { sql } from 'kysely';
import type { Db, Row } from '../../../db/tables';

const MONEY: Book[] = ['cash', 'bank', 'mobile_money'];
const REPAID: Book[] = ['loans', 'interest', 'penalties'];

/** The books that each kind of entry may post to. */
const BOOKS_OF: Record<EntryKind, Book[]> = {
  payout: ['loans', 'fees', 'held', ...MONEY],
  hand_over: ['loans', 'sales'],
  payout_returned: ['loans', 'fees', 'held', ...MONEY],
  stray_payout: ['owed_by_clients', ...MONEY],
  stray_payout_returned: ['owed_by_clients', ...MONEY],
  stray_payout_repaid: ['owed_by_clients', ...MONEY],
  stray_payout_lost: ['owed_by_clients', 'write_offs'],
  sale_deposit: ['sales', ...MONEY],
  refinanced: ['held', 'loans', 'interest', 'penalties'],
  top_up_difference: ['held', 'owed_by_clients'],
  cancellation: ['loans', 'fees', 'held', 'sales', 'opening', ...MONEY],
  goods_returned: ['loans', 'interest', 'penalties', 'fees', 'held', 'sales'],
  repossession: [],
  import: ['loans', 'opening'],
  payment: [...MONEY, ...REPAID, 'fees', 'held'],
  held_applied: ['held', ...REPAID],
  reversal: [...MONEY, ...REPAID, 'fees', 'held'],
  resplit: REPAID,
  penalty_held: ['penalties', 'held'],
  payment_owed: [...MONEY, 'fees', 'held', 'owed_by_clients'],
  penalty: [],
  penalty_withdrawn: [],
  waiver: [],
  rebate: [],
  reschedule: [],
  write_off: ['write_offs', 'loans'],
  recovery: [...MONEY, 'deposits', 'recoveries', 'fees', 'held'],
  recovery_reversed: [...MONEY, 'recoveries', 'fees', 'held'],
  change_undone: ['write_offs', 'held', 'loans', 'interest', 'penalties'],
  held_refunded: ['held', ...MONEY],
  refund_owed: ['owed_by_clients', 'held'],
  refund_recovered: ['owed_by_clients', ...MONEY],
  unmatched_received: ['unmatched', ...MONEY],
  unmatched_assigned: ['unmatched', ...MONEY],
  unmatched_returned: ['unmatched', ...MONEY],
  pot_opening: ['opening', ...POTS],
  pot_opening_undone: ['opening', ...POTS],
  pot_payment: [...MONEY, ...POTS],
  pot_reversal: [...MONEY, ...POTS, 'owed_by_clients'],
  pot_withdrawal: [...POTS, ...MONEY, 'owed_by_clients'],
  pot_withdrawal_returned: [...POTS, ...MONEY, 'owed_by_clients'],
  member_return: ['member_returns', 'savings', 'tax'],
  member_return_reversed: ['member_returns', 'savings', 'tax'],
  share_transfer: ['shares'],
  pot_applied: [...POTS, ...REPAID, 'penalties'],
  expense: ['expenses', ...MONEY],
  capital_in: ['capital', ...MONEY],
  capital_out: ['capital', ...MONEY],
  opening_cash: ['opening', ...MONEY],
  transfer: MONEY,
  book_entry_reversed: ['expenses', 'capital', 'opening', ...MONEY],
  cash_written_off: ['cash', 'cash_differences'],
};

interface Checked extends Pick<
  Row<'journal'>,
  'number' | 'kind' | 'amount' | 'balanceChange' | 'principalChange'
> {
  total: number;
  loans: number;
  strayBook: string | null;
  misfiledBook: string | null;
}

function* entryFaults(entry: Checked): Generator<string> {
  const { kind, amount, balanceChange, total, loans, principalChange, strayBook, misfiledBook } = entry;
  if (total !== 0) yield `its postings add up to ${total}, not 0`;
  if (loans !== principalChange)
    yield `its posting to loans is ${loans}, but was recorded as ${principalChange}`;
  if (strayBook) yield `it has a posting to ${strayBook}, which this kind of entry never has`;
  if (misfiledBook) yield `its posting to ${misfiledBook} has another day, branch or organization`;
  if (ENTRY_KINDS[kind] === 'collected' && amount + balanceChange !== 0) {
    yield `it counts ${amount} as collected, but changes the balance by ${balanceChange}`;
  }
}

/** Any fault makes a row here, so that a whole journal is checked without leaving the database. */
async function unsoundEntries(db: Db): Promise<string[]> {
  const allowed = Object.entries(BOOKS_OF).flatMap(([kind, books]) =>
    books.map((book) => sql.lit(`${kind} ${book}`)),
  );
  const { rows } = await sql<Checked>`
    select * from (
      select number, kind, journal.amount, "balanceChange", "principalChange",
        coalesce(sum(postings.amount), 0) as total,
        coalesce(sum(postings.amount) filter (where book = 'loans'), 0) as loans,
        min(book) filter (where kind || ' ' || book not in (${sql.join(allowed)})) as "strayBook",
        min(book) filter (
          where postings."orgId" <> journal."orgId" or postings.day <> journal.day
            or postings."branchId" is distinct from journal."branchId"
        ) as "misfiledBook"
      from journal left join postings on "entryNumber" = number
      group by number
    ) as entries
    where total <> 0 or loans <> "principalChange" or "strayBook" is not null or "misfiledBook" is not null
      or kind in (${sql.join(kindsCountedAs('collected'))}) and amount + "balanceChange" <> 0
    order by number`.execute(db);
  return rows.flatMap((entry) =>
    [...entryFaults(entry)].map((fault) => `Entry ${entry.number} (${entry.kind}): ${fault}`),
  );
}

async function orphanPostings(db: Db): Promise<string[]> {
  const { rows } = await sql<{ entryNumber: number }>`
    select distinct "entryNumber" from postings
    where not exists (select 1 from journal where number = "entryNumber")`.execute(db);
  return rows.map(({ entryNumber }) => `Entry ${entryNumber}: it has postings, but is not in the journal`);
}

/** Each record of money that waits for a manager, against what the `unmatched` book has for it. */
async function unmatchedFaults(db: Db): Promise<string[]> {
  const { rows } = await sql<{ id: string; waiting: number; posted: number }>`
    select id, sum(waiting) as waiting, sum(posted) as posted from (
      select id, amount + "feesIncluded" as waiting, 0 as posted from "refusedCash" where resolution is null
      union all
      select id, amount, 0 from "unmatchedMoney" where outcome is null
      union all
      select "sourceId", 0, -postings.amount from postings join journal on number = "entryNumber" where book = 'unmatched'
    ) as money
    group by id having sum(waiting) <> sum(posted)`.execute(db);
  return rows.map(
    ({ id, waiting, posted }) =>
      `Unmatched money ${id}: ${waiting} is waiting, but the unmatched book has ${posted}`,
  );
}

export async function journalBreaches(db: Db): Promise<string[]> {
  return [...(await unsoundEntries(db)), ...(await orphanPostings(db)), ...(await unmatchedFaults(db))];
}
