import type { SelectQueryBuilder } from 'kysely';
import type { Context } from '../../../context';
import type { Db, Tables } from '../../../db/tables';
import type { Job } from '../../../worker/job';
import { followTransfer, leaseTransfers, waitAtMost } from './follow';
import type { TransferHandlers } from './record';

const EVERY_MS = 1000;
/** Enquiries in flight at one organization's gateway. Providers allow about ten a second. */
const BATCH = 8;

function due(db: Db, now: Date): SelectQueryBuilder<Tables, 'transfers', object> {
  return db
    .selectFrom('transfers')
    .where('nextCheckAt', '<=', now.toISOString())
    .where((row) => row('leasedUntil', 'is', null).or('leasedUntil', '<=', now.toISOString()));
}

async function followBatch(context: Context, handlers: TransferHandlers, orgId: string): Promise<void> {
  const transfers = await context.store.transact(async (tx) => {
    const now = context.clock.now();
    const rows = await due(tx, now)
      .select('id')
      .where('orgId', '=', orgId)
      // Someone may be watching the newest, so a backlog of old failures waits behind them.
      .orderBy('stateSince', 'desc')
      .limit(BATCH)
      .forUpdate()
      .skipLocked()
      .execute();
    const ids = rows.map(({ id }) => id);
    return ids.length > 0 ? leaseTransfers(tx, ids, now) : [];
  });
  await Promise.all(
    transfers.map((transfer) =>
      followTransfer(context, handlers[transfer.direction], transfer, { leased: true }),
    ),
  );
}

/** Starts a batch for each organization that has transfers due and no batch running. */
async function startBatches(
  context: Context,
  handlers: TransferHandlers,
  running: Map<string, Promise<void>>,
): Promise<Promise<void>[]> {
  const organizations = await due(context.store.db, context.clock.now()).select('orgId').distinct().execute();
  return organizations
    .filter(({ orgId }) => !running.has(orgId))
    .map(({ orgId }) => {
      const batch = followBatch(context, handlers, orgId)
        .catch((error: unknown) => context.log.error({ err: error, orgId }, 'could not follow transfers'))
        .finally(() => running.delete(orgId));
      running.set(orgId, batch);
      return batch;
    });
}

export const transferJob = (handlers: TransferHandlers): Job => ({
  name: 'transfers',
  everyMs: EVERY_MS,
  async run(context) {
    const running = new Map<string, Promise<void>>();
    const first = await startBatches(context, handlers, running);
    let finished = first.length === 0;
    const all = Promise.all(first).then(() => (finished = true));
    // While a slow gateway answers, the other organizations go on being served.
    while (!finished) {
      await waitAtMost(EVERY_MS, all);
      if (!finished) void (await startBatches(context, handlers, running));
    }
    await Promise.all(running.values());
    return first.length > 0;
  },
});
