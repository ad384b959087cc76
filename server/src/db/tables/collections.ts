import type { Day, PaymentChannel, UnmatchedOutcome, UnmatchedWhy } from '@lending/core';
import type { Generated } from 'kysely';
import type { Instant, Json } from './columns';

/** One sum that arrived under one reference. */
interface Arrival {
  number: Generated<number>;
  id: string;
  orgId: string;
  channel: PaymentChannel;
  reference: string;
  paidOn: Day;
  amount: number;
  createdAt: Instant;
}

export interface CollectionTables {
  /** Which heading was pointed out for each of our columns, in files with one set of headings. */
  columnChoices: { orgId: string; purpose: string; layout: string; columns: Json };
  /** A provider statement's line that could not be given to one client. */
  unmatchedMoney: Arrival & {
    referenceKey: string;
    accountText: string;
    description: string;
    payer: string;
    payerName: string;
    why: UnmatchedWhy;
    /** The clients whom its text named. */
    candidateIds: Json;
    /** Null while it waits. */
    outcome: UnmatchedOutcome | null;
    /** A refund's reference, or why it is no client's. */
    outcomeNote: string | null;
    /** The first payment that it became. */
    paymentId: string | null;
  };
  /** A statement's line whose reference was already in, with another amount. */
  amountDifferences: Arrival & {
    /** The payment or unmatched money that has the reference. */
    recordId: string;
    recorded: number;
    acceptedAt: Instant | null;
  };
  /** A statement's text that a manager has said is one client's. */
  knownPayers: {
    number: Generated<number>;
    id: string;
    orgId: string;
    textKey: string;
    text: string;
    clientId: string;
    accountId: string | null;
  };
  /** `amount` is its control total. */
  paymentBatches: Arrival & {
    lineCount: number;
    /** Of the request, to tell a repeat from another batch under the same id. */
    digest: string;
    recordedBy: string;
  };
}
