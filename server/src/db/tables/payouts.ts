import type { Generated } from 'kysely';
import type { Instant } from './columns';

export interface PayoutTables {
  /** One row for each attempt. A credit sale and an imported loan have none. */
  payouts: {
    number: Generated<number>;
    id: string;
    orgId: string;
    clientId: string;
    /** Both are null for a member's withdrawal, whose gross is made up of these three parts. */
    applicationId: string | null;
    accountId: string | null;
    shares: Generated<number>;
    deposits: Generated<number>;
    savings: Generated<number>;
    leaving: Generated<boolean>;
    approvedBy: string | null;
    channel: 'cash' | 'bank' | 'mobile_money';
    source: 'gateway' | 'outside';
    /** With these two, the gross makes up the principal. */
    fee: Generated<number>;
    refinanced: Generated<number>;
    gross: number;
    charge: number;
    net: number;
    /** What the manager saw, once the charge has changed under a waiting customer. */
    offeredNet: number | null;
    status: 'pending' | 'sent' | 'failed';
    confirmBy: 'staff' | 'customer';
    /** Null until whoever `confirmBy` names has agreed, and the gateway is asked only after that. */
    confirmedAt: Instant | null;
    walletPhone: string | null;
    bankName: string | null;
    bankAccountNumber: string | null;
    bankAccountName: string | null;
    reference: string | null;
    failureReason: string | null;
    /** Something that the gateway reported and a manager must look into. */
    problem:
      | 'late_success'
      | 'paid_twice'
      | 'paid_after_cancel'
      | 'reversed'
      | 'late_withdrawal'
      | 'overdrawn'
      | null;
    /** What changed after approval, and the staff member who changed it, unless the customer did. */
    outdatedReason: string | null;
    outdatedBy: string | null;
    /** Whose cash it came from. */
    handedOverBy: string | null;
    /** Null where a member asked for it. */
    createdBy: string | null;
    createdAt: Instant;
    endedAt: Instant | null;
  };
  /** Repossessed goods, or with a `collateralId` seized collateral, whose price less costs became this payment. */
  goodsSales: {
    paymentId: string;
    collateralId: string | null;
    price: number;
    costs: number;
    reason: string;
  };
  /** What a manager said became of money that a loan's payouts left on no account. */
  strayClearances: {
    id: string;
    applicationId: string;
    outcome: 'repaid' | 'lost';
    amount: number;
    channel: 'cash' | 'bank' | 'mobile_money';
    note: string;
  };
}
