import { DAY_MS, HOUR_MS } from '@lending/core';
import { shiftedBy } from '../clock';
import type { Context } from '../context';
import { readOutcome, writeOutcome } from '../db/outcomes';
import { findBreaches } from '../features/views/verify/service';
import type { Job } from '../worker/job';

/** Leaves the result where an administrator can see it, unless the database can no longer be written to. */
export async function verifyAndRecord(context: Pick<Context, 'store' | 'clock'>): Promise<string[]> {
  const at = context.clock.now().toISOString();
  const breaches = await findBreaches(context);
  const outcome = { at, result: 'verified', addsUp: breaches.length === 0 } as const;
  await context.store.transact((tx) => writeOutcome(tx, outcome)).catch(() => {});
  return breaches;
}

/** Once a day, from the first lender's second day. */
export const dailyVerifyJob: Job = {
  name: 'verify',
  everyMs: HOUR_MS,
  async run(context) {
    const { db } = context.store;
    const now = context.clock.now().toISOString();
    const dayAgo = shiftedBy(now, -DAY_MS);
    const lastAt = (await readOutcome(db, 'verified'))?.at ?? '';
    if (lastAt > dayAgo && lastAt <= now) return false;
    const settled = db.selectFrom('organizations').select('id').where('createdAt', '<', dayAgo);
    if (!(await settled.executeTakeFirst())) return false;
    const breaches = await verifyAndRecord(context);
    if (breaches.length > 0)
      context.log.error({ count: breaches.length }, 'the books do not add up: run lending verify');
    return false;
  },
};
