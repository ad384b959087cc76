import type { ClosedAs, Day, Frequency, InterestMethod, Product } from '@lending/core';
import type { Generated } from 'kysely';
import type { Instant, Json } from './columns';
import type { ChangedLoanColumns } from './loan-changes';

/** Core's `TypeTerms`, laid flat. */
export interface TypeTermColumns {
  frequency: Generated<Frequency>;
  skipWeekdays: Json | null;
  method: Generated<InterestMethod>;
  termRatePct: number | null;
  roundTo: number | null;
  feePct: number | null;
  feeFlat: number | null;
  penaltyPct: number | null;
  penaltyGraceDays: number | null;
  rebate: Generated<boolean>;
  savingsMultiple: number | null;
}

/** Core's `LoanTerms`. Read them with `loanTermsOf`. */
export interface LoanTermColumns extends TypeTermColumns {
  principal: number;
  termMonths: number;
  monthlyRatePct: number;
  /** Null stands for `termMonths`. */
  instalmentCount: number | null;
  instalmentAmount: number | null;
  firstDueOn: Day | null;
  feeAmount: Generated<number>;
  deposit: Generated<number>;
}

export interface LendingTables {
  loanTypes: TypeTermColumns & {
    id: string;
    orgId: string;
    name: string;
    product: Product;
    monthlyRatePct: number | null;
    minPrincipal: number | null;
    maxPrincipal: number | null;
    minInstalments: number | null;
    maxInstalments: number | null;
    minRatePct: number | null;
    maxRatePct: number | null;
    active: boolean;
  };
  applications: LoanTermColumns & {
    number: Generated<number>;
    id: string;
    orgId: string;
    branchId: string;
    clientId: string;
    product: 'cash_loan' | 'credit_sale';
    itemDescription: string | null;
    serialNumber: string | null;
    serialKey: string | null;
    loanTypeId: string | null;
    /** For a top-up, the account that its payout settles. */
    settlesAccountId: string | null;
    status: 'draft' | 'submitted' | 'approved' | 'rejected' | 'disbursed';
    rejectReason: string | null;
    /** Its creator took it back. It then counts as rejected. */
    withdrawn: Generated<boolean>;
    /** The destination, frozen at approval. */
    walletPhone: string | null;
    bankName: string | null;
    bankAccountNumber: string | null;
    bankAccountName: string | null;
    imported: boolean;
    revision: Generated<number>;
    createdBy: string | null;
    /** The manager who was its creator until an officer changed it. */
    takenOverFrom: string | null;
    createdAt: Instant;
    decidedBy: string | null;
    decidedAt: Instant | null;
  };
  accounts: ChangedLoanColumns &
    LoanTermColumns & {
      number: Generated<number>;
      id: string;
      orgId: string;
      branchId: string;
      clientId: string;
      applicationId: string;
      product: 'cash_loan' | 'credit_sale';
      /** The present sum of its instalments. */
      totalDue: number;
      /** `totalDue` less what was paid to instalments, plus `penaltiesDue`. */
      balance: number;
      /** The principal within the balance. */
      principalBalance: Generated<number>;
      /** Penalties that are still unpaid. */
      penaltiesDue: Generated<number>;
      /** The number of its latest journal entry, or 0. The higher it is, the newer the balance. */
      lastEntry: Generated<number>;
      /** A check on its instalments' due dates: the sum of each `seq` times its date's digits. */
      dueDateSum: Generated<number>;
      closedAs: ClosedAs | null;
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
      /** The lender's own number for an imported loan, or empty where it had none. Null for any other loan. */
      loanNo: string | null;
      loanNoKey: string | null;
      cancelledAt: Instant | null;
      /** Null when nothing is unpaid. */
      oldestUnpaidDue: Day | null;
      oldestUnpaidSeq: number | null;
      createdAt: Instant;
    };
  instalments: {
    accountNumber: number;
    seq: number;
    dueDate: Day;
    amountDue: number;
    principalDue: number;
    interestDue: number;
    /** The part of `interestDue` that was earned before a rescheduling. */
    interestCarried: Generated<number>;
    /** The sum of `amountDue` from the first instalment through this one. */
    dueThrough: number;
    amountPaid: number;
  };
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
    /** The id of an unanswered check that this one asks about again, so that the provider bills once. */
    askedAs: string | null;
    /** The client's `identityOf` when it was run. */
    identity: string;
    month: string;
    fee: number;
    feePaid: boolean;
    feePaymentId: string | null;
    feeWaivedReason: string | null;
    createdBy: string;
    createdAt: Instant;
  };
}
