import type { Day, StaffRole } from '@lending/core';
import type { Generated } from 'kysely';
import type { Instant, Json } from './columns';

export interface PeopleTables {
  settings: { key: string; value: string };
  /** What a new lender has not skipped. Whether a step is done is read from their records. */
  checklistSteps: { orgId: string; step: string };
  plans: {
    id: string;
    name: string;
    includedChecksPerMonth: number;
    extraCheckFee: number;
    checkLimitPerMonth: number;
    /** The month's limit counts as reached up to this day, whatever the count. */
    checksBlockedThrough: Day | null;
    /** The last day on which the provider reported a limit of its own. */
    providerRefusedOn: Day | null;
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
    maxMonthlyRatePct: Generated<number>;
    phone: string | null;
    overdueRemindersOn: Generated<boolean>;
    savingsOn: Generated<boolean>;
    sharesName: Generated<string | null>;
    depositsName: Generated<string | null>;
    savingsName: Generated<string | null>;
    managersNeedAuthenticator: Generated<boolean>;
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
    readOnly: Generated<boolean>;
    createdAt: Instant;
  };
  clientMoves: { number: Generated<number>; clientId: string; fromBranchId: string };
  clients: {
    number: Generated<number>;
    id: string;
    orgId: string;
    branchId: string;
    fullName: string;
    searchName: string;
    phone: string;
    /** The staff member who last changed a number that was in use. The client's own change leaves it. */
    phoneChangedBy: string | null;
    email: string | null;
    nationalId: string;
    nationalIdKey: string;
    /** An earlier client whose national ID the first release took for a different one. */
    repeatsClientId: string | null;
    repeatAcceptedAt: Instant | null;
    dob: Day;
    address: string;
    employer: string;
    officerId: string | null;
    groupId: string | null;
    reminderSmsOn: boolean;
    reminderChangedBy: 'customer' | 'staff' | null;
    reminderChangedAt: Instant | null;
    createdAt: Instant;
  };
}
