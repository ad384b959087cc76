import type { Day } from '@lending/core';
import type { Generated } from 'kysely';
import type { Instant, Json } from './columns';

export interface RoundTables {
  clientGroups: { id: string; orgId: string; name: string; nameKey: string };
  accountNotes: {
    number: Generated<number>;
    id: string;
    orgId: string;
    accountId: string;
    text: string;
    notedOn: Day;
    /** A promise has both of these. */
    promisedAmount: number | null;
    promisedBy: Day | null;
    /** The number of the account's last payment when the note arrived. One made earlier that day keeps no promise. */
    afterPayment: number;
    writtenBy: string;
    createdAt: Instant;
  };
  payCodes: {
    id: string;
    orgId: string;
    name: string;
    kind: 'pay_bill' | 'merchant';
    code: string;
    /** Null where the lender has given no table. */
    charges: Json | null;
    active: boolean;
  };
  messageWordings: { orgId: string; kind: string; wording: string };
}
