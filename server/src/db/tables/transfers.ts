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
    /** When a payout first went to the provider. Saved before the call, and cleared if the provider turned it away. */
    sentAt: Instant | null;
    /** When a payout of unknown outcome was put to a manager. */
    raisedAt: Instant | null;
    callbackSecret: string;
    tracking: Json | null;
    state: 'pending' | 'verifying' | 'completed' | 'failed' | 'reversed' | 'mismatch';
    stateSince: Instant;
    /** The provider's own, once money has moved. */
    reference: string | null;
    /** Why it is still pending, or the provider's code for a failure. */
    detail: string | null;
    /** A mismatch, a partial reversal, another fee or an unknown outcome, until a manager has dealt with it. */
    problem: string | null;
    /** What the provider says moved, in a mismatch. */
    movedAmount: number | null;
    /** The reference and amount of each reversal that the sweep has found. */
    reversals: Json | null;
    nextCheckAt: Instant | null;
    leasedUntil: Instant | null;
    createdAt: Instant;
  };
  /** A gateway that has been seen to refuse a repeated payout. */
  provedGateways: { orgId: string; baseUrl: string; provedAt: Instant };
  reversalSweeps: { orgId: string; sweptUntil: Instant; nextSweepAt: Instant };
}
