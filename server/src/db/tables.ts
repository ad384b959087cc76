import type { Day, StaffRole } from '@lending/core';
import type { Generated, Kysely, Selectable } from 'kysely';

// Instants are ISO strings in UTC, money is in minor units, and a column typed `Json` holds JSON text.
type Instant = string;
type Json = string;

/** A nullable column may be left out of an insert. */
export interface Tables {
  settings: { key: string; value: string };

  plans: {
    id: string;
    name: string;
    includedChecksPerMonth: number;
    extraCheckFee: number;
    checkLimitPerMonth: number;
    /** Set when the provider reports a limit of its own. */
    checksBlockedThrough: Day | null;
  };
  organizations: {
    id: string;
    name: string;
    country: string;
    currency: string;
    timezone: string;
    planId: string;
    bankName: string | null;
    bankAccountNumber: string | null;
    bankAccountName: string | null;
    gatewaySettings: Json | null;
    checkSettings: Json | null;
    createdAt: Instant;
  };
  branches: { id: string; orgId: string; name: string; code: string; active: boolean };
  staff: {
    id: string;
    orgId: string;
    name: string;
    phone: string;
    email: string | null;
    role: StaffRole;
    branchIds: Json;
    active: boolean;
    createdAt: Instant;
  };
  clients: {
    number: Generated<number>;
    id: string;
    orgId: string;
    branchId: string;
    fullName: string;
    searchName: string;
    phone: string;
    email: string | null;
    nationalId: string;
    dob: Day;
    address: string;
    employer: string;
    reminderSmsOn: boolean;
    reminderChangedBy: 'customer' | 'staff' | null;
    reminderChangedAt: Instant | null;
    createdAt: Instant;
  };

  logins: {
    id: string;
    orgId: string;
    staffId: string | null;
    clientId: string | null;
    passwordHash: string | null;
    setupCodeHash: string | null;
    setupCodeExpiresAt: Instant | null;
  };
  lockouts: {
    /** A login's id, or a stand-in for a phone number or e-mail that has none. */
    subject: string;
    failures: number;
    lockedUntil: Instant | null;
    createdAt: Instant;
  };
  challenges: {
    idHash: string;
    purpose: 'sign_in' | 'set_password' | 'change_phone';
    /** Where its codes go. */
    phone: string;
    /** Each login that it may open, with a digest of what that login's secrets were at the time. */
    stamps: Json;
    codeHash: string;
    codesSent: number;
    sentAt: Instant;
    createdAt: Instant;
  };
  sessions: {
    id: string;
    tokenHash: string;
    loginId: string;
    device: string;
    keepSignedIn: boolean;
    createdAt: Instant;
    lastSeenAt: Instant;
    passwordEnteredAt: Instant;
    expiresAt: Instant;
  };

  applications: {
    number: Generated<number>;
    id: string;
    orgId: string;
    branchId: string;
    clientId: string;
    product: 'cash_loan' | 'credit_sale';
    itemDescription: string | null;
    principal: number;
    termMonths: number;
    monthlyRatePct: number;
    status: 'draft' | 'submitted' | 'approved' | 'rejected' | 'disbursed';
    rejectReason: string | null;
    /** The destination, frozen at approval. */
    walletPhone: string | null;
    bankName: string | null;
    bankAccountNumber: string | null;
    bankAccountName: string | null;
    imported: boolean;
    revision: Generated<number>;
    createdBy: string | null;
    createdAt: Instant;
    decidedBy: string | null;
    decidedAt: Instant | null;
  };
  accounts: {
    number: Generated<number>;
    id: string;
    orgId: string;
    branchId: string;
    clientId: string;
    applicationId: string;
    product: 'cash_loan' | 'credit_sale';
    principal: number;
    termMonths: number;
    monthlyRatePct: number;
    totalDue: number;
    balance: number;
    status: 'active' | 'defaulted' | 'closed';
    /** Kept when a defaulted account is paid off, so that a reversal returns it to default. */
    defaultReason: string | null;
    defaultedAt: Instant | null;
    defaultedBy: string | null;
    /** Null while awaiting payout. */
    disbursedAt: Instant | null;
    disbursedOn: Day | null;
    /** The branch that lent it, which a client's move does not change. */
    disbursedBranchId: string;
    /** The day it enters reports and starts taking payments: its disbursement or its import. */
    bookedOn: Day | null;
    /** The lender's own number for an imported loan; null for any other. */
    loanNo: string | null;
    cancelledAt: Instant | null;
    /** Null when nothing is unpaid. */
    oldestUnpaidDue: Day | null;
    createdAt: Instant;
  };
  instalments: {
    accountNumber: number;
    seq: number;
    dueDate: Day;
    amountDue: number;
    amountPaid: number;
  };
  collateral: {
    number: Generated<number>;
    id: string;
    orgId: string;
    clientId: string;
    type: 'land_title' | 'vehicle' | 'household' | 'other';
    description: string;
    estimatedValue: number;
    custody: 'held' | 'released' | 'seized';
    custodyReason: string | null;
    /** Changes with the photo, so that no phone shows an old one. */
    photoId: string | null;
    createdAt: Instant;
  };
  collateralPhotos: { collateralId: string; mediaType: string; bytes: Buffer };
  pledges: { number: Generated<number>; applicationId: string; collateralId: string };
  defaultPeriods: { accountNumber: number; fromDay: Day; clearedOn: Day | null };
  checks: {
    number: Generated<number>;
    id: string;
    orgId: string;
    clientId: string;
    kind: 'credit' | 'id';
    /** Null while the provider is being asked. */
    result: 'pass' | 'fail' | 'error' | null;
    score: number | null;
    band: string | null;
    providerRef: string | null;
    month: string;
    fee: number;
    feePaid: boolean;
    feePaymentId: string | null;
    feeWaivedReason: string | null;
    createdBy: string;
    createdAt: Instant;
  };

