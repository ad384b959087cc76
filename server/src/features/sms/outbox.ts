import type { Change } from '../../change';
import type { Row } from '../../db/tables';

export const SMS_JOB = 'sms';

/** Lower goes first. */
export const SMS_PRIORITY = { security_code: 0, receipt: 1, reminder: 2 } as const;

export interface OutgoingSms {
  kind: Row<'sms'>['kind'];
  phone: string;
  /** Sent after the lender's name. */
  text: string;
  clientId?: string | null;
  staffId?: string | null;
  /** For a message that holds a secret: it is not sent after this, and its text is never kept. */
  expiresAt?: string;
}

/** Saves messages in the change's own transaction, so each exists exactly when what it reports does. */
export async function queueSms(change: Change, ...messages: OutgoingSms[]): Promise<void> {
  const rows = messages.map((message) => ({
    ...message,
    orgId: change.organization.id,
    text: `${change.organization.name}: ${message.text}`,
    priority: SMS_PRIORITY[message.kind],
    status: 'queued' as const,
    attempts: 0,
    nextAttemptAt: change.now,
    createdAt: change.now,
  }));
  await change.tx.insertInto('sms').values(rows).execute();
  change.wake(SMS_JOB);
}
