import type { Day } from '@lending/core';
import type { Generated } from 'kysely';
import type { Instant, Json } from './columns';

export interface CashTables {
  refusedCash: {
    number: Generated<number>;
    id: string;
    orgId: string;
    /** Null where the server has no such account. What the phone showed is kept in its place. */
    accountId: string | null;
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
    cashCountId: string | null;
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
    counted: number;
    note: string | null;
    createdAt: Instant;
  };
}
