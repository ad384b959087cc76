import type { CashMovementKind, Day } from '@lending/core';
import type { Generated } from 'kysely';
import type { Instant, Json } from './columns';

export interface CashTables {
  refusedCash: {
    number: Generated<number>;
    id: string;
    orgId: string;
    /** Null where the server has no such account. What the phone showed is kept in its place. */
    accountId: string | null;
    /** Set in its place where the cash was all for this member's pots. */
    memberId: string | null;
    /** The parts of `amount` that were meant for pots. */
    pots: Json | null;
    shownClientName: string | null;
    shownAccountNo: string | null;
    amount: number;
    feesIncluded: number;
    feeCheckIds: Json | null;
    reference: string;
    paidOn: Day;
    reason: string;
    recordedBy: string;
    handedInBy: string | null;
    resolution: 'applied' | 'moved' | 'returned' | null;
    createdAt: Instant;
  };
  cashCounts: {
    number: Generated<number>;
    id: string;
    orgId: string;
    /** Whose cash it was. */
    staffId: string;
    countedBy: string;
    expected: number;
    /** As first entered. */
    counted: number;
    note: string | null;
    createdAt: Instant;
  };
  cashRecounts: {
    number: Generated<number>;
    id: string;
    countId: string;
    counted: number;
    countedBy: string;
    reason: string;
    createdAt: Instant;
  };
  cashMovements: {
    number: Generated<number>;
    orgId: string;
    staffId: string;
    kind: CashMovementKind;
    /** Below zero where cash left the person's hands. */
    amount: number;
    /** The payment, count or other record behind it. */
    sourceId: string;
    /** It concerns cash that was already counted, so it is part of a shortfall or an excess. */
    carried: boolean;
    /** The count that took it in. Nothing else in a row ever changes. */
    countId: string | null;
    enteredBy: string | null;
    note: string | null;
    createdAt: Instant;
  };
  /** Cash for an account of such a branch may still be on the person's phone. */
  formerBranches: { staffId: string; branchId: string };
}
