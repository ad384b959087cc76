import { type Day, fieldRefusal, formatDay, formatMoney, type PaymentChannel } from '@lending/core';
import type { Change } from '../../../change';
import { lockKeys } from '../../../db/key-locks';
import { readUnmatchedWith, settleUnmatched, type Unmatched } from '../../books/unmatched/records';

/** One transfer may be typed, reported by the gateway and found in a statement at the same moment. */
export function lockReferences(
  { tx, organization }: Change,
  referenceKeys: readonly string[],
): Promise<void> {
  return lockKeys(tx, `references ${organization.id}`, referenceKeys);
}

export interface Transfer {
  /** The payment that it is about to become, or the first of several. */
  id?: string;
  channel: PaymentChannel;
  referenceKey: string;
  paidOn: Day;
}

/** The same transfer as unmatched money that waits, or that was refunded. */
export async function findUnmatchedCopy(
  { tx, organization }: Change,
  { channel, referenceKey }: Pick<Transfer, 'channel' | 'referenceKey'>,
): Promise<Unmatched | undefined> {
  const uses = await readUnmatchedWith(tx, { orgId: organization.id, referenceKey });
  return uses.find((use) => use.channel === channel && (!use.outcome || use.outcome === 'refunded'));
}

/** A transfer that staff enter takes the place of its unmatched copy, so that the money is in the books once. */
export async function replaceUnmatchedCopy(
  change: Change,
  transfer: Transfer & { amount: number },
): Promise<void> {
  const copy = await findUnmatchedCopy(change, transfer);
  if (!copy) return;
  const arrived = `${formatMoney(copy.amount, change.organization.currency)} on ${formatDay(copy.paidOn)}`;
  if (copy.outcome) {
    throw fieldRefusal('reference', `This reference brought ${arrived}, which was refunded`, 'duplicate');
  }
  if (copy.amount !== transfer.amount) {
    const message = `The provider's statement shows ${arrived} for this reference. Enter that amount, or have a manager assign it.`;
    throw fieldRefusal('reference', message, 'duplicate');
  }
  await settleUnmatched(change, copy, { outcome: 'assigned', day: transfer.paidOn, paymentId: transfer.id });
}
