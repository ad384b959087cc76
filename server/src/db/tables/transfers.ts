import type { Instant, Json } from './columns';

export interface TransferTables {
  /** A gateway's side of a payment or a payout, under the same id. */
  transfers: {
    id: string;
    orgId: string;
    direction: 'collection' | 'payout';
    /** The customer's wallet or bank account. */
    party: Json;
    /** What leaves or reaches the customer. */
    amount: number;
    charge: number;
    sendBy: Instant | null;
    callbackSecret: string;
    tracking: Json | null;
    state: 'pending' | 'verifying' | 'completed' | 'failed' | 'reversed' | 'mismatch';
    stateSince: Instant;
    /** The provider's own, once money has moved. */
    reference: string | null;
    /** Why it is still pending, or the provider's code for a failure. */
    detail: string | null;
    /** A mismatch or a partial reversal, until a manager has dealt with it. */
    problem: string | null;
    /** What the provider says moved, in a mismatch. */
    movedAmount: number | null;
    /** The reference and amount of each reversal that the sweep has found. */
    reversals: Json | null;
    nextCheckAt: Instant | null;
    leasedUntil: Instant | null;
    createdAt: Instant;
  };
  reversalSweeps: { orgId: string; sweptUntil: Instant; nextSweepAt: Instant };
}
