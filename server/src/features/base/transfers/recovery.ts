import { MINUTE_MS } from '@lending/core';
import { sql } from 'kysely';
import { futureFrom } from '../../../clock';
import type { Db } from '../../../db/tables';

const LONGEST_WAITS_MS = { check: 55 * MINUTE_MS, lease: 2 * MINUTE_MS, sweep: 10 * MINUTE_MS };

/** Makes due now whatever a clock that ran ahead put off. A transfer made by that clock is only asked about from here on. */
export async function pullTransfersBack(tx: Db, now: string): Promise<void> {
  const followed = tx.updateTable('transfers').where('nextCheckAt', 'is not', null);
  const sweeps = tx.updateTable('reversalSweeps');
  const future = futureFrom(now);
  for (const update of [
    followed.set({ createdAt: now, sendBy: now }).where('createdAt', '>', future),
    followed.set({ sentAt: now }).where('sentAt', '>', future),
    followed.set({ stateSince: now }).where('stateSince', '>', future),
    followed.set({ nextCheckAt: now }).where('nextCheckAt', '>', futureFrom(now, LONGEST_WAITS_MS.check)),
    followed.set({ leasedUntil: null }).where('leasedUntil', '>', futureFrom(now, LONGEST_WAITS_MS.lease)),
    sweeps.set({ sweptUntil: now }).where('sweptUntil', '>', future),
    sweeps.set({ nextSweepAt: now }).where('nextSweepAt', '>', futureFrom(now, LONGEST_WAITS_MS.sweep)),
  ]) {
    await update.execute();
  }
}

/** A transfer that was pending when a backup was taken may have gone since, so it is only asked about from here on. */
export async function stopSendingTransfers(tx: Db, now: string): Promise<void> {
  await tx
    .updateTable('transfers')
    .set({
      sendBy: now,
      sentAt: sql`case when direction = 'payout' then coalesce("sentAt", "createdAt") end`,
      nextCheckAt: now,
      leasedUntil: null,
    })
    .where('state', '=', 'pending')
    .execute();
}
