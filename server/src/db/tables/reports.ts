import type { BookEntryKind, Day, MoneyBook } from '@lending/core';
import type { Instant, Json } from './columns';

export interface ReportTables {
  bookEntries: {
    /** Also the `sourceId` of its entry, and of the one that reverses it. */
    id: string;
    orgId: string;
    branchId: string | null;
    entryNumber: number;
    kind: BookEntryKind;
    amount: number;
    channel: MoneyBook;
    toChannel: MoneyBook | null;
    happenedOn: Day;
    note: string | null;
    recordedBy: string;
    createdAt: Instant;
    reversedAt: Instant | null;
    reversalReason: string | null;
  };
  /** A day's bands are those of the latest rule that applies by then. '' is from the beginning. */
  provisionRules: { orgId: string; appliesFrom: Day; bands: Json };
}
