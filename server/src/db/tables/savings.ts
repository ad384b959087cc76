import type { Day, Pot, ReturnBasis, ReturnStatus } from '@lending/core';
import type { Generated } from 'kysely';
import type { Instant } from './columns';

export interface SavingsTables {
  members: {
    clientId: string;
    orgId: string;
    memberNo: string;
    memberNoKey: string;
    /** The digits that the number ends in. */
    serial: number | null;
    monthlyDeposit: number;
    joinedOn: Day;
    leftOn: Day | null;
  };
  /** After a restore, automatic member numbers carry on above this serial. */
  memberSkips: { orgId: string; through: number };
  /** Three for each member. The database refuses a balance below what is set aside and locked. */
  pots: { clientId: string; pot: Pot; orgId: string; balance: number; setAside: number; locked: number };
  /** One member's part in covering one loan, from its approval. */
  covers: {
    applicationId: string;
    clientId: string;
    amount: number;
    /** What it needs locked now. The pot may have less. */
    held: number;
    /** What it held when the loan went into default, less what was taken since. */
    frozen: number | null;
    taken: number;
    released: boolean;
  };
  /** Each time that a manager took deposits for an account. Its entry's `sourceId` is this id. */
  coverTakings: { id: string; accountId: string; reason: string };
  memberReturns: {
    number: Generated<number>;
    id: string;
    orgId: string;
    pot: Pot;
    basis: ReturnBasis;
    fromDay: Day;
    toDay: Day;
    yearlyRatePct: number | null;
    pool: number | null;
    taxPct: number;
    status: ReturnStatus;
    memberCount: number;
    gross: number;
    tax: number;
    declaredBy: string;
    postedBy: string | null;
    createdAt: Instant;
  };
  /** `payoutId` is the member's latest withdrawal in its share-out. */
  returnLines: {
    returnNumber: number;
    clientId: string;
    gross: number;
    tax: number;
    payoutId: string | null;
  };
  /** Shares to another member, or another pot to the member's own loan. While it waits, the amount is set aside. */
  potTransfers: {
    number: Generated<number>;
    id: string;
    orgId: string;
    clientId: string;
    pot: Pot;
    amount: number;
    toClientId: string | null;
    accountId: string | null;
    status: 'waiting' | 'done' | 'declined';
    /** Null where the member asked. */
    askedBy: string | null;
    createdAt: Instant;
  };
}
