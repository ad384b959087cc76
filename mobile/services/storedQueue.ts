import { z } from 'zod';
import { queueStorage } from './queueStorage';

/** Each payment has a key of its own, so no write can lose another: not from a second tab, nor from a later release. */
const KEY_PREFIX = 'queue:';

const queuedCashSchema = z.object({
  version: z.literal(1),
  id: z.string(),
  /** Its place in the queue. A phone's clock can be set back, so the time cannot give the order. */
  position: z.int(),
  serverAddress: z.string(),
  orgId: z.string(),
  takenBy: z.string(),
  takenByName: z.string(),
  takenAt: z.string(),
  accountId: z.string(),
  accountNo: z.string(),
  clientName: z.string(),
  amount: z.int(),
  /** Check fees taken on top of `amount`, where the connection failed in the middle of saving. */
  fees: z.array(z.object({ id: z.string(), fee: z.int() })),
  paidOn: z.string(),
  reference: z.string().nullish(),
  /** As far as the phone knew when the cash was taken. */
  balanceAfter: z.int(),
  /** Written ahead of an online save, so that the cash is still known if the app dies before the answer. */
  writtenAhead: z.literal(true).optional(),
  /** `kept` where the server has listed it for a manager. */
  refusal: z.object({ message: z.string(), kept: z.boolean() }).nullable(),
});
export type QueuedCash = z.output<typeof queuedCashSchema>;

export interface StoredQueue {
  items: QueuedCash[];
  /** Damaged, or written by a later release. They are left as they are. */
  unreadable: number;
}

async function readItem(key: string): Promise<QueuedCash | 'gone' | 'unreadable'> {
  try {
    const text = await queueStorage.getItem(key);
    return text === null ? 'gone' : queuedCashSchema.parse(JSON.parse(text));
  } catch {
    return 'unreadable';
  }
}

export async function readStoredQueue(): Promise<StoredQueue> {
  const keys = (await queueStorage.keys()).filter((key) => key.startsWith(KEY_PREFIX));
  const entries = await Promise.all(keys.map(readItem));
  return {
    items: entries.filter((entry) => typeof entry === 'object'),
    unreadable: entries.filter((entry) => entry === 'unreadable').length,
  };
}

/** True only once the payment has been read back. */
export async function storeQueued(item: QueuedCash): Promise<boolean> {
  const text = JSON.stringify(item);
  try {
    await queueStorage.setItem(KEY_PREFIX + item.id, text);
    return (await queueStorage.getItem(KEY_PREFIX + item.id)) === text;
  } catch {
    return false;
  }
}

export function removeQueued(id: string): Promise<void> {
  return queueStorage.removeItem(KEY_PREFIX + id);
}
