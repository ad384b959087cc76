import noop from 'lodash/noop';
import { z } from 'zod';
import { POTS } from '@lending/core';
import { takingTurns } from '@/utils/turns';
import type { LastingStorage } from './lastingStorage';
import { queueHomes } from './queueStorage';

const queuedCashSchema = z.object({
  /** 2 where it has `pots`, so that a release which would drop them leaves it alone. */
  version: z.literal([1, 2]),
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
  /** Where no account is paid: `accountId` is then the member's client id, and `accountNo` this pot's name. */
  pot: z.enum(POTS).optional(),
  clientName: z.string(),
  /** What repays the account. */
  amount: z.int(),
  /** Taken on top of it. */
  pots: z.partialRecord(z.enum(POTS), z.int()).optional(),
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

export interface StoredQueue<Item = QueuedCash> {
  items: Item[];
  /** Damaged, or written by a later release. They are left as they are. */
  unreadable: number;
}

type Entry<Item> = Item | 'gone' | 'unreadable';

/** Reading mends a missing copy, which must not bring back a payment that is being removed. */
const inTurn = takingTurns();

async function readFrom<Item>(
  home: LastingStorage,
  key: string,
  schema: z.ZodType<Item>,
): Promise<Entry<Item>> {
  try {
    const text = await home.getItem(key);
    return text === null ? 'gone' : schema.parse(JSON.parse(text));
  } catch {
    return 'unreadable';
  }
}

/** Takes the payment from any home that has it, and gives it to those that have lost it. */
async function readItem<Item extends object>(key: string, schema: z.ZodType<Item>): Promise<Entry<Item>> {
  const entries = await Promise.all(queueHomes.map((home) => readFrom(home, key, schema)));
  const item = entries.find((entry) => typeof entry === 'object');
  if (!item) return entries.includes('unreadable') ? 'unreadable' : 'gone';
  const without = queueHomes.filter((_, index) => entries[index] === 'gone');
  await Promise.all(without.map((home) => home.setItem(key, JSON.stringify(item)).catch(noop)));
  return item;
}

/** Rejects only where no home can be listed. */
function readAll<Item extends object>(prefix: string, schema: z.ZodType<Item>): Promise<StoredQueue<Item>> {
  return inTurn(async () => {
    const lists = await Promise.all(queueHomes.map((home) => home.keys().catch(() => null)));
    if (lists.every((list) => list === null)) throw new Error('The queue cannot be listed');
    const keys = new Set(lists.flatMap((list) => list ?? []).filter((key) => key.startsWith(prefix)));
    const entries = await Promise.all([...keys].map((key) => readItem(key, schema)));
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

interface Queue<Item> {
  read: () => Promise<StoredQueue<Item>>;
  /** True only once the item has been read back from a home. */
  store: (item: Item) => Promise<boolean>;
  remove: (id: string) => Promise<void>;
}

/** Each item has a key of its own, so no write can lose another: not from a second tab, nor from a later release. */
export function queueOf<Item extends { id: string }>(prefix: string, schema: z.ZodType<Item>): Queue<Item> {
  return {
    read: () => readAll(prefix, schema),
    store(item) {
      const write = (home: LastingStorage): Promise<boolean> =>
        writeTo(home, prefix + item.id, JSON.stringify(item));
      return inTurn(async () => (await Promise.all(queueHomes.map(write))).includes(true));
    },
    async remove(id) {
      await inTurn(() => Promise.all(queueHomes.map((home) => home.removeItem(prefix + id))));
    },
  };
}

export const {
  read: readStoredQueue,
  store: storeQueued,
  remove: removeQueued,
} = queueOf('queue:', queuedCashSchema);