  /** One row for each attempt. A credit sale and an imported loan have none. */
  payouts: {
    number: Generated<number>;
    id: string;
    orgId: string;
    clientId: string;
    applicationId: string;
    accountId: string;
    channel: 'bank' | 'mobile_money';
    source: 'gateway' | 'outside';
    gross: number;
    charge: number;
    net: number;
    /** What the manager saw, once the charge has changed under a waiting customer. */
    offeredNet: number | null;
    status: 'pending' | 'sent' | 'failed';
    confirmBy: 'staff' | 'customer';
    /** Null until the customer confirms, and the gateway is asked only after that. */
    confirmedAt: Instant | null;
    walletPhone: string | null;
    bankName: string | null;
    bankAccountNumber: string | null;
    bankAccountName: string | null;
    reference: string | null;
    failureReason: string | null;
    /** Something that the gateway reported and a manager must look into. */
    problem: 'late_success' | 'paid_twice' | 'paid_after_cancel' | 'reversed' | null;
    createdBy: string;
    createdAt: Instant;
    endedAt: Instant | null;
  };

  payments: {
    number: Generated<number>;
    id: string;
    orgId: string;
    /** The branch that took it. */
    branchId: string;
    clientId: string;
    accountId: string;
    channel: 'cash' | 'bank' | 'mobile_money';
    source: 'staff' | 'gateway';
    amount: number;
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
    /** Set once the payment counts. */
    countedAt: Instant | null;
    balanceAfter: number | null;
    reversedAt: Instant | null;
    reversalReason: string | null;
    recordedBy: string | null;
    handedInBy: string | null;
    recordedOffline: boolean;
    /** The reference as it is compared; null for cash. */
    referenceKey: string | null;
    /** The payment on another account that used its reference first. */
    repeatsPaymentId: string | null;
    repeatAcceptedAt: Instant | null;
    /** The count that took in its cash. */
    cashCountId: string | null;
    /** The first count after its reversal. */
    reversalCountId: string | null;
    createdAt: Instant;
  };
  ledger: {
    number: Generated<number>;
    orgId: string;
    branchId: string;
    accountNumber: number;
    paymentId: string | null;
    kind: 'opening' | 'payment' | 'reversal';
    /** What it takes off the balance: negative for a reversal. */
    amount: number;
    day: Day;
    createdAt: Instant;
  };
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
    /** What was refunded before the payment was reversed, until the client gives it back. */
    owedByClient: number;
    createdAt: Instant;
  };

  checkoutQuotes: {
    id: string;
    accountId: string;
    chosenAmount: number | null;
    chosenPhone: string | null;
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
    endedAs: 'declined' | 'replaced' | null;
    createdBy: string;
    createdAt: Instant;
    expiresAt: Instant;
  };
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
    callbackSecret: string;
    tracking: Json | null;
    state: 'pending' | 'verifying' | 'completed' | 'failed' | 'reversed' | 'mismatch';
    stateSince: Instant;
    /** The provider's own, once money has moved. */
    reference: string | null;
    /** Why it is still pending, or the provider's code for a failure. */
    detail: string | null;
    /** A mismatch or a partial reversal, until a manager has dealt with it. */
    problem: string | null;
    /** What the provider says moved, in a mismatch. */
    movedAmount: number | null;
    /** The reference and amount of each reversal that the sweep has found. */
    reversals: Json | null;
    nextCheckAt: Instant | null;
    leasedUntil: Instant | null;
    createdAt: Instant;
  };
  reversalSweeps: { orgId: string; sweptUntil: Instant; nextSweepAt: Instant };

  audit: {
    number: Generated<number>;
    orgId: string;
    actorKind: 'staff' | 'customer' | 'gateway' | 'system';
    actorId: string | null;
    entity: string;
    entityId: string;
    /** The record whose history also shows this entry, such as a payment's account. */
    parentId: string | null;
    action: string;
    reason: string | null;
    before: Json | null;
    after: Json | null;
    at: Instant;
  };
  sms: {
    number: Generated<number>;
    orgId: string;
    clientId: string | null;
    staffId: string | null;
    kind: 'reminder' | 'receipt' | 'security_code';
    phone: string;
    /** Erased from a secret message once it is sent or has expired. */
    text: string | null;
    /** It is not sent after this. Any message that has one holds a secret, except a reminder. */
    expiresAt: Instant | null;
    /** Lower goes first. */
    priority: number;
    status: 'queued' | 'sent' | 'failed' | 'skipped';
    attempts: number;
    /** Null once nothing more will be tried. */
    nextAttemptAt: Instant | null;
    failureReason: string | null;
    /** When a failed message left the managers' list. */
    dismissedAt: Instant | null;
    /** These three name a reminder, which is made once. */
    accountNumber: number | null;
    dueDate: Day | null;
    daysBefore: number | null;
    createdAt: Instant;
  };
}

export type Db = Kysely<Tables>;
export type Row<T extends keyof Tables> = Selectable<Tables[T]>;
