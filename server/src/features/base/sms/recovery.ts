import { HOUR_MS } from '@lending/core';
import { sql } from 'kysely';
import { futureFrom } from '../../../clock';
import type { Db } from '../../../db/tables';
import { skipped } from './skipping';

const LONGEST_WAIT_MS = HOUR_MS;

/** A code or reminder made by a clock that ran ahead is wrong, and goes. Anything else that it put off is due now. */
export async function pullMessagesBack(tx: Db, now: string): Promise<void> {
  const future = futureFrom(now);
  const waiting = sql<boolean>`"nextAttemptAt" is not null`;
  await tx
    .deleteFrom('sms')
    .where(waiting)
    .where('createdAt', '>', future)
    .where('expiresAt', 'is not', null)
    .execute();
  await tx
    .updateTable('sms')
    .set({ nextAttemptAt: now, createdAt: now })
    .where(waiting)
    .where('createdAt', '>', future)
    .execute();
  await tx
    .updateTable('sms')
    .set({ nextAttemptAt: now })
    .where(waiting)
    .where('nextAttemptAt', '>', futureFrom(now, LONGEST_WAIT_MS))
    .execute();
}

/** What waited when a backup was taken has most likely gone since, and would now give an old balance. */
export async function dropWaitingMessages(tx: Db, reason: string): Promise<void> {
  await tx
    .updateTable('sms')
    .set({ ...skipped(reason), text: sql`case when "expiresAt" is null or kind = 'reminder' then text end` })
    .where('nextAttemptAt', 'is not', null)
    .execute();
}
