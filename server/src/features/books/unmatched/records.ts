import type { Day, UnmatchedOutcome } from '@lending/core';
import type { Insertable } from 'kysely';
import type { Change } from '../../../change';
import { prepared } from '../../../db/prepared';
import type { Row, Tables } from '../../../db/tables';
import { recordAudit } from '../../base/audit/record';
import { receiveUnmatched, releaseUnmatched } from '../journal/unmatched';

// Each of these needs the money's reference locked.

export type Unmatched = Row<'unmatchedMoney'>;
type NewRow = Insertable<Tables['unmatchedMoney']>;

const insertRow = prepared((tx, row: NewRow) => tx.insertInto('unmatchedMoney').values(row));

export async function keepUnmatched(
  change: Change,
  money: Omit<NewRow, 'orgId' | 'createdAt'>,
): Promise<void> {
  const { id, channel, reference, amount, paidOn } = money;
  await insertRow(change.tx, { ...money, orgId: change.organization.id, createdAt: change.now });
  await receiveUnmatched(change, { id, branchId: null, channel, amount, paidOn });
  await recordAudit(change, {
    entity: 'unmatched_money',
    entityId: id,
    action: 'received',
    after: { channel, reference, amount, paidOn },
  });
}

/** Whatever became of it, oldest first. */
export const readUnmatchedWith = prepared((db, key: { orgId: string; referenceKey: string }) =>
  db
    .selectFrom('unmatchedMoney')
    .selectAll()
    .where('referenceKey', '=', key.referenceKey)
    .where('orgId', '=', key.orgId)
    .orderBy('number'),
);

interface Settlement {
  outcome: UnmatchedOutcome;
  /** When it leaves the `unmatched` book. */
  day: Day;
  outcomeNote?: string;
  paymentId?: string;
}

export async function settleUnmatched(
  change: Change,
  money: Unmatched,
  { day, ...edits }: Settlement,
): Promise<Unmatched> {
  const { id, reference, amount } = money;
  const kind = edits.outcome === 'assigned' ? 'unmatched_assigned' : 'unmatched_returned';
  await releaseUnmatched(change, id, kind, day);
  await change.tx.updateTable('unmatchedMoney').set(edits).where('id', '=', id).execute();
  await recordAudit(change, {
    entity: 'unmatched_money',
    entityId: id,
    action: edits.outcome,
    reason: edits.outcomeNote,
    after: { reference, amount },
  });
  return { ...money, ...edits };
}
