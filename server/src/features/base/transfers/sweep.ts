import { formatMoney, MINUTE_MS, sum } from '@lending/core';
import { automatic } from '../../../caller';
import { type Change, makeChange } from '../../../change';
import { shiftedBy } from '../../../clock';
import type { Context } from '../../../context';
import type { Db, Row } from '../../../db/tables';
import type { Reversal } from '../../../providers/gateway';
import type { Job } from '../../../worker/job';
import { recordAudit } from '../audit/record';
import { getOrganization } from '../organizations/queries';
import { findGateway } from './gateways';
import { editTransfer, moveTransfer, type TransferHandlers } from './record';

const BETWEEN_SWEEPS_MS = 10 * MINUTE_MS;

function claimSweeps(tx: Db, now: Date): Promise<Row<'reversalSweeps'>[]> {
  return tx
    .updateTable('reversalSweeps')
    .set({ nextSweepAt: shiftedBy(now, BETWEEN_SWEEPS_MS) })
    .where('nextSweepAt', '<=', now.toISOString())
    .returningAll()
    .execute();
}

/** Each sweep repeats the last few days, so a reversal is remembered by its own reference. */
async function applyReversal(
  change: Change,
  handlers: TransferHandlers,
  { reference, originalReference, amount }: Reversal,
): Promise<void> {
  const { tx, organization } = change;
  const transfer = await tx
    .selectFrom('transfers')
    .selectAll()
    .where('orgId', '=', organization.id)
    .where('reference', '=', originalReference)
    .forUpdate()
    .executeTakeFirst();
  if (!transfer || transfer.state === 'reversed') return;
  const known = new Map(JSON.parse(transfer.reversals ?? '[]') as [string, number][]);
  if (known.has(reference)) return;
  known.set(reference, amount ?? 0);
  await editTransfer(tx, transfer.id, { reversals: JSON.stringify([...known]) });

  const undone = sum([...known.values()]);
  const moved = transfer.movedAmount ?? transfer.amount;
  // A provider may keep its charge when it gives a payment back.
  if (undone >= (transfer.direction === 'collection' ? moved - transfer.charge : moved)) {
    await moveTransfer(change, handlers[transfer.direction], transfer, {
      state: 'reversed',
      reference: originalReference,
    });
    return;
  }
  const part = amount === null ? 'an amount in another currency' : formatMoney(undone, organization.currency);
  const problem = `The provider reversed only part of it: ${part}`;
  await editTransfer(tx, transfer.id, { problem });
  const entity = transfer.direction === 'collection' ? 'payment' : 'disbursement';
  await recordAudit(change, { entity, entityId: transfer.id, action: 'partly_reversed', reason: problem });
}

async function sweep(
  context: Context,
  handlers: TransferHandlers,
  { orgId, sweptUntil }: Row<'reversalSweeps'>,
): Promise<void> {
  const until = context.clock.now();
  const result = await (await findGateway(context, orgId))?.sweepReversals(new Date(sweptUntil), until);
  if (!result) return;
  if (result.outcome === 'unavailable') {
    return context.log.warn({ orgId, reason: result.reason }, 'could not sweep for reversals');
  }
  const author = automatic(await getOrganization(context.store.db, orgId), 'gateway');
  for (const reversal of result.reversals) {
    await makeChange(context, author, (change) => applyReversal(change, handlers, reversal));
  }
  await context.store.transact((tx) =>
    tx
      .updateTable('reversalSweeps')
      .set({ sweptUntil: until.toISOString() })
      .where('orgId', '=', orgId)
      .execute(),
  );
}

/** Providers do not announce a reversal that they start themselves, so their statement is read for them. */
export const reversalSweepJob = (handlers: TransferHandlers): Job => ({
  name: 'reversal-sweep',
  everyMs: MINUTE_MS,
  async run(context) {
    const claimed = await context.store.transact((tx) => claimSweeps(tx, context.clock.now()));
    await Promise.all(
      claimed.map((row) =>
        sweep(context, handlers, row).catch((error: unknown) =>
          context.log.error({ err: error, orgId: row.orgId }, 'could not sweep for reversals'),
        ),
      ),
    );
    return false;
  },
});
