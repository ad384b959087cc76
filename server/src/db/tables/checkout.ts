import type { Day, Pot } from '@lending/core';
import type { Generated } from 'kysely';
import type { Instant, Json } from './columns';

export interface CheckoutTables {
  checkoutQuotes: {
    id: string;
    accountId: string | null;
    /** These two are set in its place for a payment into a pot. */
    memberId: string | null;
    pot: Pot | null;
    chosenAmount: number | null;
    chosenPhone: string | null;
    /** Set where the customer chose to pay the loan off: the day that the figure is for. */
    payoffOn: Day | null;
    /** The figures as the customer saw them. */
    shown: Json;
    /** The last payment that it was confirmed for. */
    paymentId: string | null;
    expiresAt: Instant;
  };
  paymentRequests: {
    number: Generated<number>;
    id: string;
    accountId: string;
    amount: number;
    /** The account's balance once this much has been paid. */
    paidAtBalance: number;
    /** The account's latest entry when it was asked. */
    afterEntry: number;
    endedAs: 'declined' | 'replaced' | null;
    createdBy: string;
    createdAt: Instant;
    expiresAt: Instant;
  };
}
