import type { Day } from '@lending/core';
import type { Generated } from 'kysely';
import type { Instant, Json } from './columns';

export interface RecordTables {
  audit: {
    number: Generated<number>;
    orgId: string;
    actorType: 'staff' | 'customer' | 'gateway' | 'system';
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
