import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE_MS } from '@lending/core';
import { automatic } from '../../../caller';
import { makeChange } from '../../../change';
import { shiftedBy } from '../../../clock';
import type { Context } from '../../../context';
import type { Db, Row } from '../../../db/tables';
import { neverHeardOf, type Transfer, type TransferReport } from '../../../providers/gateway';
import { getOrganization } from '../organizations/queries';
import { findGateway } from './gateways';
import {
  applyReport,
  editTransfer,
  lockTransfer,
  raisePayout,
  trackingOf,
  type TransferHandler,
} from './record';
import { clearToSend, isInTime } from './sending';

const LEASE_MS = 2 * MINUTE_MS;
/** How long a person or a provider is kept waiting for a gateway's answer. */
const PATIENCE_MS = 5000;

/** Resolves when `work` ends or `limitMs` has passed. The work goes on either way. */
export async function waitAtMost(limitMs: number, work: Promise<unknown>): Promise<void> {
  const timer = new AbortController();
  await Promise.race([work, sleep(limitMs, null, { signal: timer.signal })]).finally(() => timer.abort());
}

/** Only the holder of a transfer's lease may send it. If that server dies, the lease lapses. */
export function leaseTransfers(tx: Db, ids: string[], now: Date): Promise<Row<'transfers'>[]> {
  return tx
    .updateTable('transfers')
    .set({ leasedUntil: shiftedBy(now, LEASE_MS) })
    .where('id', 'in', ids)
    .where((row) => row('leasedUntil', 'is', null).or('leasedUntil', '<=', now.toISOString()))
    .returningAll()
    .execute();
}

function requestOf({ publicUrl }: Context, row: Row<'transfers'>): Transfer {
  const { id, direction, amount, charge, callbackSecret } = row;
  return {
    id,
    direction,
    party: JSON.parse(row.party),
    amount,
    charge,
    createdAt: new Date(row.createdAt),
    callbackUrl: publicUrl ? `${publicUrl}/gateway/callback/${id}/${callbackSecret}` : undefined,
  };
}

async function ask(context: Context, transfer: Row<'transfers'>, leased: boolean): Promise<TransferReport> {
  const tracking = trackingOf(transfer);
  const gateway = await findGateway(context, transfer.orgId);
  if (!gateway) {
    const detail = 'No gateway is connected';
    return { state: 'pending', detail, tracking: tracking ?? { accepted: false, pollsUsed: 0 } };
  }
  const request = requestOf(context, transfer);
  // Looks before the first sending too: a restored database has forgotten what was sent after its backup.
  const report = await gateway.recheck(request, tracking);
  if (!leased || !neverHeardOf(report)) return report;
  if (transfer.direction === 'collection') {
    // A second prompt moves nothing without the customer's PIN.
    return isInTime(transfer, context.clock.now())
      ? gateway.send(request, { repeat: tracking !== null })
      : report;
  }
  const cleared = await context.store.transact(async (tx) => {
    const [payout, now] = [await lockTransfer(tx, transfer.id), context.clock.now()];
    if (await clearToSend(tx, payout, gateway.baseUrl, now)) return true;
    await raisePayout(tx, payout, 'stranded', now.toISOString());
    return false;
  });
  return cleared ? gateway.send(request, { repeat: transfer.sentAt !== null }) : report;
}

/** Asks the gateway and applies its answer. Never rejects: after a fault the transfer is simply still due. */
export async function followTransfer(
  context: Context,
  handler: TransferHandler,
  transfer: Row<'transfers'>,
  { leased }: { leased: boolean },
): Promise<void> {
  try {
    const report = await ask(context, transfer, leased);
    const organization = await getOrganization(context.store.db, transfer.orgId);
    await makeChange(context, automatic(organization, 'gateway'), async (change) => {
      await applyReport(change, handler, transfer.id, report);
      if (leased) await editTransfer(change.tx, transfer.id, { leasedUntil: null });
    });
  } catch (error) {
    context.log.error({ err: error, transferId: transfer.id }, 'could not follow a transfer');
  }
}

/** Makes the first call for a saved transfer, or asks again now. Waits a few seconds at most, and is safe to repeat. */
export async function sendTransfer(context: Context, handler: TransferHandler, id: string): Promise<void> {
  const [transfer] = await context.store.transact((tx) => leaseTransfers(tx, [id], context.clock.now()));
  if (transfer) await waitAtMost(PATIENCE_MS, followTransfer(context, handler, transfer, { leased: true }));
}

/** Reads a transfer back. It takes no lease, because a callback may arrive while our own call still holds that. */
export function readTransferBack(
  context: Context,
  handler: TransferHandler,
  transfer: Row<'transfers'>,
): Promise<void> {
  return waitAtMost(PATIENCE_MS, followTransfer(context, handler, transfer, { leased: false }));
}
