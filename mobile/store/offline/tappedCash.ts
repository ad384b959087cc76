import type { Day } from '@lending/core';
import { newId } from '@/services/ids';
import { removeQueued } from '@/services/storedQueue';
import type { ShownAccount } from '@/utils/unsynced';
import { store } from '../store';
import { beingSaved, keepCash } from './queue';
import { queueSlice } from './slices';
import { asQueued, nextPosition } from './takePayment';

export interface TappedCash {
  /** Puts it in the queue, from where nothing takes it back. */
  release: () => Promise<void>;
  undo: () => Promise<void>;
}

/**
 * Writes cash to the device without yet queueing it. If the app dies first, the next start queues it.
 * Null where it could not be stored. Call one of the two endings, once.
 */
export async function holdCash(
  account: ShownAccount,
  amount: number,
  paidOn: Day,
): Promise<TappedCash | null> {
  const id = newId();
  const item = asQueued(account, { id, channel: 'cash', amount, paidOn });
  if (!item) return null;
  const undo = async (): Promise<void> => {
    await removeQueued(id);
    beingSaved.delete(id);
  };
  beingSaved.add(id);
  if (!(await keepCash({ ...item, writtenAhead: true }))) {
    await undo().catch(() => beingSaved.delete(id));
    return null;
  }
  const release = async (): Promise<void> => {
    const queued = { ...item, position: nextPosition() };
    await keepCash(queued);
    store.dispatch(queueSlice.actions.stored(queued));
    beingSaved.delete(id);
  };
  return { release, undo };
}
