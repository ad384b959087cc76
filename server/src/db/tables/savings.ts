import type { Day, Pot } from '@lending/core';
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
  /** Three for each member. The database refuses a balance below what is set aside and locked. */
  pots: { clientId: string; pot: Pot; orgId: string; balance: number; setAside: number; locked: number };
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
