import type { Day, LoanChangeKind } from '@lending/core';
import type { Generated } from 'kysely';
import type { Instant, Json } from './columns';

/** What changes and penalties keep on an account. */
export interface ChangedLoanColumns {
  /** The last day whose penalties by rule have been added, or '' before any. */
  penalizedThrough: Generated<Day>;
  /** The day and the rate of its latest rescheduling. */
  rescheduledOn: Day | null;
  rescheduledRatePct: number | null;
  writtenOffOn: Day | null;
  /** What was owed at the write-off, less recoveries. */
  recoverable: Generated<number>;
  /** From this day it gains no penalty by rule. */
  repossessedOn: Day | null;
  /** Since this day a top-up has been on its way to settle it, so money is held and nothing else may change it. */
  frozenOn: Day | null;
}

export interface LoanChangeTables {
  loanChanges: {
    /** Also the `sourceId` of its entry. */
    id: string;
    accountNumber: number;
    kind: LoanChangeKind;
    day: Day;
    entryNumber: number;
    balanceBefore: number;
    balanceAfter: number;
    reason: string | null;
    /** What was asked for, so that a repeat can be told from another use of the id. */
    asked: Json;
    /** The account's own columns that it set, as they were. */
    editedFrom: Json;
    /** What its kind needs in order to undo it. */
    details: Json | null;
    /** The payment that it came with, whose reversal undoes it. */
    paymentId: string | null;
    createdAt: Instant;
    undoneOn: Day | null;
  };
  penalties: {
    /** Also the `sourceId` of its entries. */
    id: string;
    accountNumber: number;
    day: Day;
    /** Its first entry. */
    entryNumber: number;
    /** As it now stands, the waived part included. */
    amount: number;
    waived: number;
    /** For one by rule: its instalment as it then was, and what was unpaid of that when its grace ended. */
    dueDate: Day | null;
    amountDue: number | null;
    dueThrough: number | null;
    overdue: number | null;
    /** For one by hand. */
    reason: string | null;
  };
}
