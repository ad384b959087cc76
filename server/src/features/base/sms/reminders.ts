import type { Insertable } from 'kysely';
import type { Change } from '../../../change';
import type { Tables } from '../../../db/tables';
import { SMS_JOB } from './outbox';

/** A unique index makes each reminder once, whichever server or restart reaches it. */
export async function queueRemindersOnce(change: Change, rows: Insertable<Tables['sms']>[]): Promise<void> {
  await change.tx
    .insertInto('sms')
    .values(rows)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  change.wake(SMS_JOB);
}
