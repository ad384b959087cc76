import noop from 'lodash/noop';
import { z } from 'zod';
import { takingTurns } from '@/utils/turns';
import type { LastingStorage } from './lastingStorage';
import { queueHomes } from './queueStorage';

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
  /** It was the payoff figure, where the connection failed in the middle of saving. */
  payOff: z.boolean().optional(),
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

type Entry = QueuedCash | 'gone' | 'unreadable';

/** Reading mends a missing copy, which must not bring back a payment that is being removed. */
const inTurn = takingTurns();

async function readFrom(home: LastingStorage, key: string): Promise<Entry> {
  try {
    const text = await home.getItem(key);
    return text === null ? 'gone' : queuedCashSchema.parse(JSON.parse(text));
  } catch {
    return 'unreadable';
  }
}

/** Takes the payment from any home that has it, and gives it to those that have lost it. */
async function readItem(key: string): Promise<Entry> {
  const entries = await Promise.all(queueHomes.map((home) => readFrom(home, key)));
  const item = entries.find((entry) => typeof entry === 'object');
  if (!item) return entries.includes('unreadable') ? 'unreadable' : 'gone';
  const without = queueHomes.filter((_, index) => entries[index] === 'gone');
  await Promise.all(without.map((home) => home.setItem(key, JSON.stringify(item)).catch(noop)));
  return item;
}

/** Rejects only where no home can be listed. */
export function readStoredQueue(): Promise<StoredQueue> {
  return inTurn(async () => {
    const lists = await Promise.all(queueHomes.map((home) => home.keys().catch(() => null)));
    if (lists.every((list) => list === null)) throw new Error('The queue cannot be listed');
    const keys = new Set(lists.flatMap((list) => list ?? []).filter((key) => key.startsWith(KEY_PREFIX)));
    const entries = await Promise.all([...keys].map(readItem));
    return {
      items: entries.filter((entry) => typeof entry === 'object'),
      unreadable: entries.filter((entry) => entry === 'unreadable').length,
    };
  });
}

async function writeTo(home: LastingStorage, key: string, text: string): Promise<boolean> {
  try {
    await home.setItem(key, text);
    return (await home.getItem(key)) === text;
  } catch {
    return false;
  }
}

/** True only once the payment has been read back from a home. */
export function storeQueued(item: QueuedCash): Promise<boolean> {
  const write = (home: LastingStorage): Promise<boolean> =>
    writeTo(home, KEY_PREFIX + item.id, JSON.stringify(item));
  return inTurn(async () => (await Promise.all(queueHomes.map(write))).includes(true));
}

export async function removeQueued(id: string): Promise<void> {
  await inTurn(() => Promise.all(queueHomes.map((home) => home.removeItem(KEY_PREFIX + id))));
}
