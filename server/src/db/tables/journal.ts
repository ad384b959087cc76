import type { Book, Day, EntryKind } from '@lending/core';
import type { Generated } from 'kysely';
import type { Instant } from './columns';

export interface JournalTables {
  /** One row for each entry. An entry touches at most one account. */
  journal: {
    number: Generated<number>;
    orgId: string;
    /** Null for money that belongs to no branch. */
    branchId: string | null;
    kind: EntryKind;
    /** The day that reports count it on: `happenedOn`, unless the books were closed through that day. */
    day: Day;
    happenedOn: Day;
    enteredOn: Day;
    /** What it adds to its kind's total, which is negative where it undoes. Otherwise the sum that it moved. */
    amount: number;
    clientId: string | null;
    accountNumber: number | null;
    /** These three add up, over an account's entries through any day, to its figures on that day. */
    balanceChange: number;
    principalChange: number;
    /** Of the total paid to instalments. */
    paidChange: number;
    /** The payment that brought the money, whose reversal undoes this entry. */
    paymentId: string | null;
    /** Any other record behind it: a payout, held money or refused cash. */
    sourceId: string | null;
    /** The entry that it mirrors. */
    reverses: number | null;
    createdAt: Instant;
  };
  postings: {
    entryNumber: number;
    line: number;
    /** These three repeat the entry's, so that a book is added up from one index. */
    orgId: string;
    branchId: string | null;
    day: Day;
    book: Book;
    /** Set in the books that are kept for each client. */
    clientId: string | null;
    /** A debit is positive and a credit negative. */
    amount: number;
  };
  closedBooks: { orgId: string; through: Day };
  /** A whole schedule as it was before an entry changed it. */
  pastInstalments: {
    accountNumber: number;
    entryNumber: number;
    /** That entry's day, the first on which this schedule no longer held. */
    replacedOn: Day;
    seq: number;
    dueDate: Day;
    principalDue: number;
    interestDue: number;
    interestCarried: number;
    dueThrough: number;
  };
  /** On an earlier day, an account was in the branch that its first move after that day left. */
  accountMoves: { number: Generated<number>; accountNumber: number; day: Day; fromBranchId: string };
}
