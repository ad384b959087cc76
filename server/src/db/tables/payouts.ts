import type { Generated } from 'kysely';
import type { Instant } from './columns';

export interface PayoutTables {
  /** One row for each attempt. A credit sale and an imported loan have none. */
  payouts: {
    number: Generated<number>;
    id: string;
    orgId: string;
    clientId: string;
    applicationId: string;
    accountId: string;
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
    /** What changed after approval, and the staff member who changed it, unless the customer did. */
    outdatedReason: string | null;
    outdatedBy: string | null;
    /** Whose cash it came from. */
    handedOverBy: string | null;
    createdBy: string;
    createdAt: Instant;
    endedAt: Instant | null;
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
