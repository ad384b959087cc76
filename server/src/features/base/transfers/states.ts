import { DAY_MS, MINUTE_MS } from '@lending/core';
import { shiftedBy } from '../../../clock';
import type { Row } from '../../../db/tables';

type TransferState = Row<'transfers'>['state'];

/** Any other report is late, repeated or out of order, and changes nothing. */
const MOVES: Record<TransferState, readonly TransferState[]> = {
  pending: ['verifying', 'completed', 'failed', 'reversed', 'mismatch'],
  verifying: ['completed', 'reversed'],
  completed: ['reversed'],
  failed: ['verifying', 'completed', 'reversed', 'mismatch'],
  mismatch: ['verifying', 'completed', 'reversed'],
  reversed: [],
};

export function mayMove({ direction, state }: Row<'transfers'>, to: TransferState): boolean {
  // A payment being verified already counts, so only a reversal undoes it. A payout counts only once completed.
  if (direction === 'payout' && state === 'verifying' && to === 'failed') return true;
  return MOVES[state].includes(to);
}

const SHORTEST_WAIT_MS = 3000;
const LONGEST_WAIT_MS = 55 * MINUTE_MS;
const LATE_SUCCESS_MS = 3 * DAY_MS;

/** Often while the customer is at their phone, then less and less. Null where only a callback or the sweep can add anything. */
export function nextCheckOf(state: TransferState, stateSince: string, now: string): string | null {
  const ageMs = Date.parse(now) - Date.parse(stateSince);
  if (state === 'completed' || state === 'reversed') return null;
  if ((state === 'failed' || state === 'mismatch') && ageMs > LATE_SUCCESS_MS) return null;
  const waitMs = state === 'pending' ? ageMs / 20 : ageMs;
  const boundedMs = Math.min(Math.max(waitMs, SHORTEST_WAIT_MS), LONGEST_WAIT_MS);
  return shiftedBy(now, boundedMs);
}
