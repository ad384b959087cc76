import type { Day, Pot } from '@lending/core';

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
}
