import { DAY_MS } from '@lending/core';
import { sql } from 'kysely';
import type { Context } from '../../../context';
import { findDueQueues, selectDue } from './claim';
import { SMS_PRIORITY } from './outbox';

const BATCH = 200;
/** As long as a receipt is retried where there is a sender. */
const RECEIPT_WAIT_MS = 3 * DAY_MS;

/** Ends the messages whose time has passed and erases their secrets. Says whether there may be more. */
export async function expireMessages({ store, clock }: Context): Promise<boolean> {
  const now = clock.now().toISOString();
  const lapsed = await store.db
    .selectFrom('sms')
    .select('number')
    .where('nextAttemptAt', 'is not', null)
    .where('expiresAt', '<=', now)
    .limit(BATCH)
    .execute();
  if (lapsed.length === 0) return false;
  await store.transact((tx) =>
    tx
      .updateTable('sms')
      .set({
        status: 'failed',
        nextAttemptAt: null,
        text: sql`case when kind = 'reminder' then text end`,
        failureReason: sql`coalesce("failureReason", 'It could not be sent in time')`,
        // With no sender connected nothing was tried, so there is nothing for a manager to look into.
        dismissedAt: sql`case when attempts = 0 then ${now} else "dismissedAt" end`,
      })
      .where(
        'number',
        'in',
        lapsed.map(({ number }) => number),
      )
      .where('nextAttemptAt', 'is not', null)
      .execute(),
  );
  return lapsed.length === BATCH;
}

/** With no sender, receipts stop waiting, so one connected months later texts nobody an old balance. Says whether there may be more. */
export async function dropStaleReceipts({ store, clock }: Context): Promise<boolean> {
  const now = clock.now();
  const longAgo = new Date(now.getTime() - RECEIPT_WAIT_MS);
  const [queue] = (await findDueQueues(store.db, [SMS_PRIORITY.receipt], longAgo)).flat();
  if (!queue) return false;
  const stale = await selectDue(store.db, queue, longAgo).limit(BATCH).execute();
  if (stale.length === 0) return true;
  await store.transact((tx) =>
    tx
      .updateTable('sms')
      .set({
        status: 'failed',
        nextAttemptAt: null,
        failureReason: 'No SMS sender was connected',
        dismissedAt: now.toISOString(),
      })
      .where(
        'number',
        'in',
        stale.map(({ number }) => number),
      )
      .where('nextAttemptAt', '<=', longAgo.toISOString())
      .execute(),
  );
  return true;
}
