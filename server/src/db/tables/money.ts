import type { Day, PaymentPurpose } from '@lending/core';
import type { Generated } from 'kysely';
import type { Instant, Json } from './columns';

export interface MoneyTables {
  payments: {
    number: Generated<number>;
    id: string;
    orgId: string;
    /** The branch that took it. */
    branchId: string;
    clientId: string;
    /** Null where a member's pots take all of it. */
    accountId: string | null;
    channel: 'cash' | 'bank' | 'mobile_money';
    source: 'staff' | 'gateway' | 'statement' | 'batch';
    batchId: string | null;
    /** Its line in that batch, which may have paid several accounts. */
    lineId: string | null;
    /** Null for an ordinary payment. */
    purpose: PaymentPurpose | null;
    amount: number;
    /** The parts of `amount` that go to the client's pots. */
    shares: Generated<number>;
    deposits: Generated<number>;
    savings: Generated<number>;
    charge: number;
    feesIncluded: number;
    /** The checks whose fees it was meant to pay. */
    feeCheckIds: Json | null;
    /** The part of `amount` and `feesIncluded` that did not fit and became held money. */
    held: number;
    reference: string;
    status: 'pending' | 'received_verifying' | 'received' | 'failed';
    failureReason: string | null;
    gatewayRef: string | null;
    paidOn: Day;
    /** Set where it is meant to end the loan early: the day whose payoff figure it pays. */
    payoffOn: Day | null;
    /** Set once the payment counts. */
    countedAt: Instant | null;
    balanceAfter: number | null;
    /** Its journal entry, whose postings are its split. */
    entryNumber: number | null;
    reversedAt: Instant | null;
    reversalReason: string | null;
    recordedBy: string | null;
    handedInBy: string | null;
    recordedOffline: boolean;
    /** The reference as it is compared; null for cash. */
    referenceKey: string | null;
    /** The payment that used its reference first. */
    repeatsPaymentId: string | null;
    repeatAcceptedAt: Instant | null;
    /** The reversed payment that this one puts right. */
    correctsId: string | null;
    createdAt: Instant;
  };
  heldMoney: {
    number: Generated<number>;
    id: string;
    orgId: string;
    clientId: string;
    paymentId: string;
    /** Still held. With what was applied and refunded, it adds up to the payment's `held` until a reversal. */
    amount: number;
    applied: number;
    refunded: number;
    refundReference: string | null;
    /** What was refunded, or had left a pot, before the payment was reversed, until the client gives it back. */
    owedByClient: number;
    createdAt: Instant;
  };
}
