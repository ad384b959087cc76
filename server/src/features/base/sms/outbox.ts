import { signedBy } from '@lending/core';
import type { Insertable } from 'kysely';
import type { Change } from '../../../change';
import { insertMany } from '../../../db/bulk';
import { prepared } from '../../../db/prepared';
import type { Row, Tables } from '../../../db/tables';
import { extend } from '../../../extend';
import { putInWords, type SmsWords, wordingsFor } from './wordings';

export const SMS_JOB = 'sms';
/** Security messages have a job of their own, so they never wait for another message to finish sending. */
export const SECURITY_SMS_JOB = 'security-sms';

/** Lower goes first. */
export const SMS_PRIORITY = { security_code: 0, receipt: 1, reminder: 2 } as const;

export interface OutgoingSms {
  kind: Row<'sms'>['kind'];
  phone: string;
  /** Sent after the lender's name. */
  text: SmsWords;
  clientId?: string | null;
  staffId?: string | null;
  /** It is not sent after this. Unless it is a reminder, its text is a secret and is never kept. */
  expiresAt?: string;
}

export function isSecret({ kind, expiresAt }: Row<'sms'>): boolean {
  return expiresAt !== null && kind !== 'reminder';
}

export function outboxRowOf(
  change: Change,
  message: OutgoingSms & { text: string },
): Insertable<Tables['sms']> {
  return extend(message, {
    orgId: change.organization.id,
    text: signedBy(change.organization.name, message.text),
    priority: SMS_PRIORITY[message.kind],
    status: 'queued',
    attempts: 0,
    nextAttemptAt: change.now,
    createdAt: change.now,
  });
}

const insertRows = prepared((tx, rows: Insertable<Tables['sms']>[]) => tx.insertInto('sms').values(rows));

/** Saves messages in the change's own transaction, so each exists exactly when what it reports does. */
export async function queueSms(change: Change, ...messages: OutgoingSms[]): Promise<void> {
  const wordings = await wordingsFor(change);
  const rows = messages.map((message) =>
    outboxRowOf(change, { ...message, text: putInWords(message.text, wordings) }),
  );
  await insertRows(change.tx, rows);
  for (const { kind } of messages) change.wake(kind === 'security_code' ? SECURITY_SMS_JOB : SMS_JOB);
}

/** The same for thousands of like messages. They wait with the reminders, so that they hold up no receipt. */
export async function queueManySms(
  change: Change,
  messages: readonly (OutgoingSms & { text: string })[],
): Promise<void> {
  const rows = messages.map((message) => ({
    ...outboxRowOf(change, message),
    priority: SMS_PRIORITY.reminder,
  }));
  await insertMany(change.tx, 'sms', rows).execute();
  change.wake(SMS_JOB);
}
